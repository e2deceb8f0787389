import { MAX_PIXEL_COUNT } from '@sorotta/domain/limits.js';
import sharp from 'sharp';

/** @import { Box, RasterImage } from './types.js' */

const CHANNEL_COUNT = 3;
const MAX_SIDE_LENGTH = 2800;

/**
 * Decodes an image file, applies its EXIF orientation and stretches its contrast.
 *
 * @param {Uint8Array} imageBytes
 * @returns {Promise<RasterImage>}
 */
export async function decodeImage(imageBytes) {
  const { data, info } = await sharp(imageBytes, { limitInputPixels: MAX_PIXEL_COUNT, failOn: 'truncated' })
    .autoOrient()
    .resize(MAX_SIDE_LENGTH, MAX_SIDE_LENGTH, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: stretchContrast(data, 0.0005, 0.995), width: info.width, height: info.height };
}

function stretchContrast(values, lowQuantile, highQuantile) {
  const histogram = new Uint32Array(256);
  for (let index = 0; index < values.length; index++) histogram[values[index]]++;
  const [low, high] = [lowQuantile, highQuantile].map((quantile) => {
    let cumulativeCount = 0;
    return histogram.findIndex((count) => (cumulativeCount += count) >= quantile * values.length);
  });
  const gain = 255 / Math.max(high - low, 1);
  const stretched = new Uint8ClampedArray(values.length);
  for (let index = 0; index < values.length; index++) stretched[index] = (values[index] - low) * gain;
  return new Uint8Array(stretched.buffer);
}

function addBilinearSample({ pixels, width, height }, x, y, sums) {
  const clampedX = Math.min(Math.max(x - 0.5, 0), width - 1);
  const clampedY = Math.min(Math.max(y - 0.5, 0), height - 1);
  const column = Math.floor(clampedX);
  const row = Math.floor(clampedY);
  const xWeight = clampedX - column;
  const yWeight = clampedY - row;
  const columnStride = xWeight > 0 ? CHANNEL_COUNT : 0;
  const rowStride = yWeight > 0 ? width * CHANNEL_COUNT : 0;
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    const index = (row * width + column) * CHANNEL_COUNT + channel;
    const upper = pixels[index] * (1 - xWeight) + pixels[index + columnStride] * xWeight;
    const lower = pixels[index + rowStride] * (1 - xWeight) + pixels[index + rowStride + columnStride] * xWeight;
    sums[channel] += upper * (1 - yWeight) + lower * yWeight;
  }
}

/**
 * Resamples the rotated `box` of `image` into an upright image. A reduction averages several samples per pixel.
 *
 * @param {RasterImage} image
 * @param {Box} box
 * @param {{ width: number, height: number }} outputSize
 * @returns {RasterImage}
 */
export function cropBox(image, box, { width, height }) {
  const samplesPerSide = Math.max(1, Math.round(box.height / height));
  const [cosine, sine] = [Math.cos(box.angle), Math.sin(box.angle)];
  const pixels = new Uint8Array(width * height * CHANNEL_COUNT);
  const sums = new Float64Array(CHANNEL_COUNT);
  for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex++) {
    for (let sampleIndex = 0; sampleIndex < samplesPerSide ** 2; sampleIndex++) {
      const column = (pixelIndex % width) + ((sampleIndex % samplesPerSide) + 0.5) / samplesPerSide;
      const row = Math.floor(pixelIndex / width) + (Math.floor(sampleIndex / samplesPerSide) + 0.5) / samplesPerSide;
      const x = (column / width - 0.5) * box.width;
      const y = (row / height - 0.5) * box.height;
      addBilinearSample(image, box.x + x * cosine - y * sine, box.y + x * sine + y * cosine, sums);
    }
    for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
      pixels[pixelIndex * CHANNEL_COUNT + channel] = Math.round(sums[channel] / samplesPerSide ** 2);
      sums[channel] = 0;
    }
  }
  return { pixels, width, height };
}

/**
 * Converts a line's crop to dark text on white. Taking the brightest channel suppresses coloured security patterns.
 *
 * @param {RasterImage} image
 * @returns {RasterImage}
 */
export function convertToGrayscale({ pixels, width, height }) {
  const grayPixels = new Uint8Array(pixels.length);
  for (let index = 0; index < pixels.length; index += CHANNEL_COUNT) {
    const value = Math.max(pixels[index], pixels[index + 1], pixels[index + 2]);
    for (let channel = 0; channel < CHANNEL_COUNT; channel++) grayPixels[index + channel] = value;
  }
  return { pixels: stretchContrast(grayPixels, 0.01, 0.6), width, height };
}

/**
 * Converts `image` to the input of the PaddleOCR models: planar BGR, from -1 to 1.
 *
 * @param {RasterImage} image
 * @returns {Float32Array}
 */
export function convertToPlanes({ pixels, width, height }) {
  const pixelCount = width * height;
  const planes = new Float32Array(pixels.length);
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    const planeOffset = (CHANNEL_COUNT - 1 - channel) * pixelCount;
    for (let index = 0; index < pixelCount; index++) {
      planes[planeOffset + index] = pixels[index * CHANNEL_COUNT + channel] / 127.5 - 1;
    }
  }
  return planes;
}

/**
 * Encodes `image` in the binary PPM format: a text header followed by the pixels.
 *
 * @param {RasterImage} image
 * @returns {Buffer}
 */
export function encodePpm({ pixels, width, height }) {
  return Buffer.concat([Buffer.from(`P6\n${width} ${height}\n255\n`), pixels]);
}
