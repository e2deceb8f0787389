import { MEMBER_KINSHIP_OPTIONS } from '../../fields/options/kinships.js';
import { OCCUPATIONS_WITHOUT_EMPLOYER } from '../../fields/options/occupations.js';
import { BIRTHPLACE_FIELD, MARITAL_STATUS_FIELD } from '../../fields/sections/applicantSections.js';
import { inferKinship } from '../../members/kinship.js';
import { MEMBER_FIELDS } from '../../members/memberFields.js';
import { ACQUAINTANCE_OPTION } from '../sharedTexts.js';
import { findSeparateGuarantor, getInviter } from './participants.js';

const OCCUPATIONS_WITH_OPTIONAL_EMPLOYER = ['selfEmployed', 'farmer', 'fisher', 'student'];

/**
 * @param {string | undefined} occupation
 * @returns {boolean} Whether it keeps a person busy on weekdays.
 */
export function isWorkingOccupation(occupation) {
  return !OCCUPATIONS_WITHOUT_EMPLOYER.includes(occupation);
}

const EMPLOYER_CONDITIONS = {
  isVisible: ({ scopeValues: { occupation } }) => Boolean(occupation) && isWorkingOccupation(occupation),
  isRequired: ({ scopeValues: { occupation } }) => !OCCUPATIONS_WITH_OPTIONAL_EMPLOYER.includes(occupation),
};

/** A guarantor, unlike an inviter, need not be related to the visitors. */
const GUARANTOR_KINSHIP_OPTIONS = [
  ...MEMBER_KINSHIP_OPTIONS.filter(({ value }) => value !== 'cohabitant'),
  ACQUAINTANCE_OPTION,
];

const IDENTITY_FIELDS = [
  MEMBER_FIELDS.familyName,
  MEMBER_FIELDS.givenName,
  {
    key: 'otherNames',
    type: 'text',
    isRequired: false,
    label: {
      ja: '別名・旧姓',
      en: 'Other or former names',
      vi: 'Tên khác hoặc tên cũ',
      zh: '别名或曾用名',
      ne: 'अन्य वा पहिलेको नाम',
    },
  },
  {
    key: 'kinshipToInviter',
    type: 'choice',
    options: MEMBER_KINSHIP_OPTIONS,
    isCaseSpecific: true,
    label: {
      ja: '招へい人との続柄',
      en: 'Relationship to the host',
      vi: 'Quan hệ với người mời',
      zh: '与邀请人的关系',
      ne: 'बोलाउने व्यक्तिसँगको नाता',
    },
    getSuggestedValue: (context) =>
      getInviter(context) ? inferKinship(getInviter(context), context.person) : undefined,
  },
  {
    key: 'kinshipToGuarantor',
    type: 'choice',
    options: GUARANTOR_KINSHIP_OPTIONS,
    isCaseSpecific: true,
    label: {
      ja: '身元保証人との続柄',
      en: 'Relationship to the guarantor',
      vi: 'Quan hệ với người bảo đảm nhân thân',
      zh: '与担保人的关系',
      ne: 'जमानीकर्तासँगको नाता',
    },
    isVisible: (context) => Boolean(findSeparateGuarantor(context)),
    getSuggestedValue: (context) => inferKinship(findSeparateGuarantor(context), context.person),
  },
  MEMBER_FIELDS.sex,
  MEMBER_FIELDS.birthDate,
  {
    ...BIRTHPLACE_FIELD,
    example: {
      ja: 'Lipa, Batangas, Philippines',
      en: 'Lipa, Batangas, Philippines',
      vi: 'Vinh, Nghe An, Vietnam',
      zh: 'Dalian, Liaoning, China',
      ne: 'Pokhara, Gandaki, Nepal',
    },
    hint: {
      ja: '市、州・省、国の順にローマ字で入力します。',
      en: 'City, province and country, in Roman letters.',
      vi: 'Thành phố, tỉnh và quốc gia, bằng chữ Latinh.',
      zh: '按市、省、国家的顺序用拼音填写。',
      ne: 'सहर, प्रदेश र देश रोमन अक्षरमा लेख्नुहोस्।',
    },
  },
  {
    key: 'civilStatus',
    type: 'choice',
    getSuggestedValue: MARITAL_STATUS_FIELD.getSuggestedValue,
    label: { ...MARITAL_STATUS_FIELD.label, ja: '婚姻状況' },
    options: [
      { value: 'single', label: { ja: '未婚', en: 'Never married', vi: 'Chưa kết hôn', zh: '未婚', ne: 'अविवाहित' } },
      { value: 'married', label: { ja: '既婚', en: 'Married', vi: 'Đã kết hôn', zh: '已婚', ne: 'विवाहित' } },
      { value: 'widowed', label: { ja: '死別', en: 'Widowed', vi: 'Góa', zh: '丧偶', ne: 'विधवा वा विधुर' } },
      { value: 'divorced', label: { ja: '離婚', en: 'Divorced', vi: 'Đã ly hôn', zh: '离婚', ne: 'सम्बन्धविच्छेद भएको' } },
    ],
  },
  MEMBER_FIELDS.nationality,
  {
    key: 'otherNationalities',
    type: 'text',
    isRequired: false,
    label: {
      ja: '以前の国籍・他の国籍',
      en: 'Former or other nationalities',
      vi: 'Quốc tịch cũ hoặc quốc tịch khác',
      zh: '曾有或另有的国籍',
      ne: 'पहिलेको वा अन्य राष्ट्रियता',
    },
  },
  {
    key: 'homeCountryIdNumber',
    type: 'text',
    isRequired: false,
    label: {
      ja: '本国の身分証明書番号',
      en: 'ID card number in the home country',
      vi: 'Số căn cước công dân',
      zh: '本国身份证号码',
      ne: 'नागरिकता वा राष्ट्रिय परिचयपत्र नम्बर',
    },
  },
];

