import { MEMBER_FIELDS } from '../../../members/memberFields.js';
import { createRelativeGroups, PARENT_AND_SIBLING_KINSHIPS } from '../relativeGroups.js';
import { FAMILY_CHOICE } from './sharedFields.js';
import { SPOUSE_HOME_SECTION } from './spouseHomeSection.js';

function createFamilySection({ role, kinships, title }) {
  return {
    key: `${role}Family`,
    icon: 'users',
    person: role,
    title,
    summary: SPOUSE_HOME_SECTION.summary,
    fields: [
      ...createRelativeGroups({
        role,
        kinships,
        memberColumns: [
          MEMBER_FIELDS.familyName,
          MEMBER_FIELDS.givenName,
          MEMBER_FIELDS.nameKanji,
          MEMBER_FIELDS.birthDate,
        ],
      }),
      {
        ...FAMILY_CHOICE,
        key: 'relativesAwareOfMarriage',
        label: {
          ja: '今回の結婚を知っている親族',
          en: 'Which of them know of the marriage?',
          vi: 'Những ai biết về cuộc hôn nhân này?',
          zh: '知道这次婚姻的亲属',
          ne: 'यो विवाहबारे कसलाई थाहा छ?',
        },
      },
    ],
  };
}

/**
 * Items 11 and 12.
 *
 * @type {import('../../../fields/types.js').Section[]}
 */
export const COUPLE_FAMILY_SECTIONS = [
  createFamilySection({
    role: 'applicant',
    kinships: [...PARENT_AND_SIBLING_KINSHIPS, 'child'],
    title: {
      ja: '申請人の父母・兄弟姉妹と夫婦の子',
      en: 'Applicant’s parents and siblings, and all children',
      vi: 'Cha mẹ, anh chị em của người nộp đơn và các con',
      zh: '申请人的父母、兄弟姐妹及双方子女',
      ne: 'आवेदकका आमाबुबा, दाजुभाइ, दिदीबहिनी र सबै सन्तान',
    },
  }),
  createFamilySection({
    role: 'sponsor',
    kinships: PARENT_AND_SIBLING_KINSHIPS,
    title: {
      ja: '配偶者の父母・兄弟姉妹',
      en: 'Spouse’s parents and siblings',
      vi: 'Cha mẹ, anh chị em của vợ/chồng',
      zh: '配偶的父母和兄弟姐妹',
      ne: 'जीवनसाथीका आमाबुबा, दाजुभाइ र दिदीबहिनी',
    },
  }),
];
