import { createCaseRule } from '../../check/createCaseRule.js';
import { CONSULT_PROFESSIONAL_REMEDY, createAnswerRule } from '../../check/ruleFactories.js';
import { addMonths } from '../../dates/calendarDates.js';
import { interpolateText } from '../../text/localizedText.js';
import { RELATIVES_LIST_RULE } from '../spouse/relativesListRule.js';
import { REQUIREMENTS } from './conditionTexts.js';
import { GUIDELINE_URL, PERIOD_OF_STAY_CONDITION } from './conditions.js';

/** @typedef {import('../../check/types.js').Rule} Rule */

// Twice the standard processing time, because a stay that lapses cannot be restored.
const PENDING_MONTH_COUNT = 12;

const CONDITION_MET_TITLE = {
  ja: '公表された条件に合っています：{condition}',
  en: 'Fits the published condition: {condition}',
  vi: 'Phù hợp điều kiện đã công bố: {condition}',
  zh: '符合已公布的条件：{condition}',
  ne: 'प्रकाशित सर्तसँग मिल्छ: {condition}',
};

const CONDITION_MESSAGE = {
  title: {
    ja: '公表された条件に届いていません：{condition}',
    en: 'A published condition is not met: {condition}',
    vi: 'Chưa đạt điều kiện đã công bố: {condition}',
    zh: '未达到已公布的条件：{condition}',
    ne: 'प्रकाशित सर्त पूरा भएको छैन: {condition}',
  },
  reason: {
    ja: '{filingDate}に申請する場合の条件：{requirement}',
    en: 'For an application filed on {filingDate}: {requirement}',
    vi: 'Với hồ sơ nộp ngày {filingDate}: {requirement}',
    zh: '于{filingDate}申请时的条件：{requirement}',
    ne: '{filingDate} मा दिने आवेदनका लागि: {requirement}',
  },
  remedy: CONSULT_PROFESSIONAL_REMEDY,
  suggestsProfessional: true,
};

/**
 * Builds the rule that warns when `condition` is not met on the filing date.
 *
 * @param {import('./conditions.js').PublishedCondition} condition It has a `fieldKey`.
 * @returns {Rule}
 */
export function createConditionRule({ code, title, fieldKey, assess }) {
  const findingCode = `${code}_not_met`;
  const assessCase = (resolvedCase) => assess(resolvedCase, resolvedCase.filingDate);

  function checkCondition(resolvedCase) {
    const result = assessCase(resolvedCase);
    if (result?.state !== 'notMet') return [];
    const parameters = { condition: title, requirement: result.requirement, filingDate: resolvedCase.filingDate };
    // A resident since birth has no `entryDate`.
    return [
      {
        severity: 'warning',
        code: findingCode,
        fieldKey: resolvedCase.fields.has(fieldKey) ? fieldKey : 'birthDate',
        parameters,
      },
    ];
  }

  return {
    code,
    source: GUIDELINE_URL,
    title: interpolateText(CONDITION_MET_TITLE, { condition: title }),
    check: checkCondition,
    hasInput: (resolvedCase) => ['met', 'notMet'].includes(assessCase(resolvedCase)?.state),
    messages: { [findingCode]: CONDITION_MESSAGE },
  };
}

const TRANSITIONAL_PERIOD_RULE = createCaseRule({
  code: 'period_of_stay_transitional',
  source: GUIDELINE_URL,
  fieldKey: 'periodOfStay',
  severity: 'warning',
  isTriggered: (resolvedCase) =>
    PERIOD_OF_STAY_CONDITION.assess(resolvedCase, resolvedCase.filingDate).state === 'unknown',
  title: {
    ja: '在留期間の経過措置に頼っていません',
    en: 'The case does not rely on the transitional rule for 3-year stays',
    vi: 'Không dựa vào quy định chuyển tiếp cho thời hạn 3 năm',
    zh: '未依赖3年期间的过渡措施',
    ne: 'आवेदन 3 वर्षे अवधिको सङ्क्रमणकालीन नियममा भर परेको छैन',
  },
  message: {
    title: {
      ja: '在留期間3年では足りないことがあります',
      en: 'A 3-year period of stay may not be enough',
      vi: 'Thời hạn 3 năm có thể không đủ',
      zh: '3年的在留期间可能不够',
      ne: '3 वर्षको बसाइ अवधि नपुग्न सक्छ',
    },
    reason: REQUIREMENTS.transitionalPeriod,
    remedy: CONSULT_PROFESSIONAL_REMEDY,
    suggestsProfessional: true,
  },
});

