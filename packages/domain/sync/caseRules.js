import { canTransition, isInPreparation } from '../cases/caseStates.js';

const OFFICE_STATES = ['sent', 'received'];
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
 * @param {{ state: string }} caseRecord
 * @returns {boolean} False while an office works on the case.
 */
export function isCaseDeletable({ state }) {
  return !OFFICE_STATES.includes(state);
}

/**
 * @param {{ state: string }} caseRecord
 * @returns {boolean} Whether the case is a past filing, which is read from its snapshot.
 */
export function isCaseFiled({ state }) {
  return FILED_STATES.includes(state);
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
