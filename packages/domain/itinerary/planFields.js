import { interpolateText } from '../text/localizedText.js';
import { ACTIVITIES, TRANSPORT_NAMES } from './activities.js';
import { AIRPORT_OPTIONS, AIRPORTS } from './airports.js';
import { DESTINATIONS } from './destinations/index.js';

/** @typedef {import('../fields/types.js').Field} Field */

/** Longer than the straight line between any two points of Japan. */
const MAX_DISTANCE_KM = 3500;
const PLAN_KEY_PATTERN = /^itinerary\.(?:day(\d+)\.)?(\w+)$/;
const DAY_FIELD_LABEL = {
  ja: '{dayNumber}日目：{label}',
  en: 'Day {dayNumber}: {label}',
  vi: 'Ngày {dayNumber}: {label}',
  zh: '第{dayNumber}天：{label}',
  ne: 'दिन {dayNumber}: {label}',
};

const GENERIC_TITLE_PARAMETERS = {
  airport: { ja: '空港', en: 'the airport', vi: 'sân bay', zh: '机场', ne: 'विमानस्थल' },
  destination: { ja: '観光', en: 'Sightseeing', vi: 'Tham quan', zh: '观光', ne: 'घुमघाम' },
  details: { ja: '自由入力', en: 'My own', vi: 'Tự nhập', zh: '自己填写', ne: 'आफ्नै' },
};

/** @type {Record<string, Field>} */
export const SETTING_FIELDS = {
  arrivalDate: {
    key: 'arrivalDate',
    type: 'date',
    dateRule: 'future',
    label: { ja: '入国予定日', en: 'Arrival date', vi: 'Ngày đến Nhật', zh: '抵达日期', ne: 'आइपुग्ने मिति' },
  },
  dayCount: {
    key: 'dayCount',
    type: 'integer',
    example: '30',
    label: { ja: '滞在予定日数', en: 'Number of days', vi: 'Số ngày lưu trú', zh: '停留天数', ne: 'बस्ने दिन' },
    hint: {
      ja: '到着日と帰国日を含めて90日までです。',
      en: 'Up to 90, counting the days of arrival and departure.',
      vi: 'Tối đa 90 ngày, tính cả ngày đến và ngày về.',
      zh: '含抵达日和回国日，最多90天。',
      ne: 'आउने र फर्कने दिनसहित बढीमा 90 दिन।',
    },
  },
  pace: {
    key: 'pace',
    type: 'choice',
    label: { ja: 'ペース', en: 'Pace', vi: 'Nhịp độ', zh: '节奏', ne: 'घुमघामको गति' },
    options: [
      { value: 'relaxed', label: { ja: 'ゆったり', en: 'Relaxed', vi: 'Thong thả', zh: '悠闲', ne: 'आरामले' } },
      { value: 'standard', label: { ja: 'ふつう', en: 'Balanced', vi: 'Vừa phải', zh: '适中', ne: 'ठिक्क' } },
      { value: 'active', label: { ja: 'アクティブ', en: 'Active', vi: 'Năng động', zh: '充实', ne: 'सक्रिय' } },
    ],
  },
  isSponsorWorking: {
    key: 'isSponsorWorking',
    type: 'toggle',
    label: {
      ja: '平日は仕事や学校がある',
      en: 'I work or study on weekdays',
      vi: 'Tôi đi làm hoặc đi học ngày thường',
      zh: '我工作日上班或上学',
      ne: 'म सोमबारदेखि शुक्रबारसम्म काम वा पढाइ गर्छु',
    },
    hint: {
      ja: '遠出は週末に入れます。',
      en: 'Longer trips are planned for weekends.',
      vi: 'Các chuyến đi xa sẽ xếp vào cuối tuần.',
      zh: '远途行程会安排在周末。',
      ne: 'टाढाका यात्रा शनिबार र आइतबार राखिन्छ।',
    },
  },
  arrivalAirport: {
    key: 'arrivalAirport',
    type: 'choice',
    options: AIRPORT_OPTIONS,
    label: { ja: '入国する空港', en: 'Arrival airport', vi: 'Sân bay nhập cảnh', zh: '入境机场', ne: 'आइपुग्ने विमानस्थल' },
  },
  departureAirport: {
    key: 'departureAirport',
    type: 'choice',
    options: AIRPORT_OPTIONS,
    label: {
      ja: '出国する空港',
      en: 'Departure airport',
      vi: 'Sân bay xuất cảnh',
      zh: '出境机场',
      ne: 'फर्कने विमानस्थल',
    },
  },
  postalCode: {
    key: 'postalCode',
    type: 'postalCode',
    label: {
      ja: '起点の郵便番号',
      en: 'Postal code the plan starts from',
      vi: 'Mã bưu điện của điểm xuất phát',
      zh: '出发地邮政编码',
      ne: 'योजना सुरु हुने हुलाक कोड',
    },
  },
};

