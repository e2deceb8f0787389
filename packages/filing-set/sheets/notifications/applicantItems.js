import { joinAnswers } from '../answerTexts.js';

// Measured from form 1-5. The three forms space the same rows differently, so each row is its own part.

export const TITLE_ITEMS = [
  {
    type: 'static',
    ja: { text: '契 約 機 関 に 関 す る 届 出', x: 68.1, y: 24.2, right: 147.3, size: 14 },
    en: { text: 'NOTIFICATION OF THE CONTRACTING ORGANIZATION', x: 61.8, y: 29.8, right: 153.8, size: 12 },
  },
];

export const APPLICANT_HEADING_ITEMS = [
  {
    type: 'static',
    ja: { text: '① 届出人', x: 14.3, y: 37.4, right: 34, size: 12 },
    en: { text: 'Applicant', x: 35.7, y: 37.1, size: 10 },
  },
];

export const NAME_ITEMS = [
  {
    type: 'textLine',
    fieldKey: 'familyName',
    label: '英字氏名',
    getText: joinAnswers(['familyName', 'givenName']),
    ja: { text: '英 字 氏 名', x: 19.6, y: 44.8, right: 45.3 },
    en: { text: 'Name on the residence card', x: 19.5, y: 49.1, right: 52 },
    line: { left: 56.6, right: 148, y: 49.4 },
  },
  {
    type: 'textLine',
    fieldKey: 'sex',
    ja: { text: '性 別', x: 154.8, y: 44.8, right: 162.7 },
    en: { text: 'Sex', x: 156.7, y: 48.6 },
    line: { left: 164.1, right: 196.4, y: 49.4 },
  },
];

export const BIRTH_ITEMS = [
  {
    type: 'date',
    fieldKey: 'birthDate',
    ja: { text: '生 年 月 日', x: 19.6, y: 54.6, right: 45.3 },
    en: { text: 'Date of Birth', x: 25.3, y: 58.9, right: 39.7 },
    line: { left: 45.8, right: 115.8, y: 59.7 },
    captions: [
      { text: 'Year', x: 67.9, y: 58.9 },
      { text: 'Month', x: 89.4, y: 58.9 },
      { text: 'Day', x: 110.9, y: 58.9 },
    ],
    units: { yearX: 68, monthX: 89.5, dayX: 111, y: 54.9 },
  },
  {
    type: 'textLine',
    fieldKey: 'nationality',
    ja: { text: '国 籍 ・ 地 域', x: 123.3, y: 54.6, right: 145.8 },
    en: { text: 'Nationality/Region', x: 124.1, y: 58.9, right: 145.2 },
    line: { left: 148, right: 196.4, y: 59.7 },
  },
];

export const ADDRESS_ITEMS = [
  {
    type: 'textBox',
    fieldKey: 'postalCode',
    captions: [
      { text: '住', x: 19.6, y: 64.9 },
      { text: '居', x: 30.7, y: 64.9 },
      { text: '地', x: 41.7, y: 64.9 },
      { text: '〒', x: 46.4, y: 64.1, size: 9 },
      { text: 'Address in Japan', x: 22.5, y: 69.2, right: 42.6 },
    ],
    rules: [{ left: 45.8, right: 196.4, y: 69.5 }],
    box: { left: 49.6, top: 61.4, right: 69, bottom: 65.8 },
  },
  {
    type: 'textBox',
    fieldKey: 'address',
    verticalAlign: 'bottom',
    box: { left: 69, top: 61.4, right: 196.4, bottom: 69.1 },
  },
];

export const CARD_NUMBER_ITEMS = [
  {
    type: 'digitBoxes',
    fieldKey: 'cardNumber',
    ja: { text: '在留カード番号', x: 19.6, y: 74.7, right: 45.3 },
    en: { text: 'Residence card No.', x: 21.1, y: 79, right: 43.9 },
    rules: [
      { left: 46, right: 175, y: 79.3 },
      { x: 45.8, top: 75.8, bottom: 79.5 },
      { x: 56.6, top: 75.8, bottom: 79.5 },
      { x: 67, top: 75.8, bottom: 79.1 },
      { x: 67.7, top: 75.8, bottom: 79.1 },
      { x: 78.1, top: 75.8, bottom: 79.5 },
      { x: 88.8, top: 75.8, bottom: 79.5 },
      { x: 99.6, top: 75.8, bottom: 79.5 },
      { x: 110.3, top: 75.8, bottom: 79.5 },
      { x: 121.1, top: 75.8, bottom: 79.5 },
      { x: 131.9, top: 75.8, bottom: 79.5 },
      { x: 142.6, top: 75.8, bottom: 79.5 },
      { x: 153, top: 75.8, bottom: 79.1 },
      { x: 153.7, top: 75.8, bottom: 79.1 },
      { x: 164.1, top: 75.8, bottom: 79.5 },
      { x: 174.9, top: 75.8, bottom: 79.5 },
    ],
    hasBorder: false,
    cellCount: 12,
    box: { left: 45.8, top: 74.3, right: 174.9, bottom: 79.3 },
  },
];

export const STATUS_ITEMS = [
  {
    type: 'textLine',
    fieldKey: 'status',
    ja: { text: '在 留 資 格', x: 19.6, y: 85.4, right: 45.3 },
    en: { text: 'Status of residence', x: 21.4, y: 89.7, right: 43.6 },
    line: { left: 45.8, right: 196.4, y: 91.2 },
  },
];
