// The names of tests and internships follow the code lists of the agency's online application, edition 2026-06-04.
import { OTHER_OPTION } from '../../fields/options/education.js';
import { interpolateText } from '../../text/localizedText.js';
import { getGrade } from './grades.js';

/** @typedef {import('../../fields/types.js').Option} Option */

const GRADE_1_ONLY_EXAM = 'nursingCare';

const SKILL_EXAMS = [
  {
    value: 'foodManufacturing',
    label: {
      ja: '飲食料品製造業特定技能{grade}号技能測定試験',
      en: 'Food and drink manufacturing ({grade})',
      vi: 'Chế biến thực phẩm, đồ uống ({grade})',
      zh: '饮食品制造业（{grade}号）',
      ne: 'खाद्य तथा पेय उत्पादन ({grade})',
    },
  },
  {
    value: 'foodService',
    label: {
      ja: '外食業特定技能{grade}号技能測定試験',
      en: 'Restaurants ({grade})',
      vi: 'Nhà hàng ({grade})',
      zh: '餐饮业（{grade}号）',
      ne: 'रेस्टुरेन्ट ({grade})',
    },
  },
  {
    value: 'nursingCare',
    label: { ja: '介護技能評価試験', en: 'Nursing care', vi: 'Chăm sóc điều dưỡng', zh: '介护', ne: 'स्याहार सेवा' },
  },
  {
    value: 'buildingCleaning',
    label: {
      ja: 'ビルクリーニング分野特定技能{grade}号評価試験',
      en: 'Building cleaning ({grade})',
      vi: 'Vệ sinh tòa nhà ({grade})',
      zh: '楼宇清洁（{grade}号）',
      ne: 'भवन सरसफाइ ({grade})',
    },
  },
  {
    value: 'metalworking',
    label: {
      ja: '製造分野特定技能{grade}号評価試験（機械金属加工）',
      en: 'Machining and metalwork ({grade})',
      vi: 'Gia công cơ khí, kim loại ({grade})',
      zh: '机械金属加工（{grade}号）',
      ne: 'मेसिन तथा धातुको काम ({grade})',
    },
  },
  {
    value: 'electronics',
    label: {
      ja: '製造分野特定技能{grade}号評価試験（電気電子機器組立て）',
      en: 'Electrical and electronic assembly ({grade})',
      vi: 'Lắp ráp điện, điện tử ({grade})',
      zh: '电气电子设备组装（{grade}号）',
      ne: 'विद्युतीय उपकरण जडान ({grade})',
    },
  },
  {
    value: 'surfaceTreatment',
    label: {
      ja: '製造分野特定技能{grade}号評価試験（金属表面処理）',
      en: 'Metal surface treatment ({grade})',
      vi: 'Xử lý bề mặt kim loại ({grade})',
      zh: '金属表面处理（{grade}号）',
      ne: 'धातुको सतह प्रशोधन ({grade})',
    },
  },
  {
    value: 'civilEngineering',
    label: {
      ja: '建設分野特定技能{grade}号評価試験（土木）',
      en: 'Construction: civil works ({grade})',
      vi: 'Xây dựng: hạ tầng ({grade})',
      zh: '建设：土木（{grade}号）',
      ne: 'निर्माण: सिभिल ({grade})',
    },
  },
  {
    value: 'building',
    label: {
      ja: '建設分野特定技能{grade}号評価試験（建築）',
      en: 'Construction: buildings ({grade})',
      vi: 'Xây dựng: công trình ({grade})',
      zh: '建设：建筑（{grade}号）',
      ne: 'निर्माण: भवन ({grade})',
    },
  },
  {
    value: 'utilities',
    label: {
      ja: '建設分野特定技能{grade}号評価試験（ライフライン・設備）',
      en: 'Construction: utilities ({grade})',
      vi: 'Xây dựng: điện nước, thiết bị ({grade})',
      zh: '建设：管线与设备（{grade}号）',
      ne: 'निर्माण: पूर्वाधार र उपकरण ({grade})',
    },
  },
  {
    value: 'shipWelding',
    label: {
      ja: '造船・舶用工業分野特定技能{grade}号試験（溶接）',
      en: 'Shipbuilding: welding ({grade})',
      vi: 'Đóng tàu: hàn ({grade})',
      zh: '造船：焊接（{grade}号）',
      ne: 'जहाज निर्माण: वेल्डिङ ({grade})',
    },
  },
  {
    value: 'automobileRepair',
    label: {
      ja: '自動車整備分野特定技能{grade}号評価試験',
      en: 'Car maintenance ({grade})',
      vi: 'Bảo dưỡng ô tô ({grade})',
      zh: '汽车维修（{grade}号）',
      ne: 'गाडी मर्मत ({grade})',
    },
  },
  {
    value: 'groundHandling',
    label: {
      ja: '航空分野特定技能{grade}号評価試験（空港グランドハンドリング）',
      en: 'Airport ground handling ({grade})',
      vi: 'Phục vụ mặt đất sân bay ({grade})',
      zh: '机场地勤（{grade}号）',
      ne: 'विमानस्थल ग्राउन्ड ह्यान्डलिङ ({grade})',
    },
  },
  {
    value: 'aircraftMaintenance',
    label: {
      ja: '航空分野特定技能{grade}号評価試験（航空機整備）',
      en: 'Aircraft maintenance ({grade})',
      vi: 'Bảo dưỡng máy bay ({grade})',
      zh: '飞机维修（{grade}号）',
      ne: 'विमान मर्मत ({grade})',
    },
  },
  {
    value: 'accommodation',
    label: {
      ja: '宿泊分野特定技能{grade}号評価試験',
      en: 'Hotels ({grade})',
      vi: 'Khách sạn ({grade})',
      zh: '住宿业（{grade}号）',
      ne: 'होटल ({grade})',
    },
  },
  {
    value: 'cropFarming',
    label: {
      ja: '{grade}号農業技能測定試験（耕種農業全般）',
      en: 'Crop farming ({grade})',
      vi: 'Trồng trọt ({grade})',
      zh: '种植农业（{grade}号）',
      ne: 'खेतीपाती ({grade})',
    },
  },
  {
    value: 'livestockFarming',
    label: {
      ja: '{grade}号農業技能測定試験（畜産農業全般）',
      en: 'Livestock farming ({grade})',
      vi: 'Chăn nuôi ({grade})',
      zh: '畜牧农业（{grade}号）',
      ne: 'पशुपालन ({grade})',
    },
  },
  {
    value: 'fishing',
    label: {
      ja: '{grade}号漁業技能測定試験（漁業）',
      en: 'Fishing ({grade})',
      vi: 'Đánh bắt thủy sản ({grade})',
      zh: '渔业（{grade}号）',
      ne: 'माछा मार्ने ({grade})',
    },
  },
  {
    value: 'aquaculture',
    label: {
      ja: '{grade}号漁業技能測定試験（養殖業）',
      en: 'Aquaculture ({grade})',
      vi: 'Nuôi trồng thủy sản ({grade})',
      zh: '养殖业（{grade}号）',
      ne: 'माछापालन ({grade})',
    },
  },
];

