import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { PROCEDURES } from '@sorotta/domain/procedures/index.js';

const readText = (relativePath) => readFileSync(path.join(import.meta.dirname, relativePath), 'utf8');

const rules = PROCEDURES.flatMap((procedure) => procedure.rules);

test('the table in docs/check-rules.md has one row per rule', () => {
  const documentedCodes = [...readText('../docs/check-rules.md').matchAll(/^\| `(\w+)`/gm)].map(([, code]) => code);

  assert.deepEqual(documentedCodes.sort(), [...new Set(rules.map(({ code }) => code))].sort());
});

test('every finding code is named by a rule example or a validation test', () => {
  const exampleSources = readdirSync(import.meta.dirname, { recursive: true })
    .filter((fileName) => fileName.endsWith('.test.js'))
    .map(readText)
    .filter((source) => source.includes('registerRuleExamples'));
  const sources = [...exampleSources, readText('../packages/domain/fields/normalizeValue.test.js')];
  const identifiers = new Set(sources.join('\n').match(/\w+/g));

  const findingCodes = new Set(rules.flatMap(({ messages }) => Object.keys(messages)));

  assert.deepEqual(
    [...findingCodes].filter((code) => !identifiers.has(code)),
    [],
  );
});
