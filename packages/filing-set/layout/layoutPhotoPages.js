import { A4_LANDSCAPE, A4_PORTRAIT, createCenteredBox } from './geometry.js';
import { drawFacePhoto, IMMIGRATION_PHOTO_SIZE, STORED_PHOTO_SIZE } from './items/photoItem.js';

/**
 * @typedef {'page' | 'card' | 'immigrationPhoto' | 'visaPhoto'} PhotoLayout
 * @typedef {{ document: import('@sorotta/domain/cases/types.js').CaseDocument, width: number, height: number }} Photo
 */

const PAGE_MARGIN = 10;
const CARD_AREA = { width: 150, height: 120 };
const CARD_CENTERS = [
  { x: 105, y: 80 },
  { x: 105, y: 210 },
];
const FACE_PHOTO_CENTER = { x: 105, y: 60 };

function createPage(size, operations) {
  return { ...size, background: operations, answers: [] };
}

function drawFittedPhoto({ document, width, height }, center, area) {
  const scale = Math.min(area.width / width, area.height / height);
  const box = createCenteredBox(center, { width: width * scale, height: height * scale });
  return { type: 'image', document, box, clipBox: box };
}

function layoutFullPage(photo) {
  const { width, height } = photo.width > photo.height ? A4_LANDSCAPE : A4_PORTRAIT;
  const area = { width: width - 2 * PAGE_MARGIN, height: height - 2 * PAGE_MARGIN };
  return createPage({ width, height }, [drawFittedPhoto(photo, { x: width / 2, y: height / 2 }, area)]);
}

function layoutCardPages(photos) {
  return Array.from({ length: Math.ceil(photos.length / CARD_CENTERS.length) }, (_, pageIndex) => {
    const pagePhotos = photos.slice(pageIndex * CARD_CENTERS.length, (pageIndex + 1) * CARD_CENTERS.length);
    const operations = pagePhotos.map((photo, index) => drawFittedPhoto(photo, CARD_CENTERS[index], CARD_AREA));
    return createPage(A4_PORTRAIT, operations);
  });
}

function layoutFacePages(photos, photoSize) {
  return photos.map(({ document }) => createPage(A4_PORTRAIT, [drawFacePhoto(document, FACE_PHOTO_CENTER, photoSize)]));
}

const PHOTO_LAYOUTS = {
  page: (photos) => photos.map(layoutFullPage),
  card: layoutCardPages,
  immigrationPhoto: (photos) => layoutFacePages(photos, IMMIGRATION_PHOTO_SIZE),
  visaPhoto: (photos) => layoutFacePages(photos, STORED_PHOTO_SIZE),
};

/**
 * Puts photos on A4 pages: one a page, both sides of a card on one page, or a face photo at true size.
 *
 * @param {Photo[]} photos
 * @param {PhotoLayout} photoLayout
 * @returns {import('./types.js').Page[]}
 */
export function layoutPhotoPages(photos, photoLayout) {
  return PHOTO_LAYOUTS[photoLayout](photos);
}
