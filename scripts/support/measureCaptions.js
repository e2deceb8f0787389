import { MILLIMETERS_PER_POINT } from '@sorotta/filing-set/layout/geometry.js';
import { AnnotationMode, OPS, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { countInkPixels, renderPage } from './renderPdf.js';

/**
 * @typedef {{ text: string, x: number, right: number, y: number, size: number, fontId: string, isBold: boolean }} Glyph
 * @typedef {Glyph & { glyphs: Glyph[] }} MeasuredCaption Positions are in mm from the top left, with y at the baseline.
 */

const IDENTITY_MATRIX = [1, 0, 0, 1, 0, 0];
const FILL_AND_STROKE_MODE = 2;
const CLIP_OPERATORS = [OPS.clip, OPS.eoClip];
const MAX_GAP_EMS = 1.9;
const MIN_SPACE_EMS = 0.17;

function translateMatrix(matrix, x, y) {
  return Util.transform(matrix, [1, 0, 0, 1, x, y]);
}

function startLine(lineMatrix) {
  return { lineMatrix, textMatrix: lineMatrix };
}

/** For each operator that moves text, the part of the graphics state that it replaces. */
const STATE_UPDATERS = {
  [OPS.transform]: (state, matrix) => ({ matrix: Util.transform(state.matrix, matrix) }),
  [OPS.paintFormXObjectBegin]: (state, [matrix]) => ({
    matrix: Util.transform(state.matrix, matrix ?? IDENTITY_MATRIX),
  }),
  [OPS.beginText]: () => startLine(IDENTITY_MATRIX),
  [OPS.setTextMatrix]: (state, [matrix]) => startLine([...matrix]),
  [OPS.moveText]: (state, [x, y]) => startLine(translateMatrix(state.lineMatrix, x, y)),
  [OPS.setLeadingMoveText]: (state, [x, y]) => ({ ...startLine(translateMatrix(state.lineMatrix, x, y)), leading: -y }),
  [OPS.nextLine]: (state) => startLine(translateMatrix(state.lineMatrix, 0, -state.leading)),
  [OPS.setLeading]: (state, [leading]) => ({ leading }),
  [OPS.setFont]: (state, [fontId, fontSize]) => ({ fontId, fontSize }),
  [OPS.setCharSpacing]: (state, [characterSpacing]) => ({ characterSpacing }),
  [OPS.setWordSpacing]: (state, [wordSpacing]) => ({ wordSpacing }),
  [OPS.setHScale]: (state, [percentage]) => ({ scaleX: percentage / 100 }),
  [OPS.setTextRenderingMode]: (state, [mode]) => ({ isBold: mode === FILL_AND_STROKE_MODE }),
};

function measureShownText(state, entries) {
  const matrix = Util.transform(state.matrix, state.textMatrix);
  const glyphs = [];
  let offset = 0;
  for (const entry of entries) {
    if (typeof entry === 'number') {
      offset -= (entry / 1000) * state.fontSize * state.scaleX;
      continue;
    }
    const width = (entry.width / 1000) * state.fontSize * state.scaleX;
    glyphs.push({
      text: entry.unicode,
      x: matrix[4] + offset * matrix[0],
      right: matrix[4] + (offset + width) * matrix[0],
      y: matrix[5] + offset * matrix[1],
      size: (state.fontSize * Math.hypot(matrix[2], matrix[3])) / MILLIMETERS_PER_POINT,
      fontId: state.fontId,
      isBold: state.isBold,
    });
    offset += width + (state.characterSpacing + (entry.isSpace ? state.wordSpacing : 0)) * state.scaleX;
  }
  return { glyphs, textMatrix: translateMatrix(state.textMatrix, offset, 0) };
}

function transformBounds(bounds, matrix) {
  const transformedBounds = [Infinity, Infinity, -Infinity, -Infinity];
  Util.axialAlignedBoundingBox(bounds, matrix, transformedBounds);
  return transformedBounds;
}

function isInside(glyph, [left, top, right, bottom]) {
  const centerX = (glyph.x + glyph.right) / 2;
  const centerY = glyph.y - (glyph.size * MILLIMETERS_PER_POINT) / 3;
  return centerX > left && centerX < right && centerY > top && centerY < bottom;
}

// The official files have characters in their text layer that are blank or white.
function isVisible(glyph, renderedPage) {
  const height = glyph.size * MILLIMETERS_PER_POINT;
  const box = { left: glyph.x, right: glyph.right, top: glyph.y - height * 0.8, bottom: glyph.y + height * 0.12 };
  return /[^\s\p{Control}]/u.test(glyph.text) && countInkPixels(renderedPage, box) > 0;
}

/**
 * Returns the position of every visible character of `page`, in drawing order.
 *
 * @param {import('pdfjs-dist').PDFPageProxy} page
 * @returns {Promise<Glyph[]>}
 */
export async function measureGlyphs(page) {
  const { fnArray, argsArray } = await page.getOperatorList({ annotationMode: AnnotationMode.DISABLE });
  const { transform: matrix } = page.getViewport({ scale: MILLIMETERS_PER_POINT });
  const savedStates = [];
  const glyphs = [];
  let state = { matrix, clipBounds: [], characterSpacing: 0, wordSpacing: 0, leading: 0, scaleX: 1, isBold: false };

  fnArray.forEach((operator, index) => {
    if (operator === OPS.save || operator === OPS.paintFormXObjectBegin) {
      savedStates.push(state);
    } else if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd) {
      state = savedStates.pop();
    } else if (operator === OPS.showText) {
      const shownText = measureShownText(state, argsArray[index][0]);
      glyphs.push(...shownText.glyphs.filter((glyph) => state.clipBounds.every((bounds) => isInside(glyph, bounds))));
      state = { ...state, textMatrix: shownText.textMatrix };
    } else if (operator === OPS.constructPath && CLIP_OPERATORS.includes(fnArray[index - 1])) {
      const [, , pathBounds] = argsArray[index];
      state = { ...state, clipBounds: [...state.clipBounds, transformBounds(pathBounds, state.matrix)] };
    }
    state = { ...state, ...STATE_UPDATERS[operator]?.(state, argsArray[index]) };
  });

  const renderedPage = await renderPage(page, 200);
  return glyphs.filter((glyph) => isVisible(glyph, renderedPage));
}

/**
 * Joins glyphs that follow each other on one baseline. A check box starts a new caption.
 *
 * @param {Glyph[]} glyphs
 * @returns {MeasuredCaption[]}
 */
export function groupCaptions(glyphs) {
  const captions = [];
  for (const glyph of glyphs) {
    const caption = captions.at(-1);
    const gapEms = caption ? (glyph.x - caption.right) / (glyph.size * MILLIMETERS_PER_POINT) : Infinity;
    const isContinuation =
      gapEms > -0.6 &&
      gapEms < MAX_GAP_EMS &&
      Math.abs(glyph.y - caption.y) < 0.3 &&
      Math.abs(glyph.size - caption.size) < 0.2 &&
      glyph.text !== '□';
    if (isContinuation) {
      caption.text += gapEms > MIN_SPACE_EMS ? ` ${glyph.text}` : glyph.text;
      caption.right = glyph.right;
      caption.glyphs.push(glyph);
    } else {
      captions.push({ ...glyph, glyphs: [glyph] });
    }
  }
  return captions;
}
