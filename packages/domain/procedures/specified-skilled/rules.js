import { CONSULT_PROFESSIONAL_REMEDY, createAnswerRule, hasAnswer } from '../../check/ruleFactories.js';
import { RESIDENCE_APPLICATION_RULES } from '../../check/ruleSets.js';
import { APPLICATION_FORM_SOURCE } from '../../check/sources.js';
import { MONTHS_PER_YEAR } from '../../dates/calendarDates.js';
import { FULLY_DUE_RULE, MATCHING_TAX_YEARS_RULE } from './taxYearRules.js';

/** @typedef {import('../../check/types.js').Rule} Rule */

const MAX_TOTAL_STAY_MONTHS = 60;
const DECLARATION_KEYS = [
  'hasAgreedToForeignFee',
  'hasFollowedHomeProcedures',
  'hasAgreedToRegularCosts',
  'willTransferSkills',
  'meetsIndustryCriteria',
];

function checkTotalStay({ values }) {
  const stayedMonths = Number(values.totalStayYears) * MONTHS_PER_YEAR + Number(values.totalStayMonths);
  const remainingMonths = Math.max(0, MAX_TOTAL_STAY_MONTHS - stayedMonths);
  return Number(values.desiredPeriod) > remainingMonths
    ? [{ severity: 'warning', code: 'total_stay_exceeded', fieldKey: 'desiredPeriod', parameters: { remainingMonths } }]
    : [];
}

/** @type {Rule} */
const TOTAL_STAY_RULE = {
  code: 'total_stay',
  source: 'https://www.moj.go.jp/isa/applications/status/specifiedskilledworker.html',
  check: checkTotalStay,
  hasInput: hasAnswer('totalStayYears'),
  title: {
    ja: '通算の在留期間は5年以内',
    en: 'The total stay is within 5 years',
    vi: 'Lưu trú tổng cộng không quá 5 năm',
    zh: '累计在留期间在5年以内',
    ne: 'जम्मा बसाइ 5 वर्षभित्र छ',
  },
  messages: {
    total_stay_exceeded: {
      title: {
        ja: '希望する期間では通算5年を超えます',
        en: 'This period would take you past 5 years',
        vi: 'Thời hạn này sẽ vượt tổng 5 năm',
        zh: '所申请的期间将使累计超过5年',
        ne: 'यो अवधिले जम्मा 5 वर्ष नाघ्छ',
      },
      reason: {
        ja: '特定技能1号は通算5年までで、残りは{remainingMonths}か月です。',
        en: 'Specified Skilled Worker (i) is capped at 5 years in total. Months left: {remainingMonths}.',
        vi: 'Kỹ năng đặc định số 1 được ở tổng cộng tối đa 5 năm. Bạn còn {remainingMonths} tháng.',
        zh: '特定技能1号累计最长5年，还剩{remainingMonths}个月。',
        ne: 'निर्दिष्ट सीप 1 जम्मा 5 वर्षसम्म मात्र हो। {remainingMonths} महिना बाँकी छ।',
      },
      remedy: {
        ja: '短い期間を選ぶか、2号などへの変更を専門家に相談してください。',
        en: 'Ask for a shorter period, or talk to a professional about grade (ii) or another status.',
        vi: 'Hãy chọn thời hạn ngắn hơn, hoặc hỏi chuyên gia về việc đổi sang số 2 hay tư cách khác.',
        zh: '请选择较短的期间，或向专业人士咨询变更为2号等。',
        ne: 'छोटो अवधि छान्नुहोस्, वा निर्दिष्ट सीप 2 वा अर्को योग्यताबारे विशेषज्ञसँग सोध्नुहोस्।',
      },
      suggestsProfessional: true,
    },
  },
};

const DEPOSIT_RULE = createAnswerRule({
  code: 'deposit_contract_declared',
  source: APPLICATION_FORM_SOURCE,
  key: 'hasDepositContract',
  triggerValue: 'yes',
  severity: 'warning',
  title: {
    ja: '保証金や違約金の契約はない',
    en: 'No deposit or penalty is tied to the job',
    vi: 'Không có tiền cọc hay tiền phạt gắn với công việc',
    zh: '没有保证金或违约金约定',
    ne: 'काममा धरौटी वा जरिवाना जोडिएको छैन',
  },
  message: {
    title: {
      ja: '保証金や違約金の契約があります',
      en: 'A deposit or penalty is tied to your job',
      vi: 'Công việc của bạn có tiền cọc hoặc tiền phạt',
      zh: '存在保证金或违约金约定',
      ne: 'तपाईंको काममा धरौटी वा जरिवाना जोडिएको छ',
    },
    reason: {
      ja: '入管は、本人と勤務先の両方にこの点を確認します。',
      en: 'The bureau asks both you and your employer about this.',
      vi: 'Cục hỏi cả bạn và công ty về điều này.',
      zh: '入管局会就此询问本人和工作单位。',
      ne: 'अध्यागमनले यसबारे तपाईं र रोजगारदाता दुवैलाई सोध्छ।',
    },
    remedy: CONSULT_PROFESSIONAL_REMEDY,
    suggestsProfessional: true,
  },
});

function checkDeclarations({ values }) {
  return DECLARATION_KEYS.filter((fieldKey) => values[fieldKey] === 'no').map((fieldKey) => ({
    severity: 'warning',
    code: 'declaration_denied',
    fieldKey,
  }));
}

/** @type {Rule} */
const DECLARATIONS_RULE = {
  code: 'declarations',
  source: APPLICATION_FORM_SOURCE,
  check: checkDeclarations,
  hasInput: ({ values }) => DECLARATION_KEYS.some((fieldKey) => values[fieldKey]),
  title: {
    ja: '費用と手続きの申告に「いいえ」はない',
    en: 'No declaration on fees or procedures is answered no',
    vi: 'Không có mục khai nào về phí, thủ tục trả lời “Không”',
    zh: '费用和手续的申报中没有“否”',
    ne: 'शुल्क र प्रक्रियाको घोषणामा “होइन” भनिएको छैन',
  },
  messages: {
    declaration_denied: {
      title: {
        ja: '申告に「いいえ」があります',
        en: 'You answered no to a declaration',
        vi: 'Bạn trả lời “Không” cho một mục khai',
        zh: '有一项申报回答了“否”',
        ne: 'तपाईंले एउटा घोषणामा “होइन” भन्नुभयो',
      },
      reason: {
        ja: '「無」に丸が付きます。自分に関係のない項目は「該当しない」を選びます。',
        en: 'The form will say no. For an item that does not concern you, choose “Does not apply”.',
        vi: 'Đơn sẽ khoanh “Không” (無). Mục không liên quan đến bạn thì chọn “Không áp dụng”.',
        zh: '申请书上会圈“無”。与自己无关的项目请选“不适用”。',
        ne: 'फारममा “होइन” (無) छापिन्छ। आफूसँग सम्बन्ध नभएको बुँदामा “लागू हुँदैन” छान्नुहोस्।',
      },
      remedy: CONSULT_PROFESSIONAL_REMEDY,
      suggestsProfessional: true,
    },
  },
};

export const SPECIFIED_SKILLED_RULES = [
  TOTAL_STAY_RULE,
  DEPOSIT_RULE,
  DECLARATIONS_RULE,
  ...RESIDENCE_APPLICATION_RULES,
  FULLY_DUE_RULE,
  MATCHING_TAX_YEARS_RULE,
];
