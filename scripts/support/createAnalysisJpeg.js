import sharp from 'sharp';

import { ANALYSIS_JPEG_QUALITY, ANALYSIS_SIZE } from '../../app/services/photo-quality/checkPhotoQuality.js';

/**
 * Produces the downscaled JPEG that the quality check reads, as the phone's image manipulator does in the app.
 *
 * @param {string | Uint8Array} image A path or encoded bytes.
 * @returns {Promise<Uint8Array>}
 */
export function createAnalysisJpeg(image) {
  return sharp(image)
    .autoOrient()
    .flatten({ background: 'white' })
    .resize(ANALYSIS_SIZE, ANALYSIS_SIZE, { fit: 'inside' })
    .jpeg({ quality: Math.round(ANALYSIS_JPEG_QUALITY * 100) })
    .toBuffer();
}
