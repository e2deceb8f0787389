import assert from 'node:assert/strict';
import { test } from 'node:test';

import { degrees, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { MAX_FILE_BYTES, MAX_PAGE_COUNT } from '@sorotta/domain/limits.js';
import { buildOfficeCopy } from '@sorotta/filing-set/archive/buildOfficeCopy.js';
import { inspectPdf } from '@sorotta/filing-set/pdf/inspectPdf.js';

import { measureGlyphs } from '../../scripts/support/measureCaptions.js';
import { countInkPixels, openPdf, renderPage } from '../../scripts/support/renderPdf.js';
import { fontSet, listFilesOfType, readZip } from '../support/exports.js';
import { loadScenario } from '../support/scenarios.js';

const FIRST_ATTACHED_PAGE_NUMBER = 5;
const { caseInput } = await loadScenario('renewal-engineer');

async function createPdf({ pageCount = 1, editPdf, updateFieldAppearances = true } = {}) {
  const pdfDocument = await PDFDocument.create();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    pdfDocument.addPage().drawText(`PAGE${pageNumber}`, { x: 100, y: 700 });
  }
  editPdf?.(pdfDocument);
  return pdfDocument.save({ addDefaultPage: false, useObjectStreams: false, updateFieldAppearances });
}

/** Returns the merged PDF of a case whose only attachments are `attachments`. */
async function mergeAttachments(attachments) {
  const documents = attachments.map((_, index) => ({
    docCode: 'category-proof',
    fileId: index,
    position: index,
    mime: 'application/pdf',
  }));
  const readDocumentBytes = async ({ fileId }) => attachments[fileId];
  const zipChunks = await buildOfficeCopy(resolveCase({ ...caseInput, documents }), {
    fontSet,
    readDocumentBytes,
    municipalities: [],
  });
  return openPdf(listFilesOfType(await readZip(zipChunks), 'pdf')[0]);
}

async function readVisibleText(pdf, attachedPageIndex = 0) {
  const glyphs = await measureGlyphs(await pdf.getPage(FIRST_ATTACHED_PAGE_NUMBER + attachedPageIndex));
  return glyphs.map((glyph) => glyph.text).join('');
}

function addTextField(pdfDocument, value) {
  const field = pdfDocument.getForm().createTextField('company');
  field.addToPage(pdfDocument.getPage(0), { x: 100, y: 500, width: 300, height: 20 });
  field.setText(value);
  return field;
}

test('counts the pages of a PDF', async () => {
  assert.deepEqual(await inspectPdf(await createPdf({ pageCount: MAX_PAGE_COUNT })), { pageCount: MAX_PAGE_COUNT });
});

const REFUSED_FILES = [
  { name: 'an empty file', code: 'empty_file', createBytes: () => new Uint8Array() },
  { name: 'a file over the size limit', code: 'file_too_large', createBytes: () => new Uint8Array(MAX_FILE_BYTES + 1) },
  {
    name: 'a PDF over the page limit',
    code: 'too_many_pages',
    createBytes: () => createPdf({ pageCount: MAX_PAGE_COUNT + 1 }),
  },
  { name: 'a PDF with no pages', code: 'unreadable_file', createBytes: () => createPdf({ pageCount: 0 }) },
  { name: 'a truncated PDF', code: 'unreadable_file', createBytes: async () => (await createPdf()).subarray(0, -200) },
  { name: 'a file that is no PDF', code: 'unreadable_file', createBytes: () => Buffer.from('<html>%%EOF') },
  {
    name: 'a PDF whose page has lost its content',
    code: 'unreadable_file',
    createBytes: () =>
      createPdf({ editPdf: (pdf) => pdf.getPage(0).node.set(PDFName.of('Contents'), pdf.context.nextRef()) }),
  },
  {
    name: 'a PDF that needs a password to open',
    code: 'password_required',
    createBytes: () => createPdf({ editPdf: (pdf) => pdf.encrypt({ userPassword: 'open', ownerPassword: 'owner' }) }),
  },
];

for (const { name, code, createBytes } of REFUSED_FILES) {
  test(`refuses ${name} with ${code}`, async () => {
    await assert.rejects(inspectPdf(await createBytes()), { code });
  });
}

test('merges the content of a PDF that has only an owner password', async () => {
  const protectedPdf = await createPdf({ editPdf: (pdf) => pdf.encrypt({ userPassword: '', ownerPassword: 'owner' }) });

  const mergedPdf = await mergeAttachments([protectedPdf]);

  assert.match(await readVisibleText(mergedPdf), /^PAGE1/);
  assert.equal(await mergedPdf.getPermissions(), null);
});

for (const angle of [90, 180, 270]) {
  test(`numbers a page with /Rotate ${angle} upright, at the bottom right`, async () => {
    const rotatedPdf = await createPdf({ editPdf: (pdf) => pdf.getPage(0).setRotation(degrees(angle)) });
    const [width, height] = angle === 180 ? [210, 297] : [297, 210];

    const page = await (await mergeAttachments([rotatedPdf])).getPage(FIRST_ATTACHED_PAGE_NUMBER);

    const [digit, slash] = (await measureGlyphs(page)).filter(({ x, y }) => x > width - 25 && y > height - 10);
    assert.equal(page.rotate, angle);
    assert.deepEqual([digit.text, slash.text], ['5', '/']);
    assert.ok(digit.x < digit.right && digit.right < slash.x && Math.abs(digit.y - slash.y) < 0.01);
  });
}

test('shows the values of a filled form in both places when it is attached twice', async () => {
  const filledForm = await createPdf({ editPdf: (pdf) => addTextField(pdf, 'MINATO') });

  const mergedPdf = await mergeAttachments([filledForm, filledForm]);

  assert.match(await readVisibleText(mergedPdf, 0), /MINATO/);
  assert.match(await readVisibleText(mergedPdf, 1), /MINATO/);
});

test('draws a Japanese field value that has no appearance', async () => {
  const editPdf = (pdf) => addTextField(pdf, 'みなと技研').acroField.getWidgets()[0].dict.delete(PDFName.of('AP'));

  const mergedPdf = await mergeAttachments([await createPdf({ editPdf, updateFieldAppearances: false })]);

  assert.match(await readVisibleText(mergedPdf), /みなと技研/);
});

test('shows the tick of a checked box and none in an unchecked one', async () => {
  const editPdf = (pdf) => {
    const [checkedBox] = [0, 72].map((x) => {
      const checkBox = pdf.getForm().createCheckBox(`box${x}`);
      checkBox.addToPage(pdf.getPage(0), { x, y: 0, width: 70, height: 70, borderWidth: 0, borderColor: undefined });
      return checkBox;
    });
    checkedBox.check();
  };

  const mergedPdf = await mergeAttachments([await createPdf({ editPdf })]);

  const page = await renderPage(await mergedPdf.getPage(FIRST_ATTACHED_PAGE_NUMBER), 50);
  assert.ok(countInkPixels(page, { left: 2, top: 275, right: 22, bottom: 295 }) > 0);
  assert.equal(countInkPixels(page, { left: 28, top: 275, right: 48, bottom: 295 }), 0);
});
