import { hasScopeValue } from '../../cases/conditions.js';
import { CHECK_QUESTION, FILE_QUESTION } from '../../fields/sections/situationSection.js';

const ISSUED_IN_JAPAN_BY_REGISTRATION = { japan: 'yes', abroad: 'no' };

/**
 * Builds the questions for a certificate that may come from Japan or from abroad. Only a Japanese one has an age limit,
 * so its template sets these instead of `maxAgeMonths`.
 *
 * @param {import('../../fields/sections/registrationFields.js').FamilyEvent} event What the certificate proves.
 * @returns {import('../../fields/types.js').Field[]}
 */
export function createIssuerQuestions(event) {
  return [
    {
      ...FILE_QUESTION,
      key: 'isIssuedInJapan',
      label: {
        ja: '日本の市区町村が発行したものですか',
        en: 'Is it from a Japanese city office?',
        vi: 'Giấy này do tòa thị chính Nhật cấp phải không?',
        zh: '是日本的市区町村出具的吗？',
        ne: 'यो जापानी नगर कार्यालयले दिएको हो?',
      },
      getSuggestedValue: ({ values }) => ISSUED_IN_JAPAN_BY_REGISTRATION[values[`${event}RegisteredIn`]],
    },
    {
      ...CHECK_QUESTION,
      key: 'issuedOn',
      type: 'date',
      dateRule: 'notFuture',
      isVisible: hasScopeValue('isIssuedInJapan', 'yes'),
      label: {
        ja: '証明書の発行日',
        en: 'Date this copy was issued',
        vi: 'Ngày cấp bản này',
        zh: '该证明的签发日期',
        ne: 'यो प्रति जारी भएको मिति',
      },
      hint: {
        ja: '届出日ではなく、公印の近くの日付です。',
        en: 'The date beside the official seal, not the date of registration. 令和8年 is 2026.',
        vi: 'Ngày cạnh con dấu, không phải ngày đăng ký. 令和8年 là năm 2026.',
        zh: '公章旁的日期，而非登记日期。令和8年即2026年。',
        ne: 'छापनजिकको मिति, दर्ता मिति होइन। 令和8年 भनेको 2026 हो।',
      },
    },
  ];
}
