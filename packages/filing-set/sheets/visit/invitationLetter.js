import { composeBackground, composePurpose } from '@sorotta/domain/procedures/visit/invitationSection.js';

import { selectDatePart } from '../answerTexts.js';
import {
  AGE,
  FULL_NAME,
  getRelationshipText,
  MISSION_LOCATION,
  MISSION_TYPE,
  OF_FIRST_VISITOR,
  OF_INVITER,
  OTHER_VISITOR_COUNT,
  PASSPORT_NAME,
  POSTAL_CODE_END,
  POSTAL_CODE_START,
} from './personSources.js';

const HEADER_ITEMS = [
  {
    type: 'static',
    captions: [
      { text: '招へい理由書', x: 83.9, y: 25.7, right: 126.3, size: 20 },
      {
        text: '（注）会社・団体等が招へいする場合には、会社・団体名及び役職名を記入してください。',
        x: 20,
        y: 279.1,
        right: 172,
      },
    ],
    frames: [{ left: 20, top: 15.9, right: 190.1, bottom: 275.3 }],
  },
  {
    type: 'date',
    ja: { text: '令和', x: 136.3, y: 34, right: 143.7 },
    units: { yearX: 154.8, monthX: 169.6, dayX: 184.5, y: 34 },
  },
  {
    type: 'textLine',
    ...MISSION_LOCATION,
    captions: [
      { text: '在', x: 29.1, y: 43.8 },
      { text: '日本国', x: 67.8, y: 43.8, right: 79 },
      { text: '殿', x: 107.1, y: 43.8 },
    ],
    line: { left: 36.1, right: 62.4, y: 45.1 },
    align: 'center',
  },
  {
    type: 'circledChoice',
    ...MISSION_TYPE,
    captions: [
      { text: '大 使', x: 87.1, y: 38.8, right: 98.3 },
      { text: '総領事', x: 87.1, y: 48.9, right: 98.3 },
    ],
    choices: [
      { value: 'embassy', x: 92.7, y: 37.4, width: 16, height: 6.4 },
      { value: 'consulate', x: 92.7, y: 47.5, width: 16, height: 6.4 },
    ],
  },
];

const INVITER_ITEMS = [
  {
    type: 'static',
    captions: [
      { text: '招 へ い 人', x: 28, y: 61.6, right: 60.4, size: 12, isBold: true },
      {
        text: '※招へい人と身元保証人が同一人の場合には「省略」と記入し、本欄への記入を省略して差し支えありません。',
        x: 27.8,
        y: 66.9,
        right: 169,
        size: 8,
      },
      { text: '住', x: 33.7, y: 72.5 },
      { text: '所', x: 56.9, y: 72.5 },
      { text: '〒', x: 69.3, y: 72.5 },
      { text: '－', x: 90.9, y: 72.5 },
    ],
    frames: [{ left: 28, top: 57.2, right: 60.4, bottom: 62.9 }],
    rules: [{ left: 66.9, right: 108.5, y: 73.9 }],
  },
  { type: 'textBox', ...POSTAL_CODE_START, box: { left: 74, top: 68.6, right: 90, bottom: 73.6 }, align: 'center' },
  { type: 'textBox', ...POSTAL_CODE_END, box: { left: 95, top: 68.6, right: 108.5, bottom: 73.6 }, align: 'center' },
  { type: 'textLine', fieldKey: 'address', line: { left: 66.9, right: 171.9, y: 82.1 }, height: 7.8 },
  {
    type: 'textLine',
    ...FULL_NAME,
    captions: [
      { text: '氏', x: 33.7, y: 87.5 },
      { text: '名', x: 56.9, y: 87.5 },
    ],
    line: { left: 66.9, right: 171.9, y: 90.3 },
  },
  {
    type: 'textLine',
    fieldKey: 'phone',
    captions: [
      { text: '電 話 番 号', x: 33.7, y: 94.1, right: 60.6 },
      { text: '（内線）', x: 134.6, y: 94.1, right: 149.5 },
    ],
    rules: [{ left: 66.9, right: 171.9, y: 95.4 }],
    line: { left: 66.9, right: 134, y: 95.4 },
    height: 4.8,
  },
].map((item) => ({ ...item, ...OF_INVITER }));

const ORGANIZATION_ITEM = {
  type: 'static',
  captions: [
    { text: '【以下は、会社・団体が招へいする場合に記入してください】', x: 27.8, y: 109.2, right: 131.6 },
    { text: '担当者所属先名', x: 33.7, y: 114.2, right: 60.4 },
    { text: '担 当 者 氏 名', x: 33.7, y: 120.3, right: 60.4 },
    { text: '担当者電話番号', x: 33.7, y: 126.3, right: 60.4 },
    { text: '（内線）', x: 134.6, y: 126.3, right: 149.5 },
  ],
  rules: [
    { left: 66.9, right: 171.9, y: 115.6 },
    { left: 66.9, right: 171.9, y: 122.4 },
    { left: 66.9, right: 171.9, y: 127.4 },
  ],
};

