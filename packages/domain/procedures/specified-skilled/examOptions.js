// The names of tests follow the code lists of the agency's online application, edition 2026-06-04.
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
    label: { ja: '介護技能評価試験', en: 'Nursing care', vi: 'Chăm sóc điều dưỡng', zh: '介护', ne: 'हेरचाह सेवा' },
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
      ne: 'हेरचाह सेवाको जापानी भाषा परीक्षा',
    },
  },
  OTHER_OPTION,
];
