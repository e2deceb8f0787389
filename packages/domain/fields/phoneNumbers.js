/**
 * @param {string | undefined} phone Normalised digits.
 * @returns {boolean}
 */
export function isMobilePhone(phone) {
  return /^0[6-9]0\d{8}$/.test(phone ?? '');
}

/**
 * Returns the fieldKeys that fill a form's mobile and landline boxes. A person's one `phone` may be either.
 *
 * @param {Record<string, string>} values
 * @param {string} [keyPrefix] Such as 'sponsor.'.
 * @returns {{ mobileKey: string | null, landlineKey: string }}
 */
export function getPhoneFieldKeys(values, keyPrefix = '') {
  const phoneKey = `${keyPrefix}phone`;
  return isMobilePhone(values[phoneKey])
    ? { mobileKey: phoneKey, landlineKey: `${keyPrefix}landlinePhone` }
    : { mobileKey: null, landlineKey: phoneKey };
}
