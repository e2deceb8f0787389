import { formatDate } from '../../../dates/formatDate.js';
import { createLocalizedText, formatText, interpolateText } from '../../../text/localizedText.js';
import { assessPoints } from './assessPoints.js';
import { isGraduateDegree, listBonusCodes } from './calculatePoints.js';
import {
  DEGREE_OPTIONS,
  JAPANESE_LEVEL_OPTIONS,
  POINTS_CATEGORY_OPTIONS,
  POINTS_ITEM_LABELS,
  POSITION_OPTIONS,
  QUALIFICATION_COUNT_OPTIONS,
  RESEARCH_OPTIONS,
} from './pointsOptions.js';

const TITLE = {
  ja: 'ポイント（{dateLabel}）',
  en: 'Points {dateLabel}',
  vi: 'Điểm {dateLabel}',
  zh: '积分（{dateLabel}）',
  ne: 'अङ्क ({dateLabel})',
};
const TOTAL_TEXT = {
  ja: '{date}時点で合計{total}点です（基準は{requiredPoints}点）。',
  en: '{total} points on {date}. The threshold is {requiredPoints}.',
  vi: '{total} điểm vào ngày {date}. Mức chuẩn là {requiredPoints}.',
  zh: '截至{date}共{total}分（标准为{requiredPoints}分）。',
  ne: '{date} मा जम्मा {total} अङ्क। मापदण्ड {requiredPoints} हो।',
};

function describeTotal(context, assessment) {
  const result = assessPoints(context, assessment);
  if (!result) return null;
  const parameters = { total: result.total, requiredPoints: assessment.getRequiredPoints(context) };
  return createLocalizedText((language) =>
    [
      formatText(TOTAL_TEXT, language, { ...parameters, date: formatDate(assessment.getDate(context), language) }),
      ...result.items.map(({ code, points }) => `+${points} ${POINTS_ITEM_LABELS[code][language]}`),
    ].join('\n'),
  );
}

