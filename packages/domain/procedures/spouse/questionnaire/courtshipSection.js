import { interpolateText } from '../../../text/localizedText.js';
import { composeCourtshipAccount } from './composeCourtshipAccount.js';
import {
  CONTACT_METHOD_OPTIONS,
  FREQUENCY_OPTIONS,
  MEETING_OCCASION_OPTIONS,
  MOTIVE_OPTIONS,
  PROPOSER_OPTIONS,
} from './courtshipOptions.js';

const GUIDED_ANSWER = { isPrinted: false, isRequired: false };
const GUIDED_MONTH = { ...GUIDED_ANSWER, type: 'yearMonth', dateRule: 'notFuture' };

const MEANING_NOTE = {
  ja: '回答から作った文章\n{account}',
  en: 'The Japanese text says\n{account}',
  vi: 'Đoạn tiếng Nhật có nghĩa\n{account}',
  zh: '日文的意思是\n{account}',
  ne: 'जापानी पाठको अर्थ\n{account}',
};
const EDITED_NOTE = {
  ja: '文章を編集したため、上の回答を変えても反映されません。',
  en: 'You edited the Japanese text, so it no longer follows the answers above.',
  vi: 'Bạn đã sửa đoạn tiếng Nhật nên nó không còn thay đổi theo các câu trả lời trên.',
  zh: '日文已被修改，不再随上面的回答变化。',
  ne: 'तपाईंले जापानी पाठ सम्पादन गर्नुभएकाले यो अब माथिका उत्तरअनुसार बदलिँदैन।',
};

function describeAccount(context) {
  if (!context.values.courtshipAccount) return null;
  const account = composeCourtshipAccount(context);
  if (context.fields.get('courtshipAccount').rawValue !== account.ja) return EDITED_NOTE;
  return context.language === 'ja' ? null : interpolateText(MEANING_NOTE, { account });
}

/**
 * Item 2 (1) of the spouse questionnaire. Its account is composed in Japanese from the answers before it.
 *
 * @type {import('../../../fields/types.js').Section}
 */
