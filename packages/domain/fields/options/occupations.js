/** @type {import('../types.js').Option[]} */
export const OCCUPATION_OPTIONS = [
  {
    value: 'companyEmployee',
    label: { ja: '会社員', en: 'Company employee', vi: 'Nhân viên công ty', zh: '公司职员', ne: 'कम्पनी कर्मचारी' },
  },
  { value: 'engineer', label: { ja: '技術者', en: 'Engineer', vi: 'Kỹ sư', zh: '工程师', ne: 'इन्जिनियर' } },
  {
    value: 'dispatchedEmployee',
    label: {
      ja: '派遣社員',
      en: 'Dispatched employee',
      vi: 'Nhân viên phái cử',
      zh: '派遣员工',
      ne: 'डिस्प्याच (हाकेन) कर्मचारी',
    },
  },
  { value: 'cook', label: { ja: '調理師', en: 'Cook', vi: 'Đầu bếp', zh: '厨师', ne: 'कुक' } },
  { value: 'student', label: { ja: '学生', en: 'Student', vi: 'Học sinh, sinh viên', zh: '学生', ne: 'विद्यार्थी' } },
  {
    value: 'housewife',
    label: { ja: '主婦', en: 'Housewife', vi: 'Nội trợ (vợ)', zh: '家庭主妇', ne: 'गृहिणी' },
  },
  {
    value: 'househusband',
    label: { ja: '主夫', en: 'Househusband', vi: 'Nội trợ (chồng)', zh: '家庭主夫', ne: 'घरको काम गर्ने (पति)' },
  },
  {
    value: 'partTimeWorker',
    label: {
      ja: 'パート・アルバイト',
      en: 'Part-time worker',
      vi: 'Làm bán thời gian',
      zh: '兼职',
      ne: 'पार्ट-टाइम कामदार',
    },
  },
  {
    value: 'selfEmployed',
    label: { ja: '自営業', en: 'Self-employed', vi: 'Tự kinh doanh', zh: '个体经营', ne: 'स्वरोजगार' },
  },
  {
    value: 'companyOfficer',
    label: { ja: '会社役員', en: 'Company director', vi: 'Lãnh đạo công ty', zh: '公司董事', ne: 'कम्पनी सञ्चालक' },
  },
  {
    value: 'careWorker',
    label: { ja: '介護職員', en: 'Care worker', vi: 'Nhân viên điều dưỡng', zh: '护理人员', ne: 'हेरचाहकर्मी' },
  },
  {
    value: 'factoryWorker',
    label: { ja: '工員', en: 'Factory worker', vi: 'Công nhân nhà máy', zh: '工人', ne: 'कारखाना कामदार' },
  },
  {
    value: 'constructionWorker',
    label: {
      ja: '建設作業員',
      en: 'Construction worker',
      vi: 'Công nhân xây dựng',
      zh: '建筑工人',
      ne: 'निर्माण कामदार',
    },
  },
  {
    value: 'salesClerk',
    label: { ja: '販売員', en: 'Shop worker', vi: 'Nhân viên bán hàng', zh: '售货员', ne: 'पसल कर्मचारी' },
  },
  {
    value: 'interpreter',
    label: {
      ja: '通訳・翻訳',
      en: 'Interpreter or translator',
      vi: 'Biên phiên dịch',
      zh: '翻译',
      ne: 'दोभाषे वा अनुवादक',
    },
  },
  { value: 'teacher', label: { ja: '教員', en: 'Teacher', vi: 'Giáo viên', zh: '教师', ne: 'शिक्षक' } },
  {
    value: 'researcher',
    label: { ja: '研究者', en: 'Researcher', vi: 'Nhà nghiên cứu', zh: '研究人员', ne: 'अनुसन्धानकर्ता' },
  },
  { value: 'doctor', label: { ja: '医師', en: 'Doctor', vi: 'Bác sĩ', zh: '医生', ne: 'डाक्टर' } },
  { value: 'nurse', label: { ja: '看護師', en: 'Nurse', vi: 'Y tá', zh: '护士', ne: 'नर्स' } },
  {
    value: 'publicServant',
    label: { ja: '公務員', en: 'Public servant', vi: 'Công chức', zh: '公务员', ne: 'सरकारी कर्मचारी' },
  },
  { value: 'farmer', label: { ja: '農業', en: 'Farmer', vi: 'Làm nông', zh: '务农', ne: 'किसान' } },
  { value: 'fisher', label: { ja: '漁業', en: 'Fisher', vi: 'Ngư dân', zh: '渔民', ne: 'माछा व्यवसायी' } },
  { value: 'driver', label: { ja: '運転手', en: 'Driver', vi: 'Tài xế', zh: '司机', ne: 'चालक' } },
  {
    value: 'pensioner',
    label: { ja: '年金受給者', en: 'Retired, on a pension', vi: 'Hưu trí', zh: '退休（领取养老金）', ne: 'पेन्सन पाउने' },
  },
  {
    value: 'preschooler',
    label: {
      ja: '未就学児',
      en: 'Child below school age',
      vi: 'Trẻ chưa đi học',
      zh: '学龄前儿童',
      ne: 'विद्यालय जाने उमेर नपुगेको बच्चा',
    },
  },
  { value: 'unemployed', label: { ja: '無職', en: 'Not working', vi: 'Không đi làm', zh: '无业', ne: 'काम नगर्ने' } },
];

/** The occupations that have neither an employer nor a school. */
export const OCCUPATIONS_WITHOUT_EMPLOYER = ['housewife', 'househusband', 'pensioner', 'preschooler', 'unemployed'];
