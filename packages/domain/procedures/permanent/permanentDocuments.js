import { createApplicationForm } from '../../documents/templates/applicationForm.js';
import { GUARANTOR_SIGNATURE } from '../spouse/answerSheets.js';
import { APPLICANT_ATTACHMENT, BANKBOOK_NAME } from '../spouse/incomeDocuments.js';
import { GUARANTEE_LETTER_HINT, GUARANTEE_LETTER_NAME } from '../sharedTexts.js';
import { RELATIVES_LIST_SECTION } from './formSections.js';

/** @typedef {import('../../documents/types.js').DocumentTemplate} DocumentTemplate */

export const PERMANENT_FORM = createApplicationForm({
  name: {
    ja: '永住許可申請書',
    en: 'Application for permanent residence',
    vi: 'Đơn xin vĩnh trú',
    zh: '永住许可申请书',
    ne: 'स्थायी बसोबासको आवेदन',
  },
  sheetIds: ['permanent-applicant-1', 'permanent-applicant-2'],
  signatures: [
    {
      ja: '申請人（または法定代理人）が、その2に署名と日付を手書きします。',
      en: 'The applicant, or a legal representative, signs and dates part 2 by hand.',
      vi: 'Người nộp đơn (hoặc người đại diện hợp pháp) ký và ghi ngày bằng tay ở phần 2.',
      zh: '申请人（或法定代理人）在第2页亲笔签名并写日期。',
      ne: 'आवेदक वा कानुनी प्रतिनिधिले भाग 2 मा हातैले हस्ताक्षर गरी मिति लेख्नुहुन्छ।',
    },
  ],
});

const FOOTER_SIGNATURE = {
  ja: '申請人が、下部に署名と日付を手書きします。',
  en: 'The applicant signs and dates the foot of the page by hand.',
  vi: 'Người nộp đơn ký và ghi ngày bằng tay ở cuối trang.',
  zh: '申请人在页面下方亲笔签名并写日期。',
  ne: 'आवेदकले पानाको तल हातैले हस्ताक्षर गरी मिति लेख्नुहुन्छ।',
};

/**
 * The documents that close every route's list.
 *
 * @type {DocumentTemplate[]}
 */
export const DECLARATION_DOCUMENTS = [
  {
    ...createApplicationForm({
      name: RELATIVES_LIST_SECTION.title,
      sheetIds: ['permanent-relatives'],
      signatures: [FOOTER_SIGNATURE],
    }),
    code: 'relatives-list',
  },
  {
    ...createApplicationForm({
      name: { ja: '了解書', en: 'Letter of understanding', vi: 'Bản cam kết đã hiểu', zh: '了解书', ne: 'सहमति पत्र' },
      sheetIds: ['permanent-acknowledgement'],
      signatures: [FOOTER_SIGNATURE],
    }),
    code: 'acknowledgement',
    sampleImage: 'signed-declaration',
    hint: {
      ja: '結果が出るまでに、仕事・家族・納付状況の変化、生活保護の受給、刑の確定があれば入管に連絡するという書面です。怠ると許可が取り消されることがあります。',
      en: 'By signing, you agree to tell the bureau if, before the result, your job, household or payments change, you receive welfare, or you are convicted. If you do not, the permission can be revoked.',
      vi: 'Khi ký, bạn đồng ý báo cho Cục nếu trước khi có kết quả có thay đổi về việc làm, gia đình, việc đóng thuế phí, nhận trợ cấp bảo trợ xã hội (生活保護) hoặc bị kết án. Nếu không báo, giấy phép có thể bị hủy.',
      zh: '签名即表示：出结果前如工作、家庭、缴纳情况有变，领取生活保护或被判刑，须告知入管局，否则许可可能被撤销。',
      ne: 'हस्ताक्षर गरेपछि, नतिजाअघि जागिर, परिवार वा भुक्तानी बदलिए, जीवननिर्वाह भत्ता (生活保護) लिए वा सजाय भए अध्यागमनलाई जानकारी दिनुपर्छ। नदिए अनुमति खारेज हुन सक्छ।',
    },
  },
  {
    ...APPLICANT_ATTACHMENT,
    code: 'self-check-sheet',
    sampleImage: 'signed-declaration',
    isRequired: false,
    name: {
      ja: '永住許可申請セルフチェックシート',
      en: 'The agency’s self-check sheet',
      vi: 'Phiếu tự kiểm tra của Cục',
      zh: '永住申请自查表',
      ne: 'आधिकारिक स्व-जाँच पाना',
    },
    hint: {
      ja: '入管庁のページにある7問の用紙です。丸を付けて署名します。',
      en: 'Seven questions, on the agency’s page. Circle your answers and sign.',
      vi: 'Phiếu 7 câu hỏi trên trang của Cục. Khoanh câu trả lời và ký.',
      zh: '入管厅网页上的7个问题，圈选后签名。',
      ne: 'आधिकारिक पेजमा सात प्रश्न छन्। उत्तरमा घेरा लगाई हस्ताक्षर गर्नुहोस्।',
    },
  },
  {
    ...createApplicationForm({
      name: GUARANTEE_LETTER_NAME,
      sheetIds: ['permanent-guarantee'],
      signatures: [GUARANTOR_SIGNATURE],
    }),
    code: 'guarantee-letter',
    owner: 'sponsor',
    sampleImage: 'signed-declaration',
    hint: GUARANTEE_LETTER_HINT,
  },
  {
    code: 'guarantor-identification',
    kind: 'attachment',
    owner: 'sponsor',
    preparedBy: 'guarantor',
    sampleImage: 'residence-card',
    captureShape: 'card',
    mayShowMyNumber: true,
    name: {
      ja: '身元保証人の身分証明書の写し',
      en: 'Copy of the guarantor’s ID',
      vi: 'Bản sao giấy tờ tùy thân của người bảo đảm nhân thân',
      zh: '担保人身份证件复印件',
      ne: 'जमानीकर्ताको परिचयपत्रको प्रतिलिपि',
    },
    hint: {
      ja: '運転免許証や在留カードなどです。',
      en: 'Such as a driving licence or residence card.',
      vi: 'Ví dụ bằng lái xe hoặc thẻ cư trú.',
      zh: '如驾照或在留卡。',
      ne: 'जस्तै सवारी चालक अनुमतिपत्र वा रेसिडेन्स कार्ड।',
    },
  },
];

