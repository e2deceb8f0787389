import { isInPreparation } from '@sorotta/domain/cases/caseStates.js';
import { freezeCase } from '@sorotta/domain/cases/freezeCase.js';
import { suggestSponsor } from '@sorotta/domain/cases/suggestSponsor.js';
import { getTokyoDate } from '@sorotta/domain/dates/calendarDates.js';
import { MAX_ANSWER_LENGTH } from '@sorotta/domain/limits.js';
import { getProcedure } from '@sorotta/domain/procedures/index.js';
import { canApplicantChangeState, isCaseDeletable } from '@sorotta/domain/sync/caseRules.js';
import { requireCase } from './requireCase.js';

// A longer paste would exceed what Android can read back from AsyncStorage. What remains is still far over the field's
// limit, so the field shows its error and nothing shortened is ever printed.
const MAX_STORED_VALUE_LENGTH = 5 * MAX_ANSWER_LENGTH;

/**
 * @typedef {import('@sorotta/domain/sync/types.js').ValueSource} ValueSource
 * @typedef {{ procedureCode: string, memberId: string, sponsorMemberId?: string | null }} NewCase
 *
 * @typedef {object} CaseActions
 * @property {(newCase: NewCase) => string} createCase Returns the case id. The sponsor defaults to the likeliest one.
 * @property {(newCase: NewCase) => string | undefined} findOpenCaseId The case that `startCase` would resume.
 * @property {(newCase: NewCase) => string} startCase Resumes the member's open case of that procedure, or creates one.
 * @property {(caseId: string) => void} deleteCase
 * @property {(caseId: string, state: 'ready' | 'filed' | 'decided' | 'cancelled',
 *   options?: { outcome?: 'granted' | 'denied', occurredOn?: string }) => void} changeCaseState
 * @property {(caseId: string, resolvedField: import('@sorotta/domain/fields/types.js').ResolvedField, value: string,
 *   source?: ValueSource) => void} setFieldValue Stores the value where the field's binding says.
 * @property {(caseId: string, answers: Record<string, string>, source?: ValueSource) => void} setAnswers
 */

const VALUE_PATH_GETTERS = {
  answer: (caseId, { fieldKey }) => [{ entityId: caseId, key: fieldKey }],
  member: (caseId, { binding }) => [{ entityId: binding.memberId, key: binding.property }],
  case: (caseId, { binding }) => [{ entityId: caseId, key: binding.property }],
  document: (caseId, { binding }) => binding.documentIds.map((entityId) => ({ entityId, key: binding.property })),
};

/**
 * @param {Pick<import('../createServices.js').Services, 'platform' | 'clock' | 'accountStore' | 'caseViews'>} dependencies
 * @returns {CaseActions}
 */
export function createCaseActions({ platform: { ids }, clock, accountStore, caseViews }) {
  function suggestSponsorId(procedureCode, memberId) {
    const { records, members } = accountStore.getState();
    return suggestSponsor(getProcedure(procedureCode), records.members[memberId], members)?.id ?? null;
  }

  function createCase({ procedureCode, memberId, sponsorMemberId = suggestSponsorId(procedureCode, memberId) }) {
    const caseId = ids.createId();
    const mutation = { type: 'createCase', caseId, procedureCode, memberId, sponsorMemberId };
    accountStore.enqueue([{ mutation, createdAt: clock.now().toISOString() }]);
    return caseId;
  }

  function findOpenCaseId(newCase) {
    const openCase = accountStore
      .getState()
      .cases.filter(({ state }) => isInPreparation(state))
      .findLast(
        ({ procedureCode, memberId }) => procedureCode === newCase.procedureCode && memberId === newCase.memberId,
      );
    return openCase?.id;
  }

  function startCase(newCase) {
    return findOpenCaseId(newCase) ?? createCase(newCase);
  }

  function deleteCase(caseId) {
    requireCase(accountStore, caseId, isCaseDeletable);
    accountStore.enqueue([{ mutation: { type: 'deleteCase', caseId } }]);
  }

  function changeCaseState(caseId, state, { outcome, occurredOn = getTokyoDate(clock.now()) } = {}) {
    const { records, issues } = accountStore.getState();
    // A screen requests 'ready' whenever it sees a complete draft, which would repeat a rejected request without end.
    const isRejected = issues.some(({ entry: { mutation } }) => mutation.caseId === caseId && mutation.state === state);
    if (records.cases[caseId]?.state === state || (state === 'ready' && isRejected)) {
      return;
    }
    requireCase(accountStore, caseId, (caseRecord) => canApplicantChangeState(caseRecord, state));
    const snapshot = state === 'filed' ? freezeCase(caseViews.getResolvedCase(caseId)) : undefined;
    accountStore.enqueue([{ mutation: { type: 'changeCaseState', caseId, state, occurredOn, outcome }, snapshot }]);
  }

  function setValues(caseId, writes) {
    requireCase(accountStore, caseId);
    accountStore.enqueue(
      writes.map(({ value, ...write }) => ({
        mutation: { type: 'setValue', ...write, value: value.slice(0, MAX_STORED_VALUE_LENGTH) },
      })),
    );
  }

  function setFieldValue(caseId, resolvedField, value, source = 'typed') {
    const { entity } = resolvedField.binding;
    const paths = VALUE_PATH_GETTERS[entity](caseId, resolvedField);
    setValues(
      caseId,
      paths.map((path) => ({ entity, ...path, value, source })),
    );
  }

  function setAnswers(caseId, answers, source = 'typed') {
    const caseRecord = requireCase(accountStore, caseId);
    const writes = Object.entries(answers)
      .filter(([key, value]) => caseRecord.answers[key] !== value || caseRecord.answerSources[key] !== source)
      .map(([key, value]) => ({ entity: 'answer', entityId: caseId, key, value, source }));
    setValues(caseId, writes);
  }

  return { createCase, findOpenCaseId, startCase, deleteCase, changeCaseState, setFieldValue, setAnswers };
}
