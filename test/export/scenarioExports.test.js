import assert from 'node:assert/strict';
import { test } from 'node:test';

import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { OFFICIAL_BLANKS } from '@sorotta/domain/forms/index.js';
import { buildManifest } from '@sorotta/filing-set/archive/buildManifest.js';
import { buildOfficeCopy } from '@sorotta/filing-set/archive/buildOfficeCopy.js';
import { buildSelfCopy } from '@sorotta/filing-set/archive/buildSelfCopy.js';
import { layoutManifest } from '@sorotta/filing-set/archive/layoutManifest.js';
import { listPageOperations } from '@sorotta/filing-set/layout/drawOperations.js';
import { inspectPdf } from '@sorotta/filing-set/pdf/inspectPdf.js';
import { SHEETS } from '@sorotta/filing-set/sheets/index.js';
import fc from 'fast-check';

import { createExportResources } from '../../scripts/support/createExportResources.js';
import { fontSet, getTextBox, isInsideBox, listFilesOfType, listLines, readZip } from '../support/exports.js';
import {
  createDamagedCaseArbitrary,
  createPassingCaseArbitrary,
  createVariedCaseArbitrary,
} from '../support/randomCases.js';
import { loadScenario, SCENARIO_NAMES } from '../support/scenarios.js';

const SEED = 20270108;

// One set of resources serves every scenario, since creating it parses the postal table.
const fileBytesById = new Map();
const resources = { ...(await createExportResources(fileBytesById)), fontSet };

/** Loads a scenario, and registers its files under ids that no other scenario has. */
async function loadCaseInput(scenarioName) {
  const { caseInput, fileBytes } = await loadScenario(scenarioName);
  const getUniqueId = (fileId) => `${scenarioName}/${fileId}`;
  for (const [fileId, bytes] of fileBytes) fileBytesById.set(getUniqueId(fileId), bytes);
  return {
    ...caseInput,
    documents: caseInput.documents.map((document) => ({ ...document, fileId: getUniqueId(document.fileId) })),
  };
}

async function layoutPages(caseInput) {
  const { entries } = await layoutManifest(resolveCase(caseInput), fontSet);
  return entries.flatMap((entry) => entry.pages ?? []);
}

function listOverrunFieldKeys(pages) {
  const isOverrun = ({ box, operations }) =>
    operations.some((operation) => operation.type === 'text' && !isInsideBox(getTextBox(operation), box));
  return pages.flatMap((page) => page.answers.filter(isOverrun)).map((answer) => answer.fieldKey);
}

test('sheet ids are unique', () => {
  assert.equal(new Set(SHEETS.map((sheet) => sheet.id)).size, SHEETS.length);
});

test('every official blank is the background of a sheet', () => {
  assert.deepEqual(
    OFFICIAL_BLANKS.filter((blank) => !SHEETS.some((sheet) => sheet.blank?.id === blank.id)),
    [],
  );
});

async function assertOfficeCopyIsBuilt(resolvedCase, resources) {
  const files = await readZip(await buildOfficeCopy(resolvedCase, resources));

  assert.deepEqual([listFilesOfType(files, 'pdf').length, listFilesOfType(files, 'csv').length], [1, 1]);
}

for (const [scenarioIndex, scenarioName] of SCENARIO_NAMES.entries()) {
  // Scenarios share their first sections, so one seed would repeat the same edits in each.
  const seed = SEED + scenarioIndex;
  const caseInput = await loadCaseInput(scenarioName);
  const resolvedCase = resolveCase(caseInput);
  const changedCaseArbitrary = fc.oneof(createVariedCaseArbitrary(caseInput), createDamagedCaseArbitrary(caseInput));

  test(`${scenarioName}: the self-kept copy has one readable file per document`, async () => {
    const files = await readZip(await buildSelfCopy(resolvedCase, resources));

    assert.equal(files.size, buildManifest(resolvedCase).length);
    await assert.doesNotReject(Promise.all(listFilesOfType(files, 'pdf').map(inspectPdf)));
  });

  test(`${scenarioName}: a case that passes the check exports one PDF and one CSV`, async () => {
    const property = fc.asyncProperty(createPassingCaseArbitrary(caseInput), (input) =>
      assertOfficeCopyIsBuilt(resolveCase(input), resources),
    );
    await fc.assert(property, { seed, numRuns: 4, examples: [[caseInput]] });
  });

  test(`${scenarioName}: a damaged case still exports`, async () => {
    const [input] = fc.sample(createDamagedCaseArbitrary(caseInput), { seed, numRuns: 1 });

    await assertOfficeCopyIsBuilt(resolveCase(input), resources);
  });

  test(`${scenarioName}: every answer that is meant for print is printed`, async () => {
    const { entries } = await layoutManifest(resolvedCase, fontSet);

    const printedFieldKeys = new Set(entries.flatMap((entry) => entry.printedFieldKeys ?? []));
    const unprintedFieldKeys = [...resolvedCase.fields.values()]
      .filter(
        ({ fieldKey, field, value }) =>
          value !== undefined && field.isPrinted !== false && !printedFieldKeys.has(fieldKey),
      )
      .map(({ fieldKey }) => fieldKey);
    assert.deepEqual(unprintedFieldKeys, []);
  });

  test(`${scenarioName}: no answer leaves its box or prints a missing value, also after answers change`, async () => {
    const property = fc.asyncProperty(changedCaseArbitrary, async (input) => {
      const pages = await layoutPages(input);

      assert.deepEqual(listOverrunFieldKeys(pages), []);
      assert.deepEqual(
        listLines(pages.flatMap(listPageOperations)).filter((line) => /〓|undefined|NaN|\bnull\b/.test(line)),
        [],
      );
    });
    await fc.assert(property, { seed, numRuns: 25, examples: [[caseInput]] });
  });
}
