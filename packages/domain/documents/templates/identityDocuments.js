import { getAge } from '../../dates/calendarDates.js';
import { CHECK_QUESTION } from '../../fields/sections/situationSection.js';
import { isTemporaryVisitor } from '../../members/memberTraits.js';
import { BOTH_SIDES_QUESTION } from './bothSidesQuestion.js';

/** @typedef {import('../types.js').DocumentTemplate} DocumentTemplate */

const PHOTO_FROM_AGE_ONE_DATE = '2026-06-14';

function needsPhoto({ applicant, filingDate }) {
  const minimumAge = filingDate >= PHOTO_FROM_AGE_ONE_DATE ? 1 : 16;
  return !applicant.birthDate || getAge(applicant.birthDate, filingDate) >= minimumAge;
}

/** @type {DocumentTemplate} */
export const FACE_PHOTO = {
  code: 'face-photo',
  kind: 'attachment',
  owner: 'applicant',
  preparedBy: 'applicant',
  sampleImage: 'face-photo',
  captureShape: 'face',
  maxAgeMonths: 6,
  name: { ja: '写真（縦4cm×横3cm）', en: 'Face photo', vi: 'Ảnh thẻ', zh: '证件照', ne: 'अनुहारको फोटो' },
  hint: {
    ja: '6か月以内に撮った、正面・無帽・無背景の写真です。申請書に印刷されます。',
    en: 'Taken within 6 months, facing front, with no hat and a plain background. It is printed on the form.',
    vi: 'Chụp trong vòng 6 tháng, nhìn thẳng, không đội mũ, nền trơn. Ảnh được in lên đơn.',
    zh: '6个月内拍摄的正面、免冠、无背景照片，将直接印在申请表上。',
    ne: '6 महिनाभित्र खिचेको, सिधा हेरेको, टोपी नलगाएको र सादा पृष्ठभूमिको। यो फारममै छापिन्छ।',
  },
  isVisible: needsPhoto,
  conditionText: {
    ja: '1歳以上の場合',
    en: 'From age 1',
    vi: 'Từ 1 tuổi trở lên',
    zh: '1周岁以上',
    ne: '1 वर्ष वा माथिका लागि',
  },
  questions: [
    {
      ...CHECK_QUESTION,
      key: 'isEdited',
      label: {
        ja: '加工・左右反転をした写真、または以前のカードや旅券と同じ写真ですか',
        en: 'Is it filtered, mirrored, or the same as on an older card or passport?',
        vi: 'Ảnh có chỉnh sửa, bị lật, hoặc trùng ảnh trên thẻ hay hộ chiếu cũ không?',
        zh: '是否经过美颜、镜像，或与旧卡、护照上的照片相同？',
        ne: 'यो फिल्टर गरिएको, दायाँ-बायाँ उल्टिएको वा पुरानो कार्ड/राहदानीकै फोटो हो?',
      },
    },
  ],
};

/** @type {DocumentTemplate} */
export const PASSPORT = {
  code: 'passport',
  kind: 'attachment',
  owner: 'applicant',
  preparedBy: 'applicant',
  sampleImage: 'passport',
  captureShape: 'passport',
  readType: 'passport',
  isOriginalShown: true,
  name: { ja: '旅券', en: 'Passport', vi: 'Hộ chiếu', zh: '护照', ne: 'राहदानी' },
  hint: {
    ja: '顔写真のあるページです。',
    en: 'The page with your photo.',
    vi: 'Trang có ảnh.',
    zh: '有照片的那一页。',
    ne: 'फोटो भएको पाना।',
  },
  questions: [
    {
      ...CHECK_QUESTION,
      key: 'isNameIdentical',
      label: {
        ja: '入力した氏名のつづりは旅券と同じですか',
        en: 'Is the name you entered spelled exactly as in this passport?',
        vi: 'Họ tên bạn nhập có giống hệt trong hộ chiếu không?',
        zh: '您填写的姓名拼写与护照完全一致吗？',
        ne: 'तपाईंले लेखेको नामको हिज्जे राहदानीसँग ठ्याक्कै मिल्छ?',
      },
    },
  ],
};

/** @type {DocumentTemplate} */
export const RESIDENCE_CARD = {
  code: 'residence-card',
  kind: 'attachment',
  owner: 'applicant',
  preparedBy: 'applicant',
  sampleImage: 'residence-card',
  captureShape: 'card',
  readType: 'residenceCard',
  isRequired: ({ procedure, applicant }) => procedure.group !== 'change' || !isTemporaryVisitor(applicant),
  isOriginalShown: true,
  mayShowMyNumber: true,
  name: { ja: '在留カード', en: 'Residence card', vi: 'Thẻ cư trú', zh: '在留卡', ne: 'रेसिडेन्स कार्ड' },
  hint: {
    ja: '表と裏の両面です。',
    en: 'Front and back.',
    vi: 'Cả mặt trước và mặt sau.',
    zh: '正反两面。',
    ne: 'अगाडि र पछाडि दुवै।',
  },
  questions: [BOTH_SIDES_QUESTION],
};
