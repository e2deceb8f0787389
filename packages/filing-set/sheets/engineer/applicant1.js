import { getReasonText, joinAnswers, selectLandlinePhone, selectMobilePhone } from '../answerTexts.js';
import { RELATIVES_ITEMS } from './relativesItems.js';

/**
 * @param {import('../../layout/createAnswerReader.js').AnswerReader} answers
 * @returns {string} The address in Japan, after its postal code.
 */
export function getAddressText(answers) {
  const postalCode = answers.getText('postalCode');
  return `${postalCode && `〒${postalCode}`} ${answers.getText('address')}`.trim();
}

const HEADER_ITEMS = [
  {
    type: 'static',
    captions: [
      { text: '別記第三十号の二様式', x: 16, y: 8.8, right: 54.9, size: 11, typeface: 'gothic' },
      { text: '（第二十一条関係）', x: 54.9, y: 8.8, right: 86.1, size: 11 },
    ],
  },
  {
    type: 'static',
    ja: { text: '申請人等作成用 １', x: 20.7, y: 12.9, right: 49.1, typeface: 'gothic' },
    en: { text: 'For applicant, part1', x: 23.2, y: 16.6, right: 43.8 },
  },
  {
    type: 'static',
    ja: { text: '日本国政府法務省', x: 138.5, y: 12.7, right: 161.8, size: 8.3 },
    en: { text: 'Ministry of Justice,Government of Japan', x: 138.4, y: 16.6, right: 181 },
  },
  { type: 'static', frames: [{ left: 15.3, top: 17.6, right: 194.4, bottom: 276.1 }] },
  {
    type: 'static',
    ja: { text: '在 留 期 間 更 新 許 可 申 請 書', x: 53.7, y: 25.4, right: 147.1, size: 13 },
    en: { text: 'APPLICATION FOR EXTENSION OF PERIOD OF STAY', x: 60.1, y: 29.9, right: 140.9, size: 11 },
  },
  {
    type: 'static',
    ja: { text: '法 務 大 臣 殿', x: 20.7, y: 38.1, right: 57.5 },
    en: { text: 'To the Minister of Justice', x: 24.6, y: 41.9, right: 54.5, size: 9.2 },
  },
  {
    type: 'static',
    captions: [
      {
        text: '出入国管理及び難民認定法第２１条第２項の規定に基づき，次のとおり在留期間の更新を申請します。',
        x: 20.6,
        y: 50.2,
        right: 154,
        size: 8.9,
      },
      {
        text: 'Pursuant to the provisions of Paragraph 2 of Article 21 of the Immigration Control and Refugee Recognition Act,',
        x: 20.5,
        y: 54.2,
        right: 138.4,
      },
      { text: 'I hereby apply for extension of period of stay.', x: 20.5, y: 58, right: 68.1 },
    ],
  },
];

const PHOTO_ITEM = {
  type: 'photo',
  box: { left: 158.2, top: 20.6, right: 191.3, bottom: 62.6 },
  photoSize: { width: 30, height: 40 },
  captions: [
    { text: '写 真', x: 170.3, y: 36.7, right: 179.8, typeface: 'gothic' },
    { text: 'Photo', x: 170.6, y: 45, right: 179.5, size: 10.2, typeface: 'gothic' },
    { text: '40mm×30mm', x: 164.4, y: 53.3, right: 185.7, size: 10.2, typeface: 'gothic' },
  ],
};

const IDENTITY_ITEMS = [
  {
    type: 'textLine',
    fieldKey: 'nationality',
    ja: { text: '1 国 籍・地 域', x: 16, y: 66.7, right: 40.9 },
    en: { text: 'Nationality/Region', x: 20.5, y: 70.4, right: 39.9 },
    line: { left: 43.9, right: 91, y: 71.2 },
  },
  {
    type: 'date',
    fieldKey: 'birthDate',
    ja: { text: '2 生年月日', x: 96.3, y: 66.7, right: 114.6 },
    en: { text: 'Date of birth', x: 100.8, y: 70.4, right: 113.9 },
    line: { left: 119.1, right: 183.6, y: 71.2 },
    units: { yearX: 141, monthX: 160.5, dayX: 178.9, y: 66.5, englishY: 70.2 },
  },
  {
    type: 'textLine',
    fieldKey: 'familyName',
    ja: { text: '3 氏 名', x: 16, y: 75.6, right: 29.6 },
    en: { text: 'Name', x: 20.5, y: 79.6 },
    captions: [{ text: 'Family name', x: 49.1, y: 83.1, right: 61.3, size: 7.3 }],
    line: { left: 43.9, right: 104, y: 80.5 },
    height: 8,
  },
  {
    type: 'textLine',
    fieldKey: 'givenName',
    getText: joinAnswers(['givenName', 'nameKanji'], '　'),
    en: { text: 'Given name', x: 105.5, y: 83.1, right: 117, size: 7.3 },
    line: { left: 104, right: 189, y: 80.5 },
    height: 8,
  },
  {
    type: 'circledChoice',
    fieldKey: 'sex',
    ja: { text: '4 性 別', x: 16, y: 87.3, right: 29.6 },
    en: { text: 'Sex', x: 20.5, y: 90.8 },
    captions: [
      { text: '男 ・ 女', x: 35.3, y: 87.3, right: 48.2 },
      { text: 'Male/Female', x: 35.1, y: 91.1 },
    ],
    choices: [
      { value: 'male', x: 37, y: 86.1 },
      { value: 'female', x: 46.4, y: 86.1 },
    ],
  },
  {
    type: 'circledChoice',
    fieldKey: 'maritalStatus',
    ja: { text: '5 配偶者の有無', x: 101, y: 87.3, right: 126.3 },
    en: { text: 'Marital status', x: 105.5, y: 90.8, right: 119.8 },
    captions: [
      { text: '有 ・ 無', x: 131.3, y: 87.2, right: 144.6 },
      { text: 'Married / Single', x: 129.7, y: 90.6, right: 146.5 },
    ],
    choices: [
      { value: 'married', x: 133.1, y: 85.9 },
      { value: 'single', x: 142.8, y: 85.9 },
    ],
  },
];

