import { formatDate } from '../../dates/formatDate.js';
import { KINSHIP_OPTIONS } from '../../fields/options/kinships.js';
import { interpolateText } from '../../text/localizedText.js';
import { getVisitorPrefix, listVisitors } from './participants.js';

// Each `printedText` is one sentence of the invitation letter, and says no more than its label.
const PURPOSE_OPTIONS = [
  {
    value: 'familyTime',
    printedText: '家族団らんの時間を過ごします。',
    label: {
      ja: '家族と過ごす',
      en: 'Spend time together',
      vi: 'Sum họp gia đình',
      zh: '与家人团聚',
      ne: 'सँगै समय बिताउन',
    },
  },
  {
    value: 'dailyLife',
    printedText: '日本での私の生活の様子を見てもらいます。',
    label: {
      ja: '日本での生活を見てもらう',
      en: 'Show them my life in Japan',
      vi: 'Cho họ thấy cuộc sống của tôi ở Nhật',
      zh: '让他们看看我在日本的生活',
      ne: 'जापानको मेरो जीवन देखाउन',
    },
  },
  {
    value: 'sightseeing',
    printedText: '滞在中に日本の名所を案内します。',
    label: {
      ja: '観光に連れて行く',
      en: 'Take them sightseeing',
      vi: 'Đưa họ đi tham quan',
      zh: '带他们观光',
      ne: 'घुमाउन लैजान',
    },
  },
  {
    value: 'meetChild',
    printedText: '私の子どもに会ってもらいます。',
    label: {
      ja: '子どもに会ってもらう',
      en: 'Let them see my child',
      vi: 'Cho họ gặp con tôi',
      zh: '让他们见见我的孩子',
      ne: 'मेरो बच्चासँग भेटाउन',
    },
  },
  {
    value: 'childbirth',
    printedText: '出産の前後に家族として付き添ってもらいます。',
    label: {
      ja: '出産の前後に付き添ってもらう',
      en: 'Be with us around a birth',
      vi: 'Ở bên gia đình khi sinh con',
      zh: '在分娩前后陪伴',
      ne: 'सुत्केरीको बेला साथ दिन',
    },
  },
  {
    value: 'wedding',
    printedText: '日本で行う結婚式に出席してもらいます。',
    label: {
      ja: '結婚式に出席してもらう',
      en: 'Attend a wedding',
      vi: 'Dự lễ cưới',
      zh: '参加婚礼',
      ne: 'विवाहमा सहभागी हुन',
    },
  },
  {
    value: 'graduation',
    printedText: '卒業式に出席してもらいます。',
    label: {
      ja: '卒業式に出席してもらう',
      en: 'Attend a graduation',
      vi: 'Dự lễ tốt nghiệp',
      zh: '参加毕业典礼',
      ne: 'दीक्षान्त समारोहमा सहभागी हुन',
    },
  },
  {
    value: 'illness',
    printedText: '療養中の家族を見舞ってもらいます。',
    label: {
      ja: '療養中の家族を見舞ってもらう',
      en: 'Visit a relative who is ill',
      vi: 'Thăm người nhà đang ốm',
      zh: '探望患病的家人',
      ne: 'बिरामी आफन्तलाई भेट्न',
    },
  },
];

const BACKGROUND_OPTIONS = [
  {
    value: 'settled',
    printedText: '日本での生活が落ち着き、家族を迎える準備が整ったため、今回招へいすることにしました。',
    label: {
      ja: '生活が落ち着き、迎える準備ができた',
      en: 'I have settled in and am ready to host',
      vi: 'Cuộc sống đã ổn định, tôi sẵn sàng đón',
      zh: '生活已安定，可以接待家人',
      ne: 'जीवन व्यवस्थित भयो, बोलाउन तयार छु',
    },
  },
  {
    value: 'work',
    printedText: '仕事の都合で長期間の帰国が難しいため、日本へ招くことにしました。',
    label: {
      ja: '仕事で長く帰国できない',
      en: 'Work keeps me from going home for long',
      vi: 'Vì công việc, tôi khó về nước lâu',
      zh: '因工作难以长时间回国',
      ne: 'कामले गर्दा लामो समय घर जान सक्दिनँ',
    },
  },
  {
    value: 'studies',
    printedText: '学業の都合で長期間の帰国が難しいため、日本へ招くことにしました。',
    label: {
      ja: '学業で長く帰国できない',
      en: 'Studies keep me from going home for long',
      vi: 'Vì việc học, tôi khó về nước lâu',
      zh: '因学业难以长时间回国',
      ne: 'पढाइले गर्दा लामो समय घर जान सक्दिनँ',
    },
  },
  {
    value: 'smallChild',
    printedText: '子どもが幼く帰国が難しいため、日本へ招くことにしました。',
    label: {
      ja: '子どもが小さく帰国しにくい',
      en: 'My child is too young to travel easily',
      vi: 'Con còn nhỏ nên khó về nước',
      zh: '孩子年幼，不便回国',
      ne: 'बच्चा सानो भएकाले घर जान गाह्रो छ',
    },
  },
  {
    value: 'occasion',
    printedText: '家族にとって大切な時期を一緒に過ごしたいと考え、今回招へいすることにしました。',
    label: {
      ja: '家族にとって大切な時期である',
      en: 'It is an important time for our family',
      vi: 'Đây là dịp quan trọng của gia đình',
      zh: '这是对家人很重要的时期',
      ne: 'परिवारका लागि महत्त्वपूर्ण समय हो',
    },
  },
];

