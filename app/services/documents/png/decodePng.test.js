import sharp from 'sharp';
import { drawPhoto } from '../../../../test/support/drawPhoto.js';
import { decodePng } from './decodePng.js';

test.each([true, false])(
  'decodes the pixels that sharp encoded with adaptiveFiltering %s',
  async (adaptiveFiltering) => {
    const noise = { type: 'gaussian', mean: 128, sigma: 20 };
    const bytes = await sharp({ create: { width: 7, height: 3000, channels: 4, noise } })
      .png({ adaptiveFiltering })
      .toBuffer();

    const { rows } = await decodePng(new Uint8Array(bytes));

    expect(Buffer.concat(rows).equals(await sharp(bytes).raw().toBuffer())).toBe(true);
  },
);

test('returns null for an image without an alpha channel', async () => {
  const bytes = await sharp(await drawPhoto())
    .removeAlpha()
    .png()
    .toBuffer();

  expect(await decodePng(new Uint8Array(bytes))).toBeNull();
});
