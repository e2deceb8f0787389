import { MONTHS_PER_YEAR, splitDate } from '@sorotta/domain/dates/calendarDates.js';

import {
  createAddressColumns,
  formatYesNo,
  readChoice,
  readDate,
  readFullWidthText,
  readPeriodPart,
  readPhone,
  readText,
  readValue,
  readYesNo,
  repeatColumns,
} from './columns.js';
import {
  EDUCATION_LEVEL_LABELS,
  INDUSTRY_LABELS,
  JOB_TYPE_LABELS,
  UNIVERSITY_MAJOR_LABELS,
  VOCATIONAL_MAJOR_LABELS,
} from './workLabels.js';

const ASCII_TEXT = /^[ -~]*$/;
const CONTRACT_TYPE_LABELS = {
  employment: '雇用 Employment',
  entrustment: '委任 Entrustment',
  service: '請負 Service contract',
  other: 'その他 Others',
};
const START_TIMING_LABELS = {
  date: '未定ではない',
  onApproval: '今次申請の許可を受け次第 As soon as this application is permitted ',
  afterGraduation:
    '在籍する教育機関を卒業後，今次申請の許可を受け次第 As soon as this application is allowed after graduation of the institution',
  other: 'その他 Other',
};

function createMonthColumns(event, key) {
  return [
    {
      header: `職歴　${event}月不詳`,
      getValue: (answers) => answers.getValue(key) && '不明な点は無い No unclear points',
    },
    { header: `職歴　${event}年月`, getValue: readDate(key) },
    // The year alone, for when the month is unknown.
    { header: `職歴　${event}年月` },
  ];
}

function readCompanyName(isRoman) {
  return (answers) => [readText('companyName')(answers)].find((name) => ASCII_TEXT.test(name) === isRoman);
}

function readMonthlySalary(answers) {
  const salary = answers.getValue('salary');
  return salary && answers.getValue('salaryPeriod') === 'annual'
    ? String(Math.floor(salary / MONTHS_PER_YEAR))
    : salary;
}

function readExperienceMonths(answers) {
  const yearCount = answers.getValue('experienceYears');
  return yearCount && String(yearCount * MONTHS_PER_YEAR);
}

function readDispatchMonths(answers) {
  const dates = ['dispatchStartDate', 'dispatchEndDate'].map(answers.getValue);
  if (!dates.every(Boolean)) {
    return undefined;
  }
  const [start, end] = dates.map(splitDate);
  return String((end.year - start.year) * MONTHS_PER_YEAR + end.month - start.month + (end.day >= start.day ? 1 : 0));
}

function createRegistrationColumns(title, prefix) {
  const labels = { yes: formatYesNo(false), no: formatYesNo(true) };
  return [
    { header: `${title}　(1)名称`, getValue: readFullWidthText(`${prefix}Name`) },
    { header: `${title}　(2)法人番号の有無`, getValue: readChoice(`${prefix}IsUnincorporated`, labels) },
    { header: `${title}　(2)法人番号`, getValue: readValue(`${prefix}CorporateNumber`) },
    { header: `${title}　(3)支店・事業所名`, getValue: readText(`${prefix}Branch`) },
    { header: `${title}　(4)雇用保険適用事業所番号`, getValue: readValue(`${prefix}InsuranceNumber`) },
    { header: `${title}　(5)業種　主たる業種`, getValue: readChoice(`${prefix}Industry`, INDUSTRY_LABELS) },
  ];
}

function createProfileColumns(title, prefix) {
  return [
    { header: `${title}　(6)郵便番号`, getValue: readValue(`${prefix}PostalCode`) },
    ...createAddressColumns(`${title}　(6)所在地`, `${prefix}Address`),
    { header: `${title}　(6)電話番号`, getValue: readValue(`${prefix}Phone`) },
    { header: `${title}　(7)資本金`, getValue: readValue(`${prefix}Capital`) },
    { header: `${title}　(8)年間売上高(直近年度)`, getValue: readValue(`${prefix}AnnualSales`) },
  ];
}

