import { randomInt } from 'node:crypto';
import { computeHmac } from '../crypto/computeHmac.js';
import { ApiError } from '../http/ApiError.js';
import { getClientAddress } from '../http/getClientAddress.js';
import { enforceRateLimit } from '../rate-limits/enforceRateLimit.js';
import { addMilliseconds, DAY, HOUR, MINUTE, SECOND } from '../time.js';
import { normalizeDigits, normalizeRecipient } from './normalizeRecipient.js';
import { countCodeAttempt, deleteMatchingCode, upsertCode } from './queries.js';

/**
 * @typedef {import('../createServices.js').Services} Services
 * @typedef {object} CodeRequest
 * @property {string} purpose A code is valid only for the purpose that it was issued for.
 * @property {'email' | 'phone'} channel
 * @property {string} recipient Normalised.
 * @property {string} [language]
 * @property {string} [code]
 * @property {string} [deviceName]
 */

export const CODE_LIFETIME_MINUTES = 10;
const CODE_LIFETIME = CODE_LIFETIME_MINUTES * MINUTE;
const CODE_DIGIT_COUNT = 6;
const MAX_ATTEMPT_COUNT = 5;

function getRecipientLimits({ SIGN_IN_RECIPIENT_LIMIT }) {
  return [
    { name: 'codes_per_recipient', maxRequestCount: SIGN_IN_RECIPIENT_LIMIT, windowMilliseconds: 15 * MINUTE },
    { name: 'daily_codes_per_recipient', maxRequestCount: 4 * SIGN_IN_RECIPIENT_LIMIT, windowMilliseconds: DAY },
  ];
}

function hashCode({ keys }, { purpose, recipient }, code) {
  return {
    key: computeHmac(keys.hash, [purpose, recipient]),
    codeHash: computeHmac(keys.hash, [purpose, recipient, code]),
  };
}

/**
 * Reads the validated body of a request that asks for or submits a code, and counts it against the client's limit.
 *
 * @param {Services} services
 * @param {import('hono').Context} context
 * @param {string} purpose
 * @returns {Promise<CodeRequest>}
 */
export async function readCodeRequest(services, context, purpose) {
  const { settings, codeSenders } = services;
  const body = context.req.valid('json');
  if (!codeSenders[body.channel]) {
    throw new ApiError(400, 'channel_unavailable', `channel ${body.channel} is not configured`);
  }
  const recipient = normalizeRecipient(body);
  await enforceRateLimit(
    services,
    { name: 'sign_in_requests_per_client', maxRequestCount: settings.SIGN_IN_CLIENT_LIMIT, windowMilliseconds: HOUR },
    getClientAddress(context, settings.TRUSTED_PROXY_COUNT),
  );
  return { ...body, recipient, purpose };
}

/**
 * Stores the hash of a new code, which replaces the recipient's previous one.
 *
 * @param {Services} services
 * @param {CodeRequest} request
 * @returns {Promise<string>} The code.
 */
export async function issueCode(services, request) {
  for (const limit of getRecipientLimits(services.settings)) {
    await enforceRateLimit(services, limit, request.recipient);
  }
  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  const expiresAt = addMilliseconds(services.clock.now(), CODE_LIFETIME);
  await upsertCode(services.database, { ...hashCode(services, request, code), expiresAt });
  return code;
}

/**
 * @param {Services} services
 * @param {CodeRequest} request
 * @param {string} code
 * @returns {Promise<boolean>} Whether the sender accepted the code.
 */
export async function deliverCode({ codeSenders, logger }, { channel, recipient, language }, code) {
  try {
    await codeSenders[channel].sendCode({ recipient, code, language });
    return true;
  } catch (error) {
    logger.error({ err: error, channel }, 'code delivery failed');
    return false;
  }
}

/**
 * @param {CodeRequest} request
 * @returns {{ recipient: string, expiresInSeconds: number }} The response to a request for a code.
 */
export function createCodeReceipt({ recipient }) {
  return { recipient, expiresInSeconds: CODE_LIFETIME / SECOND };
}

/**
 * Issues a code and delivers it, or throws.
 *
 * @param {Services} services
 * @param {CodeRequest} request
 * @returns {Promise<{ recipient: string, expiresInSeconds: number }>}
 */
export async function sendCode(services, request) {
  if (!(await deliverCode(services, request, await issueCode(services, request)))) {
    throw new ApiError(502, 'code_delivery_failed', `The sender of channel ${request.channel} refused the code`);
  }
  return createCodeReceipt(request);
}

/**
 * Consumes `request.code`, or throws.
 *
 * @param {Services} services
 * @param {CodeRequest} request
 * @returns {Promise<void>}
 */
export async function consumeCode(services, request) {
  const { database, clock } = services;
  const { key, codeHash } = hashCode(services, request, normalizeDigits(request.code));
  // The attempt is counted first, so that parallel requests cannot exceed MAX_ATTEMPT_COUNT.
  const attemptCount = await countCodeAttempt(database, key, clock.now());
  if (attemptCount === undefined || attemptCount > MAX_ATTEMPT_COUNT) {
    throw new ApiError(400, 'code_expired', 'recipient has no usable code; request a new one');
  }
  if (!(await deleteMatchingCode(database, { key, codeHash }))) {
    throw new ApiError(400, 'invalid_code', 'code does not match', {
      remainingAttemptCount: MAX_ATTEMPT_COUNT - attemptCount,
    });
  }
}
