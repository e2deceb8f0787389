import { getRows } from '@sorotta/domain/fields/rows.js';

import { getFullNameText, joinAnswers } from '../answerTexts.js';

const FATHER_COLUMN = { left: 76.3, right: 129.4 };
const MOTHER_COLUMN = { left: 129.4, right: 182.5 };

const PARENT_ROWS = [
  { fieldKey: 'familyName', getText: getFullNameText, label: '氏名', top: 79.9, bottom: 90.4 },
  { fieldKey: 'nationality', top: 90.4, bottom: 100.9 },
  { fieldKey: 'birthDate', top: 101.3, bottom: 105.9, size: 9 },
  { fieldKey: 'birthplace', top: 105.9, bottom: 111.3, size: 9 },
  {
    fieldKey: 'address',
    getText: joinAnswers(['address', 'homeCountryAddress']),
    label: '住居地',
    top: 111.4,
    bottom: 121.9,
    size: 9,
  },
  { fieldKey: 'passportNumber', top: 132.3, bottom: 142.8 },
  { fieldKey: 'entryDate', top: 142.8, bottom: 153.3 },
  { fieldKey: 'cardNumber', top: 153.3, bottom: 169 },
  { fieldKey: 'status', getText: joinAnswers(['status', 'periodOfStay']), top: 169, bottom: 179.5, size: 9 },
  { fieldKey: 'stayExpiry', top: 179.5, bottom: 190 },
];

function createParentItems(sex, column) {
  function getKeyPrefix(resolvedCase) {
    const parent = getRows(resolvedCase, 'parents').find(({ values }) => values.sex === sex);
    // No key has the bare group prefix, so an absent parent's column stays blank.
    return parent?.keyPrefix ?? 'parents.';
  }
  return PARENT_ROWS.map(({ top, bottom, ...source }) => ({
    type: 'textBox',
    align: 'center',
    ...source,
    getKeyPrefix,
    box: { ...column, top, bottom },
  }));
}

const GRID_ITEM = {
  type: 'static',
  captions: [
    { text: '申 請 人 の 父', x: 81.6, y: 76.3, right: 124.1 },
    { text: '申 請 人 の 母', x: 134.7, y: 76.3, right: 177.2 },
    { text: '氏', x: 28.5, y: 86.8 },
    { text: '名', x: 66.8, y: 86.8 },
    { text: '国 籍 ・ 地 域', x: 28.5, y: 97.2, right: 71 },
    { text: '生 年 月 日 ， 出 生 地', x: 28.5, y: 107.7, right: 71 },
    { text: '住', x: 28.5, y: 118.2 },
    { text: '居', x: 47.6, y: 118.2 },
    { text: '地', x: 66.8, y: 118.2 },
    { text: '旅', x: 28.5, y: 139.1 },
    { text: '券', x: 41.3, y: 139.1 },
    { text: '番', x: 54, y: 139.1 },
    { text: '号', x: 66.8, y: 139.1 },
    { text: '上 陸 許 可 年 月 日', x: 28.5, y: 149.6, right: 71 },
    { text: '在 留 カ ー ド 等', x: 28.5, y: 160.1, right: 71 },
    { text: '番', x: 28.5, y: 165.4 },
    { text: '号', x: 66.8, y: 165.4 },
    { text: '在 留 資 格 ・ 期 間', x: 28.5, y: 175.9, right: 71 },
    { text: '在', x: 28.5, y: 186.3 },
    { text: '留', x: 41.3, y: 186.3 },
    { text: '期', x: 54, y: 186.3 },
    { text: '限', x: 66.8, y: 186.3 },
    { text: 'そ', x: 28.5, y: 196.8 },
    { text: 'の', x: 47.6, y: 196.8 },
    { text: '他', x: 66.8, y: 196.8 },
  ],
  frames: [{ left: 23.2, top: 69.5, right: 182.5, bottom: 200.4 }],
  rules: [
    { left: 23.3, right: 182.5, y: 79.9 },
    { left: 23.3, right: 182.5, y: 90.4 },
    { left: 23.3, right: 182.5, y: 100.9 },
    { left: 23.3, right: 182.5, y: 111.4 },
    { left: 23.3, right: 182.5, y: 121.9 },
    { left: 23.3, right: 182.5, y: 132.3 },
    { left: 23.3, right: 182.5, y: 142.8 },
    { left: 23.3, right: 182.5, y: 153.3 },
    { left: 23.3, right: 182.5, y: 169 },
    { left: 23.3, right: 182.5, y: 179.5 },
    { left: 23.3, right: 182.5, y: 190 },
    { x: 76.3, top: 69.6, bottom: 200.4 },
    { x: 129.4, top: 69.6, bottom: 121.8 },
    { x: 129.4, top: 132.5, bottom: 200.4 },
  ],
};

/** @type {import('../types.js').Sheet} */
export const ACQUISITION_QUESTIONNAIRE = {
  id: 'acquisition-questionnaire',
  title: '質問書',
  blank: { id: 'isa-acquisition-newborn-questionnaire', pageNumber: 1 },
  captionStyles: { ja: { typeface: 'mincho', size: 12 }, en: { typeface: 'mincho', size: 10 } },
  items: [
    {
      type: 'static',
      captions: [
        { text: '別記第３号様式', x: 20, y: 23.7, right: 49.7 },
        { text: '質', x: 84.2, y: 43, size: 15 },
        { text: '問', x: 100.2, y: 43, size: 15 },
        { text: '書', x: 116.2, y: 43, size: 15 },
      ],
      frames: [{ left: 21, top: 30, right: 184.7, bottom: 245.4 }],
    },
    {
      type: 'textLine',
      fieldKey: 'familyName',
      getText: getFullNameText,
      size: 11,
      ja: { text: '申請出生子の氏名', x: 34.9, y: 58.8, right: 68.8 },
      line: { left: 74.2, right: 159.2, y: 62.5 },
    },
    GRID_ITEM,
    ...createParentItems('male', FATHER_COLUMN),
    ...createParentItems('female', MOTHER_COLUMN),
    {
      type: 'circledChoice',
      fieldKey: 'parentsUnion',
      captions: [
        { text: '婚', x: 28.5, y: 128.7 },
        { text: '姻', x: 66.8, y: 128.7 },
        { text: '(イ) 婚姻届出', x: 79.5, y: 128.7, right: 107.1 },
        { text: '(ロ) 内縁', x: 160.2, y: 128.7, right: 179.4 },
      ],
      choices: [
        { value: 'registered', x: 83.7, y: 127.2, width: 8, height: 6.4 },
        { value: 'commonLaw', x: 164.5, y: 127.2, width: 8, height: 6.4 },
      ],
    },
    { type: 'date', fieldKey: 'parentsMarriageDate', units: { yearX: 124.1, monthX: 136.9, dayX: 149.6, y: 128.7 } },
    // Whichever parent signs writes the date and their relationship by hand.
    {
      type: 'textLine',
      ja: { text: '記載者の署名', x: 98.6, y: 224.7, right: 124.1 },
      captions: [
        { text: '上記のとおり相違ありません。', x: 28.5, y: 212.5 },
        { text: '（出生子との関係', x: 92.2, y: 236.6, right: 124.1 },
        { text: '）', x: 170.9, y: 236.6 },
      ],
      line: { left: 97.6, right: 180.5, y: 229.7 },
    },
    { type: 'date', units: { yearX: 37, monthX: 49.7, dayX: 62.5, y: 236.6 } },
  ],
};
