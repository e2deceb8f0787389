import { createApplicationForm } from '../../documents/templates/applicationForm.js';
import { PASSPORT, RESIDENCE_CARD } from '../../documents/templates/identityDocuments.js';
import { CERTIFICATE_MAX_AGE_MONTHS, RESIDENT_RECORD } from '../../documents/templates/municipalDocuments.js';
import { isJapanese } from '../../members/memberTraits.js';
import { COMMON_LABELS } from '../../text/commonLabels.js';
import { GUARANTEE_LETTER_NAME } from '../sharedTexts.js';
import { DOCUMENTED_PURPOSES } from './invitationSection.js';
import { getInviter, getInviterValue, isInviterGuarantor, listVisitors } from './participants.js';
import { INVITER_SIGNATURE } from './signatures.js';
import { IN_CHINA } from './visitorDocuments.js';

const INVITER_CERTIFICATE = { kind: 'attachment', owner: 'sponsor', maxAgeMonths: CERTIFICATE_MAX_AGE_MONTHS };

const WHEN_INVITER_PAYS = {
  isVisible: isInviterGuarantor,
  conditionText: {
    ja: '招へい人が費用を負担する場合',
    en: 'When the host pays',
    vi: 'Khi người mời trả chi phí',
    zh: '邀请人承担费用时',
    ne: 'बोलाउने व्यक्तिले खर्च बेहोर्दा',
  },
};

function createInviterForm({ code, name, signatures }) {
  return { ...createApplicationForm({ name, sheetIds: [code], signatures }), code, owner: 'sponsor' };
}

// The instance ties the document to the inviter, who is either the case's own member or its sponsor.
function createIdentityCopy(template) {
  return {
    ...template,
    owner: 'sponsor',
    preparedBy: 'sponsor',
    isOriginalShown: false,
    isVisible: (context) => !isJapanese(getInviter(context)),
    conditionText: {
      ja: '招へい人が外国籍の場合',
      en: 'When the host is not Japanese',
      vi: 'Khi người mời không có quốc tịch Nhật',
      zh: '邀请人为外国籍时',
      ne: 'बोलाउने व्यक्ति जापानी नभएमा',
    },
    getInstances: (context) => [{ id: 'copy', name: template.name, memberId: getInviter(context)?.id }],
  };
}

export const INVITER_GUARANTEE_LETTER = {
  ...createInviterForm({
    code: 'visa-guarantee-letter',
    signatures: [INVITER_SIGNATURE.date, INVITER_SIGNATURE.name],
    name: GUARANTEE_LETTER_NAME,
  }),
  ...WHEN_INVITER_PAYS,
};

export const INVITER_INCOME_PROOF = {
  ...INVITER_CERTIFICATE,
  ...WHEN_INVITER_PAYS,
  code: 'guarantor-funds',
  preparedBy: 'municipality',
  sampleImage: 'tax-certificate',
  name: {
    ja: '課税（所得）証明書',
    en: 'Proof of the host’s income',
    vi: 'Chứng minh thu nhập của người mời',
    zh: '邀请人的收入证明',
    ne: 'बोलाउने व्यक्तिको आयको प्रमाण',
  },
  hint: {
    ja: '直近の総所得が分かるものです。源泉徴収票は使えません。',
    en: 'It must show the latest total income. A withholding slip (源泉徴収票) is not accepted.',
    vi: 'Phải ghi tổng thu nhập gần nhất. Không chấp nhận phiếu khấu trừ thuế (源泉徴収票).',
    zh: '须载有最近的总收入。源泉征收票不可用。',
    ne: 'पछिल्लो कुल आय देखिनुपर्छ। कर कट्टी विवरण (源泉徴収票) मान्य हुँदैन।',
  },
  alternatives: [
    {
      ja: '課税（所得）証明書',
      en: 'Income certificate from the city office',
      vi: 'Giấy chứng nhận thu nhập của tòa thị chính',
      zh: '市区町村的课税（所得）证明书',
      ne: 'नगर कार्यालयको आय प्रमाणपत्र',
    },
    {
      ja: '納税証明書（様式その2）',
      en: 'Tax certificate No. 2 from the tax office',
      vi: 'Giấy chứng nhận nộp thuế mẫu số 2 của sở thuế',
      zh: '税务署的纳税证明书（样式2）',
      ne: 'कर कार्यालयको कर प्रमाणपत्र नं. 2',
    },
    {
      ja: '預金残高証明書',
      en: 'Bank balance certificate',
      vi: 'Giấy xác nhận số dư ngân hàng',
      zh: '存款余额证明',
      ne: 'बैंक मौज्दात प्रमाणपत्र',
    },
  ],
};

