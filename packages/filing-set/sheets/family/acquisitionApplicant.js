import { getReasonText, hasAnswer, joinAnswers, selectLandlinePhone, selectMobilePhone } from '../answerTexts.js';
import { getAddressText } from '../engineer/applicant1.js';
import { ACQUISITION_CLOSING_ITEMS, ACQUISITION_FAMILY_ITEMS } from './acquisitionFamilyItems.js';
import { compactItems } from './compactItems.js';
import { PASSPORT_NUMBER_SOURCE } from './familySources.js';

const HEADER_ITEMS = [
  {
    type: 'static',
    captions: [
      { text: '別記第三十六号様式', x: 28.4, y: 12.3, right: 55.9, size: 8.6, typeface: 'gothic' },
      { text: '（第二十四条関係）', x: 55.9, y: 12.3, right: 80.3, size: 8.6, typeface: 'gothic' },
    ],
    frames: [{ left: 27.9, top: 16.3, right: 178.1, bottom: 287.3 }],
  },
  {
    type: 'static',
    ja: { text: '日本国政府法務省', x: 142.4, y: 12.1, right: 162.7, size: 7.2 },
    en: { text: 'Ministry of Justice, Government of Japan', x: 142.4, y: 15.5, right: 176.4 },
  },
  {
    type: 'static',
    ja: { text: '在 留 資 格 取 得 許 可 申 請 書', x: 71.8, y: 21.8, right: 134.6, size: 10.1 },
    en: {
      text: 'APPLICATION FOR PERMISSION TO ACQUIRE STATUS OF RESIDENCE',
      x: 60.7,
      y: 25.4,
      right: 145.6,
      size: 8.6,
    },
  },
  {
    type: 'static',
    ja: { text: '法 務 大 臣 殿', x: 32.5, y: 29, right: 63.6 },
    en: { text: 'To the Minister of Justice', x: 36.9, y: 32, right: 60.1, size: 7.2 },
  },
  {
    type: 'static',
    captions: [
      {
        text: '出入国管理及び難民認定法第２２条の２第２項（第２２条の３において準用する場合を含む。）の規定に基づ',
        x: 34.1,
        y: 35.8,
        right: 146.5,
        size: 7.2,
      },
      { text: 'き，次のとおり在留資格の取得を申請します。', x: 32.4, y: 38.7, right: 80.2, size: 7.2 },
      {
        text: 'Pursuant to the provisions of Paragraph 2 of Article 22-2 (including cases where the same shall apply mutatis mutandis under Article 22-3) of the Immigration',
        x: 32.3,
        y: 41.2,
        right: 148.6,
        size: 5.8,
      },
      {
        text: 'Control and Refugee Recognition Act, I hereby apply for permission to acquire status of residence.',
        x: 32.3,
        y: 43.8,
        right: 105.7,
        size: 5.8,
      },
    ],
  },
  // An infant needs no photo. The box is also smaller than 30 x 40 mm, so a printed photo would cover item 2.
  {
    type: 'static',
    frames: [{ left: 151.4, top: 19.6, right: 176.6, bottom: 54.6 }],
    captions: [
      { text: '写 真', x: 160.5, y: 33.4, right: 167.9, typeface: 'gothic' },
      { text: 'Photo', x: 160.7, y: 40, right: 167.7, size: 7.9, typeface: 'gothic' },
      { text: '40mm×30mm', x: 155.9, y: 46.4, right: 172.6, size: 7.9, typeface: 'gothic' },
    ],
  },
];

