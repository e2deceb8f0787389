import { OTHER_OPTION } from '../fields/options/education.js';
import { KINSHIP_OPTIONS } from '../fields/options/kinships.js';
import { NATIONALITY_OPTIONS } from '../fields/options/nationalities.js';
import { OCCUPATION_OPTIONS } from '../fields/options/occupations.js';
import { COMMON_LABELS } from '../text/commonLabels.js';
import { RESIDENCE_FIELDS } from './residenceFields.js';

const IMMEDIATE_KINSHIPS = ['husband', 'wife', 'child'];

/** @type {import('../fields/types.js').Field[]} */
const IDENTITY_FIELDS = [
  {
    key: 'relation',
    type: 'choice',
    isPrinted: false,
    label: { ja: 'あなたとの関係', en: 'Who is this?', vi: 'Đây là ai?', zh: '与您的关系', ne: 'यो को हो?' },
    options: [
      { value: 'self', label: { ja: '本人', en: 'Self', vi: 'Bản thân', zh: '本人', ne: 'आफू' } },
      { value: 'spouse', label: COMMON_LABELS.spouse },
      { value: 'child', label: COMMON_LABELS.child },
      OTHER_OPTION,
    ],
  },
  {
    key: 'kinship',
    type: 'choice',
    isPrinted: false,
    label: { ja: '続柄', en: 'Relationship to you', vi: 'Quan hệ với bạn', zh: '亲属关系', ne: 'तपाईंसँगको नाता' },
    options: KINSHIP_OPTIONS.filter((option) => !IMMEDIATE_KINSHIPS.includes(option.value)),
    isVisible: ({ person }) => person?.relation === 'other',
  },
  {
    key: 'familyName',
    type: 'romanName',
    example: { ja: 'NGUYEN', en: 'NGUYEN', vi: 'NGUYEN', zh: 'WANG', ne: 'THAPA' },
    label: { ja: '姓', en: 'Family name', vi: 'Họ', zh: '姓（拼音）', ne: 'थर' },
    hint: {
      ja: '旅券のとおりローマ字で入力します。姓と名の区別がない方は、氏名をここに入力します。',
      en: 'In Roman letters, as in the passport. If you have only one name, enter it here.',
      vi: 'Viết bằng chữ Latinh như trong hộ chiếu. Người không có họ thì nhập tên vào đây.',
      zh: '按护照上的拼音填写。没有姓氏的，请把名字填在这里。',
      ne: 'राहदानीमा जस्तै रोमन अक्षरमा लेख्नुहोस्। राहदानीमा थर नभए नाम यहीँ लेख्नुहोस्।',
    },
  },
  {
    key: 'givenName',
    type: 'romanName',
    example: { ja: 'VAN AN', en: 'VAN AN', vi: 'VAN AN', zh: 'WEI', ne: 'RAM BAHADUR' },
    isRequired: false,
    label: { ja: '名', en: 'Given and middle names', vi: 'Tên đệm và tên', zh: '名（拼音）', ne: 'नाम र बीचको नाम' },
  },
  {
    key: 'nameKanji',
    type: 'text',
    isRequired: false,
    label: { ja: '漢字氏名', en: 'Name in kanji', vi: 'Tên chữ Hán', zh: '汉字姓名', ne: 'कान्जीमा नाम' },
    hint: {
      ja: '旅券や在留カードに漢字の氏名がある場合だけ入力します。',
      en: 'Only if your passport or residence card shows one.',
      vi: 'Chỉ nhập nếu hộ chiếu hoặc thẻ cư trú có ghi.',
      zh: '仅在护照或在留卡上有汉字姓名时填写。',
      ne: 'राहदानी वा रेसिडेन्स कार्डमा छ भने मात्र।',
    },
  },
  {
    key: 'nameKatakana',
    type: 'katakana',
    isRequired: false,
    label: { ja: 'フリガナ', en: 'Name in katakana', vi: 'Tên bằng katakana', zh: '片假名姓名', ne: 'काताकानामा नाम' },
  },
  {
    key: 'sex',
    type: 'choice',
    label: { ja: '性別', en: 'Sex', vi: 'Giới tính', zh: '性别', ne: 'लिङ्ग' },
    options: [
      { value: 'male', label: { ja: '男', en: 'Male', vi: 'Nam', zh: '男', ne: 'पुरुष' } },
      { value: 'female', label: { ja: '女', en: 'Female', vi: 'Nữ', zh: '女', ne: 'महिला' } },
    ],
  },
  {
    key: 'birthDate',
    type: 'date',
    dateRule: 'notFuture',
    label: { ja: '生年月日', en: 'Date of birth', vi: 'Ngày sinh', zh: '出生日期', ne: 'जन्म मिति (ई.सं.)' },
  },
  {
    key: 'nationality',
    type: 'choice',
    options: NATIONALITY_OPTIONS,
    label: { ja: '国籍・地域', en: 'Nationality or region', vi: 'Quốc tịch', zh: '国籍或地区', ne: 'राष्ट्रियता' },
  },
  {
    key: 'occupation',
    type: 'choice',
    options: OCCUPATION_OPTIONS,
    label: { ja: '職業', en: 'Occupation', vi: 'Nghề nghiệp', zh: '职业', ne: 'पेसा' },
  },
  {
    key: 'passportNumber',
    type: 'passportNumber',
    example: 'C1234567',
    label: { ja: '旅券番号', en: 'Passport number', vi: 'Số hộ chiếu', zh: '护照号码', ne: 'राहदानी नम्बर' },
  },
  {
    key: 'passportExpiry',
    type: 'date',
    label: {
      ja: '旅券の有効期限',
      en: 'Passport expiry date',
      vi: 'Ngày hết hạn hộ chiếu',
      zh: '护照有效期',
      ne: 'राहदानीको म्याद सकिने मिति',
    },
  },
];

/**
 * The fields of a Member, by property. A procedure that lists one reads and writes the member itself.
 *
 * @type {Record<string, import('../fields/types.js').Field>}
 */
export const MEMBER_FIELDS = Object.fromEntries(
  [...IDENTITY_FIELDS, ...RESIDENCE_FIELDS].map((field) => [field.key, field]),
);

export const MEMBER_PROPERTIES = Object.keys(MEMBER_FIELDS);

/** A member can be saved with these properties alone. A procedure asks for the others that it needs. */
export const REQUIRED_MEMBER_PROPERTIES = ['relation', 'kinship', 'familyName', 'birthDate', 'nationality'];
