export const MEETING_OCCASION_OPTIONS = [
  { value: 'work', label: { ja: '職場で', en: 'at work', vi: 'tại nơi làm việc', zh: '在工作单位', ne: 'काममा' } },
  { value: 'school', label: { ja: '学校で', en: 'at school', vi: 'tại trường học', zh: '在学校', ne: 'विद्यालयमा' } },
  {
    value: 'friend',
    label: {
      ja: '友人の紹介で',
      en: 'through a friend',
      vi: 'qua bạn bè giới thiệu',
      zh: '经朋友介绍',
      ne: 'साथीमार्फत',
    },
  },
  {
    value: 'relative',
    label: {
      ja: '親族の紹介で',
      en: 'through a relative',
      vi: 'qua người thân giới thiệu',
      zh: '经亲属介绍',
      ne: 'नातेदारमार्फत',
    },
  },
  {
    value: 'agency',
    label: {
      ja: '結婚相談所の紹介で',
      en: 'through a marriage agency',
      vi: 'qua công ty môi giới hôn nhân',
      zh: '经婚介所介绍',
      ne: 'विवाह एजेन्सीमार्फत',
    },
  },
  {
    value: 'datingApp',
    label: {
      ja: 'マッチングアプリを通じて',
      en: 'through a dating app',
      vi: 'qua ứng dụng hẹn hò',
      zh: '通过交友软件',
      ne: 'डेटिङ एपमार्फत',
    },
  },
  {
    value: 'socialMedia',
    label: {
      ja: 'SNSを通じて',
      en: 'through social media',
      vi: 'qua mạng xã hội',
      zh: '通过社交网络',
      ne: 'सामाजिक सञ्जालमार्फत',
    },
  },
  {
    value: 'event',
    label: {
      ja: '趣味や地域の集まりで',
      en: 'at a club or local event',
      vi: 'tại buổi sinh hoạt sở thích hoặc cộng đồng',
      zh: '在兴趣或社区活动中',
      ne: 'क्लब वा स्थानीय कार्यक्रममा',
    },
  },
  {
    value: 'travel',
    label: { ja: '旅行先で', en: 'while travelling', vi: 'khi đi du lịch', zh: '在旅途中', ne: 'यात्राको क्रममा' },
  },
  {
    value: 'customer',
    label: {
      ja: '店の従業員と客として',
      en: 'as staff and customer',
      vi: 'với tư cách nhân viên và khách',
      zh: '以店员和顾客的身份',
      ne: 'कर्मचारी र ग्राहकको रूपमा',
    },
  },
];

export const CONTACT_METHOD_OPTIONS = [
  { value: 'messages', label: { ja: 'メッセージ', en: 'messages', vi: 'tin nhắn', zh: '信息', ne: 'सन्देश' } },
  { value: 'calls', label: { ja: '電話', en: 'phone calls', vi: 'điện thoại', zh: '电话', ne: 'फोन' } },
  { value: 'video', label: { ja: 'ビデオ通話', en: 'video calls', vi: 'gọi video', zh: '视频通话', ne: 'भिडियो कल' } },
];

export const FREQUENCY_OPTIONS = [
  {
    value: 'daily',
    label: { ja: 'ほぼ毎日', en: 'almost every day', vi: 'hầu như mỗi ngày', zh: '几乎每天', ne: 'लगभग हरेक दिन' },
  },
  {
    value: 'weekly',
    label: {
      ja: '週に1回以上',
      en: 'at least once a week',
      vi: 'ít nhất mỗi tuần một lần',
      zh: '每周至少一次',
      ne: 'हप्तामा कम्तीमा एक पटक',
    },
  },
  {
    value: 'monthly',
    label: {
      ja: '月に1回以上',
      en: 'at least once a month',
      vi: 'ít nhất mỗi tháng một lần',
      zh: '每月至少一次',
      ne: 'महिनामा कम्तीमा एक पटक',
    },
  },
  {
    value: 'yearly',
    label: {
      ja: '年に1回以上',
      en: 'at least once a year',
      vi: 'ít nhất mỗi năm một lần',
      zh: '每年至少一次',
      ne: 'वर्षमा कम्तीमा एक पटक',
    },
  },
];

export const PROPOSER_OPTIONS = [
  { value: 'husband', label: { ja: '夫', en: 'the husband', vi: 'người chồng', zh: '丈夫', ne: 'श्रीमान्' } },
  { value: 'wife', label: { ja: '妻', en: 'the wife', vi: 'người vợ', zh: '妻子', ne: 'श्रीमती' } },
  { value: 'families', label: { ja: '両家', en: 'our families', vi: 'hai gia đình', zh: '双方家庭', ne: 'दुवै परिवार' } },
];

export const MOTIVE_OPTIONS = [
  {
    value: 'values',
    label: {
      ja: '価値観が合うこと',
      en: 'our shared values',
      vi: 'quan điểm sống hợp nhau',
      zh: '价值观相合',
      ne: 'मिल्दो सोच',
    },
  },
  {
    value: 'trust',
    label: {
      ja: '互いに信頼できること',
      en: 'our trust in each other',
      vi: 'sự tin tưởng lẫn nhau',
      zh: '彼此信任',
      ne: 'आपसी विश्वास',
    },
  },
  {
    value: 'support',
    label: {
      ja: '困難なときに支え合えたこと',
      en: 'our support for each other in hard times',
      vi: 'đã nương tựa nhau lúc khó khăn',
      zh: '困难时相互扶持',
      ne: 'गाह्रो बेलाको आपसी साथ',
    },
  },
  {
    value: 'comfort',
    label: {
      ja: '一緒にいて安心できること',
      en: 'feeling at ease together',
      vi: 'cảm giác bình yên khi bên nhau',
      zh: '在一起很安心',
      ne: 'सँगै हुँदाको ढुक्कपन',
    },
  },
];
