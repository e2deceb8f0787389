import { freezeCase } from '@sorotta/domain/cases/freezeCase.js';
import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { checkCase } from '@sorotta/domain/check/checkCase.js';
import { compareCases } from '@sorotta/domain/submissions/compareCases.js';
import { findExceededDocumentLimit } from '@sorotta/domain/sync/documentLimits.js';
import { ApiError } from '../http/ApiError.js';

/** @typedef {import('@sorotta/domain/cases/types.js').CaseInput} CaseInput */

const NO_CHANGES = { changedAnswers: [], addedDocuments: [], removedDocuments: [] };

function freezeCheckedCase(currentCase) {
  const { errors } = checkCase(currentCase);
  if (errors.length > 0) {
    throw new ApiError(422, 'check_failed', `The check reports errorCount ${errors.length}`, { errors });
  }
  return freezeCase(currentCase);
}

// The office copy holds only the documents that the snapshot's own answers ask for.
function assertDocumentsListed(snapshot, documents) {
  const docCodes = resolveCase(snapshot).documentSlots.map(({ docCode }) => docCode);
  const unlistedDocument = documents.find(({ docCode }) => !docCodes.includes(docCode));
  if (unlistedDocument) {
    throw new ApiError(409, 'correction_required', `docCode ${unlistedDocument.docCode} depends on an unsent answer`);
  }
}

// Only the new files and the first answers to the questions about them are taken from the current case.
function appendDocuments(sentCase, currentCase, addedDocuments) {
  const documents = [...sentCase.documents, ...addedDocuments];
  const exceededLimit = findExceededDocumentLimit(documents);
  if (exceededLimit) {
    throw new ApiError(422, exceededLimit, `The sent and added documents together exceed ${exceededLimit}`);
  }
  const addedAnswers = currentCase.documentSlots
    .filter(({ files }) => files.some((file) => addedDocuments.includes(file)))
    .flatMap(({ fields }) => fields)
    .filter(({ fieldKey, binding }) => binding.entity === 'answer' && !sentCase.input.answers[fieldKey])
    .map(({ fieldKey, rawValue }) => [fieldKey, rawValue]);
  const snapshot = {
    ...sentCase.input,
    // An added certificate can be newer than the set, and its issue date must not read as a future one.
    today: currentCase.today,
    answers: { ...sentCase.input.answers, ...Object.fromEntries(addedAnswers) },
    documents,
  };
  assertDocumentsListed(snapshot, addedDocuments);
  return snapshot;
}

/**
 * Builds the snapshot that a submission delivers, or throws when the case cannot be sent.
 *
 * @param {import('./schemas.js').Submission['kind']} kind
 * @param {CaseInput} caseInput The current contents.
 * @param {CaseInput | null} sentInput The previous snapshot.
 * @returns {{ snapshot: CaseInput, changes: ReturnType<typeof compareCases> }}
 */
export function buildSnapshot(kind, caseInput, sentInput) {
  const currentCase = resolveCase(caseInput);
  if (kind === 'set') {
    return { snapshot: freezeCheckedCase(currentCase), changes: NO_CHANGES };
  }
  const sentCase = resolveCase(sentInput);
  const allChanges = compareCases(sentCase, currentCase);
  const changes = kind === 'addition' ? { ...NO_CHANGES, addedDocuments: allChanges.addedDocuments } : allChanges;
  if (Object.values(changes).every((list) => list.length === 0)) {
    throw new ApiError(409, 'nothing_to_send', `The case has no change that kind ${kind} delivers`);
  }
  const snapshot =
    kind === 'addition'
      ? appendDocuments(sentCase, currentCase, changes.addedDocuments)
      : freezeCheckedCase(currentCase);
  return { snapshot, changes };
}
