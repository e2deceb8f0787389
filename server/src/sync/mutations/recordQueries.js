import { isCaseEditable } from '@sorotta/domain/sync/caseRules.js';
import { MutationRejection } from './MutationRejection.js';

/**
 * @typedef {import('./types.js').MutationContext} MutationContext
 * @typedef {Pick<import('@sorotta/domain/sync/types.js').SyncedCase, 'procedureCode' | 'state' | 'officeId' | 'milestones'>}
 *   CaseRow
 */

/**
 * @param {MutationContext} context
 * @param {string} caseId
 * @returns {Promise<CaseRow | undefined>}
 */
export function findCase({ transaction, accountId }, caseId) {
  const sql = 'SELECT procedure_code, state, office_id, milestones FROM cases WHERE account_id = $1 AND id = $2';
  return transaction.queryOne(sql, [accountId, caseId]);
}

/**
 * @param {MutationContext} context
 * @param {string} caseId
 * @returns {Promise<CaseRow>}
 */
export async function requireCase(context, caseId) {
  const caseRow = await findCase(context, caseId);
  if (!caseRow) {
    throw new MutationRejection('record_not_found');
  }
  return caseRow;
}

/**
 * @param {MutationContext} context
 * @param {string} caseId
 * @returns {Promise<void>}
 */
export async function assertCaseEditable(context, caseId) {
  if (!isCaseEditable(await requireCase(context, caseId))) {
    throw new MutationRejection('case_locked');
  }
}

/**
 * @param {MutationContext} context
 * @param {string} memberId Need not be a UUID.
 * @returns {Promise<void>}
 */
export async function assertMemberExists({ transaction, accountId }, memberId) {
  const sql = 'SELECT id FROM members WHERE account_id = $1 AND id::text = $2';
  if (!(await transaction.queryOne(sql, [accountId, memberId]))) {
    throw new MutationRejection('record_not_found');
  }
}

/**
 * Rejects an id that a member, case or document of the account has or once had.
 *
 * @param {MutationContext} context
 * @param {string} id
 * @returns {Promise<void>}
 */
export async function assertIdUnused({ transaction, accountId }, id) {
  const sql = ['members', 'cases', 'documents', 'tombstones']
    .map((table) => `SELECT id FROM ${table} WHERE account_id = $1 AND id = $2`)
    .join(' UNION ALL ');
  if (await transaction.queryOne(sql, [accountId, id])) {
    throw new MutationRejection('id_in_use');
  }
}

/**
 * @param {MutationContext} context
 * @param {'members' | 'cases'} table
 * @returns {Promise<number>}
 */
export async function countAccountRows({ transaction, accountId }, table) {
  const { count } = await transaction.queryOne(`SELECT count(*) FROM ${table} WHERE account_id = $1`, [accountId]);
  return count;
}

/**
 * @param {MutationContext} context
 * @param {{ entity: 'member' | 'case' | 'document', id: string, caseId?: string }} record
 * @returns {Promise<void>}
 */
export async function insertTombstone({ transaction, accountId, revision }, { entity, id, caseId }) {
  const sql = 'INSERT INTO tombstones (account_id, id, entity, case_id, revision) VALUES ($1, $2, $3, $4, $5)';
  await transaction.query(sql, [accountId, id, entity, caseId, revision]);
}
