import { APP_USAGE_ENTRIES } from './appUsage.js';
import { CARD_ENTRIES } from './cards.js';
import { CERTIFICATE_ENTRIES } from './certificates.js';
import { EMPLOYMENT_ENTRIES } from './employment.js';
import { FAMILY_ENTRIES } from './family.js';
import { FEE_ENTRIES } from './fees.js';
import { FILING_ENTRIES } from './filing.js';
import { PART_TIME_ENTRIES } from './partTime.js';
import { PERMANENT_RESIDENCE_ENTRIES } from './permanentResidence.js';
import { PREPARATION_ENTRIES } from './preparation.js';
import { RENEWAL_ENTRIES } from './renewal.js';
import { RESULT_ENTRIES } from './results.js';
import { SKILLED_WORK_ENTRIES } from './skilledWork.js';
import { SPOUSE_ENTRIES } from './spouses.js';
import { STATUS_CHANGE_ENTRIES } from './statusChange.js';
import { VISIT_ENTRIES } from './visits.js';

/** Each topic lists its most common questions first. */
export const TOPICS = [
  RENEWAL_ENTRIES,
  FEE_ENTRIES,
  FILING_ENTRIES,
  EMPLOYMENT_ENTRIES,
  STATUS_CHANGE_ENTRIES,
  SKILLED_WORK_ENTRIES,
  PART_TIME_ENTRIES,
  FAMILY_ENTRIES,
  SPOUSE_ENTRIES,
  PERMANENT_RESIDENCE_ENTRIES,
  VISIT_ENTRIES,
  CARD_ENTRIES,
  CERTIFICATE_ENTRIES,
  PREPARATION_ENTRIES,
  RESULT_ENTRIES,
  APP_USAGE_ENTRIES,
];

export const ENTRIES = TOPICS.flat();
