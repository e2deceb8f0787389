import { selectDatePart } from '../answerTexts.js';
import {
  AGE,
  FULL_NAME,
  getGuarantorKinshipKey,
  getRelationshipText,
  MISSION_LOCATION,
  MISSION_TYPE,
  OF_FIRST_VISITOR,
  OF_GUARANTOR,
  OTHER_VISITOR_COUNT,
  PASSPORT_NAME,
  POSTAL_CODE_END,
  POSTAL_CODE_START,
} from './personSources.js';

const HEADER_ITEMS = [
  {
    type: 'static',
    captions: [
      { text: '身元保証書', x: 90.2, y: 24.5, right: 125.5, size: 20 },
      {
        text: '（注）会社・団体等が招へいする場合には会社・団体名及び役職名を記入してください。',
        x: 20,
        y: 249.9,
        right: 169,
      },
    ],
    frames: [{ left: 18, top: 15.9, right: 197.7, bottom: 246.1 }],
  },
  {
    type: 'date',
    ja: { text: '令和', x: 143.7, y: 32.1, right: 151.2 },
    units: { yearX: 162.3, monthX: 177.1, dayX: 192, y: 32.1 },
  },
  {
    type: 'textLine',
    ...MISSION_LOCATION,
    captions: [
      { text: '在', x: 24.2, y: 42.9 },
      { text: '日本国', x: 62.3, y: 42.9, right: 73.5 },
      { text: '殿', x: 99.7, y: 44.1 },
    ],
    line: { left: 29.4, right: 59.2, y: 45.3 },
    align: 'center',
  },
  {
    type: 'checkBoxes',
    ...MISSION_TYPE,
    captions: [
      { text: '大 使', x: 77.3, y: 37.6, right: 87.4 },
      { text: '総領事', x: 77.3, y: 49.1, right: 88.5 },
    ],
    choices: [
      { value: 'embassy', ja: { text: '□', x: 90, y: 37.6 } },
      { value: 'consulate', ja: { text: '□', x: 90.3, y: 49.1 } },
    ],
  },
];

const VISITOR_ITEMS = [
  {
    type: 'static',
    captions: [
      { text: 'ビ ザ 申 請 人', x: 24.4, y: 63.6, right: 53.7, size: 12, isBold: true },
      {
        text: '※氏名は必ず旅券上のアルファベット表記で記載してください。申請人が複数の場合には代表者の身分事項を以下に記入',
        x: 24.2,
        y: 68.2,
        right: 195.7,
        size: 9,
      },
      { text: 'の上，申請人名簿を添付してください。', x: 25.8, y: 72.3, right: 83, size: 9 },
    ],
    frames: [{ left: 24.2, top: 59.2, right: 53.9, bottom: 64.9 }],
  },
  {
    type: 'textLine',
    fieldKey: 'nationality',
    captions: [
      { text: '国', x: 28.5, y: 77.6 },
      { text: '籍', x: 51.9, y: 77.6 },
    ],
    line: { left: 61.9, right: 145.6, y: 79.3 },
    height: 6,
  },
  {
    type: 'textLine',
    fieldKey: 'occupation',
    captions: [
      { text: '職', x: 28.5, y: 83.7 },
      { text: '業', x: 51.9, y: 83.7 },
    ],
    line: { left: 61.9, right: 145.6, y: 85.5 },
    height: 6,
  },
  {
    type: 'textLine',
    ...PASSPORT_NAME,
    captions: [
      { text: '氏', x: 28.5, y: 89.9 },
      { text: '名', x: 51.9, y: 89.9 },
    ],
    line: { left: 61.9, right: 133, y: 91.7 },
    height: 6,
  },
  {
    type: 'checkBoxes',
    fieldKey: 'sex',
    captions: [
      { text: '性別', x: 133.5, y: 90.5, right: 141 },
      { text: '男', x: 144.6, y: 90.5 },
      { text: '・女', x: 152.1, y: 90.5, right: 159.5 },
    ],
    rules: [{ left: 133, right: 165.3, y: 91.7 }],
    choices: [
      { value: 'male', ja: { text: '□', x: 148.4, y: 90.5 } },
      { value: 'female', ja: { text: '□', x: 159.5, y: 90.5 } },
    ],
  },
  {
    type: 'date',
    captions: [
      { text: '生 年 月 日', x: 28.3, y: 96.7, right: 55.7 },
      { text: '西暦', x: 64, y: 96.7, right: 71.4 },
      { text: '生', x: 136, y: 96.7 },
    ],
    units: { yearX: 95, monthX: 113.1, dayX: 132.3, y: 96.7 },
  },
  {
    type: 'textLine',
    ...selectDatePart('birthDate', 'year'),
    line: { left: 75.2, right: 92.9, y: 97.8 },
    height: 6,
    align: 'center',
  },
  {
    type: 'textLine',
    ...selectDatePart('birthDate', 'month'),
    line: { left: 100.7, right: 109.9, y: 97.8 },
    height: 6,
    align: 'center',
  },
  {
    type: 'textLine',
    ...selectDatePart('birthDate', 'day'),
    line: { left: 120.2, right: 129.4, y: 97.8 },
    height: 6,
    align: 'center',
  },
  {
    type: 'textLine',
    ...AGE,
    ja: { text: '歳', x: 156.6, y: 96.7 },
    line: { left: 142.4, right: 154.3, y: 97.8 },
    height: 6,
    align: 'center',
  },
].map((item) => ({ ...item, ...OF_FIRST_VISITOR }));

