import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { buildManifest, isApplicationEntry } from '@sorotta/filing-set/archive/buildManifest.js';
import { buildPdf } from '@sorotta/filing-set/archive/buildPdf.js';
import { createFontSet } from '@sorotta/filing-set/fonts/createFontSet.js';
import { getRunText } from '@sorotta/filing-set/layout/drawOperations.js';
import { MILLIMETERS_PER_POINT } from '@sorotta/filing-set/layout/geometry.js';
import JSZip from 'jszip';

import { readFontFile } from '../../scripts/support/readFontFile.js';

const TOLERANCE_MILLIMETERS = 0.01;

export const fontSet = createFontSet(readFontFile);

export function layoutApplication(caseInput, context = {}) {
  const resolvedCase = resolveCase(caseInput);
  const entry = buildManifest(resolvedCase).find(isApplicationEntry);
  return fontSet.runLayout(() => entry.buildLayout({ resolvedCase, fontSet, ...context }));
}

export function buildApplication(caseInput, fileBytes, blanks) {
  const resolvedCase = resolveCase(caseInput);
  const readDocumentBytes = async ({ fileId }) => fileBytes.get(fileId);
  return buildPdf(resolvedCase, buildManifest(resolvedCase).filter(isApplicationEntry), {
    fontSet,
    readDocumentBytes,
    blanks,
  });
}

export function listLines(operations) {
  return operations.filter(({ type }) => type === 'text').map(({ runs }) => runs.map(getRunText).join(''));
}

export function listAnswerOperations(page, fieldKey) {
  return page.answers.filter((answer) => answer.fieldKey === fieldKey).flatMap((answer) => answer.operations);
}

export function removeWhiteSpace(text) {
  return text.replace(/\s/g, '');
}

/** The em box of a line of text, extended to the depth of Latin descenders. */
export function getTextBox({ x, y, width, size }) {
  const emSize = size * MILLIMETERS_PER_POINT;
  return { left: x, top: y - 0.88 * emSize, right: x + width, bottom: y + 0.22 * emSize };
}

export function isInsideBox(inner, outer) {
  const margins = [
    inner.left - outer.left,
    inner.top - outer.top,
    outer.right - inner.right,
    outer.bottom - inner.bottom,
  ];
  return margins.every((margin) => margin >= -TOLERANCE_MILLIMETERS);
}

/** Returns the files of a ZIP, given whole or in chunks, by name, in order. */
export async function readZip(bytes) {
  const zip = await JSZip.loadAsync(Buffer.concat([bytes].flat()), { checkCRC32: true });
  return new Map(
    await Promise.all(Object.values(zip.files).map(async (file) => [file.name, await file.async('uint8array')])),
  );
}

export function listFilesOfType(files, extension) {
  return [...files].filter(([name]) => name.endsWith(`.${extension}`)).map(([, bytes]) => bytes);
}
