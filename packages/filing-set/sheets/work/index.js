/** @type {import('../types.js').Sheet[]} */
export const WORK_SHEETS = [];
