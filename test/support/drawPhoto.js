import sharp from 'sharp';

const WIDTH = 960;
const HEIGHT = 1280;

export const SURFACES = { slate: '#3D4654', wood: '#A9713F', paleWood: '#D2AE7E' };

const repeatShape = (count, drawShape) => Array.from({ length: count }, (_, index) => drawShape(index)).join('');

function drawTextLines({ left, top, width, lineCount }) {
  return repeatShape(
    lineCount,
    (index) =>
      `<path d="M${left} ${top + index * 44}h${width - ((index * 53) % 120)}" stroke="#333" stroke-width="9" stroke-dasharray="${30 + ((index * 17) % 40)} 12"/>`,
  );
}

const DOCUMENTS = {
  page: `<rect x="-320" y="-450" width="640" height="900" fill="#ECEAE4"/>
    <rect x="-110" y="-390" width="220" height="12" fill="#222"/>
    ${drawTextLines({ left: -260, top: -300, width: 520, lineCount: 14 })}
    <circle cx="210" cy="360" r="34" fill="none" stroke="#C33" stroke-width="5"/>`,
  card: `<rect x="-380" y="-240" width="760" height="480" rx="26" fill="#DCE6EE"/>
    ${drawTextLines({ left: -330, top: -150, width: 420, lineCount: 8 })}
    <rect x="150" y="-130" width="190" height="250" fill="#B4CFEA"/>
    <ellipse cx="245" cy="-10" rx="62" ry="84" fill="#D9A47E"/>`,
  cardBack: `<rect x="-380" y="-240" width="760" height="480" rx="26" fill="#DCE6EE"/>
    ${drawTextLines({ left: -330, top: -150, width: 660, lineCount: 8 })}`,
};

function renderSvg(content, brightness = 1) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${content}</svg>`;
  return sharp(Buffer.from(svg)).flatten().linear(brightness, 0).jpeg({ quality: 90 }).toBuffer();
}

/** Draws a 960 × 1280 JPEG of a document on a grained desk. With `fingerColor`, a finger enters from the left. */
export function drawPhoto({
  document = 'page',
  surface = SURFACES.slate,
  rotationDegrees = 0,
  scale = 1,
  offsetX = 0,
  offsetY = 0,
  brightness,
  fingerColor,
} = {}) {
  return renderSvg(
    `<rect width="${WIDTH}" height="${HEIGHT}" fill="${surface}"/>
    ${repeatShape(32, (index) => `<path d="M${index * 31} 0q${(index * 37) % 40} 640 0 1280" fill="none" stroke="#000" stroke-opacity="0.03" stroke-width="${3 + (index % 4) * 4}"/>`)}
    <g transform="translate(${WIDTH / 2 + offsetX} ${HEIGHT / 2 + offsetY}) rotate(${rotationDegrees}) scale(${scale})">${DOCUMENTS[document]}</g>
    ${fingerColor ? `<path d="M-40 760L280 680" stroke="${fingerColor}" stroke-width="100" stroke-linecap="round"/>` : ''}`,
    brightness,
  );
}

/** Draws a 960 × 1280 JPEG of a head and shoulders on a light wall. */
export function drawPortrait({ skinColor = '#D9A47E', brightness } = {}) {
  return renderSvg(
    `<rect width="${WIDTH}" height="${HEIGHT}" fill="#DDE6EE"/>
    <ellipse cx="480" cy="1300" rx="440" ry="350" fill="#26344F"/>
    <rect x="395" y="800" width="170" height="210" rx="70" fill="${skinColor}"/>
    <ellipse cx="480" cy="510" rx="220" ry="225" fill="#2B2222"/>
    <ellipse cx="480" cy="640" rx="196" ry="240" fill="${skinColor}"/>
    <path d="M385 600h40M535 600h40M430 760q50 22 100 0" fill="none" stroke="#2B2222" stroke-width="14" stroke-linecap="round"/>`,
    brightness,
  );
}

/** Returns the red, green and blue of one pixel of an encoded image, at fractions `x` and `y` of its size. */
export async function readPixel(bytes, x, y) {
  const { data, info } = await sharp(Buffer.from(bytes))
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const offset = (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
  return [...data.subarray(offset, offset + 3)];
}
