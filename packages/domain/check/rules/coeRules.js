import { addDays, addMonths } from '../../dates/calendarDates.js';
import { CONSULT_PROFESSIONAL_REMEDY, createAnswerRule, hasAnswer, listAnswers } from '../ruleFactories.js';
import { createCaseRule } from '../createCaseRule.js';
import { APPLICATION_FORM_SOURCE } from '../sources.js';

const TB_CERTIFICATE_VALID_DAY_COUNT = 180;
const MIN_PROCESSING_MONTHS = 1;

function checkTbCertificateAge(resolvedCase) {
  return listAnswers(resolvedCase, 'xrayDate').flatMap(({ docCode, value }) => {
    const lastValidDate = addDays(value, TB_CERTIFICATE_VALID_DAY_COUNT);
    if (resolvedCase.filingDate <= lastValidDate) return [];
    return [{ severity: 'error', code: 'tb_certificate_expired', docCode, parameters: { lastValidDate } }];
  });
}

const TB_CERTIFICATE_AGE_RULE = {
  code: 'tb_certificate_age',
  source: 'https://www.moj.go.jp/isa/10_00219.html',
  check: checkTbCertificateAge,
  hasInput: hasAnswer('xrayDate'),
  title: {
    ja: '結核非発病証明書は有効期間内',
    en: 'The TB certificate is still valid',
    vi: 'Giấy chứng nhận không mắc lao còn hiệu lực',
    zh: '结核未发病证明书在有效期内',
    ne: 'क्षयरोगको प्रमाणपत्र अझै मान्य छ',
  },
  messages: {
    tb_certificate_expired: {
      title: {
        ja: '結核非発病証明書の期限が切れています',
        en: 'The TB certificate is too old',
        vi: 'Giấy chứng nhận không mắc lao đã hết hạn',
        zh: '结核未发病证明书已过期',
        ne: 'क्षयरोगको प्रमाणपत्रको म्याद सकिएको छ',
      },
      reason: {
        ja: '有効期間はX線検査から180日間で、{lastValidDate}までです。',
        en: 'It is valid for 180 days from the X-ray, until {lastValidDate}.',
        vi: 'Giấy có giá trị 180 ngày từ ngày chụp X-quang, đến {lastValidDate}.',
        zh: '有效期为X光检查起180天，至{lastValidDate}。',
        ne: 'एक्स-रे गरेको 180 दिन, अर्थात् {lastValidDate} सम्म मान्य हुन्छ।',
      },
      remedy: {
        ja: '指定医療機関で再度受診してください。',
        en: 'Get a new one from a designated clinic.',
        vi: 'Hãy khám lại tại cơ sở y tế được chỉ định.',
        zh: '请到指定医疗机构重新检查。',
        ne: 'तोकिएको क्लिनिकबाट नयाँ लिनुहोस्।',
      },
    },
  },
};

const ENTRY_DATE_RULE = createCaseRule({
  code: 'entry_too_soon',
  source: 'https://www.moj.go.jp/isa/applications/procedures/16-1.html',
  fieldKey: 'plannedEntryDate',
  severity: 'warning',
  isTriggered: ({ values, filingDate }) => values.plannedEntryDate < addMonths(filingDate, MIN_PROCESSING_MONTHS),
  title: {
    ja: '入国予定日まで審査の時間がある',
    en: 'The planned entry leaves time for a decision',
    vi: 'Ngày dự định nhập cảnh đủ thời gian xét duyệt',
    zh: '预定入境日期留有审查时间',
    ne: 'आउने मितिसम्म निर्णयका लागि समय छ',
  },
  message: {
    title: {
      ja: '入国予定日が早すぎます',
      en: 'The planned entry is too soon',
      vi: 'Ngày dự định nhập cảnh quá sớm',
      zh: '预定入境日期过早',
      ne: 'आउने मिति धेरै नजिक छ',
    },
    reason: {
      ja: '審査に1〜3か月かかり、その後に査証が必要です。',
      en: 'The certificate takes 1 to 3 months, and the visa comes after it.',
      vi: 'Xét duyệt mất 1–3 tháng, sau đó còn phải xin visa.',
      zh: '审查需1至3个月，之后还要办签证。',
      ne: 'प्रमाणपत्रलाई 1 देखि 3 महिना लाग्छ, त्यसपछि भिसा लिनुपर्छ।',
    },
    remedy: {
      ja: '日付を遅らせ、航空券の購入は結果を待ってください。',
      en: 'Choose a later date, and wait before buying a ticket.',
      vi: 'Hãy chọn ngày muộn hơn và khoan mua vé.',
      zh: '请推迟日期，先不要买机票。',
      ne: 'पछिको मिति रोज्नुहोस्, टिकट अहिल्यै नकिन्नुहोस्।',
    },
  },
});

