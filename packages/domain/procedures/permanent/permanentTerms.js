import { hasLimitedStay } from '../../members/memberTraits.js';
import { CHANGE_TERMS, COUNTER_STEP, FEE_STEP, PRINT_STEP } from '../filingTerms.js';
import { GUARANTOR_SIGNATURE } from '../spouse/answerSheets.js';

/** Source: https://www.moj.go.jp/isa/applications/procedures/16-4.html, checked 2026-10-05. */
const PERMANENT_FEES = [
  {
    effectiveFrom: '2026-10-01',
    bands: [{ counterYen: 200_000 }],
    note: {
      ja: '許可された場合にだけ、収入印紙で納めます。',
      en: 'Paid in revenue stamps (収入印紙), and only if permission is granted.',
      vi: 'Chỉ trả phí khi được cấp phép, bằng tem lệ phí (収入印紙).',
      zh: '仅在获得许可时以收入印纸缴纳。',
      ne: 'अनुमति पाएमा मात्र, राजस्व टिकट (収入印紙) बाट तिरिन्छ।',
    },
  },
  { effectiveFrom: '2025-04-01', bands: [{ counterYen: 10_000 }] },
];

/** What every route shares. Source: https://www.moj.go.jp/isa/applications/procedures/zairyu_eijyu03.html, 2026-05-17. */
export const PERMANENT_TERMS = {
  group: 'permanent',
  venue: 'applicantBureau',
  feeSchedule: PERMANENT_FEES,
  getFilingPeriod: ({ applicant }) => (hasLimitedStay(applicant) ? CHANGE_TERMS.getFilingPeriod({ applicant }) : {}),
  filingWindow: {
    ja: '在留資格がある間に申請します。申請しても在留期間は延びません。',
    en: 'Any time while you hold a status. Applying does not extend your stay.',
    vi: 'Nộp khi còn tư cách lưu trú. Việc nộp đơn không kéo dài thời hạn lưu trú.',
    zh: '在持有在留资格期间申请。申请不会延长在留期间。',
    ne: 'योग्यता कायम रहेको जुनसुकै बेला। आवेदनले बसाइ अवधि बढाउँदैन।',
  },
  processingTime: {
    ja: '標準で4〜6か月',
    en: '4 to 6 months as standard',
    vi: 'Tiêu chuẩn 4–6 tháng',
    zh: '标准为4至6个月',
    ne: 'मापदण्डअनुसार 4 देखि 6 महिना',
  },
  filingSteps: [
    PRINT_STEP,
    GUARANTOR_SIGNATURE,
    COUNTER_STEP,
    {
      ja: '結果を待つ間も在留期間を更新し、仕事や家族に変化があれば入管に連絡します。',
      en: 'While you wait, keep renewing your stay, and tell the bureau if your job or family changes.',
      vi: 'Trong lúc chờ, bạn vẫn phải gia hạn lưu trú. Nếu công việc hay gia đình thay đổi, hãy báo cho Cục.',
      zh: '等待期间仍须更新在留期间，工作或家庭有变化时告知入管局。',
      ne: 'पर्खँदा पनि बसाइ नवीकरण गर्नुहोस्, र जागिर वा परिवार बदलिए अध्यागमनलाई भन्नुहोस्।',
    },
    FEE_STEP,
  ],
  notes: [
    {
      ja: '2027年4月1日以降に受け付けられる申請には、改定後のガイドラインが全面的に適用されます。',
      en: 'The revised guideline applies in full to applications received from 1 April 2027.',
      vi: 'Hướng dẫn sửa đổi áp dụng đầy đủ cho hồ sơ tiếp nhận từ 1/4/2027.',
      zh: '2027年4月1日起受理的申请全面适用修订后的指南。',
      ne: '2027 अप्रिल 1 देखि दर्ता हुने आवेदनमा संशोधित निर्देशिका पूर्ण रूपमा लागू हुन्छ।',
    },
  ],
};

/** The statuses whose years count as work years. Technical interns and Specified Skilled Worker (i) are excluded. */
export const QUALIFYING_WORK_STATUSES = [
  'engineer',
  'skilledLabor',
  'specifiedSkilled2',
  'highlySkilled1a',
  'highlySkilled1b',
  'highlySkilled1c',
  'highlySkilled2',
  'businessManager',
  'intraCompanyTransferee',
  'nursingCare',
  'professor',
  'instructor',
  'researcher',
  'medicalServices',
  'legalAccounting',
  'artist',
  'religiousActivities',
  'journalist',
  'entertainer',
  'designatedActivities',
];
