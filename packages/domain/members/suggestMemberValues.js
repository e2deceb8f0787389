import { isJapanese } from './memberTraits.js';

const HOUSEHOLD_PROPERTIES = ['nationality', 'postalCode', 'address', 'homeCountryAddress'];

function listSharedProperties({ relation, kinship }) {
  if (['spouse', 'child'].includes(relation)) return HOUSEHOLD_PROPERTIES;
  if (relation !== 'other') return [];
  return ['father', 'mother'].includes(kinship) ? ['nationality', 'homeCountryAddress'] : ['nationality'];
}

/**
 * Returns the values that a new member usually shares with the account holder. A Japanese holder adds foreign
 * relatives, so that nationality is not suggested.
 *
 * @param {{ relation?: string, kinship?: string }} relationship
 * @param {import('../cases/types.js').Member[]} members
 * @returns {Record<string, string>}
 */
export function suggestMemberValues(relationship, members) {
  const holder = members.find((member) => member.relation === 'self') ?? {};
  return Object.fromEntries(
    listSharedProperties(relationship)
      .filter((property) => holder[property] && !(property === 'nationality' && isJapanese(holder)))
      .map((property) => [property, holder[property]]),
  );
}
