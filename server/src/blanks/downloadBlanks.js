import { computeSha256 } from '../crypto/computeSha256.js';
import { insertBlank } from './queries.js';

/** @typedef {import('../createServices.js').Services} Services */

/**
 * Downloads `blank`, and stores it only if it is the edition that the sheets were measured from.
 *
 * @param {Services} services
 * @param {import('@sorotta/domain/forms/index.js').OfficialBlank} blank
 * @returns {Promise<void>}
 */
export async function downloadBlank({ blankSource, database, logger }, blank) {
  const bytes = await blankSource.fetchBlank(blank).catch((error) => {
    logger.warn({ blankId: blank.id, reason: error.message }, 'official blank is unavailable');
  });
  if (!bytes) {
    return;
  }
  const sha256 = await computeSha256(bytes);
  if (sha256 === blank.sha256) {
    await insertBlank(database, sha256, bytes);
  } else {
    logger.warn({ blankId: blank.id, url: blank.url, sha256 }, 'official blank has a new edition');
  }
}

/**
 * Downloads every blank, stored or not, so that a new edition is logged soon after it is published.
 *
 * @param {Services} services
 * @param {AbortSignal} [signal]
 * @returns {Promise<void>}
 */
export async function downloadAllBlanks(services, signal) {
  for (const blank of services.blankSource.blanks) {
    if (!signal?.aborted) {
      await downloadBlank(services, blank);
    }
  }
}
