import { EXTENSION_P_APPLICANT_2 } from './sheetPApplicant2.js';
import { EXTENSION_P_APPLICANT_3 } from './sheetPApplicant3.js';

/** @type {import('../types.js').Sheet[]} */
export const STUDENT_SHEETS = [EXTENSION_P_APPLICANT_2, EXTENSION_P_APPLICANT_3];
