import { hasValue, matchAll } from '../../cases/conditions.js';
import { getTaxYearName, listTaxYears } from '../../documents/taxYears.js';
import { BLACKED_OUT_QUESTION, CERTIFICATE_MAX_AGE_MONTHS } from '../../documents/templates/municipalDocuments.js';
import { FILE_QUESTION } from '../../fields/sections/situationSection.js';
import { COMMON_LABELS } from '../../text/commonLabels.js';
import { createLocalizedText } from '../../text/localizedText.js';

const YEAR_OPTION_COUNT = 4;

const needsCertificates = hasValue('hasFiledCertificatesRecently', 'no');

const CERTIFICATE = {
  kind: 'attachment',
  owner: 'applicant',
  preparedBy: 'municipality',
  isWaivable: true,
  isVisible: needsCertificates,
  conditionText: {
    ja: '同じものを1年以内に提出していない場合',
    en: 'Unless you filed the same one in the past year',
    vi: 'Trừ khi đã nộp bản giống vậy trong 1 năm qua',
    zh: '1年内未提交过相同材料时',
    ne: 'उही कागजात बितेको 1 वर्षमा नबुझाएको भए',
  },
};

const HEALTH_INSURANCE_CERTIFICATE = {
  ...CERTIFICATE,
  sampleImage: 'health-insurance',
  mayShowMyNumber: true,
  questions: [BLACKED_OUT_QUESTION],
  isVisible: matchAll(needsCertificates, hasValue('hasNationalHealthInsurance', 'yes')),
  conditionText: {
    ja: '国民健康保険に加入している場合',
    en: 'If you are on national health insurance',
    vi: 'Nếu tham gia bảo hiểm y tế quốc dân',
    zh: '加入国民健康保险时',
    ne: 'राष्ट्रिय स्वास्थ्य बीमामा भएमा',
  },
};

const CERTIFICATE_YEAR_QUESTION = {
  ...FILE_QUESTION,
  key: 'certificateYear',
  type: 'choice',
  label: {
    ja: '証明書の年度',
    en: 'Tax year on the certificate',
    vi: 'Năm thuế ghi trên giấy',
    zh: '证明上的年度',
    ne: 'प्रमाणपत्रको कर वर्ष',
  },
  getOptions: ({ filingDate }) =>
    listTaxYears(filingDate, YEAR_OPTION_COUNT).map((year) => ({ value: String(year), label: getTaxYearName(year) })),
};

export const TAX_PAYMENT_CERTIFICATE = {
  ...CERTIFICATE,
  code: 'tax-payment-certificate',
  sampleImage: 'tax-certificate',
  maxAgeMonths: CERTIFICATE_MAX_AGE_MONTHS,
  name: {
    ja: '住民税の納税証明書',
    en: 'Resident tax payment certificate',
    vi: 'Giấy chứng nhận nộp thuế cư trú',
    zh: '住民税纳税证明',
    ne: 'निवासी कर तिरेको प्रमाणपत्र',
  },
  hint: {
    ja: 'すべての納期が過ぎた直近の年度のものを、市区町村の役所で取ります。最新の年度とは限りません。',
    en: 'From the city office, for the latest year whose instalments have all fallen due. That may not be the newest year.',
    vi: 'Xin tại tòa thị chính, cho năm gần nhất mà mọi kỳ nộp đã đến hạn. Có thể không phải năm mới nhất.',
    zh: '到市区町村窗口开具所有缴纳期限均已届满的最近年度的证明，不一定是最新年度。',
    ne: 'सबै किस्ताको म्याद पुगिसकेको पछिल्लो वर्षको, नगर कार्यालयबाट लिनुहोस्। त्यो सबैभन्दा नयाँ वर्ष नहुन सक्छ।',
  },
  questions: [
    CERTIFICATE_YEAR_QUESTION,
    {
      ...FILE_QUESTION,
      key: 'hasAmountNotYetDue',
      label: {
        ja: '納期未到来の額が残っていますか',
        en: 'Does it show an amount not yet due (納期未到来)?',
        vi: 'Giấy có ghi khoản chưa đến hạn (納期未到来) không?',
        zh: '是否还有未到缴纳期（納期未到来）的金额？',
        ne: 'म्याद नपुगेको रकम (納期未到来) देखिन्छ?',
      },
    },
  ],
};

