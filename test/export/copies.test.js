import assert from 'node:assert/strict';
import { test } from 'node:test';

import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { LANGUAGES } from '@sorotta/domain/text/localizedText.js';
import { buildManifest } from '@sorotta/filing-set/archive/buildManifest.js';
import { buildOfficeCopy } from '@sorotta/filing-set/archive/buildOfficeCopy.js';
import { buildSelfCopy } from '@sorotta/filing-set/archive/buildSelfCopy.js';
import { createNumberedFileName } from '@sorotta/filing-set/archive/fileNames.js';
import { layoutManifest } from '@sorotta/filing-set/archive/layoutManifest.js';
import { layoutAnswerSheet } from '@sorotta/filing-set/documents/layoutAnswerSheet.js';
import { listPageOperations } from '@sorotta/filing-set/layout/drawOperations.js';
import sharp from 'sharp';

import { createExportResources } from '../../scripts/support/createExportResources.js';
import { openPdf, readPageText } from '../../scripts/support/renderPdf.js';
import { fontSet, listFilesOfType, listLines, readZip } from '../support/exports.js';
import { loadScenario, removeDocument } from '../support/scenarios.js';

const { caseInput, fileBytes } = await loadScenario('renewal-engineer');
const resolvedCase = resolveCase(caseInput);
const resources = { ...(await createExportResources(fileBytes)), fontSet };

async function readOfficeCopy() {
  return readZip(await buildOfficeCopy(resolvedCase, resources));
}

async function readChecklist(input, language) {
  const { entries } = await layoutManifest(resolveCase({ ...input, language }), fontSet);
  return listLines(entries.at(-1).pages.flatMap(listPageOperations)).join('\n');
}

test('orders applicant documents before sponsor documents, whatever the template order', () => {
  const documentSlots = [...resolvedCase.documentSlots].reverse();

  const owners = buildManifest({ ...resolvedCase, documentSlots }).map(
    (entry) => entry.slot?.template.owner ?? entry.id,
  );

  assert.match(owners.join(' '), /^(applicant )+(sponsor )+checklist$/);
});

test("names the files of the self-kept copy in the user's language, numbered in order", async () => {
  const files = await readZip(await buildSelfCopy(resolvedCase, resources));

  assert.deepEqual([...files.keys()].slice(0, 3), [
    '01 Đơn xin gia hạn lưu trú.pdf',
    '02 Ảnh thẻ.jpg',
    '03 Hộ chiếu.pdf',
  ]);
  assert.equal(files.size, buildManifest(resolvedCase).length);
});

test('keeps two documents of the same name as separate files', async () => {
  const passportSlot = resolvedCase.documentSlots.find((slot) => slot.docCode === 'passport');

  const files = await readZip(
    await buildSelfCopy({ ...resolvedCase, documentSlots: [passportSlot, passportSlot] }, resources),
  );

  assert.deepEqual([...files.keys()].slice(0, 2), ['01 Hộ chiếu.pdf', '02 Hộ chiếu.pdf']);
});

test('makes no directory of a title with a slash', () => {
  assert.equal(createNumberedFileName(4, '課税/納税証明書', 'pdf'), '05 課税-納税証明書.pdf');
  assert.equal(createNumberedFileName(0, 'An [Andy] Nguyen', 'pdf'), '01 An-Andy-Nguyen.pdf');
});

test('keeps a long Nepali file name within 255 bytes', () => {
  assert.ok(Buffer.byteLength(createNumberedFileName(0, 'कागजात '.repeat(30), 'pdf')) <= 255);
});

test('keeps an attached PDF unchanged in the self-kept copy', async () => {
  const { fileId } = caseInput.documents.find((document) => document.docCode === 'tax-certificates');

  const files = await readZip(await buildSelfCopy(resolvedCase, resources));

  assert.ok([...files.values()].some((bytes) => Buffer.compare(bytes, fileBytes.get(fileId)) === 0));
});

test('reports progress before each document', async () => {
  const completedCounts = [];

  await buildSelfCopy(resolvedCase, {
    ...resources,
    onProgress: ({ completedCount }) => completedCounts.push(completedCount),
  });

  assert.deepEqual(completedCounts, [...buildManifest(resolvedCase).keys()]);
});

