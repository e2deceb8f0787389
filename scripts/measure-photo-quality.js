import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';

import { checkPhotoQuality } from '../app/services/photo-quality/checkPhotoQuality.js';
import { createAnalysisJpeg } from './support/createAnalysisJpeg.js';
import { createPhotoVariants } from './support/createPhotoVariants.js';

const LABEL_COLUMNS = { tilt: 'tilt', dark: 'low_light', finger: 'finger', corner: 'missing_corner' };
const POSITIVE_LABELS = ['yes', 'on_document'];
const NEGATIVE_LABELS = ['no', 'none'];

const [photoDirectory] = process.argv.slice(2);
if (!photoDirectory) {
  console.error('Usage: node scripts/measure-photo-quality.js <directory with photos and labels.csv>');
  process.exit(2);
}

const results = {};

function recordResult(group, hasWarning) {
  results[group] ??= { warnedCount: 0, photoCount: 0 };
  results[group].warnedCount += hasWarning ? 1 : 0;
  results[group].photoCount++;
}

async function findIssueCodes(image) {
  return checkPhotoQuality(await createAnalysisJpeg(image)).issues.map(({ code }) => code);
}

const labelRows = parse(await readFile(join(photoDirectory, 'labels.csv')), { columns: true, bom: true });
for (const [photoIndex, labels] of labelRows.entries()) {
  const path = join(photoDirectory, labels.file);
  const issueCodes = await findIssueCodes(path);
  for (const [code, column] of Object.entries(LABEL_COLUMNS)) {
    if (POSITIVE_LABELS.includes(labels[column])) recordResult(`Labelled ${code}`, issueCodes.includes(code));
    if (NEGATIVE_LABELS.includes(labels[column])) recordResult(`Not ${code}`, issueCodes.includes(code));
  }
  if (Object.values(LABEL_COLUMNS).every((column) => NEGATIVE_LABELS.includes(labels[column]))) {
    recordResult('Clean', issueCodes.length > 0);
  }
  const rotationDegrees = Number(labels.estimated_rotation_degrees) % 90;
  for (const { group, expectedIssue, bytes } of await createPhotoVariants(path, { rotationDegrees, photoIndex })) {
    recordResult(group, (await findIssueCodes(bytes)).includes(expectedIssue));
  }
}

console.table(Object.fromEntries(Object.entries(results).sort()));
