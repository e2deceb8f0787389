import { getStoredValue } from '@sorotta/domain/sync/records.js';
import { hasSameValuePath } from './outbox.js';

/**
 * A write that the server did not apply. It is kept until the user decides what to do with it.
 *
 * @typedef {object} SyncIssue
 * @property {string} id
 * @property {'conflict' | 'rejected'} status
 * @property {import('./outbox.js').OutboxEntry} entry
 * @property {string} [code] Why the write was rejected.
 * @property {string} [remoteValue] For a conflict: the other device's value.
 */

/**
 * @typedef {{ mutationId: string, status: 'applied' | 'conflict' | 'rejected', code?: string }} MutationResult
 */

/**
 * Adds an issue for each result that is not 'applied'. One value has at most one issue: that of its latest write.
 *
 * @param {SyncIssue[]} issues
 * @param {object} outcome
 * @param {MutationResult[]} outcome.results
 * @param {import('./outbox.js').OutboxEntry[]} outcome.outbox Holds the entry of every result.
 * @param {import('@sorotta/domain/sync/records.js').Records} outcome.confirmed
 * @returns {SyncIssue[]}
 */
export function addIssues(issues, { results, outbox, confirmed }) {
  return results
    .filter(({ status }) => status !== 'applied')
    .reduce((currentIssues, { mutationId, status, code }) => {
      const entry = outbox.find(({ mutation }) => mutation.mutationId === mutationId);
      const detail =
        status === 'conflict' ? { remoteValue: getStoredValue(confirmed, entry.mutation) ?? '' } : { code };
      const otherIssues = currentIssues.filter(
        (issue) => issue.id !== mutationId && !hasSameValuePath(issue.entry.mutation, entry.mutation),
      );
      return [...otherIssues, { id: mutationId, status, entry, ...detail }];
    }, issues);
}

/**
 * Updates the issue, if any, of the value that `entry` writes. A new write replaces a rejected one. A conflict stays
 * open with the new value, because a user who is still typing has not seen the other device's value.
 *
 * @param {SyncIssue[]} issues
 * @param {import('./outbox.js').OutboxEntry} entry
 * @returns {SyncIssue[]}
 */
export function supersedeIssue(issues, entry) {
  const issue = issues.find((candidate) => hasSameValuePath(candidate.entry.mutation, entry.mutation));
  if (!issue) {
    return issues;
  }
  const otherIssues = issues.filter((candidate) => candidate !== issue);
  const isStillConflict = issue.status === 'conflict' && issue.remoteValue !== entry.mutation.value;
  return isStillConflict ? [...otherIssues, { ...issue, entry }] : otherIssues;
}
