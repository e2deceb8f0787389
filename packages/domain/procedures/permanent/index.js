import { PERMANENT_HIGHLY_SKILLED } from './permanentHighlySkilled.js';
import { PERMANENT_SPOUSE } from './permanentSpouse.js';
import { PERMANENT_WORK } from './permanentWork.js';

export const PERMANENT_PROCEDURES = [PERMANENT_WORK, PERMANENT_SPOUSE, PERMANENT_HIGHLY_SKILLED];
