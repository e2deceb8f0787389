import { hasScopeValue, hasValue } from '../../cases/conditions.js';
import { NATIONALITY_OPTIONS } from '../../fields/options/nationalities.js';
import { LANGUAGE_EXAM_OPTIONS, listSkillExamOptions } from './examOptions.js';
import { getGrade, hasGrade } from './grades.js';
import { INTERNSHIP_OPTIONS } from './internshipOptions.js';

const PROOF_OPTIONS = [
  {
    value: 'exam',
    label: {
      ja: '試験による証明',
      en: 'I passed a test',
      vi: 'Tôi đã đỗ kỳ thi',
      zh: '已通过考试',
      ne: 'मैले परीक्षा पास गरेँ',
    },
  },
  {
    value: 'internship',
    label: {
      ja: '技能実習2号を良好に修了',
      en: 'I successfully completed technical intern training (ii)',
      vi: 'Tôi đã hoàn thành tốt thực tập kỹ năng số 2',
      zh: '已顺利完成技能实习2号',
      ne: 'मैले प्राविधिक प्रशिक्षण 2 राम्ररी पूरा गरेँ',
    },
  },
  {
    value: 'other',
    label: {
      ja: 'その他の評価方法による証明',
      en: 'Another method',
      vi: 'Cách khác',
      zh: '其他评价方式',
      ne: 'अन्य तरिका',
    },
  },
];

/** Intern training stands in for the tests of grade 1 only. */
function listProofOptions(context) {
  return getGrade(context) === 2 ? PROOF_OPTIONS.filter(({ value }) => value !== 'internship') : PROOF_OPTIONS;
}

const COPY_HINT = {
  ja: '証明書のとおりに入力します。分からなければ勤務先に聞いてください。',
  en: 'Copy it from your certificate, or ask your employer for the Japanese name.',
  vi: 'Chép theo chứng chỉ, hoặc hỏi công ty tên tiếng Nhật.',
  zh: '请按证书填写，或向工作单位询问日语名称。',
  ne: 'प्रमाणपत्रबाट सार्नुहोस्, वा रोजगारदातालाई जापानी नाम सोध्नुहोस्।',
};

/** Items 18 and 19 of sheet V ask the same questions, about skills and about Japanese. */
function createProofFields({ prefix, label, examsLabel, getExamOptions, isVisible }) {
  const proofKey = `${prefix}Proof`;
  return [
    { key: proofKey, type: 'choice', getOptions: listProofOptions, label, isVisible },
    {
      key: `${prefix}Exams`,
      type: 'rows',
      isRequired: true,
      label: examsLabel,
      isVisible: hasValue(proofKey, 'exam'),
      columns: [
        {
          key: 'exam',
          type: 'choice',
          getOptions: getExamOptions,
          label: {
            ja: '合格した試験名',
            en: 'Test passed',
            vi: 'Kỳ thi đã đỗ',
            zh: '合格的考试',
            ne: 'पास गरेको परीक्षा',
          },
          hint: {
            ja: '合格証の名称が一覧にない場合は「その他」を選びます。',
            en: 'Choose “Other” if your certificate names a test that is not listed.',
            vi: 'Chọn “Khác” nếu kỳ thi trên chứng chỉ không có trong danh sách.',
            zh: '如合格证上的名称不在列表中，请选“其他”。',
            ne: 'प्रमाणपत्रको परीक्षा सूचीमा नभए “अन्य” छान्नुहोस्।',
          },
        },
        {
          key: 'examName',
          type: 'text',
          hint: COPY_HINT,
          isVisible: hasScopeValue('exam', 'other'),
          label: { ja: '試験の名称', en: 'Name of the test', vi: 'Tên kỳ thi', zh: '考试名称', ne: 'परीक्षाको नाम' },
        },
        {
          key: 'examCountry',
          type: 'choice',
          options: NATIONALITY_OPTIONS,
          label: {
            ja: '受験地',
            en: 'Country where you took it',
            vi: 'Nước dự thi',
            zh: '考试所在国家',
            ne: 'परीक्षा दिएको देश',
          },
        },
      ],
    },
    {
      key: `${proofKey}Other`,
      type: 'text',
      hint: COPY_HINT,
      isVisible: hasValue(proofKey, 'other'),
      label: {
        ja: 'その他の評価方法',
        en: 'Name of the method',
        vi: 'Tên cách đánh giá',
        zh: '评价方式名称',
        ne: 'मूल्याङ्कन तरिकाको नाम',
      },
    },
  ];
}

/** @type {import('../../cases/types.js').Condition} */
export function hasInternshipProof({ values }) {
  return [values.skillProof, values.languageProof].includes('internship');
}

