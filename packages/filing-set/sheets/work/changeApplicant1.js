import { getReasonText, joinAnswers, selectLandlinePhone, selectMobilePhone } from '../answerTexts.js';
import { FOOTNOTE_ITEMS, getAddressText, RESIDENCE_ITEMS } from '../engineer/applicant1.js';
import { transformItems } from '../transformItems.js';
import { CHANGE_RELATIVES_ITEMS, LOWER_HALF_TRANSFORM } from './changeRelativesItems.js';

// Maps items 10 to 12 of the extension form onto this page.
const RESIDENCE_TRANSFORM = { scaleX: 0.9651, offsetX: 4.8, scaleY: 0.9688, offsetY: 0.2 };

const HEADER_ITEMS = [
  {
    type: 'static',
    captions: [
      { text: '別記第三十号様式', x: 19.9, y: 9.1, right: 50, size: 10.7, typeface: 'gothic' },
      { text: '（第二十条関係）', x: 50, y: 9.1, right: 76.4, size: 10.7, typeface: 'gothic' },
    ],
  },
  {
    type: 'static',
    ja: { text: '申請人等作成用 １', x: 24.4, y: 13, right: 52.2, typeface: 'gothic' },
    en: { text: 'For applicant, part 1', x: 26.8, y: 16.6, right: 47.6 },
  },
  {
    type: 'static',
    ja: { text: '日本国政府法務省', x: 139, y: 12.8, right: 161.7, size: 8 },
    en: { text: 'Ministry of Justice,Government of Japan', x: 139, y: 16.6, right: 180.4 },
  },
  { type: 'static', frames: [{ left: 19.2, top: 17.5, right: 190.5, bottom: 276.2 }] },
  {
    type: 'static',
    ja: { text: '在 留 資 格 変 更 許 可 申 請 書', x: 56.6, y: 25.1, right: 147.3, size: 12.5 },
    en: { text: 'APPLICATION FOR CHANGE OF STATUS OF RESIDENCE', x: 59.8, y: 28.7, right: 144.3, size: 10.7 },
  },
  {
    type: 'static',
    ja: { text: '法 務 大 臣 殿', x: 24.4, y: 36.7, right: 60.2 },
    en: { text: 'To the Minister of Justice', x: 28.5, y: 40.5, right: 57.1, size: 8.9 },
  },
  {
    type: 'static',
    captions: [
      {
        text: '出入国管理及び難民認定法第２０条第２項の規定に基づき，次のとおり在留資格の変更を申請します。',
        x: 24.4,
        y: 48.7,
        right: 155.8,
        size: 8.8,
      },
      {
        text: 'Pursuant to the provisions of Paragraph 2 of Article 20 of the Immigration Control and Refugee Recognition Act,',
        x: 24.3,
        y: 52.6,
        right: 139.5,
      },
      { text: 'I hereby apply for a change of status of residence.', x: 24.3, y: 56.3, right: 76 },
    ],
  },
  {
    type: 'photo',
    box: { left: 156.7, top: 18.7, right: 187.6, bottom: 60.2 },
    photoSize: { width: 30, height: 40 },
    captions: [
      { text: '写 真', x: 167.8, y: 35.5, right: 177, typeface: 'gothic' },
      { text: 'Photo', x: 168.1, y: 43.6, right: 176.7, size: 9.8, typeface: 'gothic' },
      { text: '40mm×30mm', x: 162.1, y: 51.5, right: 182.7, size: 9.8, typeface: 'gothic' },
    ],
  },
];

