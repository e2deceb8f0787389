import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSyncSimulation } from '../support/createSyncSimulation.js';
import { setUpSyncTests } from '../support/setUpSyncTests.js';

const EDIT_COUNT = 1000;
const CHECK_INTERVAL = 50;
const SEED = Number(process.env.SYNC_SIMULATION_SEED ?? 20_270_108);

const { createDevice } = setUpSyncTests();

test(`two devices converge with nothing lost over ${EDIT_COUNT} random edits (seed ${SEED})`, async (context) => {
  const phone = await createDevice();
  const tablet = await createDevice(phone.user.email, { clock: { now: () => new Date('2001-01-01') } });
  const { counts, runStep, assertConvergedWithoutLoss } = createSyncSimulation([phone, tablet], SEED);

  while (counts.edits < EDIT_COUNT) {
    await runStep();
    if (counts.edits % CHECK_INTERVAL === 0) await assertConvergedWithoutLoss();
  }

  const newDevice = await createDevice(phone.user.email);
  assert.deepEqual(newDevice.getState().records, phone.getState().records);
  assert.ok(Object.values(counts).every((count) => count > 0));
  context.diagnostic(JSON.stringify(counts));
});
