import { hasValue } from '../../cases/conditions.js';
import { getTaxYearName, listTaxYears } from '../../documents/taxYears.js';
import {
  BLACKED_OUT_QUESTION,
  CERTIFICATE_MAX_AGE_MONTHS,
  INCOME_AND_PAYMENT_QUESTION,
  TAX_CERTIFICATES,
} from '../../documents/templates/municipalDocuments.js';
import { COMMON_LABELS } from '../../text/commonLabels.js';
import { interpolateText } from '../../text/localizedText.js';
import { APPLICANT_ATTACHMENT, assignOwner } from '../spouse/incomeDocuments.js';

/**
 * @typedef {import('../../documents/types.js').DocumentTemplate} DocumentTemplate
 * @typedef {import('../../cases/types.js').CaseContext} CaseContext
 */

const YEARLY_NAME = {
  ja: '{name}（{year}）',
  en: '{name}, {year}',
  vi: '{name}, {year}',
  zh: '{name}（{year}）',
  ne: '{name}, {year}',
};
const REDACTED_ATTACHMENT = { ...APPLICANT_ATTACHMENT, mayShowMyNumber: true, questions: [BLACKED_OUT_QUESTION] };

const NATIONAL_TAX_CERTIFICATE = {
  ...APPLICANT_ATTACHMENT,
  code: 'national-tax-certificate',
  preparedBy: 'taxOffice',
  sampleImage: 'national-tax-certificate',
  maxAgeMonths: CERTIFICATE_MAX_AGE_MONTHS,
  name: {
    ja: '納税証明書（その3）',
    en: 'National tax certificate (No. 3)',
    vi: 'Giấy chứng nhận nộp thuế quốc gia (mẫu 3)',
    zh: '纳税证明书（其3）',
    ne: 'राष्ट्रिय करको प्रमाणपत्र (नं. 3)',
  },
  hint: {
    ja: '住所地の税務署で、源泉所得税・申告所得税・消費税・相続税・贈与税の5税目すべてについて取ります。',
    en: 'From your tax office. Ask for all five taxes: withheld income, self-assessed income, consumption, inheritance and gift.',
    vi: 'Xin tại sở thuế nơi ở, đủ 5 loại thuế: thu nhập khấu trừ, thu nhập tự khai, tiêu dùng, thừa kế, cho tặng.',
    zh: '在住址所在税务署领取，须含源泉所得税、申报所得税、消费税、继承税、赠与税5项。',
    ne: 'आफ्नो कर कार्यालयबाट। पाँचै कर माग्नुहोस्: कट्टी आयकर, घोषित आयकर, उपभोग, उत्तराधिकार र उपहार।',
  },
};

const PENSION_RECORD = {
  ...REDACTED_ATTACHMENT,
  code: 'pension-record',
  preparedBy: 'pensionOffice',
  sampleImage: 'pension-record',
  name: {
    ja: '年金の納付記録',
    en: 'Pension record',
    vi: 'Hồ sơ đóng bảo hiểm lương hưu',
    zh: '年金缴纳记录',
    ne: 'पेन्सनको अभिलेख',
  },
  hint: {
    ja: '基礎年金番号は黒塗りします。毎年届くはがきは使えません。',
    en: 'Black out the pension number. The yearly postcard is not accepted.',
    vi: 'Bôi đen mã số lương hưu. Không dùng được bưu thiếp thông báo gửi hằng năm.',
    zh: '请涂黑基础年金号码。每年寄来的明信片不可用。',
    ne: 'पेन्सन नम्बर कालो पार्नुहोस्। वार्षिक पोस्टकार्ड मान्य हुँदैन।',
  },
  alternatives: [
    {
      ja: '被保険者記録照会回答票と納付Ⅰ・Ⅱ',
      en: 'The pension office’s record, with payment parts I and II',
      vi: 'Phiếu tra cứu của văn phòng lương hưu, kèm phần I và II',
      zh: '年金事务所的记录答复单及缴纳Ⅰ、Ⅱ',
      ne: 'पेन्सन कार्यालयको अभिलेख, भुक्तानी भाग I र II सहित',
    },
    {
      ja: 'ねんきんネットの「各月の年金記録」',
      en: 'The monthly record from Nenkin Net',
      vi: 'Bản ghi theo tháng trên Nenkin Net',
      zh: '年金网的每月年金记录',
      ne: 'नेन्किन नेटको मासिक अभिलेख',
    },
  ],
};

