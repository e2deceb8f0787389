import { ConfigurationError } from './settings.js';

/**
 * Runs an entry point. A ConfigurationError ends the process with its message alone.
 *
 * @param {() => Promise<void>} main
 * @returns {Promise<void>}
 */
export async function runEntryPoint(main) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof ConfigurationError ? error.message : error);
    process.exit(1);
  }
}

/**
 * Resolves at the first SIGINT or SIGTERM. Later signals are ignored, since npm forwards a second copy of each.
 *
 * @returns {Promise<void>}
 */
export function waitForShutdownSignal() {
  return new Promise((resolve) => {
    process.on('SIGINT', () => resolve());
    process.on('SIGTERM', () => resolve());
  });
}
