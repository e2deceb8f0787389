/** The messages that an applicant and an office write in screenshot scenes, by language. */
export const SAMPLE_CONVERSATIONS = {
  en: {
    questions: ['Hello, my card expires in March.', 'I moved in November.', 'What would a renewal cost?'],
    followUp: 'And for my wife?',
    documentRequest: 'Please add the back, with your new address.',
    quote: 'Checking, filing and collecting your new card.',
  },
  ja: {
    questions: ['在留期限が3月です。', '11月に引っ越しました。', '更新の費用はいくらですか？'],
    followUp: '妻の分はどうなりますか？',
    documentRequest: '新しい住所が書かれた裏面も追加してください。',
    quote: '書類の確認、申請、新しいカードの受け取りを含みます。',
  },
  vi: {
    questions: ['Thẻ của tôi hết hạn vào tháng 3.', 'Tôi chuyển nhà hồi tháng 11.', 'Phí gia hạn là bao nhiêu ạ?'],
    followUp: 'Còn vợ tôi thì sao ạ?',
    documentRequest: 'Anh vui lòng bổ sung mặt sau có ghi địa chỉ mới.',
    quote: 'Gồm kiểm tra, nộp hồ sơ và nhận thẻ mới.',
  },
  zh: {
    questions: ['您好，我的在留卡3月到期。', '我11月搬了家。', '办理更新需要多少钱？'],
    followUp: '我妻子的呢？',
    documentRequest: '请补充写有新地址的背面。',
    quote: '费用包含材料审核、提交申请和领取新卡。',
  },
  ne: {
    questions: ['नमस्ते, मेरो कार्ड मार्चमा सकिन्छ।', 'म नोभेम्बरमा घर सरेँ।', 'नवीकरण गर्न कति लाग्छ?'],
    followUp: 'अनि मेरी श्रीमतीको नि?',
    documentRequest: 'नयाँ ठेगाना लेखिएको पछाडिको भाग पनि थपिदिनुहोस्।',
    quote: 'जाँच गर्ने, आवेदन बुझाउने र नयाँ कार्ड लिने कामसहित।',
  },
};
