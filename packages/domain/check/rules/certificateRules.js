import { addMonths, countDaysBetween } from '../../dates/calendarDates.js';
import { getTaxYearName, listTaxYears } from '../../documents/taxYears.js';
import { CERTIFICATE_MAX_AGE_MONTHS } from '../../documents/templates/municipalDocuments.js';
import { createAnswerRule, hasAnswer, listAnswers } from '../ruleFactories.js';
import { COMMON_DEFECTS_URL, DEPENDENT_PAGE_URL, PERMANENT_RESIDENCE_LIST_URL } from '../sources.js';

/** @typedef {import('../types.js').Rule} Rule */

const EXPIRY_WARNING_DAY_COUNT = 14;

const isDatedCertificate = ({ template, values }) => template.captureShape !== 'face' && Boolean(values.issuedOn);

function checkCertificateAge({ documentSlots, filingDate }) {
  return documentSlots.filter(isDatedCertificate).flatMap(({ docCode, template, values }) => {
    const monthCount = template.maxAgeMonths ?? CERTIFICATE_MAX_AGE_MONTHS;
    const lastValidDate = addMonths(values.issuedOn, monthCount);
    const remainingDayCount = countDaysBetween(filingDate, lastValidDate);
    const parameters = { lastValidDate, monthCount };
    if (remainingDayCount < 0) return [{ severity: 'error', code: 'certificate_expired', docCode, parameters }];
    if (remainingDayCount >= EXPIRY_WARNING_DAY_COUNT) return [];
    return [{ severity: 'warning', code: 'certificate_expiring', docCode, parameters }];
  });
}

const AGE_LIMIT_REASON = {
  ja: '提出日の時点で、発行から{monthCount}か月以内である必要があります。この書類が使えるのは{lastValidDate}までです。',
  en: 'It must be at most {monthCount} months old when you file. Its last day is {lastValidDate}.',
  vi: 'Giấy phải được cấp trong vòng {monthCount} tháng tính đến ngày nộp. Giấy này dùng được đến hết {lastValidDate}.',
  zh: '须在签发后{monthCount}个月内提交，这份材料有效至{lastValidDate}。',
  ne: 'बुझाउँदा यो बढीमा {monthCount} महिना पुरानो हुनुपर्छ। अन्तिम दिन {lastValidDate} हो।',
};

/** @type {Rule} */
export const CERTIFICATE_AGE_RULE = {
  code: 'certificate_age',
  source: DEPENDENT_PAGE_URL,
  check: checkCertificateAge,
  hasInput: ({ documentSlots }) => documentSlots.some(isDatedCertificate),
  title: {
    ja: '証明書は有効期間内',
    en: 'Certificates are recent enough',
    vi: 'Các giấy chứng nhận còn hạn',
    zh: '证明均在有效期内',
    ne: 'प्रमाणपत्रहरू म्यादभित्र छन्',
  },
  messages: {
    certificate_expired: {
      title: {
        ja: '古すぎます：{name}',
        en: 'Too old: {name}',
        vi: 'Đã quá hạn: {name}',
        zh: '已过期：{name}',
        ne: 'धेरै पुरानो: {name}',
      },
      reason: AGE_LIMIT_REASON,
      remedy: {
        ja: '新しく取り直して、差し替えてください。',
        en: 'Get a new one and replace it.',
        vi: 'Hãy xin bản mới và thay vào.',
        zh: '请重新开具并替换。',
        ne: 'नयाँ लिएर साट्नुहोस्।',
      },
    },
    certificate_expiring: {
      title: {
        ja: 'まもなく期限です：{name}',
        en: 'Nearly too old: {name}',
        vi: 'Sắp quá hạn: {name}',
        zh: '即将过期：{name}',
        ne: 'म्याद सकिन लाग्यो: {name}',
      },
      reason: AGE_LIMIT_REASON,
      remedy: {
        ja: '{lastValidDate}までに提出するか、取り直してください。',
        en: 'File by {lastValidDate}, or get a new one.',
        vi: 'Hãy nộp chậm nhất ngày {lastValidDate} hoặc xin bản mới.',
        zh: '请最迟于{lastValidDate}提交，或重新开具。',
        ne: '{lastValidDate} भित्र बुझाउनुहोस् वा नयाँ लिनुहोस्।',
      },
    },
  },
};

