// The columns follow the Immigration Services Agency's bulk-application workbooks, edition 2026-06-04.
import { createAnswerReader } from '../layout/createAnswerReader.js';
import { COE_COLUMNS } from './coeColumns.js';
import { CHANGE_COLUMNS, EXTENSION_COLUMNS } from './commonColumns.js';
import { encodeCsv } from './encodeCsv.js';
import { listSheetNColumns } from './sheetNColumns.js';
import { listSheetPColumns } from './sheetPColumns.js';
import { listSheetRColumns } from './sheetRColumns.js';
import { listSheetTColumns } from './sheetTColumns.js';
import { listSheetUColumns } from './sheetUColumns.js';
import { listSheetVColumns } from './sheetVColumns.js';

const COMMON_WORKSHEETS = {
  extension: { name: '申請情報入力(在留期間更新許可申請)', columns: EXTENSION_COLUMNS },
  change: { name: '申請情報入力(在留資格変更許可申請)', columns: CHANGE_COLUMNS },
  coe: { name: '申請情報入力(在留資格認定証明書交付申請)', columns: COE_COLUMNS },
};
const NO_ONLINE_ROUTE_WORKSHEET = { name: '共通項目(オンライン申請の対象外)', columns: EXTENSION_COLUMNS };

/** By sheet letter: `(workbook) => Column[]`. */
const LETTER_COLUMN_LISTERS = {
  N: listSheetNColumns,
  P: listSheetPColumns,
  R: listSheetRColumns,
  T: listSheetTColumns,
  U: listSheetUColumns,
  V: listSheetVColumns,
};

/**
 * @param {import('@sorotta/domain/procedures/types.js').Procedure['onlineApplication']} onlineApplication
 * @returns {{ name: string, columns: import('./columns.js').Column[] }[]}
 */
export function listWorksheets(onlineApplication) {
  if (!onlineApplication) {
    return [NO_ONLINE_ROUTE_WORKSHEET];
  }
  const { workbook, sheetLetter } = onlineApplication;
  const columns = LETTER_COLUMN_LISTERS[sheetLetter]?.(workbook);
  return [COMMON_WORKSHEETS[workbook], ...(columns ? [{ name: `申請情報入力(区分${sheetLetter})`, columns }] : [])];
}

/**
 * Builds the CSV from which an office pastes into the agency's workbook: a header row and a value row per worksheet.
 * Column A names the worksheet, so every other cell stands in the same column as in the workbook.
 *
 * @param {import('@sorotta/domain/cases/types.js').ResolvedCase} resolvedCase
 * @param {import('./columns.js').Municipality[]} municipalities
 * @returns {Uint8Array}
 */
export function buildOnlineApplicationCsv(resolvedCase, municipalities) {
  const answers = createAnswerReader({ resolvedCase });
  return encodeCsv(
    listWorksheets(resolvedCase.procedure.onlineApplication).flatMap(({ name, columns }) => [
      [name, ...columns.map((column) => column.header)],
      ['1', ...columns.map((column) => column.getValue?.(answers, municipalities) ?? '')],
    ]),
  );
}
