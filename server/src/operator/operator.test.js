import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createApiClient } from '../../dev/createApiClient.js';
import { setUpTestServer } from '../../test/setUpTestServer.js';
import { createSession } from '../sessions/tokens.js';
import { parseCommandLine } from './parseCommandLine.js';

const server = setUpTestServer();

async function runCommand(commandLine) {
  const { command, options } = parseCommandLine(commandLine.split(' '));
  return command.run(server.services.database, options);
}

test('the script grants a plan without the secrets of the server', async () => {
  const user = await server.signIn();
  const scriptPath = fileURLToPath(new URL('../../scripts/operator.js', import.meta.url));

  await promisify(execFile)(process.execPath, [scriptPath, 'grant-plan', '--account', user.email.toUpperCase()], {
    env: { ...process.env, DATABASE_URL: server.environment.DATABASE_URL },
  });

  assert.equal((await user.get('/account')).body.tier, 'vip');
});

test('a second grant adds a year to the current plan', async () => {
  const user = await server.signIn();
  await runCommand(`grant-plan --account ${user.email} --until 2090-06-30`);

  await runCommand(`grant-plan --account ${user.email}`);

  assert.equal((await user.get('/account')).body.vipUntil, '2091-06-30');
});

test('ends a plan', async () => {
  const user = await server.signIn();
  await server.grantPlan(user.accountId);

  await runCommand(`end-plan --account ${user.email}`);

  assert.equal((await user.get('/account')).body.tier, 'free');
});

test('creates an office with staff, and updates it by name', async () => {
  await runCommand('save-office --name Aoba --license scrivener --price 30000 --languages ja,vi');
  await runCommand('add-staff --office Aoba --name Sato --email Sato@example.test');
  await runCommand('save-office --name Aoba --license scrivener --price 35000 --languages ja,vi');

  assert.match(
    await runCommand('list-offices'),
    /^Aoba: scrivener, from 35000 JPY, ja vi\n {2}Sato <sato@example.test>/,
  );
});

test('removing a staff member revokes their sessions', async () => {
  await runCommand('add-advisor --name Ito --email ito@example.test');
  const advisor = await server.signInStaff('ito@example.test');
  assert.equal((await advisor.get('/staff')).body.role, 'advisor');

  await runCommand('remove-staff --email ito@example.test');

  assert.equal((await advisor.get('/staff')).body.error.code, 'session_revoked');
});

test('a sign-in that finishes after the staff member was removed gives no access', async () => {
  await runCommand('add-advisor --name Abe --email abe@example.test');
  const { staffId } = await server.signInStaff('abe@example.test');
  await runCommand('remove-staff --email abe@example.test');

  const token = await createSession(server.services, { role: 'advisor', staffId, deviceName: 'Console' });

  assert.equal((await createApiClient(server.url, token).get('/threads')).status, 401);
});

test('names the option or record that is wrong', async () => {
  await assert.rejects(runCommand('save-office --name A --license notary --price 1 --languages ja'), /--license/);
  await assert.rejects(runCommand('grant-plan --account a@example.test --until 2027-02-30'), /--until/);
  await assert.rejects(runCommand('end-plan --account a@example.test'), /Account a@example.test was not found/);
  await assert.rejects(runCommand('add-staff --office Nowhere --name A --email a@example.test'), /"Nowhere"/);
  await assert.rejects(runCommand('help'), /Usage:/);
});
