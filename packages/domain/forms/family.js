/** @type {import('./index.js').OfficialBlank[]} */
export const FAMILY_BLANKS = [];
