/**
 * The agency's file numbers for the job-change forms are unknown, so their sheets are always typeset.
 *
 * @type {import('./index.js').OfficialBlank[]}
 */
export const NOTIFICATION_BLANKS = [];
