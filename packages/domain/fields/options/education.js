import { COMMON_LABELS } from '../../text/commonLabels.js';

/** @typedef {import('../types.js').Option} Option */

/** @type {Option} */
export const OTHER_OPTION = { value: 'other', label: COMMON_LABELS.other };

const CARE_MAJOR_OPTION = {
  value: 'nursingCare',
  label: {
    ja: '介護福祉',
    en: 'Nursing care and welfare',
    vi: 'Điều dưỡng, phúc lợi',
    zh: '护理福利',
    ne: 'हेरचाह र कल्याण',
  },
};

/** @type {Option[]} */
export const EDUCATION_LEVEL_OPTIONS = [
  { value: 'doctor', label: { ja: '大学院（博士）', en: 'Doctorate', vi: 'Tiến sĩ', zh: '博士', ne: 'विद्यावारिधि' } },
  {
    value: 'master',
    label: { ja: '大学院（修士）', en: 'Master’s degree', vi: 'Thạc sĩ', zh: '硕士', ne: 'स्नातकोत्तर' },
  },
  { value: 'bachelor', label: { ja: '大学', en: 'Bachelor’s degree', vi: 'Đại học', zh: '大学本科', ne: 'स्नातक' } },
  {
    value: 'juniorCollege',
    label: { ja: '短期大学', en: 'Junior college', vi: 'Cao đẳng', zh: '短期大学（大专）', ne: 'जुनियर कलेज' },
  },
  {
    value: 'vocational',
    label: {
      ja: '専門学校',
      en: 'Vocational college',
      vi: 'Trường chuyên môn (senmon)',
      zh: '专门学校',
      ne: 'सेन्मोन (व्यावसायिक) कलेज',
    },
  },
  {
    value: 'highSchool',
    label: COMMON_LABELS.highSchool,
  },
  {
    value: 'juniorHighSchool',
    label: { ja: '中学校', en: 'Junior high school', vi: 'Trung học cơ sở', zh: '初中', ne: 'निम्न माध्यमिक' },
  },
  OTHER_OPTION,
];

