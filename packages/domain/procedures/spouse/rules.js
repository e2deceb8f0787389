import { matchAll } from '../../cases/conditions.js';
import { createCaseRule } from '../../check/createCaseRule.js';
import { RESIDENCE_APPLICATION_RULES } from '../../check/ruleSets.js';
import { REGISTRATION_DATES_RULE, SEPARATE_ADDRESS_RULE } from '../../check/rules/familyRules.js';
import { IMMIGRATION_ACT_URL } from '../../check/sources.js';
import { getFamilyEvent } from '../../fields/sections/supporterSections.js';
import { isJapanese } from '../../members/memberTraits.js';
import { isSameAddress } from '../../text/compareAddresses.js';
import { getSpouseOption, getSpouseStatus, isApplyingAsSpouse, SPOUSE_STATUSES } from './personalStatuses.js';

/** Permanent residence has no `personalStatus`: its spouse route is always based on the marriage. */
function isMarriageBased(resolvedCase) {
  return resolvedCase.procedure.group === 'permanent' || isApplyingAsSpouse(resolvedCase);
}

/** Restricts `rule` to the cases in which `condition` holds, so that it is not listed as passed in the others. */
function restrictRule(rule, condition) {
  return {
    ...rule,
    hasInput: matchAll(condition, rule.hasInput),
    check: (resolvedCase) => (condition(resolvedCase) ? rule.check(resolvedCase) : []),
  };
}

function listAcceptedSpouseStatuses({ procedure, values }) {
  if (procedure.group === 'permanent') return SPOUSE_STATUSES;
  return SPOUSE_STATUSES.filter((status) => getSpouseOption(status).value === values.personalStatus);
}

function isSponsorUnqualified(resolvedCase) {
  const { sponsor } = resolvedCase;
  const isStatusKnown = isJapanese(sponsor) || Boolean(sponsor.status);
  return isStatusKnown && !listAcceptedSpouseStatuses(resolvedCase).includes(getSpouseStatus(sponsor));
}

const SPONSOR_STATUS_RULE = restrictRule(
  createCaseRule({
    code: 'spouse_not_japanese_or_permanent',
    source: IMMIGRATION_ACT_URL,
    fieldKey: 'sponsorMemberId',
    severity: 'warning',
    isTriggered: isSponsorUnqualified,
    title: {
      ja: '配偶者の国籍・在留資格はこの申請に合っています',
      en: 'The spouse’s nationality or status fits this application',
      vi: 'Quốc tịch hoặc tư cách của vợ/chồng phù hợp với hồ sơ',
      zh: '配偶的国籍或在留资格符合本申请',
      ne: 'जीवनसाथीको राष्ट्रियता वा योग्यता यो आवेदनसँग मिल्छ',
    },
    message: {
      title: {
        ja: '配偶者の国籍・在留資格がこの申請に合いません',
        en: 'The spouse’s nationality or status does not fit',
        vi: 'Quốc tịch hoặc tư cách của vợ/chồng không phù hợp',
        zh: '配偶的国籍或在留资格不符',
        ne: 'जीवनसाथीको राष्ट्रियता वा योग्यता मिल्दैन',
      },
      reason: {
        ja: '日本人の配偶者としての申請は相手が日本人、永住者の配偶者としての申請は相手が永住者・特別永住者の場合に限られます。',
        en: 'To apply as a Japanese national’s spouse, your spouse must be Japanese. To apply as a permanent resident’s, they must hold permanent residence.',
        vi: 'Diện vợ/chồng người Nhật cần người kia là người Nhật. Diện vợ/chồng người vĩnh trú cần người kia có vĩnh trú.',
        zh: '以日本人配偶申请时对方须是日本人，以永住者配偶申请时对方须是永住者。',
        ne: 'जापानीको जीवनसाथीका रूपमा आवेदन दिन उहाँ जापानी, र स्थायी बासिन्दाको जीवनसाथीका रूपमा दिन उहाँ स्थायी बासिन्दा हुनुपर्छ।',
      },
      remedy: {
        ja: '配偶者の情報と手続きを確認してください。就労・留学中の方の配偶者は「家族滞在」です。',
        en: 'Check the spouse’s details and the procedure. A worker’s or student’s spouse applies as a Dependent.',
        vi: 'Kiểm tra thông tin vợ/chồng và thủ tục. Vợ/chồng của người đi làm, du học xin diện Lưu trú gia đình.',
        zh: '请核对配偶信息和手续。工作或留学者的配偶应申请家族滞在。',
        ne: 'जीवनसाथीको विवरण र प्रक्रिया जाँच्नुहोस्। कामदार वा विद्यार्थीको जीवनसाथीले डिपेन्डेन्टका रूपमा आवेदन दिनुपर्छ।',
      },
      suggestsProfessional: true,
    },
  }),
  (resolvedCase) => listAcceptedSpouseStatuses(resolvedCase).length > 0,
);

