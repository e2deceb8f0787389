import { AIRPORT_OPTIONS } from '../../itinerary/airports.js';
import { isFromScreenedCountry } from '../../documents/templates/coeDocuments.js';
import { CHECK_QUESTION } from './situationSection.js';

// The visa form prints airports in English, and this form in Japanese.
const PORT_OPTIONS = AIRPORT_OPTIONS.map(({ value, label }) => ({ value, label }));

/** @type {import('../types.js').Field[]} */
export const COE_TRAVEL_FIELDS = [
  {
    key: 'plannedEntryDate',
    type: 'date',
    dateRule: 'future',
    isCaseSpecific: true,
    label: {
      ja: '入国予定年月日',
      en: 'Planned date of entry',
      vi: 'Ngày dự định nhập cảnh',
      zh: '预定入境日期',
      ne: 'जापान आउने अनुमानित मिति',
    },
    hint: {
      ja: 'おおよその日で構いません。審査に1〜3か月かかり、その後に査証を申請します。',
      en: 'An estimate is fine. Allow 1 to 3 months for the certificate, then time for the visa.',
      vi: 'Chỉ cần ước tính. Xét duyệt mất 1–3 tháng, sau đó còn xin visa.',
      zh: '大致日期即可。审查需1至3个月，之后还要办签证。',
      ne: 'अनुमान भए पुग्छ। प्रमाणपत्रलाई 1 देखि 3 महिना, अनि भिसालाई थप समय लाग्छ।',
    },
  },
  {
    key: 'portOfEntry',
    type: 'choice',
    isCaseSpecific: true,
    options: PORT_OPTIONS,
    label: { ja: '上陸予定港', en: 'Arrival airport', vi: 'Sân bay nhập cảnh', zh: '入境机场', ne: 'आइपुग्ने विमानस्थल' },
  },
  {
    key: 'hasCompanions',
    type: 'yesNo',
    isCaseSpecific: true,
    label: {
      ja: '同伴者の有無',
      en: 'Is anyone travelling with you?',
      vi: 'Có ai đi cùng không?',
      zh: '是否有同行者？',
      ne: 'सँगै अरू कोही आउँदै हुनुहुन्छ?',
    },
  },
  {
    key: 'visaApplicationPlace',
    type: 'text',
    example: 'Hanoi',
    label: {
      ja: '査証申請予定地',
      en: 'City where you will apply for the visa',
      vi: 'Thành phố sẽ xin visa',
      zh: '预定申请签证的城市',
      ne: 'भिसा आवेदन दिने सहर',
    },
    hint: {
      ja: '住所地を管轄する日本大使館・総領事館のある都市です。',
      en: 'The city of the Japanese embassy or consulate for your home.',
      vi: 'Nơi có đại sứ quán hoặc lãnh sự quán Nhật phụ trách nơi ở.',
      zh: '管辖其住址的日本使领馆所在城市。',
      ne: 'उहाँ बस्ने क्षेत्र हेर्ने जापानी दूतावास वा वाणिज्य दूतावास भएको सहर।',
    },
  },
  {
    ...CHECK_QUESTION,
    key: 'livesInUnscreenedCountry',
    type: 'toggle',
    isVisible: isFromScreenedCountry,
    label: {
      ja: 'フィリピン・ネパール・ベトナム・インドネシア以外に住んでいる',
      en: 'Lives outside the Philippines, Nepal, Vietnam and Indonesia',
      vi: 'Đang sống ngoài Philippines, Nepal, Việt Nam và Indonesia',
      zh: '居住在菲律宾、尼泊尔、越南、印度尼西亚以外',
      ne: 'फिलिपिन्स, नेपाल, भियतनाम र इन्डोनेसियाबाहिर बस्नुहुन्छ',
    },
    hint: {
      ja: 'この場合、結核非発病証明書は不要です。',
      en: 'Then no TB certificate is needed.',
      vi: 'Khi đó không cần giấy chứng nhận không mắc lao.',
      zh: '此时无需结核未发病证明。',
      ne: 'त्यसो भए क्षयरोगको प्रमाणपत्र चाहिँदैन।',
    },
  },
];
