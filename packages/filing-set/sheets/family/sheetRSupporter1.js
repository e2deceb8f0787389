import { getFamilyEvent } from '@sorotta/domain/fields/sections/supporterSections.js';

import { getFullNameText } from '../answerTexts.js';
import { SPONSOR_CONTACT } from './familySources.js';

const KINSHIP_KEY = 'sponsor.kinshipToApplicant';

const hasOtherKinship = (answers) => Boolean(answers.getValue(KINSHIP_KEY)) && !getFamilyEvent(answers.resolvedCase);

export const SUPPORTER_HEADER_ITEM = {
  type: 'static',
  captions: [
    {
      text: '扶養者等作成用 １ Ｒ （「家族滞在」・「特定活動（研究活動等家族），（EPA家族），（本邦大卒者家族）」）',
      x: 19.6,
      y: 13.6,
      right: 163.9,
      size: 9.4,
      typeface: 'gothic',
    },
    {
      text: 'whose status is Designated Activities (Researcher or IT engineer / Nurse and Certified Careworker under EPA/ Graduate from a university in Japan)"）',
      x: 19.4,
      y: 21.9,
      right: 147.1,
      size: 6.6,
    },
  ],
  frames: [{ left: 19, top: 23.2, right: 187.9, bottom: 281.3 }],
  rules: [{ left: 19.1, right: 188, y: 258.1 }],
};

