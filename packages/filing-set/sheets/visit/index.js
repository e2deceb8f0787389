/** @type {import('../types.js').Sheet[]} */
export const VISIT_SHEETS = [];
