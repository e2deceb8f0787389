/** @typedef {import('./types.js').CaseState} CaseState */

/** The states of a case in the order in which it reaches them. `cancelled` stands outside this order. */
export const CASE_STATE_ORDER = ['draft', 'ready', 'sent', 'received', 'filed', 'decided'];

export const CASE_STATES = [...CASE_STATE_ORDER, 'cancelled'];

// `check` is a check with no errors, `send` is a completed send, and `staff` is an office or an advisor.
const TRANSITIONS = {
  check: { draft: ['ready'] },
  send: { ready: ['sent'] },
  staff: { sent: ['received'], received: ['filed'], filed: ['decided'] },
  applicant: {
    draft: ['filed', 'cancelled'],
    ready: ['filed', 'cancelled'],
    sent: ['filed'],
    received: ['filed'],
    filed: ['decided'],
  },
};

/**
 * @param {CaseState} fromState
 * @param {CaseState} toState
 * @param {'check' | 'send' | 'staff' | 'applicant'} actor `applicant` applies only to a case that no office holds.
 * @returns {boolean}
 */
export function canTransition(fromState, toState, actor) {
  return TRANSITIONS[actor][fromState]?.includes(toState) ?? false;
}

/**
 * Returns whether a case is still being prepared, and so reads its members live.
 *
 * @param {CaseState} state
 * @returns {boolean}
 */
export function isInPreparation(state) {
  return state === 'draft' || state === 'ready';
}

/**
 * @param {CaseState} state
 * @returns {boolean}
 */
export function isClosed(state) {
  return state === 'decided' || state === 'cancelled';
}
