import { WAIVER_QUESTIONS } from '../letters/explanationLetter.js';
import { TRANSLATION_QUESTIONS } from '../translations/translationQuestions.js';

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

/**
 * Lists the short questions that the check needs answered about one document.
 *
 * @param {import('./types.js').DocumentTemplate} template
 * @param {{ hasFiles: boolean, isRequired: boolean }} slotState
 * @returns {import('../fields/types.js').FieldDefinition[]}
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
