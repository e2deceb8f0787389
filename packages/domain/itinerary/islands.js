/**
 * A landmass is an area joined by roads and bridges. The main ones are 'hokkaido', 'okinawa' and 'mainland' (Honshu,
 * Shikoku and Kyushu). Every other one is an island.
 *
 * @typedef {object} Island
 * @property {string[]} [municipalityCodes] The municipalities that lie wholly on it.
 * @property {string[]} [postalPrefixes] For an island that is part of a larger municipality.
 * @property {number} [latitude] Replaces the centroid of a municipality whose centre is across the sea.
 * @property {number} [longitude]
 * @property {string} [ferryTo] The landmass that its ferry sails to.
 * @property {boolean} [isRemote] The crossing is too long or too rare for a day trip.
 * @property {boolean} [hasOvernightFerry] Passengers sleep aboard.
 * @property {string} [airport] The airport on it, where visitors would fly rather than sail.
 * @property {string[]} [flightTourIds] The overnight trips that a flight from it suits.
 */

const KAGOSHIMA_TOURS = ['kagoshima', 'fukuoka'];
const OKINAWA_TOURS = ['naha', 'motobu'];

/** @type {Record<string, Island>} */
export const ISLANDS = {
  rishiri: { municipalityCodes: ['01518', '01519'], ferryTo: 'hokkaido', isRemote: true },
  rebun: { municipalityCodes: ['01517'], ferryTo: 'hokkaido', isRemote: true },
  okushiri: { municipalityCodes: ['01367'], ferryTo: 'hokkaido', isRemote: true },
  teuriYagishiri: {
    postalPrefixes: ['0783871', '078395'],
    latitude: 44.43,
    longitude: 141.37,
    ferryTo: 'hokkaido',
    isRemote: true,
  },
  tobishima: { postalPrefixes: ['9980281'], latitude: 39.19, longitude: 139.55, ferryTo: 'mainland', isRemote: true },
  oshika: { postalPrefixes: ['9860023', '9862525', '9862526'], ferryTo: 'mainland' },
  urato: { postalPrefixes: ['985019'], ferryTo: 'mainland' },
  sado: { municipalityCodes: ['15224'], ferryTo: 'mainland', isRemote: true },
  awashima: { municipalityCodes: ['15586'], ferryTo: 'mainland', isRemote: true },
  izuOshima: { municipalityCodes: ['13361'], ferryTo: 'mainland', isRemote: true },
  toshima: { municipalityCodes: ['13362'], ferryTo: 'mainland', isRemote: true },
  niijima: { municipalityCodes: ['13363'], ferryTo: 'mainland', isRemote: true },
  kozushima: { municipalityCodes: ['13364'], ferryTo: 'mainland', isRemote: true },
  miyake: { municipalityCodes: ['13381'], ferryTo: 'mainland', isRemote: true },
  mikurajima: { municipalityCodes: ['13382'], ferryTo: 'mainland', isRemote: true },
  hachijo: { municipalityCodes: ['13401'], airport: 'HAC', flightTourIds: ['tokyo', 'yokohama'] },
  aogashima: { municipalityCodes: ['13402'], ferryTo: 'hachijo', isRemote: true },
  ogasawara: {
    municipalityCodes: ['13421'],
    latitude: 27.09,
    longitude: 142.19,
    ferryTo: 'mainland',
    isRemote: true,
    hasOvernightFerry: true,
  },
  hahajima: {
    postalPrefixes: ['1002211'],
    latitude: 26.64,
    longitude: 142.16,
    ferryTo: 'mainland',
    isRemote: true,
    hasOvernightFerry: true,
  },
  hatsushima: { postalPrefixes: ['4130004'], ferryTo: 'mainland' },
  mikawaBay: { postalPrefixes: ['4703504', '4703505', '4440416'], ferryTo: 'mainland' },
  toba: { postalPrefixes: ['5170001', '5170002', '5170003', '5170004', '5170005'], ferryTo: 'mainland' },
  okishima: { postalPrefixes: ['5230801'], ferryTo: 'mainland' },
  ieshima: { postalPrefixes: ['67201'], ferryTo: 'mainland' },
  nushima: { postalPrefixes: ['6560961'], ferryTo: 'mainland' },
  okiDogo: { municipalityCodes: ['32528'], airport: 'OKI', ferryTo: 'mainland', isRemote: true },
  okiDozen: { municipalityCodes: ['32525', '32526', '32527'], ferryTo: 'okiDogo', isRemote: true },
  kasaoka: { postalPrefixes: ['7140035', '7140036', '7140037', '7140038', '71403'], ferryTo: 'mainland' },
  miyajima: { postalPrefixes: ['73905'], ferryTo: 'mainland' },
  ninoshima: { postalPrefixes: ['7340017'], ferryTo: 'mainland' },
  osakikamijima: { municipalityCodes: ['34431'], ferryTo: 'mainland' },
  hagiMishima: { postalPrefixes: ['7580701'], latitude: 34.77, longitude: 131.15, ferryTo: 'mainland', isRemote: true },
  hagiOshima: { postalPrefixes: ['7580001', '7580003'], ferryTo: 'mainland' },
  shodoshima: { municipalityCodes: ['37322', '37324'], ferryTo: 'mainland' },
  teshima: { postalPrefixes: ['761466'], latitude: 34.48, longitude: 134.07, ferryTo: 'mainland' },
  naoshima: { municipalityCodes: ['37364'], ferryTo: 'mainland' },
  shiwaku: { postalPrefixes: ['76301', '76302'], ferryTo: 'mainland' },
  megiOgi: { postalPrefixes: ['7600091', '7600092'], ferryTo: 'mainland' },
  ibuki: { postalPrefixes: ['7680071'], ferryTo: 'mainland' },
  kamijima: { municipalityCodes: ['38356'], ferryTo: 'mainland' },
  kutsuna: { postalPrefixes: ['79143', '79144', '79145', '7918091', '7918092', '7918093'], ferryTo: 'mainland' },
  hiburi: { postalPrefixes: ['7980099', '7980212'], ferryTo: 'mainland' },
  okinoshima: { postalPrefixes: ['7880677', '7880678', '7880679'], ferryTo: 'mainland', isRemote: true },
  munakata: { postalPrefixes: ['8113511', '8113701'], ferryTo: 'mainland' },
  hakataBay: { postalPrefixes: ['8190011', '8190012', '8190205'], ferryTo: 'mainland' },
  karatsu: { postalPrefixes: ['8470306', '8470317', '8470405'], ferryTo: 'mainland' },
  tsushima: { municipalityCodes: ['42209'], airport: 'TSJ', flightTourIds: ['fukuoka', 'nagasaki'] },
  iki: { municipalityCodes: ['42210'], ferryTo: 'mainland', isRemote: true },
  fukue: { municipalityCodes: ['42211'], airport: 'FUJ', flightTourIds: ['nagasaki', 'fukuoka'] },
  naruHisaka: { postalPrefixes: ['853217', '853220', '853248'], latitude: 32.82, longitude: 128.92, ferryTo: 'fukue' },
  nakadori: { municipalityCodes: ['42411'], ferryTo: 'mainland', isRemote: true },
  ojika: { municipalityCodes: ['42383'], ferryTo: 'mainland', isRemote: true },
  uku: { postalPrefixes: ['85748', '85749'], latitude: 33.27, longitude: 129.11, ferryTo: 'mainland', isRemote: true },
  kuroshima: { postalPrefixes: ['8573271', '8580931'], ferryTo: 'mainland' },
  azuchiOshima: { postalPrefixes: ['8595101', '85958'], ferryTo: 'mainland' },
  hirashima: { postalPrefixes: ['8573103', '8573311'], ferryTo: 'mainland', isRemote: true },
  ikeshima: { postalPrefixes: ['8511315', '8570071'], ferryTo: 'mainland' },
  goshoura: { postalPrefixes: ['86603'], ferryTo: 'mainland' },
  himeshima: { municipalityCodes: ['44322'], ferryTo: 'mainland' },
  hotojima: { postalPrefixes: ['8792501'], ferryTo: 'mainland' },
  shimanoura: { postalPrefixes: ['8820096'], ferryTo: 'mainland' },
  shishijima: { postalPrefixes: ['8991501'], ferryTo: 'mainland' },
  koshiki: { postalPrefixes: ['8961'], latitude: 31.76, longitude: 129.8, ferryTo: 'mainland', isRemote: true },
  mishima: { municipalityCodes: ['46303'], ferryTo: 'mainland', isRemote: true },
  tokara: { municipalityCodes: ['46304'], ferryTo: 'mainland', isRemote: true, hasOvernightFerry: true },
  tanegashima: { municipalityCodes: ['46213', '46501', '46502'], airport: 'TNE', ferryTo: 'mainland', isRemote: true },
  yakushima: { municipalityCodes: ['46505'], airport: 'KUM', ferryTo: 'mainland', isRemote: true },
  kuchinoerabu: {
    postalPrefixes: ['8914208'],
    latitude: 30.46,
    longitude: 130.19,
    ferryTo: 'yakushima',
    isRemote: true,
  },
  amami: {
    municipalityCodes: ['46222', '46523', '46524', '46525', '46527'],
    airport: 'ASJ',
    flightTourIds: KAGOSHIMA_TOURS,
  },
  kakeroma: { postalPrefixes: ['8942'], latitude: 28.12, longitude: 129.25, ferryTo: 'amami' },
  kikai: { municipalityCodes: ['46529'], airport: 'KKX', flightTourIds: KAGOSHIMA_TOURS },
  tokunoshima: { municipalityCodes: ['46530', '46531', '46532'], airport: 'TKN', flightTourIds: KAGOSHIMA_TOURS },
  okinoerabu: { municipalityCodes: ['46533', '46534'], airport: 'OKE', flightTourIds: ['naha', 'kagoshima'] },
  yoron: { municipalityCodes: ['46535'], airport: 'RNJ', flightTourIds: OKINAWA_TOURS },
  iheya: { municipalityCodes: ['47359'], ferryTo: 'okinawa', isRemote: true },
  izena: { municipalityCodes: ['47360'], ferryTo: 'okinawa', isRemote: true },
  ie: { municipalityCodes: ['47315'], ferryTo: 'okinawa' },
  tsukenKudaka: { postalPrefixes: ['9042317', '9011501'], ferryTo: 'okinawa' },
  tokashiki: { municipalityCodes: ['47353'], ferryTo: 'okinawa' },
  zamami: { municipalityCodes: ['47354'], ferryTo: 'okinawa' },
  aguni: { municipalityCodes: ['47355'], ferryTo: 'okinawa', isRemote: true },
  tonaki: { municipalityCodes: ['47356'], ferryTo: 'okinawa', isRemote: true },
  kume: { municipalityCodes: ['47361'], airport: 'UEO', flightTourIds: OKINAWA_TOURS },
  minamiDaito: { municipalityCodes: ['47357'], airport: 'MMD', flightTourIds: OKINAWA_TOURS },
  kitaDaito: { municipalityCodes: ['47358'], airport: 'KTD', flightTourIds: OKINAWA_TOURS },
  miyako: { municipalityCodes: ['47214'], airport: 'MMY', flightTourIds: ['naha', 'ishigaki', 'motobu'] },
  tarama: { municipalityCodes: ['47375'], airport: 'TRA', flightTourIds: ['miyako'] },
  ishigaki: { municipalityCodes: ['47207'], airport: 'ISG', flightTourIds: ['naha', 'miyako', 'motobu'] },
  taketomi: { postalPrefixes: ['9071101'], latitude: 24.33, longitude: 124.09, ferryTo: 'ishigaki' },
  kohamaKuroshima: { postalPrefixes: ['9071221', '9071311', '9071435', '9071544'], ferryTo: 'ishigaki' },
  hateruma: { postalPrefixes: ['9071751'], latitude: 24.06, longitude: 123.78, ferryTo: 'ishigaki', isRemote: true },
  iriomote: { municipalityCodes: ['47381'], ferryTo: 'ishigaki' },
  yonaguni: { municipalityCodes: ['47382'], airport: 'OGN', flightTourIds: ['ishigaki', 'naha'] },
};

const MAIN_LANDMASS_BY_PREFECTURE = { 北海道: 'hokkaido', 沖縄県: 'okinawa' };

/**
 * @param {string} prefecture
 * @returns {string}
 */
export function getMainLandmassId(prefecture) {
  return MAIN_LANDMASS_BY_PREFECTURE[prefecture] ?? 'mainland';
}

/**
 * @param {{ postalCode: string, municipalityCode: string, prefecture: string }} address
 * @returns {string} The landmass that the address is on.
 */
export function findLandmassId({ postalCode, municipalityCode, prefecture }) {
  const islandIds = Object.keys(ISLANDS);
  return (
    islandIds.find((id) => ISLANDS[id].postalPrefixes?.some((prefix) => postalCode.startsWith(prefix))) ??
    islandIds.find((id) => ISLANDS[id].municipalityCodes?.includes(municipalityCode)) ??
    getMainLandmassId(prefecture)
  );
}
