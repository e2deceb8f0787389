import { MILLIMETERS_PER_POINT } from './geometry.js';

/**
 * @typedef {import('../fonts/createFontSet.js').Cluster} Cluster
 * @typedef {'left' | 'center' | 'right'} Alignment
 */

const RULE_THICKNESS = 0.25;
const ALIGNMENT_RATIOS = { left: 0, center: 0.5, right: 1 };

/**
 * @param {Cluster[]} clusters
 * @returns {number} The width in ems.
 */
export function measureClusters(clusters) {
  return clusters.reduce((width, cluster) => width + cluster.advance, 0);
}

/**
 * @param {Cluster[]} clusters
 * @param {{ x: number, y: number, size: number, scaleX?: number, isBold?: boolean, gray?: number }} style
 * @param {number[]} [gaps] Ems to add before the cluster with the same index.
 * @returns {import('./types.js').TextOperation}
 */
export function drawText(clusters, { x, y, size, scaleX = 1, isBold, gray }, gaps) {
  const runs = [];
  let run;
  let offset = 0;
  for (let index = 0; index < clusters.length; index += 1) {
    const cluster = clusters[index];
    const gap = gaps ? gaps[index] : 0;
    offset += gap;
    if (gap !== 0 || cluster.isShaped || cluster.fontName !== run?.fontName) {
      run = { fontName: cluster.fontName, offset, clusters: [] };
      runs.push(run);
    }
    run.clusters.push(cluster);
    offset += cluster.advance;
  }
  const width = offset * size * MILLIMETERS_PER_POINT * scaleX;
  return { type: 'text', x, y, width, size, scaleX, isBold, gray, runs };
}

/**
 * @param {Cluster[]} clusters
 * @param {{ left: number, right: number, align?: Alignment, y: number, size: number, isBold?: boolean, gray?: number }} style
 * @returns {import('./types.js').TextOperation}
 */
export function drawAlignedText(clusters, { left, right, align = 'left', ...style }) {
  const width = measureClusters(clusters) * style.size * MILLIMETERS_PER_POINT;
  return drawText(clusters, { ...style, x: left + (right - left - width) * ALIGNMENT_RATIOS[align] });
}

/**
 * @param {import('./types.js').TextRun} run
 * @returns {string}
 */
export function getRunText(run) {
  return run.clusters.map((cluster) => cluster.text).join('');
}

/**
 * @param {import('../sheets/types.js').Rule} rule
 * @returns {import('./types.js').PolylineOperation}
 */
export function drawRule({ left, right, y, x, top, bottom, thickness = RULE_THICKNESS, isDashed }) {
  const start = { x: x ?? left, y: y ?? top };
  const end = { x: x ?? right, y: y ?? bottom };
  return { type: 'polyline', points: [start, end], thickness, isDashed };
}

/**
 * @param {import('./types.js').Box & { thickness?: number, fillGray?: number }} frame
 * @returns {import('./types.js').RectangleOperation}
 */
export function drawFrame({ thickness = RULE_THICKNESS, fillGray, ...box }) {
  return { type: 'rectangle', box, thickness, fillGray };
}

/**
 * @param {import('./types.js').Page} page
 * @returns {import('./types.js').DrawOperation[]} The background, then the answers.
 */
export function listPageOperations(page) {
  return [...page.background, ...page.answers.flatMap((answer) => answer.operations)];
}
