import { hasValue, includesValue } from '../../../cases/conditions.js';
import { OTHER_OPTION } from '../../../fields/options/education.js';
import { showFieldsWhen } from '../../../fields/sections/showFieldsWhen.js';
import { MEMBER_FIELDS } from '../../../members/memberFields.js';
import { isJapanese } from '../../../members/memberTraits.js';
import { COMMON_LABELS } from '../../../text/commonLabels.js';

const LANGUAGE_OPTIONS = [
  { value: 'ja', label: { ja: '日本語', en: 'Japanese', vi: 'Tiếng Nhật', zh: '日语', ne: 'जापानी' } },
  { value: 'en', label: { ja: '英語', en: 'English', vi: 'Tiếng Anh', zh: '英语', ne: 'अङ्ग्रेजी' } },
  { value: 'zh', label: { ja: '中国語', en: 'Chinese', vi: 'Tiếng Trung', zh: '汉语', ne: 'चिनियाँ' } },
  { value: 'vi', label: { ja: 'ベトナム語', en: 'Vietnamese', vi: 'Tiếng Việt', zh: '越南语', ne: 'भियतनामी' } },
  { value: 'ne', label: { ja: 'ネパール語', en: 'Nepali', vi: 'Tiếng Nepal', zh: '尼泊尔语', ne: 'नेपाली' } },
  { value: 'tl', label: { ja: 'タガログ語', en: 'Tagalog', vi: 'Tiếng Tagalog', zh: '他加禄语', ne: 'तागालोग' } },
  { value: 'ko', label: { ja: '韓国語', en: 'Korean', vi: 'Tiếng Hàn', zh: '韩语', ne: 'कोरियाली' } },
  {
    value: 'pt',
    label: { ja: 'ポルトガル語', en: 'Portuguese', vi: 'Tiếng Bồ Đào Nha', zh: '葡萄牙语', ne: 'पोर्चुगाली' },
  },
  { value: 'es', label: { ja: 'スペイン語', en: 'Spanish', vi: 'Tiếng Tây Ban Nha', zh: '西班牙语', ne: 'स्पेनी' } },
  {
    value: 'id',
    label: { ja: 'インドネシア語', en: 'Indonesian', vi: 'Tiếng Indonesia', zh: '印尼语', ne: 'इन्डोनेसियाली' },
  },
  { value: 'th', label: { ja: 'タイ語', en: 'Thai', vi: 'Tiếng Thái', zh: '泰语', ne: 'थाई' } },
  { value: 'my', label: { ja: 'ミャンマー語', en: 'Burmese', vi: 'Tiếng Myanmar', zh: '缅甸语', ne: 'बर्मेली' } },
  OTHER_OPTION,
];

const COMPREHENSION_OPTIONS = [
  {
    value: 'fluent',
    label: {
      ja: '会話に支障なし',
      en: 'No trouble in conversation',
      vi: 'Trò chuyện không trở ngại',
      zh: '交流无障碍',
      ne: 'कुराकानीमा समस्या छैन',
    },
  },
  {
    value: 'everyday',
    label: {
      ja: '日常会話程度は可能',
      en: 'Everyday conversation',
      vi: 'Giao tiếp hằng ngày',
      zh: '能日常会话',
      ne: 'दैनिक कुराकानी',
    },
  },
  {
    value: 'greetings',
    label: {
      ja: '筆談・あいさつ程度',
      en: 'Greetings, or in writing',
      vi: 'Chào hỏi hoặc viết ra giấy',
      zh: '仅笔谈或问候',
      ne: 'अभिवादन वा लेखेर मात्र',
    },
  },
  {
    value: 'none',
    label: {
      ja: '難しい（通訳が必要）',
      en: 'Needs an interpreter',
      vi: 'Cần phiên dịch',
      zh: '需要翻译',
      ne: 'दोभाषे चाहिन्छ',
    },
  },
];

