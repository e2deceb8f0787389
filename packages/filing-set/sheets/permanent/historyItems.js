import { getAge, splitDate } from '@sorotta/domain/dates/calendarDates.js';
import { getRows } from '@sorotta/domain/fields/rows.js';
import { getResidenceStartDate } from '@sorotta/domain/procedures/permanent/conditions.js';

const LEFT_BLOCK_ROW_COUNT = 4;

const EVENT_TYPES = [
  { groupKey: 'schoolHistory', nameKey: 'institutionName', monthKey: 'enrolmentMonth', eventName: '入学' },
  { groupKey: 'schoolHistory', nameKey: 'institutionName', monthKey: 'graduationMonth', eventName: '卒業' },
  { groupKey: 'workHistory', nameKey: 'companyName', monthKey: 'startMonth', eventName: '入社' },
  { groupKey: 'workHistory', nameKey: 'companyName', monthKey: 'endMonth', eventName: '退社' },
];

/** Lists each start and end of a school or job between the month of entry and the filing date, oldest first. */
function listEvents(answers) {
  const { resolvedCase } = answers;
  const firstMonth = getResidenceStartDate(resolvedCase)?.slice(0, 'YYYY-MM'.length) ?? '';
  return EVENT_TYPES.flatMap(({ groupKey, nameKey, monthKey, eventName }) =>
    getRows(resolvedCase, groupKey).map(({ keyPrefix }) => ({
      rowKey: keyPrefix,
      month: answers.getValue(keyPrefix + monthKey),
      text: `${answers.getText(keyPrefix + nameKey)} ${eventName}`,
    })),
  )
    .filter(({ month }) => month >= firstMonth && month <= resolvedCase.filingDate)
    .sort((first, second) => first.month.localeCompare(second.month) || first.rowKey.localeCompare(second.rowKey));
}

function createEventColumns([left, monthLeft, textLeft, right]) {
  const source = { fieldKey: 'workHistory', size: 9 };
  return [
    { ...source, label: '年', getText: ({ row }) => String(splitDate(row.month).year), left, right: monthLeft },
    {
      ...source,
      label: '月',
      getText: ({ row }) => String(splitDate(row.month).month),
      left: monthLeft,
      right: textLeft,
    },
    { ...source, label: '経歴', getText: ({ row }) => row.text, left: textLeft, right, align: 'left' },
  ];
}

function getResidenceYearsText({ resolvedCase }) {
  const startDate = getResidenceStartDate(resolvedCase);
  return startDate && String(getAge(startDate, resolvedCase.filingDate));
}

export const FORMER_IDENTITY_ITEMS = [
  {
    type: 'circledChoice',
    fieldKey: 'hasFormerIdentity',
    ja: { text: '15 上記と異なる国籍・地域，氏名，生年月日による出入国の有無', x: 26.2, y: 182.6, right: 118.8 },
    en: {
      text: 'Past entry into/departure from Japan with nationality/region, name and date of birth different from above-mentioned',
      x: 31,
      y: 185.8,
      right: 146.8,
    },
    captions: [
      { text: '有 ・ 無', x: 151.2, y: 182.6, right: 163.5 },
      { text: 'Yes / No', x: 150.9, y: 185.8, right: 163.2 },
      { text: '（上記で『有』を選択した場合）', x: 31.1, y: 189.5, right: 73.3 },
      { text: '(Fill in the followings when your answer is "Yes")', x: 75.5, y: 189.2, right: 124.2 },
    ],
    choices: [
      { value: 'yes', x: 152.9, y: 181.4, height: 4 },
      { value: 'no', x: 161.8, y: 181.4, height: 4 },
    ],
  },
  {
    type: 'textLine',
    fieldKey: 'formerNationality',
    ja: { text: 'その時の国籍・地域', x: 31.1, y: 193, right: 59.3 },
    en: { text: 'The then Nationality/Region', x: 31, y: 196.2, right: 59.1 },
    line: { left: 61.6, right: 106.1, y: 196.9 },
  },
  {
    type: 'textLine',
    fieldKey: 'formerFullName',
    ja: { text: '氏 名', x: 31.1, y: 200.8, right: 40.1 },
    en: { text: 'The then name', x: 31, y: 204.2, right: 46.3 },
    line: { left: 48.3, right: 106.1, y: 204.7 },
  },
  {
    type: 'date',
    fieldKey: 'formerBirthDate',
    ja: { text: '生年月日', x: 106.7, y: 200.8, right: 120.2 },
    en: { text: 'The then date of birth', x: 106.6, y: 204.2, right: 128.2 },
    line: { left: 128.3, right: 181.7, y: 204.7 },
    units: { yearX: 142.3, monthX: 160, dayX: 177.8, y: 200.8, englishY: 204.1 },
  },
  {
    type: 'date',
    fieldKey: 'formerEntryDate',
    ja: { text: '直近の入国年月日', x: 31.1, y: 208.6, right: 58 },
    en: { text: 'The latest date of entry', x: 31, y: 211.9, right: 54.3 },
    line: { left: 61.6, right: 115, y: 212.6 },
    units: { yearX: 75.6, monthX: 93.3, dayX: 111.1, y: 208.6, englishY: 211.9 },
  },
  {
    type: 'date',
    fieldKey: 'formerDepartureDate',
    ja: { text: '直近の出国年月日', x: 31.1, y: 216.5, right: 58 },
    en: { text: 'The latest date of departure', x: 31, y: 219.8, right: 59 },
    line: { left: 61.6, right: 115, y: 220.5 },
    units: { yearX: 75.6, monthX: 93.3, dayX: 111.1, y: 216.5, englishY: 219.8 },
  },
];

