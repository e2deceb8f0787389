import { hasScopeValue } from '../cases/conditions.js';
import { COUNTRY_NAMES } from '../fields/options/nationalities.js';
import { getPrintedName } from '../members/memberNames.js';
import { interpolateText } from '../text/localizedText.js';
import { TYPE_IN_JAPANESE_HINT } from './certificateItems.js';
import { findLayout, listRowFields } from './certificateRows.js';
import { findRoleMember } from './findRoleMember.js';

const LAYOUT_COUNTRY_CODES = ['VNM', 'CHN', 'NPL', 'PHL'];

export const TRANSLATOR_SIGNATURE = {
  ja: '翻訳者が、翻訳年月日と署名を手書きします。',
  en: 'The translator dates and signs it by hand.',
  vi: 'Người dịch ghi ngày và ký tay.',
  zh: '译者亲笔填写日期并签名。',
  ne: 'अनुवादकले हातैले मिति र हस्ताक्षर लेख्नुपर्छ।',
};

const TRANSLATION_NAME = {
  ja: '{name}（日本語訳）',
  en: '{name}, Japanese translation',
  vi: 'Bản dịch tiếng Nhật của {name}',
  zh: '{name}（日文译文）',
  ne: '{name} को जापानी अनुवाद',
};

const isTranslatedInApp = hasScopeValue('translationMethod', 'inApp');

function suggestFromAccountHolder(getValue) {
  return ({ applicant, family }) => getValue([applicant, ...family].find(({ relation }) => relation === 'self') ?? {});
}

const LAYOUT_QUESTIONS = [
  {
    key: 'certificateType',
    type: 'choice',
    isPrinted: false,
    label: { ja: '書類の種類', en: 'Kind of paper', vi: 'Loại giấy tờ', zh: '材料种类', ne: 'कागजातको प्रकार' },
    options: [
      {
        value: 'marriage',
        label: {
          ja: '結婚証明書',
          en: 'Marriage certificate',
          vi: 'Giấy chứng nhận kết hôn',
          zh: '结婚证明',
          ne: 'विवाह दर्ता प्रमाणपत्र',
        },
      },
      {
        value: 'birth',
        label: {
          ja: '出生証明書',
          en: 'Birth certificate',
          vi: 'Giấy khai sinh',
          zh: '出生证明',
          ne: 'जन्म दर्ता प्रमाणपत्र',
        },
      },
      {
        value: 'kinship',
        label: {
          ja: '親族関係証明書',
          en: 'Kinship certificate',
          vi: 'Giấy xác nhận quan hệ thân nhân',
          zh: '亲属关系证明',
          ne: 'नाता प्रमाणपत्र',
        },
      },
      {
        value: 'other',
        label: { ja: 'その他の書類', en: 'Another paper', vi: 'Giấy tờ khác', zh: '其他材料', ne: 'अन्य कागजात' },
      },
    ],
    getSuggestedValue: ({ template }) => template.translationType,
  },
  {
    key: 'certificateCountry',
    type: 'choice',
    isPrinted: false,
    label: { ja: '発行した国', en: 'Country that issued it', vi: 'Nước cấp', zh: '签发国家', ne: 'जारी गर्ने देश' },
    options: [
      ...LAYOUT_COUNTRY_CODES.map((value) => ({ value, label: COUNTRY_NAMES[value] })),
      {
        value: 'standard',
        label: {
          ja: 'その他の国（標準の様式）',
          en: 'Another country (standard template)',
          vi: 'Nước khác (mẫu chuẩn)',
          zh: '其他国家（标准模板）',
          ne: 'अन्य देश (मानक ढाँचा)',
        },
      },
    ],
    isVisible: hasScopeValue('certificateType', 'marriage', 'birth', 'kinship'),
    getSuggestedValue(context) {
      const { nationality } = findRoleMember('subject', context);
      return LAYOUT_COUNTRY_CODES.includes(nationality) ? nationality : 'standard';
    },
  },
  {
    key: 'certificateTitle',
    type: 'text',
    example: '卒業証明書',
    label: { ja: '表題', en: 'Title, in Japanese', vi: 'Tiêu đề tiếng Nhật', zh: '日文标题', ne: 'शीर्षक, जापानीमा' },
    getSuggestedValue: (context) => findLayout(context)?.title || context.template.name.ja,
  },
];

