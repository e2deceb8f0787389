import { hasAnswer } from '../../check/ruleFactories.js';
import { RESIDENCE_APPLICATION_RULES, WORK_RULES } from '../../check/ruleSets.js';
import { APPLICATION_FORM_SOURCE } from '../../check/sources.js';

/** @typedef {import('../../check/types.js').Rule} Rule */

const EMPLOYEE_COUNT_PAIRS = [
  { subsetKey: 'employerForeignEmployeeCount', totalKey: 'employerEmployeeCount' },
  { subsetKey: 'employerInternCount', totalKey: 'employerForeignEmployeeCount' },
];

function checkEmployeeCounts({ values }) {
  return EMPLOYEE_COUNT_PAIRS.filter(
    ({ subsetKey, totalKey }) => Number(values[subsetKey]) > Number(values[totalKey]),
  ).map(({ subsetKey, totalKey }) => ({
    severity: 'error',
    code: 'employee_count_exceeds_total',
    fieldKey: subsetKey,
    parameters: { total: values[totalKey] },
  }));
}

/** @type {Rule} */
const EMPLOYEE_COUNTS_RULE = {
  code: 'employee_counts',
  source: APPLICATION_FORM_SOURCE,
  check: checkEmployeeCounts,
  hasInput: hasAnswer('employerForeignEmployeeCount'),
  title: {
    ja: '従業員数に矛盾はない',
    en: 'The staff numbers agree',
    vi: 'Các số liệu nhân viên khớp nhau',
    zh: '员工人数没有矛盾',
    ne: 'कर्मचारी सङ्ख्या मिल्छ',
  },
  messages: {
    employee_count_exceeds_total: {
      title: {
        ja: '内数が全体の{total}人を超えています',
        en: 'This number is more than the total of {total}',
        vi: 'Con số này lớn hơn tổng số {total}',
        zh: '该人数超过了总数{total}人',
        ne: 'यो सङ्ख्या जम्मा {total} भन्दा बढी छ',
      },
      reason: {
        ja: '外国人職員は従業員の内数、技能実習生は外国人職員の内数です。',
        en: 'Foreign staff are counted among all staff, and interns among foreign staff.',
        vi: 'Nhân viên nước ngoài nằm trong tổng nhân viên, thực tập sinh nằm trong số nhân viên nước ngoài.',
        zh: '外籍员工包含在员工总数中，技能实习生包含在外籍员工中。',
        ne: 'विदेशी कर्मचारी जम्मा कर्मचारीभित्र, र प्रशिक्षार्थी विदेशी कर्मचारीभित्र गनिन्छन्।',
      },
      remedy: {
        ja: '勤務先に人数を確認してください。',
        en: 'Check the numbers with your employer.',
        vi: 'Hãy hỏi lại công ty về các con số.',
        zh: '请向工作单位核对人数。',
        ne: 'रोजगारदातासँग सङ्ख्या जाँच्नुहोस्।',
      },
    },
  },
};

function checkDispatchPeriod({ values, filingDate }) {
  return values.dispatchEndDate < filingDate
    ? [{ severity: 'warning', code: 'dispatch_ended', fieldKey: 'dispatchEndDate' }]
    : [];
}

/** @type {Rule} */
const DISPATCH_PERIOD_RULE = {
  code: 'dispatch_period',
  source: 'https://www.moj.go.jp/isa/content/001457164.pdf',
  check: checkDispatchPeriod,
  hasInput: hasAnswer('dispatchEndDate'),
  title: {
    ja: '申請時に派遣先が決まっている',
    en: 'The host company is settled by the filing date',
    vi: 'Đã có nơi được phái cử đến khi nộp đơn',
    zh: '申请时派遣接收单位已确定',
    ne: 'आवेदनका बेला खटिने कम्पनी तय छ',
  },
  messages: {
    dispatch_ended: {
      title: {
        ja: '派遣期間が提出日より前に終わります',
        en: 'Your dispatch ends before you file',
        vi: 'Thời gian phái cử kết thúc trước ngày nộp',
        zh: '派遣期间在提交日之前结束',
        ne: 'डिस्प्याच अवधि आवेदनअघि नै सकिन्छ',
      },
      reason: {
        ja: '申請時に派遣先が決まっている必要があり、在留期間は派遣契約に応じて決まります。',
        en: 'The host company must be settled at filing, and the period granted follows the dispatch contract.',
        vi: 'Khi nộp phải có nơi được phái cử đến, và thời hạn được cấp dựa theo hợp đồng phái cử.',
        zh: '申请时须已确定派遣接收单位，在留期间依派遣合同而定。',
        ne: 'आवेदनका बेला खटिने कम्पनी तय हुनुपर्छ, र अवधि डिस्प्याच सम्झौताअनुसार दिइन्छ।',
      },
      remedy: {
        ja: '派遣会社から次の契約書をもらい、その期間を入力してください。',
        en: 'Ask your agency for the next contract, and enter its dates.',
        vi: 'Hãy xin hợp đồng tiếp theo từ công ty phái cử và nhập thời gian đó.',
        zh: '请向派遣公司索取下一份合同并填写其期间。',
        ne: 'डिस्प्याच एजेन्सीसँग अर्को सम्झौता मागेर त्यसको मिति लेख्नुहोस्।',
      },
    },
  },
};

/** The rules for every procedure that files sheet N. */
export const FORM_N_RULES = [...RESIDENCE_APPLICATION_RULES, ...WORK_RULES, EMPLOYEE_COUNTS_RULE, DISPATCH_PERIOD_RULE];
