import { zodResolver } from '@hookform/resolvers/zod';
import { MEMBER_FIELDS, REQUIRED_MEMBER_PROPERTIES } from '@sorotta/domain/members/memberFields.js';
import { normalizeMember } from '@sorotta/domain/members/normalizeMember.js';
import { z } from 'zod';
import { createValueSchema } from '../../components/fields/createValueSchema.js';
import { formatInputValue } from '../../components/fields/formatInputValue.js';

export const REQUIRED_ERROR_CODE = 'field_required';

export const MEMBER_SECTIONS = [
  {
    key: 'identity',
    properties: ['relation', 'kinship', 'familyName', 'givenName', 'birthDate', 'nationality', 'sex'],
  },
  {
    key: 'residence',
    isOptional: true,
    properties: ['livesAbroad', 'status', 'cardNumber', 'cardExpiry', 'stayExpiry', 'periodOfStay'],
  },
  { key: 'contact', isOptional: true, properties: ['postalCode', 'address', 'homeCountryAddress', 'phone', 'email'] },
  {
    key: 'other',
    isOptional: true,
    properties: ['passportNumber', 'passportExpiry', 'nameKatakana', 'nameKanji', 'occupation'],
  },
];

/**
 * @param {Record<string, string>} values
 * @returns {string[]} The Member properties that apply to a person with these values.
 */
export function listVisibleProperties(values) {
  return Object.values(MEMBER_FIELDS)
    .filter((field) => field.isVisible?.({ person: values }) ?? true)
    .map(({ key }) => key);
}

/**
 * @param {Partial<import('@sorotta/domain/cases/types.js').Member>} member
 * @param {string} today
 * @returns {Record<string, string>} The text of every input. An invalid stored value is shown as it was typed.
 */
export function toFormValues(member, today) {
  const normalizedMember = normalizeMember(member, today);
  return Object.fromEntries(
    Object.entries(MEMBER_FIELDS).map(([key, field]) => [
      key,
      key in normalizedMember ? formatInputValue(field, normalizedMember[key]) : (member[key] ?? ''),
    ]),
  );
}

function createPropertySchema(property, today) {
  const schema = createValueSchema(MEMBER_FIELDS[property], { today });
  return REQUIRED_MEMBER_PROPERTIES.includes(property) ? schema.pipe(z.string().min(1, REQUIRED_ERROR_CODE)) : schema;
}

/**
 * Validates and normalises the visible properties. Hidden ones are left out of the result.
 *
 * @param {Record<string, string>} values
 * @param {{ today: string }} context
 * @param {import('react-hook-form').ResolverOptions} options
 * @returns {Promise<import('react-hook-form').ResolverResult>}
 */
export function resolveMemberForm(values, context, options) {
  const shapeEntries = listVisibleProperties(values).map((property) => [
    property,
    createPropertySchema(property, context.today),
  ]);
  return zodResolver(z.object(Object.fromEntries(shapeEntries)))(values, context, options);
}
