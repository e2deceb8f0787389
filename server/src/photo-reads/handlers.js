import { getTokyoDate } from '@sorotta/domain/dates/calendarDates.js';
import { lockAccount } from '../account/queries.js';
import { assertQuotaAvailable, consumeQuota, getQuota } from '../account/quotas.js';
import { computeSha256 } from '../crypto/computeSha256.js';
import { ApiError } from '../http/ApiError.js';
import { enforceRateLimit } from '../rate-limits/enforceRateLimit.js';
import { MINUTE } from '../time.js';
import { PhotoReadError } from './PhotoReadError.js';
import { hasPhotoRead, insertPhotoRead } from './queries.js';
import { readPhotoRoute } from './routes.js';

// Failed and replayed reads use no quota but occupy a worker.
const READ_RATE_LIMIT = { name: 'photo_reads', maxRequestCount: 40, windowMilliseconds: 10 * MINUTE };
const INPUT_ERROR_CODES = ['unsupported_file_type', 'unreadable_file', 'too_many_pixels'];

async function readFields({ photoReader, logger }, imageBytes, now) {
  try {
    return await photoReader.readPhoto(imageBytes, getTokyoDate(now));
  } catch (error) {
    if (!(error instanceof PhotoReadError)) throw error;
    if (INPUT_ERROR_CODES.includes(error.code)) throw new ApiError(422, error.code, error.message);
    logger.warn({ err: error }, 'photo read failed');
    throw new ApiError(503, error.code, error.message);
  }
}

function chargePhotoRead(database, photoRead) {
  return database.runTransaction(async (transaction) => {
    await lockAccount(transaction, photoRead.accountId);
    if (await hasPhotoRead(transaction, photoRead)) return getQuota(transaction, photoRead);
    await insertPhotoRead(transaction, photoRead);
    return consumeQuota(transaction, photoRead);
  });
}

/**
 * @param {import('@hono/zod-openapi').OpenAPIHono} app
 * @param {import('../createServices.js').Services} services
 */
export function registerPhotoReadHandlers(app, services) {
  app.openapi(readPhotoRoute, async (context) => {
    const { database, clock } = services;
    const { accountId } = context.get('session');
    await enforceRateLimit(services, READ_RATE_LIMIT, accountId);
    const imageBytes = Buffer.from(await context.req.arrayBuffer());
    const photoRead = { accountId, kind: 'photoRead', imageSha256: await computeSha256(imageBytes), now: clock.now() };
    if (!(await hasPhotoRead(database, photoRead))) await assertQuotaAvailable(database, photoRead);

    const { documentType, fields } = await readFields(services, imageBytes, photoRead.now);
    if (Object.keys(fields).length === 0) {
      throw new ApiError(422, 'nothing_read', `No field was read; documentType is ${documentType}`, { documentType });
    }
    // The charge follows the read, so that a failure at any earlier point needs no refund.
    return context.json({ documentType, fields, quota: await chargePhotoRead(database, photoRead) });
  });
}
