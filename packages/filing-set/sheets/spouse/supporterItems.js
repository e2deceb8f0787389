import { hasAnswer } from '../answerTexts.js';
import { SPONSOR_CONTACT } from '../family/familySources.js';
import { createOpenChoiceItems } from './createOpenChoiceItems.js';

const isApplicantSupported = hasAnswer('isSupported', 'yes');

const KINSHIP_ITEMS = createOpenChoiceItems(
  {
    fieldKey: 'sponsor.kinshipToApplicant',
    getValue: (answers) => (isApplicantSupported(answers) ? answers.getValue('sponsor.kinshipToApplicant') : undefined),
  },
  {
    choices: [
      {
        value: 'husband',
        ja: { text: '□ 夫', x: 24.8, y: 72.7, right: 32.4, typeface: 'gothic' },
        en: { text: 'Husband', x: 29.2, y: 76.2 },
      },
      {
        value: 'wife',
        ja: { text: '□ 妻', x: 52.5, y: 72.7, right: 60.1, typeface: 'gothic' },
        en: { text: 'Wife', x: 56.9, y: 76.2 },
      },
      {
        value: 'father',
        ja: { text: '□ 父', x: 75.5, y: 72.7, right: 83.2, typeface: 'gothic' },
        en: { text: 'Father', x: 79.9, y: 76.2 },
      },
      {
        value: 'mother',
        ja: { text: '□ 母', x: 98.6, y: 72.7, right: 106.3, typeface: 'gothic' },
        en: { text: 'Mother', x: 103, y: 76.2 },
      },
      {
        value: 'adoptiveFather',
        ja: { text: '□ 養父', x: 24.8, y: 80.9, right: 35.6, typeface: 'gothic' },
        en: { text: 'Foster father', x: 29.2, y: 84.4, right: 42.7 },
      },
      {
        value: 'adoptiveMother',
        ja: { text: '□ 養母', x: 52.5, y: 80.9, right: 63.3, typeface: 'gothic' },
        en: { text: 'Foster mother', x: 56.9, y: 84.4, right: 71.6 },
      },
      {
        value: 'other',
        ja: { text: '□ その他 （', x: 75.5, y: 80.9, right: 91.7, typeface: 'gothic' },
        en: { text: 'Others', x: 79.9, y: 84.4 },
        captions: [{ text: '）', x: 181.6, y: 80.9 }],
      },
    ],
    otherBox: { left: 92, top: 77.2, right: 181.5, bottom: 82.4 },
  },
);

