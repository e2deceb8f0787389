import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { OFFICIAL_BLANKS } from '@sorotta/domain/forms/index.js';

/**
 * Creates a source that reads `<formDirectory>/<blank id>.pdf` and contacts no host.
 *
 * @param {string} [formDirectory] With none, the source has no blanks.
 * @returns {import('../src/blanks/createHttpBlankSource.js').BlankSource}
 */
export function createDirectoryBlankSource(formDirectory) {
  return {
    blanks: formDirectory ? OFFICIAL_BLANKS : [],
    fetchBlank: ({ id }) => readFile(path.join(formDirectory, `${id}.pdf`)),
  };
}
