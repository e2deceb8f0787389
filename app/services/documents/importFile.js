import { MAX_FILE_BYTES } from '@sorotta/domain/limits.js';
import { identifyFile, supportsTransparency } from './identifyFile.js';
import { ImportError } from './ImportError.js';
import { createDraft } from './photoDrafts.js';

/**
 * A file that is ready for `addDocument`, once it has a `docCode`.
 *
 * @typedef {Omit<import('../actions/createDocumentActions.js').NewDocument, 'docCode'>} PreparedFile
 */

async function readWithinLimit({ temporaryFiles }, uri) {
  const byteCount = await temporaryFiles.getByteCount(uri);
  if (byteCount === 0) throw new ImportError('empty_file', 'byteCount is 0');
  if (byteCount > MAX_FILE_BYTES) {
    throw new ImportError('file_too_large', `byteCount ${byteCount} exceeds MAX_FILE_BYTES ${MAX_FILE_BYTES}`);
  }
  return temporaryFiles.read(uri);
}

/**
 * Validates a picked file and removes the picker's copy. A PDF is ready to store; an image becomes a draft to review.
 *
 * @param {import('../../platform/types.js').Platform} platform
 * @param {import('../../platform/types.js').PickedFile} pickedFile
 * @param {{ subject: import('./photoDrafts.js').PhotoSubject, acceptsPdf: boolean }} options
 * @returns {Promise<{ pdf?: PreparedFile, draft?: import('./photoDrafts.js').PhotoDraft }>} Rejects with an error
 *   whose `code` names the refusal.
 */
export async function importFile(platform, { uri, fileName }, { subject, acceptsPdf }) {
  try {
    const bytes = await readWithinLimit(platform, uri);
    if (identifyFile(bytes) === 'image') {
      const mayBeTransparent = supportsTransparency(bytes);
      return { draft: await createDraft(platform, { uri, fileName, subject, mayBeTransparent }) };
    }
    if (!acceptsPdf) throw new ImportError('photo_required', 'acceptsPdf is false');
    const { inspectPdf } = await import('@sorotta/filing-set/pdf/inspectPdf.js');
    const { pageCount } = await inspectPdf(bytes);
    return { pdf: { bytes, fileName, mime: 'application/pdf', pages: pageCount } };
  } finally {
    await platform.temporaryFiles.remove(uri);
  }
}
