import { joinAnswers } from '../answerTexts.js';
import { getAddressText } from '../engineer/applicant1.js';
import { COE_HISTORY_ITEMS, COE_TRAVEL_ITEMS } from './coeEntryItems.js';
import { COE_PURPOSE_ITEM } from './coePurposeItem.js';
import { COE_RELATIVES_ITEMS } from './coeRelativesItems.js';
import { compactItems } from './compactItems.js';
import { PASSPORT_NUMBER_SOURCE, SPONSOR_CONTACT } from './familySources.js';

const HEADER_ITEMS = [
  {
    type: 'static',
    captions: [
      { text: '別記第六号の三様式', x: 16, y: 7, right: 42.3, size: 8.3, typeface: 'gothic' },
      { text: '（第六条の二関係）', x: 42.3, y: 7, right: 65.6, size: 8.3, typeface: 'gothic' },
    ],
    frames: [{ left: 15.5, top: 13.4, right: 194.2, bottom: 278.4 }],
  },
  {
    type: 'static',
    ja: { text: '申請人等作成用 １', x: 20.2, y: 9.9, right: 41.5, typeface: 'gothic' },
    en: { text: 'For applicant, part 1', x: 22.1, y: 12.7, right: 38.3 },
  },
  {
    type: 'static',
    ja: { text: '日本国政府法務省', x: 145.9, y: 9.8, right: 163.5, size: 6.2 },
    en: { text: 'Ministry of Justice, Government of Japan', x: 145.8, y: 12.7, right: 178.6 },
  },
  {
    type: 'static',
    ja: { text: '在 留 資 格 認 定 証 明 書 交 付 申 請 書', x: 66.7, y: 19.7, right: 143.3, size: 9.6 },
    en: { text: 'APPLICATION FOR CERTIFICATE OF ELIGIBILITY', x: 76.8, y: 23, right: 133.2, size: 8.3 },
  },
  {
    type: 'static',
    ja: { text: '法 務 大 臣 殿', x: 20.2, y: 29.3, right: 52.8 },
    en: { text: 'To the Minister of Justice', x: 25.7, y: 32.4, right: 48, size: 7 },
  },
  {
    type: 'static',
    captions: [
      {
        text: '出入国管理及び難民認定法第７条の２の規定に基づき，次のとおり同法第７条第１項第２号に',
        x: 26.2,
        y: 38.7,
        right: 129.2,
      },
      { text: '掲げる条件に適合している旨の証明書の交付を申請します。', x: 24.4, y: 41.7, right: 91.6 },
      {
        text: 'Pursuant to the provisions of Article 7-2 of the Immigration Control and Refugee Recognition Act, I hereby apply for',
        x: 24.3,
        y: 44.8,
        right: 126.3,
        size: 7,
      },
      {
        text: 'the certificate showing eligibility for the conditions provided for in 7, Paragraph 1, Item 2 of the said Act.',
        x: 24.3,
        y: 47.9,
        right: 115.4,
        size: 7,
      },
    ],
  },
  {
    type: 'photo',
    box: { left: 161.1, top: 14.3, right: 191.9, bottom: 54.4 },
    photoSize: { width: 30, height: 40 },
    captions: [
      { text: '写 真', x: 173.2, y: 30.9, right: 180.3, typeface: 'gothic' },
      { text: 'Photo', x: 173.4, y: 37.2, right: 180.1, size: 7.6, typeface: 'gothic' },
      { text: '40mm×30mm', x: 168.8, y: 43.5, right: 184.8, size: 7.6, typeface: 'gothic' },
    ],
  },
];

