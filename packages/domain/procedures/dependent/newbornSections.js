import { hasValue } from '../../cases/conditions.js';
import { BIRTHPLACE_FIELD, ENTRY_DATE_FIELD } from '../../fields/sections/applicantSections.js';
import { createChangeRequestSection } from '../../fields/sections/changeSections.js';
import { SPONSORED_IDENTITY_SECTION } from '../../fields/sections/coeSections.js';
import { overrideFields } from '../../fields/sections/overrideFields.js';
import { findMarriageDate } from '../../fields/sections/registrationFields.js';
import {
  BUSINESS_OWNER_FIELD,
  IS_WORKING_FIELD,
  SPONSOR_KINSHIP_FIELD,
  SUPPORTER_SECTION,
} from '../../fields/sections/supporterSections.js';
import { findParents, findSpouse } from '../../members/kinship.js';
import { MEMBER_FIELDS } from '../../members/memberFields.js';
import { isForeignResident, livesInJapan } from '../../members/memberTraits.js';
import { COMMON_LABELS } from '../../text/commonLabels.js';
import { DEPENDENT_PERIOD_MONTH_COUNTS, SPONSORING_STATUSES } from './dependentTerms.js';

/** @typedef {import('../../fields/types.js').Section} Section */

const isResidentParent = ({ person }) => isForeignResident(person);

/** Family records parents only for the account holder's own child. Another child's are the sponsor and their spouse. */
function listParents({ applicant, family, sponsor, values }) {
  const parents = findParents(applicant, family);
  if (parents.length > 0 || !['father', 'mother'].includes(values['sponsor.kinshipToApplicant'])) return parents;
  return [
    sponsor,
    findSpouse(
      sponsor,
      family.filter(({ id }) => id !== sponsor.id),
    ),
  ].filter(Boolean);
}

function suggestParentsMarriageDate(context) {
  const [parent] = listParents(context);
  return parent && findMarriageDate(context, parent);
}

/** @type {Section} */
export const NEWBORN_IDENTITY_SECTION = {
  ...overrideFields(SPONSORED_IDENTITY_SECTION, {
    birthplace: { example: 'Japan, Tokyo' },
    occupation: { getSuggestedValue: () => 'preschooler' },
    isPassportPending: {
      getSuggestedValue: ({ applicant }) => (applicant.passportNumber || applicant.passportExpiry ? undefined : 'yes'),
    },
  }),
  title: { ja: '赤ちゃんについて', en: 'About the baby', vi: 'Thông tin em bé', zh: '宝宝的信息', ne: 'बच्चाबारे' },
};

export const NEWBORN_REQUEST_SECTION = overrideFields(
  createChangeRequestSection({
    statuses: ['dependent', 'spouseOfPermanentResident', 'longTermResident', 'designatedActivities'],
    getSuggestedStatus: ({ sponsor }) => (SPONSORING_STATUSES.includes(sponsor?.status) ? 'dependent' : undefined),
    periodMonthCounts: DEPENDENT_PERIOD_MONTH_COUNTS,
    reasonOptions: [
      {
        value: 'bornInJapan',
        label: {
          ja: '日本で出生し、親の扶養を受けて生活するため',
          en: 'Born in Japan, and will live with a supporting parent',
          vi: 'Sinh tại Nhật và sẽ được cha mẹ nuôi dưỡng',
          zh: '在日本出生，将由父母抚养',
          ne: 'जापानमा जन्मेको, आमाबुबाको रेखदेखमा बस्न',
        },
      },
    ],
  }),
  {
    reason: {
      label: { ja: '在留の理由', en: 'Reason for staying', vi: 'Lý do lưu trú', zh: '在留理由', ne: 'बस्नुको कारण' },
    },
    hasCriminalRecord: {
      label: {
        ja: '犯罪を理由とする処分を受けたことの有無',
        en: 'Has the child been penalised for an offence?',
        vi: 'Bé có từng bị xử phạt vì phạm pháp không?',
        zh: '孩子是否因犯罪受过处分？',
        ne: 'बच्चाले कुनै कसुरमा सजाय पाएको छ?',
      },
      hint: {
        ja: '申請書では、赤ちゃんについても回答が必要です。',
        en: 'The form asks this even about a baby.',
        vi: 'Mẫu đơn hỏi điều này kể cả với em bé.',
        zh: '即使是婴儿，申请书也要求回答。',
        ne: 'फारमले शिशुबारे पनि यो सोध्छ।',
      },
    },
  },
);

