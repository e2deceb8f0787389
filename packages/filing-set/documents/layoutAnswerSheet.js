import { getPrintedValue } from '@sorotta/domain/fields/formatValue.js';

import { layoutFlow } from '../layout/flow/layoutFlow.js';
import { buildBilingualTexts } from './bilingualText.js';

const INSTRUCTION = {
  ja: 'これは提出用の様式ではありません。下の内容を公式の様式に書き写してください。',
  en: 'This is not the form itself. Copy the answers below onto the official form.',
  vi: 'Đây không phải là mẫu đơn để nộp. Hãy chép các câu trả lời dưới đây vào mẫu chính thức.',
  zh: '本页不是用于提交的表格。请将以下内容抄写到官方表格上。',
  ne: 'यो बुझाउने फारम होइन। तलका उत्तरहरू आधिकारिक फारममा सार्नुहोस्।',
};
const COLUMNS = [{ width: 2, isShaded: true }, { width: 3 }];
const ANSWER_SIZE = 11;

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
        ...item.rows.map((row, index) => ({ title: `${item.group.label.ja} ${index + 1}`, fields: row.fields })),
      );
      singleFieldTable = null;
    } else if (singleFieldTable) {
      singleFieldTable.fields.push(item);
    } else {
      singleFieldTable = { title: section.title.ja, fields: [item] };
      tables.push(singleFieldTable);
    }
  }
  return tables
    .map(({ title, fields }) => ({ title, fields: listPrintedFields(fields) }))
    .filter(({ fields }) => fields.length > 0);
}

function buildRow({ fieldKey, field, value }, resolvedCase) {
  const unit = field.type === 'yen' && value ? '円' : '';
  return [
    buildBilingualTexts(field.label, 'ja', resolvedCase.language),
    { text: getPrintedValue(resolvedCase, fieldKey) + unit, size: ANSWER_SIZE, fieldKey },
  ];
}

function buildTableBlocks(title, rows) {
  return [
    { type: 'heading', text: title },
    { type: 'table', columns: COLUMNS, rows },
  ];
}

function buildSummaryBlocks({ title, rows }, language) {
  const tableRows = rows.map(({ label, text }) => [
    buildBilingualTexts(label, 'ja', language),
    { text, size: ANSWER_SIZE },
  ]);
  return buildTableBlocks(title.ja, tableRows);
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
        fields.map((field) => buildRow(field, resolvedCase)),
      ),
    ),
  ];
  return {
    pages: layoutFlow(blocks, { fontSet }),
    printedFieldKeys: tables.flatMap(({ fields }) => fields.map((field) => field.fieldKey)),
  };
}
