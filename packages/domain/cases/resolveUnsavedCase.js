import { getProcedure } from '../procedures/index.js';
import { buildCaseInput } from './buildCaseInput.js';
import { resolveCase } from './resolveCase.js';
import { suggestSponsor } from './suggestSponsor.js';

/**
 * Resolves the case that starting `procedureCode` would create, without storing it.
 *
 * @param {object} options
 * @param {string} options.procedureCode
 * @param {string} [options.memberId]
 * @param {import('./types.js').Member[]} options.members
 * @param {import('./types.js').CaseRecord[]} [options.cases] They pre-fill the case.
 * @param {Record<string, string>} [options.answers]
 * @param {string} options.today
 * @param {import('../text/localizedText.js').Language} options.language
 * @returns {import('./types.js').ResolvedCase}
 */
export function resolveUnsavedCase({ procedureCode, memberId, members, cases = [], answers = {}, today, language }) {
  const applicant = members.find(({ id }) => id === memberId) ?? {};
  const sponsorMemberId = suggestSponsor(getProcedure(procedureCode), applicant, members)?.id;
  const caseRecord = { procedureCode, memberId: applicant.id, sponsorMemberId, answers, documents: [] };
  return resolveCase(buildCaseInput({ caseRecord, members, cases, today, language }));
}
