import { pino } from 'pino';

// Messages from PostgreSQL, SMTP servers and parsers quote their input, so only the type, codes and frames are kept.
function serializeError(error) {
  return {
    type: error.constructor.name,
    code: error.code,
    constraint: error.constraint,
    frames: error.stack
      ?.replace(error.message, '')
      .split('\n')
      .filter((line) => line.startsWith('    at '))
      .map((frame) => frame.trim()),
  };
}

/**
 * Creates the production logger, which writes no personal data. Log an error as `{ err: error }`.
 *
 * @param {string} level
 * @param {import('pino').DestinationStream} [destination] Defaults to standard output.
 * @returns {import('pino').Logger}
 */
export function createLogger(level, destination) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
