import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';
import { startHarness } from './startHarness.js';

/** Starts a harness for the calling test file. A console error on any device fails its test. */
export async function setUpBrowserTests(options) {
  const buildDirectory = process.env.WEB_BUILD_DIRECTORY;
  assert.ok(buildDirectory, 'WEB_BUILD_DIRECTORY is not set; run browser tests with `npm run test:browser`');
  const harness = await startHarness({ buildDirectory, ...options });

  afterEach(async () => {
    const errors = await harness.closeDevices();
    // The runner reports only a test's first failure, which is often a timeout that one of these errors caused.
    errors.forEach((error) => console.error(error));
    assert.equal(errors.length, 0, 'the browser logged errors');
  });
  after(() => harness.stop());
  return harness;
}
