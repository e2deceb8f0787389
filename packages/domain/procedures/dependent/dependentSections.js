import { includesValue } from '../../cases/conditions.js';
import { OTHER_OPTION } from '../../fields/options/education.js';
import { CONTACT_SECTION } from '../../fields/sections/applicantSections.js';
import { overrideFields } from '../../fields/sections/overrideFields.js';
import { createRegistrationFields } from '../../fields/sections/registrationFields.js';
import { isMinor } from '../../fields/sections/representativeSection.js';
import {
  isRelatedBy,
  isSponsorWorking,
  SUPPORTER_CHOICE_SECTION,
  SUPPORTER_SECTION,
  SUPPORTER_WORK_SECTION,
} from '../../fields/sections/supporterSections.js';

/** @typedef {import('../../fields/types.js').Section} Section */

function suggestFromSponsorForMinor(property) {
  return { getSuggestedValue: (context) => (isMinor(context) ? context.sponsor?.[property] : undefined) };
}

export const DEPENDENT_CONTACT_SECTION = overrideFields(CONTACT_SECTION, {
  homeCountryAddress: suggestFromSponsorForMinor('homeCountryAddress'),
  phone: suggestFromSponsorForMinor('phone'),
});

/** @type {Section} */
const REGISTRATION_SECTION = {
  key: 'registration',
  icon: 'heart',
  title: {
    ja: '婚姻・出生の届出',
    en: 'Marriage or birth',
    vi: 'Kết hôn hoặc khai sinh',
    zh: '结婚或出生登记',
    ne: 'विवाह वा जन्म दर्ता',
  },
  summary: {
    ja: '届出先・届出年月日',
    en: 'Where and when it was registered',
    vi: 'Nơi và ngày đăng ký',
    zh: '登记机关和日期',
    ne: 'दर्ता भएको ठाउँ र मिति',
  },
  fields: ['marriage', 'birth', 'adoption'].flatMap((event) => createRegistrationFields(event, isRelatedBy(event))),
};

/** @type {Section} */
const SUPPORT_SECTION = {
  key: 'support',
  icon: 'wallet',
  title: { ja: '滞在費', en: 'Living costs', vi: 'Chi phí sinh hoạt', zh: '生活费', ne: 'बसाइ खर्च' },
  summary: { ja: '誰が負担するか', en: 'Who pays', vi: 'Ai chi trả', zh: '由谁承担', ne: 'कसले तिर्छ' },
  fields: [
    {
      key: 'supportMethods',
      type: 'multiChoice',
      isCaseSpecific: true,
      label: {
        ja: '滞在費支弁方法',
        en: 'How are living costs paid?',
        vi: 'Chi phí sinh hoạt lấy từ đâu?',
        zh: '生活费如何支付？',
        ne: 'बसाइ खर्च कसरी चल्छ?',
      },
      options: [
        {
          value: 'relatives',
          label: {
            ja: '親族負担',
            en: 'By the sponsor or other family',
            vi: 'Người bảo lãnh hoặc người thân',
            zh: '由扶养人等亲属承担',
            ne: 'प्रायोजक वा परिवारले',
          },
        },
        {
          value: 'remittance',
          label: {
            ja: '外国からの送金',
            en: 'Money sent from abroad',
            vi: 'Tiền gửi từ nước ngoài',
            zh: '国外汇款',
            ne: 'विदेशबाट पठाइएको पैसा',
          },
        },
        {
          value: 'guarantor',
          label: {
            ja: '身元保証人負担',
            en: 'By a guarantor',
            vi: 'Người bảo đảm nhân thân',
            zh: '由担保人承担',
            ne: 'जमानीकर्ताले',
          },
        },
        OTHER_OPTION,
      ],
      getSuggestedValue: (context) => (isSponsorWorking(context) ? 'relatives' : undefined),
    },
    {
      key: 'supportMethodOther',
      type: 'text',
      isVisible: includesValue('supportMethods', 'other'),
      label: {
        ja: 'その他の支弁方法',
        en: 'How else they are paid',
        vi: 'Cách chi trả khác',
        zh: '其他支付方式',
        ne: 'अन्य तरिका',
      },
    },
  ],
};

/** The sections behind the two sheets R, in every application for Dependent that has them. */
export const SHEET_R_SECTIONS = [
  SUPPORTER_CHOICE_SECTION,
  SUPPORTER_SECTION,
  SUPPORTER_WORK_SECTION,
  REGISTRATION_SECTION,
  SUPPORT_SECTION,
];
