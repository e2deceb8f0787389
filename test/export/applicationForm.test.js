import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PDFDocument } from '@cantoo/pdf-lib';
import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { listPageOperations, measureClusters } from '@sorotta/filing-set/layout/drawOperations.js';
import { createCenteredBox, MILLIMETERS_PER_POINT } from '@sorotta/filing-set/layout/geometry.js';
import { layoutSheet } from '@sorotta/filing-set/layout/layoutSheet.js';
import sharp from 'sharp';

import { measureGlyphs } from '../../scripts/support/measureCaptions.js';
import { countInkPixels, openPdf, readPageText, renderPage } from '../../scripts/support/renderPdf.js';
import {
  buildApplication,
  fontSet,
  isInsideBox,
  layoutApplication,
  listAnswerOperations,
  listLines,
  removeWhiteSpace,
} from '../support/exports.js';
import { changeCase, loadScenario } from '../support/scenarios.js';

const { caseInput, fileBytes } = await loadScenario('renewal-engineer');

async function openFirstSheet(input, files = fileBytes, blanks = undefined) {
  return (await openPdf(await buildApplication(input, files, blanks))).getPage(1);
}

/** Seven labelled pages with a button, in the role of the official file. */
async function createBlanks() {
  const blank = await PDFDocument.create();
  for (let pageNumber = 1; pageNumber <= 7; pageNumber += 1) {
    blank.addPage().drawText(`OFFICIAL${pageNumber}`, { x: 20, y: 820, size: 8 });
  }
  blank.getForm().createButton('print').addToPage('Print', blank.getPage(0));
  return new Map([['isa-extension-n-engineer', await blank.save()]]);
}

function createEightRelativesCase() {
  const relatives = [...'ABCDEFGH'].map((letter) => ({
    ...caseInput.relatives[1],
    id: letter,
    givenName: `Child${letter}`,
  }));
  return changeCase(caseInput, { relatives });
}

function listCharacterPositions({ x, y, size, scaleX, runs = [] }) {
  const emWidth = size * scaleX * MILLIMETERS_PER_POINT;
  return runs.flatMap(({ offset, clusters }) =>
    clusters.map(({ text }, index) => ({
      text,
      x: x + (offset + measureClusters(clusters.slice(0, index))) * emWidth,
      y,
    })),
  );
}

test('draws every character where the layout put it', async () => {
  const caseWithoutPhoto = { ...caseInput, documents: [] };
  const { pages } = await layoutApplication(caseWithoutPhoto);

  const glyphs = await measureGlyphs(await openFirstSheet(caseWithoutPhoto));

  const misplacedCharacters = listPageOperations(pages[0])
    .flatMap(listCharacterPositions)
    .filter(
      ({ text, x, y }) =>
        text.trim() && !glyphs.some((glyph) => glyph.text === text && Math.hypot(glyph.x - x, glyph.y - y) < 0.1),
    );
  assert.deepEqual(misplacedCharacters, []);
});

test('renders ink for every character of names and places in several scripts', async () => {
  const homeCountryAddress = '张伟 髙﨑 𠮷田 Thành phố Hồ Chí Minh Łódź';

  const visibleGlyphs = await measureGlyphs(
    await openFirstSheet(changeCase(caseInput, { applicant: { homeCountryAddress } })),
  );

  assert.match(visibleGlyphs.map((glyph) => glyph.text).join(''), new RegExp(removeWhiteSpace(homeCountryAddress)));
});

test('draws the circle around the chosen character', async () => {
  const { pages } = await layoutApplication(caseInput);
  const glyphs = await measureGlyphs(await openFirstSheet(caseInput));

  const [circle] = listAnswerOperations(pages[0], 'sex');
  const circledGlyphs = glyphs.filter(({ x, right, y }) =>
    isInsideBox({ left: x, right, top: y - 3, bottom: y }, circle.box),
  );
  assert.deepEqual(
    circledGlyphs.map((glyph) => glyph.text),
    ['男'],
  );
});

test('prints the photo at 30 x 40 mm', async () => {
  const blackPhoto = await sharp({ create: { width: 350, height: 450, channels: 3, background: 'black' } })
    .jpeg()
    .toBuffer();
  const { fileId } = caseInput.documents.find((document) => document.docCode === 'face-photo');

  const page = await renderPage(await openFirstSheet(caseInput, new Map([[fileId, blackPhoto]])), 254);

  const measureInk = (size) =>
    countInkPixels(page, createCenteredBox({ x: 174.75, y: 41.6 }, size)) / page.pixelsPerMillimeter;
  assert.ok(Math.abs(measureInk({ width: 32, height: 0 }) - 30) < 0.3);
  assert.ok(Math.abs(measureInk({ width: 0, height: 41.2 }) - 40) < 0.3);
});

test('circles neither 有 nor 無 for an unanswered question', async () => {
  const { pages } = await layoutApplication(changeCase(caseInput, { answers: { hasCriminalRecord: '' } }));

  assert.deepEqual(listAnswerOperations(pages[0], 'hasCriminalRecord'), []);
});

