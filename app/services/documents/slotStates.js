/**
 * @typedef {import('@sorotta/domain/documents/types.js').DocumentSlot} DocumentSlot
 * @typedef {import('@sorotta/domain/check/types.js').CheckResult} CheckResult
 * @typedef {'missing' | 'optional' | 'waived' | 'unanswered' | 'invalid' | 'doubtful' | 'added'} SlotState
 */

const OPEN_STATES = ['missing', 'unanswered', 'invalid'];

/**
 * @param {DocumentSlot} slot An attachment.
 * @param {CheckResult} checkResult
 * @returns {SlotState}
 */
export function getSlotState(slot, { errors, warnings }) {
  if (slot.files.length === 0 && !slot.isWaived) {
    return slot.isRequired ? 'missing' : 'optional';
  }
  const isSlotFinding = ({ docCode, fieldKey }) =>
    docCode === slot.docCode || slot.fields.some((field) => field.fieldKey === fieldKey);
  if (slot.fields.some(({ isRequired, value, errorCode }) => isRequired && value === undefined && !errorCode))
    return 'unanswered';
  if (errors.some(isSlotFinding)) return 'invalid';
  if (slot.isWaived) return 'waived';
  return warnings.some(isSlotFinding) ? 'doubtful' : 'added';
}

/**
 * @param {DocumentSlot} slot
 * @param {CheckResult} checkResult
 * @returns {boolean} Whether `slot` is an attachment that still needs the user's work.
 */
export function isOpenSlot(slot, checkResult) {
  return slot.template.kind === 'attachment' && OPEN_STATES.includes(getSlotState(slot, checkResult));
}

/**
 * @param {DocumentSlot[]} slots
 * @param {CheckResult} checkResult
 * @returns {DocumentSlot[]}
 */
export function listOpenSlots(slots, checkResult) {
  return slots.filter((slot) => isOpenSlot(slot, checkResult));
}

/**
 * @param {import('@sorotta/domain/documents/types.js').DocumentSlot} slot
 * @returns {boolean} Whether the app writes the document.
 */
export function isGeneratedSlot({ template }) {
  return template.kind !== 'attachment' && template.kind !== 'physical';
}
