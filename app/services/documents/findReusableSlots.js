/**
 * @typedef {import('@sorotta/domain/documents/types.js').DocumentSlot} DocumentSlot
 * @typedef {import('@sorotta/domain/cases/types.js').ResolvedCase} ResolvedCase
 */

/** These documents name several people, so one copy serves different members. */
const HOUSEHOLD_DOCUMENT_TYPES = [
  'resident-record',
  'family-register',
  'marriage-certificate',
  'birth-certificate',
  'snapshots',
];

const getPeriodId = ({ instance }) => (instance?.memberId ? undefined : instance?.id);

// Templates name one document differently for an applicant and a sponsor, but they share its sample image.
function canFillSlot(sourceSlot, targetSlot) {
  const documentType = targetSlot.template.sampleImage;
  const [sourcePeriodId, targetPeriodId] = [sourceSlot, targetSlot].map(getPeriodId);
  return (
    sourceSlot.files.length > 0 &&
    sourceSlot.template.sampleImage === documentType &&
    (sourceSlot.memberId === targetSlot.memberId || HOUSEHOLD_DOCUMENT_TYPES.includes(documentType)) &&
    (!sourcePeriodId || !targetPeriodId || sourcePeriodId === targetPeriodId)
  );
}

/**
 * Lists the slots of other cases whose files could fill `targetSlot`, newest case first. Slots that hold the same
 * files are listed once.
 *
 * @param {DocumentSlot} targetSlot
 * @param {ResolvedCase[]} otherCases Oldest first.
 * @returns {{ slot: DocumentSlot, resolvedCase: ResolvedCase }[]}
 */
export function findReusableSlots(targetSlot, otherCases) {
  const entries = otherCases.flatMap((resolvedCase) =>
    resolvedCase.documentSlots
      .filter((slot) => canFillSlot(slot, targetSlot))
      .map((slot) => [slot.files.map(({ fileId }) => fileId).join(), { slot, resolvedCase }]),
  );
  return [...new Map(entries).values()].reverse();
}
