import { NOTIFICATION_CONTRACT_ENDED } from './contractEnded.js';
import { NOTIFICATION_JOB_CHANGE } from './jobChange.js';
import { NOTIFICATION_NEW_CONTRACT } from './newContract.js';

/** @type {import('../types.js').Sheet[]} */
export const NOTIFICATION_SHEETS = [NOTIFICATION_CONTRACT_ENDED, NOTIFICATION_NEW_CONTRACT, NOTIFICATION_JOB_CHANGE];
