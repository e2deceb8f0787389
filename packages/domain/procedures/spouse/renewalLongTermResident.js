import { createSheetTRenewal } from './createSheetTRenewal.js';
import { LONG_TERM_DOCUMENTS } from './longTermDocuments.js';

export const RENEWAL_LONG_TERM_RESIDENT = createSheetTRenewal({
  code: 'renewal-long-term-resident',
  status: 'longTermResident',
  title: {
    ja: '定住者の更新',
    en: 'Long-term resident renewal',
    vi: 'Gia hạn diện định trú',
    zh: '定住者的更新',
    ne: 'दीर्घकालीन बासिन्दा नवीकरण',
  },
  officialName: '定住者',
  summary: {
    ja: '日系人とその家族など',
    en: 'For people of Japanese descent, their families and others',
    vi: 'Dành cho người gốc Nhật, gia đình họ và các diện khác',
    zh: '日裔及其家属等',
    ne: 'जापानी मूलका व्यक्ति, तिनका परिवार र अन्यका लागि',
  },
  sourceUrl: 'https://www.moj.go.jp/isa/content/001426582.pdf',
  sourceCheckedAt: '2026-10-24',
  hasSponsor: (applicant) => applicant.relation !== 'self',
  notes: [
    {
      ja: '必要書類は類型ごとに異なります。日系3世の本人や、離婚・死別後の方は、入管庁のページでも確認してください。',
      en: 'The agency has a list for each kind of long-term resident. If you are a third-generation Nikkei, divorced or widowed, check its page too.',
      vi: 'Cục có danh sách riêng cho từng diện định trú. Nếu là người gốc Nhật đời 3, đã ly hôn hoặc góa, hãy xem thêm trang của Cục.',
      zh: '各类定住者的材料不同。第三代日裔本人及离婚、丧偶者请另行查看入管厅网页。',
      ne: 'हरेक प्रकारका लागि छुट्टै सूची छ। तेस्रो पुस्ताको निक्केइ, सम्बन्धविच्छेद भएको वा जीवनसाथी गुमाएको भए आधिकारिक पेज पनि हेर्नुहोस्।',
    },
  ],
  documents: LONG_TERM_DOCUMENTS,
});