/** Builds the warning for a true but unfavourable "yes". */
function createDisclosureRule({ message, ...definition }) {
  return createAnswerRule({
    ...definition,
    triggerValue: 'yes',
    severity: 'warning',
    message: { ...message, remedy: CONSULT_PROFESSIONAL_REMEDY, suggestsProfessional: true },
  });
}

const LATE_PAYMENT_RULE = createDisclosureRule({
  code: 'late_payment_declared',
  source: 'https://www.moj.go.jp/isa/content/001428363.xlsx',
  key: 'hasLatePayments',
  title: {
    ja: '税・年金・保険料は期限内に納付済み',
    en: 'Tax, pension and insurance were paid on time',
    vi: 'Thuế, nenkin, bảo hiểm đã đóng đúng hạn',
    zh: '税金、年金、保险费均按期缴纳',
    ne: 'कर, पेन्सन र बीमा समयमै तिरिएको छ',
  },
  message: {
    title: {
      ja: '期限後の納付があります',
      en: 'Some payments were late',
      vi: 'Có khoản nộp muộn',
      zh: '有逾期缴纳',
      ne: 'केही भुक्तानी ढिलो भएका छन्',
    },
    reason: {
      ja: '永住の審査では、納付済みでも遅れは不利に扱われます。',
      en: 'For permanent residence, a late payment counts against you even once it is settled.',
      vi: 'Khi xét vĩnh trú, nộp muộn vẫn bất lợi dù đã nộp xong.',
      zh: '永住审查中，即使已补缴，逾期仍属不利因素。',
      ne: 'स्थायी बसोबासमा, तिरिसकेको भए पनि ढिलाइ प्रतिकूल मानिन्छ।',
    },
  },
});

const LONG_ABSENCE_RULE = createDisclosureRule({
  code: 'long_absence_declared',
  source: GUIDELINE_URL,
  key: 'hasLongAbsence',
  title: {
    ja: '長期の出国はありません',
    en: 'No long absence from Japan',
    vi: 'Không rời Nhật dài ngày',
    zh: '没有长期出境',
    ne: 'जापानबाहिर लामो बसाइ छैन',
  },
  message: {
    title: {
      ja: '長期の出国があります',
      en: 'You were away from Japan for a long time',
      vi: 'Bạn đã rời Nhật dài ngày',
      zh: '有长期出境',
      ne: 'तपाईं लामो समय जापानबाहिर बस्नुभयो',
    },
    reason: {
      ja: '在留が途切れたと見られることがあります。2027年4月1日以降の申請では、正当な理由がなければ不利になります。',
      en: 'It may be seen as a break in your residence. For applications from 1 April 2027, it counts against you unless there was a good reason.',
      vi: 'Có thể bị coi là gián đoạn cư trú. Với hồ sơ nộp từ 1/4/2027, điều này bất lợi nếu không có lý do chính đáng.',
      zh: '可能被视为在留中断。2027年4月1日起申请的，无正当理由即属不利因素。',
      ne: 'बसाइ टुटेको मानिन सक्छ। 2027 अप्रिल 1 देखि दिइने आवेदनमा उचित कारण नभए प्रतिकूल हुन्छ।',
    },
  },
});

const FREQUENT_ABSENCES_RULE = createDisclosureRule({
  code: 'frequent_absences_declared',
  source: 'https://samurai-law.com/eizyu/sub01_08',
  key: 'hasFrequentAbsences',
  title: {
    ja: '出国の日数は多くありません',
    en: 'Trips abroad were short',
    vi: 'Các chuyến ra nước ngoài đều ngắn',
    zh: '出境天数不多',
    ne: 'विदेश यात्रा छोटा थिए',
  },
  message: {
    title: {
      ja: '出国の日数が多めです',
      en: 'You spent many days abroad',
      vi: 'Bạn ở nước ngoài khá nhiều ngày',
      zh: '出境天数较多',
      ne: 'तपाईं धेरै दिन विदेशमा बस्नुभयो',
    },
    reason: {
      ja: '公式の基準ではありませんが、行政書士はこの程度の出国をリスクと見ています。',
      en: 'This is not an official limit, but scriveners treat absences of this length as a risk.',
      vi: 'Đây không phải giới hạn chính thức, nhưng các chuyên viên hành chính coi mức này là rủi ro.',
      zh: '这不是官方标准，但行政书士认为这种程度的出境存在风险。',
      ne: 'यो आधिकारिक सीमा होइन, तर ग्योसेइसोसीहरू यति अनुपस्थितिलाई जोखिम मान्छन्।',
    },
  },
});

