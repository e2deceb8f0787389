import { getExplanationName } from '@sorotta/domain/letters/explanationLetter.js';
import { LETTER_SIGNATURE } from '@sorotta/domain/letters/reasonLetter.js';
import { getTranslationName, TRANSLATOR_SIGNATURE } from '@sorotta/domain/translations/translationQuestions.js';

import { CHECKLIST_TEXTS } from '../documents/checklistTexts.js';
import { layoutAnswerSheet } from '../documents/layoutAnswerSheet.js';
import { layoutChecklist } from '../documents/layoutChecklist.js';
import { layoutForm } from '../layout/layoutForm.js';
import { layoutExplanationLetter } from '../letters/layoutExplanationLetter.js';
import { layoutReasonLetter } from '../letters/layoutReasonLetter.js';
import { layoutResume } from '../letters/layoutResume.js';
import { layoutTranslation } from '../translations/layoutTranslation.js';

/**
 * One document of a set. An attached one has `files`, and a generated one has `buildLayout`.
 *
 * @typedef {object} ManifestEntry
 * @property {string} id Unique in the set. A slot's own document has the slot's docCode.
 * @property {import('@sorotta/domain/text/localizedText.js').LocalizedText} name
 * @property {import('@sorotta/domain/documents/types.js').DocumentSlot} [slot]
 * @property {import('@sorotta/domain/text/localizedText.js').LocalizedText[]} [signatures] Who signs it.
 * @property {import('@sorotta/domain/cases/types.js').CaseDocument[]} [files]
 * @property {import('../layout/layoutPhotoPages.js').PhotoLayout} [photoLayout]
 * @property {(context: import('../layout/types.js').LayoutContext) => import('../layout/types.js').DocumentLayout} [buildLayout]
 *   Call it inside `fontSet.runLayout`.
 */

const CHECKLIST_ENTRY_ID = 'checklist';

const OWNER_ORDER = ['applicant', 'sponsor'];

/** By letter type, or else by template kind: `(slot, context) => DocumentLayout`. */
const SLOT_LAYOUTS = {
  form: layoutForm,
  answerSheet: layoutAnswerSheet,
  reason: layoutReasonLetter,
  resume: layoutResume,
};

function getPhotoLayout({ template: { captureShape }, values }, procedure) {
  if (captureShape === 'face') {
    return procedure.venue === 'missionAbroad' ? 'visaPhoto' : 'immigrationPhoto';
  }
  // One image of both sides is a copied sheet, which would be hard to read at the size of a card.
  return captureShape === 'card' && values.showsBothSides !== 'yes' ? 'card' : 'page';
}

function createExplanationEntry(slot) {
  return {
    id: `explanation:${slot.docCode}`,
    name: getExplanationName(slot),
    slot,
    signatures: [LETTER_SIGNATURE],
    buildLayout: (context) => layoutExplanationLetter(slot, context),
  };
}

function createTranslationEntry(slot) {
  return {
    id: `translation:${slot.docCode}`,
    name: getTranslationName(slot),
    slot,
    signatures: [TRANSLATOR_SIGNATURE],
    buildLayout: (context) => layoutTranslation(slot, context),
  };
}

/** Returns what one slot adds to the set. A `physical` item and a missing attachment add nothing. */
function listSlotEntries(slot, resolvedCase) {
  const { docCode, name, template, instance, files, values } = slot;
  const entry = { id: docCode, name, slot, signatures: template.signatures };
  const layoutSlot = SLOT_LAYOUTS[template.letterType ?? template.kind];
  if (layoutSlot) {
    return [{ ...entry, buildLayout: (context) => layoutSlot(slot, { ...context, instance }) }];
  }
  if (files.length === 0) {
    return slot.isWaived ? [createExplanationEntry(slot)] : [];
  }
  const attachmentEntry = { ...entry, files, photoLayout: getPhotoLayout(slot, resolvedCase.procedure) };
  return values.translationMethod === 'inApp' ? [attachmentEntry, createTranslationEntry(slot)] : [attachmentEntry];
}

/**
 * Lists the documents of a set in order: the applicant's, then the sponsor's, each in template order, then the
 * submission checklist. Every output takes its order from here.
 *
 * @param {import('@sorotta/domain/cases/types.js').ResolvedCase} resolvedCase
 * @returns {ManifestEntry[]}
 */
export function buildManifest(resolvedCase) {
  const slots = OWNER_ORDER.flatMap((owner) =>
    resolvedCase.documentSlots.filter((slot) => slot.template.owner === owner),
  );
  const entries = slots.flatMap((slot) => listSlotEntries(slot, resolvedCase));
  const buildLayout = (context) => layoutChecklist(entries, context);
  return [...entries, { id: CHECKLIST_ENTRY_ID, name: CHECKLIST_TEXTS.title, buildLayout }];
}

/**
 * @param {ManifestEntry} entry
 * @returns {boolean} Whether `entry` is a form, or an answer sheet that stands for one.
 */
export function isApplicationEntry({ id, slot }) {
  return id === slot?.docCode && ['form', 'answerSheet'].includes(slot.template.kind);
}

/**
 * @param {ManifestEntry} entry
 * @returns {import('@sorotta/domain/cases/types.js').CaseDocument | undefined} The photo, if `entry` is a face photo.
 */
export function findFacePhoto({ slot, files }) {
  return slot?.template.captureShape === 'face' ? files?.findLast((file) => file.mime === 'image/jpeg') : undefined;
}
