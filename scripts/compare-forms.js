// Compares each typeset sheet with the official page that it was measured from.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { createFontSet } from '@sorotta/filing-set/fonts/createFontSet.js';
import { layoutEmptySheet } from '@sorotta/filing-set/layout/layoutSheet.js';
import { writePdf } from '@sorotta/filing-set/pdf/createPdfWriter.js';
import { SHEETS } from '@sorotta/filing-set/sheets/index.js';

import { groupCaptions, measureGlyphs } from './support/measureCaptions.js';
import { readFontFile } from './support/readFontFile.js';
import { openPdf, renderPage } from './support/renderPdf.js';

const USAGE = 'Usage: npm run compare-forms -- <reference_directory> <output_directory> [--sheet <id_prefix>]';
const MAX_OFFSET_MILLIMETERS = 2;
// A character with no counterpart within these distances is missing.
const SEARCH_DISTANCE = { x: 10, y: 3 };

function getCenterX(glyph) {
  return (glyph.x + glyph.right) / 2;
}

function normalizeCharacter(glyph) {
  return glyph.text.normalize('NFKC').toLowerCase().replace('〜', '~');
}

function measureGlyphOffset(officialGlyph, glyphsByCharacter) {
  const offsets = (glyphsByCharacter.get(normalizeCharacter(officialGlyph)) ?? [])
    .map((glyph) => ({ x: getCenterX(glyph) - getCenterX(officialGlyph), y: glyph.y - officialGlyph.y }))
    .filter(({ x, y }) => Math.abs(x) < SEARCH_DISTANCE.x && Math.abs(y) < SEARCH_DISTANCE.y);
  return Math.min(...offsets.map(({ x, y }) => Math.hypot(x, y)));
}

/** A caption's offset is that of its first or its last character, whichever is larger. */
async function compareCaptions(officialPage, typesetPage) {
  const glyphsByCharacter = new Map();
  for (const glyph of await measureGlyphs(typesetPage)) {
    const character = normalizeCharacter(glyph);
    glyphsByCharacter.set(character, [...(glyphsByCharacter.get(character) ?? []), glyph]);
  }
  return groupCaptions(await measureGlyphs(officialPage)).map((caption) => {
    const offsets = caption.glyphs.map((glyph) => measureGlyphOffset(glyph, glyphsByCharacter));
    return { ...caption, isMissing: offsets.includes(Infinity), offset: Math.max(offsets[0], offsets.at(-1)) };
  });
}

/** Official ink is red, ours is cyan, and ink that both have is black. */
async function renderOverlay(officialPage, typesetPage) {
  const { canvas } = await renderPage(officialPage);
  const { canvas: typesetCanvas } = await renderPage(typesetPage);
  const overlay = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  const typesetPixels = typesetCanvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height).data;
  const overlayPixels = overlay.data;
  for (let redIndex = 0; redIndex < typesetPixels.length; redIndex += 4) {
    overlayPixels[redIndex] = typesetPixels[redIndex];
  }
  canvas.getContext('2d').putImageData(overlay, 0, 0);
  return canvas.encode('png');
}

async function compareSheet(sheet, { referenceDirectory, outputDirectory, fontSet }) {
  const officialPdf = await openPdf(await readFile(path.join(referenceDirectory, `${sheet.blank.id}.pdf`)));
  const officialPage = await officialPdf.getPage(sheet.blank.pageNumber);
  const emptySheet = await fontSet.runLayout(() => layoutEmptySheet(sheet, fontSet));
  const typesetPdf = await openPdf(await writePdf(sheet.title, [emptySheet], { fontSet }));
  const typesetPage = await typesetPdf.getPage(1);

  await writeFile(path.join(outputDirectory, `${sheet.id}.png`), await renderOverlay(officialPage, typesetPage));
  const captions = await compareCaptions(officialPage, typesetPage);
  await Promise.all([officialPdf.destroy(), typesetPdf.destroy()]);
  return captions;
}

function reportSheet(sheet, captions) {
  const missingCount = captions.filter((caption) => caption.isMissing).length;
  const largestOffset = Math.max(0, ...captions.filter((caption) => !caption.isMissing).map(({ offset }) => offset));
  const failures = captions.filter((caption) => caption.isMissing || caption.offset > MAX_OFFSET_MILLIMETERS);
  console.log(
    `${sheet.id}: ${captions.length} captions, ${missingCount} missing, largest offset ${largestOffset.toFixed(2)} mm`,
  );
  for (const { text, x, y, isMissing, offset } of failures) {
    console.log(
      `  ${isMissing ? 'missing' : `${offset.toFixed(1)} mm off`} at ${x.toFixed(1)}, ${y.toFixed(1)}: ${text}`,
    );
    process.exitCode = 1;
  }
}

const { values: options, positionals } = parseArgs({ options: { sheet: { type: 'string' } }, allowPositionals: true });
const [referenceDirectory, outputDirectory] = positionals;
const sheets = SHEETS.filter((sheet) => sheet.blank && sheet.id.startsWith(options.sheet ?? ''));
if (positionals.length !== 2 || sheets.length === 0) {
  console.error(sheets.length === 0 ? `No sheet with a blank has an id that starts with ${options.sheet}` : USAGE);
  process.exit(2);
}

await mkdir(outputDirectory, { recursive: true });
const fontSet = createFontSet(readFontFile);
for (const sheet of sheets) {
  reportSheet(sheet, await compareSheet(sheet, { referenceDirectory, outputDirectory, fontSet }));
}
