// An address has three parts with three sources: the locality from the postal table, the block number from PaddleOCR,
// which is reliable on digits, and the building from Tesseract, which knows kana.

import { findConsensus } from '../text/consensus.js';
import { findClosestSubstring } from '../text/fuzzyMatch.js';
import { reconcileBuildingName } from './buildingName.js';
import { findLocality } from './findLocality.js';

const CAPTION_PATTERN = /^(.?居地|住.地)/;
const BLOCK_NUMBER_PATTERN =
  /^(?<subArea>\D{0,8})(?<blockNumber>(?:\d+丁目)?\d+(?:番地?(?:の?\d+)?|-\d+)(?:-\d+)*号?)(?<rest>.*)$/;
// Tesseract's building name counts only if it read the verified part of the same line this accurately.
const MAX_TESSERACT_ERROR_RATE = 0.15;

async function readText(page, boxes, options) {
  const lines = await Promise.all(boxes.map((box) => page.readLine(box, options)));
  return lines
    .map(({ text }) => text.replaceAll(' ', '').replace(CAPTION_PATTERN, ''))
    .join('')
    .replace(/(?<=\d)[丁工了T][目日自]/, '丁目')
    .replace(/(?<=\d)[一ー—−](?=\d)/g, '-');
}

function splitAfterLocality(text, locality) {
  // The search stops at the block number, so that its first digit cannot replace a dropped character of the town.
  const blockIndex = text.search(/\d+(丁目|番|-\d)/);
  if (blockIndex < 0) return undefined;
  const { endIndex } = findClosestSubstring(locality, text.slice(0, blockIndex));
  return text.slice(endIndex).match(BLOCK_NUMBER_PATTERN)?.groups;
}

function extractBuilding(tesseractText, { streetAddress, town, paddleBuildings, otherTexts }) {
  const { distance, endIndex } = findClosestSubstring(streetAddress, tesseractText);
  if (distance > MAX_TESSERACT_ERROR_RATE * streetAddress.length) return undefined;
  const building = paddleBuildings
    .map((paddleText) => reconcileBuildingName(tesseractText.slice(endIndex), paddleText, { town, otherTexts }))
    .find((candidate) => candidate !== undefined);
  if (!building || tesseractText.slice(0, endIndex).includes(town)) return building;
  // This reading misspelled the town, so it cannot be the only source of a kanji.
  const verifiedText = town + paddleBuildings.join('');
  return (building.match(/\p{Script=Han}/gu) ?? []).every((kanji) => verifiedText.includes(kanji))
    ? building
    : undefined;
}

/**
 * @param {import('../ocr/scanPage.js').Page} page
 * @param {import('../ocr/types.js').Box[]} boxes The address, in reading order.
 * @param {import('@sorotta/domain/postal/postalTable.js').PostalTable} postalTable
 * @returns {Promise<string | undefined>} Undefined when any part is doubtful.
 */
export async function readAddress(page, boxes, postalTable) {
  const readWithPaddle = (variantIndex) => readText(page, boxes, { variantIndex });
  const readWithTesseract = (variantIndex) => readText(page, boxes, { variantIndex, model: 'tesseract' });
  const [tesseractTexts, paddleTexts] = await Promise.all([
    Promise.all([0, 1].map(readWithTesseract)),
    Promise.all([0, 1].map(readWithPaddle)),
  ]);

  const { locality, town } = findLocality([...tesseractTexts, ...paddleTexts], postalTable) ?? {};
  if (!locality) return undefined;
  const paddleParts = paddleTexts.map((text) => splitAfterLocality(text, locality)).filter(Boolean);
  const findPart = (readVariant, partName) =>
    findConsensus(async (variantIndex) => splitAfterLocality(await readVariant(variantIndex), locality)?.[partName]);

  const blockNumber = await findPart(readWithPaddle, 'blockNumber');
  if (!blockNumber || paddleParts.length === 0) return undefined;
  const subArea = paddleParts.some((parts) => parts.subArea) ? await findPart(readWithTesseract, 'subArea') : '';
  if (subArea === undefined) return undefined;

  const streetAddress = locality + subArea + blockNumber;
  const paddleBuildings = paddleParts.map(({ rest }) => rest);
  const tesseractBuildings = tesseractTexts.map((text) =>
    text.slice(findClosestSubstring(streetAddress, text).endIndex),
  );
  if (!paddleBuildings.some(Boolean) && tesseractBuildings.includes('')) return streetAddress;

  const otherTexts = [...paddleBuildings, ...tesseractBuildings];
  const building = await findConsensus(async (variantIndex) =>
    extractBuilding(await readWithTesseract(variantIndex), { streetAddress, town, paddleBuildings, otherTexts }),
  );
  return building === undefined ? undefined : streetAddress + building;
}
