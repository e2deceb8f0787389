import { CHANGE_APPLICANT_1 } from './changeApplicant1.js';
import { V_APPLICANT_2_SHEETS } from './sheetVApplicant2.js';
import { V_APPLICANT_3_SHEETS } from './sheetVApplicant3.js';

/** @type {import('../types.js').Sheet[]} */
export const WORK_SHEETS = [CHANGE_APPLICANT_1, ...V_APPLICANT_2_SHEETS, ...V_APPLICANT_3_SHEETS];
