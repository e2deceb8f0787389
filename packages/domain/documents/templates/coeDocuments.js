import { FILE_QUESTION } from '../../fields/sections/situationSection.js';
import { PASSPORT } from './identityDocuments.js';

/** @typedef {import('../types.js').DocumentTemplate} DocumentTemplate */

// Source: https://www.moj.go.jp/isa/10_00219.html, checked 2026-10-15, when Indonesia's date was only scheduled.
const TB_SCREENING_START_DATES = { PHL: '2025-06-23', NPL: '2025-06-23', VNM: '2025-09-01', IDN: '2027-01-04' };

/**
 * Whether pre-entry tuberculosis screening covers the applicant's nationality on the filing date.
 *
 * @type {import('../../cases/types.js').Condition}
 */
export function isFromScreenedCountry({ applicant, filingDate }) {
  return filingDate >= TB_SCREENING_START_DATES[applicant.nationality];
}

export const COE_FORM_NAME = {
  ja: '在留資格認定証明書交付申請書',
  en: 'Certificate of eligibility application form',
  vi: 'Đơn xin giấy chứng nhận tư cách lưu trú (COE)',
  zh: '在留资格认定证明书交付申请书',
  ne: 'योग्यता प्रमाणपत्र (COE) आवेदन फारम',
};

export const COE_SIGNATURE = {
  ja: '日本で申請する親族が、代理人として申請人等作成用の最後の用紙に署名し、日付を書きます。',
  en: 'The relative who files in Japan signs and dates the last applicant’s sheet by hand.',
  vi: 'Người thân nộp hồ sơ tại Nhật ký tay và ghi ngày vào tờ cuối phần người nộp đơn.',
  zh: '由在日本递交申请的亲属在申请人用的最后一页亲笔签名并写日期。',
  ne: 'जापानमा आवेदन दिने नातेदारले आवेदकको अन्तिम पानामा हातैले हस्ताक्षर गरी मिति लेख्नुपर्छ।',
};

/** @type {DocumentTemplate} */
export const PASSPORT_COPY = {
  ...PASSPORT,
  isRequired: false,
  isOriginalShown: false,
  name: {
    ja: '旅券の写し',
    en: 'Copy of the passport',
    vi: 'Bản sao hộ chiếu',
    zh: '护照复印件',
    ne: 'राहदानीको प्रतिलिपि',
  },
  hint: {
    ja: '顔写真のページ。証明書の氏名の誤りを防げます。',
    en: 'The photo page. It prevents a misspelled name on the certificate.',
    vi: 'Trang có ảnh. Giúp tránh sai tên trên giấy chứng nhận.',
    zh: '照片页。可避免证明书上的姓名出错。',
    ne: 'फोटो भएको पाना। यसले प्रमाणपत्रमा नाम गलत हुनबाट जोगाउँछ।',
  },
};

/** @type {DocumentTemplate} */
export const TB_CERTIFICATE = {
  code: 'tb-certificate',
  kind: 'attachment',
  owner: 'applicant',
  preparedBy: 'clinic',
  sampleImage: 'medical-certificate',
  isWaivable: true,
  name: {
    ja: '結核非発病証明書',
    en: 'TB clearance certificate',
    vi: 'Giấy chứng nhận không mắc bệnh lao',
    zh: '结核未发病证明书',
    ne: 'क्षयरोग नभएको प्रमाणपत्र',
  },
  hint: {
    ja: '日本政府が指定する現地の医療機関で取得します。胸部X線検査から180日間有効です。',
    en: 'From a clinic that Japan has designated in that country. Valid for 180 days from the X-ray.',
    vi: 'Xin tại cơ sở y tế do Nhật chỉ định ở nước đó. Có giá trị 180 ngày kể từ ngày chụp X-quang.',
    zh: '在日本指定的当地医疗机构办理，自X光检查起180天内有效。',
    ne: 'जापानले तोकेको त्यहाँको क्लिनिकबाट लिनुहोस्। एक्स-रे गरेको 180 दिनसम्म मान्य हुन्छ।',
  },
  isVisible: (context) => isFromScreenedCountry(context) && context.values.livesInUnscreenedCountry !== 'yes',
  conditionText: {
    ja: 'フィリピン・ネパール・ベトナムに住むその国籍の方（インドネシアは2027年1月4日開始予定）',
    en: 'For nationals living in the Philippines, Nepal or Vietnam. Indonesia was scheduled from 4 January 2027',
    vi: 'Công dân sống tại Philippines, Nepal, Việt Nam. Indonesia dự kiến từ 4/1/2027',
    zh: '居住在菲律宾、尼泊尔、越南的该国国民（印度尼西亚预定自2027年1月4日起）',
    ne: 'फिलिपिन्स, नेपाल वा भियतनाममा बस्ने त्यहाँका नागरिक। इन्डोनेसियाका लागि 4 जनवरी 2027 तोकिएको थियो',
  },
  questions: [
    {
      ...FILE_QUESTION,
      key: 'xrayDate',
      type: 'date',
      dateRule: 'notFuture',
      label: {
        ja: '胸部X線検査の日',
        en: 'Date of the chest X-ray',
        vi: 'Ngày chụp X-quang ngực',
        zh: '胸部X光检查日期',
        ne: 'छातीको एक्स-रे गरेको मिति',
      },
    },
  ],
};

/** @type {DocumentTemplate} */
export const RETURN_ENVELOPE = {
  code: 'return-envelope',
  kind: 'physical',
  owner: 'sponsor',
  preparedBy: 'sponsor',
  sampleImage: 'envelope',
  name: { ja: '返信用封筒', en: 'Return envelope', vi: 'Phong bì hồi âm', zh: '回邮信封', ne: 'जवाफी खाम' },
  hint: {
    ja: '定形封筒に自分の住所と氏名を書き、簡易書留分の切手を貼ります。',
    en: 'A standard envelope with your name and address. At the post office, ask for stamps for 簡易書留.',
    vi: 'Phong bì cỡ chuẩn ghi tên và địa chỉ của bạn. Ra bưu điện mua tem gửi 簡易書留.',
    zh: '在标准信封上写好您的姓名和地址，贴上简易挂号（簡易書留）所需的邮票。',
    ne: 'आफ्नो नाम र ठेगाना लेखेको साधारण खाम। हुलाकमा 簡易書留 को टिकट माग्नुहोस्।',
  },
};