export const INVITER_RESIDENT_RECORD = {
  ...RESIDENT_RECORD,
  code: 'inviter-resident-record',
  owner: 'sponsor',
  isVisible: (context) => WHEN_INVITER_PAYS.isVisible(context) || IN_CHINA.isVisible(context),
  conditionText: {
    ja: '招へい人が費用を負担する場合、または中国で申請する場合',
    en: 'When the host pays, or when applying in China',
    vi: 'Khi người mời trả chi phí, hoặc nộp tại Trung Quốc',
    zh: '邀请人承担费用或在中国申请时',
    ne: 'बोलाउने व्यक्तिले खर्च बेहोर्दा वा चीनमा आवेदन दिँदा',
  },
  hint: {
    ja: '世帯全員分で続柄があり、マイナンバーと住民票コードだけを省いたものです。',
    en: 'For the whole household, with relationships. Leave off only My Number and the resident record code.',
    vi: 'Của cả hộ, có ghi quan hệ. Chỉ lược bỏ My Number và mã phiếu cư dân.',
    zh: '须为全户并载有亲属关系，仅省略个人编号和住民票代码。',
    ne: 'नातासहित पूरै परिवारको। माई नम्बर र बासिन्दा कोडबाहेक सबै विवरण भएको माग्नुहोस्।',
  },
};

export const INVITER_CARD_COPY = createIdentityCopy({
  ...RESIDENCE_CARD,
  code: 'inviter-residence-card',
  name: {
    ja: '招へい人の在留カードの写し',
    en: 'Host’s residence card',
    vi: 'Thẻ cư trú của người mời',
    zh: '邀请人的在留卡',
    ne: 'बोलाउने व्यक्तिको रेसिडेन्स कार्ड',
  },
  hint: {
    ja: '表と裏の両面の写しです。',
    en: 'A copy of the front and the back.',
    vi: 'Bản sao cả mặt trước và mặt sau.',
    zh: '正反两面的复印件。',
    ne: 'अगाडि र पछाडि दुवैतिरको प्रतिलिपि।',
  },
});

export const INVITER_PASSPORT_COPY = createIdentityCopy({
  ...PASSPORT,
  code: 'inviter-passport',
  name: {
    ja: '招へい人の旅券の写し',
    en: 'Host’s passport',
    vi: 'Hộ chiếu của người mời',
    zh: '邀请人的护照',
    ne: 'बोलाउने व्यक्तिको राहदानी',
  },
  hint: {
    ja: '顔写真のあるページの写しです。',
    en: 'A copy of the page with the photo.',
    vi: 'Bản sao trang có ảnh.',
    zh: '有照片一页的复印件。',
    ne: 'फोटो भएको पानाको प्रतिलिपि।',
  },
});