/** The purposes for which MOFA asks for a document that shows the date or the condition. */
export const DOCUMENTED_PURPOSES = ['childbirth', 'wedding', 'graduation', 'illness'];

const LETTER_PREVIEW = {
  ja: '招へい理由書の文面\n{text}',
  en: 'The letter says this in Japanese\n{text}',
  vi: 'Thư mời sẽ ghi bằng tiếng Nhật\n{text}',
  zh: '邀请理由书上的日文内容\n{text}',
  ne: 'पत्रमा जापानीमा यसो लेखिन्छ\n{text}',
};

function joinSentences(options, value = '') {
  const selectedValues = value.split(',');
  return options
    .filter((option) => selectedValues.includes(option.value))
    .map((option) => option.printedText)
    .join('');
}

/**
 * Writes the letter's 招へい目的 from the user's answers alone.
 *
 * @param {import('../../cases/types.js').CaseContext} context
 * @param {(fieldKey: string) => string | undefined} getValue
 * @returns {string}
 */
export function composePurpose(context, getValue) {
  const purposes = joinSentences(PURPOSE_OPTIONS, getValue('invitationPurposes'));
  if (!purposes) {
    return '';
  }
  const kinships = listVisitors(context).map((visitor) => getValue(`${getVisitorPrefix(visitor)}kinshipToInviter`));
  const labels = KINSHIP_OPTIONS.filter(({ value }) => kinships.includes(value)).map(({ label }) => label.ja);
  const relatives = labels.join(labels.length > 2 ? '、' : 'と');
  const [arrivalDate, dayCount] = [getValue('plannedEntryDate'), getValue('stayDayCount')];
  const period = arrivalDate && dayCount ? `${formatDate(arrivalDate, 'ja')}から${dayCount}日間、` : '';
  return `${period}私の${relatives || '親族'}を日本に招きます。${purposes}`;
}

/**
 * Writes the letter's 招へい経緯 from the user's answers alone.
 *
 * @param {(fieldKey: string) => string | undefined} getValue
 * @returns {string}
 */
export function composeBackground(getValue) {
  const lastMeetingMonth = getValue('lastMeetingMonth');
  return [
    lastMeetingMonth && `申請人と最後に会ったのは${formatDate(lastMeetingMonth, 'ja')}です。`,
    joinSentences(BACKGROUND_OPTIONS, getValue('invitationBackground')),
    getValue('invitationDetails'),
  ].join('');
}

function getLetterPreview(context) {
  const getValue = (fieldKey) => context.values[fieldKey];
  const text = composePurpose(context, getValue) + composeBackground(getValue);
  return text ? interpolateText(LETTER_PREVIEW, { text }) : null;
}

/** @type {import('../../fields/types.js').Section} */
export const INVITATION_SECTION = {
  key: 'invitation',
  icon: 'mail',
  title: { ja: '招へい理由', en: 'Reason for the invitation', vi: 'Lý do mời', zh: '邀请理由', ne: 'बोलाउनुको कारण' },
  summary: {
    ja: '選ぶと日本語の文になります',
    en: 'Your choices become Japanese sentences',
    vi: 'Lựa chọn của bạn sẽ thành câu tiếng Nhật',
    zh: '所选内容会写成日文',
    ne: 'छानेका कुरा जापानी वाक्य बन्छन्',
  },
  getNote: getLetterPreview,
  fields: [
    {
      key: 'invitationPurposes',
      type: 'multiChoice',
      options: PURPOSE_OPTIONS,
      isCaseSpecific: true,
      label: {
        ja: '招へい目的',
        en: 'What is the visit for?',
        vi: 'Mục đích chuyến thăm',
        zh: '邀请目的',
        ne: 'भ्रमणको उद्देश्य के हो?',
      },
    },
    {
      key: 'invitationBackground',
      type: 'choice',
      options: BACKGROUND_OPTIONS,
      isCaseSpecific: true,
      label: {
        ja: '招へい経緯',
        en: 'Why now?',
        vi: 'Vì sao mời vào lúc này?',
        zh: '为什么现在邀请？',
        ne: 'अहिले नै किन?',
      },
    },
    {
      key: 'lastMeetingMonth',
      type: 'yearMonth',
      dateRule: 'notFuture',
      isRequired: false,
      isCaseSpecific: true,
      label: {
        ja: '最後に会った年月',
        en: 'When you last met',
        vi: 'Lần gặp gần nhất',
        zh: '上次见面的年月',
        ne: 'पछिल्लो पटक भेटेको समय',
      },
    },
    {
      key: 'invitationDetails',
      type: 'longText',
      isRequired: false,
      isCaseSpecific: true,
      label: { ja: '補足', en: 'Anything to add', vi: 'Nội dung bổ sung', zh: '补充说明', ne: 'थप्न चाहेको कुरा' },
      hint: {
        ja: '式の日付や出産予定日など。入力したとおりに印字されるため、できるだけ日本語で書きます。',
        en: 'Such as the date of the ceremony or the due date. It prints as you type it, so Japanese is best.',
        vi: 'Ví dụ ngày tổ chức lễ hoặc ngày dự sinh. Nội dung được in nguyên văn, nên viết bằng tiếng Nhật.',
        zh: '如仪式日期或预产期。将按原文打印，最好用日文。',
        ne: 'जस्तै समारोह वा सुत्केरी हुने मिति। लेखेजस्तै छापिने भएकाले जापानीमा लेख्नु राम्रो।',
      },
    },
  ],
};
