import { CONSULT_PROFESSIONAL_REMEDY } from '../../../check/ruleFactories.js';
import { assessPoints } from './assessPoints.js';
import { sumPoints } from './calculatePoints.js';
import { getEvidenceCode } from './pointsDocuments.js';

const MESSAGES = {
  points_below_threshold: {
    title: {
      ja: 'ポイントは{total}点で、{requiredPoints}点に届きません',
      en: 'Your points come to {total}, short of {requiredPoints}',
      vi: 'Bạn có {total} điểm, chưa đủ {requiredPoints}',
      zh: '积分为{total}分，未达到{requiredPoints}分',
      ne: 'तपाईंको अङ्क {total} छ, {requiredPoints} पुगेन',
    },
    reason: {
      ja: '公表されている基準は{requiredPoints}点以上です。',
      en: 'The published threshold is {requiredPoints} points.',
      vi: 'Mức chuẩn được công bố là {requiredPoints} điểm.',
      zh: '公布的标准为{requiredPoints}分以上。',
      ne: 'प्रकाशित मापदण्ड {requiredPoints} अङ्क हो।',
    },
    remedy: CONSULT_PROFESSIONAL_REMEDY,
    suggestsProfessional: true,
  },
  points_income_too_low: {
    title: {
      ja: '年収が300万円未満です',
      en: 'Your yearly pay is under ¥3 million',
      vi: 'Thu nhập năm dưới 3 triệu yên',
      zh: '年收入低于300万日元',
      ne: 'वार्षिक तलब 30 लाख येनभन्दा कम छ',
    },
    reason: {
      ja: 'ロとハは、点数にかかわらず年収300万円以上が必要です。',
      en: 'Engineers, specialists and managers need at least that much, whatever their points.',
      vi: 'Kỹ sư, chuyên viên và nhà quản lý cần đạt mức này, bất kể số điểm.',
      zh: '专业技术和经营管理类无论积分多少都须达到该金额。',
      ne: 'इन्जिनियर, विशेषज्ञ र व्यवस्थापकलाई अङ्क जति भए पनि कम्तीमा यति चाहिन्छ।',
    },
    remedy: CONSULT_PROFESSIONAL_REMEDY,
    suggestsProfessional: true,
  },
  points_evidence_insufficient: {
    title: {
      ja: '疎明資料が{requiredPoints}点分に足りません',
      en: 'Your evidence does not cover {requiredPoints} points',
      vi: 'Giấy tờ chứng minh chưa đủ {requiredPoints} điểm',
      zh: '证明材料不足{requiredPoints}分',
      ne: 'प्रमाणले {requiredPoints} अङ्क समेट्दैन',
    },
    reason: {
      ja: '基準の点数に届くだけの項目について、資料が必要です。',
      en: 'Evidence is needed for enough items to reach the threshold.',
      vi: 'Cần giấy tờ cho đủ số mục để đạt mức chuẩn.',
      zh: '需要为足以达到标准分数的项目提供材料。',
      ne: 'मापदण्ड पुग्ने जति आधारका प्रमाण चाहिन्छ।',
    },
    remedy: {
      ja: 'この項目か、ほかの項目の資料を追加してください。',
      en: 'Add evidence for this item or another one.',
      vi: 'Hãy thêm giấy tờ cho mục này hoặc mục khác.',
      zh: '请添加此项或其他项目的材料。',
      ne: 'यो वा अर्को आधारको प्रमाण थप्नुहोस्।',
    },
  },
};

function isAnswered({ sections }, { key }) {
  const resolvedSection = sections.find(({ section }) => section.key === key);
  return Boolean(resolvedSection?.fields.every(({ isRequired, value }) => !isRequired || value !== undefined));
}

/** An empty required slot has its own finding, so only the empty optional ones are deducted. */
function checkEvidence({ documentSlots }, assessment, { items, total }, requiredPoints) {
  const emptySlots = documentSlots.filter(
    ({ template, isRequired, files }) =>
      template.code === getEvidenceCode(assessment) && !isRequired && files.length === 0,
  );
  const unprovenPoints = sumPoints(items.filter(({ code }) => emptySlots.some(({ instance }) => instance.id === code)));
  if (total - unprovenPoints >= requiredPoints) return [];
  return [
    {
      severity: 'error',
      code: 'points_evidence_insufficient',
      docCode: emptySlots[0].docCode,
      parameters: { requiredPoints },
    },
  ];
}

function checkAssessment(resolvedCase, assessment) {
  const result = assessPoints(resolvedCase, assessment);
  if (!result) return [];
  if (result.isIncomeTooLow) {
    return [{ severity: 'warning', code: 'points_income_too_low', fieldKey: `${assessment.key}Income` }];
  }
  const requiredPoints = assessment.getRequiredPoints(resolvedCase);
  if (result.total < requiredPoints) {
    const parameters = { total: result.total, requiredPoints };
    return [{ severity: 'warning', code: 'points_below_threshold', fieldKey: `${assessment.key}Degree`, parameters }];
  }
  return checkEvidence(resolvedCase, assessment, result, requiredPoints);
}

/**
 * Builds the rule that compares each fully answered assessment, and its evidence, with its threshold.
 *
 * @param {import('./assessPoints.js').PointsAssessment[]} assessments
 * @returns {import('../../../check/types.js').Rule}
 */
export function createPointsRule(assessments) {
  const listAnsweredAssessments = (resolvedCase) =>
    assessments.filter((assessment) => isAnswered(resolvedCase, assessment));
  return {
    code: 'points',
    source: 'https://www.moj.go.jp/isa/content/001398882.pdf',
    title: {
      ja: '回答によるポイントは基準以上',
      en: 'By the answers given, the points reach the threshold',
      vi: 'Theo câu trả lời, số điểm đạt mức chuẩn',
      zh: '按回答计算的积分达到标准',
      ne: 'दिइएका उत्तरअनुसार अङ्क मापदण्डमा पुग्छ',
    },
    check: (resolvedCase) =>
      listAnsweredAssessments(resolvedCase).flatMap((assessment) => checkAssessment(resolvedCase, assessment)),
    hasInput: (resolvedCase) => listAnsweredAssessments(resolvedCase).length > 0,
    messages: MESSAGES,
  };
}
