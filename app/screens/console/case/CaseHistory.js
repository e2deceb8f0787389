import { isCaseSubmitted } from '@sorotta/domain/sync/caseRules.js';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Text } from '../../../components/index.js';
import { MilestoneList } from '../../case/milestones/MilestoneList.js';
import { useMessageText } from '../../messages/conversation/useMessageText.js';
import { ChangeList } from '../../send/ChangeList.js';

/**
 * What each submission changed, the latest first, and the case's milestones.
 *
 * @param {import('./SharedCasePane.js').SharedCaseProps} props
 * @returns {import('react').ReactNode}
 */
export function CaseHistory({ sharedCase, resolvedCase }) {
  const { t } = useTranslation('messages');
  const { formatDateTime } = useMessageText();
  return (
    <>
      {[...sharedCase.submissions].reverse().map(({ id, kind, fileCount, addedDocumentIds, sentAt, ...submission }) => (
        <ChangeList
          key={id}
          resolvedCase={resolvedCase}
          addedDocuments={resolvedCase.documents.filter((document) => addedDocumentIds.includes(document.id))}
          removedDocuments={submission.removedDocuments}
          changedAnswers={submission.changedAnswers}
        >
          <ListRow
            icon="send"
            title={t(`events.submission.${kind}`, { count: kind === 'set' ? fileCount : addedDocumentIds.length })}
            subtitle={formatDateTime(sentAt)}
          />
        </ChangeList>
      ))}
      <Card>
        {isCaseSubmitted(sharedCase) ? (
          <MilestoneList caseProgress={sharedCase} />
        ) : (
          <Text color="$secondaryText">{t('console:noMilestones')}</Text>
        )}
      </Card>
    </>
  );
}
