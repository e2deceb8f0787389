import { PERMANENT_ACKNOWLEDGEMENT } from './acknowledgement.js';
import { PERMANENT_APPLICANT_1 } from './applicant1.js';
import { PERMANENT_APPLICANT_2 } from './applicant2.js';
import { PERMANENT_GUARANTEE } from './guaranteeLetter.js';
import { PERMANENT_RELATIVES } from './relativesList.js';

/** @type {import('../types.js').Sheet[]} */
export const PERMANENT_SHEETS = [
  PERMANENT_APPLICANT_1,
  PERMANENT_APPLICANT_2,
  PERMANENT_RELATIVES,
  PERMANENT_ACKNOWLEDGEMENT,
  PERMANENT_GUARANTEE,
];
