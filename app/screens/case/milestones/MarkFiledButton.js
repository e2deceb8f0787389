import { canApplicantChangeState } from '@sorotta/domain/sync/caseRules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/index.js';
import { useActions } from '../../../hooks/useActions.js';
import { useCase } from '../../../hooks/useCases.js';
import { MilestoneSheet } from './MilestoneSheet.js';

/**
 * @param {{ caseId: string }} props
 * @returns {import('react').ReactNode} Nothing unless the applicant can still file the case alone.
 */
export function MarkFiledButton({ caseId }) {
  const { t } = useTranslation('send');
  const { changeCaseState } = useActions();
  const [isOpen, setIsOpen] = useState(false);
  if (!useCase(caseId, (caseRecord) => canApplicantChangeState(caseRecord, 'filed'))) {
    return null;
  }
  return (
    <>
      <Button
        testID="mark-filed"
        variant="outline"
        icon="flag"
        label={t('mark.filed.action')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MilestoneSheet
          state="filed"
          onSubmit={(milestone) => changeCaseState(caseId, 'filed', milestone)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
