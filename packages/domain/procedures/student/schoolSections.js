import { hasValue } from '../../cases/conditions.js';
import { EDUCATION_LEVEL_OPTIONS, OTHER_OPTION } from '../../fields/options/education.js';
import { createOrganizationFields } from '../../fields/sections/organizationFields.js';
import { createOrganizationChangeFields } from '../../fields/sections/situationSection.js';
import { COMMON_LABELS } from '../../text/commonLabels.js';

/** @typedef {import('../../fields/types.js').Section} Section */

const SCHOOL_FIELDS = createOrganizationFields('school');

export const hasChangedSchool = hasValue('hasChangedOrganization', 'yes');

/** @type {import('../../fields/types.js').Field} */
export const SCHOOL_NAME_FIELD = {
  ...SCHOOL_FIELDS.name,
  label: { ja: '通学先の名称', en: 'Name of your school', vi: 'Tên trường', zh: '学校名称', ne: 'स्कुलको नाम' },
  hint: {
    ja: '学生証のとおりに入力します。学校のウェブサイトから貼り付けても構いません。',
    en: 'As on your student card. You can paste it from the school’s website.',
    vi: 'Như trên thẻ sinh viên. Có thể sao chép từ trang web của trường.',
    zh: '按学生证填写，也可从学校网站复制。',
    ne: 'विद्यार्थी परिचयपत्रमा जस्तै। स्कुलको वेबसाइटबाट कपी गर्न सकिन्छ।',
  },
};

/** @type {Section} */
export const SCHOOL_SECTION = {
  key: 'school',
  icon: 'graduation-cap',
  title: { ja: '通学先', en: 'School', vi: 'Trường đang học', zh: '就读学校', ne: 'पढ्ने स्कुल' },
  summary: {
    ja: '学校・卒業後の予定',
    en: 'Where you study, and what comes next',
    vi: 'Nơi học và dự định sau tốt nghiệp',
    zh: '学校及毕业后的计划',
    ne: 'पढ्ने ठाउँ र त्यसपछिको योजना',
  },
  fields: [
    SCHOOL_NAME_FIELD,
    {
      key: 'schoolType',
      type: 'choice',
      isPrinted: false,
      label: { ja: '学校の種類', en: 'Kind of school', vi: 'Loại trường', zh: '学校类别', ne: 'स्कुलको प्रकार' },
      options: [
        {
          value: 'languageSchool',
          label: {
            ja: '日本語教育機関',
            en: 'Japanese language school',
            vi: 'Trường tiếng Nhật',
            zh: '日语学校',
            ne: 'जापानी भाषा स्कुल',
          },
        },
        {
          value: 'vocational',
          label: {
            ja: '専修学校・各種学校',
            en: 'Vocational school',
            vi: 'Trường chuyên môn (senmon)',
            zh: '专门学校等',
            ne: 'व्यावसायिक कलेज (सेन्मोन)',
          },
        },
        {
          value: 'university',
          label: {
            ja: '大学・大学院・短期大学・高等専門学校',
            en: 'University or college',
            vi: 'Đại học, cao học, cao đẳng',
            zh: '大学、研究生院、短期大学、高专',
            ne: 'विश्वविद्यालय वा कलेज',
          },
        },
        {
          value: 'nonDegree',
          label: {
            ja: '大学の研究生・聴講生',
            en: 'University, as a research or auditing student',
            vi: 'Nghiên cứu sinh dự bị, dự thính',
            zh: '大学的研究生（预科）、旁听生',
            ne: 'विश्वविद्यालयमा अनुसन्धान वा श्रोता विद्यार्थी',
          },
        },
        {
          value: 'highSchool',
          label: COMMON_LABELS.highSchool,
        },
        {
          value: 'compulsory',
          label: {
            ja: '中学校・小学校',
            en: 'Junior high or elementary school',
            vi: 'Trung học cơ sở, tiểu học',
            zh: '初中、小学',
            ne: 'निम्न माध्यमिक वा प्राथमिक विद्यालय',
          },
        },
      ],
    },
    {
      ...SCHOOL_FIELDS.postalCode,
      label: {
        ja: '通学先の郵便番号',
        en: 'School’s postal code',
        vi: 'Mã bưu điện của trường',
        zh: '学校邮政编码',
        ne: 'स्कुलको हुलाक कोड',
      },
    },
    {
      ...SCHOOL_FIELDS.address,
      hint: undefined,
      label: { ja: '通学先の所在地', en: 'School’s address', vi: 'Địa chỉ trường', zh: '学校地址', ne: 'स्कुलको ठेगाना' },
    },
    {
      ...SCHOOL_FIELDS.phone,
      label: {
        ja: '通学先の電話番号',
        en: 'School’s phone number',
        vi: 'Số điện thoại của trường',
        zh: '学校电话',
        ne: 'स्कुलको फोन नम्बर',
      },
    },
    ...createOrganizationChangeFields({
      ja: '前回の許可の後に進学・転学しましたか（予定を含む）',
      en: 'Since your last permission, have you changed school, or are you about to?',
      vi: 'Từ lần cấp phép trước, bạn đã hoặc sắp chuyển trường, học lên không?',
      zh: '上次许可后是否已经或即将升学、转学？',
      ne: 'पछिल्लो अनुमतिपछि स्कुल फेर्नुभयो वा फेर्दै हुनुहुन्छ?',
    }).map(allowPlannedChange),
    {
      key: 'planAfterGraduation',
      type: 'choice',
      isCaseSpecific: true,
      label: {
        ja: '卒業後の予定',
        en: 'Your plan after graduating',
        vi: 'Dự định sau khi tốt nghiệp',
        zh: '毕业后的计划',
        ne: 'पढाइ सकेपछिको योजना',
      },
      options: [
        { value: 'returnHome', label: { ja: '帰国', en: 'Return home', vi: 'Về nước', zh: '回国', ne: 'स्वदेश फर्कने' } },
        {
          value: 'study',
          label: {
            ja: '日本での進学',
            en: 'Study further in Japan',
            vi: 'Học lên tại Nhật',
            zh: '在日本升学',
            ne: 'जापानमै थप पढ्ने',
          },
        },
        {
          value: 'work',
          label: {
            ja: '日本での就職',
            en: 'Find work in Japan',
            vi: 'Đi làm tại Nhật',
            zh: '在日本就业',
            ne: 'जापानमै जागिर गर्ने',
          },
        },
        OTHER_OPTION,
      ],
    },
    {
      key: 'planAfterGraduationOther',
      type: 'text',
      isVisible: hasValue('planAfterGraduation', 'other'),
      label: {
        ja: '卒業後の予定（その他）',
        en: 'Your other plan',
        vi: 'Dự định khác',
        zh: '其他计划',
        ne: 'अन्य योजना',
      },
    },
  ],
};

