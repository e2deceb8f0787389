import { randomUUID } from 'node:crypto';
import { seedRecords } from '../../server/dev/seedRecords.js';
import { startTestServer } from '../../server/test/startTestServer.js';
import { TEST_INSTANT } from './fixtures.js';
import { launchChromium } from './launchChromium.js';
import { openDevice, resetDevice } from './openDevice.js';
import { createWebBuild, serveWebBuild } from './webBuild.js';

/** Creates an account that holds a scenario's people and case, further `members`, or nothing. */
async function createAccount(server, { language = 'en', members = [], scenarioName, changeCase } = {}) {
  const session = await server.signIn(undefined, { language });
  const { accountId } = session;
  const scenario = scenarioName && (await server.seedScenario(accountId, { scenarioName, changeCase }));
  const extraMembers = members.map((member) => ({ ...member, id: randomUUID() }));
  await seedRecords(server.services, { accountId, members: extraMembers, cases: [] });
  return { ...session, members: [...(scenario?.members ?? []), ...extraMembers], caseId: scenario?.caseRecord.id };
}

async function startConsoleServer() {
  const { directory, removeDirectory } = await createWebBuild('dev/console');
  const webServer = await serveWebBuild(directory);
  return { ...webServer, stop: () => webServer.stop().finally(removeDirectory) };
}

/** Starts the real server on a temporary database, a web server for the app's build, and Chromium. */
export async function startHarness({ buildDirectory, serverOptions, browserArguments }) {
  const browser = await launchChromium(browserArguments);
  const server = await startTestServer({ isDev: true, ...serverOptions });
  const webServer = await serveWebBuild(buildDirectory);
  let devices = [];
  let consoleServer;
  server.clock.set(TEST_INSTANT);

  return {
    server,
    createAccount: (options) => createAccount(server, options),
    async openDevice(options = {}) {
      const device = await openDevice({ browser, server, webServer }, options);
      devices.push(device);
      return device;
    },
    resetDevice: (device, options) => resetDevice({ server }, device, options),
    /** Opens the staff console, which is built on first use. `account` is a staff session. */
    async openConsole(options) {
      consoleServer ??= await startConsoleServer();
      const device = await openDevice({ browser, server, webServer: consoleServer }, { size: 'desktop', ...options });
      devices.push(device);
      return device;
    },
    /** Closes every device except `keptDevice`, and returns the errors that all of them logged. */
    async closeDevices(keptDevice) {
      const errors = devices.flatMap((device) => device.errors.splice(0));
      const closingDevices = devices.filter(({ page }) => page !== keptDevice?.page);
      devices = keptDevice ? [keptDevice] : [];
      await Promise.all(closingDevices.map((device) => device.close()));
      return errors;
    },
    async stop() {
      await browser.close();
      await Promise.all([webServer.stop(), consoleServer?.stop(), server.stop()]);
    },
  };
}
