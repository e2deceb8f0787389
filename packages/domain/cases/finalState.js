import { getProcedure } from '../procedures/index.js';
import { isClosed } from './caseStates.js';

/**
 * @param {string} procedureCode
 * @returns {'filed' | 'decided'} The state in which the procedure ends. A notice gets no decision.
 */
export function getFinalState(procedureCode) {
  return getProcedure(procedureCode).isNotice ? 'filed' : 'decided';
}

/**
 * @param {Pick<import('./types.js').CaseRecord, 'procedureCode' | 'state'>} caseRecord
 * @returns {boolean} Whether the case has no further step.
 */
export function isCaseFinished({ procedureCode, state }) {
  return isClosed(state) || state === getFinalState(procedureCode);
}
