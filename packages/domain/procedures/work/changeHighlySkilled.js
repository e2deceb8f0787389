import { CATEGORY_PROOF } from '../../documents/templates/employerDocuments.js';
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
import { listWorkChangeDocuments } from './changeDocuments.js';
import { WORK_CHANGE_QUESTIONS } from './changeQuestions.js';
import { FORM_N_RULES } from './formNRules.js';
import { HIGHLY_SKILLED_JOB_TYPE_OPTIONS, OWN_BUSINESS_JOB_TYPE_OPTION } from './jobTypeOptions.js';
import { CURRENT_ASSESSMENT } from './points/assessments.js';
import { createPointsDocuments } from './points/pointsDocuments.js';
import { POINTS_CATEGORY_BY_STATUS } from './points/pointsOptions.js';
import { createPointsRule } from './points/pointsRule.js';
import { createPointsSection } from './points/pointsSection.js';
import { WORK_START_RULE } from './workStartRules.js';

const ASSESSMENT = {
  ...CURRENT_ASSESSMENT,
  getCategory: ({ values }) => POINTS_CATEGORY_BY_STATUS[values.desiredStatus],
};

const POINTS_SECTION = createPointsSection(ASSESSMENT);

const REQUEST_SECTION = createChangeRequestSection({
  statuses: ['highlySkilled1a', 'highlySkilled1b'],
  getSuggestedStatus: ({ applicant }) =>
    ({ engineer: 'highlySkilled1b', researcher: 'highlySkilled1a' })[applicant.status],
  periodMonthCounts: [60],
  reasonOptions: [
    {
      value: 'highlySkilledWork',
      label: {
        ja: '高度専門職として就労するため',
        en: 'To work as a highly skilled professional',
        vi: 'Để làm việc với tư cách chuyên gia trình độ cao',
        zh: '作为高度专业人才工作',
        ne: 'उच्च दक्ष पेसाकर्मीका रूपमा काम गर्न',
      },
    },
  ],
});

/** @type {import('../types.js').Procedure} */
export const CHANGE_HIGHLY_SKILLED = {
  ...CHANGE_TERMS,
  code: 'change-highly-skilled',
  title: {
    ja: '高度専門職への変更',
    en: 'Change to highly skilled professional',
    vi: 'Đổi sang Chuyên gia trình độ cao',
    zh: '变更为高度专门职',
    ne: 'उच्च दक्ष पेसाकर्मीमा परिवर्तन',
  },
  officialName: '高度専門職1号',
  summary: {
    ja: 'ポイントが70点以上の技術者・専門職・研究者',
    en: 'For engineers, specialists and researchers with 70 points or more',
    vi: 'Dành cho kỹ sư, chuyên viên, nhà nghiên cứu có từ 70 điểm',
    zh: '适用于积分达70分的技术、专业和研究人员',
    ne: '70 वा बढी अङ्क भएका इन्जिनियर, विशेषज्ञ र अनुसन्धाताका लागि',
  },
  sourceUrl: 'https://www.moj.go.jp/isa/applications/status/designatedactivities02_00004.html',
  sourceCheckedAt: '2026-10-18',
  onlineApplication: { workbook: 'change', sheetLetter: 'N' },
  filingSteps: [
    {
      ja: 'ポイントの内訳を、入管庁のポイント計算表に書き写します。',
      en: 'Copy your points breakdown onto the agency’s points table.',
      vi: 'Chép chi tiết điểm sang bảng tính điểm của Cục.',
      zh: '把积分明细抄写到入管厅的积分计算表上。',
      ne: 'अङ्कको विवरण अध्यागमनको अङ्क तालिकामा सार्नुहोस्।',
    },
    ...CHANGE_TERMS.filingSteps,
  ],
  notes: [
    {
      ja: '基準は70点で、在留期間は5年です。1号ロは年収300万円以上も必要です。',
      en: 'The threshold is 70 points, and the period is 5 years. Type (b) also needs yearly pay of at least ¥3 million.',
      vi: 'Mức chuẩn là 70 điểm, thời hạn 5 năm. Loại (b) còn cần thu nhập năm từ 3 triệu yên.',
      zh: '标准为70分，在留期间为5年。1号ロ还须年收入300万日元以上。',
      ne: 'मापदण्ड 70 अङ्क र अवधि 5 वर्ष हो। प्रकार (b) लाई वार्षिक कम्तीमा 30 लाख येन तलब पनि चाहिन्छ।',
    },
    {
      ja: '大学教員、企業内転勤、経営者、法律・医療の仕事は申請書が異なり、ここでは作れません。',
      en: 'Professors, transferees, managers and legal or medical professionals use other forms, which are not made here.',
      vi: 'Giáo sư, người chuyển công tác nội bộ, nhà quản lý, ngành luật hoặc y dùng mẫu khác, không tạo được ở đây.',
      zh: '大学教师、企业内调动、经营者及法律、医疗人员使用其他申请书，此处无法生成。',
      ne: 'प्राध्यापक, सरुवा कर्मचारी, व्यवस्थापक र कानुन वा चिकित्साका पेसाकर्मीको फारम फरक हुन्छ, जुन यहाँ बन्दैन।',
    },
    {
      ja: 'ほかの書類は、技術・人文知識・国際業務への変更の一覧によります。公式ページでも確認してください。',
      en: 'The other papers follow the list for a change to engineer. Check them on the official page too.',
      vi: 'Các giấy tờ khác theo danh sách đổi sang Kỹ sư. Hãy kiểm tra thêm trên trang chính thức.',
      zh: '其他材料依照变更为技术・人文知识・国际业务的清单，请同时查看官方页面。',
      ne: 'अन्य कागजात इन्जिनियर भिसामा परिवर्तनको सूचीअनुसार छन्। आधिकारिक पेजमा पनि जाँच्नुहोस्।',
    },
    ...CHANGE_TERMS.notes,
  ],
  sections: [
    CHANGE_IDENTITY_SECTION,
    CONTACT_SECTION,
    RESIDENCE_SECTION,
    REQUEST_SECTION,
    RELATIVES_SECTION,
    EMPLOYER_SECTION,
    COMPANY_SECTION,
    createJobSection({
      mainOptions: HIGHLY_SKILLED_JOB_TYPE_OPTIONS,
      otherOptions: [OWN_BUSINESS_JOB_TYPE_OPTION, ...HIGHLY_SKILLED_JOB_TYPE_OPTIONS],
    }),
    DISPATCH_SECTION,
    CAREER_SECTION,
    // Only a manager scores for a position, and a manager does not file sheet N.
    { ...POINTS_SECTION, fields: POINTS_SECTION.fields.filter(({ key }) => key !== 'pointsPosition') },
    REPRESENTATIVE_SECTION,
    createSituationSection(WORK_CHANGE_QUESTIONS),
    FILING_SECTION,
  ],
  documents: [...listWorkChangeDocuments([CATEGORY_PROOF]), ...createPointsDocuments(ASSESSMENT)],
  rules: [createPointsRule([ASSESSMENT]), ...FORM_N_RULES, WORK_START_RULE],
};
