import { listKinshipOptions, PARENT_AND_SIBLING_KINSHIPS } from '../relativeGroups.js';

const PAST_DATE = { type: 'date', dateRule: 'notFuture' };
export const FAMILY_CHOICE = {
  type: 'multiChoice',
  isRequired: false,
  options: listKinshipOptions([...PARENT_AND_SIBLING_KINSHIPS, 'child']),
};
export const START_DATE_COLUMN = {
  ...PAST_DATE,
  key: 'startDate',
  label: { ja: '開始日', en: 'From', vi: 'Từ ngày', zh: '开始日期', ne: 'देखि' },
};
export const END_DATE_COLUMN = {
  ...PAST_DATE,
  key: 'endDate',
  notBeforeKey: 'startDate',
  label: { ja: '終了日', en: 'Until', vi: 'Đến ngày', zh: '结束日期', ne: 'सम्म' },
};
