import { SPONSOR_PREFIX } from '@sorotta/domain/cases/knownFacts.js';
import { isSupported } from '@sorotta/domain/procedures/spouse/householdSections.js';
import { hasAnswer } from '../answerTexts.js';
import { createRelativeColumns } from '../family/relativeColumns.js';
import { createOpenChoiceItems } from '../spouse/createOpenChoiceItems.js';

const isApplicantMainEarner = hasAnswer('isSupported', 'no');

const MAIN_EARNER_LINE = {
  type: 'textLine',
  getKeyPrefix: (resolvedCase) => (isSupported(resolvedCase) ? SPONSOR_PREFIX : ''),
};

export const MAIN_EARNER_ITEMS = [
  {
    type: 'static',
    ja: { text: '17 主たる生計維持者', x: 26.8, y: 30.3, right: 57.3 },
    en: { text: 'Main householder', x: 61.2, y: 30.1, right: 78.6 },
  },
  {
    type: 'static',
    ja: { text: '(1)申請人との関係', x: 31.1, y: 34, right: 56.4 },
    en: { text: 'Relationship with the applicant', x: 35.3, y: 37.3, right: 64.7 },
  },
  ...createOpenChoiceItems(
    {
      fieldKey: 'isSupported',
      label: '申請人との関係',
      getValue: (answers) => (isApplicantMainEarner(answers) ? 'self' : answers.getValue('sponsor.kinshipToApplicant')),
      getText: (answers) => answers.getText('sponsor.kinshipToApplicant'),
    },
    {
      choices: [
        { value: 'self', ja: { text: '□ 本人', x: 70, y: 34, right: 80.8 }, en: { text: 'Self', x: 74.2, y: 37.3 } },
        {
          value: 'husband',
          ja: { text: '□ 夫', x: 87.3, y: 34, right: 94.8 },
          en: { text: 'Husband', x: 91.5, y: 37.3 },
        },
        { value: 'wife', ja: { text: '□ 妻', x: 108.9, y: 34, right: 116.4 }, en: { text: 'Wife', x: 113.1, y: 37.3 } },
        {
          value: 'father',
          ja: { text: '□ 父', x: 126.2, y: 34, right: 133.7 },
          en: { text: 'Father', x: 130.3, y: 37.3 },
        },
        {
          value: 'mother',
          ja: { text: '□ 母', x: 143.5, y: 34, right: 150.9 },
          en: { text: 'Mother', x: 147.6, y: 37.3 },
        },
        {
          value: 'child',
          ja: { text: '□ 子', x: 160.7, y: 34, right: 168.2 },
          en: { text: 'Child', x: 164.9, y: 37.3 },
        },
        {
          value: 'other',
          ja: { text: '□ その他（', x: 70, y: 41.1, right: 85.3 },
          en: { text: 'Others', x: 74.2, y: 44.4 },
          captions: [{ text: '）', x: 147.7, y: 41.1 }],
        },
      ],
      otherBox: { left: 85.5, top: 37.8, right: 147.5, bottom: 42.4 },
    },
  ),
  {
    type: 'static',
    ja: { text: '(2)勤務先', x: 31.1, y: 48.1, right: 44.5 },
    en: { text: 'Place of employment', x: 48.3, y: 47.9, right: 68.7 },
  },
  {
    ...MAIN_EARNER_LINE,
    fieldKey: 'employerName',
    ja: { text: '名称', x: 35.4, y: 51.8, right: 41.9 },
    en: { text: 'Name', x: 35.3, y: 55.1 },
    line: { left: 47.8, right: 99.6, y: 55.9 },
  },
  {
    ...MAIN_EARNER_LINE,
    fieldKey: 'employerBranch',
    ja: { text: '支店・事業所名', x: 104.5, y: 51.8, right: 125.7 },
    en: { text: 'Name of Branch', x: 104.4, y: 55.1, right: 120.2 },
    line: { left: 125.5, right: 181.7, y: 55.9 },
  },
  {
    ...MAIN_EARNER_LINE,
    fieldKey: 'employerAddress',
    ja: { text: '所在地', x: 35.4, y: 59.6, right: 45.2 },
    en: { text: 'Address', x: 35.3, y: 62.9 },
    line: { left: 47.8, right: 129.9, y: 63.7 },
  },
  {
    ...MAIN_EARNER_LINE,
    fieldKey: 'employerPhone',
    ja: { text: '電話番号', x: 134.7, y: 59.6, right: 147.8 },
    en: { text: 'Telephone No.', x: 134.6, y: 62.9, right: 149 },
    line: { left: 151.4, right: 181.7, y: 63.7 },
  },
  {
    ...MAIN_EARNER_LINE,
    fieldKey: 'annualIncome',
    align: 'right',
    ja: { text: '(3)年 収', x: 31.1, y: 67.4, right: 43.4 },
    en: { text: 'Annual income', x: 35.3, y: 70.7, right: 49.8 },
    line: { left: 52.1, right: 95.3, y: 71.5 },
    captions: [
      { text: '円', x: 95.9, y: 67.4 },
      { text: 'Yen', x: 95.8, y: 70.7 },
    ],
  },
];

