import { createPeriodOptions } from '../../fields/options/periods.js';
import { WORK_HISTORY_GROUP } from '../../fields/sections/careerSection.js';
import { EMPLOYER_SECTION } from '../../fields/sections/employerSections.js';
import { EMPLOYER_FIELDS } from '../../fields/sections/organizationFields.js';
import { REPRESENTATIVE_SECTION } from '../../fields/sections/representativeSection.js';
import { ADDRESS_ON_CARD_FIELD, ARREARS_FIELD, CHECK_QUESTION } from '../../fields/sections/situationSection.js';
import { DECLARATIONS_SECTION } from './declarationsSection.js';
import { getGrade } from './grades.js';
import { SKILLS_SECTION } from './skillsSection.js';

/** The periods that both grades can ask for. */
export const PERIOD_MONTH_COUNTS = [12, 24, 36, 6];

const MIN_GRADE_1_MONTHS = 4;
const MAX_GRADE_1_MONTHS = 36;
const GRADE_1_MONTH_COUNTS = Array.from(
  { length: MAX_GRADE_1_MONTHS - MIN_GRADE_1_MONTHS + 1 },
  (_, index) => MIN_GRADE_1_MONTHS + index,
);
const GRADE_1_PERIOD_OPTIONS = createPeriodOptions([...new Set([...PERIOD_MONTH_COUNTS, ...GRADE_1_MONTH_COUNTS])]);

/**
 * Lets grade 1 ask for any number of months, as a worker near the five-year limit must.
 *
 * @param {import('../../fields/types.js').Section} requestSection
 * @returns {import('../../fields/types.js').Section}
 */
export function addGrade1Periods(requestSection) {
  const extendOptions = (field) => ({
    ...field,
    getOptions: (context) => (getGrade(context) === 2 ? field.options : GRADE_1_PERIOD_OPTIONS),
  });
  return {
    ...requestSection,
    fields: requestSection.fields.map((field) => (field.key === 'desiredPeriod' ? extendOptions(field) : field)),
  };
}

/**
 * Items 17 to 29 of sheet V.
 *
 * @type {import('../../fields/types.js').Section[]}
 */
export const SHEET_V_SECTIONS = [
  {
    ...EMPLOYER_SECTION,
    summary: {
      ja: '名称・所在地・電話番号',
      en: 'Name, address, phone',
      vi: 'Tên, địa chỉ, điện thoại',
      zh: '名称、地址、电话',
      ne: 'नाम, ठेगाना, फोन',
    },
    fields: [
      EMPLOYER_FIELDS.name,
      EMPLOYER_FIELDS.postalCode,
      {
        ...EMPLOYER_FIELDS.address,
        hint: {
          ja: '雇用契約書にある会社の所在地です。',
          en: 'The company’s address on your contract.',
          vi: 'Địa chỉ công ty ghi trong hợp đồng.',
          zh: '劳动合同上的公司地址。',
          ne: 'सम्झौतामा लेखिएको कम्पनीको ठेगाना।',
        },
      },
      EMPLOYER_FIELDS.phone,
    ],
  },
  SKILLS_SECTION,
  DECLARATIONS_SECTION,
  {
    key: 'career',
    icon: 'briefcase',
    title: WORK_HISTORY_GROUP.label,
    summary: {
      ja: 'これまでの仕事',
      en: 'Your jobs so far',
      vi: 'Các công việc đến nay',
      zh: '至今的工作',
      ne: 'हालसम्मका काम',
    },
    fields: [WORK_HISTORY_GROUP],
  },
  REPRESENTATIVE_SECTION,
];

/** @type {import('../../fields/types.js').Field[]} */
export const SITUATION_QUESTIONS = [
  ADDRESS_ON_CARD_FIELD,
  ARREARS_FIELD,
  {
    ...CHECK_QUESTION,
    key: 'hasNationalHealthInsurance',
    label: {
      ja: '国民健康保険に加入していますか',
      en: 'Are you on national health insurance?',
      vi: 'Bạn có tham gia bảo hiểm y tế quốc dân không?',
      zh: '是否加入国民健康保险？',
      ne: 'राष्ट्रिय स्वास्थ्य बीमामा हुनुहुन्छ?',
    },
    hint: {
      ja: '会社の保険に入り、給与から引かれている方は「いいえ」です。',
      en: 'Answer no if you are insured through your company and it comes out of your pay.',
      vi: 'Chọn “Không” nếu bạn đóng bảo hiểm qua công ty và bị trừ vào lương.',
      zh: '通过公司参保并从工资中扣除的，请选“否”。',
      ne: 'कम्पनीमार्फत बीमा भई तलबबाट काटिने भए “होइन” छान्नुहोस्।',
    },
  },
  {
    ...CHECK_QUESTION,
    key: 'hasNationalPension',
    label: {
      ja: '国民年金に加入していますか（厚生年金を除く）',
      en: 'Are you on the national pension, not a company one?',
      vi: 'Bạn tham gia nenkin quốc dân (không qua công ty) phải không?',
      zh: '是否加入国民年金（不含厚生年金）？',
      ne: 'कम्पनीको नभई राष्ट्रिय पेन्सनमा हुनुहुन्छ?',
    },
  },
  {
    ...CHECK_QUESTION,
    key: 'hasPledgedArrears',
    type: 'toggle',
    label: {
      ja: '前回の申請で、未納分を納めると誓約した',
      en: 'Last time, I pledged to pay overdue amounts',
      vi: 'Lần trước tôi đã cam kết nộp khoản còn nợ',
      zh: '上次申请时承诺过补缴欠款',
      ne: 'अघिल्लो पटक मैले बक्यौता तिर्ने कबुल गरेको थिएँ',
    },
  },
  {
    ...CHECK_QUESTION,
    key: 'hasFiledCertificatesRecently',
    type: 'toggle',
    label: {
      ja: '同じ税・保険・年金の書類を1年以内に提出した',
      en: 'I filed the same tax, insurance and pension papers in the past year',
      vi: 'Tôi đã nộp giấy thuế, bảo hiểm, nenkin y hệt trong 1 năm qua',
      zh: '1年内已提交过相同的税务、保险、年金材料',
      ne: 'उही कर, बीमा र पेन्सनका कागजात 1 वर्षभित्र बुझाएको छु',
    },
    hint: {
      ja: '内容に変更がなければ省略できます。',
      en: 'If nothing in them has changed, you can leave them out.',
      vi: 'Nếu nội dung không đổi thì không cần nộp lại.',
      zh: '内容没有变化即可省略。',
      ne: 'विवरण नबदलिएको भए फेरि बुझाउनु पर्दैन।',
    },
  },
  {
    ...CHECK_QUESTION,
    key: 'isJointFiling',
    type: 'toggle',
    label: {
      ja: '同僚と同時に申請する',
      en: 'I am filing together with co-workers',
      vi: 'Tôi nộp cùng lúc với đồng nghiệp',
      zh: '与同事同时申请',
      ne: 'म सहकर्मीहरूसँगै आवेदन दिँदै छु',
    },
  },
];
