import { isInPreparation } from '@sorotta/domain/cases/caseStates.js';
import { findOfficialBlank } from '@sorotta/domain/forms/index.js';
import { ApiError } from '../api/ApiError.js';
import { downloadBytes } from '../api/downloadBytes.js';

/**
 * @typedef {import('../createServices.js').Services} Services
 * @typedef {import('@sorotta/domain/cases/types.js').ResolvedCase} ResolvedCase
 */

function getBlankPath({ sha256 }) {
  return `blanks/${sha256}.pdf`;
}

/** Returns the distinct blanks of a case's sheets. Undefined stands for the sheets that are always typeset. */
async function listBlanks({ documentSlots }) {
  const { getSheet } = await import('@sorotta/filing-set/sheets/index.js');
  const sheetIds = documentSlots.flatMap((slot) => slot.sheetIds);
  return [...new Set(sheetIds.map((sheetId) => findOfficialBlank(getSheet(sheetId).blank?.id)))];
}

/** Resolves to whether `blank` is on the device afterwards. The server has verified its hash. */
async function cacheBlank({ platform: { files }, api, environment }, blank) {
  if (await files.exists(getBlankPath(blank))) {
    return true;
  }
  if (!environment.store.getState().isOnline) {
    return false;
  }
  try {
    await files.write(getBlankPath(blank), await downloadBytes(api, `/blanks/${blank.sha256}`));
    return true;
  } catch (error) {
    if (error instanceof ApiError) {
      return false;
    }
    throw error;
  }
}

/**
 * Downloads the official blanks of a case that the device lacks, as far as the server has them.
 *
 * @param {Pick<Services, 'platform' | 'api' | 'environment'>} services
 * @param {ResolvedCase} resolvedCase
 * @returns {Promise<'official' | 'mixed' | 'typeset' | null>} The background of an export; null with no sheets.
 */
export async function cacheOfficialBlanks(services, resolvedCase) {
  const blanks = await listBlanks(resolvedCase);
  const areCached = await Promise.all(blanks.map((blank) => blank && cacheBlank(services, blank)));
  if (areCached.some(Boolean)) {
    return areCached.every(Boolean) ? 'official' : 'mixed';
  }
  return blanks.length > 0 ? 'typeset' : null;
}

/**
 * @param {import('../../platform/types.js').Platform} platform
 * @param {ResolvedCase} resolvedCase
 * @returns {Promise<Map<string, Uint8Array>>} The case's blanks that are on the device, by id.
 */
export async function readCachedBlanks({ files }, resolvedCase) {
  const bytesById = new Map();
  for (const blank of await listBlanks(resolvedCase)) {
    if (blank && (await files.exists(getBlankPath(blank)))) {
      bytesById.set(blank.id, await files.read(getBlankPath(blank)));
    }
  }
  return bytesById;
}

/**
 * Caches the blanks of each case in preparation as soon as the device is online, so that an offline export has them.
 *
 * @param {Pick<Services, 'platform' | 'api' | 'environment' | 'accountStore' | 'caseViews'>} services
 */
export function watchCasesForBlanks(services) {
  const { platform, environment, accountStore, caseViews } = services;
  const requestedCaseIds = new Set();
  caseViews.subscribe(() => {
    const { isOnline } = environment.store.getState();
    for (const { id, state } of accountStore.getState().cases) {
      const resolvedCase =
        isOnline && isInPreparation(state) && !requestedCaseIds.has(id) && caseViews.getResolvedCase(id);
      if (resolvedCase) {
        requestedCaseIds.add(id);
        cacheOfficialBlanks(services, resolvedCase).catch(platform.crashReports.reportError);
      }
    }
  });
}
