import { isClosed } from '@sorotta/domain/cases/caseStates.js';
import { findRenewalProcedure } from '@sorotta/domain/procedures/index.js';

/**
 * Returns where a reminder leads: the member's renewal in progress, the guide for their status, or the procedure picker.
 *
 * @param {import('@sorotta/domain/cases/types.js').Member} member
 * @param {import('@sorotta/domain/cases/types.js').CaseRecord[]} cases
 * @returns {{ name: string, params: object }}
 */
export function getRenewalRoute({ id: memberId, status }, cases) {
  const procedureCode = findRenewalProcedure(status)?.code;
  if (!procedureCode) {
    return { name: 'ProcedurePicker', params: { memberId, group: 'renewal' } };
  }
  const currentCase = cases.findLast(
    (caseRecord) =>
      caseRecord.memberId === memberId && caseRecord.procedureCode === procedureCode && !isClosed(caseRecord.state),
  );
  return currentCase
    ? { name: 'Case', params: { caseId: currentCase.id } }
    : { name: 'Guide', params: { procedureCode, memberId } };
}
