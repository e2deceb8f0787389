import { localizeAmount } from '../../fields/formatValue.js';
import { getRows } from '../../fields/rows.js';
import { CONSULT_PROFESSIONAL_REMEDY, createAnswerRule, hasAnswer, listAnswers } from '../ruleFactories.js';
import { APPLICATION_FORM_SOURCE, COMMON_REFUSALS_URL } from '../sources.js';

/** @typedef {import('../types.js').Rule} Rule */

// These thresholds only detect likely typing errors. They are not legal limits.
const UNIT_CONFUSION_THRESHOLD_YEN = 1_200_000;
const MAX_INCOME_DEVIATION = 0.4;

/** Lists every stated income: a contract's `salary`, and any person's `annualIncome`. */
function listIncomes(resolvedCase) {
  const salaries = listAnswers(resolvedCase, 'salary').map((answer) => ({
    answer,
    period: resolvedCase.values[`${answer.keyPrefix}salaryPeriod`],
  }));
  const annualIncomes = listAnswers(resolvedCase, 'annualIncome').map((answer) => ({ answer, period: 'annual' }));
  return [...salaries, ...annualIncomes]
    .filter(({ answer, period }) => period && Number(answer.value) > 0)
    .map(({ answer: { fieldKey, memberId, value }, period }) => ({
      fieldKey,
      memberId,
      period,
      amount: Number(value),
    }));
}

function checkPayPeriod(resolvedCase) {
  // A supported applicant often works part-time, for a yearly income as low as a month's pay.
  const isSecondaryIncome = ({ fieldKey }) => fieldKey === 'annualIncome' && resolvedCase.values.isSupported === 'yes';
  return listIncomes(resolvedCase)
    .filter((income) => !isSecondaryIncome(income))
    .filter(({ period, amount }) => (period === 'annual') === amount < UNIT_CONFUSION_THRESHOLD_YEN)
    .map(({ fieldKey, period, amount }) => ({
      severity: 'warning',
      code: period === 'annual' ? 'annual_pay_looks_monthly' : 'monthly_pay_looks_annual',
      fieldKey,
      parameters: { amount: localizeAmount(amount) },
    }));
}

const PAY_PERIOD_REASON = {
  ja: '月額と年額を取り違えると、収入が12倍ずれます。',
  en: 'Mixing up monthly and yearly pay misstates the income twelvefold.',
  vi: 'Nhầm lương tháng với lương năm làm thu nhập lệch 12 lần.',
  zh: '混淆月薪和年薪会使收入相差12倍。',
  ne: 'मासिक र वार्षिक तलब साटिए आम्दानी 12 गुणा फरक पर्छ।',
};
const PAY_PERIOD_REMEDY = {
  ja: '金額と、月額か年額かを確認してください。',
  en: 'Check the amount, and whether it is per month or per year.',
  vi: 'Hãy kiểm tra số tiền và đơn vị tháng hay năm.',
  zh: '请核对金额以及是月额还是年额。',
  ne: 'रकम र त्यो मासिक हो कि वार्षिक जाँच्नुहोस्।',
};

/** @type {Rule} */
export const PAY_PERIOD_RULE = {
  code: 'pay_period',
  source: APPLICATION_FORM_SOURCE,
  check: checkPayPeriod,
  hasInput: (resolvedCase) => listIncomes(resolvedCase).length > 0,
  title: {
    ja: '月額と年額の取り違えはない',
    en: 'Monthly and yearly pay are not mixed up',
    vi: 'Không nhầm lương tháng và lương năm',
    zh: '月薪和年薪没有混淆',
    ne: 'मासिक र वार्षिक तलब साटिएको छैन',
  },
  messages: {
    annual_pay_looks_monthly: {
      title: {
        ja: '年額{amount}円は月額ではありませんか',
        en: '¥{amount} a year looks like monthly pay',
        vi: '{amount} yên một năm có vẻ là lương tháng',
        zh: '年额{amount}日元像是月薪',
        ne: 'वार्षिक {amount} येन मासिक तलब जस्तो छ',
      },
      reason: PAY_PERIOD_REASON,
      remedy: PAY_PERIOD_REMEDY,
    },
    monthly_pay_looks_annual: {
      title: {
        ja: '月額{amount}円は年額ではありませんか',
        en: '¥{amount} a month looks like yearly pay',
        vi: '{amount} yên một tháng có vẻ là lương năm',
        zh: '月额{amount}日元像是年薪',
        ne: 'मासिक {amount} येन वार्षिक तलब जस्तो छ',
      },
      reason: PAY_PERIOD_REASON,
      remedy: PAY_PERIOD_REMEDY,
    },
  },
};

