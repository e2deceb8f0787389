// The names follow the code lists of the agency's online application, edition 2026-06-04.
import { OTHER_OPTION } from '../../fields/options/education.js';

/** Separates the occupation (職種) from the operation (作業) in the Japanese label of an internship. */
export const INTERNSHIP_NAME_SEPARATOR = '／';

/** @type {import('../../fields/types.js').Option[]} */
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
    label: { ja: '介護／介護', en: 'Nursing care', vi: 'Chăm sóc điều dưỡng', zh: '介护', ne: 'हेरचाह सेवा' },
  },
  OTHER_OPTION,
];
