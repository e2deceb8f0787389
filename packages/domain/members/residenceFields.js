import { PERIOD_OPTIONS, SHORT_STAY_OPTIONS } from '../fields/options/periods.js';
import { STATUS_OPTIONS } from '../fields/options/statuses.js';
import { COMMON_LABELS } from '../text/commonLabels.js';
import { hasLimitedStay, isForeignResident, isJapanese, isTemporaryVisitor, livesInJapan } from './memberTraits.js';

const hasCard = ({ person }) => isForeignResident(person) && !isTemporaryVisitor(person);

/** @type {import('../fields/types.js').Field[]} */
export const RESIDENCE_FIELDS = [
  {
    key: 'livesAbroad',
    type: 'toggle',
    isPrinted: false,
    label: {
      ja: '海外に住んでいる',
      en: 'Lives outside Japan',
      vi: 'Đang sống ngoài Nhật Bản',
      zh: '住在日本境外',
      ne: 'जापानबाहिर बस्नुहुन्छ',
    },
  },
  {
    key: 'status',
    type: 'choice',
    options: STATUS_OPTIONS,
    label: { ja: '在留資格', en: 'Status of residence', vi: 'Tư cách lưu trú', zh: '在留资格', ne: 'बसोबास योग्यता' },
    hint: {
      ja: '在留カードの表面に書かれています。',
      en: 'On the front of the residence card, beside STATUS.',
      vi: 'Ở mặt trước thẻ cư trú, cạnh chữ STATUS.',
      zh: '见在留卡正面的“在留資格”。',
      ne: 'रेसिडेन्स कार्डको अगाडि STATUS को छेउमा हुन्छ।',
    },
    isVisible: ({ person }) => isForeignResident(person),
  },
  {
    key: 'periodOfStay',
    type: 'choice',
    options: [...PERIOD_OPTIONS, ...SHORT_STAY_OPTIONS],
    label: { ja: '在留期間', en: 'Period of stay', vi: 'Thời hạn lưu trú', zh: '在留期间', ne: 'बसाइ अवधि' },
    hint: {
      ja: '前回許可された期間です。2026年6月14日以降のカードには印字されていません。',
      en: 'The length granted last time. Cards issued from 14 June 2026 do not print it.',
      vi: 'Thời hạn được cấp lần trước. Thẻ cấp từ 14/6/2026 không in mục này.',
      zh: '上次获批的期间。2026年6月14日起签发的卡上不再印出。',
      ne: 'पछिल्लो पटक पाएको अवधि। 14 जुन 2026 देखि जारी कार्डमा यो छापिएको हुँदैन।',
    },
    isVisible: ({ person }) => hasLimitedStay(person),
  },
  {
    key: 'stayExpiry',
    type: 'date',
    label: {
      ja: '在留期間の満了日',
      en: 'Last day of stay',
      vi: 'Ngày hết hạn lưu trú',
      zh: '在留期间届满日',
      ne: 'बसाइको अन्तिम दिन',
    },
    isVisible: ({ person }) => hasLimitedStay(person),
    hint: {
      ja: '通常は在留カードの有効期限と同じです。',
      en: 'Usually the same as the card’s expiry date.',
      vi: 'Thường trùng với ngày hết hạn của thẻ.',
      zh: '通常与在留卡的有效期限相同。',
      ne: 'प्रायः कार्डको म्याद सकिने मिति नै हुन्छ।',
    },
    getSuggestedValue: ({ person }) => person.cardExpiry,
  },
  {
    key: 'cardNumber',
    type: 'cardNumber',
    example: 'AB12345678CD',
    label: {
      ja: '在留カード番号',
      en: 'Residence card number',
      vi: 'Số thẻ cư trú',
      zh: '在留卡号码',
      ne: 'रेसिडेन्स कार्ड नम्बर',
    },
    hint: {
      ja: 'カードの右上にあります。',
      en: 'At the top right of the card.',
      vi: 'Ở góc trên bên phải của thẻ.',
      zh: '在卡片右上角。',
      ne: 'कार्डको माथि दायाँतिर हुन्छ।',
    },
    isVisible: hasCard,
  },
  {
    key: 'cardExpiry',
    type: 'date',
    label: {
      ja: '在留カードの有効期限',
      en: 'Card expiry date',
      vi: 'Ngày hết hạn thẻ',
      zh: '在留卡有效期',
      ne: 'कार्डको म्याद सकिने मिति',
    },
    isVisible: hasCard,
  },
  {
    key: 'postalCode',
    type: 'postalCode',
    example: '169-0073',
    addressKey: 'address',
    isPrinted: false,
    label: { ja: '郵便番号', en: 'Postal code', vi: 'Mã bưu điện', zh: '邮政编码', ne: 'हुलाक कोड' },
    isVisible: ({ person }) => livesInJapan(person),
  },
  {
    key: 'address',
    type: 'address',
    example: '東京都新宿区百人町1-2-3',
    label: { ja: '住居地', en: 'Address in Japan', vi: 'Địa chỉ tại Nhật', zh: '日本住址', ne: 'जापानको ठेगाना' },
    isVisible: ({ person }) => livesInJapan(person),
  },
  {
    key: 'homeCountryAddress',
    type: 'text',
    isRequired: false,
    label: {
      ja: '本国における居住地',
      en: 'Address in your home country',
      vi: 'Địa chỉ ở quê nhà',
      zh: '本国住址',
      ne: 'आफ्नो देशको ठेगाना',
    },
    hint: {
      ja: 'ローマ字または漢字で入力します。',
      en: 'In Roman letters or kanji.',
      vi: 'Viết bằng chữ Latinh, có thể có dấu.',
      zh: '请用汉字或拼音填写。',
      ne: 'रोमन अक्षरमा लेख्नुहोस्।',
    },
    isVisible: ({ person }) => !isJapanese(person),
  },
  {
    key: 'phone',
    type: 'phone',
    example: '090-1234-5678',
    label: COMMON_LABELS.phone,
    isVisible: ({ person }) => livesInJapan(person),
  },
  {
    key: 'email',
    type: 'email',
    example: 'name@example.com',
    isRequired: false,
    isPrinted: false,
    label: { ja: 'メールアドレス', en: 'E-mail', vi: 'E-mail', zh: '电子邮箱', ne: 'इमेल' },
  },
];
