import { createCaseRule } from '../../check/createCaseRule.js';
import { CONSULT_PROFESSIONAL_REMEDY } from '../../check/ruleFactories.js';
import { REGISTRATION_DATES_RULE, SEPARATE_ADDRESS_RULE } from '../../check/rules/familyRules.js';
import { RESIDENCE_APPLICATION_RULES } from '../../check/ruleSets.js';
import { DEPENDENT_PAGE_URL } from '../../check/sources.js';
import { getFamilyEvent } from '../../fields/sections/supporterSections.js';
import { isJapanese } from '../../members/memberTraits.js';
import { ELIGIBLE_RELATIVES_NOTE, SPONSORING_STATUSES, SPONSORING_STATUSES_URL } from './dependentTerms.js';

function isSponsorIneligible({ sponsor, values: { desiredStatus = 'dependent' } }) {
  if (desiredStatus !== 'dependent') return false;
  return isJapanese(sponsor) || (Boolean(sponsor.status) && !SPONSORING_STATUSES.includes(sponsor.status));
}

const SPONSOR_STATUS_RULE = createCaseRule({
  code: 'status_cannot_sponsor_dependent',
  source: SPONSORING_STATUSES_URL,
  fieldKey: 'sponsorMemberId',
  severity: 'warning',
  isTriggered: isSponsorIneligible,
  title: {
    ja: '扶養者の在留資格はこの申請に合っています',
    en: 'The sponsor’s status fits this application',
    vi: 'Tư cách của người bảo lãnh phù hợp với hồ sơ này',
    zh: '扶养人的在留资格符合本申请',
    ne: 'प्रायोजकको बसोबास योग्यता यो आवेदनसँग मिल्छ',
  },
  message: {
    title: {
      ja: 'この方は家族滞在の扶養者になれません',
      en: 'This person cannot sponsor a Dependent',
      vi: 'Người này không thể bảo lãnh diện gia đình',
      zh: '此人不能作为家族滞在的扶养人',
      ne: 'उहाँ डिपेन्डेन्टको प्रायोजक बन्न मिल्दैन',
    },
    reason: {
      ja: '扶養者になれるのは、主な就労資格や留学の方です。特定技能1号と技能実習は対象外です。日本人・永住者の家族には別の在留資格があります。',
      en: 'Students and most workers can, but not Specified Skilled (i) workers or interns. The family of a Japanese national or permanent resident uses another status.',
      vi: 'Du học sinh và hầu hết người có tư cách lao động có thể đứng ra bảo lãnh, trừ kỹ năng đặc định số 1 và thực tập sinh. Gia đình của người Nhật, người vĩnh trú dùng tư cách khác.',
      zh: '留学生和多数工作资格可以，特定技能1号和技能实习不可以。日本人、永住者的家属适用其他在留资格。',
      ne: 'विद्यार्थी र धेरैजसो कामदारलाई मिल्छ, निर्दिष्ट सीप 1 र प्रशिक्षार्थीलाई मिल्दैन। जापानी वा स्थायी बासिन्दाको परिवारका लागि अर्कै योग्यता छ।',
    },
    remedy: {
      ja: '選んだ扶養者と手続きが正しいか確認し、行政書士や弁護士に相談してください。',
      en: 'Check the sponsor and the procedure, and talk to a scrivener or lawyer.',
      vi: 'Kiểm tra lại người bảo lãnh và thủ tục, rồi hỏi chuyên viên hành chính hoặc luật sư.',
      zh: '请确认扶养人和手续是否正确，并咨询行政书士或律师。',
      ne: 'प्रायोजक र प्रक्रिया जाँच्नुहोस्, अनि ग्योसेइसोसी वा वकिलसँग सल्लाह लिनुहोस्।',
    },
    suggestsProfessional: true,
  },
});

