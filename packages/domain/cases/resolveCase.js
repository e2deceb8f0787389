import { normalizeValue } from '../fields/normalizeValue.js';
import { normalizeMember } from '../members/normalizeMember.js';
import { getProcedure } from '../procedures/index.js';
import { evaluateProperty } from './conditions.js';
import { collectKnownFacts, deleteOutdatedFacts, SPONSOR_PREFIX } from './knownFacts.js';
import { omitStaleFigures } from './omitStaleFigures.js';
import { resolveDocumentSlots } from './resolveDocumentSlots.js';
import { flattenItems, resolveFields } from './resolveFields.js';

/** A planned date that has passed cannot be the filing date any more, so `today` replaces it. */
function getFilingDate({ answers, today }) {
  const { value } = normalizeValue({ type: 'date' }, String(answers.filingDate ?? ''), { today });
  return value > today ? value : today;
}

function createContext(input, procedure) {
  const { today, language, documents, relatives = [] } = input;
  const otherCases = (input.otherCases ?? []).map((caseRecord) => omitStaleFigures(caseRecord, today));
  const storedMembers = new Map(
    [input.applicant, input.sponsor, ...relatives].filter(Boolean).map((member) => [member.id, member]),
  );
  const members = [...storedMembers.values()].map((member) => normalizeMember(member, today));
  const [applicant, ...family] = members;
  const knownFacts = collectKnownFacts(otherCases, [...storedMembers.keys()]);
  deleteOutdatedFacts(knownFacts, {
    memberId: applicant.id,
    sponsorMemberId: input.sponsor?.id,
    answers: input.answers,
  });
  const values = {};
  return {
    input,
    procedure,
    today,
    filingDate: getFilingDate(input),
    language,
    applicant,
    sponsor: input.sponsor ? members.find((member) => member.id === input.sponsor.id) : null,
    family,
    documents,
    otherCases,
    storedMembers,
    knownFacts,
    values,
    scopeValues: values,
    person: applicant,
    fields: new Map(),
    groups: new Map(),
    answersByKey: new Map(),
  };
}

function createPersonScope(context, person, keyPrefix, scopeValues) {
  return {
    context: { ...context, person, scopeValues },
    keyPrefix,
    member: context.storedMembers.get(person.id),
    facts: context.knownFacts.get(person.id),
  };
}

function resolveSections(context) {
  const scopes = {
    applicant: createPersonScope(context, context.applicant, '', context.values),
    sponsor: context.sponsor && createPersonScope(context, context.sponsor, SPONSOR_PREFIX, {}),
  };
  const sections = [];
  for (const section of context.procedure.sections) {
    const scope = scopes[section.person ?? 'applicant'];
    if (scope && evaluateProperty(section.isVisible ?? true, scope.context)) {
      const items = resolveFields(section.fields, { ...scope, location: { sectionKey: section.key } });
      if (items.length > 0) sections.push({ section, items, fields: flattenItems(items) });
    }
  }
  return sections;
}

/**
 * Applies a procedure's definition to one case: which questions and documents apply, and what each answer is.
 * The form, the check and the export all read the result, so they cannot disagree.
 *
 * @param {import('./types.js').CaseInput} input
 * @param {import('../procedures/types.js').Procedure} [procedure] Defaults to the one that `input` names.
 * @returns {import('./types.js').ResolvedCase}
 */
export function resolveCase(input, procedure = getProcedure(input.procedureCode)) {
  const context = createContext(input, procedure);
  const sections = resolveSections(context);
  return { ...context, sections, documentSlots: resolveDocumentSlots(context) };
}
