import { hasScopeValue, includesValue } from '../../cases/conditions.js';
import { COMMON_LABELS } from '../../text/commonLabels.js';
import { interpolateText } from '../../text/localizedText.js';
import {
  FUNDING_SOURCE_OPTIONS,
  SCHOLARSHIP_PROVIDER_OPTIONS,
  SUPPORTER_KINSHIP_OPTIONS,
  TRANSFER_METHOD_OPTIONS,
} from './fundingOptions.js';

const MONTHLY_AMOUNT_LABEL = {
  ja: '月平均支弁額（{choice}）',
  en: 'Monthly amount: {choice}',
  vi: 'Số tiền mỗi tháng: {choice}',
  zh: '每月金额：{choice}',
  ne: 'मासिक रकम: {choice}',
};
const TRANSFER_AMOUNT_LABEL = {
  ja: '金額（{choice}）',
  en: 'Amount: {choice}',
  vi: 'Số tiền: {choice}',
  zh: '金额：{choice}',
  ne: 'रकम: {choice}',
};

export const hasScholarship = includesValue('fundingSources', 'scholarship');
const isCashCarried = includesValue('transferMethods', 'carried');

/** Builds one amount per option of the field `choiceKey`, keyed by the option's value and `keySuffix`. */
function createAmountFields({ choiceKey, options, keySuffix, label }) {
  return options.map((option) => ({
    key: option.value + keySuffix,
    type: 'yen',
    isCaseSpecific: true,
    isVisible: includesValue(choiceKey, option.value),
    label: interpolateText(label, { choice: option.label }),
  }));
}

const SUPPORTERS_GROUP = {
  key: 'payers',
  type: 'rows',
  isRequired: true,
  isVisible: includesValue('fundingSources', 'overseasSupporter', 'localSupporter'),
  label: { ja: '経費支弁者', en: 'People who pay', vi: 'Người chu cấp', zh: '经费支付人', ne: 'खर्च बेहोर्ने व्यक्ति' },
  columns: [
    { key: 'payerName', type: 'text', label: COMMON_LABELS.name },
    {
      key: 'payerKinship',
      type: 'choice',
      options: SUPPORTER_KINSHIP_OPTIONS,
      label: {
        ja: '申請人との関係',
        en: 'Relationship to you',
        vi: 'Quan hệ với bạn',
        zh: '与您的关系',
        ne: 'तपाईंसँगको नाता',
      },
    },
    {
      key: 'payerKinshipOther',
      type: 'text',
      isVisible: hasScopeValue('payerKinship', 'other'),
      label: {
        ja: '申請人との関係（その他）',
        en: 'What relationship?',
        vi: 'Quan hệ cụ thể',
        zh: '具体关系',
        ne: 'कस्तो नाता?',
      },
    },
    { key: 'payerAddress', type: 'text', label: COMMON_LABELS.address },
    {
      key: 'payerPhone',
      type: 'internationalPhone',
      label: COMMON_LABELS.phone,
    },
    {
      key: 'payerOccupation',
      type: 'text',
      label: {
        ja: '職業（勤務先の名称）',
        en: 'Occupation and employer',
        vi: 'Nghề nghiệp và nơi làm việc',
        zh: '职业及工作单位',
        ne: 'पेसा र रोजगारदाता',
      },
    },
    {
      key: 'payerWorkPhone',
      type: 'internationalPhone',
      isRequired: false,
      label: {
        ja: '勤務先の電話番号',
        en: 'Work phone number',
        vi: 'Điện thoại nơi làm việc',
        zh: '单位电话',
        ne: 'कार्यालयको फोन नम्बर',
      },
    },
    {
      key: 'payerIncome',
      type: 'yen',
      label: {
        ja: '年収',
        en: 'Yearly income, in yen',
        vi: 'Thu nhập năm, tính bằng yên',
        zh: '年收入（日元）',
        ne: 'वार्षिक आम्दानी, येनमा',
      },
    },
  ],
};

