import assert from 'node:assert/strict';
import { test } from 'node:test';
import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { measureGlyphs } from '../scripts/support/measureCaptions.js';
import { countInkPixels, openPdf, renderPage } from '../scripts/support/renderPdf.js';
import { readZip } from '../test/support/exports.js';
import { changeCase, loadScenario } from '../test/support/scenarios.js';
import { pickFiles, pressButton } from './support/capture.js';
import { downloadFile, readPageTexts } from './support/downloads.js';
import { fillField, submitMemberForm } from './support/forms.js';
import { setUpBrowserTests } from './support/setUpBrowserTests.js';
import { signIn } from './support/signIn.js';

const SHOULDERS_BOX = { left: 168, top: 59, right: 182, bottom: 61 };

const harness = await setUpBrowserTests();
const { caseInput, fileBytes } = await loadScenario('renewal-engineer');
const answers = { maritalStatus: 'single', hasRelativesInJapan: 'no' };
const resolvedCase = resolveCase(changeCase(caseInput, { relatives: [], answers }));
const { sections, documentSlots } = resolvedCase;

async function fillAnswers(device, items) {
  for (const field of items.filter(
    ({ rawValue, source, binding }) => rawValue && source === 'typed' && binding.entity !== 'member',
  )) {
    await fillField(device, field, field.rawValue);
  }
}

async function startRenewal(device) {
  const { page } = device;
  await signIn(device, harness.server, 'first.filing@example.test');
  await page.getByRole('button', { name: 'Add myself' }).click();
  await submitMemberForm(device, caseInput.applicant);
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByTestId('group-renewal').click();
  await page.getByTestId('procedure-renewal-engineer').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Nguyễn Văn An' }).click();
  await pressButton(device, 'common:continue');
}

async function answerForm(device) {
  await device.page.getByTestId('case-row-Form').click();
  const formSections = sections.filter(
    ({ section }) => (section.screen ?? 'form') === 'form' && !section.isSkipped?.(resolvedCase),
  );
  for (const [index, { items }] of formSections.entries()) {
    await fillAnswers(device, items);
    await pressButton(device, index < formSections.length - 1 ? 'form:nextSection' : 'common:done');
  }
}

async function attachFile(device, template, file) {
  const { page } = device;
  await pickFiles(
    page,
    { [file.fileName]: fileBytes.get(file.fileId) },
    file.mime === 'image/jpeg' ? 'pick-photos' : 'pick-files',
  );
  if (file.mime === 'image/jpeg') {
    await page.getByTestId('accept-photo').click();
  } else if (template.mayShowMyNumber) {
    await pressButton(device, 'capture:myNumber.pdfConfirm');
  }
}

async function attachDocument(device, { name, template, files, items }) {
  await device.page.getByRole('button', { name: `Next: ${name.en}` }).click();
  for (const file of files) {
    await attachFile(device, template, file);
  }
  await fillAnswers(device, items);
}

async function downloadSet(device) {
  const { page } = device;
  await page.getByTestId('case-row-Review').click();
  await fillAnswers(
    device,
    sections.filter(({ section }) => section.screen === 'review').flatMap(({ items }) => items),
  );
  await page.getByRole('heading', { name: 'It is all here' }).waitFor();
  return readZip((await downloadFile(page.getByRole('button', { name: 'Download ZIP' }))).bytes);
}

test('a new user signs in, answers, attaches documents and downloads a filled set', async () => {
  const device = await harness.openDevice();
  await startRenewal(device);
  await answerForm(device);
  await device.page.getByTestId('case-row-Documents').click();
  for (const slot of documentSlots.filter(({ files }) => files.length > 0)) {
    await attachDocument(device, slot);
  }
  await device.page.getByTestId('finish-document').click();
  await pressButton(device, 'common:done');

  const files = await downloadSet(device);

  const application = await openPdf(files.get('01 Renewal application form.pdf'));
  const firstSheet = await application.getPage(1);
  const visibleText = (await measureGlyphs(firstSheet)).map((glyph) => glyph.text).join('');
  assert.equal(application.numPages, 4);
  assert.match(visibleText, /在留期間更新許可申請書.*ベトナム1994512NGUYENVANAN.*ThànhphốHồChíMinh.*AB12345678CD/);
  assert.ok(countInkPixels(await renderPage(firstSheet), SHOULDERS_BOX) > 0);
  assert.equal((await readPageTexts(files.get('05 Resident tax certificates.pdf'))).length, 2);
});
