// Writes the app icon, the Android adaptive and notification icons, and the logo to assets/images/.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { THEMES } from '../app/theme/themes.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../assets/images');
const { headerStart, headerEnd, card, inputBorder } = THEMES.light;
const { primary } = THEMES.light_navy;

const CHECK_PATH = 'M612 704l50 50 92-104';
const LINES_PATH = 'M420 340h110M420 440h220M420 540h130';
const STROKE = 'fill="none" stroke-linecap="round" stroke-linejoin="round"';
const PAGE = 'x="330" y="210" width="410" height="540" rx="48"';

const BACKGROUND = `
  <linearGradient id="navy" x2="0.4" y2="1"><stop stop-color="${headerStart}"/><stop offset="1" stop-color="${headerEnd}"/></linearGradient>
  <rect width="1024" height="1024" fill="url(#navy)"/>`;

const LOGO = `
  <rect ${PAGE} fill="${card}" opacity="0.25" transform="rotate(-17 520 800)"/>
  <rect ${PAGE} fill="${card}" opacity="0.45" transform="rotate(-8.5 520 800)"/>
  <rect ${PAGE} fill="${card}"/>
  <path d="${LINES_PATH}" stroke="${inputBorder}" stroke-width="36" ${STROKE}/>
  <circle cx="682" cy="700" r="140" fill="${primary}"/>
  <path d="${CHECK_PATH}" stroke="${headerEnd}" stroke-width="42" ${STROKE}/>`;

const SILHOUETTE = `
  <mask id="shape">
    <rect ${PAGE} fill="white"/>
    <path d="${LINES_PATH}" stroke="black" stroke-width="40" ${STROKE}/>
    <circle cx="682" cy="700" r="155" fill="white" stroke="black" stroke-width="30"/>
    <path d="${CHECK_PATH}" stroke="black" stroke-width="46" ${STROKE}/>
  </mask>
  <rect width="1024" height="1024" fill="white" mask="url(#shape)" transform="translate(-50 -10)"/>`;

function scaleAboutCenter(markup, scale) {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${markup}</g>`;
}

// Android masks an adaptive icon to its central 61%.
const IMAGES = [
  { fileName: 'icon.png', size: 1024, markup: BACKGROUND + LOGO },
  { fileName: 'adaptive-icon.png', size: 1024, markup: scaleAboutCenter(LOGO, 0.68) },
  { fileName: 'monochrome-icon.png', size: 1024, markup: scaleAboutCenter(SILHOUETTE, 0.68) },
  { fileName: 'notification-icon.png', size: 96, markup: scaleAboutCenter(SILHOUETTE, 1.45) },
  { fileName: 'logo.png', size: 640, markup: scaleAboutCenter(LOGO, 1.4) },
];

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const { fileName, size, markup } of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${markup}</svg>`;
  await sharp(Buffer.from(svg)).resize(size).png().toFile(path.join(OUTPUT_DIRECTORY, fileName));
}
