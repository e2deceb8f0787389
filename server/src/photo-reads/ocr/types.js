/**
 * @typedef {object} RasterImage
 * @property {Uint8Array} pixels RGB, row by row.
 * @property {number} width
 * @property {number} height
 */

/**
 * A rotated rectangle, in pixels.
 *
 * @typedef {object} Box
 * @property {number} x Of the centre.
 * @property {number} y Of the centre.
 * @property {number} width Along the reading direction.
 * @property {number} height
 * @property {number} angle Of the reading direction, in radians clockwise from the x axis.
 */

/**
 * @typedef {object} PositionedSymbol
 * @property {string} text
 * @property {number} confidence From 0 to 1.
 * @property {number} x Approximate centre in the line's crop, in pixels.
 */

/**
 * @typedef {object} Recognition
 * @property {string} text In NFKC.
 * @property {number[]} confidences From 0 to 1, one for each UTF-16 code unit of `text`.
 */

/**
 * A recognised line. Its box is in the coordinates of the upright document.
 *
 * @typedef {Recognition & { box: Box }} TextLine
 */

/**
 * How a line is cropped for recognition. Different variants make different errors, so agreement is evidence.
 *
 * @typedef {object} CropVariant
 * @property {number} widthScale Horizontal stretch.
 * @property {number} heightScale Height of the crop relative to the detected box.
 * @property {boolean} isGrayscale Whether colour is removed and contrast is stretched.
 */

export {};
