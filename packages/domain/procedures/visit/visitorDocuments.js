import { hasValue } from '../../cases/conditions.js';
import { createApplicationForm } from '../../documents/templates/applicationForm.js';
import { PASSPORT } from '../../documents/templates/identityDocuments.js';
import { CERTIFICATE_MAX_AGE_MONTHS } from '../../documents/templates/municipalDocuments.js';
import { getFullName } from '../../members/memberNames.js';
import { interpolateText } from '../../text/localizedText.js';
import { getVisitorPrefix, listVisitors } from './participants.js';

const PSA_CERTIFICATE_MAX_AGE_MONTHS = 12;
const INSTANCE_NAME = {
  ja: '{name}（{person}）',
  en: '{name} ({person})',
  vi: '{name} ({person})',
  zh: '{name}（{person}）',
  ne: '{name} ({person})',
};
const VISITOR_ATTACHMENT = { kind: 'attachment', owner: 'applicant', preparedBy: 'homeCountry' };

export const IN_CHINA = {
  isVisible: hasValue('filingCountry', 'CHN'),
  conditionText: {
    ja: '中国で申請する場合',
    en: 'When applying in China',
    vi: 'Khi nộp tại Trung Quốc',
    zh: '在中国申请时',
    ne: 'चीनमा आवेदन दिँदा',
  },
};
const IN_PHILIPPINES = {
  isVisible: hasValue('filingCountry', 'PHL'),
  conditionText: {
    ja: 'フィリピンで申請する場合',
    en: 'When applying in the Philippines',
    vi: 'Khi nộp tại Philippines',
    zh: '在菲律宾申请时',
    ne: 'फिलिपिन्समा आवेदन दिँदा',
  },
};

function repeatPerVisitor(template) {
  const getInstances = (context) =>
    listVisitors(context).map((visitor) => ({
      id: visitor.id,
      memberId: visitor.id,
      keyPrefix: getVisitorPrefix(visitor),
      name: interpolateText(INSTANCE_NAME, { name: template.name, person: getFullName(visitor) }),
    }));
  return { ...template, getInstances };
}

