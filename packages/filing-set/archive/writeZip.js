/* global setImmediate -- JSZip installs it in a browser. */
import JSZip from 'jszip';

import { isTimeSliceExpired, yieldToEventLoop } from '../timeSlices.js';

function collectChunks(stream) {
  return new Promise((resolve, reject) => {
    const chunks = [];
    stream
      .on('data', (chunk) => chunks.push(chunk))
      .on('error', reject)
      .on('end', () => resolve(chunks))
      .resume();
  });
}

/**
 * JSZip schedules each 16 KB with `setImmediate`, which React Native runs as a microtask, so the event loop would be
 * blocked throughout. It emits no event while it checksums a file, so a callback is queued between its steps.
 */
function collectChunksInTimeSlices(stream) {
  let isRunning = true;
  const chunksPromise = collectChunks(stream).finally(() => (isRunning = false));

  async function pauseIfExpired() {
    if (isTimeSliceExpired()) {
      stream.pause();
      await yieldToEventLoop();
      stream.resume();
    }
    if (isRunning) {
      setImmediate(pauseIfExpired);
    }
  }

  setImmediate(pauseIfExpired);
  return chunksPromise;
}

/**
 * Stores `files` uncompressed: PDFs and JPEGs are compressed already, and deflating is slow on a phone.
 *
 * @param {{ name: string, bytes: Uint8Array }[]} files
 * @returns {Promise<Uint8Array[]>} The ZIP in chunks. Most are views of `files`, so they take no further memory.
 */
export function writeZip(files) {
  const zip = new JSZip();
  files.forEach(({ name, bytes }) => zip.file(name, bytes));
  return collectChunksInTimeSlices(zip.generateInternalStream({ type: 'uint8array', compression: 'STORE' }));
}
