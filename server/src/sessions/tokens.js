import { errors, jwtVerify, SignJWT } from 'jose';
import { assertAccountNotDeleted } from '../account/queries.js';
import { deriveKey } from '../crypto/deriveKey.js';
import { ApiError } from '../http/ApiError.js';
import { addMilliseconds, DAY, HOUR, MINUTE } from '../time.js';
import { findSession, insertSession, updateSession } from './queries.js';

/**
 * @typedef {import('../createServices.js').Services} Services
 * @typedef {import('./queries.js').Session} Session
 */

const ALGORITHM = 'HS256';
const ACCOUNT_SESSION_LIFETIME = 180 * DAY;
const STAFF_SESSION_LIFETIME = 12 * HOUR;
const LAST_SEEN_RESOLUTION = 10 * MINUTE;

function getExpiry(role, now) {
  return addMilliseconds(now, role === 'account' ? ACCOUNT_SESSION_LIFETIME : STAFF_SESSION_LIFETIME);
}

function signToken(key, { id, role, accountId, staffId }, now) {
  return new SignJWT({ sid: id, role })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(accountId ?? staffId)
    .setIssuedAt(now)
    .setExpirationTime(getExpiry(role, now))
    .sign(key);
}

async function verifyToken(key, token, now) {
  try {
    const { payload } = await jwtVerify(token, key, { algorithms: [ALGORITHM], currentDate: now });
    return { claims: payload, isExpired: false };
  } catch (error) {
    // jose checks the expiry after the signature, so these claims are authentic.
    if (error instanceof errors.JWTExpired) {
      return { claims: error.payload, isExpired: true };
    }
    throw new ApiError(401, 'unauthenticated', 'The session token is absent or invalid');
  }
}

/**
 * Returns the signing key as a CryptoKey, because jose converts any other kind of key on every call.
 *
 * @param {string} secret
 * @returns {Promise<CryptoKey>}
 */
export function createTokenKey(secret) {
  const keyBytes = deriveKey(secret, 'token').export();
  return crypto.subtle.importKey('raw', keyBytes, { name: 'HMAC', hash: 'SHA-256' }, false, ['sign', 'verify']);
}

/**
 * @param {Services} services
 * @param {{ role: Session['role'], accountId?: string, staffId?: string, deviceName: string }} owner
 * @returns {Promise<string>} The session token.
 */
export async function createSession({ database, clock, keys }, owner) {
  const now = clock.now();
  const id = await insertSession(database, { ...owner, now, expiresAt: getExpiry(owner.role, now) });
  return signToken(keys.token, { ...owner, id }, now);
}

/**
 * @param {Services} services
 * @param {Session} session
 * @returns {Promise<string>} A token for the same session, with a new expiry.
 */
export async function renewSession({ database, clock, keys }, session) {
  const now = clock.now();
  await updateSession(database, { sessionId: session.id, lastSeenAt: now, expiresAt: getExpiry(session.role, now) });
  return signToken(keys.token, session, now);
}

/**
 * Returns the live session of `token`, or throws a 401 error.
 *
 * @param {Services} services
 * @param {string | undefined} token
 * @returns {Promise<Session>}
 */
export async function authenticateToken({ database, clock, keys }, token) {
  const now = clock.now();
  const { claims, isExpired } = await verifyToken(keys.token, token, now);
  const sessionId = claims.sid;
  const session = isExpired ? undefined : await findSession(database, sessionId);
  if (!session) {
    await assertAccountNotDeleted(database, claims.sub);
    throw isExpired
      ? new ApiError(401, 'session_expired', 'The session token has expired')
      : new ApiError(401, 'session_revoked', `sessionId ${sessionId} was revoked`);
  }
  if (now - session.lastSeenAt > LAST_SEEN_RESOLUTION) {
    await updateSession(database, { sessionId, lastSeenAt: now });
  }
  return session;
}
