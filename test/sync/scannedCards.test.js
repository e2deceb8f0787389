import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createJpeg } from '../../server/test/files.js';
import { waitUntil } from '../../server/test/waitUntil.js';
import { MEMBER, setUpSyncTests } from '../support/setUpSyncTests.js';

const { createDevice } = setUpSyncTests();

async function addScannedMember() {
  const phone = await createDevice();
  const photo = { mime: 'image/jpeg', pages: 1, bytes: await createJpeg() };
  const memberId = phone.actions.saveMember({ ...MEMBER, cardNumber: 'AB12345678CD' });
  phone.services.scannedCards.setPendingScan(['front.jpg', 'back.jpg'].map((fileName) => ({ ...photo, fileName })));
  await phone.services.scannedCards.savePendingScan(memberId);
  assert.ok(hasStoredScan(phone));
  return { phone, memberId };
}

function hasStoredScan({ disk }) {
  return [...disk.files.keys()].some((path) => path.includes('scanned-cards'));
}

async function listSyncedDocuments(phone) {
  await waitUntil(() => !hasStoredScan(phone));
  await phone.synchronize();
  const { cases } = (await phone.user.get('/account/export')).body;
  return cases.flatMap(({ memberId, documents }) =>
    documents.map(({ docCode, fileName }) => ({ memberId, docCode, fileName })),
  );
}

test("moves a scanned card into its own member's next case, also after a restart", async () => {
  const { phone, memberId } = await addScannedMember();
  const spouseId = phone.actions.saveMember({ ...MEMBER, relation: 'spouse' });
  phone.actions.createCase({ procedureCode: 'renewal-engineer', memberId: spouseId });
  await phone.synchronize();
  await phone.restart();

  phone.actions.createCase({ procedureCode: 'renewal-engineer', memberId });

  assert.deepEqual(await listSyncedDocuments(phone), [
    { memberId, docCode: 'residence-card', fileName: 'front.jpg' },
    { memberId, docCode: 'residence-card', fileName: 'back.jpg' },
  ]);
});

test('discards the scan of a card that was replaced', async () => {
  const { phone, memberId } = await addScannedMember();
  phone.actions.saveMember({ id: memberId, cardNumber: 'EF87654321GH' });

  phone.actions.createCase({ procedureCode: 'renewal-engineer', memberId });

  assert.deepEqual(await listSyncedDocuments(phone), []);
});

test('deletes a scan with its member', async () => {
  const { phone, memberId } = await addScannedMember();

  phone.actions.deleteMember(memberId);

  await waitUntil(() => !hasStoredScan(phone));
});
