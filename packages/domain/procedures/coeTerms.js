import { NO_FEE } from './fees.js';
import { PRINT_STEP } from './filingTerms.js';

/** What every certificate of eligibility shares. Source: https://www.moj.go.jp/isa/applications/procedures/16-1.html, 2026-05. */
export const COE_TERMS = {
  group: 'sponsor',
  venue: 'sponsorBureau',
  hasSponsor: true,
  feeSchedule: NO_FEE,
  getFilingPeriod: () => ({}),
  filingWindow: {
    ja: '来日する前に、余裕をもって申請します。',
    en: 'File well before they travel to Japan.',
    vi: 'Nộp sớm, trước khi người thân sang Nhật.',
    zh: '请在家属来日之前尽早申请。',
    ne: 'उहाँ जापान आउनुभन्दा निकै अघि आवेदन दिनुहोस्।',
  },
  processingTime: { ja: '1〜3か月', en: '1 to 3 months', vi: '1 đến 3 tháng', zh: '1至3个月', ne: '1 देखि 3 महिना' },
  filingSteps: [
    PRINT_STEP,
    {
      ja: '日本に住む親族の住所地を管轄する入管の窓口に提出します。郵送はできません。',
      en: 'The relative in Japan hands the set in at the immigration bureau for their address. It cannot be sent by post.',
      vi: 'Người thân ở Nhật nộp tại Cục Xuất nhập cảnh phụ trách nơi mình ở. Không nộp qua bưu điện được.',
      zh: '由在日亲属到其住址所属的入管局窗口递交，不可邮寄。',
      ne: 'जापानमा भएका नातेदारले आफ्नो ठेगाना हेर्ने अध्यागमन कार्यालयमा बुझाउनुपर्छ। हुलाकबाट मिल्दैन।',
    },
    {
      ja: '証明書が届いたら本人に送り、本人が日本大使館・総領事館で査証を申請します。',
      en: 'When the certificate arrives, send it to them. They use it to apply for a visa at a Japanese embassy or consulate.',
      vi: 'Khi nhận được giấy chứng nhận, hãy gửi cho người thân để xin visa tại đại sứ quán hoặc lãnh sự quán Nhật.',
      zh: '收到证明书后寄给国外的家人，由其凭证明书到日本使领馆申请签证。',
      ne: 'प्रमाणपत्र आएपछि उहाँलाई पठाउनुहोस्। उहाँले त्यही लिएर जापानी दूतावास वा महावाणिज्य दूतावासमा भिसा आवेदन दिनुपर्छ।',
    },
    {
      ja: '証明書の交付から3か月以内に入国します。',
      en: 'They must arrive within 3 months of the certificate’s date.',
      vi: 'Phải nhập cảnh trong vòng 3 tháng kể từ ngày cấp giấy.',
      zh: '须在证明书签发后3个月内入境。',
      ne: 'प्रमाणपत्र जारी भएको 3 महिनाभित्र जापान आइपुग्नुपर्छ।',
    },
  ],
  notes: [],
};
