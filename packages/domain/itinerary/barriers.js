/**
 * Lines down the middle of the bays, straits and mountain ranges that no main road crosses.
 * Each point is "latitude longitude". A point marked "road" is where a road goes round or over the barrier.
 */
const BARRIER_LINES = {
  uchiuraBay: '42.58 140.40 road, 42.30 140.60, 41.90 141.60',
  hidakaRange: '43.06 142.72 road, 42.60 142.78, 42.12 143.20 road',
  daisetsuRange: '43.80 142.90 road, 43.53 142.85, 43.15 142.65 road',
  mutsuBay: '41.60 140.55, 41.08 140.74, 41.07 141.05, 40.88 141.17 road',
  iideRange: '38.05 139.70 road, 37.85 139.71, 37.68 139.60 road',
  echigoRange: '37.62 139.50 road, 37.15 139.20, 36.85 138.93 road',
  ozeRange: '37.15 139.20, 36.90 139.32, 37.05 139.70 road',
  shigaRange: '36.85 138.93 road, 36.75 138.60, 36.62 138.50, 36.40 138.40 road',
  okuchichibuRange: '36.25 138.62 road, 35.91 138.72, 35.75 138.90, 35.62 139.15 road',
  tokyoBay: '35.67 139.92 road, 35.47 139.86 road, 35.28 139.76, 35.10 139.72, 34.60 139.60',
  sagamiBay: '35.28 139.19 road, 35.10 139.33, 34.60 139.60',
  surugaBay: '35.14 138.78 road, 34.95 138.65, 34.30 138.50',
  akaishiRange: '35.95 138.15 road, 35.45 138.16, 35.10 138.00, 34.88 137.95 road',
  hidaRange: '37.00 137.75 road, 36.57 137.68, 36.35 137.63, 36.19 137.58 road',
  hakusanRange: '36.55 136.80 road, 36.15 136.77, 35.88 136.80 road',
  toyamaBay: '36.80 137.02 road, 37.00 137.25, 37.90 137.90',
  iseBay: '35.06 136.78 road, 34.80 136.68, 34.56 136.97, 34.00 137.40',
  mikawaBay: '34.78 137.35 road, 34.73 137.13, 34.64 136.98, 34.56 136.97',
  kinuuraBay: '34.89 136.96 road, 34.75 136.99, 34.64 136.98',
  lakeBiwa: '35.53 136.17 road, 35.30 136.13, 35.12 135.94 road, 34.99 135.90 road',
  kiiRange: '34.38 135.95 road, 34.10 135.95, 33.75 135.96 road',
  osakaBay: '34.69 135.42 road, 34.50 135.13, 34.28 134.99, 33.30 134.95',
  narutoStrait: '34.45 134.50, 34.24 134.65 road, 34.05 134.98',
  inlandSea:
    '34.62 135.02 road, 34.45 134.50, 34.42 134.00, 34.38 133.81 road, 34.20 133.40, 34.12 133.00 road, 34.02 132.60, 33.65 132.30, 33.55 131.95',
  suoSea: '33.96 130.96 road, 33.80 131.30, 33.78 131.80, 33.55 131.95, 33.30 131.96, 32.40 132.40',
  beppuBay: '33.31 131.49 road, 33.32 131.70, 33.30 131.96',
  tosaBay: '33.53 133.58 road, 32.50 133.70',
  ishizuchiRange: '33.37 132.80 road, 33.52 132.98, 33.77 133.12, 33.85 133.60 road',
  tsurugiRange: '33.80 133.75 road, 33.83 134.10, 33.66 134.40 road',
  ariakeSea: '33.21 130.25 road, 32.95 130.33, 32.72 130.45, 32.58 130.30, 32.57 130.10, 32.30 129.50',
  yatsushiroSea: '32.65 130.68 road, 32.45 130.50, 32.26 130.30, 32.22 130.10, 32.00 129.90',
  omuraBay: '33.08 129.80 road, 32.95 129.87, 32.83 130.00 road',
  kyushuRange: '32.68 131.15 road, 32.35 131.05, 32.08 130.83 road',
  kagoshimaBay: '31.75 130.70 road, 31.59 130.58, 31.25 130.71, 30.80 130.50',
};

function parsePoint(text) {
  const [latitude, longitude, marker] = text.split(' ');
  return { latitude: Number(latitude), longitude: Number(longitude), hasRoad: marker === 'road' };
}

/** @type {{ latitude: number, longitude: number, hasRoad: boolean }[][]} */
export const BARRIERS = Object.values(BARRIER_LINES).map((line) => line.split(', ').map(parsePoint));
