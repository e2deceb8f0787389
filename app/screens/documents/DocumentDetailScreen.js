import { describeFinding } from '@sorotta/domain/check/describeFinding.js';
import { isCaseEditable } from '@sorotta/domain/sync/caseRules.js';
import { useNavigation } from '@react-navigation/native';
import { EMPLOYER_PREPARERS } from '@sorotta/domain/letters/employerPacket.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmployerPacketCard } from '../../components/cases/EmployerPacketCard.js';
import { Banner, Button, Disclaimer, Screen, Section } from '../../components/index.js';
import { MissingCaseScreen } from '../../components/MissingCaseScreen.js';
import { SyncIndicator } from '../../components/SyncIndicator.js';
import { useActions } from '../../hooks/useActions.js';
import { useCase } from '../../hooks/useCases.js';
import { useDocumentSlot } from '../../hooks/useDocumentSlot.js';
import { useCheckResult, useResolvedCase } from '../../hooks/useResolvedCase.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { isOpenSlot, listOpenSlots } from '../../services/documents/slotStates.js';
import { countPages, isPhoto } from '../../services/documents/storedFiles.js';
import { ShootingGuideSheet } from '../capture/camera/ShootingGuideSheet.js';
import { getCaptureOptions } from '../capture/captureOptions.js';
import { ImportStatus } from '../capture/import/ImportStatus.js';
import { useFileImport } from '../capture/import/useFileImport.js';
import { AddFileButtons } from './AddFileButtons.js';
import { DocumentGuideCard } from './DocumentGuideCard.js';
import { FileList } from './FileList.js';
import { PhotoReadCard } from './PhotoReadCard.js';
import { PrintSheetCard } from './PrintSheetCard.js';
import { ReuseSection } from './ReuseSection.js';
import { SlotQuestions } from './SlotQuestions.js';

function FindingBanners({ docCode, checkResult: { errors, warnings }, resolvedCase }) {
  return [...errors, ...warnings]
    .filter((finding) => finding.docCode === docCode)
    .map((finding) => {
      const { title, remedy } = describeFinding(finding, resolvedCase);
      return <Banner key={finding.code} tone={finding.severity} title={title} message={remedy} />;
    });
}

function getAddTitleKey(shape, files) {
  if (shape === 'face') return 'replacePhoto';
  return shape === 'card' && countPages(files) === 1 ? 'addBack' : 'addPages';
}

/**
 * Leads on to an unfinished translation, whose questions are on another screen, or else to the next open slot. It goes
 * back when there is neither. Leaving becomes the main action only once `slot` needs no more work.
 */
function FinishButton({ caseId, slot, documentSlots, checkResult }) {
  const { docCode, fields } = slot;
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const localize = useLocalizedText();
  const translationFields = fields.filter(({ field }) => field.screen === 'translation');
  const openTranslationField = translationFields.find(({ fieldKey }) =>
    checkResult.errors.some((error) => error.fieldKey === fieldKey),
  );
  const slotIndex = documentSlots.findIndex((candidate) => candidate.docCode === docCode);
  const [nextSlot] = listOpenSlots(documentSlots.slice(slotIndex + 1), checkResult);
  const variant = isOpenSlot(slot, checkResult) ? 'outline' : 'primary';

  if (openTranslationField) {
    // A translation that was not started opens at the top, where its pre-filled rows are checked.
    const isStarted = translationFields.some(({ source, rawValue }) => source === 'typed' && rawValue);
    const fieldKey = isStarted ? openTranslationField.fieldKey : undefined;
    return (
      <Button
        label={t('common:continue')}
        onPress={() => navigation.navigate('Translation', { caseId, docCode, fieldKey })}
      />
    );
  }
  if (nextSlot) {
    return (
      <Button
        testID="finish-document"
        variant={variant}
        label={t('next', { name: localize(nextSlot.name) })}
        onPress={() => navigation.replace('DocumentDetail', { caseId, docCode: nextSlot.docCode })}
      />
    );
  }
  return (
    <Button testID="finish-document" variant={variant} label={t('common:done')} onPress={() => navigation.goBack()} />
  );
}

