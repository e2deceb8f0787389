import sharp from 'sharp';
import { drawPhoto, readPixel } from '../../../test/support/drawPhoto.js';
import { readSegments } from './jpeg/readSegments.js';
import { redactJpeg } from './redactJpeg.js';

const AREA = { x: 0.3, y: 0.4, width: 0.4, height: 0.1 };

const decodePixels = (bytes) => sharp(Buffer.from(bytes)).raw().toBuffer();
const hasSamePixels = async (first, second) => (await decodePixels(first)).equals(await decodePixels(second));

test.each([
  ['subsampled colour', (image) => image.jpeg()],
  ['full colour', (image) => image.jpeg({ chromaSubsampling: '4:4:4', quality: 100 })],
  ['standard Huffman tables', (image) => image.jpeg({ optimiseCoding: false })],
  ['one grey channel', (image) => image.toColourspace('b-w').jpeg()],
  ['a partial last unit', (image) => image.resize(333, 205).jpeg()],
])('copies a JPEG with %s without loss', async (_, encodeImage) => {
  const bytes = await encodeImage(sharp(await drawPhoto())).toBuffer();

  expect(await hasSamePixels(redactJpeg(bytes, []), bytes)).toBe(true);
});

test('reads restart markers, which iOS writes', async () => {
  const unit = await sharp(await drawPhoto())
    .resize(16, 16)
    .jpeg()
    .toBuffer();
  const { segments, scanBytes } = readSegments(unit);
  const header = Buffer.from(unit.subarray(2, unit.length - scanBytes.length));
  header.writeUInt16BE(32, header.indexOf(segments.find(({ marker }) => marker === 0xc0).payload) + 3);
  const startAndRestartInterval = Buffer.from('ffd8ffdd00040001', 'hex');
  const twoUnits = Buffer.concat([
    startAndRestartInterval,
    header,
    scanBytes.subarray(0, -2),
    Buffer.from('ffd0', 'hex'),
    scanBytes,
  ]);

  expect(await hasSamePixels(redactJpeg(twoUnits, []), twoUnits)).toBe(true);
});

test('blackens the area up to its corners and keeps the rest', async () => {
  const bytes = await drawPhoto();

  const redactedBytes = redactJpeg(bytes, [AREA]);

  expect(Math.max(...(await readPixel(redactedBytes, 0.3, 0.4)))).toBeLessThan(4);
  expect(Math.max(...(await readPixel(redactedBytes, 0.699, 0.499)))).toBeLessThan(4);
  expect(await readPixel(redactedBytes, 0.5, 0.6)).toEqual(await readPixel(bytes, 0.5, 0.6));
});

test('gives identical bytes whatever the area showed', async () => {
  const photo = await drawPhoto();
  async function redactPatch(background) {
    const patch = { input: { create: { width: 200, height: 40, channels: 3, background } }, left: 350, top: 550 };
    return Buffer.from(
      redactJpeg(await sharp(photo).composite([patch]).jpeg({ optimiseCoding: false }).toBuffer(), [AREA]),
    );
  }

  expect((await redactPatch('red')).equals(await redactPatch('blue'))).toBe(true);
});

test('refuses a progressive JPEG instead of returning it unchanged', async () => {
  const bytes = await sharp(await drawPhoto())
    .jpeg({ progressive: true })
    .toBuffer();

  expect(() => redactJpeg(bytes, [AREA])).toThrow('not baseline');
});
