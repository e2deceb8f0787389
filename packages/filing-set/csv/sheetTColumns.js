import { SPONSOR_PREFIX } from '@sorotta/domain/cases/knownFacts.js';
import { getFullName, hasName } from '@sorotta/domain/members/memberNames.js';
import { isSupported } from '@sorotta/domain/procedures/spouse/householdSections.js';
import { getQualifyingEvent } from '@sorotta/domain/procedures/spouse/personalStatuses.js';
import { romanizeName } from '@sorotta/domain/text/romanize.js';
import { selectChoiceOrOther } from '../sheets/family/familySources.js';
import { createAddressColumns, readChoice, readPhone, readText, readValue, scopeColumns } from './columns.js';
import { AGENT_COLUMNS, REPRESENTATIVE_COLUMNS } from './sheetNColumns.js';
import { listSupporterOpeningColumns, REGISTRATION_COLUMNS, SPONSOR_REPRESENTATIVE_COLUMNS } from './sheetRColumns.js';
import { LIVING_COST_COLUMNS } from './sheetTFundingColumns.js';

const GUARANTOR_TITLE = '在日身元保証人又は連絡先\u3000';

const PERSONAL_STATUS_LABELS = {
  'japanese-spouse': '「日本人」の「配偶者」 Spouse of Japanese National',
  'japanese-child':
    '「日本人」の「実子」（日系２世） Biological Child of Japanese National (Second- Generation Japanese Immigrant)',
  'japanese-specialAdoptee': '「日本人」の「特別養子」 Specially Adopted Child of Japanese National',
  'japanese-grandchild':
    '「日本人」の「実子の実子」（日系３世） Biological Child of Biological Child of Japanese (3rd-GEN Japanese Immigrant)',
  'japanese-minorChild':
    '「日本人」の「未成年で未婚の実子」 Biological Child of Japanese National who is a minor and unmarried',
  'japanese-youngAdoptee': '「日本人」の「６歳未満の養子」 Adopted Child under the age of 6 of Japanese National',
  'permanent-spouse': '「永住者・特別永住者」の「配偶者」 Spouse of Permanent Resident/Special Permanent Resident',
  'permanent-child':
    '「永住者・特別永住者」の「実子」 Biological Child of Permanent Resident/Special Permanent Resident',
  'permanent-minorChild':
    '「永住者・特別永住者」の「未成年で未婚の実子」 Biological Child(minor & unmarried) of Permanent/Special Permanent Resident',
  'permanent-youngAdoptee':
    '「永住者・特別永住者」の「６歳未満の養子」 Adopted Child under the age of 6 of Permanent/Special Permanent Resident',
  'japaneseSpouse-minorChild':
    '「日本人の配偶者」の「未成年で未婚の実子」 Biological Child of Spouse of Japanese National who is a minor and unmarried',
  'permanentSpouse-minorChild':
    '「永住者の配偶者」の「未成年で未婚の実子」 Biological Child of Spouse of Permanent Resident who is a minor and unmarried',
  'nisei-spouse': '「日系２世」の「配偶者」 Spouse of Second- Generation Japanese Immigrant',
  'nisei-minorChild': '「日系２世」の「未成年で未婚の実子」 Biological Child of Second -Generation Japanese Immigrant',
  'sansei-spouse': '「日系３世」の「配偶者」 Spouse of Third- Generation Japanese Immigrant',
  'sansei-minorChild':
    '「日系３世」の「未成年で未婚の実子」 Biological Child(minor and unmarried) of Third-Generation Japanese Immigrant',
  'sansei-youngAdoptee':
    '「日系３世」の「６歳未満の養子」 Adopted Child under the age of 6 of Third- Generation Japanese Immigrant',
  'niseiSpouse-minorChild':
    '「日系２世の配偶者」の「未成年で未婚の実子」 Biological Child of Spouse of Second- Generation Japanese Immigrant',
  'niseiSpouse-youngAdoptee':
    '「日系２世の配偶者」の「６歳未満の養子」 Adopted Child under the age of 6 of Spouse of 2nd-Generation Japanese Immigrant',
  'sanseiSpouse-minorChild':
    '「日系３世の配偶者」の「未成年で未婚の実子」 Biological Child of Spouse of Third- Generation Japanese Immigrant',
  'sanseiSpouse-youngAdoptee':
    '「日系３世の配偶者」の「６歳未満の養子」 Adopted Child under the age of 6 of Spouse of 3rd-Generation Japanese Immigrant',
  'longTerm-spouse': '「それ以外の定住者」の「配偶者」 Spouse of Other Long Term Resident',
  'longTerm-minorChild':
    '「それ以外の定住者」の「未成年で未婚の実子」 Biological Child of Other Long Term Resident who is a minor and unmarried',
  'longTerm-youngAdoptee':
    '「それ以外の定住者」の「６歳未満の養子」 Adopted Child under the age of 6 of Other Long Term Resident',
  other: 'その他 Other',
};

