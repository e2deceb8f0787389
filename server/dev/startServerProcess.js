import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const PRODUCTION_ENTRY_PATH = fileURLToPath(new URL('../src/index.js', import.meta.url));

/**
 * Runs the production entry point in a child process that sees only `environment` and the PG* variables.
 *
 * @param {Record<string, string>} environment
 * @returns {Promise<{ url: string, stop: (signal?: NodeJS.Signals) => Promise<number | null> }>}
 *   `stop` returns the exit code.
 */
export async function startServerProcess(environment) {
  const postgresVariables = Object.entries(process.env).filter(([name]) => name.startsWith('PG'));
  const child = spawn(process.execPath, [PRODUCTION_ENTRY_PATH], {
    env: { ...Object.fromEntries(postgresVariables), ...environment, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit').then(([exitCode]) => exitCode);

  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on(
      'line',
      (line) => line.includes('"server started"') && resolve(JSON.parse(line).port),
    );
    exit.then((exitCode) => reject(new Error(`The server process ended with exitCode ${exitCode}`)));
  });
  return {
    url: `http://127.0.0.1:${port}`,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}
