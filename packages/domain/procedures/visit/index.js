import { FAMILY_VISIT } from './familyVisit.js';

export const VISIT_PROCEDURES = [FAMILY_VISIT];