const APPLICANT_COLUMNS = [
  { header: '身分又は地位', getValue: readChoice('personalStatus', PERSONAL_STATUS_LABELS) },
  { header: '身分又は地位　その他', getValue: selectChoiceOrOther('settlementGround').getText },
  ...scopeColumns(REGISTRATION_COLUMNS, (answers) => getQualifyingEvent(answers.resolvedCase)),
  { header: '申請人の勤務先等　(1)名称', getValue: readText('employerName') },
  { header: '申請人の勤務先等　(1)支店・事業所名', getValue: readText('employerBranch') },
  { header: '申請人の勤務先等　(2)所在地　郵便番号', getValue: readValue('employerPostalCode') },
  ...createAddressColumns('申請人の勤務先等　(2)所在地　住所', 'employerAddress'),
  { header: '申請人の勤務先等　(2)電話番号', getValue: readValue('employerPhone') },
  { header: '申請人の勤務先等　(3)年収', getValue: readValue('annualIncome') },
];

const SUPPORTER_COLUMNS = scopeColumns(
  [
    ...listSupporterOpeningColumns('扶養者　(4)在留カード番号/特別永住者証明書番号'),
    { header: '扶養者　(9)支店・事業所名', getValue: readText('employerBranch') },
    { header: '扶養者　(10)勤務先　郵便番号', getValue: readValue('employerPostalCode') },
    ...createAddressColumns('扶養者　(10)勤務先　所在地', 'employerAddress'),
    { header: '扶養者　(10)電話番号(勤務場所)', getValue: readValue('employerPhone') },
    { header: '扶養者　(11)年収', getValue: readValue('annualIncome') },
  ],
  (answers) => (isSupported(answers.resolvedCase) ? SPONSOR_PREFIX : undefined),
);

/** The column takes only Roman capitals, so a kanji name that is not in Family is left for the office to fill in. */
function readGuarantorRomanName(answers) {
  const name = answers.getText('guarantorName');
  const member = name && answers.resolvedCase.family.find((candidate) => hasName(candidate, name));
  return romanizeName(member ? getFullName(member) : name)
    .match(/[A-Z]+/g)
    ?.join(' ');
}

const GUARANTOR_COLUMNS = [
  { header: `${GUARANTOR_TITLE}(1)氏名`, getValue: readGuarantorRomanName },
  { header: `${GUARANTOR_TITLE}(2)職業`, getValue: readText('guarantorOccupation') },
  { header: `${GUARANTOR_TITLE}(3)郵便番号`, getValue: readValue('guarantorPostalCode') },
  ...createAddressColumns(`${GUARANTOR_TITLE}(3)住所`, 'guarantorAddress'),
  { header: `${GUARANTOR_TITLE}(3)電話番号`, getValue: readPhone('landline', 'guarantorPhone') },
  { header: `${GUARANTOR_TITLE}(3)携帯電話番号`, getValue: readPhone('mobile', 'guarantorPhone') },
];

/**
 * @param {'extension' | 'change' | 'coe'} workbook
 * @returns {import('./columns.js').Column[]}
 */
export function listSheetTColumns(workbook) {
  const representativeColumns = workbook === 'coe' ? SPONSOR_REPRESENTATIVE_COLUMNS : REPRESENTATIVE_COLUMNS;
  return [
    ...APPLICANT_COLUMNS,
    ...LIVING_COST_COLUMNS,
    ...SUPPORTER_COLUMNS,
    ...GUARANTOR_COLUMNS,
    ...representativeColumns,
    ...AGENT_COLUMNS,
  ];
}
