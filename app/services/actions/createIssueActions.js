import { getStoredValue } from '@sorotta/domain/sync/records.js';
import { getDocumentPath } from '../storage/accountPaths.js';

/**
 * @typedef {import('../storage/syncIssues.js').SyncIssue} SyncIssue
 *
 * @typedef {object} IssueActions
 * @property {(issue: SyncIssue, value: string) => void} resolveConflict Stores the value that the user chose.
 * @property {(issue: SyncIssue) => Promise<void>} retryRejectedWrite
 * @property {(issue: SyncIssue) => void} discardRejectedWrite
 */

/**
 * @param {Pick<import('../createServices.js').Services, 'platform' | 'accountStore'>} dependencies
 * @returns {IssueActions}
 */
export function createIssueActions({ platform, accountStore }) {
  async function findLocalPath(document) {
    const path = getDocumentPath(accountStore.getState().accountId, document);
    return (await platform.files.exists(path)) ? path : undefined;
  }

  return {
    resolveConflict({ id, entry: { mutation } }, value) {
      const storedValue = getStoredValue(accountStore.getState().records, mutation);
      if (storedValue !== undefined && storedValue !== value) {
        accountStore.enqueue([{ mutation: { ...mutation, value } }]);
      }
      accountStore.removeIssue(id);
    },
    async retryRejectedWrite({ id, entry }) {
      // A reused file is uploaded too, since the server may have deleted its copy.
      const filePath = entry.mutation.document && (await findLocalPath(entry.mutation.document));
      accountStore.enqueue([{ ...entry, filePath }]);
      accountStore.removeIssue(id);
    },
    discardRejectedWrite: ({ id }) => accountStore.removeIssue(id),
  };
}
