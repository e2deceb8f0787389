import { ENGINEER_SHEETS } from './engineer/index.js';
import { FAMILY_SHEETS } from './family/index.js';
import { NOTIFICATION_SHEETS } from './notifications/index.js';
import { PERMANENT_SHEETS } from './permanent/index.js';
import { SPOUSE_SHEETS } from './spouse/index.js';
import { STUDENT_SHEETS } from './student/index.js';
import { VISIT_SHEETS } from './visit/index.js';
import { WORK_SHEETS } from './work/index.js';

/** @type {import('./types.js').Sheet[]} */
export const SHEETS = [
  ...ENGINEER_SHEETS,
  ...WORK_SHEETS,
  ...FAMILY_SHEETS,
  ...STUDENT_SHEETS,
  ...SPOUSE_SHEETS,
  ...PERMANENT_SHEETS,
  ...NOTIFICATION_SHEETS,
  ...VISIT_SHEETS,
];

/**
 * @param {string} sheetId
 * @returns {import('./types.js').Sheet}
 */
export function getSheet(sheetId) {
  const sheet = SHEETS.find(({ id }) => id === sheetId);
  if (!sheet) {
    throw new RangeError(`sheetId ${sheetId} is not in SHEETS`);
  }
  return sheet;
}
