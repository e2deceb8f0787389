import { hasValue } from '../cases/conditions.js';
import { WORK_HISTORY_GROUP } from '../fields/sections/careerSection.js';
import { MEMBER_FIELDS } from '../members/memberFields.js';
import { COMMON_LABELS } from '../text/commonLabels.js';

const RESUME_SUMMARY = {
  ja: '回答から日本式の履歴書を作ります',
  en: 'A Japanese-style résumé made from your answers',
  vi: 'Lý lịch kiểu Nhật tạo từ câu trả lời của bạn',
  zh: '根据您的回答生成日式简历',
  ne: 'तपाईंका उत्तरबाट बनेको जापानी शैलीको बायोडाटा',
};

export const hasGeneratedResume = hasValue('hasGeneratedResume', 'yes');

export const SCHOOL_HISTORY_GROUP = {
  key: 'schoolHistory',
  type: 'rows',
  label: { ja: '学歴', en: 'Schools', vi: 'Các trường đã học', zh: '学历', ne: 'पढेका विद्यालय' },
  hint: {
    ja: '高校から順に入力します。申請書の最終学歴は自動で入ります。',
    en: 'From high school on. The last school on your form is added for you.',
    vi: 'Từ cấp ba trở đi. Trường cuối cùng trên đơn được tự động thêm.',
    zh: '从高中开始填写。申请表上的最终学历会自动加入。',
    ne: 'उच्च माध्यमिकदेखि। फारमको पछिल्लो विद्यालय आफैँ थपिन्छ।',
  },
  columns: [
    {
      key: 'institutionName',
      type: 'text',
      label: {
        ja: '学校名・学部',
        en: 'School and faculty',
        vi: 'Trường và khoa',
        zh: '学校及院系',
        ne: 'विद्यालय र सङ्काय',
      },
    },
    {
      key: 'enrolmentMonth',
      type: 'yearMonth',
      dateRule: 'notFuture',
      label: { ja: '入学', en: 'Entered', vi: 'Nhập học', zh: '入学', ne: 'भर्ना' },
    },
    {
      key: 'graduationMonth',
      type: 'yearMonth',
      isRequired: false,
      notBeforeKey: 'enrolmentMonth',
      label: { ja: '卒業', en: 'Graduated', vi: 'Tốt nghiệp', zh: '毕业', ne: 'उत्तीर्ण' },
    },
  ],
};

const QUALIFICATIONS_GROUP = {
  key: 'qualifications',
  type: 'rows',
  label: {
    ja: '免許・資格',
    en: 'Licences and qualifications',
    vi: 'Bằng lái, chứng chỉ',
    zh: '执照和资格',
    ne: 'लाइसेन्स र योग्यता',
  },
  columns: [
    {
      key: 'qualificationName',
      type: 'text',
      example: 'JLPT N2',
      label: { ja: '名称', en: 'Name', vi: 'Tên', zh: '名称', ne: 'नाम' },
    },
    {
      key: 'acquisitionMonth',
      type: 'yearMonth',
      dateRule: 'notFuture',
      label: { ja: '取得', en: 'Obtained', vi: 'Thời điểm đạt', zh: '取得时间', ne: 'प्राप्त गरेको' },
    },
  ],
};

/**
 * Builds the résumé's questions, leaving out those that the procedure's form already asks.
 *
 * @param {import('../fields/types.js').Section[]} formSections
 * @returns {import('../fields/types.js').Section}
 */
export function createResumeSection(formSections) {
  const askedKeys = formSections
    .filter(({ person }) => person !== 'sponsor')
    .flatMap(({ fields }) => fields.map(({ key }) => key));
  const fields = [MEMBER_FIELDS.nameKatakana, SCHOOL_HISTORY_GROUP, WORK_HISTORY_GROUP, QUALIFICATIONS_GROUP]
    .filter(({ key }) => !askedKeys.includes(key))
    .map((field) => ({ ...field, isVisible: hasGeneratedResume }));
  return {
    key: 'resume',
    icon: 'book-user',
    screen: 'letters',
    title: COMMON_LABELS.resume,
    summary: RESUME_SUMMARY,
    fields: [
      {
        key: 'hasGeneratedResume',
        type: 'toggle',
        isPrinted: false,
        isCaseSpecific: true,
        label: {
          ja: '履歴書を作って書類に加える',
          en: 'Make a résumé for this set',
          vi: 'Tạo sơ yếu lý lịch cho hồ sơ này',
          zh: '生成简历并加入材料',
          ne: 'यो सेटका लागि बायोडाटा बनाउने',
        },
      },
      ...fields,
    ],
  };
}

/** @type {import('../documents/types.js').DocumentTemplate} */
export const GENERATED_RESUME = {
  code: 'generated-resume',
  kind: 'letter',
  letterType: 'resume',
  owner: 'applicant',
  preparedBy: 'app',
  sampleImage: 'letter',
  name: COMMON_LABELS.resume,
  hint: RESUME_SUMMARY,
  isVisible: hasGeneratedResume,
  isRequired: false,
};
