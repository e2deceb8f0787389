import { KINSHIP_OPTIONS } from '../../fields/options/kinships.js';
import { inferKinship } from '../../members/kinship.js';
import { MEMBER_FIELDS } from '../../members/memberFields.js';
import { livesInJapan } from '../../members/memberTraits.js';
import { COMMON_LABELS } from '../../text/commonLabels.js';
import { interpolateText } from '../../text/localizedText.js';

/** @typedef {import('../../fields/types.js').FieldGroup} FieldGroup */

const KINSHIP_LABEL = { ja: '続柄', en: 'Relationship', vi: 'Quan hệ', zh: '亲属关系', ne: 'नाता' };
export const PARENT_AND_SIBLING_KINSHIPS = [
  'father',
  'mother',
  'olderBrother',
  'olderSister',
  'youngerBrother',
  'youngerSister',
];

const GROUP_LABELS = {
  applicant: {
    ja: '申請人側：{label}',
    en: '{label} (applicant’s side)',
    vi: '{label} (bên người nộp đơn)',
    zh: '{label}（申请人一方）',
    ne: '{label} (आवेदकतर्फ)',
  },
  sponsor: {
    ja: '配偶者側：{label}',
    en: '{label} (spouse’s side)',
    vi: '{label} (bên vợ/chồng)',
    zh: '{label}（配偶一方）',
    ne: '{label} (जीवनसाथीतर्फ)',
  },
};

const CITY_HINT = {
  ja: '海外の住所は都市名までで足ります。',
  en: 'For an address abroad, the city and country are enough.',
  vi: 'Địa chỉ ở nước ngoài chỉ cần thành phố và quốc gia.',
  zh: '海外地址写到城市即可。',
  ne: 'विदेशको ठेगानामा सहर र देश लेखे पुग्छ।',
};

/** @type {import('../../cases/types.js').Condition} */
export const isPersonAbroad = ({ person }) => !livesInJapan(person);

const CONTACT_COLUMNS = [
  MEMBER_FIELDS.address,
  { ...MEMBER_FIELDS.homeCountryAddress, isRequired: true, isVisible: isPersonAbroad, hint: CITY_HINT },
  { ...MEMBER_FIELDS.phone, isRequired: false },
  {
    key: 'overseasPhone',
    type: 'internationalPhone',
    isRequired: false,
    isVisible: isPersonAbroad,
    label: MEMBER_FIELDS.phone.label,
  },
];

/**
 * @param {string[]} kinships
 * @returns {import('../../fields/types.js').Option[]}
 */
export function listKinshipOptions(kinships) {
  return KINSHIP_OPTIONS.filter(({ value }) => kinships.includes(value));
}

/**
 * Builds the two groups that list one person's relatives: `closeRelatives` from Family, and `otherRelatives` as typed.
 *
 * @param {object} options
 * @param {'applicant' | 'sponsor'} options.role Whose relatives they are.
 * @param {string[]} options.kinships
 * @param {FieldGroup['columns']} options.memberColumns Asked before a member's address and phone.
 * @param {FieldGroup['columns']} [options.rowColumns] Asked before a typed relative's address and phone.
 * @returns {FieldGroup[]}
 */
export function createRelativeGroups({ role, kinships, memberColumns, rowColumns = [] }) {
  const createGroupLabel = (label) => interpolateText(GROUP_LABELS[role], { label });
  const kinshipColumn = {
    key: 'relativeKinship',
    type: 'choice',
    options: listKinshipOptions(kinships),
    label: KINSHIP_LABEL,
  };
  // `kinships` holds both sexes of each kind, so either default keeps a member whose sex is not saved on the list.
  const isListed = (subject, member) =>
    member.id !== subject.id && kinships.includes(inferKinship(subject, { ...member, sex: member.sex ?? 'female' }));
  return [
    {
      key: 'closeRelatives',
      type: 'members',
      label: createGroupLabel({
        ja: '親族（家族に登録済み）',
        en: 'Relatives saved in Family',
        vi: 'Người thân đã lưu trong Gia đình',
        zh: '已在“家人”中登记的亲属',
        ne: '“परिवार” मा थपिएका नातेदार',
      }),
      selectMembers: (context) => context.family.filter((member) => isListed(context[role], member)),
      columns: [
        {
          ...kinshipColumn,
          isCaseSpecific: true,
          getSuggestedValue: (context) => inferKinship(context[role], context.person),
        },
        ...memberColumns,
        ...CONTACT_COLUMNS,
      ],
    },
    {
      key: 'otherRelatives',
      type: 'rows',
      label: createGroupLabel({
        ja: 'その他の親族',
        en: 'Other relatives',
        vi: 'Người thân khác',
        zh: '其他亲属',
        ne: 'अन्य नातेदार',
      }),
      hint: {
        ja: '海外に住む人も含め、「家族」に登録していない人を全員追加します。',
        en: 'Add everyone who is not saved in Family, including those abroad.',
        vi: 'Thêm tất cả những người chưa lưu trong Gia đình, kể cả ở nước ngoài.',
        zh: '请添加所有未在“家人”中登记的人，包括海外亲属。',
        ne: '“परिवार” मा नभएका सबैलाई थप्नुहोस्, विदेशमा भएकालाई पनि।',
      },
      columns: [
        { key: 'relativeName', type: 'text', label: COMMON_LABELS.name },
        kinshipColumn,
        {
          key: 'relativeAge',
          type: 'integer',
          maxValue: 120,
          isCaseSpecific: true,
          label: COMMON_LABELS.age,
        },
        ...rowColumns,
        { key: 'relativeAddress', type: 'text', label: COMMON_LABELS.address, hint: CITY_HINT },
        { key: 'relativePhone', type: 'internationalPhone', isRequired: false, label: MEMBER_FIELDS.phone.label },
      ],
    },
  ];
}