export const INCOME_CERTIFICATE = {
  ...TAX_PAYMENT_CERTIFICATE,
  code: 'tax-assessment-certificate',
  name: {
    ja: '住民税の課税証明書',
    en: 'Resident tax income certificate',
    vi: 'Giấy chứng nhận tính thuế cư trú',
    zh: '住民税课税证明',
    ne: 'निवासी कर निर्धारण प्रमाणपत्र',
  },
  hint: {
    ja: '納税証明書と同じ年度のものを取ります。',
    en: 'For the same tax year as the payment certificate.',
    vi: 'Cùng năm thuế với giấy chứng nhận nộp thuế.',
    zh: '须与纳税证明为同一年度。',
    ne: 'कर तिरेको प्रमाणपत्रकै वर्षको लिनुहोस्।',
  },
  questions: [CERTIFICATE_YEAR_QUESTION],
};

export const WITHHOLDING_SLIP = {
  ...CERTIFICATE,
  code: 'withholding-slip',
  preparedBy: 'applicant',
  sampleImage: 'withholding-slip',
  mayShowMyNumber: true,
  name: {
    ja: '給与所得の源泉徴収票',
    en: 'Withholding slip',
    vi: 'Phiếu khấu trừ thuế (gensen)',
    zh: '源泉征收票',
    ne: 'कर कट्टी विवरण (गेन्सेन)',
  },
  hint: {
    ja: '課税証明書の年度の前年分です。その年の勤務先からもらいます。',
    en: 'For the calendar year before the certificates’ tax year. Ask your employer of that year.',
    vi: 'Của năm liền trước năm thuế trên giấy chứng nhận. Xin từ công ty bạn làm năm đó.',
    zh: '为课税证明年度的前一年，向当年的工作单位索取。',
    ne: 'प्रमाणपत्रको कर वर्षभन्दा अघिल्लो वर्षको। त्यो वर्षका रोजगारदातासँग माग्नुहोस्।',
  },
  questions: [
    {
      ...FILE_QUESTION,
      key: 'incomeYear',
      type: 'choice',
      label: {
        ja: '源泉徴収票の年分',
        en: 'Year on the slip',
        vi: 'Năm ghi trên phiếu',
        zh: '源泉征收票的年份',
        ne: 'विवरणमा लेखिएको वर्ष',
      },
      hint: {
        ja: '令和6年分は2024年、令和7年分は2025年です。',
        en: '令和6年分 is 2024, and 令和7年分 is 2025.',
        vi: '令和6年分 là 2024, 令和7年分 là 2025.',
        zh: '令和6年分即2024年，令和7年分即2025年。',
        ne: '令和6年分 भनेको 2024 र 令和7年分 भनेको 2025 हो।',
      },
      getOptions: ({ filingDate }) =>
        listTaxYears(filingDate, YEAR_OPTION_COUNT + 1)
          .map(String)
          .map((year) => ({ value: year, label: createLocalizedText(() => year) })),
    },
  ],
};

/**
 * The applicant's documents on tax, insurance and pension: numbers 6 to 14 of a renewal, 9 to 17 of a change.
 *
 * @type {import('../../documents/types.js').DocumentTemplate[]}
 */
