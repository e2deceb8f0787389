import { SHEET_T_APPLICANT_2 } from './sheetTApplicant2.js';
import { SHEET_T_APPLICANT_3 } from './sheetTApplicant3.js';

/** @type {import('../types.js').Sheet[]} */
export const SPOUSE_SHEETS = [SHEET_T_APPLICANT_2, SHEET_T_APPLICANT_3];
