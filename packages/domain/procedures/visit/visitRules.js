import { CONSULT_PROFESSIONAL_REMEDY, createAnswerRule, hasAnswer, listAnswers } from '../../check/ruleFactories.js';
import { addDays } from '../../dates/calendarDates.js';
import { MAX_VISIT_DAY_COUNT } from '../../limits.js';
import { ANCESTOR_AGE_RULE } from './ancestorAgeRule.js';
import { DOCUMENT_LIST_URL, VISA_FORM_SOURCE } from './sources.js';

/** @typedef {import('../../check/types.js').Rule} Rule */

const DISTANT_KINSHIPS = ['cousin', 'otherRelative', 'cohabitant'];

function checkStayLength({ values }) {
  return Number(values.stayDayCount) > MAX_VISIT_DAY_COUNT
    ? [
        {
          severity: 'error',
          code: 'visit_too_long',
          fieldKey: 'stayDayCount',
          parameters: { maxDayCount: MAX_VISIT_DAY_COUNT },
        },
      ]
    : [];
}

/** @type {Rule} */
const STAY_LENGTH_RULE = {
  code: 'visit_length',
  source: 'https://lighthouse88.com/temporary-visitor/chinese-visit-relatives-and-acquaintances/',
  check: checkStayLength,
  hasInput: hasAnswer('stayDayCount'),
  title: {
    ja: '滞在は90日以内である',
    en: 'The stay is at most 90 days',
    vi: 'Thời gian lưu trú không quá 90 ngày',
    zh: '停留不超过90天',
    ne: 'बसाइ बढीमा 90 दिनको छ',
  },
  messages: {
    visit_too_long: {
      title: {
        ja: '滞在が{maxDayCount}日を超えています',
        en: 'The stay is longer than {maxDayCount} days',
        vi: 'Thời gian lưu trú quá {maxDayCount} ngày',
        zh: '停留超过{maxDayCount}天',
        ne: 'बसाइ {maxDayCount} दिनभन्दा लामो छ',
      },
      reason: {
        ja: '短期滞在のビザは{maxDayCount}日までです。',
        en: 'A short-stay visa covers at most {maxDayCount} days.',
        vi: 'Thị thực ngắn hạn chỉ cho tối đa {maxDayCount} ngày.',
        zh: '短期签证最长{maxDayCount}天。',
        ne: 'छोटो बसाइको भिसा बढीमा {maxDayCount} दिनको हुन्छ।',
      },
      remedy: {
        ja: '{maxDayCount}日以内にしてください。',
        en: 'Enter {maxDayCount} days or fewer.',
        vi: 'Hãy nhập tối đa {maxDayCount} ngày.',
        zh: '请填写{maxDayCount}天以内。',
        ne: '{maxDayCount} वा कम दिन लेख्नुहोस्।',
      },
    },
  },
};

function checkVisitorPassports(resolvedCase) {
  const { plannedEntryDate, stayDayCount } = resolvedCase.values;
  if (!plannedEntryDate || !stayDayCount) {
    return [];
  }
  const departureDate = addDays(plannedEntryDate, Math.min(Number(stayDayCount), MAX_VISIT_DAY_COUNT) - 1);
  return listAnswers(resolvedCase, 'passportExpiry')
    .filter(({ value }) => value < departureDate)
    .map(({ fieldKey }) => ({
      severity: 'error',
      code: 'passport_expires_during_visit',
      fieldKey,
      parameters: { departureDate },
    }));
}

/** @type {Rule} */
const VISITOR_PASSPORT_RULE = {
  code: 'visitor_passports',
  source: DOCUMENT_LIST_URL,
  check: checkVisitorPassports,
  hasInput: hasAnswer('passportExpiry'),
  title: {
    ja: '旅券は帰国日まで有効である',
    en: 'Passports are valid until the flight home',
    vi: 'Hộ chiếu còn hạn đến ngày về',
    zh: '护照有效期可覆盖至回国日',
    ne: 'राहदानी फर्कने दिनसम्म मान्य छ',
  },
  messages: {
    passport_expires_during_visit: {
      title: {
        ja: '帰国前に旅券の期限が切れます',
        en: 'A passport expires before the flight home',
        vi: 'Hộ chiếu hết hạn trước ngày về',
        zh: '护照将在回国前过期',
        ne: 'फर्कनुअघि नै राहदानीको म्याद सकिन्छ',
      },
      reason: {
        ja: '滞在は{departureDate}までの予定です。',
        en: 'The visit lasts until {departureDate}.',
        vi: 'Chuyến thăm kéo dài đến {departureDate}.',
        zh: '计划停留至{departureDate}。',
        ne: 'भ्रमण {departureDate} सम्मको छ।',
      },
      remedy: {
        ja: '先に旅券を更新して、新しい内容を入力してください。',
        en: 'Renew the passport first, then enter the new details.',
        vi: 'Hãy đổi hộ chiếu trước rồi nhập thông tin mới.',
        zh: '请先换发护照，再填写新信息。',
        ne: 'पहिले राहदानी नवीकरण गरी नयाँ विवरण लेख्नुहोस्।',
      },
    },
  },
};