const IDENTITY_ITEMS = [
  {
    type: 'textLine',
    fieldKey: 'nationality',
    ja: { text: '1 国 籍・地 域', x: 16, y: 57.4, right: 34.7 },
    en: { text: 'Nationality/Region', x: 20.1, y: 60, right: 34.8 },
    line: { left: 40.6, right: 103.5, y: 60.6 },
  },
  {
    type: 'date',
    fieldKey: 'birthDate',
    size: 8,
    ja: { text: '2 生年月日', x: 112.4, y: 57.4, right: 126.2 },
    en: { text: 'Date of birth', x: 116.5, y: 60, right: 126.4 },
    line: { left: 132.8, right: 190.2, y: 60.6 },
    units: { yearX: 152.6, monthX: 168.9, dayX: 185, y: 57.2, englishY: 59.8 },
  },
  {
    type: 'textLine',
    fieldKey: 'familyName',
    ja: { text: '3 氏 名', x: 16, y: 63.5, right: 26.2 },
    en: { text: 'Name', x: 20.1, y: 66.3 },
    captions: [{ text: 'Family name', x: 45.3, y: 68.9, right: 54.3, size: 5.5 }],
    line: { left: 40.6, right: 94.5, y: 66.8 },
  },
  {
    type: 'textLine',
    fieldKey: 'givenName',
    getText: joinAnswers(['givenName', 'nameKanji'], '　'),
    en: { text: 'Given name', x: 95.5, y: 68.9, right: 104.1, size: 5.5 },
    line: { left: 94.5, right: 190.2, y: 66.8 },
  },
  {
    type: 'circledChoice',
    fieldKey: 'sex',
    ja: { text: '4 性 別', x: 16, y: 71.9, right: 26.2 },
    en: { text: 'Sex', x: 20.1, y: 74.6 },
    captions: [
      { text: '男', x: 35.3, y: 71.8 },
      { text: '・', x: 42.2, y: 71.9 },
      { text: '女', x: 47.8, y: 71.8 },
      { text: 'Male', x: 34.6, y: 74.5 },
      { text: '/', x: 42.6, y: 74.6 },
      { text: 'Female', x: 46.1, y: 74.5 },
    ],
    choices: [
      { value: 'male', x: 36.6, y: 70.8 },
      { value: 'female', x: 49.2, y: 70.8 },
    ],
  },
  {
    type: 'textLine',
    fieldKey: 'birthplace',
    ja: { text: '5 出生地', x: 57.9, y: 71.9, right: 69 },
    en: { text: 'Place of birth', x: 62, y: 74.6, right: 72.5 },
    line: { left: 78.4, right: 137.1, y: 75.2 },
  },
  {
    type: 'circledChoice',
    fieldKey: 'maritalStatus',
    ja: { text: '6 配偶者の有無', x: 137.5, y: 71.9, right: 156.5 },
    en: { text: 'Marital status', x: 141.6, y: 74.6, right: 152.4 },
    captions: [
      { text: '有', x: 168.9, y: 71.8 },
      { text: '・', x: 175.6, y: 71.9 },
      { text: '無', x: 180.9, y: 71.8 },
      { text: 'Married', x: 167.1, y: 74.5 },
      { text: '/', x: 176, y: 74.6 },
      { text: 'Single', x: 179.8, y: 74.5 },
    ],
    choices: [
      { value: 'married', x: 170.2, y: 70.8 },
      { value: 'single', x: 182.3, y: 70.8 },
    ],
  },
  {
    type: 'textLine',
    fieldKey: 'occupation',
    ja: { text: '7 職 業', x: 16, y: 78.1, right: 26.2 },
    en: { text: 'Occupation', x: 20.1, y: 80.6 },
    line: { left: 32.3, right: 74.2, y: 81 },
  },
  {
    type: 'textLine',
    fieldKey: 'homeCountryAddress',
    ja: { text: '8 本国における居住地', x: 78.9, y: 78.1, right: 105.1 },
    en: { text: 'Home town/city', x: 83, y: 80.6, right: 95.4 },
    line: { left: 111.9, right: 190.2, y: 81 },
  },
  {
    type: 'textLine',
    fieldKey: 'sponsor.address',
    getText: (answers) => getAddressText(answers.createScopedReader('sponsor.')),
    ja: { text: '9 日本における連絡先', x: 16, y: 83.9, right: 42.2 },
    en: { text: 'Address in Japan', x: 20.1, y: 86.5, right: 34.1 },
    line: { left: 49, right: 190.2, y: 87.1 },
  },
  {
    type: 'textLine',
    ...SPONSOR_CONTACT.landline,
    ja: { text: '電話番号', x: 20.2, y: 90.1, right: 30.9 },
    en: { text: 'Telephone No.', x: 20.1, y: 92.8, right: 32 },
    line: { left: 49, right: 99.4, y: 93.4 },
  },
  {
    type: 'textLine',
    ...SPONSOR_CONTACT.mobile,
    ja: { text: '携帯電話番号', x: 108.2, y: 90.1, right: 124.2 },
    en: { text: 'Cellular phone No.', x: 108.1, y: 92.8, right: 123.1 },
    line: { left: 132.8, right: 186.2, y: 93.4 },
  },
  {
    type: 'textLine',
    ...PASSPORT_NUMBER_SOURCE,
    ja: { text: '10 旅券', x: 16, y: 96.4, right: 25.8 },
    en: { text: 'Passport', x: 21.1, y: 99.1 },
    captions: [
      { text: '(1)番 号', x: 37, y: 96.4, right: 47 },
      { text: 'Number', x: 41.1, y: 99.1 },
    ],
    line: { left: 49, right: 99.4, y: 99.7 },
  },
  {
    type: 'date',
    fieldKey: 'passportExpiry',
    ja: { text: '(2)有効期限', x: 108.2, y: 96.4, right: 121.8 },
    en: { text: 'Date of expiration', x: 112.3, y: 99.1, right: 126.5 },
    line: { left: 132.8, right: 186.2, y: 99.7 },
    units: { yearX: 152.6, monthX: 168.9, dayX: 182.6, y: 96.2, englishY: 98.9 },
  },
];

/**
 * The first sheet is the same statutory page for every status, so it is measured from the engineer's file.
 *
 * @type {import('../types.js').Sheet}
 */
export const COE_APPLICANT_1 = {
  id: 'coe-applicant-1',
  title: '申請人等作成用1',
  blank: { id: 'isa-coe-n-engineer', pageNumber: 1 },
  captionStyles: { ja: { typeface: 'mincho', size: 7.6 }, en: { typeface: 'narrow', size: 6.2 } },
  answerSize: 9,
  items: compactItems([
    ...HEADER_ITEMS,
    ...IDENTITY_ITEMS,
    COE_PURPOSE_ITEM,
    ...COE_TRAVEL_ITEMS,
    ...COE_HISTORY_ITEMS,
    ...COE_RELATIVES_ITEMS,
    {
      type: 'static',
      ja: { text: '（注） 裏面参照の上，申請に必要な書類を作成して下さい。', x: 16, y: 280.8, right: 70.3, size: 6.2 },
      en: {
        text: 'Note : Please fill in forms required for application. (See notes on reverse side.)',
        x: 15.9,
        y: 283.7,
        right: 78.6,
      },
    },
    {
      type: 'static',
      ja: {
        text: '（注） 申請書に事実に反する記載をしたことが判明した場合には，不利益な扱いを受けることがあります。',
        x: 16,
        y: 286.5,
        right: 110.6,
        size: 6.2,
      },
      en: {
        text: 'Note : In case of to be found that you have misrepresented the facts in an application, you will be unfavorably treated in the process.',
        x: 16.4,
        y: 289.3,
        right: 123,
      },
    },
  ]),
};