export const TAX_CONTENT_RULE = createAnswerRule({
  code: 'tax_certificate_incomplete',
  source: 'https://office-immi-lawyer.com/submission-document/japanease-national-koshin',
  key: 'showsIncomeAndPayment',
  triggerValue: 'no',
  severity: 'error',
  title: {
    ja: '税の書類に所得と納税状況がある',
    en: 'Tax papers show income and payment',
    vi: 'Giấy thuế có cả thu nhập và việc nộp thuế',
    zh: '税务材料载有收入和纳税情况',
    ne: 'कर कागजातमा आम्दानी र भुक्तानी दुवै छ',
  },
  message: {
    title: {
      ja: '税の証明書が足りません',
      en: 'A tax certificate is missing',
      vi: 'Còn thiếu một giấy chứng nhận thuế',
      zh: '税务证明不全',
      ne: 'एउटा कर प्रमाणपत्र पुगेन',
    },
    reason: {
      ja: '1年間の総所得と納税状況の両方が必要です。',
      en: 'The bureau needs both the year’s income and whether the tax was paid.',
      vi: 'Cục cần cả tổng thu nhập năm và tình trạng nộp thuế.',
      zh: '入管局需要全年总收入和纳税情况两项。',
      ne: 'अध्यागमनलाई वार्षिक आम्दानी र कर तिरेको विवरण दुवै चाहिन्छ।',
    },
    remedy: {
      ja: '課税証明書と納税証明書の両方を追加してください。',
      en: 'Add both the 課税証明書 and the 納税証明書.',
      vi: 'Hãy thêm cả 課税証明書 và 納税証明書.',
      zh: '请同时添加“課税証明書”和“納税証明書”。',
      ne: '課税証明書 र 納税証明書 दुवै थप्नुहोस्।',
    },
  },
});

function checkTaxYear(resolvedCase) {
  const [newestYear] = listTaxYears(resolvedCase.filingDate, 1);
  return listAnswers(resolvedCase, 'taxYear')
    .filter(({ value }) => Number(value) < newestYear)
    .map(({ docCode }) => ({
      severity: 'warning',
      code: 'tax_year_outdated',
      docCode,
      parameters: { taxYear: getTaxYearName(newestYear) },
    }));
}

/** @type {Rule} */
export const TAX_YEAR_RULE = {
  code: 'tax_year',
  source: COMMON_DEFECTS_URL,
  check: checkTaxYear,
  hasInput: hasAnswer('taxYear'),
  title: {
    ja: '税の書類は最新の年度',
    en: 'Tax papers are for the newest year',
    vi: 'Giấy thuế thuộc năm mới nhất',
    zh: '税务材料为最新年度',
    ne: 'कर कागजात पछिल्लो वर्षको हो',
  },
  messages: {
    tax_year_outdated: {
      title: {
        ja: 'より新しい年度の証明書があります',
        en: 'A newer tax year is available',
        vi: 'Đã có giấy của năm thuế mới hơn',
        zh: '现已可开具新一年度的证明',
        ne: 'अझ नयाँ कर वर्षको प्रमाणपत्र पाइन्छ',
      },
      reason: {
        ja: '通常は最新の年度を求められます。',
        en: 'The bureau normally wants the newest year.',
        vi: 'Cục thường yêu cầu năm mới nhất.',
        zh: '入管局通常要求最新年度。',
        ne: 'अध्यागमनले प्रायः पछिल्लो वर्षकै माग्छ।',
      },
      remedy: {
        ja: '役所で{taxYear}の証明書を請求してください。',
        en: 'Ask the city office for {taxYear}.',
        vi: 'Hãy xin tòa thị chính giấy của {taxYear}.',
        zh: '请向役所申请{taxYear}的证明。',
        ne: 'नगर कार्यालयमा {taxYear} को प्रमाणपत्र माग्नुहोस्।',
      },
    },
  },
};

const NEW_RESIDENT_RECORD_REMEDY = {
  ja: '「世帯全員、マイナンバーなし」で取り直してください。',
  en: 'Get a new one. At the counter, ask for 世帯全員、マイナンバーなし.',
  vi: 'Hãy xin bản mới. Tại quầy, nói: 世帯全員、マイナンバーなし.',
  zh: '请重新开具，在窗口说明“世帯全員、マイナンバーなし”。',
  ne: 'नयाँ लिनुहोस्। काउन्टरमा 世帯全員、マイナンバーなし भन्नुहोस्।',
};

