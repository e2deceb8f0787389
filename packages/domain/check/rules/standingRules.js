import { isTemporaryVisitor } from '../../members/memberTraits.js';
import { createCaseRule } from '../createCaseRule.js';
import { CONSULT_PROFESSIONAL_REMEDY, createAnswerRule } from '../ruleFactories.js';
import { APPLICATION_FORM_SOURCE, COMMON_REFUSALS_URL, IMMIGRATION_ACT_URL } from '../sources.js';

// Each rule here reads a true but unfavourable answer. It only warns, so that nobody gains by answering falsely.

function checkApplicantStatus({ procedure, values }) {
  if (!values.status || !procedure.applicantStatuses || procedure.applicantStatuses.includes(values.status)) return [];
  return [{ severity: 'warning', code: 'status_not_eligible', fieldKey: 'status' }];
}

/** @type {import('../types.js').Rule} */
export const APPLICANT_STATUS_RULE = {
  code: 'applicant_status',
  source: IMMIGRATION_ACT_URL,
  check: checkApplicantStatus,
  hasInput: ({ procedure, values }) => Boolean(values.status && procedure.applicantStatuses),
  title: {
    ja: '在留資格はこの手続きの対象',
    en: 'The status can use this procedure',
    vi: 'Tư cách lưu trú phù hợp với thủ tục này',
    zh: '在留资格适用本手续',
    ne: 'यो प्रक्रिया बसोबास योग्यतालाई मिल्छ',
  },
  messages: {
    status_not_eligible: {
      title: {
        ja: 'この手続きは別の在留資格のためのものです',
        en: 'This procedure is for a different status',
        vi: 'Thủ tục này dành cho tư cách khác',
        zh: '本手续适用于其他在留资格',
        ne: 'यो प्रक्रिया अर्कै बसोबास योग्यताका लागि हो',
      },
      reason: {
        ja: '在留資格ごとに申請書と書類が違います。',
        en: 'Each status has its own form and papers.',
        vi: 'Mỗi tư cách có mẫu đơn và giấy tờ riêng.',
        zh: '不同在留资格的申请表和材料各不相同。',
        ne: 'हरेक योग्यताको फारम र कागजात फरक हुन्छ।',
      },
      remedy: {
        ja: 'カードの在留資格を確認し、合う手続きを選ぶか、専門家に相談してください。',
        en: 'Check the status on your card. Then pick the matching procedure, or ask a professional.',
        vi: 'Hãy xem tư cách trên thẻ, rồi chọn thủ tục phù hợp hoặc hỏi chuyên gia.',
        zh: '请核对卡上的在留资格，选择相应手续或咨询专业人士。',
        ne: 'कार्डमा बसोबास योग्यता (STATUS) हेर्नुहोस्। अनि मिल्ने प्रक्रिया छान्नुहोस् वा विशेषज्ञलाई सोध्नुहोस्।',
      },
      suggestsProfessional: true,
    },
  },
};

export const CRIMINAL_RECORD_RULE = createAnswerRule({
  code: 'criminal_record_declared',
  source: APPLICATION_FORM_SOURCE,
  key: 'hasCriminalRecord',
  triggerValue: 'yes',
  severity: 'warning',
  title: {
    ja: '処分歴の申告はない',
    en: 'No penalty is declared',
    vi: 'Đã khai chưa từng bị xử phạt',
    zh: '已填写没有处分记录',
    ne: 'कुनै सजाय उल्लेख छैन',
  },
  message: {
    title: {
      ja: '処分歴があります',
      en: 'You declared a penalty',
      vi: 'Bạn đã khai từng bị xử phạt',
      zh: '您申报了处分记录',
      ne: 'तपाईंले सजाय उल्लेख गर्नुभयो',
    },
    reason: {
      ja: '審査で考慮されます。事実と違う記載は、不利益な扱いにつながることがあります。',
      en: 'The bureau takes it into account. A false statement can itself count against you.',
      vi: 'Cục sẽ xem xét điều này. Khai sai sự thật có thể gây bất lợi cho bạn.',
      zh: '审查时会予以考虑。虚假填写本身也会带来不利。',
      ne: 'निर्णय गर्दा अध्यागमनले यो पनि हेर्छ। झुटो विवरण दिए झन् नराम्रो असर पर्न सक्छ।',
    },
    remedy: CONSULT_PROFESSIONAL_REMEDY,
    suggestsProfessional: true,
  },
});

