import { useNavigation } from '@react-navigation/native';
import { isInPreparation } from '@sorotta/domain/cases/caseStates.js';
import { BYTES_PER_MEGABYTE } from '@sorotta/domain/limits.js';
import { buildManifest } from '@sorotta/filing-set/archive/buildManifest.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CaseSection } from '../../components/fields/CaseSection.js';
import {
  Button,
  Disclaimer,
  ListCard,
  ListRow,
  ProgressBar,
  Screen,
  Text,
  TwoColumns,
  useConfirm,
} from '../../components/index.js';
import { MissingCaseScreen } from '../../components/MissingCaseScreen.js';
import { useCaseExport } from '../../hooks/useCaseExport.js';
import { useCase } from '../../hooks/useCases.js';
import { useResolvedCase } from '../../hooks/useResolvedCase.js';
import { BackgroundNote } from './BackgroundNote.js';
import { CopyChoice } from './CopyChoice.js';
import { Findings } from './Findings.js';
import { OfficialFormLinks } from './OfficialFormLinks.js';
import { PageStrip } from './PageStrip.js';
import { ReadyCard } from './ReadyCard.js';
import { SingleDocuments } from './SingleDocuments.js';
import { useSetPreview } from './useSetPreview.js';

const TYPICAL_GENERATED_BYTES = 150_000;

function estimateByteCount(manifest) {
  return manifest
    .flatMap(({ files }) => files?.map((file) => file.byteCount) ?? TYPICAL_GENERATED_BYTES)
    .reduce((sum, byteCount) => sum + byteCount, 0);
}

function DownloadFooter({ documentCount, byteCount, progress, isExporting, onDownload }) {
  const { t } = useTranslation('review');
  const status = progress
    ? t('export.progress', { number: progress.completedCount + 1, total: progress.totalCount })
    : t('export.summary', { count: documentCount, megabytes: Math.ceil(byteCount / BYTES_PER_MEGABYTE) });
  return (
    <>
      <Text variant="secondary" textAlign="center">
        {status}
      </Text>
      {progress && <ProgressBar ratio={(progress.completedCount + 1) / (progress.totalCount + 1)} label={status} />}
      <Button label={t('export.download')} icon="download" isLoading={isExporting} onPress={onDownload} />
    </>
  );
}

function SendLink({ caseId }) {
  const { t } = useTranslation('case');
  const navigation = useNavigation();
  const isUnsent = useCase(caseId, ({ state }) => isInPreparation(state));
  if (!isUnsent) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        icon="send"
        tone="accent"
        title={t('rows.Send.title')}
        subtitle={t('rows.Send.subtitle')}
        onPress={() => navigation.navigate('Send', { caseId })}
      />
    </ListCard>
  );
}

function CaseReview({ caseId, resolvedCase, onOpenPreview }) {
  const { t } = useTranslation('review');
  const confirm = useConfirm();
  const preview = useSetPreview(resolvedCase);
  const { exportFile, isExporting, progress } = useCaseExport(resolvedCase);
  const [copy, setCopy] = useState('self');
  const manifest = useMemo(() => buildManifest(resolvedCase), [resolvedCase]);

  const { procedure, sections } = resolvedCase;
  const errorCount = preview.checkResult.errors.length;
  const byteCount = estimateByteCount(manifest);

  async function confirmAndExport(request) {
    const isConfirmed =
      errorCount === 0 ||
      (await confirm({
        title: t('confirm.title', { count: errorCount }),
        message: t(request.copy ? 'confirm.setMessage' : 'confirm.documentMessage'),
        confirmLabel: t(request.destination === 'print' ? 'confirm.print' : 'confirm.download'),
        cancelLabel: t('confirm.cancel'),
      }));
    if (isConfirmed) {
      exportFile(request);
    }
  }

  return (
    <Screen
      testID="review-screen"
      title={t('title')}
      isWide
      footer={
        <DownloadFooter
          documentCount={manifest.length}
          byteCount={byteCount}
          progress={progress}
          isExporting={isExporting}
          onDownload={() => confirmAndExport({ copy })}
        />
      }
    >
      <PageStrip preview={preview} onOpen={onOpenPreview} />
      <BackgroundNote resolvedCase={resolvedCase} />
      <TwoColumns
        left={
          <>
            {errorCount === 0 && <ReadyCard caseId={caseId} isFiledAbroad={procedure.venue === 'missionAbroad'} />}
            <Findings caseId={caseId} resolvedCase={resolvedCase} checkResult={preview.checkResult} />
            <OfficialFormLinks documentSlots={resolvedCase.documentSlots} />
            {sections
              .filter(({ section }) => section.screen === 'review')
              .map(({ section }) => (
                <CaseSection key={section.key} caseId={caseId} sectionKey={section.key} />
              ))}
          </>
        }
        right={
          <>
            <CopyChoice
              selectedCopy={copy}
              byteCount={byteCount}
              hasOnlineRoute={Boolean(procedure.onlineApplication)}
              onSelect={setCopy}
            />
            <SingleDocuments manifest={manifest} isDisabled={isExporting} onExport={confirmAndExport} />
            <SendLink caseId={caseId} />
            <Disclaimer procedure={procedure} />
          </>
        }
      />
    </Screen>
  );
}

/**
 * @param {import('@react-navigation/native-stack').NativeStackScreenProps<{ Review: { caseId: string } }>} props
 * @returns {import('react').ReactNode}
 */
export function ReviewScreen({ navigation, route }) {
  const { caseId } = route.params;
  const resolvedCase = useResolvedCase(caseId);
  if (!resolvedCase) {
    return <MissingCaseScreen />;
  }
  const openPreview = (itemIndex) => navigation.navigate('Preview', { caseId, itemIndex });
  return <CaseReview caseId={caseId} resolvedCase={resolvedCase} onOpenPreview={openPreview} />;
}
