import { hasValue, includesValue } from '../../cases/conditions.js';
import { OTHER_OPTION } from '../../fields/options/education.js';
import { omitFields } from '../../fields/sections/omitFields.js';
import { overrideFields } from '../../fields/sections/overrideFields.js';
import { createRegistrationFields } from '../../fields/sections/registrationFields.js';
import { findSpouse } from '../../members/kinship.js';
import { FUNDING_SOURCE_OPTIONS } from '../student/fundingOptions.js';
import { FUNDING_SECTION } from '../student/fundingSection.js';
import { IS_SUPPORTED_FIELD, isSelfSupporting } from './householdSections.js';
import {
  getSpouseOption,
  getSpouseStatus,
  isApplyingAsSpouse,
  isQualifiedBy,
  PERSONAL_STATUS_OPTIONS,
  SPOUSE_STATUSES,
} from './personalStatuses.js';

/** @typedef {import('../../fields/types.js').Section} Section */

const REGISTRATION_FIELDS = {
  marriage: createRegistrationFields('marriage', isApplyingAsSpouse),
  child: ['birth', 'adoption'].flatMap((event) => createRegistrationFields(event, isQualifiedBy(event))),
};

const PERSONAL_STATUS_FIELD = {
  key: 'personalStatus',
  type: 'choice',
  isCaseSpecific: true,
  label: {
    ja: '身分又は地位',
    en: 'The applicant is the…',
    vi: 'Người nộp đơn là…',
    zh: '申请人的身份',
    ne: 'आवेदक को हुनुहुन्छ?',
  },
};

const OTHER_PERSONAL_STATUS_FIELDS = [
  {
    key: 'settlementGround',
    type: 'choice',
    isVisible: hasValue('personalStatus', 'other'),
    label: {
      ja: '定住の事情',
      en: 'Ground for long-term residence',
      vi: 'Lý do định trú',
      zh: '定住事由',
      ne: 'दीर्घकालीन बसोबासको आधार',
    },
    options: [
      {
        value: 'divorced',
        label: {
          ja: '離婚後の定住',
          en: 'Staying after a divorce',
          vi: 'Định trú sau ly hôn',
          zh: '离婚后定住',
          ne: 'सम्बन्धविच्छेदपछिको बसोबास',
        },
      },
      {
        value: 'widowed',
        label: {
          ja: '死別後の定住',
          en: 'Staying after a spouse’s death',
          vi: 'Định trú sau khi vợ/chồng qua đời',
          zh: '丧偶后定住',
          ne: 'जीवनसाथीको मृत्युपछिको बसोबास',
        },
      },
      {
        value: 'raisingChild',
        label: {
          ja: '日本人の実子の監護養育',
          en: 'Raising a Japanese national’s child',
          vi: 'Nuôi con ruột của người Nhật',
          zh: '抚养日本人的亲生子女',
          ne: 'जापानी नागरिकको सन्तान हुर्काउँदै',
        },
      },
      OTHER_OPTION,
    ],
  },
  {
    key: 'settlementGroundOther',
    type: 'text',
    isVisible: hasValue('settlementGround', 'other'),
    label: {
      ja: '定住の事情（その他）',
      en: 'Describe the ground',
      vi: 'Ghi rõ lý do',
      zh: '具体事由',
      ne: 'आधार खुलाउनुहोस्',
    },
  },
];

const BASIS_SECTION = {
  key: 'basis',
  icon: 'heart',
  title: { ja: '身分と届出', en: 'Family tie', vi: 'Quan hệ gia đình', zh: '身份与登记', ne: 'पारिवारिक नाता' },
  summary: {
    ja: '婚姻・出生などの届出先と年月日',
    en: 'Where and when it was registered',
    vi: 'Nơi và ngày đăng ký',
    zh: '登记机关和日期',
    ne: 'कहाँ र कहिले दर्ता भयो',
  },
};

/**
 * Builds the section for items 17 and 18 of a renewal, whose applicant may be a spouse or a child.
 *
 * @param {keyof typeof PERSONAL_STATUS_OPTIONS} status
 * @returns {Section}
 */
export function createRenewalBasisSection(status) {
  const options = PERSONAL_STATUS_OPTIONS[status];
  const getSuggestedValue = ({ applicant, family }) =>
    getSpouseStatus(findSpouse(applicant, family)) === status ? getSpouseOption(status).value : undefined;
  return {
    ...BASIS_SECTION,
    fields: [
      { ...PERSONAL_STATUS_FIELD, options, getSuggestedValue },
      ...OTHER_PERSONAL_STATUS_FIELDS,
      ...REGISTRATION_FIELDS.marriage,
      ...REGISTRATION_FIELDS.child,
      IS_SUPPORTED_FIELD,
    ],
  };
}

/**
 * Items 17 and 18 of a first application as a spouse. Item 17 follows from `desiredStatus`.
 *
 * @type {Section}
 */
export const MARRIAGE_BASIS_SECTION = {
  ...BASIS_SECTION,
  fields: [
    {
      ...PERSONAL_STATUS_FIELD,
      getOptions: ({ values }) =>
        (values.desiredStatus ? [values.desiredStatus] : SPOUSE_STATUSES).map(getSpouseOption),
      getSuggestedValue: ({ values }) => values.desiredStatus && getSpouseOption(values.desiredStatus).value,
    },
    ...REGISTRATION_FIELDS.marriage,
    IS_SUPPORTED_FIELD,
  ],
};

const GUARANTOR_SOURCE_OPTION = {
  value: 'guarantor',
  label: {
    ja: '身元保証人',
    en: 'The guarantor, such as your spouse',
    vi: 'Người bảo đảm nhân thân, ví dụ vợ/chồng',
    zh: '担保人（如配偶）',
    ne: 'जमानीकर्ता, जस्तै जीवनसाथी',
  },
};
const hasOverseasSupporter = includesValue('fundingSources', 'overseasSupporter');

/**
 * Item 20. It is the student's item with the guarantor in the place of a scholarship.
 *
 * @type {Section}
 */
export const LIVING_COSTS_SECTION = {
  ...overrideFields(
    omitFields(FUNDING_SECTION, [
      'scholarshipProviders',
      'scholarshipFoundationName',
      'scholarshipProviderOther',
      'payerKinship',
      'payerKinshipOther',
    ]),
    {
      fundingSources: {
        isCaseSpecific: true,
        hint: undefined,
        options: FUNDING_SOURCE_OPTIONS.map((option) =>
          option.value === 'scholarship' ? GUARANTOR_SOURCE_OPTION : option,
        ),
      },
      scholarshipMonthlyAmount: {
        key: 'guarantorMonthlyAmount',
        isVisible: includesValue('fundingSources', 'guarantor'),
        label: {
          ja: '月平均支弁額（身元保証人）',
          en: 'Monthly amount: guarantor',
          vi: 'Số tiền mỗi tháng: người bảo đảm nhân thân',
          zh: '月均金额（担保人）',
          ne: 'मासिक रकम: जमानीकर्ता',
        },
      },
      // The form asks for a payer only when that is someone other than the supporter of item 21.
      payers: { isRequired: (context) => hasOverseasSupporter(context) || isSelfSupporting(context) },
    },
  ),
  summary: {
    ja: '誰がいくら負担するか',
    en: 'Who pays, and how much',
    vi: 'Ai trả và trả bao nhiêu',
    zh: '由谁负担及金额',
    ne: 'कसले कति तिर्छ',
  },
};