const GUARANTOR_ITEMS = [
  {
    type: 'static',
    captions: [
      { text: '身 元 保 証 人', x: 24.4, y: 149.4, right: 55.7, size: 12, isBold: true },
      { text: '（注）', x: 57.1, y: 150.8, right: 65.6, size: 8 },
      { text: '住', x: 28.5, y: 158.6 },
      { text: '所', x: 52.6, y: 158.6 },
      { text: '〒', x: 64.5, y: 158.6 },
      { text: '－', x: 82.8, y: 158.6 },
    ],
    frames: [{ left: 24.2, top: 145, right: 55.8, bottom: 150.7 }],
    rules: [{ left: 62.5, right: 103.7, y: 160 }],
  },
  { type: 'textBox', ...POSTAL_CODE_START, box: { left: 69, top: 154.7, right: 82, bottom: 159.7 }, align: 'center' },
  { type: 'textBox', ...POSTAL_CODE_END, box: { left: 87, top: 154.7, right: 103.7, bottom: 159.7 }, align: 'center' },
  { type: 'textLine', fieldKey: 'address', line: { left: 62.5, right: 182.4, y: 166.2 }, height: 6 },
  {
    type: 'textLine',
    fieldKey: 'occupation',
    captions: [
      { text: '職', x: 28.5, y: 171.2 },
      { text: '業', x: 52.6, y: 171.2 },
    ],
    line: { left: 62.5, right: 172.1, y: 172.4 },
    height: 6,
  },
  {
    type: 'textLine',
    ...FULL_NAME,
    captions: [
      { text: '氏', x: 28.5, y: 177.5 },
      { text: '名', x: 52.3, y: 177.5 },
    ],
    line: { left: 62.5, right: 172.1, y: 180.1 },
  },
  {
    type: 'date',
    fieldKey: 'birthDate',
    captions: [
      { text: '生 年 月 日', x: 28.5, y: 184.5, right: 56.3 },
      { text: '西暦', x: 65.1, y: 185.1, right: 72.5 },
      { text: '生', x: 135.2, y: 185.1 },
    ],
    line: { left: 62.5, right: 131.6, y: 186.2 },
    units: { yearX: 94.8, monthX: 113.1, dayX: 131.5, y: 185.1 },
  },
  {
    type: 'textLine',
    ...AGE,
    ja: { text: '歳', x: 155.4, y: 185.1 },
    line: { left: 141.1, right: 152.8, y: 186.2 },
    height: 6,
    align: 'center',
  },
  {
    type: 'textLine',
    fieldKey: 'phone',
    captions: [
      { text: '電 話 番 号', x: 28.5, y: 190.7, right: 56.3 },
      { text: '（内線）', x: 133.6, y: 191.3, right: 148.4 },
    ],
    rules: [{ left: 62.5, right: 171.1, y: 192.4 }],
    line: { left: 62.5, right: 133, y: 192.4 },
    height: 6,
  },
  {
    type: 'textLine',
    ja: { text: 'Ｆ Ａ Ｘ 番 号', x: 28.5, y: 196.8, right: 55.5 },
    line: { left: 62.5, right: 171.1, y: 198.6 },
  },
].map((item) => ({ ...item, ...OF_GUARANTOR }));

