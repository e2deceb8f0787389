import { MAX_PIXEL_COUNT } from '@sorotta/domain/limits.js';
import sharp from 'sharp';
import { PhotoReadError } from './PhotoReadError.js';
import { createWorkerProcess } from './workerProcess.js';

/**
 * @typedef {object} PhotoReader
 * @property {(imageBytes: Uint8Array, today: string) => Promise<import('./readDocument.js').DocumentRead>} readPhoto
 *   Rejects with a PhotoReadError.
 * @property {() => void} close
 */

export const IMAGE_FORMATS = ['jpeg', 'png', 'webp'];

async function readHeader(imageBytes) {
  try {
    return await sharp(imageBytes, { limitInputPixels: false }).metadata();
  } catch {
    throw new PhotoReadError('unsupported_file_type', `The ${imageBytes.length} bytes are not an image`);
  }
}

// Reads the header only, so that bad input never waits in the queue.
async function assertSupportedImage(imageBytes) {
  const { format, width, height } = await readHeader(imageBytes);
  if (!IMAGE_FORMATS.includes(format)) {
    throw new PhotoReadError('unsupported_file_type', `format ${format} is not one of ${IMAGE_FORMATS.join(', ')}`);
  }
  if (width * height > MAX_PIXEL_COUNT) {
    throw new PhotoReadError('too_many_pixels', `${width} x ${height} exceeds MAX_PIXEL_COUNT ${MAX_PIXEL_COUNT}`);
  }
}

/**
 * Creates a pool of OCR worker processes behind a bounded first-in, first-out queue.
 *
 * @param {object} [options]
 * @param {number} [options.workerCount]
 * @param {number} [options.maxQueueLength] The number of reads that may wait. A further read is refused.
 * @param {number} [options.timeoutMilliseconds] For one read, from when a worker takes it.
 * @param {URL} [options.workerUrl]
 * @returns {PhotoReader}
 */
export function createPhotoReader({
  workerCount = 1,
  maxQueueLength = 3 * workerCount,
  timeoutMilliseconds = 60_000,
  workerUrl = new URL('./readWorker.js', import.meta.url),
} = {}) {
  const workers = Array.from({ length: workerCount }, () => createWorkerProcess({ workerUrl, timeoutMilliseconds }));
  const idleWorkers = [...workers];
  const queue = [];
  let isClosed = false;

  function acquireWorker() {
    if (idleWorkers.length > 0) return idleWorkers.pop();
    if (queue.length >= maxQueueLength) {
      throw new PhotoReadError('reader_busy', `The queue has reached maxQueueLength ${maxQueueLength}`);
    }
    return new Promise((resolve) => queue.push(resolve));
  }

  function releaseWorker(worker) {
    const resolveNext = queue.shift();
    if (resolveNext) resolveNext(worker);
    else idleWorkers.push(worker);
  }

  async function readPhoto(imageBytes, today) {
    await assertSupportedImage(imageBytes);
    const worker = await acquireWorker();
    try {
      if (isClosed) throw new PhotoReadError('read_failed', 'The photo reader is closed');
      return await worker.sendRequest({ imageBytes, today });
    } finally {
      releaseWorker(worker);
    }
  }

  function close() {
    isClosed = true;
    for (const worker of workers) worker.stop();
  }

  return { readPhoto, close };
}