export const ARREARS_RULE = createAnswerRule({
  code: 'arrears_declared',
  source: COMMON_REFUSALS_URL,
  key: 'hasArrears',
  triggerValue: 'yes',
  severity: 'warning',
  title: {
    ja: '税・年金・保険に未納はない',
    en: 'Tax, pension and insurance are paid',
    vi: 'Đã đóng đủ thuế, nenkin và bảo hiểm',
    zh: '税款、年金、保险无欠缴',
    ne: 'कर, पेन्सन र बीमा तिरिएको छ',
  },
  message: {
    title: {
      ja: '未納があります',
      en: 'Some payments are overdue',
      vi: 'Có khoản chưa nộp',
      zh: '存在欠缴',
      ne: 'केही भुक्तानी बाँकी छ',
    },
    reason: {
      ja: '税金や保険料の未納は、審査で不利になることがあります。',
      en: 'Unpaid tax, pension or insurance can count against an application.',
      vi: 'Nợ thuế, nenkin hoặc bảo hiểm có thể gây bất lợi khi xét duyệt.',
      zh: '欠缴税款、年金或保险可能对审查不利。',
      ne: 'नतिरेको कर, पेन्सन वा बीमाले आवेदनमा असर पार्न सक्छ।',
    },
    remedy: {
      ja: 'できれば提出前に納め、行政書士か弁護士に相談してください。',
      en: 'Pay before you file if you can, and talk to a scrivener or lawyer.',
      vi: 'Nếu có thể, hãy đóng đủ trước khi nộp đơn và hỏi chuyên viên hành chính hoặc luật sư.',
      zh: '请尽量在提交前缴清，并咨询行政书士或律师。',
      ne: 'सके बुझाउनुअघि तिर्नुहोस् र ग्योसेइसोसी वा वकिलसँग सल्लाह गर्नुहोस्।',
    },
    suggestsProfessional: true,
  },
});

export const BASIS_RULE = createAnswerRule({
  code: 'basis_ended',
  source: 'https://enu-office.com/?p=1974',
  key: 'isBasisContinuing',
  triggerValue: 'no',
  severity: 'warning',
  title: {
    ja: '在留資格の基礎は続いている',
    en: 'The basis of the status continues',
    vi: 'Cơ sở của tư cách lưu trú vẫn còn',
    zh: '在留资格的基础仍然存在',
    ne: 'बसोबास योग्यताको आधार कायम छ',
  },
  message: {
    title: {
      ja: '更新ではなく、変更が必要かもしれません',
      en: 'You may need a change of status, not a renewal',
      vi: 'Có thể bạn cần đổi tư cách thay vì gia hạn',
      zh: '您可能需要变更而非更新',
      ne: 'नवीकरण होइन, योग्यता परिवर्तन चाहिन सक्छ',
    },
    reason: {
      ja: '更新は、仕事・学業・婚姻などを続ける方の手続きです。',
      en: 'A renewal is for someone whose job, studies or marriage continues.',
      vi: 'Gia hạn dành cho người vẫn tiếp tục công việc, việc học hoặc hôn nhân.',
      zh: '更新适用于工作、学业或婚姻仍在继续的人。',
      ne: 'नवीकरण काम, पढाइ वा विवाह कायम रहेकाका लागि हो।',
    },
    remedy: {
      ja: 'ホームの「在留資格変更」を確認し、行政書士か弁護士に相談してください。',
      en: 'See Change of status on Home, and talk to a scrivener or lawyer.',
      vi: 'Hãy xem mục Đổi tư cách ở Trang chủ và hỏi chuyên viên hành chính hoặc luật sư.',
      zh: '请查看首页的“变更资格”，并咨询行政书士或律师。',
      ne: 'होममा “योग्यता परिवर्तन” हेर्नुहोस् र ग्योसेइसोसी वा वकिलसँग सल्लाह गर्नुहोस्।',
    },
    suggestsProfessional: true,
  },
});

