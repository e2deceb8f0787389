import { CHANGE_DEPENDENT } from './changeDependent.js';
import { RENEWAL_DEPENDENT } from './renewalDependent.js';
import { SPONSOR_DEPENDENT } from './sponsorDependent.js';
import { SPONSOR_NEWBORN } from './sponsorNewborn.js';

export const DEPENDENT_PROCEDURES = [RENEWAL_DEPENDENT, CHANGE_DEPENDENT, SPONSOR_DEPENDENT, SPONSOR_NEWBORN];
