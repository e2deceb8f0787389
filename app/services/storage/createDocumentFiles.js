import { shallow } from 'zustand/vanilla/shallow';
import { ApiError } from '../api/ApiError.js';
import { downloadBytes } from '../api/downloadBytes.js';
import { getDocumentDirectory, getDocumentPath } from './accountPaths.js';
import { listUnsentEntries } from './outbox.js';
import { WriteError } from './WriteError.js';

/**
 * @typedef {{ fileId: string, mime: string }} FileReference
 *
 * @typedef {object} DocumentFiles
 * @property {(document: FileReference, bytes: Uint8Array, onStored: (filePath: string) => void) => Promise<void>} storeFile
 *   The file is safe from `removeUnreferencedFiles` until `onStored` returns.
 * @property {(document: FileReference) => Promise<Uint8Array>} readDocumentBytes
 * @property {(document: FileReference) => Promise<string>} getDocumentUri
 * @property {() => Promise<void>} removeUnreferencedFiles
 */

function listReferencedDocuments(state) {
  return [
    ...state.cases.flatMap(({ documents, snapshot }) => [...documents, ...(snapshot?.documents ?? [])]),
    ...listUnsentEntries(state).flatMap(({ mutation }) => mutation.document ?? []),
  ];
}

/**
 * Keeps documents' bytes in the file system. A file that another device added is downloaded on first use.
 *
 * @param {Pick<import('../createServices.js').Services, 'platform' | 'api' | 'accountStore'>} dependencies
 * @returns {DocumentFiles}
 */
export function createDocumentFiles({ platform: { files }, api, accountStore }) {
  const pendingPaths = new Set();
  const downloadsByPath = new Map();
  // As of the last clean-up, or null when a file was written since. Most syncs change no file, and skip the listing.
  let lastReferencedPaths = null;

  const getPath = (document) => getDocumentPath(accountStore.getState().accountId, document);
  const getReferencedPaths = () =>
    new Set([...pendingPaths, ...listReferencedDocuments(accountStore.getState()).map(getPath)]);

  async function writeFile(path, bytes) {
    try {
      await files.write(path, bytes);
      lastReferencedPaths = null;
    } catch (error) {
      throw new WriteError('storage_full', `writing ${bytes.byteLength} bytes failed: ${error.message}`);
    }
  }

  async function downloadFile(document, path) {
    const bytes = await downloadBytes(api, `/files/${document.fileId}`);
    if (path !== getPath(document)) {
      throw new ApiError({ code: 'cancelled', message: `the account of fileId ${document.fileId} signed out` });
    }
    await writeFile(path, bytes);
  }

  async function ensureLocalFile(document) {
    const path = getPath(document);
    if (!(await files.exists(path)) && !downloadsByPath.has(path)) {
      downloadsByPath.set(
        path,
        downloadFile(document, path).finally(() => downloadsByPath.delete(path)),
      );
    }
    await downloadsByPath.get(path);
    return path;
  }

  return {
    async storeFile(document, bytes, onStored) {
      const path = getPath(document);
      pendingPaths.add(path);
      try {
        await writeFile(path, bytes);
        onStored(path);
      } finally {
        pendingPaths.delete(path);
      }
    },
    readDocumentBytes: async (document) => files.read(await ensureLocalFile(document)),
    getDocumentUri: async (document) => files.getUri(await ensureLocalFile(document)),
    async removeUnreferencedFiles() {
      if (shallow(getReferencedPaths(), lastReferencedPaths)) {
        return;
      }
      const { accountId } = accountStore.getState();
      const storedPaths = await files.list(getDocumentDirectory(accountId));
      await accountStore.flush();
      const state = accountStore.getState();
      // After a failed save, the outbox on the device may still name files that the state in memory does not.
      if (state.accountId !== accountId || state.hasStorageError) {
        return;
      }
      const referencedPaths = getReferencedPaths();
      lastReferencedPaths = referencedPaths;
      await Promise.all(storedPaths.filter((path) => !referencedPaths.has(path)).map((path) => files.remove(path)));
    },
  };
}
