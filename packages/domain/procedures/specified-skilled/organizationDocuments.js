import { hasValue } from '../../cases/conditions.js';
import { EMPLOYER_ATTACHMENT, RETURNED_EMPLOYER_SHEETS } from '../../documents/templates/employerDocuments.js';
import { interpolateText } from '../../text/localizedText.js';
import { hasGrade } from './grades.js';

/** @typedef {import('../../documents/types.js').DocumentTemplate} DocumentTemplate */

const MODEL_FORM_HINT = {
  ja: '勤務先が参考様式第{formNumber}号で作成します。',
  en: 'Your employer prepares it on model form {formNumber}.',
  vi: 'Công ty lập theo mẫu tham khảo số {formNumber}.',
  zh: '由工作单位按参考样式第{formNumber}号制作。',
  ne: 'रोजगारदाताले नमुना फारम {formNumber} मा तयार गर्छ।',
};
const SIGNED_FORM_HINT = {
  ja: '参考様式第{formNumber}号です。理解できる言語で書かれ、本人が署名したものを提出します。',
  en: 'Model form {formNumber}, in a language that you understand and signed by you.',
  vi: 'Mẫu số {formNumber}, bằng ngôn ngữ bạn hiểu và có chữ ký của bạn.',
  zh: '参考样式第{formNumber}号，须使用本人能理解的语言并由本人签名。',
  ne: 'नमुना फारम {formNumber}, तपाईंले बुझ्ने भाषामा र तपाईंको हस्ताक्षरसहित।',
};

const UNLESS_EXEMPT = {
  isVisible: hasValue('isEmployerExempt', 'no'),
  conditionText: {
    ja: '勤務先が省略の対象でない場合',
    en: 'Unless your employer may omit it',
    vi: 'Trừ khi công ty được miễn nộp',
    zh: '工作单位不属于可省略对象时',
    ne: 'रोजगारदातालाई छुट नभएमा',
  },
};

function createModelFormTemplate(formNumber, hint = MODEL_FORM_HINT) {
  return { ...EMPLOYER_ATTACHMENT, sampleImage: 'signed-declaration', hint: interpolateText(hint, { formNumber }) };
}

/**
 * Numbers 1 to 3 of both lists.
 *
 * @type {DocumentTemplate[]}
 */
const OPENING_DOCUMENTS = [
  {
    ...EMPLOYER_ATTACHMENT,
    code: 'applicant-roster',
    sampleImage: 'ledger',
    name: {
      ja: '申請人名簿',
      en: 'List of applicants',
      vi: 'Danh sách người nộp đơn',
      zh: '申请人名册',
      ne: 'आवेदकहरूको सूची',
    },
    hint: {
      ja: '勤務先が作成します。',
      en: 'Your employer prepares it.',
      vi: 'Do công ty lập.',
      zh: '由工作单位制作。',
      ne: 'रोजगारदाताले तयार गर्छ।',
    },
    isVisible: hasValue('isJointFiling', 'yes'),
    conditionText: {
      ja: '複数の人が同時に申請する場合',
      en: 'If several people file together',
      vi: 'Nếu nhiều người nộp cùng lúc',
      zh: '多人同时申请时',
      ne: 'धेरै जनाले सँगै आवेदन दिएमा',
    },
  },
  {
    ...EMPLOYER_ATTACHMENT,
    code: 'agency-checklist',
    sampleImage: 'ledger',
    name: {
      ja: '提出書類一覧表',
      en: 'The agency’s list of papers',
      vi: 'Bảng kê giấy tờ của Cục',
      zh: '提交材料一览表',
      ne: 'अध्यागमनको कागजात सूची',
    },
    hint: {
      ja: '勤務先が各行の有・無に印を付けます。提出するときは一番上に置きます。',
      en: 'Your employer marks each line as present or absent. Put it on top when you file.',
      vi: 'Công ty đánh dấu có hoặc không cho từng dòng. Đặt lên trên cùng khi nộp.',
      zh: '由工作单位逐行标注有或无，提交时放在最上面。',
      ne: 'रोजगारदाताले हरेक हरफमा छ वा छैन चिनो लगाउँछ। बुझाउँदा सबैभन्दा माथि राख्नुहोस्।',
    },
  },
  { ...RETURNED_EMPLOYER_SHEETS, isVisible: undefined, conditionText: undefined },
];

