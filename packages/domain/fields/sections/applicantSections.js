import { hasScopeValue } from '../../cases/conditions.js';
import { getAge } from '../../dates/calendarDates.js';
import { MEMBER_FIELDS } from '../../members/memberFields.js';
import { findSpouse } from '../../members/kinship.js';
import { isMobilePhone } from '../phoneNumbers.js';
import { isMinor } from './representativeSection.js';

/**
 * @typedef {import('../types.js').Field} Field
 * @typedef {import('../types.js').Section} Section
 */

const SCHOOL_AGE = 6;

function suggestOccupation({ person: { birthDate }, filingDate }) {
  return birthDate && getAge(birthDate, filingDate) < SCHOOL_AGE ? 'preschooler' : undefined;
}

function suggestMaritalStatus(context) {
  const otherMembers = [context.applicant, ...context.family].filter(({ id }) => id !== context.person.id);
  // marriageDate is resolved after this field, so its stored answer is read.
  if (context.input.answers.marriageDate || findSpouse(context.person, otherMembers)) return 'married';
  return isMinor(context) ? 'single' : undefined;
}

/** @type {Field} */
export const MARITAL_STATUS_FIELD = {
  key: 'maritalStatus',
  type: 'choice',
  label: { ja: '配偶者の有無', en: 'Marital status', vi: 'Tình trạng hôn nhân', zh: '婚姻状况', ne: 'वैवाहिक स्थिति' },
  options: [
    { value: 'married', label: { ja: '有', en: 'Married', vi: 'Đã kết hôn', zh: '已婚', ne: 'विवाहित' } },
    { value: 'single', label: { ja: '無', en: 'Single', vi: 'Độc thân', zh: '单身', ne: 'अविवाहित / एकल' } },
  ],
  getSuggestedValue: suggestMaritalStatus,
};

/** @type {Field} */
export const BIRTHPLACE_FIELD = {
  key: 'birthplace',
  type: 'text',
  example: {
    ja: 'Vietnam, Hanoi',
    en: 'Vietnam, Hanoi',
    vi: 'Vietnam, Hanoi',
    zh: 'China, Dalian',
    ne: 'Nepal, Pokhara',
  },
  label: { ja: '出生地', en: 'Place of birth', vi: 'Nơi sinh', zh: '出生地', ne: 'जन्मस्थान' },
  hint: {
    ja: '国名と都市名を入力します。',
    en: 'Country and city, in Roman letters or kanji.',
    vi: 'Tên nước và tỉnh hoặc thành phố.',
    zh: '填写国家和城市。',
    ne: 'देश र सहर, रोमन अक्षरमा।',
  },
};

/** @type {Field} */
export const LANDLINE_PHONE_FIELD = {
  key: 'landlinePhone',
  type: 'phone',
  isRequired: false,
  example: '03-1234-5678',
  label: { ja: '固定電話番号', en: 'Landline number', vi: 'Số điện thoại bàn', zh: '固定电话', ne: 'ल्यान्डलाइन नम्बर' },
  isVisible: ({ scopeValues }) => isMobilePhone(scopeValues.phone),
};

/** @type {Field} */
export const ENTRY_DATE_FIELD = {
  key: 'entryDate',
  type: 'date',
  dateRule: 'pastEntry',
  isRequired: false,
  isPrinted: false,
  label: {
    ja: '入国年月日',
    en: 'Date of entry into Japan',
    vi: 'Ngày nhập cảnh Nhật Bản',
    zh: '入境日本的日期',
    ne: 'जापान प्रवेश गरेको मिति',
  },
  hint: {
    ja: '日本に住み始めたときの、旅券の上陸許可の日付です。日本で生まれた方は空欄にします。',
    en: 'The date on the landing permit in your passport, from when you came to live in Japan. Leave it blank if you were born here.',
    vi: 'Ngày trên tem nhập cảnh trong hộ chiếu khi bạn sang Nhật sinh sống. Để trống nếu sinh tại Nhật.',
    zh: '来日本生活时护照上“上陸許可”的日期。在日本出生的请留空。',
    ne: 'जापानमा बस्न आउँदा राहदानीमा टाँसिएको प्रवेश अनुमतिको मिति। जापानमै जन्मेको भए खाली छोड्नुहोस्।',
  },
};

