import { hasValue } from '../../cases/conditions.js';
import { isSponsorWorking } from '../../fields/sections/supporterSections.js';
import { BOTH_SIDES_QUESTION } from './bothSidesQuestion.js';
import { RESIDENCE_CARD } from './identityDocuments.js';
import { CERTIFICATE_MAX_AGE_MONTHS, TAX_CERTIFICATES } from './municipalDocuments.js';

/** @typedef {import('../types.js').DocumentTemplate} DocumentTemplate */

const FOR_WORKING_SPONSOR = {
  isVisible: isSponsorWorking,
  conditionText: {
    ja: '扶養者が就労または経営をしている場合',
    en: 'If the sponsor has a job or a business',
    vi: 'Nếu người bảo lãnh đi làm hoặc kinh doanh',
    zh: '扶养人在工作或经营时',
    ne: 'प्रायोजकको जागिर वा व्यवसाय भएमा',
  },
};

/** @type {DocumentTemplate} */
const SPONSOR_RESIDENCE_CARD = {
  ...RESIDENCE_CARD,
  isRequired: true,
  code: 'sponsor-residence-card',
  owner: 'sponsor',
  preparedBy: 'sponsor',
  isOriginalShown: false,
  name: {
    ja: '扶養者の在留カードの写し',
    en: 'Copy of the sponsor’s residence card',
    vi: 'Bản sao thẻ cư trú của người bảo lãnh',
    zh: '扶养人的在留卡复印件',
    ne: 'प्रायोजकको रेसिडेन्स कार्डको प्रतिलिपि',
  },
  hint: {
    ja: '表と裏の両面。旅券の写しでも構いません。',
    en: 'Front and back. A copy of their passport also counts.',
    vi: 'Cả hai mặt. Có thể thay bằng bản sao hộ chiếu.',
    zh: '正反两面。也可用护照复印件。',
    ne: 'अगाडि र पछाडि दुवै। राहदानीको प्रतिलिपि पनि चल्छ।',
  },
  questions: [
    {
      ...BOTH_SIDES_QUESTION,
      hint: {
        ja: 'カードの代わりに旅券を追加した場合も「はい」を選びます。',
        en: 'Also answer yes if you added their passport instead.',
        vi: 'Nếu bạn thêm hộ chiếu thay cho thẻ, cũng chọn Có.',
        zh: '如果添加的是护照而不是卡，也请选“是”。',
        ne: 'कार्डको सट्टा राहदानी थपेको भए पनि “हो / छ” छान्नुहोस्।',
      },
    },
  ],
};

/** @type {DocumentTemplate} */
export const SPONSOR_EMPLOYMENT_CERTIFICATE = {
  code: 'sponsor-employment-certificate',
  kind: 'attachment',
  owner: 'sponsor',
  preparedBy: 'employer',
  sampleImage: 'employment-certificate',
  maxAgeMonths: CERTIFICATE_MAX_AGE_MONTHS,
  isWaivable: true,
  name: {
    ja: '扶養者の在職証明書',
    en: 'The sponsor’s employment certificate',
    vi: 'Giấy xác nhận công tác của người bảo lãnh',
    zh: '扶养人的在职证明',
    ne: 'प्रायोजकको रोजगारी प्रमाणपत्र',
  },
  hint: {
    ja: '勤務先の人事担当に依頼します。職業がわかるものが必要です。',
    en: 'Ask their HR staff for a 在職証明書 that shows their job.',
    vi: 'Xin phòng nhân sự giấy 在職証明書 có ghi công việc.',
    zh: '向工作单位人事部门申请，须能看出职业。',
    ne: 'कम्पनीको HR सँग काम खुलेको 在職証明書 माग्नुहोस्।',
  },
};

/** @type {DocumentTemplate} */
const SPONSOR_TAX_CERTIFICATES = {
  ...TAX_CERTIFICATES,
  code: 'sponsor-tax-certificates',
  owner: 'sponsor',
  name: {
    ja: '扶養者の住民税の課税証明書及び納税証明書',
    en: 'The sponsor’s resident tax certificates',
    vi: 'Giấy chứng nhận thuế cư trú của người bảo lãnh',
    zh: '扶养人的住民税课税及纳税证明',
    ne: 'प्रायोजकको निवासी कर प्रमाणपत्र',
  },
  hint: {
    ja: '扶養者が1月1日に住んでいた市区町村の役所で取ります。所得と納税状況の両方が載っていれば1通で足ります。',
    en: 'From the city office where the sponsor lived on 1 January. One paper is enough if it shows both income and payment.',
    vi: 'Xin tại tòa thị chính nơi người bảo lãnh sống ngày 1/1. Chỉ cần một tờ nếu có ghi cả thu nhập và việc nộp thuế.',
    zh: '到扶养人1月1日居住地的市区町村役所开具。如一份上同时载有收入和纳税情况，一份即可。',
    ne: 'प्रायोजक जनवरी 1 मा बसेको ठाउँको नगर कार्यालयबाट लिनुहोस्। आम्दानी र भुक्तानी दुवै देखिए एउटै पुग्छ।',
  },
};

