const GRADES_BY_STATUS = { specifiedSkilled1: 1, specifiedSkilled2: 2 };

export const SPECIFIED_SKILLED_STATUSES = Object.keys(GRADES_BY_STATUS);

/**
 * @param {import('../../cases/types.js').CaseContext} context
 * @returns {1 | 2 | undefined} The grade (1号 or 2号) that the case applies for.
 */
export function getGrade({ procedure, values }) {
  return GRADES_BY_STATUS[procedure.group === 'change' ? values.desiredStatus : values.status];
}

/**
 * @param {1 | 2} grade
 * @returns {import('../../cases/types.js').Condition}
 */
export function hasGrade(grade) {
  return (context) => getGrade(context) === grade;
}
