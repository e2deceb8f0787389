import { findCaseBureau } from '@sorotta/domain/bureaus/findRegionalBureau.js';
import { checkCase } from '@sorotta/domain/check/checkCase.js';
import { describeFinding } from '@sorotta/domain/check/describeFinding.js';
import { localizeDate } from '@sorotta/domain/dates/formatDate.js';
import { isOriginalSubmitted } from '@sorotta/domain/documents/isOriginalSubmitted.js';
import { getPrintedName } from '@sorotta/domain/members/memberNames.js';
import { getFee, summarizeFee } from '@sorotta/domain/procedures/fees.js';
import { listApplicants } from '@sorotta/domain/procedures/visit/participants.js';
import { createLocalizedText, interpolateText } from '@sorotta/domain/text/localizedText.js';

import { layoutFlow } from '../layout/flow/layoutFlow.js';
import { buildBilingualTexts, getLanguageTypeface, joinBilingualText } from './bilingualText.js';
import { CHECKLIST_TEXTS as TEXTS } from './checklistTexts.js';

const CHECK_BOX = { text: '□', typeface: 'gothic' };
const CHECK_BOX_COLUMN = { width: 8, align: 'center' };
const FOOTNOTE_STYLE = { size: 7, lineHeight: 1.4, gray: 0.3, spaceAfter: 0, keepWithNext: true };

function buildCell(text, language) {
  return buildBilingualTexts(text, language, 'ja');
}

function buildHeading(text, language) {
  return { type: 'heading', text: joinBilingualText(text, language, 'ja'), spaceBefore: 1.5 };
}

function buildTaskList(heading, tasks, language) {
  const rows = tasks.map((task) => [CHECK_BOX, buildCell(task, language)]);
  const table = {
    type: 'table',
    size: 9,
    hasBorder: false,
    columns: [CHECK_BOX_COLUMN, { width: 162 }],
    rows,
    spaceAfter: 1,
  };
  return tasks.length > 0 ? [{ ...buildHeading(heading, language), spaceAfter: 0 }, table] : [];
}

function buildVenueCell(resolvedCase) {
  const { procedure, language } = resolvedCase;
  const bureau = findCaseBureau(resolvedCase);
  if (!bureau) {
    return buildCell(TEXTS[procedure.venue] ?? TEXTS.unknownBureau, language);
  }
  const offices = [bureau, bureau.districtOffice].filter(Boolean);
  const name = createLocalizedText((nameLanguage) => offices.map((office) => office.name[nameLanguage]).join(' '));
  const { address } = offices.at(-1);
  return [...buildCell(name, language), ...(address ? [{ text: address, typeface: 'gothic', size: 8 }] : [])];
}

function buildSummaryTable(resolvedCase) {
  const { procedure, filingDate, language } = resolvedCase;
  const { deadline } = procedure.getFilingPeriod(resolvedCase);
  const fee = getFee(procedure.feeSchedule, filingDate);
  const feeNote = fee.note ? buildCell(fee.note, language).map((text) => ({ ...text, size: 8 })) : [];
  const rows = [
    [TEXTS.procedure, buildCell(procedure.title, language)],
    [TEXTS.applicant, listApplicants(resolvedCase).map(getPrintedName).join('、')],
    [TEXTS.venue, buildVenueCell(resolvedCase)],
    [TEXTS.deadline, buildCell(deadline ? localizeDate(deadline) : procedure.filingWindow, language)],
    [TEXTS.fee, [...buildCell(summarizeFee(fee), language), ...feeNote]],
    [TEXTS.printing, buildCell(TEXTS.printSettings, language)],
  ];
  return {
    type: 'table',
    columns: [{ width: 1, isShaded: true }, { width: 4 }],
    rows: rows.map(([label, cell]) => [buildCell(label, language), cell]),
  };
}

function getAbsenceStatus(slot) {
  if (slot.template.kind === 'physical') {
    return TEXTS.physical;
  }
  return slot.isWaived ? TEXTS.waived : TEXTS.missing;
}