const IDENTITY_ITEMS = [
  {
    type: 'textLine',
    fieldKey: 'nationality',
    ja: { text: '1 国 籍・地 域', x: 19.9, y: 65, right: 44.1 },
    en: { text: 'Nationality/Region', x: 24.3, y: 68.6, right: 43.2 },
    line: { left: 47, right: 92.8, y: 69.4 },
  },
  {
    type: 'date',
    fieldKey: 'birthDate',
    ja: { text: '2 生年月日', x: 98, y: 65, right: 115.9 },
    en: { text: 'Date of birth', x: 102.4, y: 68.6, right: 115.1 },
    line: { left: 120.2, right: 180.9, y: 69.4 },
    units: { yearX: 141.5, monthX: 160.2, dayX: 176.7, y: 64.9, englishY: 68.4 },
  },
  {
    type: 'textLine',
    fieldKey: 'familyName',
    ja: { text: '3 氏 名', x: 19.9, y: 73.6, right: 33.1 },
    en: { text: 'Name', x: 24.3, y: 77.5 },
    captions: [{ text: 'Family name', x: 52.1, y: 80.9, right: 63.8, size: 7.1 }],
    line: { left: 47, right: 105, y: 78.3 },
    height: 8,
  },
  {
    type: 'textLine',
    fieldKey: 'givenName',
    getText: joinAnswers(['givenName', 'nameKanji'], '　'),
    en: { text: 'Given name', x: 106.9, y: 80.9, right: 118, size: 7.1 },
    line: { left: 105, right: 185.7, y: 78.3 },
    height: 8,
  },
  {
    type: 'circledChoice',
    fieldKey: 'sex',
    ja: { text: '4 性 別', x: 19.9, y: 84.9, right: 33.1 },
    en: { text: 'Sex', x: 24.3, y: 88.3 },
    captions: [
      { text: '男 ・ 女', x: 38.6, y: 84.9, right: 51.2 },
      { text: 'Male/Female', x: 38.4, y: 88.5 },
    ],
    choices: [
      { value: 'male', x: 40.3, y: 83.7 },
      { value: 'female', x: 49.5, y: 83.7 },
    ],
  },
  {
    type: 'textLine',
    fieldKey: 'birthplace',
    ja: { text: '5 出生地', x: 61.4, y: 84.9, right: 75.8 },
    en: { text: 'Place of birth', x: 65.8, y: 88.3, right: 79.4 },
    line: { left: 83.6, right: 133.9, y: 88.9 },
  },
  {
    type: 'circledChoice',
    fieldKey: 'maritalStatus',
    ja: { text: '6 配偶者の有無', x: 139.1, y: 84.9, right: 163.8 },
    en: { text: 'Marital status', x: 143.6, y: 88.3, right: 157.4 },
    captions: [
      { text: '有 ・ 無', x: 169.5, y: 84.8, right: 182.8 },
      { text: 'Married / Single', x: 168.1, y: 88.1, right: 184.4 },
    ],
    choices: [
      { value: 'married', x: 171.2, y: 83.5 },
      { value: 'single', x: 181.1, y: 83.5 },
    ],
  },
];

const CONTACT_ITEMS = [
  {
    type: 'textLine',
    fieldKey: 'occupation',
    ja: { text: '7 職 業', x: 19.9, y: 92.8, right: 33.1 },
    en: { text: 'Occupation', x: 24.3, y: 96.2 },
    line: { left: 37.9, right: 74.5, y: 96.8 },
  },
  {
    type: 'textLine',
    fieldKey: 'homeCountryAddress',
    ja: { text: '8 本国における居住地', x: 75.1, y: 92.8, right: 109.2 },
    en: { text: 'Home town/city', x: 79.5, y: 96.2, right: 95.5 },
    line: { left: 111, right: 185.7, y: 96.8 },
  },
  {
    type: 'textLine',
    fieldKey: 'address',
    getText: getAddressText,
    ja: { text: '9 住居地', x: 19.9, y: 100.7, right: 34.3 },
    en: { text: 'Address in Japan', x: 24.3, y: 104.1, right: 42.3 },
    line: { left: 47, right: 185.7, y: 104.7 },
  },
  {
    type: 'textLine',
    ...selectLandlinePhone('phone', 'landlinePhone'),
    ja: { text: '電話番号', x: 24.4, y: 108.5, right: 38.3 },
    en: { text: 'Telephone No.', x: 24.9, y: 112.1, right: 40.4 },
    line: { left: 47, right: 101.9, y: 112.9 },
  },
  {
    type: 'textLine',
    ...selectMobilePhone('phone'),
    ja: { text: '携帯電話番号', x: 107.1, y: 108.5, right: 127.9 },
    en: { text: 'Cellular phone No.', x: 107, y: 112.1, right: 126.4 },
    line: { left: 129.3, right: 185.7, y: 112.9 },
  },
];

