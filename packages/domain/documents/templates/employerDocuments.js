import { hasValue } from '../../cases/conditions.js';
import { isEmployerFilling } from '../../fields/sections/employerSections.js';
import { CHECK_QUESTION } from '../../fields/sections/situationSection.js';
import { CERTIFICATE_MAX_AGE_MONTHS } from './municipalDocuments.js';

/** @typedef {import('../types.js').DocumentTemplate} DocumentTemplate */

const REPRESENTATIVE_DECLARATION_START_DATE = '2026-04-15';

/** The properties of any document that the employer supplies. */
export const EMPLOYER_ATTACHMENT = { kind: 'attachment', owner: 'sponsor', preparedBy: 'employer' };

export const isCategory3Or4 = hasValue('employerCategory', '3', '4');

/** The properties of a document that only employers in categories 3 and 4 need. */
export const FOR_CATEGORY_3_OR_4 = {
  isVisible: isCategory3Or4,
  conditionText: {
    ja: '勤務先がカテゴリー3・4の場合',
    en: 'If the employer is in category 3 or 4',
    vi: 'Nếu công ty thuộc nhóm 3 hoặc 4',
    zh: '单位属于第3、4类时',
    ne: 'रोजगारदाता वर्ग 3 वा 4 मा भए',
  },
};

export const EMPLOYER_SIGNATURE = {
  ja: '勤務先が所属機関等作成用の内容を確認し、最後のページに名称・代表者氏名・作成年月日を記入します。',
  en: 'The employer confirms its sheets and completes its name, its head’s name and the date on the last one.',
  vi: 'Công ty xác nhận các tờ của mình, rồi ghi tên công ty, tên người đại diện và ngày ở tờ cuối.',
  zh: '单位确认单位部分的内容，并在最后一页填写名称、代表姓名和日期。',
  ne: 'रोजगारदाताले आफ्ना पाना जाँचेर अन्तिम पानामा कम्पनीको नाम, प्रमुखको नाम र मिति लेख्नुपर्छ।',
};

/** @type {DocumentTemplate} */
export const RETURNED_EMPLOYER_SHEETS = {
  ...EMPLOYER_ATTACHMENT,
  code: 'employer-sheets',
  sampleImage: 'application-form',
  name: {
    ja: '申請書（所属機関等作成用）',
    en: 'Employer’s sheets of the form',
    vi: 'Phần đơn do công ty điền',
    zh: '申请表（单位填写部分）',
    ne: 'फारमका रोजगारदाताले भर्ने पाना',
  },
  hint: {
    ja: '勤務先が記入して返してくれた用紙を、すべて追加します。',
    en: 'Add every sheet that your employer has filled in and returned.',
    vi: 'Thêm tất cả các tờ mà công ty đã điền và trả lại.',
    zh: '请添加单位填好后交还的所有页面。',
    ne: 'रोजगारदाताले भरेर फिर्ता दिएका सबै पाना थप्नुहोस्।',
  },
  isVisible: isEmployerFilling,
  conditionText: {
    ja: '勤務先が記入する場合',
    en: 'If your employer fills in its sheets',
    vi: 'Nếu công ty tự điền phần của họ',
    zh: '由单位填写时',
    ne: 'रोजगारदाताले आफैँ भर्ने भए',
  },
};

