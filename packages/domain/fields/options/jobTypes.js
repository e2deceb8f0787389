import { COMMON_LABELS } from '../../text/commonLabels.js';

export const UNLISTED_JOB_TYPE = '999';

/**
 * The job types that sheet N allows for the engineer status. A value is its number in the form's 職種一覧.
 *
 * @type {import('../types.js').Option[]}
 */
export const ENGINEER_JOB_TYPE_OPTIONS = [
  {
    value: '12',
    label: {
      ja: '情報処理・通信技術',
      en: 'IT and telecom engineering',
      vi: 'Kỹ thuật CNTT, viễn thông',
      zh: '信息处理、通信技术',
      ne: 'सूचना तथा सञ्चार प्रविधि',
    },
  },
  {
    value: '2',
    label: {
      ja: '管理業務（経営者を除く）',
      en: 'Management, other than executives',
      vi: 'Quản lý (trừ chủ doanh nghiệp)',
      zh: '管理业务（经营者除外）',
      ne: 'व्यवस्थापन (सञ्चालकबाहेक)',
    },
  },
  { value: '3', label: { ja: '調査研究', en: 'Research', vi: 'Khảo sát, nghiên cứu', zh: '调查研究', ne: 'अनुसन्धान' } },
  {
    value: '4',
    label: {
      ja: '技術開発（農林水産分野）',
      en: 'Development: farming and fisheries',
      vi: 'Phát triển kỹ thuật: nông lâm thủy sản',
      zh: '技术开发：农林水产',
      ne: 'प्रविधि विकास: कृषि र मत्स्य',
    },
  },
  {
    value: '5',
    label: {
      ja: '技術開発（食品分野）',
      en: 'Development: food',
      vi: 'Phát triển kỹ thuật: thực phẩm',
      zh: '技术开发：食品',
      ne: 'प्रविधि विकास: खाद्य',
    },
  },
  {
    value: '6',
    label: {
      ja: '技術開発（機械器具分野）',
      en: 'Development: machinery',
      vi: 'Phát triển kỹ thuật: máy móc',
      zh: '技术开发：机械器具',
      ne: 'प्रविधि विकास: मेसिनरी',
    },
  },
  {
    value: '7',
    label: {
      ja: '技術開発（その他製造分野）',
      en: 'Development: other manufacturing',
      vi: 'Phát triển kỹ thuật: sản xuất khác',
      zh: '技术开发：其他制造',
      ne: 'प्रविधि विकास: अन्य उत्पादन',
    },
  },
  {
    value: '8',
    label: {
      ja: '生産管理（食品分野）',
      en: 'Production control: food',
      vi: 'Quản lý sản xuất: thực phẩm',
      zh: '生产管理：食品',
      ne: 'उत्पादन व्यवस्थापन: खाद्य',
    },
  },
  {
    value: '9',
    label: {
      ja: '生産管理（機械器具分野）',
      en: 'Production control: machinery',
      vi: 'Quản lý sản xuất: máy móc',
      zh: '生产管理：机械器具',
      ne: 'उत्पादन व्यवस्थापन: मेसिनरी',
    },
  },
  {
    value: '10',
    label: {
      ja: '生産管理（その他製造分野）',
      en: 'Production control: other',
      vi: 'Quản lý sản xuất: khác',
      zh: '生产管理：其他制造',
      ne: 'उत्पादन व्यवस्थापन: अन्य',
    },
  },
  {
    value: '11',
    label: {
      ja: '建築・土木・測量技術',
      en: 'Architecture, civil engineering, surveying',
      vi: 'Kiến trúc, xây dựng, trắc địa',
      zh: '建筑、土木、测量技术',
      ne: 'वास्तुकला, सिभिल र नापी',
    },
  },
  { value: '13', label: { ja: '法律関係業務', en: 'Legal work', vi: 'Pháp lý', zh: '法律相关业务', ne: 'कानुनी काम' } },
  {
    value: '14',
    label: {
      ja: '金融・保険',
      en: 'Finance and insurance',
      vi: 'Tài chính, bảo hiểm',
      zh: '金融、保险',
      ne: 'वित्त र बीमा',
    },
  },
  {
    value: '15',
    label: { ja: 'コピーライティング', en: 'Copywriting', vi: 'Viết quảng cáo', zh: '文案', ne: 'कपीराइटिङ' },
  },
  { value: '16', label: { ja: '報道', en: 'Journalism', vi: 'Báo chí', zh: '新闻报道', ne: 'पत्रकारिता' } },
  { value: '17', label: { ja: '編集', en: 'Editing', vi: 'Biên tập', zh: '编辑', ne: 'सम्पादन' } },
  { value: '18', label: { ja: 'デザイン', en: 'Design', vi: 'Thiết kế', zh: '设计', ne: 'डिजाइन' } },
  {
    value: '24',
    label: {
      ja: '教育（教育機関を除く）',
      en: 'Teaching, outside schools',
      vi: 'Giảng dạy (ngoài trường học)',
      zh: '教育（教育机构除外）',
      ne: 'शिक्षण (विद्यालयबाहिर)',
    },
  },
  {
    value: '25',
    label: {
      ja: '翻訳・通訳',
      en: 'Translation and interpreting',
      vi: 'Biên phiên dịch',
      zh: '笔译、口译',
      ne: 'अनुवाद र दोभाषे',
    },
  },
  {
    value: '26',
    label: { ja: '海外取引業務', en: 'Overseas trade', vi: 'Giao dịch quốc tế', zh: '海外贸易', ne: 'वैदेशिक व्यापार' },
  },
  {
    value: '27',
    label: {
      ja: '企画事務（マーケティング，リサーチ）',
      en: 'Marketing and research',
      vi: 'Tiếp thị, nghiên cứu thị trường',
      zh: '策划：市场营销、调研',
      ne: 'मार्केटिङ र बजार अनुसन्धान',
    },
  },
  {
    value: '28',
    label: {
      ja: '企画事務（広報・宣伝）',
      en: 'Public relations and advertising',
      vi: 'Truyền thông, quảng bá',
      zh: '策划：公关、宣传',
      ne: 'जनसम्पर्क र विज्ञापन',
    },
  },
  { value: '29', label: { ja: '会計事務', en: 'Accounting', vi: 'Kế toán', zh: '会计', ne: 'लेखा' } },
  {
    value: '30',
    label: { ja: '法人営業', en: 'Corporate sales', vi: 'Kinh doanh B2B', zh: '企业销售', ne: 'कर्पोरेट बिक्री' },
  },
  {
    value: '31',
    label: { ja: 'CADオペレーション', en: 'CAD operation', vi: 'Vận hành CAD', zh: 'CAD操作', ne: 'CAD सञ्चालन' },
  },
  {
    value: '51',
    label: {
      ja: '接客（販売店）',
      en: 'Customer service: shop',
      vi: 'Phục vụ khách hàng: cửa hàng',
      zh: '接待：商店',
      ne: 'ग्राहक सेवा: पसल',
    },
  },
  {
    value: '52',
    label: {
      ja: '接客（飲食店）',
      en: 'Customer service: restaurant',
      vi: 'Phục vụ khách hàng: nhà hàng',
      zh: '接待：餐饮店',
      ne: 'ग्राहक सेवा: रेस्टुरेन्ट',
    },
  },
  {
    value: '53',
    label: {
      ja: '接客（その他）',
      en: 'Customer service: other',
      vi: 'Phục vụ khách hàng: khác',
      zh: '接待：其他',
      ne: 'ग्राहक सेवा: अन्य',
    },
  },
  {
    value: '54',
    label: { ja: '製品製造', en: 'Product manufacturing', vi: 'Chế tạo sản phẩm', zh: '产品制造', ne: 'वस्तु उत्पादन' },
  },
  { value: UNLISTED_JOB_TYPE, label: COMMON_LABELS.other },
];
