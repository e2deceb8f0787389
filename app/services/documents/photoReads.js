import { MEMBER_PROPERTIES } from '@sorotta/domain/members/memberFields.js';
import { getFullName } from '@sorotta/domain/members/memberNames.js';
import { isSameAddress } from '@sorotta/domain/text/compareAddresses.js';
import { isSameSpelling } from '@sorotta/domain/text/romanize.js';
import { loadPostalTable } from '../postal/loadPostalTable.js';

/**
 * @typedef {Record<string, string>} ReadFields Member properties, and `fullName`.
 * @typedef {{ documentType: 'residenceCard' | 'residenceCardBack' | 'passport', fields: ReadFields }} PhotoRead
 */

/**
 * Member properties that the user accepts or declines together.
 *
 * @typedef {object} ReadRow
 * @property {string} key 'fullName' or a member property.
 * @property {Record<string, string> | null} values Null for a name that the user has yet to split.
 * @property {string} readValue
 * @property {string} currentValue
 * @property {'new' | 'same' | 'different'} status
 */

// A read may wait in the server's queue.
const READ_TIMEOUT_MILLISECONDS = 60_000;
const GROUPED_PROPERTIES = ['familyName', 'givenName', 'postalCode', 'address'];

/**
 * Reads a residence card or a passport on the server. A card prints no postal code, so the address supplies it.
 *
 * @param {import('../createServices.js').Services} services
 * @param {Uint8Array} jpegBytes
 * @returns {Promise<PhotoRead>} Rejects with ApiError.
 */
export async function readPhoto({ api, account }, jpegBytes) {
  try {
    const { data } = await api.post('/photo-reads', jpegBytes, {
      headers: { 'Content-Type': 'image/jpeg' },
      timeout: READ_TIMEOUT_MILLISECONDS,
    });
    const postalCode = data.fields.address && (await loadPostalTable()).findPostalCode(data.fields.address);
    return { documentType: data.documentType, fields: { ...data.fields, ...(postalCode && { postalCode }) } };
  } finally {
    account.refresh();
  }
}

/**
 * Lists the ways to divide a name printed as "FAMILY GIVEN".
 *
 * @param {string} fullName
 * @returns {{ familyName: string, givenName: string }[]}
 */
export function listNameSplits(fullName) {
  const words = fullName.split(' ');
  return words.map((_, index) => ({
    familyName: words.slice(0, index + 1).join(' '),
    givenName: words.slice(index + 1).join(' '),
  }));
}

function createRow({ key, values, readValue, currentValue = '', isSame = Object.is }) {
  if (!readValue) return null;
  const filledStatus = isSame(readValue, currentValue) ? 'same' : 'different';
  return { key, values, readValue, currentValue, status: currentValue ? filledStatus : 'new' };
}

/**
 * Compares what was read with what a member already has.
 *
 * @param {ReadFields} fields
 * @param {Partial<import('@sorotta/domain/cases/types.js').Member>} member
 * @returns {ReadRow[]}
 */
export function compareReadFields(fields, member) {
  const { fullName, familyName, givenName = '', address, postalCode } = fields;
  return [
    {
      key: 'fullName',
      values: familyName ? { familyName, givenName } : null,
      readValue: fullName,
      currentValue: getFullName(member),
      isSame: isSameSpelling,
    },
    ...MEMBER_PROPERTIES.filter((key) => !GROUPED_PROPERTIES.includes(key)).map((key) => ({
      key,
      values: { [key]: fields[key] },
      readValue: fields[key],
      currentValue: member[key],
    })),
    {
      key: 'address',
      values: { address, ...(postalCode && (member.address || !member.postalCode) && { postalCode }) },
      readValue: address,
      currentValue: member.address,
      isSame: isSameAddress,
    },
  ]
    .map(createRow)
    .filter(Boolean);
}