function listIncomeComparisons(resolvedCase) {
  return listIncomes(resolvedCase).flatMap(({ fieldKey, memberId, period, amount }) => {
    const statedIncome = listAnswers(resolvedCase, 'statedIncome').find((answer) => answer.memberId === memberId);
    return statedIncome
      ? [{ fieldKey, formIncome: period === 'annual' ? amount : amount * 12, taxIncome: Number(statedIncome.value) }]
      : [];
  });
}

function checkIncomeAgainstTax(resolvedCase) {
  return listIncomeComparisons(resolvedCase)
    .filter(
      ({ formIncome, taxIncome }) =>
        Math.abs(formIncome - taxIncome) > MAX_INCOME_DEVIATION * Math.max(formIncome, taxIncome),
    )
    .map(({ fieldKey, formIncome, taxIncome }) => ({
      severity: 'warning',
      code: 'income_differs_from_tax',
      fieldKey,
      parameters: { formIncome: localizeAmount(formIncome), taxIncome: localizeAmount(taxIncome) },
    }));
}

/** @type {Rule} */
export const INCOME_AGAINST_TAX_RULE = {
  code: 'income_against_tax',
  source: COMMON_REFUSALS_URL,
  check: checkIncomeAgainstTax,
  hasInput: (resolvedCase) => listIncomeComparisons(resolvedCase).length > 0,
  title: {
    ja: '収入は税の書類とおおむね一致',
    en: 'Income is in line with the tax papers',
    vi: 'Thu nhập phù hợp với giấy thuế',
    zh: '收入与税务材料大致相符',
    ne: 'आम्दानी कर कागजातसँग मिल्दोजुल्दो छ',
  },
  messages: {
    income_differs_from_tax: {
      title: {
        ja: '収入が税の書類と大きく違います',
        en: 'Income is far from the tax papers',
        vi: 'Thu nhập chênh nhiều so với giấy thuế',
        zh: '收入与税务材料差距较大',
        ne: 'आम्दानी कर कागजातभन्दा धेरै फरक छ',
      },
      reason: {
        ja: '申請書は年{formIncome}円、課税証明書は{taxIncome}円です。',
        en: 'The form comes to ¥{formIncome} a year. The tax certificate shows ¥{taxIncome}.',
        vi: 'Theo đơn là {formIncome} yên một năm, giấy thuế ghi {taxIncome} yên.',
        zh: '申请表折合每年{formIncome}日元，课税证明为{taxIncome}日元。',
        ne: 'फारमअनुसार वार्षिक {formIncome} येन, कर प्रमाणपत्रमा {taxIncome} येन छ।',
      },
      remedy: {
        ja: '金額を確認してください。転職や休職などの事情があれば、理由書で説明できます。',
        en: 'Check both amounts. If a job change or leave explains it, say so in a reason letter.',
        vi: 'Hãy kiểm tra cả hai số. Nếu do chuyển việc hoặc tạm nghỉ làm, hãy nêu trong thư lý do.',
        zh: '请核对两个金额。如因换工作或休假，可在理由书中说明。',
        ne: 'दुवै रकम जाँच्नुहोस्। काम बदलेको वा बिदाका कारण भए कारण पत्रमा लेख्नुहोस्।',
      },
    },
  },
};

