/** @type {import('./index.js').OfficialBlank[]} */
export const PERMANENT_BLANKS = [];
