import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { MAX_FILE_BYTES, MAX_PIXEL_COUNT } from '@sorotta/domain/limits.js';
import { inspectPdf } from '@sorotta/filing-set/pdf/inspectPdf.js';
import sharp from 'sharp';

const MAX_PHOTO_SIDE_PIXELS = 2339;

/** Converts an image as the device does on import: upright, JPEG, bounded in size and without metadata. */
async function importImage(sourceBytes) {
  const { data, info } = await sharp(sourceBytes, { limitInputPixels: MAX_PIXEL_COUNT })
    .rotate()
    .resize(MAX_PHOTO_SIDE_PIXELS, MAX_PHOTO_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer({ resolveWithObject: true });
  return {
    bytes: new Uint8Array(data),
    mime: 'image/jpeg',
    pages: 1,
    pixelWidth: info.width,
    pixelHeight: info.height,
  };
}

async function importPdf(sourceBytes) {
  const { pageCount } = await inspectPdf(sourceBytes);
  return { bytes: new Uint8Array(sourceBytes), mime: 'application/pdf', pages: pageCount };
}

async function importFile(filePath) {
  const { size } = await stat(filePath);
  if (size > MAX_FILE_BYTES) throw new RangeError(`${filePath}: size ${size} exceeds MAX_FILE_BYTES ${MAX_FILE_BYTES}`);
  const sourceBytes = await readFile(filePath);
  try {
    return await (sourceBytes.subarray(0, 1024).includes('%PDF-') ? importPdf(sourceBytes) : importImage(sourceBytes));
  } catch (cause) {
    throw new Error(`${filePath} is not a readable PDF or image: ${cause.message}`, { cause });
  }
}

/** Gives each person an id, since a case file needs one only where an answer refers to it. */
function assignMemberIds({ applicant, sponsor, relatives = [] }) {
  const usedIds = new Set();
  const identifyMember = (member, defaultId) => {
    const id = member.id && !usedIds.has(member.id) ? member.id : defaultId;
    usedIds.add(id);
    return { ...member, id };
  };
  return {
    applicant: identifyMember(applicant, 'applicant'),
    sponsor: sponsor ? identifyMember(sponsor, 'sponsor') : null,
    relatives: relatives.map((relative, index) => identifyMember(relative, `relative-${index + 1}`)),
  };
}

/**
 * Reads a case file and the documents that it names.
 *
 * @param {string} caseFilePath
 * @returns {Promise<{ caseInput: import('@sorotta/domain/cases/types.js').CaseInput, fileBytes: Map<string, Uint8Array> }>}
 *   `fileBytes` is keyed by fileId.
 */
export async function loadCaseFile(caseFilePath) {
  const caseFile = JSON.parse(new TextDecoder().decode(await readFile(caseFilePath)));
  const fileBytes = new Map();
  const documents = [];
  for (const [position, { path: relativePath, ...properties }] of (caseFile.documents ?? []).entries()) {
    const { bytes, ...fileProperties } = await importFile(path.resolve(path.dirname(caseFilePath), relativePath));
    const fileId = `file-${position + 1}`;
    fileBytes.set(fileId, bytes);
    documents.push({
      id: `document-${position + 1}`,
      fileId,
      position,
      fileName: path.basename(relativePath),
      byteCount: bytes.length,
      ...fileProperties,
      ...properties,
    });
  }
  return { caseInput: { answers: {}, ...caseFile, ...assignMemberIds(caseFile), documents }, fileBytes };
}
