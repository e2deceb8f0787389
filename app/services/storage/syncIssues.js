import { getStoredValue } from '@sorotta/domain/sync/records.js';
import { hasSameValuePath, listUnsentEntries } from './outbox.js';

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

// One value has one issue, so a repeated result overwrites its storage key.
function getIssueId({ type, mutationId, entity, entityId, key }) {
  return type === 'setValue' ? `${entity}/${entityId}/${key}` : mutationId;
}

function createIssue({ mutationId, status, code }, previousState, confirmed) {
  const { mutation } = previousState.outbox.find((entry) => entry.mutation.mutationId === mutationId);
  const id = getIssueId(mutation);
  // The user may have written the value again since, and must be offered the latest one.
  const [entry] = listUnsentEntries(previousState)
    .filter((unsentEntry) => getIssueId(unsentEntry.mutation) === id)
    .sort((left, right) => right.sequence - left.sequence);
  const detail = status === 'conflict' ? { remoteValue: getStoredValue(confirmed, mutation) ?? '' } : { code };
  return { id, status, entry, ...detail };
}

// The other device may change the value again before the user chooses, and the choice must offer what it replaces.
function updateRemoteValue(issue, previousState, confirmed) {
  const path = issue.entry.mutation;
  const storedValue = issue.status === 'conflict' ? getStoredValue(confirmed, path) : undefined;
  const isRemoteChange =
    storedValue !== undefined &&
    storedValue !== getStoredValue(previousState.confirmed, path) &&
    !previousState.outbox.some(({ mutation }) => hasSameValuePath(mutation, path) && mutation.value === storedValue);
  return isRemoteChange ? { ...issue, remoteValue: storedValue } : issue;
}

/**
 * Returns the issues after a sync response, with one added for each result that is not 'applied'.
 *
 * @param {import('./createAccountStore.js').AccountState} previousState Its outbox holds the entry of every result.
 * @param {{ results: MutationResult[], confirmed: import('@sorotta/domain/sync/records.js').Records }} response
 * @returns {SyncIssue[]}
 */
export function updateIssues(previousState, { results, confirmed }) {
  const issues = [
    ...previousState.issues.map((issue) => updateRemoteValue(issue, previousState, confirmed)),
    ...results
      .filter(({ status }) => status !== 'applied')
      .map((result) => createIssue(result, previousState, confirmed)),
  ];
  const latestIssuesById = new Map(issues.map((issue) => [issue.id, issue]));
  const appliedIds = results.filter(({ status }) => status === 'applied').map(({ mutationId }) => mutationId);
  return [...latestIssuesById.values()].filter(({ status, entry: { mutation }, remoteValue }) =>
    status === 'conflict' ? mutation.value !== remoteValue : !appliedIds.includes(mutation.mutationId),
  );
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
  const isConflictUnresolved = issue.status === 'conflict' && issue.remoteValue !== entry.mutation.value;
  return isConflictUnresolved ? [...otherIssues, { ...issue, entry }] : otherIssues;
}
