import { after, before } from 'node:test';
import { startTestServer } from './startTestServer.js';

/** Runs a test server around the tests of one file. The returned object is filled in before the first test. */
export function setUpTestServer(options) {
  const server = {};
  before(async () => {
    Object.assign(server, await startTestServer(options));
  });
  after(() => server.stop?.());
  return server;
}
