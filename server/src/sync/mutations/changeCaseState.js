import { isCaseFinished } from '@sorotta/domain/cases/finalState.js';
import { freezeCase } from '@sorotta/domain/cases/freezeCase.js';
import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { checkCase } from '@sorotta/domain/check/checkCase.js';
import { getTokyoDate } from '@sorotta/domain/dates/calendarDates.js';
import { canApplicantChangeState } from '@sorotta/domain/sync/caseRules.js';
import { getCaseInput, loadAccountRecords, updateCaseProgress } from '../accountRecords.js';
import { insertCaseSnapshot } from '../snapshotQueries.js';
import { MutationRejection } from './MutationRejection.js';
import { requireCase } from './recordQueries.js';

async function evaluateStoredCase({ transaction, accountId, now, language, logger }, caseId, evaluate) {
  const { members, cases } = await loadAccountRecords(transaction, accountId);
  const caseRecord = cases.find(({ id }) => id === caseId);
  try {
    const caseInput = getCaseInput({ caseRecord, members, cases, today: getTokyoDate(now), language });
    return evaluate(resolveCase(caseInput));
  } catch (error) {
    // A defect in one procedure's rules would otherwise fail every retry of the batch, and block the device's outbox.
    logger.error({ err: error }, 'case evaluation failed');
    throw new MutationRejection('internal_error');
  }
}

/**
 * Makes one of the applicant's transitions. 'ready' repeats the check, and 'filed' stores a snapshot.
 *
 * @param {import('./types.js').MutationContext} context
 * @param {import('./types.js').Mutation} mutation
 * @returns {Promise<void>}
 */
export async function changeCaseState(context, { caseId, state, occurredOn, outcome }) {
  const { transaction, accountId, now, revision, effects } = context;
  const caseRow = await requireCase(context, caseId);
  // The app requests 'ready' by itself, so a case that another device has moved on is nothing to report.
  if (caseRow.state === state || (state === 'ready' && caseRow.state !== 'draft')) {
    return;
  }
  if (isCaseFinished(caseRow) || !canApplicantChangeState(caseRow, state)) {
    throw new MutationRejection('invalid_transition');
  }
  if (state === 'ready') {
    const { errors } = await evaluateStoredCase(context, caseId, checkCase);
    if (errors.length > 0) {
      throw new MutationRejection('check_failed');
    }
  }
  if (state === 'filed') {
    const caseInput = await evaluateStoredCase(context, caseId, freezeCase);
    await insertCaseSnapshot(transaction, { accountId, caseId, caseInput, now });
  }

  const today = getTokyoDate(now);
  await updateCaseProgress(transaction, {
    accountId,
    revision,
    caseId,
    state,
    officeId: caseRow.officeId,
    outcome: state === 'decided' ? outcome : null,
    milestones: [...caseRow.milestones, { state, occurredOn: occurredOn < today ? occurredOn : today }],
  });
  effects.advancedCaseIds.add(caseId);
}
