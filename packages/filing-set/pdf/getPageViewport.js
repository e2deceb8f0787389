import { MILLIMETERS_PER_POINT } from '../layout/geometry.js';

/**
 * Returns the size in mm of `pdfPage` as a viewer shows it, after cropping and rotation, and the matrix that maps mm
 * from its top left to the page's user space.
 *
 * @param {import('@cantoo/pdf-lib').PDFPage} pdfPage
 * @returns {{ width: number, height: number, matrix: number[] }}
 */
export function getPageViewport(pdfPage) {
  const { x, y, width, height } = pdfPage.getCropBox();
  const scale = 1 / MILLIMETERS_PER_POINT;
  const quarterTurnCount = ((Math.round(pdfPage.getRotation().angle / 90) % 4) + 4) % 4;
  const matrices = [
    [scale, 0, 0, -scale, x, y + height],
    [0, scale, scale, 0, x, y],
    [-scale, 0, 0, scale, x + width, y],
    [0, -scale, -scale, 0, x + width, y + height],
  ];
  const isTransposed = quarterTurnCount % 2 === 1;
  return {
    width: (isTransposed ? height : width) / scale,
    height: (isTransposed ? width : height) / scale,
    matrix: matrices[quarterTurnCount],
  };
}
