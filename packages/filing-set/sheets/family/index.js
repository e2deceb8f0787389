/** @type {import('../types.js').Sheet[]} */
export const FAMILY_SHEETS = [];
