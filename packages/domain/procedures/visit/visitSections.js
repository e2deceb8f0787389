import { hasValue } from '../../cases/conditions.js';
import { NATIONALITY_OPTIONS } from '../../fields/options/nationalities.js';
import { PLAN_CONFIRMED_KEY, PLAN_KEY_PREFIX } from '../../itinerary/planAnswers.js';
import { SETTING_FIELDS } from '../../itinerary/planFields.js';
import { findSpouse } from '../../members/kinship.js';
import { livesInJapan } from '../../members/memberTraits.js';
import { createMemberOptions } from '../../fields/sections/sponsorSection.js';
import { listMissionOptions } from './missions.js';
import { listVisitorCandidates, listVisitors, VISITORS_KEY } from './participants.js';
import { VISITOR_FIELDS } from './visitorFields.js';
import { VISITOR_HISTORY_FIELDS } from './visitorHistoryFields.js';

/** The visa form's answers that repeat a setting of the plan. */
export const PLAN_PROPERTY_BY_FIELD_KEY = {
  plannedEntryDate: 'arrivalDate',
  stayDayCount: 'dayCount',
  entryAirport: 'arrivalAirport',
};

const PLAN_SETTING_FIELDS = Object.entries(PLAN_PROPERTY_BY_FIELD_KEY).map(([key, property]) => ({
  ...SETTING_FIELDS[property],
  key,
  isCaseSpecific: true,
  getSuggestedValue: ({ input }) => input.answers[PLAN_KEY_PREFIX + property],
}));

function suggestVisitorIds(context) {
  const candidates = listVisitorCandidates(context);
  const visitors = candidates.includes(context.applicant)
    ? [context.applicant, findSpouse(context.applicant, candidates.slice(1))]
    : candidates.filter((member) => !livesInJapan(member));
  return visitors
    .filter(Boolean)
    .map(({ id }) => id)
    .join(',');
}

/** @type {import('../../fields/types.js').Section} */
export const VISITORS_SECTION = {
  key: 'visitors',
  icon: 'users',
  title: { ja: 'ビザ申請人', en: 'The visitors', vi: 'Người sang thăm', zh: '来访者', ne: 'आउने पाहुना' },
  summary: {
    ja: '氏名・旅券・住所',
    en: 'Names, passports, addresses',
    vi: 'Họ tên, hộ chiếu, địa chỉ',
    zh: '姓名、护照、住址',
    ne: 'नाम, राहदानी, ठेगाना',
  },
  fields: [
    {
      key: 'visitorIds',
      type: 'multiChoice',
      isPrinted: false,
      isCaseSpecific: true,
      label: {
        ja: '来日する人',
        en: 'Who is coming?',
        vi: 'Ai sẽ sang Nhật?',
        zh: '谁来日本？',
        ne: 'को-को आउँदै हुनुहुन्छ?',
      },
      hint: {
        ja: '一緒に申請する人をすべて選びます。一覧にいない人は「家族」に追加してください。',
        en: 'Choose everyone who applies together. If someone is not listed, add them in Family.',
        vi: 'Chọn tất cả những người nộp cùng nhau. Nếu thiếu ai, hãy thêm trong mục Gia đình.',
        zh: '请选择一起申请的所有人。不在列表中的，请先在“家人”中添加。',
        ne: 'सँगै आवेदन दिने सबैलाई छान्नुहोस्। सूचीमा नभएकालाई “परिवार” मा थप्नुहोस्।',
      },
      isVisible: (context) => listVisitorCandidates(context).length > 0,
      getOptions: (context) => createMemberOptions(listVisitorCandidates(context)),
      getSuggestedValue: suggestVisitorIds,
    },
    {
      key: VISITORS_KEY,
      type: 'members',
      isRequired: (context) => listVisitorCandidates(context).length === 0,
      label: { ja: 'ビザ申請人', en: 'Visitors', vi: 'Người sang thăm', zh: '来访者', ne: 'पाहुना' },
      selectMembers: listVisitors,
      newMemberValues: { livesAbroad: 'yes' },
      columns: [...VISITOR_FIELDS, ...VISITOR_HISTORY_FIELDS],
    },
  ],
};

