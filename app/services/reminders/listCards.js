import { hasLimitedStay, isForeignResident, isTemporaryVisitor } from '@sorotta/domain/members/memberTraits.js';
import { normalizeMember } from '@sorotta/domain/members/normalizeMember.js';

/**
 * A renewal form asks only for the end of the stay, so that date applies until the card's own is entered.
 *
 * @param {import('@sorotta/domain/cases/types.js').Member} member
 * @param {string} today
 * @returns {string | undefined} Undefined without a valid date. A stored date may be partly typed.
 */
export function getCardExpiry(member, today) {
  const { cardExpiry, stayExpiry } = normalizeMember(member, today);
  return cardExpiry ?? (hasLimitedStay(member) && !isTemporaryVisitor(member) ? stayExpiry : undefined);
}

/**
 * Lists the members who hold a residence card with a valid expiry date.
 *
 * @param {import('@sorotta/domain/cases/types.js').Member[]} members
 * @param {string} today
 * @returns {import('./planReminders.js').Card[]}
 */
export function listCards(members, today) {
  return members.filter(isForeignResident).flatMap((member) => {
    const cardExpiry = getCardExpiry(member, today);
    return cardExpiry ? [{ member, cardExpiry }] : [];
  });
}
