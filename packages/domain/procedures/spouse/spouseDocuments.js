import { hasValue, matchAll } from '../../cases/conditions.js';
import { createIssuerQuestions } from '../../documents/templates/issuerQuestions.js';
import { CERTIFICATE_MAX_AGE_MONTHS, RESIDENT_RECORD } from '../../documents/templates/municipalDocuments.js';
import { GENERAL_GUARANTEE_LETTER, SPOUSE_QUESTIONNAIRE } from './answerSheets.js';
import { APPLICANT_ATTACHMENT, assignOwner, LIVING_COST_DOCUMENTS } from './incomeDocuments.js';

/** @typedef {import('../../documents/types.js').DocumentTemplate} DocumentTemplate */

/** @type {DocumentTemplate} */
export const SPOUSE_FAMILY_REGISTER = {
  code: 'family-register',
  kind: 'attachment',
  owner: 'sponsor',
  preparedBy: 'municipality',
  sampleImage: 'family-register',
  maxAgeMonths: CERTIFICATE_MAX_AGE_MONTHS,
  name: {
    ja: '戸籍謄本（全部事項証明書）',
    en: 'Family register (koseki)',
    vi: 'Hộ tịch (koseki)',
    zh: '户籍誊本',
    ne: 'पारिवारिक दर्ता (कोसेकी)',
  },
  hint: {
    ja: '日本人である配偶者が役所で取ります。婚姻の記載がまだなければ、婚姻届受理証明書も添えます。',
    en: 'The Japanese spouse gets it at the city office. If it does not show the marriage yet, add the certificate that the report was accepted.',
    vi: 'Người vợ/chồng có quốc tịch Nhật xin tại tòa thị chính. Nếu chưa ghi việc kết hôn, kèm giấy thụ lý đăng ký kết hôn.',
    zh: '由日本籍配偶在市区町村窗口领取。尚未记载婚姻时，另附结婚登记受理证明。',
    ne: 'जापानी जीवनसाथीले नगर कार्यालयबाट लिनुहुन्छ। विवाह नचढेको भए दर्ता स्वीकृतिको प्रमाणपत्र थप्नुहोस्।',
  },
  isVisible: hasValue('personalStatus', 'japanese-spouse'),
  conditionText: {
    ja: '配偶者が日本人の場合',
    en: 'If the spouse is Japanese',
    vi: 'Nếu vợ/chồng là người Nhật',
    zh: '配偶是日本人时',
    ne: 'जीवनसाथी जापानी भए',
  },
};

/** @type {DocumentTemplate} */
export const HOME_MARRIAGE_CERTIFICATE = {
  ...APPLICANT_ATTACHMENT,
  code: 'marriage-certificate',
  preparedBy: 'homeCountry',
  sampleImage: 'marriage-certificate',
  translationType: 'marriage',
  name: {
    ja: '国籍国の機関が発行した結婚証明書',
    en: 'Marriage certificate from the home country',
    vi: 'Giấy chứng nhận kết hôn của nước nhà',
    zh: '本国机关签发的结婚证明',
    ne: 'आफ्नो देशको विवाह प्रमाणपत्र',
  },
  hint: {
    ja: '本国の役所か大使館で取ります。日本語訳が必要です。',
    en: 'From the registry back home or the embassy. It needs a Japanese translation.',
    vi: 'Xin tại cơ quan hộ tịch ở nước nhà hoặc đại sứ quán. Cần bản dịch tiếng Nhật.',
    zh: '在本国登记机关或使馆领取，需要日文翻译。',
    ne: 'आफ्नो देशको दर्ता कार्यालय वा दूतावासबाट। जापानी अनुवाद चाहिन्छ।',
  },
};

/** @type {DocumentTemplate} */
export const CONTINUING_MARRIAGE_PROOF = {
  ...HOME_MARRIAGE_CERTIFICATE,
  questions: createIssuerQuestions('marriage'),
  name: {
    ja: '婚姻が継続していることを証明する資料',
    en: 'Proof that the marriage continues',
    vi: 'Giấy tờ chứng minh hôn nhân đang tiếp tục',
    zh: '证明婚姻持续的材料',
    ne: 'विवाह कायम रहेको प्रमाण',
  },
  hint: {
    ja: '本国または日本の機関が発行した、婚姻を示す証明書などです。',
    en: 'Such as a certificate of the marriage from your country or from Japan.',
    vi: 'Ví dụ giấy chứng nhận hôn nhân do nước nhà hoặc Nhật cấp.',
    zh: '如本国或日本机关签发的婚姻证明。',
    ne: 'जस्तै आफ्नो देश वा जापानले दिएको विवाहको प्रमाणपत्र।',
  },
  isVisible: hasValue('personalStatus', 'permanent-spouse'),
  conditionText: {
    ja: '配偶者として在留している場合',
    en: 'If you stay as a spouse',
    vi: 'Nếu lưu trú theo diện vợ/chồng',
    zh: '以配偶身份在留时',
    ne: 'जीवनसाथीको रूपमा बसेको भए',
  },
};