/** Says what to do with an entry besides printing it. A slot's translation or explanation letter is only printed. */
function getEntryStatus({ id, slot: { docCode, template } }, procedure) {
  if (id !== docCode) {
    return null;
  }
  if (template.kind === 'answerSheet') {
    return TEXTS.answerSheet;
  }
  if (template.isOriginalShown) {
    return TEXTS.originalShown;
  }
  return isOriginalSubmitted(template, procedure) ? TEXTS.originalSubmitted : null;
}

function buildDocumentCell({ name, status }, language) {
  const typeface = getLanguageTypeface(language);
  return [{ text: name[language], typeface }, ...(status ? [{ text: status[language], typeface, isBold: true }] : [])];
}

function buildDocumentTable(entries, { documentSlots, procedure, language }) {
  const absentSlots = documentSlots.filter((slot) => slot.isRequired && !entries.some(({ id }) => id === slot.docCode));
  const rows = [
    ...entries.map((entry, index) => ({
      number: String(index + 1),
      name: entry.name,
      status: getEntryStatus(entry, procedure),
    })),
    ...absentSlots.map((slot) => ({ number: '', name: slot.name, status: getAbsenceStatus(slot) })),
  ];
  const languages = [...new Set([language, 'ja'])];
  return {
    type: 'table',
    size: 9,
    columns: [
      CHECK_BOX_COLUMN,
      { width: 9, align: 'right' },
      ...languages.map(() => ({ width: 153 / languages.length })),
    ],
    rows: rows.map((row) => [
      CHECK_BOX,
      row.number,
      ...languages.map((cellLanguage) => buildDocumentCell(row, cellLanguage)),
    ]),
  };
}

function listOpenItems(resolvedCase) {
  return checkCase(resolvedCase).errors.map((finding) =>
    createLocalizedText((language) => {
      const { title, location } = describeFinding(finding, resolvedCase, language);
      return location ? `${title} (${location})` : title;
    }),
  );
}

function listSignatures(entries) {
  return entries.flatMap(({ name, signatures = [] }) =>
    signatures.map((signature) => interpolateText(TEXTS.signatureTask, { name, signature })),
  );
}

function buildFootnotes({ procedure, language }) {
  const sourceDate = interpolateText(TEXTS.sourceDate, { date: localizeDate(procedure.sourceCheckedAt) });
  const texts = [
    ...buildCell(TEXTS.disclaimer, language),
    ...buildCell(TEXTS.formCredit, language),
    { text: `${sourceDate[language]}　${procedure.sourceUrl}` },
  ];
  return texts.map((text, index) => ({
    type: 'paragraph',
    ...text,
    ...FOOTNOTE_STYLE,
    spaceBefore: index === 0 ? 3 : 0,
  }));
}

/**
 * Lays out the submission checklist in the user's language and Japanese. It lists every error that is still open.
 *
 * @param {import('../archive/buildManifest.js').ManifestEntry[]} entries The other documents of the set, in order.
 * @param {import('../layout/types.js').LayoutContext} context
 * @returns {import('../layout/types.js').DocumentLayout}
 */
export function layoutChecklist(entries, { resolvedCase, fontSet }) {
  const { language } = resolvedCase;
  const blocks = [
    { ...buildHeading(TEXTS.title, language), type: 'title', size: 15, spaceAfter: 3 },
    buildSummaryTable(resolvedCase),
    ...buildTaskList(TEXTS.openItems, listOpenItems(resolvedCase), language),
    buildHeading(TEXTS.documents, language),
    buildDocumentTable(entries, resolvedCase),
    // Kept with the footnotes, which would otherwise take a page of their own.
    ...buildTaskList(TEXTS.signatures, listSignatures(entries), language).map((block) => ({
      ...block,
      keepWithNext: true,
    })),
    ...buildFootnotes(resolvedCase),
  ];
  return { pages: layoutFlow(blocks, { fontSet, typeface: getLanguageTypeface(language) }) };
}