export const RELATIVES_IN_JAPAN_ITEMS = [
  {
    type: 'table',
    fieldKey: 'relatives',
    ja: {
      text: '18 在日親族（父・母・配偶者・子・兄弟姉妹・祖父母・叔(伯)父・叔(伯)母など）及び同居者',
      x: 26.8,
      y: 75.4,
      right: 147.9,
    },
    en: {
      text: 'Family in Japan (father, mother, spouse, children, siblings, grandparents, uncle, aunt and others) and anyone you currently reside with',
      x: 31.6,
      y: 78.7,
      right: 161.2,
    },
    top: 91.6,
    rowHeight: 7.28,
    rowCount: 5,
    pointer: { right: 184.3, y: 76 },
    columns: createRelativeColumns([26.2, 43.5, 82.3, 99.6, 116.9, 134.2, 160.1, 186], {
      ja: { text: 'はい・いいえ', x: 117.9, y: 94.3, right: 133.4, size: 8.4 },
      en: { text: 'Yes / No', x: 121.5, y: 97.8, right: 129.8 },
      choices: [
        { value: 'yes', x: 120.7, y: 93.2, width: 7, height: 3.6 },
        { value: 'no', x: 129.2, y: 93.2, width: 9.4, height: 3.6 },
      ],
    }),
    captions: [
      { text: '在 留 カ ー ド 番 号', x: 161.5, y: 81.8, right: 184.7, size: 7.6 },
      { text: '続 柄', x: 30.6, y: 83.5, right: 39.3 },
      { text: '氏 名', x: 58.7, y: 83.5, right: 67.4 },
      { text: '生年月日', x: 84.6, y: 83.5, right: 97.6 },
      { text: '国 籍・地 域', x: 100.3, y: 83.4, right: 116.4, size: 7.8 },
      { text: '同 居', x: 121.3, y: 83.5, right: 130 },
      { text: '勤務先・通学先', x: 136.6, y: 83.5, right: 157.8 },
      { text: '特別永住者証明書番号', x: 160.9, y: 84.8, right: 185.5, size: 7 },
      { text: 'Residing with', x: 119.7, y: 87.7, right: 131.4, size: 6.7 },
      { text: 'Residence card number', x: 165.5, y: 87.5, right: 180.9, size: 5 },
      { text: 'Relationship', x: 29, y: 89.3, right: 41 },
      { text: 'Name', x: 60.1, y: 89.3 },
      { text: 'Date of birth', x: 85.2, y: 89.3, right: 97 },
      { text: 'Nationality / Region', x: 100.2, y: 89.2, right: 116.5, size: 6.5 },
      { text: 'Place of employment /school', x: 134.9, y: 89.2, right: 159.5, size: 6.6 },
      { text: 'applicant or not', x: 118.8, y: 90.8, right: 132.2, size: 6.7 },
      { text: 'Special Permanent Resident Certificate number', x: 160.9, y: 90.3, right: 185.4, size: 4 },
    ],
    rules: [
      { left: 26.3, right: 186.1, y: 79.5 },
      { left: 26.3, right: 186.1, y: 91.6 },
      { left: 26.3, right: 133.5, y: 98.8, isDashed: true },
      { left: 134.9, right: 185.8, y: 98.8, isDashed: true },
      { left: 26.3, right: 133.5, y: 106.1, isDashed: true },
      { left: 134.9, right: 185.8, y: 106.1, isDashed: true },
      { left: 26.3, right: 133.5, y: 113.4, isDashed: true },
      { left: 134.9, right: 185.8, y: 113.4, isDashed: true },
      { left: 26.3, right: 133.5, y: 120.7, isDashed: true },
      { left: 134.9, right: 185.8, y: 120.7, isDashed: true },
      { left: 26.3, right: 186.1, y: 128 },
      { x: 43.5, top: 79.7, bottom: 128.1 },
      { x: 82.3, top: 79.7, bottom: 128.1 },
      { x: 99.6, top: 79.7, bottom: 128.1 },
      { x: 116.9, top: 79.7, bottom: 128.1 },
      { x: 134.2, top: 79.7, bottom: 128.1 },
      { x: 160.1, top: 79.7, bottom: 128.1 },
    ],
  },
  {
    type: 'textBox',
    fieldKey: 'hasRelativesInJapan',
    isPrinted: hasAnswer('hasRelativesInJapan', 'no'),
    getText: () => 'なし',
    align: 'center',
    box: { left: 26.2, top: 91.6, right: 43.5, bottom: 98.8 },
  },
];
