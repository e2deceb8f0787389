import { canTransition } from '@sorotta/domain/cases/caseStates.js';
import { isCaseFinished } from '@sorotta/domain/cases/finalState.js';
import { getTokyoDate } from '@sorotta/domain/dates/calendarDates.js';
import { ApiError } from '../http/ApiError.js';
import { insertMessage } from '../messages/queries.js';
import { writeCaseProgress } from '../sync/accountRecords.js';
import { changeThread } from '../threads/changeThread.js';
import { publishCaseProgress } from './publishCaseProgress.js';
import { getSharedCase } from './queries.js';

function assertMilestoneAllowed(sharedCase, { state, occurredOn }, today) {
  if (isCaseFinished(sharedCase) || !canTransition(sharedCase.state, state, 'staff')) {
    throw new ApiError(409, 'invalid_transition', `state ${state} cannot follow state ${sharedCase.state}`);
  }
  const earliestDate = sharedCase.milestones.at(-1).occurredOn;
  if (occurredOn < earliestDate || occurredOn > today) {
    const message = `occurredOn ${occurredOn} is not between ${earliestDate} and ${today}`;
    throw new ApiError(422, 'invalid_milestone_date', message, { earliestDate, latestDate: today });
  }
}

/**
 * Records the next milestone of a shared case. Repeating the current milestone changes nothing.
 *
 * @param {import('../createServices.js').Services} services
 * @param {import('../sessions/queries.js').Session} session
 * @param {{ caseId: string, state: string, outcome?: string, occurredOn?: string }} request
 * @returns {Promise<import('./schemas.js').CaseProgress>}
 */
export async function advanceCase(services, session, request) {
  const sentAt = services.clock.now();
  const today = getTokyoDate(sentAt);
  const { caseId, state, outcome = null, occurredOn = today } = request;
  const { threadId, accountId } = await getSharedCase(services.database, session, caseId);

  await changeThread(services, session, threadId, async (transaction, thread) => {
    const sharedCase = await getSharedCase(transaction, session, caseId);
    if (sharedCase.state === state && sharedCase.outcome === outcome) {
      return [];
    }
    assertMilestoneAllowed(sharedCase, { state, occurredOn }, today);
    const milestones = [...sharedCase.milestones, { state, occurredOn }];
    await writeCaseProgress(transaction, { ...sharedCase, state, outcome, milestones });
    const details = { caseId, procedureCode: sharedCase.procedureCode, state, outcome };
    return [await insertMessage(transaction, thread, { sender: session.role, kind: 'milestone', details, sentAt })];
  });
  return publishCaseProgress(services, { accountId, caseId });
}
