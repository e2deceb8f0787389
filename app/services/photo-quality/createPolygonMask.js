/**
 * Returns a mask with 1 for each pixel inside the convex polygon `corners`, after its sides move outward by `margin`.
 *
 * @param {import('./findOutline.js').Point[]} corners
 * @param {{ width: number, height: number }} imageSize
 * @param {number} margin In pixels. A negative margin shrinks the polygon.
 * @returns {Uint8Array}
 */
export function createPolygonMask(corners, { width, height }, margin) {
  const halfPlanes = corners.map((start, cornerIndex) => {
    const end = corners[(cornerIndex + 1) % corners.length];
    const opposite = corners[(cornerIndex + 2) % corners.length];
    const crossProduct = (end.y - start.y) * (opposite.x - start.x) - (end.x - start.x) * (opposite.y - start.y);
    const scale = (crossProduct > 0 ? -1 : 1) / (Math.hypot(end.x - start.x, end.y - start.y) || 1);
    const normalX = (end.y - start.y) * scale;
    const normalY = (start.x - end.x) * scale;
    return { normalX, normalY, limit: normalX * start.x + normalY * start.y + margin };
  });

  const mask = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    let left = 0;
    let right = width - 1;
    for (const { normalX, normalY, limit } of halfPlanes) {
      const slack = limit - normalY * y;
      if (normalX > 0) right = Math.min(right, Math.floor(slack / normalX));
      else if (normalX < 0) left = Math.max(left, Math.ceil(slack / normalX));
      else if (slack < 0) right = -1;
    }
    if (left <= right) mask.fill(1, y * width + left, y * width + right + 1);
  }
  return mask;
}
