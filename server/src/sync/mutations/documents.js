import { findExceededDocumentLimit } from '@sorotta/domain/sync/documentLimits.js';
import { findFile } from '../../files/queries.js';
import { MutationRejection } from './MutationRejection.js';
import { assertCaseEditable, assertIdUnused, insertTombstone } from './recordQueries.js';

function listDocumentSizes({ transaction, accountId }, caseId) {
  return transaction.query(
    `SELECT documents.id, byte_count FROM documents JOIN files ON files.account_id = $1 AND files.id = file_id
     WHERE documents.account_id = $1 AND case_id = $2`,
    [accountId, caseId],
  );
}

async function findEditableDocument(context, { caseId, documentId }) {
  const document = await context.transaction.queryOne(
    'SELECT file_id FROM documents WHERE account_id = $1 AND case_id = $2 AND id = $3',
    [context.accountId, caseId, documentId],
  );
  if (document) {
    await assertCaseEditable(context, caseId);
  }
  return document;
}

/**
 * @param {import('./types.js').MutationContext} context
 * @param {{ caseId: string, documentId: string }} mutation
 * @returns {Promise<void>}
 */
export async function removeDocument(context, { caseId, documentId }) {
  const { transaction, accountId, effects } = context;
  const document = await findEditableDocument(context, { caseId, documentId });
  if (document) {
    await transaction.query('DELETE FROM documents WHERE account_id = $1 AND id = $2', [accountId, documentId]);
    await insertTombstone(context, { entity: 'document', id: documentId, caseId });
    effects.releasedFileIds.add(document.fileId);
  }
}

/**
 * Attaches an uploaded file to a case. Its type, size and page count are those that the server measured.
 *
 * @param {import('./types.js').MutationContext} context
 * @param {import('./types.js').Mutation} mutation
 * @returns {Promise<void>}
 */
export async function addDocument(context, { caseId, document, replacedDocumentId }) {
  const { transaction, accountId, deviceId, now, revision } = context;
  const { id, docCode, fileId, fileName, position, qualityIssues, readFields, issuedOn } = document;
  await assertCaseEditable(context, caseId);
  await assertIdUnused(context, id);
  const file = await findFile(transaction, accountId, fileId);
  if (!file) {
    throw new MutationRejection('file_not_found');
  }
  const remainingDocuments = (await listDocumentSizes(context, caseId)).filter((row) => row.id !== replacedDocumentId);
  const limitCode = findExceededDocumentLimit([...remainingDocuments, file]);
  if (limitCode) {
    throw new MutationRejection(limitCode);
  }

  if (replacedDocumentId) {
    await removeDocument(context, { caseId, documentId: replacedDocumentId });
  }
  const documentValues = [id, docCode, fileId, fileName, position, qualityIssues, readFields, issuedOn || null];
  await transaction.query(
    `INSERT INTO documents (account_id, case_id, added_by_device_id, added_at, revision,
       id, doc_code, file_id, file_name, position, quality_issues, read_fields, issued_on)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)`,
    [accountId, caseId, deviceId, now, revision, ...documentValues],
  );
}

/**
 * Updates properties that the user did not type, so the last write wins.
 *
 * @param {import('./types.js').MutationContext} context
 * @param {import('./types.js').Mutation} mutation
 * @returns {Promise<void>}
 */
export async function updateDocument(context, { caseId, documentId, properties }) {
  if (await findEditableDocument(context, { caseId, documentId })) {
    await context.transaction.query(
      `UPDATE documents SET position = coalesce($3, position), read_fields = coalesce($4, read_fields), revision = $5
       WHERE account_id = $1 AND id = $2`,
      [context.accountId, documentId, properties.position, properties.readFields, context.revision],
    );
  }
}
