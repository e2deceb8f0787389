import { localizeDate } from '@sorotta/domain/dates/formatDate.js';
import { RENEWAL_AND_CHANGE_FEES, summarizeFee } from '@sorotta/domain/procedures/fees.js';
import { getProcedure } from '@sorotta/domain/procedures/index.js';
import { interpolateText } from '@sorotta/domain/text/localizedText.js';
import { formatFee, formatFeeBand, joinTexts } from '../passages/textBlocks.js';
import { SOURCES } from './sources.js';

const [RENEWAL_FEE, PREVIOUS_RENEWAL_FEE] = RENEWAL_AND_CHANGE_FEES;
const [PERMANENT_FEE, PREVIOUS_PERMANENT_FEE] = getProcedure('permanent-work').feeSchedule;
const [VISIT_FEE] = getProcedure('family-visit').feeSchedule;

/** `introduction` may contain `{date}`, the effective date of `fee`. */
function describeFee(fee, introduction) {
  return joinTexts([interpolateText(introduction, { date: localizeDate(fee.effectiveFrom) }), formatFee(fee)]);
}

/** @type {import('../types.js').Passage[]} */
export const FEE_ENTRIES = [
  {
    id: 'fee-amount',
    patterns: [
      'fee',
      'fee renew|change|apply|visa',
      'fee renew|change visa',
      'fee revenueStamp renew|change|visa !pay !paymentMethod !how !where',
    ],
    source: SOURCES.fees,
    caseTopics: ['fee'],
    question: {
      ja: '更新や変更の手数料はいくらですか？',
      en: 'How much is the fee for a renewal or change?',
      vi: 'Lệ phí gia hạn hoặc đổi tư cách là bao nhiêu?',
      zh: '更新或变更的手续费是多少？',
      ne: 'नवीकरण वा परिवर्तनको शुल्क कति हो?',
    },
    answer: describeFee(RENEWAL_FEE, {
      ja: '{date}以降に受け付けられる更新・変更の、1人あたりの額です。',
      en: 'This is the amount per person for a renewal or change received from {date}.',
      vi: 'Đây là mức phí mỗi người cho hồ sơ gia hạn hoặc đổi tư cách nhận từ {date}.',
      zh: '以下是{date}起受理的更新或变更的每人金额。',
      ne: '{date} देखि दर्ता हुने नवीकरण वा परिवर्तनमा प्रतिव्यक्ति यति लाग्छ।',
    }),
  },
  {
    id: 'fee-online',
    patterns: ['fee online', 'fee online renew|change|apply'],
    source: SOURCES.fees,
    question: {
      ja: 'オンライン申請だと手数料は安くなりますか？',
      en: 'Is the fee cheaper online?',
      vi: 'Nộp trực tuyến có rẻ hơn không?',
      zh: '在线申请的手续费更便宜吗？',
      ne: 'अनलाइन गर्दा शुल्क सस्तो पर्छ?',
    },
    answer: describeFee(RENEWAL_FEE, {
      ja: '更新・変更は、3か月を超える期間ならオンラインのほうが安くなります。',
      en: 'A renewal or change is cheaper online for any period over 3 months.',
      vi: 'Gia hạn hoặc đổi tư cách trực tuyến rẻ hơn với thời hạn trên 3 tháng.',
      zh: '更新或变更获批的在留期间超过3个月时，在线申请更便宜。',
      ne: '3 महिनाभन्दा लामो अवधिको नवीकरण वा परिवर्तन अनलाइन गर्दा सस्तो पर्छ।',
    }),
  },
  {
    id: 'fee-payment',
    patterns: [
      'paymentMethod pay|fee',
      'revenueStamp',
      'pay how|where|when',
      'pay fee how|where|when',
      'pay fee renew|change how|where|when',
      'paymentMethod|revenueStamp fee renew|change|online',
      'pay fee apply result',
      'pay fee renew apply result',
      'fee paymentMethod pay',
      'fee when pay apply',
      'pay fee renew|change engineer|cook|student|dependent|skilledWorker|japaneseSpouse how|where|when',
    ],
    source: SOURCES.payment,
    question: {
      ja: '手数料はどうやって支払いますか？',
      en: 'How do I pay the fee?',
      vi: 'Trả lệ phí bằng cách nào?',
      zh: '手续费怎么支付？',
      ne: 'शुल्क कसरी तिर्ने?',
    },
    answer: {
      ja: '窓口申請は収入印紙で、オンライン申請はコンビニか銀行で支払います。クレジットカードは使えません。金額は許可された期間で決まるので、支払いは許可のときです。',
      en: 'At the counter you pay with revenue stamps (収入印紙). For an online application you pay at a convenience store or bank; credit cards are not accepted. The amount follows the period granted, so you pay when it is granted.',
      vi: 'Tại quầy, bạn trả bằng tem lệ phí (収入印紙). Nộp trực tuyến thì trả ở cửa hàng tiện lợi hoặc ngân hàng; không dùng được thẻ tín dụng. Số tiền tùy thời hạn được cấp nên bạn trả khi được cấp.',
      zh: '窗口申请用收入印纸缴纳；在线申请在便利店或银行支付，不能用信用卡。金额取决于获批期间，因此在获批时缴纳。',
      ne: 'काउन्टरमा राजस्व टिकट (収入印紙) बाट तिरिन्छ। अनलाइन आवेदनमा कन्बिनी वा बैंकबाट तिरिन्छ; क्रेडिट कार्ड चल्दैन। पाएको बसाइ अवधिअनुसार शुल्क लाग्ने भएकाले स्वीकृत हुँदा तिरिन्छ।',
    },
  },
  {
    id: 'revenue-stamps',
    patterns: ['revenueStamp where|obtain', 'revenueStamp where obtain|fee|renew'],
    source: SOURCES.revenueStamps,
    question: {
      ja: '収入印紙はどこで買えますか？',
      en: 'Where do I buy revenue stamps?',
      vi: 'Mua tem lệ phí ở đâu?',
      zh: '收入印纸在哪里买？',
      ne: 'राजस्व टिकट कहाँ किन्ने?',
    },
    answer: {
      ja: '収入印紙は郵便局で買えます。コンビニにもありますが、少額のものだけのことが多いです。',
      en: 'Buy revenue stamps (収入印紙) at a post office. Convenience stores sell them too, but often only in small amounts.',
      vi: 'Mua tem lệ phí (収入印紙) ở bưu điện. Cửa hàng tiện lợi cũng bán nhưng thường chỉ có mệnh giá nhỏ.',
      zh: '收入印纸可在邮局购买。便利店也有售，但往往只有小面额。',
      ne: 'राजस्व टिकट (収入印紙) हुलाक कार्यालयमा किन्नुहोस्। कन्बिनीमा पनि पाइन्छ, तर प्रायः सानो रकमको मात्र।',
    },
  },
  {
    id: 'fee-increase',
    patterns: ['fee ruleChange', 'fee ruleChange renew|change|permanent'],
    source: SOURCES.fees,
    question: {
      ja: '手数料はいつ値上げされましたか？',
      en: 'When did the fees go up?',
      vi: 'Lệ phí tăng từ khi nào?',
      zh: '手续费什么时候上涨的？',
      ne: 'शुल्क कहिलेदेखि बढेको हो?',
    },
    answer: interpolateText(
      {
        ja: '{date}の受付分から、更新・変更は{renewalFee}、永住は{permanentFee}になりました。それより前に受け付けられた申請は、許可が後でも{previousRenewalFee}、永住は{previousPermanentFee}です。',
        en: 'From {date} a renewal or change costs {renewalFee}, and permanent residence {permanentFee}. An application received before that day keeps the old fee even if granted later: {previousRenewalFee}, or {previousPermanentFee} for permanent residence.',
        vi: 'Từ {date}, gia hạn hoặc đổi tư cách là {renewalFee}, vĩnh trú là {permanentFee}. Hồ sơ nhận trước ngày đó vẫn theo mức cũ dù được cấp sau: {previousRenewalFee}, vĩnh trú {previousPermanentFee}.',
        zh: '{date}起，更新或变更为{renewalFee}，永住为{permanentFee}。此前受理的申请即使之后获批，仍按旧标准：{previousRenewalFee}，永住{previousPermanentFee}。',
        ne: '{date} देखि नवीकरण वा परिवर्तनमा {renewalFee} र स्थायी बसोबासमा {permanentFee} लाग्छ। त्यसअघि दर्ता भएका आवेदनमा पछि स्वीकृत भए पनि पुरानै शुल्क लाग्छ: {previousRenewalFee}, स्थायी बसोबासमा {previousPermanentFee}।',
      },
      {
        date: localizeDate(RENEWAL_FEE.effectiveFrom),
        renewalFee: summarizeFee(RENEWAL_FEE),
        permanentFee: summarizeFee(PERMANENT_FEE),
        previousRenewalFee: formatFeeBand(PREVIOUS_RENEWAL_FEE.bands[0]),
        previousPermanentFee: summarizeFee(PREVIOUS_PERMANENT_FEE),
      },
    ),
  },
  {
    id: 'fee-reduction',
    patterns: ['reduction', 'reduction fee', 'reduction fee renew|change|permanent'],
    source: SOURCES.fees,
    question: {
      ja: '手数料の減額はありますか？',
      en: 'Is there a fee reduction if I cannot afford it?',
      vi: 'Khó khăn thì có được giảm lệ phí không?',
      zh: '手续费可以减免吗？',
      ne: 'शुल्कमा छुट पाइन्छ?',
    },
    answer: {
      ja: '生活保護を受けるほど困窮していて、かつ人道上の配慮が必要な場合に限り、更新・変更は10,000円、永住は20,000円に減額されます。',
      en: 'Only when you are in hardship at the level of public welfare and there is also a humanitarian need. The fee is then ¥10,000 for a renewal or change, and ¥20,000 for permanent residence.',
      vi: 'Chỉ khi bạn khó khăn ở mức nhận trợ cấp sinh hoạt và đồng thời có lý do nhân đạo. Khi đó phí gia hạn hoặc đổi tư cách là 10.000 yên, vĩnh trú là 20.000 yên.',
      zh: '仅限生活困难达到领取生活保护的程度、且有人道需要的情况。此时更新或变更为10,000日元，永住为20,000日元。',
      ne: 'सरकारी भत्ता चाहिने स्तरको आर्थिक कठिनाइ र मानवीय कारण दुवै भए मात्र पाइन्छ। त्यसबेला नवीकरण वा परिवर्तनमा 10,000 र स्थायी बसोबासमा 20,000 येन लाग्छ।',
    },
  },
  {
    id: 'fee-permanent',
    patterns: ['fee permanent', 'fee permanent refusal'],
    source: SOURCES.permanentOverview,
    caseTopics: ['fee'],
    screenLink: { route: 'ProcedurePicker', params: { group: 'permanent' } },
    question: {
      ja: '永住申請の手数料はいくらですか？',
      en: 'How much does permanent residence cost?',
      vi: 'Lệ phí xin vĩnh trú là bao nhiêu?',
      zh: '申请永住的费用是多少？',
      ne: 'स्थायी बसोबासको शुल्क कति हो?',
    },
    answer: describeFee(PERMANENT_FEE, {
      ja: '{date}以降に受け付けられる永住申請の、1人あたりの額です。',
      en: 'This is the amount per person for a permanent residence application received from {date}.',
      vi: 'Đây là mức phí mỗi người cho hồ sơ vĩnh trú nhận từ {date}.',
      zh: '以下是{date}起受理的永住申请的每人金额。',
      ne: '{date} देखि दर्ता हुने स्थायी बसोबासको आवेदनमा प्रतिव्यक्ति यति लाग्छ।',
    }),
  },
  {
    id: 'fee-visit',
    patterns: ['fee visit', 'fee visit parent|family|relative', 'fee parent|relative visa|bring'],
    source: SOURCES.visaFees,
    caseTopics: ['fee'],
    screenLink: { route: 'ProcedurePicker', params: { group: 'visit' } },
    question: {
      ja: '親族訪問ビザの手数料はいくらですか？',
      en: 'How much does a visit visa cost?',
      vi: 'Lệ phí visa thăm thân là bao nhiêu?',
      zh: '探亲签证的费用是多少？',
      ne: 'भिजिट भिसाको शुल्क कति हो?',
    },
    answer: describeFee(VISIT_FEE, {
      ja: '{date}からの親族訪問ビザの額です。数次ビザはこれより高くなります。',
      en: 'This is the amount for a visit visa from {date}. Multiple entry costs more.',
      vi: 'Đây là mức phí visa thăm thân từ {date}. Visa nhiều lần có phí cao hơn.',
      zh: '以下是{date}起探亲签证的金额，多次签证费用更高。',
      ne: '{date} देखि भिजिट भिसामा यति लाग्छ। बहुप्रवेश भिसामा बढी लाग्छ।',
    }),
  },
  {
    id: 'fee-eligibility',
    patterns: ['fee eligibility', 'fee bring|eligibility spouse|child|family|dependent !visit !income !savings'],
    source: SOURCES.eligibility,
    caseTopics: ['fee'],
    screenLink: { route: 'ProcedurePicker', params: { group: 'sponsor' } },
    question: {
      ja: '在留資格認定証明書に手数料はかかりますか？',
      en: 'Is there a fee for a certificate of eligibility?',
      vi: 'Xin giấy COE có mất phí không?',
      zh: '在留资格认定证明书收费吗？',
      ne: 'COE को शुल्क लाग्छ?',
    },
    answer: {
      ja: '在留資格認定証明書の申請は無料です。その後に海外で申請するビザには、別の手数料があります。',
      en: 'A certificate of eligibility is free. The entry visa that your family then applies for abroad has its own fee.',
      vi: 'Xin giấy chứng nhận tư cách lưu trú (COE) là miễn phí. Visa nhập cảnh mà người nhà xin sau đó ở nước ngoài có lệ phí riêng.',
      zh: '申请在留资格认定证明书免费。之后家人在海外申请入境签证时另有费用。',
      ne: 'COE निःशुल्क हो। त्यसपछि परिवारले विदेशमा लिने प्रवेश भिसाको भने छुट्टै शुल्क हुन्छ।',
    },
  },
];
