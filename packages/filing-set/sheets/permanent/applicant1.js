import { getReasonText, joinAnswers, selectLandlinePhone, selectMobilePhone } from '../answerTexts.js';
import { getAddressText } from '../engineer/applicant1.js';
import { FORMER_IDENTITY_ITEMS, PERSONAL_HISTORY_ITEMS } from './historyItems.js';

const HEADER_ITEMS = [
  {
    type: 'static',
    captions: [
      { text: '別記第三十四号様式', x: 21.8, y: 22.6, right: 55, size: 10.4, typeface: 'gothic' },
      { text: '（第二十二条，第二十五条関係）', x: 55, y: 22.6, right: 105.3, size: 10.4, typeface: 'gothic' },
      { text: 'その１ （永住）', x: 26.2, y: 26.4, right: 49.7, typeface: 'gothic' },
      { text: '日本国政府法務省', x: 137.8, y: 26.3, right: 162.5, size: 8.8 },
      { text: 'Part 1 (Permanent Residence)', x: 26.1, y: 29.7, right: 60 },
      { text: 'Ministry of Justice,Government of Japan', x: 137.7, y: 29.7, right: 178.3 },
      { text: '永 住 許 可 申 請 書', x: 71.4, y: 37.4, right: 136.1, size: 12.2 },
      { text: 'APPLICATION FOR PERMANENT RESIDENCE', x: 71, y: 41.2, right: 136.5, size: 10.4 },
      { text: '法 務 大 臣 殿', x: 29.2, y: 46.4, right: 58.1 },
      { text: 'To the Minister of Justice', x: 31.1, y: 49.7, right: 56.4 },
      {
        text: '出入国管理及び難民認定法第２２条第１項（第２２条の２第４項（第２２条の３において準用する場合',
        x: 28.2,
        y: 55.7,
        right: 153.9,
        size: 8.8,
      },
      {
        text: 'を含む。）において準用する場合を含む。）の規定に基づき，次のとおり永住許可を申請します。',
        x: 26.2,
        y: 59.1,
        right: 147.9,
        size: 8.8,
      },
      {
        text: 'Pursuant to the provisions of Paragraph 1 of Article 22 (including the cases where the same shall apply mutatis mutandis under Paragraph 4 of',
        x: 26.1,
        y: 63.2,
        right: 152,
        size: 7,
      },
      {
        text: 'Article 22-2 and including the cases where the same shall apply mutatis mutandis under Article 22-3) of the Immigration Control and Refugee',
        x: 26.1,
        y: 66.3,
        right: 150.5,
        size: 7,
      },
      { text: 'Recognition Act, I hereby apply for Permanent Resident.', x: 26.1, y: 69.5, right: 75.9, size: 7 },
    ],
    frames: [{ left: 21.2, top: 30.4, right: 186.1, bottom: 276.4 }],
  },
  {
    type: 'photo',
    box: { left: 154.6, top: 31.2, right: 184.8, bottom: 71.3 },
    photoSize: { width: 30, height: 40 },
    captions: [
      { text: '写 真', x: 165.5, y: 46.6, right: 174.5, typeface: 'gothic' },
      { text: 'Photo', x: 165.8, y: 54.6, right: 174.2, size: 9.6, typeface: 'gothic' },
      { text: '40mm×30mm', x: 159.9, y: 62.3, right: 180.1, size: 9.6, typeface: 'gothic' },
    ],
  },
];