/** @type {Record<string, Field>} */
export const DAY_FIELDS = {
  activity: {
    key: 'activity',
    type: 'choice',
    label: { ja: '行動予定', en: 'What they do', vi: 'Hoạt động', zh: '安排', ne: 'के गर्ने' },
    options: Object.entries(ACTIVITIES).map(([value, { title }]) => ({
      value,
      label: interpolateText(title, GENERIC_TITLE_PARAMETERS),
    })),
  },
  destinationId: {
    key: 'destinationId',
    type: 'choice',
    label: { ja: '行き先', en: 'Destination', vi: 'Điểm đến', zh: '目的地', ne: 'जाने ठाउँ' },
    options: DESTINATIONS.map(({ id, name }) => ({ value: id, label: name })),
  },
  details: {
    key: 'details',
    type: 'text',
    label: { ja: '内容', en: 'Details', vi: 'Chi tiết', zh: '具体内容', ne: 'विवरण' },
    hint: {
      ja: '入力したとおりに印字されます。日本語か英語で書きます。',
      en: 'Prints as you type it. Use Japanese or English.',
      vi: 'Được in nguyên văn. Hãy viết bằng tiếng Nhật hoặc tiếng Anh.',
      zh: '将按原文打印，请用日文或英文。',
      ne: 'लेखेजस्तै छापिन्छ। जापानी वा अङ्ग्रेजीमा लेख्नुहोस्।',
    },
  },
  distanceKm: {
    key: 'distanceKm',
    type: 'integer',
    maxValue: MAX_DISTANCE_KM,
    label: {
      ja: '距離（km）',
      en: 'Distance from home (km)',
      vi: 'Khoảng cách từ nhà (km)',
      zh: '离家距离（公里）',
      ne: 'घरबाट दूरी (किमि)',
    },
  },
  overnight: {
    key: 'overnight',
    type: 'toggle',
    label: {
      ja: '外泊する',
      en: 'Stay the night away',
      vi: 'Nghỉ qua đêm bên ngoài',
      zh: '在外过夜',
      ne: 'बाहिर रात बस्ने',
    },
  },
  lodging: {
    key: 'lodging',
    type: 'text',
    label: { ja: '宿泊予定先', en: 'Where they stay', vi: 'Nơi nghỉ', zh: '住宿地点', ne: 'बास बस्ने ठाउँ' },
    hint: {
      ja: 'ホテルの名称・所在地・電話番号。予約は要りません。',
      en: 'The hotel’s name, address and phone. No booking is needed.',
      vi: 'Tên, địa chỉ và điện thoại khách sạn. Không cần đặt phòng.',
      zh: '酒店名称、地址和电话，无需预订。',
      ne: 'होटलको नाम, ठेगाना र फोन। बुक गर्नु पर्दैन।',
    },
  },
  contact: {
    key: 'contact',
    type: 'text',
    label: {
      ja: '連絡先',
      en: 'Contact that day',
      vi: 'Liên hệ trong ngày',
      zh: '当天联系方式',
      ne: 'त्यस दिनको सम्पर्क',
    },
    hint: {
      ja: '空欄なら招へい人の氏名と電話番号になります。',
      en: 'Leave blank for the host’s name and phone.',
      vi: 'Để trống sẽ dùng tên và số điện thoại người mời.',
      zh: '留空则使用邀请人的姓名和电话。',
      ne: 'खाली छोडे बोलाउने व्यक्तिको नाम र फोन राखिन्छ।',
    },
  },
  transport: {
    key: 'transport',
    type: 'choice',
    label: { ja: '交通手段', en: 'Transport', vi: 'Phương tiện', zh: '交通方式', ne: 'यातायात' },
    options: Object.entries(TRANSPORT_NAMES).map(([value, label]) => ({ value, label })),
  },
  viaAirport: {
    key: 'viaAirport',
    type: 'choice',
    label: { ja: '国内線の空港', en: 'Local airport', vi: 'Sân bay nội địa', zh: '当地机场', ne: 'स्थानीय विमानस्थल' },
    options: AIRPORTS.map(({ code, name }) => ({ value: code, label: name })),
  },
  isEdited: {
    key: 'isEdited',
    type: 'toggle',
    label: {
      ja: '作り直すときに残す',
      en: 'Keep when planning again',
      vi: 'Giữ lại khi tạo lại',
      zh: '重新规划时保留',
      ne: 'फेरि योजना बनाउँदा राख्ने',
    },
  },
};

/** @type {Field} */
export const HOME_LODGING_FIELD = {
  ...DAY_FIELDS.lodging,
  hint: {
    ja: '空欄なら招へい人宅になります。',
    en: 'Leave blank for the host’s home.',
    vi: 'Để trống nghĩa là ở nhà người mời.',
    zh: '留空则为邀请人家中。',
    ne: 'खाली छोडे बोलाउने व्यक्तिको घर राखिन्छ।',
  },
};

/**
 * Describes one stored answer of a plan, so that a sync conflict over it can be shown in the user's words.
 *
 * @param {string} fieldKey
 * @returns {Field | undefined}
 */
export function findPlanField(fieldKey) {
  const [, dayNumber, property] = PLAN_KEY_PATTERN.exec(fieldKey) ?? [];
  if (!dayNumber) {
    return SETTING_FIELDS[property];
  }
  const field = DAY_FIELDS[property];
  return field && { ...field, label: interpolateText(DAY_FIELD_LABEL, { dayNumber, label: field.label }) };
}