const MARRIAGE_RULE = restrictRule(
  createCaseRule({
    code: 'not_married_to_sponsor',
    source: IMMIGRATION_ACT_URL,
    fieldKey: 'sponsor.kinshipToApplicant',
    severity: 'warning',
    isTriggered: (resolvedCase) =>
      getFamilyEvent(resolvedCase) !== 'marriage' || resolvedCase.values.maritalStatus === 'single',
    title: {
      ja: '申請人と配偶者は婚姻しています',
      en: 'The applicant is married to the person named as spouse',
      vi: 'Người nộp đơn đã kết hôn với người được khai là vợ/chồng',
      zh: '申请人与所填配偶存在婚姻关系',
      ne: 'जीवनसाथी भनिएको व्यक्तिसँग आवेदकको विवाह भएको छ',
    },
    message: {
      title: {
        ja: '回答では、この方と婚姻していません',
        en: 'By your answers, you are not married to this person',
        vi: 'Theo câu trả lời, bạn không kết hôn với người này',
        zh: '根据回答，您与此人没有婚姻关系',
        ne: 'उत्तरअनुसार यो व्यक्तिसँग तपाईंको विवाह छैन',
      },
      reason: {
        ja: 'この申請は、法律上の婚姻が続いていることが前提です。',
        en: 'This application rests on a legal marriage that continues.',
        vi: 'Hồ sơ này dựa trên hôn nhân hợp pháp đang tiếp tục.',
        zh: '本申请以合法婚姻持续为前提。',
        ne: 'यो आवेदन कायम रहेको कानुनी विवाहमा आधारित छ।',
      },
      remedy: {
        ja: '選んだ人と続柄を確認してください。離婚・死別の場合は、行政書士か弁護士に相談してください。',
        en: 'Check the person and the relationship. After a divorce or a death, ask a scrivener or lawyer.',
        vi: 'Kiểm tra người đã chọn và quan hệ. Nếu đã ly hôn hoặc người kia qua đời, hãy hỏi chuyên viên hành chính hoặc luật sư.',
        zh: '请核对所选的人和关系。离婚或丧偶时请咨询行政书士或律师。',
        ne: 'व्यक्ति र नाता जाँच्नुहोस्। सम्बन्धविच्छेद वा मृत्यु भएको भए ग्योसेइसोसी वा वकिललाई सोध्नुहोस्।',
      },
      suggestsProfessional: true,
    },
  }),
  isMarriageBased,
);

const hasBothAddresses = ({ values }) => Boolean(values.address && values['sponsor.address']);

