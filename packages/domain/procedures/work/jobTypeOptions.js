import { ENGINEER_JOB_TYPE_OPTIONS, UNLISTED_JOB_TYPE } from '../../fields/options/jobTypes.js';

/** @typedef {import('../../fields/types.js').Option} Option */

// A value is the job type's number in the 職種一覧 of sheet N, which also says what each status may choose.
const ENGINEER_ONLY_JOB_TYPES = ['51', '52', '53', '54'];

/** @type {Option[]} */
export const SKILLED_LABOR_JOB_TYPE_OPTIONS = [
  { value: '32', label: { ja: '調理', en: 'Cooking', vi: 'Nấu ăn', zh: '烹饪', ne: 'खाना पकाउने' } },
  {
    value: '33',
    label: {
      ja: '外国特有の建築技術',
      en: 'Foreign building techniques',
      vi: 'Kỹ thuật xây dựng đặc thù nước ngoài',
      zh: '外国特有的建筑技术',
      ne: 'विदेशी निर्माण प्रविधि',
    },
  },
  {
    value: '34',
    label: {
      ja: '外国特有の製品製造',
      en: 'Making foreign products',
      vi: 'Chế tạo sản phẩm đặc thù nước ngoài',
      zh: '外国特有的产品制造',
      ne: 'विदेशी विशेष वस्तु उत्पादन',
    },
  },
  {
    value: '35',
    label: {
      ja: '宝石・貴金属・毛皮加工',
      en: 'Gems, precious metal or fur',
      vi: 'Gia công đá quý, kim loại quý, lông thú',
      zh: '宝石、贵金属、毛皮加工',
      ne: 'रत्न, बहुमूल्य धातु वा फर प्रशोधन',
    },
  },
  {
    value: '36',
    label: { ja: '動物の調教', en: 'Animal training', vi: 'Huấn luyện động vật', zh: '动物驯养', ne: 'जनावर प्रशिक्षण' },
  },
  {
    value: '37',
    label: {
      ja: '石油・地熱等掘削調査',
      en: 'Oil or geothermal drilling surveys',
      vi: 'Khoan thăm dò dầu khí, địa nhiệt',
      zh: '石油、地热钻探调查',
      ne: 'तेल वा भूतापीय उत्खनन सर्वेक्षण',
    },
  },
  { value: '38', label: { ja: 'パイロット', en: 'Pilot', vi: 'Phi công', zh: '飞行员', ne: 'पाइलट' } },
  {
    value: '39',
    label: { ja: 'スポーツ指導', en: 'Sports coaching', vi: 'Huấn luyện thể thao', zh: '体育指导', ne: 'खेलकुद प्रशिक्षण' },
  },
  {
    value: '40',
    label: { ja: 'ソムリエ', en: 'Sommelier', vi: 'Chuyên gia rượu vang', zh: '侍酒师', ne: 'वाइन विशेषज्ञ' },
  },
  ENGINEER_JOB_TYPE_OPTIONS.find(({ value }) => value === UNLISTED_JOB_TYPE),
];

/** @type {Option[]} */
export const HIGHLY_SKILLED_JOB_TYPE_OPTIONS = [
  {
    value: '42',
    label: { ja: '研究', en: 'Academic research', vi: 'Nghiên cứu học thuật', zh: '学术研究', ne: 'प्राज्ञिक अनुसन्धान' },
  },
  {
    value: '43',
    label: {
      ja: '研究の指導',
      en: 'Research guidance',
      vi: 'Hướng dẫn nghiên cứu',
      zh: '研究指导',
      ne: 'अनुसन्धान निर्देशन',
    },
  },
  {
    value: '44',
    label: {
      ja: '教育（大学等）',
      en: 'University teaching',
      vi: 'Giảng dạy đại học',
      zh: '大学教育',
      ne: 'विश्वविद्यालयमा अध्यापन',
    },
  },
  ...ENGINEER_JOB_TYPE_OPTIONS.filter(({ value }) => !ENGINEER_ONLY_JOB_TYPES.includes(value)),
];

/** @type {Option} */
export const OWN_BUSINESS_JOB_TYPE_OPTION = {
  value: '1',
  label: {
    ja: '経営',
    en: 'Running your own related business',
    vi: 'Tự kinh doanh lĩnh vực liên quan',
    zh: '自行经营相关事业',
    ne: 'आफ्नै सम्बन्धित व्यवसाय सञ्चालन',
  },
};