/** @type {DocumentTemplate[]} */
const CONTRACT_DOCUMENTS = [
  {
    ...createModelFormTemplate('1-5', SIGNED_FORM_HINT),
    code: 'specified-skilled-contract',
    sampleImage: 'contract',
    name: {
      ja: '特定技能雇用契約書',
      en: 'Specified skilled employment contract',
      vi: 'Hợp đồng lao động kỹ năng đặc định',
      zh: '特定技能雇用合同',
      ne: 'निर्दिष्ट सीप रोजगार सम्झौता',
    },
  },
  {
    ...createModelFormTemplate('1-6', SIGNED_FORM_HINT),
    code: 'employment-conditions',
    sampleImage: 'contract',
    name: {
      ja: '雇用条件書（別紙「賃金の支払」を含む）',
      en: 'Employment conditions, with the pay annex',
      vi: 'Bản điều kiện lao động, kèm phụ lục lương',
      zh: '雇用条件书（含工资附页）',
      ne: 'रोजगारीका सर्त, तलबको अनुसूचीसहित',
    },
  },
  {
    ...EMPLOYER_ATTACHMENT,
    code: 'variable-hours-agreement',
    sampleImage: 'ledger',
    isRequired: false,
    name: {
      ja: '年間カレンダー・変形労働時間制の協定書',
      en: 'Work calendar and hours agreement',
      vi: 'Lịch làm việc năm và thỏa thuận giờ làm',
      zh: '年度日历及变形工时协议',
      ne: 'वार्षिक कार्य पात्रो र समयसम्बन्धी सम्झौता',
    },
    hint: {
      ja: '1年の中で労働時間が変わる場合に必要です。勤務先からもらいます。',
      en: 'Needed if your working hours vary over the year. Ask your employer.',
      vi: 'Cần nếu giờ làm thay đổi trong năm. Xin từ công ty.',
      zh: '一年中工时有变动时需要，向工作单位索取。',
      ne: 'वर्षभरि कामको समय फेरबदल हुने भए चाहिन्छ। रोजगारदातासँग माग्नुहोस्।',
    },
  },
];

export const RENEWAL_ORGANIZATION_DOCUMENTS = [...OPENING_DOCUMENTS, ...CONTRACT_DOCUMENTS];

