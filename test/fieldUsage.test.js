import assert from 'node:assert/strict';
import { test } from 'node:test';
import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { checkCase } from '@sorotta/domain/check/checkCase.js';
import { buildManifest } from '@sorotta/filing-set/archive/buildManifest.js';
import { buildOnlineApplicationCsv } from '@sorotta/filing-set/csv/buildOnlineApplicationCsv.js';
import { loadPostalTable } from '../scripts/support/loadPostalTable.js';
import { listUnsatisfiedFieldKeys } from './support/exploreFields.js';
import { fontSet } from './support/exports.js';
import { listSampleValues } from './support/randomCases.js';
import { loadScenario, SCENARIO_NAMES, setFieldValue } from './support/scenarios.js';

const MAX_VALUE_COUNT = 12;

const postalTable = await loadPostalTable();
const municipalities = postalTable.listMunicipalities();
const printedKeysByCase = new WeakMap();

function listPrintedFieldKeys(resolvedCase) {
  const generatedEntries = buildManifest(resolvedCase).filter(({ slot, buildLayout }) => slot && buildLayout);
  return fontSet.runLayout(() =>
    generatedEntries.flatMap((entry) => entry.buildLayout({ resolvedCase, fontSet }).printedFieldKeys),
  );
}

async function isPrinted({ fieldKey }, resolvedCase) {
  if (!printedKeysByCase.has(resolvedCase))
    printedKeysByCase.set(resolvedCase, await listPrintedFieldKeys(resolvedCase));
  return printedKeysByCase.get(resolvedCase).includes(fieldKey);
}

/** Serialises what an answer can affect besides itself: other questions and values, documents, findings and the CSV. */
function serializeEffects(resolvedCase, fieldKey) {
  const { errors, warnings } = checkCase(resolvedCase, postalTable);
  const ownErrorCodes = ['field_required', resolvedCase.fields.get(fieldKey)?.errorCode];
  return JSON.stringify([
    [...resolvedCase.fields.values()]
      .filter((item) => item.fieldKey !== fieldKey)
      .map((item) => [item.fieldKey, item.value, item.isRequired]),
    resolvedCase.documentSlots.map(({ docCode, isRequired, sheetIds }) => [docCode, isRequired, sheetIds]),
    [...errors, ...warnings].filter(({ code }) => !ownErrorCodes.includes(code)),
    new TextDecoder().decode(buildOnlineApplicationCsv(resolvedCase, municipalities)),
  ]);
}

function isUsed(item, resolvedCase) {
  const effects = serializeEffects(resolvedCase, item.fieldKey);
  return [...listSampleValues(item).slice(0, MAX_VALUE_COUNT), '']
    .filter((value) => value !== item.rawValue)
    .some(
      (value) =>
        serializeEffects(resolveCase(setFieldValue(resolvedCase.input, item, value)), item.fieldKey) !== effects,
    );
}

function isPrintedOrUsed(item, resolvedCase) {
  return (item.field.isPrinted === false && isUsed(item, resolvedCase)) || isPrinted(item, resolvedCase);
}

test('every field can be reached by answering questions, and is then printed or used', async () => {
  const caseInputs = (await Promise.all(SCENARIO_NAMES.map(loadScenario))).map(({ caseInput }) => caseInput);

  assert.deepEqual(await listUnsatisfiedFieldKeys(caseInputs, isPrintedOrUsed), []);
});
