/**
 * The wholesale and retail part of INDUSTRY_OPTIONS.
 *
 * @type {import('../types.js').Option[]}
 */
export const TRADE_INDUSTRY_OPTIONS = [
  {
    value: '16',
    label: {
      ja: '卸売業（各種商品）',
      en: 'Wholesale: general trading',
      vi: 'Bán buôn: tổng hợp',
      zh: '批发业：综合商社等',
      ne: 'थोक: विविध सामान',
    },
  },
  {
    value: '17',
    label: {
      ja: '卸売業（繊維・衣服等）',
      en: 'Wholesale: textiles and clothing',
      vi: 'Bán buôn: vải, quần áo',
      zh: '批发业：纺织、服装',
      ne: 'थोक: कपडा',
    },
  },
  {
    value: '18',
    label: {
      ja: '卸売業（飲食料品）',
      en: 'Wholesale: food and drink',
      vi: 'Bán buôn: thực phẩm, đồ uống',
      zh: '批发业：食品饮料',
      ne: 'थोक: खाद्य र पेय',
    },
  },
  {
    value: '19',
    label: {
      ja: '卸売業（建築材料，鉱物・金属材料等）',
      en: 'Wholesale: building materials and metals',
      vi: 'Bán buôn: vật liệu xây dựng, kim loại',
      zh: '批发业：建材、矿物、金属',
      ne: 'थोक: निर्माण सामग्री र धातु',
    },
  },
  {
    value: '20',
    label: {
      ja: '卸売業（機械器具）',
      en: 'Wholesale: machinery',
      vi: 'Bán buôn: máy móc',
      zh: '批发业：机械器具',
      ne: 'थोक: मेसिनरी',
    },
  },
  {
    value: '21',
    label: { ja: '卸売業（その他）', en: 'Wholesale: other', vi: 'Bán buôn: khác', zh: '批发业：其他', ne: 'थोक: अन्य' },
  },
  {
    value: '22',
    label: {
      ja: '小売業（各種商品）',
      en: 'Retail: general goods',
      vi: 'Bán lẻ: tổng hợp',
      zh: '零售业：综合',
      ne: 'खुद्रा: विविध सामान',
    },
  },
  {
    value: '23',
    label: {
      ja: '小売業（織物・衣服・身の回り品）',
      en: 'Retail: clothing and accessories',
      vi: 'Bán lẻ: quần áo, đồ cá nhân',
      zh: '零售业：服装、随身用品',
      ne: 'खुद्रा: लुगा र व्यक्तिगत सामान',
    },
  },
  {
    value: '24',
    label: {
      ja: '小売業（飲食料品）',
      en: 'Retail: food and convenience stores',
      vi: 'Bán lẻ: thực phẩm, cửa hàng tiện lợi',
      zh: '零售业：食品、便利店',
      ne: 'खुद्रा: खाद्य र कन्बिनी',
    },
  },
  {
    value: '25',
    label: {
      ja: '小売業（機械器具）',
      en: 'Retail: machinery',
      vi: 'Bán lẻ: máy móc',
      zh: '零售业：机械器具',
      ne: 'खुद्रा: मेसिनरी',
    },
  },
  {
    value: '26',
    label: { ja: '小売業（その他）', en: 'Retail: other', vi: 'Bán lẻ: khác', zh: '零售业：其他', ne: 'खुद्रा: अन्य' },
  },
];
