// Reads the images that each truth.json under a directory lists, and compares the fields. See docs/photo-reads.md.

import { readdir, readFile } from 'node:fs/promises';
import { basename, dirname, join, resolve } from 'node:path';
import { getTokyoDate } from '@sorotta/domain/dates/calendarDates.js';
import { createPhotoReader } from '../src/photo-reads/createPhotoReader.js';
import { isKnownNationality, matchNationality, matchStatus } from '../src/photo-reads/text/vocabulary.js';

const SEXES = { M: 'male', F: 'female' };
const FIELD_GROUPS = { address: 'address', sex: 'choices', nationality: 'choices', status: 'choices' };

function getExpectedCardFields(fields) {
  return {
    fullName: fields.name,
    birthDate: fields.birth_date,
    cardNumber: fields.card_number,
    cardExpiry: fields.expiry_date,
    sex: SEXES[fields.sex],
    nationality: fields.nationality && (matchNationality(fields.nationality) ?? fields.nationality),
    status: fields.status && (matchStatus(fields.status) ?? fields.status),
    address: fields.address,
  };
}

// Slices by position instead of calling the parser under measurement.
function getExpectedPassportFields([nameLine, dataLine], today) {
  const formatDate = (century, digits) =>
    digits.replace(/(..)(..)(..)/, (_, year, month, day) => `${century}${year}-${month}-${day}`);
  const birthDigits = dataLine.slice(13, 19);
  const nationality = dataLine.slice(10, 13);
  return {
    fullName: nameLine.slice(5).replace(/<+/g, ' ').trim(),
    birthDate: formatDate(formatDate(20, birthDigits) > today ? 19 : 20, birthDigits),
    passportNumber: dataLine.slice(0, 9).replaceAll('<', ''),
    passportExpiry: formatDate(20, dataLine.slice(21, 27)),
    sex: SEXES[dataLine[20]],
    nationality: isKnownNationality(nationality) ? nationality : undefined,
  };
}

async function loadSpecimens(directory) {
  const paths = (await readdir(directory, { recursive: true })).filter((path) => basename(path) === 'truth.json');
  const specimens = [];
  for (const path of paths) {
    const entries = JSON.parse(await readFile(join(directory, path), 'utf8'));
    specimens.push(...entries.map((entry) => ({ ...entry, path: join(directory, dirname(path), entry.file) })));
  }
  return specimens;
}

function getOutcome(actual, expected) {
  if (actual === undefined) return 'blank';
  return actual === expected ? 'exact' : 'wrong';
}

if (process.argv.length !== 3) {
  console.error('Usage: npm run measure-photo-reads --prefix server -- <specimen_directory>');
  process.exit(2);
}

const today = getTokyoDate(new Date());
const photoReader = createPhotoReader();
const countsByRow = {};
const durationsByType = {};

for (const specimen of await loadSpecimens(resolve(process.env.INIT_CWD ?? '', process.argv[2]))) {
  const imageBytes = await readFile(specimen.path);
  const startTime = performance.now();
  const { fields } = await photoReader.readPhoto(imageBytes, today);
  (durationsByType[specimen.type] ??= []).push(performance.now() - startTime);

  const expectedFields = specimen.mrz
    ? getExpectedPassportFields(specimen.mrz, today)
    : getExpectedCardFields(specimen.fields);
  for (const [fieldName, expected] of Object.entries(expectedFields).filter(([, value]) => value)) {
    const outcome = getOutcome(fields[fieldName], expected);
    const rowName = `${specimen.set}: ${FIELD_GROUPS[fieldName] ?? 'names, numbers, dates'}`;
    (countsByRow[rowName] ??= { exact: 0, blank: 0, wrong: 0 })[outcome]++;
    if (outcome !== 'exact')
      console.log(`${outcome} ${specimen.file} ${fieldName}: ${fields[fieldName] ?? '-'}, expected ${expected}`);
  }
}
photoReader.close();

console.table(countsByRow);
for (const [type, durations] of Object.entries(durationsByType)) {
  const median = durations.sort((first, second) => first - second)[Math.floor(durations.length / 2)];
  console.log(`${type}: median ${Math.round(median)} ms over ${durations.length} images`);
}