/** @type {DocumentTemplate} */
export const CATEGORY_PROOF = {
  ...EMPLOYER_ATTACHMENT,
  code: 'category-proof',
  sampleImage: 'withholding-summary',
  name: {
    ja: '所属機関のカテゴリーを証明する文書',
    en: 'Proof of the employer’s category',
    vi: 'Giấy chứng minh nhóm của công ty',
    zh: '单位类别证明',
    ne: 'रोजगारदाताको वर्गको प्रमाण',
  },
  hint: {
    ja: '勤務先からもらいます。提出できないとカテゴリー4になります。',
    en: 'Ask your employer. Without it, the employer counts as category 4.',
    vi: 'Xin từ công ty. Nếu không có, công ty được tính là nhóm 4.',
    zh: '向单位索取。无法提交时按第4类处理。',
    ne: 'रोजगारदातासँग माग्नुहोस्। यो नभए वर्ग 4 मानिन्छ।',
  },
  alternatives: [
    {
      ja: '前年分の法定調書合計表の写し（カテゴリー2・3）',
      en: 'Copy of last year’s withholding summary (categories 2 and 3)',
      vi: 'Bản sao bảng tổng hợp khấu trừ thuế năm trước (nhóm 2, 3)',
      zh: '上年度法定调书合计表复印件（第2、3类）',
      ne: 'गत वर्षको कर कट्टी सारांशको प्रतिलिपि (वर्ग 2 र 3)',
    },
    {
      ja: '四季報の写しなど上場を証明する文書（カテゴリー1）',
      en: 'Proof of listing, such as a Shikiho page (category 1)',
      vi: 'Giấy chứng minh niêm yết, như trang Shikiho (nhóm 1)',
      zh: '四季报复印件等上市证明（第1类）',
      ne: 'सूचीकृत भएको प्रमाण, जस्तै सिकिहोको पाना (वर्ग 1)',
    },
    {
      ja: 'オンラインシステム利用申出の承認メール（カテゴリー2）',
      en: 'Approval e-mail for the online system (category 2)',
      vi: 'E-mail chấp thuận dùng hệ thống trực tuyến (nhóm 2)',
      zh: '在线系统使用批准邮件（第2类）',
      ne: 'अनलाइन प्रणालीको स्वीकृति इमेल (वर्ग 2)',
    },
  ],
  isVisible: hasValue('employerCategory', '1', '2', '3'),
  conditionText: {
    ja: '勤務先がカテゴリー1〜3の場合',
    en: 'If the employer is in category 1, 2 or 3',
    vi: 'Nếu công ty thuộc nhóm 1, 2 hoặc 3',
    zh: '单位属于第1至3类时',
    ne: 'रोजगारदाता वर्ग 1, 2 वा 3 मा भए',
  },
};

/** @type {DocumentTemplate} */
export const REPRESENTATIVE_DECLARATION = {
  ...EMPLOYER_ATTACHMENT,
  ...FOR_CATEGORY_3_OR_4,
  code: 'representative-declaration',
  sampleImage: 'signed-declaration',
  name: {
    ja: '所属機関の代表者に関する申告書',
    en: 'Declaration about the company’s head',
    vi: 'Bản khai về người đại diện công ty',
    zh: '单位代表人申报书',
    ne: 'कम्पनी प्रमुखसम्बन्धी घोषणा',
  },
  hint: {
    ja: '勤務先が、入管庁の参考様式に記入します。',
    en: 'Your employer fills in the immigration agency’s model form.',
    vi: 'Công ty điền theo mẫu của Cục Xuất nhập cảnh.',
    zh: '由单位按入管厅的参考格式填写。',
    ne: 'रोजगारदाताले अध्यागमनको नमुना फारम भर्छ।',
  },
  isVisible: (context) => isCategory3Or4(context) && context.filingDate >= REPRESENTATIVE_DECLARATION_START_DATE,
};

/** @type {DocumentTemplate} */
export const EMPLOYMENT_CONTRACT = {
  ...EMPLOYER_ATTACHMENT,
  code: 'employment-contract',
  sampleImage: 'contract',
  name: {
    ja: '労働条件通知書（雇用契約書）',
    en: 'Employment contract',
    vi: 'Hợp đồng lao động',
    zh: '劳动条件通知书（雇用合同）',
    ne: 'रोजगार सम्झौता',
  },
  hint: {
    ja: '入社のときに受け取った、仕事の内容・期間・給与が書かれた書面です。役員は報酬を定めた議事録などを出します。',
    en: 'The paper that states your duties, term and pay. A director gives the resolution on their pay instead.',
    vi: 'Văn bản ghi công việc, thời hạn và lương. Thành viên ban lãnh đạo nộp nghị quyết về thù lao.',
    zh: '载明工作内容、期限和工资的文件。董事请提交决定报酬的会议记录等。',
    ne: 'काम, अवधि र तलब लेखिएको कागज। आफैँ कम्पनी सञ्चालक भए यसको सट्टा आफ्नो पारिश्रमिकको निर्णय बुझाउनुपर्छ।',
  },
  questions: [
    {
      ...CHECK_QUESTION,
      key: 'matchesForm',
      label: {
        ja: '会社名と給与は申請書の内容と同じですか',
        en: 'Are the company and pay the same as on your form?',
        vi: 'Tên công ty và mức lương có giống trên đơn không?',
        zh: '单位名称和工资与申请表一致吗？',
        ne: 'कम्पनीको नाम र तलब फारमसँग मिल्छ?',
      },
    },
  ],
};

