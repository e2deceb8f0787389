import { hasValue, includesValue } from '../../cases/conditions.js';
import { OTHER_OPTION } from '../../fields/options/education.js';

const hasTestResult = includesValue('japaneseProofs', 'test');
const hasJapaneseClasses = (context) =>
  context.values.schoolType === 'highSchool' || includesValue('japaneseProofs', 'classes')(context);

/**
 * Items 20 and 21 of sheet P, which only vocational and high school students answer.
 *
 * @type {import('../../fields/types.js').Section}
 */
export const JAPANESE_SECTION = {
  key: 'japanese',
  icon: 'languages',
  isVisible: hasValue('schoolType', 'vocational', 'highSchool'),
  title: { ja: '日本語能力', en: 'Japanese ability', vi: 'Năng lực tiếng Nhật', zh: '日语能力', ne: 'जापानी भाषा' },
  summary: {
    ja: '試験・学習歴',
    en: 'Tests and classes',
    vi: 'Kỳ thi và quá trình học',
    zh: '考试和学习经历',
    ne: 'परीक्षा र पढाइ',
  },
  fields: [
    {
      key: 'japaneseProofs',
      type: 'multiChoice',
      isVisible: hasValue('schoolType', 'vocational'),
      label: {
        ja: '日本語能力の証明',
        en: 'What shows your Japanese ability?',
        vi: 'Điều gì chứng minh năng lực tiếng Nhật?',
        zh: '用什么证明日语能力？',
        ne: 'जापानी भाषाको क्षमता केले देखाउँछ?',
      },
      options: [
        {
          value: 'test',
          label: { ja: '試験による証明', en: 'A test result', vi: 'Kết quả thi', zh: '考试成绩', ne: 'परीक्षाको नतिजा' },
        },
        {
          value: 'classes',
          label: {
            ja: '日本語教育を受けた',
            en: 'Classes at a school',
            vi: 'Đã học tại trường',
            zh: '在学校学习过',
            ne: 'स्कुलमा पढेको',
          },
        },
        OTHER_OPTION,
      ],
    },
    {
      key: 'japaneseExamName',
      type: 'text',
      example: 'JLPT',
      isVisible: hasTestResult,
      label: { ja: '試験名', en: 'Name of the test', vi: 'Tên kỳ thi', zh: '考试名称', ne: 'परीक्षाको नाम' },
    },
    {
      key: 'japaneseExamResult',
      type: 'text',
      example: 'N2',
      isVisible: hasTestResult,
      label: { ja: '級又は点数', en: 'Level or score', vi: 'Cấp độ hoặc điểm', zh: '级别或分数', ne: 'तह वा अङ्क' },
    },
    {
      key: 'japaneseSchoolName',
      type: 'text',
      isVisible: hasJapaneseClasses,
      label: {
        ja: '日本語教育を受けた機関名',
        en: 'Where you studied Japanese',
        vi: 'Nơi đã học tiếng Nhật',
        zh: '学习日语的机构',
        ne: 'जापानी पढेको संस्था',
      },
    },
    {
      key: 'japaneseStartMonth',
      type: 'yearMonth',
      isVisible: hasJapaneseClasses,
      label: { ja: '学習期間（始期）', en: 'From', vi: 'Từ', zh: '开始年月', ne: 'देखि' },
    },
    {
      key: 'japaneseEndMonth',
      type: 'yearMonth',
      notBeforeKey: 'japaneseStartMonth',
      isVisible: hasJapaneseClasses,
      label: { ja: '学習期間（終期）', en: 'Until', vi: 'Đến', zh: '结束年月', ne: 'सम्म' },
    },
    {
      key: 'japaneseProofDetails',
      type: 'text',
      isVisible: includesValue('japaneseProofs', 'other'),
      label: {
        ja: '日本語能力（その他）',
        en: 'The other proof',
        vi: 'Bằng chứng khác',
        zh: '其他证明',
        ne: 'अन्य प्रमाण',
      },
    },
  ],
};
