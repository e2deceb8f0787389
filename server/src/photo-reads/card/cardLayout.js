// Values are located from their captions, never from fixed positions, so one set of rules covers every layout.

import { findClosestSubstring, getEditDistance } from '../text/fuzzyMatch.js';
import { getBaselineOffset, groupIntoRows, mergeBoxes } from '../text/rows.js';

/** @import { Box, TextLine } from '../ocr/types.js' */

// The starts of captions, as PaddleOCR spells them.
const CARD_CAPTIONS = [
  'GOVERNM',
  'RESIDENC',
  'NATIONAL',
  'PERIODOF',
  '日本国政府',
  '住居地',
  '在留期',
  '在留资格',
  '资格外活',
  '出入国在留',
];
const OTHER_FIELD_PATTERN = /\d年\d|在留|性[别別]|制限|JAPAN|NATIONAL|DATE/;

function getLeft(box) {
  return box.x - box.width / 2;
}

function isCaption({ text }, caption) {
  return getEditDistance(text.replaceAll(' ', '').toUpperCase(), caption) <= caption.length / 2;
}

// Returns one box for each row. `above` and `below` are in heights of `captionBox`, and `maxGap` in line heights.
function findRowsBesideCaption(lines, captionBox, { above, below, maxGap }) {
  const boxes = lines.map(({ box }) => box);
  return groupIntoRows(boxes, { maxGap })
    .map(mergeBoxes)
    .filter((box) => {
      const verticalOffset = getBaselineOffset(box, captionBox) / captionBox.height;
      const indent = (getLeft(box) - getLeft(captionBox)) / captionBox.height;
      return verticalOffset > -above && verticalOffset < below && indent > -1 && indent < 7;
    });
}

/**
 * @param {TextLine} line
 * @returns {boolean} Whether `line` contains a caption of the front of a residence card.
 */
export function hasCardCaption({ text }) {
  const compactText = text.replaceAll(' ', '').toUpperCase();
  return CARD_CAPTIONS.some(
    (caption) => findClosestSubstring(caption, compactText).distance <= (caption.length > 3 ? 1 : 0),
  );
}

/**
 * @param {TextLine[]} lines
 * @returns {Box[]} The boxes of the Roman name, which may take two rows, in reading order.
 */
export function findNameBoxes(lines) {
  const caption =
    lines.find(({ text }) => /^(氏|.?名(?![^ A-Z]))/.test(text)) ?? lines.find(({ text }) => text === 'NAME');
  if (!caption) return [];
  // NAME is small and often misread, so it is recognised by its position under 氏名.
  const isNameCaption = ({ text, box }) =>
    !/[氏名]/.test(text) && getLeft(box) < getLeft(caption.box) + caption.box.height / 2;
  const birthLine = lines.find(({ text, box }) => box.y > caption.box.y && /生年|\d{4}年/.test(text));
  const isAboveBirthDate = ({ box }) => !birthLine || getBaselineOffset(box, birthLine.box) < -birthLine.box.height / 2;
  const romanLines = lines
    .filter(isAboveBirthDate)
    .filter(
      (line) => /[A-Z]/.test(line.text) && !/\d{3}/.test(line.text) && !hasCardCaption(line) && !isNameCaption(line),
    );
  return findRowsBesideCaption(romanLines, caption.box, {
    above: caption.text === 'NAME' ? 1.8 : 0.9,
    below: 2,
    maxGap: 3,
  });
}

/**
 * @param {TextLine[]} lines
 * @returns {Box[]} The boxes of the address on the front, which may take two rows, in reading order.
 */
export function findAddressBoxes(lines) {
  const caption =
    lines.find(({ text }) => /^(住[所居]|.?居地)/.test(text)) ?? lines.find((line) => isCaption(line, 'ADDRESS'));
  if (!caption) return [];
  const isAddressCaption = (line) => /^(住.{1,2}|.?居地)$/.test(line.text) || isCaption(line, 'ADDRESS');
  const valueLines = lines.filter(
    (line) => /[^a-z /]/i.test(line.text) && !OTHER_FIELD_PATTERN.test(line.text) && !isAddressCaption(line),
  );
  return findRowsBesideCaption(valueLines, caption.box, { above: 1.1, below: 1.7, maxGap: 1.3 });
}

/**
 * Finds the last entry of the table of address changes on the back: date, address and the municipality's seal.
 *
 * @param {TextLine[]} lines
 * @returns {Box[] | null} The boxes of its address; empty when the table is; null when `lines` are not a card's back.
 */
export function findLatestAddressBoxes(lines) {
  const findCaptionBox = (caption) => lines.find((line) => isCaption(line, caption))?.box;
  const dateHeader = findCaptionBox('届出年月日');
  const sealHeader = findCaptionBox('記載者印');
  const footer = findCaptionBox('资格外活動許可欄');
  if (!dateHeader || !sealHeader || !footer) return null;

  const tableBoxes = lines
    .map(({ box }) => box)
    .filter(
      (box) =>
        box.y > dateHeader.y + dateHeader.height / 2 &&
        box.y < footer.y - footer.height / 2 &&
        box.x < getLeft(sealHeader),
    );
  const dateBoxes = tableBoxes.filter((box) => getLeft(box) < dateHeader.x);
  if (dateBoxes.length === 0) return [];
  const [lastDateY, previousDateY = -Infinity] = dateBoxes.map(({ y }) => y).sort((first, second) => second - first);
  const addressBoxes = tableBoxes.filter(
    (box) => box.y > (lastDateY + previousDateY) / 2 && box.x > dateHeader.x + dateHeader.width,
  );
  return groupIntoRows(addressBoxes).map(mergeBoxes);
}
