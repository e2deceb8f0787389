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

/**
 * Builds the section that picks the sponsor. Sections whose `person` is 'sponsor' appear once one is picked.
 *
 * @param {import('../../text/localizedText.js').LocalizedText} title What the procedure calls the sponsor.
 * @returns {import('../types.js').Section}
 */
export function createSponsorChoiceSection(title) {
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
        hint: {
          ja: '一覧にいない場合は、先に「家族」に追加してください。',
          en: 'If they are not listed, add them in Family first.',
          vi: 'Nếu chưa có trong danh sách, hãy thêm vào mục Gia đình trước.',
          zh: '如不在名单中，请先在“家人”中添加。',
          ne: 'सूचीमा नभए पहिले परिवारमा थप्नुहोस्।',
        },
        getOptions: (context) =>
          createMemberOptions(listFamilyInJapan(context).filter((person) => !isMinor({ ...context, person }))),
      },
    ],
  };
}
