import { strToU8 } from 'fflate';

const BYTE_ORDER_MARK = '\ufeff';
// Japanese Excel also takes the full-width signs as the start of a formula.
const FORMULA_START = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

function encodeCell(value) {
  const text = FORMULA_START.test(value) ? `'${value}` : value;
  return `"${text.replaceAll('"', '""')}"`;
}

/**
 * Encodes `rows` for Excel: UTF-8 with a byte order mark, CRLF, every cell quoted and none a formula.
 * Shorter rows are padded with empty cells.
 *
 * @param {string[][]} rows
 * @returns {Uint8Array}
 */
export function encodeCsv(rows) {
  const columnCount = Math.max(...rows.map((row) => row.length));
  const lines = rows.map((row) =>
    Array.from({ length: columnCount }, (_, index) => encodeCell(row[index] ?? '')).join(','),
  );
  return strToU8(`${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`);
}
