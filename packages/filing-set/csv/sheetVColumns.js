import { getInternshipNames } from '../sheets/work/sheetVTexts.js';
import {
  readChoice,
  readDate,
  readFullWidthText,
  readText,
  readValue,
  readYesNo,
  repeatColumns,
  scopeColumns,
} from './columns.js';
import { NATIONALITY_LABELS } from './personLabels.js';
import { AGENT_COLUMNS, REPRESENTATIVE_COLUMNS, WORK_HISTORY_COLUMNS } from './sheetNColumns.js';
import { EXAM_LABELS, INTERNSHIP_LABELS } from './specifiedSkilledLabels.js';

const [HAS_WORK_HISTORY_COLUMN] = WORK_HISTORY_COLUMNS;

const PROOF_LABELS = {
  exam: '特定技能評価試験 Specified Skilled Worker evaluation test',
  internship: '技能実習２号を良好に修了 Successfully completed Technical Intern Training (ii)',
  other: 'その他分野固有の証明 Other field specific certifications',
};

const COMPLETION_PROOF_LABELS = {
  practicalTest:
    '３級の技能検定又はこれに相当する技能実習評価試験の実技試験の合格による証明 Proof by Passing Grade 3 of skills test or TIT evaluation exam',
  trainingReport:
    '実習状況に関する書面による証明 Proof based on a document relating to the status of the technical intern training',
};

function createProofColumns(title, prefix) {
  const examColumns = [
    {
      header: `${title}　合格した試験名`,
      getValue: (answers) => EXAM_LABELS[answers.getValue('exam')] ?? answers.getText('examName'),
    },
    { header: `${title}　受験地`, getValue: readChoice('examCountry', NATIONALITY_LABELS) },
  ];
  return [
    { header: `${title}　評価区分`, getValue: readChoice(`${prefix}Proof`, PROOF_LABELS) },
    ...[0, 1, 2].flatMap((rowIndex) =>
      scopeColumns(
        examColumns,
        ({ resolvedCase }) => resolvedCase.groups.get(`${prefix}Exams`)?.rows[rowIndex]?.keyPrefix,
      ),
    ),
    { header: `${title}　その他の評価方法による証明`, getValue: readText(`${prefix}ProofOther`) },
  ];
}

function readInternshipName(part) {
  return (answers) => INTERNSHIP_LABELS[answers.getValue('trade')]?.[part] ?? getInternshipNames(answers)[part];
}

function readDeclaration(key) {
  return (answers) => (answers.getValue(key) === 'notApplicable' ? undefined : readYesNo(key)(answers));
}

const INTERNSHIP_COLUMNS = repeatColumns({
  groupKey: 'internships',
  title: '良好に修了した技能実習2号',
  rowCount: 2,
  columns: [
    { header: '良好に修了した技能実習2号　職種・作業　職種', getValue: readInternshipName('occupation') },
    { header: '良好に修了した技能実習2号　職種・作業　作業', getValue: readInternshipName('operation') },
    {
      header: '良好に修了した技能実習2号　職種・作業　良好に修了したことの証明',
      getValue: readChoice('completionProof', COMPLETION_PROOF_LABELS),
    },
  ],
});

const DECLARATION_COLUMNS = [
  { header: '申請時における特定技能1号での通算在留期間(年数)', getValue: readValue('totalStayYears') },
  { header: '申請時における特定技能1号での通算在留期間(月数)', getValue: readValue('totalStayMonths') },
  {
    header: '特定技能雇用契約に係る保証金の徴収その他財産管理又は違約金等の支払契約の有無',
    getValue: readYesNo('hasDepositContract'),
  },
  { header: '徴収・管理機関名', getValue: readFullWidthText('depositHolderName') },
  { header: '徴収金額・管理財産', getValue: readText('depositDescription') },
  {
    header: '取次ぎ又は活動準備に関する外国の機関への費用支払について、合意していることの有無',
    getValue: readDeclaration('hasAgreedToForeignFee'),
  },
  { header: '外国の機関名', getValue: readText('foreignAgencyName') },
  { header: '支払額', getValue: readValue('foreignFeeAmount') },
  {
    header: '国籍国等において定められる本邦で行う活動に関連して遵守すべき手続を経ていることの有無',
    getValue: readDeclaration('hasFollowedHomeProcedures'),
  },
  {
    header: '本邦において定期的に負担する費用について、対価の内容を十分に理解して合意していることの有無',
    getValue: readDeclaration('hasAgreedToRegularCosts'),
  },
  {
    header: '技能実習によって本邦において修得、習熟又は熟達した技能等の本国への移転に努めることの有無',
    getValue: readDeclaration('willTransferSkills'),
  },
  {
    header: '申請人につき特定産業分野に特有の事情に鑑みて告示で定められる基準に適合していることの有無',
    getValue: readDeclaration('meetsIndustryCriteria'),
  },
];

const JOB_COLUMNS = repeatColumns({
  groupKey: 'workHistory',
  title: '職歴',
  rowCount: 10,
  columns: [
    { header: '職歴　入社　年月', getValue: readDate('startMonth') },
    { header: '職歴　退社　年月', getValue: readDate('endMonth') },
    { header: '職歴　勤務先　名称', getValue: readText('companyName') },
  ],
});

/**
 * Lists the applicant's columns, B to CC. The columns after them are the employer's, whose sheets are not filled here.
 *
 * @returns {import('./columns.js').Column[]}
 */
export function listSheetVColumns() {
  return [
    ...createProofColumns('技能水準', 'skill'),
    ...createProofColumns('日本語能力', 'language'),
    ...INTERNSHIP_COLUMNS,
    ...DECLARATION_COLUMNS,
    HAS_WORK_HISTORY_COLUMN,
    ...JOB_COLUMNS,
    ...REPRESENTATIVE_COLUMNS,
    ...AGENT_COLUMNS,
  ];
}