const EVENT_TABLE = { type: 'table', fieldKey: 'workHistory', label: '経歴', top: 235.3, rowHeight: 7.52 };

export const PERSONAL_HISTORY_ITEMS = [
  {
    type: 'static',
    ja: {
      text: '16 経 歴（今回の入国後の学歴・職歴，本欄で記入できない場合は別紙に記載）',
      x: 26.2,
      y: 224.2,
      right: 140.8,
    },
    en: { text: 'Personal history', x: 31, y: 227.6, right: 47.3 },
    captions: [
      {
        text: '(when the space provided is not sufficient for your answer, write on a separate piece of paper and attach it to the application.)',
        x: 47.9,
        y: 227.6,
        right: 158.2,
        size: 7,
      },
      { text: '年', x: 24.3, y: 231.1 },
      { text: '月', x: 33.4, y: 231.1 },
      { text: '経', x: 62.8, y: 231.1 },
      { text: '歴', x: 75.1, y: 231.1 },
      { text: '年', x: 104.5, y: 231.1 },
      { text: '月', x: 113.4, y: 231.1 },
      { text: '経', x: 145, y: 231.1 },
      { text: '歴', x: 157.4, y: 231.1 },
      { text: 'Year', x: 23.6, y: 234.4 },
      { text: 'Month', x: 31.9, y: 234.4 },
      { text: 'Personal history', x: 62.4, y: 234.4, right: 78.8 },
      { text: 'Year', x: 103.8, y: 234.4 },
      { text: 'Month', x: 112, y: 234.4 },
      { text: 'Personal history', x: 144.7, y: 234.4, right: 161.1 },
    ],
    rules: [
      { left: 21.3, right: 186.3, y: 228.2 },
      { left: 21.3, right: 186.3, y: 235.3 },
      { left: 21.3, right: 185.8, y: 242.8, isDashed: true },
      { left: 21.3, right: 186.3, y: 250.3, isDashed: true },
      { left: 21.3, right: 186.3, y: 257.9, isDashed: true },
      { left: 21.3, right: 186.3, y: 265.4 },
      { x: 30.5, top: 228.8, bottom: 265.3, isDashed: true },
      { x: 39.4, top: 228.3, bottom: 265.5 },
      { x: 101.6, top: 228.3, bottom: 265.5 },
      { x: 110.5, top: 228.8, bottom: 249.8, isDashed: true },
      { x: 119.4, top: 228.3, bottom: 250.5 },
      { x: 146.1, top: 250.5, bottom: 258 },
      { x: 128.3, top: 258, bottom: 265.5 },
    ],
  },
  {
    ...EVENT_TABLE,
    getRows: (answers) => listEvents(answers).slice(0, LEFT_BLOCK_ROW_COUNT),
    rowCount: LEFT_BLOCK_ROW_COUNT,
    columns: createEventColumns([21.2, 30.5, 39.4, 101.6]),
  },
  {
    ...EVENT_TABLE,
    getRows: (answers) => listEvents(answers).slice(LEFT_BLOCK_ROW_COUNT),
    rowCount: 2,
    pointer: { right: 184.3, y: 224.8 },
    columns: createEventColumns([101.6, 110.5, 119.4, 186.1]),
  },
  {
    type: 'textBox',
    fieldKey: 'entryDate',
    getText: getResidenceYearsText,
    align: 'right',
    ja: { text: '今回入国後の滞在年数', x: 107.2, y: 253.4, right: 140.9 },
    en: { text: 'Period of residence after new arrival', x: 105.4, y: 256.9, right: 141.9 },
    captions: [
      { text: '年', x: 177.8, y: 253.4 },
      { text: 'For', x: 151, y: 257 },
      { text: 'Year(s)', x: 177.7, y: 257 },
    ],
    box: { left: 156, top: 250.6, right: 176.5, bottom: 257.6 },
  },
  {
    type: 'date',
    fieldKey: 'marriageDate',
    ja: { text: '婚姻年月日', x: 106.7, y: 261, right: 123.6 },
    en: { text: 'Date of marriage', x: 106.7, y: 264.4, right: 123.6 },
    units: { yearX: 142.3, monthX: 160.1, dayX: 177.9, y: 261, englishY: 264.4 },
    size: 9,
  },
];