function checkKinshipDegree(resolvedCase) {
  return listAnswers(resolvedCase, 'kinshipToInviter')
    .filter(({ value }) => DISTANT_KINSHIPS.includes(value))
    .map(({ fieldKey }) => ({ severity: 'warning', code: 'kinship_too_distant', fieldKey }));
}

/** @type {Rule} */
const KINSHIP_DEGREE_RULE = {
  code: 'kinship_degree',
  source: DOCUMENT_LIST_URL,
  check: checkKinshipDegree,
  hasInput: hasAnswer('kinshipToInviter'),
  title: {
    ja: '来日する人は配偶者か3親等内の親族である',
    en: 'The visitors are close relatives',
    vi: 'Người sang thăm là thân nhân gần',
    zh: '来访者是配偶或三亲等以内的亲属',
    ne: 'पाहुना नजिकका नातेदार हुन्',
  },
  messages: {
    kinship_too_distant: {
      title: {
        ja: '親族訪問に当たらないかもしれません',
        en: 'This may not count as a family visit',
        vi: 'Có thể không được tính là thăm thân',
        zh: '可能不属于探亲',
        ne: 'यो पारिवारिक भ्रमण नमानिन सक्छ',
      },
      reason: {
        ja: '親族とは、配偶者と3親等内の血族・姻族です。いとこは含まれません。',
        en: 'It covers a spouse and kin by blood or marriage within the third degree. A cousin is beyond that.',
        vi: 'Thăm thân chỉ gồm vợ/chồng và họ hàng (kể cả bên vợ/chồng) trong phạm vi ba bậc. Anh chị em họ không thuộc diện này.',
        zh: '亲属指配偶及三亲等以内的血亲、姻亲，不含堂表兄弟姐妹。',
        ne: 'यसमा पति/पत्नी र रगत वा विवाहको नाताले तीन तहसम्मका नातेदार पर्छन्। काका वा मामाका छोराछोरी पर्दैनन्।',
      },
      remedy: {
        ja: '知人訪問として申請すべきかどうか、申請先の公館に確認してください。',
        en: 'Ask the embassy whether to apply as a visit to an acquaintance.',
        vi: 'Hãy hỏi đại sứ quán xem có nên nộp diện thăm người quen không.',
        zh: '请向使领馆确认是否应按访友申请。',
        ne: 'चिनजानको व्यक्ति भेट्ने भिसामा आवेदन दिने कि भनेर दूतावासमा सोध्नुहोस्।',
      },
    },
  },
};

const DECLARATION_RULE = createAnswerRule({
  code: 'visa_declaration_made',
  source: VISA_FORM_SOURCE,
  key: 'hasVisaDeclaration',
  triggerValue: 'yes',
  severity: 'warning',
  title: {
    ja: '申告する犯罪歴などはない',
    en: 'The visitors have no history to declare',
    vi: 'Người sang thăm không có tiền án hoặc vi phạm cần khai',
    zh: '来访者没有需要申报的经历',
    ne: 'पाहुनाले खुलाउनुपर्ने कुनै घटना छैन',
  },
  message: {
    title: {
      ja: '犯罪歴などの申告があります',
      en: 'A visitor has a history to declare',
      vi: 'Người sang thăm có tiền án hoặc vi phạm cần khai',
      zh: '来访者有需要申报的经历',
      ne: 'पाहुनाले खुलाउनुपर्ने घटना छ',
    },
    reason: {
      ja: '査証申請書で尋ねられる事項で、正確に書く必要があります。',
      en: 'The visa form asks about it, and the answer must be true and complete.',
      vi: 'Đơn xin thị thực hỏi về việc này và phải khai đúng, đủ.',
      zh: '签证申请表会询问此事，必须如实完整填写。',
      ne: 'भिसा फारममा यो सोधिन्छ र उत्तर सही र पूरा हुनुपर्छ।',
    },
    remedy: CONSULT_PROFESSIONAL_REMEDY,
    suggestsProfessional: true,
  },
});

export const VISIT_RULES = [
  STAY_LENGTH_RULE,
  VISITOR_PASSPORT_RULE,
  KINSHIP_DEGREE_RULE,
  ANCESTOR_AGE_RULE,
  DECLARATION_RULE,
];
