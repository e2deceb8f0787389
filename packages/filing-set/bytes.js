/**
 * @param {Uint8Array} bytes
 * @param {number} offset
 * @param {string} signature One character a byte.
 * @returns {boolean}
 */
export function hasSignature(bytes, offset, signature) {
  for (let index = 0; index < signature.length; index += 1) {
    if (bytes[offset + index] !== signature.charCodeAt(index)) {
      return false;
    }
  }
  return true;
}

/**
 * @param {Uint8Array} bytes
 * @param {string} signature One character a byte.
 * @param {number} [startOffset]
 * @returns {number} The offset of the first match, or -1.
 */
export function findSignature(bytes, signature, startOffset = 0) {
  const firstByte = signature.charCodeAt(0);
  let offset = bytes.indexOf(firstByte, startOffset);
  while (offset >= 0 && !hasSignature(bytes, offset, signature)) {
    offset = bytes.indexOf(firstByte, offset + 1);
  }
  return offset;
}

/**
 * @param {Uint8Array[]} chunks
 * @returns {Uint8Array}
 */
export function concatenateBytes(chunks) {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
