import { canTransition, CASE_STATE_ORDER } from '@sorotta/domain/cases/caseStates.js';
import { isCaseFinished } from '@sorotta/domain/cases/finalState.js';
import { OTHER_DOCUMENTS } from '@sorotta/domain/documents/templates/otherDocuments.js';
import { isCaseEditable } from '@sorotta/domain/sync/caseRules.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, XStack } from '../../../components/index.js';
import { useCaseExport } from '../../../hooks/useCaseExport.js';
import { useRequestErrorToast } from '../../../hooks/useRequestErrorToast.js';
import { useServices } from '../../../hooks/useServices.js';
import { SHARED_CASES_KEY } from '../../../services/console/createConsoleServices.js';
import { cacheOfficialBlanks } from '../../../services/export/officialBlanks.js';
import { MilestoneSheet } from '../../case/milestones/MilestoneSheet.js';
import { StaffMessageSheet } from '../StaffMessageSheet.js';

const DOCUMENT_LABEL = { ja: '書類', en: 'Paper', vi: 'Giấy tờ', zh: '材料', ne: 'कागजात' };

function NextMilestoneButton({ sharedCase: { caseId, procedureCode, state, milestones } }) {
  const { t } = useTranslation('console');
  const { api, queryClient } = useServices();
  const [sheetState, setSheetState] = useState(null);
  const nextState = CASE_STATE_ORDER.find((candidate) => canTransition(state, candidate, 'staff'));

  async function postMilestone(milestone) {
    await api.post(`/shared-cases/${caseId}/milestones`, milestone);
    await queryClient.invalidateQueries({ queryKey: [SHARED_CASES_KEY] });
  }

  const receipt = useMutation({
    mutationFn: () => postMilestone({ state: 'received' }),
    onError: useRequestErrorToast(),
  });
  return (
    <>
      {nextState && !isCaseFinished({ procedureCode, state }) && (
        <Button
          testID={`mark-${nextState}`}
          isCompact
          icon="check"
          label={t(`mark.${nextState}`)}
          isLoading={receipt.isPending}
          onPress={() => (nextState === 'received' ? receipt.mutate() : setSheetState(nextState))}
        />
      )}
      {sheetState && (
        <MilestoneSheet
          state={sheetState}
          earliestDate={milestones.at(-1).occurredOn}
          onSubmit={(milestone) => postMilestone({ state: sheetState, ...milestone })}
          onClose={() => setSheetState(null)}
        />
      )}
    </>
  );
}

function DocumentRequestButton({ sharedCase, resolvedCase }) {
  const { t } = useTranslation('console');
  const [isOpen, setIsOpen] = useState(false);
  // Empty slots come first: a request is usually for a document that the set lacks.
  const slotOptions = resolvedCase.documentSlots
    .filter(({ template }) => template.kind === 'attachment')
    .sort((first, second) => Math.sign(first.files.length) - Math.sign(second.files.length))
    .map(({ docCode, name }) => ({ value: docCode, label: name }));
  return (
    <>
      <Button
        testID="request-document"
        isCompact
        variant="outline"
        icon="file-plus"
        label={t('request.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <StaffMessageSheet
          title={t('request.title')}
          subtitle={t('request.description')}
          url={`/shared-cases/${sharedCase.caseId}/document-requests`}
          field={{ key: 'docCode', type: 'choice', label: DOCUMENT_LABEL, options: slotOptions }}
          findNoteError={(text, { docCode }) => docCode === OTHER_DOCUMENTS.code && !text && t('request.nameRequired')}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function OfficeCopyButton({ resolvedCase }) {
  const { t } = useTranslation('console');
  const services = useServices();
  const { exportFile, isExporting } = useCaseExport(resolvedCase);
  const { mutate, isPending } = useMutation({
    mutationFn: () => cacheOfficialBlanks(services, resolvedCase),
    onSettled: () => exportFile({ copy: 'office' }),
  });
  return (
    <Button
      testID="download-office-copy"
      isCompact
      variant="outline"
      icon="download"
      label={t('downloadZip')}
      isLoading={isPending || isExporting}
      onPress={() => mutate()}
    />
  );
}

/**
 * @param {import('./SharedCasePane.js').SharedCaseProps} props
 * @returns {import('react').ReactNode}
 */
export function CaseActions(props) {
  return (
    <XStack flexWrap="wrap" gap="$sm">
      <NextMilestoneButton {...props} />
      {isCaseEditable(props.sharedCase) && <DocumentRequestButton {...props} />}
      <OfficeCopyButton {...props} />
    </XStack>
  );
}