/** @type {DocumentTemplate} */
export const COMPANY_REGISTRY = {
  ...EMPLOYER_ATTACHMENT,
  code: 'company-registry',
  sampleImage: 'company-registry',
  maxAgeMonths: CERTIFICATE_MAX_AGE_MONTHS,
  isWaivable: true,
  name: {
    ja: '登記事項証明書',
    en: 'Company registry certificate',
    vi: 'Giấy chứng nhận đăng ký công ty',
    zh: '公司登记事项证明',
    ne: 'कम्पनी दर्ता प्रमाणपत्र',
  },
  hint: {
    ja: '発行から3か月以内のものを勤務先からもらいます。',
    en: 'Ask your employer for one issued within 3 months.',
    vi: 'Xin công ty bản được cấp trong vòng 3 tháng.',
    zh: '向单位索取3个月内开具的证明。',
    ne: 'रोजगारदातासँग 3 महिनाभित्र जारी भएको माग्नुहोस्।',
  },
};

/** @type {DocumentTemplate} */
export const COMPANY_BROCHURE = {
  ...EMPLOYER_ATTACHMENT,
  code: 'company-brochure',
  sampleImage: 'company-brochure',
  isWaivable: true,
  name: { ja: '会社案内', en: 'Company outline', vi: 'Tài liệu giới thiệu công ty', zh: '公司简介', ne: 'कम्पनी परिचय' },
  hint: {
    ja: '沿革、役員、組織、事業内容、主な取引先が分かる資料です。',
    en: 'Shows its history, officers, organisation, business and main clients.',
    vi: 'Nêu lịch sử, ban lãnh đạo, tổ chức, hoạt động và khách hàng chính.',
    zh: '载有沿革、董事、组织、业务内容和主要客户的资料。',
    ne: 'इतिहास, पदाधिकारी, संरचना, व्यवसाय र मुख्य ग्राहक देखिने सामग्री।',
  },
};

/** @type {DocumentTemplate} */
export const FINANCIAL_STATEMENTS = {
  ...EMPLOYER_ATTACHMENT,
  code: 'financial-statements',
  sampleImage: 'financial-statement',
  isWaivable: true,
  name: {
    ja: '直近年度の決算文書の写し',
    en: 'Latest financial statements',
    vi: 'Báo cáo tài chính gần nhất',
    zh: '最近年度决算文件',
    ne: 'पछिल्लो वित्तीय विवरण',
  },
  hint: {
    ja: '勤務先からもらいます。新しい事業の場合は事業計画書を出します。',
    en: 'Ask your employer. A new business gives its business plan instead.',
    vi: 'Xin từ công ty. Nếu công ty mới thành lập thì thay bằng kế hoạch kinh doanh.',
    zh: '向单位索取。新设企业提交事业计划书。',
    ne: 'रोजगारदातासँग माग्नुहोस्। नयाँ व्यवसायले यसको सट्टा व्यावसायिक योजना दिन्छ।',
  },
};

