import assert from 'node:assert/strict';
import { test } from 'node:test';

import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { buildOnlineApplicationCsv, listWorksheets } from '@sorotta/filing-set/csv/buildOnlineApplicationCsv.js';
import { encodeCsv } from '@sorotta/filing-set/csv/encodeCsv.js';
import { parse } from 'csv-parse/sync';

import { loadPostalTable } from '../../scripts/support/loadPostalTable.js';
import { changeCase, loadScenario } from '../support/scenarios.js';

const { caseInput } = await loadScenario('renewal-engineer');
const municipalities = (await loadPostalTable()).listMunicipalities();

/** Returns the cells at spreadsheet addresses such as B2. Row 2 holds the common worksheet, and row 4 sheet N. */
function readCells(changes, addresses, input = caseInput) {
  const csvBytes = buildOnlineApplicationCsv(resolveCase(changeCase(input, changes)), municipalities);
  const rows = parse(Buffer.from(csvBytes), { bom: true });
  return addresses.map((address) => {
    const columnNumber = [...address.slice(0, -1)].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
    return rows[address.at(-1) - 1][columnNumber - 1];
  });
}

function encodeRow(row) {
  return Buffer.from(encodeCsv([row])).toString();
}

test('writes UTF-8 with a byte order mark, quoted cells and CRLF', () => {
  assert.equal(
    encodeRow(['Nguyễn 张伟', '0600001', 'a,"b"', 'c\nd']),
    '\ufeff"Nguyễn 张伟","0600001","a,""b""","c\nd"\r\n',
  );
});

for (const formula of ['=1+1', '+1', '-1', '@SUM(A1)', '＝１＋１', ' =1']) {
  test(`writes ${formula} as text`, () => {
    assert.equal(encodeRow([formula]), `\ufeff"'${formula}"\r\n`);
  });
}

for (const [workbook, columnCount] of Object.entries({ extension: 76, change: 78, coe: 84 })) {
  test(`has the ${columnCount} common columns and 140 N columns of the ${workbook} workbook`, () => {
    const worksheets = listWorksheets({ workbook, sheetLetter: 'N' });

    assert.deepEqual(
      worksheets.map(({ columns }) => columns.length),
      [columnCount, 140],
    );
  });
}

test("uses the workbook's wording and formats, in its columns", () => {
  assert.deepEqual(readCells({}, ['B2', 'C2', 'D2', 'N2', 'S2', 'Y2', 'AD2', 'AE2', 'CI4']), [
    'ベトナム Viet Nam',
    '19940512',
    'NGUYEN VAN AN',
    '09012345678',
    '３年',
    '技術・人文・国際（５年） 5years',
    '妻 Wife',
    'ＴＲＡＮ　ＴＨＩ　ＭＡＩ',
    '1180301018771',
  ]);
});

test('splits an address whose municipality has 市 twice in its name', () => {
  const cells = readCells({ applicant: { address: '三重県四日市市諏訪町1-5' } }, ['J2', 'K2', 'L2']);

  assert.deepEqual(cells, ['三重県', '四日市市', '諏訪町１－５']);
});

test('keeps an address whole when its municipality is unknown', () => {
  const cells = readCells({ applicant: { address: '東京都架空市1-5' } }, ['J2', 'K2', 'L2']);

  assert.deepEqual(cells, ['', '', '東京都架空市１－５']);
});

test('converts yearly pay to the monthly pay that the workbook asks for', () => {
  assert.deepEqual(readCells({ answers: { salaryPeriod: 'annual', salary: '4800000' } }, ['DH4']), ['400000']);
});

test('counts a dispatch from 1 April to 31 March as 12 months', () => {
  const answers = { employmentType: 'dispatched', dispatchStartDate: '2026-04-01', dispatchEndDate: '2027-03-31' };

  assert.deepEqual(readCells({ answers }, ['EK4']), ['12']);
});

test('gives the Roman name of a guarantor in Family whom the form names in kanji', async () => {
  const spouseRenewal = await loadScenario('renewal-spouse-of-japanese');

  assert.deepEqual(readCells({}, ['HE4'], spouseRenewal.caseInput), ['SATO KENJI']);
});
