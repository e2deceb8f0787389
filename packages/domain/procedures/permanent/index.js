export const PERMANENT_PROCEDURES = [];