/** @type {DocumentTemplate} */
export const WITHHOLDING_RECORDS = {
  ...EMPLOYER_ATTACHMENT,
  code: 'withholding-records',
  sampleImage: 'receipt',
  isWaivable: true,
  name: {
    ja: '法定調書合計表を提出できない理由を明らかにする資料',
    en: 'Payroll tax papers',
    vi: 'Giấy tờ về thuế khấu trừ lương',
    zh: '工资代扣税相关材料',
    ne: 'तलब करसम्बन्धी कागजात',
  },
  hint: {
    ja: '前年分の法定調書合計表がない会社が用意します。',
    en: 'From an employer that has no withholding summary for last year.',
    vi: 'Xin từ công ty nếu công ty không có bảng tổng hợp khấu trừ thuế năm trước.',
    zh: '由没有上年度法定调书合计表的单位准备。',
    ne: 'गत वर्षको कर कट्टी सारांश नभएको रोजगारदाताले दिन्छ।',
  },
  alternatives: [
    {
      ja: '給与支払事務所等の開設届出書と、直近3か月分の所得税徴収高計算書または納期の特例の承認書',
      en: 'Payroll office registration, with 3 months of tax payment slips or the approval to pay twice a year',
      vi: 'Giấy đăng ký cơ sở trả lương, kèm phiếu nộp thuế 3 tháng hoặc giấy chấp thuận nộp mỗi năm hai lần',
      zh: '工资支付事务所开设申报书，加近3个月的所得税征收额计算书或缴纳期限特例批准书',
      ne: 'तलब कार्यालय दर्ता, साथमा 3 महिनाको कर भुक्तानी स्लिप वा वर्षमा दुई पटक तिर्ने स्वीकृति',
    },
    {
      ja: '源泉徴収の免除を証明する資料',
      en: 'Proof of exemption from withholding',
      vi: 'Giấy chứng minh được miễn khấu trừ thuế',
      zh: '免予代扣税的证明',
      ne: 'कर कट्टी छुटको प्रमाण',
    },
  ],
};

/** @type {DocumentTemplate} */
export const LANGUAGE_PROOF = {
  code: 'language-proof',
  kind: 'attachment',
  owner: 'applicant',
  preparedBy: 'applicant',
  sampleImage: 'test-certificate',
  isWaivable: true,
  name: {
    ja: 'CEFR B2相当の言語能力を証する資料',
    en: 'Proof of language ability at CEFR B2',
    vi: 'Chứng minh năng lực ngôn ngữ CEFR B2',
    zh: '相当于CEFR B2的语言能力证明',
    ne: 'CEFR B2 स्तरको भाषा क्षमताको प्रमाण',
  },
  hint: {
    ja: '仕事で使う言語のものです。日本語ならJLPT N2や、日本の大学・専門学校の卒業などが該当します。',
    en: 'For the language you work in. For Japanese, JLPT N2 or a Japanese university or vocational qualification counts.',
    vi: 'Cho ngôn ngữ dùng trong công việc. Với tiếng Nhật: JLPT N2, hoặc bằng do đại học hay trường senmon tại Nhật cấp.',
    zh: '针对工作中使用的语言。日语可用JLPT N2或日本的大学、专门学校学历等。',
    ne: 'काममा प्रयोग हुने भाषाको। जापानीका लागि JLPT N2 वा जापानको विश्वविद्यालय/सेन्मोनको योग्यता मान्य हुन्छ।',
  },
  isVisible: (context) =>
    context.values.hasLanguageWork === 'yes' && context.filingDate >= REPRESENTATIVE_DECLARATION_START_DATE,
  conditionText: {
    ja: 'カテゴリー3・4で、主に語学力を使う対人業務に新たに就く場合',
    en: 'In category 3 or 4, when starting a job that mainly uses language skills to deal with people',
    vi: 'Thuộc nhóm 3, 4 và mới làm công việc chủ yếu dùng ngôn ngữ để giao tiếp',
    zh: '第3、4类单位，且新从事主要靠语言与人打交道的工作时',
    ne: 'वर्ग 3 वा 4 मा, मुख्यतः मानिससँग भाषा प्रयोग गर्ने काम नयाँ सुरु गर्दा',
  },
};
