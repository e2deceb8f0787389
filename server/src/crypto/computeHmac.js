import { createHmac } from 'node:crypto';

/**
 * @param {import('node:crypto').KeyObject} key
 * @param {string[]} parts
 * @returns {string} HMAC-SHA-256 in base64url.
 */
export function computeHmac(key, parts) {
  return createHmac('sha256', key).update(JSON.stringify(parts)).digest('base64url');
}
