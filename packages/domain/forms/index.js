import { ENGINEER_BLANKS } from './engineer.js';
import { FAMILY_BLANKS } from './family.js';
import { NOTIFICATION_BLANKS } from './notifications.js';
import { PERMANENT_BLANKS } from './permanent.js';
import { SPOUSE_BLANKS } from './spouse.js';
import { STUDENT_BLANKS } from './student.js';
import { VISIT_BLANKS } from './visit.js';
import { WORK_BLANKS } from './work.js';

/**
 * One blank form as its agency publishes it. A file with no known URL is not listed, and its sheets are always typeset.
 *
 * @typedef {object} OfficialBlank
 * @property {string} id In a directory of blanks, the file is named `<id>.pdf`.
 * @property {string} url
 * @property {string} sha256 Lower-case hex digest of the edition that the sheets were measured from.
 */

/** @type {OfficialBlank[]} */
export const OFFICIAL_BLANKS = [
  ...ENGINEER_BLANKS,
  ...WORK_BLANKS,
  ...FAMILY_BLANKS,
  ...STUDENT_BLANKS,
  ...SPOUSE_BLANKS,
  ...PERMANENT_BLANKS,
  ...NOTIFICATION_BLANKS,
  ...VISIT_BLANKS,
];

/**
 * @param {string} blankId
 * @returns {OfficialBlank | undefined}
 */
export function findOfficialBlank(blankId) {
  return OFFICIAL_BLANKS.find((blank) => blank.id === blankId);
}