const PASSPORT_FIELDS = [
  {
    key: 'passportType',
    type: 'choice',
    getSuggestedValue: () => 'ordinary',
    label: { ja: '旅券の種類', en: 'Type of passport', vi: 'Loại hộ chiếu', zh: '护照种类', ne: 'राहदानीको किसिम' },
    options: [
      { value: 'ordinary', label: { ja: '一般', en: 'Ordinary', vi: 'Phổ thông', zh: '普通', ne: 'साधारण' } },
      { value: 'official', label: { ja: '公用', en: 'Official', vi: 'Công vụ', zh: '公务', ne: 'सरकारी' } },
      { value: 'diplomatic', label: { ja: '外交', en: 'Diplomatic', vi: 'Ngoại giao', zh: '外交', ne: 'कूटनीतिक' } },
      { value: 'other', label: { ja: 'その他', en: 'Another type', vi: 'Loại khác', zh: '其他', ne: 'अन्य किसिम' } },
    ],
  },
  MEMBER_FIELDS.passportNumber,
  {
    key: 'passportIssuePlace',
    type: 'text',
    example: { ja: 'Manila', en: 'Manila', vi: 'Hanoi', zh: 'Liaoning', ne: 'Kathmandu' },
    label: {
      ja: '旅券の発行地',
      en: 'Where the passport was issued',
      vi: 'Nơi cấp hộ chiếu',
      zh: '护照签发地点',
      ne: 'राहदानी जारी भएको स्थान',
    },
  },
  {
    key: 'passportAuthority',
    type: 'text',
    example: {
      ja: 'DFA Manila',
      en: 'DFA Manila',
      vi: 'Immigration Department',
      zh: 'National Immigration Administration',
      ne: 'Department of Passports',
    },
    label: {
      ja: '旅券の発行機関',
      en: 'Authority that issued it',
      vi: 'Cơ quan cấp hộ chiếu',
      zh: '护照签发机关',
      ne: 'राहदानी जारी गर्ने निकाय',
    },
  },
  {
    key: 'passportIssueDate',
    type: 'date',
    dateRule: 'notFuture',
    label: {
      ja: '旅券の発行日',
      en: 'Passport issue date',
      vi: 'Ngày cấp hộ chiếu',
      zh: '护照签发日期',
      ne: 'राहदानी जारी मिति',
    },
  },
  MEMBER_FIELDS.passportExpiry,
];

const CONTACT_FIELDS = [
  {
    ...MEMBER_FIELDS.homeCountryAddress,
    isRequired: true,
    label: { ja: '現住所', en: 'Home address', vi: 'Địa chỉ hiện tại', zh: '现住址', ne: 'हालको ठेगाना' },
  },
  {
    key: 'overseasPhone',
    type: 'internationalPhone',
    example: {
      ja: '+63 917 123 4567',
      en: '+63 917 123 4567',
      vi: '+84 912 345 678',
      zh: '+86 138 1234 5678',
      ne: '+977 984 123 4567',
    },
    label: { ja: '携帯電話番号', en: 'Mobile number', vi: 'Số di động', zh: '手机号码', ne: 'मोबाइल नम्बर' },
  },
  MEMBER_FIELDS.email,
  MEMBER_FIELDS.occupation,
  {
    ...EMPLOYER_CONDITIONS,
    key: 'employerName',
    type: 'text',
    label: {
      ja: '勤務先・通学先の名称',
      en: 'Name of employer or school',
      vi: 'Tên nơi làm việc hoặc trường học',
      zh: '工作单位或学校名称',
      ne: 'रोजगारदाता वा विद्यालयको नाम',
    },
  },
  {
    ...EMPLOYER_CONDITIONS,
    key: 'overseasEmployerAddress',
    type: 'text',
    label: {
      ja: '勤務先・通学先の所在地',
      en: 'Address of employer or school',
      vi: 'Địa chỉ nơi làm việc hoặc trường học',
      zh: '工作单位或学校地址',
      ne: 'रोजगारदाता वा विद्यालयको ठेगाना',
    },
  },
  {
    ...EMPLOYER_CONDITIONS,
    key: 'overseasEmployerPhone',
    type: 'internationalPhone',
    label: {
      ja: '勤務先・通学先の電話番号',
      en: 'Phone of employer or school',
      vi: 'Điện thoại nơi làm việc hoặc trường học',
      zh: '工作单位或学校电话',
      ne: 'रोजगारदाता वा विद्यालयको फोन',
    },
  },
];

/** @type {import('../../fields/types.js').Field[]} */
export const VISITOR_FIELDS = [...IDENTITY_FIELDS, ...PASSPORT_FIELDS, ...CONTACT_FIELDS];