const CONTACT_ITEMS = [
  {
    type: 'textLine',
    fieldKey: 'occupation',
    ja: { text: '6 職 業', x: 16, y: 95.5, right: 29.6 },
    en: { text: 'Occupation', x: 20.5, y: 98.9 },
    line: { left: 34.5, right: 72.2, y: 99.5 },
  },
  {
    type: 'textLine',
    fieldKey: 'homeCountryAddress',
    ja: { text: '7 本国における居住地', x: 72.8, y: 95.5, right: 107.7 },
    en: { text: 'Home town/city', x: 77.3, y: 98.9, right: 93.7 },
    line: { left: 109.7, right: 189, y: 99.5 },
  },
  {
    type: 'textLine',
    fieldKey: 'address',
    getText: getAddressText,
    ja: { text: '8 住居地', x: 16, y: 103.6, right: 30.8 },
    en: { text: 'Address in Japan', x: 20.5, y: 107.1, right: 38.9 },
    line: { left: 43.9, right: 189, y: 107.7 },
  },
  {
    type: 'textLine',
    ...selectLandlinePhone('phone', 'landlinePhone'),
    ja: { text: '9 電話番号', x: 16, y: 111.7, right: 34.3 },
    en: { text: 'Telephone No.', x: 21.2, y: 115.4, right: 36.8 },
    line: { left: 43.9, right: 100.4, y: 116.2 },
  },
  {
    type: 'textLine',
    ...selectMobilePhone('phone'),
    ja: { text: '携帯電話番号', x: 105.7, y: 111.7, right: 127 },
    en: { text: 'Cellular phone No.', x: 105.5, y: 115.4, right: 125.3 },
    line: { left: 128.5, right: 189, y: 116.2 },
  },
];

export const RESIDENCE_ITEMS = [
  {
    type: 'textLine',
    fieldKey: 'passportNumber',
    ja: { text: '10 旅券', x: 16, y: 120.2, right: 29 },
    en: { text: 'Passport', x: 21.9, y: 123.8 },
    captions: [
      { text: '(1)番 号', x: 35.2, y: 120.2, right: 48.6 },
      { text: 'Number', x: 39.8, y: 123.8 },
    ],
    line: { left: 53.3, right: 95.7, y: 124.6 },
  },
  {
    type: 'date',
    fieldKey: 'passportExpiry',
    ja: { text: '(2)有効期限', x: 96.3, y: 120.2, right: 114.5 },
    en: { text: 'Date of expiration', x: 100.8, y: 123.8, right: 119.6 },
    line: { left: 123.8, right: 189, y: 124.6 },
    units: { yearX: 145.7, monthX: 165.9, dayX: 184.2, y: 120, englishY: 123.6 },
  },
  {
    type: 'textLine',
    fieldKey: 'status',
    ja: { text: '11 現に有する在留資格', x: 16, y: 128.6, right: 53 },
    en: { text: 'Status of residence', x: 21.9, y: 132.3, right: 42.3 },
    line: { left: 53.3, right: 105.1, y: 133.2 },
  },
  {
    type: 'textLine',
    fieldKey: 'periodOfStay',
    ja: { text: '在留期間', x: 110.4, y: 128.6, right: 124.6 },
    en: { text: 'Period of stay', x: 110.2, y: 132.3, right: 124.9 },
    line: { left: 133.2, right: 189, y: 133.2 },
  },
  {
    type: 'date',
    fieldKey: 'stayExpiry',
    ja: { text: '在留期間の満了日', x: 21.8, y: 137.2, right: 50 },
    en: { text: 'Date of expiration', x: 21.9, y: 140.9, right: 40.6 },
    line: { left: 53.3, right: 114.5, y: 141.9 },
    units: { yearX: 75.2, monthX: 94, dayX: 110.4, y: 137, englishY: 140.8 },
  },
  {
    type: 'textLine',
    fieldKey: 'cardNumber',
    ja: { text: '12 在留カード番号', x: 16, y: 145.8, right: 45.3 },
    en: { text: 'Residence card number', x: 22.6, y: 149.6, right: 47.8 },
    line: { left: 53.3, right: 119.2, y: 150.5 },
  },
];

