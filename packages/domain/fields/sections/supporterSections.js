import { hasScopeValue, hasValue, matchAll } from '../../cases/conditions.js';
import { listTaxYears } from '../../documents/taxYears.js';
import { MEMBER_FIELDS } from '../../members/memberFields.js';
import { localizeAmount } from '../formatValue.js';
import { KINSHIP_OPTIONS } from '../options/kinships.js';
import { LANDLINE_PHONE_FIELD } from './applicantSections.js';
import { EMPLOYER_FIELDS } from './organizationFields.js';
import { KINSHIP_TO_APPLICANT_FIELD } from './relativesSection.js';
import { CHECK_QUESTION } from './situationSection.js';
import { createSponsorChoiceSection } from './sponsorSection.js';

/**
 * @typedef {import('../types.js').Field} Field
 * @typedef {import('../types.js').Section} Section
 */

const NON_WORKING_STATUSES = ['student', 'culturalActivities'];

const ADOPTIVE_PARENT_OPTIONS = [
  { value: 'adoptiveFather', label: { ja: '養父', en: 'Adoptive father', vi: 'Cha nuôi', zh: '养父', ne: 'धर्मपिता' } },
  { value: 'adoptiveMother', label: { ja: '養母', en: 'Adoptive mother', vi: 'Mẹ nuôi', zh: '养母', ne: 'धर्ममाता' } },
];

const FAMILY_EVENT_BY_KINSHIP = {
  husband: 'marriage',
  wife: 'marriage',
  father: 'birth',
  mother: 'birth',
  adoptiveFather: 'adoption',
  adoptiveMother: 'adoption',
};

/**
 * @param {Pick<import('../../cases/types.js').CaseContext, 'values'>} context
 * @returns {import('./registrationFields.js').FamilyEvent | undefined} What relates the applicant to the sponsor.
 *   Undefined unless the sponsor is a spouse or parent.
 */
export function getFamilyEvent({ values }) {
  return FAMILY_EVENT_BY_KINSHIP[values['sponsor.kinshipToApplicant']];
}

/**
 * @param {import('./registrationFields.js').FamilyEvent} event
 * @returns {import('../../cases/types.js').Condition} True when `event` relates the applicant to the sponsor.
 */
export function isRelatedBy(event) {
  return (context) => getFamilyEvent(context) === event;
}

export const isSponsorWorking = hasValue('sponsor.isWorking', 'yes');

/**
 * @param {import('../../cases/types.js').CaseContext} context
 * @returns {'yes' | undefined} 'yes' when another case names the person's employer.
 */
export function suggestEmployed({ person, knownFacts }) {
  return knownFacts.get(person.id).employerName ? 'yes' : undefined;
}

function suggestWorking(context) {
  return NON_WORKING_STATUSES.includes(context.person.status) ? 'no' : suggestEmployed(context);
}

/** Suggests the pay that the person copied from their own tax certificate, while that year is still the newest. */
function suggestAnnualIncome({ person, knownFacts, filingDate }) {
  const facts = knownFacts.get(person.id);
  const [newestYear] = listTaxYears(filingDate, 1);
  const isNewest = Number(facts['documents.tax-certificates.taxYear']) === newestYear;
  return isNewest ? facts['documents.tax-certificates.statedIncome'] : undefined;
}

function showWhenWorking(field) {
  return { ...field, isVisible: matchAll(hasScopeValue('isWorking', 'yes'), field.isVisible ?? (() => true)) };
}

/** @type {Field} */
export const SPONSOR_KINSHIP_FIELD = {
  ...KINSHIP_TO_APPLICANT_FIELD,
  options: [...KINSHIP_OPTIONS, ...ADOPTIVE_PARENT_OPTIONS],
};

/** @type {Field} */
export const IS_WORKING_FIELD = {
  ...CHECK_QUESTION,
  key: 'isWorking',
  label: {
    ja: '就労または事業の経営をしていますか',
    en: 'Do they have a job or run a business?',
    vi: 'Người này có đi làm hoặc kinh doanh không?',
    zh: '是否在工作或经营事业？',
    ne: 'उहाँको जागिर वा व्यवसाय छ?',
  },
  hint: {
    ja: '留学生のアルバイトは含みません。',
    en: 'A student’s part-time job does not count.',
    vi: 'Không tính việc làm thêm của du học sinh.',
    zh: '留学生打工不算在内。',
    ne: 'विद्यार्थीको पार्ट-टाइम काम गनिँदैन।',
  },
  getSuggestedValue: suggestWorking,
};

