import { formatDate } from '@sorotta/domain/dates/formatDate.js';
import { getFullName } from '@sorotta/domain/members/memberNames.js';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, Section, Text, useToast } from '../../components/index.js';
import { useCases } from '../../hooks/useCases.js';
import { useServices } from '../../hooks/useServices.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { findReusableSlots } from '../../services/documents/findReusableSlots.js';
import { useFileErrorText } from '../capture/import/useFileErrorText.js';
import { FileThumbnail } from './FileThumbnail.js';

/**
 * Offers the matching documents of the family's other cases for an empty slot.
 *
 * @param {{ caseId: string, slot: import('@sorotta/domain/documents/types.js').DocumentSlot }} props
 * @returns {import('react').ReactNode}
 */
export function ReuseSection({ caseId, slot: targetSlot }) {
  const { t } = useTranslation('documents');
  const language = useLanguage();
  const showToast = useToast();
  const getErrorText = useFileErrorText();
  const { actions, caseViews } = useServices();
  const otherCases = useCases()
    .filter(({ id, documents }) => id !== caseId && documents.length > 0)
    .map(({ id }) => caseViews.getResolvedCase(id));
  const candidates = findReusableSlots(
    { slot: targetSlot, resolvedCase: caseViews.getResolvedCase(caseId) },
    otherCases,
  );
  if (candidates.length === 0) return null;

  function reuseFiles(files) {
    const addedFiles = [];
    try {
      files.forEach((file) => addedFiles.push(actions.reuseDocument(caseId, targetSlot.docCode, file)));
    } catch (error) {
      // Half of a document would pass the check.
      addedFiles.forEach(({ id }) => actions.removeDocument(caseId, id));
      showToast(getErrorText(error), { tone: 'error' });
    }
  }

  return (
    <Section title={t('reuse.title')}>
      <ListCard>
        {candidates.map(({ slot: { name, files, values }, resolvedCase: { applicant, procedure } }) => (
          <ListRow
            key={files[0].id}
            title={name[language]}
            subtitle={getFullName(applicant)}
            leading={<FileThumbnail file={files[0]} />}
            actionLabel={t('reuse.use')}
            onPress={() => reuseFiles(files)}
          >
            <Text variant="caption">{procedure.title[language]}</Text>
            {values.issuedOn && (
              <Text variant="caption">{t('reuse.dated', { date: formatDate(values.issuedOn, language) })}</Text>
            )}
          </ListRow>
        ))}
      </ListCard>
    </Section>
  );
}
