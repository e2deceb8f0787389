import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { getProcedure } from '@sorotta/domain/procedures/index.js';
import { addRow, listSampleValues } from './randomCases.js';
import { setFieldValue } from './scenarios.js';

const MAX_SHORT_LIST_LENGTH = 8;
const MAX_VALUE_COUNT = 40;

export function listProcedureFields({ sections }) {
  return sections.flatMap(({ fields }) => fields.flatMap((item) => item.columns ?? [item]));
}

/** The values that most often reveal a field: all of a short list, or else the first and last. Typed answers stay. */
function listLikelyValues(item) {
  const values = listSampleValues(item);
  if (!item.options && item.value !== undefined) return [];
  return item.options?.length <= MAX_SHORT_LIST_LENGTH ? values : [...new Set([values[0], values.at(-1)])];
}

const listManyValues = (item) => listSampleValues(item).slice(0, MAX_VALUE_COUNT);

/** Lists the inputs that differ from `caseInput` by one answer to a field, or by one new row of a group. */
function listNeighbours(caseInput, item, listValues) {
  if (item.group) return [addRow(caseInput, item)];
  return listValues(item)
    .filter((value) => value !== item.rawValue)
    .map((value) => setFieldValue(caseInput, item, value));
}

/** Yields the resolved cases of a breadth-first search that varies each definition not in `exploredDefinitions` once. */
function* exploreCase(caseInput, listValues, exploredDefinitions) {
  const pendingInputs = [caseInput];
  for (const input of pendingInputs) {
    const resolvedCase = resolveCase(input);
    yield resolvedCase;
    for (const item of [...resolvedCase.fields.values(), ...resolvedCase.groups.values()]) {
      const definition = item.field ?? item.group;
      if (!exploredDefinitions.has(definition)) pendingInputs.push(...listNeighbours(input, item, listValues));
      exploredDefinitions.add(definition);
    }
  }
}

/**
 * Varies the answers of `caseInputs` until each field of their procedures has appeared and satisfied `predicate`.
 * Returns the keys of the fields that never did.
 */
export async function listUnsatisfiedFieldKeys(caseInputs, predicate) {
  const listFields = ({ procedureCode }) => listProcedureFields(getProcedure(procedureCode));
  const pendingFields = new Set(caseInputs.flatMap(listFields));

  async function visitCase(resolvedCase) {
    for (const item of resolvedCase.fields.values()) {
      if (pendingFields.has(item.field) && (await predicate(item, resolvedCase))) pendingFields.delete(item.field);
    }
  }

  async function searchCase(caseInput, listValues, exploredDefinitions) {
    const fields = listFields(caseInput);
    for (const resolvedCase of exploreCase(caseInput, listValues, exploredDefinitions)) {
      if (!fields.some((field) => pendingFields.has(field))) return;
      await visitCase(resolvedCase);
    }
  }

  for (const caseInput of caseInputs) await visitCase(resolveCase(caseInput));
  const exploredDefinitions = new Set();
  for (const caseInput of caseInputs) await searchCase(caseInput, listLikelyValues, exploredDefinitions);
  // A shared question may reveal a field in only one procedure, so a procedure with fields left is explored afresh.
  for (const listValues of [listLikelyValues, listManyValues]) {
    for (const caseInput of caseInputs) await searchCase(caseInput, listValues, new Set());
  }
  return [...pendingFields].map(({ key }) => key);
}
