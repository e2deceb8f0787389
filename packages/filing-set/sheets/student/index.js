/** @type {import('../types.js').Sheet[]} */
export const STUDENT_SHEETS = [];
