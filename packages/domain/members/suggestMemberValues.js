import { isJapanese } from './memberTraits.js';

const HOUSEHOLD_PROPERTIES = ['nationality', 'postalCode', 'address', 'homeCountryAddress'];
const SHARED_PROPERTIES = { spouse: HOUSEHOLD_PROPERTIES, child: HOUSEHOLD_PROPERTIES, other: ['nationality'] };

/**
 * Returns the values that a new member usually shares with the account holder. A Japanese holder adds foreign
 * relatives, so that nationality is not suggested.
 *
 * @param {string} relation
 * @param {import('../cases/types.js').Member[]} members
 * @returns {Record<string, string>}
 */
export function suggestMemberValues(relation, members) {
  const holder = members.find((member) => member.relation === 'self') ?? {};
  return Object.fromEntries(
    (SHARED_PROPERTIES[relation] ?? [])
      .filter((property) => holder[property] && !(property === 'nationality' && isJapanese(holder)))
      .map((property) => [property, holder[property]]),
  );
}