const IDENTITY_ITEMS = [
  {
    type: 'static',
    ja: { text: '21 扶養者 （申請人が扶養を受ける場合に記入）', x: 15.5, y: 22.9, right: 87.3 },
    en: {
      text: 'Supporter (Fill in the followings when the applicant is being supported)',
      x: 89.2,
      y: 22.6,
      right: 162.7,
    },
  },
  {
    type: 'textLine',
    ...SPONSOR_CONTACT.name,
    ja: { text: '(1)氏 名', x: 20.1, y: 27.4, right: 35.6 },
    en: { text: 'Name', x: 24.6, y: 30.9 },
    line: { left: 42.5, right: 116.4, y: 31.8 },
  },
  {
    type: 'date',
    fieldKey: 'sponsor.birthDate',
    ja: { text: '(2)生年月日', x: 20.1, y: 35.6, right: 38 },
    en: { text: 'Date of birth', x: 24.6, y: 39.1, right: 37.5 },
    line: { left: 42.5, right: 102.5, y: 39.9 },
    units: { yearX: 64, monthX: 82.4, dayX: 98.6, y: 35.6, englishY: 39.1 },
  },
  {
    type: 'textLine',
    fieldKey: 'sponsor.nationality',
    ja: { text: '(3)国 籍・地 域', x: 107.7, y: 35.6, right: 132.1 },
    en: { text: 'Nationality/Region', x: 112.2, y: 39.1, right: 131.4 },
    line: { left: 139.4, right: 185.6, y: 39.9 },
  },
  {
    type: 'textLine',
    fieldKey: 'sponsor.cardNumber',
    ja: { text: '(4)在留カード番号 / 特別永住者証明書番号', x: 20.1, y: 43.8, right: 86.1 },
    en: {
      text: 'Residence card number / Special Permanent Resident Certificate number',
      x: 24.6,
      y: 47.3,
      right: 101.6,
    },
    line: { left: 107.1, right: 167.1, y: 48.1 },
  },
  {
    type: 'textLine',
    fieldKey: 'sponsor.status',
    ja: { text: '(5)在留資格', x: 20.1, y: 51.9, right: 38 },
    en: { text: 'Status of residence', x: 24.6, y: 55.3, right: 44.9 },
    line: { left: 47.1, right: 84.1, y: 56.3 },
  },
  {
    type: 'textLine',
    fieldKey: 'sponsor.periodOfStay',
    ja: { text: '(6)在留期間', x: 89.3, y: 51.9, right: 107.2 },
    en: { text: 'Period of stay', x: 90.8, y: 55.3, right: 105.3 },
    line: { left: 107.1, right: 144.1, y: 56.3 },
  },
  {
    type: 'date',
    fieldKey: 'sponsor.stayExpiry',
    ja: { text: '(7)在留期間の満了日', x: 20.1, y: 60.1, right: 51.9 },
    en: { text: 'Date of expiration', x: 24.6, y: 63.8, right: 43.1 },
    line: { left: 56.3, right: 116.4, y: 64.7 },
    units: { yearX: 77.8, monthX: 96.3, dayX: 112.4, y: 59.9, englishY: 63.4 },
  },
  {
    type: 'static',
    ja: { text: '(8)申請人との関係 （続柄）', x: 20.1, y: 68.4, right: 58.9 },
    en: { text: 'Relationship with the applicant', x: 61.5, y: 68.2, right: 93.4 },
  },
];

const WORKPLACE_ITEMS = [
  {
    type: 'textLine',
    fieldKey: 'sponsor.employerName',
    ja: { text: '(9)勤務先名称', x: 20.1, y: 89.2, right: 41.5 },
    en: { text: 'Place of employment', x: 24.6, y: 92.7, right: 46.6 },
    line: { left: 51.7, right: 102.5, y: 93.5 },
  },
  {
    type: 'textLine',
    fieldKey: 'sponsor.employerBranch',
    ja: { text: '支店・事業所名', x: 103.1, y: 89.2, right: 126 },
    en: { text: 'Name of branch', x: 103, y: 92.7, right: 119.8 },
    line: { left: 125.6, right: 185.6, y: 93.5 },
  },
  {
    type: 'textLine',
    fieldKey: 'sponsor.employerAddress',
    ja: { text: '(10)勤務先所在地', x: 20.1, y: 97.3, right: 46.8 },
    en: { text: 'Address', x: 24.6, y: 100.8 },
    line: { left: 47.1, right: 116.4, y: 101.7 },
  },
  {
    type: 'textLine',
    fieldKey: 'sponsor.employerPhone',
    ja: { text: '電話番号', x: 121.6, y: 97.3, right: 135.6 },
    en: { text: 'Telephone No.', x: 121.5, y: 100.8, right: 136.9 },
    line: { left: 139.4, right: 185.6, y: 101.7 },
  },
  {
    type: 'textLine',
    fieldKey: 'sponsor.annualIncome',
    align: 'right',
    ja: { text: '(11)年 収', x: 20.1, y: 105.5, right: 35.1 },
    en: { text: 'Annual income', x: 24.6, y: 109, right: 40.1 },
    line: { left: 47.1, right: 74.8, y: 109.8 },
    captions: [
      { text: '円', x: 75.5, y: 105.5 },
      { text: 'Yen', x: 75.3, y: 109 },
    ],
  },
];

const printWhenSupported = (item) => ({ ...item, isPrinted: isApplicantSupported });

/** Item 21. It stays blank for an applicant who pays their own way, although the case describes their spouse. */
export const SHEET_T_SUPPORTER_ITEMS = [
  ...IDENTITY_ITEMS.map(printWhenSupported),
  ...KINSHIP_ITEMS,
  ...WORKPLACE_ITEMS.map(printWhenSupported),
];