function DocumentDetail({ caseId, slot, fieldKey }) {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const localize = useLocalizedText();
  const { addDocument } = useActions();
  const isEditable = useCase(caseId, isCaseEditable);
  const resolvedCase = useResolvedCase(caseId);
  const checkResult = useCheckResult(caseId);
  const scrollRef = useRef(null);
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  const { docCode, files, template } = slot;
  const options = getCaptureOptions(template);
  const openCapture = (params) => navigation.navigate('Capture', { caseId, docCode, ...params });

  const fileImport = useFileImport(options, {
    onPdf: (file) => addDocument(caseId, { ...file, docCode }),
    onImported({ drafts }) {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
      if (drafts.length > 0) openCapture({ drafts });
    },
  });

  const hasFiles = files.length > 0;
  const isFace = options.subject === 'face';
  const canAttach = isEditable && template.kind === 'attachment';
  const isAwaitingFile = canAttach && !hasFiles && !slot.isWaived;
  const firstPhoto = files.find(isPhoto);
  const addButtons = (
    <AddFileButtons fileImport={fileImport} isMainAction={isAwaitingFile} onOpenCamera={() => openCapture()} />
  );
  const finishButton = (
    <FinishButton caseId={caseId} slot={slot} documentSlots={resolvedCase.documentSlots} checkResult={checkResult} />
  );
  const addTitleKey = getAddTitleKey(options.shape, files);
  const isBackMissing = addTitleKey === 'addBack';
  const addSection = canAttach && hasFiles && <Section title={t(addTitleKey)}>{addButtons}</Section>;
  const guideCard = <DocumentGuideCard slot={slot} procedure={resolvedCase.procedure} checkResult={checkResult} />;

  return (
    <Screen
      testID="document-detail-screen"
      title={localize(slot.name)}
      headerAccessory={<SyncIndicator />}
      scrollRef={scrollRef}
      footer={isAwaitingFile ? addButtons : finishButton}
    >
      <ImportStatus fileImport={fileImport} />
      {!isEditable && <Banner tone="neutral" icon="lock" title={t('readOnly')} />}
      {isEditable && !isAwaitingFile && !slot.isWaived && (
        <FindingBanners docCode={docCode} checkResult={checkResult} resolvedCase={resolvedCase} />
      )}
      {hasFiles ? <FileList caseId={caseId} slot={slot} isEditable={isEditable} onCapture={openCapture} /> : guideCard}
      {isBackMissing && addSection}
      {isAwaitingFile && EMPLOYER_PREPARERS.includes(template.preparedBy) && <EmployerPacketCard caseId={caseId} />}
      {isAwaitingFile && <ReuseSection caseId={caseId} slot={slot} />}
      {canAttach && firstPhoto && template.readType && slot.memberId && (
        <PhotoReadCard
          hasBeenRead={Boolean(firstPhoto.readFields)}
          onRead={() => navigation.navigate('PhotoRead', { caseId, docCode })}
        />
      )}
      <SlotQuestions caseId={caseId} slot={slot} focusedFieldKey={fieldKey} />
      {isFace && firstPhoto && <PrintSheetCard key={firstPhoto.id} file={firstPhoto} />}
      {!isBackMissing && addSection}
      {hasFiles && <Section title={t('about')}>{guideCard}</Section>}
      {canAttach && !slot.isWaived && (
        <Button variant="text" icon="lightbulb" label={t('capture:guide.title')} onPress={() => setIsGuideOpen(true)} />
      )}
      <Disclaimer procedure={resolvedCase.procedure} />
      <ShootingGuideSheet isFace={isFace} isOpen={isGuideOpen} onClose={() => setIsGuideOpen(false)} />
    </Screen>
  );
}

/**
 * One document of a case: what it is, its files, and the questions about it.
 *
 * @param {{ route: { params: { caseId: string, docCode: string, fieldKey?: string } } }} props
 * @returns {import('react').ReactNode}
 */
export function DocumentDetailScreen({ route }) {
  const { caseId, docCode, fieldKey } = route.params;
  const slot = useDocumentSlot(caseId, docCode);
  return slot ? (
    <DocumentDetail key={docCode} caseId={caseId} slot={slot} fieldKey={fieldKey} />
  ) : (
    <MissingCaseScreen />
  );
}
