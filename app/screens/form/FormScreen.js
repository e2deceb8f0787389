import { isCaseEditable } from '@sorotta/domain/sync/caseRules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PreviewFooter } from '../../components/cases/PreviewFooter.js';
import { ReadOnlyNote } from '../../components/cases/ReadOnlyNote.js';
import { CaseSection } from '../../components/fields/CaseSection.js';
import { Disclaimer, ProgressBar, Screen, Text } from '../../components/index.js';
import { getShortName } from '../../components/members/memberText.js';
import { MissingCaseScreen } from '../../components/MissingCaseScreen.js';
import { SyncIndicator } from '../../components/SyncIndicator.js';
import { useCase } from '../../hooks/useCases.js';
import { useCaseProgress, useResolvedCase } from '../../hooks/useResolvedCase.js';
import { useServices } from '../../hooks/useServices.js';
import { isGeneratedSlot } from '../../services/documents/slotStates.js';
import { useLayout } from '../../theme/useLayout.js';
import { SectionList } from './SectionList.js';

function findSectionKey({ fields, groups }, fieldKey) {
  return (fields.get(fieldKey) ?? groups.get(fieldKey))?.sectionKey;
}

/** A section of another screen is included only when it holds `fieldKey`. */
function listSectionKeys(resolvedCase, fieldKey) {
  return resolvedCase.sections
    .map(({ section }) => section)
    .filter(({ key, screen = 'form' }) => screen === 'form' || key === findSectionKey(resolvedCase, fieldKey))
    .map(({ key }) => key);
}

function findIncompleteKey({ sections }, sectionKeys) {
  return sectionKeys.find((key) => !sections[key].isComplete);
}

function findNextKey(resolvedCase, sectionKeys, currentKey) {
  const laterKeys = sectionKeys.slice(sectionKeys.indexOf(currentKey) + 1);
  return resolvedCase.sections
    .map(({ section }) => section)
    .find(({ key, isSkipped }) => laterKeys.includes(key) && !isSkipped?.(resolvedCase))?.key;
}

/** The questions address the applicant, who may not be the person holding the phone. A visit's questions name each person. */
function ApplicantNote({ caseId }) {
  const { t } = useTranslation('form');
  const name = useResolvedCase(caseId, ({ applicant, procedure }) =>
    applicant.relation === 'self' || procedure.group === 'visit' ? '' : getShortName(applicant),
  );
  return name ? <Text variant="secondary">{t('applicantNote', { name })}</Text> : null;
}

function FormProgress({ caseId, sectionKeys }) {
  const { t } = useTranslation('form');
  const ratio = useCaseProgress(caseId, ({ sections }) => {
    const sumCounts = (property) => sectionKeys.reduce((sum, key) => sum + (sections[key]?.[property] ?? 0), 0);
    return sumCounts('doneCount') / Math.max(sumCounts('totalCount'), 1);
  });
  return <ProgressBar ratio={ratio} label={t('progress')} />;
}

function CaseForm({ caseId, fieldKey, procedure, sectionKeys, previewEntryId }) {
  const { t } = useTranslation('form');
  const { caseViews } = useServices();
  const { isWide } = useLayout();
  const isEditable = useCase(caseId, isCaseEditable);
  const [selection, setSelection] = useState(() => ({
    focusedFieldKey: fieldKey,
    sectionKey:
      findSectionKey(caseViews.getResolvedCase(caseId), fieldKey) ??
      findIncompleteKey(caseViews.getProgress(caseId), sectionKeys),
  }));
  const expandedKey = selection.sectionKey ?? (isWide ? sectionKeys[0] : undefined);
  const nextKey = useResolvedCase(caseId, (resolvedCase) =>
    expandedKey && !fieldKey ? findNextKey(resolvedCase, sectionKeys, expandedKey) : undefined,
  );
  const expandSection = (sectionKey) => setSelection({ sectionKey });

  return (
    <Screen
      testID="form-screen"
      title={t('title')}
      isWide={isWide}
      headerAccessory={<SyncIndicator />}
      headerContent={
        <>
          {isEditable ? <FormProgress caseId={caseId} sectionKeys={sectionKeys} /> : <ReadOnlyNote />}
          <ApplicantNote caseId={caseId} />
        </>
      }
      sidebar={
        isWide && (
          <SectionList caseId={caseId} sectionKeys={sectionKeys} selectedKey={expandedKey} onSelect={expandSection} />
        )
      }
      footer={
        <PreviewFooter
          caseId={caseId}
          entryId={fieldKey ? undefined : previewEntryId}
          action={nextKey && { label: t('nextSection'), onPress: () => expandSection(nextKey) }}
        />
      }
    >
      {(isWide ? [expandedKey] : sectionKeys).map((sectionKey) => {
        const isExpanded = sectionKey === expandedKey;
        return (
          <CaseSection
            key={sectionKey}
            caseId={caseId}
            sectionKey={sectionKey}
            focusedFieldKey={selection.focusedFieldKey}
            isExpanded={isExpanded}
            shouldScrollIntoView={isExpanded && !selection.focusedFieldKey}
            onToggle={isWide ? undefined : () => expandSection(isExpanded ? undefined : sectionKey)}
          />
        );
      })}
      <Disclaimer procedure={procedure} />
    </Screen>
  );
}

/**
 * Opens at `fieldKey`, where the main action goes straight back, or else at the first incomplete section.
 *
 * @param {import('../../navigation/routes.js').ScreenProps<{ caseId: string, fieldKey?: string }>} props
 * @returns {import('react').ReactNode}
 */
export function FormScreen({ route }) {
  const { caseId, fieldKey } = route.params;
  const outline = useResolvedCase(caseId, (resolvedCase) => ({
    procedure: resolvedCase.procedure,
    sectionKeys: listSectionKeys(resolvedCase, fieldKey),
    previewEntryId: resolvedCase.documentSlots.find(isGeneratedSlot)?.docCode,
  }));
  if (!outline) {
    return <MissingCaseScreen />;
  }
  return <CaseForm key={`${caseId}/${fieldKey}`} caseId={caseId} fieldKey={fieldKey} {...outline} />;
}