/** @type {import('../../documents/types.js').DocumentTemplate[]} */
export const VISITOR_DOCUMENTS = [
  repeatPerVisitor({
    ...createApplicationForm({
      name: {
        ja: '査証申請書',
        en: 'Visa application',
        vi: 'Đơn xin cấp thị thực',
        zh: '签证申请表',
        ne: 'भिसा आवेदन फारम',
      },
      sheetIds: ['visa-application-1', 'visa-application-2'],
      signatures: [
        {
          ja: '来日する本人が、2枚目に署名と申請日を手書きします。',
          en: 'The visitor signs and dates page 2 by hand.',
          vi: 'Người sang thăm tự ký và ghi ngày ở trang 2.',
          zh: '来访者本人在第2页手写签名和日期。',
          ne: 'पाहुना आफैँले दोस्रो पानामा हातैले हस्ताक्षर गरी मिति लेख्नुपर्छ।',
        },
      ],
    }),
    code: 'visa-application',
  }),
  repeatPerVisitor({
    ...VISITOR_ATTACHMENT,
    code: 'visa-photo',
    preparedBy: 'applicant',
    sampleImage: 'visa-photo',
    captureShape: 'face',
    name: { ja: '写真（縦45mm×横35mm）', en: 'Visa photo', vi: 'Ảnh xin thị thực', zh: '签证照片', ne: 'भिसा फोटो' },
    hint: {
      ja: '最近撮った正面の写真です。35×45mmで査証申請書に印刷されます。',
      en: 'A recent photo, facing front. It is printed on the visa form at 35 × 45 mm.',
      vi: 'Ảnh mới chụp, nhìn thẳng. Ảnh được in lên đơn với cỡ 35 × 45 mm.',
      zh: '近期正面照，将以35×45毫米打印在申请表上。',
      ne: 'हालै खिचेको, सीधा हेरेको फोटो। यो फारममा 35 × 45 मिमिमा छापिन्छ।',
    },
  }),
  repeatPerVisitor({
    ...PASSPORT,
    hint: {
      ja: '顔写真のあるページです。申請では本人が原本を提出します。',
      en: 'The page with the photo. The visitor hands in the passport itself.',
      vi: 'Trang có ảnh. Khi nộp, người sang thăm nộp hộ chiếu gốc.',
      zh: '有照片的一页。申请时由来访者本人提交护照原件。',
      ne: 'फोटो भएको पाना। आवेदन दिँदा पाहुनाले सक्कल राहदानी बुझाउनुपर्छ।',
    },
  }),
  {
    ...VISITOR_ATTACHMENT,
    code: 'flight-schedule',
    preparedBy: 'applicant',
    sampleImage: 'flight-reservation',
    name: {
      ja: '利用予定の航空便が記載された書類',
      en: 'Planned flights',
      vi: 'Chuyến bay dự kiến',
      zh: '预定航班信息',
      ne: 'योजना गरिएको उडान',
    },
    hint: {
      ja: '往復の便とその日付が分かるものです。航空券の予約や支払いは求められていません。',
      en: 'Anything that shows the flights in and out with their dates. You need not book or pay for tickets.',
      vi: 'Giấy tờ ghi chuyến bay đến, chuyến bay về và ngày bay của từng chuyến. Không cần đặt hay trả tiền vé.',
      zh: '能看出往返航班和日期即可，无需预订或付款。',
      ne: 'आउने र फर्कने उडान र मिति देखिने कागज। टिकट बुक गर्नु वा किन्नु पर्दैन।',
    },
  },
  {
    ...VISITOR_ATTACHMENT,
    code: 'kinship-certificate',
    sampleImage: 'birth-certificate',
    translationType: 'kinship',
    isVisible: (context) => !IN_PHILIPPINES.isVisible(context),
    conditionText: {
      ja: 'フィリピン以外で申請する場合',
      en: 'Everywhere but the Philippines',
      vi: 'Trừ khi nộp tại Philippines',
      zh: '在菲律宾以外申请时',
      ne: 'फिलिपिन्सबाहेक सबैतिर',
    },
    name: {
      ja: '親族関係を証する書類',
      en: 'Proof of kinship',
      vi: 'Giấy tờ chứng minh quan hệ thân nhân',
      zh: '亲属关系证明',
      ne: 'नाता प्रमाणित कागजात',
    },
    hint: {
      ja: '出生証明書や婚姻証明書など、招へい人との関係が分かる公的書類です。中国では親族関係公証書か出生医学証明です。',
      en: 'An official paper that links the visitors to the host, such as a birth or marriage certificate. In China, a notarised kinship certificate or a medical birth certificate.',
      vi: 'Giấy tờ chính thức thể hiện quan hệ với người mời, như giấy khai sinh hoặc giấy kết hôn. Tại Trung Quốc là công chứng quan hệ thân nhân hoặc giấy chứng sinh.',
      zh: '能证明与邀请人关系的官方文件，如出生证明或结婚证。在中国为亲属关系公证书或出生医学证明。',
      ne: 'बोलाउने व्यक्तिसँगको नाता देखाउने सरकारी कागज, जस्तै जन्म वा विवाह दर्ता। चीनमा नोटरी गरिएको नाता प्रमाण वा जन्म प्रमाणपत्र।',
    },
  },
  {
    ...VISITOR_ATTACHMENT,
    ...IN_PHILIPPINES,
    code: 'psa-certificates',
    sampleImage: 'birth-certificate',
    maxAgeMonths: PSA_CERTIFICATE_MAX_AGE_MONTHS,
    name: {
      ja: 'PSA発行の出生証明書・婚姻証明書',
      en: 'PSA birth and marriage certificates',
      vi: 'Giấy khai sinh và kết hôn do PSA cấp',
      zh: 'PSA签发的出生及结婚证明',
      ne: 'PSA ले दिएको जन्म र विवाह प्रमाणपत्र',
    },
    hint: {
      ja: '招へい人との関係が分かる、発行から1年以内のものです。',
      en: 'Those that link the visitors to the host, issued within a year.',
      vi: 'Thể hiện quan hệ với người mời, được cấp trong vòng 1 năm.',
      zh: '能证明与邀请人的关系，且签发未满1年。',
      ne: 'बोलाउने व्यक्तिसँगको नाता देखिने, एक वर्षभित्र जारी भएको।',
    },
  },
  {
    ...VISITOR_ATTACHMENT,
    ...IN_PHILIPPINES,
    code: 'late-registration-proof',
    sampleImage: 'school-certificate',
    isRequired: false,
    name: {
      ja: '洗礼証明書・学校成績表',
      en: 'Baptismal certificate and school record',
      vi: 'Giấy rửa tội và học bạ',
      zh: '受洗证明及学校成绩单',
      ne: 'बप्तिस्मा प्रमाणपत्र र विद्यालयको अभिलेख',
    },
    hint: {
      ja: '出生が遅れて登録された場合だけ必要です。',
      en: 'Only if the birth was registered late.',
      vi: 'Chỉ cần khi đăng ký khai sinh muộn.',
      zh: '仅在出生登记延迟时需要。',
      ne: 'जन्म दर्ता ढिलो भएको भए मात्र।',
    },
  },
  {
    ...VISITOR_ATTACHMENT,
    ...IN_CHINA,
    code: 'household-register',
    sampleImage: 'family-register',
    name: {
      ja: '戸口簿の写し',
      en: 'Household register (hukou)',
      vi: 'Sổ hộ khẩu Trung Quốc',
      zh: '户口簿复印件',
      ne: 'घरपरिवार दर्ता (हुकोउ)',
    },
    hint: {
      ja: '来日する人全員が載っているページの写しです。',
      en: 'A copy of the pages that list each visitor.',
      vi: 'Bản sao các trang có tên từng người sang thăm.',
      zh: '载有每位来访者的页面的复印件。',
      ne: 'हरेक पाहुनाको नाम भएको पानाको प्रतिलिपि।',
    },
  },
  {
    ...VISITOR_ATTACHMENT,
    ...IN_CHINA,
    code: 'local-residence-proof',
    sampleImage: 'resident-record',
    isRequired: false,
    name: {
      ja: '居住証明書',
      en: 'Proof of residence',
      vi: 'Giấy xác nhận cư trú',
      zh: '居住证明',
      ne: 'बसोबासको प्रमाण',
    },
    hint: {
      ja: '戸口が申請先の公館の管轄外にある場合だけ必要です。',
      en: 'Only if the household is registered outside the area that the embassy or consulate covers.',
      vi: 'Chỉ cần khi hộ khẩu ở ngoài khu vực của cơ quan nhận hồ sơ.',
      zh: '仅在户口不在该使领馆领区时需要。',
      ne: 'घरपरिवार दर्ता उक्त नियोगको क्षेत्रबाहिर भए मात्र।',
    },
  },
  {
    ...VISITOR_ATTACHMENT,
    code: 'visitor-funds',
    sampleImage: 'bank-statement',
    maxAgeMonths: CERTIFICATE_MAX_AGE_MONTHS,
    isVisible: hasValue('visitCostPayer', 'visitors'),
    conditionText: {
      ja: '申請人が費用を負担する場合',
      en: 'When the visitors pay',
      vi: 'Khi người sang thăm tự trả chi phí',
      zh: '来访者自己承担费用时',
      ne: 'पाहुना आफैँले खर्च बेहोर्दा',
    },
    name: {
      ja: '渡航費用支弁能力を証する書類',
      en: 'Proof of the visitors’ funds',
      vi: 'Chứng minh tài chính của người sang thăm',
      zh: '来访者的资金证明',
      ne: 'पाहुनाको खर्च धान्ने प्रमाण',
    },
    hint: {
      ja: '公的機関の所得証明書、預金残高証明書、銀行の取引明細のいずれかです。',
      en: 'An official income certificate, a bank balance certificate or a bank statement.',
      vi: 'Giấy chứng nhận thu nhập do cơ quan nhà nước cấp, xác nhận số dư hoặc sao kê ngân hàng.',
      zh: '官方收入证明、存款余额证明或银行流水，任选其一。',
      ne: 'सरकारी आय प्रमाणपत्र, बैंक मौज्दात प्रमाणपत्र वा बैंक स्टेटमेन्ट।',
    },
  },
];