const SKILL_EXAM_OPTIONS = [1, 2].flatMap((grade) =>
  SKILL_EXAMS.filter(({ value }) => grade === 1 || value !== GRADE_1_ONLY_EXAM).map(({ value, label }) => ({
    value: value + grade,
    label: interpolateText(label, { grade }),
    grade,
  })),
);

/**
 * @param {import('../../cases/types.js').CaseContext} context
 * @returns {Option[]} The skills tests of the case's grade, or of both grades while it is unknown.
 */
export function listSkillExamOptions(context) {
  const grade = getGrade(context);
  return [...SKILL_EXAM_OPTIONS.filter((option) => !grade || option.grade === grade), OTHER_OPTION];
}

/** @type {Option[]} */
export const LANGUAGE_EXAM_OPTIONS = [
  {
    value: 'jftBasic',
    label: {
      ja: '国際交流基金日本語基礎テスト',
      en: 'JFT-Basic',
      vi: 'JFT-Basic',
      zh: '国际交流基金日语基础测试（JFT-Basic）',
      ne: 'JFT-Basic',
    },
  },
  ...['N4', 'N3', 'N2', 'N1'].map((level) => ({
    value: `jlpt${level}`,
    label: interpolateText(
      {
        ja: '日本語能力試験{level}',
        en: 'JLPT {level}',
        vi: 'JLPT {level}',
        zh: '日语能力考试{level}',
        ne: 'JLPT {level}',
      },
      { level },
    ),
  })),
  {
    value: 'nursingCareJapanese',
    label: {
      ja: '介護日本語評価試験',
      en: 'Nursing care Japanese test',
      vi: 'Kỳ thi tiếng Nhật điều dưỡng',
      zh: '介护日语评价考试',
      ne: 'स्याहार सेवाको जापानी भाषा परीक्षा',
    },
  },
  OTHER_OPTION,
];

/** Separates the occupation (職種) from the operation (作業) in the Japanese label of an internship. */
export const INTERNSHIP_NAME_SEPARATOR = '／';

