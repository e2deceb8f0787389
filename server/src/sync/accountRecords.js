import { buildCaseInput } from '@sorotta/domain/cases/buildCaseInput.js';
import { applyChanges } from '@sorotta/domain/sync/applyChanges.js';
import { isReadFromSnapshot } from '@sorotta/domain/sync/caseRules.js';
import { sortCases, sortMembers } from '@sorotta/domain/sync/recordOrder.js';
import { EMPTY_RECORDS } from '@sorotta/domain/sync/records.js';
import { incrementRevision } from '../account/queries.js';
import { listChanges } from './listChanges.js';

/**
 * @typedef {import('../database/createDatabase.js').Queryable} Queryable
 * @typedef {import('@sorotta/domain/sync/types.js').SyncedCase} SyncedCase
 * @typedef {{ accountId: string, caseId: string } & Pick<SyncedCase, 'state' | 'officeId' | 'outcome' | 'milestones'>}
 *   CaseProgressRow
 */

/**
 * Loads the members and cases of an account, as a fully synchronised device holds them.
 *
 * @param {Queryable} queryable
 * @param {string} accountId
 * @returns {Promise<{ members: import('@sorotta/domain/cases/types.js').Member[], cases: SyncedCase[] }>}
 */
export async function loadAccountRecords(queryable, accountId) {
  const { changes } = await listChanges(queryable, accountId, 0);
  const { members, cases } = applyChanges(EMPTY_RECORDS, changes);
  return { members: sortMembers(Object.values(members)), cases: sortCases(Object.values(cases)) };
}

/**
 * Returns the contents of a case as the app shows them.
 *
 * @param {Parameters<typeof buildCaseInput>[0] & { caseRecord: SyncedCase }} records
 * @returns {import('@sorotta/domain/cases/types.js').CaseInput}
 */
export function getCaseInput(records) {
  const { caseRecord, members } = records;
  return isReadFromSnapshot(caseRecord, members) ? caseRecord.snapshot : buildCaseInput(records);
}

/**
 * @param {Queryable} transaction
 * @param {CaseProgressRow & { revision: number }} progress
 * @returns {Promise<void>}
 */
export async function updateCaseProgress(transaction, progress) {
  const { accountId, caseId, state, officeId, outcome, milestones, revision } = progress;
  await transaction.query(
    `UPDATE cases SET state = $3, office_id = $4, outcome = $5, milestones = $6, revision = $7
     WHERE account_id = $1 AND id = $2`,
    [accountId, caseId, state, officeId, outcome, JSON.stringify(milestones), revision],
  );
}

/**
 * Stores the progress of a case under a new revision, so that every device pulls it.
 *
 * @param {Queryable} transaction
 * @param {CaseProgressRow} progress
 * @returns {Promise<void>}
 */
export async function writeCaseProgress(transaction, progress) {
  const revision = await incrementRevision(transaction, progress.accountId);
  await updateCaseProgress(transaction, { ...progress, revision });
}
