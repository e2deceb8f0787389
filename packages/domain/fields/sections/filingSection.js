/** @type {import('../types.js').Field} */
const FILING_DATE_FIELD = {
  key: 'filingDate',
  type: 'date',
  isRequired: false,
  isPrinted: false,
  isCaseSpecific: true,
  label: {
    ja: '提出予定日',
    en: 'Day you plan to file',
    vi: 'Ngày dự định nộp',
    zh: '计划提交日期',
    ne: 'बुझाउने योजना गरेको दिन',
  },
  hint: {
    ja: '期限と証明書の有効期間をこの日で確認します。空欄なら今日です。',
    en: 'Deadlines and certificates are checked against this day. Blank means today.',
    vi: 'Thời hạn và giấy chứng nhận được kiểm tra theo ngày này. Để trống là hôm nay.',
    zh: '按这一天检查期限和证明的有效期。留空即为今天。',
    ne: 'म्याद र प्रमाणपत्र यही दिनका आधारमा जाँचिन्छ। खाली भए आज मानिन्छ।',
  },
};

/** @type {import('../types.js').Section} */
export const FILING_SECTION = {
  key: 'filing',
  icon: 'calendar',
  screen: 'review',
  title: { ja: '提出の前に', en: 'Before filing', vi: 'Trước khi nộp', zh: '提交之前', ne: 'बुझाउनुअघि' },
  summary: {
    ja: '提出日と署名',
    en: 'Filing date and signature',
    vi: 'Ngày nộp và chữ ký',
    zh: '提交日期和签名',
    ne: 'बुझाउने मिति र हस्ताक्षर',
  },
  fields: [
    FILING_DATE_FIELD,
    {
      key: 'willSignByHand',
      type: 'toggle',
      isPrinted: false,
      isCaseSpecific: true,
      label: {
        ja: '印刷後に署名と日付を手書きする',
        en: 'I will sign and date the printed papers by hand',
        vi: 'Tôi sẽ ký và ghi ngày bằng tay sau khi in',
        zh: '打印后我会亲笔签名并填写日期',
        ne: 'छापेपछि म हातैले हस्ताक्षर र मिति लेख्नेछु',
      },
    },
  ],
};
