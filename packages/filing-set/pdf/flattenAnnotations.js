// Form fields belong to their document, so they lose their values, or clash by name, when pages are merged.
import { PDFArray, PDFBool, PDFDict, PDFHexString, PDFName, PDFStream, PDFString } from '@cantoo/pdf-lib';

import { appendPageContents } from './streams.js';

/**
 * The value of a text field that has no usable appearance. `rectangle` is in the page's user space.
 *
 * @typedef {{ text: string, rectangle: number[] }} FieldText
 */

const HIDDEN_FLAG = 2;
const IDENTITY_MATRIX = [1, 0, 0, 1, 0, 0];
const INTERACTIVE_SUBTYPES = ['Widget', 'Link', 'Popup'].map((name) => PDFName.of(name));

function getEntry(dictionary, key) {
  return dictionary instanceof PDFDict ? dictionary.lookup(PDFName.of(key)) : undefined;
}

function getNumbers(dictionary, key) {
  const array = getEntry(dictionary, key);
  return array instanceof PDFArray ? array.asArray().map((_, index) => Number(array.lookup(index))) : undefined;
}

/**
 * Returns the bounds of `rectangle` after `matrix` is applied to it.
 *
 * @param {number[]} rectangle Two opposite corners.
 * @param {number[]} matrix
 * @returns {{ x: number, y: number, width: number, height: number }}
 */
export function transformRectangle([firstX, firstY, secondX, secondY], [a, b, c, d, e, f]) {
  const corners = [firstX, secondX].flatMap((x) => [firstY, secondY].map((y) => ({ x, y })));
  const xValues = corners.map(({ x, y }) => a * x + c * y + e);
  const yValues = corners.map(({ x, y }) => b * x + d * y + f);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

function findAppearance(annotation) {
  const normalAppearance = getEntry(getEntry(annotation, 'AP'), 'N');
  const appearance =
    normalAppearance instanceof PDFDict ? normalAppearance.lookup(getEntry(annotation, 'AS')) : normalAppearance;
  return appearance instanceof PDFStream && getNumbers(appearance.dict, 'BBox') ? appearance : undefined;
}

function findFieldValue(annotation) {
  const value = getEntry(annotation, 'V') ?? getEntry(getEntry(annotation, 'Parent'), 'V');
  return value instanceof PDFString || value instanceof PDFHexString ? value.decodeText() : undefined;
}

/** Maps the appearance's bounds onto the annotation's rectangle, as section 12.5.5 of ISO 32000-1 specifies. */
function encodeAppearance(page, appearance, rectangle) {
  const target = transformRectangle(rectangle, IDENTITY_MATRIX);
  const source = transformRectangle(
    getNumbers(appearance.dict, 'BBox'),
    getNumbers(appearance.dict, 'Matrix') ?? IDENTITY_MATRIX,
  );
  const scaleX = target.width / source.width;
  const scaleY = target.height / source.height;
  const matrix = [scaleX, 0, 0, scaleY, target.x - source.x * scaleX, target.y - source.y * scaleY];
  if (!matrix.every(Number.isFinite)) {
    return '';
  }
  appearance.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
  const name = page.node.newXObject('Appearance', page.doc.context.register(appearance));
  return `q ${matrix.map((value) => value.toFixed(5)).join(' ')} cm ${name} Do Q`;
}

/**
 * Draws the form fields, stamps and other annotations of `page` into its content, and removes them.
 *
 * @param {import('@cantoo/pdf-lib').PDFPage} page
 * @returns {FieldText[]} The values that the file leaves for the viewer to draw.
 */
export function flattenAnnotations(page) {
  const needsAppearances = getEntry(getEntry(page.doc.catalog, 'AcroForm'), 'NeedAppearances') === PDFBool.True;
  const annotations = getEntry(page.node, 'Annots');
  const commands = [];
  const fieldTexts = [];
  const remainingAnnotations = [];

  for (const reference of annotations instanceof PDFArray ? annotations.asArray() : []) {
    const annotation = page.doc.context.lookup(reference);
    const rectangle = getNumbers(annotation, 'Rect');
    if (!rectangle || Number(getEntry(annotation, 'F')) & HIDDEN_FLAG) {
      continue;
    }
    const appearance = findAppearance(annotation);
    const text = findFieldValue(annotation);
    if (text && (needsAppearances || !appearance)) {
      fieldTexts.push({ text, rectangle });
    } else if (appearance) {
      commands.push(encodeAppearance(page, appearance, rectangle));
    } else if (!INTERACTIVE_SUBTYPES.includes(getEntry(annotation, 'Subtype'))) {
      remainingAnnotations.push(reference);
    }
  }

  page.node.set(PDFName.of('Annots'), page.doc.context.obj(remainingAnnotations));
  if (commands.length > 0) {
    appendPageContents(page, commands.join('\n'));
  }
  return fieldTexts;
}
