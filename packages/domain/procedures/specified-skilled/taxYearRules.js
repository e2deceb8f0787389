import { getDocumentKeyPrefix } from '../../documents/documentKeys.js';
import { createAnswerRule, hasAnswer } from '../../check/ruleFactories.js';
import { getTaxYearName, listTaxYears } from '../../documents/taxYears.js';
import { INCOME_CERTIFICATE, TAX_PAYMENT_CERTIFICATE, WITHHOLDING_SLIP } from './obligationDocuments.js';
import { RENEWAL_LIST_URL } from './sharedTerms.js';

const FULLY_DUE_REASON = {
  ja: '特定技能では、すべての納期が過ぎた直近の年度のものが必要です。',
  en: 'This status needs the latest year whose instalments have all fallen due.',
  vi: 'Tư cách này cần năm gần nhất mà mọi kỳ nộp đã đến hạn.',
  zh: '特定技能须提交所有缴纳期限均已届满的最近年度。',
  ne: 'यो योग्यतालाई सबै किस्ताको म्याद पुगेको पछिल्लो वर्ष चाहिन्छ।',
};

function getAnsweredYear({ values }, { code }, key) {
  return Number(values[getDocumentKeyPrefix(code) + key]);
}

/** The year before the newest one is fully due, so any older year is outdated. */
function checkTaxYears(resolvedCase) {
  const paymentYear = getAnsweredYear(resolvedCase, TAX_PAYMENT_CERTIFICATE, 'certificateYear');
  if (!paymentYear) return [];
  const [, previousYear] = listTaxYears(resolvedCase.filingDate, 2);
  if (paymentYear < previousYear) {
    return [
      {
        severity: 'warning',
        code: 'due_tax_year_outdated',
        docCode: TAX_PAYMENT_CERTIFICATE.code,
        parameters: { taxYear: getTaxYearName(previousYear) },
      },
    ];
  }
  const parameters = { taxYear: getTaxYearName(paymentYear), incomeYear: paymentYear - 1 };
  return [
    { template: INCOME_CERTIFICATE, key: 'certificateYear', expectedYear: paymentYear },
    { template: WITHHOLDING_SLIP, key: 'incomeYear', expectedYear: paymentYear - 1 },
  ]
    .filter(({ template, key, expectedYear }) => {
      const year = getAnsweredYear(resolvedCase, template, key);
      return year && year !== expectedYear;
    })
    .map(({ template }) => ({ severity: 'warning', code: 'tax_years_differ', docCode: template.code, parameters }));
}

/** @type {import('../../check/types.js').Rule} */
export const MATCHING_TAX_YEARS_RULE = {
  code: 'matching_tax_years',
  source: RENEWAL_LIST_URL,
  check: checkTaxYears,
  hasInput: hasAnswer('certificateYear'),
  title: {
    ja: '税の書類の年度がそろっている',
    en: 'The tax papers are for matching years',
    vi: 'Các giấy thuế khớp năm với nhau',
    zh: '税务材料的年度一致',
    ne: 'करका कागजातको वर्ष मिल्छ',
  },
  messages: {
    due_tax_year_outdated: {
      title: {
        ja: '納税証明書の年度が古すぎます',
        en: 'The payment certificate’s tax year is too old',
        vi: 'Giấy nộp thuế thuộc năm quá cũ',
        zh: '纳税证明的年度太旧',
        ne: 'कर तिरेको प्रमाणपत्र धेरै पुरानो वर्षको छ',
      },
      reason: FULLY_DUE_REASON,
      remedy: {
        ja: '役所で{taxYear}以降のものを請求してください。',
        en: 'Ask the city office for {taxYear} or later.',
        vi: 'Hãy xin tòa thị chính bản {taxYear} trở đi.',
        zh: '请向市区町村窗口申请{taxYear}或之后的证明。',
        ne: 'नगर कार्यालयमा {taxYear} वा पछिको माग्नुहोस्।',
      },
    },
    tax_years_differ: {
      title: {
        ja: '{name}の年が納税証明書と合いません',
        en: '{name} is for a different year',
        vi: '{name} không khớp năm',
        zh: '{name}的年份不一致',
        ne: '{name} फरक वर्षको छ',
      },
      reason: {
        ja: '3つの税の書類は、同じ年の所得についてのものが必要です。',
        en: 'All three tax papers must cover the same year’s income.',
        vi: 'Cả ba giấy thuế phải về thu nhập của cùng một năm.',
        zh: '三份税务材料须对应同一年的收入。',
        ne: 'तीनवटै कर कागजात एउटै वर्षको आम्दानीका हुनुपर्छ।',
      },
      remedy: {
        ja: '{taxYear}の課税証明書と、{incomeYear}年分の源泉徴収票をそろえてください。',
        en: 'Use the income certificate for {taxYear} and the withholding slip for {incomeYear}.',
        vi: 'Hãy dùng giấy tính thuế {taxYear} và phiếu khấu trừ năm {incomeYear}.',
        zh: '请使用{taxYear}的课税证明和{incomeYear}年的源泉征收票。',
        ne: '{taxYear} को कर निर्धारण प्रमाणपत्र र {incomeYear} को कर कट्टी विवरण राख्नुहोस्।',
      },
    },
  },
};

export const FULLY_DUE_RULE = createAnswerRule({
  code: 'tax_year_not_fully_due',
  source: RENEWAL_LIST_URL,
  key: 'hasAmountNotYetDue',
  triggerValue: 'yes',
  severity: 'warning',
  title: {
    ja: '納税証明書はすべての納期が過ぎた年度のもの',
    en: 'The tax year has fully fallen due',
    vi: 'Mọi kỳ nộp của năm thuế đã đến hạn',
    zh: '该年度的缴纳期限均已届满',
    ne: 'कर वर्षका सबै किस्ताको म्याद पुगेको छ',
  },
  message: {
    title: {
      ja: '納期がまだ残っている年度です',
      en: 'This tax year still has instalments to come',
      vi: 'Năm thuế này còn kỳ chưa đến hạn',
      zh: '该年度还有未到期的税款',
      ne: 'यो कर वर्षका केही किस्ताको म्याद पुगेको छैन',
    },
    reason: FULLY_DUE_REASON,
    remedy: {
      ja: '1つ前の年度の証明書を取ってください。',
      en: 'Get the certificates for the year before.',
      vi: 'Hãy xin giấy của năm trước đó.',
      zh: '请开具上一年度的证明。',
      ne: 'अघिल्लो वर्षका प्रमाणपत्र लिनुहोस्।',
    },
  },
});
