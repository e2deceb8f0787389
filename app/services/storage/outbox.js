/**
 * A write that the server has not acknowledged. Only `mutation` is sent.
 *
 * @typedef {object} OutboxEntry
 * @property {number} sequence
 * @property {import('@sorotta/domain/sync/types.js').Mutation} mutation
 * @property {string} [filePath] For `addDocument`: the file to upload first.
 * @property {string} [createdAt] For `createCase`: shown until the server's value arrives.
 * @property {import('@sorotta/domain/cases/types.js').CaseInput} [snapshot] For a filing: likewise.
 */

/**
 * @param {import('@sorotta/domain/sync/types.js').Mutation} left
 * @param {import('@sorotta/domain/sync/types.js').Mutation} right
 * @returns {boolean} Whether both mutations set the same stored value.
 */
export function hasSameValuePath(left, right) {
  return (
    left.type === 'setValue' &&
    right.type === 'setValue' &&
    left.entity === right.entity &&
    left.entityId === right.entityId &&
    left.key === right.key
  );
}

/**
 * Appends `entry` to `outbox`. Successive writes of one value become one entry while it is unsent.
 *
 * @param {OutboxEntry[]} outbox
 * @param {OutboxEntry} entry
 * @param {number} lastSentSequence The server may already have the entries up to this sequence.
 * @returns {OutboxEntry[]}
 */
export function appendOutboxEntry(outbox, entry, lastSentSequence) {
  const previousIndex = outbox.findLastIndex(({ mutation }) => hasSameValuePath(mutation, entry.mutation));
  if (previousIndex === -1) {
    return [...outbox, entry];
  }

  // A pending write hides the values pulled since it was made, so the user has seen nothing after its baseRevision.
  const previousEntry = outbox[previousIndex];
  const { mutationId, baseRevision } = previousEntry.mutation;
  const isReplaceable =
    previousEntry.sequence > lastSentSequence &&
    outbox.slice(previousIndex).every(({ mutation }) => mutation.type === 'setValue');
  if (!isReplaceable) {
    return [...outbox, { ...entry, mutation: { ...entry.mutation, baseRevision } }];
  }
  const replacement = { ...previousEntry, mutation: { ...entry.mutation, mutationId, baseRevision } };
  return outbox.map((existingEntry) => (existingEntry === previousEntry ? replacement : existingEntry));
}

/**
 * @param {Pick<import('./createAccountStore.js').AccountState, 'outbox' | 'issues'>} state
 * @returns {OutboxEntry[]} Every write that only this device may have.
 */
export function listUnsentEntries({ outbox, issues }) {
  return [...outbox, ...issues.map(({ entry }) => entry)];
}