/** @type {import('../../fields/types.js').Section} */
export const TRAVEL_SECTION = {
  key: 'travel',
  icon: 'plane-landing',
  title: { ja: '渡航の予定', en: 'The journey', vi: 'Chuyến đi', zh: '行程信息', ne: 'यात्रा' },
  summary: {
    ja: '申請先・日程・航空会社',
    en: 'Where they apply, dates, airline',
    vi: 'Nơi nộp, ngày đi, hãng bay',
    zh: '申请地点、日期、航空公司',
    ne: 'आवेदन दिने ठाउँ, मिति, एयरलाइन्स',
  },
  fields: [
    {
      key: 'filingCountry',
      type: 'choice',
      isPrinted: false,
      isCaseSpecific: true,
      options: NATIONALITY_OPTIONS.filter(({ value }) => value !== 'JPN'),
      label: {
        ja: '申請する国',
        en: 'Country where they apply',
        vi: 'Quốc gia nộp hồ sơ',
        zh: '在哪个国家申请',
        ne: 'आवेदन दिने देश',
      },
      getSuggestedValue: (context) => listVisitors(context)[0]?.nationality,
    },
    {
      key: 'mission',
      type: 'choice',
      isCaseSpecific: true,
      label: {
        ja: '申請先の在外公館',
        en: 'Embassy or consulate',
        vi: 'Đại sứ quán hoặc lãnh sự quán',
        zh: '使馆或领事馆',
        ne: 'दूतावास वा वाणिज्य दूतावास',
      },
      hint: {
        ja: '来日する人の居住地を管轄する公館です。書類の宛名になります。',
        en: 'The one that covers where the visitors live. The letters are addressed to it.',
        vi: 'Cơ quan phụ trách nơi người sang thăm cư trú. Các thư sẽ đề gửi nơi này.',
        zh: '管辖来访者居住地的使领馆，将作为材料的抬头。',
        ne: 'पाहुना बस्ने क्षेत्र हेर्ने नियोग। पत्रहरू यसैलाई सम्बोधन गरिन्छ।',
      },
      isVisible: ({ values }) => 'filingCountry' in values,
      getOptions: ({ values }) => listMissionOptions(values.filingCountry),
      getSuggestedValue: ({ values }) => (values.filingCountry === 'NPL' ? 'embassy' : undefined),
    },
    {
      key: 'consulateCity',
      type: 'text',
      isCaseSpecific: true,
      example: 'Mumbai',
      isVisible: hasValue('mission', 'otherConsulate'),
      label: {
        ja: '総領事館のある都市',
        en: 'City of the consulate',
        vi: 'Thành phố đặt lãnh sự quán',
        zh: '领事馆所在城市',
        ne: 'वाणिज्य दूतावास रहेको सहर',
      },
    },
    ...PLAN_SETTING_FIELDS,
    {
      key: 'airline',
      type: 'text',
      isCaseSpecific: true,
      example: {
        ja: 'Japan Airlines',
        en: 'Japan Airlines',
        vi: 'Vietnam Airlines',
        zh: 'Air China',
        ne: 'Nepal Airlines',
      },
      label: {
        ja: '利用予定の航空会社',
        en: 'Airline they plan to take',
        vi: 'Hãng hàng không dự định đi',
        zh: '预定乘坐的航空公司',
        ne: 'चढ्ने योजना भएको एयरलाइन्स',
      },
    },
  ],
};

const PLAN_TITLE = { ja: '滞在予定', en: 'Visit plan', vi: 'Lịch trình', zh: '停留计划', ne: 'भ्रमण योजना' };

/** @type {import('../../fields/types.js').Section} */
export const ITINERARY_SECTION = {
  key: 'itinerary',
  icon: 'map',
  screen: 'itinerary',
  title: PLAN_TITLE,
  summary: {
    ja: '毎日の予定と宿泊先',
    en: 'Each day’s plan and lodging',
    vi: 'Kế hoạch và nơi ở từng ngày',
    zh: '每天的安排和住宿',
    ne: 'हरेक दिनको योजना र बास',
  },
  fields: [{ key: PLAN_CONFIRMED_KEY, type: 'toggle', isPrinted: false, isCaseSpecific: true, label: PLAN_TITLE }],
};
