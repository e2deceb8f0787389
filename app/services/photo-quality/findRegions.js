/**
 * Returns the pixel indexes of each 4-connected region of `mask`, whose outermost pixels must be 0.
 *
 * @param {Uint8Array} mask
 * @param {number} width
 * @returns {number[][]}
 */
export function findRegions(mask, width) {
  const unvisitedMask = mask.slice();
  const steps = [-1, 1, -width, width];
  const regions = [];
  for (let seed = unvisitedMask.indexOf(1); seed >= 0; seed = unvisitedMask.indexOf(1, seed)) {
    const indexes = [seed];
    unvisitedMask[seed] = 0;
    for (let cursor = 0; cursor < indexes.length; cursor++) {
      for (let stepIndex = 0; stepIndex < 4; stepIndex++) {
        const neighbor = indexes[cursor] + steps[stepIndex];
        if (unvisitedMask[neighbor]) {
          unvisitedMask[neighbor] = 0;
          indexes.push(neighbor);
        }
      }
    }
    regions.push(indexes);
  }
  return regions;
}
