import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { drawPhoto, drawPortrait, readPixel, SURFACES } from '../test/support/drawPhoto.js';
import {
  CASE_WITHOUT_DOCUMENTS,
  createFakeCamera,
  dragOverPhoto,
  failCameraPreview,
  openDocument,
  pressButton,
  pressShutter,
  readSlotFiles,
  restoreCameraPreview,
  tapPhoto,
} from './support/capture.js';
import { setUpBrowserTests } from './support/setUpBrowserTests.js';

const camera = createFakeCamera();
const harness = await setUpBrowserTests({ browserArguments: camera.browserArguments });

async function openCamera(docCode, frame, permissions = ['camera']) {
  await camera.setFrame(await frame);
  const device = await harness.openDevice({
    account: await harness.createAccount(CASE_WITHOUT_DOCUMENTS),
    permissions,
  });
  await openDocument(device, docCode);
  await device.page.getByTestId('open-camera').click();
  return device;
}

async function takePhoto(docCode, frame) {
  const device = await openCamera(docCode, frame);
  await pressShutter(device.page);
  return device;
}

test('acceptance check 5: a photo tilted by 20° gets a tilt warning before it is saved', async () => {
  const { page, t, account } = await takePhoto('passport', drawPhoto({ rotationDegrees: 20, surface: SURFACES.wood }));

  assert.match(await page.getByRole('alert').innerText(), new RegExp(t('capture:issues.tilt')));
  const documents = await page.evaluate(
    (caseId) => globalThis.sorotta.services.caseViews.getResolvedCase(caseId).documents,
    account.caseId,
  );
  assert.deepEqual(documents, []);
});

test('a photo used despite a warning is stored with its issue', async () => {
  const device = await takePhoto('passport', drawPhoto({ brightness: 0.4 }));

  await pressButton(device, 'capture:review.useAnyway');

  const [file] = await readSlotFiles(device, 'passport');
  assert.deepEqual(file.qualityIssues, ['dark']);
});

test('a card is taken front, then back', async () => {
  const device = await takePhoto('residence-card', drawPhoto({ document: 'card' }));

  await pressButton(device, 'capture:review.use');
  await device.page.getByTestId('camera-screen').getByText(device.t('capture:pages.cardBack')).waitFor();
  await pressShutter(device.page);
  await pressButton(device, 'capture:review.use');

  assert.equal((await readSlotFiles(device, 'residence-card')).length, 2);
});

test('a blacked-out area is black in the stored file', async () => {
  const device = await takePhoto('passport', drawPhoto());

  await pressButton(device, 'capture:redact.title');
  await dragOverPhoto(device, { x: 0.2, y: 0.76 }, { x: 0.4, y: 0.82 });
  await pressButton(device, 'capture:apply');
  await pressButton(device, 'capture:review.use');

  const [{ bytes }] = await readSlotFiles(device, 'passport');
  assert.deepEqual(await readPixel(bytes, 0.21, 0.77), [0, 0, 0]);
  assert.deepEqual(await readPixel(bytes, 0.39, 0.81), [0, 0, 0]);
  assert.ok(Math.min(...(await readPixel(bytes, 0.5, 0.79))) > 200);
});

test('two taps black out the area between them', async () => {
  const device = await takePhoto('passport', drawPhoto());

  await pressButton(device, 'capture:redact.title');
  await tapPhoto(device, { x: 0.2, y: 0.76 });
  await tapPhoto(device, { x: 0.4, y: 0.82 });
  await pressButton(device, 'capture:apply');
  await pressButton(device, 'capture:review.use');

  const [{ bytes }] = await readSlotFiles(device, 'passport');
  assert.deepEqual(await readPixel(bytes, 0.3, 0.79), [0, 0, 0]);
});

test('the crop starts around the page, and rotation turns the result', async () => {
  const device = await takePhoto('passport', drawPhoto());

  await pressButton(device, 'capture:crop.title');
  await pressButton(device, 'capture:apply');
  await pressButton(device, 'capture:review.rotate');
  await pressButton(device, 'capture:review.use');

  const [{ pixelWidth, pixelHeight }] = await readSlotFiles(device, 'passport');
  assert.ok(pixelWidth > 900 && pixelWidth < 1000, `pixelWidth is ${pixelWidth}`);
  assert.ok(pixelHeight > 640 && pixelHeight < 720, `pixelHeight is ${pixelHeight}`);
});

test('going back from an unsaved photo asks first', async () => {
  const device = await takePhoto('passport', drawPhoto());

  await pressButton(device, 'common:back');
  await pressButton(device, 'common:cancel');

  assert.equal(await device.page.getByTestId('accept-photo').isVisible(), true);
});

test('a face photo is stored at 35 × 45 with today’s date, and can be saved as an L-size sheet', async () => {
  const device = await takePhoto('face-photo', drawPortrait());

  await pressButton(device, 'capture:review.use');
  const [file] = await readSlotFiles(device, 'face-photo');
  const download = device.page.waitForEvent('download');
  await pressButton(device, 'documents:printSheet.save');

  const sheet = await sharp(await (await download).path()).metadata();
  assert.deepEqual([file.pixelWidth / file.pixelHeight, file.issuedOn], [35 / 45, '2027-01-08']);
  assert.equal(Math.round((127 * sheet.width) / sheet.height), 89);
});

test('without the camera permission, the library and the settings are offered', async () => {
  const { page, t } = await openCamera('passport', drawPhoto(), []);

  await page.getByRole('button', { name: t('capture:camera.openSettings') }).waitFor();

  assert.equal(await page.getByRole('button', { name: t('capture:chooseFromLibrary') }).isEnabled(), true);
});

test('a camera that did not start takes a photo after a retry', async () => {
  await camera.setFrame(await drawPhoto());
  const account = await harness.createAccount(CASE_WITHOUT_DOCUMENTS);
  const device = await harness.openDevice({ account, permissions: ['camera'] });
  await failCameraPreview(device.page);
  await device.navigate('Capture', { caseId: account.caseId, docCode: 'passport' });
  await device.page.getByText(device.t('capture:camera.failed.title')).waitFor();

  await restoreCameraPreview(device.page);
  await pressButton(device, 'common:retry');

  await assert.doesNotReject(pressShutter(device.page));
});
