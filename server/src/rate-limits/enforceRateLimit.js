import { computeHmac } from '../crypto/computeHmac.js';
import { ApiError } from '../http/ApiError.js';
import { addMilliseconds, SECOND } from '../time.js';

/**
 * Counts one request in a fixed window that all server processes share, and throws once the window is full.
 *
 * @param {import('../createServices.js').Services} services
 * @param {{ name: string, maxRequestCount: number, windowMilliseconds: number }} limit
 * @param {string} subject What is limited, such as a recipient or a client address. It is stored only as an HMAC.
 * @returns {Promise<void>}
 */
export async function enforceRateLimit({ database, clock, keys }, limit, subject) {
  const now = clock.now();
  const { requestCount, expiresAt } = await database.queryOne(
    `INSERT INTO rate_limits AS stored (key, request_count, expires_at) VALUES ($1, 1, $3)
     ON CONFLICT (key) DO UPDATE SET
       request_count = CASE WHEN stored.expires_at > $2 THEN stored.request_count + 1 ELSE 1 END,
       expires_at = CASE WHEN stored.expires_at > $2 THEN stored.expires_at ELSE $3 END
     RETURNING request_count, expires_at`,
    [computeHmac(keys.hash, [limit.name, subject]), now, addMilliseconds(now, limit.windowMilliseconds)],
  );
  if (requestCount > limit.maxRequestCount) {
    throw new ApiError(429, 'rate_limited', `${limit.name} exceeds maxRequestCount ${limit.maxRequestCount}`, {
      retryAfterSeconds: Math.ceil((expiresAt - now) / SECOND),
    });
  }
}
