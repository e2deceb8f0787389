import { COMMON_LABELS } from '../../../text/commonLabels.js';

/** @typedef {import('../../../fields/types.js').Option} Option */

/** The name of each item that calculatePoints can score, by code. */
export const POINTS_ITEM_LABELS = {
  degree: { ja: '学歴', en: 'Degree', vi: 'Học vị', zh: '学历', ne: 'शैक्षिक उपाधि' },
  multipleDegrees: {
    ja: '複数の分野の大学院学位',
    en: 'Graduate degrees in two or more fields',
    vi: 'Bằng sau đại học ở từ hai lĩnh vực',
    zh: '两个以上领域的研究生学位',
    ne: 'दुई वा बढी विषयमा स्नातकोत्तर उपाधि',
  },
  experience: { ja: '職歴', en: 'Work experience', vi: 'Kinh nghiệm làm việc', zh: '工作经历', ne: 'कार्य अनुभव' },
  income: { ja: '年収', en: 'Yearly pay', vi: 'Thu nhập năm', zh: '年收入', ne: 'वार्षिक तलब' },
  age: COMMON_LABELS.age,
  research: {
    ja: '研究実績',
    en: 'Research record',
    vi: 'Thành tích nghiên cứu',
    zh: '研究成果',
    ne: 'अनुसन्धान उपलब्धि',
  },
  qualifications: {
    ja: '日本の国家資格・所定のIT試験',
    en: 'Japanese national qualifications or listed IT exams',
    vi: 'Chứng chỉ quốc gia Nhật hoặc kỳ thi IT được công nhận',
    zh: '日本国家资格或指定IT考试',
    ne: 'जापानी राष्ट्रिय योग्यता वा सूचीकृत IT परीक्षा',
  },
  position: {
    ja: '地位',
    en: 'Position on the board',
    vi: 'Chức vụ trong ban điều hành',
    zh: '职位',
    ne: 'सञ्चालक समितिमा पद',
  },
  japaneseDegree: {
    ja: '日本の大学の学位',
    en: 'Degree from a Japanese university',
    vi: 'Bằng của đại học Nhật Bản',
    zh: '在日本的大学取得的学位',
    ne: 'जापानी विश्वविद्यालयको उपाधि',
  },
  japaneseLevel: {
    ja: '日本語能力',
    en: 'Japanese ability',
    vi: 'Năng lực tiếng Nhật',
    zh: '日语能力',
    ne: 'जापानी भाषा क्षमता',
  },
  topUniversity: {
    ja: '所定の大学の卒業',
    en: 'Graduate of a listed top university',
    vi: 'Tốt nghiệp đại học hàng đầu trong danh sách',
    zh: '毕业于指定的一流大学',
    ne: 'सूचीकृत उत्कृष्ट विश्वविद्यालयबाट उत्तीर्ण',
  },
  innovationSupport: {
    ja: 'イノベーション促進支援措置を受ける機関',
    en: 'Employer with innovation support',
    vi: 'Công ty được hỗ trợ đổi mới sáng tạo',
    zh: '获创新促进支援的单位',
    ne: 'नवप्रवर्तन सहयोग पाएको रोजगारदाता',
  },
  smallFirmInnovationSupport: {
    ja: 'イノベーション促進支援措置を受ける中小企業',
    en: 'Small or medium employer with innovation support',
    vi: 'Công ty vừa và nhỏ được hỗ trợ đổi mới sáng tạo',
    zh: '获创新促进支援的中小企业',
    ne: 'नवप्रवर्तन सहयोग पाएको साना वा मझौला कम्पनी',
  },
  smallFirmResearch: {
    ja: '試験研究費等の比率が3%超の中小企業',
    en: 'Small or medium employer spending over 3% on research',
    vi: 'Công ty vừa và nhỏ chi trên 3% cho nghiên cứu',
    zh: '研究经费比例超过3%的中小企业',
    ne: 'अनुसन्धानमा 3% भन्दा बढी खर्च गर्ने साना वा मझौला कम्पनी',
  },
  localGovernmentSupport: {
    ja: '地方公共団体の支援を受ける機関',
    en: 'Employer backed by a local government',
    vi: 'Công ty được chính quyền địa phương hỗ trợ',
    zh: '获地方政府支援的单位',
    ne: 'स्थानीय सरकारको सहयोग पाएको रोजगारदाता',
  },
  growthFieldProject: {
    ja: '成長分野の先端的事業への従事',
    en: 'Work on a growth-field project',
    vi: 'Tham gia dự án thuộc lĩnh vực tăng trưởng',
    zh: '从事成长领域的尖端项目',
    ne: 'वृद्धि क्षेत्रको परियोजनामा काम',
  },
  foreignQualification: {
    ja: '所定の外国の資格・表彰',
    en: 'Listed foreign qualification or award',
    vi: 'Chứng chỉ hoặc giải thưởng nước ngoài trong danh sách',
    zh: '指定的外国资格或表彰',
    ne: 'सूचीकृत विदेशी योग्यता वा पुरस्कार',
  },
  jicaTraining: {
    ja: 'JICAイノベーティブ・アジア研修の修了',
    en: 'JICA Innovative Asia training',
    vi: 'Hoàn thành khóa Innovative Asia của JICA',
    zh: '完成JICA创新亚洲研修',
    ne: 'JICA इनोभेटिभ एसिया तालिम',
  },
  investmentManagement: {
    ja: '投資運用業等への従事',
    en: 'Investment management work',
    vi: 'Làm nghiệp vụ quản lý đầu tư',
    zh: '从事投资管理业务',
    ne: 'लगानी व्यवस्थापनको काम',
  },
  ownInvestment: {
    ja: '本人による1億円以上の投資',
    en: 'Own investment of ¥100 million or more',
    vi: 'Tự đầu tư từ 100 triệu yên',
    zh: '本人投资1亿日元以上',
    ne: '10 करोड येन वा बढीको आफ्नै लगानी',
  },
};