/** @type {Option[]} */
export const UNIVERSITY_MAJOR_OPTIONS = [
  { value: 'law', label: { ja: '法学', en: 'Law', vi: 'Luật', zh: '法学', ne: 'कानुन' } },
  { value: 'economics', label: { ja: '経済学', en: 'Economics', vi: 'Kinh tế', zh: '经济学', ne: 'अर्थशास्त्र' } },
  { value: 'politics', label: { ja: '政治学', en: 'Politics', vi: 'Chính trị học', zh: '政治学', ne: 'राजनीतिशास्त्र' } },
  { value: 'commerce', label: { ja: '商学', en: 'Commerce', vi: 'Thương mại', zh: '商学', ne: 'वाणिज्य' } },
  {
    value: 'businessAdministration',
    label: { ja: '経営学', en: 'Business administration', vi: 'Quản trị kinh doanh', zh: '工商管理', ne: 'व्यवस्थापन' },
  },
  { value: 'literature', label: { ja: '文学', en: 'Literature', vi: 'Văn học', zh: '文学', ne: 'साहित्य' } },
  { value: 'linguistics', label: { ja: '語学', en: 'Languages', vi: 'Ngôn ngữ', zh: '语言学', ne: 'भाषा' } },
  { value: 'sociology', label: { ja: '社会学', en: 'Sociology', vi: 'Xã hội học', zh: '社会学', ne: 'समाजशास्त्र' } },
  { value: 'history', label: { ja: '歴史学', en: 'History', vi: 'Lịch sử', zh: '历史学', ne: 'इतिहास' } },
  { value: 'psychology', label: { ja: '心理学', en: 'Psychology', vi: 'Tâm lý học', zh: '心理学', ne: 'मनोविज्ञान' } },
  { value: 'education', label: { ja: '教育学', en: 'Education', vi: 'Sư phạm', zh: '教育学', ne: 'शिक्षाशास्त्र' } },
  { value: 'art', label: { ja: '芸術学', en: 'Art', vi: 'Nghệ thuật', zh: '艺术学', ne: 'कला' } },
  {
    value: 'otherHumanities',
    label: {
      ja: 'その他人文・社会科学',
      en: 'Other humanities or social science',
      vi: 'Khoa học xã hội, nhân văn khác',
      zh: '其他人文社会科学',
      ne: 'अन्य मानविकी वा सामाजिक विज्ञान',
    },
  },
  { value: 'science', label: { ja: '理学', en: 'Science', vi: 'Khoa học tự nhiên', zh: '理学', ne: 'विज्ञान' } },
  { value: 'chemistry', label: { ja: '化学', en: 'Chemistry', vi: 'Hóa học', zh: '化学', ne: 'रसायनशास्त्र' } },
  { value: 'engineering', label: { ja: '工学', en: 'Engineering', vi: 'Kỹ thuật', zh: '工学', ne: 'इन्जिनियरिङ' } },
  { value: 'agriculture', label: { ja: '農学', en: 'Agriculture', vi: 'Nông học', zh: '农学', ne: 'कृषि' } },
  { value: 'fisheries', label: { ja: '水産学', en: 'Fisheries', vi: 'Thủy sản', zh: '水产学', ne: 'मत्स्य विज्ञान' } },
  { value: 'pharmacy', label: { ja: '薬学', en: 'Pharmacy', vi: 'Dược', zh: '药学', ne: 'फार्मेसी' } },
  { value: 'medicine', label: { ja: '医学', en: 'Medicine', vi: 'Y khoa', zh: '医学', ne: 'चिकित्सा' } },
  { value: 'dentistry', label: { ja: '歯学', en: 'Dentistry', vi: 'Nha khoa', zh: '口腔医学', ne: 'दन्त चिकित्सा' } },
  {
    value: 'otherScience',
    label: {
      ja: 'その他自然科学',
      en: 'Other natural science',
      vi: 'Khoa học tự nhiên khác',
      zh: '其他自然科学',
      ne: 'अन्य प्राकृतिक विज्ञान',
    },
  },
  {
    value: 'sportsScience',
    label: { ja: '体育学', en: 'Sports science', vi: 'Thể dục thể thao', zh: '体育学', ne: 'खेलकुद विज्ञान' },
  },
  CARE_MAJOR_OPTION,
  OTHER_OPTION,
];

/** @type {Option[]} */
export const VOCATIONAL_MAJOR_OPTIONS = [
  {
    value: 'engineering',
    label: { ja: '工業', en: 'Engineering and IT', vi: 'Công nghiệp, CNTT', zh: '工业', ne: 'इन्जिनियरिङ र आईटी' },
  },
  { value: 'agriculture', label: { ja: '農業', en: 'Agriculture', vi: 'Nông nghiệp', zh: '农业', ne: 'कृषि' } },
  {
    value: 'medical',
    label: {
      ja: '医療・衛生',
      en: 'Medical care and hygiene',
      vi: 'Y tế, vệ sinh',
      zh: '医疗卫生',
      ne: 'चिकित्सा र सरसफाइ',
    },
  },
  {
    value: 'education',
    label: {
      ja: '教育・社会福祉',
      en: 'Education and social welfare',
      vi: 'Giáo dục, phúc lợi xã hội',
      zh: '教育、社会福利',
      ne: 'शिक्षा र सामाजिक कल्याण',
    },
  },
  { value: 'law', label: { ja: '法律', en: 'Law', vi: 'Luật', zh: '法律', ne: 'कानुन' } },
  {
    value: 'commerce',
    label: {
      ja: '商業実務',
      en: 'Business practice',
      vi: 'Nghiệp vụ thương mại',
      zh: '商业实务',
      ne: 'व्यावसायिक अभ्यास',
    },
  },
  {
    value: 'fashion',
    label: {
      ja: '服飾・家政',
      en: 'Fashion and home economics',
      vi: 'Thời trang, gia chánh',
      zh: '服饰、家政',
      ne: 'फेसन र गृहविज्ञान',
    },
  },
  {
    value: 'culture',
    label: {
      ja: '文化・教養',
      en: 'Culture and liberal arts',
      vi: 'Văn hóa, kiến thức đại cương',
      zh: '文化、通识',
      ne: 'संस्कृति र कला',
    },
  },
  CARE_MAJOR_OPTION,
  OTHER_OPTION,
];
