import { hasAnswer, splitPeriod } from '../answerTexts.js';

/** Returns the fixed term as `<years>-<months>`, leaving out a part that is zero. */
function getWorkTermValue(answers) {
  const { years, months } = splitPeriod(answers.getValue('workTermMonths') ?? 0);
  return `${years || ''}-${months || ''}`;
}

export const EMPLOYMENT_TERM_ITEMS = [
  {
    type: 'checkBoxes',
    fieldKey: 'workTerm',
    ja: { text: '4 就労予定期間', x: 14.3, y: 140.6, right: 34.8 },
    en: { text: 'Period of work', x: 19.5, y: 143.5, right: 31.7 },
    choices: [
      {
        value: 'indefinite',
        ja: { text: '□ 定めなし', x: 41.4, y: 140.6, right: 56.3 },
        en: { text: 'Non-fixed', x: 45.7, y: 143.5 },
      },
      {
        value: 'fixed',
        ja: { text: '□ 定めあり', x: 67.6, y: 140.6, right: 82.1 },
        en: { text: 'Fixed', x: 72, y: 143.5 },
      },
    ],
  },
  {
    type: 'date',
    fieldKey: 'workTermMonths',
    getValue: getWorkTermValue,
    ja: { text: '（ 期間', x: 89.3, y: 140.6, right: 98.8 },
    en: { text: 'Period', x: 93.3, y: 143.5 },
    captions: [{ text: '）', x: 135, y: 140.6 }],
    line: { left: 40, right: 139.8, y: 141.1 },
    units: { yearX: 114, monthX: 130.6, y: 140.6, englishY: 143.5 },
  },
  {
    type: 'date',
    fieldKey: 'employmentStartDate',
    isPrinted: hasAnswer('employmentStartTiming', 'date'),
    ja: { text: '5 雇用開始（入社）年月日', x: 14.3, y: 147.5, right: 46.3 },
    en: { text: 'The start date of employment (entering a company)', x: 19.5, y: 150.4, right: 63.2 },
    line: { left: 19, right: 71.5, y: 157.4 },
    units: { yearX: 35.3, monthX: 51.9, dayX: 66.8, y: 156.9, englishY: 159.9 },
  },
  {
    type: 'checkBoxes',
    fieldKey: 'employmentStartTiming',
    ja: { text: '（未定の場合は以下のいずれかを選択）', x: 77.3, y: 147.5, right: 125.1 },
    en: { text: '(If it is undecided, select one of the following.)', x: 129.7, y: 147.3, right: 168.7 },
    choices: [
      {
        value: 'onApproval',
        ja: { text: '□ 今次申請の許可を受け次第', x: 83.4, y: 150.7, right: 121.5 },
        en: { text: 'As soon as this application is approved.', x: 129.7, y: 150.5, right: 163.5 },
      },
      {
        value: 'afterGraduation',
        ja: { text: '□ 在籍する教育機関を卒業後，今次申請の許可を受け次第', x: 83.4, y: 153.8, right: 157 },
        en: {
          text: 'As soon as this application is approved after graduation from an educational institution in which the applicant is enrolled.',
          x: 87.6,
          y: 156.5,
          right: 168.4,
          size: 5.2,
        },
      },
      {
        value: 'other',
        ja: { text: '□ その他（', x: 83.4, y: 160.1, right: 97.5 },
        en: { text: 'Others', x: 87.7, y: 162.9 },
      },
    ],
  },
  {
    type: 'textBox',
    fieldKey: 'employmentStartOther',
    box: { left: 97.5, top: 157.3, right: 177, bottom: 161.1 },
    captions: [{ text: '）', x: 177, y: 160.1 }],
  },
];

export const PAY_AND_POSITION_ITEMS = [
  {
    type: 'textLine',
    fieldKey: 'salary',
    ja: { text: '6 給与・報酬（税引き前の支払額）', x: 14.3, y: 166.9, right: 55.7 },
    en: { text: 'Salary/Reward (amount of payment before taxes)', x: 19.5, y: 169.8, right: 61.5 },
    captions: [
      { text: '※', x: 61.5, y: 166.7, size: 6.6 },
      {
        text: '各種手当（通勤・住宅・扶養等）・実費弁償の性格を有するものを除く。',
        x: 66.7,
        y: 166.7,
        right: 134.3,
        size: 6.6,
      },
      {
        text: 'Excludes various types of allowances (commuting,housing,dependents,etc.) and personal expenses.',
        x: 66.7,
        y: 169.8,
        right: 152.2,
      },
      { text: '円', x: 57.1, y: 173.1 },
      { text: 'Yen', x: 56.2, y: 176.1 },
    ],
    line: { left: 19, right: 55.8, y: 176.8 },
    align: 'right',
  },
  {
    type: 'checkBoxes',
    fieldKey: 'salaryPeriod',
    captions: [
      { text: '（', x: 61.6, y: 173.3, size: 8.9 },
      { text: '）', x: 98.3, y: 173.3, size: 8.9 },
    ],
    choices: [
      {
        value: 'annual',
        ja: { text: '□ 年額', x: 67.6, y: 173.1, right: 77.8 },
        en: { text: 'Annual', x: 72, y: 176.1 },
      },
      {
        value: 'monthly',
        ja: { text: '□ 月額', x: 83.4, y: 173.1, right: 93.6 },
        en: { text: 'Monthly', x: 87.7, y: 176.1 },
      },
    ],
  },
  {
    type: 'textLine',
    fieldKey: 'experienceYears',
    ja: { text: '7 実務経験年数', x: 14.3, y: 180.1, right: 33.9 },
    en: { text: 'Business experience', x: 19.5, y: 183, right: 37.2 },
    captions: [{ text: '年', x: 82.6, y: 180.1 }],
    line: { left: 55.8, right: 82, y: 183.7 },
    align: 'right',
  },
  {
    type: 'checkBoxes',
    fieldKey: 'hasJobTitle',
    ja: { text: '8 職務上の地位（役職名）', x: 93, y: 180.1, right: 125.1 },
    en: { text: 'Position(Title)', x: 98.2, y: 183, right: 109.9 },
    rules: [{ left: 129.2, right: 187, y: 183.7 }],
    choices: [
      {
        value: 'yes',
        ja: { text: '□ あり（', x: 130.6, y: 183.2, right: 140.9 },
        en: { text: 'Yes', x: 135, y: 186.1 },
      },
      { value: 'no', ja: { text: '□ なし', x: 172.6, y: 183.2, right: 181.9 }, en: { text: 'No', x: 177, y: 186.1 } },
    ],
  },
  {
    type: 'textBox',
    fieldKey: 'jobTitle',
    box: { left: 140.6, top: 177.8, right: 161.6, bottom: 183.6 },
    verticalAlign: 'bottom',
    align: 'center',
    captions: [{ text: '）', x: 161.3, y: 183.2 }],
  },
];
