import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeCase, listFindings, loadScenario } from './scenarios.js';

/**
 * Registers two tests per example. `trigger` and `nearMiss` are changes for changeCase, and may carry `lookups`.
 * `expected` is "severity code target".
 */
export async function registerRuleExamples(scenarioName, examples) {
  const { caseInput } = await loadScenario(scenarioName);
  const listFindingsWithCode = ({ lookups, ...changes }, code) =>
    listFindings(changeCase(caseInput, changes), lookups).filter((finding) => finding.split(' ')[1] === code);

  for (const { name, expected, trigger, nearMiss } of examples) {
    const code = expected.split(' ')[1];
    test(`reports ${name}`, () => assert.deepEqual(listFindingsWithCode(trigger, code), [expected]));
    test(`accepts a near miss of ${name}`, () => assert.deepEqual(listFindingsWithCode(nearMiss, code), []));
  }
}

/** Builds the example of a rule that reads one yes-or-no question. */
export function createAnswerExample({ name, expected, fieldKey, triggerValue, changes = {} }) {
  const setAnswer = (value) => ({ ...changes, answers: { ...changes.answers, [fieldKey]: value } });
  return {
    name,
    expected,
    trigger: setAnswer(triggerValue),
    nearMiss: setAnswer(triggerValue === 'yes' ? 'no' : 'yes'),
  };
}
