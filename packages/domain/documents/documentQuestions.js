import { hasScopeValue } from '../cases/conditions.js';

const ISSUE_DATE_QUESTION = {
  key: 'issuedOn',
  type: 'date',
  dateRule: 'notFuture',
  isPrinted: false,
  label: { ja: '発行日', en: 'Date of issue', vi: 'Ngày cấp', zh: '签发日期', ne: 'जारी मिति' },
  hint: {
    ja: '多くは公印の近くにあります。令和8年は2026年、令和9年は2027年です。',
    en: 'Usually beside the official seal. 令和8年 is 2026, and 令和9年 is 2027.',
    vi: 'Thường ở cạnh con dấu. 令和8年 là năm 2026, 令和9年 là năm 2027.',
    zh: '通常在公章旁。令和8年是2026年，令和9年是2027年。',
    ne: 'प्रायः छापको छेउमा हुन्छ। 令和8年 भनेको 2026 र 令和9年 भनेको 2027 हो।',
  },
};

const PHOTO_DATE_QUESTION = {
  key: 'issuedOn',
  type: 'date',
  dateRule: 'notFuture',
  isPrinted: false,
  label: { ja: '撮影日', en: 'Date taken', vi: 'Ngày chụp', zh: '拍摄日期', ne: 'खिचेको मिति' },
};

const WAIVER_QUESTIONS = [
  {
    key: 'isUnavailable',
    type: 'toggle',
    isPrinted: false,
    label: {
      ja: 'この書類は入手できない',
      en: 'I cannot get this',
      vi: 'Tôi không thể lấy giấy tờ này',
      zh: '我无法取得这份材料',
      ne: 'म यो कागजात पाउन सक्दिनँ',
    },
    hint: {
      ja: '代わりに、理由を説明する書面を加えます。',
      en: 'A letter that explains why goes into your set instead.',
      vi: 'Một bản giải trình lý do sẽ được thêm vào hồ sơ.',
      zh: '将改为附上一份说明理由的文件。',
      ne: 'यसको सट्टा कारण खुलाउने पत्र सेटमा थपिन्छ।',
    },
  },
];

const TRANSLATION_QUESTIONS = [
  {
    key: 'translationMethod',
    type: 'choice',
    isPrinted: false,
    label: {
      ja: '日本語訳',
      en: 'Japanese translation',
      vi: 'Bản dịch tiếng Nhật',
      zh: '日文译文',
      ne: 'जापानी अनुवाद',
    },
    options: [
      {
        value: 'notNeeded',
        label: {
          ja: '日本語の書類なので不要',
          en: 'This paper is in Japanese',
          vi: 'Giấy tờ này bằng tiếng Nhật',
          zh: '这份材料是日文的',
          ne: 'यो कागजात जापानीमै छ',
        },
      },
      {
        value: 'attached',
        label: {
          ja: '訳文も添付した',
          en: 'I attached a translation too',
          vi: 'Tôi đã đính kèm bản dịch',
          zh: '我已附上译文',
          ne: 'मैले अनुवाद पनि थपेको छु',
        },
      },
      {
        value: 'missing',
        label: {
          ja: '訳文はまだない',
          en: 'I have no translation yet',
          vi: 'Tôi chưa có bản dịch',
          zh: '还没有译文',
          ne: 'अनुवाद अझै छैन',
        },
      },
    ],
  },
  {
    key: 'hasTranslatorDetails',
    type: 'yesNo',
    isPrinted: false,
    label: {
      ja: '訳文に翻訳者の氏名と日付がありますか',
      en: 'Does the translation show the translator’s name and the date?',
      vi: 'Bản dịch có ghi tên người dịch và ngày dịch không?',
      zh: '译文上有译者姓名和日期吗？',
      ne: 'अनुवादमा अनुवादकको नाम र मिति लेखिएको हो?',
    },
    isVisible: hasScopeValue('translationMethod', 'attached'),
  },
];

/**
 * Lists the short questions that the check needs answered about one document.
 *
 * @param {import('./types.js').DocumentTemplate} template
 * @param {{ hasFiles: boolean, isRequired: boolean }} slotState
 * @returns {import('../fields/types.js').Field[]}
 */
export function listDocumentQuestions(template, { hasFiles, isRequired }) {
  if (!hasFiles) return template.isWaivable && isRequired ? WAIVER_QUESTIONS : [];
  const dateQuestion = template.captureShape === 'face' ? PHOTO_DATE_QUESTION : ISSUE_DATE_QUESTION;
  return [
    ...(template.maxAgeMonths ? [dateQuestion] : []),
    ...(template.questions ?? []),
    ...(template.translationType ? TRANSLATION_QUESTIONS : []),
  ];
}