const IDENTITY_ITEMS = [
  {
    type: 'textLine',
    fieldKey: 'nationality',
    ja: { text: '1 国 籍・地 域', x: 28.4, y: 47.8, right: 48 },
    en: { text: 'Nationality/Region', x: 32.4, y: 50.7, right: 47.7 },
    line: { left: 52, right: 80.2, y: 51.3 },
  },
  {
    type: 'date',
    fieldKey: 'birthDate',
    ja: { text: '2 生年月日', x: 80.7, y: 47.8, right: 95.2 },
    en: { text: 'Date of birth', x: 84.7, y: 50.7, right: 94.9 },
    line: { left: 96.3, right: 150, y: 51.3 },
    units: { yearX: 112.9, monthX: 129, dayX: 146.5, y: 47.8, englishY: 50.7 },
  },
  {
    type: 'textLine',
    fieldKey: 'familyName',
    ja: { text: '3 氏 名', x: 28.4, y: 54.4, right: 39.2 },
    en: { text: 'Name', x: 32.4, y: 57.2 },
    captions: [{ text: 'Family name', x: 56.5, y: 59.9, right: 66.1, size: 5.8 }],
    line: { left: 44, right: 98, y: 57.8 },
  },
  {
    type: 'textLine',
    fieldKey: 'givenName',
    getText: joinAnswers(['givenName', 'nameKanji'], '　'),
    en: { text: 'Given name', x: 104.7, y: 59.9, right: 113.8, size: 5.8 },
    line: { left: 98, right: 150, y: 57.8 },
  },
  {
    type: 'circledChoice',
    fieldKey: 'sex',
    ja: { text: '4 性 別', x: 28.4, y: 63.6, right: 39.2 },
    en: { text: 'Sex', x: 32.4, y: 66.5 },
    captions: [
      { text: '男 ・ 女', x: 44.7, y: 63.6, right: 55.6 },
      { text: 'Male / Female', x: 44.4, y: 66.5, right: 56.4 },
    ],
    choices: [
      { value: 'male', x: 46.1, y: 62.6 },
      { value: 'female', x: 54.2, y: 62.6 },
    ],
  },
  {
    type: 'textLine',
    fieldKey: 'birthplace',
    ja: { text: '5 出生地', x: 64.6, y: 63.6, right: 76.3 },
    en: { text: 'Place of birth', x: 68.6, y: 66.5, right: 79.6 },
    line: { left: 84.2, right: 128.5, y: 67.1 },
  },
  {
    type: 'circledChoice',
    fieldKey: 'maritalStatus',
    ja: { text: '6 配偶者の有無', x: 133, y: 63.6, right: 152.9 },
    en: { text: 'Marital status', x: 138.3, y: 66.5, right: 149.5 },
    captions: [
      { text: '有 ・ 無', x: 162.8, y: 63.6, right: 173.6 },
      { text: 'Married / Single', x: 162.5, y: 66.5, right: 175.7 },
    ],
    choices: [
      { value: 'married', x: 164.2, y: 62.6 },
      { value: 'single', x: 172.2, y: 62.6 },
    ],
  },
  {
    type: 'textLine',
    fieldKey: 'occupation',
    ja: { text: '7 職 業', x: 28.4, y: 70.1, right: 39.2 },
    en: { text: 'Occupation', x: 32.4, y: 73 },
    line: { left: 44, right: 80.2, y: 73.6 },
  },
  {
    type: 'textLine',
    fieldKey: 'homeCountryAddress',
    ja: { text: '8 本国における居住地', x: 84.8, y: 70.1, right: 112.2 },
    en: { text: 'Home town / city', x: 88.7, y: 73, right: 102.5 },
    line: { left: 112.4, right: 174.1, y: 73.6 },
  },
  {
    type: 'textLine',
    fieldKey: 'address',
    getText: getAddressText,
    ja: { text: '9 住居地', x: 28.4, y: 76.7, right: 40.1 },
    en: { text: 'Address in Japan', x: 32.4, y: 79.5, right: 47 },
    line: { left: 52, right: 174.1, y: 80.1 },
  },
  {
    type: 'textLine',
    ...selectLandlinePhone('phone', 'landlinePhone'),
    ja: { text: '電話番号', x: 32.5, y: 83.2, right: 43.6 },
    en: { text: 'Telephone No.', x: 32.4, y: 86, right: 44.8 },
    line: { left: 48, right: 96.3, y: 86.6 },
  },
  {
    type: 'textLine',
    ...selectMobilePhone('phone'),
    ja: { text: '携帯電話番号', x: 100.8, y: 83.2, right: 117.6 },
    en: { text: 'Cellular phone No.', x: 100.8, y: 86, right: 116.4 },
    line: { left: 120.4, right: 174.1, y: 86.6 },
  },
  {
    type: 'textLine',
    ...PASSPORT_NUMBER_SOURCE,
    ja: { text: '10 旅券', x: 28.4, y: 89.5, right: 38.7 },
    en: { text: 'Passport', x: 32.4, y: 92.5 },
    captions: [
      { text: '(1)番 号', x: 40.5, y: 89.7, right: 51.1 },
      { text: 'Number', x: 44.4, y: 92.5 },
    ],
    line: { left: 56, right: 96.3, y: 93.1 },
  },
  {
    type: 'date',
    fieldKey: 'passportExpiry',
    ja: { text: '(2)有効期限', x: 100.8, y: 89.7, right: 115.1 },
    en: { text: 'Date of expiration', x: 104.8, y: 92.5, right: 119.5 },
    line: { left: 120.4, right: 174.1, y: 93.1 },
    units: { yearX: 138.4, monthX: 154.5, dayX: 170.6, y: 89.7, englishY: 92.5 },
  },
];

