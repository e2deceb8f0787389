import { addMonths } from '../../dates/calendarDates.js';
import { FILE_QUESTION } from '../../fields/sections/situationSection.js';
import { getTaxYearName, listTaxYears } from '../taxYears.js';

/** @typedef {import('../types.js').DocumentTemplate} DocumentTemplate */

/** A certificate issued in Japan must be at most this old on the filing date. */
export const CERTIFICATE_MAX_AGE_MONTHS = 3;

const TAX_YEAR_OPTION_COUNT = 4;
// A new tax year is offered from May, in case a municipality issues its certificates before July.
const EARLY_ISSUE_MONTH_COUNT = 2;

function listTaxYearOptions({ today }) {
  const years = listTaxYears(addMonths(today, EARLY_ISSUE_MONTH_COUNT), TAX_YEAR_OPTION_COUNT);
  return years.map((year) => ({ value: String(year), label: getTaxYearName(year) }));
}

/** @type {import('../../fields/types.js').Field} */
export const INCOME_AND_PAYMENT_QUESTION = {
  ...FILE_QUESTION,
  key: 'showsIncomeAndPayment',
  label: {
    ja: '総所得と納税状況の両方が書かれていますか',
    en: 'Do these pages show both the income and the tax paid?',
    vi: 'Các trang này có ghi cả thu nhập và tình trạng nộp thuế không?',
    zh: '这些页面上是否同时载有收入和纳税情况？',
    ne: 'यी पानामा आम्दानी र तिरेको कर दुवै देखिएको छ?',
  },
  hint: {
    ja: '所得は課税証明書、納税状況は納税証明書に書かれています。',
    en: 'Income is on the 課税証明書, and payment is on the 納税証明書.',
    vi: 'Thu nhập ghi trên 課税証明書, việc nộp thuế ghi trên 納税証明書.',
    zh: '收入见“課税証明書”，纳税情况见“納税証明書”。',
    ne: 'आम्दानी 課税証明書 मा र भुक्तानी 納税証明書 मा हुन्छ।',
  },
};

/**
 * Asked about photos only: a template with `mayShowMyNumber` gets the same confirmation for each PDF at import.
 *
 * @type {import('../../fields/types.js').Field}
 */
export const BLACKED_OUT_QUESTION = {
  ...FILE_QUESTION,
  key: 'areNumbersBlackedOut',
  isVisible: ({ files }) => files.some(({ mime }) => mime !== 'application/pdf'),
  label: {
    ja: '基礎年金番号や保険の番号を黒塗りしましたか',
    en: 'Are the pension and insurance numbers blacked out?',
    vi: 'Bạn đã bôi đen mã số lương hưu (nenkin) và số bảo hiểm chưa?',
    zh: '年金号码和保险号码是否已涂黑？',
    ne: 'पेन्सन र बीमा नम्बर कालो पारिएको छ?',
  },
};

