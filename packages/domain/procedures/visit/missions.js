import { interpolateText } from '../../text/localizedText.js';

const CONSULATE_LABEL = {
  ja: '在{city}日本国総領事館',
  en: 'Consulate-General in {city}',
  vi: 'Tổng Lãnh sự quán tại {city}',
  zh: '日本驻{city}总领事馆',
  ne: '{city}स्थित महावाणिज्य दूतावास',
};

const CONSULATE_CITIES = {
  VNM: {
    hoChiMinhCity: {
      ja: 'ホーチミン',
      en: 'Ho Chi Minh City',
      vi: 'TP. Hồ Chí Minh',
      zh: '胡志明市',
      ne: 'हो चि मिन्ह',
    },
    daNang: { ja: 'ダナン', en: 'Da Nang', vi: 'Đà Nẵng', zh: '岘港', ne: 'दा नाङ' },
  },
  CHN: {
    shanghai: { ja: '上海', en: 'Shanghai', vi: 'Thượng Hải', zh: '上海', ne: 'साङ्घाई' },
    guangzhou: { ja: '広州', en: 'Guangzhou', vi: 'Quảng Châu', zh: '广州', ne: 'ग्वाङ्झाउ' },
    shenyang: { ja: '瀋陽', en: 'Shenyang', vi: 'Thẩm Dương', zh: '沈阳', ne: 'सेन्याङ' },
    chongqing: { ja: '重慶', en: 'Chongqing', vi: 'Trùng Khánh', zh: '重庆', ne: 'छोङ्छिङ' },
    qingdao: { ja: '青島', en: 'Qingdao', vi: 'Thanh Đảo', zh: '青岛', ne: 'छिङ्दाओ' },
  },
  PHL: {
    cebu: { ja: 'セブ', en: 'Cebu', vi: 'Cebu', zh: '宿务', ne: 'सेबु' },
    davao: { ja: 'ダバオ', en: 'Davao', vi: 'Davao', zh: '达沃', ne: 'दाभाओ' },
  },
};

const EMBASSY_OPTION = {
  value: 'embassy',
  label: {
    ja: '日本国大使館',
    en: 'Embassy of Japan',
    vi: 'Đại sứ quán Nhật Bản',
    zh: '日本大使馆',
    ne: 'जापानी दूतावास',
  },
};
const OTHER_CONSULATE_OPTION = {
  value: 'otherConsulate',
  label: {
    ja: 'その他の総領事館',
    en: 'Another consulate-general',
    vi: 'Tổng Lãnh sự quán khác',
    zh: '其他总领事馆',
    ne: 'अन्य महावाणिज्य दूतावास',
  },
};

/**
 * @param {string | undefined} countryCode ISO 3166-1 alpha-3.
 * @returns {import('../../fields/types.js').Option[]} A listed consulate's `printedText` is its city.
 */
export function listMissionOptions(countryCode) {
  const consulateOptions = Object.entries(CONSULATE_CITIES[countryCode] ?? {}).map(([value, city]) => ({
    value,
    label: interpolateText(CONSULATE_LABEL, { city }),
    printedText: city.ja,
  }));
  return [EMBASSY_OPTION, ...consulateOptions, OTHER_CONSULATE_OPTION];
}
