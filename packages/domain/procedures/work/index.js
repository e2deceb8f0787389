import { RENEWAL_ENGINEER } from './renewalEngineer.js';

export const WORK_PROCEDURES = [RENEWAL_ENGINEER];
