import { evaluateProperty } from '../../cases/conditions.js';
import { inferSpouseRelation } from '../../members/kinship.js';
import { getFullName } from '../../members/memberNames.js';
import { createLocalizedText } from '../../text/localizedText.js';
import { listFamilyInJapan } from './relativesSection.js';
import { isMinor } from './representativeSection.js';

/**
 * @param {import('../../cases/types.js').Member[]} members
 * @returns {import('../types.js').Option[]} One option per member, with the member's id as its value.
 */
export function createMemberOptions(members) {
  return members.map((member) => ({ value: member.id, label: createLocalizedText(() => getFullName(member)) }));
}

/** An account has at most one member whose relation is 'self'. */
function getNewSpouseValues({ applicant, family }) {
  const relation = inferSpouseRelation(applicant);
  const isDuplicateSelf = relation === 'self' && family.some((member) => member.relation === 'self');
  return isDuplicateSelf ? undefined : { relation };
}

/**
 * Builds the section that picks the sponsor. Sections whose `person` is 'sponsor' appear once one is picked.
 *
 * @param {import('../../text/localizedText.js').LocalizedText} title What the procedure calls the sponsor.
 * @param {boolean | import('../../cases/types.js').Condition} [isSpouse] Whether the sponsor is the applicant's spouse.
 * @returns {import('../types.js').Section}
 */
export function createSponsorChoiceSection(title, isSpouse = false) {
  return {
    key: 'sponsorChoice',
    icon: 'users',
    title,
    summary: {
      ja: '家族から選びます',
      en: 'Choose from your family',
      vi: 'Chọn trong gia đình',
      zh: '从家人中选择',
      ne: 'परिवारबाट छान्नुहोस्',
    },
    fields: [
      {
        key: 'sponsorMemberId',
        type: 'choice',
        isPrinted: false,
        label: title,
        getOptions: (context) =>
          createMemberOptions(listFamilyInJapan(context).filter((person) => !isMinor({ ...context, person }))),
        getNewMemberValues: (context) =>
          evaluateProperty(isSpouse, context) ? getNewSpouseValues(context) : undefined,
      },
    ],
  };
}
