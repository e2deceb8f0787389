/** @type {import('./index.js').OfficialBlank[]} */
export const WORK_BLANKS = [];