/**
 * Items 5 and 6 of the agency's checklists for a dependent.
 *
 * @type {DocumentTemplate[]}
 */
export const SUPPORTER_DOCUMENTS = [
  SPONSOR_RESIDENCE_CARD,
  {
    ...SPONSOR_EMPLOYMENT_CERTIFICATE,
    isVisible: hasValue('sponsor.isBusinessOwner', 'no'),
    conditionText: {
      ja: '扶養者が雇用されている場合',
      en: 'If the sponsor is employed',
      vi: 'Nếu người bảo lãnh làm công ăn lương',
      zh: '扶养人受雇工作时',
      ne: 'प्रायोजक जागिरे भएमा',
    },
  },
  {
    code: 'sponsor-business-licence',
    kind: 'attachment',
    owner: 'sponsor',
    preparedBy: 'sponsor',
    sampleImage: 'company-registry',
    isWaivable: true,
    name: {
      ja: '扶養者の営業許可書の写し等',
      en: 'Copy of the sponsor’s business licence',
      vi: 'Bản sao giấy phép kinh doanh của người bảo lãnh',
      zh: '扶养人的营业许可证复印件',
      ne: 'प्रायोजकको व्यवसाय इजाजतपत्रको प्रतिलिपि',
    },
    hint: {
      ja: '許可が不要な事業の場合は、職業がわかるほかの書類を用意します。',
      en: 'If the business needs no licence, use another paper that shows what it is.',
      vi: 'Nếu ngành không cần giấy phép, dùng giấy tờ khác thể hiện công việc.',
      zh: '无需许可的行业，可用其他能看出职业的材料。',
      ne: 'इजाजत नचाहिने व्यवसाय भए काम खुल्ने अर्को कागजात दिनुहोस्।',
    },
    isVisible: hasValue('sponsor.isBusinessOwner', 'yes'),
    conditionText: {
      ja: '扶養者が事業を経営している場合',
      en: 'If the sponsor runs a business',
      vi: 'Nếu người bảo lãnh tự kinh doanh',
      zh: '扶养人经营事业时',
      ne: 'प्रायोजकले व्यवसाय चलाएमा',
    },
  },
  { ...SPONSOR_TAX_CERTIFICATES, ...FOR_WORKING_SPONSOR },
  {
    code: 'sponsor-funds',
    kind: 'attachment',
    owner: 'sponsor',
    preparedBy: 'bank',
    sampleImage: 'bank-statement',
    maxAgeMonths: CERTIFICATE_MAX_AGE_MONTHS,
    isWaivable: true,
    name: {
      ja: '生活費を支弁できることを証する文書',
      en: 'Proof of the sponsor’s funds',
      vi: 'Giấy chứng minh tài chính của người bảo lãnh',
      zh: '扶养人的资金证明',
      ne: 'प्रायोजकको आर्थिक प्रमाण',
    },
    hint: {
      ja: '銀行または奨学金の支給機関で取得します。',
      en: 'From their bank, or from whoever pays their scholarship.',
      vi: 'Xin tại ngân hàng hoặc nơi cấp học bổng.',
      zh: '向银行或奖学金发放机构申请。',
      ne: 'बैंक वा छात्रवृत्ति दिने संस्थाबाट लिनुहोस्।',
    },
    alternatives: [
      {
        ja: '扶養者名義の預金残高証明書',
        en: 'Bank balance certificate in the sponsor’s name',
        vi: 'Giấy xác nhận số dư đứng tên người bảo lãnh',
        zh: '扶养人名下的存款余额证明',
        ne: 'प्रायोजकको नामको बैंक मौज्दात प्रमाणपत्र',
      },
      {
        ja: '給付金額・期間を明示した奨学金給付証明書',
        en: 'Scholarship certificate with its amount and term',
        vi: 'Giấy chứng nhận học bổng ghi số tiền và thời hạn',
        zh: '注明金额和期间的奖学金证明',
        ne: 'रकम र अवधि खुलेको छात्रवृत्ति प्रमाणपत्र',
      },
    ],
    isVisible: hasValue('sponsor.isWorking', 'no'),
    conditionText: {
      ja: '留学生など、扶養者が就労していない場合',
      en: 'If the sponsor does not work, as with a student',
      vi: 'Nếu người bảo lãnh không đi làm, ví dụ du học sinh',
      zh: '扶养人不工作时（如留学生）',
      ne: 'प्रायोजक काम नगर्ने (जस्तै विद्यार्थी) भएमा',
    },
  },
];
