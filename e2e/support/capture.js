import { mkdtempSync, rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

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

/** Picks files, given as bytes by name, through the button with `testID`. */
export async function pickFiles(page, bytesByName, testID = 'pick-files') {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByTestId(testID).click();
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

/** Drags between two points, given as fractions of the photo under review. */
export async function dragOverPhoto({ page, t }, start, end) {
  const box = await page.getByLabel(t('capture:review.photo'), { exact: true }).boundingBox();
  await page.mouse.move(box.x + start.x * box.width, box.y + start.y * box.height);
  await page.mouse.down();
  await page.mouse.move(box.x + end.x * box.width, box.y + end.y * box.height, { steps: 6 });
  await page.mouse.up();
}
