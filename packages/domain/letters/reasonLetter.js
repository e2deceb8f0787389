import { hasValue } from '../cases/conditions.js';
import { CAREER_TOPICS } from './careerTopics.js';
import { CLOSING_TOPICS } from './closingTopics.js';
import { EXPLANATION_TOPICS } from './explanationTopics.js';
import { FAMILY_TOPICS } from './familyTopics.js';
import { composeSentences } from './letterFacts.js';

/** @type {import('./types.js').LetterTopic[]} */
export const LETTER_TOPICS = [...CAREER_TOPICS, ...FAMILY_TOPICS, ...EXPLANATION_TOPICS, ...CLOSING_TOPICS];

export const LETTER_OPENING = {
  ja: 'このたびの手続に当たり、事情を次のとおりご説明申し上げます。',
  en: 'For this application, I would like to explain my circumstances.',
  vi: 'Về thủ tục lần này, tôi xin trình bày hoàn cảnh của mình như sau.',
  zh: '就本次手续，谨将有关情况说明如下。',
  ne: 'यस आवेदनका सम्बन्धमा म आफ्नो अवस्था यसरी बताउन चाहन्छु।',
};

export const LETTER_CLOSING = {
  ja: '以上の事情をご賢察の上、よろしくお取り計らいくださいますようお願い申し上げます。',
  en: 'I respectfully ask you to take these circumstances into account.',
  vi: 'Kính mong quý cơ quan xem xét các hoàn cảnh trên.',
  zh: '恳请考虑以上情况，予以办理。',
  ne: 'माथिका कुरालाई विचार गरिदिनुहुन विनम्र अनुरोध गर्दछु।',
};

export const LETTER_SIGNATURE = {
  ja: '申請人（または法定代理人）が、日付と署名を手書きします。',
  en: 'The applicant or legal representative dates and signs it by hand.',
  vi: 'Người nộp đơn hoặc người đại diện hợp pháp ghi ngày và ký tay.',
  zh: '申请人（或法定代理人）亲笔填写日期并签名。',
  ne: 'आवेदक वा कानुनी प्रतिनिधिले हातैले मिति र हस्ताक्षर लेख्नुपर्छ।',
};

const REASON_LETTER_NAME = {
  ja: '理由書',
  en: 'Reason letter',
  vi: 'Thư trình bày lý do',
  zh: '理由书',
  ne: 'कारण पत्र',
};

const EDITED_TEXT_LABEL = {
  ja: '日本語の文面',
  en: 'Japanese wording',
  vi: 'Nội dung tiếng Nhật',
  zh: '日文内容',
  ne: 'जापानी व्यहोरा',
};

/**
 * @param {string} topicKey
 * @returns {string} The fieldKey of the user's own wording of that topic.
 */
export function getEditedTextKey(topicKey) {
  return `${topicKey}Text`;
}

function listTopicFields({ key, label, isVisible, fields = [] }) {
  const editedTextField = { key: getEditedTextKey(key), type: 'longText', isRequired: false, label: EDITED_TEXT_LABEL };
  return [
    { key, type: 'toggle', label, isVisible, isPrinted: false, isCaseSpecific: true },
    ...[...fields, editedTextField].map((field) => ({
      ...field,
      isVisible: hasValue(key, 'yes'),
      isCaseSpecific: true,
    })),
  ];
}

const listChosenTopics = ({ values }) => LETTER_TOPICS.filter(({ key }) => values[key] === 'yes');

/** @type {import('../fields/types.js').Section} */
export const REASON_LETTER_SECTION = {
  key: 'reasonLetter',
  icon: 'file-pen-line',
  screen: 'reasonLetter',
  title: REASON_LETTER_NAME,
  summary: {
    ja: '伝えたいことを選ぶと、日本語の文章になります',
    en: 'Choose what to say, and get it in formal Japanese',
    vi: 'Chọn điều muốn nói, nhận bản tiếng Nhật trang trọng',
    zh: '选择想说明的内容，即可生成正式日文',
    ne: 'भन्न चाहेको कुरा छान्नुहोस्, औपचारिक जापानीमा तयार हुन्छ',
  },
  fields: LETTER_TOPICS.flatMap(listTopicFields),
};