const HEALTH_COVER_PROOF = {
  ...REDACTED_ATTACHMENT,
  code: 'health-cover-proof',
  sampleImage: 'health-insurance',
  name: COMMON_LABELS.healthCoverProof,
  hint: {
    ja: '世帯全員分の、マイナポータルの資格情報か資格確認書です。保険者番号と記号・番号は黒塗りします。',
    en: 'For the whole household: the Mynaportal screen or the eligibility certificate (資格確認書). Black out the insurer and member numbers.',
    vi: 'Cho cả hộ: màn hình Mynaportal hoặc giấy xác nhận bảo hiểm (資格確認書). Bôi đen mã đơn vị bảo hiểm và mã số người tham gia.',
    zh: '全家人的 Mynaportal 资格信息或资格确认书。请涂黑保险者编号和被保险者编号。',
    ne: 'घरका सबै सदस्यको: Mynaportal को स्क्रिन वा बीमा प्रमाणपत्र (資格確認書)। बीमक र सदस्य नम्बर कालो पार्नुहोस्।',
  },
};

/**
 * The documents that are filed once for the household.
 *
 * @type {DocumentTemplate[]}
 */
export const HOUSEHOLD_PAYMENT_DOCUMENTS = [
  {
    ...APPLICANT_ATTACHMENT,
    code: 'resident-tax-receipts',
    sampleImage: 'receipt',
    name: {
      ja: '住民税を期限内に納めたことを示す資料',
      en: 'Proof that resident tax was paid on time',
      vi: 'Giấy tờ chứng minh nộp thuế cư trú đúng hạn',
      zh: '按期缴纳住民税的证明',
      ne: 'निवासी कर समयमै तिरेको प्रमाण',
    },
    hint: {
      ja: '納めた日が分かる領収証書や通帳の写しです。',
      en: 'Receipts or bankbook pages that show the day of each payment.',
      vi: 'Biên lai hoặc sổ ngân hàng có ngày nộp.',
      zh: '能看到缴纳日期的收据或存折复印件。',
      ne: 'तिरेको दिन देखिने रसिद वा पासबुकका पाना।',
    },
    isVisible: hasValue('hasPaidResidentTaxDirectly', 'yes'),
    conditionText: {
      ja: '給与から天引きされていない期間がある場合',
      en: 'For any time when it was not taken out of pay',
      vi: 'Cho thời gian không trừ vào lương',
      zh: '有未从工资代扣的期间时',
      ne: 'तलबबाट नकाटिएको समयका लागि',
    },
  },
  {
    ...REDACTED_ATTACHMENT,
    code: 'national-pension-receipts',
    sampleImage: 'receipt',
    name: {
      ja: '国民年金保険料の領収証書の写し',
      en: 'National Pension receipts',
      vi: 'Biên lai nenkin quốc dân',
      zh: '国民年金保险费收据',
      ne: 'राष्ट्रिय पेन्सनका रसिद',
    },
    hint: {
      ja: '国民年金に加入していた月の分をすべて出します。',
      en: 'One for every month on the National Pension.',
      vi: 'Đủ biên lai của mọi tháng tham gia bảo hiểm lương hưu quốc dân.',
      zh: '加入国民年金期间，每个月的收据都要提交。',
      ne: 'राष्ट्रिय पेन्सनमा रहेका सबै महिनाको।',
    },
    isVisible: hasValue('hadNationalPension', 'yes'),
    conditionText: {
      ja: '国民年金の期間がある場合',
      en: 'For any time on the National Pension',
      vi: 'Nếu có thời gian đóng bảo hiểm lương hưu quốc dân',
      zh: '有国民年金期间时',
      ne: 'राष्ट्रिय पेन्सनमा रहेको समयका लागि',
    },
  },
  HEALTH_COVER_PROOF,
  {
    ...REDACTED_ATTACHMENT,
    code: 'health-premium-certificate',
    preparedBy: 'municipality',
    sampleImage: 'receipt',
    maxAgeMonths: CERTIFICATE_MAX_AGE_MONTHS,
    name: {
      ja: '国民健康保険料（税）の納付証明書と領収証書',
      en: 'National Health Insurance payment certificate and receipts',
      vi: 'Giấy chứng nhận và biên lai bảo hiểm y tế quốc dân',
      zh: '国民健康保险费缴纳证明和收据',
      ne: 'राष्ट्रिय स्वास्थ्य बीमा तिरेको प्रमाणपत्र र रसिद',
    },
    hint: {
      ja: '納付証明書は市区町村の役所で取り、加入していた月の領収証書を添えます。',
      en: 'Get the certificate at the city office, and add the receipts for those months.',
      vi: 'Xin giấy chứng nhận tại tòa thị chính và kèm biên lai các tháng đó.',
      zh: '在市区町村窗口领取证明，并附上相应月份的收据。',
      ne: 'प्रमाणपत्र नगर कार्यालयबाट लिएर ती महिनाका रसिद थप्नुहोस्।',
    },
    isVisible: hasValue('hadNationalHealthInsurance', 'yes'),
    conditionText: {
      ja: '国民健康保険の期間がある場合',
      en: 'For any time on National Health Insurance',
      vi: 'Nếu có thời gian tham gia bảo hiểm y tế quốc dân',
      zh: '有国民健康保险期间时',
      ne: 'राष्ट्रिय स्वास्थ्य बीमामा रहेको समयका लागि',
    },
  },
  {
    ...APPLICANT_ATTACHMENT,
    code: 'social-insurance-certificate',
    preparedBy: 'pensionOffice',
    sampleImage: 'receipt',
    name: {
      ja: '社会保険料納入証明書',
      en: 'The business’s social insurance certificate',
      vi: 'Giấy chứng nhận đóng bảo hiểm xã hội của cơ sở',
      zh: '社会保险费缴纳证明',
      ne: 'व्यवसायको सामाजिक बीमा प्रमाणपत्र',
    },
    hint: {
      ja: '年金事務所で取ります。領収証書の写しでも構いません。',
      en: 'From the pension office. Copies of the receipts are accepted instead.',
      vi: 'Xin tại văn phòng lương hưu. Có thể thay bằng bản sao biên lai.',
      zh: '在年金事务所领取，也可用收据复印件。',
      ne: 'पेन्सन कार्यालयबाट। यसको सट्टा रसिदका प्रतिलिपि पनि चल्छन्।',
    },
    isVisible: ({ values }) => [values.isBusinessOwner, values['sponsor.isBusinessOwner']].includes('yes'),
    conditionText: {
      ja: '事業主の場合',
      en: 'For a business owner',
      vi: 'Với chủ kinh doanh',
      zh: '经营者',
      ne: 'व्यवसाय मालिकका लागि',
    },
  },
];

function createYearlyTaxCertificates(owner, getTaxYearCount) {
  const template = assignOwner({ ...TAX_CERTIFICATES, questions: [INCOME_AND_PAYMENT_QUESTION] }, owner);
  const getInstances = (context) =>
    listTaxYears(context.filingDate, getTaxYearCount(context)).map((year) => ({
      id: String(year),
      name: interpolateText(YEARLY_NAME, { name: template.name, year: getTaxYearName(year) }),
    }));
  return { ...template, getInstances };
}

/**
 * Builds one person's tax and pension documents, with a slot for each year of resident tax.
 *
 * @param {'applicant' | 'sponsor'} owner
 * @param {(context: CaseContext) => number} getTaxYearCount
 * @returns {DocumentTemplate[]}
 */
export function createPaymentDocuments(owner, getTaxYearCount) {
  return [
    createYearlyTaxCertificates(owner, getTaxYearCount),
    assignOwner(NATIONAL_TAX_CERTIFICATE, owner),
    assignOwner(PENSION_RECORD, owner),
  ];
}