export const COURTSHIP_SECTION = {
  key: 'courtship',
  icon: 'heart',
  title: {
    ja: '結婚に至った経緯',
    en: 'Meeting and marriage',
    vi: 'Quá trình quen và kết hôn',
    zh: '相识到结婚的经过',
    ne: 'भेटदेखि विवाहसम्म',
  },
  summary: {
    ja: '選ぶだけで日本語の文章になります',
    en: 'Your choices become Japanese text',
    vi: 'Lựa chọn của bạn sẽ thành đoạn tiếng Nhật',
    zh: '选择后自动生成日文',
    ne: 'तपाईंका छनोट जापानी पाठ बन्छन्',
  },
  getNote: describeAccount,
  fields: [
    {
      ...GUIDED_ANSWER,
      key: 'meetingOccasion',
      type: 'choice',
      options: MEETING_OCCASION_OPTIONS,
      label: {
        ja: '知り合ったきっかけ',
        en: 'You got to know each other…',
        vi: 'Hai bạn quen nhau…',
        zh: '相识的契机',
        ne: 'चिनजान कसरी भयो?',
      },
    },
    {
      key: 'firstMeetingDate',
      type: 'date',
      dateRule: 'notFuture',
      label: {
        ja: '初めて会った日',
        en: 'Day you first met in person',
        vi: 'Ngày gặp mặt lần đầu',
        zh: '初次见面的日期',
        ne: 'पहिलो पटक भेटेको दिन',
      },
      hint: {
        ja: '写真やメッセージの日付で確認できます。',
        en: 'Old photos and messages show the date.',
        vi: 'Có thể xem ngày trên ảnh và tin nhắn cũ.',
        zh: '可查看旧照片或聊天记录的日期。',
        ne: 'पुराना फोटो र सन्देशमा मिति हेर्न सकिन्छ।',
      },
    },
    {
      key: 'firstMeetingPlace',
      type: 'text',
      example: 'Cebu City',
      label: {
        ja: '初めて会った場所',
        en: 'Place you first met',
        vi: 'Nơi gặp lần đầu',
        zh: '初次见面的地点',
        ne: 'पहिलो पटक भेटेको ठाउँ',
      },
    },
    {
      ...GUIDED_MONTH,
      key: 'datingStartMonth',
      label: {
        ja: '交際を始めた時期',
        en: 'When you started dating',
        vi: 'Thời điểm bắt đầu hẹn hò',
        zh: '开始交往的时间',
        ne: 'प्रेम सम्बन्ध सुरु भएको समय',
      },
    },
    {
      ...GUIDED_ANSWER,
      key: 'contactMethods',
      type: 'multiChoice',
      options: CONTACT_METHOD_OPTIONS,
      label: {
        ja: '連絡の方法',
        en: 'You kept in touch by…',
        vi: 'Hai bạn liên lạc bằng…',
        zh: '联系途径',
        ne: 'सम्पर्कको माध्यम',
      },
    },
    {
      key: 'contactFrequency',
      type: 'choice',
      isPrinted: false,
      options: FREQUENCY_OPTIONS,
      isVisible: ({ values }) => Boolean(values.contactMethods),
      label: {
        ja: '連絡の頻度',
        en: 'You were in touch…',
        vi: 'Mức độ liên lạc',
        zh: '联系的频率',
        ne: 'कति पटक सम्पर्क हुन्थ्यो?',
      },
    },
    {
      ...GUIDED_ANSWER,
      key: 'meetingFrequency',
      type: 'choice',
      options: FREQUENCY_OPTIONS,
      label: {
        ja: '直接会った頻度',
        en: 'You met in person…',
        vi: 'Mức độ gặp trực tiếp',
        zh: '见面的频率',
        ne: 'कति पटक भेट हुन्थ्यो?',
      },
    },
    {
      ...GUIDED_MONTH,
      key: 'husbandFamilyMeetingMonth',
      label: {
        ja: '夫の家族に挨拶した時期',
        en: 'When you met the husband’s family',
        vi: 'Thời điểm ra mắt nhà chồng',
        zh: '拜见男方家人的时间',
        ne: 'श्रीमान्‌को परिवार भेटेको समय',
      },
    },
    {
      ...GUIDED_MONTH,
      key: 'wifeFamilyMeetingMonth',
      label: {
        ja: '妻の家族に挨拶した時期',
        en: 'When you met the wife’s family',
        vi: 'Thời điểm ra mắt nhà vợ',
        zh: '拜见女方家人的时间',
        ne: 'श्रीमतीको परिवार भेटेको समय',
      },
    },
    {
      ...GUIDED_MONTH,
      key: 'proposalMonth',
      label: {
        ja: '結婚の申出の時期',
        en: 'When marriage was proposed',
        vi: 'Thời điểm ngỏ lời kết hôn',
        zh: '求婚的时间',
        ne: 'विवाहको प्रस्ताव आएको समय',
      },
    },
    {
      key: 'proposer',
      type: 'choice',
      isPrinted: false,
      options: PROPOSER_OPTIONS,
      isVisible: ({ values }) => Boolean(values.proposalMonth),
      label: { ja: '申し出た人', en: 'It was proposed by…', vi: 'Ai ngỏ lời', zh: '由谁提出', ne: 'कसले प्रस्ताव राख्यो?' },
    },
    {
      ...GUIDED_ANSWER,
      key: 'marriageMotives',
      type: 'multiChoice',
      options: MOTIVE_OPTIONS,
      label: {
        ja: '結婚を決めた理由',
        en: 'You decided to marry because of…',
        vi: 'Lý do quyết định kết hôn',
        zh: '决定结婚的原因',
        ne: 'विवाह गर्ने निर्णयको कारण',
      },
    },
    {
      key: 'courtshipAccount',
      type: 'longText',
      isCaseSpecific: true,
      label: {
        ja: '結婚に至った経緯（いきさつ）',
        en: 'Your story, in Japanese',
        vi: 'Câu chuyện của hai bạn bằng tiếng Nhật',
        zh: '结婚经过（日文）',
        ne: 'तपाईंहरूको कथा, जापानीमा',
      },
      hint: {
        ja: '上の回答から作られます。二人だけの具体的な出来事を書き足せます。',
        en: 'Written from the answers above. You or your spouse can add events of your own.',
        vi: 'Được viết từ các câu trả lời trên. Bạn hoặc vợ/chồng có thể thêm kỷ niệm riêng.',
        zh: '根据上面的回答生成。您或配偶可以补充具体经历。',
        ne: 'माथिका उत्तरबाट लेखिएको। तपाईं वा जीवनसाथीले आफ्नै घटना थप्न सक्नुहुन्छ।',
      },
      getSuggestedValue: (context) => composeCourtshipAccount(context).ja,
    },
  ],
};
