/**
 * Splits a bundled table, which has one row per line and ", " between cells.
 *
 * @param {string} table
 * @returns {string[][]}
 */
export function parseTable(table) {
  return table
    .trim()
    .split('\n')
    .map((line) => line.trim().split(', '));
}
