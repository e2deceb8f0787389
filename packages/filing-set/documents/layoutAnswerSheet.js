import { getPrintedValue } from '@sorotta/domain/fields/formatValue.js';
import { createLocalizedText } from '@sorotta/domain/text/localizedText.js';

import { layoutFlow } from '../layout/flow/layoutFlow.js';
import { buildBilingualTexts, joinBilingualText } from './bilingualText.js';

const INSTRUCTION = {
  ja: 'これは提出用の様式ではありません。下の内容を公式の様式に書き写してください。',
  en: 'This is not the form itself. Copy the answers below onto the official form.',
  vi: 'Đây không phải là mẫu đơn để nộp. Hãy chép các câu trả lời dưới đây vào mẫu chính thức.',
  zh: '本页不是用于提交的表格。请将以下内容抄写到官方表格上。',
  ne: 'यो बुझाउने फारम होइन। तलका उत्तरहरू आधिकारिक फारममा सार्नुहोस्।',
};
const COLUMNS = [{ width: 2, isShaded: true }, { width: 3 }];
const ANSWER_SIZE = 11;
const MAX_UNSPLIT_ROW_COUNT = 12;

function listPrintedFields(fields) {
  return fields.filter(({ field }) => field.isPrinted !== false);
}

/** Splits a section into tables: its consecutive single fields, and each row of a repeating group. */
function listTables({ section, items }) {
  const tables = [];
  let singleFieldTable = null;
  for (const item of items) {
    if (item.group) {
      tables.push(
        ...item.rows.map((row, index) => ({
          title: createLocalizedText((language) => `${item.group.label[language]} ${index + 1}`),
          fields: row.fields,
        })),
      );
      singleFieldTable = null;
    } else if (singleFieldTable) {
      singleFieldTable.fields.push(item);
    } else {
      singleFieldTable = { title: section.title, fields: [item] };
      tables.push(singleFieldTable);
    }
  }
  return tables.map(({ title, fields }) => ({ title, fields: listPrintedFields(fields) }));
}

/** A blank optional answer leaves nothing to copy. A blank required one keeps its row, to be filled in by hand. */
function hasRow({ value, isRequired }) {
  return value !== undefined || isRequired;
}

function buildRow({ fieldKey, field, value }, resolvedCase) {
  const unit = field.type === 'yen' && value ? '円' : '';
  return [
    buildBilingualTexts(field.label, 'ja', resolvedCase.language),
    { text: getPrintedValue(resolvedCase, fieldKey) + unit, size: ANSWER_SIZE, fieldKey },
  ];
}

function buildTableBlocks(title, rows, language) {
  if (rows.length === 0) {
    return [];
  }
  return [
    { type: 'heading', text: joinBilingualText(title, 'ja', language), size: 10 },
    { type: 'table', columns: COLUMNS, rows, keepTogether: rows.length <= MAX_UNSPLIT_ROW_COUNT, spaceAfter: 1.5 },
  ];
}

function buildSummaryBlocks({ title, rows }, language) {
  const tableRows = rows.map(({ label, text }) => [
    buildBilingualTexts(label, 'ja', language),
    { text, size: ANSWER_SIZE },
  ]);
  return buildTableBlocks(title, tableRows, language);
}

/**
 * Lists the answers for a form of which we have no blank (記入内容一覧), in the official item order.
 *
 * @param {import('@sorotta/domain/documents/types.js').DocumentSlot} slot
 * @param {import('../layout/types.js').LayoutContext} context
 * @returns {import('../layout/types.js').DocumentLayout}
 */
export function layoutAnswerSheet({ name, template }, { resolvedCase, fontSet }) {
  const tables = template.sectionKeys
    .flatMap((sectionKey) => resolvedCase.sections.filter(({ section }) => section.key === sectionKey))
    .flatMap(listTables);
  const officialFormUrl = template.officialFormUrl ?? resolvedCase.procedure.sourceUrl;
  const instruction = [
    ...buildBilingualTexts(INSTRUCTION, resolvedCase.language, 'ja'),
    { text: officialFormUrl, size: 8 },
  ];
  const summary = template.getSummary?.(resolvedCase);
  const blocks = [
    { type: 'title', text: '記入内容一覧', spaceAfter: 0 },
    { type: 'paragraph', text: name.ja, align: 'center', spaceAfter: 4 },
    { type: 'table', columns: [{ width: 1 }], rows: [[instruction]] },
    ...(summary ? buildSummaryBlocks(summary, resolvedCase.language) : []),
    ...tables.flatMap(({ title, fields }) =>
      buildTableBlocks(
        title,
        fields.filter(hasRow).map((field) => buildRow(field, resolvedCase)),
        resolvedCase.language,
      ),
    ),
  ];
  return {
    pages: layoutFlow(blocks, { fontSet }),
    printedFieldKeys: tables.flatMap(({ fields }) => fields.map((field) => field.fieldKey)),
  };
}