const INTERNSHIPS_GROUP = {
  key: 'internships',
  type: 'rows',
  isRequired: true,
  isVisible: hasInternshipProof,
  label: {
    ja: '良好に修了した技能実習2号',
    en: 'Intern training (ii) that you completed',
    vi: 'Thực tập kỹ năng số 2 đã hoàn thành',
    zh: '已完成的技能实习2号',
    ne: 'पूरा गरेको प्राविधिक प्रशिक्षण 2',
  },
  columns: [
    {
      key: 'trade',
      type: 'choice',
      options: INTERNSHIP_OPTIONS,
      label: { ja: '職種・作業', en: 'Kind of work', vi: 'Ngành nghề, công việc', zh: '职种与作业', ne: 'कामको प्रकार' },
    },
    {
      key: 'occupationName',
      type: 'text',
      hint: COPY_HINT,
      isVisible: hasScopeValue('trade', 'other'),
      label: { ja: '職種', en: 'Occupation (職種)', vi: 'Ngành nghề (職種)', zh: '职种', ne: 'पेसा (職種)' },
    },
    {
      key: 'operationName',
      type: 'text',
      isVisible: hasScopeValue('trade', 'other'),
      label: { ja: '作業', en: 'Operation (作業)', vi: 'Công việc (作業)', zh: '作业', ne: 'कार्य (作業)' },
    },
    {
      key: 'completionProof',
      type: 'choice',
      label: {
        ja: '良好に修了したことの証明',
        en: 'Proof of completion',
        vi: 'Chứng minh đã hoàn thành',
        zh: '完成证明',
        ne: 'पूरा गरेको प्रमाण',
      },
      options: [
        {
          value: 'practicalTest',
          label: {
            ja: '3級の技能検定等の実技試験の合格',
            en: 'I passed the grade 3 practical test or its equivalent',
            vi: 'Đỗ thi thực hành bậc 3 hoặc tương đương',
            zh: '通过3级技能检定或同等实操考试',
            ne: 'ग्रेड 3 वा सो सरहको प्रयोगात्मक परीक्षा पास',
          },
        },
        {
          value: 'trainingReport',
          label: {
            ja: '実習状況に関する書面',
            en: 'A written report on my training',
            vi: 'Văn bản đánh giá quá trình thực tập',
            zh: '实习情况的书面材料',
            ne: 'प्रशिक्षणसम्बन्धी लिखित प्रतिवेदन',
          },
        },
      ],
    },
  ],
};

const TOTAL_STAY_PART = { type: 'integer', isCaseSpecific: true, isVisible: hasGrade(1) };

/**
 * Items 18 to 21 of sheet V.
 *
 * @type {import('../../fields/types.js').Section}
 */
export const SKILLS_SECTION = {
  key: 'skills',
  icon: 'badge-check',
  title: {
    ja: '技能と日本語',
    en: 'Skills and Japanese',
    vi: 'Kỹ năng và tiếng Nhật',
    zh: '技能与日语',
    ne: 'सीप र जापानी भाषा',
  },
  summary: {
    ja: '試験・技能実習・通算期間',
    en: 'Tests, intern training, time so far',
    vi: 'Kỳ thi, thực tập, thời gian đã ở',
    zh: '考试、实习、累计期间',
    ne: 'परीक्षा, प्रशिक्षण, हालसम्मको अवधि',
  },
  fields: [
    ...createProofFields({
      prefix: 'skill',
      getExamOptions: listSkillExamOptions,
      label: {
        ja: '技能水準',
        en: 'How do you prove your skills?',
        vi: 'Bạn chứng minh kỹ năng bằng cách nào?',
        zh: '如何证明技能水平？',
        ne: 'सीप कसरी प्रमाणित गर्नुहुन्छ?',
      },
      examsLabel: { ja: '技能の試験', en: 'Skills tests', vi: 'Kỳ thi kỹ năng', zh: '技能考试', ne: 'सीप परीक्षा' },
    }),
    ...createProofFields({
      prefix: 'language',
      getExamOptions: () => LANGUAGE_EXAM_OPTIONS,
      isVisible: hasGrade(1),
      label: {
        ja: '日本語能力',
        en: 'How do you prove your Japanese?',
        vi: 'Bạn chứng minh tiếng Nhật bằng cách nào?',
        zh: '如何证明日语能力？',
        ne: 'जापानी भाषा कसरी प्रमाणित गर्नुहुन्छ?',
      },
      examsLabel: {
        ja: '日本語の試験',
        en: 'Japanese tests',
        vi: 'Kỳ thi tiếng Nhật',
        zh: '日语考试',
        ne: 'जापानी भाषा परीक्षा',
      },
    }),
    INTERNSHIPS_GROUP,
    {
      ...TOTAL_STAY_PART,
      key: 'totalStayYears',
      maxValue: 9,
      label: {
        ja: '特定技能1号での通算在留期間（年）',
        en: 'Time so far as Specified Skilled (i): years',
        vi: 'Thời gian đã ở theo kỹ năng đặc định số 1: số năm',
        zh: '特定技能1号累计在留：年',
        ne: 'निर्दिष्ट सीप 1 मा हालसम्म: वर्ष',
      },
      hint: {
        ja: '申請の日までの期間で、過去の分も含みます。初めての方は0です。',
        en: 'Up to the day you file, including earlier stays. Enter 0 if you never had this status.',
        vi: 'Tính đến ngày nộp, kể cả các lần trước. Chưa từng có thì nhập 0.',
        zh: '计算至申请日，包括过去的在留。首次申请请填0。',
        ne: 'आवेदनको दिनसम्म, पहिलेको बसाइसहित। यो योग्यता कहिल्यै नभए 0 लेख्नुहोस्।',
      },
    },
    {
      ...TOTAL_STAY_PART,
      key: 'totalStayMonths',
      maxValue: 11,
      label: {
        ja: '特定技能1号での通算在留期間（月）',
        en: 'Time so far as Specified Skilled (i): further months',
        vi: 'Thời gian đã ở theo kỹ năng đặc định số 1: số tháng lẻ',
        zh: '特定技能1号累计在留：不足一年的月数',
        ne: 'निर्दिष्ट सीप 1 मा हालसम्म: थप महिना',
      },
    },
  ],
};