const TAX_DEPENDENTS_RULE = createDisclosureRule({
  code: 'tax_dependants_unproven',
  source: 'https://spr-visa.com/archives/666',
  key: 'hasUnprovenTaxDependants',
  title: {
    ja: '税の扶養親族は実態どおりです',
    en: 'Tax dependants can be proved',
    vi: 'Chứng minh được người phụ thuộc',
    zh: '税务扶养亲属与实际相符',
    ne: 'करका आश्रितको प्रमाण छ',
  },
  message: {
    title: {
      ja: '扶養を示せない扶養親族がいます',
      en: 'You cannot prove that you support a tax dependant',
      vi: 'Thiếu bằng chứng chu cấp người phụ thuộc',
      zh: '有无法证明的扶养亲属',
      ne: 'करमा देखाएको आश्रितलाई पालेको प्रमाण छैन',
    },
    reason: {
      ja: '税を正しく納めていないと見られることがあります。',
      en: 'It can look as though too little tax was paid.',
      vi: 'Có thể bị coi là nộp thiếu thuế.',
      zh: '可能被认为未正确纳税。',
      ne: 'कर कम तिरेको जस्तो देखिन सक्छ।',
    },
  },
});

const PENDING_STAY_RULE = createCaseRule({
  code: 'stay_ends_while_pending',
  source: 'https://happiness-visa.fun/?p=3567',
  fieldKey: 'stayExpiry',
  severity: 'warning',
  isTriggered: ({ values: { stayExpiry }, filingDate }) =>
    stayExpiry >= filingDate && stayExpiry <= addMonths(filingDate, PENDING_MONTH_COUNT),
  title: {
    ja: '審査中に在留期間が終わる見込みはありません',
    en: 'The stay is not likely to end during the examination',
    vi: 'Dự kiến vẫn còn hạn lưu trú trong lúc xét duyệt',
    zh: '在留期间预计不会在审查中届满',
    ne: 'जाँचकै बेला बसाइ अवधि सकिने सम्भावना छैन',
  },
  message: {
    title: {
      ja: '審査中に在留期間が終わるかもしれません',
      en: 'Your stay may end before the result',
      vi: 'Thời hạn lưu trú có thể hết trước khi có kết quả',
      zh: '在留期间可能在出结果前届满',
      ne: 'नतिजाअघि नै बसाइ अवधि सकिन सक्छ',
    },
    reason: {
      ja: '永住を申請しても、在留期間は延びません。',
      en: 'Applying for permanent residence does not extend your stay.',
      vi: 'Nộp đơn vĩnh trú không kéo dài thời hạn lưu trú.',
      zh: '申请永住不会延长在留期间。',
      ne: 'स्थायी बसोबासको आवेदनले बसाइ अवधि बढाउँदैन।',
    },
    remedy: {
      ja: '満了日までに、別に更新を申請してください。',
      en: 'File a separate renewal by your last day of stay.',
      vi: 'Hãy nộp đơn gia hạn riêng trước khi hết hạn lưu trú.',
      zh: '请在期满前另行申请更新。',
      ne: 'बसाइ अवधि नसकिँदै छुट्टै नवीकरणको आवेदन दिनुहोस्।',
    },
  },
});

/** The further rules of every route to permanent residence. */
export const PERMANENT_RULES = [
  PENDING_STAY_RULE,
  TRANSITIONAL_PERIOD_RULE,
  LATE_PAYMENT_RULE,
  LONG_ABSENCE_RULE,
  FREQUENT_ABSENCES_RULE,
  TAX_DEPENDENTS_RULE,
  RELATIVES_LIST_RULE,
];
