import { FUNDING_ITEMS } from './fundingItems.js';
import { JAPANESE_ITEMS } from './japaneseItems.js';

const SCHOOL_ITEMS = [
  {
    type: 'static',
    ja: { text: '17 通学先', x: 27.7, y: 22.7, right: 43.9 },
    en: { text: 'Place of study', x: 45.9, y: 22.4, right: 60.5 },
  },
  {
    type: 'textLine',
    fieldKey: 'schoolName',
    ja: { text: '(1)名 称', x: 32.3, y: 26.7, right: 45.4 },
    en: { text: 'Name of school', x: 36.7, y: 30.3, right: 53 },
    line: { left: 54.5, right: 178, y: 31.2 },
  },
  {
    type: 'textLine',
    fieldKey: 'schoolAddress',
    ja: { text: '(2)所在地', x: 32.3, y: 35, right: 46.6 },
    en: { text: 'Address', x: 36.7, y: 38.6 },
    line: { left: 49.9, right: 109.4, y: 39.6 },
  },
  {
    type: 'textLine',
    fieldKey: 'schoolPhone',
    ja: { text: '(3)電話番号', x: 114.6, y: 35, right: 132.3 },
    en: { text: 'Telephone No.', x: 119, y: 38.6, right: 134.5 },
    line: { left: 136.8, right: 178, y: 39.6 },
  },
];

