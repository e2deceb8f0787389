import { ENGINEER_PAGE_URL } from '../../check/sources.js';
import { ENGINEER_JOB_TYPE_OPTIONS } from '../../fields/options/jobTypes.js';
import { CONTACT_SECTION, RESIDENCE_SECTION } from '../../fields/sections/applicantSections.js';
import { CAREER_SECTION } from '../../fields/sections/careerSection.js';
import { CHANGE_IDENTITY_SECTION, createChangeRequestSection } from '../../fields/sections/changeSections.js';
import { COMPANY_SECTION, DISPATCH_SECTION, EMPLOYER_SECTION } from '../../fields/sections/employerSections.js';
import { FILING_SECTION } from '../../fields/sections/filingSection.js';
import { createJobSection } from '../../fields/sections/jobSection.js';
import { RELATIVES_SECTION } from '../../fields/sections/relativesSection.js';
import { REPRESENTATIVE_SECTION } from '../../fields/sections/representativeSection.js';
import { createSituationSection } from '../../fields/sections/situationSection.js';
import { CHANGE_TERMS } from '../filingTerms.js';
import { CATEGORY_PROOFS_WITH_SHORTCUT, listWorkChangeDocuments } from './changeDocuments.js';
import { STUDENT_SHORTCUT_FIELD, WORK_CHANGE_QUESTIONS } from './changeQuestions.js';
import { FORM_N_RULES } from './formNRules.js';
import { APRIL_START_RULE, WORK_START_RULE } from './workStartRules.js';

const REASON_OPTIONS = [
  {
    value: 'jobOffer',
    label: {
      ja: '採用が決まり、専門的な業務に従事するため',
      en: 'To take up a specialist job that I was offered',
      vi: 'Để làm công việc chuyên môn đã được tuyển dụng',
      zh: '已获录用，将从事专业工作',
      ne: 'नियुक्ति पाएको विशेषज्ञ काम गर्न',
    },
  },
  {
    value: 'afterGraduation',
    label: {
      ja: '卒業後、内定先の企業で就労するため',
      en: 'To join my future employer after graduating',
      vi: 'Để làm việc tại công ty đã nhận tôi sau khi tốt nghiệp',
      zh: '毕业后到录用我的公司工作',
      ne: 'पढाइ सकेपछि छनोट भएको कम्पनीमा काम गर्न',
    },
  },
];

/** @type {import('../types.js').Procedure} */
export const CHANGE_ENGINEER = {
  ...CHANGE_TERMS,
  code: 'change-engineer',
  title: {
    ja: '技術・人文知識・国際業務への変更',
    en: 'Change to engineer',
    vi: 'Đổi sang tư cách Kỹ sư',
    zh: '变更为技术・人文知识・国际业务',
    ne: 'इन्जिनियर भिसामा परिवर्तन',
  },
  officialName: '技術・人文知識・国際業務',
  summary: {
    ja: '就職が決まった留学生など',
    en: 'For students and others starting a specialist job',
    vi: 'Dành cho du học sinh và người bắt đầu công việc chuyên môn',
    zh: '适用于已找到专业工作的留学生等',
    ne: 'विशेषज्ञ काम सुरु गर्ने विद्यार्थी र अरूका लागि',
  },
  sourceUrl: ENGINEER_PAGE_URL,
  sourceCheckedAt: '2026-10-18',
  onlineApplication: { workbook: 'change', sheetLetter: 'N' },
  notes: [
    {
      ja: '4月入社の留学生は、12月1日から1月31日までの申請が求められています。許可の前に働き始めることはできません。',
      en: 'Students starting work in April are asked to file between 1 December and 31 January. You cannot start before the change is granted.',
      vi: 'Du học sinh đi làm từ tháng 4 được đề nghị nộp từ 1/12 đến 31/1. Không được bắt đầu làm trước khi có phép.',
      zh: '4月入职的留学生应在12月1日至1月31日之间申请。获准前不能开始工作。',
      ne: 'अप्रिलमा काम थाल्ने विद्यार्थीलाई डिसेम्बर 1 देखि जनवरी 31 भित्र आवेदन दिन भनिएको छ। अनुमतिअघि काम थाल्न पाइँदैन।',
    },
    {
      ja: '日本の大学の卒業生などは、カテゴリー3・4の書類を省けます。派遣の場合は省けません。',
      en: 'Some students, such as graduates of Japanese universities, can omit the papers for categories 3 and 4. Dispatched workers cannot.',
      vi: 'Một số du học sinh, như người tốt nghiệp đại học Nhật, được miễn giấy tờ của nhóm 3, 4. Không áp dụng cho phái cử.',
      zh: '部分留学生（如在日本的大学毕业的人）可省略第3、4类的材料，派遣工作除外。',
      ne: 'जापानी विश्वविद्यालयका स्नातक जस्ता केही विद्यार्थीले वर्ग 3 र 4 का कागजात छोड्न सक्छन्। डिस्प्याचमा मिल्दैन।',
    },
    ...CHANGE_TERMS.notes,
  ],
  sections: [
    CHANGE_IDENTITY_SECTION,
    CONTACT_SECTION,
    RESIDENCE_SECTION,
    createChangeRequestSection({
      statuses: ['engineer'],
      periodMonthCounts: [60, 36, 12, 3],
      reasonOptions: REASON_OPTIONS,
    }),
    RELATIVES_SECTION,
    EMPLOYER_SECTION,
    COMPANY_SECTION,
    createJobSection({ mainOptions: ENGINEER_JOB_TYPE_OPTIONS, otherOptions: ENGINEER_JOB_TYPE_OPTIONS }),
    DISPATCH_SECTION,
    CAREER_SECTION,
    REPRESENTATIVE_SECTION,
    createSituationSection([STUDENT_SHORTCUT_FIELD, ...WORK_CHANGE_QUESTIONS]),
    FILING_SECTION,
  ],
  documents: listWorkChangeDocuments(CATEGORY_PROOFS_WITH_SHORTCUT),
  rules: [...FORM_N_RULES, WORK_START_RULE, APRIL_START_RULE],
};
