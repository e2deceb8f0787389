import { hasValue } from '../../cases/conditions.js';
import { getAge } from '../../dates/calendarDates.js';
import { findParents, inferKinship } from '../../members/kinship.js';
import { getPrintedName, hasName } from '../../members/memberNames.js';
import { livesInJapan } from '../../members/memberTraits.js';
import { COMMON_LABELS } from '../../text/commonLabels.js';
import { KINSHIP_OPTIONS } from '../options/kinships.js';

const AGE_OF_MAJORITY = 18;
const MIN_AGE_TO_FILE_ALONE = 16;

/** @type {import('../../cases/types.js').Condition} */
export function isMinor({ person, filingDate }) {
  return person.birthDate !== undefined && getAge(person.birthDate, filingDate) < AGE_OF_MAJORITY;
}

/** @type {import('../../cases/types.js').Condition} */
export function isTooYoungToFile({ applicant, filingDate }) {
  return Boolean(applicant.birthDate) && getAge(applicant.birthDate, filingDate) < MIN_AGE_TO_FILE_ALONE;
}

const listParentsInJapan = ({ applicant, family }) => findParents(applicant, family).filter(livesInJapan);

function suggestRepresentation(context) {
  const hasParentInJapan = isMinor(context) && listParentsInJapan(context).length > 0;
  return isTooYoungToFile(context) || hasParentInJapan ? 'yes' : undefined;
}

/** Once the representative has a name, only the parent of that name supplies suggestions. */
function suggestFromParent(getValue) {
  return (context) => {
    const { representativeName } = context.values;
    const parent = listParentsInJapan(context).find(
      (member) => !representativeName || hasName(member, representativeName),
    );
    return parent && getValue(parent, context.applicant);
  };
}

const hasRepresentative = hasValue('hasLegalRepresentative', 'yes');

function isAdultWithoutRepresentative(context) {
  const { applicant } = context;
  return Boolean(applicant.birthDate) && !isMinor({ ...context, person: applicant }) && !hasRepresentative(context);
}

/** @type {import('../types.js').Section} */
export const REPRESENTATIVE_SECTION = {
  key: 'representative',
  icon: 'user-check',
  title: {
    ja: '法定代理人',
    en: 'Legal representative',
    vi: 'Người đại diện hợp pháp',
    zh: '法定代理人',
    ne: 'कानुनी प्रतिनिधि',
  },
  summary: {
    ja: '親などが代わりに申請する場合',
    en: 'When a parent or guardian files',
    vi: 'Khi cha mẹ hoặc người giám hộ nộp',
    zh: '由父母或监护人申请时',
    ne: 'अभिभावकले आवेदन दिँदा',
  },
  isSkipped: isAdultWithoutRepresentative,
  fields: [
    {
      key: 'hasLegalRepresentative',
      type: 'toggle',
      isCaseSpecific: true,
      isPrinted: false,
      label: {
        ja: '法定代理人が申請する',
        en: 'A parent or guardian files for the applicant',
        vi: 'Cha mẹ hoặc người giám hộ nộp thay',
        zh: '由父母或监护人代为申请',
        ne: 'आमाबुबा वा संरक्षकले आवेदन दिने',
      },
      getSuggestedValue: suggestRepresentation,
    },
    {
      key: 'representativeName',
      type: 'text',
      isVisible: hasRepresentative,
      label: {
        ja: '代理人の氏名',
        en: 'Representative’s name',
        vi: 'Họ tên người đại diện',
        zh: '代理人姓名',
        ne: 'प्रतिनिधिको नाम',
      },
      getSuggestedValue: suggestFromParent(getPrintedName),
    },
    {
      key: 'representativeKinship',
      type: 'choice',
      isVisible: hasRepresentative,
      label: COMMON_LABELS.relationshipToApplicant,
      options: [
        ...KINSHIP_OPTIONS.filter(({ value }) => value === 'father' || value === 'mother'),
        {
          value: 'guardian',
          label: { ja: '後見人', en: 'Legal guardian', vi: 'Người giám hộ', zh: '监护人', ne: 'कानुनी संरक्षक' },
        },
      ],
      getSuggestedValue: suggestFromParent((parent, applicant) => inferKinship(applicant, parent)),
    },
    {
      key: 'representativePostalCode',
      type: 'postalCode',
      addressKey: 'representativeAddress',
      isRequired: false,
      isPrinted: false,
      isVisible: hasRepresentative,
      label: {
        ja: '代理人の郵便番号',
        en: 'Representative’s postal code',
        vi: 'Mã bưu điện của người đại diện',
        zh: '代理人邮政编码',
        ne: 'प्रतिनिधिको हुलाक कोड',
      },
      getSuggestedValue: suggestFromParent((parent) => parent.postalCode),
    },
    {
      key: 'representativeAddress',
      type: 'address',
      isVisible: hasRepresentative,
      label: {
        ja: '代理人の住所',
        en: 'Representative’s address',
        vi: 'Địa chỉ người đại diện',
        zh: '代理人住址',
        ne: 'प्रतिनिधिको ठेगाना',
      },
      getSuggestedValue: suggestFromParent((parent) => parent.address),
    },
    {
      key: 'representativePhone',
      type: 'phone',
      isVisible: hasRepresentative,
      label: {
        ja: '代理人の電話番号',
        en: 'Representative’s phone number',
        vi: 'Số điện thoại người đại diện',
        zh: '代理人电话',
        ne: 'प्रतिनिधिको फोन नम्बर',
      },
      getSuggestedValue: suggestFromParent((parent) => parent.phone),
    },
  ],
};
