import { QUALIFYING_STATUS_DATE_FIELD } from './conditionFields.js';
import { createResidenceCondition, JAPANESE_CONDITION, QUALIFYING_STATUS_CONDITION } from './conditions.js';
import { createPermanentProcedure } from './createPermanentProcedure.js';
import { ASSETS_PROOF } from './permanentDocuments.js';
import { QUALIFYING_WORK_STATUSES } from './permanentTerms.js';

const RESIDENCE_YEARS = 10;
const TAX_YEAR_COUNT = 5;

export const PERMANENT_WORK = createPermanentProcedure({
  code: 'permanent-work',
  title: {
    ja: '永住（就労資格から）',
    en: 'Permanent residence through work',
    vi: 'Vĩnh trú theo diện lao động',
    zh: '永住（工作类资格）',
    ne: 'कामका आधारमा स्थायी बसोबास',
  },
  officialName: '永住許可申請（就労関係）',
  summary: {
    ja: '日本に10年、うち就労資格で5年以上の方',
    en: 'After 10 years in Japan, 5 of them on a work status',
    vi: 'Sau 10 năm ở Nhật, trong đó 5 năm với tư cách lao động',
    zh: '在日10年，其中持工作资格5年以上',
    ne: 'जापानमा 10 वर्ष, जसमा 5 वर्ष कामको योग्यतामा बसेपछि',
  },
  sourceUrl: 'https://www.moj.go.jp/isa/applications/procedures/zairyu_eijyu03.html',
  sourceCheckedAt: '2026-05-17',
  applicantStatuses: QUALIFYING_WORK_STATUSES,
  isReasonLetterRequired: true,
  conditionFields: [QUALIFYING_STATUS_DATE_FIELD],
  conditions: [createResidenceCondition(() => RESIDENCE_YEARS), QUALIFYING_STATUS_CONDITION, JAPANESE_CONDITION],
  paymentPeriodText: {
    ja: '住民税は直近5年、年金と医療保険は直近2年が審査されます。',
    en: 'The bureau looks at the last 5 years of resident tax, and the last 2 years of pension and health insurance.',
    vi: 'Cục xét việc đóng thuế cư trú trong 5 năm gần nhất, nenkin và bảo hiểm y tế trong 2 năm gần nhất.',
    zh: '审查最近5年的住民税及2年的年金和医疗保险。',
    ne: 'अध्यागमनले पछिल्लो 5 वर्षको निवासी कर र 2 वर्षको पेन्सन तथा स्वास्थ्य बीमा हेर्छ।',
  },
  getTaxYearCount: () => TAX_YEAR_COUNT,
  documents: [ASSETS_PROOF],
});
