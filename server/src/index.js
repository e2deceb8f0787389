import { createServices } from './createServices.js';
import { runEntryPoint, waitForShutdownSignal } from './processLifecycle.js';
import { parseSettings } from './settings.js';
import { startServer } from './startServer.js';

await runEntryPoint(async () => {
  const server = await startServer(await createServices(parseSettings(process.env)));
  await waitForShutdownSignal();
  await server.stop();
});
