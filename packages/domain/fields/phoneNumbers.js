/**
 * @param {string | undefined} phone Normalised digits.
 * @returns {boolean}
 */
export function isMobilePhone(phone) {
  return /^0[6-9]0\d{8}$/.test(phone ?? '');
}
