import { normalizeValue } from '../fields/normalizeValue.js';
import { BUREAUS, DISTRICT_OFFICES } from './bureaus.js';

/**
 * @typedef {import('./bureaus.js').ImmigrationOffice} ImmigrationOffice
 * @typedef {ImmigrationOffice & { districtOffice: ImmigrationOffice | null }} RegionalBureau
 */

// Inclusive ranges of postal prefixes. The whole codes come first: they lie across a border from their prefix.
const POSTAL_RANGES = [
  { first: '6471321', last: '6471325', officeCode: 'nagoya' },
  { first: '5630801', last: '5630801', officeCode: 'kobe' },
  { first: '5398794', last: '5398794', officeCode: 'kobe' },
  { first: '2208604', last: '2208604', officeCode: 'tokyo' },
  { first: '2478566', last: '2478566', officeCode: 'tokyo' },
  { first: '001', last: '007', officeCode: 'sapporo' },
  { first: '010', last: '039', officeCode: 'sendai' },
  { first: '040', last: '099', officeCode: 'sapporo' },
  { first: '100', last: '208', officeCode: 'tokyo' },
  { first: '210', last: '259', officeCode: 'yokohama' },
  { first: '260', last: '409', officeCode: 'tokyo' },
  { first: '410', last: '519', officeCode: 'nagoya' },
  { first: '520', last: '649', officeCode: 'osaka' },
  { first: '650', last: '679', officeCode: 'kobe' },
  { first: '680', last: '759', officeCode: 'hiroshima' },
  { first: '760', last: '799', officeCode: 'takamatsu' },
  { first: '800', last: '899', officeCode: 'fukuoka' },
  { first: '900', last: '907', officeCode: 'naha' },
  { first: '910', last: '939', officeCode: 'nagoya' },
  { first: '940', last: '959', officeCode: 'tokyo' },
  { first: '960', last: '999', officeCode: 'sendai' },
];

/**
 * Finds the regional bureau for a postal code, with its district office in Kanagawa, Hyogo and Okinawa.
 *
 * @param {string | undefined} postalCode As typed.
 * @returns {RegionalBureau | null} Null when `postalCode` is invalid or its prefix is unused.
 */
export function findRegionalBureau(postalCode) {
  const { value: digits = '' } = normalizeValue({ type: 'postalCode' }, postalCode ?? '');
  const range = POSTAL_RANGES.find(({ first, last }) => digits >= first && digits.slice(0, last.length) <= last);
  if (!range) return null;
  const districtOffice = DISTRICT_OFFICES.find((office) => office.code === range.officeCode) ?? null;
  const bureauCode = districtOffice?.bureauCode ?? range.officeCode;
  return { ...BUREAUS.find((bureau) => bureau.code === bureauCode), districtOffice };
}

/**
 * Finds the bureau at which a case is filed. A newborn has no saved address, so the one on the form decides.
 *
 * @param {Pick<import('../cases/types.js').CaseContext, 'procedure' | 'applicant' | 'sponsor'>
 *   & { values?: Record<string, string> }} context
 * @returns {RegionalBureau | null} Null when the case is filed elsewhere or the deciding postal code is unknown.
 */
export function findCaseBureau({ procedure, applicant, sponsor, values }) {
  const postalCodeByVenue = {
    applicantBureau: applicant?.postalCode ?? values?.postalCode,
    sponsorBureau: sponsor?.postalCode,
  };
  return findRegionalBureau(postalCodeByVenue[procedure.venue]);
}
