import { hasValue } from '../../cases/conditions.js';
import { OTHER_OPTION } from '../../fields/options/education.js';
import { NATIONALITY_OPTIONS } from '../../fields/options/nationalities.js';
import { OCCUPATION_OPTIONS } from '../../fields/options/occupations.js';
import { PERIOD_OPTIONS } from '../../fields/options/periods.js';
import { STATUS_OPTIONS, UNLIMITED_STAY_STATUSES } from '../../fields/options/statuses.js';
import { EMPLOYER_FIELDS } from '../../fields/sections/organizationFields.js';
import { SPONSOR_KINSHIP_FIELD } from '../../fields/sections/supporterSections.js';
import { inferKinship } from '../../members/kinship.js';
import { MEMBER_FIELDS } from '../../members/memberFields.js';
import { getPrintedName, hasName } from '../../members/memberNames.js';
import { COMMON_LABELS } from '../../text/commonLabels.js';
import { getSpouseStatus } from './personalStatuses.js';

const GUARANTOR_KINSHIP_OPTIONS = [
  ...SPONSOR_KINSHIP_FIELD.options,
  { value: 'adoptedChild', label: { ja: '養子', en: 'Adopted child', vi: 'Con nuôi', zh: '养子女', ne: 'धर्मसन्तान' } },
  {
    value: 'stepchild',
    label: { ja: '配偶者の子', en: 'Spouse’s child', vi: 'Con của vợ/chồng', zh: '配偶的子女', ne: 'जीवनसाथीको सन्तान' },
  },
  { value: 'employer', label: { ja: '雇用主', en: 'Employer', vi: 'Chủ lao động', zh: '雇主', ne: 'रोजगारदाता' } },
  { value: 'supervisor', label: { ja: '上司', en: 'Manager at work', vi: 'Cấp trên', zh: '上司', ne: 'हाकिम' } },
  { value: 'colleague', label: { ja: '同僚', en: 'Colleague', vi: 'Đồng nghiệp', zh: '同事', ne: 'सहकर्मी' } },
  { value: 'friend', label: COMMON_LABELS.friend },
  {
    value: 'custodian',
    label: {
      ja: '身元引受人',
      en: 'Person responsible for the applicant',
      vi: 'Người nhận trách nhiệm bảo trợ',
      zh: '负责照管申请人的人',
      ne: 'आवेदकको जिम्मा लिने व्यक्ति',
    },
  },
  OTHER_OPTION,
];

const NON_WORKING_OCCUPATIONS = ['housewife', 'househusband', 'pensioner', 'student', 'unemployed'];

const isForeignGuarantor = ({ values }) =>
  Boolean(values.guarantorNationality) && values.guarantorNationality !== 'JPN';
const hasWorkplace = ({ values }) => !NON_WORKING_OCCUPATIONS.includes(values.guarantorOccupation);

/** A sponsor on a work or study status is rarely the guarantor, and no sponsor is once another person is named. */
function suggestFromSponsor(getValue) {
  return (context) => {
    const { sponsor, values } = context;
    const hasGuarantorStatus = getSpouseStatus(sponsor) || sponsor?.status === 'longTermResident';
    const isGuarantor = hasGuarantorStatus && (!values.guarantorName || hasName(sponsor, values.guarantorName));
    return isGuarantor ? getValue(context) : undefined;
  };
}

function suggestSponsorFact(key) {
  return suggestFromSponsor(
    ({ sponsor, values, knownFacts }) => values[`sponsor.${key}`] ?? sponsor[key] ?? knownFacts.get(sponsor.id)[key],
  );
}

