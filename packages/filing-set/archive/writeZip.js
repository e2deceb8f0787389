import JSZip from 'jszip';

/**
 * Stores `files` uncompressed: PDFs and JPEGs are compressed already, and deflating is slow on a phone.
 *
 * @param {{ name: string, bytes: Uint8Array }[]} files
 * @returns {Promise<Uint8Array>}
 */
export function writeZip(files) {
  const zip = new JSZip();
  files.forEach(({ name, bytes }) => zip.file(name, bytes));
  return zip.generateAsync({ type: 'uint8array', compression: 'STORE' });
}
