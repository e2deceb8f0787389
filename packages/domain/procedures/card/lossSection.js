import { hasValue } from '../../cases/conditions.js';

export const wasLossNoticedAbroad = hasValue('wasLossNoticedAbroad', 'yes');

/** @type {import('../../fields/types.js').Section} */
export const LOSS_SECTION = {
  key: 'loss',
  icon: 'search',
  title: { ja: 'カードを失った状況', en: 'What happened', vi: 'Việc mất thẻ', zh: '丢失情况', ne: 'के भयो' },
  summary: {
    ja: '理由、日付、警察への届出',
    en: 'Cause, date, police report',
    vi: 'Lý do, ngày, trình báo cảnh sát',
    zh: '原因、日期、报警记录',
    ne: 'कारण, मिति, प्रहरी रिपोर्ट',
  },
  fields: [
    {
      key: 'lossCause',
      type: 'choice',
      isCaseSpecific: true,
      label: {
        ja: '所持を失った理由',
        en: 'How did you lose the card?',
        vi: 'Bạn mất thẻ như thế nào?',
        zh: '在留卡是如何丢失的？',
        ne: 'कार्ड कसरी गुम्यो?',
      },
      options: [
        { value: 'lost', label: { ja: '紛失', en: 'I lost it', vi: 'Đánh mất', zh: '遗失', ne: 'हरायो' } },
        { value: 'stolen', label: { ja: '盗難', en: 'It was stolen', vi: 'Bị lấy cắp', zh: '被盗', ne: 'चोरी भयो' } },
        {
          value: 'destroyed',
          label: {
            ja: '滅失',
            en: 'It was destroyed, as in a fire',
            vi: 'Bị tiêu hủy, ví dụ do hỏa hoạn',
            zh: '因火灾等灭失',
            ne: 'आगलागी आदिमा नष्ट भयो',
          },
        },
      ],
    },
    {
      key: 'lossNoticedDate',
      type: 'date',
      dateRule: 'notFuture',
      isCaseSpecific: true,
      label: {
        ja: 'その事実を知った日',
        en: 'Day you noticed',
        vi: 'Ngày bạn phát hiện',
        zh: '发现日期',
        ne: 'थाहा पाएको दिन',
      },
    },
    {
      key: 'wasLossNoticedAbroad',
      type: 'toggle',
      isCaseSpecific: true,
      isPrinted: false,
      label: {
        ja: '日本国外で気づいた',
        en: 'I was outside Japan when I noticed',
        vi: 'Tôi phát hiện khi đang ở ngoài Nhật Bản',
        zh: '发现时我在日本境外',
        ne: 'थाहा पाउँदा म जापानबाहिर थिएँ',
      },
    },
    {
      key: 'reentryDate',
      type: 'date',
      notBeforeKey: 'lossNoticedDate',
      isCaseSpecific: true,
      isVisible: wasLossNoticedAbroad,
      label: {
        ja: 'その後最初に入国した日',
        en: 'Day of your return to Japan',
        vi: 'Ngày trở lại Nhật Bản',
        zh: '返回日本的日期',
        ne: 'जापान फर्केको दिन',
      },
    },
    {
      key: 'policeStation',
      type: 'text',
      isRequired: false,
      isCaseSpecific: true,
      example: '新宿警察署',
      label: {
        ja: '届け出た警察署',
        en: 'Police station you reported it to',
        vi: 'Đồn cảnh sát đã trình báo',
        zh: '报案的警察署',
        ne: 'रिपोर्ट गरेको प्रहरी कार्यालय',
      },
    },
    {
      key: 'policeReportNumber',
      type: 'text',
      isRequired: false,
      isCaseSpecific: true,
      label: {
        ja: '届出の受理番号',
        en: 'Police report number',
        vi: 'Số tiếp nhận trình báo',
        zh: '报案受理编号',
        ne: 'प्रहरी रिपोर्ट नम्बर',
      },
      hint: {
        ja: '警察に届け出たときに教えてもらう番号です。',
        en: 'Ask the police for the 受理番号 (juri bangō) when you report it.',
        vi: 'Khi trình báo, hãy hỏi cảnh sát số 受理番号 (juri bangō).',
        zh: '报案时请向警察询问“受理番号”。',
        ne: 'रिपोर्ट गर्दा प्रहरीसँग 受理番号 (जुरी बाङ्गो) माग्नुहोस्।',
      },
    },
  ],
};
