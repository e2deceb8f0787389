import { CHANGE_APPLICANT_1 } from './changeApplicant1.js';

/** @type {import('../types.js').Sheet[]} */
export const WORK_SHEETS = [CHANGE_APPLICANT_1];
