import { readChoice, readValue } from './columns.js';
import { AGENT_COLUMNS, REPRESENTATIVE_COLUMNS } from './sheetNColumns.js';

function createEmptyColumns(headers) {
  return headers.map((header) => ({ header }));
}

function repeatEmptyColumns(title, rowCount, [firstHeader, ...otherHeaders]) {
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    createEmptyColumns([`${title}${rowIndex + 1} ${firstHeader}`, ...otherHeaders]),
  ).flat();
}

/**
 * Lists the applicant's columns. Job hunting leaves those of other activities empty, and has no organisation's columns.
 *
 * @returns {import('./columns.js').Column[]}
 */
export function listSheetUColumns() {
  return [
    {
      header: '活動内容',
      getValue: readChoice('activityType', { jobHunting: '継続就職活動 Ongoing job search activities' }),
    },
    ...createEmptyColumns([
      '最終学歴　(1)',
      '最終学歴　(2)',
      '最終学歴　(2)その他',
      '最終学歴　(3)学校名',
      '最終学歴　(4)学部・課程又は専門課程名称',
      '最終学歴　(5)卒業年月',
      '准看護師の免許取得年月日',
    ]),
    ...repeatEmptyColumns('経歴', 10, [
      '経歴　大会の種類',
      '経歴　その他国際的な競技大会　出場競技会名',
      '経歴　大会出場年',
    ]),
    ...createEmptyColumns(['在学中の大学名', '学部・課程']),
    { header: '具体的な在留目的', getValue: readValue('purposeOfStay') },
    ...createEmptyColumns([
      '専攻・専門分野',
      '専攻・専門分野　その他',
      '専攻・専門分野',
      '専攻・専門分野　その他',
      '起業を目指す分野に関連する事業の経営又は管理についての外国における実務経験年数',
      '起業を目指す分野に関連する業務についての実務経験年数',
      '職歴の有無',
    ]),
    ...repeatEmptyColumns('職歴', 8, [
      '国・地域名',
      '職歴　入社年月不詳',
      '職歴　入社年月',
      '職歴　入社年月',
      '職歴　退社年月不詳',
      '職歴　退社年月',
      '職歴　退社年月',
      '職歴　勤務先名称（英字表記）',
      '職歴　勤務先名称（漢字表記）',
    ]),
    ...REPRESENTATIVE_COLUMNS,
    ...AGENT_COLUMNS,
  ];
}