/** @type {DocumentTemplate} */
export const TAX_CERTIFICATES = {
  code: 'tax-certificates',
  kind: 'attachment',
  owner: 'applicant',
  preparedBy: 'municipality',
  sampleImage: 'tax-certificate',
  maxAgeMonths: CERTIFICATE_MAX_AGE_MONTHS,
  isWaivable: true,
  name: {
    ja: '住民税の課税証明書・納税証明書',
    en: 'Resident tax certificates',
    vi: 'Giấy chứng nhận thuế cư trú',
    zh: '住民税课税及纳税证明',
    ne: 'निवासी कर प्रमाणपत्र',
  },
  hint: {
    ja: '1月1日に住んでいた市区町村の役所で取ります。所得と納税状況の両方が載っていれば1通で足ります。',
    en: 'From the city office where you lived on 1 January. One paper is enough if it shows both income and payment.',
    vi: 'Xin tại tòa thị chính nơi bạn sống ngày 1/1. Chỉ cần một tờ nếu có ghi cả thu nhập và việc nộp thuế.',
    zh: '到1月1日所居住地的市区町村役所开具。如一份上同时载有收入和纳税情况，一份即可。',
    ne: 'जनवरी 1 मा बसेको ठाउँको नगर कार्यालयबाट लिनुहोस्। आम्दानी र भुक्तानी दुवै देखिए एउटै पुग्छ।',
  },
  questions: [
    INCOME_AND_PAYMENT_QUESTION,
    {
      ...FILE_QUESTION,
      key: 'taxYear',
      type: 'choice',
      getOptions: listTaxYearOptions,
      label: {
        ja: '課税証明書の年度',
        en: 'Tax year on the income certificate',
        vi: 'Năm thuế trên giấy chứng nhận thu nhập',
        zh: '课税证明上的年度',
        ne: 'आम्दानी प्रमाणपत्रको कर वर्ष',
      },
    },
    {
      ...FILE_QUESTION,
      key: 'statedIncome',
      type: 'yen',
      isRequired: false,
      label: {
        ja: '給与収入の額',
        en: 'Yearly pay shown on it',
        vi: 'Thu nhập lương năm ghi trên giấy',
        zh: '证明上的工资收入',
        ne: 'त्यसमा देखिएको वार्षिक तलब',
      },
      hint: {
        ja: '申請書の給与と大きく違わないかを確認します。',
        en: 'The figure beside 給与収入. It is compared with the pay on your form.',
        vi: 'Con số cạnh chữ 給与収入. Dùng để so với mức lương trên đơn.',
        zh: '“給与収入”旁的金额，用于与申请表上的工资核对。',
        ne: '給与収入 को छेउको रकम। फारमको तलबसँग तुलना गरिन्छ।',
      },
    },
  ],
};

/** @type {DocumentTemplate} */
export const RESIDENT_RECORD = {
  code: 'resident-record',
  kind: 'attachment',
  owner: 'applicant',
  preparedBy: 'municipality',
  sampleImage: 'resident-record',
  maxAgeMonths: CERTIFICATE_MAX_AGE_MONTHS,
  mayShowMyNumber: true,
  name: {
    ja: '住民票の写し（世帯全員）',
    en: 'Resident record of the household',
    vi: 'Phiếu cư dân của cả hộ',
    zh: '住民票（全体家庭成员）',
    ne: 'घरपरिवारको बसोबास प्रमाणपत्र (जुमिन्ह्यो)',
  },
  hint: {
    ja: '市区町村の役所で取ります。世帯全員分で、マイナンバーだけを省いたものを請求します。',
    en: 'From your city office. Ask for the whole household, with only My Number left off.',
    vi: 'Xin tại tòa thị chính. Yêu cầu bản có cả hộ, chỉ lược bỏ My Number.',
    zh: '到市区町村役所开具。需包含全体成员，仅省略个人编号（My Number）。',
    ne: 'नगर कार्यालयबाट लिनुहोस्। माई नम्बरबाहेक सबै विवरण भएको, पूरै घरपरिवारको माग्नुहोस्।',
  },
  questions: [
    {
      ...FILE_QUESTION,
      key: 'showsMyNumber',
      label: {
        ja: 'マイナンバー（個人番号）が印字されていますか',
        en: 'Was it issued with a My Number (個人番号) printed on it?',
        vi: 'Giấy có in My Number (個人番号) không?',
        zh: '上面是否印有个人编号（個人番号）？',
        ne: 'यसमा माई नम्बर (個人番号) छापिएको छ?',
      },
    },
    {
      ...FILE_QUESTION,
      key: 'listsWholeHousehold',
      label: {
        ja: '世帯全員が載っていますか',
        en: 'Does it list everyone in the household?',
        vi: 'Giấy có ghi đủ mọi người trong hộ không?',
        zh: '是否载有全体家庭成员？',
        ne: 'यसमा घरका सबै सदस्यको नाम छ?',
      },
    },
  ],
};
