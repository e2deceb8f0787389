import { PART_TIME_RULES } from '../../check/rules/partTimeRules.js';
import { RESIDENCE_APPLICATION_RULES } from '../../check/ruleSets.js';
import { RENEWAL_PAGE_URL } from '../../check/sources.js';
import { createApplicationForm, RENEWAL_FORM_NAME } from '../../documents/templates/applicationForm.js';
import { FACE_PHOTO, PASSPORT, RESIDENCE_CARD } from '../../documents/templates/identityDocuments.js';
import { ADDED_PART_TIME_APPLICATION } from '../../documents/templates/partTimeApplication.js';
import { CONTACT_SECTION, createIdentitySection, RESIDENCE_SECTION } from '../../fields/sections/applicantSections.js';
import { FILING_SECTION } from '../../fields/sections/filingSection.js';
import { overrideFields } from '../../fields/sections/overrideFields.js';
import { PART_TIME_PERMISSION_SECTION, PART_TIME_WORK_SECTION } from '../../fields/sections/partTimeSections.js';
import { RELATIVES_SECTION } from '../../fields/sections/relativesSection.js';
import { REPRESENTATIVE_SECTION } from '../../fields/sections/representativeSection.js';
import { createRequestSection } from '../../fields/sections/requestSection.js';
import {
  ADDRESS_ON_CARD_FIELD,
  ARREARS_FIELD,
  createBasisField,
  createSituationSection,
} from '../../fields/sections/situationSection.js';
import { RENEWAL_TERMS } from '../filingTerms.js';
import { FUNDING_SECTION } from './fundingSection.js';
import { JAPANESE_SECTION } from './japaneseSection.js';
import { CUSTODIAN_SECTION } from './custodianSection.js';
import { PREVIOUS_SCHOOL_SECTION, SCHOOL_SECTION } from './schoolSections.js';
import { STUDENT_DOCUMENTS } from './studentDocuments.js';

const PERIOD_MONTH_COUNTS = [51, 48, 39, 36, 27, 24, 15, 12, 6, 3];

const REASON_OPTIONS = [
  {
    value: 'continueStudies',
    label: {
      ja: '現在の学校で引き続き勉学するため',
      en: 'To keep studying at my present school',
      vi: 'Để tiếp tục học tại trường hiện tại',
      zh: '为继续在现在的学校学习',
      ne: 'अहिलेकै स्कुलमा पढाइ जारी राख्न',
    },
  },
  {
    value: 'nextSchool',
    label: {
      ja: '進学先で勉学するため',
      en: 'To study at the next level',
      vi: 'Để học lên bậc cao hơn',
      zh: '为升学后继续学习',
      ne: 'माथिल्लो तहमा पढ्न',
    },
  },
  {
    value: 'transferredSchool',
    label: {
      ja: '転学先で勉学するため',
      en: 'To study after changing school',
      vi: 'Để học sau khi chuyển trường',
      zh: '为转学后继续学习',
      ne: 'स्कुल फेरेपछि पढ्न',
    },
  },
];

/** The question about a change of school is resolved after the reason, so this reads its stored answer. */
function suggestReason({ input }) {
  return input.answers.hasChangedOrganization === 'yes' ? undefined : 'continueStudies';
}

const REQUEST_SECTION = overrideFields(
  createRequestSection({ group: 'renewal', periodMonthCounts: PERIOD_MONTH_COUNTS, reasonOptions: REASON_OPTIONS }),
  { reason: { getSuggestedValue: suggestReason } },
);

/** @type {import('../types.js').Procedure} */
export const RENEWAL_STUDENT = {
  ...RENEWAL_TERMS,
  code: 'renewal-student',
  title: {
    ja: '留学の更新',
    en: 'Student renewal',
    vi: 'Gia hạn visa du học',
    zh: '留学更新',
    ne: 'विद्यार्थी भिसा नवीकरण',
  },
  officialName: '留学',
  summary: {
    ja: '日本語学校・専門学校・大学などで勉強を続ける方',
    en: 'For students who continue at a language school, college or university',
    vi: 'Dành cho du học sinh học tiếp tại trường tiếng, senmon, đại học',
    zh: '适用于在日语学校、专门学校、大学继续学习的人',
    ne: 'भाषा स्कुल, कलेज वा विश्वविद्यालयमा पढाइ जारी राख्नेका लागि',
  },
  sourceUrl: RENEWAL_PAGE_URL,
  sourceCheckedAt: '2026-11-08',
  applicantStatuses: ['student'],
  onlineApplication: { workbook: 'extension', sheetLetter: 'P' },
  filingSteps: [
    {
      ja: '学校に、申請書の所属機関等作成用と証明書を依頼します。',
      en: 'Ask your school for its sheets of the form and your certificates.',
      vi: 'Nhờ trường cấp phần đơn của trường và các giấy chứng nhận.',
      zh: '请学校出具申请书的学校填写页及各项证明。',
      ne: 'स्कुलसँग फारमका उसका पाना र प्रमाणपत्र माग्नुहोस्।',
    },
    ...RENEWAL_TERMS.filingSteps,
  ],
  notes: [
    {
      ja: 'この書類一覧は大学の案内に基づいています。学校によって異なるため、学校にも確認してください。',
      en: 'This list of papers follows universities’ guides. It varies by school, so check with yours.',
      vi: 'Danh sách giấy tờ này dựa theo hướng dẫn của các đại học. Mỗi trường một khác, hãy hỏi trường bạn.',
      zh: '此材料清单依据大学的指南，各校有所不同，请向学校确认。',
      ne: 'यो सूची विश्वविद्यालयका निर्देशिकामा आधारित छ। स्कुलअनुसार फरक हुने भएकाले आफ्नो स्कुलमा सोध्नुहोस्।',
    },
    ...RENEWAL_TERMS.notes,
  ],
  sections: [
    createIdentitySection(),
    CONTACT_SECTION,
    RESIDENCE_SECTION,
    REQUEST_SECTION,
    RELATIVES_SECTION,
    SCHOOL_SECTION,
    PREVIOUS_SCHOOL_SECTION,
    JAPANESE_SECTION,
    FUNDING_SECTION,
    PART_TIME_WORK_SECTION,
    PART_TIME_PERMISSION_SECTION,
    CUSTODIAN_SECTION,
    REPRESENTATIVE_SECTION,
    createSituationSection([
      ADDRESS_ON_CARD_FIELD,
      ARREARS_FIELD,
      createBasisField({
        ja: '今後も学校に在籍しますか',
        en: 'Will you stay enrolled at a school?',
        vi: 'Bạn có tiếp tục theo học không?',
        zh: '今后是否继续在校学习？',
        ne: 'स्कुलमा पढाइ जारी राख्नुहुन्छ?',
      }),
    ]),
    FILING_SECTION,
  ],
  documents: [
    createApplicationForm({
      name: RENEWAL_FORM_NAME,
      sheetIds: ['extension-applicant-1', 'extension-p-applicant-2', 'extension-p-applicant-3'],
    }),
    ADDED_PART_TIME_APPLICATION,
    FACE_PHOTO,
    PASSPORT,
    RESIDENCE_CARD,
    ...STUDENT_DOCUMENTS,
  ],
  rules: [...RESIDENCE_APPLICATION_RULES, ...PART_TIME_RULES],
};
