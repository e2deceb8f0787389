import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { getTokyoDate } from '@sorotta/domain/dates/calendarDates.js';
import { createPhotoReader } from '../src/photo-reads/createPhotoReader.js';

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run read-document --prefix server -- <image>...');
  process.exit(2);
}

const photoReader = createPhotoReader();
for (const file of files) {
  try {
    // npm runs the script in server/ and keeps the caller's directory in INIT_CWD.
    const imageBytes = await readFile(resolve(process.env.INIT_CWD ?? '', file));
    console.log(JSON.stringify({ file, ...(await photoReader.readPhoto(imageBytes, getTokyoDate(new Date()))) }));
  } catch ({ code, message }) {
    console.log(JSON.stringify({ file, documentType: null, fields: {}, error: { code, message } }));
    process.exitCode = 1;
  }
}
photoReader.close();
