import { hasValue } from '../../cases/conditions.js';
import { HOME_ADDRESS_FIELDS } from '../../fields/sections/applicantSections.js';
import { omitFields } from '../../fields/sections/omitFields.js';
import { overrideFields } from '../../fields/sections/overrideFields.js';
import { CHECK_QUESTION } from '../../fields/sections/situationSection.js';
import { createSponsorChoiceSection } from '../../fields/sections/sponsorSection.js';
import { suggestEmployed, SUPPORTER_SECTION, SUPPORTER_WORK_SECTION } from '../../fields/sections/supporterSections.js';
import { isJapanese } from '../../members/memberTraits.js';
import { interpolateText } from '../../text/localizedText.js';

/** @typedef {import('../../fields/types.js').Section} Section */

export const SPOUSE_OR_SUPPORTER_TITLE = {
  ja: '配偶者・扶養者',
  en: 'Spouse or supporter',
  vi: 'Vợ/chồng hoặc người chu cấp',
  zh: '配偶或扶养人',
  ne: 'जीवनसाथी वा पालनकर्ता',
};
const ABOUT_TITLE = {
  ja: '{person}について',
  en: '{person}: details',
  vi: '{person}: thông tin',
  zh: '{person}的信息',
  ne: '{person}: विवरण',
};
const WORK_TITLE = {
  ja: '{person}の仕事',
  en: '{person}: work',
  vi: '{person}: công việc',
  zh: '{person}的工作',
  ne: '{person}: काम',
};

export const isSupported = hasValue('isSupported', 'yes');
export const isSelfSupporting = hasValue('isSupported', 'no');

/** @type {import('../../fields/types.js').Field} */
export const IS_SUPPORTED_FIELD = {
  ...CHECK_QUESTION,
  key: 'isSupported',
  label: {
    ja: '申請人は家族の扶養を受けますか',
    en: 'Does a family member pay most of the applicant’s living costs?',
    vi: 'Người nhà có trả phần lớn sinh hoạt phí cho người nộp đơn không?',
    zh: '申请人的生活费主要由家人负担吗？',
    ne: 'आवेदकको धेरैजसो खर्च परिवारको सदस्यले बेहोर्नुहुन्छ?',
  },
  hint: {
    ja: '誰の収入と税の書類を出すかが決まります。',
    en: 'This decides whose income and tax papers are needed.',
    vi: 'Câu này quyết định cần giấy tờ thu nhập và thuế của ai.',
    zh: '这决定需要谁的收入和税务材料。',
    ne: 'यसले कसको आय र करका कागजात चाहिन्छ भन्ने तय गर्छ।',
  },
};

function listWorkFields(isMainEarner) {
  return overrideFields(omitFields(SUPPORTER_WORK_SECTION, ['employerIsUnincorporated', 'employerCorporateNumber']), {
    isWorking: {
      getSuggestedValue: suggestEmployed,
      label: {
        ja: '日本で就労または事業の経営をしていますか',
        en: 'Has a job or a business in Japan?',
        vi: 'Có việc làm hoặc kinh doanh tại Nhật không?',
        zh: '是否在日本工作或经营事业？',
        ne: 'जापानमा जागिर वा व्यवसाय छ?',
      },
      hint: {
        ja: 'パートや、決まっている勤務予定先も含みます。',
        en: 'Part-time work counts, and so does a job that is already arranged.',
        vi: 'Tính cả việc bán thời gian và việc đã được nhận.',
        zh: '包括兼职和已确定的工作。',
        ne: 'पार्ट-टाइम र पक्का भइसकेको जागिर पनि गनिन्छ।',
      },
    },
    annualIncome: { isVisible: (context) => context.scopeValues.isWorking === 'yes' || isMainEarner(context) },
  }).fields;
}

/** @type {Section} */
export const APPLICANT_WORK_SECTION = {
  key: 'applicantWork',
  icon: 'briefcase',
  title: {
    ja: '申請人の勤務先等',
    en: 'Applicant’s work',
    vi: 'Công việc của người nộp đơn',
    zh: '申请人的工作',
    ne: 'आवेदकको काम',
  },
  summary: SUPPORTER_WORK_SECTION.summary,
  fields: listWorkFields(isSelfSupporting),
};

const hasNationality = ({ person }) => Boolean(person.nationality);
const hasStatus = ({ person }) => Boolean(person.status);

// A spouse is often Japanese or a permanent resident, so these are required only once it is known that they apply.
const SPONSOR_RESIDENCE_OVERRIDES = {
  cardNumber: { isRequired: hasNationality },
  status: { isRequired: hasNationality },
  periodOfStay: { isRequired: hasStatus },
  stayExpiry: { isRequired: hasStatus },
};

const SPONSOR_KANJI_NAME_OVERRIDE = {
  isRequired: ({ person }) => isJapanese(person),
  hint: {
    ja: '日本人は戸籍のとおりに入力します。それ以外の方は、旅券か在留カードにある場合だけです。',
    en: 'For a Japanese national, as in the family register. For others, only if the passport or card shows one.',
    vi: 'Với người Nhật, ghi đúng như hộ tịch. Với người khác, chỉ ghi khi có trên hộ chiếu hoặc thẻ cư trú.',
    zh: '日本人请按户籍填写。其他人仅在护照或在留卡上有记载时填写。',
    ne: 'जापानी नागरिकको कोसेकीमा जस्तै लेख्नुहोस्। अरूको राहदानी वा कार्डमा भए मात्र।',
  },
};

/** The check compares this address with the applicant's, and the guarantor's address is suggested from it. */
export const UNPRINTED_ADDRESS_FIELDS = HOME_ADDRESS_FIELDS.map((field) => ({ ...field, isPrinted: false }));

/**
 * Builds the sections that pick and describe the spouse or supporter.
 *
 * @param {object} options
 * @param {import('../../text/localizedText.js').LocalizedText} options.title What the procedure calls that person.
 * @param {boolean | import('../../cases/types.js').Condition} [options.isSpouse] Whether it is the applicant's spouse.
 * @param {Section['isVisible']} [options.isVisible]
 * @param {Section['isVisible']} [options.isWorkVisible]
 * @param {Section['fields']} options.fields The questions on who the person is.
 * @returns {Section[]}
 */
export function createSponsorSections({ title, isSpouse, isVisible, isWorkVisible, fields }) {
  return [
    { ...createSponsorChoiceSection(title, isSpouse), isVisible },
    overrideFields(
      { ...SUPPORTER_SECTION, title: interpolateText(ABOUT_TITLE, { person: title }), isVisible, fields },
      { ...SPONSOR_RESIDENCE_OVERRIDES, nameKanji: SPONSOR_KANJI_NAME_OVERRIDE },
    ),
    {
      ...SUPPORTER_WORK_SECTION,
      title: interpolateText(WORK_TITLE, { person: title }),
      isVisible: isWorkVisible,
      fields: listWorkFields(isSupported),
    },
  ];
}
