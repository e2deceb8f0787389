import sharp from 'sharp';
import { createAnalysisJpeg } from '../../../scripts/support/createAnalysisJpeg.js';
import { drawPhoto, drawPortrait, SURFACES } from '../../../test/support/drawPhoto.js';
import { checkPhotoQuality, checkPortraitQuality } from './checkPhotoQuality.js';

const checkImage = async (bytes) => checkPhotoQuality(await createAnalysisJpeg(bytes)).issues;
const checkDrawing = async (options) => checkImage(await drawPhoto(options));
const checkPortrait = async (options) =>
  checkPortraitQuality(await createAnalysisJpeg(await drawPortrait(options))).issues;

test.each(Object.entries(SURFACES))('passes a level page on %s', async (_, surface) => {
  expect(await checkDrawing({ surface })).toEqual([]);
});

test('does not take the portrait on a card for a finger', async () => {
  expect(await checkDrawing({ document: 'card', surface: SURFACES.wood })).toEqual([]);
});

test.each([20, -20])('measures a tilt of %d°', async (rotationDegrees) => {
  const issues = await checkDrawing({ rotationDegrees, scale: 0.9 });

  expect(issues).toMatchObject([{ code: 'tilt' }]);
  expect(Math.abs(issues[0].degrees - rotationDegrees)).toBeLessThanOrEqual(2);
});

test.each([4, 90, 180])('passes a page turned by %d°', async (rotationDegrees) => {
  expect(await checkDrawing({ rotationDegrees, scale: 0.9 })).toEqual([]);
});

test('finds tilt from the print when no edge of the page shows', async () => {
  expect(await checkDrawing({ rotationDegrees: 20, scale: 2.4 })).toMatchObject([{ code: 'tilt' }, { code: 'corner' }]);
});

test('reports low light', async () => {
  expect(await checkDrawing({ brightness: 0.4 })).toEqual([{ code: 'dark' }]);
});

test('passes a small, well-lit card on a black desk', async () => {
  expect(await checkDrawing({ document: 'card', surface: '#050505', scale: 0.55 })).toEqual([]);
});

test.each(['#EDB9A0', '#C68863', '#6E4330'])('locates a finger of colour %s', async (fingerColor) => {
  expect(await checkDrawing({ fingerColor, surface: SURFACES.paleWood })).toEqual([
    { code: 'finger', points: [{ x: expect.closeTo(0.26, 1), y: expect.closeTo(0.54, 1) }] },
  ]);
});

test('locates the two corners that are outside the photo', async () => {
  const point = { x: 1, y: expect.any(Number) };

  expect(await checkDrawing({ offsetX: 280 })).toEqual([{ code: 'corner', points: [point, point] }]);
});

test('passes a scan with white margins', async () => {
  expect(await checkDrawing({ scale: 1.5, brightness: 1.15 })).toEqual([]);
});

test.each([
  [1, 1],
  [4000, 10],
  [10, 4000],
])('reports a black image of %d × %d pixels as dark', async (width, height) => {
  const bytes = await sharp({ create: { width, height, channels: 3, background: 'black' } })
    .png()
    .toBuffer();

  expect(await checkImage(bytes)).toContainEqual({ code: 'dark' });
});

test('passes a well-lit portrait with dark skin', async () => {
  expect(await checkPortrait({ skinColor: '#4A2C20' })).toEqual([]);
});

test('reports a portrait in low light', async () => {
  expect(await checkPortrait({ brightness: 0.4 })).toEqual([{ code: 'dark' }]);
});
