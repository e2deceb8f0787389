import { getFamilyEvent } from '@sorotta/domain/fields/sections/supporterSections.js';

import { selectChoiceOrOther } from '../sheets/family/familySources.js';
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
import { NATIONALITY_LABELS, STATUS_LABELS } from './personLabels.js';
import { AGENT_COLUMNS, REPRESENTATIVE_COLUMNS } from './sheetNColumns.js';

const REGISTRATION_TITLE = '配偶者については婚姻、子については出生又は縁組の届出先及び届出年月日';

const FAMILY_EVENT_LABELS = {
  marriage: '婚姻（配偶者について） Marriage (about spouse)',
  birth: '出生（子について） Birth (about child)',
  adoption: '縁組（子について） Adoption (about child)',
};

export const OTHER_LABELS = { other: 'その他 Others' };
export const ADOPTIVE_PARENT_LABELS = { adoptiveFather: '養父 Foster father', adoptiveMother: '養母 Foster mother' };

const SUPPORT_METHOD_LABELS = {
  relatives: '親族負担 Relatives',
  remittance: '外国からの送金 Carrying from abroad',
  guarantor: '身元保証人負担 Guarantor',
  ...OTHER_LABELS,
};

export const readWorkType = selectChoiceOrOther('workType').getText;

/**
 * The workbook takes only monthly pay, which a daily rate does not give.
 *
 * @type {import('./columns.js').CellReader}
 */
export function readMonthlyPay(answers) {
  return answers.getValue('payPeriod') === 'monthly' ? answers.getValue('pay') : undefined;
}

const hasOtherKinship = (answers) =>
  Boolean(answers.getValue('kinshipToApplicant')) && !getFamilyEvent(answers.resolvedCase);
const scopeToSponsor = (columns) => scopeColumns(columns, () => 'sponsor.');

/** Their keys follow the name of the event: marriage, birth or adoption. */
export const REGISTRATION_COLUMNS = [
  { header: `${REGISTRATION_TITLE}\u3000(1)日本国届出先`, getValue: readText('JapanOffice') },
  { header: `${REGISTRATION_TITLE}(1)日本国届出年月日`, getValue: readDate('JapanDate') },
  { header: `${REGISTRATION_TITLE}\u3000(2)本国等届出先`, getValue: readText('ForeignOffice') },
  { header: `${REGISTRATION_TITLE}(2)本国等届出年月日`, getValue: readDate('ForeignDate') },
];

const FAMILY_COLUMNS = [
  { header: REGISTRATION_TITLE, getValue: (answers) => FAMILY_EVENT_LABELS[getFamilyEvent(answers.resolvedCase)] },
  ...scopeColumns(REGISTRATION_COLUMNS, (answers) => getFamilyEvent(answers.resolvedCase)),
  { header: '滞在費支弁方法', getValue: readChoice('supportMethods', SUPPORT_METHOD_LABELS) },
  { header: '滞在費支弁方法　その他　入力内容', getValue: readText('supportMethodOther') },
];

const PART_TIME_COLUMNS = [
  { header: '資格外活動の有無', getValue: readYesNo('hasPartTimeJob') },
  ...repeatColumns({
    groupKey: 'partTimeJobs',
    title: '資格外活動の有無',
    rowCount: 10,
    columns: [
      { header: '資格外活動　(1)内容', getValue: readWorkType },
      { header: '資格外活動　(2)名称', getValue: readText('workplaceName') },
      { header: '資格外活動　(3)支店・事業所名', getValue: readText('workplaceBranch') },
      { header: '資格外活動　(4)電話番号', getValue: readValue('workplacePhone') },
      { header: '資格外活動　(5)週間稼働時間', getValue: readValue('weeklyHours') },
      { header: '資格外活動　(6)月額報酬', getValue: readMonthlyPay },
    ],
  }),
];

/** In a certificate of eligibility, the sponsor is the applicant's representative. */
export const SPONSOR_REPRESENTATIVE_COLUMNS = scopeToSponsor([
  { header: '代理人　(1)氏名', getValue: readFullWidthText('familyName', 'givenName') },
  { header: '代理人　(2)本人との関係', getValue: readText('kinshipToApplicant') },
  { header: '代理人　(3)郵便番号', getValue: readValue('postalCode') },
  ...createAddressColumns('代理人　(3)住所', 'address'),
  { header: '代理人　(3)電話番号', getValue: readPhone('landline', 'phone', 'landlinePhone') },
  { header: '代理人　(3)携帯電話番号', getValue: readPhone('mobile', 'phone') },
]);

const SUPPORTER_KINSHIP_COLUMNS = [
  {
    header: '扶養者　(8)申請人との関係(続柄)',
    getValue: (answers) =>
      hasOtherKinship(answers) ? OTHER_LABELS.other : readChoice('kinshipToApplicant', ADOPTIVE_PARENT_LABELS)(answers),
  },
  {
    header: '扶養者　(8)申請人との関係(続柄)　その他',
    getValue: (answers) => (hasOtherKinship(answers) ? answers.getText('kinshipToApplicant') : undefined),
  },
];

/**
 * Lists the supporter's columns up to the employer's name, which worksheets R and T share.
 *
 * @param {string} cardNumberHeader
 * @returns {import('./columns.js').Column[]}
 */
export function listSupporterOpeningColumns(cardNumberHeader) {
  return [
    { header: '扶養者　(1)氏名', getValue: readText('familyName', 'givenName') },
    { header: '扶養者　(2)生年月日', getValue: readDate('birthDate') },
    { header: '扶養者　(3)国籍・地域', getValue: readChoice('nationality', NATIONALITY_LABELS) },
    { header: cardNumberHeader, getValue: readValue('cardNumber') },
    { header: '扶養者　(5)在留資格', getValue: readChoice('status', STATUS_LABELS) },
    { header: '扶養者　(6)在留期間', getValue: readFullWidthText('periodOfStay') },
    { header: '扶養者　(7)在留期間の満了日', getValue: readDate('stayExpiry') },
    ...SUPPORTER_KINSHIP_COLUMNS,
    { header: '扶養者　(9)勤務先名称', getValue: readFullWidthText('employerName') },
  ];
}

const SUPPORTER_COLUMNS = scopeToSponsor([
  { header: '扶養者との同時申請の有無' },
  ...listSupporterOpeningColumns('扶養者　(4)在留カード番号'),
  {
    header: '扶養者　(10)法人番号の有無',
    getValue: readChoice('employerIsUnincorporated', { yes: formatYesNo(false), no: formatYesNo(true) }),
  },
  { header: '扶養者　(10)法人番号', getValue: readValue('employerCorporateNumber') },
  { header: '扶養者　(11)支店・事業所名', getValue: readText('employerBranch') },
  { header: '扶養者　(12)勤務先　郵便番号', getValue: readValue('employerPostalCode') },
  ...createAddressColumns('扶養者　(12)勤務先　所在地', 'employerAddress'),
  { header: '扶養者　(12)電話番号（勤務場所）', getValue: readValue('employerPhone') },
  { header: '扶養者　(13)年収', getValue: readValue('annualIncome') },
]);

/**
 * @param {'extension' | 'change' | 'coe'} workbook
 * @returns {import('./columns.js').Column[]}
 */
export function listSheetRColumns(workbook) {
  const applicantColumns =
    workbook === 'coe' ? SPONSOR_REPRESENTATIVE_COLUMNS : [...PART_TIME_COLUMNS, ...REPRESENTATIVE_COLUMNS];
  return [...FAMILY_COLUMNS, ...applicantColumns, ...AGENT_COLUMNS, ...SUPPORTER_COLUMNS];
}