const VISITOR_ITEMS = [
  {
    type: 'static',
    captions: [
      { text: 'ビ ザ 申 請 人', x: 28, y: 156.7, right: 60.2, size: 12, isBold: true },
      { text: '※氏名は必ず旅券上のアルファベット表記で記載してください。', x: 27.8, y: 161, right: 109.7, size: 8 },
      {
        text: '申請人が複数の場合には代表者の身分事項を下記に記入の上、申請人名簿を添付してください。',
        x: 30.7,
        y: 164.7,
        right: 152.1,
        size: 8,
      },
    ],
    frames: [{ left: 28, top: 152.4, right: 60.3, bottom: 158 }],
  },
  {
    type: 'textLine',
    fieldKey: 'nationality',
    captions: [
      { text: '国', x: 33.7, y: 170.8 },
      { text: '籍', x: 54.8, y: 170.8 },
    ],
    line: { left: 66.9, right: 154.6, y: 172 },
    height: 6,
  },
  {
    type: 'textLine',
    fieldKey: 'occupation',
    captions: [
      { text: '職', x: 33.7, y: 177 },
      { text: '業', x: 54.8, y: 177 },
    ],
    line: { left: 66.9, right: 154.5, y: 178.2 },
    height: 6,
  },
  {
    type: 'textLine',
    ...PASSPORT_NAME,
    captions: [
      { text: '氏', x: 33.7, y: 183.2 },
      { text: '名', x: 54.8, y: 183.2 },
    ],
    line: { left: 66.9, right: 134, y: 184.3 },
    height: 6,
  },
  {
    type: 'checkBoxes',
    fieldKey: 'sex',
    ja: { text: '性別', x: 134.6, y: 183.2, right: 142.1 },
    rules: [{ left: 134, right: 162.6, y: 184.3 }],
    choices: [
      {
        value: 'male',
        ja: { text: '男', x: 146.8, y: 183.2 },
        box: { left: 142.4, top: 179.8, right: 146.4, bottom: 183.8 },
      },
      {
        value: 'female',
        ja: { text: '女', x: 155.4, y: 183.2 },
        box: { left: 150.9, top: 179.8, right: 154.9, bottom: 183.8 },
      },
    ],
  },
  {
    type: 'date',
    captions: [
      { text: '生 年 月 日', x: 33.7, y: 189.3, right: 58.6 },
      { text: '西暦', x: 68.8, y: 189.3, right: 76.3 },
      { text: '生', x: 134.8, y: 189.3 },
    ],
    units: { yearX: 99.1, monthX: 114.8, dayX: 131, y: 189.3 },
  },
  {
    type: 'textLine',
    ...selectDatePart('birthDate', 'year'),
    line: { left: 79.8, right: 97.2, y: 190.5 },
    height: 6,
    align: 'center',
  },
  {
    type: 'textLine',
    ...selectDatePart('birthDate', 'month'),
    line: { left: 104.6, right: 112.2, y: 190.5 },
    height: 6,
    align: 'center',
  },
  {
    type: 'textLine',
    ...selectDatePart('birthDate', 'day'),
    line: { left: 121.1, right: 128.8, y: 190.5 },
    height: 6,
    align: 'center',
  },
  {
    type: 'textLine',
    ...AGE,
    ja: { text: '歳', x: 155.4, y: 189.3 },
    line: { left: 140.7, right: 152, y: 190.5 },
    height: 6,
    align: 'center',
  },
].map((item) => ({ ...item, ...OF_FIRST_VISITOR }));

const REASON_ITEMS = [
  {
    type: 'static',
    captions: [
      { text: '上記の者の招へい目的等は次のとおりです。', x: 27.8, y: 201.8, right: 102.2, isBold: true },
      {
        text: '※1 及び 2 については、今回招へいするに至った目的、経緯の詳細について記入してください。本欄に記入しきれない場合は、',
        x: 27.8,
        y: 205.7,
        right: 188,
        size: 8,
      },
      { text: '「別紙のとおり」と記入し、別紙を作成してください。', x: 30.7, y: 209.4, right: 101.3, size: 8 },
    ],
  },
  {
    type: 'textLine',
    fieldKey: 'invitationPurposes',
    getText: (answers) => composePurpose(answers.resolvedCase, answers.getValue),
    ja: { text: '1 招 へ い 目 的', x: 31.1, y: 214.4, right: 73.5 },
    line: { left: 38.1, right: 177.5, y: 229.8 },
    height: 14.2,
  },
  {
    type: 'textLine',
    fieldKey: 'invitationBackground',
    getText: (answers) => composeBackground(answers.getValue),
    ja: { text: '2 招 へ い 経 緯', x: 31.1, y: 233.8, right: 73.5 },
    line: { left: 38.1, right: 177.5, y: 249 },
    height: 14.2,
  },
  {
    type: 'textLine',
    fieldKey: 'visitors',
    label: '申請人との関係',
    getText: (answers) => getRelationshipText(answers, 'kinshipToInviter'),
    ja: { text: '3 申 請 人 と の 関 係', x: 31.2, y: 253, right: 73.5 },
    line: { left: 38.1, right: 177.5, y: 268.1 },
    height: 14.2,
  },
];

/** @type {import('../types.js').Sheet} */
export const INVITATION_LETTER = {
  id: 'invitation-letter',
  title: '招へい理由書',
  blank: { id: 'mofa-invitation-letter', pageNumber: 1 },
  captionStyles: { ja: { typeface: 'gothic', size: 10.6 }, en: { typeface: 'mincho', size: 10 } },
  items: [
    ...HEADER_ITEMS,
    ...INVITER_ITEMS,
    ORGANIZATION_ITEM,
    ...VISITOR_ITEMS,
    {
      type: 'textBox',
      ...OTHER_VISITOR_COUNT,
      captions: [
        { text: 'ほか', x: 162.9, y: 183.2, right: 170.4 },
        { text: '名', x: 181.9, y: 183.2 },
      ],
      rules: [{ left: 172.5, right: 185.6, y: 184.3 }],
      box: { left: 172.5, top: 179.4, right: 181.9, bottom: 184 },
      align: 'center',
    },
    ...REASON_ITEMS,
  ],
};