/** Lists the questions, with keys that still lack the assessment's prefix. */
function listQuestions({ key, getCategory: getFixedCategory }) {
  const getCategory = getFixedCategory ?? (({ values }) => values[`${key}Category`]);
  const categoryQuestion = {
    key: 'Category',
    type: 'choice',
    options: POINTS_CATEGORY_OPTIONS,
    label: { ja: '活動の区分', en: 'Kind of work', vi: 'Loại hoạt động', zh: '活动类别', ne: 'कामको प्रकार' },
  };
  return [
    ...(getFixedCategory ? [] : [categoryQuestion]),
    { key: 'Degree', type: 'choice', options: DEGREE_OPTIONS, label: POINTS_ITEM_LABELS.degree },
    {
      key: 'HasMultipleDegrees',
      type: 'toggle',
      label: POINTS_ITEM_LABELS.multipleDegrees,
      isVisible: ({ values }) => isGraduateDegree(values[`${key}Degree`]),
    },
    {
      key: 'HasJapaneseDegree',
      type: 'toggle',
      label: POINTS_ITEM_LABELS.japaneseDegree,
      isVisible: ({ values }) => values[`${key}Degree`] !== 'none',
    },
    {
      key: 'ExperienceYears',
      type: 'integer',
      maxValue: 70,
      isCaseSpecific: true,
      label: {
        ja: '実務経験年数',
        en: 'Full years of experience',
        vi: 'Số năm kinh nghiệm (tròn năm)',
        zh: '实务经验年数',
        ne: 'अनुभवका पूरा वर्ष',
      },
      hint: {
        ja: 'この仕事に関係し、在職証明書などで示せる期間です。',
        en: 'Count only related work that you can show with a certificate.',
        vi: 'Chỉ tính công việc liên quan và có giấy xác nhận.',
        zh: '只计算与本工作相关且能提供证明的期间。',
        ne: 'प्रमाणपत्रले देखाउन सकिने सम्बन्धित काम मात्र गन्नुहोस्।',
      },
    },
    {
      key: 'Income',
      type: 'yen',
      example: '6,000,000',
      isCaseSpecific: true,
      label: POINTS_ITEM_LABELS.income,
      hint: {
        ja: '勤務先が書面で証明できる、税引き前の年額です。',
        en: 'Before tax. Use the figure that your employer will certify in writing.',
        vi: 'Trước thuế. Dùng số tiền mà công ty có thể xác nhận bằng văn bản.',
        zh: '税前金额，以工作单位能书面证明的为准。',
        ne: 'कर कट्नुअघिको। रोजगारदाताले लिखित प्रमाणित गर्ने रकम लेख्नुहोस्।',
      },
    },
    {
      key: 'Research',
      type: 'multiChoice',
      options: RESEARCH_OPTIONS,
      isRequired: false,
      label: POINTS_ITEM_LABELS.research,
      isVisible: (context) => getCategory(context) !== 'management',
    },
    {
      key: 'QualificationCount',
      type: 'choice',
      options: QUALIFICATION_COUNT_OPTIONS,
      label: POINTS_ITEM_LABELS.qualifications,
      hint: {
        ja: '仕事に関係するものだけを数えます。',
        en: 'Count only those related to your work.',
        vi: 'Chỉ tính những chứng chỉ liên quan đến công việc.',
        zh: '只计算与工作相关的。',
        ne: 'कामसँग सम्बन्धित मात्र गन्नुहोस्।',
      },
      isVisible: (context) => getCategory(context) === 'specialist',
    },
    {
      key: 'Position',
      type: 'choice',
      options: POSITION_OPTIONS,
      label: POINTS_ITEM_LABELS.position,
      isVisible: (context) => getCategory(context) === 'management',
    },
    { key: 'JapaneseLevel', type: 'choice', options: JAPANESE_LEVEL_OPTIONS, label: POINTS_ITEM_LABELS.japaneseLevel },
    {
      key: 'Bonuses',
      type: 'multiChoice',
      isRequired: false,
      label: { ja: '特別加算', en: 'Bonus items', vi: 'Điểm cộng đặc biệt', zh: '特别加分', ne: 'थप अङ्कका आधार' },
      hint: {
        ja: '大学や資格は入管庁の一覧で、会社の項目は人事担当者に確認してください。',
        en: 'Check the agency’s lists for universities and qualifications. Ask HR about your employer.',
        vi: 'Xem danh sách trường và chứng chỉ của Cục. Các mục về công ty thì hỏi phòng nhân sự.',
        zh: '大学和资格请查入管厅的名单，公司相关项目请问人事。',
        ne: 'विश्वविद्यालय र योग्यताका लागि अध्यागमनको सूची हेर्नुहोस्। कम्पनीबारे HR लाई सोध्नुहोस्।',
      },
      getOptions: (context) =>
        listBonusCodes(getCategory(context)).map((code) => ({ value: code, label: POINTS_ITEM_LABELS[code] })),
    },
  ];
}

/**
 * Builds the questions of one assessment. The section's note is the running total.
 *
 * @param {import('./assessPoints.js').PointsAssessment} assessment
 * @returns {import('../../../fields/types.js').Section}
 */
export function createPointsSection(assessment) {
  const { key, dateLabel, isVisible, getSuggestions } = assessment;
  return {
    key,
    icon: 'calculator',
    isVisible,
    title: interpolateText(TITLE, { dateLabel }),
    summary: {
      ja: '学歴・職歴・年収など',
      en: 'Degree, experience, pay',
      vi: 'Học vị, kinh nghiệm, thu nhập',
      zh: '学历、经历、年收入',
      ne: 'उपाधि, अनुभव, तलब',
    },
    getNote: (context) => describeTotal(context, assessment),
    fields: listQuestions(assessment).map((question) => ({
      ...question,
      key: key + question.key,
      getSuggestedValue: (context) => getSuggestions(context)[question.key],
    })),
  };
}