const IDENTITY_ITEMS = [
  {
    type: 'textLine',
    fieldKey: 'nationality',
    ja: { text: '1 国 籍・地 域', x: 26.2, y: 75.5, right: 49.9 },
    en: { text: 'Nationality/Region', x: 31, y: 78.9, right: 49.4 },
    line: { left: 52.7, right: 97.2, y: 79.6 },
  },
  {
    type: 'date',
    fieldKey: 'birthDate',
    ja: { text: '2 生年月日', x: 102.2, y: 75.5, right: 119.7 },
    en: { text: 'Date of birth', x: 106.6, y: 78.9, right: 118.9 },
    line: { left: 123.8, right: 181.7, y: 79.6 },
    units: { yearX: 142.2, monthX: 160, dayX: 177.8, y: 75.5, englishY: 78.9 },
  },
  {
    type: 'textLine',
    fieldKey: 'familyName',
    ja: { text: '3 氏 名', x: 26.2, y: 83.4, right: 39.2 },
    en: { text: 'Name', x: 31, y: 86.8 },
    captions: [{ text: 'Family name', x: 53.2, y: 90.1, right: 64.7, size: 7 }],
    line: { left: 43.8, right: 100, y: 87.4 },
  },
  {
    type: 'textLine',
    fieldKey: 'givenName',
    getText: joinAnswers(['givenName', 'nameKanji']),
    en: { text: 'Given name', x: 106.5, y: 90.1, right: 117.3, size: 7 },
    line: { left: 100, right: 181.7, y: 87.4 },
  },
  {
    type: 'circledChoice',
    fieldKey: 'sex',
    ja: { text: '4 性 別', x: 26.2, y: 94.8, right: 39.2 },
    en: { text: 'Sex', x: 31, y: 98.3 },
    captions: [
      { text: '男 ・ 女', x: 44.5, y: 94.8, right: 56.8 },
      { text: 'Male/Female', x: 44.3, y: 98.3 },
    ],
    choices: [
      { value: 'male', x: 46.2, y: 93.6 },
      { value: 'female', x: 55.1, y: 93.6 },
    ],
  },
  {
    type: 'textLine',
    fieldKey: 'birthplace',
    ja: { text: '5 出生地', x: 66.7, y: 94.8, right: 80.8 },
    en: { text: 'Place of birth', x: 71, y: 98.2, right: 84.3 },
    line: { left: 88.3, right: 132.8, y: 98.8 },
  },
  {
    type: 'circledChoice',
    fieldKey: 'maritalStatus',
    ja: { text: '6 配偶者の有無', x: 137.8, y: 94.8, right: 161.9 },
    en: { text: 'Marital status', x: 142.1, y: 98.2, right: 155.6 },
    captions: [
      { text: '有 ・ 無', x: 166.5, y: 94.7, right: 179.1 },
      { text: 'Married / Single', x: 164.9, y: 98, right: 180.8 },
    ],
    choices: [
      { value: 'married', x: 168.2, y: 93.5 },
      { value: 'single', x: 177.4, y: 93.5 },
    ],
  },
];

const CONTACT_ITEMS = [
  {
    type: 'textLine',
    fieldKey: 'occupation',
    ja: { text: '7 職 業', x: 26.2, y: 102.8, right: 39.2 },
    en: { text: 'Occupation', x: 31, y: 106.2 },
    line: { left: 43.8, right: 75, y: 106.9 },
  },
  {
    type: 'textLine',
    fieldKey: 'homeCountryAddress',
    ja: { text: '8 本国における居住地', x: 80, y: 102.8, right: 113.2 },
    en: { text: 'Home town / city', x: 84.3, y: 106.2, right: 101.1 },
    line: { left: 115, right: 181.7, y: 106.9 },
  },
  {
    type: 'textLine',
    fieldKey: 'address',
    getText: getAddressText,
    ja: { text: '9 住居地', x: 26.2, y: 110.7, right: 40.3 },
    en: { text: 'Address in Japan', x: 31, y: 114, right: 48.6 },
    line: { left: 52.7, right: 181.7, y: 114.6 },
  },
  {
    type: 'textLine',
    ...selectLandlinePhone('phone', 'landlinePhone'),
    ja: { text: '電話番号', x: 31.1, y: 118.6, right: 44.6 },
    en: { text: 'Telephone No.', x: 31, y: 122.1, right: 45.9 },
    line: { left: 48.3, right: 101.7, y: 122.6 },
  },
  {
    type: 'textLine',
    ...selectMobilePhone('phone'),
    ja: { text: '携帯電話番号', x: 106.7, y: 118.6, right: 127 },
    en: { text: 'Cellular Phone No.', x: 106.6, y: 122.1, right: 125.6 },
    line: { left: 128.3, right: 181.7, y: 122.6 },
  },
];