/** @type {import('../../fields/types.js').Section} */
export const GUARANTOR_SECTION = {
  key: 'guarantor',
  icon: 'handshake',
  title: {
    ja: '在日身元保証人',
    en: 'Guarantor in Japan',
    vi: 'Người bảo đảm nhân thân tại Nhật',
    zh: '在日担保人',
    ne: 'जापानमा जमानीकर्ता',
  },
  summary: {
    ja: '身元保証書に署名する人',
    en: 'Who signs the letter of guarantee',
    vi: 'Người ký giấy bảo lãnh',
    zh: '在保证书上签名的人',
    ne: 'जमानी पत्रमा हस्ताक्षर गर्ने व्यक्ति',
  },
  fields: [
    {
      key: 'guarantorName',
      type: 'text',
      label: {
        ja: '身元保証人の氏名',
        en: 'Guarantor’s name',
        vi: 'Họ tên người bảo đảm nhân thân',
        zh: '担保人姓名',
        ne: 'जमानीकर्ताको नाम',
      },
      hint: {
        ja: '通常は日本人か永住者です。配偶者としての申請では、申請人の夫または妻が身元保証人になります。',
        en: 'Usually a Japanese national or permanent resident. If you apply as a spouse, it is your spouse.',
        vi: 'Thường là người Nhật hoặc người vĩnh trú. Nếu nộp theo diện kết hôn thì là vợ/chồng bạn.',
        zh: '通常是日本人或永住者。以配偶身份申请时，由配偶担任。',
        ne: 'प्रायः जापानी नागरिक वा स्थायी बासिन्दा। जीवनसाथीको आधारमा आवेदन दिँदा जीवनसाथी नै।',
      },
      getSuggestedValue: suggestFromSponsor(({ sponsor }) => getPrintedName(sponsor)),
    },
    {
      key: 'guarantorOccupation',
      type: 'choice',
      options: OCCUPATION_OPTIONS,
      label: MEMBER_FIELDS.occupation.label,
      getSuggestedValue: suggestSponsorFact('occupation'),
    },
    {
      key: 'guarantorPostalCode',
      type: 'postalCode',
      addressKey: 'guarantorAddress',
      isRequired: false,
      isPrinted: false,
      label: MEMBER_FIELDS.postalCode.label,
      getSuggestedValue: suggestSponsorFact('postalCode'),
    },
    {
      key: 'guarantorAddress',
      type: 'address',
      label: COMMON_LABELS.address,
      getSuggestedValue: suggestSponsorFact('address'),
    },
    {
      key: 'guarantorPhone',
      type: 'phone',
      label: MEMBER_FIELDS.phone.label,
      getSuggestedValue: suggestSponsorFact('phone'),
    },
    {
      key: 'guarantorEmployerName',
      type: 'text',
      isVisible: hasWorkplace,
      label: {
        ja: '勤務先の名称',
        en: 'Name of the workplace',
        vi: 'Tên nơi làm việc',
        zh: '工作单位名称',
        ne: 'कार्यस्थलको नाम',
      },
      getSuggestedValue: suggestSponsorFact('employerName'),
    },
    {
      key: 'guarantorEmployerPhone',
      type: 'phone',
      isRequired: false,
      isVisible: hasWorkplace,
      label: EMPLOYER_FIELDS.phone.label,
      getSuggestedValue: suggestSponsorFact('employerPhone'),
    },
    {
      key: 'guarantorNationality',
      type: 'choice',
      options: NATIONALITY_OPTIONS,
      label: MEMBER_FIELDS.nationality.label,
      getSuggestedValue: suggestSponsorFact('nationality'),
    },
    {
      key: 'guarantorStatus',
      type: 'choice',
      options: STATUS_OPTIONS,
      isVisible: isForeignGuarantor,
      label: MEMBER_FIELDS.status.label,
      getSuggestedValue: suggestSponsorFact('status'),
    },
    {
      key: 'guarantorPeriodOfStay',
      type: 'choice',
      options: PERIOD_OPTIONS,
      isVisible: ({ values }) =>
        Boolean(values.guarantorStatus) && !UNLIMITED_STAY_STATUSES.includes(values.guarantorStatus),
      label: MEMBER_FIELDS.periodOfStay.label,
      getSuggestedValue: suggestSponsorFact('periodOfStay'),
    },
    {
      key: 'guarantorKinship',
      type: 'choice',
      options: GUARANTOR_KINSHIP_OPTIONS,
      label: {
        ja: '申請人との関係',
        en: 'What the guarantor is to the applicant',
        vi: 'Quan hệ với người nộp đơn',
        zh: '与申请人的关系',
        ne: 'आवेदकसँगको नाता',
      },
      getSuggestedValue: suggestFromSponsor(({ applicant, sponsor }) => inferKinship(applicant, sponsor)),
    },
    {
      key: 'guarantorKinshipOther',
      type: 'text',
      isVisible: hasValue('guarantorKinship', 'other'),
      label: {
        ja: '申請人との関係（その他）',
        en: 'Describe the relationship',
        vi: 'Ghi rõ quan hệ',
        zh: '具体关系',
        ne: 'नाता खुलाउनुहोस्',
      },
    },
  ],
};
