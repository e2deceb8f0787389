import { CHANGE_SPECIFIED_SKILLED } from './changeSpecifiedSkilled.js';
import { RENEWAL_SPECIFIED_SKILLED } from './renewalSpecifiedSkilled.js';

export const SPECIFIED_SKILLED_PROCEDURES = [RENEWAL_SPECIFIED_SKILLED, CHANGE_SPECIFIED_SKILLED];
