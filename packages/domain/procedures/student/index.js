export const STUDENT_PROCEDURES = [];
