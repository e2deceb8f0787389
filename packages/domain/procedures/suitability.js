import { isForeignResident, isJapanese, livesInJapan } from '../members/memberTraits.js';

/**
 * @param {import('./types.js').Procedure} procedure
 * @returns {boolean} Whether its applicant has yet to come to Japan.
 */
export function isForApplicantAbroad({ venue }) {
  return venue === 'sponsorBureau' || venue === 'missionAbroad';
}

/**
 * @param {import('./types.js').Procedure} procedure
 * @param {import('../cases/types.js').Member} member
 * @returns {boolean} Whether `procedure` is a visit that `member` would start as its host.
 */
export function canHostVisit({ venue }, member) {
  return venue === 'missionAbroad' && livesInJapan(member);
}

/**
 * Returns whether `member` could start `procedure`, judging by residence and status. An unknown status rules out nothing.
 *
 * @param {import('./types.js').Procedure} procedure
 * @param {import('../cases/types.js').Member} member
 * @returns {boolean}
 */
export function isProcedureSuitable(procedure, member) {
  if (canHostVisit(procedure, member)) {
    return true;
  }
  if (isForApplicantAbroad(procedure)) {
    return !livesInJapan(member) && !isJapanese(member);
  }
  return (
    isForeignResident(member) && (!member.status || (procedure.applicantStatuses?.includes(member.status) ?? true))
  );
}