export const ADDRESS_ON_CARD_RULE = createAnswerRule({
  code: 'address_not_on_card',
  source: IMMIGRATION_ACT_URL,
  key: 'isAddressOnCard',
  triggerValue: 'no',
  severity: 'warning',
  title: {
    ja: '住所は在留カードと同じ',
    en: 'The address is the one on the card',
    vi: 'Địa chỉ giống trên thẻ cư trú',
    zh: '住址与在留卡一致',
    ne: 'ठेगाना कार्डमा भएकै हो',
  },
  message: {
    title: {
      ja: '住所が在留カードと違います',
      en: 'Your address is not on your card',
      vi: 'Địa chỉ khác với thẻ cư trú',
      zh: '住址与在留卡不一致',
      ne: 'ठेगाना कार्डमा लेखिएको छैन',
    },
    reason: {
      ja: '引っ越しから14日以内に届け出る義務があります。',
      en: 'A move must be reported within 14 days.',
      vi: 'Phải khai báo chuyển nhà trong vòng 14 ngày.',
      zh: '搬家后须在14天内申报。',
      ne: 'बसाइँ सरेको 14 दिनभित्र जानकारी दिनुपर्छ।',
    },
    remedy: {
      ja: '先に在留カードを持って市区町村の役所で届け出てください。',
      en: 'Take your card to the city office first and report the move.',
      vi: 'Hãy mang thẻ đến tòa thị chính khai báo trước.',
      zh: '请先带在留卡到市区町村役所申报。',
      ne: 'पहिले कार्ड लिएर नगर कार्यालयमा बसाइँ सरेको जानकारी दिनुहोस्।',
    },
  },
});

export const TEMPORARY_VISITOR_RULE = createCaseRule({
  code: 'change_from_temporary_visitor',
  // Article 20, paragraph 3.
  source: IMMIGRATION_ACT_URL,
  fieldKey: 'status',
  isTriggered: ({ applicant }) => isTemporaryVisitor(applicant),
  severity: 'warning',
  title: {
    ja: '短期滞在からの変更ではない',
    en: 'The change is not from a short stay',
    vi: 'Không đổi từ tư cách lưu trú ngắn hạn',
    zh: '不是从短期滞在变更',
    ne: 'छोटो बसाइबाट परिवर्तन गर्न लागेको होइन',
  },
  message: {
    title: {
      ja: '短期滞在からの変更は例外です',
      en: 'A change from a short stay is an exception',
      vi: 'Đổi từ lưu trú ngắn hạn là ngoại lệ',
      zh: '从短期滞在变更属于例外',
      ne: 'छोटो बसाइबाट परिवर्तन अपवादमा मात्र हुन्छ',
    },
    reason: {
      ja: 'やむを得ない特別の事情がなければ許可されません。',
      en: 'The law allows it only in special, unavoidable circumstances.',
      vi: 'Luật chỉ cho phép khi có hoàn cảnh đặc biệt, bất khả kháng.',
      zh: '法律规定，只有存在不得已的特殊情况才予许可。',
      ne: 'कानुनले टार्न नसकिने विशेष परिस्थितिमा मात्र अनुमति दिन्छ।',
    },
    remedy: CONSULT_PROFESSIONAL_REMEDY,
    suggestsProfessional: true,
  },
});
