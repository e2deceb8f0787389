import { createLineDetector } from './lineDetector.js';
import { createPaddleRecognizer } from './paddleRecognizer.js';
import { convertToGrayscale, cropBox } from './rasterImage.js';
import { createTesseractRecognizer } from './tesseractRecognizer.js';
import { correctWordSpaces } from './wordGaps.js';

/** @import { Box, CropVariant, RasterImage, Recognition } from './types.js' */

/**
 * @typedef {object} RecognitionOptions
 * @property {number} [variantIndex] Below VARIANT_COUNT.
 * @property {'paddle' | 'tesseract'} [model]
 * @property {string} [alphabet] The characters that PaddleOCR may return.
 */

/**
 * @typedef {object} OcrEngine
 * @property {(image: RasterImage, region: Box, sideLength: number) => Promise<Box[]>} detectLines
 * @property {(image: RasterImage, box: Box, options?: RecognitionOptions) => Promise<Recognition>} recognizeLine
 * @property {() => Promise<unknown>} close
 */

/** @type {Record<string, CropVariant[]>} */
const CROP_VARIANTS = {
  paddle: [
    { widthScale: 1, heightScale: 1, isGrayscale: false },
    { widthScale: 1.3, heightScale: 1.1, isGrayscale: true },
    { widthScale: 1.15, heightScale: 0.88, isGrayscale: false },
    { widthScale: 1.5, heightScale: 1, isGrayscale: true },
    { widthScale: 1.35, heightScale: 1.25, isGrayscale: false },
  ],
  tesseract: [
    { widthScale: 1, heightScale: 1.1, isGrayscale: false },
    { widthScale: 0.92, heightScale: 1, isGrayscale: true },
    { widthScale: 0.85, heightScale: 1.2, isGrayscale: false },
    { widthScale: 1.03, heightScale: 1.25, isGrayscale: true },
    { widthScale: 0.95, heightScale: 0.92, isGrayscale: false },
  ],
};

export const VARIANT_COUNT = CROP_VARIANTS.paddle.length;

const LINE_HEIGHT = 48;
const MIN_LINE_WIDTH = 32;
const MAX_LINE_WIDTH = 2400;

function cropLine(image, box, { widthScale, heightScale, isGrayscale }) {
  const scaledBox = { ...box, height: box.height * heightScale };
  const naturalWidth = Math.round((widthScale * LINE_HEIGHT * scaledBox.width) / scaledBox.height);
  const width = Math.min(Math.max(naturalWidth, MIN_LINE_WIDTH), MAX_LINE_WIDTH);
  const lineImage = cropBox(image, scaledBox, { width, height: LINE_HEIGHT });
  return isGrayscale ? convertToGrayscale(lineImage) : lineImage;
}

function joinSymbols(symbols) {
  const texts = symbols.map(({ text }) => text.normalize('NFKC'));
  return {
    text: texts.join(''),
    confidences: symbols.flatMap(({ confidence }, index) => Array(texts[index].length).fill(confidence)),
  };
}

/**
 * Loads the OCR models from their npm packages.
 *
 * @returns {Promise<OcrEngine>}
 */
export async function createOcrEngine() {
  const tesseract = createTesseractRecognizer();
  const [paddle, detectLines] = await Promise.all([createPaddleRecognizer(), createLineDetector()]);

  return {
    detectLines,
    async recognizeLine(image, box, { variantIndex = 0, model = 'paddle', alphabet } = {}) {
      const lineImage = cropLine(image, box, CROP_VARIANTS[model][variantIndex]);
      if (model === 'tesseract') return joinSymbols(await tesseract.recognize(lineImage));
      return joinSymbols(correctWordSpaces(await paddle.recognize(lineImage, alphabet), lineImage));
    },
    close: tesseract.close,
  };
}
