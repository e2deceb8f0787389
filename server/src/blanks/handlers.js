import { ApiError } from '../http/ApiError.js';
import { respondWithFile } from '../http/respondWithFile.js';
import { addMilliseconds, MINUTE } from '../time.js';
import { downloadBlank } from './downloadBlanks.js';
import { findBlankBytes, listStoredBlanks } from './queries.js';
import { getBlankRoute, listBlanksRoute } from './routes.js';

const RETRY_INTERVAL = 30 * MINUTE;

/**
 * @param {import('@hono/zod-openapi').OpenAPIHono} app
 * @param {import('../createServices.js').Services} services
 */
export function registerBlankHandlers(app, services) {
  const { database, blankSource, clock } = services;
  // Requests share one download per RETRY_INTERVAL, so user traffic never becomes traffic to the agency.
  const attempts = new Map();

  async function downloadBlankBytes(sha256) {
    const blank = blankSource.blanks.find((candidate) => candidate.sha256 === sha256);
    if (!blank) {
      return undefined;
    }
    const now = clock.now();
    if (!attempts.has(sha256) || attempts.get(sha256).retryAt <= now) {
      attempts.set(sha256, { download: downloadBlank(services, blank), retryAt: addMilliseconds(now, RETRY_INTERVAL) });
    }
    // A download rejects only when the database fails, which is no reason to wait for RETRY_INTERVAL.
    await attempts.get(sha256).download.catch((error) => {
      attempts.delete(sha256);
      throw error;
    });
    return findBlankBytes(database, sha256);
  }

  app.openapi(listBlanksRoute, async (context) => {
    const blanks = [...blankSource.blanks, ...(await listStoredBlanks(database))];
    return context.json({ hashes: [...new Set(blanks.map(({ sha256 }) => sha256))] });
  });

  app.openapi(getBlankRoute, async (context) => {
    const { sha256 } = context.req.valid('param');
    const bytes = (await findBlankBytes(database, sha256)) ?? (await downloadBlankBytes(sha256));
    if (!bytes) {
      throw new ApiError(404, 'blank_unavailable', `No blank with sha256 ${sha256} is available`);
    }
    return respondWithFile(context, { bytes, mime: 'application/pdf' });
  });
}