/** @type {import('../documents/types.js').DocumentTemplate} */
export const REASON_LETTER = {
  code: 'reason-letter',
  kind: 'letter',
  letterType: 'reason',
  owner: 'applicant',
  preparedBy: 'app',
  sampleImage: 'letter',
  name: REASON_LETTER_NAME,
  hint: REASON_LETTER_SECTION.summary,
  signatures: [LETTER_SIGNATURE],
  isVisible: (context) => Boolean(context.procedure.isReasonLetterRequired) || listChosenTopics(context).length > 0,
  isRequired: ({ procedure }) => Boolean(procedure.isReasonLetterRequired),
};

/**
 * Composes the body of the reason letter from the topics that the user switched on.
 *
 * @param {import('../cases/types.js').ResolvedCase} resolvedCase
 * @returns {import('./types.js').LetterParagraph[]}
 */
export function composeReasonLetter(resolvedCase) {
  return listChosenTopics(resolvedCase)
    .map(({ key, sentences }) => {
      const composedText = composeSentences(sentences, resolvedCase);
      const editedText = resolvedCase.values[getEditedTextKey(key)];
      return { topicKey: key, text: editedText ?? composedText.ja, composedText, isEdited: editedText !== undefined };
    })
    .filter(({ text }) => text !== '');
}

function checkReasonLetter(resolvedCase) {
  const { procedure, fields, values } = resolvedCase;
  if (!procedure.isReasonLetterRequired) return [];
  if (listChosenTopics(resolvedCase).length === 0) {
    const firstTopic = LETTER_TOPICS.find(({ key }) => fields.has(key));
    return [{ severity: 'error', code: 'reason_letter_missing', fieldKey: firstTopic.key }];
  }
  const hasReason = values.mentionsSettling === 'yes' || values.mentionsOwnWords === 'yes';
  return hasReason ? [] : [{ severity: 'warning', code: 'settling_reason_missing', fieldKey: 'mentionsSettling' }];
}

/** @type {import('../check/types.js').Rule} */
export const REASON_LETTER_RULE = {
  code: 'reason_letter',
  source: 'https://www.moj.go.jp/isa/applications/procedures/zairyu_eijyu03.html',
  check: checkReasonLetter,
  hasInput: REASON_LETTER.isRequired,
  title: {
    ja: '理由書は作成済み',
    en: 'The reason letter is written',
    vi: 'Đã viết thư trình bày lý do',
    zh: '理由书已写好',
    ne: 'कारण पत्र तयार छ',
  },
  messages: {
    reason_letter_missing: {
      title: {
        ja: '理由書がまだありません',
        en: 'The reason letter is not written yet',
        vi: 'Chưa viết thư trình bày lý do',
        zh: '还没有理由书',
        ne: 'कारण पत्र लेखिएको छैन',
      },
      reason: {
        ja: 'この手続きには理由書が必要です。',
        en: 'This procedure requires one.',
        vi: 'Thủ tục này bắt buộc có thư trình bày lý do.',
        zh: '本手续必须提交理由书。',
        ne: 'यो प्रक्रियामा कारण पत्र चाहिन्छ।',
      },
      remedy: {
        ja: '理由書に書くことを選んでください。',
        en: 'Choose what the letter should say.',
        vi: 'Hãy chọn nội dung cho thư.',
        zh: '请选择理由书要写的内容。',
        ne: 'पत्रमा के लेख्ने, छान्नुहोस्।',
      },
    },
    settling_reason_missing: {
      title: {
        ja: '理由書に永住を希望する理由がありません',
        en: 'The letter does not say why you want to stay',
        vi: 'Thư chưa nêu lý do bạn muốn vĩnh trú',
        zh: '理由书没有写希望永住的原因',
        ne: 'पत्रमा स्थायी रूपमा बस्न चाहनुको कारण छैन',
      },
      reason: {
        ja: '理由書は、永住許可を必要とする理由を説明する書類です。',
        en: 'Its purpose is to explain why you need permanent residence.',
        vi: 'Thư này dùng để giải thích vì sao bạn cần vĩnh trú.',
        zh: '理由书用于说明您为何需要永住许可。',
        ne: 'यो पत्र स्थायी बसोबास किन चाहिएको हो भनेर बताउनका लागि हो।',
      },
      remedy: {
        ja: '当てはまる理由を選ぶか、自分の言葉で書き加えてください。',
        en: 'Choose the reasons that apply, or add them in your own words.',
        vi: 'Hãy chọn các lý do phù hợp hoặc tự viết thêm.',
        zh: '请选择符合的原因，或用自己的话补充。',
        ne: 'मिल्ने कारण छान्नुहोस् वा आफ्नै शब्दमा थप्नुहोस्।',
      },
    },
  },
};
