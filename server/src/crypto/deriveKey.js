import { createSecretKey, hkdfSync } from 'node:crypto';

const KEY_BYTES = 32;

/**
 * Derives an independent 256-bit key from `secret` for each `purpose`.
 *
 * @param {string} secret
 * @param {string} purpose
 * @returns {import('node:crypto').KeyObject}
 */
export function deriveKey(secret, purpose) {
  return createSecretKey(Buffer.from(hkdfSync('sha256', secret, 'sorotta', purpose, KEY_BYTES)));
}
