import { parseTable } from './parseTable.js';

// IATA code, Japanese name, Roman name, Chinese name, latitude, longitude
const INTERNATIONAL_TABLE = `
  NRT, 成田, Narita, 成田, 35.772, 140.393
  HND, 羽田, Haneda, 羽田, 35.549, 139.780
  KIX, 関西国際, Kansai, 关西国际, 34.435, 135.244
  NGO, 中部国際, Chubu Centrair, 中部国际, 34.858, 136.805
  FUK, 福岡, Fukuoka, 福冈, 33.586, 130.451
  CTS, 新千歳, New Chitose, 新千岁, 42.775, 141.692
  OKA, 那覇, Naha, 那霸, 26.196, 127.646
  SDJ, 仙台, Sendai, 仙台, 38.140, 140.917
  IBR, 茨城, Ibaraki, 茨城, 36.181, 140.415
  KIJ, 新潟, Niigata, 新潟, 37.956, 139.112
  TOY, 富山, Toyama, 富山, 36.648, 137.187
  KMQ, 小松, Komatsu, 小松, 36.394, 136.407
  FSZ, 静岡, Shizuoka, 静冈, 34.796, 138.189
  UKB, 神戸, Kobe, 神户, 34.633, 135.224
  OKJ, 岡山, Okayama, 冈山, 34.757, 133.855
  HIJ, 広島, Hiroshima, 广岛, 34.436, 132.919
  TAK, 高松, Takamatsu, 高松, 34.214, 134.016
  MYJ, 松山, Matsuyama, 松山, 33.827, 132.700
  NGS, 長崎, Nagasaki, 长崎, 32.917, 129.914
  KMJ, 熊本, Kumamoto, 熊本, 32.837, 130.855
  KOJ, 鹿児島, Kagoshima, 鹿儿岛, 31.803, 130.719
`;

const DOMESTIC_TABLE = `
  WKJ, 稚内, Wakkanai, 稚内, 45.404, 141.801
  MMB, 女満別, Memanbetsu, 女满别, 43.881, 144.164
  KUH, 釧路, Kushiro, 钏路, 43.041, 144.193
  SHB, 中標津, Nakashibetsu, 中标津, 43.578, 144.960
  HKD, 函館, Hakodate, 函馆, 41.770, 140.822
  AOJ, 青森, Aomori, 青森, 40.735, 140.691
  MSJ, 三沢, Misawa, 三泽, 40.703, 141.368
  AXT, 秋田, Akita, 秋田, 39.616, 140.219
  GAJ, 山形, Yamagata, 山形, 38.412, 140.371
  SYO, 庄内, Shonai, 庄内, 38.812, 139.787
  NTQ, 能登, Noto, 能登, 37.293, 136.962
  YGJ, 米子, Yonago, 米子, 35.492, 133.236
  IZO, 出雲, Izumo, 出云, 35.414, 132.890
  IWJ, 萩・石見, Hagi-Iwami, 萩・石见, 34.676, 131.790
  KCZ, 高知, Kochi, 高知, 33.546, 133.669
  KMI, 宮崎, Miyazaki, 宫崎, 31.877, 131.449
  HAC, 八丈島, Hachijojima, 八丈岛, 33.115, 139.786
  OKI, 隠岐, Oki, 隐岐, 36.178, 133.323
  TSJ, 対馬, Tsushima, 对马, 34.285, 129.331
  FUJ, 福江, Fukue, 福江, 32.666, 128.833
  TNE, 種子島, Tanegashima, 种子岛, 30.605, 130.992
  KUM, 屋久島, Yakushima, 屋久岛, 30.386, 130.659
  ASJ, 奄美, Amami, 奄美, 28.431, 129.713
  KKX, 喜界, Kikai, 喜界, 28.321, 129.928
  TKN, 徳之島, Tokunoshima, 德之岛, 27.836, 128.881
  OKE, 沖永良部, Okinoerabu, 冲永良部, 27.426, 128.701
  RNJ, 与論, Yoron, 与论, 27.044, 128.402
  UEO, 久米島, Kumejima, 久米岛, 26.364, 126.714
  MMD, 南大東, Minami-Daito, 南大东, 25.847, 131.263
  KTD, 北大東, Kita-Daito, 北大东, 25.945, 131.327
  MMY, 宮古, Miyako, 宫古, 24.783, 125.295
  TRA, 多良間, Tarama, 多良间, 24.654, 124.675
  ISG, 新石垣, Ishigaki, 新石垣, 24.396, 124.245
  OGN, 与那国, Yonaguni, 与那国, 24.467, 122.978
`;

/** The airports that a domestic flight links to each gateway. Those not listed are reached from Haneda. */
const CONNECTIONS_BY_HUB = {
  CTS: ['WKJ', 'MMB', 'KUH', 'SHB', 'HKD'],
  KIX: ['OKI'],
  FUK: ['KMI', 'KOJ', 'TSJ', 'FUJ', 'TNE', 'KUM', 'ASJ', 'KKX', 'TKN'],
  OKA: ['OKE', 'RNJ', 'UEO', 'MMD', 'KTD', 'MMY', 'TRA', 'ISG', 'OGN'],
};

const LANDMASS_BY_AIRPORT = { CTS: 'hokkaido', OKA: 'okinawa' };

function parseAirports(table) {
  return parseTable(table).map(([code, ja, romanName, zh, latitude, longitude]) => ({
    code,
    romanName,
    name: {
      ja: `${ja}空港`,
      en: `${romanName} Airport`,
      vi: `Sân bay ${romanName}`,
      zh: `${zh}机场`,
      ne: `${romanName} विमानस्थल`,
    },
    latitude: Number(latitude),
    longitude: Number(longitude),
  }));
}

const INTERNATIONAL_AIRPORTS = parseAirports(INTERNATIONAL_TABLE).map((airport) => ({
  ...airport,
  landmassId: LANDMASS_BY_AIRPORT[airport.code] ?? 'mainland',
}));

/** @type {import('../fields/types.js').Option[]} */
export const AIRPORT_OPTIONS = INTERNATIONAL_AIRPORTS.map(({ code, name }) => ({
  value: code,
  label: name,
  printedText: name.en.toUpperCase(),
}));

/** @type {import('./types.js').Airport[]} */
export const AIRPORTS = [...INTERNATIONAL_AIRPORTS, ...parseAirports(DOMESTIC_TABLE)];

const AIRPORTS_BY_CODE = new Map(AIRPORTS.map((airport) => [airport.code, airport]));

/**
 * @param {string | undefined} code IATA code.
 * @returns {import('./types.js').Airport | undefined}
 */
export function findAirport(code) {
  return AIRPORTS_BY_CODE.get(code);
}

/**
 * @param {string} code IATA code of a local airport.
 * @returns {string} IATA code of the gateway from which visitors fly on to it.
 */
export function getHubCode(code) {
  return Object.keys(CONNECTIONS_BY_HUB).find((hubCode) => CONNECTIONS_BY_HUB[hubCode].includes(code)) ?? 'HND';
}
