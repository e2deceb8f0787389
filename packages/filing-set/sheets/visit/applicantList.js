import { isInviterGuarantor } from '@sorotta/domain/procedures/visit/participants.js';

import { AGE, PASSPORT_NAME } from './personSources.js';

function getInviterKinshipText(visitor) {
  const kinship = visitor.getText('kinshipToInviter');
  return kinship && `申請人は招へい人の${kinship}`;
}

function getGuarantorKinshipText(visitor) {
  if (isInviterGuarantor(visitor.resolvedCase)) {
    return '同上';
  }
  const kinship = visitor.getText('kinshipToGuarantor');
  return kinship && `申請人は身元保証人の${kinship}`;
}

const VISITOR_ITEMS = [
  { type: 'static', ja: { text: '査証申請人', x: 26.5, y: 69.3, right: 43.7, isBold: true } },
  {
    type: 'textBox',
    fieldKey: 'nationality',
    captions: [
      { text: '国', x: 26.4, y: 74.4 },
      { text: '籍', x: 39.8, y: 74.4 },
    ],
    box: { left: 46, top: 70.5, right: 140, bottom: 75.5 },
  },
  {
    type: 'textBox',
    fieldKey: 'occupation',
    captions: [
      { text: '職', x: 26.4, y: 79.4 },
      { text: '業', x: 39.8, y: 79.4 },
    ],
    box: { left: 46, top: 75.5, right: 140, bottom: 80.5 },
  },
  {
    type: 'textBox',
    ...PASSPORT_NAME,
    captions: [
      { text: '氏', x: 26.4, y: 84.5 },
      { text: '名', x: 39.8, y: 84.5 },
    ],
    box: { left: 46, top: 80.4, right: 96.5, bottom: 85.8 },
  },
  {
    type: 'circledChoice',
    fieldKey: 'sex',
    captions: [
      { text: '性別', x: 96.9, y: 84.5, right: 103.9 },
      { text: '男・女', x: 107, y: 84.5, right: 117.4 },
    ],
    choices: [
      { value: 'male', x: 108.8, y: 83.2 },
      { value: 'female', x: 115.5, y: 83.2 },
    ],
  },
  {
    type: 'date',
    fieldKey: 'birthDate',
    captions: [
      { text: '生年月日', x: 26.4, y: 89.5, right: 40.2 },
      { text: '西暦', x: 43.2, y: 89.5, right: 50.3 },
      { text: '生', x: 96.9, y: 89.5 },
    ],
    units: { yearX: 66.7, monthX: 80.1, dayX: 93.5, y: 89.5 },
  },
  {
    type: 'textBox',
    ...AGE,
    ja: { text: '歳', x: 113.7, y: 89.5 },
    box: { left: 103, top: 86.1, right: 113.1, bottom: 90.5 },
    align: 'right',
  },
  {
    type: 'textBox',
    fieldKey: 'kinshipToInviter',
    getText: getInviterKinshipText,
    ja: { text: '招へい人と申請人との関係', x: 26.7, y: 94.6, right: 67.3 },
    box: { left: 74, top: 90.7, right: 190, bottom: 95.7 },
  },
  {
    type: 'textBox',
    getText: getGuarantorKinshipText,
    ja: { text: '身元保証人と申請人との関係', x: 26.7, y: 99.6, right: 70.7 },
    box: { left: 74, top: 95.7, right: 190, bottom: 100.7 },
  },
];

/** @type {import('../types.js').Sheet} */
export const APPLICANT_LIST = {
  id: 'applicant-list',
  title: '申請人名簿',
  blank: { id: 'mofa-short-stay-packet-2025-04', pageNumber: 5 },
  captionStyles: { ja: { typeface: 'gothic', size: 10.6 }, en: { typeface: 'mincho', size: 10.6 } },
  items: [
    {
      type: 'static',
      captions: [
        { text: '申 請 人 名 簿', x: 77.9, y: 22.4, right: 132.5, size: 18, isBold: true },
        { text: '（注）本用紙は２名以上の申請人が同時に査証', x: 20, y: 39.1, right: 87.1, size: 10 },
        {
          text: '申請を行う場合に招へい人・身元保証人が作成してください。また、査証申請',
          x: 86.8,
          y: 39.1,
          right: 197.5,
          size: 10,
        },
        {
          text: '人の代表者の氏名等を招へい理由書及び身元保証書に記入してください。',
          x: 22.2,
          y: 44.1,
          right: 127.4,
          size: 10,
        },
        {
          text: '（注）氏名は必ずパスポート（旅券）上のアルファベット表記で記載してください。',
          x: 20,
          y: 49.1,
          right: 141.1,
          size: 10,
        },
        {
          text: '（注）招へい人と身元保証人が同一人の場合は、「身元保証人と申請人との関係」欄は「同上」と記入して差し支えありませ',
          x: 20,
          y: 54.2,
          right: 197.3,
          size: 10,
        },
        { text: 'ん。', x: 22.2, y: 59.2, right: 28.9, size: 10 },
        { text: '5', x: 117.2, y: 289.8 },
      ],
    },
    {
      type: 'date',
      ja: { text: '令和', x: 150.1, y: 29, right: 157.2 },
      units: { yearX: 166.9, monthX: 180.3, dayX: 193.7, y: 29 },
    },
    {
      type: 'table',
      fieldKey: 'visitors',
      top: 65.4,
      rowHeight: 45.42,
      rowCount: 5,
      continuesOnNextSheet: true,
      columns: VISITOR_ITEMS,
    },
  ],
};
