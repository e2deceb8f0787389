import { ACQUISITION_APPLICANT } from './acquisitionApplicant.js';
import { ACQUISITION_QUESTIONNAIRE } from './acquisitionQuestionnaire.js';
import { COE_APPLICANT_1 } from './coeApplicant1.js';
import { COE_R_APPLICANT_2, COE_R_SUPPORTER_1 } from './coeSheetsR.js';
import { EXTENSION_R_APPLICANT_2 } from './sheetRApplicant2.js';
import { EXTENSION_R_SUPPORTER_1 } from './sheetRSupporter1.js';

/** @type {import('../types.js').Sheet[]} */
export const FAMILY_SHEETS = [
  EXTENSION_R_APPLICANT_2,
  EXTENSION_R_SUPPORTER_1,
  COE_APPLICANT_1,
  COE_R_APPLICANT_2,
  COE_R_SUPPORTER_1,
  ACQUISITION_APPLICANT,
  ACQUISITION_QUESTIONNAIRE,
];
