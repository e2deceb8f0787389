import { SOURCES } from './sources.js';

/** @type {import('../types.js').Passage[]} */
export const RESULT_ENTRIES = [
  {
    id: 'approval-prediction',
    patterns: [
      'approval',
      'approval visa|renew|change|permanent|apply|eligibility|visit|app|dependent|engineer|japaneseSpouse',
      'approval permanent|renew income|years|engineer|student|refusal',
    ],
    screenLink: { route: 'Messages' },
    question: {
      ja: '私の申請は許可されますか？',
      en: 'Will my application be approved?',
      vi: 'Hồ sơ của tôi có đậu không?',
      zh: '我的申请能通过吗？',
      ne: 'मेरो आवेदन स्वीकृत होला?',
    },
    answer: {
      ja: '許可するかどうかは入管だけが判断するため、結果の予想はできません。このアプリで書類の不足や間違いを確認でき、個別の事情は提携事務所に相談できます。',
      en: 'Only the immigration authority decides, and I cannot predict the result. This app can check for missing papers and mistakes, and a partner office can advise on your circumstances.',
      vi: 'Chỉ Cục Xuất nhập cảnh mới quyết định, tôi không thể dự đoán kết quả. Ứng dụng giúp kiểm tra thiếu sót, còn văn phòng đối tác có thể tư vấn trường hợp của bạn.',
      zh: '是否批准只由入管局决定，我无法预测结果。本应用可以检查材料缺漏和错误，个人情况可咨询合作事务所。',
      ne: 'निर्णय अध्यागमनले मात्र गर्छ, म नतिजा अनुमान गर्न सक्दिनँ। एपले छुटेका कागजात र गल्ती जाँच्छ, र तपाईंको अवस्थाबारे कानुनी कार्यालयले सल्लाह दिन सक्छ।',
    },
  },
  {
    id: 'refusal',
    patterns: [
      'refusal visa|renew|change|apply|permanent|eligibility|how',
      'refusal visa|renew|change|apply|permanent|eligibility how',
    ],
    source: SOURCES.refusal,
    screenLink: { route: 'Messages' },
    question: {
      ja: '申請が不許可になったらどうすればいいですか？',
      en: 'What do I do if my application is refused?',
      vi: 'Hồ sơ bị từ chối thì phải làm sao?',
      zh: '申请被拒怎么办？',
      ne: 'आवेदन अस्वीकार भए के गर्ने?',
    },
    answer: {
      ja: 'まず入管で理由をすべて聞いてください。在留期間が残っていて理由を解消できるなら、再申請できます。残っていない場合は、通常、出国準備の資格に変わります。すぐ専門家に相談してください。',
      en: 'First ask the bureau for every reason. If your stay has not ended and the cause can be fixed, you can apply again. If it has ended, you are usually moved to a status for preparing to leave. Talk to a professional at once.',
      vi: 'Trước hết hãy hỏi Cục đầy đủ lý do. Nếu còn thời hạn lưu trú và khắc phục được, bạn có thể nộp lại. Nếu đã hết, bạn thường được chuyển sang tư cách chuẩn bị về nước. Hãy hỏi chuyên gia ngay.',
      zh: '先向入管局问清全部理由。在留期间未满且问题可以解决的，可再次申请；已满的通常会转为准备出境的资格。请立即咨询专业人士。',
      ne: 'पहिले अध्यागमनमा सबै कारण सोध्नुहोस्। बसाइ अवधि बाँकी छ र कारण सच्याउन सकिन्छ भने फेरि आवेदन दिन मिल्छ। सकिएको भए प्रायः फर्कने तयारीको भिसा दिइन्छ। तुरुन्त विज्ञसँग सल्लाह लिनुहोस्।',
    },
  },
  {
    id: 'visit-refusal',
    patterns: ['refusal visit', 'refusal visit parent|relative|duration|when|how'],
    source: SOURCES.visitLength,
    screenLink: { route: 'Messages' },
    question: {
      ja: '親族訪問ビザが拒否されたら、いつ再申請できますか？',
      en: 'When can we apply again after a visit visa is refused?',
      vi: 'Visa thăm thân bị từ chối thì khi nào xin lại được?',
      zh: '探亲签证被拒后什么时候能再申请？',
      ne: 'भिजिट भिसा अस्वीकार भए फेरि कहिले आवेदन दिन मिल्छ?',
    },
    answer: {
      ja: '拒否されてから6か月たつまでは、再申請できません。',
      en: 'After a refusal, 6 months must pass before the visitor can apply again.',
      vi: 'Phải chờ 6 tháng sau khi bị từ chối mới được xin lại.',
      zh: '被拒后须满6个月才能再次申请。',
      ne: 'अस्वीकार भएको 6 महिनापछि मात्र फेरि आवेदन दिन मिल्छ।',
    },
  },
  {
    id: 'result-notice',
    patterns: ['postcard', 'postcard bureau|result|documents|renew', 'result how|obtain'],
    source: SOURCES.resultNotice,
    question: {
      ja: '結果はどうやって知らされますか？',
      en: 'How will I be told the result?',
      vi: 'Tôi nhận kết quả bằng cách nào?',
      zh: '结果怎么通知？',
      ne: 'नतिजा कसरी थाहा हुन्छ?',
    },
    answer: {
      ja: '窓口で申請した場合は、入管からはがきが届きます。書かれた期限までに、指定された持ち物と手数料を持って入管へ行き、結果を受け取ります。',
      en: 'After filing at the counter, you get a postcard from the bureau. Go by the date on it, with the items and fee that it names, to receive the result.',
      vi: 'Nếu nộp tại quầy, Cục sẽ gửi bưu thiếp. Hãy đến trước hạn ghi trên đó, mang các giấy tờ và lệ phí được nêu để nhận kết quả.',
      zh: '在窗口申请的，入管局会寄来明信片。请在上面写明的期限内，带上所列物品和手续费去领取结果。',
      ne: 'काउन्टरमा बुझाएको भए अध्यागमनबाट पोस्टकार्ड आउँछ। त्यसमा लेखिएको मितिभित्र भनिएका कुरा र शुल्क लिएर नतिजा लिन जानुहोस्।',
    },
  },
  {
    id: 'travel-while-pending',
    patterns: ['travel|reentry pending|result', 'travel|reentry pending|result renew|change', 'travel|reentry renew'],
    source: SOURCES.reentryWhilePending,
    question: {
      ja: '更新の審査中に一時帰国できますか？',
      en: 'Can I travel abroad while my renewal is pending?',
      vi: 'Đang chờ gia hạn có về nước được không?',
      zh: '更新审查中可以回国吗？',
      ne: 'नवीकरणको नतिजा पर्खँदा विदेश जान मिल्छ?',
    },
    answer: {
      ja: 'みなし再入国許可で出国できます。パスポートと在留カードを持ち、特例期間（満了日から最長2か月）が終わる前に戻って結果を受け取ってください。カードが手元にないときは、出発前に入管へ確認してください。',
      en: 'You can travel on special re-entry. Carry your passport and residence card, and come back to receive the result before the grace period ends, at most 2 months after expiry. If you do not hold your card, ask the bureau before leaving.',
      vi: 'Bạn có thể đi theo diện tái nhập cảnh đặc biệt. Mang hộ chiếu, thẻ cư trú và trở lại nhận kết quả trước khi hết thời gian đặc lệ, tối đa 2 tháng sau ngày hết hạn. Nếu không giữ thẻ, hãy hỏi Cục trước khi đi.',
      zh: '可以凭视同再入国许可出境。请带护照和在留卡，并在特例期间（到期后最长2个月）结束前返回领取结果。在留卡不在手边的，出发前请咨询入管局。',
      ne: 'विशेष रि-एन्ट्रीबाट जान मिल्छ। राहदानी र कार्ड लैजानुहोस् र म्याद सकिएको बढीमा 2 महिनाभित्र फर्केर नतिजा लिनुहोस्। कार्ड साथमा छैन भने जानुअघि अध्यागमनमा सोध्नुहोस्।',
    },
  },
  {
    id: 'additional-documents',
    patterns: ['additional documents bureau|pending'],
    source: SOURCES.skilledWorkerRenewal,
    screenLink: { route: 'Messages' },
    question: {
      ja: '入管から追加の書類を求められました。',
      en: 'Immigration asked me for additional papers.',
      vi: 'Cục yêu cầu tôi bổ sung giấy tờ.',
      zh: '入管局要求我补充材料。',
      ne: 'अध्यागमनले थप कागजात माग्यो।',
    },
    answer: {
      ja: '入管は、一覧にない書類を審査中に求めることがあります。通知に書かれた期限までに出してください。間に合わないときや用意できないときは、期限前に入管へ連絡してください。',
      en: 'The bureau may ask for papers beyond its list. Send them by the date in the notice. If you cannot get one in time, contact the bureau before that date.',
      vi: 'Cục có thể yêu cầu giấy tờ ngoài danh mục. Hãy nộp trước hạn ghi trong thông báo. Nếu không kịp, hãy liên hệ Cục trước hạn đó.',
      zh: '入管局可能要求清单以外的材料。请在通知写明的期限内提交；来不及或无法取得的，请在期限前联系入管局。',
      ne: 'अध्यागमनले सूचीबाहिरका कागजात पनि माग्न सक्छ। सूचनामा लेखिएको मितिभित्र पठाउनुहोस्। नभ्याउने भए त्यसअघि नै सम्पर्क गर्नुहोस्।',
    },
  },
];
