import { hasValue, matchAll } from '../../cases/conditions.js';
import { SPONSOR_PREFIX } from '../../cases/knownFacts.js';
import { TAX_CERTIFICATES } from '../../documents/templates/municipalDocuments.js';
import { SPONSOR_EMPLOYMENT_CERTIFICATE } from '../../documents/templates/sponsorDocuments.js';
import { CHECK_QUESTION } from '../../fields/sections/situationSection.js';
import { interpolateText } from '../../text/localizedText.js';
import { isSelfSupporting, isSupported } from './householdSections.js';

/**
 * @typedef {import('../../documents/types.js').DocumentTemplate} DocumentTemplate
 * @typedef {import('../../cases/types.js').Condition} Condition
 */

const SPONSOR_DOCUMENT_NAME = {
  ja: '配偶者・扶養者の{name}',
  en: '{name}: spouse or supporter',
  vi: '{name}: vợ/chồng hoặc người chu cấp',
  zh: '配偶或扶养人的{name}',
  ne: '{name}: जीवनसाथी वा पालनकर्ता',
};

export const APPLICANT_ATTACHMENT = {
  kind: 'attachment',
  owner: 'applicant',
  preparedBy: 'applicant',
  isWaivable: true,
};
export const BANKBOOK_NAME = {
  ja: '預貯金通帳の写し',
  en: 'Copy of a bankbook',
  vi: 'Bản sao sổ ngân hàng',
  zh: '存折复印件',
  ne: 'बैंक पासबुकको प्रतिलिपि',
};
export const BANKBOOK_HINT = {
  ja: '取引履歴が分かるWeb通帳の画面でも構いません。',
  en: 'Screens of an online account are accepted if they show its transactions.',
  vi: 'Có thể dùng màn hình ngân hàng trực tuyến có lịch sử giao dịch.',
  zh: '能看到交易记录的网上银行页面也可以。',
  ne: 'कारोबार देखिने अनलाइन खाताको स्क्रिन पनि हुन्छ।',
};

/**
 * @param {DocumentTemplate} template An applicant's document.
 * @param {'applicant' | 'sponsor'} owner
 * @returns {DocumentTemplate} The same document for `owner`.
 */
export function assignOwner(template, owner) {
  if (owner === 'applicant') return template;
  return {
    ...template,
    owner,
    code: `sponsor-${template.code}`,
    name: interpolateText(SPONSOR_DOCUMENT_NAME, { name: template.name }),
  };
}

/**
 * Builds the three proofs of occupation, of which one applies: employed, running a business, or not working.
 *
 * @param {object} options
 * @param {'applicant' | 'sponsor'} options.owner
 * @param {Pick<DocumentTemplate, 'code' | 'name' | 'hint' | 'sampleImage'>} options.unemployedProof
 * @param {Condition} [options.isVisible]
 * @returns {DocumentTemplate[]}
 */
export function createOccupationDocuments({ owner, unemployedProof, isVisible = () => true }) {
  const keyPrefix = owner === 'sponsor' ? SPONSOR_PREFIX : '';
  const matchAnswer = (key, value) => matchAll(isVisible, hasValue(keyPrefix + key, value));
  return [
    {
      ...SPONSOR_EMPLOYMENT_CERTIFICATE,
      code: 'employment-certificate',
      owner: 'applicant',
      name: {
        ja: '在職証明書',
        en: 'Certificate of employment',
        vi: 'Giấy xác nhận đang làm việc',
        zh: '在职证明',
        ne: 'रोजगारीको प्रमाणपत्र',
      },
      isVisible: matchAnswer('isBusinessOwner', 'no'),
      conditionText: {
        ja: '会社などに勤務している場合',
        en: 'If employed',
        vi: 'Nếu đang đi làm thuê',
        zh: '受雇工作时',
        ne: 'जागिरे भए',
      },
    },
    {
      ...APPLICANT_ATTACHMENT,
      code: 'business-proof',
      sampleImage: 'financial-statement',
      mayShowMyNumber: true,
      name: {
        ja: '確定申告書の控えと営業許可書の写し',
        en: 'Tax return and business licence',
        vi: 'Tờ khai thuế và giấy phép kinh doanh',
        zh: '报税表副本和营业许可证',
        ne: 'कर विवरण र व्यवसाय इजाजतपत्र',
      },
      hint: {
        ja: '営業許可書は、ある場合だけ添えます。',
        en: 'Your copy of the tax return. Add the licence if the business has one.',
        vi: 'Bản lưu tờ khai thuế. Kèm giấy phép nếu có.',
        zh: '报税表留底。有营业许可证时一并附上。',
        ne: 'कर विवरणको आफ्नो प्रति। इजाजतपत्र भए त्यो पनि राख्नुहोस्।',
      },
      isVisible: matchAnswer('isBusinessOwner', 'yes'),
      conditionText: {
        ja: '自営業などの場合',
        en: 'If self-employed',
        vi: 'Nếu tự kinh doanh',
        zh: '自雇时',
        ne: 'आफ्नै व्यवसाय भए',
      },
    },
    {
      ...APPLICANT_ATTACHMENT,
      ...unemployedProof,
      isVisible: matchAnswer('isWorking', 'no'),
      conditionText: {
        ja: '働いていない場合',
        en: 'If not working',
        vi: 'Nếu không đi làm',
        zh: '没有工作时',
        ne: 'काम नगरेको भए',
      },
    },
  ].map((template) => assignOwner(template, owner));
}