/** @type {DocumentTemplate} */
export const SPOUSE_RESIDENT_RECORD = { ...RESIDENT_RECORD, owner: 'sponsor' };

const COUPLE_EVIDENCE = { ...APPLICANT_ATTACHMENT, sampleImage: 'snapshots' };

/**
 * Items 3 to 9 of the agency's checklists for a change of status and a certificate of eligibility.
 *
 * @type {DocumentTemplate[]}
 */
export const NEW_SPOUSE_DOCUMENTS = [
  SPOUSE_FAMILY_REGISTER,
  {
    ...SPOUSE_FAMILY_REGISTER,
    code: 'marriage-report-certificate',
    sampleImage: 'marriage-certificate',
    isUnconfirmed: true,
    name: {
      ja: '婚姻届受理証明書',
      en: 'Certificate that the marriage report was accepted',
      vi: 'Giấy thụ lý đăng ký kết hôn',
      zh: '结婚登记受理证明',
      ne: 'विवाह दर्ता स्वीकृतिको प्रमाणपत्र',
    },
    hint: {
      ja: '婚姻届を出した役所で取ります。',
      en: 'From the city office that took the marriage report.',
      vi: 'Xin tại tòa thị chính đã nhận đăng ký kết hôn.',
      zh: '在受理结婚登记的市区町村窗口领取。',
      ne: 'विवाह दर्ता गरेको नगर कार्यालयबाट।',
    },
    isVisible: matchAll(
      hasValue('personalStatus', 'permanent-spouse'),
      hasValue('marriageRegisteredIn', 'japan', 'both'),
    ),
    conditionText: {
      ja: '配偶者が永住者で、日本で届け出た場合',
      en: 'If the spouse is a permanent resident and you registered in Japan',
      vi: 'Nếu vợ/chồng là người vĩnh trú và đã đăng ký tại Nhật',
      zh: '配偶是永住者且在日本登记时',
      ne: 'जीवनसाथी स्थायी बासिन्दा भई जापानमा दर्ता गरेको भए',
    },
  },
  HOME_MARRIAGE_CERTIFICATE,
  {
    ...assignOwner(HOME_MARRIAGE_CERTIFICATE, 'sponsor'),
    isUnconfirmed: true,
    isVisible: ({ values }) =>
      values.personalStatus === 'permanent-spouse' &&
      Boolean(values.nationality && values['sponsor.nationality']) &&
      values.nationality !== values['sponsor.nationality'],
    conditionText: {
      ja: '配偶者が国籍の異なる永住者の場合',
      en: 'If the spouse is a permanent resident of another nationality',
      vi: 'Nếu vợ/chồng là người vĩnh trú khác quốc tịch',
      zh: '配偶是不同国籍的永住者时',
      ne: 'जीवनसाथी फरक राष्ट्रियताको स्थायी बासिन्दा भए',
    },
  },
  ...LIVING_COST_DOCUMENTS,
  GENERAL_GUARANTEE_LETTER,
  SPOUSE_RESIDENT_RECORD,
  SPOUSE_QUESTIONNAIRE,
  {
    ...COUPLE_EVIDENCE,
    code: 'couple-photos',
    name: {
      ja: 'スナップ写真（2〜3枚）',
      en: 'Two or three photos of you together',
      vi: '2–3 ảnh chụp chung',
      zh: '两人合影（2至3张）',
      ne: 'सँगै खिचेका दुई-तीन फोटो',
    },
    hint: {
      ja: '二人の顔がはっきり写ったものです。アプリで加工したものは使えません。',
      en: 'Both of you must be clearly visible. Photos edited in an app are not accepted.',
      vi: 'Phải thấy rõ cả hai người. Không nhận ảnh chỉnh sửa bằng ứng dụng.',
      zh: '两人的容貌须清晰可见，不可使用软件修图。',
      ne: 'दुवै जना स्पष्ट देखिनुपर्छ। एपमा सम्पादन गरेको फोटो मान्य हुँदैन।',
    },
  },
  {
    ...COUPLE_EVIDENCE,
    code: 'contact-records',
    sampleImage: 'letter',
    name: {
      ja: 'SNS記録・通話記録',
      en: 'Chat or call records',
      vi: 'Lịch sử nhắn tin hoặc cuộc gọi',
      zh: '聊天或通话记录',
      ne: 'च्याट वा कलको रेकर्ड',
    },
    hint: {
      ja: '二人の名前と日付が分かる画面を用意します。',
      en: 'Screenshots that show both your names and the dates.',
      vi: 'Ảnh màn hình có tên hai người và ngày tháng.',
      zh: '能看到两人姓名和日期的截图。',
      ne: 'दुवैको नाम र मिति देखिने स्क्रिनसट।',
    },
  },
];