const CAREER_COLUMNS = [
  {
    header: '最終学歴(1)',
    getValue: readChoice('educationLocation', { japan: '本邦 Japan', abroad: '外国 Foreign country' }),
  },
  { header: '最終学歴(2)', getValue: readChoice('educationLevel', EDUCATION_LEVEL_LABELS) },
  { header: '最終学歴(2)　その他', getValue: readText('educationLevelOther') },
  { header: '最終学歴(3)　学校名', getValue: readText('lastSchoolName') },
  { header: '最終学歴(4)　卒業年月日', getValue: readDate('graduationDate') },
  { header: '専攻・専門分野', getValue: readChoice('universityMajor', UNIVERSITY_MAJOR_LABELS) },
  {
    header: '専攻・専門分野　その他',
    getValue: (answers) => answers.getValue('universityMajor') && answers.getText('majorOther'),
  },
  { header: '専攻・専門分野', getValue: readChoice('vocationalMajor', VOCATIONAL_MAJOR_LABELS) },
  {
    header: '専攻・専門分野　その他',
    getValue: (answers) => answers.getValue('vocationalMajor') && answers.getText('majorOther'),
  },
  { header: '情報処理技術者資格又は試験合格の有無', getValue: readYesNo('hasItQualification') },
  { header: '情報処理技術者資格名又は試験名', getValue: readText('itQualificationName') },
];

export const WORK_HISTORY_COLUMNS = [
  {
    header: '職歴の有無',
    getValue: ({ resolvedCase }) => formatYesNo(resolvedCase.groups.get('workHistory')?.rows.length > 0),
  },
  ...repeatColumns({
    groupKey: 'workHistory',
    title: '職歴',
    rowCount: 6,
    columns: [
      { header: '国・地域名' },
      ...createMonthColumns('入社', 'startMonth'),
      ...createMonthColumns('退社', 'endMonth'),
      { header: '職歴　勤務先名称(英字表記)', getValue: readCompanyName(true) },
      { header: '職歴　勤務先名称(漢字表記)', getValue: readCompanyName(false) },
    ],
  }),
];

export const REPRESENTATIVE_COLUMNS = [
  { header: '代理人　(1)氏名', getValue: readFullWidthText('representativeName') },
  { header: '代理人　(2)本人との関係', getValue: readText('representativeKinship') },
  { header: '代理人　(3)郵便番号', getValue: readValue('representativePostalCode') },
  ...createAddressColumns('代理人　(3)住所', 'representativeAddress'),
  { header: '代理人　(3)電話番号', getValue: readPhone('landline', 'representativePhone') },
  { header: '代理人　(3)携帯電話番号', getValue: readPhone('mobile', 'representativePhone') },
];

export const AGENT_COLUMNS = [
  { header: '取次者(オンラインシステム利用者)　(1)氏名' },
  { header: '取次者　(2)郵便番号' },
  { header: '取次者　(2)住所' },
  { header: '取次者　(2)住所' },
  { header: '取次者　(2)住所' },
  { header: '取次者　(3)所属機関等' },
  { header: '取次者　(3)電話番号' },
];

