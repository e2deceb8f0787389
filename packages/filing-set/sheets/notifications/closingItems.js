import { selectLandlinePhone, selectMobilePhone } from '../answerTexts.js';

// Measured from form 1-5. The three forms space the same rows differently, so each row is its own part.

export const SIGNATURE_ITEMS = [
  {
    type: 'date',
    ja: { text: '③ 届出人（本人）の署名', x: 14.3, y: 197.9, right: 59.2, size: 12 },
    en: { text: 'Signature of the applicant', x: 62.5, y: 197.6, right: 95.3, size: 10 },
    rules: [
      { left: 35.1, right: 196.4, y: 208.3 },
      { left: 35.1, right: 196.4, y: 209 },
    ],
    captions: [
      { text: 'Year', x: 137.4, y: 207.6 },
      { text: 'Month', x: 158, y: 207.6 },
      { text: 'Day', x: 180.8, y: 207.6 },
    ],
    units: { yearX: 138.3, monthX: 159.8, dayX: 181.3, y: 203 },
  },
];

export const PHONE_HEADING_ITEMS = [
  {
    type: 'static',
    ja: { text: '④ 届出人の連絡先', x: 14.3, y: 217.8, right: 50.7, size: 12 },
    en: { text: 'Contact telephone number of the applicant', x: 53, y: 217.8, right: 101.8 },
  },
];

export const PHONE_ITEMS = [
  {
    type: 'textLine',
    ...selectLandlinePhone('phone', 'landlinePhone'),
    ja: { text: '電話番号', x: 24.5, y: 229.3, right: 38.6 },
    en: { text: 'Telephone No.', x: 39.6, y: 229.3, right: 56.7 },
    line: { left: 56.6, right: 99.6, y: 230.6 },
  },
  {
    type: 'textLine',
    ...selectMobilePhone('phone'),
    ja: { text: '携帯電話番号', x: 107.5, y: 229.3, right: 128.6 },
    en: { text: 'Cellular phone No.', x: 129.6, y: 229.3, right: 151.1 },
    line: { left: 153.4, right: 196.4, y: 230.6 },
  },
];

export const SUBMITTER_HEADING_ITEMS = [
  {
    type: 'static',
    ja: { text: '⑤ 提出者（本人以外の者が提出する場合に記入）', x: 14.3, y: 241.1, right: 104.4, size: 12 },
    en: { text: 'submitter (in case of representative, agent or other)', x: 105.2, y: 241.1, right: 164.1 },
  },
];

export const SUBMITTER_NAME_ITEMS = [
  {
    type: 'textLine',
    fieldKey: 'submitterName',
    captions: [
      { text: '氏', x: 19.6, y: 248.2 },
      { text: '名', x: 31, y: 248.2 },
      { text: 'Name', x: 23.6, y: 252.5 },
    ],
    line: { left: 35.1, right: 110.4, y: 255.2 },
  },
  {
    type: 'textLine',
    fieldKey: 'submitterRelationship',
    ja: { text: '本 人 と の 関 係', x: 116.4, y: 248.5, right: 152.1 },
    en: { text: 'Relationship with the applicant', x: 116.3, y: 252.5, right: 151.4 },
    line: { left: 153.4, right: 196.4, y: 255.2 },
  },
];

export const SUBMITTER_CONTACT_ITEMS = [
  {
    type: 'textLine',
    fieldKey: 'submitterAddress',
    captions: [
      { text: '住', x: 19.6, y: 262.3 },
      { text: '所', x: 31, y: 262.3 },
      { text: 'Address', x: 22.3, y: 266.6 },
    ],
    line: { left: 35.1, right: 99.6, y: 268.9 },
    height: 8,
  },
  {
    type: 'textBox',
    fieldKey: 'submitterPhone',
    ja: { text: '電話番号', x: 105.6, y: 262.6, right: 119.7 },
    en: { text: 'Telephone or Cellular phone No', x: 105.5, y: 266.6, right: 142.3 },
    rules: [{ left: 105, right: 196.4, y: 268.9 }],
    box: { left: 153.4, top: 264, right: 196.4, bottom: 268.6 },
  },
];

export const NOTIFICATION_DATE_ITEMS = [
  {
    type: 'date',
    ja: { text: '⑥ 届出年月日', x: 14.3, y: 277, right: 42.5, size: 12 },
    en: { text: 'Date of notification', x: 19.5, y: 281.2, right: 43.4, size: 10 },
    line: { left: 51.2, right: 121.1, y: 282.2 },
    captions: [
      { text: 'Year', x: 73.3, y: 281 },
      { text: 'Month', x: 94.8, y: 281 },
      { text: 'Day', x: 116.3, y: 281 },
      { text: '※ 届出内容の確認のため，連絡させていただく場合があります。', x: 19.5, y: 285.8, right: 96.5, size: 8 },
    ],
    units: { yearX: 73.3, monthX: 94.8, dayX: 116.4, y: 276.9 },
  },
];
