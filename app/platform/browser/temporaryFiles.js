const fetchBlob = async (uri) => (await fetch(uri)).blob();

/** @type {import('../types.js').TemporaryFileAdapter} */
export const temporaryFiles = {
  getByteCount: async (uri) => (await fetchBlob(uri)).size,
  read: async (uri) => new Uint8Array(await (await fetchBlob(uri)).arrayBuffer()),
  writeJpeg: async (bytes) => URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' })),
  writeBmp: async (bytes) => URL.createObjectURL(new Blob([bytes], { type: 'image/bmp' })),
  remove: async (uri) => URL.revokeObjectURL(uri),
};
