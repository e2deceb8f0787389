import { normalizeValue } from '@sorotta/domain/fields/normalizeValue.js';
import { MEMBER_FIELDS } from '@sorotta/domain/members/memberFields.js';
import { isForeignResident } from '@sorotta/domain/members/memberTraits.js';

/**
 * Lists the members who hold a residence card with a valid expiry date. A stored date may be partly typed.
 *
 * @param {import('@sorotta/domain/cases/types.js').Member[]} members
 * @param {string} today
 * @returns {import('./planReminders.js').Card[]}
 */
export function listCards(members, today) {
  return members.filter(isForeignResident).flatMap((member) => {
    const { value: cardExpiry } = normalizeValue(MEMBER_FIELDS.cardExpiry, member.cardExpiry ?? '', { today });
    return cardExpiry ? [{ member, cardExpiry }] : [];
  });
}