/** @type {import('../types.js').Sheet} */
export const GUARANTEE_LETTER = {
  id: 'visa-guarantee-letter',
  title: '身元保証書',
  blank: { id: 'mofa-letter-of-guarantee', pageNumber: 1 },
  captionStyles: { ja: { typeface: 'gothic', size: 10.6 }, en: { typeface: 'mincho', size: 10 } },
  items: [
    ...HEADER_ITEMS,
    ...VISITOR_ITEMS,
    {
      type: 'textLine',
      ...OTHER_VISITOR_COUNT,
      captions: [
        { text: 'ほか', x: 169, y: 90.5, right: 176.5 },
        { text: '名', x: 189.2, y: 90.5 },
      ],
      line: { left: 174.7, right: 184.7, y: 91.7 },
      align: 'center',
    },
    {
      type: 'static',
      captions: [
        {
          text: '上記の者の本邦入国に関し，以下の事項について保証します。',
          x: 27.4,
          y: 107.7,
          right: 131.6,
          isBold: true,
        },
        { text: '１ 滞在費', x: 31.2, y: 117.3, right: 49.8, isBold: true },
        { text: '２ 帰国旅費', x: 31.2, y: 122.1, right: 53.5, isBold: true },
        { text: '３ 法令の遵守', x: 31.2, y: 126.9, right: 57.2, isBold: true },
        { text: '上記のとおり相違ありません。', x: 27.4, y: 136.5, right: 79.5, isBold: true },
      ],
    },
    ...GUARANTOR_ITEMS,
    {
      type: 'textLine',
      fieldKey: 'visitors',
      label: '申請人との関係',
      getText: (answers) => getRelationshipText(answers, getGuarantorKinshipKey(answers)),
      ja: { text: '申請人との関係', x: 28.5, y: 203, right: 57.6 },
      line: { left: 62.5, right: 171.1, y: 204.8 },
      height: 6,
    },
    {
      type: 'static',
      captions: [
        { text: '【以下は，会社・団体が招へいする場合に記入してください】', x: 24.2, y: 213.6, right: 128 },
        { text: '担当者所属先名', x: 28.5, y: 218.4, right: 56.3 },
        { text: '担 当 者 氏 名', x: 28.5, y: 223.4, right: 56.3 },
        { text: '担当者電話番号', x: 28.5, y: 228.4, right: 56.3 },
        { text: '（内線）', x: 133.6, y: 228.4, right: 148.4 },
        { text: 'Ｆ Ａ Ｘ 番 号', x: 28.5, y: 233.3, right: 56.3 },
      ],
      rules: [
        { left: 62.5, right: 171.1, y: 219.6 },
        { left: 62.5, right: 171.1, y: 224.5 },
        { left: 62.5, right: 171.1, y: 229.5 },
        { left: 62.5, right: 171.1, y: 234.5 },
      ],
    },
  ],
};
