import { addDays } from '../../dates/calendarDates.js';
import { hasLimitedStay } from '../../members/memberTraits.js';
import { NOTICE_DAY_COUNT } from '../../procedures/filingTerms.js';
import { hasAnswer, listAnswers } from '../ruleFactories.js';
import { ENGINEER_PAGE_URL, IMMIGRATION_ACT_URL, RENEWAL_PAGE_URL } from '../sources.js';

/** @typedef {import('../types.js').Rule} Rule */

const isStayExpired = ({ applicant, values, today }) => hasLimitedStay(applicant) && values.stayExpiry < today;

/** A passed deadline is a fact, so it warns. A planned date after a deadline still ahead can be corrected, so it is an error. */
function checkFilingPeriod(resolvedCase) {
  const { procedure, values, today, filingDate } = resolvedCase;
  const { opensOn, deadline } = procedure.getFilingPeriod(resolvedCase);
  const createFindings = (severity, code) => [
    { severity, code, fieldKey: 'filingDate', parameters: { opensOn, deadline } },
  ];
  if (isStayExpired(resolvedCase) && deadline === values.stayExpiry) return [];
  if (deadline < today) return createFindings('warning', 'deadline_passed');
  if (deadline < filingDate) return createFindings('error', 'filing_date_after_deadline');
  if (deadline === filingDate) return createFindings('warning', 'filing_on_last_day');
  if (filingDate < opensOn) return createFindings('warning', 'filing_too_early');
  return [];
}

/** @type {Rule} */
export const FILING_PERIOD_RULE = {
  code: 'filing_period',
  source: RENEWAL_PAGE_URL,
  check: checkFilingPeriod,
  hasInput: (resolvedCase) => resolvedCase.procedure.getFilingPeriod(resolvedCase).deadline >= resolvedCase.today,
  title: {
    ja: '提出日は申請できる期間内',
    en: 'The filing date is inside the filing window',
    vi: 'Ngày nộp nằm trong thời gian cho phép',
    zh: '提交日期在申请期间内',
    ne: 'बुझाउने मिति तोकिएको अवधिभित्र छ',
  },
  messages: {
    deadline_passed: {
      title: {
        ja: '期限（{deadline}）を過ぎています',
        en: 'The deadline was {deadline}',
        vi: 'Đã quá hạn ngày {deadline}',
        zh: '已过期限（{deadline}）',
        ne: 'म्याद {deadline} मा सकियो',
      },
      reason: {
        ja: '遅れが長くなるほど、在留に影響するおそれがあります。',
        en: 'The longer the delay, the more it can affect your status.',
        vi: 'Càng trễ càng có thể ảnh hưởng đến tư cách lưu trú.',
        zh: '拖得越久，越可能影响在留。',
        ne: 'जति ढिलो भयो, बसोबास योग्यतामा उति असर पर्न सक्छ।',
      },
      remedy: {
        ja: 'できるだけ早く手続きし、行政書士か弁護士に相談してください。',
        en: 'Act as soon as you can, and talk to a scrivener or lawyer.',
        vi: 'Hãy làm thủ tục sớm nhất có thể và hỏi chuyên viên hành chính hoặc luật sư.',
        zh: '请尽快办理，并咨询行政书士或律师。',
        ne: 'सकेसम्म छिटो गर्नुहोस् र ग्योसेइसोसी वा वकिलसँग सल्लाह गर्नुहोस्।',
      },
      suggestsProfessional: true,
    },
    filing_date_after_deadline: {
      title: {
        ja: '提出予定日が期限の後です',
        en: 'Your filing date is after the deadline',
        vi: 'Ngày dự định nộp trễ hơn hạn chót',
        zh: '计划提交日期晚于期限',
        ne: 'बुझाउने मिति म्यादभन्दा पछि छ',
      },
      reason: {
        ja: '期限は{deadline}です。',
        en: 'The last day is {deadline}.',
        vi: 'Hạn chót là {deadline}.',
        zh: '最后期限是{deadline}。',
        ne: 'अन्तिम दिन {deadline} हो।',
      },
      remedy: {
        ja: '{deadline}までの日を選んでください。',
        en: 'Choose a day on or before {deadline}.',
        vi: 'Hãy chọn ngày không muộn hơn {deadline}.',
        zh: '请选择{deadline}或之前的日期。',
        ne: '{deadline} वा त्यसअघिको दिन छान्नुहोस्।',
      },
    },
    filing_on_last_day: {
      title: {
        ja: '提出日が期限の当日です',
        en: 'You are filing on the last day',
        vi: 'Bạn nộp vào đúng ngày cuối',
        zh: '提交日是最后一天',
        ne: 'तपाईं अन्तिम दिनमा बुझाउँदै हुनुहुन्छ',
      },
      reason: {
        ja: '不備があっても、直す日が残りません。',
        en: 'No day is left to fix anything that the counter sends back.',
        vi: 'Sẽ không còn ngày nào để sửa nếu hồ sơ bị trả lại.',
        zh: '如被退回，将没有时间补正。',
        ne: 'काउन्टरले फिर्ता गरे सच्याउने दिन बाँकी रहँदैन।',
      },
      remedy: {
        ja: 'できれば早めに。当日はオンラインではなく窓口に行ってください。',
        en: 'File earlier if you can. On the last day, go to the counter instead of filing online.',
        vi: 'Hãy nộp sớm hơn nếu có thể. Ngày cuối hãy đến quầy, đừng nộp trực tuyến.',
        zh: '请尽量提前。最后一天请到窗口办理，不要在线申请。',
        ne: 'सके अलि अगाडि बुझाउनुहोस्। अन्तिम दिन अनलाइन होइन, काउन्टरमै जानुहोस्।',
      },
    },
    filing_too_early: {
      title: {
        ja: 'まだ申請できる期間ではありません',
        en: 'It is too early to file',
        vi: 'Chưa đến thời gian nộp',
        zh: '尚未到申请期间',
        ne: 'बुझाउने समय भएको छैन',
      },
      reason: {
        ja: '受付は{opensOn}からです。',
        en: 'The window opens on {opensOn}.',
        vi: 'Bắt đầu nhận hồ sơ từ {opensOn}.',
        zh: '自{opensOn}起受理。',
        ne: '{opensOn} देखि बुझाउन पाइन्छ।',
      },
      remedy: {
        ja: 'その日以降に提出してください。出産や長期出張などの事情があれば、先に入管に相談してください。',
        en: 'File from that day. For a reason such as childbirth or a long posting, ask the bureau first.',
        vi: 'Hãy nộp từ ngày đó. Nếu có lý do như sinh con hoặc công tác dài ngày, hãy hỏi Cục trước.',
        zh: '请在该日或之后提交。如有生育、长期出差等情况，可先咨询入管局。',
        ne: 'त्यस दिनदेखि बुझाउनुहोस्। सुत्केरी वा कामको लामो यात्रा जस्तो कारण भए पहिले अध्यागमनमा सोध्नुहोस्।',
      },
    },
  },
};