/** @type {DocumentTemplate[]} */
export const CHANGE_ORGANIZATION_DOCUMENTS = [
  ...OPENING_DOCUMENTS,
  {
    ...createModelFormTemplate('1-4'),
    ...UNLESS_EXEMPT,
    code: 'pay-statement',
    name: {
      ja: '報酬に関する説明書・賃金規程',
      en: 'Statement on your pay, with the pay rules',
      vi: 'Bản giải trình về lương, kèm quy chế lương',
      zh: '报酬说明书及工资规定',
      ne: 'तलबसम्बन्धी विवरण र नियम',
    },
  },
  ...CONTRACT_DOCUMENTS,
  {
    ...createModelFormTemplate('1-16'),
    ...UNLESS_EXEMPT,
    code: 'hiring-statement',
    name: {
      ja: '雇用の経緯に係る説明書',
      en: 'Statement on how you were hired',
      vi: 'Bản giải trình quá trình tuyển dụng',
      zh: '雇用经过说明书',
      ne: 'भर्ना प्रक्रियाको विवरण',
    },
  },
  {
    ...createModelFormTemplate('1-17'),
    code: 'support-plan',
    name: {
      ja: '1号特定技能外国人支援計画書',
      en: 'Support plan',
      vi: 'Kế hoạch hỗ trợ',
      zh: '1号特定技能外国人支援计划书',
      ne: 'सहयोग योजना',
    },
    isVisible: hasGrade(1),
    conditionText: {
      ja: '特定技能1号の場合',
      en: 'For Specified Skilled Worker (i)',
      vi: 'Với kỹ năng đặc định số 1',
      zh: '申请特定技能1号时',
      ne: 'निर्दिष्ट सीप 1 का लागि',
    },
  },
  {
    ...createModelFormTemplate('1-25'),
    code: 'support-contract-statement',
    name: {
      ja: '支援委託契約に関する説明書',
      en: 'Statement on the support contract',
      vi: 'Bản giải trình hợp đồng ủy thác hỗ trợ',
      zh: '支援委托合同说明书',
      ne: 'सहयोग सम्झौताको विवरण',
    },
    isVisible: hasValue('isSupportOutsourced', 'yes'),
    conditionText: {
      ja: '支援の全部を委託する場合',
      en: 'If a support organisation gives all your support',
      vi: 'Nếu toàn bộ việc hỗ trợ được ủy thác',
      zh: '全部支援委托给支援机构时',
      ne: 'सबै सहयोग बाहिरी संस्थाले दिने भएमा',
    },
  },
  {
    ...EMPLOYER_ATTACHMENT,
    code: 'employer-standing-documents',
    sampleImage: 'company-registry',
    mayShowMyNumber: true,
    isWaivable: true,
    name: {
      ja: '所属機関に関する書類（第2表）',
      en: 'Papers about your employer (table 2)',
      vi: 'Giấy tờ về công ty (bảng 2)',
      zh: '所属机构相关材料（第2表）',
      ne: 'रोजगारदातासम्बन्धी कागजात (तालिका 2)',
    },
    hint: {
      ja: '概要書（第1-11-1号）、登記事項証明書、役員の住民票、労働保険・社会保険・税の納付の証明です。勤務先が用意します。',
      en: 'Its outline (form 1-11-1), registry certificate, officers’ resident records, and proof of paying labour insurance, social insurance and tax. Your employer prepares them.',
      vi: 'Bản khái quát (mẫu 1-11-1), giấy đăng ký, phiếu cư dân của lãnh đạo, chứng từ đóng bảo hiểm lao động, xã hội và thuế. Do công ty chuẩn bị.',
      zh: '概要书（第1-11-1号）、登记事项证明、董事住民票，以及劳动保险、社会保险和纳税证明。由工作单位准备。',
      ne: 'कम्पनीको परिचय (फारम 1-11-1), दर्ता प्रमाणपत्र, सञ्चालकका जुमिन्ह्यो, र श्रम बीमा, सामाजिक बीमा तथा कर तिरेको प्रमाण। रोजगारदाताले तयार गर्छ।',
    },
  },
  {
    ...EMPLOYER_ATTACHMENT,
    code: 'industry-documents',
    sampleImage: 'signed-declaration',
    name: {
      ja: '分野に関する書類（第3表）',
      en: 'Papers for your industry (table 3)',
      vi: 'Giấy tờ theo ngành (bảng 3)',
      zh: '行业相关材料（第3表）',
      ne: 'क्षेत्रअनुसारका कागजात (तालिका 3)',
    },
    hint: {
      ja: '分野ごとに違います。飲食料品製造業では、誓約書と協議会の構成員の証明です。',
      en: 'They differ by industry. Food manufacturing, for example, needs a pledge and proof of council membership.',
      vi: 'Khác nhau theo ngành. Ví dụ chế biến thực phẩm cần bản cam kết và chứng nhận thành viên hiệp hội.',
      zh: '因行业而异。例如饮食品制造业需要承诺书和协议会成员证明。',
      ne: 'क्षेत्रअनुसार फरक हुन्छ। जस्तै खाद्य उत्पादनमा कबुलियतनामा र परिषद् सदस्यताको प्रमाण चाहिन्छ।',
    },
  },
];
