import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEngagedCase } from '../../test/participants.js';
import { setUpTestServer } from '../../test/setUpTestServer.js';

const server = setUpTestServer();

test('exports the records, messages and files of the account and of no other', async () => {
  const { user, documents } = await createEngagedCase(server);
  await createEngagedCase(server);

  const { body } = await user.get('/account/export');

  assert.equal(body.account.email, user.email);
  assert.deepEqual(
    [body.members, body.cases, body.snapshots, body.submissions, body.sessions].map(({ length }) => length),
    [3, 1, 1, 1, 1],
  );
  assert.equal(body.files.length, documents.length + 1);
  assert.deepEqual(
    body.threads.flatMap(({ messages }) => messages.map(({ kind }) => kind)),
    ['submission', 'quote', 'quoteAccepted', 'text'],
  );
});

test("lists each file that staff opened, and not the owner's own downloads", async () => {
  const { user, office, caseId, threadId, documents, photoKey } = await createEngagedCase(server);
  await office.get(`/shared-cases/${caseId}/files/${documents[0].fileId}`);
  await office.get(`/threads/${threadId}/photos/${photoKey}`);
  await user.get(`/threads/${threadId}/photos/${photoKey}`);

  const { fileAccesses } = (await user.get('/account/export')).body;

  assert.deepEqual(
    fileAccesses.map(({ staffName, fileId }) => `${staffName} ${fileId}`),
    [`Sato ${documents[0].fileId}`, `Sato ${photoKey}`],
  );
});