function checkStayExpiry(resolvedCase) {
  if (!isStayExpired(resolvedCase)) return [];
  return [
    {
      severity: 'warning',
      code: 'stay_expired',
      fieldKey: 'stayExpiry',
      parameters: { stayExpiry: resolvedCase.values.stayExpiry },
    },
  ];
}

/** @type {Rule} */
export const STAY_EXPIRY_RULE = {
  code: 'stay_expiry',
  source: RENEWAL_PAGE_URL,
  check: checkStayExpiry,
  hasInput: ({ values }) => 'stayExpiry' in values,
  title: {
    ja: '在留期間は残っている',
    en: 'The period of stay has not ended',
    vi: 'Thời hạn lưu trú vẫn còn',
    zh: '在留期间尚未届满',
    ne: 'बसाइ अवधि सकिएको छैन',
  },
  messages: {
    stay_expired: {
      title: {
        ja: '在留期間が{stayExpiry}に満了しています',
        en: 'Your stay ended on {stayExpiry}',
        vi: 'Thời hạn lưu trú đã hết ngày {stayExpiry}',
        zh: '在留期间已于{stayExpiry}届满',
        ne: 'बसाइ अवधि {stayExpiry} मा सकियो',
      },
      reason: {
        ja: '満了日を過ぎると、通常の申請はできないことがあります。',
        en: 'After the last day, an ordinary application may not be accepted.',
        vi: 'Sau ngày hết hạn, đơn thông thường có thể không được nhận.',
        zh: '届满后，一般申请可能不被受理。',
        ne: 'अन्तिम दिनपछि अध्यागमनले सामान्य आवेदन नलिन सक्छ।',
      },
      remedy: {
        ja: '日付を確認してください。正しければ、今日のうちに行政書士か弁護士に相談してください。',
        en: 'Check the date. If it is right, talk to a scrivener or lawyer today.',
        vi: 'Hãy kiểm tra lại ngày. Nếu đúng, hãy hỏi chuyên viên hành chính hoặc luật sư ngay hôm nay.',
        zh: '请核对日期。如无误，请今天就咨询行政书士或律师。',
        ne: 'मिति जाँच्नुहोस्। ठीक भए आजै ग्योसेइसोसी वा वकिलसँग कुरा गर्नुहोस्।',
      },
      suggestsProfessional: true,
    },
  },
};

function checkPassportExpiry(resolvedCase) {
  return listAnswers(resolvedCase, 'passportExpiry')
    .filter(({ value }) => value < resolvedCase.filingDate)
    .map(({ fieldKey, value }) => ({
      severity: 'warning',
      code: 'passport_expired',
      fieldKey,
      parameters: { passportExpiry: value },
    }));
}

