import { mkdtempSync, rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { consumeQuota } from '../../server/src/account/quotas.js';

const FREE_PHOTO_READ_COUNT = 10;

export const CASE_WITHOUT_DOCUMENTS = {
  scenarioName: 'renewal-engineer',
  changeCase: (record) => ({ ...record, documents: [] }),
};

/** Chromium's fake camera. It reads its frame from a file whenever a stream starts. */
export function createFakeCamera() {
  const directory = mkdtempSync(path.join(tmpdir(), 'sorotta-camera-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  const videoPath = path.join(directory, 'frame.mjpeg');
  return {
    browserArguments: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${videoPath}`],
    setFrame: (jpegBytes) => writeFile(videoPath, jpegBytes),
  };
}

/** Grants the first camera request, which asks for the permission, and rejects the later ones for the preview. */
export function failCameraPreview(page) {
  return page.evaluate(() => {
    const { mediaDevices } = navigator;
    mediaDevices.getUserMedia = async () => {
      mediaDevices.getUserMedia = () => Promise.reject(new DOMException('camera is in use', 'NotReadableError'));
      return new MediaStream();
    };
  });
}

export function restoreCameraPreview(page) {
  return page.evaluate(() => delete navigator.mediaDevices.getUserMedia);
}

export function waitForPreview(page) {
  return page.waitForFunction(() => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA);
}

export async function pressShutter(page) {
  await waitForPreview(page);
  await page.getByTestId('shutter').click();
  await page.getByTestId('accept-photo').waitFor();
}

export function pressButton({ page, t }, textKey, parameters) {
  return page.getByRole('button', { name: t(textKey, parameters), exact: true }).click();
}

export function openDocument({ navigate, account }, docCode) {
  return navigate('DocumentDetail', { caseId: account.caseId, docCode });
}

/** Consumes the photo reads that the device's account has left this month. */
export async function exhaustPhotoReads({ page, account: { accountId } }, { server }) {
  const { database, clock } = server.services;
  for (let count = 0; count < FREE_PHOTO_READ_COUNT; count += 1) {
    await consumeQuota(database, { accountId, kind: 'photoRead', now: clock.now() });
  }
  await page.evaluate(() => globalThis.sorotta.services.account.refresh());
}

/** Picks files on DocumentDetail, through the button with `testID`. */
export function pickFiles(page, bytesByName, testID = 'pick-files') {
  return answerFileChooser(page, bytesByName, () => page.getByTestId(testID).click());
}

/** Hands files, given as bytes by name, to the chooser that `openChooser` opens. */
export async function answerFileChooser(page, bytesByName, openChooser) {
  const fileChooser = page.waitForEvent('filechooser');
  await openChooser();
  await (
    await fileChooser
  ).setFiles(
    Object.entries(bytesByName).map(([name, bytes]) => ({
      name,
      mimeType: name.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg',
      buffer: Buffer.from(bytes),
    })),
  );
}

/** Converts a point in fractions of the photo under review to page coordinates. */
async function getPhotoCoordinates({ page, t }, { x, y }) {
  const box = await page.getByLabel(t('capture:review.photo'), { exact: true }).boundingBox();
  return [box.x + x * box.width, box.y + y * box.height];
}

export async function dragOverPhoto(device, start, end) {
  const { mouse } = device.page;
  await mouse.move(...(await getPhotoCoordinates(device, start)));
  await mouse.down();
  await mouse.move(...(await getPhotoCoordinates(device, end)), { steps: 6 });
  await mouse.up();
}

export async function tapPhoto(device, point) {
  await device.page.mouse.click(...(await getPhotoCoordinates(device, point)));
}

/** Returns a slot's files with their bytes, once the device is back on DocumentDetail and the server has them. */
export async function readSlotFiles({ page, account }, docCode) {
  await page.getByTestId('finish-document').waitFor();
  const files = await page.evaluate(
    async (slotId) => {
      const { caseViews, actions, sync } = globalThis.sorotta.services;
      await sync.drainOutbox();
      const slot = caseViews
        .getResolvedCase(slotId.caseId)
        .documentSlots.find((candidate) => candidate.docCode === slotId.docCode);
      return Promise.all(slot.files.map(async (file) => ({ ...file, bytes: await actions.readDocumentBytes(file) })));
    },
    { caseId: account.caseId, docCode },
  );
  return files.map((file) => ({ ...file, bytes: Buffer.from(file.bytes) }));
}