const PREVIOUS_SCHOOL_ITEMS = [
  {
    type: 'static',
    ja: { text: '（18及び19は在留資格変更許可申請又は進学若しくは転学の場合に記入）', x: 28.8, y: 43.3, right: 137.1 },
    en: {
      text: '(Fill in 18 and 19 in case of applying for a change of status, going to a higher school or changing your school)',
      x: 28.9,
      y: 46.8,
      right: 141.4,
    },
  },
  {
    type: 'textLine',
    fieldKey: 'schoolingYears',
    align: 'right',
    ja: { text: '18 修学年数 （小学校～最終学歴）', x: 27.7, y: 51, right: 79.7 },
    en: {
      text: 'Total period of education (from elementary school to last institution of education)',
      x: 32.2,
      y: 54.6,
      right: 115,
    },
    captions: [
      { text: '年', x: 142, y: 51 },
      { text: 'Years', x: 141.9, y: 54.6 },
    ],
    line: { left: 118.5, right: 141.4, y: 55.5 },
  },
  {
    type: 'checkBoxes',
    fieldKey: 'previousEnrollment',
    ja: { text: '19 最終学歴 （又は在学中の学校）', x: 27.7, y: 59.2, right: 79.4 },
    en: { text: 'Education (last school or institution) or present school', x: 82.5, y: 59, right: 137.7 },
    captions: [
      { text: '(1)在籍状況', x: 32.3, y: 63.1, right: 50 },
      { text: 'Registered enrollment', x: 36.7, y: 66.7, right: 59.6 },
    ],
    choices: [
      {
        value: 'graduated',
        ja: { text: '□ 卒業', x: 59.8, y: 63.1, right: 71.2 },
        en: { text: 'Graduated', x: 64.2, y: 66.7 },
      },
      {
        value: 'enrolled',
        ja: { text: '□ 在学中', x: 82.7, y: 63.1, right: 97.6 },
        en: { text: 'In school', x: 87, y: 66.7, right: 96.3 },
      },
      {
        value: 'onLeave',
        ja: { text: '□ 休学中', x: 105.5, y: 63.1, right: 120.4 },
        en: { text: 'Temporary absence', x: 109.9, y: 66.7, right: 130.7 },
      },
      {
        value: 'withdrawn',
        ja: { text: '□ 中退', x: 133, y: 63.1, right: 144.4 },
        en: { text: 'Withdrawal', x: 137.3, y: 66.7 },
      },
    ],
  },
  {
    type: 'checkBoxes',
    fieldKey: 'previousSchoolLevel',
    choices: [
      {
        value: 'doctor',
        ja: { text: '□ 大学院 （博士）', x: 36.9, y: 70.9, right: 63.3 },
        en: { text: 'Doctor', x: 41.3, y: 74.5 },
      },
      {
        value: 'master',
        ja: { text: '□ 大学院 （修士）', x: 68.9, y: 70.9, right: 95.3 },
        en: { text: 'Master', x: 73.3, y: 74.5 },
      },
      {
        value: 'bachelor',
        ja: { text: '□ 大学', x: 101, y: 70.9, right: 112.4 },
        en: { text: 'Bachelor', x: 105.3, y: 74.5 },
      },
      {
        value: 'juniorCollege',
        ja: { text: '□ 短期大学', x: 123.8, y: 70.9, right: 142.2 },
        en: { text: 'Junior college', x: 128.2, y: 74.5, right: 142.6 },
      },
      {
        value: 'vocational',
        ja: { text: '□ 専門学校', x: 151.2, y: 70.9, right: 169.6 },
        en: { text: 'College of technology', x: 155.6, y: 74.5, right: 178.1 },
      },
      {
        value: 'highSchool',
        ja: { text: '□ 高等学校', x: 36.9, y: 78.6, right: 55.3 },
        en: { text: 'Senior high school', x: 41.3, y: 82.2, right: 60.5 },
      },
      {
        value: 'juniorHighSchool',
        ja: { text: '□ 中学校', x: 68.9, y: 78.6, right: 83.9 },
        en: { text: 'Junior high school', x: 73.3, y: 82.2, right: 92.1 },
      },
      {
        value: 'elementary',
        ja: { text: '□ 小学校', x: 96.4, y: 78.6, right: 111.3 },
        en: { text: 'Elementary school', x: 100.7, y: 82.2, right: 119.9 },
      },
      {
        value: 'other',
        ja: { text: '□ その他 （', x: 123.8, y: 78.6, right: 141.1 },
        en: { text: 'Others', x: 128.2, y: 82.2 },
      },
    ],
  },
  {
    type: 'textBox',
    fieldKey: 'previousSchoolLevelOther',
    captions: [{ text: '）', x: 174, y: 78.6 }],
    box: { left: 141.2, top: 75.2, right: 174, bottom: 80.5 },
  },
  {
    type: 'textLine',
    fieldKey: 'previousSchoolName',
    ja: { text: '(2)学校名', x: 32.3, y: 86.4, right: 46.6 },
    en: { text: 'Name of the school', x: 36.7, y: 90, right: 56.9 },
    line: { left: 59.1, right: 91.1, y: 90.9 },
  },
  {
    type: 'date',
    fieldKey: 'previousGraduationMonth',
    ja: { text: '(3)卒業又は卒業見込み年月', x: 92.1, y: 86.1, right: 131.5, size: 9.2 },
    en: { text: 'Date of graduation or expected graduation', x: 96.4, y: 89.7, right: 131.8, size: 6.5 },
    line: { left: 132.2, right: 178, y: 90.9 },
    units: { yearX: 151.2, monthX: 171.8, y: 86.4, englishY: 90 },
  },
];

/** @type {import('../types.js').Sheet} */
export const EXTENSION_P_APPLICANT_2 = {
  id: 'extension-p-applicant-2',
  title: '申請人等作成用2',
  blank: { id: 'isa-extension-p-student', pageNumber: 3 },
  captionStyles: { ja: { typeface: 'mincho', size: 9.8 }, en: { typeface: 'narrow', size: 8 } },
  items: [
    {
      type: 'static',
      ja: { text: '申請人等作成用 ２ Ｐ （「留学」）', x: 27.7, y: 13.6, right: 78.6, typeface: 'gothic' },
      en: { text: 'For applicant, part 2 P ("Student")', x: 27.6, y: 17.4, right: 63.1 },
      frames: [{ left: 27.1, top: 18.1, right: 182.5, bottom: 285.3 }],
    },
    {
      type: 'static',
      ja: { text: '在留期間更新・在留資格変更用', x: 132.8, y: 13.5, right: 175.1, size: 8.9 },
      en: { text: 'For extension or change of status', x: 137.3, y: 17.4, right: 171.9 },
    },
    ...SCHOOL_ITEMS,
    ...PREVIOUS_SCHOOL_ITEMS,
    ...JAPANESE_ITEMS,
    ...FUNDING_ITEMS,
  ],
};
