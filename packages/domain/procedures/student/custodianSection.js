import { hasValue } from '../../cases/conditions.js';
import { COMMON_LABELS } from '../../text/commonLabels.js';
import { SUPPORTER_KINSHIP_OPTIONS } from './fundingOptions.js';

/** @type {import('../../fields/types.js').Section} */
export const CUSTODIAN_SECTION = {
  key: 'custodian',
  icon: 'user-check',
  isVisible: hasValue('schoolType', 'compulsory'),
  title: {
    ja: '日本での監護人',
    en: 'Guardian in Japan',
    vi: 'Người giám hộ tại Nhật',
    zh: '在日监护人',
    ne: 'जापानमा संरक्षक',
  },
  summary: {
    ja: '日常の世話をする方',
    en: 'Who looks after the pupil',
    vi: 'Người chăm sóc học sinh',
    zh: '日常照顾学生的人',
    ne: 'विद्यार्थीको हेरचाह गर्ने व्यक्ति',
  },
  fields: [
    {
      key: 'custodianName',
      type: 'text',
      label: {
        ja: '監護人の氏名',
        en: 'Guardian’s name',
        vi: 'Họ tên người giám hộ',
        zh: '监护人姓名',
        ne: 'संरक्षकको नाम',
      },
    },
    {
      key: 'custodianKinship',
      type: 'choice',
      options: SUPPORTER_KINSHIP_OPTIONS,
      label: COMMON_LABELS.relationshipToApplicant,
    },
    {
      key: 'custodianAddress',
      type: 'address',
      label: {
        ja: '監護人の住所',
        en: 'Guardian’s address',
        vi: 'Địa chỉ người giám hộ',
        zh: '监护人住址',
        ne: 'संरक्षकको ठेगाना',
      },
    },
    {
      key: 'custodianPhone',
      type: 'phone',
      label: {
        ja: '監護人の電話番号',
        en: 'Guardian’s phone number',
        vi: 'Số điện thoại người giám hộ',
        zh: '监护人电话',
        ne: 'संरक्षकको फोन नम्बर',
      },
    },
  ],
};
