import { formatDate } from '../../../dates/formatDate.js';
import { ANSWER_SHEET_SIGNATURE } from '../../../documents/templates/applicationForm.js';
import { getPrintedName } from '../../../members/memberNames.js';
import { COMMON_LABELS } from '../../../text/commonLabels.js';
import { interpolateText } from '../../../text/localizedText.js';
import { assessPoints } from './assessPoints.js';
import { POINTS_ITEM_LABELS } from './pointsOptions.js';

const TABLE_NAME = {
  ja: 'ポイント計算表（{dateLabel}）',
  en: 'Points table {dateLabel}',
  vi: 'Bảng tính điểm {dateLabel}',
  zh: '积分计算表（{dateLabel}）',
  ne: 'अङ्क गणना तालिका ({dateLabel})',
};
const EVIDENCE_NAME = {
  ja: 'ポイントの疎明資料（{dateLabel}）',
  en: 'Evidence for your points {dateLabel}',
  vi: 'Giấy tờ chứng minh điểm {dateLabel}',
  zh: '积分证明材料（{dateLabel}）',
  ne: 'अङ्कका प्रमाण ({dateLabel})',
};
const ITEM_EVIDENCE_NAME = {
  ja: '疎明資料：{item}（{dateLabel}）',
  en: 'Evidence: {item} ({dateLabel})',
  vi: 'Chứng minh: {item} ({dateLabel})',
  zh: '证明材料：{item}（{dateLabel}）',
  ne: 'प्रमाण: {item} ({dateLabel})',
};

const SUMMARY_LABELS = {
  title: { ja: 'ポイントの内訳', en: 'Breakdown of points', vi: 'Chi tiết điểm', zh: '积分明细', ne: 'अङ्कको विवरण' },
  applicant: COMMON_LABELS.applicant,
  date: { ja: '基準日', en: 'As of', vi: 'Tính tại ngày', zh: '基准日', ne: 'आधार मिति' },
  total: { ja: '合計', en: 'Total', vi: 'Tổng cộng', zh: '合计', ne: 'जम्मा' },
};

function buildBreakdown(context, assessment) {
  const result = assessPoints(context, assessment);
  return {
    title: SUMMARY_LABELS.title,
    rows: [
      { label: SUMMARY_LABELS.applicant, text: getPrintedName(context.applicant) },
      { label: SUMMARY_LABELS.date, text: formatDate(assessment.getDate(context), 'ja') },
      ...(result?.items ?? []).map(({ code, points }) => ({ label: POINTS_ITEM_LABELS[code], text: `${points}点` })),
      { label: SUMMARY_LABELS.total, text: result ? `${result.total}点` : '' },
    ],
  };
}

/** The passport proves the age. Any other item needs evidence when the total falls short without it. */
function listEvidenceInstances(context, assessment) {
  const { items = [], total } = assessPoints(context, assessment) ?? {};
  return items
    .filter(({ code }) => code !== 'age')
    .map(({ code, points }) => ({
      id: code,
      name: interpolateText(ITEM_EVIDENCE_NAME, { item: POINTS_ITEM_LABELS[code], dateLabel: assessment.dateLabel }),
      isRequired: total - points < assessment.getRequiredPoints(context),
    }));
}

/**
 * @param {import('./assessPoints.js').PointsAssessment} assessment
 * @returns {string} The code of its evidence template.
 */
export function getEvidenceCode({ documentCodePrefix }) {
  return `${documentCodePrefix}-evidence`;
}

/**
 * Builds the printed breakdown of one assessment, and the template with one evidence slot per item that scores.
 *
 * @param {import('./assessPoints.js').PointsAssessment} assessment
 * @returns {import('../../../documents/types.js').DocumentTemplate[]}
 */
export function createPointsDocuments(assessment) {
  const { key, documentCodePrefix, dateLabel, isVisible, conditionText } = assessment;
  const sharedProperties = { owner: 'applicant', isVisible, conditionText };
  return [
    {
      ...sharedProperties,
      code: `${documentCodePrefix}-table`,
      kind: 'answerSheet',
      preparedBy: 'app',
      sampleImage: 'application-form',
      name: interpolateText(TABLE_NAME, { dateLabel }),
      hint: {
        ja: 'Sorottaが点数の内訳を作ります。入管庁のポイント計算表に書き写してください。',
        en: 'Sorotta lists your points. Copy them onto the agency’s points table.',
        vi: 'Sorotta liệt kê điểm của bạn. Hãy chép sang bảng tính điểm của Cục.',
        zh: 'Sorotta 会列出积分明细，请抄写到入管厅的积分计算表上。',
        ne: 'Sorotta ले अङ्कको सूची बनाउँछ। अध्यागमनको अङ्क तालिकामा सार्नुहोस्।',
      },
      officialFormUrl: 'https://www.moj.go.jp/isa/content/930001673.xls',
      sectionKeys: [key],
      signatures: [ANSWER_SHEET_SIGNATURE],
      getSummary: (resolvedCase) => buildBreakdown(resolvedCase, assessment),
    },
    {
      ...sharedProperties,
      code: getEvidenceCode(assessment),
      kind: 'attachment',
      preparedBy: 'applicant',
      sampleImage: 'employment-certificate',
      translationType: 'other',
      name: interpolateText(EVIDENCE_NAME, { dateLabel }),
      hint: {
        ja: '学位記、在職証明書、年収の証明書、合格証などです。基準の点数に届く分だけで足ります。',
        en: 'Such as a diploma, work certificate, statement of yearly pay or test result. You need only enough to reach the threshold.',
        vi: 'Ví dụ bằng cấp, giấy xác nhận công tác, xác nhận thu nhập năm, chứng chỉ. Chỉ cần đủ để đạt mức chuẩn.',
        zh: '如学位证、在职证明、年收入证明、合格证等。只需提供达到标准分数的部分。',
        ne: 'जस्तै उपाधि, कामको प्रमाणपत्र, वार्षिक तलबको पत्र वा परीक्षाको नतिजा। मापदण्ड पुग्ने जति भए पुग्छ।',
      },
      getInstances: (context) => listEvidenceInstances(context, assessment),
    },
  ];
}
