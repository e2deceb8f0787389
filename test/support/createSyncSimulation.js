import assert from 'node:assert/strict';
import { getStoredValue } from '@sorotta/domain/sync/records.js';
import { createJpeg } from '../../server/test/files.js';
import { addPhoto, MEMBER, synchronizeInOrder } from './setUpSyncTests.js';

const DROP_PROBABILITY = 0.2;
const ANSWER_KEYS = ['employerName', 'salary', 'reason'];
const MEMBER_KEYS = ['address', 'phone'];

/** A Park–Miller generator, so that a seed always gives the same run. */
function createRandom(seed) {
  let state = seed;
  function getFraction() {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  }
  return { getFraction, pickItem: (items) => items[Math.floor(getFraction() * items.length)] };
}

function toPathText({ entity, entityId, key }) {
  return `${entity}/${entityId}/${key}`;
}

/**
 * Drives `devices` with random edits and faults, and tracks what no user has knowingly given up. A value is given up
 * when its author or a user who sees it overwrites it, when it loses a conflict, or when its record is deleted.
 */
export function createSyncSimulation(devices, seed) {
  const { getFraction, pickItem } = createRandom(seed);
  const counts = { edits: 0, drops: 0, replays: 0, restarts: 0, conflicts: 0, verifiedItems: 0 };
  const writesByValue = new Map();
  const filesByDocumentId = new Map();
  const parentIds = new Map();
  const deletedIds = new Set();

  const isDeleted = (id) => deletedIds.has(id) || (parentIds.has(id) && isDeleted(parentIds.get(id)));
  // Records are picked in creation order, because their ids are random.
  const pickId = (records) =>
    pickItem([...parentIds.keys()].filter((id) => records.some((record) => record.id === id)));

  function overwriteValue(device, path, value) {
    writesByValue.delete(getStoredValue(device.getState().records, path));
    for (const [earlierValue, write] of writesByValue) {
      if (write.device === device && toPathText(write.path) === toPathText(path)) writesByValue.delete(earlierValue);
    }
    writesByValue.set(value, { device, path });
    return { [path.key]: value };
  }

  function createMember(device) {
    parentIds.set(device.actions.saveMember(MEMBER), 'account');
  }

  function createCase(device, { memberId }) {
    parentIds.set(device.actions.createCase({ procedureCode: 'renewal-engineer', memberId }), memberId);
  }

  function setAnswer(device, { caseId }) {
    const path = { entity: 'answer', entityId: caseId, key: pickItem(ANSWER_KEYS) };
    device.actions.setAnswers(caseId, overwriteValue(device, path, `edit ${counts.edits}`));
  }

  function setMemberValue(device, { memberId }) {
    const path = { entity: 'member', entityId: memberId, key: pickItem(MEMBER_KEYS) };
    device.actions.saveMember({ id: memberId, ...overwriteValue(device, path, `edit ${counts.edits}`) });
  }

  async function addDocument(device, { caseId }) {
    const bytes = await createJpeg({ width: counts.edits + 1, height: 8 });
    const document = await addPhoto(device, caseId, { bytes });
    parentIds.set(document.id, caseId);
    filesByDocumentId.set(document.id, { caseId, bytes });
  }

  function removeDocument(device, { caseId }) {
    const documentId = pickId(device.getCase(caseId).documents);
    if (!documentId) return addDocument(device, { caseId });
    deletedIds.add(documentId);
    return device.actions.removeDocument(caseId, documentId);
  }

  function deleteCase(device, { caseId }) {
    deletedIds.add(caseId);
    device.actions.deleteCase(caseId);
  }

  function deleteMember(device, { memberId }) {
    deletedIds.add(memberId);
    device.actions.deleteMember(memberId);
  }

  const weightedEdits = [
    { edit: setAnswer, weight: 55 },
    { edit: setMemberValue, weight: 25 },
    { edit: addDocument, weight: 10 },
    { edit: removeDocument, weight: 4 },
    { edit: createCase, weight: 3 },
    { edit: createMember, weight: 2 },
    { edit: deleteCase, weight: 1 },
    { edit: deleteMember, weight: 1 },
  ].flatMap(({ edit, weight }) => Array(weight).fill(edit));

  async function applyRandomEdit(device) {
    const { members, cases } = device.getState();
    const targets = { memberId: pickId(members), caseId: pickId(cases) };
    if (!targets.memberId) createMember(device);
    else if (!targets.caseId) createCase(device, targets);
    else await pickItem(weightedEdits)(device, targets);
    counts.edits += 1;
    await device.flush();
  }

  function shouldDrop() {
    const isDropped = getFraction() < DROP_PROBABILITY;
    counts.drops += Number(isDropped);
    return isDropped;
  }

  async function synchronizeWithDrops(device) {
    Object.assign(device.faults, { shouldDropRequest: shouldDrop, shouldDropResponse: shouldDrop });
    await device.synchronize();
    Object.assign(device.faults, { shouldDropRequest: () => false, shouldDropResponse: () => false });
  }

  async function killDuringSync(device) {
    device.faults.remainingWriteCount = pickItem([0, 1, 2, 3, 5, 8]);
    await synchronizeWithDrops(device);
    await device.restart();
    counts.restarts += 1;
  }

  async function replayRequest(device) {
    const { requestBody } = pickItem(device.exchanges.filter(({ url }) => url === '/sync'));
    assert.equal((await device.user.post('/sync', JSON.parse(requestBody))).status, 200);
    counts.replays += 1;
  }

  async function resolveConflicts(device) {
    const conflicts = device.getState().issues.filter(({ status }) => status === 'conflict');
    for (const issue of conflicts) {
      const offeredValues = [issue.entry.mutation.value, issue.remoteValue];
      const chosenValue = pickItem(offeredValues);
      writesByValue.delete(offeredValues.find((value) => value !== chosenValue));
      device.actions.resolveConflict(issue, chosenValue);
      counts.conflicts += 1;
    }
    await device.flush();
  }

  async function assertConvergedWithoutLoss() {
    await synchronizeInOrder(...devices, ...devices);
    const [first, second] = devices.map((device) => device.getState());
    assert.deepEqual([first.outbox, second.outbox], [[], []]);
    assert.deepEqual(first.records, second.records);

    const offeredValues = [...first.issues, ...second.issues].flatMap(({ entry, remoteValue }) => [
      entry.mutation.value,
      remoteValue,
    ]);
    const expectedWrites = [...writesByValue].filter(([, { path }]) => !isDeleted(path.entityId));
    for (const [value, { path }] of expectedWrites) {
      const isKept = getStoredValue(first.records, path) === value || offeredValues.includes(value);
      assert.ok(isKept, `"${value}" at ${toPathText(path)} was lost`);
    }
    const expectedFiles = [...filesByDocumentId].filter(([documentId]) => !isDeleted(documentId));
    for (const [documentId, { caseId, bytes }] of expectedFiles) {
      const { fileId } = first.records.cases[caseId].documents.find(({ id }) => id === documentId);
      assert.deepEqual((await devices[0].user.get(`/files/${fileId}`)).body, bytes);
    }
    const storedIds = [...first.members, ...first.cases, ...first.cases.flatMap(({ documents }) => documents)].map(
      ({ id }) => id,
    );
    assert.deepEqual(new Set(storedIds), new Set([...parentIds.keys()].filter((id) => !isDeleted(id))));
    counts.verifiedItems += expectedWrites.length + expectedFiles.length;
  }

  /** Makes one edit, and half the time also one sync, fault or conflict choice. */
  async function runStep() {
    await applyRandomEdit(pickItem(devices));
    if (getFraction() < 0.5) {
      const events = [synchronizeWithDrops, synchronizeWithDrops, killDuringSync, replayRequest, resolveConflicts];
      await pickItem(events)(pickItem(devices));
    }
  }

  return { counts, runStep, assertConvergedWithoutLoss };
}