test('leaves out an answer that a condition hides', async () => {
  const { pages } = await layoutApplication(changeCase(caseInput, { answers: { criminalRecordDetails: '速度違反' } }));

  assert.deepEqual(listAnswerOperations(pages[0], 'criminalRecordDetails'), []);
});

test('leaves the signature and its date blank', async () => {
  const { pages } = await layoutApplication(caseInput);

  const answersBelowItem22 = pages[1].answers.filter((answer) => answer.box.top > 223);
  assert.deepEqual(
    answersBelowItem22.flatMap((answer) => answer.operations),
    [],
  );
});

for (const [familyName, expectedText] of [
  ['Đặng Thị Hồng'.normalize('NFD'), 'DANG THI HONG'],
  ["O'Brien", "O'BRIEN"],
  [
    'Wolfeschlegelsteinhausenbergerdorff Welchevoralternwaren Abe',
    'WOLFESCHLEGELSTEINHAUSENBERGERDORFF WELCHEVORALTERNWAREN ABE',
  ],
]) {
  test(`prints the single name ${expectedText} whole`, async () => {
    const { pages } = await layoutApplication(changeCase(caseInput, { applicant: { familyName, givenName: '' } }));

    assert.equal(listLines(listAnswerOperations(pages[0], 'familyName')).join(' '), expectedText);
    assert.deepEqual(listAnswerOperations(pages[0], 'givenName'), []);
  });
}

test('prints six of eight relatives, a pointer, and two on the addendum', async () => {
  const { pages } = await layoutApplication(createEightRelativesCase());

  const [sheetText, addendumText] = [pages[0], pages[4]].map((page) => listLines(listPageOperations(page)).join(' '));
  assert.deepEqual(sheetText.match(/(?<=CHILD)[A-H]/g), [...'ABCDEF']);
  assert.match(sheetText, /ほか2件は別紙に記載/);
  assert.deepEqual(addendumText.match(/(?<=CHILD)[A-H]/g), [...'GH']);
});

test('prints the whole of an overlong answer on the addendum, under its item number', async () => {
  const duties = '在庫管理システムを設計する。'.repeat(60);

  const { pages, addendumFieldKeys } = await layoutApplication(changeCase(caseInput, { answers: { duties } }));

  assert.deepEqual(addendumFieldKeys, ['duties']);
  assert.ok(listLines(pages[4].background).includes('10 活動内容詳細（所属機関等作成用1）'));
  assert.equal(listLines(listAnswerOperations(pages[4], 'duties')).join(''), duties);
});

test('continues a table on further copies of its sheet', async () => {
  const columns = [{ fieldKey: 'givenName', left: 20, right: 80 }];
  const table = {
    type: 'table',
    fieldKey: 'relatives',
    top: 20,
    rowHeight: 8,
    rowCount: 3,
    columns,
    continuesOnNextSheet: true,
  };
  const context = { resolvedCase: resolveCase(createEightRelativesCase()), fontSet };

  const { pages } = await fontSet.runLayout(() => layoutSheet({ items: [table] }, context));

  assert.deepEqual(
    pages.map((page) => listLines(listPageOperations(page)).join()),
    ['CHILDA,CHILDB,CHILDC', 'CHILDD,CHILDE,CHILDF', 'CHILDG,CHILDH'],
  );
});

test('prints on pages 1, 3, 4 and 5 of the official blank, without our captions', async () => {
  const pdf = await openPdf(await buildApplication(caseInput, fileBytes, await createBlanks()));

  const texts = await Promise.all([1, 2, 3, 4].map(async (pageNumber) => readPageText(await pdf.getPage(pageNumber))));
  assert.deepEqual(
    texts.map((text) => text.slice(0, 9)),
    ['OFFICIAL1', 'OFFICIAL3', 'OFFICIAL4', 'OFFICIAL5'],
  );
  assert.match(texts[0], /AB12345678CD/);
  assert.doesNotMatch(texts[0], /Nationality/);
});

test('removes the buttons and form fields of an official blank', async () => {
  const page = await openFirstSheet(caseInput, fileBytes, await createBlanks());

  assert.deepEqual(await page.getAnnotations(), []);
});

test('prints a Japanese sister-in-law by her kanji name and as a sister', async () => {
  const relative = {
    ...caseInput.relatives[0],
    relation: 'other',
    kinship: 'siblingInLaw',
    nationality: 'JPN',
    nameKanji: '佐藤 由美',
  };

  const { pages } = await layoutApplication(changeCase(caseInput, { relatives: [relative] }));

  const readCell = (key) => listLines(listAnswerOperations(pages[0], `relatives.mai.${key}`));
  assert.deepEqual(['kinshipToApplicant', 'familyName'].flatMap(readCell), ['義姉妹', '佐藤 由美']);
});
