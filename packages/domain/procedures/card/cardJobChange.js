import { BASIC_RULES } from '../../check/ruleSets.js';
import { createApplicationForm } from '../../documents/templates/applicationForm.js';
import { RESIDENCE_CARD } from '../../documents/templates/identityDocuments.js';
import { FILING_SECTION } from '../../fields/sections/filingSection.js';
import { USUALLY_NO_FEE } from '../fees.js';
import { createEventDeadline, NOTICE_DAY_COUNT, PRINT_STEP } from '../filingTerms.js';
import { JOB_CHANGE_SECTION, NEW_JOB_SECTION, PREVIOUS_JOB_SECTION } from './jobChangeSections.js';
import { CHANGED_VALUES_RULE, NEW_EMPLOYER_PERMISSION_RULE } from './rules.js';
import { CARD_SECTION, CARD_TERMS, HOLDER_CONTACT_SECTION, HOLDER_SECTION } from './sharedParts.js';
import { SUBMITTER_SECTION } from './submitterSection.js';

const SHEET_IDS = {
  left: 'notification-contract-ended',
  started: 'notification-new-contract',
  both: 'notification-job-change',
};

/** Each event has its own 14 days, so a form that reports both is due after the earlier one. */
function getJobChangePeriod(context) {
  const [deadline] = ['previousContractEndDate', 'newContractDate']
    .map((fieldKey) => createEventDeadline(fieldKey, NOTICE_DAY_COUNT)(context).deadline)
    .filter(Boolean)
    .sort();
  return { deadline };
}

const NOTIFICATION_FORM = createApplicationForm({
  name: {
    ja: '契約機関に関する届出書',
    en: 'Job-change notification form',
    vi: 'Đơn thông báo thay đổi nơi làm việc',
    zh: '工作单位变更申报书',
    ne: 'काम परिवर्तनको सूचना फारम',
  },
  sheetIds: ({ values }) => [SHEET_IDS[values.jobChangeType ?? 'both']],
  signatures: [
    {
      ja: '本人が③に署名と日付を、⑥に届出日を手書きします。',
      en: 'Sign and date item ③ by hand, and write the day you file in item ⑥.',
      vi: 'Tự ký và ghi ngày ở mục ③, ghi ngày nộp ở mục ⑥.',
      zh: '本人在③亲笔签名并填写日期，在⑥填写申报日期。',
      ne: '③ मा हातैले हस्ताक्षर गरी मिति लेख्नुहोस्, ⑥ मा बुझाउने दिन लेख्नुहोस्।',
    },
  ],
});

const RESIDENCE_CARD_COPY = {
  ...RESIDENCE_CARD,
  isUnconfirmed: true,
  isRequired: false,
  hint: {
    ja: '表と裏。郵送では通常コピーを同封し、窓口には原本を持参します。オンラインでは不要です。',
    en: 'Front and back. By post, a copy is usually enclosed. Take the original to the counter. Not needed online.',
    vi: 'Hai mặt. Nếu gửi bưu điện thì thường kèm bản sao. Đến quầy thì mang bản gốc. Nộp trực tuyến thì không cần.',
    zh: '正反两面。邮寄时通常附复印件，窗口办理请带原件，在线申报不需要。',
    ne: 'अगाडि र पछाडि। हुलाकबाट पठाउँदा प्रायः प्रतिलिपि राखिन्छ। काउन्टरमा सक्कल लैजानुहोस्। अनलाइनमा चाहिँदैन।',
  },
};

