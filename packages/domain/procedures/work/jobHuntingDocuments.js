import { hasValue } from '../../cases/conditions.js';
import { CHANGE_FORM_NAME, createApplicationForm } from '../../documents/templates/applicationForm.js';
import { FACE_PHOTO, PASSPORT, RESIDENCE_CARD } from '../../documents/templates/identityDocuments.js';
import { COMMON_LABELS } from '../../text/commonLabels.js';
import { VOCATIONAL_TITLE_PROOF } from './changeDocuments.js';

// This list comes from universities and scriveners, not from a list of the agency.
const UNCONFIRMED_ATTACHMENT = { kind: 'attachment', owner: 'applicant', isUnconfirmed: true };

const VOCATIONAL_ATTACHMENT = {
  ...VOCATIONAL_TITLE_PROOF,
  isUnconfirmed: true,
  isVisible: hasValue('educationLevel', 'vocational'),
};

function hasFinancialSupporter({ values }) {
  return values.livingCostSources?.split(',').some((source) => source !== 'savings') ?? false;
}

/** @type {import('../../documents/types.js').DocumentTemplate[]} */
export const JOB_HUNTING_DOCUMENTS = [
  {
    ...createApplicationForm({ name: CHANGE_FORM_NAME, sheetIds: ['change-applicant-1'], signatures: [] }),
    hint: {
      ja: '申請書の1枚目です。回答をもとにSorottaが記入します。',
      en: 'The first sheet of the form. Sorotta fills it in from your answers.',
      vi: 'Trang đầu của đơn. Sorotta điền theo câu trả lời của bạn.',
      zh: '申请书第1页，由 Sorotta 根据回答填写。',
      ne: 'फारमको पहिलो पाना। Sorotta ले तपाईंका उत्तरबाट भर्छ।',
    },
  },
  {
    code: 'sheet-u-answers',
    kind: 'answerSheet',
    owner: 'applicant',
    preparedBy: 'app',
    sampleImage: 'application-form',
    name: {
      ja: '申請人等作成用2〜4 U（その他）',
      en: 'Answers for sheets 2 to 4 (U)',
      vi: 'Nội dung cho trang 2–4 (mẫu U)',
      zh: '申请书第2至4页（U）的填写内容',
      ne: 'पाना 2 देखि 4 (U) का उत्तर',
    },
    hint: {
      ja: '公式の様式Uに書き写します。',
      en: 'Copy these onto the official sheets U.',
      vi: 'Chép nội dung này sang mẫu U chính thức.',
      zh: '请抄写到官方的U表上。',
      ne: 'यी उत्तर आधिकारिक फारम U मा सार्नुहोस्।',
    },
    sectionKeys: ['purpose', 'representative'],
    officialFormUrl: 'https://www.moj.go.jp/isa/applications/status/designatedactivities14.html',
    signatures: [
      {
        ja: '書き写した後、公式の様式の「申請人等作成用4」に署名と日付を手書きします。',
        en: 'After copying, sign and date applicant’s sheet 4 of the official form by hand.',
        vi: 'Sau khi chép, ký và ghi ngày bằng tay ở trang 4 của mẫu chính thức.',
        zh: '抄写后，在官方表格“申請人等作成用4”上亲笔签名并写日期。',
        ne: 'सारेपछि आधिकारिक फारमको पाना 4 मा हातैले हस्ताक्षर गरी मिति लेख्नुहोस्।',
      },
    ],
  },
  FACE_PHOTO,
  PASSPORT,
  RESIDENCE_CARD,
  {
    ...UNCONFIRMED_ATTACHMENT,
    code: 'living-cost-proof',
    preparedBy: 'bank',
    sampleImage: 'bank-statement',
    translationType: 'other',
    name: {
      ja: '経費の支弁能力を証する文書',
      en: 'Proof of funds',
      vi: 'Giấy chứng minh tài chính',
      zh: '经费支付能力证明',
      ne: 'खर्च धान्ने क्षमताको प्रमाण',
    },
    hint: {
      ja: '生活費を払う人の、残高証明書や送金の記録などです。',
      en: 'Such as a bank balance or remittance records of whoever pays.',
      vi: 'Ví dụ giấy xác nhận số dư hoặc chứng từ chuyển tiền của người chi trả.',
      zh: '如费用承担人的存款证明或汇款记录。',
      ne: 'जस्तै खर्च बेहोर्नेको बैंक मौज्दात वा रकम पठाएको विवरण।',
    },
  },
  {
    ...UNCONFIRMED_ATTACHMENT,
    code: 'supporter-explanation',
    preparedBy: 'sponsor',
    sampleImage: 'letter',
    translationType: 'other',
    name: {
      ja: '支弁するに至った経緯を明らかにする文書',
      en: 'Supporter’s letter',
      vi: 'Thư của người hỗ trợ tài chính',
      zh: '资助经过说明',
      ne: 'खर्च बेहोर्नेको पत्र',
    },
    hint: {
      ja: '生活費を払う人が、その理由を書きます。',
      en: 'The person who pays explains why they do.',
      vi: 'Người chi trả giải thích lý do hỗ trợ.',
      zh: '由资助人说明资助的原因。',
      ne: 'खर्च बेहोर्ने व्यक्तिले कारण लेख्छन्।',
    },
    isVisible: hasFinancialSupporter,
    conditionText: {
      ja: 'ほかの人が生活費を払う場合',
      en: 'If someone else pays your living costs',
      vi: 'Nếu người khác trả sinh hoạt phí',
      zh: '由他人承担生活费时',
      ne: 'अरू कसैले खर्च बेहोरेमा',
    },
  },
  {
    ...UNCONFIRMED_ATTACHMENT,
    code: 'graduation-certificate',
    preparedBy: 'school',
    sampleImage: 'diploma',
    name: {
      ja: '卒業証明書又は卒業証書の写し',
      en: 'Graduation certificate or diploma',
      vi: 'Giấy chứng nhận hoặc bằng tốt nghiệp',
      zh: '毕业证明或毕业证书复印件',
      ne: 'उत्तीर्ण प्रमाणपत्र वा डिप्लोमा',
    },
    hint: {
      ja: '直前まで在籍していた学校のものです。',
      en: 'From the school that you last attended.',
      vi: 'Của trường bạn theo học gần nhất.',
      zh: '最近就读学校出具的。',
      ne: 'पछिल्लो पटक पढेको विद्यालयको।',
    },
  },
  {
    ...UNCONFIRMED_ATTACHMENT,
    code: 'school-recommendation',
    preparedBy: 'school',
    sampleImage: 'letter',
    name: {
      ja: '継続就職活動についての推薦状',
      en: 'School’s letter of recommendation',
      vi: 'Thư giới thiệu của trường',
      zh: '学校的推荐信',
      ne: 'विद्यालयको सिफारिस पत्र',
    },
    hint: {
      ja: '学校の就職課や留学生の窓口に、早めに頼んでください。',
      en: 'Ask your school’s career or international office early.',
      vi: 'Hãy xin sớm tại phòng hướng nghiệp hoặc phòng du học sinh.',
      zh: '请尽早向学校的就业处或留学生窗口申请。',
      ne: 'विद्यालयको करियर वा विदेशी विद्यार्थी शाखामा समयमै माग्नुहोस्।',
    },
  },
  {
    ...UNCONFIRMED_ATTACHMENT,
    code: 'job-search-evidence',
    preparedBy: 'applicant',
    sampleImage: 'letter',
    isWaivable: true,
    name: {
      ja: '継続就職活動を行っていることを明らかにする資料',
      en: 'Evidence of your job search',
      vi: 'Bằng chứng đang tìm việc',
      zh: '正在求职的证明材料',
      ne: 'जागिर खोजिरहेको प्रमाण',
    },
    hint: {
      ja: '応募の記録や、面接の案内メールなどです。',
      en: 'Such as application records or interview invitations.',
      vi: 'Ví dụ lịch sử ứng tuyển hoặc thư mời phỏng vấn.',
      zh: '如应聘记录或面试通知邮件。',
      ne: 'जस्तै आवेदन दिएको विवरण वा अन्तर्वार्ताको निमन्त्रणा।',
    },
  },
  VOCATIONAL_ATTACHMENT,
  {
    ...VOCATIONAL_ATTACHMENT,
    code: 'vocational-transcript',
    sampleImage: 'school-certificate',
    name: COMMON_LABELS.transcript,
  },
];
