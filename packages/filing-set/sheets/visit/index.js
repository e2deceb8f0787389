import { APPLICANT_LIST } from './applicantList.js';
import { GUARANTEE_LETTER } from './guaranteeLetter.js';
import { INVITATION_LETTER } from './invitationLetter.js';
import { SCHEDULE_OF_STAY } from './scheduleOfStay.js';
import { VISA_APPLICATION_1 } from './visaApplication1.js';
import { VISA_APPLICATION_2 } from './visaApplication2.js';

/** @type {import('../types.js').Sheet[]} */
export const VISIT_SHEETS = [
  VISA_APPLICATION_1,
  VISA_APPLICATION_2,
  INVITATION_LETTER,
  APPLICANT_LIST,
  SCHEDULE_OF_STAY,
  GUARANTEE_LETTER,
];