/** @type {Option[]} */
export const INTERNSHIP_OPTIONS = [
  {
    value: 'preparedFood',
    label: {
      ja: 'そう菜製造業／そう菜加工',
      en: 'Ready-made meals',
      vi: 'Chế biến món ăn sẵn',
      zh: '熟食加工',
      ne: 'तयारी खाना उत्पादन',
    },
  },
  {
    value: 'bread',
    label: { ja: 'パン製造／パン製造', en: 'Bread making', vi: 'Làm bánh mì', zh: '面包制作', ne: 'पाउरोटी उत्पादन' },
  },
  {
    value: 'greenhouse',
    label: {
      ja: '耕種農業／施設園芸',
      en: 'Greenhouse farming',
      vi: 'Trồng trọt nhà kính',
      zh: '设施园艺',
      ne: 'हरितगृह खेती',
    },
  },
  {
    value: 'vegetables',
    label: {
      ja: '耕種農業／畑作・野菜',
      en: 'Field crops and vegetables',
      vi: 'Trồng hoa màu, rau',
      zh: '旱作与蔬菜',
      ne: 'बाली र तरकारी खेती',
    },
  },
  {
    value: 'dairy',
    label: { ja: '畜産農業／酪農', en: 'Dairy farming', vi: 'Chăn nuôi bò sữa', zh: '奶牛养殖', ne: 'दुग्ध पशुपालन' },
  },
  {
    value: 'scaffolding',
    label: { ja: 'とび／とび', en: 'Scaffolding', vi: 'Giàn giáo', zh: '脚手架', ne: 'खट बाँध्ने काम' },
  },
  {
    value: 'formwork',
    label: { ja: '型枠施工／型枠工事', en: 'Concrete formwork', vi: 'Cốp pha', zh: '模板施工', ne: 'फर्माको काम' },
  },
  {
    value: 'reinforcement',
    label: {
      ja: '鉄筋施工／鉄筋組立て',
      en: 'Reinforcing bars',
      vi: 'Lắp cốt thép',
      zh: '钢筋组装',
      ne: 'डन्डी बाँध्ने काम',
    },
  },
  {
    value: 'semiAutomaticWelding',
    label: {
      ja: '溶接／半自動溶接',
      en: 'Semi-automatic welding',
      vi: 'Hàn bán tự động',
      zh: '半自动焊接',
      ne: 'अर्धस्वचालित वेल्डिङ',
    },
  },
  {
    value: 'manualWelding',
    label: { ja: '溶接／手溶接', en: 'Manual welding', vi: 'Hàn tay', zh: '手工焊接', ne: 'हाते वेल्डिङ' },
  },
  {
    value: 'injectionMolding',
    label: {
      ja: 'プラスチック成形／射出成形',
      en: 'Plastic injection moulding',
      vi: 'Ép phun nhựa',
      zh: '塑料注塑',
      ne: 'प्लास्टिक इन्जेक्सन मोल्डिङ',
    },
  },
  {
    value: 'metalPress',
    label: {
      ja: '金属プレス加工／金属プレス',
      en: 'Metal pressing',
      vi: 'Dập kim loại',
      zh: '金属冲压',
      ne: 'धातु प्रेस',
    },
  },
  {
    value: 'electronicsAssembly',
    label: {
      ja: '電子機器組立て／電子機器組立て',
      en: 'Electronics assembly',
      vi: 'Lắp ráp thiết bị điện tử',
      zh: '电子设备组装',
      ne: 'इलेक्ट्रोनिक उपकरण जडान',
    },
  },
  {
    value: 'packaging',
    label: {
      ja: '工業包装／工業包装',
      en: 'Industrial packaging',
      vi: 'Đóng gói công nghiệp',
      zh: '工业包装',
      ne: 'औद्योगिक प्याकेजिङ',
    },
  },
  {
    value: 'sewing',
    label: {
      ja: '婦人子供服製造／婦人子供既製服縫製',
      en: 'Sewing women’s and children’s clothes',
      vi: 'May quần áo phụ nữ, trẻ em',
      zh: '女装童装缝制',
      ne: 'महिला र बालबालिकाका लुगा सिलाइ',
    },
  },
  {
    value: 'automobileRepair',
    label: {
      ja: '自動車整備／自動車整備',
      en: 'Car maintenance',
      vi: 'Bảo dưỡng ô tô',
      zh: '汽车维修',
      ne: 'गाडी मर्मत',
    },
  },
  {
    value: 'buildingCleaning',
    label: {
      ja: 'ビルクリーニング／ビルクリーニング',
      en: 'Building cleaning',
      vi: 'Vệ sinh tòa nhà',
      zh: '楼宇清洁',
      ne: 'भवन सरसफाइ',
    },
  },
  {
    value: 'nursingCare',
    label: { ja: '介護／介護', en: 'Nursing care', vi: 'Chăm sóc điều dưỡng', zh: '介护', ne: 'स्याहार सेवा' },
  },
  OTHER_OPTION,
];
