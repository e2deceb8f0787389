import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { buildManifest } from '@sorotta/filing-set/archive/buildManifest.js';
import { fontSet, listLines } from './exports.js';

export function listEntryIds(caseInput) {
  return buildManifest(resolveCase(caseInput)).map(({ id }) => id);
}

export function readPageLines({ background, answers }) {
  return listLines([...background, ...answers.flatMap(({ operations }) => operations)]);
}

export async function readEntryLines(caseInput, entryId) {
  const resolvedCase = resolveCase(caseInput);
  const entry = buildManifest(resolvedCase).find(({ id }) => id === entryId);
  const { pages } = await fontSet.runLayout(() => entry.buildLayout({ resolvedCase, fontSet }));
  return pages.flatMap(readPageLines);
}
