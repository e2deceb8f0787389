import { getQualifyingEvent } from '@sorotta/domain/procedures/spouse/personalStatuses.js';
import { LIVING_COST_ITEMS } from './livingCostItems.js';
import { PERSONAL_STATUS_ITEMS } from './personalStatusItems.js';

function selectQualifyingRegistration(keySuffix) {
  return { fieldKey: keySuffix, getKeyPrefix: (resolvedCase) => getQualifyingEvent(resolvedCase) ?? '' };
}

const HEADER_ITEM = {
  type: 'static',
  captions: [
    { text: '申請人等作成用 ２', x: 20.1, y: 21.6, right: 39.3, typeface: 'gothic' },
    {
      text: 'Ｔ （「日本人の配偶者等」・「永住者の配偶者等」・「定住者」）',
      x: 44.2,
      y: 21.6,
      right: 105.3,
      typeface: 'gothic',
    },
    { text: '在留期間更新・在留資格変更用', x: 143.3, y: 21.5, right: 173, size: 6.2 },
    { text: 'For applicant, part 2 T', x: 20, y: 24.3, right: 36.4 },
    {
      text: '（"Spouse or Child of Japanese National" / "Spouse or Child of Permanent Resident" / "Long Term Resident")',
      x: 36.8,
      y: 24.3,
      right: 105.4,
      size: 4.9,
    },
    { text: 'For extension or change of status', x: 147.7, y: 24.3, right: 171.7 },
  ],
  frames: [{ left: 19.6, top: 24.9, right: 186.9, bottom: 276.8 }],
  rules: [{ left: 19.7, right: 187, y: 260.2 }],
};

const REGISTRATION_ITEMS = [
  {
    type: 'static',
    ja: {
      text: '18 配偶者については婚姻，子については出生又は縁組の届出先及び届出年月日',
      x: 20.1,
      y: 114.5,
      right: 104,
    },
    en: {
      text: 'For a spouse, the place and date of notification of marriage, and for a child, the place and date of notification of birth or adoption.',
      x: 24.4,
      y: 116.9,
      right: 116.7,
    },
  },
  {
    type: 'textLine',
    ...selectQualifyingRegistration('JapanOffice'),
    ja: { text: '(1)日本国届出先', x: 24.5, y: 121.1, right: 41.6 },
    en: { text: 'Japanese authorities', x: 28.8, y: 123.5, right: 43.7 },
    line: { left: 50.4, right: 107.7, y: 124 },
  },
  {
    type: 'date',
    ...selectQualifyingRegistration('JapanDate'),
    ja: { text: '届出年月日', x: 108.1, y: 121.1, right: 120.2 },
    en: { text: 'Date of registration', x: 108, y: 123.5, right: 121.8 },
    line: { left: 129.6, right: 182.5, y: 124 },
    units: { yearX: 146.2, monthX: 163.8, dayX: 179.2, y: 120.9, englishY: 123.3 },
  },
  {
    type: 'textLine',
    ...selectQualifyingRegistration('ForeignOffice'),
    ja: { text: '(2)本国等届出先', x: 24.5, y: 128.7, right: 41.6 },
    en: { text: 'Foreign authorities', x: 28.8, y: 131.1, right: 42.3 },
    line: { left: 50.4, right: 107.7, y: 131.6 },
  },
  {
    type: 'date',
    ...selectQualifyingRegistration('ForeignDate'),
    ja: { text: '届出年月日', x: 108.1, y: 128.7, right: 120.2 },
    en: { text: 'Date of registration', x: 108, y: 131.1, right: 121.8 },
    line: { left: 129.6, right: 182.5, y: 131.6 },
    units: { yearX: 146.2, monthX: 163.8, dayX: 179.2, y: 128.5, englishY: 130.9 },
  },
];

const WORKPLACE_ITEMS = [
  {
    type: 'static',
    ja: { text: '19 申請人の勤務先等', x: 20.1, y: 135.6, right: 43.3 },
    en: {
      text: 'Place of employment or organization to which the applicant is to belong',
      x: 46.4,
      y: 135.4,
      right: 97.6,
    },
    captions: [
      { text: '※日本における勤務予定先を記載すること。', x: 24.4, y: 137.9, right: 56.4, size: 4.9 },
      { text: 'Fill in the name of the intended place of work in Japan.', x: 26.3, y: 140, right: 60.7, size: 4.9 },
      {
        text: '※（２）については，主たる勤務場所の所在地及び電話番号を記載すること。',
        x: 24.4,
        y: 143,
        right: 79.1,
        size: 4.9,
      },
      {
        text: 'For sub-items (2) , give the address and telephone number of your principal place of employment.',
        x: 26.3,
        y: 145.1,
        right: 87.9,
        size: 4.9,
      },
    ],
  },
  {
    type: 'textLine',
    fieldKey: 'employerName',
    ja: { text: '(1)名称', x: 24.5, y: 150.8, right: 32 },
    en: { text: 'Name', x: 28.8, y: 153.2 },
    line: { left: 37.2, right: 90, y: 153.7 },
  },
  {
    type: 'textLine',
    fieldKey: 'employerBranch',
    ja: { text: '支店・事業所名', x: 94.9, y: 150.8, right: 110.6 },
    en: { text: 'Name of branch', x: 94.8, y: 153.2, right: 106.4 },
    line: { left: 116.4, right: 182.5, y: 153.7 },
  },
  {
    type: 'textLine',
    fieldKey: 'employerAddress',
    ja: { text: '(2)所在地', x: 24.5, y: 158.4, right: 34.4 },
    en: { text: 'Address', x: 28.8, y: 160.8 },
    line: { left: 41.6, right: 120.9, y: 161.4 },
  },
  {
    type: 'textLine',
    fieldKey: 'employerPhone',
    ja: { text: '電話番号', x: 121.3, y: 158.4, right: 131 },
    en: { text: 'Telephone No.', x: 121.2, y: 160.8, right: 131.9 },
    line: { left: 138.4, right: 182.5, y: 161.4 },
  },
  {
    type: 'textLine',
    fieldKey: 'annualIncome',
    align: 'right',
    ja: { text: '(3)年 収', x: 24.5, y: 166, right: 33.6 },
    en: { text: 'Annual income', x: 28.8, y: 168.4, right: 39.5 },
    line: { left: 46, right: 72.4, y: 169 },
    captions: [
      { text: '円', x: 73.5, y: 166 },
      { text: 'Yen', x: 72.8, y: 168.4 },
    ],
  },
];

/** @type {import('../types.js').Sheet} */
export const SHEET_T_APPLICANT_2 = {
  id: 'extension-t-applicant-2',
  title: '申請人等作成用2',
  blank: { id: 'isa-extension-t-spouse', pageNumber: 3 },
  captionStyles: { ja: { typeface: 'mincho', size: 6.8 }, en: { typeface: 'narrow', size: 5.6 } },
  answerSize: 9,
  items: [HEADER_ITEM, ...PERSONAL_STATUS_ITEMS, ...REGISTRATION_ITEMS, ...WORKPLACE_ITEMS, ...LIVING_COST_ITEMS],
};
