/**
 * @typedef {object} Activity
 * @property {'transfer' | 'local' | 'trip' | 'return'} kind A transfer belongs to the journey into or out of Japan,
 *   and a local activity takes place at or near the sponsor's home.
 * @property {import('../text/localizedText.js').LocalizedText} title
 * @property {string} [printedText] For the schedule of stay, when it differs from `title.ja`.
 */

/** @type {Record<string, Activity>} */
export const ACTIVITIES = {
  arrival: {
    kind: 'transfer',
    title: {
      ja: '{airport}に到着',
      en: 'Arrive at {airport}',
      vi: 'Đến {airport}',
      zh: '抵达{airport}',
      ne: '{airport}मा आगमन',
    },
  },
  departure: {
    kind: 'transfer',
    title: {
      ja: '{airport}から帰国',
      en: 'Fly home from {airport}',
      vi: 'Về nước từ {airport}',
      zh: '从{airport}回国',
      ne: '{airport}बाट स्वदेश फिर्ता',
    },
  },
  dayVisit: {
    kind: 'transfer',
    title: {
      ja: '{airport}で会い、同日帰国',
      en: 'Meet at {airport} and fly home the same day',
      vi: 'Gặp nhau tại {airport} và về nước trong ngày',
      zh: '在{airport}见面，当天回国',
      ne: '{airport}मा भेटेर सोही दिन फिर्ता',
    },
    printedText: '{airport}に到着、招へい人と面会後、同日帰国',
  },
  airportStay: {
    kind: 'transfer',
    title: {
      ja: '{airport}の近くで家族と過ごす',
      en: 'Family time near {airport}',
      vi: 'Ở cùng gia đình gần {airport}',
      zh: '在{airport}附近与家人团聚',
      ne: '{airport} नजिक परिवारसँग समय',
    },
    printedText: '{airport}周辺で招へい人と過ごす',
  },
  toHome: {
    kind: 'transfer',
    title: {
      ja: '自宅へ移動',
      en: 'Travel on to your home',
      vi: 'Đi tiếp về nhà bạn',
      zh: '前往家中',
      ne: 'तपाईंको घरतर्फ यात्रा',
    },
    printedText: '招へい人宅へ移動',
  },
  toAirport: {
    kind: 'transfer',
    title: {
      ja: '{airport}方面へ移動',
      en: 'Travel towards {airport}',
      vi: 'Di chuyển đến gần {airport}',
      zh: '前往{airport}附近',
      ne: '{airport}तर्फ यात्रा',
    },
    printedText: '帰国のため{airport}方面へ移動',
  },
  voyage: {
    kind: 'transfer',
    title: {
      ja: '定期船に乗船',
      en: 'Board the overnight ferry',
      vi: 'Lên phà đi qua đêm',
      zh: '乘坐夜航班轮',
      ne: 'रात्रिकालीन पानीजहाज चढ्ने',
    },
    printedText: '港へ移動し、定期船に乗船',
  },
  home: {
    kind: 'local',
    title: {
      ja: '自宅で家族と過ごす',
      en: 'At home with family',
      vi: 'Ở nhà cùng gia đình',
      zh: '在家陪伴家人',
      ne: 'घरमा परिवारसँग',
    },
    printedText: '招へい人宅で家族と過ごす',
  },
  rest: {
    kind: 'local',
    title: { ja: '自宅で休養', en: 'Rest at home', vi: 'Nghỉ ngơi ở nhà', zh: '在家休息', ne: 'घरमा आराम' },
    printedText: '招へい人宅で休養',
  },
  walk: {
    kind: 'local',
    title: {
      ja: '近所を散歩',
      en: 'A walk in the neighbourhood',
      vi: 'Đi dạo quanh nhà',
      zh: '在附近散步',
      ne: 'टोलछिमेकमा घुमफिर',
    },
    printedText: '招へい人宅の周辺を散策',
  },
  shopping: {
    kind: 'local',
    title: { ja: '近所で買い物', en: 'Shopping nearby', vi: 'Mua sắm gần nhà', zh: '在附近购物', ne: 'नजिकै किनमेल' },
    printedText: '招へい人宅の近くで買い物',
  },
  meal: {
    kind: 'local',
    title: {
      ja: '家族で食事会',
      en: 'A family meal',
      vi: 'Bữa ăn sum họp gia đình',
      zh: '家庭聚餐',
      ne: 'पारिवारिक भोज',
    },
  },
  cooking: {
    kind: 'local',
    title: {
      ja: '家族で母国の料理を作る',
      en: 'Cook dishes from home together',
      vi: 'Cùng nấu món quê nhà',
      zh: '一起做家乡菜',
      ne: 'सँगै आफ्नो देशको खाना पकाउने',
    },
    printedText: '招へい人宅で家族と母国の料理を作る',
  },
  newYear: {
    kind: 'local',
    title: {
      ja: '家族で新年を祝う',
      en: 'Celebrate the New Year together',
      vi: 'Cùng đón năm mới',
      zh: '与家人共度新年',
      ne: 'सँगै नयाँ वर्ष मनाउने',
    },
  },
  packing: {
    kind: 'local',
    title: {
      ja: '土産の購入、帰国準備',
      en: 'Buy gifts and pack',
      vi: 'Mua quà và xếp hành lý',
      zh: '购买礼物，收拾行李',
      ne: 'कोसेली किन्ने र सामान मिलाउने',
    },
  },
  trip: {
    kind: 'trip',
    title: { ja: '{destination}', en: '{destination}', vi: '{destination}', zh: '{destination}', ne: '{destination}' },
  },
  custom: {
    kind: 'trip',
    title: { ja: '{details}', en: '{details}', vi: '{details}', zh: '{details}', ne: '{details}' },
  },
  return: {
    kind: 'return',
    title: { ja: '自宅へ戻る', en: 'Travel back home', vi: 'Trở về nhà', zh: '返回家中', ne: 'घर फर्कने' },
    printedText: '旅行先から招へい人宅へ戻る',
  },
};

/** @type {Record<import('./types.js').Transport, import('../text/localizedText.js').LocalizedText>} */
export const TRANSPORT_NAMES = {
  rail: { ja: '鉄道', en: 'By train', vi: 'Đi tàu hỏa', zh: '乘火车', ne: 'रेलबाट' },
  ferry: { ja: '船', en: 'By ferry', vi: 'Đi phà', zh: '乘船', ne: 'पानीजहाजबाट' },
  flight: { ja: '国内線', en: 'By domestic flight', vi: 'Bay nội địa', zh: '乘国内航班', ne: 'आन्तरिक उडानबाट' },
  flightAndFerry: {
    ja: '国内線と船',
    en: 'By domestic flight and ferry',
    vi: 'Bay nội địa và đi phà',
    zh: '乘国内航班和船',
    ne: 'आन्तरिक उडान र पानीजहाजबाट',
  },
};

/**
 * @param {import('./types.js').PlanDay | undefined} day
 * @returns {Activity['kind'] | undefined} Undefined for a gap.
 */
export function getActivityKind(day) {
  return ACTIVITIES[day?.activity]?.kind;
}
