import { MAX_ANSWER_LENGTH, MAX_CASE_ANSWER_BYTES } from '@sorotta/domain/limits.js';
import { MutationRejection } from './MutationRejection.js';
import { assertCaseEditable, assertMemberExists } from './recordQueries.js';

// A loader rejects a write that is not allowed, and otherwise returns the stored value with its version, if any.

async function loadMemberValue(context, { entityId, key }) {
  await assertMemberExists(context, entityId);
  return context.transaction.queryOne(
    'SELECT value, revision, device_id FROM member_values WHERE account_id = $1 AND member_id = $2 AND key = $3',
    [context.accountId, entityId, key],
  );
}

async function loadAnswer(context, { entityId, key, value }) {
  await assertCaseEditable(context, entityId);
  const { otherByteCount, ...answer } = await context.transaction.queryOne(
    `SELECT other_byte_count, value, revision, device_id
     FROM (SELECT coalesce(sum(octet_length(key) + octet_length(value)), 0) AS other_byte_count FROM answers
           WHERE account_id = $1 AND case_id = $2 AND key <> $3) AS other_answers
     LEFT JOIN answers ON account_id = $1 AND case_id = $2 AND key = $3`,
    [context.accountId, entityId, key],
  );
  if (otherByteCount + Buffer.byteLength(key + value) > MAX_CASE_ANSWER_BYTES) {
    throw new MutationRejection('case_answer_limit');
  }
  return answer.revision === null ? undefined : answer;
}

async function loadSponsor(context, { entityId, value }) {
  await assertCaseEditable(context, entityId);
  if (value) {
    await assertMemberExists(context, value);
  }
  return context.transaction.queryOne(
    `SELECT coalesce(sponsor_member_id::text, '') AS value, sponsor_revision AS revision, sponsor_device_id AS device_id
     FROM cases WHERE account_id = $1 AND id = $2`,
    [context.accountId, entityId],
  );
}

async function loadIssueDate(context, { entityId }) {
  const document = await context.transaction.queryOne(
    `SELECT case_id, coalesce(issued_on, '') AS value, issued_on_revision AS revision, issued_on_device_id AS device_id
     FROM documents WHERE account_id = $1 AND id = $2`,
    [context.accountId, entityId],
  );
  await assertCaseEditable(context, document?.caseId);
  return document;
}

/**
 * @param {import('./types.js').MutationContext} context
 * @param {{ entityId: string, key: string, value: string, source: string }} write
 * @returns {Promise<unknown>}
 */
export function writeMemberValue({ transaction, accountId, revision, deviceId }, { entityId, key, value, source }) {
  return transaction.query(
    `INSERT INTO member_values (account_id, member_id, key, value, source, revision, device_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (account_id, member_id, key) DO UPDATE SET value = $4, source = $5, revision = $6, device_id = $7`,
    [accountId, entityId, key, value, source, revision, deviceId],
  );
}

function writeAnswer({ transaction, accountId, revision, deviceId }, { entityId, key, value, source }) {
  return transaction.query(
    `INSERT INTO answers (account_id, case_id, key, value, source, revision, device_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (account_id, case_id, key) DO UPDATE SET value = $4, source = $5, revision = $6, device_id = $7`,
    [accountId, entityId, key, value, source, revision, deviceId],
  );
}

function writeSponsor({ transaction, accountId, revision, deviceId }, { entityId, value }) {
  return transaction.query(
    `UPDATE cases SET sponsor_member_id = $3, sponsor_revision = $4, sponsor_device_id = $5, revision = $4
     WHERE account_id = $1 AND id = $2`,
    [accountId, entityId, value || null, revision, deviceId],
  );
}

function writeIssueDate({ transaction, accountId, revision, deviceId }, { entityId, value }) {
  return transaction.query(
    `UPDATE documents SET issued_on = $3, issued_on_revision = $4, issued_on_device_id = $5, revision = $4
     WHERE account_id = $1 AND id = $2`,
    [accountId, entityId, value || null, revision, deviceId],
  );
}

const VALUE_ACCESSORS = {
  member: { load: loadMemberValue, write: writeMemberValue },
  answer: { load: loadAnswer, write: writeAnswer },
  case: { load: loadSponsor, write: writeSponsor },
  document: { load: loadIssueDate, write: writeIssueDate },
};

/**
 * Stores one value, unless another device stored a different one after the mutation's `baseRevision`.
 *
 * @param {import('./types.js').MutationContext} context
 * @param {import('./types.js').Mutation} mutation
 * @returns {Promise<'applied' | 'conflict'>}
 */
export async function setValue(context, mutation) {
  // An overlong answer is stored, so that the user can shorten it. The check reports it, and its case bounds its size.
  if (mutation.entity !== 'answer' && mutation.value.length > MAX_ANSWER_LENGTH) {
    throw new MutationRejection('value_too_long');
  }
  const { load, write } = VALUE_ACCESSORS[mutation.entity];
  const stored = await load(context, mutation);
  if (stored && stored.revision > mutation.baseRevision && stored.deviceId !== context.deviceId) {
    return stored.value === mutation.value ? 'applied' : 'conflict';
  }
  await write(context, mutation);
  return 'applied';
}
