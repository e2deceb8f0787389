import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

function fitSize({ width, height }, maxSide) {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

// Android samples bilinearly, which drops thin strokes when one step shrinks by more than half.
function resizeInSteps(context, sourceSize, targetSize) {
  for (let divisor = 2; sourceSize.width / divisor > targetSize.width; divisor *= 2) {
    context.resize({ width: Math.ceil(sourceSize.width / divisor), height: Math.ceil(sourceSize.height / divisor) });
  }
  if (sourceSize.width !== targetSize.width || sourceSize.height !== targetSize.height) {
    context.resize(targetSize);
  }
}

async function renderFile(sourceUri, format, { crop, size, maxSide = Infinity, rotationDegrees, quality }) {
  const context = ImageManipulator.manipulate(sourceUri);
  // Native bitmaps are large and invisible to the garbage collector.
  const nativeObjects = [context];
  async function renderImage() {
    const image = await context.renderAsync();
    nativeObjects.push(image);
    return image;
  }

  try {
    if (crop) context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
    const sourceSize = crop ?? (await renderImage());
    resizeInSteps(context, sourceSize, size ?? fitSize(sourceSize, maxSide));
    if (rotationDegrees) context.rotate(rotationDegrees);
    const image = await renderImage();
    const { uri, width, height } = await image.saveAsync({ format, compress: quality });
    return { uri, width, height };
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

/** @type {import('./types.js').ImageAdapter} */
export const images = {
  renderJpeg: (uri, options) => renderFile(uri, SaveFormat.JPEG, options),
  renderPng: (uri, options) => renderFile(uri, SaveFormat.PNG, { ...options, quality: 1 }),
};
