import { CHANGE_SPOUSE } from './changeSpouse.js';
import { RENEWAL_LONG_TERM_RESIDENT } from './renewalLongTermResident.js';
import { RENEWAL_SPOUSE_OF_JAPANESE } from './renewalSpouseOfJapanese.js';
import { RENEWAL_SPOUSE_OF_PERMANENT_RESIDENT } from './renewalSpouseOfPermanentResident.js';
import { SPONSOR_SPOUSE } from './sponsorSpouse.js';

export const SPOUSE_PROCEDURES = [
  RENEWAL_SPOUSE_OF_JAPANESE,
  RENEWAL_SPOUSE_OF_PERMANENT_RESIDENT,
  RENEWAL_LONG_TERM_RESIDENT,
  CHANGE_SPOUSE,
  SPONSOR_SPOUSE,
];
