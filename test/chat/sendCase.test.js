import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sendCase } from '../../app/services/chat/sendCase.js';
import { createOffice } from '../../server/test/participants.js';
import { addPhoto, setUpSyncTests } from '../support/setUpSyncTests.js';

const { server, createDevice } = setUpSyncTests();

const isUpload = ({ url }) => url.startsWith('/files/');
const isSubmission = ({ url }) => url.endsWith('/submissions');

async function createCompleteCase() {
  const [device, office] = await Promise.all([createDevice(), createOffice(server)]);
  const { id: caseId } = (await server.seedScenario(device.user.accountId, {})).caseRecord;
  await device.synchronize();
  return {
    device,
    caseId,
    submitCase: (request) => sendCase(device.services, { caseId, officeId: office.officeId, fileCount: 0, ...request }),
    getSharedCase: async () => (await office.get(`/shared-cases/${caseId}`)).body,
  };
}

test('resumes an interrupted send with the files that are left', async () => {
  const { device, caseId, submitCase, getSharedCase } = await createCompleteCase();
  await addPhoto(device, caseId);
  const { fileId } = await addPhoto(device, caseId);
  const fileCount = device.getCase(caseId).documents.length;
  device.faults.shouldDropRequest = ({ url }) => url === `/files/${fileId}`;
  await assert.rejects(submitCase({ kind: 'set' }), { code: 'network_unavailable' });

  device.faults.shouldDropRequest = () => false;
  const progressReports = [];
  await submitCase({ kind: 'set', fileCount, onProgress: (progress) => progressReports.push(progress) });

  assert.equal(device.exchanges.filter(isUpload).length, 2);
  assert.equal((await getSharedCase()).fileCount, fileCount);
  assert.ok(progressReports[0].sentCount < fileCount);
  assert.deepEqual(progressReports.at(-1), { sentCount: fileCount, totalCount: fileCount });
});

test('delivers a set and an addition once each when their responses are lost', async () => {
  const { device, caseId, submitCase, getSharedCase } = await createCompleteCase();

  for (const kind of ['set', 'addition']) {
    await addPhoto(device, caseId);
    device.faults.shouldDropResponse = isSubmission;
    await assert.rejects(submitCase({ kind }), { code: 'network_unavailable' });
    await device.restart();
    await submitCase({ kind });
  }

  assert.deepEqual(
    (await getSharedCase()).submissions.map(({ kind }) => kind),
    ['set', 'addition'],
  );
});

test('sends the latest answers when another device edits during the send', async () => {
  const { device, caseId, submitCase, getSharedCase } = await createCompleteCase();
  const secondDevice = await createDevice(device.user.email);
  secondDevice.actions.setAnswers(caseId, { salary: '320000' });
  device.faults.beforeResponse = ({ url }) => url === '/sync' && secondDevice.synchronize();

  await submitCase({ kind: 'set' });

  assert.equal((await getSharedCase()).caseInput.answers.salary, '320000');
});
