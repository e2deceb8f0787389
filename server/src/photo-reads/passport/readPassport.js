import { getOffset, getWidestBox, rotatePoint } from '../ocr/geometry.js';
import { findConsensus, maskDoubtfulCharacters } from '../text/consensus.js';
import { groupIntoRows, mergeBoxes } from '../text/rows.js';
import { isKnownNationality } from '../text/vocabulary.js';
import { MRZ_LINE_LENGTH, parseDataLine, parseNameLine } from './mrz.js';

const NAME_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ<';
const DATA_ALPHABET = `${NAME_ALPHABET}0123456789`;
const DATA_FIELD_NAMES = ['passportNumber', 'passportExpiry', 'birthDate', 'sex', 'nationality'];
const MIN_MRZ_ASPECT_RATIO = 14;
const SAMPLE_ASPECT_RATIO = 7;
const MAX_CANDIDATE_COUNT = 16;
// A filler beside a letter may be a misread K.
const NAME_CHARACTER_PATTERN = /[A-Z]|(?<=[A-Z]{2})<|(?<!^P)<(?=[A-Z])/g;
// The sex between two dates, loosely enough to survive a misread character.
const DATA_LINE_HINT_PATTERN = /[\dO]{5}[A-Z<]?[MF<][A-Z]?[\dO]{4}|[\dO]{6}.[\dO]{6}/;

// The detector may split a line at a reflection or a run of fillers, so merged rows are candidates too.
function listCandidates(page) {
  const mergedBoxes = groupIntoRows(page.boxes)
    .filter((row) => row.length > 1)
    .map(mergeBoxes);
  return [page.boxes, mergedBoxes].flatMap((boxes) =>
    boxes
      .filter((box) => box.width >= MIN_MRZ_ASPECT_RATIO * box.height)
      .reverse()
      .slice(0, MAX_CANDIDATE_COUNT),
  );
}

async function readDataLine(page, box, variantIndex) {
  const { text } = await page.readLine(box, { variantIndex, alphabet: DATA_ALPHABET });
  return text.replaceAll(' ', '');
}

async function readDataFields(page, box, today) {
  if (!DATA_LINE_HINT_PATTERN.test(await readDataLine(page, box, 0))) return {};
  const fields = {};
  for (const fieldName of DATA_FIELD_NAMES) {
    fields[fieldName] = await findConsensus(
      async (variantIndex) => parseDataLine(await readDataLine(page, box, variantIndex), today)[fieldName],
    );
  }
  return { ...fields, nationality: isKnownNationality(fields.nationality) ? fields.nationality : undefined };
}

// The detector misses trailing fillers, so only the baseline comes from its box and the extent from the data line.
function findNameBox(boxes, dataBox, lineWidth) {
  const boxesAbove = boxes.filter((box) => {
    const { x, y } = getOffset(box, dataBox);
    return y < -0.6 * dataBox.height && y > -2.8 * dataBox.height && Math.abs(x) < dataBox.width / 2;
  });
  if (boxesAbove.length === 0) return undefined;
  const detectedBox = getWidestBox(boxesAbove);
  const angle = detectedBox.width > 0.8 * lineWidth ? detectedBox.angle : dataBox.angle;
  const shift = rotatePoint({ x: (lineWidth - dataBox.width) / 2 - getOffset(detectedBox, dataBox).x, y: 0 }, angle);
  return {
    x: detectedBox.x + shift.x,
    y: detectedBox.y + shift.y,
    width: lineWidth + dataBox.height / 2,
    height: dataBox.height,
    angle,
  };
}

async function readNameFields(page, box) {
  const serializedName = await findConsensus(async (variantIndex) => {
    const line = await page.readLine(box, { variantIndex, alphabet: NAME_ALPHABET });
    return JSON.stringify(parseNameLine(maskDoubtfulCharacters(line, NAME_CHARACTER_PATTERN).replaceAll(' ', '')));
  });
  return serializedName && JSON.parse(serializedName);
}

/**
 * A quick test for a passport, whose most elongated line is usually part of its machine-readable zone.
 *
 * @param {import('../ocr/scanPage.js').Page} page
 * @returns {Promise<boolean>}
 */
export async function hasMrzFillers(page) {
  const [box] = page.boxes.toSorted((first, second) => second.width / second.height - first.width / first.height);
  if (!box) return false;
  const { text } = await page.readLine({ ...box, width: Math.min(box.width, SAMPLE_ASPECT_RATIO * box.height) });
  return /<|\d{3}[MF]\d{3}|[A-Z]{3}\d{6}/.test(text);
}

/**
 * Reads the machine-readable zone on `page`.
 *
 * @param {import('../ocr/scanPage.js').Page} page
 * @param {string} today ISO date.
 * @returns {Promise<import('../readDocument.js').PageRead | null>} Null when `page` has no such zone.
 */
export async function readPassport(page, today) {
  for (const dataBox of listCandidates(page)) {
    const dataFields = await readDataFields(page, dataBox, today);
    if (!dataFields.birthDate && !dataFields.passportExpiry) continue;

    const characterWidth = dataBox.width / (await readDataLine(page, dataBox, 0)).length;
    const nameBox = findNameBox(page.boxes, dataBox, MRZ_LINE_LENGTH * characterWidth);
    const nameFields = nameBox && (await readNameFields(page, nameBox));
    return { documentType: 'passport', fields: { ...nameFields, ...dataFields }, boxes: [dataBox, nameBox ?? dataBox] };
  }
  return null;
}
