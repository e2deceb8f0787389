import { InferenceSession, Tensor } from 'onnxruntime-node';
import { convertToPlanes } from './rasterImage.js';

// By default a session's idle threads spin, which takes a core from the other model and from Tesseract.
const SESSION_OPTIONS = { intraOpNumThreads: 2, extra: { session: { intra_op: { allow_spinning: '0' } } } };

/**
 * Loads a PaddleOCR model and returns a function that runs it on one image.
 *
 * @param {string} modelPath
 * @returns {Promise<(image: import('./types.js').RasterImage) => Promise<Tensor>>}
 */
export async function loadModel(modelPath) {
  const session = await InferenceSession.create(modelPath, SESSION_OPTIONS);
  return async function runModel(image) {
    const input = new Tensor('float32', convertToPlanes(image), [1, 3, image.height, image.width]);
    const outputs = await session.run({ [session.inputNames[0]]: input });
    return outputs[session.outputNames[0]];
  };
}