/** @type {import('../../fields/types.js').Field} */
export const NO_TAX_PROOF_FIELD = {
  ...CHECK_QUESTION,
  key: 'lacksTaxProof',
  type: 'toggle',
  label: {
    ja: '税の証明書では滞在費を証明できない',
    en: 'Tax certificates cannot show how living costs are paid',
    vi: 'Giấy thuế không chứng minh được sinh hoạt phí',
    zh: '无法用税务证明来证明生活费',
    ne: 'करको प्रमाणपत्रले खर्च धान्ने आधार देखाउँदैन',
  },
  hint: {
    ja: '入国後間もない場合や転居した場合などです。代わりに通帳などを出します。',
    en: 'For example, soon after arriving or moving. A bankbook or job offer is filed instead.',
    vi: 'Ví dụ mới đến Nhật hoặc mới chuyển nhà. Khi đó nộp sổ ngân hàng hoặc thư mời làm việc.',
    zh: '如刚入境或刚搬家。改为提交存折或录用通知。',
    ne: 'जस्तै भर्खर आएको वा सरेको बेला। सट्टामा पासबुक वा जागिरको पत्र बुझाइन्छ।',
  },
};

const hasTaxProof = hasValue('lacksTaxProof', 'no');

/**
 * The proof of living costs on the agency's checklists for T.
 *
 * @type {DocumentTemplate[]}
 */
export const LIVING_COST_DOCUMENTS = [
  {
    ...TAX_CERTIFICATES,
    isVisible: matchAll(hasTaxProof, isSelfSupporting),
    conditionText: {
      ja: '申請人が生活費を負担する場合',
      en: 'If the applicant pays the living costs',
      vi: 'Nếu người nộp đơn trả sinh hoạt phí',
      zh: '申请人负担生活费时',
      ne: 'आवेदकले खर्च बेहोरेमा',
    },
  },
  {
    ...assignOwner(TAX_CERTIFICATES, 'sponsor'),
    isVisible: matchAll(hasTaxProof, isSupported),
    conditionText: {
      ja: '家族が生活費を負担する場合',
      en: 'If a family member pays the living costs',
      vi: 'Nếu người nhà trả sinh hoạt phí',
      zh: '家人负担生活费时',
      ne: 'परिवारको सदस्यले खर्च बेहोरेमा',
    },
  },
  {
    ...APPLICANT_ATTACHMENT,
    code: 'living-cost-proof',
    sampleImage: 'bank-statement',
    name: {
      ja: '滞在費用を証明する資料',
      en: 'Other proof of living costs',
      vi: 'Giấy tờ khác chứng minh sinh hoạt phí',
      zh: '其他生活费证明',
      ne: 'खर्च धान्ने अन्य प्रमाण',
    },
    hint: BANKBOOK_HINT,
    alternatives: [
      BANKBOOK_NAME,
      {
        ja: '雇用予定証明書又は採用内定通知書',
        en: 'A job offer from a company in Japan',
        vi: 'Thư mời làm việc của công ty tại Nhật',
        zh: '日本公司的录用通知',
        ne: 'जापानको कम्पनीको जागिर प्रस्ताव',
      },
    ],
    isVisible: hasValue('lacksTaxProof', 'yes'),
    conditionText: {
      ja: '税の証明書で証明できない場合',
      en: 'If tax certificates cannot show it',
      vi: 'Nếu giấy thuế không chứng minh được',
      zh: '无法用税务证明时',
      ne: 'करको प्रमाणपत्रले नदेखाएमा',
    },
  },
];