const REFUSAL_COUNT_RULE = createCaseRule({
  code: 'refusals_exceed_applications',
  source: APPLICATION_FORM_SOURCE,
  fieldKey: 'coeRefusalCount',
  severity: 'error',
  isTriggered: ({ values }) => Number(values.coeRefusalCount) > Number(values.pastCoeApplicationCount),
  title: {
    ja: '過去の申請の回数に矛盾はない',
    en: 'The counts of past applications agree',
    vi: 'Số lần xin trước đây khớp nhau',
    zh: '过去的申请次数没有矛盾',
    ne: 'पहिलेका आवेदनको सङ्ख्या मिल्छ',
  },
  message: {
    title: {
      ja: '不交付の回数が申請の回数を超えています',
      en: 'More refusals than applications',
      vi: 'Số lần bị từ chối nhiều hơn số lần xin',
      zh: '未获批次数多于申请次数',
      ne: 'आवेदनभन्दा अस्वीकृति धेरै भयो',
    },
    reason: {
      ja: '申請の回数には不交付となったものも含みます。',
      en: 'The number of applications includes the refused ones.',
      vi: 'Số lần xin bao gồm cả những lần bị từ chối.',
      zh: '申请次数包括未获批的申请。',
      ne: 'आवेदनको सङ्ख्यामा अस्वीकृत भएका पनि पर्छन्।',
    },
    remedy: {
      ja: '両方の回数を確認してください。',
      en: 'Check both numbers.',
      vi: 'Hãy kiểm tra cả hai số.',
      zh: '请核对两个数字。',
      ne: 'दुवै सङ्ख्या जाँच्नुहोस्।',
    },
  },
});

export const DEPORTATION_RULE = createAnswerRule({
  code: 'deportation_declared',
  source: APPLICATION_FORM_SOURCE,
  key: 'hasDeportation',
  triggerValue: 'yes',
  severity: 'warning',
  title: {
    ja: '退去強制・出国命令の経歴はない',
    en: 'No deportation or departure order',
    vi: 'Chưa từng bị trục xuất hay nhận lệnh xuất cảnh',
    zh: '没有被遣返或命令出境的记录',
    ne: 'निष्कासन वा देश छोड्ने आदेश भएको छैन',
  },
  message: {
    title: {
      ja: '退去強制・出国命令の経歴があります',
      en: 'There was a deportation or departure order',
      vi: 'Đã từng bị trục xuất hoặc nhận lệnh xuất cảnh',
      zh: '有被遣返或命令出境的记录',
      ne: 'निष्कासन वा देश छोड्ने आदेश भएको छ',
    },
    reason: {
      ja: '一定期間、入国できないことがあります。',
      en: 'It may bar entry for a time.',
      vi: 'Có thể bị cấm nhập cảnh trong một thời gian.',
      zh: '可能在一定期间内无法入境。',
      ne: 'यसले केही समय प्रवेश रोक्न सक्छ।',
    },
    remedy: CONSULT_PROFESSIONAL_REMEDY,
    suggestsProfessional: true,
  },
});

/** The further rules for a certificate of eligibility. */
export const COE_RULES = [DEPORTATION_RULE, TB_CERTIFICATE_AGE_RULE, ENTRY_DATE_RULE, REFUSAL_COUNT_RULE];