/** @type {import('../../documents/types.js').DocumentTemplate[]} */
export const INVITER_DOCUMENTS = [
  createInviterForm({
    code: 'invitation-letter',
    signatures: [INVITER_SIGNATURE.date, INVITER_SIGNATURE.name],
    name: { ja: '招へい理由書', en: 'Invitation letter', vi: 'Thư mời', zh: '邀请理由书', ne: 'निमन्त्रणा पत्र' },
  }),
  {
    code: 'invitation-evidence',
    kind: 'attachment',
    owner: 'sponsor',
    preparedBy: 'sponsor',
    sampleImage: 'letter',
    isVisible: ({ values }) => DOCUMENTED_PURPOSES.some((purpose) => values.invitationPurposes?.includes(purpose)),
    conditionText: {
      ja: '式への出席、出産、見舞いの場合',
      en: 'For a ceremony, a birth or an illness',
      vi: 'Khi dự lễ, sinh con hoặc thăm người ốm',
      zh: '参加仪式、陪产或探病时',
      ne: 'समारोह, सुत्केरी वा बिरामीका लागि भए',
    },
    name: {
      ja: '招へい理由に関する資料',
      en: 'Proof of the occasion',
      vi: 'Tài liệu về lý do mời',
      zh: '邀请理由的相关资料',
      ne: 'बोलाउनुको कारणको प्रमाण',
    },
    hint: {
      ja: '日程が分かる案内状や、診断書などです。',
      en: 'A notice that shows the ceremony’s date, or a doctor’s certificate.',
      vi: 'Giấy báo ghi ngày tổ chức lễ, hoặc giấy xác nhận của bác sĩ.',
      zh: '写有日期的通知函或诊断书等。',
      ne: 'समारोहको मिति देखिने सूचना वा डाक्टरको प्रमाणपत्र।',
    },
  },
  {
    ...createInviterForm({
      code: 'applicant-list',
      signatures: [INVITER_SIGNATURE.date],
      name: {
        ja: '申請人名簿',
        en: 'List of applicants',
        vi: 'Danh sách người xin thị thực',
        zh: '申请人名单',
        ne: 'आवेदकहरूको सूची',
      },
    }),
    isVisible: (context) => listVisitors(context).length > 1,
    conditionText: {
      ja: '2人以上で申請する場合',
      en: 'For two or more visitors',
      vi: 'Khi có từ 2 người trở lên',
      zh: '两人以上同时申请时',
      ne: 'दुई वा बढी पाहुना भए',
    },
  },
  createInviterForm({
    code: 'schedule-of-stay',
    signatures: [INVITER_SIGNATURE.date],
    name: {
      ja: '滞在予定表',
      en: 'Schedule of stay',
      vi: 'Lịch trình lưu trú',
      zh: '滞在预定表',
      ne: 'बसाइको कार्यतालिका',
    },
  }),
  INVITER_GUARANTEE_LETTER,
  INVITER_INCOME_PROOF,
  INVITER_RESIDENT_RECORD,
  {
    ...INVITER_CERTIFICATE,
    ...IN_CHINA,
    code: 'inviter-employment-certificate',
    preparedBy: 'employer',
    sampleImage: 'employment-certificate',
    name: {
      ja: '在職証明書または在学証明書',
      en: 'Host’s job or school certificate',
      vi: 'Giấy xác nhận công tác hoặc đang học của người mời',
      zh: '邀请人的在职或在学证明',
      ne: 'बोलाउने व्यक्तिको रोजगारी वा अध्ययन प्रमाणपत्र',
    },
    hint: {
      ja: '勤務先か学校に発行を頼みます。',
      en: 'Ask your employer or school to issue it.',
      vi: 'Nhờ nơi làm việc hoặc trường cấp.',
      zh: '请工作单位或学校开具。',
      ne: 'रोजगारदाता वा विद्यालयसँग माग्नुहोस्।',
    },
  },
  {
    ...INVITER_CERTIFICATE,
    code: 'family-register',
    preparedBy: 'municipality',
    sampleImage: 'family-register',
    isVisible: (context) => isJapanese(getInviter(context)) || getInviterValue(context, 'hasJapaneseSpouse') === 'yes',
    conditionText: {
      ja: '招へい人かその配偶者が日本人の場合',
      en: 'When the host or their spouse is Japanese',
      vi: 'Khi người mời hoặc vợ/chồng là người Nhật',
      zh: '邀请人或其配偶为日本人时',
      ne: 'बोलाउने व्यक्ति वा उहाँको पति/पत्नी जापानी भए',
    },
    name: COMMON_LABELS.familyRegister,
    hint: {
      ja: '本籍地の市区町村が発行する全部事項証明書です。',
      en: 'The full copy, from the municipality of the registered domicile.',
      vi: 'Bản đầy đủ, do địa phương nơi đăng ký hộ tịch cấp.',
      zh: '由本籍地的市区町村签发的全部事项证明书。',
      ne: 'स्थायी दर्ता भएको नगरपालिकाले दिने पूरा प्रतिलिपि।',
    },
  },
  INVITER_CARD_COPY,
  INVITER_PASSPORT_COPY,
];
