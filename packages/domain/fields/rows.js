const SEQUENCE_LENGTH = 3;

/**
 * Returns an id that sorts after every id in `rowIds`. `uniqueSuffix` keeps rows added on two devices apart.
 *
 * @param {string[]} rowIds
 * @param {string} uniqueSuffix Random text without a full stop.
 * @returns {string}
 */
export function createRowId(rowIds, uniqueSuffix) {
  const lastSequence = Math.max(0, ...rowIds.map((rowId) => Number.parseInt(rowId, 10) || 0));
  return `${String(lastSequence + 1).padStart(SEQUENCE_LENGTH, '0')}-${uniqueSuffix}`;
}

/**
 * @param {Pick<import('../cases/types.js').ResolvedCase, 'groups'>} resolvedCase
 * @param {string} groupKey The group's fieldKey.
 * @returns {import('./types.js').ResolvedRow[]} Empty when the group is hidden.
 */
export function getRows(resolvedCase, groupKey) {
  return resolvedCase.groups.get(groupKey)?.rows ?? [];
}
