// Checks a case file and writes both copies of its set, with the code that the app runs.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { findCaseBureau } from '@sorotta/domain/bureaus/findRegionalBureau.js';
import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { checkCase } from '@sorotta/domain/check/checkCase.js';
import { buildOfficeCopy } from '@sorotta/filing-set/archive/buildOfficeCopy.js';
import { buildSelfCopy } from '@sorotta/filing-set/archive/buildSelfCopy.js';
import { layoutManifest } from '@sorotta/filing-set/archive/layoutManifest.js';

import { createExportResources, readOfficialBlanks } from './support/createExportResources.js';
import { loadCaseFile } from './support/loadCaseFile.js';
import { loadPostalTable } from './support/loadPostalTable.js';

const USAGE = 'Usage: npm run export-case -- <case.json> <output_directory> [--form-directory <directory>]';

async function exportCase({ caseFilePath, outputDirectory, formDirectory }) {
  const { caseInput, fileBytes } = await loadCaseFile(caseFilePath);
  const resolvedCase = resolveCase(caseInput);
  const blanks = formDirectory ? await readOfficialBlanks(formDirectory) : new Map();
  const resources = { ...(await createExportResources(fileBytes)), blanks };

  const { findAddresses } = await loadPostalTable();
  const { addendumFieldKeys } = await layoutManifest(resolvedCase, resources.fontSet);
  const { errors, warnings, notices } = checkCase(resolvedCase, { findAddresses, addendumFieldKeys });
  const check = { errors, warnings, notices, regionalBureau: findCaseBureau(resolvedCase) };

  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'check.json'), `${JSON.stringify(check, null, 2)}\n`);
  await writeFile(path.join(outputDirectory, 'self-copy.zip'), await buildSelfCopy(resolvedCase, resources));
  await writeFile(path.join(outputDirectory, 'office-copy.zip'), await buildOfficeCopy(resolvedCase, resources));
  console.log(`Wrote both copies to ${outputDirectory} (errors: ${errors.length}, warnings: ${warnings.length})`);
}

try {
  const { values, positionals } = parseArgs({
    options: { 'form-directory': { type: 'string' } },
    allowPositionals: true,
  });
  if (positionals.length !== 2) {
    throw new Error(USAGE);
  }
  const [caseFilePath, outputDirectory] = positionals;
  await exportCase({ caseFilePath, outputDirectory, formDirectory: values['form-directory'] });
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
