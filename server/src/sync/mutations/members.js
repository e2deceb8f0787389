import { isInPreparation } from '@sorotta/domain/cases/caseStates.js';
import { MAX_MEMBER_COUNT } from '@sorotta/domain/limits.js';
import { isCaseSubmitted } from '@sorotta/domain/sync/caseRules.js';
import { deleteCase } from './cases.js';
import { MutationRejection } from './MutationRejection.js';
import { assertIdUnused, countAccountRows, insertTombstone } from './recordQueries.js';
import { writeMemberValue } from './values.js';

/**
 * @param {import('./types.js').MutationContext} context
 * @param {import('./types.js').Mutation} mutation
 * @returns {Promise<void>}
 */
export async function createMember(context, { memberId, values, sources }) {
  const { transaction, accountId, revision } = context;
  await assertIdUnused(context, memberId);
  if ((await countAccountRows(context, 'members')) >= MAX_MEMBER_COUNT) {
    throw new MutationRejection('member_limit');
  }
  const sql = 'INSERT INTO members (account_id, id, revision) VALUES ($1, $2, $3)';
  await transaction.query(sql, [accountId, memberId, revision]);
  for (const [key, value] of Object.entries(values)) {
    await writeMemberValue(context, { entityId: memberId, key, value, source: sources[key] ?? 'typed' });
  }
}

/**
 * Deletes a member with their cases that were never sent or filed, and removes them as sponsor of open cases.
 *
 * @param {import('./types.js').MutationContext} context
 * @param {import('./types.js').Mutation} mutation
 * @returns {Promise<void>}
 */
export async function deleteMember(context, { memberId }) {
  const { transaction, accountId, revision } = context;
  const deleteSql = 'DELETE FROM members WHERE account_id = $1 AND id = $2 RETURNING id';
  if (!(await transaction.queryOne(deleteSql, [accountId, memberId]))) {
    return;
  }
  await insertTombstone(context, { entity: 'member', id: memberId });

  const caseRows = await transaction.query(
    'SELECT id, state, member_id FROM cases WHERE account_id = $1 AND $2 IN (member_id, sponsor_member_id)',
    [accountId, memberId],
  );
  for (const caseRow of caseRows) {
    if (caseRow.memberId === memberId && !isCaseSubmitted(caseRow)) {
      await deleteCase(context, { caseId: caseRow.id });
    } else if (isInPreparation(caseRow.state)) {
      const updateSql = 'UPDATE cases SET sponsor_member_id = NULL, revision = $3 WHERE account_id = $1 AND id = $2';
      await transaction.query(updateSql, [accountId, caseRow.id, revision]);
    }
  }
}
