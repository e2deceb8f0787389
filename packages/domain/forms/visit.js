/** @type {import('./index.js').OfficialBlank[]} */
export const VISIT_BLANKS = [];
