import { normalizeValue } from '../fields/normalizeValue.js';
import { getFieldOptions } from '../fields/parsers/choiceParsers.js';
import { MEMBER_FIELDS } from '../members/memberFields.js';
import { evaluateProperty } from './conditions.js';

/**
 * The person, row or document that a list of fields describes.
 *
 * @typedef {object} Scope
 * @property {import('./types.js').ResolvedCase} context With this scope's `person` and `scopeValues`.
 * @property {string} keyPrefix
 * @property {{ sectionKey: string } | { docCode: string }} location
 * @property {import('./types.js').Member} [member] The stored member that Member properties bind to.
 * @property {Record<string, string>} [facts] What other cases say about this scope.
 * @property {string} [factPrefix] The prefix of this scope's keys in `facts`.
 */

function readStoredValue(key, { context: { input, files }, keyPrefix, member }) {
  if (key === 'sponsorMemberId') {
    return { binding: { entity: 'case', property: key }, storedValue: input.sponsor?.id, source: 'typed' };
  }
  if (files && key === 'issuedOn') {
    const binding = { entity: 'document', documentIds: files.map((file) => file.id), property: key };
    const [oldestDate] = files
      .map((file) => file.issuedOn)
      .filter(Boolean)
      .sort();
    return { binding, storedValue: oldestDate, source: 'typed' };
  }
  if (member && key in MEMBER_FIELDS) {
    const source = member.fieldSources?.[key] === 'photoRead' ? 'photoRead' : 'family';
    return { binding: { entity: 'member', memberId: member.id, property: key }, storedValue: member[key], source };
  }
  const fieldKey = keyPrefix + key;
  return {
    binding: { entity: 'answer' },
    storedValue: input.answers[fieldKey],
    source: input.answerSources?.[fieldKey] ?? 'typed',
  };
}

function findPrefilledValue(field, factKey, { context, facts }) {
  const knownValue = field.isCaseSpecific ? undefined : facts?.[factKey];
  if (knownValue) return { rawValue: String(knownValue), source: 'otherCase' };
  return { rawValue: field.getSuggestedValue?.(context) ?? '', source: 'suggested' };
}

function resolveField(field, scope) {
  const { context, keyPrefix, location, factPrefix = '' } = scope;
  const factKey = factPrefix + field.key;
  const { binding, storedValue = null, source: storedSource } = readStoredValue(field.key, scope);
  const { rawValue, source } =
    storedValue === null
      ? findPrefilledValue(field, factKey, scope)
      : { rawValue: String(storedValue), source: storedSource };
  const options = getFieldOptions(field, context);
  const { value = field.type === 'toggle' ? 'no' : undefined, errorCode = null } = normalizeValue(
    field,
    rawValue,
    context,
    options,
  );

  const resolvedField = {
    fieldKey: keyPrefix + field.key,
    field,
    keyPrefix,
    sectionKey: location.sectionKey,
    docCode: location.docCode,
    binding,
    options,
    rawValue,
    value,
    source: rawValue === '' ? 'typed' : source,
    isRequired: Boolean(evaluateProperty(field.isRequired ?? true, context)),
    errorCode,
    memberId: context.person?.id,
    factKey,
  };
  context.fields.set(resolvedField.fieldKey, resolvedField);
  if (value !== undefined) {
    context.values[resolvedField.fieldKey] = value;
    context.scopeValues[field.key] = value;
    if (!context.answersByKey.has(field.key)) context.answersByKey.set(field.key, []);
    context.answersByKey.get(field.key).push(resolvedField);
  }
  return resolvedField;
}

function listRowIds(answers, groupPrefix) {
  return Object.keys(answers)
    .filter((key) => key.startsWith(groupPrefix))
    .map((key) => key.slice(groupPrefix.length).split('.')[0]);
}

function listRepeatingRows(group, { context, keyPrefix, facts = {} }) {
  const { answers } = context.input;
  const knownFacts = group.isCaseSpecific ? {} : facts;
  const rowIds = new Set([
    ...listRowIds(answers, `${keyPrefix}${group.key}.`),
    ...listRowIds(knownFacts, `${group.key}.`),
  ]);
  const hasCell = ({ factPrefix }) =>
    group.columns.some(({ key }) => answers[keyPrefix + factPrefix + key] ?? knownFacts[factPrefix + key]);
  return [...rowIds]
    .sort()
    .map((id) => ({ id, person: context.person, facts: knownFacts, factPrefix: `${group.key}.${id}.` }))
    .filter(hasCell);
}

function listMemberRows(group, { context }) {
  return group.selectMembers(context).map((person) => ({
    id: person.id,
    person,
    member: context.storedMembers.get(person.id),
    facts: context.knownFacts.get(person.id),
  }));
}

function resolveGroup(group, scope) {
  const { context, location } = scope;
  const fieldKey = scope.keyPrefix + group.key;
  const listRows = group.type === 'members' ? listMemberRows : listRepeatingRows;

  const rows = listRows(group, scope).map(({ id, person, ...storage }) => {
    const keyPrefix = `${fieldKey}.${id}.`;
    const values = {};
    const rowScope = { context: { ...context, person, scopeValues: values }, keyPrefix, location, ...storage };
    return { id, keyPrefix, member: storage.member && person, fields: resolveFields(group.columns, rowScope), values };
  });

  const resolvedGroup = {
    fieldKey,
    group,
    ...location,
    isRequired: Boolean(evaluateProperty(group.isRequired, context)),
    rows,
  };
  context.groups.set(fieldKey, resolvedGroup);
  return resolvedGroup;
}

/**
 * Resolves the visible `definitions` in order and records each in `scope.context`, where later conditions read it.
 *
 * @param {import('../fields/types.js').FieldDefinition[]} definitions
 * @param {Scope} scope
 * @returns {(import('../fields/types.js').ResolvedField | import('../fields/types.js').ResolvedGroup)[]}
 */
export function resolveFields(definitions, scope) {
  const items = [];
  for (const definition of definitions) {
    if (typeof definition === 'function') {
      items.push(...resolveFields(definition(scope.context), scope));
    } else if (evaluateProperty(definition.isVisible ?? true, scope.context)) {
      items.push(definition.columns ? resolveGroup(definition, scope) : resolveField(definition, scope));
    }
  }
  return items;
}

/**
 * @param {(import('../fields/types.js').ResolvedField | import('../fields/types.js').ResolvedGroup)[]} items
 * @returns {import('../fields/types.js').ResolvedField[]} The fields in `items`, with each group replaced by its cells.
 */
export function flattenItems(items) {
  return items.flatMap((item) => (item.rows ? item.rows.flatMap((row) => row.fields) : [item]));
}
