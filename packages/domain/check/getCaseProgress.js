/**
 * @typedef {{ doneCount: number, totalCount: number, isComplete: boolean }} Tally
 *
 * @typedef {object} CaseProgress
 * @property {number} percent Answers and documents weigh half each. 100 only when the check has no errors.
 * @property {Record<string, Tally>} sections Required or faulty answers, by section key.
 * @property {Tally} formSections How many of the form's sections are complete.
 * @property {Tally} documents Required or faulty attachments. One with an open question is not done.
 * @property {import('./types.js').Finding | null} nextFinding The first error in screen order: answers, then documents.
 */

function createTally(items, isDone) {
  const doneCount = items.filter(isDone).length;
  return { doneCount, totalCount: items.length, isComplete: doneCount === items.length };
}

function getMeanPercent(tallies) {
  const ratios = tallies
    .filter(({ totalCount }) => totalCount > 0)
    .map(({ doneCount, totalCount }) => doneCount / totalCount);
  return Math.floor(ratios.reduce((sum, ratio) => sum + (100 * ratio) / ratios.length, 0));
}

/**
 * Measures how far a case is from a check with no errors.
 *
 * @param {import('../cases/types.js').ResolvedCase} resolvedCase
 * @param {import('./types.js').CheckResult} checkResult
 * @returns {CaseProgress}
 */
export function getCaseProgress({ sections, documentSlots }, { errors }) {
  const errorsByTarget = new Map(errors.map((error) => [error.fieldKey ?? error.docCode, error]));
  const findItemError = (item) => errorsByTarget.get(item.fieldKey);
  const findSlotError = (slot) => errorsByTarget.get(slot.docCode) ?? slot.fields.map(findItemError).find(Boolean);
  const listCountedItems = ({ items, fields }) =>
    [...fields, ...items.filter((item) => item.rows?.length === 0)].filter(
      (item) => (item.isRequired && item.field?.type !== 'toggle') || findItemError(item),
    );

  const sectionTallies = Object.fromEntries(
    sections.map((resolvedSection) => [
      resolvedSection.section.key,
      createTally(listCountedItems(resolvedSection), (item) => !findItemError(item)),
    ]),
  );
  const formSections = sections.filter(({ section }) => (section.screen ?? 'form') === 'form');
  const slots = documentSlots.filter(
    (slot) => slot.template.kind === 'attachment' && (slot.isRequired || findSlotError(slot)),
  );
  const answerErrors = sections.flatMap(listCountedItems).map(findItemError);
  const documentErrors = slots.map(findSlotError);
  const answers = createTally(answerErrors, (error) => !error);
  const documents = createTally(documentErrors, (error) => !error);

  return {
    percent: errors.length === 0 ? 100 : Math.min(99, getMeanPercent([answers, documents])),
    sections: sectionTallies,
    formSections: createTally(formSections, ({ section }) => sectionTallies[section.key].isComplete),
    documents,
    nextFinding: [...answerErrors, ...documentErrors].find(Boolean) ?? errors[0] ?? null,
  };
}