/** The reason letter offers its topic only once the table of relatives says that the two live apart. */
function checkSpouseAddresses(resolvedCase) {
  const { values, fields } = resolvedCase;
  if (values.mentionsLivingApart === 'yes') return [];
  if (fields.has('mentionsLivingApart'))
    return [{ severity: 'warning', code: 'living_apart_unexplained', fieldKey: 'mentionsLivingApart' }];
  if (!hasBothAddresses(resolvedCase) || isSameAddress(values.address, values['sponsor.address'])) return [];
  return [{ severity: 'warning', code: 'spouse_addresses_differ', fieldKey: 'sponsor.address' }];
}

const LIVING_APART_REASON = {
  ja: '説明のない別居は、婚姻の実体を疑われることがあります。',
  en: 'Without an explanation, living apart can raise doubts about the marriage.',
  vi: 'Sống riêng mà không giải thích có thể khiến hôn nhân bị nghi ngờ.',
  zh: '分居而不作说明，可能被怀疑婚姻的真实性。',
  ne: 'कारण नखुलाई छुट्टै बस्दा विवाहमाथि शङ्का हुन सक्छ।',
};

const SPOUSE_ADDRESSES_RULE = restrictRule(
  {
    code: 'spouse_addresses',
    source: SEPARATE_ADDRESS_RULE.source,
    check: checkSpouseAddresses,
    hasInput: hasBothAddresses,
    title: {
      ja: '夫婦は同居、または別居の理由を説明済み',
      en: 'The couple live together, or have explained why not',
      vi: 'Vợ chồng sống chung hoặc đã giải thích lý do sống riêng',
      zh: '夫妻同住，或已说明分居理由',
      ne: 'सँगै बस्नुहुन्छ, वा नबस्नुको कारण खुलाइएको छ',
    },
    messages: {
      living_apart_unexplained: {
        title: {
          ja: '別居の理由が説明されていません',
          en: 'Living apart is not explained',
          vi: 'Chưa giải thích việc sống riêng',
          zh: '尚未说明分居理由',
          ne: 'छुट्टै बस्नुको कारण खुलाइएको छैन',
        },
        reason: LIVING_APART_REASON,
        remedy: {
          ja: '理由書で、別居している理由を選んでください。',
          en: 'In the reason letter, choose why you live apart.',
          vi: 'Trong thư trình bày lý do, hãy chọn lý do sống riêng.',
          zh: '请在理由书中选择分居的理由。',
          ne: 'कारण पत्रमा छुट्टै बस्नुको कारण छान्नुहोस्।',
        },
        suggestsProfessional: true,
      },
      spouse_addresses_differ: {
        title: {
          ja: '夫婦の住所が異なります',
          en: 'Your addresses differ',
          vi: 'Địa chỉ hai vợ chồng khác nhau',
          zh: '夫妻地址不同',
          ne: 'तपाईंहरूको ठेगाना फरक छ',
        },
        reason: LIVING_APART_REASON,
        remedy: {
          ja: '住所を直してください。別居している場合は、在日親族の欄で同居を「いいえ」にして、理由書で説明してください。',
          en: 'Correct the address. If you do live apart, say so under relatives in Japan and explain it in the reason letter.',
          vi: 'Hãy sửa địa chỉ. Nếu thật sự sống riêng, khai ở mục người thân tại Nhật và giải thích trong thư trình bày lý do.',
          zh: '请更正地址。如确实分居，请在在日亲属栏注明并在理由书中说明。',
          ne: 'ठेगाना सच्याउनुहोस्। छुट्टै बस्ने भए जापानका नातेदारको खण्डमा सो कुरा जनाई कारण पत्रमा खुलाउनुहोस्।',
        },
      },
    },
  },
  isMarriageBased,
);

/** The further rules for an application that may rest on a marriage. */
export const MARRIAGE_RULES = [SPONSOR_STATUS_RULE, MARRIAGE_RULE, SPOUSE_ADDRESSES_RULE];

/** The rules of every procedure that uses sheet T. */
export const SHEET_T_RULES = [...MARRIAGE_RULES, ...RESIDENCE_APPLICATION_RULES, REGISTRATION_DATES_RULE];
