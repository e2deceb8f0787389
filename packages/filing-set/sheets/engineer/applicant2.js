import { selectDatePart } from '../answerTexts.js';
import { transformItems } from '../transformItems.js';
import { EDUCATION_ITEMS, UNIVERSITY_MAJOR_ITEMS, VOCATIONAL_MAJOR_ITEMS } from './educationItems.js';
import { AGENT_ITEMS, REPRESENTATIVE_ITEMS, SIGNATURE_ITEMS } from './signatureItems.js';

const APPLICANT_2_HEADER_ITEMS = [
  {
    type: 'static',
    captions: [
      { text: '申請人等作成用 ２', x: 19.1, y: 7.4, right: 41.8, size: 8, typeface: 'gothic' },
      {
        text: 'N （「高度専門職（１号イ・ロ）」・「高度専門職（２号）」 （変更申請の場合のみ）・「研究」・「技術・人文知識・国際業務」・',
        x: 47.4,
        y: 7.4,
        right: 185.8,
        size: 8,
        typeface: 'gothic',
      },
      {
        text: '「介護」・「技能」・「特定活動（研究活動等）,（本邦大学卒業者）」）',
        x: 19.1,
        y: 11.2,
        right: 95.1,
        size: 8,
        typeface: 'gothic',
      },
      {
        text: 'For applicant, part 2 N ("Highly Skilled Professional(i)(a/b)" / "Highly Skilled Professional(ii)"（only in cases of change of status） /',
        x: 19.1,
        y: 14.6,
        right: 151.6,
      },
      {
        text: '"Researcher" / "Engineer / Specialist in Humanities / International Services" / "Nursing Care" / "Skilled Labor"/',
        x: 19.1,
        y: 17.9,
        right: 133.8,
      },
      {
        text: '"Designated Activities(Researcher or IT engineer of a designated organization), (Graduate from a university in Japan)")',
        x: 19.1,
        y: 21.1,
        right: 141.7,
      },
    ],
  },
  {
    type: 'static',
    ja: { text: '在留期間更新・在留資格変更用', x: 152.1, y: 17.8, right: 185.8, size: 7.1, typeface: 'gothic' },
    en: { text: 'For extension or change of status', x: 152.1, y: 21.3, right: 186.7 },
  },
  { type: 'static', frames: [{ left: 18.6, top: 22, right: 188.2, bottom: 288.7 }] },
];

const WORKPLACE_ITEMS = [
  {
    type: 'static',
    ja: { text: '17 勤務先', x: 19.2, y: 26.1, right: 35.4 },
    en: { text: 'Place of employment', x: 24.9, y: 29.8, right: 46.7 },
    captions: [
      {
        text: '※ (2)及び(3)については，主たる勤務場所の所在地及び電話番号を記載すること。',
        x: 55.7,
        y: 25.9,
        right: 154.1,
        size: 8,
      },
      {
        text: 'For sub-items (2) and (3), give the address and telephone number of your principal place of employment.',
        x: 60.2,
        y: 29.8,
        right: 168.4,
      },
    ],
  },
  {
    type: 'textLine',
    fieldKey: 'employerName',
    ja: { text: '(1)名称', x: 23.8, y: 34, right: 34.6 },
    en: { text: 'Name', x: 28.2, y: 37.5 },
    line: { left: 41.4, right: 91.8, y: 38.3 },
  },
  {
    type: 'textLine',
    fieldKey: 'employerBranch',
    ja: { text: '支店・事業所名', x: 96.9, y: 33.8, right: 118.4, size: 9.4 },
    en: { text: 'Name of branch', x: 96.8, y: 37.5, right: 113.4 },
    line: { left: 119.2, right: 183.6, y: 38.3 },
  },
  {
    type: 'textLine',
    fieldKey: 'employerAddress',
    ja: { text: '(2)所在地', x: 23.8, y: 41.5, right: 38.1 },
    en: { text: 'Address', x: 28.2, y: 45 },
    line: { left: 41.4, right: 105.5, y: 45.8 },
  },
  {
    type: 'textLine',
    fieldKey: 'employerPhone',
    ja: { text: '(3)電話番号', x: 110.7, y: 41.5, right: 128.4 },
    en: { text: 'Telephone No.', x: 115.1, y: 45, right: 130.5 },
    line: { left: 132.9, right: 183.6, y: 45.8 },
  },
];

