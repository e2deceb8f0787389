import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';

const SCRIPT_PATH = path.join(import.meta.dirname, 'ask-assistant.js');

async function runScript(testContext, fileContent) {
  const callerDirectory = await mkdtemp(path.join(tmpdir(), 'ask-assistant-'));
  testContext.after(() => rm(callerDirectory, { recursive: true }));
  await writeFile(path.join(callerDirectory, 'questions.jsonl'), fileContent);
  return promisify(execFile)(process.execPath, [SCRIPT_PATH, 'questions.jsonl'], {
    env: { INIT_CWD: callerDirectory },
  });
}

test('prints one line per question of a file with a BOM and CRLF in the caller’s directory', async (testContext) => {
  const fileContent =
    '\uFEFF{"language":"zh","question":"永住多少钱"}\r\n\r\n{"language":"en","question":"Tell a joke"}\r\n';

  const { stdout } = await runScript(testContext, fileContent);

  const sourceUrls = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line).sourceUrl);
  assert.deepEqual(sourceUrls, ['https://www.moj.go.jp/isa/applications/procedures/16-4.html', null]);
});

test('names the line of an invalid request', async (testContext) => {
  await assert.rejects(runScript(testContext, '\n{"language":"fr","question":"Bonjour"}'), {
    code: 1,
    stderr: /line 2.*language/s,
  });
});
