export const DEPENDENT_PROCEDURES = [];
