import { getAge, splitDate } from '@sorotta/domain/dates/calendarDates.js';
import { formatDate } from '@sorotta/domain/dates/formatDate.js';
import { getPrintedValue } from '@sorotta/domain/fields/formatValue.js';
import { getRows } from '@sorotta/domain/fields/rows.js';
import { getPrintedName } from '@sorotta/domain/members/memberNames.js';
import { layoutFlow } from '../layout/flow/layoutFlow.js';

const HISTORY_GROUP_KEYS = ['schoolHistory', 'workHistory', 'qualifications'];
const TEXT_SIZE = 10.5;

function listSchoolEvents(resolvedCase) {
  const { values, filingDate } = resolvedCase;
  const createGraduation = (date, schoolName) => ({
    date,
    text: `${schoolName}　${date > filingDate ? '卒業見込み' : '卒業'}`,
  });
  const schools = getRows(resolvedCase, 'schoolHistory').map((row) => row.values);
  const isLastSchoolListed = schools.some(
    ({ graduationMonth }) => graduationMonth && values.graduationDate?.startsWith(graduationMonth),
  );
  return [
    ...schools.flatMap(({ institutionName = '', enrolmentMonth, graduationMonth }) => [
      { date: enrolmentMonth, text: `${institutionName}　入学` },
      createGraduation(graduationMonth, institutionName),
    ]),
    ...(values.lastSchoolName && !isLastSchoolListed
      ? [createGraduation(values.graduationDate, values.lastSchoolName)]
      : []),
  ];
}

function listJobEvents(resolvedCase) {
  return getRows(resolvedCase, 'workHistory').flatMap(({ values: { companyName = '', startMonth, endMonth } }) => [
    { date: startMonth, text: `${companyName}　入社${endMonth ? '' : '（現在に至る）'}` },
    { date: endMonth, text: `${companyName}　退社` },
  ]);
}

function listQualifications(resolvedCase) {
  return getRows(resolvedCase, 'qualifications').map(({ values: { qualificationName = '', acquisitionMonth } }) => ({
    date: acquisitionMonth,
    text: `${qualificationName}　取得`,
  }));
}

function buildHistoryTable(title, events) {
  const rows = events
    .filter(({ date }) => date)
    .sort((first, second) => first.date.localeCompare(second.date))
    .map(({ date, text }) => [String(splitDate(date).year), String(splitDate(date).month), text]);
  return {
    type: 'table',
    size: TEXT_SIZE,
    spaceBefore: 6,
    columns: [
      { width: 2, header: '年', align: 'center' },
      { width: 1, header: '月', align: 'center' },
      { width: 14, header: title },
    ],
    rows: rows.length > 0 ? rows : [['　', '', '']],
  };
}

function buildProfileTable(resolvedCase) {
  const { applicant, filingDate } = resolvedCase;
  const readAnswer = (fieldKey) => ({ fieldKey, text: getPrintedValue(resolvedCase, fieldKey) });
  const birthText =
    applicant.birthDate &&
    `${formatDate(applicant.birthDate, 'ja')}生（満${getAge(applicant.birthDate, filingDate)}歳）`;
  const rows = [
    ['フリガナ', readAnswer('nameKatakana')],
    ['氏名', { fieldKey: 'familyName', text: getPrintedName(applicant), size: 14 }],
    ['生年月日', { fieldKey: 'birthDate', text: birthText }],
    ['性別', readAnswer('sex')],
    ['国籍・地域', readAnswer('nationality')],
    ['現住所', readAnswer('address')],
    ['電話番号', readAnswer('phone')],
    ['メールアドレス', readAnswer('email')],
  ];
  return {
    type: 'table',
    size: TEXT_SIZE,
    columns: [{ width: 3.5, isShaded: true }, { width: 13.5 }],
    rows: rows.filter(([, { text }]) => text),
  };
}

/**
 * Lays out a Japanese-style résumé (履歴書).
 *
 * @param {import('@sorotta/domain/documents/types.js').DocumentSlot} slot
 * @param {import('../layout/types.js').LayoutContext} context
 * @returns {import('../layout/types.js').DocumentLayout}
 */
export function layoutResume(slot, { resolvedCase, fontSet }) {
  const qualifications = listQualifications(resolvedCase);
  const blocks = [
    { type: 'title', text: slot.name.ja },
    { type: 'paragraph', text: `${formatDate(resolvedCase.filingDate, 'ja')}現在`, align: 'right', spaceAfter: 2 },
    buildProfileTable(resolvedCase),
    buildHistoryTable('学歴', listSchoolEvents(resolvedCase)),
    buildHistoryTable('職歴', listJobEvents(resolvedCase)),
    ...(qualifications.length > 0 ? [buildHistoryTable('免許・資格', qualifications)] : []),
    { type: 'paragraph', text: '以上', align: 'right', spaceBefore: 3 },
  ];
  const historyFields = HISTORY_GROUP_KEYS.flatMap((groupKey) => getRows(resolvedCase, groupKey)).flatMap(
    (row) => row.fields,
  );
  return {
    pages: layoutFlow(blocks, { fontSet, typeface: 'mincho' }),
    printedFieldKeys: ['nameKatakana', ...historyFields.map(({ fieldKey }) => fieldKey)],
  };
}
