import { formatDate } from '@sorotta/domain/dates/formatDate.js';
import { COUNTRY_NAMES } from '@sorotta/domain/fields/options/nationalities.js';
import { getPrintedName } from '@sorotta/domain/members/memberNames.js';

/** @typedef {import('../layout/flow/types.js').Block} Block */

export const BLANK_DATE = '年　　　月　　　日';
const SIGNATURE_INDENT = 70;

function getAddressee({ venue, isCardProcedure }) {
  if (venue === 'missionAbroad') return '日本国大使・総領事　殿';
  return isCardProcedure ? '出入国在留管理庁長官　殿' : '法務大臣　殿';
}

/**
 * @param {string} text
 * @param {string} [fieldKey]
 * @returns {Block} A paragraph of prose, with each of its lines indented by one character.
 */
export function createProseBlock(text, fieldKey) {
  return { type: 'paragraph', text: text.replace(/^(?=\S)/gm, '　'), fieldKey, lineHeight: 1.8, spaceAfter: 2 };
}

/**
 * Frames `bodyBlocks` as a letter to the authority. The date and the signature are left for handwriting.
 *
 * @param {string} title
 * @param {Block[]} bodyBlocks
 * @param {import('@sorotta/domain/cases/types.js').ResolvedCase} resolvedCase
 * @returns {Block[]}
 */
export function buildLetterBlocks(title, bodyBlocks, { procedure, applicant, values }) {
  const applicantRows = [
    ['国籍・地域', COUNTRY_NAMES[applicant.nationality]?.ja],
    ['氏名', getPrintedName(applicant)],
    ['生年月日', applicant.birthDate && formatDate(applicant.birthDate, 'ja')],
    ['住所', values.address ?? applicant.address ?? applicant.homeCountryAddress],
  ].filter(([, text]) => text);
  const signatureLabel = values.hasLegalRepresentative === 'yes' ? '法定代理人署名' : '署名';
  return [
    { type: 'paragraph', text: BLANK_DATE, align: 'right' },
    { type: 'paragraph', text: getAddressee(procedure), size: 12, spaceAfter: 6 },
    { type: 'title', text: title, spaceAfter: 6 },
    {
      type: 'table',
      hasBorder: false,
      size: 10.5,
      columns: [{ width: 5 }, { width: 2.4 }, { width: 9 }],
      rows: applicantRows.map((row) => ['', ...row]),
      spaceAfter: 8,
    },
    ...bodyBlocks,
    { type: 'paragraph', text: '以上', align: 'right', spaceBefore: 2, keepWithNext: true },
    { type: 'paragraph', text: signatureLabel, indent: SIGNATURE_INDENT, isUnderlined: true, spaceBefore: 10 },
  ];
}
