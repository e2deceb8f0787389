/**
 * Hashes `bytes` off the event loop.
 *
 * @param {Uint8Array} bytes
 * @returns {Promise<string>} Lower-case hexadecimal.
 */
export async function computeSha256(bytes) {
  return Buffer.from(await crypto.subtle.digest('SHA-256', bytes)).toString('hex');
}