const IT_QUALIFICATION_ITEMS = [
  {
    type: 'circledChoice',
    fieldKey: 'hasItQualification',
    ja: {
      text: '20 情報処理技術者資格又は試験合格の有無 （情報処理業務従事者のみ記入）',
      x: 19.2,
      y: 143.6,
      right: 136.7,
    },
    en: {
      text: 'Does the applicant have any qualifications for information processing or has he / she passed the certifying examination?',
      x: 25.3,
      y: 146.9,
      right: 133.5,
      size: 7.1,
    },
    captions: [
      { text: '(when the applicant is engaged in information processing)', x: 25.3, y: 150.3, right: 77.6, size: 7.1 },
      { text: '有 ・ 無', x: 153.2, y: 143.5, right: 163.8 },
      { text: 'Yes / No', x: 154, y: 147.1, right: 163.5 },
    ],
    choices: [
      { value: 'yes', x: 154.9, y: 142.2 },
      { value: 'no', x: 162.1, y: 142.2 },
    ],
  },
  {
    type: 'textLine',
    fieldKey: 'itQualificationName',
    ja: { text: '（資格名又は試験名）', x: 23.8, y: 154, right: 54.9 },
    en: { text: '（Name of the qualification or certifying examination）', x: 23.7, y: 157.4, right: 78.1 },
    line: { left: 82.6, right: 174.5, y: 158.1 },
  },
];

const WORK_PERIOD_HEADER = {
  type: 'static',
  captions: [
    { text: '入社', x: 24.4, y: 164.8, right: 31.4 },
    { text: 'Date of joining the company', x: 19.4, y: 167.9, right: 36.4, size: 4.8 },
    { text: '退社', x: 42.7, y: 164.8, right: 49.7 },
    { text: 'Date of leaving the company', x: 37.5, y: 167.9, right: 54.8, size: 4.8 },
    { text: '年 月 年 月', x: 21.6, y: 172.4, right: 52.5 },
    { text: 'Year Month Year Month', x: 20.8, y: 175.9, right: 54 },
  ],
  rules: [
    { left: 18.8, right: 55.3, y: 169.5 },
    { x: 27.7, top: 169.7, bottom: 197.3, isDashed: true },
    { x: 36.9, top: 162.1, bottom: 197.6 },
    { x: 46, top: 169.7, bottom: 197.3, isDashed: true },
    { x: 55.2, top: 162.1, bottom: 197.6 },
  ],
};

const SECOND_BLOCK_OFFSET = 82.3;

const WORK_HISTORY_ITEMS = [
  {
    type: 'table',
    fieldKey: 'workHistory',
    ja: { text: '21 職 歴 （外国におけるものを含む）', x: 19.2, y: 161.2, right: 76.5 },
    en: { text: 'Work experience (including those in a foreign country)', x: 78.5, y: 161, right: 134.2 },
    top: 177.1,
    rowHeight: 6.8,
    rowCount: 3,
    secondBlockOffset: SECOND_BLOCK_OFFSET,
    pointer: { right: 186.3, y: 161.6 },
    columns: [
      { ...selectDatePart('startMonth', 'year'), label: '入社年', left: 18.6, right: 27.7, size: 9 },
      { ...selectDatePart('startMonth', 'month'), label: '入社月', left: 27.7, right: 36.9, size: 9 },
      { ...selectDatePart('endMonth', 'year'), label: '退社年', left: 36.9, right: 46, size: 9 },
      { ...selectDatePart('endMonth', 'month'), label: '退社月', left: 46, right: 55.2, size: 9 },
      { fieldKey: 'companyName', left: 55.2, right: 100.9, size: 9, align: 'left' },
    ],
    captions: [
      { text: '勤務先名称', x: 69.5, y: 168.6, right: 86.9 },
      { text: 'Place of employment', x: 67.3, y: 172.1, right: 89.1 },
      { text: '勤務先名称', x: 154.3, y: 168.6, right: 171.7 },
      { text: 'Place of employment', x: 152.1, y: 172.1, right: 173.9 },
    ],
    rules: [
      { left: 18.8, right: 188.3, y: 161.9 },
      { left: 18.8, right: 188.3, y: 177.1 },
      { left: 19, right: 188, y: 183.9, isDashed: true },
      { left: 19, right: 188, y: 190.7, isDashed: true },
      { left: 18.8, right: 188.3, y: 197.5 },
      { x: 100.9, top: 162.1, bottom: 197.6 },
    ],
  },
  WORK_PERIOD_HEADER,
  transformItems(WORK_PERIOD_HEADER, { offsetX: SECOND_BLOCK_OFFSET }),
];

/** @type {import('../types.js').Sheet} */
export const EXTENSION_N_APPLICANT_2 = {
  id: 'extension-n-applicant-2',
  title: '申請人等作成用2',
  blank: { id: 'isa-extension-n-engineer', pageNumber: 3 },
  captionStyles: { ja: { typeface: 'mincho', size: 9.8 }, en: { typeface: 'narrow', size: 8 } },
  items: [
    ...APPLICANT_2_HEADER_ITEMS,
    ...WORKPLACE_ITEMS,
    ...EDUCATION_ITEMS,
    ...UNIVERSITY_MAJOR_ITEMS,
    ...VOCATIONAL_MAJOR_ITEMS,
    ...IT_QUALIFICATION_ITEMS,
    ...WORK_HISTORY_ITEMS,
    ...REPRESENTATIVE_ITEMS,
    ...SIGNATURE_ITEMS,
    ...AGENT_ITEMS,
  ],
};
