import sharp from 'sharp';
import { adjustFaceCrop, createPrintSheet, FACE_PHOTO_SIZE } from './facePhoto.js';
import { scaleRectangle } from './rectangles.js';

const IMAGE_SIZE = { width: 1800, height: 900 };
const LARGEST_CROP = adjustFaceCrop({ x: 0, y: 0, width: 1, height: 1 }, IMAGE_SIZE);

test('starts with the largest centred 35 × 45 crop', () => {
  expect(scaleRectangle(LARGEST_CROP, IMAGE_SIZE)).toEqual({ x: 550, y: 0, width: 700, height: 900 });
});

test('zooms around the centre of the crop', () => {
  const crop = adjustFaceCrop(LARGEST_CROP, IMAGE_SIZE, { zoom: 2 });

  expect(scaleRectangle(crop, IMAGE_SIZE)).toEqual({ x: 725, y: 225, width: 350, height: 450 });
});

test('stops at the edge of the image', () => {
  const crop = adjustFaceCrop(LARGEST_CROP, IMAGE_SIZE, { offsetX: 9, offsetY: -9, zoom: 0.1 });

  expect(scaleRectangle(crop, IMAGE_SIZE)).toEqual({ x: 1100, y: 0, width: 700, height: 900 });
});

test.each([
  ['30 × 40', 0, 0, [30, 40]],
  ['30 × 40', 1, 0, [30, 40]],
  ['35 × 45', 0, 1, [35, 45]],
  ['35 × 45', 1, 1, [35, 45]],
])('an 89 × 127 mm sheet has a %s mm print in column %d, row %d', async (_, columnIndex, rowIndex, expectedSize) => {
  const face = await sharp({ create: { ...FACE_PHOTO_SIZE, channels: 3, background: '#222' } })
    .jpeg()
    .toBuffer();

  const sheet = sharp(Buffer.from(createPrintSheet(face)));

  const { width, height } = await sheet.metadata();
  const quadrantSize = { width: width >> 1, height: height >> 1 };
  const quadrant = await sheet
    .extract({ left: columnIndex * quadrantSize.width, top: rowIndex * quadrantSize.height, ...quadrantSize })
    .png()
    .toBuffer();
  const { info } = await sharp(quadrant).trim().toBuffer({ resolveWithObject: true });
  expect([(info.width / width) * 89, (info.height / height) * 127]).toEqual(
    expectedSize.map((length) => expect.closeTo(length, 1)),
  );
});
