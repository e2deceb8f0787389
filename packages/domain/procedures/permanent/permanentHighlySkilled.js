import { createPastAssessment, CURRENT_ASSESSMENT } from '../work/points/assessments.js';
import { PASSING_POINTS } from '../work/points/calculatePoints.js';
import { createPointsDocuments } from '../work/points/pointsDocuments.js';
import { createPointsRule } from '../work/points/pointsRule.js';
import { createPointsSection } from '../work/points/pointsSection.js';
import { POINTS_ROUTE_FIELD } from './conditionFields.js';
import { createResidenceCondition, POINTS_CONDITION } from './conditions.js';
import { createPermanentProcedure } from './createPermanentProcedure.js';
import { ASSETS_PROOF } from './permanentDocuments.js';
import { QUALIFYING_WORK_STATUSES } from './permanentTerms.js';

const YEARS_BY_POINTS = { 70: 3, 80: 1 };

const getRequiredYearCount = ({ values }) => YEARS_BY_POINTS[values.pointsRoute];

/** Until `pointsRoute` is answered, only the year that both routes need is examined. */
const getExaminedYearCount = (context) => getRequiredYearCount(context) ?? YEARS_BY_POINTS[80];

const ASSESSMENTS = [CURRENT_ASSESSMENT, createPastAssessment(getExaminedYearCount)].map((assessment) => ({
  ...assessment,
  getRequiredPoints: ({ values }) => Number(values.pointsRoute ?? PASSING_POINTS),
}));

export const PERMANENT_HIGHLY_SKILLED = createPermanentProcedure({
  code: 'permanent-highly-skilled',
  title: {
    ja: '永住（高度人材として）',
    en: 'Permanent residence by points',
    vi: 'Vĩnh trú theo điểm chuyên gia trình độ cao',
    zh: '永住（高度人才）',
    ne: 'अङ्कका आधारमा स्थायी बसोबास',
  },
  officialName: '永住許可申請（高度人材外国人）',
  summary: {
    ja: '70点以上で3年、または80点以上で1年の方',
    en: 'For the highly skilled: 70 points for 3 years, or 80 for 1 year',
    vi: '70 điểm trong 3 năm, hoặc 80 điểm trong 1 năm',
    zh: '70分满3年，或80分满1年',
    ne: 'उच्च दक्षका लागि: 3 वर्ष 70 अङ्क, वा 1 वर्ष 80 अङ्क',
  },
  sourceUrl: 'https://www.moj.go.jp/isa/applications/procedures/16-4.html',
  sourceCheckedAt: '2026-10-05',
  applicantStatuses: QUALIFYING_WORK_STATUSES,
  isReasonLetterRequired: true,
  conditionFields: [POINTS_ROUTE_FIELD],
  conditions: [createResidenceCondition(getRequiredYearCount), POINTS_CONDITION],
  paymentPeriodText: {
    ja: '通常、70点では直近3年の住民税と直近2年の年金・医療保険、80点ではいずれも直近1年が審査されます。',
    en: 'With 70 points, the bureau usually looks at the last 3 years of resident tax and the last 2 of pension and health insurance. With 80, it is usually 1 year of each.',
    vi: 'Với 70 điểm, Cục thường xét việc đóng thuế cư trú trong 3 năm gần nhất, nenkin và bảo hiểm y tế trong 2 năm gần nhất. Với 80 điểm, thường là 1 năm cho mỗi loại.',
    zh: '70分通常审查最近3年的住民税及2年的年金和医疗保险；80分通常各审查1年。',
    ne: '70 अङ्कमा प्रायः पछिल्लो 3 वर्षको निवासी कर र 2 वर्षको पेन्सन तथा स्वास्थ्य बीमा हेरिन्छ। 80 अङ्कमा प्रायः सबैको 1 वर्ष हेरिन्छ।',
  },
  getTaxYearCount: getExaminedYearCount,
  sections: ASSESSMENTS.map(createPointsSection),
  documents: [
    ...ASSESSMENTS.flatMap(createPointsDocuments).map((template) => ({ ...template, isUnconfirmed: true })),
    ASSETS_PROOF,
  ],
  rules: [createPointsRule(ASSESSMENTS)],
});