/** @type {Record<string, import('./calculatePoints.js').PointsCategory>} */
export const POINTS_CATEGORY_BY_STATUS = {
  highlySkilled1a: 'research',
  highlySkilled1b: 'specialist',
  highlySkilled1c: 'management',
};

/** @type {Option[]} */
export const POINTS_CATEGORY_OPTIONS = [
  {
    value: 'specialist',
    label: {
      ja: '高度専門・技術活動（ロ）',
      en: 'Engineer or specialist (b)',
      vi: 'Kỹ sư, chuyên viên (b)',
      zh: '高度专业・技术活动（ロ）',
      ne: 'इन्जिनियर वा विशेषज्ञ (b)',
    },
  },
  {
    value: 'research',
    label: {
      ja: '高度学術研究活動（イ）',
      en: 'Academic research (a)',
      vi: 'Nghiên cứu học thuật (a)',
      zh: '高度学术研究活动（イ）',
      ne: 'प्राज्ञिक अनुसन्धान (a)',
    },
  },
  {
    value: 'management',
    label: {
      ja: '高度経営・管理活動（ハ）',
      en: 'Business management (c)',
      vi: 'Kinh doanh, quản lý (c)',
      zh: '高度经营・管理活动（ハ）',
      ne: 'व्यवसाय व्यवस्थापन (c)',
    },
  },
];

/** @type {Option[]} */
export const DEGREE_OPTIONS = [
  { value: 'doctor', label: { ja: '博士', en: 'Doctorate', vi: 'Tiến sĩ', zh: '博士', ne: 'विद्यावारिधि' } },
  {
    value: 'mba',
    label: {
      ja: '経営管理に関する専門職学位（MBA・MOT）',
      en: 'MBA or MOT',
      vi: 'MBA hoặc MOT',
      zh: 'MBA或MOT',
      ne: 'MBA वा MOT',
    },
  },
  { value: 'master', label: { ja: '修士', en: 'Master’s degree', vi: 'Thạc sĩ', zh: '硕士', ne: 'स्नातकोत्तर' } },
  { value: 'bachelor', label: { ja: '大学卒業', en: 'Bachelor’s degree', vi: 'Cử nhân', zh: '本科', ne: 'स्नातक' } },
  { value: 'none', label: { ja: '該当なし', en: 'None of these', vi: 'Không có', zh: '均不符合', ne: 'कुनै पनि होइन' } },
];

