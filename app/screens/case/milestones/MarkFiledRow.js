import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/index.js';
import { useActions } from '../../../hooks/useActions.js';
import { MilestoneSheet } from './MilestoneSheet.js';

/**
 * Records that the applicant filed the case without an office.
 *
 * @param {{ caseId: string }} props
 * @returns {import('react').ReactNode}
 */
export function MarkFiledRow({ caseId }) {
  const { t } = useTranslation('case');
  const { changeCaseState } = useActions();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        testID="mark-filed"
        icon="flag"
        title={t('send:mark.filed.action')}
        subtitle={t('markFiledSummary')}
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