/** @type {Field[]} */
export const CRIMINAL_RECORD_FIELDS = [
  {
    key: 'hasCriminalRecord',
    type: 'yesNo',
    isCaseSpecific: true,
    label: {
      ja: '犯罪を理由とする処分を受けたことの有無',
      en: 'Have you ever been penalised for an offence?',
      vi: 'Bạn đã từng bị xử phạt vì phạm pháp chưa?',
      zh: '是否曾因犯罪受过处分？',
      ne: 'तपाईंले कुनै कसुरमा सजाय पाउनुभएको छ?',
    },
    hint: {
      ja: '国外での処分や、交通違反による処分も含みます。',
      en: 'This includes penalties abroad and traffic violations.',
      vi: 'Bao gồm cả xử phạt ở nước ngoài và vi phạm giao thông.',
      zh: '包括在国外受到的处分和交通违章处分。',
      ne: 'विदेशमा पाएको सजाय र ट्राफिक नियम उल्लङ्घन पनि पर्छ।',
    },
  },
  {
    key: 'criminalRecordDetails',
    type: 'text',
    label: {
      ja: '処分の具体的内容',
      en: 'What happened, when, and the penalty',
      vi: 'Nội dung, thời điểm và hình thức xử phạt',
      zh: '处分的具体内容',
      ne: 'के भएको, कहिले र के सजाय',
    },
    isVisible: hasScopeValue('hasCriminalRecord', 'yes'),
  },
];

/**
 * Builds the section for the identity items of a form's first sheet.
 *
 * @param {Field[]} [extraFields] Items that only some forms have, such as the place of birth.
 * @returns {Section}
 */
export function createIdentitySection(extraFields = []) {
  return {
    key: 'identity',
    icon: 'user',
    title: { ja: '本人について', en: 'Personal details', vi: 'Thông tin cá nhân', zh: '本人信息', ne: 'व्यक्तिगत विवरण' },
    summary: {
      ja: '氏名・生年月日・旅券',
      en: 'Name, birth, passport',
      vi: 'Họ tên, ngày sinh, hộ chiếu',
      zh: '姓名、出生日期、护照',
      ne: 'नाम, जन्म, राहदानी',
    },
    fields: [
      MEMBER_FIELDS.familyName,
      MEMBER_FIELDS.givenName,
      MEMBER_FIELDS.nameKanji,
      MEMBER_FIELDS.nationality,
      MEMBER_FIELDS.birthDate,
      MEMBER_FIELDS.sex,
      ...extraFields,
      MARITAL_STATUS_FIELD,
      { ...MEMBER_FIELDS.occupation, getSuggestedValue: suggestOccupation },
      MEMBER_FIELDS.passportNumber,
      MEMBER_FIELDS.passportExpiry,
    ],
  };
}

/** Suggests the account holder's value for a spouse or child, unless their own postal code says they live apart. */
function shareWithHousehold(field) {
  const getSuggestedValue = ({ person, family }) => {
    const accountHolder = family.find((member) => member.relation === 'self');
    const livesApart = person.postalCode ? person.postalCode !== accountHolder?.postalCode : Boolean(person.address);
    return person.relation === 'other' || livesApart ? undefined : accountHolder?.[field.key];
  };
  return { ...field, getSuggestedValue };
}

/** @type {Field[]} */
export const HOME_ADDRESS_FIELDS = [MEMBER_FIELDS.postalCode, MEMBER_FIELDS.address].map(shareWithHousehold);

/** @type {Section} */
export const CONTACT_SECTION = {
  key: 'contact',
  icon: 'home',
  title: {
    ja: '住所と連絡先',
    en: 'Address and contact',
    vi: 'Địa chỉ và liên lạc',
    zh: '住址和联系方式',
    ne: 'ठेगाना र सम्पर्क',
  },
  summary: {
    ja: '住んでいる場所',
    en: 'Where you live',
    vi: 'Nơi bạn đang sống',
    zh: '您的居住地',
    ne: 'तपाईं बस्ने ठाउँ',
  },
  fields: [
    ...HOME_ADDRESS_FIELDS,
    MEMBER_FIELDS.homeCountryAddress,
    MEMBER_FIELDS.phone,
    LANDLINE_PHONE_FIELD,
    MEMBER_FIELDS.email,
  ],
};

/** @type {Section} */
export const RESIDENCE_SECTION = {
  key: 'residence',
  icon: 'id-card',
  title: {
    ja: '現在の在留資格',
    en: 'Residence card',
    vi: 'Thẻ cư trú',
    zh: '在留卡',
    ne: 'रेसिडेन्स कार्ड',
  },
  summary: {
    ja: '資格・期間・カード番号',
    en: 'Status, period, card number',
    vi: 'Tư cách, thời hạn, số thẻ',
    zh: '资格、期间、卡号',
    ne: 'योग्यता, अवधि, कार्ड नम्बर',
  },
  fields: [
    MEMBER_FIELDS.status,
    MEMBER_FIELDS.periodOfStay,
    MEMBER_FIELDS.stayExpiry,
    MEMBER_FIELDS.cardNumber,
    ENTRY_DATE_FIELD,
  ],
};
