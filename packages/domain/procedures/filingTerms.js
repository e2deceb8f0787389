import { addDays, addMonths } from '../dates/calendarDates.js';
import { RENEWAL_AND_CHANGE_FEES } from './fees.js';

export const RENEWAL_WINDOW_MONTHS = 3;
const MIN_PERIOD_MONTHS_FOR_WINDOW = 6;

/** A change of address, name, employer or school, and a lost card, are reported within this many days. */
export const NOTICE_DAY_COUNT = 14;

export const PRINT_STEP = {
  ja: 'A4・片面・実際のサイズで印刷し、署名と日付を手書きします。',
  en: 'Print on A4, one side, at actual size. Sign and date by hand.',
  vi: 'In khổ A4, một mặt, đúng kích thước. Ký và ghi ngày bằng tay.',
  zh: '用A4纸单面按实际大小打印，亲笔签名并填写日期。',
  ne: 'A4 मा, एकातिर, वास्तविक आकारमा छाप्नुहोस्। हातैले हस्ताक्षर र मिति लेख्नुहोस्।',
};

export const COUNTER_STEP = {
  ja: '旅券と在留カードの原本を持って、住所地を管轄する入管の窓口に提出します。',
  en: 'Hand the set in at the immigration bureau for your address. Bring your original passport and residence card.',
  vi: 'Nộp hồ sơ tại Cục Xuất nhập cảnh quản lý nơi bạn ở. Mang theo bản gốc hộ chiếu và thẻ cư trú.',
  zh: '携带护照和在留卡原件，到管辖住址的入管局窗口提交。',
  ne: 'आफ्नो ठेगाना हेर्ने अध्यागमन कार्यालयमा बुझाउनुहोस्। सक्कल राहदानी र रेसिडेन्स कार्ड लैजानुहोस्।',
};

export const FEE_STEP = {
  ja: '許可されたら手数料を納め、新しい在留カードを受け取ります。',
  en: 'If it is granted, pay the fee and collect your new residence card.',
  vi: 'Nếu được cấp phép, hãy nộp lệ phí và nhận thẻ cư trú mới.',
  zh: '获批后缴纳手续费并领取新的在留卡。',
  ne: 'स्वीकृत भएमा शुल्क तिरेर नयाँ रेसिडेन्स कार्ड लिनुहोस्।',
};

const SHARED_TERMS = {
  venue: 'applicantBureau',
  feeSchedule: RENEWAL_AND_CHANGE_FEES,
  filingSteps: [PRINT_STEP, COUNTER_STEP, FEE_STEP],
  notes: [
    {
      ja: '期限までに申請すれば、結果が出る日か満了日の2か月後の、早いほうまで在留できます。',
      en: 'If you file in time, you may stay until the decision or 2 months past your last day, whichever comes first.',
      vi: 'Nếu nộp đúng hạn, bạn được ở lại đến khi có kết quả hoặc 2 tháng sau ngày hết hạn, tùy ngày nào đến trước.',
      zh: '按期申请后，可停留至出结果之日或届满后2个月，以较早者为准。',
      ne: 'समयमै बुझाए निर्णय आउँदासम्म वा म्याद सकिएको 2 महिनासम्म, जुन पहिले हुन्छ, बस्न पाइन्छ।',
    },
    {
      ja: '入管庁のオンラインシステムでも申請できます。事前の利用者登録が必要です。',
      en: 'You can also file through the agency’s online system, after registering with it.',
      vi: 'Bạn cũng có thể nộp qua hệ thống trực tuyến của Cục sau khi đăng ký.',
      zh: '也可在注册后通过入管厅的在线系统申请。',
      ne: 'दर्ता गरेपछि अध्यागमनको अनलाइन प्रणालीबाट पनि आवेदन दिन सकिन्छ।',
    },
  ],
};

function getStayExpiry({ applicant }) {
  return applicant.stayExpiry ?? applicant.cardExpiry;
}

function getRenewalPeriod(context) {
  const deadline = getStayExpiry(context);
  const hasWindow = deadline && Number(context.applicant.periodOfStay) >= MIN_PERIOD_MONTHS_FOR_WINDOW;
  return { opensOn: hasWindow ? addMonths(deadline, -RENEWAL_WINDOW_MONTHS) : undefined, deadline };
}

/** What every renewal shares. Source: https://www.moj.go.jp/isa/applications/procedures/16-3.html, 2026-11-08. */
export const RENEWAL_TERMS = {
  ...SHARED_TERMS,
  group: 'renewal',
  getFilingPeriod: getRenewalPeriod,
  filingWindow: {
    ja: '在留期間の満了日までに申請します。在留期間が6か月以上なら、3か月前から申請できます。',
    en: 'File by your last day of stay. If your period is 6 months or more, you can file from 3 months before.',
    vi: 'Nộp chậm nhất vào ngày hết hạn lưu trú. Nếu thời hạn từ 6 tháng trở lên, có thể nộp từ 3 tháng trước ngày đó.',
    zh: '最迟须于在留期间届满日申请。在留期间为6个月以上的，可从届满前3个月起申请。',
    ne: 'बसाइको अन्तिम दिनसम्म बुझाउनुहोस्। अवधि 6 महिना वा बढी भए 3 महिनाअघिदेखि बुझाउन सकिन्छ।',
  },
  processingTime: {
    ja: '2週間〜1か月',
    en: '2 weeks to 1 month',
    vi: '2 tuần đến 1 tháng',
    zh: '2周至1个月',
    ne: '2 हप्तादेखि 1 महिना',
  },
};

/** What every change shares. Source: https://www.moj.go.jp/isa/applications/procedures/16-2.html, 2026-11-10. */
export const CHANGE_TERMS = {
  ...SHARED_TERMS,
  group: 'change',
  getFilingPeriod: (context) => ({ deadline: getStayExpiry(context) }),
  filingWindow: {
    ja: '変更の理由が生じたときから、在留期間の満了日までに申請します。',
    en: 'File once the reason for the change arises, and by your last day of stay.',
    vi: 'Nộp từ khi phát sinh lý do thay đổi đến ngày hết hạn lưu trú.',
    zh: '变更事由发生后即可申请，最迟不晚于在留期间届满日。',
    ne: 'परिवर्तन गर्नुपर्ने कारण परेपछि, बसाइको अन्तिम दिनभित्र बुझाउनुहोस्।',
  },
  processingTime: { ja: '1〜2か月', en: '1 to 2 months', vi: '1 đến 2 tháng', zh: '1至2个月', ne: '1 देखि 2 महिना' },
};

/**
 * Builds `getFilingPeriod` for a filing that is due a number of days after an event.
 *
 * @param {string} fieldKey The field that holds the event's date.
 * @param {number} dayCount
 * @returns {import('./types.js').Procedure['getFilingPeriod']}
 */
export function createEventDeadline(fieldKey, dayCount) {
  return ({ values }) => ({ deadline: values[fieldKey] && addDays(values[fieldKey], dayCount) });
}
