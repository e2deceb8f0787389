/**
 * @typedef {object} ImmigrationOffice
 * @property {string} code
 * @property {import('../text/localizedText.js').LocalizedText} name
 * @property {string} [address] Absent when no source confirms it.
 * @property {string} [bureauCode] For a district office: the bureau that it belongs to.
 */

export const BUREAU_LIST_URL = 'https://www.moj.go.jp/isa/about/region/index.html';

/** @type {ImmigrationOffice[]} */
export const BUREAUS = [
  {
    code: 'sapporo',
    name: {
      ja: '札幌出入国在留管理局',
      en: 'Sapporo Regional Bureau',
      vi: 'Cục Xuất nhập cảnh Sapporo',
      zh: '札幌出入国在留管理局',
      ne: 'साप्पोरो क्षेत्रीय अध्यागमन कार्यालय',
    },
    address: '札幌市中央区大通西12丁目 札幌第三合同庁舎',
  },
  {
    code: 'sendai',
    name: {
      ja: '仙台出入国在留管理局',
      en: 'Sendai Regional Bureau',
      vi: 'Cục Xuất nhập cảnh Sendai',
      zh: '仙台出入国在留管理局',
      ne: 'सेन्दाई क्षेत्रीय अध्यागमन कार्यालय',
    },
    address: '仙台市宮城野区五輪1-3-20 仙台第二法務合同庁舎',
  },
  {
    code: 'tokyo',
    name: {
      ja: '東京出入国在留管理局',
      en: 'Tokyo Regional Bureau',
      vi: 'Cục Xuất nhập cảnh Tokyo',
      zh: '东京出入国在留管理局',
      ne: 'टोकियो क्षेत्रीय अध्यागमन कार्यालय',
    },
    address: '東京都港区港南5-5-30',
  },
  {
    code: 'nagoya',
    name: {
      ja: '名古屋出入国在留管理局',
      en: 'Nagoya Regional Bureau',
      vi: 'Cục Xuất nhập cảnh Nagoya',
      zh: '名古屋出入国在留管理局',
      ne: 'नागोया क्षेत्रीय अध्यागमन कार्यालय',
    },
    address: '名古屋市港区正保町5-18',
  },
  {
    code: 'osaka',
    name: {
      ja: '大阪出入国在留管理局',
      en: 'Osaka Regional Bureau',
      vi: 'Cục Xuất nhập cảnh Osaka',
      zh: '大阪出入国在留管理局',
      ne: 'ओसाका क्षेत्रीय अध्यागमन कार्यालय',
    },
    address: '大阪市住之江区南港北1-29-53',
  },
  {
    code: 'hiroshima',
    name: {
      ja: '広島出入国在留管理局',
      en: 'Hiroshima Regional Bureau',
      vi: 'Cục Xuất nhập cảnh Hiroshima',
      zh: '广岛出入国在留管理局',
      ne: 'हिरोसिमा क्षेत्रीय अध्यागमन कार्यालय',
    },
    address: '広島市中区上八丁堀2-31',
  },
  {
    code: 'takamatsu',
    name: {
      ja: '高松出入国在留管理局',
      en: 'Takamatsu Regional Bureau',
      vi: 'Cục Xuất nhập cảnh Takamatsu',
      zh: '高松出入国在留管理局',
      ne: 'ताकामात्सु क्षेत्रीय अध्यागमन कार्यालय',
    },
    address: '高松市丸の内1-1',
  },
  {
    code: 'fukuoka',
    name: {
      ja: '福岡出入国在留管理局',
      en: 'Fukuoka Regional Bureau',
      vi: 'Cục Xuất nhập cảnh Fukuoka',
      zh: '福冈出入国在留管理局',
      ne: 'फुकुओका क्षेत्रीय अध्यागमन कार्यालय',
    },
    address: '福岡市中央区舞鶴3-5-25',
  },
];

/** @type {ImmigrationOffice[]} */
export const DISTRICT_OFFICES = [
  {
    code: 'yokohama',
    bureauCode: 'tokyo',
    name: {
      ja: '横浜支局',
      en: 'Yokohama District Office',
      vi: 'Chi cục Yokohama',
      zh: '横滨支局',
      ne: 'योकोहामा शाखा कार्यालय',
    },
    address: '横浜市金沢区鳥浜町10-7',
  },
  {
    code: 'kobe',
    bureauCode: 'osaka',
    name: { ja: '神戸支局', en: 'Kobe District Office', vi: 'Chi cục Kobe', zh: '神户支局', ne: 'कोबे शाखा कार्यालय' },
    address: '神戸市中央区海岸通29 神戸地方合同庁舎',
  },
  {
    code: 'naha',
    bureauCode: 'fukuoka',
    name: { ja: '那覇支局', en: 'Naha District Office', vi: 'Chi cục Naha', zh: '那霸支局', ne: 'नाहा शाखा कार्यालय' },
  },
];
