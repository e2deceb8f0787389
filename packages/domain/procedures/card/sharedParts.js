import { FACE_PHOTO, RESIDENCE_CARD } from '../../documents/templates/identityDocuments.js';
import { PART_TIME_APPLICATION } from '../../documents/templates/partTimeApplication.js';
import {
  createIdentitySection,
  HOME_ADDRESS_FIELDS,
  LANDLINE_PHONE_FIELD,
  CONTACT_SECTION,
  RESIDENCE_SECTION,
} from '../../fields/sections/applicantSections.js';
import { MEMBER_FIELDS } from '../../members/memberFields.js';
import { NO_FEE } from '../fees.js';

export const CARD_TERMS = { group: 'renewal', isCardProcedure: true, venue: 'applicantBureau', feeSchedule: NO_FEE };

export const SAME_DAY_PROCESSING_TIME = {
  ja: '通常は即日',
  en: 'Usually the same day',
  vi: 'Thường trong ngày',
  zh: '通常当天',
  ne: 'प्रायः सोही दिन',
};

export const COPY_ANSWERS_STEP = {
  ja: '公式の様式を入手して記入内容一覧を書き写し、署名と日付を手書きします。',
  en: 'Get the official form and copy your answer sheet onto it. Sign and date it by hand.',
  vi: 'Lấy mẫu đơn chính thức, chép bảng câu trả lời vào đó, rồi ký và ghi ngày bằng tay.',
  zh: '取得官方表格，将填写内容一览抄写上去，并亲笔签名、填写日期。',
  ne: 'आधिकारिक फारम लिएर उत्तर पानाका कुरा त्यसमा सार्नुहोस्। हातैले हस्ताक्षर गरी मिति लेख्नुहोस्।',
};

export const NEW_CARD_STEP = {
  ja: '新しいカードを受け取ったら、「家族」でカード番号と有効期限を更新します。',
  en: 'When you get the new card, update its number and expiry date in Family.',
  vi: 'Khi nhận thẻ mới, hãy cập nhật số thẻ và ngày hết hạn trong mục Gia đình.',
  zh: '领到新卡后，请在“家人”中更新卡号和有效期。',
  ne: 'नयाँ कार्ड पाएपछि “परिवार” मा त्यसको नम्बर र म्याद अद्यावधिक गर्नुहोस्।',
};

export const HOLDER_SECTION = {
  ...createIdentitySection(),
  summary: {
    ja: '氏名、生年月日、国籍',
    en: 'Name, birth, nationality',
    vi: 'Họ tên, ngày sinh, quốc tịch',
    zh: '姓名、出生日期、国籍',
    ne: 'नाम, जन्म, राष्ट्रियता',
  },
  fields: [
    MEMBER_FIELDS.nationality,
    MEMBER_FIELDS.birthDate,
    MEMBER_FIELDS.familyName,
    MEMBER_FIELDS.givenName,
    MEMBER_FIELDS.sex,
  ],
};

export const HOLDER_CONTACT_SECTION = {
  ...CONTACT_SECTION,
  fields: [...HOME_ADDRESS_FIELDS, MEMBER_FIELDS.phone, LANDLINE_PHONE_FIELD, MEMBER_FIELDS.email],
};

export const CARD_SECTION = {
  ...RESIDENCE_SECTION,
  summary: {
    ja: '在留資格、カード番号',
    en: 'Status and card number',
    vi: 'Tư cách và số thẻ',
    zh: '在留资格、卡号',
    ne: 'योग्यता र कार्ड नम्बर',
  },
  fields: [MEMBER_FIELDS.status, MEMBER_FIELDS.cardNumber],
};

export const NEW_CARD_PHOTO = {
  ...FACE_PHOTO,
  hint: {
    ja: '6か月以内に撮影した正面・無帽・無背景の写真。縦4cm×横3cmのプリントを持参します。',
    en: 'Taken within 6 months, facing front, with no hat and a plain background. Bring a print 4 cm high and 3 cm wide.',
    vi: 'Chụp trong vòng 6 tháng, nhìn thẳng, không đội mũ, nền trơn. Mang theo ảnh in cao 4 cm, rộng 3 cm.',
    zh: '6个月内拍摄的正面、免冠、无背景照片。请带上高4厘米、宽3厘米的照片。',
    ne: '6 महिनाभित्र खिचेको, सीधा हेरेको, टोपी नलगाएको, सादा पृष्ठभूमिको फोटो। 4 सेमि अग्लो र 3 सेमि चौडा प्रिन्ट लैजानुहोस्।',
  },
  isOriginalShown: true,
};

/** A card that still shows the old details. A photo read would fill the form with them. */
export const OUTDATED_RESIDENCE_CARD = { ...RESIDENCE_CARD, readType: undefined };

/**
 * Builds the template of the answers that are copied onto a card procedure's official form.
 *
 * @param {object} answerSheet
 * @param {import('../../text/localizedText.js').LocalizedText} answerSheet.name
 * @param {string} answerSheet.officialFormUrl
 * @param {import('../../fields/types.js').Section[]} answerSheet.sections
 * @returns {import('../../documents/types.js').DocumentTemplate}
 */
export function createAnswerSheet({ name, officialFormUrl, sections }) {
  return {
    ...PART_TIME_APPLICATION,
    code: 'application-form',
    name,
    officialFormUrl,
    sectionKeys: sections.map(({ key }) => key),
  };
}
