import sharp from 'sharp';

/** Creates in-memory `temporaryFiles`, and `images` that does with sharp what the phone's image library does. */
export function createImagePlatform() {
  const bytesByUri = new Map();
  let fileCount = 0;

  function addFile(bytes) {
    const uri = `temporary://${fileCount++}`;
    bytesByUri.set(uri, new Uint8Array(bytes));
    return uri;
  }

  async function renderFile(uri, { crop, size, maxSide, rotationDegrees }, format, formatOptions) {
    const image = sharp(Buffer.from(bytesByUri.get(uri))).autoOrient();
    if (crop) image.extract({ left: crop.x, top: crop.y, width: crop.width, height: crop.height });
    image.resize(size ?? { width: maxSide, height: maxSide, fit: 'inside', withoutEnlargement: true });
    if (rotationDegrees) image.rotate(rotationDegrees);
    const { data, info } = await image.toFormat(format, formatOptions).toBuffer({ resolveWithObject: true });
    return { uri: addFile(data), width: info.width, height: info.height };
  }

  return {
    images: {
      renderJpeg: (uri, options) => renderFile(uri, options, 'jpeg', { quality: Math.round(options.quality * 100) }),
      renderPng: (uri, options) => renderFile(uri, options, 'png'),
    },
    temporaryFiles: {
      addFile,
      listUris: () => [...bytesByUri.keys()],
      getByteCount: async (uri) => bytesByUri.get(uri).length,
      read: async (uri) => bytesByUri.get(uri),
      writeJpeg: async (bytes) => addFile(bytes),
      remove: async (uri) => bytesByUri.delete(uri),
    },
  };
}