const OTHER_LANGUAGE_LABEL = {
  ja: 'その他の言語',
  en: 'Name of the other language',
  vi: 'Tên ngôn ngữ khác',
  zh: '其他语言的名称',
  ne: 'अन्य भाषाको नाम',
};

function createLanguageFields(field) {
  return [
    { ...field, options: LANGUAGE_OPTIONS },
    {
      key: `${field.key}Other`,
      type: 'text',
      isVisible: includesValue(field.key, 'other'),
      label: OTHER_LANGUAGE_LABEL,
    },
  ];
}

/**
 * Item 3.
 *
 * @type {import('../../../fields/types.js').Section}
 */
export const LANGUAGES_SECTION = {
  key: 'coupleLanguages',
  icon: 'languages',
  title: {
    ja: '夫婦間の会話で使う言語',
    en: 'The couple’s languages',
    vi: 'Ngôn ngữ giữa hai vợ chồng',
    zh: '夫妻间使用的语言',
    ne: 'दम्पतीबीचको भाषा',
  },
  summary: {
    ja: '母国語・理解の程度・通訳',
    en: 'How you understand each other',
    vi: 'Hai bạn hiểu nhau thế nào',
    zh: '母语、理解程度、翻译',
    ne: 'एकअर्कालाई कसरी बुझ्नुहुन्छ',
  },
  fields: [
    ...createLanguageFields({
      key: 'dailyLanguages',
      type: 'multiChoice',
      label: {
        ja: '日常、夫婦で使う言語',
        en: 'Languages you speak together',
        vi: 'Ngôn ngữ hai bạn dùng hằng ngày',
        zh: '夫妻日常使用的语言',
        ne: 'दैनिक सँगै बोल्ने भाषा',
      },
    }),
    ...createLanguageFields({
      key: 'nativeLanguage',
      type: 'choice',
      label: {
        ja: '申請人の母国語',
        en: 'Applicant’s first language',
        vi: 'Tiếng mẹ đẻ của người nộp đơn',
        zh: '申请人的母语',
        ne: 'आवेदकको मातृभाषा',
      },
    }),
    ...createLanguageFields({
      key: 'spouseNativeLanguage',
      type: 'choice',
      label: {
        ja: '配偶者の母国語',
        en: 'Spouse’s first language',
        vi: 'Tiếng mẹ đẻ của vợ/chồng',
        zh: '配偶的母语',
        ne: 'जीवनसाथीको मातृभाषा',
      },
      getSuggestedValue: ({ sponsor }) => (isJapanese(sponsor) ? 'ja' : undefined),
    }),
    {
      key: 'applicantComprehension',
      type: 'choice',
      options: COMPREHENSION_OPTIONS,
      label: {
        ja: '申請人は配偶者の母国語をどの程度理解できますか',
        en: 'How well does the applicant understand the spouse’s language?',
        vi: 'Người nộp đơn hiểu tiếng của vợ/chồng đến mức nào?',
        zh: '申请人对配偶母语的理解程度',
        ne: 'आवेदकले जीवनसाथीको भाषा कति बुझ्नुहुन्छ?',
      },
    },
    {
      key: 'spouseComprehension',
      type: 'choice',
      options: COMPREHENSION_OPTIONS,
      label: {
        ja: '配偶者は申請人の母国語をどの程度理解できますか',
        en: 'How well does the spouse understand the applicant’s language?',
        vi: 'Vợ/chồng hiểu tiếng của người nộp đơn đến mức nào?',
        zh: '配偶对申请人母语的理解程度',
        ne: 'जीवनसाथीले आवेदकको भाषा कति बुझ्नुहुन्छ?',
      },
    },
    {
      key: 'japaneseLearningMethods',
      type: 'multiChoice',
      isRequired: includesValue('dailyLanguages', 'ja'),
      label: {
        ja: '申請人が日本語を学んだ方法',
        en: 'How the applicant learned Japanese',
        vi: 'Người nộp đơn học tiếng Nhật thế nào',
        zh: '申请人学习日语的方式',
        ne: 'आवेदकले जापानी कसरी सिक्नुभयो',
      },
      options: [
        {
          value: 'schoolAbroad',
          label: {
            ja: '本国の学校で学習',
            en: 'At a school back home',
            vi: 'Ở trường tại nước nhà',
            zh: '在本国学校学习',
            ne: 'आफ्नो देशको विद्यालयमा',
          },
        },
        {
          value: 'schoolInJapan',
          label: {
            ja: '日本の学校で学習',
            en: 'At a school in Japan',
            vi: 'Ở trường tại Nhật',
            zh: '在日本的学校学习',
            ne: 'जापानको विद्यालयमा',
          },
        },
        {
          value: 'work',
          label: { ja: '仕事を通じて習得', en: 'At work', vi: 'Qua công việc', zh: '通过工作掌握', ne: 'काममा' },
        },
        {
          value: 'selfStudy',
          label: {
            ja: '教材やアプリで独学',
            en: 'With books or apps',
            vi: 'Tự học bằng sách, ứng dụng',
            zh: '用教材或软件自学',
            ne: 'किताब वा एपबाट',
          },
        },
        {
          value: 'spouse',
          label: {
            ja: '配偶者との会話で習得',
            en: 'From the spouse',
            vi: 'Qua trò chuyện với vợ/chồng',
            zh: '通过与配偶交谈掌握',
            ne: 'जीवनसाथीबाट',
          },
        },
      ],
    },
    {
      key: 'communicationAids',
      type: 'multiChoice',
      isRequired: false,
      label: {
        ja: '言葉が通じないときの方法',
        en: 'What you do when words fail',
        vi: 'Khi không hiểu nhau thì làm gì',
        zh: '语言不通时的沟通方法',
        ne: 'भाषा नबुझ्दा के गर्नुहुन्छ',
      },
      options: [
        {
          value: 'translationApp',
          label: {
            ja: '翻訳アプリや辞書を使う',
            en: 'Use a translation app or dictionary',
            vi: 'Dùng ứng dụng dịch hoặc từ điển',
            zh: '使用翻译软件或词典',
            ne: 'अनुवाद एप वा शब्दकोश',
          },
        },
        {
          value: 'rephrasing',
          label: {
            ja: '簡単な言葉に言い換える',
            en: 'Use simpler words',
            vi: 'Nói lại bằng từ đơn giản',
            zh: '换用简单的说法',
            ne: 'सजिला शब्द',
          },
        },
        {
          value: 'gestures',
          label: {
            ja: '身振りや筆談で伝える',
            en: 'Use gestures or writing',
            vi: 'Dùng cử chỉ hoặc viết',
            zh: '用手势或笔谈',
            ne: 'इसारा वा लेखेर',
          },
        },
      ],
    },
    {
      key: 'hadInterpreter',
      type: 'yesNo',
      label: {
        ja: '通訳者の有無',
        en: 'Has someone interpreted for you?',
        vi: 'Đã có ai phiên dịch cho hai bạn chưa?',
        zh: '是否有人为你们翻译过？',
        ne: 'कसैले दोभाषेको काम गरिदिएको छ?',
      },
    },
    ...showFieldsWhen(hasValue('hadInterpreter', 'yes'), [
      {
        key: 'interpreterName',
        type: 'text',
        label: {
          ja: '通訳者の氏名',
          en: 'Interpreter’s name',
          vi: 'Họ tên người phiên dịch',
          zh: '翻译人姓名',
          ne: 'दोभाषेको नाम',
        },
      },
      { ...MEMBER_FIELDS.nationality, key: 'interpreterNationality' },
      { key: 'interpreterAddress', type: 'text', label: COMMON_LABELS.address },
    ]),
  ],
};
