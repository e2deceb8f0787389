import { isForeignResident, isJapanese, livesInJapan } from '../members/memberTraits.js';

/**
 * @param {import('./types.js').Procedure} procedure
 * @returns {boolean} Whether its applicant has yet to come to Japan.
 */
export function isForApplicantAbroad({ venue }) {
  return venue === 'sponsorBureau' || venue === 'missionAbroad';
}

/**
 * Returns whether `member` could be the applicant, judging by residence and status. An unknown status rules out nothing.
 *
 * @param {import('./types.js').Procedure} procedure
 * @param {import('../cases/types.js').Member} member
 * @returns {boolean}
 */
export function isProcedureSuitable(procedure, member) {
  if (isForApplicantAbroad(procedure)) {
    return !livesInJapan(member) && !isJapanese(member);
  }
  return (
    isForeignResident(member) && (!member.status || (procedure.applicantStatuses?.includes(member.status) ?? true))
  );
}