const CLOSING_QUESTIONS = [
  {
    key: 'addedRows',
    type: 'rows',
    label: { ja: 'その他の記載', en: 'More rows', vi: 'Thêm dòng', zh: '其他内容', ne: 'थप पङ्क्ति' },
    hint: {
      ja: '原本にあって上にない項目は、すべて追加してください。',
      en: 'Add everything on the original that is not listed above.',
      vi: 'Hãy thêm mọi mục có trên bản gốc mà chưa có ở trên.',
      zh: '原件上有而上面没有的项目，请全部添加。',
      ne: 'सक्कलमा भएका तर माथि नभएका सबै कुरा थप्नुहोस्।',
    },
    columns: [
      {
        key: 'rowLabel',
        screen: 'translation',
        type: 'text',
        label: {
          ja: '項目',
          en: 'Item, in Japanese',
          vi: 'Tên mục, bằng tiếng Nhật',
          zh: '项目（用日文）',
          ne: 'विषय, जापानीमा',
        },
      },
      {
        key: 'rowText',
        screen: 'translation',
        type: 'longText',
        label: { ja: '内容', en: 'What it says', vi: 'Nội dung', zh: '内容', ne: 'व्यहोरा' },
        hint: TYPE_IN_JAPANESE_HINT,
      },
    ],
  },
  {
    key: 'translatorName',
    type: 'text',
    getSuggestedValue: suggestFromAccountHolder(getPrintedName),
    label: { ja: '翻訳者氏名', en: 'Translator’s name', vi: 'Họ tên người dịch', zh: '译者姓名', ne: 'अनुवादकको नाम' },
    hint: {
      ja: '原本と見比べて確認し、署名する人です。本人でもかまいません。',
      en: 'The person who checks it against the original and signs. That can be you.',
      vi: 'Người đối chiếu với bản gốc và ký tên. Có thể là chính bạn.',
      zh: '对照原件核实并签名的人，可以是本人。',
      ne: 'सक्कलसँग भिडाएर हस्ताक्षर गर्ने व्यक्ति। तपाईं आफैँ पनि हुन सक्नुहुन्छ।',
    },
  },
  {
    key: 'translatorAddress',
    type: 'text',
    getSuggestedValue: suggestFromAccountHolder((member) => member.address),
    label: {
      ja: '翻訳者住所',
      en: 'Translator’s address',
      vi: 'Địa chỉ người dịch',
      zh: '译者住址',
      ne: 'अनुवादकको ठेगाना',
    },
  },
];

const assignTranslationScreen = (field) => ({ isVisible: isTranslatedInApp, ...field, screen: 'translation' });

/**
 * The questions about a document that may be in a foreign language. The answers to those with a `screen` make up the
 * translation that the app prints.
 *
 * @type {import('../fields/types.js').FieldDefinition[]}
 */
export const TRANSLATION_QUESTIONS = [
  {
    key: 'translationMethod',
    type: 'choice',
    isPrinted: false,
    label: {
      ja: '日本語訳',
      en: 'Japanese translation',
      vi: 'Bản dịch tiếng Nhật',
      zh: '日文译文',
      ne: 'जापानी अनुवाद',
    },
    options: [
      {
        value: 'inApp',
        label: {
          ja: 'アプリで訳文を作る',
          en: 'Make one in the app',
          vi: 'Tạo bản dịch trong ứng dụng',
          zh: '在应用内制作译文',
          ne: 'एपमै अनुवाद बनाउने',
        },
      },
      {
        value: 'notNeeded',
        label: {
          ja: '日本語の書類なので不要',
          en: 'This paper is in Japanese',
          vi: 'Giấy tờ này bằng tiếng Nhật',
          zh: '这份材料是日文的',
          ne: 'यो कागजात जापानीमै छ',
        },
      },
      {
        value: 'attached',
        label: {
          ja: '訳文も添付した',
          en: 'I attached a translation too',
          vi: 'Tôi đã đính kèm bản dịch',
          zh: '我已附上译文',
          ne: 'मैले अनुवाद पनि थपेको छु',
        },
      },
      {
        value: 'missing',
        label: {
          ja: '訳文はまだない',
          en: 'I have no translation yet',
          vi: 'Tôi chưa có bản dịch',
          zh: '还没有译文',
          ne: 'अनुवाद अझै छैन',
        },
      },
    ],
  },
  {
    key: 'hasTranslatorDetails',
    type: 'yesNo',
    isPrinted: false,
    label: {
      ja: '訳文に翻訳者の氏名と日付がありますか',
      en: 'Does the translation show the translator’s name and the date?',
      vi: 'Bản dịch có ghi tên người dịch và ngày dịch không?',
      zh: '译文上有译者姓名和日期吗？',
      ne: 'अनुवादमा अनुवादकको नाम र मिति लेखिएको छ?',
    },
    isVisible: hasScopeValue('translationMethod', 'attached'),
  },
  ...LAYOUT_QUESTIONS.map(assignTranslationScreen),
  listRowFields,
  ...CLOSING_QUESTIONS.map(assignTranslationScreen),
];

/**
 * @param {Pick<import('../documents/types.js').DocumentSlot, 'name'>} slot
 * @returns {import('../text/localizedText.js').LocalizedText}
 */
export function getTranslationName({ name }) {
  return interpolateText(TRANSLATION_NAME, { name });
}
