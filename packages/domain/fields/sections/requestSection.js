import { hasValue } from '../../cases/conditions.js';
import { COMMON_LABELS } from '../../text/commonLabels.js';
import { createPeriodOptions } from '../options/periods.js';
import { CRIMINAL_RECORD_FIELDS } from './applicantSections.js';

const REASON_LABELS = {
  renewal: { ja: '更新の理由', en: 'Reason for renewal', vi: 'Lý do gia hạn', zh: '更新理由', ne: 'नवीकरणको कारण' },
  change: COMMON_LABELS.changeReason,
};

const OWN_WORDS_OPTION = {
  value: 'other',
  label: { ja: '自分で入力する', en: 'Write my own reason', vi: 'Tự viết lý do', zh: '自行填写', ne: 'आफ्नै कारण लेख्ने' },
};

/**
 * Builds the section for what a renewal or change asks for. The form prints `reasonText` when `reason` is 'other'.
 *
 * @param {object} request
 * @param {'renewal' | 'change'} request.group
 * @param {number[]} request.periodMonthCounts The periods that the status can be granted for.
 * @param {import('../types.js').Option[]} request.reasonOptions The first is suggested.
 * @returns {import('../types.js').Section}
 */
export function createRequestSection({ group, periodMonthCounts, reasonOptions }) {
  return {
    key: 'request',
    icon: 'calendar',
    title: { ja: '申請の内容', en: 'Request', vi: 'Nội dung xin phép', zh: '申请内容', ne: 'अनुरोधको विवरण' },
    summary: {
      ja: '希望する期間と理由',
      en: 'Period and reason',
      vi: 'Thời hạn và lý do',
      zh: '希望的期间和理由',
      ne: 'अवधि र कारण',
    },
    fields: [
      {
        key: 'desiredPeriod',
        type: 'choice',
        isCaseSpecific: true,
        options: createPeriodOptions(periodMonthCounts),
        label: {
          ja: '希望する在留期間',
          en: 'Period you are asking for',
          vi: 'Thời hạn mong muốn',
          zh: '希望的在留期间',
          ne: 'चाहेको बसाइ अवधि',
        },
        hint: {
          ja: '審査の結果、希望の期間にならないことがあります。',
          en: 'The bureau may grant a different period.',
          vi: 'Cục có thể cấp thời hạn khác.',
          zh: '审查后获批的期间可能不同。',
          ne: 'अध्यागमनले फरक अवधि दिन सक्छ।',
        },
        getSuggestedValue: ({ applicant }) =>
          periodMonthCounts.map(String).find((value) => value === applicant.periodOfStay),
      },
      {
        key: 'reason',
        type: 'choice',
        isCaseSpecific: true,
        label: REASON_LABELS[group],
        options: [...reasonOptions, OWN_WORDS_OPTION],
        getSuggestedValue: () => reasonOptions[0].value,
      },
      {
        key: 'reasonText',
        type: 'text',
        isCaseSpecific: true,
        label: {
          ja: '理由',
          en: 'Your reason, in Japanese',
          vi: 'Lý do của bạn, bằng tiếng Nhật',
          zh: '您的理由（用日文）',
          ne: 'तपाईंको कारण, जापानीमा',
        },
        isVisible: hasValue('reason', 'other'),
      },
      ...CRIMINAL_RECORD_FIELDS,
    ],
  };
}
