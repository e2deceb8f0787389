import { hasValue } from '../../cases/conditions.js';
import { EDUCATION_LEVEL_OPTIONS, UNIVERSITY_MAJOR_OPTIONS, VOCATIONAL_MAJOR_OPTIONS } from '../options/education.js';

/** A student who changes status graduates from the school that an earlier case names. */
function suggestPresentSchool({ procedure, applicant, knownFacts }) {
  return procedure.group === 'change' && applicant.status === 'student'
    ? knownFacts.get(applicant.id).schoolName
    : undefined;
}

/** @type {import('../types.js').Field} */
export const EDUCATION_LEVEL_FIELD = {
  key: 'educationLevel',
  type: 'choice',
  options: EDUCATION_LEVEL_OPTIONS,
  label: {
    ja: '最終学歴',
    en: 'Last school completed',
    vi: 'Học vấn cao nhất',
    zh: '最终学历',
    ne: 'पछिल्लो शैक्षिक योग्यता',
  },
};

/** @type {import('../types.js').Field} */
export const LAST_SCHOOL_NAME_FIELD = {
  key: 'lastSchoolName',
  type: 'text',
  label: { ja: '学校名', en: 'Name of the school', vi: 'Tên trường', zh: '学校名称', ne: 'विद्यालय वा कलेजको नाम' },
  hint: {
    ja: '卒業証書のとおりに入力します。',
    en: 'As on your diploma, in Roman letters or Japanese.',
    vi: 'Như trên bằng tốt nghiệp.',
    zh: '按毕业证书填写。',
    ne: 'प्रमाणपत्रमा जस्तै, रोमन अक्षर वा जापानीमा।',
  },
  getSuggestedValue: suggestPresentSchool,
};

/** @type {import('../types.js').Field} */
export const GRADUATION_DATE_FIELD = {
  key: 'graduationDate',
  type: 'date',
  label: {
    ja: '卒業年月日',
    en: 'Date of graduation',
    vi: 'Ngày tốt nghiệp',
    zh: '毕业日期',
    ne: 'उत्तीर्ण भएको मिति',
  },
  hint: {
    ja: '卒業前の方は、卒業予定日を入力します。',
    en: 'If you have yet to graduate, enter the expected date.',
    vi: 'Nếu chưa tốt nghiệp, hãy nhập ngày dự kiến.',
    zh: '尚未毕业的，请填写预计毕业日期。',
    ne: 'उत्तीर्ण हुन बाँकी भए अपेक्षित मिति लेख्नुहोस्।',
  },
};

/** @type {import('../types.js').Field[]} */
export const EDUCATION_FIELDS = [
  EDUCATION_LEVEL_FIELD,
  {
    key: 'educationLevelOther',
    type: 'text',
    isVisible: hasValue('educationLevel', 'other'),
    label: { ja: '最終学歴（その他）', en: 'Kind of school', vi: 'Loại trường', zh: '学校类型', ne: 'विद्यालयको प्रकार' },
  },
  {
    key: 'educationLocation',
    type: 'choice',
    label: {
      ja: '学校の所在',
      en: 'Where is that school?',
      vi: 'Trường đó ở đâu?',
      zh: '该学校在哪里？',
      ne: 'त्यो विद्यालय वा कलेज कहाँ छ?',
    },
    options: [
      { value: 'japan', label: { ja: '本邦', en: 'In Japan', vi: 'Tại Nhật', zh: '日本', ne: 'जापानमा' } },
      {
        value: 'abroad',
        label: { ja: '外国', en: 'Outside Japan', vi: 'Ngoài Nhật Bản', zh: '日本以外', ne: 'जापानबाहिर' },
      },
    ],
  },
  LAST_SCHOOL_NAME_FIELD,
  GRADUATION_DATE_FIELD,
  {
    key: 'universityMajor',
    type: 'choice',
    options: UNIVERSITY_MAJOR_OPTIONS,
    label: { ja: '専攻・専門分野', en: 'Field of study', vi: 'Chuyên ngành', zh: '专业', ne: 'अध्ययनको विषय' },
    isVisible: hasValue('educationLevel', 'doctor', 'master', 'bachelor', 'juniorCollege'),
  },
  {
    key: 'vocationalMajor',
    type: 'choice',
    options: VOCATIONAL_MAJOR_OPTIONS,
    label: {
      ja: '専攻・専門分野（専門学校）',
      en: 'Field of study at the college',
      vi: 'Chuyên ngành tại trường senmon',
      zh: '专门学校的专业',
      ne: 'कलेजमा पढेको विषय',
    },
    isVisible: hasValue('educationLevel', 'vocational'),
  },
  {
    key: 'majorOther',
    type: 'text',
    label: { ja: '専攻の名称', en: 'Name of the field', vi: 'Tên chuyên ngành', zh: '专业名称', ne: 'विषयको नाम' },
    isVisible: ({ values }) => (values.universityMajor ?? values.vocationalMajor ?? '').startsWith('other'),
  },
];