/** @type {Field} */
export const BUSINESS_OWNER_FIELD = showWhenWorking({
  key: 'isBusinessOwner',
  type: 'toggle',
  isPrinted: false,
  label: {
    ja: '自分で事業を経営している',
    en: 'It is their own business',
    vi: 'Tự kinh doanh',
    zh: '自己经营事业',
    ne: 'आफ्नै व्यवसाय हो',
  },
  getSuggestedValue: ({ person }) => (person.occupation === 'selfEmployed' ? 'yes' : undefined),
});

/** @type {Field} */
const ANNUAL_INCOME_FIELD = {
  key: 'annualIncome',
  type: 'yen',
  example: localizeAmount(3_600_000),
  label: { ja: '年収', en: 'Yearly income', vi: 'Thu nhập năm', zh: '年收入', ne: 'वार्षिक आम्दानी' },
  hint: {
    ja: '賞与を含む税引前の額です。課税証明書の「給与収入」で確認できます。',
    en: 'Before tax, with bonuses. See 給与収入 on the tax certificate.',
    vi: 'Trước thuế, gồm cả thưởng. Xem mục 給与収入 trên giấy chứng nhận thuế.',
    zh: '含奖金的税前金额，见课税证明书的“給与収入”。',
    ne: 'कर कट्नुअघिको, बोनससहित। करको प्रमाणपत्रमा 給与収入 हेर्नुहोस्।',
  },
  getSuggestedValue: suggestAnnualIncome,
};

export const SUPPORTER_CHOICE_SECTION = createSponsorChoiceSection({
  ja: '扶養者',
  en: 'Sponsor',
  vi: 'Người bảo lãnh',
  zh: '扶养人',
  ne: 'प्रायोजक',
});

/** @type {Section} */
export const SUPPORTER_SECTION = {
  key: 'supporter',
  icon: 'user-check',
  person: 'sponsor',
  title: {
    ja: '扶養者について',
    en: 'About the sponsor',
    vi: 'Thông tin người bảo lãnh',
    zh: '扶养人信息',
    ne: 'प्रायोजकबारे',
  },
  summary: {
    ja: '続柄・氏名・在留資格',
    en: 'Relationship, name, status',
    vi: 'Quan hệ, họ tên, tư cách lưu trú',
    zh: '关系、姓名、在留资格',
    ne: 'नाता, नाम, बसोबास योग्यता',
  },
  fields: [
    SPONSOR_KINSHIP_FIELD,
    MEMBER_FIELDS.familyName,
    MEMBER_FIELDS.givenName,
    MEMBER_FIELDS.nameKanji,
    MEMBER_FIELDS.birthDate,
    MEMBER_FIELDS.nationality,
    MEMBER_FIELDS.cardNumber,
    MEMBER_FIELDS.status,
    MEMBER_FIELDS.periodOfStay,
    MEMBER_FIELDS.stayExpiry,
  ],
};

/** @type {Section} */
export const SUPPORTER_WORK_SECTION = {
  key: 'supporterWork',
  icon: 'briefcase',
  person: 'sponsor',
  title: {
    ja: '扶養者の仕事',
    en: 'The sponsor’s work',
    vi: 'Công việc của người bảo lãnh',
    zh: '扶养人的工作',
    ne: 'प्रायोजकको काम',
  },
  summary: {
    ja: '勤務先・年収',
    en: 'Employer and income',
    vi: 'Nơi làm việc và thu nhập',
    zh: '工作单位和收入',
    ne: 'रोजगारदाता र आम्दानी',
  },
  fields: [
    IS_WORKING_FIELD,
    BUSINESS_OWNER_FIELD,
    ...[
      EMPLOYER_FIELDS.name,
      EMPLOYER_FIELDS.branch,
      EMPLOYER_FIELDS.isUnincorporated,
      EMPLOYER_FIELDS.corporateNumber,
      EMPLOYER_FIELDS.postalCode,
      EMPLOYER_FIELDS.address,
      EMPLOYER_FIELDS.phone,
      ANNUAL_INCOME_FIELD,
    ].map(showWhenWorking),
  ],
};

/** @type {Section} */
export const SUPPORTER_CONTACT_SECTION = {
  key: 'supporterContact',
  icon: 'home',
  person: 'sponsor',
  title: {
    ja: '日本における連絡先',
    en: 'Contact in Japan',
    vi: 'Liên hệ tại Nhật',
    zh: '在日联系方式',
    ne: 'जापानमा सम्पर्क',
  },
  summary: {
    ja: '扶養者の住所・電話番号',
    en: 'The sponsor’s address and phone',
    vi: 'Địa chỉ, điện thoại của người bảo lãnh',
    zh: '扶养人的住址和电话',
    ne: 'प्रायोजकको ठेगाना र फोन',
  },
  fields: [
    MEMBER_FIELDS.postalCode,
    MEMBER_FIELDS.address,
    MEMBER_FIELDS.phone,
    LANDLINE_PHONE_FIELD,
    MEMBER_FIELDS.email,
  ],
};
