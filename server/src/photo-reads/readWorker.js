// The entry point of a worker process. It answers each `{ imageBytes, today }` with `{ result }` or `{ error }`.

import { loadPostalTable } from './loadPostalTable.js';
import { createOcrEngine } from './ocr/ocrEngine.js';
import { decodeImage } from './ocr/rasterImage.js';
import { readDocument } from './readDocument.js';

const dependencies = Promise.all([createOcrEngine(), loadPostalTable()]);

async function handleRequest({ imageBytes, today }) {
  let image;
  try {
    image = await decodeImage(imageBytes);
  } catch (error) {
    return { error: { code: 'unreadable_file', message: `imageBytes cannot be decoded: ${error.message}` } };
  }
  const [engine, postalTable] = await dependencies;
  return { result: await readDocument(image, { engine, postalTable, today }) };
}

// Any other error ends the process, and the parent starts a new one.
process.on('message', async (request) => process.send(await handleRequest(request)));
process.on('disconnect', () => process.exit());
