import sharp from 'sharp';

const WORKING_SIZE = 800;
const SKIN_COLORS = ['#F1C2A7', '#E0AC8A', '#C68863', '#A56B4A', '#7A4A33'];
const CROPS = {
  left: { left: 0.38, top: 0, width: 0.62, height: 1 },
  right: { left: 0, top: 0, width: 0.62, height: 1 },
  'top-left': { left: 0.33, top: 0.25, width: 0.67, height: 0.75 },
  'bottom-right': { left: 0, top: 0, width: 0.67, height: 0.75 },
};

async function rotateWithinFrame(photo, { width, height }, degrees) {
  const padding = WORKING_SIZE / 4;
  const padded = await sharp(photo)
    .extend({ top: padding, bottom: padding, left: padding, right: padding, extendWith: 'copy' })
    .toBuffer();
  const { data, info } = await sharp(padded).rotate(degrees).toBuffer({ resolveWithObject: true });
  const [left, top] = [info.width - width, info.height - height].map((excess) => Math.floor(excess / 2));
  return sharp(data).extract({ left, top, width, height }).toBuffer();
}

function cropPhoto(photo, { width, height }, crop) {
  return sharp(photo)
    .extract({
      left: Math.floor(crop.left * width),
      top: Math.floor(crop.top * height),
      width: Math.floor(crop.width * width),
      height: Math.floor(crop.height * height),
    })
    .toBuffer();
}

function drawFinger(photo, { width, height }, { color, isFromRight }) {
  const thickness = WORKING_SIZE * 0.08;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="shade" x2="0" y2="1">
      <stop stop-opacity="0.25"/><stop offset="0.4" stop-opacity="0"/><stop offset="1" stop-opacity="0.3"/>
    </linearGradient>
    <g transform="translate(${isFromRight ? width : 0} ${height * 0.52}) rotate(${isFromRight ? 192 : -12})">
      ${[color, 'url(#shade)'].map((fill) => `<rect x="-80" y="${-thickness / 2}" width="${80 + width * 0.4}" height="${thickness}" rx="${thickness / 2}" fill="${fill}"/>`).join('')}
    </g></svg>`;
  return sharp(photo)
    .composite([{ input: Buffer.from(svg) }])
    .toBuffer();
}

/**
 * Makes copies of a photo, each with one known defect.
 *
 * @param {string} path
 * @param {{ rotationDegrees: number, photoIndex: number }} options `rotationDegrees` is the photo's own tilt, and
 *   `photoIndex` varies the skin colour.
 * @returns {Promise<{ group: string, name: string, expectedIssue: string, bytes: Uint8Array }[]>}
 */
export async function createPhotoVariants(path, { rotationDegrees, photoIndex }) {
  const { data: photo, info: size } = await sharp(path)
    .resize(WORKING_SIZE, WORKING_SIZE, { fit: 'inside' })
    .toBuffer({ resolveWithObject: true });
  const variants = [];
  for (const degrees of [20, -20]) {
    const bytes = await rotateWithinFrame(photo, size, degrees - rotationDegrees);
    variants.push({ group: 'Copies tilted by 20°', name: `tilt${degrees}`, expectedIssue: 'tilt', bytes });
  }
  for (const gain of [0.25, 0.45]) {
    const bytes = await sharp(photo).linear(gain, 0).toBuffer();
    variants.push({ group: 'Darkened copies', name: `dark${gain}`, expectedIssue: 'dark', bytes });
  }
  for (const [name, crop] of Object.entries(CROPS)) {
    const bytes = await cropPhoto(photo, size, crop);
    variants.push({ group: 'Cropped copies', name: `crop-${name}`, expectedIssue: 'corner', bytes });
  }
  for (const sideIndex of [0, 1]) {
    const color = SKIN_COLORS[(2 * photoIndex + sideIndex) % SKIN_COLORS.length];
    const bytes = await drawFinger(photo, size, { color, isFromRight: sideIndex === 1 });
    variants.push({ group: 'Copies with a drawn finger', name: `finger${sideIndex}`, expectedIssue: 'finger', bytes });
  }
  return variants;
}