test('bookmarks the first page of a multi-page attachment and keeps its pages together', async () => {
  const pdf = await openPdf(listFilesOfType(await readOfficeCopy(), 'pdf')[0]);

  const bookmark = (await pdf.getOutline()).find(({ title }) => title.includes('課税証明書'));
  const pageIndex = await pdf.getPageIndex(bookmark.dest[0]);
  assert.match(await readPageText(await pdf.getPage(pageIndex + 1)), /課税証明書.*（1／2）/);
  assert.match(await readPageText(await pdf.getPage(pageIndex + 2)), /課税証明書.*（2／2）/);
});

test('gives the office the face photo as a 3:4 JPEG', async () => {
  const [photoBytes] = listFilesOfType(await readOfficeCopy(), 'jpg');

  const { width, height } = await sharp(photoBytes).metadata();
  assert.equal(width / height, 3 / 4);
});

test('the checklist names the office, deadline, fee, signatures, originals and print settings', async () => {
  const checklist = await readChecklist(caseInput, 'en');

  for (const expectedText of [
    /東京出入国在留管理局/,
    /14 March 2027/,
    /¥10,000/,
    /Who signs where/,
    /Passport\nBring the original/,
    /A4/,
  ]) {
    assert.match(checklist, expectedText);
  }
  assert.doesNotMatch(checklist, /Still open/);
});

test('the checklist asks for the original of a dated certificate, but not of the face photo', async () => {
  const checklist = await readChecklist(caseInput, 'en');

  assert.deepEqual(checklist.match(/.+(?=\nHand in the original)/g), ['Resident tax certificates']);
});

test('the checklist of a visit asks for no original of a certificate', async () => {
  const visit = await loadScenario('family-visit');

  assert.doesNotMatch(await readChecklist(visit.caseInput, 'en'), /Hand in the original/);
});

test('the checklist never leaves its footnotes alone on a page', async () => {
  const change = await loadScenario('change-specified-skilled');

  const { entries } = await layoutManifest(resolveCase(change.caseInput), fontSet);

  assert.match(listLines(listPageOperations(entries.at(-1).pages.at(-1))).join(''), /署名/);
});

test('the checklist lists what is open', async () => {
  const checklist = await readChecklist(removeDocument(caseInput, 'passport'), 'en');

  assert.match(checklist, /Still open.*\n□\n.*Passport/);
});

for (const language of LANGUAGES) {
  test(`the checklist in ${language} has a glyph for every character`, async () => {
    const checklist = await readChecklist({ ...caseInput, answers: {}, documents: [] }, language);

    assert.doesNotMatch(checklist, /〓|undefined/);
  });
}

test('an answer sheet lists the printed answers of its sections in the given order', async () => {
  const slot = { name: { ja: '申請書' }, template: { sectionKeys: ['residence', 'identity'] } };

  const { pages } = await fontSet.runLayout(() => layoutAnswerSheet(slot, { resolvedCase, fontSet }));

  const lines = listLines(pages[0].answers.flatMap((answer) => answer.operations));
  assert.deepEqual(lines.slice(0, 5), ['技術・人文知識・国際業務', '3年', '2027年3月14日', 'AB12345678CD', 'NGUYEN']);
});

test('an answer sheet keeps the row of a blank answer only if it is required', async () => {
  const slot = { name: { ja: '申請書' }, template: { sectionKeys: ['contact'] } };
  const draft = resolveCase({ ...caseInput, applicant: { ...caseInput.applicant, phone: '' } });

  const { pages } = await fontSet.runLayout(() => layoutAnswerSheet(slot, { resolvedCase: draft, fontSet }));

  const phoneLabels = listLines(listPageOperations(pages[0])).filter((line) => line.endsWith('電話番号'));
  assert.deepEqual(phoneLabels, ['電話番号']);
});

test('does not name the CSV of a notice for online application', async () => {
  const notice = await loadScenario('card-job-change');

  const zipChunks = await buildOfficeCopy(resolveCase(notice.caseInput), await createExportResources(notice.fileBytes));

  assert.ok((await readZip(zipChunks)).has('基本情報 NGUYEN VAN AN.csv'));
});
