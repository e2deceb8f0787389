import { localizeAmount } from '../fields/formatValue.js';
import { interpolateText } from '../text/localizedText.js';

/**
 * @typedef {import('../text/localizedText.js').LocalizedText} LocalizedText
 * @typedef {{ label?: LocalizedText, counterYen: number, onlineYen?: number }} FeeBand
 * @typedef {{ effectiveFrom?: string, bands: FeeBand[], note?: LocalizedText, isUnconfirmed?: boolean }} Fee
 *   No bands means no fee.
 * @typedef {Fee[]} FeeSchedule Newest first. The day on which the application is received selects the fee.
 */

const NO_FEE_TEXT = { ja: '無料', en: 'No fee', vi: 'Miễn phí', zh: '免费', ne: 'शुल्क लाग्दैन' };
const USUALLY_NO_FEE_TEXT = {
  ja: '通常は無料',
  en: 'Usually no fee',
  vi: 'Thường miễn phí',
  zh: '通常免费',
  ne: 'प्रायः शुल्क लाग्दैन',
};
const FIXED_FEE_TEXT = {
  ja: '{minimum}円',
  en: '¥{minimum}',
  vi: '{minimum} yên',
  zh: '{minimum}日元',
  ne: '{minimum} येन',
};
const FEE_RANGE_TEXT = {
  ja: '{minimum}〜{maximum}円',
  en: '¥{minimum} to ¥{maximum}',
  vi: '{minimum} đến {maximum} yên',
  zh: '{minimum}至{maximum}日元',
  ne: '{minimum} देखि {maximum} येन',
};

/** @type {FeeSchedule} */
export const NO_FEE = [{ bands: [] }];

/**
 * For a notice that no official source confirms to be free.
 *
 * @type {FeeSchedule}
 */
export const USUALLY_NO_FEE = [{ bands: [], isUnconfirmed: true }];

/**
 * Source: https://www.moj.go.jp/isa/01_00644.html, checked 2026-10-11.
 *
 * @type {FeeSchedule}
 */
export const RENEWAL_AND_CHANGE_FEES = [
  {
    effectiveFrom: '2026-10-01',
    note: {
      ja: '金額は許可された期間で決まります。窓口では収入印紙で納めます。オンラインは別に330円または550円の決済手数料がかかります。',
      en: 'The amount depends on the period granted. At the counter you pay with revenue stamps (収入印紙). Paying online adds a charge of ¥330 or ¥550.',
      vi: 'Số tiền tùy theo thời hạn được cấp. Tại quầy nộp bằng tem lệ phí (収入印紙). Trả trực tuyến mất thêm phí 330 hoặc 550 yên.',
      zh: '金额（日元）取决于获批的期间。窗口用收入印纸缴纳，在线缴纳另收330或550日元支付手续费。',
      ne: 'पाएको बसाइ अवधिअनुसार शुल्क लाग्छ। काउन्टरमा राजस्व टिकट (収入印紙) बाट तिरिन्छ। अनलाइन तिर्दा 330 वा 550 येन थपिन्छ।',
    },
    bands: [
      {
        counterYen: 10_000,
        onlineYen: 10_000,
        label: {
          ja: '3か月以下',
          en: '3 months or less',
          vi: 'Từ 3 tháng trở xuống',
          zh: '3个月以下',
          ne: '3 महिना वा कम',
        },
      },
      {
        counterYen: 18_000,
        onlineYen: 15_000,
        label: {
          ja: '3か月超6か月以下',
          en: 'Over 3, up to 6 months',
          vi: 'Trên 3 đến 6 tháng',
          zh: '超过3个月至6个月',
          ne: '3 महिनाभन्दा बढी, 6 महिनासम्म',
        },
      },
      {
        counterYen: 25_000,
        onlineYen: 21_000,
        label: {
          ja: '6か月超1年未満',
          en: 'Over 6 months, under 1 year',
          vi: 'Trên 6 tháng, dưới 1 năm',
          zh: '超过6个月不满1年',
          ne: '6 महिनाभन्दा बढी, 1 वर्षभन्दा कम',
        },
      },
      {
        counterYen: 33_000,
        onlineYen: 27_000,
        label: { ja: '1年', en: '1 year', vi: '1 năm', zh: '1年', ne: '1 वर्ष' },
      },
      {
        counterYen: 48_000,
        onlineYen: 42_000,
        label: {
          ja: '1年超3年未満',
          en: 'Over 1, under 3 years',
          vi: 'Trên 1, dưới 3 năm',
          zh: '超过1年不满3年',
          ne: '1 वर्षभन्दा बढी, 3 वर्षभन्दा कम',
        },
      },
      {
        counterYen: 64_000,
        onlineYen: 56_000,
        label: {
          ja: '3年以上5年未満',
          en: '3 years to under 5',
          vi: 'Từ 3 đến dưới 5 năm',
          zh: '3年以上不满5年',
          ne: '3 वर्ष वा बढी, 5 वर्षभन्दा कम',
        },
      },
      {
        counterYen: 75_000,
        onlineYen: 65_000,
        label: { ja: '5年以上', en: '5 years or more', vi: 'Từ 5 năm trở lên', zh: '5年以上', ne: '5 वर्ष वा बढी' },
      },
    ],
  },
  { effectiveFrom: '2025-04-01', bands: [{ counterYen: 6000, onlineYen: 5500 }] },
];

/**
 * @param {FeeSchedule} feeSchedule
 * @param {string} filingDate
 * @returns {Fee} The fee in force on `filingDate`.
 */
export function getFee(feeSchedule, filingDate) {
  return feeSchedule.find((fee) => fee.effectiveFrom <= filingDate) ?? feeSchedule.at(-1);
}

/**
 * @param {Fee} fee
 * @returns {LocalizedText} The amount or range of amounts payable at the counter.
 */
export function summarizeFee({ bands, isUnconfirmed }) {
  if (bands.length === 0) return isUnconfirmed ? USUALLY_NO_FEE_TEXT : NO_FEE_TEXT;
  const amounts = bands.map((band) => band.counterYen);
  const minimum = Math.min(...amounts);
  const maximum = Math.max(...amounts);
  const text = minimum === maximum ? FIXED_FEE_TEXT : FEE_RANGE_TEXT;
  return interpolateText(text, { minimum: localizeAmount(minimum), maximum: localizeAmount(maximum) });
}