export const OBLIGATION_DOCUMENTS = [
  TAX_PAYMENT_CERTIFICATE,
  INCOME_CERTIFICATE,
  WITHHOLDING_SLIP,
  {
    ...HEALTH_INSURANCE_CERTIFICATE,
    code: 'health-cover-proof',
    name: COMMON_LABELS.healthCoverProof,
    hint: {
      ja: 'マイナポータルの資格情報か資格確認書です。保険者番号と記号・番号は黒塗りします。',
      en: 'Your details from Mynaportal, or your 資格確認書. Black out the insurer and member numbers.',
      vi: 'Thông tin từ Mynaportal hoặc 資格確認書. Bôi đen mã đơn vị bảo hiểm và mã số người tham gia.',
      zh: 'Mynaportal的资格信息或资格确认书。请涂黑保险者编号和被保险者编号。',
      ne: 'Mynaportal को विवरण वा 資格確認書। बीमक र सदस्य नम्बर कालो पार्नुहोस्।',
    },
  },
  {
    ...HEALTH_INSURANCE_CERTIFICATE,
    code: 'health-premium-certificate',
    sampleImage: 'receipt',
    maxAgeMonths: CERTIFICATE_MAX_AGE_MONTHS,
    name: {
      ja: '国民健康保険料（税）納付証明書',
      en: 'Health insurance payment certificate',
      vi: 'Giấy chứng nhận đóng bảo hiểm y tế',
      zh: '国民健康保险费缴纳证明',
      ne: 'स्वास्थ्य बीमा शुल्क तिरेको प्रमाणपत्र',
    },
    hint: {
      ja: '1年分を市区町村の役所で取ります。',
      en: 'From your city office, covering one year.',
      vi: 'Xin tại tòa thị chính, cho 1 năm.',
      zh: '到市区町村窗口开具1年的证明。',
      ne: 'नगर कार्यालयबाट एक वर्षको लिनुहोस्।',
    },
  },
  {
    ...HEALTH_INSURANCE_CERTIFICATE,
    code: 'national-pension-record',
    preparedBy: 'pensionOffice',
    sampleImage: 'pension-record',
    name: {
      ja: '国民年金の納付記録',
      en: 'National pension record',
      vi: 'Lịch sử đóng bảo hiểm lương hưu quốc dân',
      zh: '国民年金缴纳记录',
      ne: 'राष्ट्रिय पेन्सनको अभिलेख',
    },
    hint: {
      ja: '年金事務所で取ります。基礎年金番号は黒塗りします。',
      en: 'From the pension office. Black out your pension number.',
      vi: 'Xin tại văn phòng lương hưu. Bôi đen mã số lương hưu.',
      zh: '到年金事务所开具，请涂黑基础年金号码。',
      ne: 'पेन्सन कार्यालयबाट लिनुहोस्। पेन्सन नम्बर कालो पार्नुहोस्।',
    },
    alternatives: [
      {
        ja: '被保険者記録照会回答票と被保険者記録照会（納付Ⅱ）',
        en: 'Your record (被保険者記録照会回答票) with its payment list (納付Ⅱ)',
        vi: 'Bản tra cứu (被保険者記録照会回答票) kèm bảng đóng phí (納付Ⅱ)',
        zh: '被保险者记录查询答复单及缴纳记录（納付Ⅱ）',
        ne: 'अभिलेख (被保険者記録照会回答票) र भुक्तानी सूची (納付Ⅱ)',
      },
      {
        ja: '24か月分の領収証書の写し',
        en: 'Receipts for 24 months',
        vi: 'Biên lai của 24 tháng',
        zh: '24个月的收据',
        ne: '24 महिनाका रसिद',
      },
    ],
    isVisible: matchAll(needsCertificates, hasValue('hasNationalPension', 'yes')),
    conditionText: {
      ja: '国民年金に加入している場合',
      en: 'If you are on the national pension',
      vi: 'Nếu tham gia nenkin quốc dân',
      zh: '加入国民年金时',
      ne: 'राष्ट्रिय पेन्सनमा भएमा',
    },
  },
  {
    ...CERTIFICATE,
    code: 'pledged-payment-proof',
    sampleImage: 'receipt',
    name: {
      ja: '前回誓約した公的義務の履行を示す資料',
      en: 'Proof that you paid what you pledged',
      vi: 'Chứng từ đã nộp khoản đã cam kết',
      zh: '已履行上次承诺的证明',
      ne: 'कबुल गरेको रकम तिरेको प्रमाण',
    },
    hint: {
      ja: '未納だった分の納付証明書や領収書です。',
      en: 'Certificates or receipts for the amounts that were overdue.',
      vi: 'Giấy chứng nhận hoặc biên lai của khoản từng nợ.',
      zh: '原欠缴部分的缴纳证明或收据。',
      ne: 'बक्यौता रकम तिरेको प्रमाणपत्र वा रसिद।',
    },
    isVisible: hasValue('hasPledgedArrears', 'yes'),
    conditionText: {
      ja: '前回の申請で誓約した場合',
      en: 'If you made a pledge last time',
      vi: 'Nếu lần trước đã cam kết',
      zh: '上次申请时作过承诺的',
      ne: 'अघिल्लो पटक कबुल गरेको भएमा',
    },
  },
  {
    code: 'arrears-pledge',
    kind: 'attachment',
    owner: 'applicant',
    preparedBy: 'applicant',
    sampleImage: 'signed-declaration',
    name: {
      ja: '公的義務履行に関する誓約書',
      en: 'Pledge to pay overdue amounts',
      vi: 'Bản cam kết nộp khoản còn nợ',
      zh: '履行公共义务的承诺书',
      ne: 'बक्यौता तिर्ने कबुलियतनामा',
    },
    hint: {
      ja: '入管庁の参考様式第1-26号に記入します。',
      en: 'Fill in the agency’s model form 1-26.',
      vi: 'Điền mẫu tham khảo số 1-26 của Cục.',
      zh: '填写入管厅参考样式第1-26号。',
      ne: 'अध्यागमनको नमुना फारम 1-26 भर्नुहोस्।',
    },
    isVisible: hasValue('hasArrears', 'yes'),
    conditionText: {
      ja: '税・保険・年金に未納がある場合',
      en: 'If any tax, insurance or pension is unpaid',
      vi: 'Nếu còn nợ thuế, bảo hiểm hoặc nenkin',
      zh: '税、保险或年金有欠缴时',
      ne: 'कर, बीमा वा पेन्सन तिर्न बाँकी भएमा',
    },
  },
];
