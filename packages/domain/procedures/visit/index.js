export const VISIT_PROCEDURES = [];
