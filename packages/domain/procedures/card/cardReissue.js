import { BASIC_RULES } from '../../check/ruleSets.js';
import { PASSPORT } from '../../documents/templates/identityDocuments.js';
import { FILING_SECTION } from '../../fields/sections/filingSection.js';
import { overrideFields } from '../../fields/sections/overrideFields.js';
import { REPRESENTATIVE_SECTION } from '../../fields/sections/representativeSection.js';
import { createEventDeadline, NOTICE_DAY_COUNT } from '../filingTerms.js';
import { LOSS_SECTION, wasLossNoticedAbroad } from './lossSection.js';
import {
  CARD_SECTION,
  CARD_TERMS,
  COPY_ANSWERS_STEP,
  createAnswerSheet,
  HOLDER_CONTACT_SECTION,
  HOLDER_SECTION,
  NEW_CARD_PHOTO,
  NEW_CARD_STEP,
  SAME_DAY_PROCESSING_TIME,
} from './sharedParts.js';

const SOURCE_URL = 'https://www.moj.go.jp/isa/applications/procedures/nyuukokukanri10_00010.html';

function getReissuePeriod(context) {
  const fieldKey = wasLossNoticedAbroad(context) ? 'reentryDate' : 'lossNoticedDate';
  return createEventDeadline(fieldKey, NOTICE_DAY_COUNT)(context);
}

const LOST_CARD_SECTION = overrideFields(CARD_SECTION, {
  status: { hint: undefined },
  cardNumber: {
    isRequired: false,
    hint: {
      ja: 'なくしたカードの番号です。写真やコピーがなく、分からなければ空欄にします。',
      en: 'The lost card’s number, from a photo or copy. Leave it blank if you do not know it.',
      vi: 'Số của thẻ đã mất, xem trên ảnh hoặc bản sao. Để trống nếu không biết.',
      zh: '丢失的卡的号码，可查看照片或复印件。不知道可留空。',
      ne: 'हराएको कार्डको नम्बर त्यसको फोटो वा प्रतिलिपिमा हेर्नुहोस्। थाहा नभए खाली छोड्नुहोस्।',
    },
  },
});

/** @type {import('../../documents/types.js').DocumentTemplate} */
const LOSS_PROOF = {
  code: 'loss-proof',
  kind: 'attachment',
  owner: 'applicant',
  preparedBy: 'police',
  sampleImage: 'receipt',
  translationType: 'other',
  isWaivable: true,
  isRequired: ({ values }) => !values.policeReportNumber,
  name: {
    ja: '所持を失ったことを証する資料',
    en: 'Proof of the loss',
    vi: 'Giấy xác nhận mất thẻ',
    zh: '丢失证明',
    ne: 'हराएको प्रमाण',
  },
  hint: {
    ja: '警察などが発行する紛失・盗難・被災の証明。警察の受理番号がない場合に必要です。',
    en: 'A record of the loss, theft or disaster from the police or another authority. Needed if you have no police report number.',
    vi: 'Giấy xác nhận mất, bị trộm hoặc thiên tai do cảnh sát hay cơ quan khác cấp. Cần khi không có số tiếp nhận.',
    zh: '警察等机关出具的遗失、被盗或受灾证明。没有报案受理编号时需要。',
    ne: 'प्रहरी वा अन्य निकायले दिएको हराएको, चोरी वा विपद्को प्रमाण। प्रहरी रिपोर्ट नम्बर नभए चाहिन्छ।',
  },
};

const FORM_SECTIONS = [HOLDER_SECTION, HOLDER_CONTACT_SECTION, LOST_CARD_SECTION, LOSS_SECTION, REPRESENTATIVE_SECTION];

/** @type {import('../types.js').Procedure} */
export const CARD_REISSUE = {
  ...CARD_TERMS,
  code: 'card-reissue',
  title: {
    ja: 'なくした在留カードの再交付',
    en: 'Replace a lost card',
    vi: 'Cấp lại thẻ bị mất',
    zh: '在留卡丢失补发',
    ne: 'हराएको कार्ड पुनः बनाउने',
  },
  officialName: '紛失等による在留カードの再交付申請',
  summary: {
    ja: '在留カードを紛失、盗難、災害などで失った方',
    en: 'If your residence card was lost, stolen or destroyed',
    vi: 'Khi thẻ cư trú bị mất, bị lấy cắp hoặc bị hủy hoại',
    zh: '适用于在留卡遗失、被盗或灭失者',
    ne: 'रेसिडेन्स कार्ड हराएमा, चोरी भएमा वा नष्ट भएमा',
  },
  sourceUrl: SOURCE_URL,
  sourceCheckedAt: '2026-05',
  getFilingPeriod: getReissuePeriod,
  filingWindow: {
    ja: '気づいた日から14日以内。国外で気づいた場合は、日本に戻った日から14日以内。',
    en: 'Within 14 days of noticing. If you were abroad, within 14 days of your return.',
    vi: 'Trong 14 ngày kể từ khi phát hiện. Nếu đang ở nước ngoài, trong 14 ngày kể từ khi trở lại.',
    zh: '发现之日起14天内。在境外发现的，返回日本之日起14天内。',
    ne: 'थाहा पाएको 14 दिनभित्र। विदेशमा हुनुहुन्थ्यो भने फर्केको 14 दिनभित्र।',
  },
  processingTime: SAME_DAY_PROCESSING_TIME,
  filingSteps: [
    {
      ja: '警察に届け出て、受理番号を控えます。',
      en: 'Report the loss to the police, and note the report number.',
      vi: 'Trình báo cảnh sát và ghi lại số tiếp nhận.',
      zh: '向警察报案，并记下受理编号。',
      ne: 'प्रहरीमा रिपोर्ट गरी रिपोर्ट नम्बर टिप्नुहोस्।',
    },
    COPY_ANSWERS_STEP,
    {
      ja: '住居地を管轄する入管に提出します。旅券と写真を持参してください。',
      en: 'Hand it in at the immigration bureau for your address. Bring your passport and photo.',
      vi: 'Nộp tại Cục Xuất nhập cảnh quản lý nơi bạn ở. Mang theo hộ chiếu và ảnh.',
      zh: '向管辖住址的入管局提交。请带上护照和照片。',
      ne: 'आफ्नो ठेगाना हेर्ने अध्यागमन कार्यालयमा बुझाउनुहोस्। राहदानी र फोटो लैजानुहोस्।',
    },
    NEW_CARD_STEP,
  ],
  sections: [...FORM_SECTIONS, FILING_SECTION],
  documents: [
    createAnswerSheet({
      name: {
        ja: '在留カード再交付申請書の記入内容',
        en: 'Answers for the card reissue form',
        vi: 'Nội dung điền đơn cấp lại thẻ',
        zh: '在留卡补发申请书填写内容',
        ne: 'कार्ड पुनः जारी फारमका उत्तर',
      },
      officialFormUrl: SOURCE_URL,
      sections: FORM_SECTIONS,
    }),
    NEW_CARD_PHOTO,
    PASSPORT,
    LOSS_PROOF,
  ],
  rules: BASIC_RULES,
};
