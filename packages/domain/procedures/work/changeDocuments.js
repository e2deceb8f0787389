// Sources: the agency's checklists https://www.moj.go.jp/isa/content/001367001.pdf and 001437255.pdf.
import { hasValue, matchAll } from '../../cases/conditions.js';
import { DISPATCH_CONTRACT_DOCUMENTS } from '../../documents/templates/dispatchDocuments.js';
import {
  CATEGORY_PROOF,
  COMPANY_BROCHURE,
  COMPANY_REGISTRY,
  EMPLOYER_ATTACHMENT,
  EMPLOYMENT_CONTRACT,
  FINANCIAL_STATEMENTS,
  FOR_CATEGORY_3_OR_4,
  LANGUAGE_PROOF,
  REPRESENTATIVE_DECLARATION,
  RETURNED_EMPLOYER_SHEETS,
  WITHHOLDING_RECORDS,
} from '../../documents/templates/employerDocuments.js';
import { FACE_PHOTO, PASSPORT, RESIDENCE_CARD } from '../../documents/templates/identityDocuments.js';
import { isDispatchedWorker } from '../../fields/sections/employerSections.js';
import { COMMON_LABELS } from '../../text/commonLabels.js';
import { needsSecondChecklist, usesStudentShortcut } from './changeQuestions.js';
import { CHANGE_FORM_N } from './formN.js';

/** @typedef {import('../../documents/types.js').DocumentTemplate} DocumentTemplate */

const ON_SECOND_CHECKLIST = { ...FOR_CATEGORY_3_OR_4, isVisible: needsSecondChecklist };

/** @type {DocumentTemplate} */
export const VOCATIONAL_TITLE_PROOF = {
  code: 'vocational-title-proof',
  kind: 'attachment',
  owner: 'applicant',
  preparedBy: 'school',
  sampleImage: 'diploma',
  isWaivable: true,
  name: {
    ja: '専門士・高度専門士の称号を証明する文書',
    en: 'Proof of your vocational title (専門士)',
    vi: 'Giấy chứng nhận danh hiệu Senmonshi (専門士)',
    zh: '专门士或高度专门士称号证明',
    ne: 'सेन्मोन्सी (専門士) उपाधिको प्रमाण',
  },
  hint: {
    ja: '専門学校の事務室でもらいます。',
    en: 'Ask the office of your vocational college.',
    vi: 'Xin tại văn phòng trường chuyên môn.',
    zh: '向专门学校的办公室索取。',
    ne: 'आफ्नो सेन्मोन कलेजको कार्यालयमा माग्नुहोस्।',
  },
  isVisible: matchAll(hasValue('educationLevel', 'vocational'), hasValue('educationLocation', 'japan')),
  conditionText: {
    ja: '日本の専門学校を卒業した場合',
    en: 'For graduates of a Japanese vocational college',
    vi: 'Nếu tốt nghiệp trường chuyên môn tại Nhật',
    zh: '毕业于日本的专门学校时',
    ne: 'जापानको सेन्मोन कलेजबाट उत्तीर्ण भएमा',
  },
};

/** @type {DocumentTemplate} */
const RESUME = {
  ...ON_SECOND_CHECKLIST,
  code: 'resume',
  kind: 'attachment',
  owner: 'applicant',
  preparedBy: 'applicant',
  sampleImage: 'letter',
  name: COMMON_LABELS.resume,
  hint: {
    ja: '関連する仕事について、勤務先・内容・期間を書きます。',
    en: 'For each related job, give the employer, the work and the dates.',
    vi: 'Ghi nơi làm, nội dung và thời gian của các công việc liên quan.',
    zh: '写明相关工作的单位、内容和期间。',
    ne: 'सम्बन्धित काम कहाँ, के र कति समय गरेको भन्ने उल्लेख हुन्छ।',
  },
};

