import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { after, test } from 'node:test';
import { createTemporaryEnvironment } from '../server/dev/createTemporaryEnvironment.js';
import { waitUntil } from '../server/test/waitUntil.js';
import { readZip } from '../test/support/exports.js';
import { createTranslator } from './support/createTranslator.js';
import { downloadFile } from './support/downloads.js';
import { launchChromium } from './support/launchChromium.js';
import { enterCode, requestCode } from './support/signIn.js';

// Metro builds each bundle on its first request.
const TIMEOUT_MS = 300_000;

const { environment, remove: removeEnvironment } = await createTemporaryEnvironment();
const { HOST, DATABASE_URL, FILE_DIRECTORY } = environment;
const command = spawn(process.execPath, [path.join(import.meta.dirname, '../dev/start.js')], {
  env: { ...process.env, HOST, DATABASE_URL, XDG_DATA_HOME: FILE_DIRECTORY },
  stdio: ['ignore', 'pipe', 'inherit'],
});
const exit = once(command, 'exit');
const browser = await launchChromium();
let output = '';
command.stdout.setEncoding('utf8').on('data', (text) => (output += text));

after(async () => {
  await browser.close();
  command.kill();
  await exit;
  await removeEnvironment();
});

function readPrintedValue(label) {
  return waitUntil(() => output.match(new RegExp(`${label} +(\\S+)\\n`))?.[1], TIMEOUT_MS);
}

async function signInAt(addressLabel, email) {
  const page = await browser.newPage({ locale: 'en' });
  const device = { page, t: createTranslator('en'), errors: [] };
  page.setDefaultTimeout(TIMEOUT_MS);
  page.on('pageerror', (error) => device.errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && device.errors.push(message.text()));
  await page.goto(await readPrintedValue(addressLabel));
  await requestCode(device, email);
  await enterCode(device, await readPrintedValue(`Code for ${email}:`));
  return device;
}

test('under `npm run dev`, the demo family downloads its set with no console error', async () => {
  const { page, errors } = await signInAt('App preview', 'demo@sorotta.test');

  await page.getByTestId('case-card').filter({ hasText: 'Engineer renewal' }).click();
  await page.getByTestId('case-row-Review').click();
  const { bytes } = await downloadFile(page.getByRole('button', { name: 'Download ZIP' }));

  assert.ok((await readZip(bytes)).has('01 Renewal application form.pdf'));
  assert.deepEqual(errors, []);
});

test('under `npm run dev`, the demo office opens its console with no console error', async () => {
  const { page, errors } = await signInAt('  Console', 'office@sorotta.test');

  await page.getByTestId('console-screen').waitFor();

  assert.deepEqual(errors, []);
});
