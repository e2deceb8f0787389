import { MAX_FILE_BYTES } from '@sorotta/domain/limits.js';
import { SECOND } from '../time.js';

const DOWNLOAD_TIMEOUT = 12 * SECOND;

/**
 * @typedef {import('@sorotta/domain/forms/index.js').OfficialBlank} OfficialBlank
 * @typedef {{ blanks: OfficialBlank[], fetchBlank: (blank: OfficialBlank) => Promise<Buffer> }} BlankSource
 */

async function fetchBlank({ url }) {
  const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT) });
  if (!response.ok) {
    await response.body?.cancel();
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of response.body) {
    byteCount += chunk.length;
    if (byteCount > MAX_FILE_BYTES) {
      throw new RangeError(`The body of ${url} exceeds MAX_FILE_BYTES ${MAX_FILE_BYTES}`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/**
 * Creates a source that downloads each of `blanks` from its official URL.
 *
 * @param {OfficialBlank[]} blanks
 * @returns {BlankSource}
 */
export function createHttpBlankSource(blanks) {
  return { blanks, fetchBlank };
}
