import { findSpouse, inferSex } from './kinship.js';
import { isJapanese } from './memberTraits.js';

const ADDRESS_PROPERTIES = ['postalCode', 'address'];
const ORIGIN_PROPERTIES = ['nationality', 'homeCountryAddress'];

/** In a household with a Japanese national, the holder's origin says nothing about another member's. */
function listSharedProperties({ relation, kinship }, holder) {
  if (['spouse', 'child'].includes(relation)) {
    const hasJapaneseMember = isJapanese(holder) || holder.status === 'spouseOfJapanese';
    return hasJapaneseMember ? ADDRESS_PROPERTIES : [...ADDRESS_PROPERTIES, ...ORIGIN_PROPERTIES];
  }
  if (relation !== 'other' || isJapanese(holder)) return [];
  return ['father', 'mother'].includes(kinship) ? ORIGIN_PROPERTIES : ['nationality'];
}

/**
 * Returns the values that a new member usually shares with the account holder, and those that the kinship implies.
 * A parent or parent-in-law takes the home-country address of the other one.
 *
 * @param {{ relation?: string, kinship?: string }} relationship
 * @param {import('../cases/types.js').Member[]} members
 * @returns {Record<string, string>}
 */
export function suggestMemberValues(relationship, members) {
  const holder = members.find((member) => member.relation === 'self') ?? {};
  const entries = listSharedProperties(relationship, holder).map((property) => [property, holder[property]]);
  if (relationship.relation === 'other') {
    entries.push(
      ['sex', inferSex(relationship.kinship)],
      ['homeCountryAddress', findSpouse(relationship, members)?.homeCountryAddress],
    );
  }
  return Object.fromEntries(entries.filter(([, value]) => value));
}
