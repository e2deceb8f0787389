import { readFile } from 'node:fs/promises';
import { openPdf, readPageText } from '../../scripts/support/renderPdf.js';

/** Clicks `button` and returns the file that the browser saves. */
export async function downloadFile(button) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export async function readPageTexts(pdfBytes) {
  const pdf = await openPdf(pdfBytes);
  return Promise.all(
    Array.from({ length: pdf.numPages }, async (_, index) => readPageText(await pdf.getPage(index + 1))),
  );
}
