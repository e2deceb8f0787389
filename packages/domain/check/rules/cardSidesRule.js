import { BOTH_SIDES_QUESTION } from '../../documents/templates/bothSidesQuestion.js';
import { USUAL_PRACTICE_SOURCE } from '../sources.js';

const isBothSidesQuestion = ({ key }) => key === BOTH_SIDES_QUESTION.key;

/** One page may hold both sides, so it is an error only once the page is known to hold one. */
function checkCardSides({ documentSlots }) {
  return documentSlots
    .flatMap(({ fields }) => fields)
    .filter(({ field, value }) => isBothSidesQuestion(field) && value !== 'yes')
    .map(({ docCode, value }) =>
      value === 'no'
        ? { severity: 'error', code: 'card_side_missing', docCode }
        : { severity: 'warning', code: 'card_sides_unconfirmed', docCode },
    );
}

const BOTH_SIDES_REASON = {
  ja: '新しい住所や就労の許可は裏面に書かれるため、裏面が空欄でも両面が必要です。',
  en: 'A new address or a work permission goes on the back, so both sides are needed even if the back is blank.',
  vi: 'Địa chỉ mới và giấy phép làm thêm được ghi ở mặt sau, nên cần cả hai mặt dù mặt sau còn trống.',
  zh: '新住址和打工许可记在背面，因此即使背面空白，也需要正反两面。',
  ne: 'नयाँ ठेगाना र कामको अनुमति पछाडि लेखिन्छ, त्यसैले पछाडि खाली भए पनि दुवै भाग चाहिन्छ।',
};

/** @type {import('../types.js').Rule} */
export const CARD_SIDES_RULE = {
  code: 'card_sides',
  source: USUAL_PRACTICE_SOURCE,
  check: checkCardSides,
  hasInput: ({ documentSlots }) =>
    documentSlots.some(({ template, files }) => files.length > 0 && template.questions?.some(isBothSidesQuestion)),
  title: {
    ja: 'カードは表と裏がそろっている',
    en: 'Cards show both sides',
    vi: 'Các thẻ có đủ hai mặt',
    zh: '卡片正反两面齐全',
    ne: 'कार्डको अगाडि र पछाडि दुवै छ',
  },
  messages: {
    card_side_missing: {
      title: {
        ja: '片面しかありません：{name}',
        en: 'Only one side: {name}',
        vi: 'Mới có một mặt: {name}',
        zh: '只有一面：{name}',
        ne: 'एकातिरको मात्र छ: {name}',
      },
      reason: BOTH_SIDES_REASON,
      remedy: {
        ja: 'もう一方の面を追加してください。',
        en: 'Add the other side.',
        vi: 'Hãy thêm mặt còn lại.',
        zh: '请添加另一面。',
        ne: 'अर्कोतिरको पनि थप्नुहोस्।',
      },
    },
    card_sides_unconfirmed: {
      title: {
        ja: '片面だけかもしれません：{name}',
        en: 'A side may be missing: {name}',
        vi: 'Có thể còn thiếu một mặt: {name}',
        zh: '可能缺少一面：{name}',
        ne: 'एकातिरको छुटेको हुन सक्छ: {name}',
      },
      reason: BOTH_SIDES_REASON,
      remedy: {
        ja: 'もう一方の面を追加するか、この1枚に両面が写っていると回答してください。',
        en: 'Add the other side, or confirm that this page shows both.',
        vi: 'Hãy thêm mặt còn lại, hoặc xác nhận trang này có cả hai mặt.',
        zh: '请添加另一面，或确认这一页已有正反两面。',
        ne: 'अर्कोतिरको पनि थप्नुहोस्, वा यही पानामा दुवै छ भनी पुष्टि गर्नुहोस्।',
      },
    },
  },
};
