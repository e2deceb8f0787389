import { isDispatchedWorker } from '../../fields/sections/employerSections.js';
import { EMPLOYER_ATTACHMENT } from './employerDocuments.js';

/** The properties of a document that the dispatching agency supplies. */
export const AGENCY_ATTACHMENT = {
  ...EMPLOYER_ATTACHMENT,
  isVisible: isDispatchedWorker,
  conditionText: {
    ja: '派遣で働く場合',
    en: 'If you are dispatched',
    vi: 'Nếu bạn làm phái cử',
    zh: '派遣工作时',
    ne: 'डिस्प्याचमा काम गर्ने भए',
  },
};

const HOST_ATTACHMENT = { ...AGENCY_ATTACHMENT, preparedBy: 'dispatchHost' };

export const AGENCY_HINT = {
  ja: '派遣会社からもらいます。',
  en: 'Ask your dispatch agency.',
  vi: 'Xin từ công ty phái cử.',
  zh: '向派遣公司索取。',
  ne: 'डिस्प्याच एजेन्सीसँग माग्नुहोस्।',
};
const HOST_HINT = {
  ja: '派遣先が作成します。派遣会社を通して頼めます。',
  en: 'The host company prepares it. You can ask through your agency.',
  vi: 'Do nơi tiếp nhận lập. Có thể nhờ công ty phái cử xin giúp.',
  zh: '由接收单位制作，可通过派遣公司索取。',
  ne: 'खटाइएको कम्पनीले बनाउँछ। एजेन्सीमार्फत माग्न सकिन्छ।',
};

/**
 * Every dispatched engineer files these.
 *
 * @type {import('../types.js').DocumentTemplate[]}
 */
export const DISPATCH_CONTRACT_DOCUMENTS = [
  {
    ...AGENCY_ATTACHMENT,
    code: 'agency-pledge',
    sampleImage: 'signed-declaration',
    hint: AGENCY_HINT,
    name: {
      ja: '派遣労働に関する誓約書（派遣元用）',
      en: 'Dispatch pledge from the agency',
      vi: 'Bản cam kết của công ty phái cử',
      zh: '派遣劳动誓约书（派遣公司）',
      ne: 'एजेन्सीको डिस्प्याच प्रतिज्ञापत्र',
    },
  },
  {
    ...HOST_ATTACHMENT,
    code: 'host-pledge',
    sampleImage: 'signed-declaration',
    hint: HOST_HINT,
    name: {
      ja: '派遣労働に関する誓約書（派遣先用）',
      en: 'Dispatch pledge from the host',
      vi: 'Bản cam kết của nơi tiếp nhận',
      zh: '派遣劳动誓约书（接收单位）',
      ne: 'खटाइएको कम्पनीको प्रतिज्ञापत्र',
    },
  },
  {
    ...AGENCY_ATTACHMENT,
    code: 'dispatch-contract',
    sampleImage: 'contract',
    hint: AGENCY_HINT,
    name: {
      ja: '労働者派遣個別契約書',
      en: 'Individual dispatch contract',
      vi: 'Hợp đồng phái cử riêng lẻ',
      zh: '劳务派遣个别合同',
      ne: 'व्यक्तिगत डिस्प्याच सम्झौता',
    },
  },
];

/**
 * A renewal adds the records of past dispatch work.
 *
 * @type {import('../types.js').DocumentTemplate[]}
 */
export const DISPATCH_RECORD_DOCUMENTS = [
  {
    ...AGENCY_ATTACHMENT,
    code: 'agency-ledger',
    sampleImage: 'ledger',
    hint: AGENCY_HINT,
    name: {
      ja: '派遣元管理台帳',
      en: 'Agency’s dispatch ledger',
      vi: 'Sổ quản lý của công ty phái cử',
      zh: '派遣公司管理台账',
      ne: 'एजेन्सीको डिस्प्याच अभिलेख',
    },
  },
  {
    ...HOST_ATTACHMENT,
    code: 'host-ledger',
    sampleImage: 'ledger',
    hint: HOST_HINT,
    name: {
      ja: '派遣先管理台帳',
      en: 'Host’s dispatch ledger',
      vi: 'Sổ quản lý của nơi tiếp nhận',
      zh: '接收单位管理台账',
      ne: 'खटाइएको कम्पनीको अभिलेख',
    },
  },
  {
    ...HOST_ATTACHMENT,
    code: 'work-status-report',
    sampleImage: 'ledger',
    hint: HOST_HINT,
    name: {
      ja: '就業状況報告書',
      en: 'Report on your work at the host',
      vi: 'Báo cáo tình hình làm việc',
      zh: '就业状况报告书',
      ne: 'कामको अवस्थाको प्रतिवेदन',
    },
  },
];