export const DUTIES_RULE = createAnswerRule({
  code: 'duties_unrelated',
  source: COMMON_REFUSALS_URL,
  key: 'areDutiesRelated',
  triggerValue: 'no',
  severity: 'warning',
  title: {
    ja: '仕事は学歴・職歴と関連している',
    en: 'The work is linked to past studies or jobs',
    vi: 'Công việc liên quan đến ngành học hoặc kinh nghiệm',
    zh: '工作与学历或经历相关',
    ne: 'काम पढाइ वा अनुभवसँग सम्बन्धित छ',
  },
  message: {
    title: {
      ja: '仕事の内容が在留資格に合わないおそれがあります',
      en: 'Your work may not fit this status',
      vi: 'Công việc có thể không phù hợp với tư cách này',
      zh: '工作内容可能不符合该资格',
      ne: 'काम यो बसोबास योग्यतासँग नमिल्न सक्छ',
    },
    reason: {
      ja: '学歴・職歴と関係のない仕事や単純作業は、よくある不許可の理由です。',
      en: 'Unrelated or plain manual work is a common reason for refusal.',
      vi: 'Công việc không liên quan hoặc lao động giản đơn là lý do từ chối phổ biến.',
      zh: '与学历经历无关的工作或单纯劳动是常见的不许可理由。',
      ne: 'असम्बन्धित वा साधारण श्रमको काम अस्वीकृतिको सामान्य कारण हो।',
    },
    remedy: CONSULT_PROFESSIONAL_REMEDY,
    suggestsProfessional: true,
  },
});

export const CONTRACT_RULE = createAnswerRule({
  code: 'contract_differs_from_form',
  source: COMMON_REFUSALS_URL,
  key: 'matchesForm',
  triggerValue: 'no',
  severity: 'warning',
  title: {
    ja: '契約書は申請書と一致',
    en: 'The contract agrees with the form',
    vi: 'Hợp đồng khớp với đơn',
    zh: '合同与申请表一致',
    ne: 'सम्झौता फारमसँग मिल्छ',
  },
  message: {
    title: {
      ja: '契約書と申請書が違います',
      en: 'The contract and the form disagree',
      vi: 'Hợp đồng và đơn không khớp',
      zh: '合同与申请表不一致',
      ne: 'सम्झौता र फारम मिलेन',
    },
    reason: {
      ja: '入管は両方を見比べます。',
      en: 'The bureau compares the two.',
      vi: 'Cục sẽ đối chiếu hai giấy tờ này.',
      zh: '入管局会对照两者。',
      ne: 'अध्यागमनले दुवै तुलना गर्छ।',
    },
    remedy: {
      ja: '回答を直すか、最新の契約書をもらってください。',
      en: 'Correct your answers, or ask for your current contract.',
      vi: 'Hãy sửa câu trả lời hoặc xin hợp đồng mới nhất.',
      zh: '请改正回答，或索取最新的合同。',
      ne: 'उत्तर सच्याउनुहोस् वा हालको सम्झौता माग्नुहोस्।',
    },
  },
});

/** A row that is pre-filled from before a job change still has no end date. */
function checkWorkHistory(resolvedCase) {
  const { organizationChangeDate, employerName } = resolvedCase.values;
  const changeMonth = organizationChangeDate?.slice(0, 7);
  return getRows(resolvedCase, 'workHistory')
    .filter(({ values }) => !values.endMonth && values.startMonth < changeMonth && values.companyName !== employerName)
    .map(({ keyPrefix }) => ({
      severity: 'warning',
      code: 'previous_job_not_ended',
      fieldKey: `${keyPrefix}endMonth`,
    }));
}