/** @type {DocumentTemplate} */
const CAREER_PROOF = {
  ...ON_SECOND_CHECKLIST,
  code: 'career-proof',
  kind: 'attachment',
  owner: 'applicant',
  preparedBy: 'school',
  sampleImage: 'diploma',
  translationType: 'other',
  name: {
    ja: '学歴又は職歴等を証明する文書',
    en: 'Proof of education or career',
    vi: 'Giấy chứng minh học vấn hoặc kinh nghiệm',
    zh: '学历或工作经历证明',
    ne: 'शिक्षा वा कार्य अनुभवको प्रमाण',
  },
  hint: {
    ja: '学校や以前の勤務先からもらいます。卒業前は、卒業見込証明書で申請できます。',
    en: 'From your school or a past employer. Before graduation, a certificate of expected graduation is enough to file.',
    vi: 'Xin từ trường hoặc công ty cũ. Nếu chưa tốt nghiệp, có thể nộp giấy dự kiến tốt nghiệp.',
    zh: '向学校或原工作单位索取。毕业前可凭预计毕业证明申请。',
    ne: 'विद्यालय वा पुरानो रोजगारदाताबाट लिनुहोस्। उत्तीर्ण हुनुअघि अपेक्षित उत्तीर्ण प्रमाणपत्रले आवेदन दिन मिल्छ।',
  },
  alternatives: [
    {
      ja: '大学等の卒業証明書',
      en: 'Graduation certificate from a university or equivalent',
      vi: 'Giấy chứng nhận tốt nghiệp đại học hoặc tương đương',
      zh: '大学等的毕业证明',
      ne: 'विश्वविद्यालय वा सो सरहको उत्तीर्ण प्रमाणपत्र',
    },
    {
      ja: '関連する業務の期間を証明する在職証明書',
      en: 'Work certificates showing your years in related work',
      vi: 'Giấy xác nhận thời gian làm công việc liên quan',
      zh: '证明相关工作年限的在职证明',
      ne: 'सम्बन्धित कामको अवधि देखाउने प्रमाणपत्र',
    },
    {
      ja: '所定の情報処理技術の合格証書・資格証書',
      en: 'Certificate of a listed IT exam or qualification',
      vi: 'Chứng chỉ IT thuộc danh sách được công nhận',
      zh: '指定IT考试的合格证或资格证',
      ne: 'सूचीकृत IT परीक्षा वा योग्यताको प्रमाणपत्र',
    },
    {
      ja: '外国の文化に基づく業務は、3年以上の実務経験の証明',
      en: 'For work rooted in a foreign culture, proof of at least 3 years’ experience',
      vi: 'Với công việc dựa trên văn hóa nước ngoài: chứng minh từ 3 năm kinh nghiệm',
      zh: '基于外国文化的工作：3年以上实务经验证明',
      ne: 'विदेशी संस्कृतिमा आधारित कामका लागि कम्तीमा 3 वर्षको अनुभवको प्रमाण',
    },
  ],
};

/** @type {DocumentTemplate} */
const OMISSION_STATEMENT = {
  ...EMPLOYER_ATTACHMENT,
  code: 'omission-statement',
  sampleImage: 'signed-declaration',
  name: {
    ja: '提出書類省略に関する説明書',
    en: 'Statement for omitting papers',
    vi: 'Bản giải trình về việc giảm giấy tờ',
    zh: '关于省略提交材料的说明书',
    ne: 'कागजात छुटसम्बन्धी पत्र',
  },
  hint: REPRESENTATIVE_DECLARATION.hint,
  isVisible: usesStudentShortcut,
  conditionText: {
    ja: '留学生の書類省略を使う場合',
    en: 'If you use the shortcut for students',
    vi: 'Nếu dùng diện giảm giấy tờ cho du học sinh',
    zh: '使用留学生材料简化时',
    ne: 'विद्यार्थीको कागजात छुट प्रयोग गरेमा',
  },
};

/** With the student shortcut, the statement takes the place of the category proof. */
export const CATEGORY_PROOFS_WITH_SHORTCUT = [
  { ...CATEGORY_PROOF, isVisible: (context) => CATEGORY_PROOF.isVisible(context) && !usesStudentShortcut(context) },
  OMISSION_STATEMENT,
];

/**
 * Lists the documents of a change to the engineer status, in checklist order within each owner.
 *
 * @param {DocumentTemplate[]} categoryProofs
 * @returns {DocumentTemplate[]}
 */
export function listWorkChangeDocuments(categoryProofs) {
  return [
    CHANGE_FORM_N,
    FACE_PHOTO,
    PASSPORT,
    RESIDENCE_CARD,
    VOCATIONAL_TITLE_PROOF,
    RESUME,
    CAREER_PROOF,
    LANGUAGE_PROOF,
    RETURNED_EMPLOYER_SHEETS,
    ...categoryProofs,
    ...DISPATCH_CONTRACT_DOCUMENTS,
    {
      ...EMPLOYMENT_CONTRACT,
      isVisible: (context) => isDispatchedWorker(context) || needsSecondChecklist(context),
      conditionText: {
        ja: '派遣の場合、または勤務先がカテゴリー3・4の場合',
        en: 'If dispatched, or if the employer is in category 3 or 4',
        vi: 'Nếu làm phái cử, hoặc công ty thuộc nhóm 3, 4',
        zh: '派遣工作，或工作单位属于第3、4类时',
        ne: 'डिस्प्याच भएमा, वा रोजगारदाता वर्ग 3 वा 4 मा भएमा',
      },
    },
    { ...COMPANY_REGISTRY, ...ON_SECOND_CHECKLIST },
    { ...COMPANY_BROCHURE, ...ON_SECOND_CHECKLIST },
    { ...FINANCIAL_STATEMENTS, ...ON_SECOND_CHECKLIST },
    { ...REPRESENTATIVE_DECLARATION, isVisible: matchAll(REPRESENTATIVE_DECLARATION.isVisible, needsSecondChecklist) },
    {
      ...WITHHOLDING_RECORDS,
      isVisible: matchAll(needsSecondChecklist, hasValue('employerCategory', '4')),
      conditionText: {
        ja: '勤務先がカテゴリー4の場合',
        en: 'If the employer is in category 4',
        vi: 'Nếu công ty thuộc nhóm 4',
        zh: '工作单位属于第4类时',
        ne: 'रोजगारदाता वर्ग 4 मा भएमा',
      },
    },
  ];
}
