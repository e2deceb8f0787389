import { normalizeValue } from '../fields/normalizeValue.js';
import { MEMBER_FIELDS } from './memberFields.js';

// A keystroke changes at most one member, so the others are normalised once a day.
const resultsByMember = new WeakMap();

/**
 * Returns `member` with normalised values. An invalid or blank property is left out.
 *
 * @param {import('../cases/types.js').Member} member Immutable.
 * @param {string} today
 * @returns {import('../cases/types.js').Member}
 */
export function normalizeMember(member, today) {
  const cachedResult = resultsByMember.get(member);
  if (cachedResult?.today === today) return cachedResult.normalizedMember;

  const normalizedMember = { id: member.id };
  for (const field of Object.values(MEMBER_FIELDS)) {
    const { value } = normalizeValue(field, String(member[field.key] ?? ''), { today });
    if (value !== undefined) normalizedMember[field.key] = value;
  }
  resultsByMember.set(member, { today, normalizedMember });
  return normalizedMember;
}