/** @type {Rule} */
export const PASSPORT_EXPIRY_RULE = {
  code: 'passport_expiry',
  source: ENGINEER_PAGE_URL,
  check: checkPassportExpiry,
  hasInput: hasAnswer('passportExpiry'),
  title: {
    ja: '旅券は有効',
    en: 'The passport is valid',
    vi: 'Hộ chiếu còn hạn',
    zh: '护照在有效期内',
    ne: 'राहदानीको म्याद छ',
  },
  messages: {
    passport_expired: {
      title: {
        ja: '旅券の期限（{passportExpiry}）が提出日より前です',
        en: 'The passport’s last day, {passportExpiry}, is before you file',
        vi: 'Hộ chiếu hết hạn ngày {passportExpiry}, trước ngày nộp',
        zh: '护照有效期（{passportExpiry}）早于提交日',
        ne: 'राहदानीको म्याद ({passportExpiry}) बुझाउनुअघि नै सकिन्छ',
      },
      reason: {
        ja: '申請のときに旅券を見せる必要があります。',
        en: 'You show your passport when you file.',
        vi: 'Bạn phải xuất trình hộ chiếu khi nộp.',
        zh: '申请时需要出示护照。',
        ne: 'बुझाउँदा राहदानी देखाउनुपर्छ।',
      },
      remedy: {
        ja: '旅券を更新してください。間に合わなくても在留の期限は守り、窓口か専門家に相談してください。',
        en: 'Renew the passport. If there is no time, still meet your deadline, and ask the counter or a professional.',
        vi: 'Hãy làm hộ chiếu mới. Nếu không kịp, vẫn phải nộp đúng hạn và hỏi quầy hoặc chuyên gia.',
        zh: '请更换护照。即使来不及，也要遵守申请期限，并咨询窗口或专业人士。',
        ne: 'राहदानी नवीकरण गर्नुहोस्। नभ्याए पनि आवेदन म्यादभित्रै बुझाउनुहोस् र काउन्टर वा विशेषज्ञलाई सोध्नुहोस्।',
      },
      suggestsProfessional: true,
    },
  },
};

function checkOrganizationChangeNotice({ values, filingDate }) {
  if (values.isOrganizationChangeReported !== 'no' || !values.organizationChangeDate) return [];
  const deadline = addDays(values.organizationChangeDate, NOTICE_DAY_COUNT);
  if (filingDate <= deadline) return [];
  return [
    {
      severity: 'warning',
      code: 'organization_change_unreported',
      fieldKey: 'isOrganizationChangeReported',
      parameters: { deadline },
    },
  ];
}

/** @type {Rule} */
export const ORGANIZATION_CHANGE_NOTICE_RULE = {
  code: 'organization_change_notice',
  source: IMMIGRATION_ACT_URL,
  check: checkOrganizationChangeNotice,
  hasInput: hasAnswer('hasChangedOrganization'),
  title: {
    ja: '遅れている転職・転校の届出はない',
    en: 'No report of a job or school change is overdue',
    vi: 'Không có khai báo chuyển việc, chuyển trường bị trễ',
    zh: '没有逾期的换工作、转学申报',
    ne: 'काम वा विद्यालय बदलेको सूचना ढिलो भएको छैन',
  },
  messages: {
    organization_change_unreported: {
      title: {
        ja: '転職・転校の届出が遅れています',
        en: 'The job or school change is not reported',
        vi: 'Chưa khai báo việc chuyển việc, chuyển trường',
        zh: '换工作或转学后尚未申报',
        ne: 'काम वा विद्यालय बदलेको जानकारी दिइएको छैन',
      },
      reason: {
        ja: '14日以内（{deadline}まで）に入管へ届け出る義務があります。',
        en: 'It must be reported to immigration within 14 days, by {deadline}.',
        vi: 'Phải khai báo với Cục trong vòng 14 ngày, chậm nhất là {deadline}.',
        zh: '须在14天内（最迟{deadline}）向入管申报。',
        ne: '14 दिनभित्र ({deadline} सम्म) अध्यागमनलाई जानकारी दिनुपर्छ।',
      },
      remedy: {
        ja: '申請の前に届出をしてください。不安があれば行政書士か弁護士に相談してください。',
        en: 'Send the notification before you apply. A scrivener or lawyer can advise on the delay.',
        vi: 'Hãy khai báo trước khi nộp đơn. Có thể hỏi chuyên viên hành chính hoặc luật sư về việc trễ hạn.',
        zh: '请在申请前申报。如有顾虑可咨询行政书士或律师。',
        ne: 'आवेदनअघि सूचना पठाउनुहोस्। ढिलाइबारे ग्योसेइसोसी वा वकिलसँग सोध्न सकिन्छ।',
      },
      suggestsProfessional: true,
    },
  },
};
