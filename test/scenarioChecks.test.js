import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { freezeCase } from '@sorotta/domain/cases/freezeCase.js';
import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { checkCase } from '@sorotta/domain/check/checkCase.js';
import { PROCEDURE_CODES } from '@sorotta/domain/procedures/index.js';
import { loadPostalTable } from '../scripts/support/loadPostalTable.js';
import { listFindings, loadScenario, removeDocument, SCENARIO_NAMES, setFieldValue } from './support/scenarios.js';

const postalTable = await loadPostalTable();

function listErrorTargets(caseInput) {
  return checkCase(resolveCase(caseInput)).errors.map(({ fieldKey, docCode }) => fieldKey ?? docCode);
}

function isSameAnswer(first, second) {
  return first === second || (first.binding.entity === 'member' && isDeepStrictEqual(first.binding, second.binding));
}

test('every procedure has a scenario', () => {
  assert.deepEqual(
    PROCEDURE_CODES.filter((code) => !SCENARIO_NAMES.includes(code)),
    [],
  );
});

for (const scenarioName of SCENARIO_NAMES) {
  const { caseInput } = await loadScenario(scenarioName);
  const resolvedCase = resolveCase(caseInput);

  describe(scenarioName, () => {
    test('has no finding when complete', () => {
      assert.deepEqual(listFindings(caseInput, postalTable), []);
    });

    test('reports exactly the required answer that is cleared', () => {
      const requiredFields = [...resolvedCase.fields.values()].filter(
        ({ isRequired, field }) => isRequired && field.type !== 'toggle',
      );

      for (const field of requiredFields) {
        const { fieldKey } = requiredFields.find((other) => isSameAnswer(other, field));
        assert.deepEqual(listErrorTargets(setFieldValue(freezeCase(resolvedCase), field, '')), [fieldKey]);
      }
    });

    test('reports exactly the required document that is removed', () => {
      const requiredSlots = resolvedCase.documentSlots.filter(
        ({ isRequired, template }) => isRequired && template.kind === 'attachment',
      );

      for (const { docCode } of requiredSlots) {
        assert.deepEqual(listErrorTargets(removeDocument(caseInput, docCode)), [docCode]);
      }
    });

    test('uses every answer and document in its file', () => {
      const frozenInput = freezeCase(resolvedCase);

      assert.deepEqual(
        Object.keys(caseInput.answers).filter((fieldKey) => !(fieldKey in frozenInput.answers)),
        [],
      );
      assert.equal(frozenInput.documents.length, caseInput.documents.length);
    });

    test('resolves to the same values once frozen', () => {
      assert.deepEqual(resolveCase(freezeCase(resolvedCase)).values, resolvedCase.values);
    });
  });
}