/** @type {import('../../fields/types.js').Section} */
export const FUNDING_SECTION = {
  key: 'funding',
  icon: 'wallet',
  title: { ja: '滞在費の支弁', en: 'Paying for the stay', vi: 'Chi phí lưu trú', zh: '费用来源', ne: 'बसाइको खर्च' },
  summary: {
    ja: '生活費・学費・家賃',
    en: 'Living costs, tuition and rent',
    vi: 'Sinh hoạt phí, học phí, tiền nhà',
    zh: '生活费、学费、房租',
    ne: 'जीवनयापन खर्च, पढाइ शुल्क र भाडा',
  },
  fields: [
    {
      key: 'fundingSources',
      type: 'multiChoice',
      options: FUNDING_SOURCE_OPTIONS,
      label: { ja: '支弁方法', en: 'Who pays?', vi: 'Ai chi trả?', zh: '由谁支付？', ne: 'कसले तिर्छ?' },
      hint: {
        ja: '生活費・学費・家賃のすべてについて選びます。',
        en: 'Include living costs, tuition and rent. Choose all that apply.',
        vi: 'Tính cả sinh hoạt phí, học phí, tiền nhà. Chọn tất cả mục phù hợp.',
        zh: '包括生活费、学费和房租，可多选。',
        ne: 'जीवनयापन खर्च, पढाइ शुल्क र भाडा सबै गन्नुहोस्। मिल्ने सबै रोज्नुहोस्।',
      },
    },
    ...createAmountFields({
      choiceKey: 'fundingSources',
      options: FUNDING_SOURCE_OPTIONS,
      keySuffix: 'MonthlyAmount',
      label: MONTHLY_AMOUNT_LABEL,
    }),
    {
      key: 'transferMethods',
      type: 'multiChoice',
      options: TRANSFER_METHOD_OPTIONS,
      isCaseSpecific: true,
      isRequired: includesValue('fundingSources', 'overseasSupporter'),
      label: {
        ja: '送金・携行等の別',
        en: 'How does the money reach Japan?',
        vi: 'Tiền được đưa sang Nhật bằng cách nào?',
        zh: '资金如何进入日本？',
        ne: 'पैसा जापान कसरी आउँछ?',
      },
    },
    ...createAmountFields({
      choiceKey: 'transferMethods',
      options: TRANSFER_METHOD_OPTIONS,
      keySuffix: 'TransferAmount',
      label: TRANSFER_AMOUNT_LABEL,
    }),
    {
      key: 'cashCarrierName',
      type: 'text',
      isCaseSpecific: true,
      isVisible: isCashCarried,
      label: {
        ja: '携行者',
        en: 'Who carried the cash?',
        vi: 'Ai mang tiền sang?',
        zh: '携带人',
        ne: 'नगद कसले ल्यायो?',
      },
    },
    {
      key: 'cashCarriedDate',
      type: 'date',
      isCaseSpecific: true,
      isVisible: isCashCarried,
      label: {
        ja: '携行時期',
        en: 'When was it carried?',
        vi: 'Mang sang khi nào?',
        zh: '携带时间',
        ne: 'कहिले ल्याइयो?',
      },
    },
    SUPPORTERS_GROUP,
    {
      key: 'scholarshipProviders',
      type: 'multiChoice',
      options: SCHOLARSHIP_PROVIDER_OPTIONS,
      isVisible: hasScholarship,
      label: {
        ja: '奨学金支給機関',
        en: 'Who pays the scholarship?',
        vi: 'Nơi cấp học bổng',
        zh: '奖学金发放机构',
        ne: 'छात्रवृत्ति कसले दिन्छ?',
      },
    },
    {
      key: 'scholarshipFoundationName',
      type: 'text',
      isVisible: includesValue('scholarshipProviders', 'foundation'),
      label: {
        ja: '公益法人の名称',
        en: 'Name of the association or foundation',
        vi: 'Tên hiệp hội hoặc quỹ',
        zh: '社团或财团名称',
        ne: 'संघ वा प्रतिष्ठानको नाम',
      },
    },
    {
      key: 'scholarshipProviderOther',
      type: 'text',
      isVisible: includesValue('scholarshipProviders', 'other'),
      label: {
        ja: '奨学金支給機関（その他）',
        en: 'Name of the other provider',
        vi: 'Tên nơi cấp khác',
        zh: '其他机构名称',
        ne: 'अन्य संस्थाको नाम',
      },
    },
  ],
};
