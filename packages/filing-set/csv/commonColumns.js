import { getReasonText, splitPeriod } from '../sheets/answerTexts.js';
import {
  convertToFullWidth,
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
} from './columns.js';
import { KINSHIP_LABELS, NATIONALITY_LABELS, STATUS_LABELS } from './personLabels.js';

const SPELLED_PERIODS = { 1: 'One month', 12: 'One year' };
const SHORT_STATUS_NAMES = {
  '技術・人文知識・国際業務': '技術・人文・国際',
  '法律・会計業務': '法律・会計',
  日本人の配偶者等: '日本人配偶者',
  永住者の配偶者等: '永住者配偶者',
};

function formatEnglishPeriod(monthCount) {
  const { years, months } = splitPeriod(monthCount);
  return (
    SPELLED_PERIODS[monthCount] ??
    Object.entries({ year: years, month: months })
      .filter(([, count]) => count > 0)
      .map(([unit, count]) => `${count}${unit}${count > 1 ? 's' : ''}`)
      .join(' ')
  );
}

/** The extension workbook lists each period under its status, such as 家族滞在（３年） 3years. */
function readStatusPeriod(answers) {
  const monthCount = Number(answers.getValue('desiredPeriod'));
  const status = answers.getText('status');
  const japaneseLabel = `${SHORT_STATUS_NAMES[status] ?? status}（${answers.getText('desiredPeriod')}）`;
  return monthCount && status ? `${convertToFullWidth(japaneseLabel)} ${formatEnglishPeriod(monthCount)}` : undefined;
}

export const IDENTITY_COLUMNS = [
  { header: '国籍・地域', getValue: readChoice('nationality', NATIONALITY_LABELS) },
  { header: '生年月日', getValue: readDate('birthDate') },
  { header: '氏名', getValue: readText('familyName', 'givenName') },
  { header: '性別', getValue: readChoice('sex', { male: '男 male', female: '女 female' }) },
];

export const BIRTHPLACE_COLUMN = { header: '出生地', getValue: readText('birthplace') };

export const BACKGROUND_COLUMNS = [
  {
    header: '配偶者の有無',
    getValue: readChoice('maritalStatus', { married: formatYesNo(true), single: formatYesNo(false) }),
  },
  { header: '職業', getValue: readText('occupation') },
  { header: '本国における居住地', getValue: readFullWidthText('homeCountryAddress') },
];

export const PASSPORT_COLUMNS = [
  { header: '旅券　(1)番号', getValue: readValue('passportNumber') },
  { header: '旅券　(2)有効期限', getValue: readDate('passportExpiry') },
];

export const CRIMINAL_RECORD_COLUMNS = [
  { header: '犯罪を理由とする処分を受けたことの有無', getValue: readYesNo('hasCriminalRecord') },
  { header: '犯罪を理由とする処分を受けたことの有無　有　内容入力欄', getValue: readText('criminalRecordDetails') },
];

export const OFFICE_COLUMNS = [
  { header: '通知送信用メールアドレス' },
  { header: '申請に先立ち、申請者本人に申請の意思を確認してください。' },
  { header: 'フリー欄' },
];

/**
 * @param {string} addressHeader The workbooks differ in their word for the address.
 * @returns {import('./columns.js').Column[]}
 */
export function createContactColumns(addressHeader) {
  return [
    { header: '日本における連絡先　郵便番号', getValue: readValue('postalCode') },
    ...createAddressColumns(`日本における連絡先　${addressHeader}`, 'address'),
    { header: '日本における連絡先　電話番号', getValue: readPhone('landline', 'phone', 'landlinePhone') },
    { header: '日本における連絡先　携帯電話番号', getValue: readPhone('mobile', 'phone') },
    { header: 'メールアドレス', getValue: readValue('email') },
  ];
}

/**
 * @param {string} cohabitationHeader
 * @returns {import('./columns.js').Column[]}
 */
export function createRelativesColumns(cohabitationHeader) {
  const title = '在日親族及び同居者';
  const columns = [
    { header: `${title}　続柄`, getValue: readChoice('kinshipToApplicant', KINSHIP_LABELS) },
    { header: `${title}　氏名`, getValue: readFullWidthText('familyName', 'givenName') },
    { header: `${title}　生年月日`, getValue: readDate('birthDate') },
    { header: `${title}　国籍・地域`, getValue: readChoice('nationality', NATIONALITY_LABELS) },
    { header: `${title}　${cohabitationHeader}`, getValue: readYesNo('livesWithApplicant') },
    { header: `${title}　勤務先名称・通学先名称`, getValue: readFullWidthText('affiliationName') },
    { header: `${title}　在留カード番号　特別永住者証明書番号`, getValue: readValue('cardNumber') },
  ];
  return [
    { header: `${title}　有無`, getValue: readYesNo('hasRelativesInJapan') },
    ...repeatColumns({ groupKey: 'relatives', title, rowCount: 6, columns }),
  ];
}

const RESIDENT_COLUMNS = [
  ...BACKGROUND_COLUMNS,
  ...createContactColumns('住居地'),
  ...PASSPORT_COLUMNS,
  { header: '現に有する在留資格', getValue: readChoice('status', STATUS_LABELS) },
  { header: '在留期間', getValue: readFullWidthText('periodOfStay') },
  { header: '在留期間の満了日', getValue: readDate('stayExpiry') },
  {
    header: '在留カードの有無',
    getValue: (answers) => answers.getValue('status') && formatYesNo(answers.resolvedCase.fields.has('cardNumber')),
  },
  { header: '在留カード番号', getValue: readValue('cardNumber') },
];

const CLOSING_COLUMNS = [
  ...CRIMINAL_RECORD_COLUMNS,
  ...createRelativesColumns('同居の有無'),
  { header: '在留カードの受領方法' },
  { header: '申請対象者の住居地' },
  { header: '受領官署' },
  ...OFFICE_COLUMNS,
];

export const EXTENSION_COLUMNS = [
  ...IDENTITY_COLUMNS,
  ...RESIDENT_COLUMNS,
  { header: 'ED番号（英字）' },
  { header: 'ED番号（数字）' },
  { header: '希望する在留期間', getValue: readStatusPeriod },
  { header: '更新の理由', getValue: getReasonText },
  ...CLOSING_COLUMNS,
];

export const CHANGE_COLUMNS = [
  ...IDENTITY_COLUMNS,
  BIRTHPLACE_COLUMN,
  ...RESIDENT_COLUMNS,
  { header: 'ED番号(英字)' },
  { header: 'ED番号(数字)' },
  { header: '希望する在留資格', getValue: readChoice('desiredStatus', STATUS_LABELS) },
  { header: '希望する在留期間', getValue: readFullWidthText('desiredPeriod') },
  { header: '変更の理由', getValue: getReasonText },
  ...CLOSING_COLUMNS,
];
