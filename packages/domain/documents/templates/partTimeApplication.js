import { getPrintedValue } from '../../fields/formatValue.js';
import { LANDLINE_PHONE_FIELD, MARITAL_STATUS_FIELD } from '../../fields/sections/applicantSections.js';
import { isPartTimePermissionRequested } from '../../fields/sections/partTimeSections.js';
import { MEMBER_FIELDS } from '../../members/memberFields.js';
import { COMMON_LABELS } from '../../text/commonLabels.js';
import { ANSWER_SHEET_SIGNATURE } from './applicationForm.js';

/**
 * Items 1 to 10 of the form, in its order.
 *
 * @type {import('../../fields/types.js').Field[]}
 */
export const PART_TIME_APPLICANT_FIELDS = [
  MEMBER_FIELDS.nationality,
  MEMBER_FIELDS.birthDate,
  MEMBER_FIELDS.familyName,
  MEMBER_FIELDS.givenName,
  MEMBER_FIELDS.nameKanji,
  MEMBER_FIELDS.sex,
  MARITAL_STATUS_FIELD,
  MEMBER_FIELDS.occupation,
  MEMBER_FIELDS.postalCode,
  MEMBER_FIELDS.address,
  MEMBER_FIELDS.phone,
  LANDLINE_PHONE_FIELD,
  MEMBER_FIELDS.passportNumber,
  MEMBER_FIELDS.passportExpiry,
  MEMBER_FIELDS.status,
  MEMBER_FIELDS.periodOfStay,
  MEMBER_FIELDS.stayExpiry,
  MEMBER_FIELDS.cardNumber,
];

/** Repeats the main application's answers, whose sections follow another form's order. */
function summarizeApplicant(resolvedCase) {
  const rows = PART_TIME_APPLICANT_FIELDS.map(({ key, label }) => ({
    label,
    text: getPrintedValue(resolvedCase, key),
  }));
  return {
    title: COMMON_LABELS.applicant,
    rows: rows.filter(({ text }) => text),
  };
}

/** The properties of the application, whether it is filed alone or with another. */
export const PART_TIME_APPLICATION = {
  code: 'part-time-application',
  kind: 'answerSheet',
  owner: 'applicant',
  preparedBy: 'app',
  sampleImage: 'application-form',
  officialFormUrl: 'https://www.moj.go.jp/isa/applications/procedures/16-8.html',
  name: {
    ja: '資格外活動許可申請書',
    en: 'Answers for the part-time permission form',
    vi: 'Nội dung đơn xin phép làm thêm',
    zh: '资格外活动许可申请书的填写内容',
    ne: 'पार्ट-टाइम अनुमति फारमका उत्तर',
  },
  hint: {
    ja: '公式の様式を入手し、この一覧の内容を書き写します。',
    en: 'Get the official form, and copy these answers onto it.',
    vi: 'Lấy mẫu đơn chính thức rồi chép các câu trả lời này vào.',
    zh: '请取得官方表格，并照此抄写。',
    ne: 'आधिकारिक फारम लिएर यी उत्तर त्यसमा सार्नुहोस्।',
  },
  signatures: [ANSWER_SHEET_SIGNATURE],
};

/** @type {import('../types.js').DocumentTemplate} */
export const ADDED_PART_TIME_APPLICATION = {
  ...PART_TIME_APPLICATION,
  isVisible: isPartTimePermissionRequested,
  conditionText: {
    ja: '資格外活動許可も申請する場合',
    en: 'If you also apply for part-time permission',
    vi: 'Nếu xin kèm giấy phép làm thêm',
    zh: '同时申请资格外活动许可时',
    ne: 'पार्ट-टाइम अनुमति पनि मागेमा',
  },
  getSummary: summarizeApplicant,
  sectionKeys: ['partTimePermission', 'representative'],
};