const KINSHIP_RULE = createCaseRule({
  code: 'not_spouse_or_child',
  source: DEPENDENT_PAGE_URL,
  fieldKey: 'sponsor.kinshipToApplicant',
  severity: 'warning',
  isTriggered: (resolvedCase) => !getFamilyEvent(resolvedCase),
  title: {
    ja: '申請人は扶養者の配偶者または子です',
    en: 'The applicant is the sponsor’s spouse or child',
    vi: 'Người nộp đơn là vợ/chồng hoặc con của người bảo lãnh',
    zh: '申请人是扶养人的配偶或子女',
    ne: 'आवेदक प्रायोजकको जीवनसाथी वा सन्तान हो',
  },
  message: {
    title: {
      ja: '扶養者の配偶者・子ではありません',
      en: 'Not the sponsor’s spouse or child',
      vi: 'Không phải vợ/chồng hoặc con của người bảo lãnh',
      zh: '不是扶养人的配偶或子女',
      ne: 'प्रायोजकको जीवनसाथी वा सन्तान होइन',
    },
    reason: ELIGIBLE_RELATIVES_NOTE,
    remedy: {
      ja: '短期の滞在ならホームの「親族訪問」を使います。それ以外は行政書士や弁護士に相談してください。',
      en: 'For a short stay, use “Family visit” on Home. Otherwise talk to a scrivener or lawyer.',
      vi: 'Nếu ở ngắn ngày, hãy dùng mục “Thăm thân” ở Trang chủ. Nếu không, hãy hỏi chuyên viên hành chính hoặc luật sư.',
      zh: '短期停留请使用首页的“探亲”，其他情况请咨询行政书士或律师。',
      ne: 'छोटो बसाइ भए होममा “पारिवारिक भ्रमण” छान्नुहोस्। नत्र ग्योसेइसोसी वा वकिलसँग सल्लाह लिनुहोस्।',
    },
    suggestsProfessional: true,
  },
});

const SPONSOR_STAY_RULE = createCaseRule({
  code: 'sponsor_stay_ended',
  source: DEPENDENT_PAGE_URL,
  fieldKey: 'sponsor.stayExpiry',
  severity: 'warning',
  isTriggered: ({ values, filingDate }) => values['sponsor.stayExpiry'] < filingDate,
  title: {
    ja: '扶養者の在留期間は満了していません',
    en: 'The sponsor’s stay has not ended',
    vi: 'Người bảo lãnh còn hạn lưu trú',
    zh: '扶养人的在留期间未到期',
    ne: 'प्रायोजकको बसाइ अवधि सकिएको छैन',
  },
  message: {
    title: {
      ja: '扶養者の在留期間が申請日より前に満了します',
      en: 'The sponsor’s stay ends before you file',
      vi: 'Người bảo lãnh hết hạn lưu trú trước ngày nộp',
      zh: '扶养人的在留期间在申请日前到期',
      ne: 'आवेदन दिनुअघि नै प्रायोजकको बसाइ सकिन्छ',
    },
    reason: {
      ja: 'この申請は、扶養者が在留していることが前提です。更新済みの場合は新しい満了日を入力します。',
      en: 'This application rests on the sponsor’s own stay. If they have renewed, enter the new date.',
      vi: 'Hồ sơ này dựa vào việc lưu trú của người bảo lãnh. Nếu đã gia hạn, hãy nhập ngày mới.',
      zh: '本申请以扶养人在留为前提。如已更新，请填写新的日期。',
      ne: 'यो आवेदन प्रायोजकको बसाइमा आधारित छ। नवीकरण भइसकेको भए नयाँ मिति लेख्नुहोस्।',
    },
    remedy: CONSULT_PROFESSIONAL_REMEDY,
    suggestsProfessional: true,
  },
});

/** The rules of every procedure for a dependent. */
export const DEPENDENT_RULES = [
  SPONSOR_STATUS_RULE,
  KINSHIP_RULE,
  SPONSOR_STAY_RULE,
  ...RESIDENCE_APPLICATION_RULES,
  REGISTRATION_DATES_RULE,
  SEPARATE_ADDRESS_RULE,
];
