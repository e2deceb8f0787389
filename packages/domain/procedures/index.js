import { addCommonParts } from './addCommonParts.js';
import { CARD_PROCEDURES } from './card/index.js';
import { DEPENDENT_PROCEDURES } from './dependent/index.js';
import { PERMANENT_PROCEDURES } from './permanent/index.js';
import { SPECIFIED_SKILLED_PROCEDURES } from './specified-skilled/index.js';
import { SPOUSE_PROCEDURES } from './spouse/index.js';
import { STUDENT_PROCEDURES } from './student/index.js';
import { VISIT_PROCEDURES } from './visit/index.js';
import { WORK_PROCEDURES } from './work/index.js';

/**
 * Every procedure, in the order in which a group lists them.
 *
 * @type {import('./types.js').Procedure[]}
 */
export const PROCEDURES = [
  ...WORK_PROCEDURES,
  ...DEPENDENT_PROCEDURES,
  ...STUDENT_PROCEDURES,
  ...SPOUSE_PROCEDURES,
  ...SPECIFIED_SKILLED_PROCEDURES,
  ...CARD_PROCEDURES,
  ...PERMANENT_PROCEDURES,
  ...VISIT_PROCEDURES,
].map(addCommonParts);

export const PROCEDURE_CODES = PROCEDURES.map((procedure) => procedure.code);

/**
 * @param {string} procedureCode
 * @returns {import('./types.js').Procedure}
 */
export function getProcedure(procedureCode) {
  const procedure = PROCEDURES.find(({ code }) => code === procedureCode);
  if (!procedure) throw new RangeError(`procedureCode "${procedureCode}" is not one of ${PROCEDURE_CODES.join(', ')}`);
  return procedure;
}

/**
 * Finds the procedure that renews the stay, or else the card, of a holder of `status`.
 *
 * @param {string | undefined} status
 * @returns {import('./types.js').Procedure | undefined}
 */
export function findRenewalProcedure(status) {
  return PROCEDURES.find(
    ({ code, group, isCardProcedure, applicantStatuses }) =>
      group === 'renewal' &&
      (!isCardProcedure || code === 'card-validity-renewal') &&
      applicantStatuses?.includes(status),
  );
}
