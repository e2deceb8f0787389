import { runEntryPoint, waitForShutdownSignal } from '../src/processLifecycle.js';
import { startDemoServer } from './startDemoServer.js';

await runEntryPoint(async () => {
  const server = await startDemoServer(process.env);
  console.log(server.instructions);
  await waitForShutdownSignal();
  await server.stop();
});
