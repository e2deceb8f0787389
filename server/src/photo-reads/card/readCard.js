import { findConsensus, maskDoubtfulCharacters } from '../text/consensus.js';
import { groupIntoRows } from '../text/rows.js';
import { matchNationality, matchPeriodOfStay, matchStatus } from '../text/vocabulary.js';
import { findAddressBoxes, findLatestAddressBoxes, findNameBoxes, hasCardCaption } from './cardLayout.js';
import { parseCardDate, parseCardNumber, parseName, parsePeriodText, parseSex, splitName } from './cardText.js';
import { readAddress } from './readAddress.js';
import { readCardLines } from './readCardLines.js';

const MIN_CAPTION_COUNT = 3;
const VALUE_LINE_PATTERN = /\d年.*\d月|氏名|\d{6}/;
const NATIONALITY_CAPTION_PATTERN = /^.*(?:域|[籍·・]地.|地城)/;
const STATUS_CAPTION_PATTERN = /^(?:.{1,3}格(?!外)|在留[资資].)/;

/** The fields that PaddleOCR reads alone: a pattern that selects the candidate rows, and the parser of their text. */
const ROW_FIELDS = {
  cardNumber: { rowPattern: /\d{6}/, parseRow: parseCardNumber },
  birthDate: { rowPattern: /生年.*\d|\d日.?[生性男女](?!.?有)/, parseRow: (text) => parseCardDate(text, 'birthDate') },
  sex: { rowPattern: /性[别別]|男M|女F/, parseRow: parseSex },
  periodOfStay: { rowPattern: /\(\d{4}/, parseRow: (text) => matchPeriodOfStay(parsePeriodText(text)) },
  stayExpiry: { rowPattern: /[(期了].*\d年|\d日\)/, parseRow: (text) => parseCardDate(text, 'stayExpiry') },
  cardExpiry: { rowPattern: /\d月.*[有效効]/, parseRow: (text) => parseCardDate(text, 'cardExpiry') },
};

function joinCompactText(lines) {
  return lines.map(({ text }) => text.replaceAll(' ', '')).join('');
}

// `isValue` selects the lines that are read again. The others are captions, which keep their first reading.
function readValue(page, lines, { parseText, isValue }) {
  return findConsensus(async (variantIndex) => {
    const readings = await Promise.all(
      lines.map((line) => (isValue(line) ? page.readLine(line.box, { variantIndex }) : line)),
    );
    return parseText(readings.map((reading) => maskDoubtfulCharacters(reading)).join(' '));
  });
}

// Rows that disagree, as when two cards are in the photo, give no value.
async function readRowField(page, rows, { rowPattern, parseRow }) {
  const values = new Set();
  for (const row of rows.filter((lines) => rowPattern.test(joinCompactText(lines)))) {
    values.add(await readValue(page, row, { parseText: parseRow, isValue: ({ text }) => /[\d性男女]/.test(text) }));
  }
  values.delete(undefined);
  return values.size === 1 ? [...values][0] : undefined;
}

// Reads the Japanese term that follows a caption. Tesseract is slower, so it reads only what PaddleOCR cannot.
async function readTerm(page, rows, captionPattern, matchTerm) {
  const hasCaption = (line) => captionPattern.test(joinCompactText([line]));
  const getTermText = (line) => joinCompactText([line]).replace(captionPattern, '');
  const row = rows.find((lines) => lines.some(hasCaption)) ?? [];
  const [captionLine, nextLine] = row.slice(row.findIndex(hasCaption));
  const captionedLine = nextLine && getTermText(captionLine) === '' ? nextLine : captionLine;
  const line = rows.flat().find((candidate) => matchTerm(getTermText(candidate))) ?? captionedLine;
  if (!line) return undefined;

  const readTermVariant = async (options) => matchTerm(getTermText(await page.readLine(line.box, options)));
  return findConsensus(
    async (variantIndex) =>
      (await readTermVariant({ variantIndex })) ?? readTermVariant({ variantIndex, model: 'tesseract' }),
  );
}

async function readRomanFields(page, lines, rows) {
  const nameLines = findNameBoxes(lines).map((box) => ({ box }));
  const fields = { name: await readValue(page, nameLines, { parseText: parseName, isValue: () => true }) };
  for (const [fieldName, rowField] of Object.entries(ROW_FIELDS)) {
    fields[fieldName] = await readRowField(page, rows, rowField);
  }
  return fields;
}

async function readFrontFields(page, lines, postalTable) {
  const linesByBox = new Map(lines.map((line) => [line.box, line]));
  const rows = groupIntoRows([...linesByBox.keys()]).map((boxes) => boxes.map((box) => linesByBox.get(box)));
  // Tesseract has its own thread, so these overlap.
  const [address, nationality, status, { name, ...romanFields }] = await Promise.all([
    readAddress(page, findAddressBoxes(lines), postalTable),
    readTerm(page, rows, NATIONALITY_CAPTION_PATTERN, matchNationality),
    readTerm(page, rows, STATUS_CAPTION_PATTERN, matchStatus),
    readRomanFields(page, lines, rows),
  ]);
  return { ...(name && splitName(name, nationality)), ...romanFields, nationality, status, address };
}

/**
 * Reads either side of a residence card.
 *
 * @param {import('../ocr/scanPage.js').Page} page
 * @param {import('@sorotta/domain/postal/postalTable.js').PostalTable} postalTable
 * @returns {Promise<import('../readDocument.js').PageRead | null>} Null when `page` is not a residence card.
 */
export async function readCard(page, postalTable) {
  const lines = await readCardLines(page);

  const latestAddressBoxes = findLatestAddressBoxes(lines);
  if (latestAddressBoxes) {
    const address = await readAddress(page, latestAddressBoxes, postalTable);
    return { documentType: 'residenceCardBack', fields: { address }, boxes: page.boxes };
  }

  if (lines.filter(hasCardCaption).length < MIN_CAPTION_COUNT) return null;
  const cardLines = lines.filter((line) => hasCardCaption(line) || VALUE_LINE_PATTERN.test(line.text));
  return {
    documentType: 'residenceCard',
    fields: await readFrontFields(page, lines, postalTable),
    boxes: cardLines.map(({ box }) => box),
  };
}
