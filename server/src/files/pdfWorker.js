import { parentPort } from 'node:worker_threads';
import { PDFDocument } from '@cantoo/pdf-lib';

async function parsePdf(bytes) {
  try {
    // The empty password opens a PDF that has only an owner password.
    const pdf = await PDFDocument.load(bytes, { password: '', updateMetadata: false, parseSpeed: Infinity });
    return { pageCount: pdf.getPageCount(), isPasswordRequired: false };
  } catch (error) {
    return { pageCount: 0, isPasswordRequired: /password/i.test(error.message) };
  }
}

parentPort.on('message', async (bytes) => parentPort.postMessage(await parsePdf(bytes)));
