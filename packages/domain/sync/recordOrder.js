const RELATION_ORDER = ['self', 'spouse', 'child', 'other'];

function getMemberSortKey({ relation = 'other', birthDate = '', id }) {
  return `${RELATION_ORDER.indexOf(relation)} ${birthDate} ${id}`;
}

function getCaseSortKey({ createdRevision }) {
  return createdRevision ?? Number.MAX_SAFE_INTEGER;
}

/**
 * Sorts by relation, then oldest first. Every device and the server list relatives in this order.
 *
 * @param {import('../cases/types.js').Member[]} members
 * @returns {import('../cases/types.js').Member[]}
 */
export function sortMembers(members) {
  return [...members].sort((left, right) => (getMemberSortKey(left) < getMemberSortKey(right) ? -1 : 1));
}

/**
 * Sorts oldest first by the server's commit order. Cases that the server does not have yet come last.
 *
 * @param {import('./types.js').SyncedCase[]} cases
 * @returns {import('./types.js').SyncedCase[]}
 */
export function sortCases(cases) {
  return [...cases].sort((left, right) => getCaseSortKey(left) - getCaseSortKey(right));
}

/**
 * @param {import('../cases/types.js').CaseDocument[]} documents
 * @returns {import('../cases/types.js').CaseDocument[]} By position. The id orders files that two devices added at once.
 */
export function sortDocuments(documents) {
  return [...documents].sort((left, right) => left.position - right.position || (left.id < right.id ? -1 : 1));
}
