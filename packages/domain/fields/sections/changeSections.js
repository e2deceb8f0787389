import { STATUS_OPTIONS } from '../options/statuses.js';
import { BIRTHPLACE_FIELD, createIdentitySection } from './applicantSections.js';
import { createRequestSection } from './requestSection.js';

export const CHANGE_IDENTITY_SECTION = createIdentitySection([BIRTHPLACE_FIELD]);

/**
 * Builds the question for the status that an application asks for.
 *
 * @param {string[]} statuses Values of STATUS_OPTIONS.
 * @param {import('../types.js').Field['getSuggestedValue']} [getSuggestedStatus] Unused when there is only one status.
 * @returns {import('../types.js').Field}
 */
export function createDesiredStatusField(statuses, getSuggestedStatus) {
  return {
    key: 'desiredStatus',
    type: 'choice',
    isCaseSpecific: true,
    options: STATUS_OPTIONS.filter(({ value }) => statuses.includes(value)),
    label: {
      ja: '希望する在留資格',
      en: 'Status you are asking for',
      vi: 'Tư cách lưu trú mong muốn',
      zh: '希望取得的在留资格',
      ne: 'चाहेको बसोबास योग्यता',
    },
    getSuggestedValue: statuses.length === 1 ? () => statuses[0] : getSuggestedStatus,
  };
}

/**
 * Builds the section for items 13 to 15 of the change-of-status form. A lone status or period is suggested.
 *
 * @param {object} request
 * @param {string[]} request.statuses The statuses that the procedure can ask for.
 * @param {import('../types.js').Field['getSuggestedValue']} [request.getSuggestedStatus]
 * @param {number[]} request.periodMonthCounts
 * @param {import('../types.js').Option[]} request.reasonOptions The first is suggested.
 * @returns {import('../types.js').Section}
 */
export function createChangeRequestSection({ statuses, getSuggestedStatus, periodMonthCounts, reasonOptions }) {
  const section = createRequestSection({ group: 'change', periodMonthCounts, reasonOptions });
  const fields = section.fields.map((field) =>
    field.options?.length === 1 ? { ...field, getSuggestedValue: () => field.options[0].value } : field,
  );
  return { ...section, fields: [createDesiredStatusField(statuses, getSuggestedStatus), ...fields] };
}
