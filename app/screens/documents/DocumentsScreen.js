import { getFullName } from '@sorotta/domain/members/memberNames.js';
import { isCaseEditable } from '@sorotta/domain/sync/caseRules.js';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { EmployerPacketCard } from '../../components/cases/EmployerPacketCard.js';
import {
  Banner,
  Button,
  Disclaimer,
  ListCard,
  ListRow,
  OfflineNotice,
  ProgressBar,
  Screen,
  Section,
  Text,
} from '../../components/index.js';
import { MissingCaseScreen } from '../../components/MissingCaseScreen.js';
import { SampleImage } from '../../components/samples/SampleImage.js';
import { SyncIndicator } from '../../components/SyncIndicator.js';
import { useCase } from '../../hooks/useCases.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useCaseProgress, useCheckResult, useResolvedCase } from '../../hooks/useResolvedCase.js';
import { useServices } from '../../hooks/useServices.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { listOpenSlots } from '../../services/documents/slotStates.js';
import { useLayout } from '../../theme/useLayout.js';
import { SlotStateChip } from './SlotStateChip.js';

const GROUPS = ['applicant', 'sponsor', 'thirdParty', 'physical', 'generated'];

function getGroup({ template: { kind, owner } }, { hasSponsor }) {
  if (kind === 'attachment') return owner === 'sponsor' && !hasSponsor ? 'thirdParty' : owner;
  return kind === 'physical' ? 'physical' : 'generated';
}

/** A visit's slots name their own people, because its case may belong to the host or to a visitor. */
function listOwners(group, slots, resolvedCase) {
  const { procedure, applicant, sponsor, family } = resolvedCase;
  if (!['applicant', 'sponsor'].includes(group)) return [];
  if (procedure.group !== 'visit') return sponsor ? [resolvedCase[group]] : [];
  return [applicant, ...family].filter(({ id }) => slots.some(({ instance }) => instance?.memberId === id));
}

/** A slot that is repeated per person shows that person on a separate line, not inside its name. */
function splitSlotName({ name, template, instance }, { applicant, family }) {
  const person = [applicant, ...family].find(({ id }) => id === instance?.id);
  return person ? { name: template.name, personName: getFullName(person) } : { name };
}

function SlotRow({ slot, resolvedCase, checkResult, onOpen, onPreview }) {
  const { t } = useTranslation('documents');
  const localize = useLocalizedText();
  const { isLargeText } = useLayout();
  const { kind, sampleImage, preparedBy, hint } = slot.template;
  const { name, personName } = splitSlotName(slot, resolvedCase);
  const rowProps = {
    testID: `slot-${slot.docCode}`,
    title: localize(name),
    japaneseName: name.ja,
    leading: !isLargeText && <SampleImage name={sampleImage} size={64} />,
  };
  const personLine = Boolean(personName) && (
    <Text variant="secondary" color="$color">
      {personName}
    </Text>
  );

  if (kind === 'physical') return <ListRow {...rowProps} subtitle={localize(hint)} />;
  if (kind !== 'attachment') {
    return (
      <ListRow {...rowProps} onPress={() => onPreview(slot)}>
        {personLine}
      </ListRow>
    );
  }
  return (
    <ListRow {...rowProps} onPress={() => onOpen(slot)}>
      {personLine}
      {slot.files.length === 0 && preparedBy !== 'applicant' && (
        <Text variant="caption">{t(`sources.${preparedBy}`)}</Text>
      )}
      <SlotStateChip slot={slot} checkResult={checkResult} />
    </ListRow>
  );
}

/**
 * Lists every document of a case with its state.
 *
 * @param {{ navigation: object, route: { params: { caseId: string } } }} props
 * @returns {import('react').ReactNode}
 */
export function DocumentsScreen({ navigation, route }) {
  const { caseId } = route.params;
  const { t } = useTranslation('documents');
  const localize = useLocalizedText();
  const { sync } = useServices();
  const isOnline = useIsOnline();
  const isEditable = useCase(caseId, isCaseEditable);
  const resolvedCase = useResolvedCase(caseId);
  const checkResult = useCheckResult(caseId);
  const tally = useCaseProgress(caseId, (progress) => progress.documents);
  if (!resolvedCase) return <MissingCaseScreen />;

  const [nextSlot] = listOpenSlots(resolvedCase.documentSlots, checkResult);
  const openSlot = ({ docCode }) => navigation.navigate('DocumentDetail', { caseId, docCode });
  const previewSlot = ({ docCode }) => navigation.navigate('Preview', { caseId, entryId: docCode });
  const footer = nextSlot ? (
    <Button label={t('next', { name: localize(nextSlot.name) })} onPress={() => openSlot(nextSlot)} />
  ) : (
    <Button label={t('common:done')} onPress={() => navigation.goBack()} />
  );

  return (
    <Screen
      testID="documents-screen"
      title={t('title')}
      headerAccessory={<SyncIndicator />}
      headerContent={
        tally.totalCount > 0 && (
          <>
            <ProgressBar ratio={tally.doneCount / tally.totalCount} label={t('progress', tally)} />
            <Text variant="secondary">{t('progress', tally)}</Text>
          </>
        )
      }
      footer={isEditable && footer}
      onRefresh={sync.synchronize}
    >
      {!isOnline && <OfflineNotice message={t('offline')} />}
      {!isEditable && <Banner tone="neutral" icon="lock" title={t('readOnly')} />}
      {isEditable && !nextSlot && <Banner tone="primary" title={t(tally.totalCount > 0 ? 'complete' : 'noneNeeded')} />}
      {GROUPS.map((group) => {
        const slots = resolvedCase.documentSlots.filter((slot) => getGroup(slot, resolvedCase.procedure) === group);
        const ownerNames = listOwners(group, slots, resolvedCase).map(getFullName).join(' · ');
        return (
          slots.length > 0 && (
            <Fragment key={group}>
              {group === 'thirdParty' && isEditable && <EmployerPacketCard caseId={caseId} />}
              <Section
                title={t(`groups.${group}`, { context: resolvedCase.procedure.group })}
                description={ownerNames || undefined}
              >
                <ListCard>
                  {slots.map((slot) => (
                    <SlotRow
                      key={slot.docCode}
                      slot={slot}
                      resolvedCase={resolvedCase}
                      checkResult={checkResult}
                      onOpen={openSlot}
                      onPreview={previewSlot}
                    />
                  ))}
                </ListCard>
              </Section>
            </Fragment>
          )
        );
      })}
      <Disclaimer procedure={resolvedCase.procedure} />
    </Screen>
  );
}
