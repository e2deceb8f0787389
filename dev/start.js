import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { describePhoneAccess } from './describePhoneAccess.js';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
const API_PORT = 3000;
const APP_PORT = 8081;
const POLL_INTERVAL_MILLISECONDS = 250;

async function findFreePort(firstPort) {
  const probe = createServer();
  try {
    await once(probe.listen(firstPort), 'listening');
    await once(probe.close(), 'close');
    return firstPort;
  } catch {
    return findFreePort(firstPort + 1);
  }
}

async function startExpo({ projectDirectory, firstPort, environment, stdio }) {
  const port = await findFreePort(firstPort);
  const child = spawn(process.execPath, [EXPO_CLI_PATH, 'start', projectDirectory, '--port', String(port)], {
    cwd: ROOT_DIRECTORY,
    // Metro cannot serve a lazy bundle for an import() outside projectDirectory.
    env: { ...OFFLINE_ENVIRONMENT, EXPO_NO_METRO_LAZY: '1', ...process.env, ...environment },
    stdio,
  });
  return { url: `http://localhost:${port}`, port, child, exit: once(child, 'exit') };
}

async function waitForBundler({ url }) {
  while (!(await fetch(`${url}/status`).catch(() => false))) {
    await setTimeout(POLL_INTERVAL_MILLISECONDS);
  }
}

if (!existsSync(new URL('../server/node_modules', import.meta.url))) {
  console.error("The server's dependencies are not installed. Run: npm ci --prefix server");
  process.exit(1);
}
const { runEntryPoint, waitForShutdownSignal } = await import('../server/src/processLifecycle.js');
const { startDemoServer } = await import('../server/dev/startDemoServer.js');

await runEntryPoint(async () => {
  const server = await startDemoServer({ PORT: String(await findFreePort(API_PORT)), ...process.env });
  // The dev entry joins this port to the host that served its bundle, which is how a phone finds the API.
  const app = await startExpo({
    projectDirectory: 'dev',
    firstPort: APP_PORT,
    environment: { EXPO_PUBLIC_API_PORT: String(server.port) },
    stdio: 'inherit',
  });
  const staffConsole = await startExpo({
    projectDirectory: 'dev/console',
    firstPort: app.port + 1,
    environment: { EXPO_PUBLIC_API_PORT: String(server.port) },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const bundlers = [app, staffConsole];

  Promise.all(bundlers.map(waitForBundler)).then(() => {
    console.log(`\nSorotta is running. Press Ctrl-C to stop.\n\n${describePhoneAccess(app.port)}`);
    console.log(`  App preview  ${app.url}\n  Console      ${staffConsole.url}\n${server.instructions}\n`);
  });

  // In a terminal, Expo reads Ctrl-C as a key and exits, so its exit also ends the run.
  const [exitCode] = (await Promise.race([waitForShutdownSignal(), ...bundlers.map(({ exit }) => exit)])) ?? [];
  bundlers.forEach(({ child }) => child.kill());
  await Promise.all([server.stop(), ...bundlers.map(({ exit }) => exit)]);
  process.exit(exitCode ?? 0);
});
