import { canTransition, isInPreparation } from '../cases/caseStates.js';

export const OFFICE_STATES = ['sent', 'received'];
const FILED_STATES = ['filed', 'decided'];

/**
 * A case that an office holds stays editable, for corrections and additional documents.
 *
 * @param {{ state: string }} caseRecord
 * @returns {boolean}
 */
export function isCaseEditable({ state }) {
  return isInPreparation(state) || OFFICE_STATES.includes(state);
}

/**
 * @param {{ state: string, officeId: string | null }} caseRecord
 * @returns {boolean} False while an office works on the case.
 */
export function isCaseDeletable({ state, officeId }) {
  return !officeId || !OFFICE_STATES.includes(state);
}

/**
 * @param {import('./types.js').SyncedCase} caseRecord
 * @param {import('./types.js').Member[]} members
 * @returns {boolean} True for a past filing, and for a sent case whose applicant was deleted.
 */
export function isReadFromSnapshot({ state, memberId, snapshot }, members) {
  return Boolean(snapshot) && (FILED_STATES.includes(state) || !members.some(({ id }) => id === memberId));
}

/**
 * @param {{ state: string }} caseRecord
 * @returns {boolean} Whether the case was sent or filed. Such a case has a snapshot and outlives its member.
 */
export function isCaseSubmitted({ state }) {
  return OFFICE_STATES.includes(state) || FILED_STATES.includes(state);
}

/**
 * @param {{ state: string, officeId: string | null }} caseRecord
 * @param {import('../cases/types.js').CaseState} nextState 'ready' also needs a check with no errors.
 * @returns {boolean}
 */
export function canApplicantChangeState({ state, officeId }, nextState) {
  return !officeId && canTransition(state, nextState, nextState === 'ready' ? 'check' : 'applicant');
}
