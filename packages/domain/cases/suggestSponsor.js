import { findParents, findSpouse } from '../members/kinship.js';
import { livesInJapan } from '../members/memberTraits.js';
import { evaluateProperty } from './conditions.js';

/**
 * Chooses the likeliest sponsor for a new case: a spouse in Japan, then the account holder, then a parent.
 *
 * @param {import('../procedures/types.js').Procedure} procedure
 * @param {import('./types.js').Member} applicant
 * @param {import('./types.js').Member[]} members
 * @returns {import('./types.js').Member | null}
 */
export function suggestSponsor(procedure, applicant, members) {
  if (!evaluateProperty(procedure.hasSponsor, applicant)) return null;
  const candidates = members.filter((member) => member.id !== applicant.id && livesInJapan(member));
  return (
    findSpouse(applicant, candidates) ??
    candidates.find((member) => member.relation === 'self') ??
    findParents(applicant, candidates)[0] ??
    null
  );
}
