import { getFullName } from '@sorotta/domain/members/memberNames.js';
import { ListRow } from '../../../components/index.js';
import { useResolvedCase } from '../../../hooks/useResolvedCase.js';

/**
 * A row that names a case by its procedure and applicant.
 *
 * @param {Omit<Parameters<typeof ListRow>[0], 'title'> & { caseId: string }} props
 * @returns {import('react').ReactNode}
 */
export function CaseRow({ caseId, ...rowProps }) {
  const texts = useResolvedCase(caseId, ({ procedure, applicant, language }) => ({
    title: procedure.title[language],
    subtitle: getFullName(applicant),
  }));
  return texts && <ListRow testID="case-choice" icon="files" tone="info" {...texts} {...rowProps} />;
}
