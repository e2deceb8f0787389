import { isCaseEditable } from '@sorotta/domain/sync/caseRules.js';
import { ApiError } from '../http/ApiError.js';
import { insertMessage } from '../messages/queries.js';
import { findConsentedThread } from '../offices/queries.js';
import { loadCase } from '../shared-cases/loadCase.js';
import { publishCaseProgress } from '../shared-cases/publishCaseProgress.js';
import { upsertSharedCase } from '../shared-cases/queries.js';
import { writeCaseProgress } from '../sync/accountRecords.js';
import { insertCaseSnapshot } from '../sync/snapshotQueries.js';
import { publishThread } from '../threads/publishThread.js';
import { updateThreadCase } from '../threads/queries.js';
import { buildSnapshot } from './buildSnapshot.js';
import { insertSubmission, listSubmissions } from './queries.js';

function assertSendable({ caseRecord, revision }, { kind, officeId, expectedRevision }) {
  // After a withdrawal of consent, a sent case has no office and can be sent as a set again.
  const requiredOfficeId = kind === 'set' ? null : officeId;
  if (!isCaseEditable(caseRecord) || caseRecord.officeId !== requiredOfficeId) {
    const message = `kind ${kind} is not allowed in state ${caseRecord.state} with officeId ${caseRecord.officeId}`;
    throw new ApiError(409, 'invalid_transition', message);
  }
  if (revision !== expectedRevision) {
    const message = `expectedRevision ${expectedRevision} differs from revision ${revision}`;
    throw new ApiError(409, 'revision_mismatch', message, { revision });
  }
}

// A draft has just passed the check, so it reaches `ready` too. The milestones of a previous office no longer apply.
function createSentProgress({ milestones }, today) {
  const readyMilestone = milestones.find(({ state }) => state === 'ready') ?? { state: 'ready', occurredOn: today };
  return { state: 'sent', outcome: null, milestones: [readyMilestone, { state: 'sent', occurredOn: today }] };
}

function createSubmissionMessage({ kind, caseId, fileCount, addedDocumentIds, changedAnswers, sentAt }, caseInput) {
  const addedDocuments = caseInput.documents.filter(({ id }) => addedDocumentIds.includes(id));
  const details = {
    caseId,
    procedureCode: caseInput.procedureCode,
    submissionKind: kind,
    fileCount: kind === 'set' ? fileCount : addedDocumentIds.length,
    changedAnswerCount: changedAnswers.length,
    addedDocCodes: [...new Set(addedDocuments.map(({ docCode }) => docCode))],
  };
  return { sender: 'user', kind: 'submission', details, sentAt };
}

async function storeSubmission(transaction, { id, kind, accountId, caseId, now }, { thread, snapshot, changes }) {
  const version = await insertCaseSnapshot(transaction, { accountId, caseId, caseInput: snapshot, now });
  await upsertSharedCase(transaction, { thread, caseId, caseInput: snapshot, now });
  await updateThreadCase(transaction, thread.id, caseId);
  return insertSubmission(transaction, accountId, {
    id,
    caseId,
    threadId: thread.id,
    kind,
    version,
    fileCount: snapshot.documents.length,
    addedDocumentIds: changes.addedDocuments.map((document) => document.id),
    removedDocuments: changes.removedDocuments.map(({ docCode, fileName }) => ({ docCode, fileName })),
    changedAnswers: changes.changedAnswers,
    sentAt: now,
  });
}

async function createSubmission(transaction, request) {
  const { accountId, caseId, officeId } = request;
  const { caseRecord, caseInput, revision } = await loadCase(transaction, request);
  const storedSubmission = (await listSubmissions(transaction, request)).find(({ id }) => id === request.id);
  if (storedSubmission) {
    return { submission: storedSubmission, messages: [] };
  }

  const thread = await findConsentedThread(transaction, request);
  if (!thread) {
    throw new ApiError(403, 'consent_required', `The account has not consented to officeId ${officeId}`);
  }
  assertSendable({ caseRecord, revision }, request);
  const contents = buildSnapshot(request.kind, caseInput, caseRecord.snapshot);

  const submission = await storeSubmission(transaction, request, { thread, ...contents });
  const progress = request.kind === 'set' ? createSentProgress(caseRecord, caseInput.today) : caseRecord;
  await writeCaseProgress(transaction, { ...progress, accountId, caseId, officeId });
  const message = await insertMessage(transaction, thread, createSubmissionMessage(submission, caseInput));
  return { submission, messages: [message] };
}

/**
 * Checks a case, stores its snapshot and shares it with the office in one transaction.
 *
 * @param {import('../createServices.js').Services} services
 * @param {import('../sessions/queries.js').Session} session
 * @param {{ id: string, kind: string, caseId: string, officeId: string, expectedRevision: number }} request
 * @returns {Promise<import('./schemas.js').Submission>}
 */
export async function submitCase(services, session, request) {
  const { accountId } = session;
  const { submission, messages } = await services.database.runTransaction((transaction) =>
    createSubmission(transaction, { ...request, accountId, now: services.clock.now() }),
  );
  await publishThread(services, session, { thread: { id: submission.threadId, accountId }, messages });
  await publishCaseProgress(services, { accountId, caseId: request.caseId });
  return submission;
}
