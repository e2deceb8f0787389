import { STATUS_OPTIONS } from '../../fields/options/statuses.js';
import { MARRIAGE_DATE_FIELD } from '../../fields/sections/registrationFields.js';
import { isJapanese } from '../../members/memberTraits.js';
import { MARRIAGE_RULES } from '../spouse/rules.js';
import { HOME_MARRIAGE_CERTIFICATE, SPOUSE_FAMILY_REGISTER } from '../spouse/spouseDocuments.js';
import { createResidenceCondition, isGuidelineRevised, JAPANESE_CONDITION, MARRIAGE_CONDITION } from './conditions.js';
import { createPermanentProcedure } from './createPermanentProcedure.js';

const TAX_YEAR_COUNT = 3;
const EXCLUDED_STATUSES = ['permanentResident', 'specialPermanentResident', 'temporaryVisitor'];

export const PERMANENT_SPOUSE = createPermanentProcedure({
  code: 'permanent-spouse',
  title: {
    ja: '永住（配偶者として）',
    en: 'Permanent residence as a spouse',
    vi: 'Vĩnh trú theo diện vợ/chồng',
    zh: '永住（配偶）',
    ne: 'जीवनसाथीका आधारमा स्थायी बसोबास',
  },
  officialName: '永住許可申請（日本人・永住者の配偶者）',
  summary: {
    ja: '日本人・永住者と結婚している方',
    en: 'For the spouse of a Japanese national or permanent resident',
    vi: 'Dành cho vợ/chồng của người Nhật hoặc người vĩnh trú',
    zh: '日本人或永住者的配偶',
    ne: 'जापानी नागरिक वा स्थायी बासिन्दाको जीवनसाथीका लागि',
  },
  sourceUrl: 'https://www.moj.go.jp/isa/applications/procedures/zairyu_eijyu01.html',
  sourceCheckedAt: '2026-11-23',
  applicantStatuses: STATUS_OPTIONS.map(({ value }) => value).filter((status) => !EXCLUDED_STATUSES.includes(status)),
  hasSponsor: true,
  conditionFields: [MARRIAGE_DATE_FIELD],
  conditions: [
    MARRIAGE_CONDITION,
    createResidenceCondition((_, filingDate) => (isGuidelineRevised(filingDate) ? 3 : 1)),
    JAPANESE_CONDITION,
  ],
  paymentPeriodText: {
    ja: '夫婦とも、住民税は直近3年、年金と医療保険は直近2年が審査されます。',
    en: 'For both of you, the bureau looks at the last 3 years of resident tax, and the last 2 years of pension and health insurance.',
    vi: 'Với cả hai vợ chồng, Cục xét việc đóng thuế cư trú trong 3 năm gần nhất, nenkin và bảo hiểm y tế trong 2 năm gần nhất.',
    zh: '审查夫妻双方最近3年的住民税及2年的年金和医疗保险。',
    ne: 'दुवै जनाको पछिल्लो 3 वर्षको निवासी कर र 2 वर्षको पेन्सन तथा स्वास्थ्य बीमा हेरिन्छ।',
  },
  getTaxYearCount: () => TAX_YEAR_COUNT,
  documents: [
    HOME_MARRIAGE_CERTIFICATE,
    {
      ...SPOUSE_FAMILY_REGISTER,
      isVisible: ({ applicant, sponsor }) => (sponsor ? isJapanese(sponsor) : applicant.status === 'spouseOfJapanese'),
    },
  ],
  rules: MARRIAGE_RULES,
});
