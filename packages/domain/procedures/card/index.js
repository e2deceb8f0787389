import { CARD_ADDRESS_NOTICE } from './cardAddressNotice.js';
import { CARD_DETAILS_CHANGE } from './cardDetailsChange.js';
import { CARD_JOB_CHANGE } from './cardJobChange.js';
import { CARD_REISSUE } from './cardReissue.js';
import { CARD_VALIDITY_RENEWAL } from './cardValidityRenewal.js';

export const CARD_PROCEDURES = [
  CARD_JOB_CHANGE,
  CARD_ADDRESS_NOTICE,
  CARD_REISSUE,
  CARD_VALIDITY_RENEWAL,
  CARD_DETAILS_CHANGE,
];