/** @type {Rule} */
export const WORK_HISTORY_RULE = {
  code: 'work_history',
  source: APPLICATION_FORM_SOURCE,
  check: checkWorkHistory,
  hasInput: hasAnswer('organizationChangeDate'),
  title: {
    ja: '職歴に転職が反映されている',
    en: 'The work history shows the job change',
    vi: 'Quá trình làm việc đã ghi việc chuyển việc',
    zh: '工作经历已体现换工作的情况',
    ne: 'कामको अनुभवमा काम बदलेको देखिन्छ',
  },
  messages: {
    previous_job_not_ended: {
      title: {
        ja: '前の勤務先の退社年月がありません',
        en: 'An earlier job has no end date',
        vi: 'Công việc trước chưa có tháng nghỉ việc',
        zh: '之前的工作没有离职年月',
        ne: 'पहिलेको काम छोडेको मिति छैन',
      },
      reason: {
        ja: '空欄のままだと、今も在職中という意味になります。',
        en: 'Left blank, it says that you still work there.',
        vi: 'Để trống nghĩa là bạn vẫn đang làm ở đó.',
        zh: '留空表示您仍在该处工作。',
        ne: 'खाली छोडे अझै त्यहीँ काम गर्दै हुनुहुन्छ भन्ने बुझिन्छ।',
      },
      remedy: {
        ja: '退社年月を入力し、今の勤務先を追加してください。',
        en: 'Enter the month you left, and add your present job.',
        vi: 'Hãy nhập tháng nghỉ việc và thêm công việc hiện tại.',
        zh: '请填写离职年月，并添加现在的工作。',
        ne: 'छोडेको महिना लेख्नुहोस् र अहिलेको काम थप्नुहोस्।',
      },
    },
  },
};

/** Other procedures name a future employer, which the work history does not list. */
function hasPresentJob({ procedure, groups, values }) {
  return ['renewal', 'permanent'].includes(procedure.group) && groups.has('workHistory') && 'employerName' in values;
}

function checkPresentJob(resolvedCase) {
  const { values, filingDate } = resolvedCase;
  if (!hasPresentJob(resolvedCase) || values.employmentStartDate > filingDate) return [];
  const filingMonth = filingDate.slice(0, 7);
  return getRows(resolvedCase, 'workHistory').every((row) => row.values.endMonth < filingMonth)
    ? [{ severity: 'warning', code: 'present_job_unlisted', fieldKey: 'workHistory' }]
    : [];
}

/** @type {Rule} */
export const PRESENT_JOB_RULE = {
  code: 'present_job',
  source: APPLICATION_FORM_SOURCE,
  check: checkPresentJob,
  hasInput: hasPresentJob,
  title: {
    ja: '職歴に今の仕事がある',
    en: 'The work history has the present job',
    vi: 'Quá trình làm việc đã có công việc hiện tại',
    zh: '工作经历中已有现在的工作',
    ne: 'कामको अनुभवमा अहिलेको काम छ',
  },
  messages: {
    present_job_unlisted: {
      title: {
        ja: '職歴に今の仕事がありません',
        en: 'Your present job is not in your work history',
        vi: 'Quá trình làm việc chưa có công việc hiện tại',
        zh: '工作经历中没有现在的工作',
        ne: 'कामको अनुभवमा अहिलेको काम छैन',
      },
      reason: {
        ja: '申請書には勤務先が書かれていますが、職歴には在職中の仕事がありません。',
        en: 'The form names an employer, but lists no job that you still hold.',
        vi: 'Đơn có ghi nơi làm việc, nhưng không có công việc nào bạn đang làm.',
        zh: '申请表写有工作单位，但工作经历中没有在职的工作。',
        ne: 'फारममा रोजगारदाताको नाम छ, तर अहिले गरिरहेको कुनै काम लेखिएको छैन।',
      },
      remedy: {
        ja: '今の仕事を追加し、退社は空欄にしてください。',
        en: 'Add your present job, and leave its end date blank.',
        vi: 'Hãy thêm công việc hiện tại và để trống tháng nghỉ việc.',
        zh: '请添加现在的工作，离职年月留空。',
        ne: 'अहिलेको काम थप्नुहोस् र छोडेको मिति खाली राख्नुहोस्।',
      },
    },
  },
};
