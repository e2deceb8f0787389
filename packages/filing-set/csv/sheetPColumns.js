import {
  createAddressColumns,
  formatYesNo,
  readChoice,
  readDate,
  readFullWidthText,
  readPhone,
  readText,
  readValue,
  readYesNo,
  repeatColumns,
  scopeColumns,
} from './columns.js';
import { AGENT_COLUMNS, REPRESENTATIVE_COLUMNS } from './sheetNColumns.js';
import { FUNDING_COLUMNS } from './sheetPFundingColumns.js';
import { OTHER_LABELS, readMonthlyPay, readWorkType } from './sheetRColumns.js';
import { EDUCATION_LEVEL_LABELS } from './workLabels.js';

const PLAN_LABELS = {
  returnHome: '帰国 Return to home country',
  study: '日本での進学 Enter school of higher education in Japan',
  ...OTHER_LABELS,
};

function readHasProof(proof) {
  return (answers) =>
    answers.getValue('japaneseProofs') && formatYesNo(answers.getValue('japaneseProofs').split(',').includes(proof));
}

function createClassColumns(title, schoolType) {
  return scopeColumns(
    [
      { header: `${title}\u3000機関名`, getValue: readFullWidthText('japaneseSchoolName') },
      { header: `${title}\u3000期間(始期)`, getValue: readDate('japaneseStartMonth') },
      { header: `${title}\u3000期間(終期)`, getValue: readDate('japaneseEndMonth') },
    ],
    (answers) => (answers.getValue('schoolType') === schoolType ? '' : undefined),
  );
}

const EDUCATION_COLUMNS = [
  { header: '修学年数', getValue: readValue('schoolingYears') },
  { header: '最終学歴　(1)在籍状況', getValue: readChoice('previousEnrollment') },
  { header: '最終学歴　(1)', getValue: readChoice('previousSchoolLevel', EDUCATION_LEVEL_LABELS) },
  { header: '最終学歴　(1)その他', getValue: readText('previousSchoolLevelOther') },
  { header: '最終学歴　(2)学校名', getValue: readText('previousSchoolName') },
  { header: '最終学歴　(3)卒業または卒業見込み年月', getValue: readDate('previousGraduationMonth') },
  { header: '日本語能力　試験による証明　有無', getValue: readHasProof('test') },
  { header: '日本語能力　試験による証明　(1)試験名', getValue: readText('japaneseExamName') },
  { header: '日本語能力　試験による証明　(2)級又は点数', getValue: readText('japaneseExamResult') },
  { header: '日本語能力　日本語教育を受けた教育機関及び期間　有無', getValue: readHasProof('classes') },
  ...createClassColumns('日本語能力　日本語教育を受けた教育機関及び期間', 'vocational'),
  { header: '日本語能力　日本語教育を受けた教育機関及び期間　その他　有無', getValue: readHasProof('other') },
  {
    header: '日本語能力　日本語教育を受けた教育機関及び期間　その他　有無　有　内容入力欄',
    getValue: readText('japaneseProofDetails'),
  },
  ...createClassColumns('日本語学習歴　日本語の教育又は日本語による教育を受けた教育機関及び期間', 'highSchool'),
];

const PART_TIME_COLUMNS = [
  { header: '資格外活動の有無', getValue: readYesNo('hasPartTimeJob') },
  ...repeatColumns({
    groupKey: 'partTimeJobs',
    title: '資格外活動',
    rowCount: 10,
    columns: [
      { header: '資格外活動　(1)内容', getValue: readWorkType },
      { header: '資格外活動　(2)勤務先　名称', getValue: readText('workplaceName', 'workplaceBranch') },
      { header: '資格外活動　(3)勤務先　電話番号', getValue: readValue('workplacePhone') },
      { header: '資格外活動　(4)週間稼働時間', getValue: readValue('weeklyHours') },
      { header: '資格外活動　(5)月額報酬', getValue: readMonthlyPay },
    ],
  }),
];

const CUSTODIAN_COLUMNS = [
  { header: '本邦における申請人の監護人　(1)氏名', getValue: readFullWidthText('custodianName') },
  { header: '本邦における申請人の監護人　(2)本人との関係', getValue: readText('custodianKinship') },
  { header: '本邦における申請人の監護人　(3)郵便番号' },
  ...createAddressColumns('本邦における申請人の監護人　(3)住所', 'custodianAddress'),
  { header: '本邦における申請人の監護人　(3)電話番号', getValue: readPhone('landline', 'custodianPhone') },
  { header: '本邦における申請人の監護人　(3)携帯電話番号', getValue: readPhone('mobile', 'custodianPhone') },
];

/**
 * Lists the columns up to the school's phone number. The rest come from the sheets that the school supplies.
 *
 * @returns {import('./columns.js').Column[]}
 */
export function listSheetPColumns() {
  return [
    ...EDUCATION_COLUMNS,
    ...FUNDING_COLUMNS,
    ...PART_TIME_COLUMNS,
    { header: '卒業後の予定', getValue: readChoice('planAfterGraduation', PLAN_LABELS) },
    { header: '卒業後の予定　その他　内容入力欄', getValue: readText('planAfterGraduationOther') },
    ...CUSTODIAN_COLUMNS,
    ...REPRESENTATIVE_COLUMNS,
    ...AGENT_COLUMNS,
    { header: '通学先　(1)学校名', getValue: readText('schoolName') },
    { header: '通学先　(2)郵便番号', getValue: readValue('schoolPostalCode') },
    ...createAddressColumns('通学先　(2)所在地', 'schoolAddress'),
    { header: '通学先　(2)電話番号', getValue: readValue('schoolPhone') },
  ];
}
