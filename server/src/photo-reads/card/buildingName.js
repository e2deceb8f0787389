import { VARIANT_COUNT } from '../ocr/ocrEngine.js';
import { MIN_VOTE_LEAD } from '../text/consensus.js';
import { findClearBest } from '../text/fuzzyMatch.js';

const COMMON_WORDS = (
  'アパート ヴィラ ガーデン グランド グリーン コート コーポ サンライズ シティ シャトー スカイ ステージ タワー テラス パーク ' +
  'ハイツ ハイム ハウス パレス ビル ヒルズ ビレッジ プラザ ホーム マンション メゾン ライオンズ レオパレス レジデンス ロイヤル'
).split(' ');
const CONFUSABLE_KANA = ['グダ', 'クタ', 'ゾブプ', 'ツッンシ', 'ポボ', 'パバ', 'ハヘ'];
// Higher than for other values, because nothing else checks the kana.
const MIN_BUILDING_VOTE_LEAD = 3;
const KANJI_PATTERN = /\p{Script=Han}/gu;
// A symbol, a kana that starts no word, a room number without its first digit, or an unknown suffix.
const MALFORMED_PATTERN = /[^\p{L}\d・-]|^[ンーッャュョァィェォ]|(?<!\d)0\d(?!\d)|\d[^\dA-Z号室階棟館]$/u;

const WORD_PATTERNS = COMMON_WORDS.map((word) => {
  const classes = [...word].map((kana) => `[${CONFUSABLE_KANA.find((group) => group.includes(kana)) ?? kana}]`);
  return { word, pattern: new RegExp(classes.join('')) };
});

function restoreCommonWords(building) {
  return WORD_PATTERNS.reduce((text, { word, pattern }) => text.replace(pattern, word), building);
}

// Tesseract reads 1 and 0 as letters or brackets, and often misreads the 号 at the end of the line.
function restoreRoomNumber(building, roomSuffix) {
  const text = building.replace(/[til!|{](?=\d)|(?<=\d)[til!|{]/g, '1').replace(/(?<=\d)\([0)]?/g, '0');
  return roomSuffix ? text.replace(/(?<=\d)\D{0,2}$/, roomSuffix) : text;
}

function findMajority(values, minLead) {
  return findClearBest([...new Set(values)], (value) => values.filter((other) => other === value).length, minLead);
}

// PaddleOCR reads some kana as digits, so only the last three digits of its room number count.
function hasSameAlphanumerics(building, paddleText) {
  const tokens = building.match(/[a-z\d-]+/gi) ?? [];
  const roomNumber = paddleText.match(/\d{2,3}(号室?|F)?(?=\D?$)/)?.[0] ?? '';
  return (
    building.length >= paddleText.length - 1 &&
    building.includes(roomNumber) &&
    tokens.every((token) => paddleText.includes(token))
  );
}

function maskKanji(building) {
  return building.replace(KANJI_PATTERN, '*');
}

/**
 * Finds the building name and room number that several readings support. Tesseract's readings must agree on the kana.
 * PaddleOCR must confirm the digits and Roman letters, and each kanji unless Tesseract is accurate and unanimous.
 *
 * @param {object} readings
 * @param {string[]} readings.tesseractTexts
 * @param {string[]} readings.paddleTexts
 * @param {string} readings.town The verified town, after which buildings are often named.
 * @param {boolean} readings.isTesseractAccurate Whether it read the verified part of the same line well.
 * @returns {string | undefined} Undefined when the readings leave a doubt.
 */
export function findBuildingName({ tesseractTexts, paddleTexts, town, isTesseractAccurate }) {
  const roomSuffixes = [...paddleTexts, ...tesseractTexts].flatMap((text) => text.match(/(?<=\d)号室?$/) ?? []);
  const roomSuffix = findMajority(roomSuffixes, MIN_VOTE_LEAD);
  const buildings = tesseractTexts
    .map((text) => restoreRoomNumber(restoreCommonWords(text), roomSuffix))
    .filter((building) => !MALFORMED_PATTERN.test(building))
    .filter((building) => paddleTexts.some((paddleText) => hasSameAlphanumerics(building, paddleText)));

  const maskedBuilding = findMajority(buildings.map(maskKanji), MIN_BUILDING_VOTE_LEAD);
  const isConfirmed = (kanji) =>
    paddleTexts.some((text) => text.includes(kanji)) ||
    (isTesseractAccurate && tesseractTexts.filter((text) => text.includes(kanji)).length === VARIANT_COUNT);
  const confirmedBuildings = buildings
    .filter((building) => maskKanji(building) === maskedBuilding)
    .filter((building) => (building.replace(town, '').match(KANJI_PATTERN) ?? []).every(isConfirmed));
  return new Set(confirmedBuildings).size === 1 ? confirmedBuildings[0] : undefined;
}
