/**
 * @typedef {import('../cases/types.js').ResolvedCase} ResolvedCase
 * @typedef {import('../cases/types.js').CaseDocument} CaseDocument
 * @typedef {{ fieldKey: string, previousValue: string, value: string }} ChangedAnswer '' is unanswered or hidden.
 */

function collectValues({ fields, input, procedure }) {
  const isUnlisted = ([fieldKey]) => procedure.unlistedAnswerPrefixes?.some((prefix) => fieldKey.startsWith(prefix));
  return new Map([
    ...[...fields.values()].map(({ fieldKey, value, rawValue }) => [fieldKey, value ?? rawValue]),
    ...Object.entries(input.answers).filter(isUnlisted),
  ]);
}

function listChangedAnswers(sentCase, currentCase) {
  const [previousValues, values] = [sentCase, currentCase].map(collectValues);
  return [...new Set([...values.keys(), ...previousValues.keys()])]
    .map((fieldKey) => ({
      fieldKey,
      previousValue: previousValues.get(fieldKey) ?? '',
      value: values.get(fieldKey) ?? '',
    }))
    .filter(({ previousValue, value }) => previousValue !== value);
}

function subtractDocuments(documents, excludedDocuments) {
  const excludedIds = new Set(excludedDocuments.map(({ id }) => id));
  return documents.filter(({ id }) => !excludedIds.has(id));
}

/**
 * Lists what has changed since a case was sent. "Send additional" delivers `addedDocuments`, and "Send correction"
 * delivers everything.
 *
 * @param {ResolvedCase} sentCase The resolved snapshot.
 * @param {ResolvedCase} currentCase
 * @returns {{ changedAnswers: ChangedAnswer[], addedDocuments: CaseDocument[], removedDocuments: CaseDocument[] }}
 */
export function compareCases(sentCase, currentCase) {
  const currentDocuments = currentCase.documentSlots.flatMap(({ files }) => files);
  return {
    changedAnswers: listChangedAnswers(sentCase, currentCase),
    addedDocuments: subtractDocuments(currentDocuments, sentCase.documents),
    removedDocuments: subtractDocuments(sentCase.documents, currentDocuments),
  };
}
