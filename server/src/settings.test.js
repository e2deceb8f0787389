import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { parseSettings } from './settings.js';

const REQUIRED_SETTINGS = {
  SESSION_SECRET: 's'.repeat(32),
  FILE_ENCRYPTION_SECRET: 'f'.repeat(32),
  SMTP_URL: 'smtps://mail.example.test',
  MAIL_FROM: 'no-reply@example.test',
};

test('the production entry refuses to start without its secrets', () => {
  const entryPath = fileURLToPath(new URL('./index.js', import.meta.url));

  const { status, stderr } = spawnSync(process.execPath, [entryPath], { env: {}, encoding: 'utf8' });

  assert.equal(status, 1);
  assert.match(stderr, /SESSION_SECRET: is required\n {2}FILE_ENCRYPTION_SECRET: is required/);
});

test('rejects a short secret', () => {
  assert.throws(() => parseSettings({ ...REQUIRED_SETTINGS, SESSION_SECRET: 'short' }), /SESSION_SECRET: needs/);
});

test('rejects a partial S3 configuration', () => {
  assert.throws(() => parseSettings({ ...REQUIRED_SETTINGS, S3_BUCKET: 'files' }), /must be set together/);
});

test('treats an empty variable as unset', () => {
  assert.equal(parseSettings({ ...REQUIRED_SETTINGS, PORT: '' }).PORT, 3000);
});
