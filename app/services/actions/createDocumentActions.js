import { findExceededDocumentLimit } from '@sorotta/domain/sync/documentLimits.js';
import { WriteError } from '../storage/WriteError.js';
import { requireCase } from './requireCase.js';

/**
 * @typedef {import('@sorotta/domain/cases/types.js').CaseDocument} CaseDocument
 * @typedef {Omit<CaseDocument, 'id' | 'fileId' | 'position' | 'byteCount'>
 *   & { bytes: Uint8Array, replacedDocumentId?: string }} NewDocument
 *
 * @typedef {object} DocumentActions
 * @property {(caseId: string, newDocument: NewDocument) => Promise<CaseDocument>} addDocument Adds a file at the end
 *   of its slot, or at the position of the document that it replaces.
 * @property {(caseId: string, docCode: string, sourceDocument: CaseDocument) => CaseDocument} reuseDocument
 * @property {(caseId: string, documentIds: string[]) => void} reorderDocuments
 * @property {(caseId: string, documentId: string, properties: Pick<CaseDocument, 'issuedOn' | 'readFields'>) => void} updateDocument
 * @property {(caseId: string, documentId: string) => void} removeDocument
 * @property {import('../storage/createDocumentFiles.js').DocumentFiles['readDocumentBytes']} readDocumentBytes
 * @property {import('../storage/createDocumentFiles.js').DocumentFiles['getDocumentUri']} getDocumentUri
 */

function getNextPosition(documents, docCode) {
  const positions = documents.filter((document) => document.docCode === docCode).map(({ position }) => position);
  return Math.max(-1, ...positions) + 1;
}

/**
 * @param {Pick<import('../createServices.js').Services, 'platform' | 'accountStore' | 'documentFiles'>} dependencies
 * @returns {DocumentActions}
 */
export function createDocumentActions({ platform: { ids }, accountStore, documentFiles }) {
  function enqueueMutations(caseId, mutations) {
    requireCase(accountStore, caseId);
    accountStore.enqueue(mutations.map((mutation) => ({ mutation })));
  }

  function buildDocument(caseId, properties, replacedDocumentId) {
    const { documents } = requireCase(accountStore, caseId);
    const remainingDocuments = documents.filter(({ id }) => id !== replacedDocumentId);
    const limitCode = findExceededDocumentLimit([...remainingDocuments, properties]);
    if (limitCode) {
      throw new WriteError(limitCode, `caseId ${caseId} cannot take another file of ${properties.byteCount} bytes`);
    }
    const replacedDocument = documents.find(({ id }) => id === replacedDocumentId);
    const position = replacedDocument?.position ?? getNextPosition(documents, properties.docCode);
    return { ...properties, id: ids.createId(), position };
  }

  async function addDocument(caseId, { bytes, replacedDocumentId, ...newProperties }) {
    const properties = { ...newProperties, fileId: ids.createId(), byteCount: bytes.byteLength };
    // Built twice: first to refuse before writing, then because the case may change during the write.
    let document = buildDocument(caseId, properties, replacedDocumentId);
    await documentFiles.storeFile(properties, bytes, (filePath) => {
      document = buildDocument(caseId, properties, replacedDocumentId);
      accountStore.enqueue([{ mutation: { type: 'addDocument', caseId, document, replacedDocumentId }, filePath }]);
    });
    await accountStore.flush();
    return document;
  }

  function reuseDocument(caseId, docCode, sourceDocument) {
    const document = buildDocument(caseId, { ...sourceDocument, docCode });
    enqueueMutations(caseId, [{ type: 'addDocument', caseId, document }]);
    return document;
  }

  function reorderDocuments(caseId, documentIds) {
    enqueueMutations(
      caseId,
      documentIds.map((documentId, position) => ({
        type: 'updateDocument',
        caseId,
        documentId,
        properties: { position },
      })),
    );
  }

  function updateDocument(caseId, documentId, { issuedOn, readFields }) {
    if (readFields !== undefined) {
      enqueueMutations(caseId, [{ type: 'updateDocument', caseId, documentId, properties: { readFields } }]);
    }
    if (issuedOn !== undefined) {
      const path = { entity: 'document', entityId: documentId, key: 'issuedOn' };
      enqueueMutations(caseId, [{ type: 'setValue', ...path, value: issuedOn, source: 'typed' }]);
    }
  }

  function removeDocument(caseId, documentId) {
    enqueueMutations(caseId, [{ type: 'removeDocument', caseId, documentId }]);
  }

  const { readDocumentBytes, getDocumentUri } = documentFiles;
  return {
    addDocument,
    reuseDocument,
    reorderDocuments,
    updateDocument,
    removeDocument,
    readDocumentBytes,
    getDocumentUri,
  };
}
