import { MAX_CASE_COUNT } from '@sorotta/domain/limits.js';
import { PROCEDURE_CODES } from '@sorotta/domain/procedures/index.js';
import { isCaseDeletable } from '@sorotta/domain/sync/caseRules.js';
import { MutationRejection } from './MutationRejection.js';
import { assertIdUnused, assertMemberExists, countAccountRows, findCase, insertTombstone } from './recordQueries.js';

/**
 * Creates a draft. A sponsor whom another device has deleted is left out.
 *
 * @param {import('./types.js').MutationContext} context
 * @param {import('./types.js').Mutation} mutation
 * @returns {Promise<void>}
 */
export async function createCase(context, { caseId, procedureCode, memberId, sponsorMemberId }) {
  const { transaction, accountId, revision, now } = context;
  if (!PROCEDURE_CODES.includes(procedureCode)) {
    throw new MutationRejection('unknown_procedure');
  }
  await assertIdUnused(context, caseId);
  await assertMemberExists(context, memberId);
  if ((await countAccountRows(context, 'cases')) >= MAX_CASE_COUNT) {
    throw new MutationRejection('case_limit');
  }
  await transaction.query(
    `INSERT INTO cases (account_id, id, procedure_code, member_id, sponsor_member_id, created_at, created_revision, revision)
     VALUES ($1, $2, $3, $4, (SELECT id FROM members WHERE account_id = $1 AND id = $5), $6, $7, $7)`,
    [accountId, caseId, procedureCode, memberId, sponsorMemberId, now, revision],
  );
}

/**
 * @param {import('./types.js').MutationContext} context
 * @param {{ caseId: string }} mutation
 * @returns {Promise<void>}
 */
export async function deleteCase(context, { caseId }) {
  const { transaction, accountId, effects } = context;
  const caseRow = await findCase(context, caseId);
  if (!caseRow) {
    return;
  }
  if (!isCaseDeletable(caseRow)) {
    throw new MutationRejection('case_locked');
  }
  const fileRows = await transaction.query(
    `SELECT file_id FROM documents WHERE account_id = $1 AND case_id = $2
     UNION SELECT file_id FROM case_snapshot_files WHERE account_id = $1 AND case_id = $2`,
    [accountId, caseId],
  );
  fileRows.forEach(({ fileId }) => effects.releasedFileIds.add(fileId));
  const threadRows = await transaction.query(
    `SELECT thread_id FROM shared_cases WHERE account_id = $1 AND case_id = $2
     UNION SELECT id FROM threads WHERE account_id = $1 AND case_id = $2`,
    [accountId, caseId],
  );
  threadRows.forEach(({ threadId }) => effects.changedThreadIds.add(threadId));
  await transaction.query('DELETE FROM cases WHERE account_id = $1 AND id = $2', [accountId, caseId]);
  await insertTombstone(context, { entity: 'case', id: caseId });
}
