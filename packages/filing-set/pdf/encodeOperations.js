import { getRunText } from '../layout/drawOperations.js';
import { createCenteredBox, getCenter, getSize, MILLIMETERS_PER_POINT } from '../layout/geometry.js';
import { encodeHexText } from './streams.js';

/**
 * Gives a page's content stream the names of its fonts and images.
 *
 * @typedef {object} PageResources
 * @property {(fontName: string) => { name: string, encodeCluster: Function }} getFont
 * @property {(fileId: string) => { name: string, width: number, height: number }} getImage
 */

const BOLD_STROKE_EMS = 0.03;
const DASH_PATTERN = '[0.8 0.5] 0 d';
// The distance of a Bézier control point that approximates a quarter circle of radius 1.
const CIRCLE_CONTROL_DISTANCE = 0.5523;

function roundNumber(value) {
  return Math.round(value * 1000) / 1000;
}

function formatNumbers(...values) {
  return values.map(roundNumber).join(' ');
}

function encodeBox(box) {
  const { width, height } = getSize(box);
  return `${formatNumbers(box.left, box.top, width, height)} re`;
}

/** Encodes runs in a text space of ems, whose origin is the start of the baseline. */
function encodeRuns(runs, resources) {
  const position = { x: 0, y: 0 };

  function encodeGlyphs(codes, x, y) {
    const command = `${roundNumber(x - position.x)} ${roundNumber(y - position.y)} Td<${codes}>Tj`;
    position.x = x;
    position.y = y;
    return command;
  }

  const commands = runs.map((run, runIndex) => {
    const { name, encodeCluster } = resources.getFont(run.fontName);
    const fontSelection = run.fontName === runs[runIndex - 1]?.fontName ? '' : `${name} 1 Tf `;
    const firstCluster = run.clusters[0];
    if (!firstCluster.isShaped) {
      const codes = run.clusters.map((cluster) => encodeCluster(cluster)[0]);
      return fontSelection + encodeGlyphs(codes.join(''), run.offset, 0);
    }
    const codes = encodeCluster(firstCluster);
    const glyphs = firstCluster.glyphs.map(({ x, y }, index) => encodeGlyphs(codes[index], run.offset + x, y));
    return `${fontSelection}/Span<</ActualText<feff${encodeHexText(getRunText(run))}>>>BDC ${glyphs.join(' ')} EMC`;
  });
  return commands.join(' ');
}

function encodeText({ x, y, size, scaleX, isBold, gray, runs }, resources) {
  const emHeight = size * MILLIMETERS_PER_POINT;
  const text = `BT ${formatNumbers(emHeight * scaleX, 0, 0, -emHeight, x, y)} Tm ${encodeRuns(runs, resources)} ET`;
  const weight = isBold ? `2 Tr ${roundNumber(emHeight * BOLD_STROKE_EMS)} w ` : '';
  const color = gray ? `${gray} g ${gray} G ` : '';
  return weight || color ? `q ${weight}${color}${text} Q` : text;
}

function encodePolyline({ points, thickness, isDashed }) {
  const segments = points.map(({ x, y }, index) => `${formatNumbers(x, y)} ${index === 0 ? 'm' : 'l'}`);
  const stroke = `${thickness} w ${segments.join(' ')} S`;
  return isDashed ? `q ${DASH_PATTERN} ${stroke} Q` : stroke;
}

function encodeRectangle({ box, thickness, fillGray }) {
  const path = `${thickness} w ${encodeBox(box)}`;
  return fillGray === undefined ? `${path} S` : `q ${fillGray} g ${path} ${thickness > 0 ? 'B' : 'f'} Q`;
}

function encodeEllipse({ box, thickness }) {
  const { left, top, right, bottom } = box;
  const { x, y } = getCenter(box);
  const controlX = (right - x) * CIRCLE_CONTROL_DISTANCE;
  const controlY = (bottom - y) * CIRCLE_CONTROL_DISTANCE;
  return `${thickness} w ${formatNumbers(left, y)} m
${formatNumbers(left, y - controlY, x - controlX, top, x, top)} c
${formatNumbers(x + controlX, top, right, y - controlY, right, y)} c
${formatNumbers(right, y + controlY, x + controlX, bottom, x, bottom)} c
${formatNumbers(x - controlX, bottom, left, y + controlY, left, y)} c s`;
}

function encodeImage({ document, box, clipBox }, resources) {
  const image = resources.getImage(document.fileId);
  const boxSize = getSize(box);
  const scale = Math.max(boxSize.width / image.width, boxSize.height / image.height);
  const size = { width: image.width * scale, height: image.height * scale };
  const { left, bottom } = createCenteredBox(getCenter(box), size);
  const matrix = formatNumbers(size.width, 0, 0, -size.height, left, bottom);
  return `q ${encodeBox(clipBox)} W n ${matrix} cm ${image.name} Do Q`;
}

const ENCODERS = {
  text: encodeText,
  polyline: encodePolyline,
  rectangle: encodeRectangle,
  ellipse: encodeEllipse,
  image: encodeImage,
};

/**
 * Returns the PDF content stream that draws `operations`.
 *
 * @param {import('../layout/types.js').DrawOperation[]} operations
 * @param {number[]} matrix Maps mm from the top left of the displayed page to the page's user space.
 * @param {PageResources} resources
 * @returns {string}
 */
export function encodeOperations(operations, matrix, resources) {
  const commands = operations.map((operation) => ENCODERS[operation.type](operation, resources));
  return `q ${matrix.map((value) => value.toFixed(5)).join(' ')} cm\n${commands.join('\n')}\nQ`;
}
