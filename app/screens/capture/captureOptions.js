/**
 * @typedef {object} CaptureOptions
 * @property {'card' | 'passport' | 'a4' | 'face'} shape
 * @property {import('../../services/documents/photoDrafts.js').PhotoSubject} subject
 * @property {import('@sorotta/domain/documents/types.js').SampleImage} [sampleImage]
 * @property {boolean} isMultiple Whether the flow takes more than one file.
 * @property {boolean} acceptsPdf
 * @property {boolean} mayShowMyNumber
 */

/**
 * One photo of a document of unknown type, as in a chat.
 *
 * @type {CaptureOptions}
 */
export const SINGLE_PHOTO_OPTIONS = {
  shape: 'a4',
  subject: 'document',
  isMultiple: false,
  acceptsPdf: false,
  mayShowMyNumber: true,
};

/**
 * @param {import('@sorotta/domain/documents/types.js').DocumentTemplate} template
 * @returns {CaptureOptions}
 */
export function getCaptureOptions({ captureShape = 'a4', sampleImage, mayShowMyNumber = false }) {
  const isFace = captureShape === 'face';
  const pageSubject = sampleImage === 'snapshots' ? 'snapshot' : 'document';
  return {
    shape: captureShape,
    subject: isFace ? 'face' : pageSubject,
    sampleImage,
    isMultiple: !isFace,
    acceptsPdf: !isFace,
    mayShowMyNumber,
  };
}

const PAGE_NAMES_BY_SHAPE = { card: ['cardFront', 'cardBack'], passport: ['passport'], face: ['face'], a4: [] };

/**
 * @param {CaptureOptions['shape']} shape
 * @returns {number} The number of pages after which the camera closes.
 */
export function getExpectedPageCount(shape) {
  return PAGE_NAMES_BY_SHAPE[shape].length || Infinity;
}

/**
 * @param {CaptureOptions['shape']} shape
 * @param {number} pageIndex
 * @returns {string} The translation key of the page's name. It takes the parameter `number`.
 */
export function getPageLabelKey(shape, pageIndex) {
  return `capture:pages.${PAGE_NAMES_BY_SHAPE[shape][pageIndex] ?? 'numbered'}`;
}

/**
 * @param {CaptureOptions} options
 * @param {number} pageIndex
 * @returns {string | undefined} The name of the drawing that shows this page of the document.
 */
export function getPageSampleImage({ sampleImage }, pageIndex) {
  return sampleImage === 'residence-card' && pageIndex === 1 ? 'residence-card-back' : sampleImage;
}
