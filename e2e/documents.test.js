import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import sharp from 'sharp';
import { drawPhoto } from '../test/support/drawPhoto.js';
import { CASE_WITHOUT_DOCUMENTS, openDocument, pickFiles, pressButton, readSlotFiles } from './support/capture.js';
import { setUpBrowserTests } from './support/setUpBrowserTests.js';

const harness = await setUpBrowserTests();
const twoPagePdf = await readFile(new URL('../test/scenarios/files/tax-certificates.pdf', import.meta.url));

async function openEmptySlot(docCode) {
  const device = await harness.openDevice({ account: await harness.createAccount(CASE_WITHOUT_DOCUMENTS) });
  await openDocument(device, docCode);
  return device;
}

test('bad files are refused by name, and the good PDF beside them is kept whole', async () => {
  const device = await openEmptySlot('passport');

  await pickFiles(device.page, { 'empty.pdf': [], 'Hộ chiếu.pdf': twoPagePdf, 'cut.pdf': twoPagePdf.subarray(0, 900) });
  await device.page.getByRole('alert').first().waitFor();

  const files = await readSlotFiles(device, 'passport');
  assert.match(
    (await device.page.getByRole('alert').allInnerTexts()).join(),
    /empty\.pdf.*is empty.*cut\.pdf.*damaged/s,
  );
  assert.deepEqual(
    files.map(({ fileName, pages }) => [fileName, pages]),
    [['Hộ chiếu.pdf', 2]],
  );
  assert.ok(files[0].bytes.equals(twoPagePdf));
});

test('opens an imported PDF in the system viewer', async () => {
  const device = await openEmptySlot('passport');
  const { page } = device;
  await pickFiles(page, { 'passport.pdf': twoPagePdf });
  await page.getByRole('button', { name: 'passport.pdf' }).click();

  const [viewer] = await Promise.all([
    page.context().waitForEvent('page'),
    pressButton(device, 'documents:file.openPdf'),
  ]);

  await viewer.waitForURL(/^blob:/);
  const bytes = await page.evaluate(async (url) => (await fetch(url)).bytes(), viewer.url());
  assert.ok(twoPagePdf.equals(bytes));
});

test('a PDF that may show a My Number is added only after the user confirms', async () => {
  const device = await openEmptySlot('residence-card');

  await pickFiles(device.page, { 'declined.pdf': twoPagePdf });
  await pressButton(device, 'common:cancel');
  await pickFiles(device.page, { 'confirmed.pdf': twoPagePdf });
  await pressButton(device, 'capture:myNumber.pdfConfirm');

  const files = await readSlotFiles(device, 'residence-card');
  assert.deepEqual(
    files.map(({ fileName }) => fileName),
    ['confirmed.pdf'],
  );
});

test('a JPEG with EXIF orientation 6 and a location is stored upright without EXIF data', async () => {
  const device = await openEmptySlot('passport');
  const rotatedPhoto = await sharp(await drawPhoto())
    .rotate(-90)
    .toBuffer();
  const taggedPhoto = await sharp(rotatedPhoto)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 41/1 22/1' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();

  await pickFiles(device.page, { 'IMG_1.jpg': taggedPhoto }, 'pick-photos');
  await pressButton(device, 'capture:review.use');

  const [{ bytes }] = await readSlotFiles(device, 'passport');
  const { width, height, exif } = await sharp(bytes).metadata();
  assert.deepEqual([width, height, exif], [960, 1280, undefined]);
});

test('a PNG and a WebP named .jpg are both stored as JPEG', async () => {
  const device = await openEmptySlot('tax-certificates');
  const photo = await drawPhoto();

  await pickFiles(
    device.page,
    { 'a.jpg': await sharp(photo).png().toBuffer(), 'b.jpg': await sharp(photo).webp().toBuffer() },
    'pick-photos',
  );
  await pressButton(device, 'capture:review.use');
  await device.page.getByRole('button', { name: device.t('capture:review.retake') }).waitFor();
  await pressButton(device, 'capture:review.use');

  const files = await readSlotFiles(device, 'tax-certificates');
  const formats = await Promise.all(files.map(async ({ bytes }) => (await sharp(bytes).metadata()).format));
  assert.deepEqual(formats, ['jpeg', 'jpeg']);
});

test('the transparent pixels of a PNG are stored as white', async () => {
  const device = await openEmptySlot('tax-certificates');
  const redCornerSvg = '<svg width="601" height="800"><rect width="200" height="200" fill="red" /></svg>';

  await pickFiles(device.page, { 'a.png': await sharp(Buffer.from(redCornerSvg)).png().toBuffer() }, 'pick-photos');
  await device.page.getByTestId('accept-photo').click();

  const [{ bytes }] = await readSlotFiles(device, 'tax-certificates');
  const channels = [...(await sharp(bytes).raw().toBuffer())].map((value) => Math.round(value / 255));
  assert.deepEqual(channels.slice(0, 3), [1, 0, 0]);
  assert.deepEqual(channels.slice(-3), [1, 1, 1]);
});