export const MY_NUMBER_RULE = createAnswerRule({
  code: 'my_number_shown',
  source: PERMANENT_RESIDENCE_LIST_URL,
  key: 'showsMyNumber',
  triggerValue: 'yes',
  severity: 'error',
  title: {
    ja: 'マイナンバーは載っていない',
    en: 'No My Number is shown',
    vi: 'Không có My Number',
    zh: '未显示个人编号',
    ne: 'माई नम्बर देखिएको छैन',
  },
  message: {
    title: {
      ja: 'マイナンバーが載っています：{name}',
      en: 'Shows a My Number: {name}',
      vi: 'Có ghi My Number: {name}',
      zh: '载有个人编号：{name}',
      ne: 'माई नम्बर देखिएको: {name}',
    },
    reason: {
      ja: '入管はマイナンバーを省いたものを求めています。',
      en: 'The bureau asks for a copy with My Number left off.',
      vi: 'Cục yêu cầu bản không ghi My Number.',
      zh: '入管要求省略个人编号的版本。',
      ne: 'अध्यागमनले माई नम्बर नभएको प्रति माग्छ।',
    },
    remedy: NEW_RESIDENT_RECORD_REMEDY,
  },
});

export const HOUSEHOLD_RULE = createAnswerRule({
  code: 'household_incomplete',
  source: PERMANENT_RESIDENCE_LIST_URL,
  key: 'listsWholeHousehold',
  triggerValue: 'no',
  severity: 'error',
  title: {
    ja: '住民票に世帯全員が載っている',
    en: 'The resident record lists the whole household',
    vi: 'Phiếu cư dân ghi đủ cả hộ',
    zh: '住民票载有全体成员',
    ne: 'जुमिन्ह्योमा पूरै घरपरिवार छ',
  },
  message: {
    title: {
      ja: '住民票に載っていない人がいます',
      en: 'Someone is missing from the resident record',
      vi: 'Phiếu cư dân thiếu người',
      zh: '住民票上缺少成员',
      ne: 'जुमिन्ह्योमा कोही छुटेको छ',
    },
    reason: {
      ja: '世帯全員の記載が必要です。',
      en: 'It must list everyone in the household.',
      vi: 'Phiếu phải ghi đủ mọi người trong hộ.',
      zh: '须载有全体家庭成员。',
      ne: 'घरका सबै सदस्य लेखिएको हुनुपर्छ।',
    },
    remedy: NEW_RESIDENT_RECORD_REMEDY,
  },
});

export const BLACKED_OUT_NUMBERS_RULE = createAnswerRule({
  code: 'numbers_not_blacked_out',
  source: PERMANENT_RESIDENCE_LIST_URL,
  key: 'areNumbersBlackedOut',
  triggerValue: 'no',
  severity: 'warning',
  title: {
    ja: '年金・保険の番号は黒塗り済み',
    en: 'Pension and insurance numbers are blacked out',
    vi: 'Đã bôi đen mã số lương hưu và số bảo hiểm',
    zh: '年金和保险号码已涂黑',
    ne: 'पेन्सन र बीमा नम्बर कालो पारिएको छ',
  },
  message: {
    title: {
      ja: '番号が見えています：{name}',
      en: 'Numbers are visible: {name}',
      vi: 'Còn lộ số: {name}',
      zh: '号码仍可见：{name}',
      ne: 'नम्बर देखिएको छ: {name}',
    },
    reason: {
      ja: '入管は、これらの番号を黒塗りして出すよう求めています。',
      en: 'The bureau asks for these numbers to be blacked out.',
      vi: 'Cục yêu cầu bôi đen các số này.',
      zh: '入管要求将这些号码涂黑。',
      ne: 'अध्यागमनले यी नम्बर कालो पार्न भन्छ।',
    },
    remedy: {
      ja: '撮影し直して、黒塗りツールで隠してください。',
      en: 'Photograph it again and use the black-out tool.',
      vi: 'Hãy chụp lại và dùng công cụ “Che đen”.',
      zh: '请重新拍摄并使用涂黑工具。',
      ne: 'फेरि खिचेर कालो पार्ने टुल प्रयोग गर्नुहोस्।',
    },
  },
});
