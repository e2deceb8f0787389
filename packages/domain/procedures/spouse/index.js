export const SPOUSE_PROCEDURES = [];