/** @type {import('../types.js').Procedure} */
export const CARD_JOB_CHANGE = {
  ...CARD_TERMS,
  code: 'card-job-change',
  isNotice: true,
  title: {
    ja: '退職・転職の届出',
    en: 'Report a job change',
    vi: 'Thông báo nghỉ việc, chuyển việc',
    zh: '离职、换工作申报',
    ne: 'काम परिवर्तनको सूचना',
  },
  officialName: '契約機関に関する届出',
  summary: {
    ja: '退職・就職した技術者、調理師、特定技能の方など',
    en: 'For engineers, cooks, specified skilled workers and others who left or started a job',
    vi: 'Dành cho kỹ sư, đầu bếp, lao động kỹ năng đặc định… đã nghỉ việc hoặc vào làm nơi mới',
    zh: '适用于离职或入职的技术人员、厨师、特定技能人员等',
    ne: 'काम छोडेका वा सुरु गरेका इन्जिनियर, कुक, निर्दिष्ट सीपयुक्त कामदार आदिका लागि',
  },
  sourceUrl: 'https://www.moj.go.jp/isa/applications/procedures/nyuukokukanri10_00015.html',
  sourceCheckedAt: '2026-05',
  // The list on the second page of each form.
  applicantStatuses: [
    'engineer',
    'skilledLabor',
    'specifiedSkilled1',
    'specifiedSkilled2',
    'highlySkilled1a',
    'highlySkilled1b',
    'highlySkilled2',
    'researcher',
    'nursingCare',
    'entertainer',
  ],
  feeSchedule: USUALLY_NO_FEE,
  getFilingPeriod: getJobChangePeriod,
  filingWindow: {
    ja: '退職、新しい契約のそれぞれから14日以内。',
    en: 'Within 14 days of leaving, and within 14 days of a new contract.',
    vi: 'Trong 14 ngày kể từ khi nghỉ việc, và trong 14 ngày kể từ khi ký hợp đồng mới.',
    zh: '离职、订立新合同后各14天内。',
    ne: 'काम छोडेको 14 दिनभित्र, र नयाँ सम्झौता भएको 14 दिनभित्र।',
  },
  filingSteps: [
    PRINT_STEP,
    {
      ja: '入管の窓口に出すか、郵送します。郵送先は公式ページで確認してください。',
      en: 'Hand it in at the immigration bureau, or post it. For the postal address, see the official page.',
      vi: 'Nộp tại Cục Xuất nhập cảnh hoặc gửi bưu điện. Xem địa chỉ gửi trên trang chính thức.',
      zh: '向入管局窗口提交或邮寄。邮寄地址请查看官方页面。',
      ne: 'अध्यागमन कार्यालयमा बुझाउनुहोस् वा हुलाकबाट पठाउनुहोस्। पठाउने ठेगाना आधिकारिक पेजमा हेर्नुहोस्।',
    },
    {
      ja: '控えを保管します。届出なので、結果を待つ必要はありません。',
      en: 'Keep a copy. This is a notice, so there is no decision to wait for.',
      vi: 'Giữ một bản sao. Đây là thông báo nên không phải chờ kết quả.',
      zh: '请保留副本。这只是申报，无需等待审批结果。',
      ne: 'एउटा प्रतिलिपि राख्नुहोस्। यो सूचना मात्र भएकाले निर्णय कुर्नु पर्दैन।',
    },
  ],
  notes: [
    {
      ja: '入管の電子届出システムからも、書類なしで届け出られます。',
      en: 'You can also report online, with no papers, through the agency’s e-notification system (電子届出システム).',
      vi: 'Bạn cũng có thể thông báo trực tuyến, không cần giấy tờ, qua hệ thống thông báo điện tử (電子届出システム) của Cục.',
      zh: '也可通过入管的电子申报系统（電子届出システム）在线办理，无需材料。',
      ne: 'अध्यागमनको विद्युतीय सूचना प्रणाली (電子届出システム) बाट कागजातबिना अनलाइन पनि जनाउन सकिन्छ।',
    },
    {
      ja: '次の仕事まで14日を超える場合は、先に退職を届け出てください。',
      en: 'If your next job is more than 14 days away, report leaving first.',
      vi: 'Nếu hơn 14 ngày nữa mới có việc mới, hãy thông báo nghỉ việc trước.',
      zh: '距下一份工作超过14天时，请先申报离职。',
      ne: 'अर्को काम सुरु हुन 14 दिनभन्दा बढी लाग्छ भने पहिले काम छोडेको जनाउनुहोस्।',
    },
    {
      ja: '特定技能と高度専門職1号の方は、転職に在留資格の変更も必要です。',
      en: 'Specified skilled workers and Highly Skilled Professionals (i) also need a change of status for a new employer.',
      vi: 'Lao động kỹ năng đặc định và chuyên gia trình độ cao số 1 còn phải đổi tư cách khi sang nơi làm mới.',
      zh: '特定技能和高度专门职1号人员更换单位时，还需办理在留资格变更。',
      ne: 'निर्दिष्ट सीपयुक्त कामदार र उच्च दक्ष पेसाकर्मी 1 ले नयाँ रोजगारदाताका लागि योग्यता परिवर्तन पनि गर्नुपर्छ।',
    },
  ],
  sections: [
    JOB_CHANGE_SECTION,
    HOLDER_SECTION,
    HOLDER_CONTACT_SECTION,
    CARD_SECTION,
    PREVIOUS_JOB_SECTION,
    NEW_JOB_SECTION,
    SUBMITTER_SECTION,
    FILING_SECTION,
  ],
  documents: [NOTIFICATION_FORM, RESIDENCE_CARD_COPY],
  rules: [NEW_EMPLOYER_PERMISSION_RULE, ...BASIC_RULES, CHANGED_VALUES_RULE],
};
