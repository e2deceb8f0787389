import { buildManifest } from './buildManifest.js';

/**
 * @typedef {import('./buildManifest.js').ManifestEntry & Partial<import('../layout/types.js').DocumentLayout>} LaidOutEntry
 */

/**
 * Lays out every generated document of a set on the typeset background, for the preview and the check.
 *
 * @param {import('@sorotta/domain/cases/types.js').ResolvedCase} resolvedCase
 * @param {import('../fonts/createFontSet.js').FontSet} fontSet
 * @returns {Promise<{ entries: LaidOutEntry[], addendumFieldKeys: string[] }>}
 */
export async function layoutManifest(resolvedCase, fontSet) {
  const entries = [];
  for (const entry of buildManifest(resolvedCase)) {
    entries.push({ ...entry, ...(await fontSet.runLayout(() => entry.buildLayout?.({ resolvedCase, fontSet }))) });
  }
  return { entries, addendumFieldKeys: [...new Set(entries.flatMap((entry) => entry.addendumFieldKeys ?? []))] };
}