const REQUEST_ITEMS = [
  {
    type: 'textLine',
    fieldKey: 'desiredPeriod',
    ja: { text: '13 希望する在留期間', x: 16, y: 154.5, right: 49.6 },
    en: { text: 'Desired length of extension', x: 21.9, y: 158.2, right: 50.8 },
    captions: [
      {
        text: '（審査の結果によって希望の期間とならない場合があります。）',
        x: 100.9,
        y: 154.2,
        right: 175.5,
        size: 8.3,
      },
      { text: '( It may not be as desired after examination.)', x: 101.4, y: 158.1, right: 143.7, size: 7.3 },
    ],
    line: { left: 53.3, right: 95.7, y: 159.2 },
  },
  {
    type: 'textLine',
    fieldKey: 'reason',
    getText: getReasonText,
    ja: { text: '14 更新の理由', x: 16, y: 163.1, right: 39.5 },
    en: { text: 'Reason for extension', x: 21.9, y: 166.8, right: 44.4 },
    line: { left: 53.3, right: 189, y: 167.8 },
  },
];

const CRIMINAL_RECORD_ITEMS = [
  {
    type: 'circledChoice',
    fieldKey: 'hasCriminalRecord',
    ja: {
      text: '15 犯罪を理由とする処分を受けたことの有無 （日本国外におけるものを含む。）※交通違反等による処分を含む。',
      x: 16,
      y: 171.7,
      right: 184.4,
    },
    en: {
      text: 'Criminal record (in Japan / overseas)※Including dispositions due to traffic violations, etc.',
      x: 25.7,
      y: 175.5,
      right: 120,
    },
    choices: [
      { value: 'yes', x: 27.6, y: 178.4 },
      { value: 'no', x: 181.1, y: 178.4 },
    ],
  },
  {
    type: 'textLine',
    fieldKey: 'criminalRecordDetails',
    ja: { text: '有 （具体的内容', x: 25.8, y: 179.7, right: 50 },
    en: { text: 'Yes ( Detail:', x: 25.7, y: 183.4, right: 39.3 },
    captions: [
      { text: '） ・ 無', x: 169.4, y: 179.7, right: 182.8 },
      { text: ') / No', x: 169.6, y: 183.4, right: 182.9 },
    ],
    line: { left: 53.3, right: 167.5, y: 184.4 },
  },
];

export const FOOTNOTE_ITEMS = [
  {
    type: 'static',
    ja: { text: '（注） 裏面参照の上，申請に必要な書類を作成して下さい。', x: 15.9, y: 279.1, right: 88, size: 8.3 },
    en: {
      text: 'Note : Please fill in forms required for application. (See notes on reverse side.)',
      x: 15.8,
      y: 283.1,
      right: 98.6,
    },
  },
  {
    type: 'static',
    ja: {
      text: '（注） 申請書に事実に反する記載をしたことが判明した場合には，不利益な扱いを受けることがあります。',
      x: 15.9,
      y: 286.9,
      right: 141.7,
      size: 8.3,
    },
    en: {
      text: 'Note : In case of to be found that you have misrepresented the facts in an application, you will be unfavorably treated in the process.',
      x: 16.5,
      y: 290.6,
      right: 156.5,
    },
  },
];

/** @type {import('../types.js').Sheet} */
export const EXTENSION_APPLICANT_1 = {
  id: 'extension-applicant-1',
  title: '申請人等作成用1',
  blank: { id: 'isa-extension-n-engineer', pageNumber: 1 },
  captionStyles: { ja: { typeface: 'mincho', size: 10.1 }, en: { typeface: 'narrow', size: 8.3 } },
  items: [
    ...HEADER_ITEMS,
    PHOTO_ITEM,
    ...IDENTITY_ITEMS,
    ...CONTACT_ITEMS,
    ...RESIDENCE_ITEMS,
    ...REQUEST_ITEMS,
    ...CRIMINAL_RECORD_ITEMS,
    ...RELATIVES_ITEMS,
    ...FOOTNOTE_ITEMS,
  ],
};
