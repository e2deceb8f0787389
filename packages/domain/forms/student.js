/** @type {import('./index.js').OfficialBlank[]} */
export const STUDENT_BLANKS = [];