/** A student who has been admitted to the next school renews before moving, so the date may be in the future. */
function allowPlannedChange(field) {
  return { ...field, dateRule: undefined };
}

/** @type {Section} */
export const PREVIOUS_SCHOOL_SECTION = {
  key: 'previousSchool',
  icon: 'history',
  isVisible: hasChangedSchool,
  title: { ja: '最終学歴', en: 'Previous school', vi: 'Trường trước đây', zh: '最终学历', ne: 'अघिल्लो स्कुल' },
  summary: {
    ja: '進学・転学の前の学校',
    en: 'The school you are moving from',
    vi: 'Trường trước khi chuyển',
    zh: '升学、转学前的学校',
    ne: 'छोडेको वा छोड्न लागेको स्कुल',
  },
  fields: [
    {
      key: 'schoolingYears',
      type: 'integer',
      maxValue: 40,
      isCaseSpecific: true,
      label: {
        ja: '修学年数（小学校〜最終学歴）',
        en: 'Years of education, from elementary school',
        vi: 'Tổng số năm học, từ tiểu học',
        zh: '自小学起的受教育年数',
        ne: 'प्राथमिकदेखि पढेको जम्मा वर्ष',
      },
    },
    {
      key: 'previousSchoolName',
      type: 'text',
      isCaseSpecific: true,
      label: { ja: '学校名', en: 'Name of that school', vi: 'Tên trường đó', zh: '学校名称', ne: 'त्यो स्कुलको नाम' },
    },
    {
      key: 'previousSchoolLevel',
      type: 'choice',
      isCaseSpecific: true,
      label: { ja: '学校の区分', en: 'Its level', vi: 'Bậc học', zh: '学历层次', ne: 'त्यसको तह' },
      hint: {
        ja: '日本語学校は「その他」を選びます。',
        en: 'For a language school, choose “Other”.',
        vi: 'Với trường tiếng, chọn “Khác”.',
        zh: '日语学校请选“其他”。',
        ne: 'भाषा स्कुल भए “अन्य” छान्नुहोस्।',
      },
      options: [
        ...EDUCATION_LEVEL_OPTIONS.filter((option) => option !== OTHER_OPTION),
        {
          value: 'elementary',
          label: { ja: '小学校', en: 'Elementary school', vi: 'Tiểu học', zh: '小学', ne: 'प्राथमिक विद्यालय' },
        },
        OTHER_OPTION,
      ],
    },
    {
      key: 'previousSchoolLevelOther',
      type: 'text',
      example: '日本語学校',
      isCaseSpecific: true,
      isVisible: hasValue('previousSchoolLevel', 'other'),
      label: {
        ja: '学校の区分（その他）',
        en: 'What kind of school?',
        vi: 'Là loại trường gì?',
        zh: '学校的类别',
        ne: 'कस्तो स्कुल?',
      },
    },
    {
      key: 'previousEnrollment',
      type: 'choice',
      isCaseSpecific: true,
      label: { ja: '在籍状況', en: 'Your standing there', vi: 'Tình trạng học', zh: '在籍状况', ne: 'त्यहाँको अवस्था' },
      options: [
        {
          value: 'graduated',
          label: { ja: '卒業', en: 'Graduated', vi: 'Đã tốt nghiệp', zh: '已毕业', ne: 'पढाइ पूरा भयो' },
        },
        { value: 'enrolled', label: { ja: '在学中', en: 'In school', vi: 'Đang học', zh: '在读', ne: 'पढ्दै' } },
        {
          value: 'onLeave',
          label: { ja: '休学中', en: 'On leave', vi: 'Đang bảo lưu', zh: '休学中', ne: 'बिदामा' },
        },
        {
          value: 'withdrawn',
          label: { ja: '中退', en: 'Left early', vi: 'Đã thôi học', zh: '退学', ne: 'बीचमै छोडेको' },
        },
      ],
    },
    {
      key: 'previousGraduationMonth',
      type: 'yearMonth',
      isCaseSpecific: true,
      isRequired: hasValue('previousEnrollment', 'graduated', 'enrolled'),
      label: {
        ja: '卒業又は卒業見込み年月',
        en: 'Month of graduation, actual or expected',
        vi: 'Tháng tốt nghiệp hoặc dự kiến',
        zh: '毕业或预计毕业年月',
        ne: 'पढाइ सकेको वा सकिने महिना',
      },
    },
  ],
};
