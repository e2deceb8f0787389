import { COMMON_LABELS } from '../../text/commonLabels.js';
import { OTHER_OPTION } from './education.js';

/** @typedef {import('../types.js').Option} Option */

/** @type {Option[]} */
export const PART_TIME_WORK_OPTIONS = [
  {
    value: 'restaurant',
    label: {
      ja: '飲食店の接客・調理補助',
      en: 'Restaurant work',
      vi: 'Phục vụ, phụ bếp quán ăn',
      zh: '餐饮店服务、帮厨',
      ne: 'रेस्टुरेन्टको काम',
    },
  },
  {
    value: 'shop',
    label: {
      ja: '小売店の販売・レジ',
      en: 'Shop or convenience store',
      vi: 'Bán hàng, cửa hàng tiện lợi',
      zh: '商店、便利店销售',
      ne: 'पसल वा कन्भिनियन्स स्टोर',
    },
  },
  {
    value: 'factory',
    label: {
      ja: '工場での製造・加工',
      en: 'Factory work',
      vi: 'Làm ở nhà máy',
      zh: '工厂制造、加工',
      ne: 'कारखानाको काम',
    },
  },
  {
    value: 'warehouse',
    label: {
      ja: '仕分け・配達',
      en: 'Sorting or delivery',
      vi: 'Phân loại, giao hàng',
      zh: '分拣、配送',
      ne: 'सामान छुट्याउने वा डेलिभरी',
    },
  },
  {
    value: 'cleaning',
    label: {
      ja: '清掃・ベッドメイク',
      en: 'Cleaning or bed-making',
      vi: 'Dọn dẹp, dọn phòng',
      zh: '清洁、客房整理',
      ne: 'सरसफाइ वा बेड मेकिङ',
    },
  },
  {
    value: 'care',
    label: { ja: '介護補助', en: 'Care assistant', vi: 'Phụ việc điều dưỡng', zh: '护理辅助', ne: 'हेरचाह सहायक' },
  },
  {
    value: 'office',
    label: { ja: '事務補助', en: 'Office assistant', vi: 'Phụ việc văn phòng', zh: '办公室助理', ne: 'कार्यालय सहायक' },
  },
  {
    value: 'translation',
    label: {
      ja: '翻訳・通訳',
      en: 'Translating or interpreting',
      vi: 'Biên, phiên dịch',
      zh: '笔译、口译',
      ne: 'अनुवाद वा दोभाषे',
    },
  },
  {
    value: 'languageTeaching',
    label: { ja: '語学教師', en: 'Language teaching', vi: 'Dạy ngoại ngữ', zh: '语言教师', ne: 'भाषा शिक्षण' },
  },
  OTHER_OPTION,
];

/** @type {Option[]} */
export const PART_TIME_INDUSTRY_OPTIONS = [
  { value: 'manufacturing', label: { ja: '製造', en: 'Manufacturing', vi: 'Sản xuất', zh: '制造', ne: 'उत्पादन' } },
  { value: 'commerce', label: { ja: '商業', en: 'Commerce', vi: 'Thương mại', zh: '商业', ne: 'व्यापार' } },
  { value: 'education', label: { ja: '教育', en: 'Education', vi: 'Giáo dục', zh: '教育', ne: 'शिक्षा' } },
  OTHER_OPTION,
];

/** @type {Option[]} */
export const PAY_PERIOD_OPTIONS = [
  { value: 'monthly', label: COMMON_LABELS.perMonth },
  { value: 'daily', label: { ja: '日額', en: 'Day', vi: 'Ngày', zh: '日', ne: 'दिन' } },
];
