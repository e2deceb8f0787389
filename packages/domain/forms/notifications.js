/** @type {import('./index.js').OfficialBlank[]} */
export const NOTIFICATION_BLANKS = [];
