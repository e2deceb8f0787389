export const EMPLOYER_PACKET_NAME = {
  ja: '勤務先への依頼書',
  en: 'Request to your employer',
  vi: 'Thư đề nghị gửi công ty',
  zh: '给单位的请求函',
  ne: 'रोजगारदातालाई अनुरोध पत्र',
};

export const EMPLOYER_PREPARERS = ['employer', 'dispatchHost'];

/**
 * Lists the required documents that the employer or dispatch host has yet to supply.
 *
 * @param {Pick<import('../cases/types.js').ResolvedCase, 'documentSlots'>} resolvedCase
 * @returns {import('../documents/types.js').DocumentSlot[]}
 */
export function listEmployerRequests({ documentSlots }) {
  return documentSlots.filter(
    ({ template, isRequired, isWaived, files, memberId }) =>
      template.kind === 'attachment' &&
      EMPLOYER_PREPARERS.includes(template.preparedBy) &&
      isRequired &&
      !isWaived &&
      files.length === 0 &&
      // A sponsor's own employment certificate comes from a different company.
      (template.owner === 'applicant' || memberId === undefined),
  );
}
