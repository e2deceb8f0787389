import { checkPhotoQuality } from '../app/services/photo-quality/checkPhotoQuality.js';
import { createAnalysisJpeg } from './support/createAnalysisJpeg.js';

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run check-photo -- <image>...');
  process.exit(2);
}

for (const file of files) {
  try {
    const { issues } = checkPhotoQuality(await createAnalysisJpeg(file));
    console.log(JSON.stringify({ file, qualityIssues: issues.map(({ code }) => code) }));
  } catch (error) {
    console.error(`Cannot check ${file}: ${error.message}`);
    process.exitCode = 1;
  }
}
