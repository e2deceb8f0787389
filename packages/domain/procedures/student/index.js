import { CARD_PART_TIME } from './cardPartTime.js';
import { RENEWAL_STUDENT } from './renewalStudent.js';

export const STUDENT_PROCEDURES = [RENEWAL_STUDENT, CARD_PART_TIME];
