import assert from 'node:assert/strict';
import { test } from 'node:test';
import JSZip from 'jszip';
import { buildDataExport } from '../../app/services/account/buildDataExport.js';
import { createEngagedCase } from '../../server/test/participants.js';
import { setUpSyncTests } from '../support/setUpSyncTests.js';

const NAMES = {
  family: 'Family',
  cases: 'Cases',
  messages: 'Messages',
  otherFiles: 'Other files',
  senders: { user: 'You', ai: 'Assistant', office: 'Office', advisor: 'Advisor' },
};

const { server, createDevice } = setUpSyncTests();

async function exportAccount() {
  const { user, documents } = await createEngagedCase(server);
  const phone = await createDevice(user.email);
  phone.actions.saveMember({ relation: 'child', familyName: 'Unsent' });
  const zip = await JSZip.loadAsync(Buffer.concat((await buildDataExport(phone.services, { names: NAMES })).bytes));
  const readText = async (pattern) => (await Promise.all(zip.file(pattern).map((file) => file.async('string')))).join();
  return { zip, readText, documents };
}

test('holds members, unsent edits, answers and messages as readable text', async () => {
  const { readText } = await exportAccount();

  assert.match(await readText(/^Family/), /\[Nguyễn Văn An].*12 May 1994.*\[Unsent]/s);
  assert.match(await readText(/^Cases.*txt$/), /AB12345678CD/);
  assert.match(await readText(/^Messages/), /Office\n.*¥[\d,]+/s);
});

test('holds every document and the chat photo', async () => {
  const { zip, documents } = await exportAccount();

  assert.equal(zip.file(/^Cases.*(jpg|pdf)$/).length, documents.length);
  assert.equal(zip.file(/^Other files/).length, 1);
});
