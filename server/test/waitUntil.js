import { setTimeout } from 'node:timers/promises';

const DEFAULT_TIMEOUT_MILLISECONDS = 30_000;
const POLL_INTERVAL_MILLISECONDS = 20;

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil(getValue, timeoutMilliseconds = DEFAULT_TIMEOUT_MILLISECONDS) {
  const deadline = Date.now() + timeoutMilliseconds;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await setTimeout(POLL_INTERVAL_MILLISECONDS);
  }
  throw new Error(`${getValue} stayed falsy for ${timeoutMilliseconds} ms`);
}
