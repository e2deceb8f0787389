const COMMON_WORDS = (
  'アパート ヴィラ ガーデン グランド グリーン コート コーポ サンライズ シティ シャトー スカイ ステージ タワー テラス パーク ' +
  'ハイツ ハイム ハウス パレス ビル ヒルズ ビレッジ プラザ ホーム マンション メゾン ライオンズ レオパレス レジデンス ロイヤル'
).split(' ');
const CONFUSABLE_KANA = ['グダ', 'クタ', 'ゾブプ', 'ツッンシ', 'ポボ', 'パバ', 'ハヘ'];

const WORD_PATTERNS = COMMON_WORDS.map((word) => {
  const classes = [...word].map((kana) => `[${CONFUSABLE_KANA.find((group) => group.includes(kana)) ?? kana}]`);
  return { word, pattern: new RegExp(classes.join('')) };
});

function restoreCommonWords(building) {
  return WORD_PATTERNS.reduce((text, { word, pattern }) => text.replace(pattern, word), building);
}

// Buildings are often named after their town. One misread character is restored if another reading has it.
function restoreTownName(building, town, otherTexts) {
  return [...town].reduce((text, character, index) => {
    const canRestore = town.length >= 3 && otherTexts.some((otherText) => otherText.includes(character));
    return canRestore ? text.replace(new RegExp(`${town.slice(0, index)}.${town.slice(index + 1)}`), town) : text;
  }, building);
}

function isCorroborated(building, paddleText) {
  const tokens = building.match(/[a-z\d-]+/gi) ?? [];
  const roomNumber = paddleText.match(/\d{2,3}(号室?|F)?(?=\D?$)/)?.[0] ?? '';
  return (
    /^[\p{L}\d・-]*$/u.test(building) &&
    !/\d[^\dA-Z号室階棟館]$/.test(building) &&
    building.length >= paddleText.length - 1 &&
    building.includes(roomNumber) &&
    tokens.every((token) => paddleText.includes(token))
  );
}

/**
 * Corrects Tesseract's reading of a building name and room number, and checks it against PaddleOCR's.
 *
 * @param {string} tesseractText
 * @param {string} paddleText
 * @param {{ town: string, otherTexts?: string[] }} context The verified town, and other readings of the building.
 * @returns {string | undefined} Undefined when the readings differ in a digit, a Roman letter or their length.
 */
export function reconcileBuildingName(tesseractText, paddleText, { town, otherTexts = [] }) {
  const building = restoreTownName(restoreCommonWords(tesseractText), town, [paddleText, ...otherTexts]);
  return isCorroborated(building, paddleText) ? building : undefined;
}
