/**
 * The bundled asset. Its rows stay packed in strings, so loading it parses none of them.
 *
 * @typedef {object} PostalData
 * @property {Record<string, string>} municipalities `prefecture,city,latitude,longitude` by JIS municipality code.
 * @property {Record<string, Record<string, string>>} prefixes By the first three digits of a postal code, then by
 *   municipality code: a run of `|<last four digits><town>`.
 */

/**
 * @typedef {object} Municipality
 * @property {string} municipalityCode The five-digit JIS code, whose first two digits name the prefecture.
 * @property {string} prefecture
 * @property {string} city With its district or ward, such as 横浜市中区.
 * @property {number} latitude Of the municipality's centroid.
 * @property {number} longitude
 */

/**
 * @typedef {Municipality & { town: string }} PostalAddress `town` is '' when the code covers several towns.
 */

/**
 * @typedef {object} PostalTable
 * @property {(postalCode: string) => PostalAddress[]} findAddresses One address per municipality that uses the
 *   seven-digit `postalCode`.
 * @property {(address: string) => string | null} findPostalCode Null unless `address` names a town with one code.
 * @property {() => Municipality[]} listMunicipalities
 * @property {(municipalityCode: string) => { postalCode: string, town: string }[]} listTowns
 */

export const ROW_SEPARATOR = '|';
/** Follows the town of a code that belongs to one large organisation. */
export const BUSINESS_MARKER = '*';

const POSTAL_CODE_PATTERN = /^\d{7}$/;
const PREFIX_LENGTH = 3;
const SUFFIX_LENGTH = 4;

function findTown(rows, suffix) {
  const rowIndex = rows.indexOf(ROW_SEPARATOR + suffix);
  if (rowIndex < 0) {
    return null;
  }
  const [row] = rows.slice(rowIndex + 1).split(ROW_SEPARATOR, 1);
  return row.slice(SUFFIX_LENGTH).replace(BUSINESS_MARKER, '');
}

function normalizeAddress(address) {
  return address
    .normalize('NFKC')
    .replace(/\s|大字/g, '')
    .replace(/ヶ/g, 'ケ');
}

function removePrefix(text, prefix) {
  return text.startsWith(prefix) ? text.slice(prefix.length) : null;
}

/**
 * @param {PostalData} postalData
 * @returns {PostalTable}
 */
export function createPostalTable({ municipalities, prefixes }) {
  function getMunicipality(municipalityCode) {
    const [prefecture, city, latitude, longitude] = municipalities[municipalityCode].split(',');
    return { municipalityCode, prefecture, city, latitude: Number(latitude), longitude: Number(longitude) };
  }

  function listMunicipalities() {
    return Object.keys(municipalities).map(getMunicipality);
  }

  function findAddresses(postalCode) {
    if (!POSTAL_CODE_PATTERN.test(postalCode)) {
      return [];
    }
    return Object.entries(prefixes[postalCode.slice(0, PREFIX_LENGTH)] ?? {}).flatMap(([municipalityCode, rows]) => {
      const town = findTown(rows, postalCode.slice(PREFIX_LENGTH));
      return town === null ? [] : [{ ...getMunicipality(municipalityCode), town }];
    });
  }

  function listTowns(municipalityCode) {
    return Object.entries(prefixes)
      .filter(([, rowsByMunicipality]) => municipalityCode in rowsByMunicipality)
      .flatMap(([prefix, rowsByMunicipality]) =>
        rowsByMunicipality[municipalityCode]
          .split(ROW_SEPARATOR)
          .filter((row) => row.length > SUFFIX_LENGTH && !row.endsWith(BUSINESS_MARKER))
          .map((row) => ({ postalCode: prefix + row.slice(0, SUFFIX_LENGTH), town: row.slice(SUFFIX_LENGTH) })),
      );
  }

  function findPostalCode(address) {
    const normalizedAddress = normalizeAddress(address);
    const matches = listMunicipalities().flatMap(({ municipalityCode, prefecture, city }) => {
      const cityAddress = removePrefix(normalizedAddress, prefecture) ?? normalizedAddress;
      const townAddress = removePrefix(cityAddress, city.replace('ヶ', 'ケ'));
      return townAddress
        ? listTowns(municipalityCode).filter(({ town }) => townAddress.startsWith(normalizeAddress(town)))
        : [];
    });
    const maxTownLength = Math.max(...matches.map(({ town }) => town.length));
    const longestMatches = matches.filter(({ town }) => town.length === maxTownLength);
    return longestMatches.length === 1 ? longestMatches[0].postalCode : null;
  }

  return { findAddresses, findPostalCode, listMunicipalities, listTowns };
}