const EMPLOYER_COLUMNS = [
  { header: '契約の形態', getValue: readChoice('contractType', CONTRACT_TYPE_LABELS) },
  { header: '契約の形態　その他　内容入力欄', getValue: readText('contractTypeOther') },
  ...createRegistrationColumns('所属機関等契約先', 'employer'),
  { header: '所属機関等契約先　(5)業種　主たる業種　その他' },
  {
    header: '他業種１ 所属機関等契約先　(5)他業種',
    getValue: readChoice('employerOtherIndustries', INDUSTRY_LABELS, 0),
  },
  { header: '所属機関等契約先　(5)他業種　その他' },
  {
    header: '他業種2 所属機関等契約先　(5)他業種',
    getValue: readChoice('employerOtherIndustries', INDUSTRY_LABELS, 1),
  },
  { header: '所属機関等契約先　(5)他業種　その他' },
  ...createProfileColumns('所属機関等契約先', 'employer'),
  { header: '所属機関等契約先　(9)従業員数', getValue: readValue('employerEmployeeCount') },
  { header: '所属機関等契約先　(9)うち外国人職員数', getValue: readValue('employerForeignEmployeeCount') },
  { header: '所属機関等契約先　(9)(このうち技能実習生)', getValue: readValue('employerInternCount') },
];

const LABORATORY_COLUMNS = [{ header: '研究室　(1)研究室名' }, { header: '研究室　(2)指導教員氏名' }];

const WORK_TERM_COLUMNS = [
  {
    header: '就労予定期間',
    getValue: readChoice('workTerm', { indefinite: '定めなし Non-Fixed', fixed: '定めあり Fixed' }),
  },
  { header: '就労予定期間(年数)', getValue: readPeriodPart('workTermMonths', 'years') },
  { header: '就労予定期間(月数)', getValue: readPeriodPart('workTermMonths', 'months') },
];

const START_TIMING_COLUMNS = [
  { header: '雇用開始未定の場合', getValue: readChoice('employmentStartTiming', START_TIMING_LABELS) },
  { header: '雇用開始未定の場合その他', getValue: readText('employmentStartOther') },
];

const JOB_COLUMNS = [
  { header: '雇用開始(入社)年月日', getValue: readDate('employmentStartDate') },
  { header: '月額給与・月額報酬(税引き前の支払額)', getValue: readMonthlySalary },
  { header: '実務経験月数', getValue: readExperienceMonths },
  { header: '職務上の地位(役職名)　有無', getValue: readYesNo('hasJobTitle') },
  { header: '職務上の地位(役職名)', getValue: readText('jobTitle') },
  { header: '職種 主たる職種', getValue: readChoice('jobType', JOB_TYPE_LABELS) },
  ...[0, 1, 2].map((index) => ({
    header: `他職種${index + 1} 職種　他職種`,
    getValue: readChoice('otherJobTypes', JOB_TYPE_LABELS, index),
  })),
  { header: '活動内容詳細', getValue: readValue('duties') },
  { header: '職務内容変更の有無(前回許可時以降)' },
  { header: '職務内容変更の有無　具体的内容' },
];

const DISPATCH_COLUMNS = [
  ...createRegistrationColumns('派遣先等', 'host'),
  { header: '派遣先等　(5)業種 　主たる業種　その他' },
  ...[0, 1].flatMap((index) => [
    {
      header: `派遣先等　他業種${index + 1} 派遣先等　(5)業種　他業種`,
      getValue: readChoice('hostOtherIndustries', INDUSTRY_LABELS, index),
    },
    { header: '派遣先等(5)業種　他業種　その他' },
  ]),
  ...createProfileColumns('派遣先等', 'host'),
  { header: '派遣先等　(9)派遣予定期間', getValue: readDispatchMonths },
];

/**
 * @param {'extension' | 'change' | 'coe'} workbook
 * @returns {import('./columns.js').Column[]}
 */
export function listSheetNColumns(workbook) {
  return [
    ...CAREER_COLUMNS,
    ...WORK_HISTORY_COLUMNS,
    ...REPRESENTATIVE_COLUMNS,
    ...AGENT_COLUMNS,
    ...EMPLOYER_COLUMNS,
    ...(workbook === 'coe'
      ? [...LABORATORY_COLUMNS, ...WORK_TERM_COLUMNS]
      : [...WORK_TERM_COLUMNS, ...START_TIMING_COLUMNS]),
    ...JOB_COLUMNS,
    ...DISPATCH_COLUMNS,
  ];
}
