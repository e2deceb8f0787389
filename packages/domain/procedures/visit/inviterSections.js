import { HOME_ADDRESS_FIELDS } from '../../fields/sections/applicantSections.js';
import { CHECK_QUESTION } from '../../fields/sections/situationSection.js';
import { createSponsorChoiceSection } from '../../fields/sections/sponsorSection.js';
import { findSpouse } from '../../members/kinship.js';
import { MEMBER_FIELDS } from '../../members/memberFields.js';
import { isJapanese } from '../../members/memberTraits.js';
import { isInviter } from './participants.js';

const isApplicantInviter = ({ applicant }) => isInviter(applicant);
const isSponsorInviter = ({ applicant }) => !isInviter(applicant);

export const INVITER_LABEL = {
  ja: '招へい人',
  en: 'The host in Japan',
  vi: 'Người mời tại Nhật',
  zh: '在日邀请人',
  ne: 'जापानमा बोलाउने व्यक्ति',
};

const JAPANESE_SPOUSE_FIELD = {
  ...CHECK_QUESTION,
  key: 'hasJapaneseSpouse',
  label: {
    ja: '配偶者は日本人ですか',
    en: 'Married to a Japanese national?',
    vi: 'Có vợ/chồng là người Nhật không?',
    zh: '配偶是日本人吗？',
    ne: 'जीवनसाथी जापानी नागरिक हो?',
  },
  isVisible: ({ person }) => !isJapanese(person),
  getSuggestedValue: ({ person, family }) => (isJapanese(findSpouse(person, family)) ? 'yes' : 'no'),
};

/** What the forms ask about both the inviter and the guarantor. */
export const RESIDENT_FIELDS = [
  MEMBER_FIELDS.familyName,
  MEMBER_FIELDS.givenName,
  MEMBER_FIELDS.nameKanji,
  MEMBER_FIELDS.birthDate,
  MEMBER_FIELDS.sex,
  MEMBER_FIELDS.nationality,
  MEMBER_FIELDS.status,
  MEMBER_FIELDS.occupation,
  ...HOME_ADDRESS_FIELDS,
  MEMBER_FIELDS.phone,
];

const INVITER_DETAILS = {
  icon: 'home',
  title: INVITER_LABEL,
  summary: {
    ja: '氏名・住所・在留資格',
    en: 'Name, address, status',
    vi: 'Họ tên, địa chỉ, tư cách lưu trú',
    zh: '姓名、住址、在留资格',
    ne: 'नाम, ठेगाना, बसोबास योग्यता',
  },
  fields: [...RESIDENT_FIELDS, JAPANESE_SPOUSE_FIELD],
};

/** @type {import('../../fields/types.js').Section[]} */
export const INVITER_SECTIONS = [
  {
    ...createSponsorChoiceSection({
      ja: '招へい人の選択',
      en: 'Who is inviting?',
      vi: 'Ai là người mời?',
      zh: '由谁邀请？',
      ne: 'कसले बोलाउँदै हुनुहुन्छ?',
    }),
    isVisible: isSponsorInviter,
  },
  { ...INVITER_DETAILS, key: 'inviter', isVisible: isApplicantInviter },
  { ...INVITER_DETAILS, key: 'sponsor', person: 'sponsor', isVisible: isSponsorInviter },
];
