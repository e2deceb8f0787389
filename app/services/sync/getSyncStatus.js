/**
 * @param {import('../storage/createAccountStore.js').AccountState} state
 * @returns {'saved' | 'waiting' | 'needsAttention'}
 */
export function getSyncStatus({ outbox, issues, hasStorageError }) {
  if (issues.length > 0 || hasStorageError) {
    return 'needsAttention';
  }
  return outbox.length > 0 ? 'waiting' : 'saved';
}
