import { TRADE_INDUSTRY_OPTIONS } from './tradeIndustries.js';

/**
 * An option's value is its number in the 業種一覧 attached to the application forms.
 *
 * @type {import('../types.js').Option[]}
 */
export const INDUSTRY_OPTIONS = [
  {
    value: '1',
    label: { ja: '農林業', en: 'Agriculture and forestry', vi: 'Nông lâm nghiệp', zh: '农林业', ne: 'कृषि र वन' },
  },
  { value: '2', label: { ja: '漁業', en: 'Fishery', vi: 'Ngư nghiệp', zh: '渔业', ne: 'मत्स्य व्यवसाय' } },
  {
    value: '3',
    label: {
      ja: '鉱業，採石業，砂利採取業',
      en: 'Mining and quarrying',
      vi: 'Khai khoáng, khai thác đá',
      zh: '采矿、采石业',
      ne: 'खानी र उत्खनन',
    },
  },
  { value: '4', label: { ja: '建設業', en: 'Construction', vi: 'Xây dựng', zh: '建筑业', ne: 'निर्माण' } },
  {
    value: '5',
    label: {
      ja: '製造業（食料品）',
      en: 'Manufacturing: food',
      vi: 'Sản xuất: thực phẩm',
      zh: '制造业：食品',
      ne: 'उत्पादन: खाद्य',
    },
  },
  {
    value: '6',
    label: {
      ja: '製造業（繊維工業）',
      en: 'Manufacturing: textiles',
      vi: 'Sản xuất: dệt may',
      zh: '制造业：纺织',
      ne: 'उत्पादन: कपडा',
    },
  },
  {
    value: '7',
    label: {
      ja: '製造業（プラスチック製品）',
      en: 'Manufacturing: plastics',
      vi: 'Sản xuất: đồ nhựa',
      zh: '制造业：塑料制品',
      ne: 'उत्पादन: प्लास्टिक',
    },
  },
  {
    value: '8',
    label: {
      ja: '製造業（金属製品）',
      en: 'Manufacturing: metal products',
      vi: 'Sản xuất: kim loại',
      zh: '制造业：金属制品',
      ne: 'उत्पादन: धातु',
    },
  },
  {
    value: '9',
    label: {
      ja: '製造業（生産用機械器具）',
      en: 'Manufacturing: industrial machinery',
      vi: 'Sản xuất: máy công nghiệp',
      zh: '制造业：生产用机械',
      ne: 'उत्पादन: औद्योगिक मेसिन',
    },
  },
  {
    value: '10',
    label: {
      ja: '製造業（電気機械器具）',
      en: 'Manufacturing: electrical equipment',
      vi: 'Sản xuất: thiết bị điện',
      zh: '制造业：电气机械',
      ne: 'उत्पादन: विद्युतीय उपकरण',
    },
  },
  {
    value: '11',
    label: {
      ja: '製造業（輸送用機械器具）',
      en: 'Manufacturing: vehicles and parts',
      vi: 'Sản xuất: phương tiện vận tải',
      zh: '制造业：运输机械',
      ne: 'उत्पादन: सवारी र पार्टपुर्जा',
    },
  },
  {
    value: '12',
    label: {
      ja: '製造業（その他）',
      en: 'Manufacturing: other',
      vi: 'Sản xuất: khác',
      zh: '制造业：其他',
      ne: 'उत्पादन: अन्य',
    },
  },
  {
    value: '13',
    label: {
      ja: '電気・ガス・熱供給・水道業',
      en: 'Electricity, gas, heat and water',
      vi: 'Điện, ga, nhiệt, nước',
      zh: '电力、燃气、供热、供水',
      ne: 'बिजुली, ग्यास, ताप र पानी',
    },
  },
  {
    value: '14',
    label: {
      ja: '情報通信業',
      en: 'IT and telecoms',
      vi: 'CNTT và viễn thông',
      zh: '信息通信业',
      ne: 'सूचना प्रविधि र सञ्चार',
    },
  },
  {
    value: '15',
    label: {
      ja: '運輸・信書便事業',
      en: 'Transport and mail',
      vi: 'Vận tải, bưu chính',
      zh: '运输、邮递业',
      ne: 'यातायात र हुलाक',
    },
  },
  ...TRADE_INDUSTRY_OPTIONS,
  {
    value: '27',
    label: {
      ja: '金融・保険業',
      en: 'Finance and insurance',
      vi: 'Tài chính, bảo hiểm',
      zh: '金融、保险业',
      ne: 'वित्त र बीमा',
    },
  },
  {
    value: '28',
    label: {
      ja: '不動産・物品賃貸業',
      en: 'Real estate and rental',
      vi: 'Bất động sản, cho thuê',
      zh: '房地产、租赁业',
      ne: 'घरजग्गा र भाडा',
    },
  },
  {
    value: '29',
    label: {
      ja: '学術・開発研究機関',
      en: 'Research institute',
      vi: 'Viện nghiên cứu',
      zh: '学术、研发机构',
      ne: 'अनुसन्धान संस्था',
    },
  },
  {
    value: '30',
    label: {
      ja: '専門サービス業',
      en: 'Professional services',
      vi: 'Dịch vụ chuyên môn',
      zh: '专业服务业',
      ne: 'पेसागत सेवा',
    },
  },
  { value: '31', label: { ja: '広告業', en: 'Advertising', vi: 'Quảng cáo', zh: '广告业', ne: 'विज्ञापन' } },
  {
    value: '32',
    label: {
      ja: '技術サービス業',
      en: 'Technical services',
      vi: 'Dịch vụ kỹ thuật',
      zh: '技术服务业',
      ne: 'प्राविधिक सेवा',
    },
  },
  {
    value: '33',
    label: { ja: '宿泊業', en: 'Hotels and lodging', vi: 'Khách sạn, lưu trú', zh: '住宿业', ne: 'होटल र लज' },
  },
  {
    value: '34',
    label: { ja: '飲食サービス業', en: 'Restaurants', vi: 'Nhà hàng, ăn uống', zh: '餐饮业', ne: 'रेस्टुरेन्ट' },
  },
  {
    value: '35',
    label: {
      ja: '生活関連サービス・娯楽業',
      en: 'Personal services and entertainment',
      vi: 'Dịch vụ đời sống, giải trí',
      zh: '生活服务、娱乐业',
      ne: 'व्यक्तिगत सेवा र मनोरञ्जन',
    },
  },
  { value: '36', label: { ja: '学校教育', en: 'Schools', vi: 'Trường học', zh: '学校教育', ne: 'विद्यालय शिक्षा' } },
  {
    value: '37',
    label: {
      ja: 'その他の教育，学習支援業',
      en: 'Other education and tutoring',
      vi: 'Giáo dục khác, hỗ trợ học tập',
      zh: '其他教育、辅导业',
      ne: 'अन्य शिक्षा र ट्युसन',
    },
  },
  { value: '38', label: { ja: '医療業', en: 'Medical care', vi: 'Y tế', zh: '医疗业', ne: 'चिकित्सा' } },
  { value: '39', label: { ja: '保健衛生', en: 'Public health', vi: 'Y tế công cộng', zh: '保健卫生', ne: 'जनस्वास्थ्य' } },
  {
    value: '40',
    label: {
      ja: '社会保険・社会福祉・介護事業',
      en: 'Social welfare and nursing care',
      vi: 'Phúc lợi xã hội, điều dưỡng',
      zh: '社会保险、福利、护理',
      ne: 'सामाजिक कल्याण र हेरचाह',
    },
  },
  {
    value: '41',
    label: {
      ja: '複合サービス事業',
      en: 'Post offices and cooperatives',
      vi: 'Bưu điện, hợp tác xã',
      zh: '邮局、合作社',
      ne: 'हुलाक र सहकारी',
    },
  },
  {
    value: '42',
    label: {
      ja: '職業紹介・労働者派遣業',
      en: 'Recruitment and worker dispatch',
      vi: 'Giới thiệu việc làm, phái cử',
      zh: '职业介绍、劳务派遣',
      ne: 'रोजगार एजेन्सी र डिस्प्याच',
    },
  },
  {
    value: '43',
    label: {
      ja: 'その他の事業サービス業',
      en: 'Other business services',
      vi: 'Dịch vụ doanh nghiệp khác',
      zh: '其他商务服务业',
      ne: 'अन्य व्यावसायिक सेवा',
    },
  },
  {
    value: '44',
    label: { ja: 'その他のサービス業', en: 'Other services', vi: 'Dịch vụ khác', zh: '其他服务业', ne: 'अन्य सेवा' },
  },
  { value: '45', label: { ja: '宗教', en: 'Religion', vi: 'Tôn giáo', zh: '宗教', ne: 'धर्म' } },
  { value: '46', label: { ja: '公務', en: 'Public service', vi: 'Công vụ', zh: '公务', ne: 'सरकारी सेवा' } },
  {
    value: '47',
    label: {
      ja: '分類不能の産業',
      en: 'None of these',
      vi: 'Không thuộc ngành nào ở trên',
      zh: '无法分类的行业',
      ne: 'माथिका कुनै होइन',
    },
  },
];
