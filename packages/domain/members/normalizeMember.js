import { normalizeValue } from '../fields/normalizeValue.js';
import { MEMBER_FIELDS } from './memberFields.js';

/**
 * Returns `member` with normalised values. An invalid or blank property is left out.
 *
 * @param {import('../cases/types.js').Member} member
 * @param {string} today
 * @returns {import('../cases/types.js').Member}
 */
export function normalizeMember(member, today) {
  const normalizedMember = { id: member.id };
  for (const field of Object.values(MEMBER_FIELDS)) {
    const { value } = normalizeValue(field, String(member[field.key] ?? ''), { today });
    if (value !== undefined) normalizedMember[field.key] = value;
  }
  return normalizedMember;
}
