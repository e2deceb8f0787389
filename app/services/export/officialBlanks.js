import { isInPreparation } from '@sorotta/domain/cases/caseStates.js';
import { findOfficialBlank } from '@sorotta/domain/forms/index.js';
import { ignoreApiError } from '../api/ApiError.js';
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

/** The server has verified the hash of each blank that it lists. */
async function downloadBlanks({ platform: { files }, api }, blanks) {
  const { hashes } = (await api.get('/blanks')).data;
  const downloadBlank = async (blank) =>
    files.write(getBlankPath(blank), await downloadBytes(api, `/blanks/${blank.sha256}`));
  const listedBlanks = blanks.filter(({ sha256 }) => hashes.includes(sha256));
  await Promise.all(listedBlanks.map((blank) => downloadBlank(blank).catch(ignoreApiError)));
}

function getCachedFlags({ files }, blanks) {
  return Promise.all(blanks.map((blank) => blank && files.exists(getBlankPath(blank))));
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
  let cachedFlags = await getCachedFlags(services.platform, blanks);
  const missingBlanks = blanks.filter((blank, index) => blank && !cachedFlags[index]);
  if (missingBlanks.length > 0 && services.environment.store.getState().isOnline) {
    await downloadBlanks(services, missingBlanks).catch(ignoreApiError);
    cachedFlags = await getCachedFlags(services.platform, blanks);
  }
  if (cachedFlags.some(Boolean)) {
    return cachedFlags.every(Boolean) ? 'official' : 'mixed';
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
