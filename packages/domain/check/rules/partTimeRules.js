import { getRows } from '../../fields/rows.js';
import { createCaseRule } from '../createCaseRule.js';
import { CONSULT_PROFESSIONAL_REMEDY, createAnswerRule, hasAnswer } from '../ruleFactories.js';
import { USUAL_PRACTICE_SOURCE } from '../sources.js';

const PART_TIME_RULES_URL = 'https://www.moj.go.jp/isa/applications/procedures/nyuukokukanri07_00045.html';
const MAX_WEEKLY_HOURS = 28;

/** The present jobs count together. The planned job may be one of them, so it counts by itself. */
function checkWeeklyHours(resolvedCase) {
  const rows = getRows(resolvedCase, 'partTimeJobs').filter(({ values }) => values.weeklyHours);
  const presentHours = rows.reduce((total, { values }) => total + Number(values.weeklyHours), 0);
  const excess = [
    { fieldKey: `${rows.at(-1)?.keyPrefix}weeklyHours`, hours: presentHours },
    { fieldKey: 'weeklyHours', hours: Number(resolvedCase.values.weeklyHours) },
  ].find(({ hours }) => hours > MAX_WEEKLY_HOURS);
  if (!excess) return [];
  return [
    {
      severity: 'warning',
      code: 'part_time_hours_exceeded',
      fieldKey: excess.fieldKey,
      parameters: { hours: excess.hours },
    },
  ];
}

const WEEKLY_HOURS_RULE = {
  code: 'part_time_hours',
  source: PART_TIME_RULES_URL,
  check: checkWeeklyHours,
  hasInput: hasAnswer('weeklyHours'),
  title: {
    ja: 'アルバイトは週28時間以内',
    en: 'Part-time work is within 28 hours a week',
    vi: 'Làm thêm không quá 28 giờ mỗi tuần',
    zh: '打工时间在每周28小时以内',
    ne: 'पार्ट-टाइम काम हप्तामा 28 घण्टाभित्र छ',
  },
  messages: {
    part_time_hours_exceeded: {
      title: {
        ja: '週{hours}時間は上限を超えています',
        en: '{hours} hours a week is over the limit',
        vi: '{hours} giờ mỗi tuần là vượt giới hạn',
        zh: '每周{hours}小时已超过上限',
        ne: 'हप्तामा {hours} घण्टाले सीमा नाघ्छ',
      },
      reason: {
        ja: '上限はすべての仕事の合計で週28時間です。留学生は、学校の長期休業中に限り1日8時間まで働けます。',
        en: 'The limit is 28 hours a week for all jobs together. Students may work up to 8 hours a day only in their school’s long holidays.',
        vi: 'Giới hạn là 28 giờ mỗi tuần, tính gộp mọi công việc. Riêng trong kỳ nghỉ dài của trường, du học sinh được làm tối đa 8 giờ mỗi ngày.',
        zh: '上限为所有工作合计每周28小时。留学生仅在学校长假期间每天最多可工作8小时。',
        ne: 'सबै काम जोडेर सीमा हप्तामा 28 घण्टा हो। विद्यार्थीले विद्यालयको लामो बिदामा मात्र दिनको 8 घण्टासम्म काम गर्न पाउँछन्।',
      },
      remedy: CONSULT_PROFESSIONAL_REMEDY,
      suggestsProfessional: true,
    },
  },
};

const PERMISSION_RULE = createAnswerRule({
  code: 'part_time_without_permission',
  source: PART_TIME_RULES_URL,
  key: 'hasPartTimePermission',
  triggerValue: 'no',
  severity: 'warning',
  title: {
    ja: 'アルバイトの許可を受けている',
    en: 'The part-time work has a permit',
    vi: 'Đã có giấy phép làm thêm',
    zh: '已取得打工许可',
    ne: 'पार्ट-टाइम कामको अनुमति छ',
  },
  message: {
    title: {
      ja: '許可を受けずにアルバイトをしています',
      en: 'You work part-time without permission',
      vi: 'Bạn đang làm thêm khi chưa có giấy phép',
      zh: '正在未经许可打工',
      ne: 'अनुमतिबिना पार्ट-टाइम काम गर्दै हुनुहुन्छ',
    },
    reason: {
      ja: '無許可の就労は、不許可の理由になることがあります。',
      en: 'Working without permission can lead to a refusal.',
      vi: 'Làm việc không phép có thể khiến hồ sơ bị từ chối.',
      zh: '未经许可工作可能导致申请被拒。',
      ne: 'अनुमतिबिना काम गर्दा आवेदन अस्वीकृत हुन सक्छ।',
    },
    remedy: CONSULT_PROFESSIONAL_REMEDY,
    suggestsProfessional: true,
  },
});

const PERMISSION_REQUEST_RULE = createCaseRule({
  code: 'part_time_permission_not_requested',
  source: USUAL_PRACTICE_SOURCE,
  fieldKey: 'isPartTimePermissionRequested',
  severity: 'warning',
  isTriggered: ({ values }) => values.hasPartTimeJob === 'yes' && values.isPartTimePermissionRequested === 'no',
  title: {
    ja: '資格外活動許可の申請漏れはない',
    en: 'No part-time permission is left out',
    vi: 'Không bỏ sót việc xin phép làm thêm',
    zh: '没有遗漏资格外活动许可申请',
    ne: 'पार्ट-टाइम अनुमति माग्न छुटेको छैन',
  },
  message: {
    title: {
      ja: '資格外活動許可を申請していません',
      en: 'You work part-time but are not asking for permission',
      vi: 'Bạn đang làm thêm nhưng không xin giấy phép',
      zh: '正在打工，但未申请许可',
      ne: 'पार्ट-टाइम काम छ, तर अनुमति मागिएको छैन',
    },
    reason: {
      ja: '許可は通常、現在の在留期間とともに終了します。',
      en: 'The permission usually ends with your present period of stay.',
      vi: 'Giấy phép thường hết hạn cùng thời hạn lưu trú hiện tại.',
      zh: '许可通常随当前在留期间一同到期。',
      ne: 'अनुमति प्रायः अहिलेको बसाइ अवधिसँगै सकिन्छ।',
    },
    remedy: {
      ja: 'アルバイトを続ける場合は、オンにしてください。',
      en: 'Turn this on if you will keep working.',
      vi: 'Hãy bật mục này nếu bạn tiếp tục làm thêm.',
      zh: '如要继续打工，请开启此项。',
      ne: 'काम जारी राख्ने भए यो अन गर्नुहोस्।',
    },
  },
});

/** The further rules for a status that needs permission to work part-time. */
export const PART_TIME_RULES = [PERMISSION_RULE, WEEKLY_HOURS_RULE, PERMISSION_REQUEST_RULE];
