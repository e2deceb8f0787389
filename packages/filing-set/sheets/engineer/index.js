import { EXTENSION_APPLICANT_1 } from './applicant1.js';
import { EXTENSION_N_APPLICANT_2 } from './applicant2.js';
import { EXTENSION_N_EMPLOYER_1 } from './employer1.js';
import { EXTENSION_N_EMPLOYER_2 } from './employer2.js';

/** @type {import('../types.js').Sheet[]} */
export const ENGINEER_SHEETS = [
  EXTENSION_APPLICANT_1,
  EXTENSION_N_APPLICANT_2,
  EXTENSION_N_EMPLOYER_1,
  EXTENSION_N_EMPLOYER_2,
];
