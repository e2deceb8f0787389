/** @type {import('../types.js').Sheet[]} */
export const NOTIFICATION_SHEETS = [];
