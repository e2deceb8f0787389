import { MAX_PIXEL_COUNT } from '@sorotta/domain/limits.js';
import sharp from 'sharp';
import { rotatePoint } from './geometry.js';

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

function interpolateValue(start, end, fraction) {
  return start + (end - start) * fraction;
}

// Adds bilinear samples of `image`, taken at each `step` from `start`, to one row of output pixels.
function addRowSamples({ pixels, width, height }, { start, step, samplesPerSide }, outputRow) {
  const sampleCount = (outputRow.length / CHANNEL_COUNT) * samplesPerSide;
  const sampleWeight = 1 / samplesPerSide ** 2;
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
    const x = Math.min(Math.max(start.x + sampleIndex * step.x - 0.5, 0), width - 1);
    const y = Math.min(Math.max(start.y + sampleIndex * step.y - 0.5, 0), height - 1);
    const column = Math.floor(x);
    const row = Math.floor(y);
    const columnStride = x > column ? CHANNEL_COUNT : 0;
    const rowStride = y > row ? width * CHANNEL_COUNT : 0;
    const outputIndex = Math.floor(sampleIndex / samplesPerSide) * CHANNEL_COUNT;
    for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
      const index = (row * width + column) * CHANNEL_COUNT + channel;
      const upper = interpolateValue(pixels[index], pixels[index + columnStride], x - column);
      const lower = interpolateValue(pixels[index + rowStride], pixels[index + rowStride + columnStride], x - column);
      outputRow[outputIndex + channel] += sampleWeight * interpolateValue(upper, lower, y - row);
    }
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
  const sampleWidth = box.width / (width * samplesPerSide);
  const sampleHeight = box.height / (height * samplesPerSide);
  const step = rotatePoint({ x: sampleWidth, y: 0 }, box.angle);
  const pixels = new Uint8ClampedArray(width * height * CHANNEL_COUNT);
  const outputRow = new Float32Array(width * CHANNEL_COUNT);
  for (let row = 0; row < height; row++) {
    for (let sampleRow = row * samplesPerSide; sampleRow < (row + 1) * samplesPerSide; sampleRow++) {
      const offset = { x: (sampleWidth - box.width) / 2, y: (sampleRow + 0.5) * sampleHeight - box.height / 2 };
      const { x, y } = rotatePoint(offset, box.angle);
      addRowSamples(image, { start: { x: box.x + x, y: box.y + y }, step, samplesPerSide }, outputRow);
    }
    pixels.set(outputRow, row * outputRow.length);
    outputRow.fill(0);
  }
  return { pixels: new Uint8Array(pixels.buffer), width, height };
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
