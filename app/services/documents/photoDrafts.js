import {
  ANALYSIS_JPEG_QUALITY,
  ANALYSIS_SIZE,
  checkPhotoQuality,
  checkPortraitQuality,
} from '../photo-quality/checkPhotoQuality.js';
import { createPrintSheet, FACE_PHOTO_SIZE } from './facePhoto.js';
import { ImportError } from './ImportError.js';
import { flattenImage } from './png/flattenImage.js';
import { scaleRectangle } from './rectangles.js';
import { redactJpeg } from './redactJpeg.js';

/**
 * @typedef {import('../../platform/types.js').Platform} Platform
 * @typedef {import('../../platform/types.js').Rectangle} Rectangle
 * @typedef {'document' | 'face' | 'snapshot'} PhotoSubject Selects the quality check. A snapshot has none.
 */

/**
 * A photo under review: an upright JPEG in a temporary file. Its holder removes `uri` when the draft is replaced.
 *
 * @typedef {import('../../platform/types.js').ImageFile & { fileName: string, subject: PhotoSubject,
 *   report: import('../photo-quality/checkPhotoQuality.js').QualityReport, isFromCamera?: boolean,
 *   readFields?: Record<string, string> }} PhotoDraft
 */

const DRAFT_OPTIONS = { maxSide: 3000, quality: 0.92 };
// 2000 pixels give an A4 page 170 dpi, and 35 photos of 700 KB stay under the online system's 25 MB.
const DOCUMENT_ENCODING = { options: { maxSide: 2000 }, qualities: [0.75, 0.6, 0.45], maxByteCount: 700_000 };
// The online system advises 50 KB for a face photo.
const FACE_ENCODING = {
  options: { size: FACE_PHOTO_SIZE },
  qualities: [0.9, 0.8, 0.65, 0.5, 0.35],
  maxByteCount: 50_000,
};

async function renderBytes({ images, temporaryFiles }, uri, options) {
  const image = await images.renderJpeg(uri, options);
  try {
    return { ...image, bytes: await temporaryFiles.read(image.uri) };
  } finally {
    await temporaryFiles.remove(image.uri);
  }
}

async function renderWithinBudget(platform, uri, { options, qualities, maxByteCount }) {
  let image;
  for (const quality of qualities) {
    image = await renderBytes(platform, uri, { ...options, quality });
    if (image.bytes.length <= maxByteCount) break;
  }
  return image;
}

async function renderDraftImage(platform, uri, mayBeTransparent) {
  const flattenedUri = mayBeTransparent ? await flattenImage(platform, uri, DOCUMENT_ENCODING.options.maxSide) : null;
  try {
    return await platform.images.renderJpeg(flattenedUri ?? uri, DRAFT_OPTIONS);
  } finally {
    if (flattenedUri) await platform.temporaryFiles.remove(flattenedUri);
  }
}

async function checkImage(platform, uri, { subject, possibleIssueCodes }) {
  if (subject === 'snapshot') return { corners: [], issues: [] };
  const { bytes } = await renderBytes(platform, uri, { maxSide: ANALYSIS_SIZE, quality: ANALYSIS_JPEG_QUALITY });
  const { corners, issues } = subject === 'face' ? checkPortraitQuality(bytes) : checkPhotoQuality(bytes);
  return { corners, issues: issues.filter(({ code }) => possibleIssueCodes?.includes(code) ?? true) };
}

/**
 * Converts an image to an upright JPEG without metadata, and checks its quality.
 *
 * @param {Platform} platform
 * @param {{ uri: string, fileName: string, subject: PhotoSubject, mayBeTransparent?: boolean,
 *   possibleIssueCodes?: string[] }} source For a stored photo, `possibleIssueCodes` are the issues that it was stored with.
 * @returns {Promise<PhotoDraft>}
 */
export async function createDraft(platform, { uri, fileName, subject, mayBeTransparent, possibleIssueCodes }) {
  const image = await renderDraftImage(platform, uri, mayBeTransparent).catch(() => {
    throw new ImportError('unreadable_file', 'the system decoder rejected the image');
  });
  return {
    ...image,
    subject,
    fileName: `${fileName.replace(/\.\w{3,4}$/, '')}.jpg`,
    report: await checkImage(platform, image.uri, { subject, possibleIssueCodes }),
  };
}

/**
 * Rotates or crops a draft. An edit can clear an issue but not add one: a tight crop is not a missing corner.
 *
 * @param {Platform} platform
 * @param {PhotoDraft} draft
 * @param {{ crop?: Rectangle, rotationDegrees?: number }} edit `crop` is in fractions of the image.
 * @returns {Promise<PhotoDraft>}
 */
export async function transformDraft(platform, draft, { crop, rotationDegrees }) {
  const options = { ...DRAFT_OPTIONS, rotationDegrees, crop: crop && scaleRectangle(crop, draft) };
  const image = await platform.images.renderJpeg(draft.uri, options);
  const possibleIssueCodes = draft.report.issues.map(({ code }) => code);
  return { ...draft, ...image, report: await checkImage(platform, image.uri, { ...draft, possibleIssueCodes }) };
}

/**
 * @param {Platform} platform
 * @param {PhotoDraft} draft
 * @param {Rectangle[]} areas In fractions of the image.
 * @returns {Promise<PhotoDraft>} A draft whose pixels in `areas` are black.
 */
export async function redactDraft(platform, draft, areas) {
  const { bytes, width, height } = await renderWithinBudget(platform, draft.uri, DOCUMENT_ENCODING);
  return { ...draft, width, height, uri: await platform.temporaryFiles.writeJpeg(redactJpeg(bytes, areas)) };
}

/**
 * Encodes a draft at the size in which it is stored.
 *
 * @param {Platform} platform
 * @param {PhotoDraft} draft
 * @param {Rectangle} [faceCrop] For a face photo, in fractions of the image.
 * @returns {Promise<import('./importFile.js').PreparedFile>}
 */
export async function encodeDraft(platform, draft, faceCrop) {
  const encoding = faceCrop
    ? { ...FACE_ENCODING, options: { ...FACE_ENCODING.options, crop: scaleRectangle(faceCrop, draft) } }
    : DOCUMENT_ENCODING;
  const { bytes, width, height } = await renderWithinBudget(platform, draft.uri, encoding);
  return {
    bytes,
    fileName: draft.fileName,
    mime: 'image/jpeg',
    pages: 1,
    pixelWidth: width,
    pixelHeight: height,
    qualityIssues: draft.report.issues.map(({ code }) => code),
  };
}

/**
 * Saves an L-size sheet of a stored face photo to the photo library.
 *
 * @param {Platform} platform
 * @param {string} uri
 * @returns {Promise<'saved' | 'denied'>}
 */
export async function savePrintSheet(platform, uri) {
  const { bytes } = await renderBytes(platform, uri, { size: FACE_PHOTO_SIZE, quality: DRAFT_OPTIONS.quality });
  return platform.photoLibrary.savePhoto({ fileName: 'Sorotta-L.jpg', bytes: createPrintSheet(bytes) });
}