const REQUEST_ITEMS = [
  {
    type: 'textLine',
    fieldKey: 'desiredStatus',
    ja: { text: '13 希望する在留資格', x: 19.9, y: 149.8, right: 52.7 },
    en: { text: 'Desired status of residence', x: 26.2, y: 153.4, right: 54.4 },
    line: { left: 56.2, right: 120.2, y: 154.4 },
  },
  {
    type: 'textLine',
    fieldKey: 'desiredPeriod',
    ja: { text: '在留期間', x: 25.5, y: 158.2, right: 39.4 },
    en: { text: 'Period of stay', x: 26.2, y: 161.8, right: 40.4 },
    captions: [
      { text: '（審査の結果によって希望の期間とならない場合があります。）', x: 102.4, y: 158, right: 175, size: 8 },
      { text: '( It may not be as desired after examination.)', x: 102.9, y: 161.6, right: 143.3, size: 7.1 },
    ],
    line: { left: 56.2, right: 97.4, y: 162.7 },
  },
  {
    type: 'textLine',
    fieldKey: 'reason',
    getText: getReasonText,
    ja: { text: '14 変更の理由', x: 19.9, y: 166.5, right: 42.8 },
    en: { text: 'Reason for change of status of residence', x: 26.2, y: 170.1, right: 68.7 },
    line: { left: 69.9, right: 185.7, y: 171 },
  },
];

const CRIMINAL_RECORD_ITEMS = [
  {
    type: 'circledChoice',
    fieldKey: 'hasCriminalRecord',
    ja: {
      text: '15 犯罪を理由とする処分を受けたことの有無 （日本国外におけるものを含む。）※交通違反等による処分を含む。',
      x: 19.9,
      y: 174.8,
      right: 184.1,
    },
    en: {
      text: 'Criminal record (in Japan / overseas)※Including dispositions due to traffic violations, etc.',
      x: 29.3,
      y: 178.5,
      right: 121.1,
    },
    choices: [
      { value: 'yes', x: 31.1, y: 181.3 },
      { value: 'no', x: 178.6, y: 181.3 },
    ],
  },
  {
    type: 'textLine',
    fieldKey: 'criminalRecordDetails',
    ja: { text: '有 （具体的内容', x: 29.4, y: 182.5, right: 53 },
    en: { text: 'Yes ( Detail:', x: 29.3, y: 186.1, right: 42.5 },
    captions: [
      { text: '） ・ 無', x: 168.2, y: 182.5, right: 180.4 },
      { text: ') / No', x: 168.4, y: 186.1, right: 180.4 },
    ],
    line: { left: 56.2, right: 166.6, y: 187.1 },
  },
];

/** @type {import('../types.js').Sheet} */
export const CHANGE_APPLICANT_1 = {
  id: 'change-applicant-1',
  title: '申請人等作成用1',
  blank: { id: 'isa-change-n-engineer', pageNumber: 1 },
  captionStyles: { ja: { typeface: 'mincho', size: 9.8 }, en: { typeface: 'narrow', size: 8 } },
  items: [
    ...HEADER_ITEMS,
    ...IDENTITY_ITEMS,
    ...CONTACT_ITEMS,
    ...transformItems(RESIDENCE_ITEMS, RESIDENCE_TRANSFORM),
    ...REQUEST_ITEMS,
    ...CRIMINAL_RECORD_ITEMS,
    ...CHANGE_RELATIVES_ITEMS,
    ...transformItems(FOOTNOTE_ITEMS, LOWER_HALF_TRANSFORM),
  ],
};
