import { ApiError } from '../../app/services/api/ApiError.js';
import { createServices } from '../../app/services/createServices.js';
import { getSyncStatus } from '../../app/services/sync/getSyncStatus.js';
import { createMemoryDisk, createMemoryPlatform } from './createMemoryPlatform.js';

function createNetworkError() {
  return new ApiError({ code: 'network_unavailable', message: 'dropped by the test' });
}

function injectNetworkFaults(api, faults, exchanges) {
  const sendRequest = api.defaults.adapter;
  api.defaults.adapter = async (config) => {
    // Blanks download in the background, and would draw on a seeded run's random faults at varying times.
    if (config.url.startsWith('/blanks') || faults.shouldDropRequest(config)) throw createNetworkError();
    const response = await sendRequest(config);
    exchanges.push({ url: config.url, requestBody: config.data, responseBody: response.data });
    await faults.beforeResponse(config);
    if (faults.shouldDropResponse(config)) throw createNetworkError();
    return response;
  };
}

function createFaults() {
  return {
    isStorageFull: false,
    // The process counts as killed once this reaches 0: nothing more reaches the disk.
    remainingWriteCount: Infinity,
    shouldDropRequest: () => false,
    shouldDropResponse: () => false,
    beforeResponse: () => {},
  };
}

/**
 * Runs the app's real services against the server at `apiUrl`, on an in-memory disk. `faults` injects failures.
 * The app starts in the background, so that it synchronises only when the test says so.
 */
export async function createTestDevice({ apiUrl, token, clock, createSocket }) {
  const disk = createMemoryDisk();
  if (token) disk.secureItems.set('sessionToken', token);

  const device = {
    disk,
    apiUrl,
    exchanges: [],
    getState: () => device.services.accountStore.getState(),
    getStatus: () => getSyncStatus(device.getState()),
    getCase: (caseId) => device.getState().records.cases[caseId],
    flush: () => device.services.accountStore.flush(),
    async synchronize() {
      await device.services.sync.synchronize();
      await device.flush();
    },
    kill() {
      device.faults.remainingWriteCount = 0;
      device.services.stop();
    },
    async restart() {
      device.kill();
      await launchApp();
    },
  };

  async function launchApp() {
    const faults = createFaults();
    function beforeWrite({ isRemoval }) {
      if (faults.remainingWriteCount-- <= 0) throw new Error('the process was killed');
      if (faults.isStorageFull && !isRemoval) throw new Error('no space left on device');
    }
    const platform = createMemoryPlatform({ disk, beforeWrite });
    const services = createServices({ platform, apiUrl: device.apiUrl, clock, createSocket });
    injectNetworkFaults(services.api, faults, device.exchanges);
    Object.assign(device, { faults, platform, services, actions: services.actions });

    const startPromise = services.start();
    platform.appState.setState('background');
    await startPromise;
  }

  await launchApp();
  return device;
}
