import { getRomanAndKanjiName, hasName } from '../../members/memberNames.js';
import { findRoleMember } from '../../translations/findRoleMember.js';
import { createAnswerRule } from '../ruleFactories.js';
import { ENFORCEMENT_REGULATION_URL } from '../sources.js';

const OPPOSITE_ROLES = { husband: 'wife', wife: 'husband', father: 'mother', mother: 'father' };

const TRANSLATION_PRESENT_RULE = createAnswerRule({
  code: 'translation_missing',
  source: ENFORCEMENT_REGULATION_URL,
  key: 'translationMethod',
  triggerValue: 'missing',
  severity: 'error',
  title: {
    ja: '外国語の書類には訳文がある',
    en: 'Foreign-language papers have translations',
    vi: 'Giấy tờ tiếng nước ngoài đã có bản dịch',
    zh: '外文材料均附有译文',
    ne: 'विदेशी भाषाका कागजातको अनुवाद छ',
  },
  message: {
    title: {
      ja: '訳文がありません：{name}',
      en: 'No translation: {name}',
      vi: 'Chưa có bản dịch: {name}',
      zh: '缺少译文：{name}',
      ne: 'अनुवाद छैन: {name}',
    },
    reason: {
      ja: '外国語の書類には日本語の訳文が必要です。',
      en: 'Every foreign-language paper needs a Japanese translation.',
      vi: 'Mọi giấy tờ tiếng nước ngoài cần bản dịch tiếng Nhật.',
      zh: '外文材料都需要日文译文。',
      ne: 'विदेशी भाषाका हरेक कागजातको जापानी अनुवाद चाहिन्छ।',
    },
    remedy: {
      ja: '訳文を用意してください。本人が訳してもかまいません。',
      en: 'Add a translation. You may translate it yourself.',
      vi: 'Hãy thêm bản dịch. Bạn có thể tự dịch.',
      zh: '请添加译文，可以由本人翻译。',
      ne: 'अनुवाद थप्नुहोस्। आफैँले अनुवाद गर्दा पनि हुन्छ।',
    },
  },
});

const TRANSLATOR_DETAILS_RULE = createAnswerRule({
  code: 'translator_details_missing',
  source: 'https://kosuge-asi.com/archives/2457',
  key: 'hasTranslatorDetails',
  triggerValue: 'no',
  severity: 'error',
  title: {
    ja: '訳文に翻訳者と日付がある',
    en: 'Translations name their translator and date',
    vi: 'Bản dịch có tên người dịch và ngày',
    zh: '译文载有译者和日期',
    ne: 'अनुवादमा अनुवादक र मिति छ',
  },
  message: {
    title: {
      ja: '翻訳者の記載がありません：{name}',
      en: 'No translator named: {name}',
      vi: 'Thiếu tên người dịch: {name}',
      zh: '未注明译者：{name}',
      ne: 'अनुवादकको नाम छैन: {name}',
    },
    reason: {
      ja: '訳文には、翻訳者の署名と日付が必要です。',
      en: 'A translation must be signed and dated by its translator.',
      vi: 'Bản dịch phải có chữ ký người dịch và ngày dịch.',
      zh: '译文须有译者签名和日期。',
      ne: 'अनुवादमा अनुवादकको हस्ताक्षर र मिति हुनुपर्छ।',
    },
    remedy: {
      ja: '氏名と日付を書き加えてから、追加し直してください。',
      en: 'Have the name and date added, then attach it again.',
      vi: 'Hãy bổ sung tên và ngày rồi đính kèm lại.',
      zh: '请补写姓名和日期后重新添加。',
      ne: 'नाम र मिति थपेर फेरि संलग्न गर्नुहोस्।',
    },
  },
});

const isNameRow = ({ field, value }) => field.certificateRow?.itemKey === 'name' && Boolean(value);

function checkTranslatedNames(resolvedCase) {
  return resolvedCase.documentSlots.flatMap(({ fields, memberId }) => {
    const context = { ...resolvedCase, person: resolvedCase.family.find(({ id }) => id === memberId) };
    return fields.filter(isNameRow).flatMap(({ fieldKey, field, value }) => {
      const { role } = field.certificateRow;
      const member = findRoleMember(role, context);
      if (!member || hasName(member, value)) return [];
      const isSwapped = hasName(findRoleMember(OPPOSITE_ROLES[role], context), value);
      return [
        {
          severity: 'warning',
          code: isSwapped ? 'translated_names_swapped' : 'translated_name_differs',
          fieldKey,
          parameters: { expectedName: getRomanAndKanjiName(member) },
        },
      ];
    });
  });
}

const TRANSLATED_NAME_REASON = {
  ja: '「家族」では{expectedName}となっています。',
  en: 'Family has this person as {expectedName}.',
  vi: 'Trong mục Gia đình, người này là {expectedName}.',
  zh: '“家人”中此人为{expectedName}。',
  ne: '“परिवार” मा उहाँको नाम {expectedName} छ।',
};
const TRANSLATED_NAME_REMEDY = {
  ja: '原本と見比べて、旅券と同じつづりにしてください。',
  en: 'Compare it with the original, and spell it as in the passport.',
  vi: 'Hãy đối chiếu bản gốc và viết đúng như hộ chiếu.',
  zh: '请对照原件，并按护照拼写。',
  ne: 'सक्कलसँग भिडाएर राहदानीकै हिज्जे लेख्नुहोस्।',
};

const TRANSLATED_NAMES_RULE = {
  code: 'translated_names',
  source: 'https://breakthrough-law.jp/marriage-visa-translation-errors',
  check: checkTranslatedNames,
  hasInput: ({ documentSlots }) => documentSlots.some(({ fields }) => fields.some(isNameRow)),
  title: {
    ja: '訳文の氏名は家族の氏名と一致',
    en: 'Names in translations match the family’s',
    vi: 'Họ tên trong bản dịch khớp với gia đình',
    zh: '译文中的姓名与家人一致',
    ne: 'अनुवादका नाम परिवारसँग मिल्छन्',
  },
  messages: {
    translated_name_differs: {
      title: {
        ja: '訳文の氏名が違います：{name}',
        en: 'A translated name differs. {name}',
        vi: 'Tên trong bản dịch bị khác. {name}',
        zh: '译文姓名不一致：{name}',
        ne: 'अनुवादको नाम फरक छ। {name}',
      },
      reason: TRANSLATED_NAME_REASON,
      remedy: TRANSLATED_NAME_REMEDY,
    },
    translated_names_swapped: {
      title: {
        ja: '訳文で二人が入れ替わっているようです',
        en: 'Two people seem swapped in the translation',
        vi: 'Có vẻ hai người bị đảo trong bản dịch',
        zh: '译文中两人似乎写反了',
        ne: 'अनुवादमा दुई जनाको नाम साटिएको जस्तो छ',
      },
      reason: TRANSLATED_NAME_REASON,
      remedy: TRANSLATED_NAME_REMEDY,
    },
  },
};

export const TRANSLATION_RULES = [TRANSLATION_PRESENT_RULE, TRANSLATOR_DETAILS_RULE, TRANSLATED_NAMES_RULE];
