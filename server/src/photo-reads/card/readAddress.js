// An address has three parts with three sources: the locality from the postal table, the block number from PaddleOCR,
// which is reliable on digits, and the building from Tesseract, which knows kana.

import { VARIANT_COUNT } from '../ocr/ocrEngine.js';
import { findConsensus, MIN_VOTE_LEAD } from '../text/consensus.js';
import { findClosestSubstring } from '../text/fuzzyMatch.js';
import { restoreJapaneseForms } from '../text/japaneseForms.js';
import { findBuildingName } from './buildingName.js';
import { findLocality } from './findLocality.js';

const CAPTION_PATTERN = /^(.?居地|住.地)/;
const BLOCK_NUMBER_PATTERN =
  /^(?<subArea>\D{0,8})(?<blockNumber>(?:\d+丁目)?\d+(?:番\d+(?:-\d+)*号|(?:番地(?:の?\d+)?|-\d+)(?:-\d+)*号?))(?<rest>.*)$/;
// Tesseract counts as accurate on a line if it reads the verified part this well.
const MAX_TESSERACT_ERROR_RATE = 0.1;

// 丁目 and 番地 are restored only before any other separator, because a building's name may have 第2団地.
function restoreSeparators(text) {
  return text
    .replace(/(?<=\d)[一ー—−=](?=\d)/g, '-')
    .replace(/(?<=^[^番号-]*\d)[^\d番号][目日自月](?=\d)/, '丁目')
    .replace(/(?<=^[^番号-]*\d)[^\d号]地/, '番地');
}

async function readText(page, boxes, options) {
  const lines = await Promise.all(boxes.map((box) => page.readLine(box, options)));
  const text = restoreSeparators(
    lines.map((line) => line.text.replaceAll(' ', '').replace(CAPTION_PATTERN, '')).join(''),
  );
  return options.model === 'paddle' ? restoreJapaneseForms(text) : text;
}

// Calls `findValue` with the indexes of more and more crop variants, until it returns a value.
async function findWithFewestVariants(findValue) {
  for (let variantCount = MIN_VOTE_LEAD; variantCount <= VARIANT_COUNT; variantCount++) {
    const value = await findValue([...Array(variantCount).keys()]);
    if (value !== undefined) return value;
  }
  return undefined;
}

function splitAfterLocality(text, locality) {
  // The search stops at the block number, so that its first digit cannot replace a dropped character of the town.
  const blockIndex = text.search(/\d+(丁目|番|-\d)/);
  if (blockIndex < 0) return undefined;
  const { endIndex } = findClosestSubstring(locality, text.slice(0, blockIndex));
  return text.slice(endIndex).match(BLOCK_NUMBER_PATTERN)?.groups;
}

// Returns '' when nothing follows `streetAddress`.
function findBuilding({ tesseractTexts, paddleTexts }, { locality, town, blockNumber, streetAddress }) {
  const tesseractParts = tesseractTexts.map((text) => {
    const { distance, endIndex } = findClosestSubstring(streetAddress, text);
    return {
      errorRate: distance / streetAddress.length,
      lastCharacter: text[endIndex - 1],
      rest: text.slice(endIndex),
    };
  });
  const paddleBuildings = paddleTexts
    .map((text) => splitAfterLocality(text, locality))
    .filter((parts) => parts?.blockNumber === blockNumber)
    .map(({ rest }) => rest);
  if (paddleBuildings.length === 0) return undefined;
  if (!paddleBuildings.some(Boolean) && tesseractParts.some(({ rest }) => rest === '')) return '';

  return findBuildingName({
    // PaddleOCR may take a building's first kana for a digit, so Tesseract must confirm a digit before the building.
    tesseractTexts: tesseractParts
      .filter(({ lastCharacter }) => /\D$/.test(blockNumber) || blockNumber.endsWith(lastCharacter))
      .map(({ rest }) => rest),
    paddleTexts: paddleBuildings,
    town,
    isTesseractAccurate: tesseractParts.some(({ errorRate }) => errorRate <= MAX_TESSERACT_ERROR_RATE),
  });
}

/**
 * @param {import('../ocr/scanPage.js').Page} page
 * @param {import('../ocr/types.js').Box[]} boxes The address, in reading order.
 * @param {import('@sorotta/domain/postal/postalTable.js').PostalTable} postalTable
 * @returns {Promise<string | undefined>} Undefined when any part is doubtful.
 */
export async function readAddress(page, boxes, postalTable) {
  const readWithPaddle = (variantIndex) => readText(page, boxes, { variantIndex, model: 'paddle' });
  const readWithTesseract = (variantIndex) => readText(page, boxes, { variantIndex, model: 'tesseract' });

  const { locality, town } =
    (await findWithFewestVariants(async (variantIndexes) => {
      const texts = await Promise.all([
        ...variantIndexes.map(readWithTesseract),
        ...variantIndexes.map(readWithPaddle),
      ]);
      return findLocality(texts, postalTable);
    })) ?? {};
  if (!locality) return undefined;

  const findPart = (readVariant, partName) =>
    findConsensus(async (variantIndex) => splitAfterLocality(await readVariant(variantIndex), locality)?.[partName]);
  const blockNumber = await findPart(readWithPaddle, 'blockNumber');
  if (!blockNumber) return undefined;
  const paddleSubArea = await findPart(readWithPaddle, 'subArea');
  const subArea = paddleSubArea === '' ? '' : await findPart(readWithTesseract, 'subArea');
  // A single character may be the misread end of a longer town's name, so both models must read it.
  if (subArea === undefined || (subArea.length === 1 && subArea !== paddleSubArea)) return undefined;

  const streetAddress = locality + subArea + blockNumber;
  const paddleTexts = await Promise.all([0, 1].map(readWithPaddle));
  const building = await findWithFewestVariants(async (variantIndexes) => {
    const tesseractTexts = await Promise.all(variantIndexes.map(readWithTesseract));
    return findBuilding({ tesseractTexts, paddleTexts }, { locality, town, blockNumber, streetAddress });
  });
  return building === undefined ? undefined : streetAddress + building;
}