export const SUPPORTER_ITEMS = [
  {
    type: 'static',
    ja: { text: '2 扶養者', x: 19.6, y: 56.4, right: 34.8 },
    en: { text: 'Supporter', x: 38.8, y: 56.1 },
  },
  {
    type: 'textLine',
    ...SPONSOR_CONTACT.name,
    ja: { text: '(1)氏 名', x: 24.4, y: 60.9, right: 40.6 },
    en: { text: 'Name', x: 29.1, y: 65.1 },
    line: { left: 43.1, right: 134.8, y: 66.3 },
  },
  {
    type: 'date',
    fieldKey: 'sponsor.birthDate',
    ja: { text: '(2)生年月日', x: 24.4, y: 70.6, right: 43 },
    en: { text: 'Date of birth', x: 29.1, y: 74.8, right: 42.4 },
    line: { left: 47.9, right: 110.7, y: 75.9 },
    units: { yearX: 70.4, monthX: 89.7, dayX: 106.6, y: 70.4, englishY: 74.5 },
  },
  {
    type: 'textLine',
    fieldKey: 'sponsor.nationality',
    ja: { text: '(3)国 籍・地 域', x: 116.1, y: 70.6, right: 141.4 },
    en: { text: 'Nationality/Region', x: 120.8, y: 74.8, right: 140.6 },
    line: { left: 144.4, right: 183.1, y: 75.9 },
  },
  {
    type: 'textLine',
    fieldKey: 'sponsor.cardNumber',
    ja: { text: '(4)在留カード番号', x: 24.4, y: 80.2, right: 52.5 },
    en: { text: 'Residence card number', x: 29.1, y: 84.4, right: 55 },
    line: { left: 62.4, right: 134.8, y: 85.6 },
  },
  {
    type: 'textLine',
    fieldKey: 'sponsor.status',
    ja: { text: '(5)在留資格', x: 24.4, y: 89.9, right: 43 },
    en: { text: 'Status of residence', x: 25.6, y: 93.9, right: 46.4 },
    line: { left: 47.9, right: 96.2, y: 95.3 },
  },
  {
    type: 'textLine',
    fieldKey: 'sponsor.periodOfStay',
    ja: { text: '(6)在留期間', x: 101.6, y: 89.9, right: 120.2 },
    en: { text: 'Period of stay', x: 106.3, y: 94.1, right: 121.2 },
    line: { left: 125.1, right: 183.1, y: 95.3 },
  },
  {
    type: 'date',
    fieldKey: 'sponsor.stayExpiry',
    ja: { text: '(7)在留期間の満了日', x: 24.4, y: 99.5, right: 57.4 },
    en: { text: 'Date of expiration', x: 26.5, y: 103.5, right: 45.5 },
    line: { left: 62.4, right: 125.2, y: 104.9 },
    units: { yearX: 84.9, monthX: 104.2, dayX: 121.1, y: 99.4, englishY: 103.4 },
  },
  {
    type: 'checkBoxes',
    fieldKey: KINSHIP_KEY,
    getValue: (answers) => (hasOtherKinship(answers) ? 'other' : answers.getValue(KINSHIP_KEY)),
    ja: { text: '(8)申請人との関係 （続柄）', x: 24.4, y: 109.2, right: 64.7 },
    en: { text: 'Relationship with the applicant', x: 72.6, y: 108.9, right: 105.5 },
    choices: [
      {
        value: 'husband',
        ja: { text: '□ 夫', x: 29.4, y: 114.3, right: 37.7 },
        en: { text: 'Husband', x: 34, y: 118.5 },
      },
      { value: 'wife', ja: { text: '□ 妻', x: 58.3, y: 114.3, right: 66.7 }, en: { text: 'Wife', x: 62.9, y: 118.5 } },
      {
        value: 'father',
        ja: { text: '□ 父', x: 87.3, y: 114.3, right: 95.6 },
        en: { text: 'Father', x: 91.9, y: 118.5 },
      },
      {
        value: 'mother',
        ja: { text: '□ 母', x: 116.2, y: 114.3, right: 124.6 },
        en: { text: 'Mother', x: 120.8, y: 118.5 },
      },
      {
        value: 'adoptiveFather',
        ja: { text: '□ 養父', x: 29.4, y: 124, right: 41.4 },
        en: { text: 'Foster father', x: 34, y: 128.2, right: 47.8 },
      },
      {
        value: 'adoptiveMother',
        ja: { text: '□ 養母', x: 58.3, y: 124, right: 70.3 },
        en: { text: 'Foster mother', x: 62.9, y: 128.2, right: 78.1 },
      },
      {
        value: 'other',
        ja: { text: '□ その他 （', x: 87.3, y: 124, right: 105.4 },
        en: { text: 'Others', x: 91.9, y: 128.2 },
      },
    ],
  },
  {
    type: 'textBox',
    fieldKey: KINSHIP_KEY,
    isPrinted: hasOtherKinship,
    captions: [{ text: '）', x: 140.3, y: 124 }],
    box: { left: 105.5, top: 120, right: 140, bottom: 125.5 },
  },
  {
    type: 'textLine',
    fieldKey: 'sponsor.employerName',
    ja: { text: '(9)勤務先名称（留学生を除く）', x: 24.4, y: 133.4, right: 70.3 },
    en: { text: 'Place of employment(excluding international students)', x: 29.1, y: 137.2, right: 87.7 },
    line: { left: 28.6, right: 81.7, y: 146.3 },
  },
  {
    type: 'digitBoxes',
    fieldKey: 'sponsor.employerCorporateNumber',
    ja: { text: '(10)法人番号（13桁）', x: 106.5, y: 133.4, right: 137.8 },
    en: {
      text: 'Corporation no. (combination of 13 numbers and letters)',
      x: 145.5,
      y: 132.7,
      right: 187.2,
      size: 5.9,
    },
    cellCount: 13,
    box: { left: 110.7, top: 134.1, right: 173.4, bottom: 142.5 },
  },
  {
    type: 'textLine',
    fieldKey: 'sponsor.employerBranch',
    ja: { text: '(11)支店・事業所名', x: 24.4, y: 153.5, right: 51.8, size: 9.6 },
    en: { text: 'Name of branch', x: 29.1, y: 157.5, right: 46.4 },
    line: { left: 52.7, right: 105.9, y: 162.5 },
  },
  {
    type: 'textLine',
    fieldKey: 'sponsor.employerAddress',
    ja: { text: '(12)勤務先所在地', x: 24.4, y: 166.1, right: 52.1 },
    en: { text: 'Address', x: 29.1, y: 170.1 },
    captions: [
      {
        text: '※ (12)については，主たる勤務場所の所在地及び電話番号を記載すること。',
        x: 58.8,
        y: 165.7,
        right: 144.2,
        size: 7.6,
      },
      {
        text: 'For sub-items (12), give the address and telephone number of your principal place of employment.',
        x: 62.9,
        y: 170,
        right: 158,
        size: 7.6,
      },
    ],
    line: { left: 47.9, right: 183.1, y: 180 },
  },
  {
    type: 'textLine',
    fieldKey: 'sponsor.employerPhone',
    ja: { text: '電話番号', x: 29.3, y: 184.3, right: 43.8 },
    en: { text: 'Telephone', x: 29.1, y: 188.5 },
    line: { left: 47.9, right: 101, y: 189.7 },
  },
  {
    type: 'textLine',
    fieldKey: 'sponsor.annualIncome',
    align: 'right',
    ja: { text: '(13)年 収', x: 24.4, y: 194.2, right: 40 },
    en: { text: 'Annual income', x: 29.1, y: 198.4, right: 45.3 },
    captions: [
      { text: '円', x: 92.1, y: 194.2 },
      { text: 'Yen', x: 91.9, y: 198.4 },
    ],
    line: { left: 47.9, right: 91.4, y: 199.6 },
  },
  {
    type: 'static',
    ja: { text: '以上の記載内容は事実と相違ありません。', x: 24.5, y: 212.3, right: 95.1, size: 11.3, isBold: true },
    en: {
      text: 'I hereby declare that the statement given above is true and correct.',
      x: 96.7,
      y: 211.8,
      right: 169.1,
    },
  },
  {
    type: 'static',
    ja: { text: '扶養者の署名／申請書作成年月日', x: 24.5, y: 216.7, right: 84.5, size: 11.3, isBold: true },
    en: { text: 'Signature of supporter or guarantor ／ Date of filling in this form', x: 24.3, y: 220.6, right: 94.7 },
  },
];

