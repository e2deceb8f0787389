import { hasValue } from '../../cases/conditions.js';
import { YES_NO_OPTIONS } from '../../fields/options/yesNo.js';
import { hasGrade } from './grades.js';

// The form leaves an item that does not apply blank.
const DECLARATION = {
  type: 'choice',
  isCaseSpecific: true,
  options: [
    ...YES_NO_OPTIONS,
    {
      value: 'notApplicable',
      label: { ja: '該当しない', en: 'Does not apply', vi: 'Không áp dụng', zh: '不适用', ne: 'लागू हुँदैन' },
    },
  ],
};

const DEPOSIT_DETAIL = { type: 'text', isVisible: hasValue('hasDepositContract', 'yes') };
const hasPaidForeignFee = hasValue('hasAgreedToForeignFee', 'yes', 'no');

/**
 * Items 22 to 27 of sheet V.
 *
 * @type {import('../../fields/types.js').Section}
 */
export const DECLARATIONS_SECTION = {
  key: 'declarations',
  icon: 'scale',
  title: {
    ja: '契約と費用の申告',
    en: 'Contracts and fees',
    vi: 'Hợp đồng và chi phí',
    zh: '合同与费用申报',
    ne: 'सम्झौता र शुल्क',
  },
  summary: {
    ja: '保証金・仲介費用・本国の手続き',
    en: 'Deposits, agents, home-country steps',
    vi: 'Tiền đặt cọc, phí môi giới, thủ tục ở nước nhà',
    zh: '保证金、中介费、本国手续',
    ne: 'धरौटी, एजेन्ट शुल्क, स्वदेशका प्रक्रिया',
  },
  fields: [
    {
      key: 'hasDepositContract',
      type: 'yesNo',
      isCaseSpecific: true,
      label: {
        ja: '保証金の徴収・財産管理・違約金の契約の有無',
        en: 'Does anyone hold a deposit or property, or set a penalty, over this job?',
        vi: 'Có ai giữ tiền cọc, tài sản hoặc quy định tiền phạt liên quan đến công việc này không?',
        zh: '是否有人就这份工作收取保证金、管理财产或约定违约金？',
        ne: 'यो कामका लागि कसैले धरौटी वा सम्पत्ति राखेको, वा जरिवाना तोकेको छ?',
      },
    },
    {
      ...DEPOSIT_DETAIL,
      key: 'depositHolderName',
      label: {
        ja: '徴収又は管理機関名',
        en: 'Who holds it',
        vi: 'Tên tổ chức giữ',
        zh: '收取或管理机构名称',
        ne: 'राख्ने संस्थाको नाम',
      },
    },
    {
      ...DEPOSIT_DETAIL,
      key: 'depositDescription',
      label: {
        ja: '徴収金額又は管理財産',
        en: 'The amount or property',
        vi: 'Số tiền hoặc tài sản',
        zh: '金额或财产',
        ne: 'रकम वा सम्पत्ति',
      },
    },
    {
      ...DECLARATION,
      key: 'hasAgreedToForeignFee',
      label: {
        ja: '外国の機関に払う費用の額と内訳を理解し、合意していますか',
        en: 'Do you understand and agree to the fees paid to an agency abroad?',
        vi: 'Bạn có hiểu và đồng ý các khoản phí trả cho tổ chức ở nước ngoài không?',
        zh: '是否了解并同意支付给外国机构的费用及明细？',
        ne: 'विदेशी संस्थालाई तिरेको शुल्क र विवरण बुझेर सहमत हुनुहुन्छ?',
      },
      hint: {
        ja: 'この仕事の取次ぎや準備の費用です。支払いがなければ「該当しない」を選びます。',
        en: 'Fees for arranging or preparing for this job. If you paid none, choose “Does not apply”.',
        vi: 'Phí môi giới hoặc chuẩn bị cho công việc này. Không trả thì chọn “Không áp dụng”.',
        zh: '指这份工作的中介或准备费用。未支付请选“不适用”。',
        ne: 'यो काम मिलाउने वा तयारीको शुल्क। नतिरेको भए “लागू हुँदैन” छान्नुहोस्।',
      },
    },
    {
      key: 'foreignAgencyName',
      type: 'text',
      isVisible: hasPaidForeignFee,
      label: {
        ja: '外国の機関名',
        en: 'Name of that agency',
        vi: 'Tên tổ chức đó',
        zh: '外国机构名称',
        ne: 'त्यो संस्थाको नाम',
      },
    },
    {
      key: 'foreignFeeAmount',
      type: 'yen',
      isVisible: hasPaidForeignFee,
      label: {
        ja: '支払額（日本円に換算）',
        en: 'Amount paid, roughly, in yen',
        vi: 'Số tiền đã trả, quy ra yên',
        zh: '支付金额（折合日元）',
        ne: 'तिरेको अन्दाजी रकम (येनमा)',
      },
    },
    {
      ...DECLARATION,
      key: 'hasFollowedHomeProcedures',
      label: {
        ja: '本国で定められた手続きを経ていますか',
        en: 'Have you done what your country requires for working in Japan?',
        vi: 'Bạn đã làm thủ tục mà nước mình quy định để làm việc tại Nhật chưa?',
        zh: '是否已办理本国规定的赴日工作手续？',
        ne: 'जापानमा काम गर्न आफ्नो देशले तोकेको प्रक्रिया पूरा गर्नुभयो?',
      },
      hint: {
        ja: '手続きの有無は、勤務先か大使館に確認できます。',
        en: 'Your employer or embassy can tell you whether your country has such a procedure.',
        vi: 'Hỏi công ty hoặc đại sứ quán xem nước bạn có thủ tục này không.',
        zh: '是否有此类手续，可向工作单位或大使馆确认。',
        ne: 'यस्तो प्रक्रिया छ कि छैन, रोजगारदाता वा दूतावासलाई सोध्नुहोस्।',
      },
    },
    {
      ...DECLARATION,
      key: 'hasAgreedToRegularCosts',
      label: {
        ja: '日本で定期的に負担する費用を理解し、合意していますか',
        en: 'Do you understand and agree to your regular charges in Japan?',
        vi: 'Bạn có hiểu và đồng ý các khoản phải trả định kỳ tại Nhật không?',
        zh: '是否了解并同意在日本定期负担的费用？',
        ne: 'जापानमा नियमित तिर्ने खर्च बुझेर सहमत हुनुहुन्छ?',
      },
      hint: {
        ja: '寮費や食費などです。負担がなければ「該当しない」を選びます。',
        en: 'Such as housing or meals. If you pay none, choose “Does not apply”.',
        vi: 'Như tiền nhà, tiền ăn. Không có thì chọn “Không áp dụng”.',
        zh: '如住宿费、餐费。没有请选“不适用”。',
        ne: 'जस्तै बास वा खाना। केही नतिर्ने भए “लागू हुँदैन” छान्नुहोस्।',
      },
    },
    {
      ...DECLARATION,
      key: 'willTransferSkills',
      isVisible: hasGrade(2),
      label: {
        ja: '技能実習で得た技能の本国への移転に努めますか',
        en: 'Will you try to pass your intern skills on to your home country?',
        vi: 'Bạn sẽ cố gắng chuyển giao kỹ năng đã thực tập về nước chứ?',
        zh: '是否会努力把实习所学技能传回本国？',
        ne: 'प्रशिक्षणमा सिकेको सीप स्वदेशमा हस्तान्तरण गर्ने प्रयास गर्नुहुन्छ?',
      },
      hint: {
        ja: '技能実習生だったことがなければ「該当しない」を選びます。',
        en: 'If you were never a technical intern, choose “Does not apply”.',
        vi: 'Chưa từng là thực tập sinh thì chọn “Không áp dụng”.',
        zh: '未当过技能实习生请选“不适用”。',
        ne: 'कहिल्यै प्राविधिक प्रशिक्षार्थी नभएको भए “लागू हुँदैन” छान्नुहोस्।',
      },
    },
    {
      ...DECLARATION,
      key: 'meetsIndustryCriteria',
      label: {
        ja: '分野に特有の基準に適合していますか',
        en: 'Do you meet the special criteria of your industry?',
        vi: 'Bạn có đáp ứng tiêu chuẩn riêng của ngành không?',
        zh: '是否符合所在行业的特有标准？',
        ne: 'आफ्नो क्षेत्रका विशेष मापदण्ड पूरा गर्नुहुन्छ?',
      },
      hint: {
        ja: '基準の有無は勤務先に確認してください。',
        en: 'Ask your employer whether your industry has any.',
        vi: 'Hãy hỏi công ty xem ngành của bạn có tiêu chuẩn này không.',
        zh: '请向工作单位确认是否有此类标准。',
        ne: 'यस्ता मापदण्ड छन् कि छैनन्, रोजगारदातालाई सोध्नुहोस्।',
      },
    },
  ],
};
