import sharp from 'sharp';
import { drawPhoto } from '../../../test/support/drawPhoto.js';
import { createImagePlatform } from '../../test/createImagePlatform.js';
import { createDraft, encodeDraft, transformDraft } from './photoDrafts.js';

const platform = createImagePlatform();

const loadDraft = (bytes, subject) =>
  createDraft(platform, { uri: platform.temporaryFiles.addFile(bytes), fileName: '1.jpg', subject });

const drawNoise = (width, height, sigma) =>
  sharp({ create: { width, height, channels: 3, noise: { type: 'gaussian', mean: 170, sigma } } })
    .jpeg({ quality: 95 })
    .toBuffer();

test('stores a noisy photo in at most 2000 pixels and 700 KB', async () => {
  const file = await encodeDraft(platform, await loadDraft(await drawNoise(1575, 2100, 22), 'snapshot'));

  expect(file).toMatchObject({ mime: 'image/jpeg', pixelWidth: 1500, pixelHeight: 2000 });
  expect(file.bytes.length).toBeLessThanOrEqual(700_000);
});

test('stores a noisy face photo at 35 × 45 in at most 50 KB', async () => {
  const draft = await loadDraft(await drawNoise(700, 900, 30), 'face');

  const file = await encodeDraft(platform, draft, { x: 0.1, y: 0.1, width: 0.7, height: 0.7 });

  expect(file.pixelWidth / file.pixelHeight).toBe(35 / 45);
  expect(file.bytes.length).toBeLessThanOrEqual(50_000);
});

test('a tight crop keeps an issue and adds no missing corner', async () => {
  const draft = await loadDraft(await drawPhoto({ brightness: 0.4 }), 'document');

  const croppedDraft = await transformDraft(platform, draft, { crop: { x: 0.18, y: 0.16, width: 0.64, height: 0.68 } });

  expect((await encodeDraft(platform, croppedDraft)).qualityIssues).toEqual(['dark']);
});

test('does not check a family snapshot as a document', async () => {
  const draft = await loadDraft(await drawPhoto({ rotationDegrees: 20 }), 'snapshot');

  expect(draft.report.issues).toEqual([]);
});
