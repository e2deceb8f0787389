import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { checkCase } from '@sorotta/domain/check/checkCase.js';
import { describeFinding } from '@sorotta/domain/check/describeFinding.js';
import { getCaseProgress } from '@sorotta/domain/check/getCaseProgress.js';
import { LANGUAGES } from '@sorotta/domain/text/localizedText.js';
import fc from 'fast-check';
import { loadPostalTable } from '../scripts/support/loadPostalTable.js';
import { createDamagedCaseArbitrary } from './support/randomCases.js';
import { loadScenario, SCENARIO_NAMES, setFieldValue } from './support/scenarios.js';

const postalTable = await loadPostalTable();
const describedFindings = new Set();

function assertFindingsAreReadable(caseInput) {
  const resolvedCase = resolveCase(caseInput);
  const checkResult = checkCase(resolvedCase, postalTable);
  assert.equal(getCaseProgress(resolvedCase, checkResult).percent === 100, checkResult.errors.length === 0);
  for (const finding of [...checkResult.errors, ...checkResult.warnings, ...checkResult.notices]) {
    const serializedFinding = JSON.stringify([caseInput.procedureCode, finding]);
    if (describedFindings.has(serializedFinding)) continue;
    for (const language of LANGUAGES) {
      const { title, reason, remedy } = describeFinding(finding, resolvedCase, language);
      assert.doesNotMatch(`${title} ${reason} ${remedy}`, /undefined|NaN|\[object/, finding.code);
    }
    describedFindings.add(serializedFinding);
  }
}

for (const scenarioName of SCENARIO_NAMES) {
  const { caseInput } = await loadScenario(scenarioName);

  describe(`the check of ${scenarioName}`, () => {
    test('reads a case with no data', () => {
      assertFindingsAreReadable({
        ...caseInput,
        applicant: { id: 'applicant' },
        sponsor: null,
        relatives: [],
        answers: {},
        documents: [],
      });
    });

    test('reads a case with any one answer malformed', () => {
      for (const field of resolveCase(caseInput).fields.values()) {
        assertFindingsAreReadable(setFieldValue(caseInput, field, '😀'));
      }
    });

    test('reads randomly damaged cases', () => {
      fc.assert(fc.property(createDamagedCaseArbitrary(caseInput), assertFindingsAreReadable), {
        seed: 20270108,
        numRuns: 40,
      });
    });
  });
}
