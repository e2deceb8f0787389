/**
 * Topics that end a reason letter.
 *
 * @type {import('./types.js').LetterTopic[]}
 */
export const CLOSING_TOPICS = [
  {
    key: 'mentionsSettling',
    isVisible: ({ procedure }) => procedure.group === 'permanent',
    label: {
      ja: '永住を希望する理由',
      en: 'Why I want to stay for good',
      vi: 'Lý do tôi muốn ở lại lâu dài',
      zh: '我希望永住的原因',
      ne: 'म स्थायी रूपमा बस्न चाहनुको कारण',
    },
    fields: [
      {
        key: 'settlingCauses',
        type: 'multiChoice',
        label: {
          ja: '当てはまる理由',
          en: 'Reasons that apply',
          vi: 'Các lý do phù hợp',
          zh: '符合的原因',
          ne: 'मिल्ने कारणहरू',
        },
        options: [
          {
            value: 'home',
            label: {
              ja: '生活の基盤が日本にあること',
              en: 'my life is based in Japan',
              vi: 'cuộc sống của tôi gắn với Nhật Bản',
              zh: '我的生活基础在日本',
              ne: 'मेरो जीवनको आधार जापानमा छ',
            },
          },
          {
            value: 'family',
            label: {
              ja: '家族と日本で安定して暮らしていきたいこと',
              en: 'I want a stable life here with my family',
              vi: 'tôi muốn cùng gia đình sống ổn định ở đây',
              zh: '我希望与家人在日本安稳生活',
              ne: 'म परिवारसँग यहाँ स्थिर जीवन चाहन्छु',
            },
          },
          {
            value: 'children',
            label: {
              ja: '子どもを日本で育てていきたいこと',
              en: 'I want to raise my children here',
              vi: 'tôi muốn nuôi dạy con ở đây',
              zh: '我希望在日本抚养子女',
              ne: 'म सन्तानलाई यहीँ हुर्काउन चाहन्छु',
            },
          },
          {
            value: 'career',
            label: {
              ja: '今後も日本で長く働いていきたいこと',
              en: 'I want to keep working here for many years',
              vi: 'tôi muốn làm việc lâu dài ở đây',
              zh: '我希望今后长期在日本工作',
              ne: 'म लामो समय यहीँ काम गर्न चाहन्छु',
            },
          },
          {
            value: 'ownsHouse',
            label: {
              ja: '日本に自宅を所有していること',
              en: 'I own my home here',
              vi: 'tôi đã có nhà ở đây',
              zh: '我在日本拥有住房',
              ne: 'मेरो यहाँ आफ्नै घर छ',
            },
          },
          {
            value: 'plansHouse',
            label: {
              ja: '日本で住宅を購入したいと考えていること',
              en: 'I plan to buy a home here',
              vi: 'tôi dự định mua nhà ở đây',
              zh: '我打算在日本购房',
              ne: 'म यहाँ घर किन्ने योजनामा छु',
            },
          },
          {
            value: 'community',
            label: {
              ja: '地域の活動に参加していること',
              en: 'I take part in my local community',
              vi: 'tôi tham gia hoạt động cộng đồng',
              zh: '我参与当地社区活动',
              ne: 'म स्थानीय समुदायमा सहभागी छु',
            },
          },
        ],
      },
    ],
    sentences: [
      {
        ja: '{settlingCauses}から、日本での永住を希望しております。',
        en: 'I wish to live in Japan permanently, because {settlingCauses}.',
        vi: 'Tôi mong được vĩnh trú tại Nhật vì {settlingCauses}.',
        zh: '因为{settlingCauses}，所以希望在日本永住。',
        ne: 'म जापानमा स्थायी रूपमा बस्न चाहन्छु, किनकि {settlingCauses}।',
      },
    ],
  },
  {
    key: 'mentionsOwnWords',
    label: {
      ja: '自分の言葉で書き加える',
      en: 'Something in my own words',
      vi: 'Thêm nội dung tự viết',
      zh: '用自己的话补充',
      ne: 'आफ्नै शब्दमा केही थप्ने',
    },
    fields: [
      {
        key: 'ownWords',
        type: 'longText',
        label: {
          ja: '書き加える内容',
          en: 'Your text, in Japanese',
          vi: 'Nội dung, bằng tiếng Nhật',
          zh: '补充内容（用日文）',
          ne: 'तपाईंको कुरा, जापानीमा',
        },
        hint: {
          ja: '入力したとおりに印字されます。',
          en: 'It is printed exactly as you type it, and is not translated.',
          vi: 'Nội dung được in đúng như bạn nhập và không được dịch.',
          zh: '将按原样打印，不会翻译。',
          ne: 'लेखेकै रूपमा छापिन्छ, अनुवाद हुँदैन।',
        },
      },
    ],
    sentences: [{ ja: '{ownWords}', en: '{ownWords}', vi: '{ownWords}', zh: '{ownWords}', ne: '{ownWords}' }],
  },
  {
    key: 'mentionsPledge',
    label: {
      ja: '法令を守る約束',
      en: 'My promise to obey the law',
      vi: 'Cam kết tuân thủ pháp luật',
      zh: '遵守法律的承诺',
      ne: 'कानुन पालना गर्ने वाचा',
    },
    sentences: [
      {
        ja: '日本の法令を守り、誠実に生活してまいります。',
        en: 'I will obey the laws of Japan and live honestly.',
        vi: 'Tôi sẽ tuân thủ pháp luật Nhật Bản và sống trung thực.',
        zh: '我将遵守日本法律，诚实生活。',
        ne: 'म जापानको कानुन पालना गर्दै इमानदारीपूर्वक बस्नेछु।',
      },
    ],
  },
];
