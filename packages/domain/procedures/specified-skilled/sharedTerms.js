export const RENEWAL_LIST_URL = 'https://www.moj.go.jp/isa/content/001472573.xlsx';

const SORT_STEP = {
  ja: '勤務先の用紙を申請書の後に付け、提出書類一覧表を一番上にして、その番号順に並べます。',
  en: 'Put your employer’s sheets behind your form and the agency’s list on top. Sort the papers by its numbers.',
  vi: 'Đặt các trang của công ty sau đơn, bảng kê của Cục lên trên cùng, rồi xếp giấy tờ theo số trong bảng.',
  zh: '把工作单位的表格附在申请书后，提交材料一览表放在最上面，并按其编号排序。',
  ne: 'रोजगारदाताका पाना फारमपछि र अध्यागमनको सूची सबैभन्दा माथि राखी त्यसैको नम्बरअनुसार मिलाउनुहोस्।',
};

const NOTES = [
  {
    ja: '特定技能1号は、1回の許可が最長3年、通算で5年までです。',
    en: 'Grade (i) is granted for up to 3 years at a time, and 5 years in total.',
    vi: 'Kỹ năng đặc định số 1 được cấp tối đa 3 năm mỗi lần, tổng cộng không quá 5 năm.',
    zh: '特定技能1号每次最长3年，累计不超过5年。',
    ne: 'निर्दिष्ट सीप 1 एक पटकमा बढीमा 3 वर्ष र जम्मा 5 वर्षका लागि दिइन्छ।',
  },
  {
    ja: '書類は1号の一覧（2026年10月9日改訂）によります。2号の方は、入管庁の2号の一覧も確認してください。',
    en: 'The papers follow the list for grade (i), revised on 9 October 2026. For grade (ii), check the agency’s own list too.',
    vi: 'Giấy tờ theo danh sách của số 1, sửa đổi ngày 9/10/2026. Với số 2, hãy xem thêm danh sách riêng của Cục.',
    zh: '材料依据1号清单（2026年10月9日修订）。申请2号请同时查看入管厅的2号清单。',
    ne: 'कागजात निर्दिष्ट सीप 1 को सूची (2026 अक्टोबर 9 मा संशोधित) अनुसार छन्। निर्दिष्ट सीप 2 का लागि अध्यागमनको छुट्टै सूची पनि हेर्नुहोस्।',
  },
  {
    ja: '申請書の2・3枚目は、2026年2〜3月の様式Vをもとに作成しています。最新の様式かは確認できていません。',
    en: 'Sheets 2 and 3 are typeset from form V of February to March 2026, which may not be the newest edition.',
    vi: 'Trang 2 và 3 được dựng theo mẫu V tháng 2–3/2026, có thể không phải bản mới nhất.',
    zh: '申请书第2、3页依据2026年2至3月的V表排版，可能不是最新版本。',
    ne: 'दोस्रो र तेस्रो पाना फेब्रुअरी–मार्च 2026 को फारम V अनुसार बनाइएका हुन्, जुन पछिल्लो संस्करण नहुन सक्छ।',
  },
];

/**
 * Adds the guide text of a specified skilled worker to RENEWAL_TERMS or CHANGE_TERMS.
 *
 * @template {Pick<import('../types.js').Procedure, 'filingSteps' | 'notes'>} Terms
 * @param {Terms} terms
 * @returns {Terms}
 */
export function extendTerms(terms) {
  const [printStep, ...laterSteps] = terms.filingSteps;
  return { ...terms, filingSteps: [printStep, SORT_STEP, ...laterSteps], notes: [...NOTES, ...terms.notes] };
}
