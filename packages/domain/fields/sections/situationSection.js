import { hasValue } from '../../cases/conditions.js';
import { isTemporaryVisitor } from '../../members/memberTraits.js';

/** @typedef {import('../types.js').Field} Field */

/** The properties of a question about what an attached file shows. Its answer follows the file into other cases. */
export const FILE_QUESTION = { type: 'yesNo', isPrinted: false };

/** The properties of a question that only the check reads. It is asked afresh in every case. */
export const CHECK_QUESTION = { ...FILE_QUESTION, isCaseSpecific: true };

/** @type {Field} */
export const ADDRESS_ON_CARD_FIELD = {
  ...CHECK_QUESTION,
  key: 'isAddressOnCard',
  isVisible: ({ applicant }) => !isTemporaryVisitor(applicant),
  label: {
    ja: '今の住所は在留カードに書かれていますか',
    en: 'Is your present address on your residence card?',
    vi: 'Địa chỉ hiện tại có ghi trên thẻ cư trú không?',
    zh: '现住址是否已写在在留卡上？',
    ne: 'अहिलेको ठेगाना रेसिडेन्स कार्डमा लेखिएको छ?',
  },
  hint: {
    ja: '引っ越した後の住所は裏面に書かれます。',
    en: 'After a move, the new address is on the back.',
    vi: 'Sau khi chuyển nhà, địa chỉ mới được ghi ở mặt sau.',
    zh: '搬家后的新住址写在背面。',
    ne: 'बसाइँ सरेपछि नयाँ ठेगाना पछाडि लेखिन्छ।',
  },
};

/** @type {Field} */
export const ARREARS_FIELD = {
  ...CHECK_QUESTION,
  key: 'hasArrears',
  label: {
    ja: '税金・年金・健康保険に未納がありますか',
    en: 'Is any tax, pension or health insurance unpaid?',
    vi: 'Bạn có đang nợ thuế, bảo hiểm lương hưu (nenkin) hoặc bảo hiểm y tế không?',
    zh: '是否有未缴的税款、年金或健康保险费？',
    ne: 'कर, पेन्सन वा स्वास्थ्य बीमा तिर्न बाँकी छ?',
  },
};

/**
 * Builds the question whether the job, studies or marriage behind a status continues.
 *
 * @param {import('../../text/localizedText.js').LocalizedText} label
 * @returns {Field}
 */
export function createBasisField(label) {
  return { ...CHECK_QUESTION, key: 'isBasisContinuing', label };
}

/**
 * Builds the questions about a change of employer or school since the last permission.
 *
 * @param {import('../../text/localizedText.js').LocalizedText} label
 * @returns {Field[]}
 */
export function createOrganizationChangeFields(label) {
  const isVisible = hasValue('hasChangedOrganization', 'yes');
  return [
    { ...CHECK_QUESTION, key: 'hasChangedOrganization', label },
    {
      ...CHECK_QUESTION,
      key: 'organizationChangeDate',
      type: 'date',
      dateRule: 'notFuture',
      isVisible,
      label: {
        ja: '変わった日',
        en: 'Date of the change',
        vi: 'Ngày thay đổi',
        zh: '变更日期',
        ne: 'परिवर्तन भएको मिति',
      },
    },
    {
      ...CHECK_QUESTION,
      key: 'isOrganizationChangeReported',
      isVisible,
      label: {
        ja: '入管に届け出ましたか',
        en: 'Have you reported it to immigration?',
        vi: 'Bạn đã khai báo với Cục Xuất nhập cảnh chưa?',
        zh: '是否已向入管局申报？',
        ne: 'अध्यागमनलाई जानकारी दिइसक्नुभएको छ?',
      },
    },
  ];
}

/**
 * Builds the section of questions that choose documents and feed the check.
 *
 * @param {Field[]} fields
 * @returns {import('../types.js').Section}
 */
export function createSituationSection(fields) {
  return {
    key: 'situation',
    icon: 'list-checks',
    title: { ja: '今の状況', en: 'Present situation', vi: 'Tình hình hiện tại', zh: '目前情况', ne: 'अहिलेको अवस्था' },
    summary: {
      ja: 'チェック用（印字なし）',
      en: 'For the check. Not printed',
      vi: 'Để kiểm tra, không in',
      zh: '用于检查，不会打印',
      ne: 'जाँचका लागि मात्र, छापिँदैन',
    },
    fields,
  };
}