const RESIDENCE_ITEMS = [
  {
    type: 'textLine',
    fieldKey: 'passportNumber',
    ja: { text: '10 旅券', x: 26.2, y: 126.2, right: 38.6 },
    en: { text: 'Passport', x: 31, y: 129.7 },
    captions: [
      { text: '(1)番 号', x: 40, y: 126.4, right: 52.7 },
      { text: 'Number', x: 44.3, y: 129.7 },
    ],
    line: { left: 57.2, right: 97.2, y: 130.3 },
  },
  {
    type: 'date',
    fieldKey: 'passportExpiry',
    ja: { text: '(2)有効期限', x: 97.8, y: 126.4, right: 115 },
    en: { text: 'Date of expiration', x: 102.1, y: 129.7, right: 120 },
    line: { left: 123.8, right: 181.7, y: 130.3 },
    units: { yearX: 142.2, monthX: 160, dayX: 177.8, y: 126.4, englishY: 129.7 },
  },
  {
    type: 'textLine',
    fieldKey: 'status',
    ja: { text: '11 現に有する在留資格', x: 26.2, y: 134.1, right: 61.4 },
    en: { text: 'Status of residence', x: 31, y: 137.4, right: 50.5 },
    line: { left: 61.6, right: 110.6, y: 138 },
  },
  {
    type: 'textLine',
    fieldKey: 'periodOfStay',
    ja: { text: '在留期間', x: 115.6, y: 134.1, right: 129.1 },
    en: { text: 'Period of stay', x: 115.5, y: 137.4, right: 129.4 },
    line: { left: 137.2, right: 181.7, y: 138 },
  },
  {
    type: 'date',
    fieldKey: 'stayExpiry',
    ja: { text: '在留期間の満了日', x: 31.1, y: 141.8, right: 58 },
    en: { text: 'Date of expiration', x: 31, y: 145.1, right: 48.8 },
    line: { left: 61.6, right: 119.4, y: 145.8 },
    units: { yearX: 80, monthX: 97.8, dayX: 115.6, y: 141.8, englishY: 145.1 },
  },
  {
    type: 'textLine',
    fieldKey: 'cardNumber',
    ja: { text: '12 在留カード番号', x: 26.2, y: 149.7, right: 54.1 },
    en: { text: 'Residence card number', x: 31, y: 153, right: 55.1 },
    line: { left: 61.6, right: 128.3, y: 153.6 },
  },
];

const REQUEST_ITEMS = [
  {
    type: 'circledChoice',
    fieldKey: 'hasCriminalRecord',
    ja: { text: '13 犯罪を理由とする処分を受けたことの有無', x: 26.2, y: 157.3, right: 88.5, size: 9.2 },
    en: { text: 'Criminal record (in Japan / overseas)', x: 133.2, y: 157.1, right: 170.6 },
    captions: [{ text: '（日本国外におけるものを含む。）', x: 89.4, y: 157.3, right: 130.5, size: 8.4 }],
    choices: [
      { value: 'yes', x: 32.8, y: 159.9, height: 4 },
      { value: 'no', x: 167.1, y: 159.9, height: 4 },
    ],
  },
  {
    type: 'textLine',
    fieldKey: 'criminalRecordDetails',
    ja: { text: '有 （具体的内容', x: 31.1, y: 161.1, right: 54.2 },
    en: { text: 'Yes (Detail:', x: 31, y: 164.4, right: 42.6 },
    line: { left: 57.2, right: 159.5, y: 165.1 },
    captions: [
      { text: '） ・ 無', x: 160, y: 161.1, right: 168.8 },
      { text: ') / No', x: 159.9, y: 164.4, right: 167.2 },
    ],
  },
  {
    type: 'textBox',
    fieldKey: 'reason',
    getText: getReasonText,
    ja: { text: '14 永住許可を申請する理由', x: 26.2, y: 168.8, right: 67.9 },
    en: { text: 'Reason for applying for Permanent Resident', x: 31, y: 171.9, right: 75.9 },
    rules: [
      { left: 79.4, right: 181.7, y: 172.5 },
      { left: 30.5, right: 181.7, y: 178.9 },
    ],
    box: { left: 79.4, top: 166.1, right: 181.7, bottom: 178.9 },
    ruledLineCount: 2,
  },
];

const FOOTNOTE_ITEM = {
  type: 'static',
  captions: [
    { text: '（注） 様式その２にも記入してください。', x: 26.2, y: 268.4, right: 76.1, size: 8.8 },
    { text: 'Note: Please fill in Form Part 2.', x: 77, y: 268.4, right: 108.5 },
    {
      text: '※ 3について，有効な旅券を所持する場合は，旅券の身分事項ページのとおりに記載してください。',
      x: 27,
      y: 271.7,
      right: 128.7,
      size: 7,
    },
    {
      text: 'Regarding item 3, if you possess your valid passport, please fill in your name as shown in the passport.',
      x: 31,
      y: 275.4,
      right: 122,
      size: 7,
    },
  ],
  rules: [{ left: 21.3, right: 186.3, y: 269.3 }],
};

/** @type {import('../types.js').Sheet} */
export const PERMANENT_APPLICANT_1 = {
  id: 'permanent-applicant-1',
  title: 'その1',
  blank: { id: 'isa-permanent-residence', pageNumber: 1 },
  captionStyles: { ja: { typeface: 'mincho', size: 9.6 }, en: { typeface: 'narrow', size: 7.8 } },
  items: [
    ...HEADER_ITEMS,
    ...IDENTITY_ITEMS,
    ...CONTACT_ITEMS,
    ...RESIDENCE_ITEMS,
    ...REQUEST_ITEMS,
    ...FORMER_IDENTITY_ITEMS,
    ...PERSONAL_HISTORY_ITEMS,
    FOOTNOTE_ITEM,
  ],
};
