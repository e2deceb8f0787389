import { createLogger } from '../src/createLogger.js';

/** Creates the production logger with its output collected in `entries`. */
export function createLogRecorder() {
  const entries = [];
  return { entries, logger: createLogger('info', { write: (line) => entries.push(JSON.parse(line)) }) };
}
