import { applyChanges } from '@sorotta/domain/sync/applyChanges.js';
import { sortCases, sortMembers } from '@sorotta/domain/sync/recordOrder.js';
import { EMPTY_RECORDS } from '@sorotta/domain/sync/records.js';
import { incrementRevision, lockAccount } from '../account/queries.js';
import { listChanges } from './listChanges.js';

/**
 * @typedef {import('../database/createDatabase.js').Queryable} Queryable
 * @typedef {import('@sorotta/domain/sync/types.js').SyncedCase} SyncedCase
 */

/**
 * Loads the members and cases of an account, as a fully synchronised device holds them. Takes the account's lock.
 *
 * @param {Queryable} transaction
 * @param {string} accountId
 * @returns {Promise<{ members: import('@sorotta/domain/cases/types.js').Member[], cases: SyncedCase[] }>}
 */
export async function loadAccountRecords(transaction, accountId) {
  await lockAccount(transaction, accountId);
  const { changes } = await listChanges(transaction, accountId, 0);
  const { members, cases } = applyChanges(EMPTY_RECORDS, changes);
  return { members: sortMembers(Object.values(members)), cases: sortCases(Object.values(cases)) };
}

/**
 * Stores the progress of a case under a new revision, so that every device pulls it.
 *
 * @param {Queryable} transaction
 * @param {{ accountId: string, caseId: string } & Pick<SyncedCase, 'state' | 'officeId' | 'outcome' | 'milestones'>} progress
 * @returns {Promise<number>} The new revision.
 */
export async function writeCaseProgress(transaction, { accountId, caseId, state, officeId, outcome, milestones }) {
  const revision = await incrementRevision(transaction, accountId);
  await transaction.query(
    `UPDATE cases SET state = $3, office_id = $4, outcome = $5, milestones = $6, revision = $7
     WHERE account_id = $1 AND id = $2`,
    [accountId, caseId, state, officeId, outcome, JSON.stringify(milestones), revision],
  );
  return revision;
}
