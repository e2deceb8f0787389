// Usage: node e2e/run-tests.js [--test-name-pattern=<pattern>] [<test file>...]
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { withWebBuild } from './support/webBuild.js';

async function listTestPaths() {
  const fileNames = await readdir(import.meta.dirname);
  return fileNames.filter((name) => name.endsWith('.test.js')).map((name) => path.join(import.meta.dirname, name));
}

const commandArguments = process.argv.slice(2);
const runnerFlags = commandArguments.filter((argument) => argument.startsWith('--'));
const namedPaths = commandArguments.filter((argument) => !argument.startsWith('--'));
const testPaths = namedPaths.length > 0 ? namedPaths : await listTestPaths();

process.exitCode = await withWebBuild(async (buildDirectory) => {
  const runner = spawn(
    process.execPath,
    ['--test', '--test-reporter=spec', '--test-concurrency=2', ...runnerFlags, ...testPaths],
    {
      stdio: 'inherit',
      env: { ...process.env, WEB_BUILD_DIRECTORY: buildDirectory },
    },
  );
  const [exitCode] = await once(runner, 'exit');
  return exitCode ?? 1;
});