export const OCCUPATION_STATEMENT = {
  code: 'occupation-statement',
  sampleImage: 'letter',
  name: {
    ja: '職業に関する説明書',
    en: 'Note about your occupation',
    vi: 'Bản giải trình về nghề nghiệp',
    zh: '职业情况说明',
    ne: 'पेसाबारे विवरण',
  },
  hint: {
    ja: '書式は自由です。働いていないことと生活費の出どころを書き、日付を入れて署名します。',
    en: 'A signed, dated note in any format. For example, 現在無職で、家族の扶養を受けています means “I do not work and my family supports me”.',
    vi: 'Viết tự do, có ký và ghi ngày. Ví dụ 現在無職で、家族の扶養を受けています nghĩa là “Tôi không đi làm và được gia đình chu cấp”.',
    zh: '格式不限，需签名和日期。例如“現在無職で、家族の扶養を受けています”意为目前无业，由家人扶养。',
    ne: 'हस्ताक्षर र मितिसहित जुनसुकै ढाँचामा। जस्तै 現在無職で、家族の扶養を受けています को अर्थ “म काम गर्दिनँ र परिवारले पाल्छ” हो।',
  },
};

/** @type {DocumentTemplate} */
export const ASSETS_PROOF = {
  ...APPLICANT_ATTACHMENT,
  code: 'assets-proof',
  sampleImage: 'bank-statement',
  isUnconfirmed: true,
  name: {
    ja: '資産を証明する資料',
    en: 'Proof of assets',
    vi: 'Giấy tờ chứng minh tài sản',
    zh: '资产证明',
    ne: 'सम्पत्तिको प्रमाण',
  },
  hint: {
    ja: '申請人または扶養者のものです。',
    en: 'Yours or your supporter’s.',
    vi: 'Của bạn hoặc người chu cấp.',
    zh: '申请人或扶养人的。',
    ne: 'तपाईंको वा पालनकर्ताको।',
  },
  alternatives: [
    BANKBOOK_NAME,
    {
      ja: '不動産の登記事項証明書',
      en: 'Property registration certificate',
      vi: 'Giấy đăng ký bất động sản',
      zh: '不动产登记证明',
      ne: 'घरजग्गा दर्ता प्रमाणपत्र',
    },
  ],
};
