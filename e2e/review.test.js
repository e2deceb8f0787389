import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listFilesOfType, readZip } from '../test/support/exports.js';
import { downloadFile, readPageTexts } from './support/downloads.js';
import { setUpBrowserTests } from './support/setUpBrowserTests.js';

const PAGE_WIDTH_MILLIMETERS = 210;
const PASSPORT_NUMBER_POSITION = { x: 70, y: 122 };

const harness = await setUpBrowserTests();

async function openScreen(routeName, changeCase) {
  const account = await harness.createAccount({ scenarioName: 'renewal-engineer', changeCase });
  const device = await harness.openDevice({ account });
  await device.navigate(routeName, { caseId: account.caseId });
  return device;
}

async function tapSheet(page, { x, y }) {
  const sheetBox = await page.getByTestId('zoomable-page').locator('svg').first().boundingBox();
  const scale = sheetBox.width / PAGE_WIDTH_MILLIMETERS;
  await page.mouse.click(sheetBox.x + x * scale, sheetBox.y + y * scale);
}

test('acceptance check 8: the office copy is one PDF with applicant pages first, plus a CSV', async () => {
  const account = await harness.createAccount({ scenarioName: 'renewal-dependent' });
  const { page, navigate } = await harness.openDevice({ account });
  await navigate('Review', { caseId: account.caseId });
  await page.getByRole('heading', { name: 'It is all here' }).waitFor();

  await page.getByRole('radio', { name: 'For an office' }).click();
  const files = await readZip((await downloadFile(page.getByRole('button', { name: 'Download ZIP' }))).bytes);

  const pdfFiles = listFilesOfType(files, 'pdf');
  assert.deepEqual(
    [pdfFiles.length, listFilesOfType(files, 'csv').length, listFilesOfType(files, 'jpg').length],
    [1, 1, 1],
  );
  const pageTexts = await readPageTexts(pdfFiles[0]);
  const findPageIndex = (title) => pageTexts.findIndex((text) => text.includes(title));
  assert.equal(findPageIndex('在留期間更新許可申請書'), 0);
  const lastApplicantPageIndex = findPageIndex('訳文');
  const sponsorPageIndexes = ['在職証明書', '住民税の課税証明書'].map(findPageIndex);
  // The sponsor's first page is a photo of their residence card, which has no text.
  assert.deepEqual(sponsorPageIndexes, [lastApplicantPageIndex + 2, lastApplicantPageIndex + 3]);
});

test('offline and with errors, a download asks first and its checklist lists what is open', async () => {
  const { page, setOffline } = await openScreen('Case', (record) => ({ ...record, documents: [] }));
  await setOffline(true);

  await page.getByTestId('case-row-Review').click();
  await page.getByRole('button', { name: 'Download ZIP' }).click();
  const files = await readZip((await downloadFile(page.getByRole('button', { name: 'Download anyway' }))).bytes);

  const [checklistText] = await readPageTexts(files.get('02 Submission checklist.pdf'));
  assert.match(checklistText, /Stillopen.*Missingpaper:Passport/);
});

test('downloads the application alone', async () => {
  const { page } = await openScreen('Review');

  const { bytes } = await downloadFile(page.getByRole('button', { name: 'Download: Application only' }));

  assert.equal((await readPageTexts(bytes)).length, 4);
});

test('tapping an answer on a zoomed page opens its field, and the page shows the change', async () => {
  const { page } = await openScreen('Preview');
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await page.getByRole('button', { name: 'Zoom out' }).click({ trial: true });

  await tapSheet(page, PASSPORT_NUMBER_POSITION);
  await page.getByTestId('field-passportNumber').getByRole('textbox').fill('Z7654321');
  await page.getByRole('button', { name: 'Done' }).click();

  await assert.doesNotReject(page.getByTestId('zoomable-page').getByText('Z7654321').first().waitFor());
});

test('swiping left turns to the next page', async () => {
  const { page } = await openScreen('Preview');
  await page.getByTestId('zoomable-page').hover();

  await page.mouse.down();
  await page.mouse.move(20, 420, { steps: 8 });
  await page.mouse.up();

  await assert.doesNotReject(page.getByText(/^2 of \d+$/).waitFor());
});
