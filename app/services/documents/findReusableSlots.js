/**
 * @typedef {import('@sorotta/domain/documents/types.js').DocumentSlot} DocumentSlot
 * @typedef {import('@sorotta/domain/cases/types.js').ResolvedCase} ResolvedCase
 * @typedef {{ slot: DocumentSlot, resolvedCase: ResolvedCase }} CaseSlot
 */

// Templates give these documents different codes for an applicant and a sponsor, so the sample image identifies them.
const PERSONAL_DOCUMENT_TYPES = [
  'face-photo',
  'passport',
  'residence-card',
  'tax-certificate',
  'employment-certificate',
  'bank-statement',
];
// These also name several people, so one copy serves different members.
const HOUSEHOLD_DOCUMENT_TYPES = [
  'resident-record',
  'family-register',
  'marriage-certificate',
  'birth-certificate',
  'snapshots',
];

/** An employer's or a school's document belongs to no member, and is about the applicant. */
const getPersonId = ({ slot, resolvedCase }) => slot.memberId ?? resolvedCase.applicant.id;
const getPeriodId = ({ instance }) => (instance?.memberId ? undefined : instance?.id);

function canFillSlot(source, target) {
  const { code, sampleImage, mayShowMyNumber } = target.slot.template;
  const [sourcePeriodId, targetPeriodId] = [source.slot, target.slot].map(getPeriodId);
  const isHouseholdDocument = HOUSEHOLD_DOCUMENT_TYPES.includes(sampleImage);
  const isSameDocument =
    isHouseholdDocument || PERSONAL_DOCUMENT_TYPES.includes(sampleImage)
      ? source.slot.template.sampleImage === sampleImage
      : source.slot.template.code === code;
  return (
    source.slot.files.length > 0 &&
    isSameDocument &&
    // Otherwise the files were imported without the question about My Number, or are another kind of document.
    source.slot.template.mayShowMyNumber === mayShowMyNumber &&
    (isHouseholdDocument || getPersonId(source) === getPersonId(target)) &&
    (!sourcePeriodId || !targetPeriodId || sourcePeriodId === targetPeriodId)
  );
}

/**
 * Lists the slots of other cases whose files could fill `target`, newest case first. Slots that hold the same
 * files are listed once.
 *
 * @param {CaseSlot} target
 * @param {ResolvedCase[]} otherCases Oldest first.
 * @returns {CaseSlot[]}
 */
export function findReusableSlots(target, otherCases) {
  const entries = otherCases.flatMap((resolvedCase) =>
    resolvedCase.documentSlots
      .filter((slot) => canFillSlot({ slot, resolvedCase }, target))
      .map((slot) => [slot.files.map(({ fileId }) => fileId).join(), { slot, resolvedCase }]),
  );
  return [...new Map(entries).values()].reverse();
}
