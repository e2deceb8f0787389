import { buildManifest, findFacePhoto } from './buildManifest.js';
import { buildPdf } from './buildPdf.js';
import { createNumberedFileName } from './fileNames.js';
import { writeZip } from './writeZip.js';

/**
 * Builds the self-kept ZIP: one numbered file per document, named in the user's language.
 *
 * @param {import('@sorotta/domain/cases/types.js').ResolvedCase} resolvedCase
 * @param {import('./buildPdf.js').ExportOptions} options
 * @returns {Promise<Uint8Array[]>} The ZIP in chunks.
 */
export async function buildSelfCopy(resolvedCase, { onProgress, ...resources }) {
  const entries = buildManifest(resolvedCase);
  const files = [];
  for (const [index, entry] of entries.entries()) {
    onProgress?.({ completedCount: index, totalCount: entries.length });
    const facePhoto = findFacePhoto(entry);
    files.push({
      name: createNumberedFileName(index, entry.name[resolvedCase.language], facePhoto ? 'jpg' : 'pdf'),
      bytes: await (facePhoto ? resources.readDocumentBytes(facePhoto) : buildPdf(resolvedCase, [entry], resources)),
    });
  }
  return writeZip(files);
}