/** @type {Option[]} */
export const RESEARCH_OPTIONS = [
  {
    value: 'patent',
    label: {
      ja: '発明者としての特許1件以上',
      en: 'A patent as the inventor',
      vi: 'Có bằng sáng chế với tư cách nhà phát minh',
      zh: '作为发明人获得专利',
      ne: 'आविष्कारकका रूपमा पेटेन्ट',
    },
  },
  {
    value: 'grants',
    label: {
      ja: '外国政府の競争的資金等による研究3回以上',
      en: '3 or more projects on a foreign government’s grant',
      vi: 'Từ 3 đề tài được chính phủ nước ngoài tài trợ',
      zh: '获外国政府资助的研究3次以上',
      ne: 'विदेशी सरकारको अनुदानमा 3 वा बढी अनुसन्धान',
    },
  },
  {
    value: 'articles',
    label: {
      ja: '学術論文データベース登載誌の論文3本以上（責任著者）',
      en: '3 or more articles in indexed journals, as corresponding author',
      vi: 'Từ 3 bài trên tạp chí có chỉ mục, là tác giả liên hệ',
      zh: '作为通讯作者在收录期刊发表论文3篇以上',
      ne: 'सूचीकृत जर्नलमा जिम्मेवार लेखकका रूपमा 3 वा बढी लेख',
    },
  },
  {
    value: 'recognized',
    label: {
      ja: 'その他法務大臣が認める研究実績',
      en: 'Other work recognised by the Minister of Justice',
      vi: 'Thành tích khác được Bộ trưởng Tư pháp công nhận',
      zh: '法务大臣认可的其他研究成果',
      ne: 'न्यायमन्त्रीले मान्यता दिएको अन्य उपलब्धि',
    },
  },
];

/** @type {Option[]} */
export const QUALIFICATION_COUNT_OPTIONS = [
  { value: '0', label: { ja: 'なし', en: 'None', vi: 'Không có', zh: '无', ne: 'छैन' } },
  { value: '1', label: { ja: '1つ', en: 'One', vi: 'Một', zh: '1项', ne: 'एउटा' } },
  { value: '2', label: { ja: '複数', en: 'Two or more', vi: 'Từ hai trở lên', zh: '2项以上', ne: 'दुई वा बढी' } },
];

/** @type {Option[]} */
export const POSITION_OPTIONS = [
  {
    value: 'representative',
    label: {
      ja: '代表取締役等',
      en: 'Representative director',
      vi: 'Giám đốc đại diện',
      zh: '代表董事',
      ne: 'प्रतिनिधि सञ्चालक',
    },
  },
  {
    value: 'director',
    label: { ja: '取締役等', en: 'Other director', vi: 'Thành viên ban giám đốc', zh: '董事', ne: 'अन्य सञ्चालक' },
  },
  { value: 'none', label: COMMON_LABELS.neither },
];

/** @type {Option[]} */
export const JAPANESE_LEVEL_OPTIONS = [
  {
    value: 'n1',
    label: {
      ja: 'N1、BJT480点以上又は外国の大学で日本語専攻',
      en: 'JLPT N1, BJT 480, or a Japanese major abroad',
      vi: 'JLPT N1, BJT 480 hoặc chuyên ngành tiếng Nhật ở nước ngoài',
      zh: 'N1、BJT480分或在外国大学主修日语',
      ne: 'JLPT N1, BJT 480 वा विदेशमा जापानी मुख्य विषय',
    },
  },
  {
    value: 'n2',
    label: {
      ja: 'N2又はBJT400点以上',
      en: 'JLPT N2 or BJT 400',
      vi: 'JLPT N2 hoặc BJT 400',
      zh: 'N2或BJT400分',
      ne: 'JLPT N2 वा BJT 400',
    },
  },
  { value: 'none', label: COMMON_LABELS.neither },
];