export const SUPPORTER_DATE_ITEM = {
  type: 'date',
  units: { yearX: 149.9, monthX: 164.4, dayX: 178.9, y: 229.6, englishY: 233.6 },
  rules: [
    { left: 23.8, right: 183.1, y: 234.5 },
    { left: 23.8, right: 183.1, y: 235.1 },
  ],
  captions: [
    { text: '注意', x: 24.4, y: 241.9, right: 31, size: 9.4, isBold: true },
    { text: 'Attention', x: 38.8, y: 241.7 },
  ],
};

/**
 * The change form's page is identical, so a change uses this sheet too.
 *
 * @type {import('../types.js').Sheet}
 */
export const EXTENSION_R_SUPPORTER_1 = {
  id: 'extension-r-supporter-1',
  title: '扶養者等作成用1',
  blank: { id: 'isa-extension-r-dependent', pageNumber: 4 },
  captionStyles: { ja: { typeface: 'mincho', size: 10.3 }, en: { typeface: 'narrow', size: 8.4 } },
  items: [
    SUPPORTER_HEADER_ITEM,
    {
      type: 'static',
      ja: { text: '在留期間更新・在留資格変更用', x: 145, y: 18.1, right: 189.6, size: 9.4 },
      en: { text: 'For extension or change of status', x: 154.6, y: 22.2, right: 190.8 },
      captions: [
        {
          text: 'For supporter, part1 R（"Dependent" / "Dependent who lives with his or her supporter',
          x: 19.5,
          y: 17.8,
          right: 102.1,
          size: 7.6,
        },
      ],
    },
    {
      type: 'static',
      ja: { text: '1 扶養している家族（申請人）の氏名及び在留カード番号', x: 19.6, y: 28.2, right: 107.5 },
      en: {
        text: 'Name and residence card number of the foreigner to be supported (applicant)',
        x: 24.3,
        y: 32.3,
        right: 107.9,
      },
    },
    {
      type: 'textLine',
      fieldKey: 'familyName',
      getText: getFullNameText,
      ja: { text: '(1)氏 名', x: 24.4, y: 37.1, right: 38.1 },
      en: { text: 'Name', x: 29.1, y: 41.3 },
      line: { left: 43.1, right: 134.8, y: 42.5 },
    },
    {
      type: 'textLine',
      fieldKey: 'cardNumber',
      ja: { text: '(2)在留カード番号', x: 24.4, y: 46.8, right: 52.5 },
      en: { text: 'Residence card number', x: 29.1, y: 51, right: 55 },
      line: { left: 62.4, right: 134.8, y: 52.2 },
    },
    ...SUPPORTER_ITEMS,
    SUPPORTER_DATE_ITEM,
    {
      type: 'static',
      captions: [
        {
          text: '申請書作成後申請までに記載内容に変更が生じた場合，扶養者が変更箇所を訂正すること。',
          x: 24.4,
          y: 245.9,
          right: 153.8,
          size: 9.4,
          isBold: true,
        },
        {
          text: 'In cases where descriptions have changed after filling in this application form up until submission of this application, the supporter or guarantor',
          x: 24.3,
          y: 249.7,
          right: 178.5,
        },
        { text: 'must correct the changed part .', x: 24.3, y: 253.5, right: 58 },
      ],
    },
  ],
};
