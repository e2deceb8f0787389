/** @type {import('../types.js').Sheet[]} */
export const PERMANENT_SHEETS = [];
