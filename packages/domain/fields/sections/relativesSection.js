import { hasValue } from '../../cases/conditions.js';
import { inferKinship } from '../../members/kinship.js';
import { MEMBER_FIELDS } from '../../members/memberFields.js';
import { livesInJapan } from '../../members/memberTraits.js';
import { isSameAddress } from '../../text/compareAddresses.js';
import { MEMBER_KINSHIP_OPTIONS } from '../options/kinships.js';

/**
 * @param {import('../../cases/types.js').CaseContext} context
 * @returns {import('../../cases/types.js').Member[]}
 */
export function listFamilyInJapan({ family }) {
  return family.filter(livesInJapan);
}

/** The sponsor's row follows what the sponsor's own section says, so that two sheets do not disagree. */
function suggestKinship({ applicant, person, sponsor, values }) {
  const statedKinship = person.id === sponsor?.id && values['sponsor.kinshipToApplicant'];
  return MEMBER_KINSHIP_OPTIONS.some(({ value }) => value === statedKinship)
    ? statedKinship
    : inferKinship(applicant, person);
}

function suggestAffiliation({ person, sponsor, values, knownFacts }) {
  const { employerName, schoolName } = knownFacts.get(person.id);
  if (person.status === 'student') return schoolName;
  const hasOwnWorkSection = person.id === sponsor?.id && 'sponsor.isWorking' in values;
  return hasOwnWorkSection ? values['sponsor.employerName'] : employerName;
}

function suggestCohabitation({ values, person }) {
  if (!values.address || !person.address) return undefined;
  return isSameAddress(values.address, person.address) ? 'yes' : 'no';
}

/** @type {import('../types.js').Field} */
export const KINSHIP_TO_APPLICANT_FIELD = {
  key: 'kinshipToApplicant',
  type: 'choice',
  isCaseSpecific: true,
  options: MEMBER_KINSHIP_OPTIONS,
  label: {
    ja: '申請人との続柄',
    en: 'Relationship to the applicant',
    vi: 'Quan hệ với người nộp đơn',
    zh: '与申请人的关系',
    ne: 'आवेदकसँगको नाता',
  },
  getSuggestedValue: suggestKinship,
};

/** @type {import('../types.js').Section} */
export const RELATIVES_SECTION = {
  key: 'relatives',
  icon: 'users',
  title: {
    ja: '在日親族及び同居者',
    en: 'Family in Japan',
    vi: 'Người thân tại Nhật',
    zh: '在日亲属及同住者',
    ne: 'जापानमा रहेको परिवार',
  },
  summary: {
    ja: '親族・同居している人',
    en: 'Relatives and housemates',
    vi: 'Họ hàng và người ở cùng',
    zh: '亲属及同住的人',
    ne: 'नातेदार र सँगै बस्नेहरू',
  },
  fields: [
    {
      key: 'hasRelativesInJapan',
      type: 'yesNo',
      isCaseSpecific: true,
      label: {
        ja: '在日親族及び同居者の有無',
        en: 'Do you have relatives in Japan, or live with anyone?',
        vi: 'Bạn có người thân tại Nhật hoặc người ở cùng không?',
        zh: '是否有在日亲属或同住者？',
        ne: 'जापानमा नातेदार वा सँगै बस्ने कोही हुनुहुन्छ?',
      },
      hint: {
        ja: '父母、配偶者、子、兄弟姉妹、祖父母、おじ・おばなどです。一覧は「家族」から作られます。',
        en: 'Parents, spouse, children, siblings, grandparents, uncles and aunts count. The list comes from Family.',
        vi: 'Gồm bố mẹ, vợ chồng, con, anh chị em, ông bà, cô chú. Danh sách lấy từ mục Gia đình.',
        zh: '包括父母、配偶、子女、兄弟姐妹、祖父母、叔伯姑姨等。名单来自“家人”。',
        ne: 'आमाबुबा, पति/पत्नी, सन्तान, दाजुभाइ, दिदीबहिनी, हजुरबुबा/आमा, काका, फुपू आदि। सूची “परिवार” बाट आउँछ।',
      },
      getSuggestedValue: (context) => (listFamilyInJapan(context).length > 0 ? 'yes' : undefined),
    },
    {
      key: 'relatives',
      type: 'members',
      isRequired: true,
      label: {
        ja: '在日親族及び同居者',
        en: 'Relatives and housemates',
        vi: 'Người thân và người ở cùng',
        zh: '亲属及同住者',
        ne: 'नातेदार र सँगै बस्नेहरू',
      },
      isVisible: hasValue('hasRelativesInJapan', 'yes'),
      selectMembers: listFamilyInJapan,
      columns: [
        KINSHIP_TO_APPLICANT_FIELD,
        MEMBER_FIELDS.familyName,
        MEMBER_FIELDS.givenName,
        MEMBER_FIELDS.nameKanji,
        MEMBER_FIELDS.birthDate,
        MEMBER_FIELDS.nationality,
        {
          key: 'livesWithApplicant',
          type: 'yesNo',
          isCaseSpecific: true,
          label: {
            ja: '同居の有無',
            en: 'Lives with the applicant',
            vi: 'Sống cùng người nộp đơn',
            zh: '是否与申请人同住',
            ne: 'आवेदकसँगै बस्ने',
          },
          getSuggestedValue: suggestCohabitation,
        },
        {
          key: 'affiliationName',
          getSuggestedValue: suggestAffiliation,
          type: 'text',
          isRequired: false,
          label: {
            ja: '勤務先名称・通学先名称',
            en: 'Employer or school',
            vi: 'Nơi làm việc hoặc trường học',
            zh: '工作单位或学校',
            ne: 'रोजगारदाता वा विद्यालय',
          },
        },
        // A newborn has no card yet.
        { ...MEMBER_FIELDS.cardNumber, isRequired: ({ person }) => Boolean(person.status) },
      ],
    },
  ],
};