/** @type {Section} */
export const NEWBORN_SUPPORTER_SECTION = {
  ...SUPPORTER_SECTION,
  summary: {
    ja: '続柄・氏名・仕事',
    en: 'Relationship, name, work',
    vi: 'Quan hệ, họ tên, công việc',
    zh: '关系、姓名、工作',
    ne: 'नाता, नाम, काम',
  },
  fields: [
    SPONSOR_KINSHIP_FIELD,
    MEMBER_FIELDS.familyName,
    MEMBER_FIELDS.givenName,
    MEMBER_FIELDS.nameKanji,
    IS_WORKING_FIELD,
    BUSINESS_OWNER_FIELD,
  ],
};

/** @type {Section} */
export const PARENTS_SECTION = {
  key: 'parents',
  icon: 'heart',
  title: { ja: '両親について', en: 'The parents', vi: 'Thông tin cha mẹ', zh: '父母信息', ne: 'आमाबुबा' },
  summary: COMMON_LABELS.forQuestionnaire,
  fields: [
    {
      key: 'parents',
      type: 'members',
      isRequired: true,
      selectMembers: listParents,
      label: { ja: '申請人の父母', en: 'Father and mother', vi: 'Cha và mẹ', zh: '父亲和母亲', ne: 'बुबा र आमा' },
      columns: [
        MEMBER_FIELDS.familyName,
        MEMBER_FIELDS.givenName,
        MEMBER_FIELDS.nameKanji,
        { ...MEMBER_FIELDS.sex, isPrinted: false },
        MEMBER_FIELDS.nationality,
        MEMBER_FIELDS.birthDate,
        BIRTHPLACE_FIELD,
        MEMBER_FIELDS.livesAbroad,
        MEMBER_FIELDS.address,
        { ...MEMBER_FIELDS.homeCountryAddress, isVisible: ({ person }) => !livesInJapan(person) },
        { ...MEMBER_FIELDS.passportNumber, isRequired: isResidentParent },
        { ...ENTRY_DATE_FIELD, isPrinted: true, isVisible: isResidentParent },
        MEMBER_FIELDS.cardNumber,
        MEMBER_FIELDS.status,
        MEMBER_FIELDS.periodOfStay,
        MEMBER_FIELDS.stayExpiry,
      ],
    },
    {
      key: 'parentsUnion',
      type: 'choice',
      label: {
        ja: '父母の婚姻',
        en: 'Are the parents married?',
        vi: 'Cha mẹ đã kết hôn chưa?',
        zh: '父母是否已婚？',
        ne: 'आमाबुबाको विवाह भएको छ?',
      },
      options: [
        {
          value: 'registered',
          label: {
            ja: '婚姻届出済み',
            en: 'Yes, the marriage is registered',
            vi: 'Đã đăng ký kết hôn',
            zh: '已登记结婚',
            ne: 'छ, विवाह दर्ता भएको छ',
          },
        },
        {
          value: 'commonLaw',
          label: {
            ja: '内縁',
            en: 'They are a couple, but not registered',
            vi: 'Chung sống nhưng chưa đăng ký',
            zh: '事实婚姻，未登记',
            ne: 'सँगै बस्छन्, दर्ता भएको छैन',
          },
        },
        {
          value: 'none',
          label: {
            ja: 'どちらでもない',
            en: 'Neither',
            vi: 'Không thuộc hai trường hợp trên',
            zh: '都不是',
            ne: 'दुवै होइन',
          },
        },
      ],
      getSuggestedValue: (context) => (suggestParentsMarriageDate(context) ? 'registered' : undefined),
    },
    {
      key: 'parentsMarriageDate',
      type: 'date',
      dateRule: 'notFuture',
      isVisible: hasValue('parentsUnion', 'registered'),
      getSuggestedValue: suggestParentsMarriageDate,
      label: {
        ja: '婚姻届出年月日',
        en: 'Date the marriage was registered',
        vi: 'Ngày đăng ký kết hôn',
        zh: '结婚登记日期',
        ne: 'विवाह दर्ता भएको मिति',
      },
    },
  ],
};