/** @type {import('../types.js').Field[]} */
const IT_QUALIFICATION_FIELDS = [
  {
    key: 'hasItQualification',
    type: 'yesNo',
    isRequired: hasValue('jobType', '12'),
    label: {
      ja: '情報処理技術者資格又は試験合格の有無',
      en: 'Do you hold an IT qualification?',
      vi: 'Bạn có chứng chỉ CNTT không?',
      zh: '是否持有信息处理技术资格？',
      ne: 'तपाईंले आईटी योग्यता परीक्षा पास गर्नुभएको छ?',
    },
    hint: {
      ja: '情報処理の仕事をする方だけ答えます。',
      en: 'Answer only if you work in information processing.',
      vi: 'Chỉ trả lời nếu bạn làm việc trong ngành CNTT.',
      zh: '仅从事信息处理工作的人需要回答。',
      ne: 'आईटीको काम गर्नेले मात्र उत्तर दिनुहोस्।',
    },
  },
  {
    key: 'itQualificationName',
    type: 'text',
    isVisible: hasValue('hasItQualification', 'yes'),
    label: {
      ja: '資格名又は試験名',
      en: 'Name of the qualification or exam',
      vi: 'Tên chứng chỉ hoặc kỳ thi',
      zh: '资格或考试名称',
      ne: 'योग्यता वा परीक्षाको नाम',
    },
  },
];

/** @type {import('../types.js').FieldGroup} */
export const WORK_HISTORY_GROUP = {
  key: 'workHistory',
  type: 'rows',
  label: { ja: '職歴', en: 'Work history', vi: 'Quá trình làm việc', zh: '工作经历', ne: 'कामको अनुभव' },
  hint: {
    ja: '外国での仕事と今の仕事も含め、古い順に入力します。',
    en: 'Oldest first, including jobs abroad and your present job.',
    vi: 'Từ cũ đến mới, gồm cả việc ở nước ngoài và việc hiện tại.',
    zh: '按时间先后填写，包括国外的工作和现在的工作。',
    ne: 'पुरानोबाट सुरु गर्नुहोस्। विदेशको र अहिलेको काम पनि लेख्नुहोस्।',
  },
  columns: [
    {
      key: 'companyName',
      type: 'text',
      label: { ja: '勤務先名称', en: 'Company', vi: 'Công ty', zh: '单位名称', ne: 'कम्पनी' },
    },
    {
      key: 'startMonth',
      type: 'yearMonth',
      dateRule: 'notFuture',
      label: { ja: '入社', en: 'Joined', vi: 'Vào làm', zh: '入职', ne: 'काम सुरु' },
    },
    {
      key: 'endMonth',
      type: 'yearMonth',
      isRequired: false,
      notBeforeKey: 'startMonth',
      label: { ja: '退社', en: 'Left', vi: 'Nghỉ việc', zh: '离职', ne: 'काम छोडेको' },
      hint: {
        ja: '在職中は空欄にします。',
        en: 'Leave blank if you still work there.',
        vi: 'Để trống nếu vẫn đang làm.',
        zh: '仍在职的请留空。',
        ne: 'अहिले पनि काम गर्दै भए खाली छोड्नुहोस्।',
      },
    },
  ],
};

/** @type {import('../types.js').Section} */
export const CAREER_SECTION = {
  key: 'career',
  icon: 'graduation-cap',
  title: {
    ja: '学歴と職歴',
    en: 'Education and career',
    vi: 'Học vấn và kinh nghiệm',
    zh: '学历和工作经历',
    ne: 'शिक्षा र अनुभव',
  },
  summary: {
    ja: '学校・専攻・これまでの仕事',
    en: 'School, field, past jobs',
    vi: 'Trường, ngành, việc làm',
    zh: '学校、专业、以往工作',
    ne: 'विद्यालय, विषय, पहिलेका काम',
  },
  fields: [...EDUCATION_FIELDS, ...IT_QUALIFICATION_FIELDS, WORK_HISTORY_GROUP],
};
