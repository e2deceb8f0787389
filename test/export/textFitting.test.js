import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFontSet } from '@sorotta/filing-set/fonts/createFontSet.js';
import { listPageOperations } from '@sorotta/filing-set/layout/drawOperations.js';
import { fitText, MIN_ANSWER_SIZE } from '@sorotta/filing-set/layout/fitText.js';
import { layoutFlow } from '@sorotta/filing-set/layout/flow/layoutFlow.js';
import fc from 'fast-check';

import { readFontFile } from '../../scripts/support/readFontFile.js';
import {
  fontSet,
  getTextBox,
  isInsideBox,
  listAnswerOperations,
  listLines,
  removeWhiteSpace,
} from '../support/exports.js';

const PRINTABLE_AREA = { left: 15, top: 15, right: 195, bottom: 290 };
const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 200 };
const textArbitrary = fc
  .array(
    fc.constantFrom(
      '東京都',
      '株式会社',
      'っ',
      '。',
      '（',
      '）',
      ' ',
      '\n',
      'Hồ Chí Minh',
      'Łódź',
      '𠮷',
      '张',
      '1-2-3',
      'W'.repeat(70),
    ),
    { maxLength: 120, size: 'max' },
  )
  .map((parts) => parts.join(''));

function fitIntoBox(text, width, height) {
  const box = { left: 10, top: 10, right: 10 + width, bottom: 10 + height };
  return fontSet.runLayout(() => ({ box, ...fitText(text, { box, maxSize: 10, fontSet }) }));
}

function layoutBlocks(blocks) {
  return fontSet.runLayout(() => layoutFlow(blocks, { fontSet }));
}

async function listLoadedFonts(text) {
  const fontNames = [];
  const countingFontSet = createFontSet((fontName) => {
    fontNames.push(fontName);
    return readFontFile(fontName);
  });
  await countingFontSet.runLayout(() => countingFontSet.shapeText(text, 'gothic'));
  return fontNames;
}

test('loads one font for Japanese and Vietnamese text', async () => {
  assert.deepEqual(await listLoadedFonts('髙﨑 Thành phố'), ['sansJapanese']);
});

test('loads no Chinese font for a Polish letter', async () => {
  assert.deepEqual(await listLoadedFonts('Łódź'), ['sansJapanese', 'sansLatin']);
});

test('wraps before it shrinks', async () => {
  const { operations } = await fitIntoBox('Saigon Software Company', 30, 10);

  assert.deepEqual(listLines(operations), ['Saigon Software', 'Company']);
  assert.equal(operations[0].size, 10);
});

test('shrinks a phone number rather than breaking it', async () => {
  const { operations } = await fitIntoBox('090-1234-5678', 20, 10);

  assert.deepEqual(listLines(operations), ['090-1234-5678']);
});

test('starts no line with closing punctuation', async () => {
  const { operations } = await fitIntoBox('申請します。以上', 18, 20);

  assert.deepEqual(listLines(operations), ['申請しま', 'す。以上']);
});

test('ends no line with an opening bracket', async () => {
  const { operations } = await fitIntoBox('在留資格「留学」', 18, 20);

  assert.deepEqual(listLines(operations), ['在留資格', '「留学」']);
});

test('points to the addendum when text does not fit at the minimum size', async () => {
  const { operations, hasOverflow } = await fitIntoBox('あ'.repeat(100), 30, 3);

  assert.equal(hasOverflow, true);
  assert.match(listLines(operations)[0], /^あ+（別紙に続く）$/);
});

test('fitted text never leaves its box, and is whole unless it reports an overflow', async () => {
  const property = fc.asyncProperty(
    textArbitrary,
    fc.integer({ min: 4, max: 170 }),
    fc.integer({ min: 3, max: 80 }),
    async (text, width, height) => {
      const { box, operations, hasOverflow } = await fitIntoBox(text, width, height);

      assert.ok(operations.every((operation) => isInsideBox(getTextBox(operation), box)));
      assert.ok(operations.every((operation) => operation.size >= MIN_ANSWER_SIZE));
      assert.ok(hasOverflow || removeWhiteSpace(listLines(operations).join('')) === removeWhiteSpace(text));
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('flowing text stays on its pages and is never lost', async () => {
  const property = fc.asyncProperty(textArbitrary, async (text) => {
    const pages = await layoutBlocks([
      { type: 'paragraph', text, marker: '1.', fieldKey: 'paragraph' },
      {
        type: 'table',
        columns: [{ width: 1, header: '内容' }, { width: 6 }],
        rows: [[{ text, fieldKey: 'cell' }, '']],
      },
    ]);

    const textOperations = pages.flatMap(listPageOperations).filter(({ type }) => type === 'text');
    assert.ok(textOperations.every((operation) => isInsideBox(getTextBox(operation), PRINTABLE_AREA)));
    for (const fieldKey of ['paragraph', 'cell']) {
      const lines = pages.flatMap((page) => listLines(listAnswerOperations(page, fieldKey)));
      assert.equal(removeWhiteSpace(lines.join('')), removeWhiteSpace(text));
    }
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('repeats the header of a table on each page', async () => {
  const rows = Array.from({ length: 60 }, (_, index) => [String(index)]);

  const pages = await layoutBlocks([{ type: 'table', columns: [{ width: 1, header: '氏名' }], rows }]);

  assert.deepEqual(
    pages.map((page) => listLines(page.background)[0]),
    ['氏名', '氏名'],
  );
});

test('moves a heading to the page of the text that follows it', async () => {
  const pages = await layoutBlocks([
    { type: 'paragraph', text: '前文', spaceAfter: 243 },
    { type: 'heading', text: '見出し' },
    { type: 'paragraph', text: '本文' },
  ]);

  assert.deepEqual(listLines(pages[1].background), ['見出し', '本文', '2 / 2']);
});

test('shrinks a name onto one line when two lines would fill its cell from rule to rule', async () => {
  const box = { left: 0, top: 0, right: 41.1, bottom: 7.45 };

  const { operations } = await fontSet.runLayout(() =>
    fitText('SHRESTHA AAYUSHA KUMARI', { box, maxSize: 9, fontSet }),
  );

  assert.deepEqual(listLines(operations), ['SHRESTHA AAYUSHA KUMARI']);
});