const REQUEST_ITEMS = [
  {
    type: 'checkBoxes',
    getValue: () => 'birth',
    ja: { text: '11 在留資格取得の事由', x: 28.4, y: 96.1, right: 58.1 },
    en: { text: 'Cause of application', x: 32.4, y: 99, right: 49.5 },
    captions: [{ text: ')', x: 162.6, y: 96.1, size: 7.9 }],
    choices: [
      { value: 'birth', ja: { text: '□ 出生', x: 64.9, y: 96.1, right: 74.3 }, en: { text: 'Birth', x: 68.6, y: 99 } },
      {
        ja: { text: '□ 国籍離脱・喪失', x: 80.9, y: 96.1, right: 102.9 },
        en: { text: 'Loss of Japanese nationality', x: 84.7, y: 99, right: 108.5 },
      },
      { ja: { text: '□ その他（', x: 113.1, y: 96.1, right: 126.4 }, en: { text: 'Others', x: 116.8, y: 99 } },
    ],
  },
  {
    type: 'textLine',
    fieldKey: 'reason',
    getText: getReasonText,
    ja: { text: '12 在留の理由', x: 28.4, y: 102.7, right: 46.9 },
    en: { text: 'Purpose of stay', x: 32.4, y: 105.6, right: 45.5 },
    line: { left: 48, right: 174.1, y: 106.2 },
  },
  {
    type: 'checkBoxes',
    fieldKey: 'desiredStatus',
    ja: { text: '13 希望する在留資格', x: 28.4, y: 109.3, right: 54.7 },
    en: { text: 'Desired status of residence', x: 32.4, y: 112.8, right: 55.2 },
    captions: [
      {
        text: 'Spouse or Child of Permanent Resident Spouse or Child of Japanese National',
        x: 60.5,
        y: 112.6,
        right: 120.8,
        size: 5.8,
      },
    ],
    choices: [
      { value: 'spouseOfPermanentResident', ja: { text: '□ 永住者の配偶者等', x: 56.8, y: 109.3, right: 82.8 } },
      { ja: { text: '□ 日本人の配偶者等', x: 89, y: 109.3, right: 115 } },
      {
        value: 'longTermResident',
        ja: { text: '□ 定住者', x: 121.2, y: 109.3, right: 133.3 },
        en: { text: 'Long Term Resident', x: 124.8, y: 112.6, right: 140, size: 5.8 },
      },
      {
        value: 'dependent',
        ja: { text: '□ 家族滞在', x: 56.8, y: 117.3, right: 71.8 },
        en: { text: 'Dependent', x: 60.5, y: 121.2 },
      },
      {
        value: 'designatedActivities',
        ja: { text: '□ その他（', x: 76.9, y: 117.3, right: 90.2 },
        en: { text: 'Others', x: 80.6, y: 121.2 },
      },
    ],
  },
  {
    type: 'textBox',
    fieldKey: 'desiredStatus',
    isPrinted: hasAnswer('desiredStatus', 'designatedActivities'),
    captions: [{ text: '）', x: 116.8, y: 117.1, size: 6.5 }],
    box: { left: 90.5, top: 114.2, right: 116.5, bottom: 118.4 },
  },
  {
    type: 'textLine',
    fieldKey: 'desiredPeriod',
    align: 'center',
    ja: { text: '在留期間', x: 142.5, y: 109.3, right: 153.6 },
    en: { text: 'Period of stay', x: 142.4, y: 112.8, right: 153.9 },
    line: { left: 154, right: 174.1, y: 114.1 },
  },
  {
    type: 'circledChoice',
    fieldKey: 'hasCriminalRecord',
    ja: { text: '14 犯罪を理由とする処分を受けたことの有無', x: 28.4, y: 125.1, right: 81.7 },
    en: { text: 'Criminal record (in Japan / overseas)', x: 120.9, y: 124.9, right: 151.8 },
    captions: [{ text: '（日本国外におけるものを含む。）', x: 82.6, y: 125.1, right: 117.9, size: 7.2 }],
    choices: [
      { value: 'yes', x: 37.9, y: 127.9 },
      { value: 'no', x: 168.2, y: 127.9 },
    ],
  },
  {
    type: 'textLine',
    fieldKey: 'criminalRecordDetails',
    ja: { text: '有 （具体的内容', x: 36.5, y: 128.9, right: 55.9 },
    en: { text: 'Yes ( Detail:', x: 36.4, y: 132.5, right: 47.4 },
    captions: [
      { text: '） ・ 無', x: 159.5, y: 128.9, right: 169.6 },
      { text: ') / No', x: 159.6, y: 132.5, right: 169.7 },
    ],
    line: { left: 60.1, right: 158, y: 133.5 },
  },
];

/** @type {import('../types.js').Sheet} */
export const ACQUISITION_APPLICANT = {
  id: 'acquisition-applicant',
  title: '在留資格取得許可申請書',
  blank: { id: 'isa-acquisition-of-status', pageNumber: 1 },
  captionStyles: { ja: { typeface: 'mincho', size: 7.9 }, en: { typeface: 'narrow', size: 6.5 } },
  answerSize: 9,
  items: compactItems([
    ...HEADER_ITEMS,
    ...IDENTITY_ITEMS,
    ...REQUEST_ITEMS,
    ...ACQUISITION_FAMILY_ITEMS,
    ...ACQUISITION_CLOSING_ITEMS,
  ]),
};
