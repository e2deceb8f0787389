/** @type {import('../types.js').Option[]} */
export const STATUS_OPTIONS = [
  {
    value: 'engineer',
    label: {
      ja: '技術・人文知識・国際業務',
      en: 'Engineer / Specialist in Humanities / International Services',
      vi: 'Kỹ thuật, tri thức nhân văn, nghiệp vụ quốc tế',
      zh: '技术・人文知识・国际业务',
      ne: 'इन्जिनियर / मानविकी विशेषज्ञ / अन्तर्राष्ट्रिय सेवा',
    },
  },
  {
    value: 'dependent',
    label: { ja: '家族滞在', en: 'Dependent', vi: 'Lưu trú gia đình', zh: '家族滞在', ne: 'आश्रित (डिपेन्डेन्ट)' },
  },
  { value: 'student', label: { ja: '留学', en: 'Student', vi: 'Du học', zh: '留学', ne: 'विद्यार्थी' } },
  {
    value: 'skilledLabor',
    label: { ja: '技能', en: 'Skilled Labor', vi: 'Kỹ năng', zh: '技能', ne: 'दक्ष कामदार (कुक आदि)' },
  },
  {
    value: 'specifiedSkilled1',
    label: {
      ja: '特定技能1号',
      en: 'Specified Skilled Worker (i)',
      vi: 'Kỹ năng đặc định số 1',
      zh: '特定技能1号',
      ne: 'निर्दिष्ट सीपयुक्त कामदार 1',
    },
  },
  {
    value: 'specifiedSkilled2',
    label: {
      ja: '特定技能2号',
      en: 'Specified Skilled Worker (ii)',
      vi: 'Kỹ năng đặc định số 2',
      zh: '特定技能2号',
      ne: 'निर्दिष्ट सीपयुक्त कामदार 2',
    },
  },
  {
    value: 'permanentResident',
    label: { ja: '永住者', en: 'Permanent Resident', vi: 'Người vĩnh trú', zh: '永住者', ne: 'स्थायी बासिन्दा' },
  },
  {
    value: 'spouseOfJapanese',
    label: {
      ja: '日本人の配偶者等',
      en: 'Spouse or Child of Japanese National',
      vi: 'Vợ/chồng hoặc con của người Nhật',
      zh: '日本人的配偶等',
      ne: 'जापानी नागरिकको पति/पत्नी वा सन्तान',
    },
  },
  {
    value: 'spouseOfPermanentResident',
    label: {
      ja: '永住者の配偶者等',
      en: 'Spouse or Child of Permanent Resident',
      vi: 'Vợ/chồng hoặc con của người vĩnh trú',
      zh: '永住者的配偶等',
      ne: 'स्थायी बासिन्दाको पति/पत्नी वा सन्तान',
    },
  },
  {
    value: 'longTermResident',
    label: { ja: '定住者', en: 'Long-Term Resident', vi: 'Người định trú', zh: '定住者', ne: 'दीर्घकालीन बासिन्दा' },
  },
  {
    value: 'highlySkilled1a',
    label: {
      ja: '高度専門職1号イ',
      en: 'Highly Skilled Professional (i)(a)',
      vi: 'Chuyên gia trình độ cao số 1 (a)',
      zh: '高度专门职1号（イ）',
      ne: 'उच्च दक्ष पेसाकर्मी 1 (a)',
    },
  },
  {
    value: 'highlySkilled1b',
    label: {
      ja: '高度専門職1号ロ',
      en: 'Highly Skilled Professional (i)(b)',
      vi: 'Chuyên gia trình độ cao số 1 (b)',
      zh: '高度专门职1号（ロ）',
      ne: 'उच्च दक्ष पेसाकर्मी 1 (b)',
    },
  },
  {
    value: 'highlySkilled1c',
    label: {
      ja: '高度専門職1号ハ',
      en: 'Highly Skilled Professional (i)(c)',
      vi: 'Chuyên gia trình độ cao số 1 (c)',
      zh: '高度专门职1号（ハ）',
      ne: 'उच्च दक्ष पेसाकर्मी 1 (c)',
    },
  },
  {
    value: 'highlySkilled2',
    label: {
      ja: '高度専門職2号',
      en: 'Highly Skilled Professional (ii)',
      vi: 'Chuyên gia trình độ cao số 2',
      zh: '高度专门职2号',
      ne: 'उच्च दक्ष पेसाकर्मी 2',
    },
  },
  {
    value: 'designatedActivities',
    label: {
      ja: '特定活動',
      en: 'Designated Activities',
      vi: 'Hoạt động đặc định',
      zh: '特定活动',
      ne: 'तोकिएका गतिविधि',
    },
  },
  {
    value: 'technicalIntern1a',
    label: {
      ja: '技能実習1号イ',
      en: 'Technical Intern Training (i)(a)',
      vi: 'Thực tập kỹ năng số 1 (a)',
      zh: '技能实习1号（イ）',
      ne: 'प्राविधिक प्रशिक्षार्थी 1 (a)',
    },
  },
  {
    value: 'technicalIntern1b',
    label: {
      ja: '技能実習1号ロ',
      en: 'Technical Intern Training (i)(b)',
      vi: 'Thực tập kỹ năng số 1 (b)',
      zh: '技能实习1号（ロ）',
      ne: 'प्राविधिक प्रशिक्षार्थी 1 (b)',
    },
  },
  {
    value: 'technicalIntern2a',
    label: {
      ja: '技能実習2号イ',
      en: 'Technical Intern Training (ii)(a)',
      vi: 'Thực tập kỹ năng số 2 (a)',
      zh: '技能实习2号（イ）',
      ne: 'प्राविधिक प्रशिक्षार्थी 2 (a)',
    },
  },
  {
    value: 'technicalIntern2b',
    label: {
      ja: '技能実習2号ロ',
      en: 'Technical Intern Training (ii)(b)',
      vi: 'Thực tập kỹ năng số 2 (b)',
      zh: '技能实习2号（ロ）',
      ne: 'प्राविधिक प्रशिक्षार्थी 2 (b)',
    },
  },
  {
    value: 'technicalIntern3a',
    label: {
      ja: '技能実習3号イ',
      en: 'Technical Intern Training (iii)(a)',
      vi: 'Thực tập kỹ năng số 3 (a)',
      zh: '技能实习3号（イ）',
      ne: 'प्राविधिक प्रशिक्षार्थी 3 (a)',
    },
  },
  {
    value: 'technicalIntern3b',
    label: {
      ja: '技能実習3号ロ',
      en: 'Technical Intern Training (iii)(b)',
      vi: 'Thực tập kỹ năng số 3 (b)',
      zh: '技能实习3号（ロ）',
      ne: 'प्राविधिक प्रशिक्षार्थी 3 (b)',
    },
  },
  {
    value: 'businessManager',
    label: {
      ja: '経営・管理',
      en: 'Business Manager',
      vi: 'Kinh doanh, quản lý',
      zh: '经营・管理',
      ne: 'व्यवसाय व्यवस्थापक',
    },
  },
  {
    value: 'intraCompanyTransferee',
    label: {
      ja: '企業内転勤',
      en: 'Intra-company Transferee',
      vi: 'Chuyển công tác nội bộ',
      zh: '企业内调动',
      ne: 'कम्पनीभित्र सरुवा',
    },
  },
  { value: 'nursingCare', label: { ja: '介護', en: 'Nursing Care', vi: 'Điều dưỡng', zh: '介护', ne: 'हेरचाह सेवा' } },
  { value: 'professor', label: { ja: '教授', en: 'Professor', vi: 'Giáo sư', zh: '教授', ne: 'प्राध्यापक' } },
  { value: 'instructor', label: { ja: '教育', en: 'Instructor', vi: 'Giáo dục', zh: '教育', ne: 'शिक्षक' } },
  { value: 'researcher', label: { ja: '研究', en: 'Researcher', vi: 'Nghiên cứu', zh: '研究', ne: 'अनुसन्धानकर्ता' } },
  {
    value: 'medicalServices',
    label: { ja: '医療', en: 'Medical Services', vi: 'Y tế', zh: '医疗', ne: 'चिकित्सा सेवा' },
  },
  {
    value: 'legalAccounting',
    label: {
      ja: '法律・会計業務',
      en: 'Legal / Accounting Services',
      vi: 'Pháp luật, kế toán',
      zh: '法律・会计业务',
      ne: 'कानुन / लेखा सेवा',
    },
  },
  { value: 'artist', label: { ja: '芸術', en: 'Artist', vi: 'Nghệ thuật', zh: '艺术', ne: 'कलाकार' } },
  {
    value: 'religiousActivities',
    label: { ja: '宗教', en: 'Religious Activities', vi: 'Tôn giáo', zh: '宗教', ne: 'धार्मिक गतिविधि' },
  },
  { value: 'journalist', label: { ja: '報道', en: 'Journalist', vi: 'Báo chí', zh: '报道', ne: 'पत्रकार' } },
  { value: 'entertainer', label: { ja: '興行', en: 'Entertainer', vi: 'Biểu diễn', zh: '演艺', ne: 'मनोरञ्जनकर्मी' } },
  {
    value: 'culturalActivities',
    label: {
      ja: '文化活動',
      en: 'Cultural Activities',
      vi: 'Hoạt động văn hóa',
      zh: '文化活动',
      ne: 'सांस्कृतिक गतिविधि',
    },
  },
  { value: 'trainee', label: { ja: '研修', en: 'Trainee', vi: 'Tu nghiệp', zh: '研修', ne: 'प्रशिक्षार्थी' } },
  {
    value: 'temporaryVisitor',
    label: { ja: '短期滞在', en: 'Temporary Visitor', vi: 'Lưu trú ngắn hạn', zh: '短期滞在', ne: 'अल्पकालीन भ्रमण' },
  },
  {
    value: 'specialPermanentResident',
    label: {
      ja: '特別永住者',
      en: 'Special Permanent Resident',
      vi: 'Người vĩnh trú đặc biệt',
      zh: '特别永住者',
      ne: 'विशेष स्थायी बासिन्दा',
    },
  },
];

/** Statuses whose period of stay has no end. */
export const UNLIMITED_STAY_STATUSES = ['permanentResident', 'specialPermanentResident', 'highlySkilled2'];
