import { UNLIMITED_STAY_STATUSES } from '../fields/options/statuses.js';

/** @typedef {Partial<import('../cases/types.js').Member> | null} PartialMember */

/**
 * @param {PartialMember} member
 * @returns {boolean}
 */
export function livesInJapan(member) {
  return member?.livesAbroad !== 'yes';
}

/**
 * @param {PartialMember} member
 * @returns {boolean}
 */
export function isJapanese(member) {
  return member?.nationality === 'JPN';
}

/**
 * @param {PartialMember} member
 * @returns {boolean}
 */
export function isForeignResident(member) {
  return livesInJapan(member) && !isJapanese(member);
}

/**
 * @param {PartialMember} member
 * @returns {boolean}
 */
export function hasLimitedStay(member) {
  return isForeignResident(member) && !UNLIMITED_STAY_STATUSES.includes(member?.status);
}

/**
 * @param {PartialMember} member
 * @returns {boolean} True for a short stay, which comes with no residence card.
 */
export function isTemporaryVisitor(member) {
  return member?.status === 'temporaryVisitor';
}
