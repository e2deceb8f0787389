import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { SECOND } from '../time.js';

const PARSE_TIMEOUT = 30 * SECOND;
const MAX_HEAP_MEGABYTES = 512;

/**
 * @typedef {object} PdfParser
 * @property {(bytes: Uint8Array) => Promise<{ pageCount: number, isPasswordRequired: boolean }>} parsePdf
 *   An unreadable PDF has a `pageCount` of 0.
 * @property {() => Promise<void>} close
 */

/**
 * Parses uploaded PDFs one at a time in a worker thread, so that a large or malformed one cannot block requests.
 *
 * @param {import('pino').Logger} logger
 * @returns {PdfParser}
 */
export function createPdfParser(logger) {
  let worker;
  let queue = Promise.resolve();

  async function close() {
    await worker?.terminate();
    worker = undefined;
  }

  async function parseInWorker(bytes) {
    worker ??= new Worker(new URL('./pdfWorker.js', import.meta.url), {
      resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
    }).on('error', (error) => logger.error({ err: error }, 'PDF worker failed'));
    try {
      worker.postMessage(bytes);
      const [result] = await once(worker, 'message', { signal: AbortSignal.timeout(PARSE_TIMEOUT) });
      return result;
    } catch {
      await close();
      return { pageCount: 0, isPasswordRequired: false };
    }
  }

  function parsePdf(bytes) {
    queue = queue.then(() => parseInWorker(bytes));
    return queue;
  }

  return { parsePdf, close };
}
