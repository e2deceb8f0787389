import { CHANGE_ENGINEER } from './changeEngineer.js';
import { CHANGE_HIGHLY_SKILLED } from './changeHighlySkilled.js';
import { CHANGE_JOB_HUNTING } from './changeJobHunting.js';
import { RENEWAL_ENGINEER } from './renewalEngineer.js';
import { RENEWAL_SKILLED_LABOR } from './renewalSkilledLabor.js';

export const WORK_PROCEDURES = [
  RENEWAL_ENGINEER,
  RENEWAL_SKILLED_LABOR,
  CHANGE_ENGINEER,
  CHANGE_HIGHLY_SKILLED,
  CHANGE_JOB_HUNTING,
];
