import { hasValue } from '../../cases/conditions.js';
import { COMMON_LABELS } from '../../text/commonLabels.js';
import { ACQUAINTANCE_OPTION } from '../sharedTexts.js';

const SUBMITTER_FIELDS = [
  {
    key: 'submitterName',
    type: 'text',
    label: { ja: '提出者の氏名', en: 'Their name', vi: 'Họ tên người nộp', zh: '提交人姓名', ne: 'बुझाउनेको नाम' },
  },
  {
    key: 'submitterRelationship',
    type: 'choice',
    label: {
      ja: '本人との関係',
      en: 'Who they are to you',
      vi: 'Quan hệ với bạn',
      zh: '与本人的关系',
      ne: 'तपाईंसँगको सम्बन्ध',
    },
    options: [
      {
        value: 'employerStaff',
        label: {
          ja: '勤務先の職員',
          en: 'Staff of my employer',
          vi: 'Nhân viên công ty',
          zh: '工作单位职员',
          ne: 'कम्पनीका कर्मचारी',
        },
      },
      {
        value: 'spouse',
        label: COMMON_LABELS.spouse,
      },
      {
        value: 'relative',
        label: COMMON_LABELS.otherRelative,
      },
      ACQUAINTANCE_OPTION,
      {
        value: 'scrivener',
        label: {
          ja: '行政書士',
          en: 'Scrivener',
          vi: 'Chuyên viên hành chính (gyoseishoshi)',
          zh: '行政书士',
          ne: 'ग्योसेइसोसी',
        },
      },
      { value: 'lawyer', label: { ja: '弁護士', en: 'Lawyer', vi: 'Luật sư', zh: '律师', ne: 'वकिल' } },
    ],
  },
  {
    key: 'submitterPostalCode',
    type: 'postalCode',
    addressKey: 'submitterAddress',
    isRequired: false,
    isPrinted: false,
    label: {
      ja: '提出者の郵便番号',
      en: 'Their postal code',
      vi: 'Mã bưu điện người nộp',
      zh: '提交人邮政编码',
      ne: 'बुझाउनेको हुलाक कोड',
    },
  },
  {
    key: 'submitterAddress',
    type: 'address',
    label: { ja: '提出者の住所', en: 'Their address', vi: 'Địa chỉ người nộp', zh: '提交人住址', ne: 'बुझाउनेको ठेगाना' },
  },
  {
    key: 'submitterPhone',
    type: 'phone',
    label: {
      ja: '提出者の電話番号',
      en: 'Their phone number',
      vi: 'Số điện thoại người nộp',
      zh: '提交人电话',
      ne: 'बुझाउनेको फोन नम्बर',
    },
  },
];

/** @type {import('../../fields/types.js').Section} */
export const SUBMITTER_SECTION = {
  key: 'submitter',
  icon: 'user-check',
  title: { ja: '提出者', en: 'Who hands it in', vi: 'Người nộp', zh: '提交人', ne: 'कसले बुझाउँछ' },
  summary: {
    ja: '本人以外が提出する場合',
    en: 'Only if it is not you',
    vi: 'Chỉ khi không phải bạn',
    zh: '仅限非本人提交时',
    ne: 'तपाईं आफैँ नभए मात्र',
  },
  fields: [
    {
      key: 'hasSubmitter',
      type: 'toggle',
      isCaseSpecific: true,
      isPrinted: false,
      label: {
        ja: '本人以外の人が提出する',
        en: 'Someone else hands it in for me',
        vi: 'Người khác nộp thay tôi',
        zh: '由他人代为提交',
        ne: 'मेरो सट्टा अरूले बुझाउँछ',
      },
    },
    ...SUBMITTER_FIELDS.map((field) => ({
      ...field,
      isCaseSpecific: true,
      isVisible: hasValue('hasSubmitter', 'yes'),
    })),
  ],
};
