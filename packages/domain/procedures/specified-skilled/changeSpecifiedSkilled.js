import { CHANGE_FORM_NAME, createApplicationForm } from '../../documents/templates/applicationForm.js';
import { FACE_PHOTO, PASSPORT, RESIDENCE_CARD } from '../../documents/templates/identityDocuments.js';
import { CONTACT_SECTION, RESIDENCE_SECTION } from '../../fields/sections/applicantSections.js';
import { CHANGE_IDENTITY_SECTION, createChangeRequestSection } from '../../fields/sections/changeSections.js';
import { FILING_SECTION } from '../../fields/sections/filingSection.js';
import { RELATIVES_SECTION } from '../../fields/sections/relativesSection.js';
import { CHECK_QUESTION, createSituationSection } from '../../fields/sections/situationSection.js';
import { CHANGE_TERMS } from '../filingTerms.js';
import { ELIGIBILITY_DOCUMENTS, HEALTH_CHECK } from './eligibilityDocuments.js';
import { hasGrade, SPECIFIED_SKILLED_STATUSES } from './grades.js';
import { OBLIGATION_DOCUMENTS } from './obligationDocuments.js';
import { CHANGE_ORGANIZATION_DOCUMENTS } from './organizationDocuments.js';
import { SPECIFIED_SKILLED_RULES } from './rules.js';
import { addGrade1Periods, PERIOD_MONTH_COUNTS, SHEET_V_SECTIONS, SITUATION_QUESTIONS } from './sharedSections.js';
import { extendTerms } from './sharedTerms.js';

const REQUEST_SECTION = createChangeRequestSection({
  statuses: SPECIFIED_SKILLED_STATUSES,
  periodMonthCounts: PERIOD_MONTH_COUNTS,
  reasonOptions: [
    {
      value: 'specifiedSkilledWork',
      label: {
        ja: '特定技能外国人として就労するため',
        en: 'To work as a specified skilled worker',
        vi: 'Để làm việc theo diện kỹ năng đặc định',
        zh: '作为特定技能外国人工作',
        ne: 'निर्दिष्ट सीपयुक्त कामदारका रूपमा काम गर्न',
      },
    },
    {
      value: 'newEmployer',
      label: {
        ja: '新たな特定技能所属機関で就労するため',
        en: 'To work for a new employer',
        vi: 'Để làm việc cho công ty mới',
        zh: '到新的单位工作',
        ne: 'नयाँ रोजगारदाताकहाँ काम गर्न',
      },
    },
  ],
});

const EMPLOYER_QUESTIONS = [
  {
    ...CHECK_QUESTION,
    key: 'isEmployerExempt',
    type: 'toggle',
    label: {
      ja: '勤務先は書類の省略の対象である',
      en: 'My employer may omit some papers',
      vi: 'Công ty của tôi được miễn một số giấy tờ',
      zh: '工作单位可省略部分材料',
      ne: 'मेरो रोजगारदातालाई केही कागजात छुट छ',
    },
    hint: {
      ja: '同じ年度に特定技能外国人を受け入れ済みか、一定の実績がある会社です。勤務先に確認してください。',
      en: 'It already took on a specified skilled worker this fiscal year, or has a proven record. Ask them.',
      vi: 'Công ty đã nhận lao động kỹ năng đặc định trong năm tài chính này hoặc có thành tích nhất định. Hãy hỏi công ty.',
      zh: '指本年度已接收过特定技能外国人或有一定实绩的公司，请向其确认。',
      ne: 'यही आर्थिक वर्षमा निर्दिष्ट सीपयुक्त कामदार राखिसकेको वा राम्रो अभिलेख भएको कम्पनी। उनीहरूलाई सोध्नुहोस्।',
    },
  },
  {
    ...CHECK_QUESTION,
    key: 'isSupportOutsourced',
    isVisible: hasGrade(1),
    label: {
      ja: '支援の全部を登録支援機関が行いますか',
      en: 'Does a registered support organisation give all your support?',
      vi: 'Toàn bộ việc hỗ trợ do tổ chức hỗ trợ đã đăng ký thực hiện phải không?',
      zh: '全部支援是否由登记支援机构提供？',
      ne: 'सबै सहयोग दर्ता भएको सहयोग संस्थाले दिन्छ?',
    },
  },
];

/** @type {import('../types.js').Procedure} */
export const CHANGE_SPECIFIED_SKILLED = {
  ...extendTerms(CHANGE_TERMS),
  code: 'change-specified-skilled',
  title: {
    ja: '特定技能への変更',
    en: 'Change to specified skilled worker',
    vi: 'Đổi sang Kỹ năng đặc định',
    zh: '变更为特定技能',
    ne: 'निर्दिष्ट सीप (SSW) मा परिवर्तन',
  },
  officialName: '特定技能',
  summary: {
    ja: '試験に合格した方、技能実習2号を修了した方',
    en: 'For those who passed the tests or completed intern training (ii)',
    vi: 'Dành cho người đã đỗ kỳ thi hoặc hoàn thành thực tập số 2',
    zh: '适用于考试合格或完成技能实习2号的人',
    ne: 'परीक्षा पास गरेका वा प्राविधिक प्रशिक्षण 2 सकेकाहरूका लागि',
  },
  sourceUrl: 'https://www.moj.go.jp/isa/content/001472570.xlsx',
  sourceCheckedAt: '2026-10',
  onlineApplication: { workbook: 'change', sheetLetter: 'V' },
  sections: [
    CHANGE_IDENTITY_SECTION,
    CONTACT_SECTION,
    RESIDENCE_SECTION,
    addGrade1Periods(REQUEST_SECTION),
    RELATIVES_SECTION,
    ...SHEET_V_SECTIONS,
    createSituationSection([...SITUATION_QUESTIONS, ...EMPLOYER_QUESTIONS]),
    FILING_SECTION,
  ],
  documents: [
    createApplicationForm({
      name: CHANGE_FORM_NAME,
      sheetIds: ['change-applicant-1', 'change-v-applicant-2', 'change-v-applicant-3'],
    }),
    FACE_PHOTO,
    PASSPORT,
    RESIDENCE_CARD,
    HEALTH_CHECK,
    ...OBLIGATION_DOCUMENTS,
    ...ELIGIBILITY_DOCUMENTS,
    ...CHANGE_ORGANIZATION_DOCUMENTS,
  ],
  rules: SPECIFIED_SKILLED_RULES,
};
