import { hasValue, matchAll } from '../../cases/conditions.js';
import { findSpouse } from '../../members/kinship.js';
import { COMMON_LABELS } from '../../text/commonLabels.js';
import { normalizeValue } from '../normalizeValue.js';

/**
 * @typedef {import('../types.js').Field} Field
 * @typedef {'marriage' | 'birth' | 'adoption'} FamilyEvent
 */

const COUNTRY_LABELS = {
  marriage: {
    ja: '婚姻を届け出た国',
    en: 'Where is the marriage registered?',
    vi: 'Đã đăng ký kết hôn ở đâu?',
    zh: '在哪里登记结婚？',
    ne: 'विवाह कहाँ दर्ता भएको छ?',
  },
  birth: {
    ja: '出生を届け出た国',
    en: 'Where is the birth registered?',
    vi: 'Đã đăng ký khai sinh ở đâu?',
    zh: '在哪里登记出生？',
    ne: 'जन्म कहाँ दर्ता भएको छ?',
  },
  adoption: {
    ja: '縁組を届け出た国',
    en: 'Where is the adoption registered?',
    vi: 'Đã đăng ký nhận con nuôi ở đâu?',
    zh: '在哪里登记收养？',
    ne: 'धर्मसन्तान कहाँ दर्ता भएको छ?',
  },
};

const COUNTRY_OPTIONS = [
  {
    value: 'abroad',
    label: {
      ja: '本国等のみ',
      en: 'Outside Japan only',
      vi: 'Chỉ ở ngoài Nhật Bản',
      zh: '仅在日本以外',
      ne: 'जापानबाहिर मात्र',
    },
  },
  {
    value: 'japan',
    label: { ja: '日本のみ', en: 'In Japan only', vi: 'Chỉ ở Nhật Bản', zh: '仅在日本', ne: 'जापानमा मात्र' },
  },
  { value: 'both', label: { ja: '日本と本国等の両方', en: 'Both', vi: 'Cả hai nơi', zh: '两地都已登记', ne: 'दुवैतिर' } },
];

/** Reads what other cases say about `person`, or else about their spouse, for a fact that the two share. */
function findCoupleFact({ applicant, family, knownFacts }, person, key) {
  const spouse = findSpouse(
    person,
    [applicant, ...family].filter(({ id }) => id !== person.id),
  );
  return knownFacts.get(person.id)?.[key] || knownFacts.get(spouse?.id)?.[key] || undefined;
}

/**
 * Makes `field` pre-fill from the spouse's cases too.
 *
 * @param {Field} field
 * @returns {Field}
 */
function shareWithSpouse(field) {
  return { ...field, getSuggestedValue: (context) => findCoupleFact(context, context.person, field.key) };
}

/**
 * Finds when `person` married, from the couple's other cases: the stated date, or else the earlier registration.
 *
 * @param {import('../../cases/types.js').CaseContext} context
 * @param {import('../../cases/types.js').Member} person
 * @returns {string | undefined}
 */
export function findMarriageDate(context, person) {
  const findDate = (key) =>
    context.values[key] ??
    normalizeValue({ type: 'date' }, String(findCoupleFact(context, person, key) ?? ''), context).value;
  return (
    findDate('marriageDate') ?? ['marriageJapanDate', 'marriageForeignDate'].map(findDate).filter(Boolean).sort()[0]
  );
}

/** @type {Field} */
export const MARRIAGE_DATE_FIELD = {
  key: 'marriageDate',
  type: 'date',
  dateRule: 'notFuture',
  label: COMMON_LABELS.marriageDate,
  getSuggestedValue: (context) => findMarriageDate(context, context.person),
};

/**
 * Builds the questions on where and when `event` was registered. Their keys are `event` followed by `RegisteredIn`,
 * `JapanOffice`, `JapanDate`, `ForeignOffice` and `ForeignDate`.
 *
 * @param {FamilyEvent} event
 * @param {import('../../cases/types.js').Condition} [isVisible]
 * @returns {Field[]}
 */
export function createRegistrationFields(event, isVisible = () => true) {
  const countryKey = `${event}RegisteredIn`;
  const isInJapan = matchAll(isVisible, hasValue(countryKey, 'japan', 'both'));
  const isAbroad = matchAll(isVisible, hasValue(countryKey, 'abroad', 'both'));
  const fields = [
    {
      key: countryKey,
      type: 'choice',
      isPrinted: false,
      isVisible,
      options: COUNTRY_OPTIONS,
      label: COUNTRY_LABELS[event],
      hint: {
        ja: '在日大使館・領事館への届出は「本国等」に当たります。',
        en: 'Your embassy or consulate counts as outside Japan.',
        vi: 'Đăng ký tại đại sứ quán, lãnh sự quán được tính là ngoài Nhật Bản.',
        zh: '在本国驻日使领馆登记算作日本以外。',
        ne: 'आफ्नो दूतावासमा गरेको दर्ता जापानबाहिरको मानिन्छ।',
      },
    },
    {
      key: `${event}JapanOffice`,
      type: 'text',
      example: '新宿区役所',
      isVisible: isInJapan,
      label: {
        ja: '日本国届出先',
        en: 'City office in Japan',
        vi: 'Nơi đăng ký tại Nhật',
        zh: '日本的登记机关',
        ne: 'जापानको नगर कार्यालय',
      },
      hint: {
        ja: '受理証明書の下部に記載されています。',
        en: 'Named at the bottom of the 受理証明書. Roman letters are fine.',
        vi: 'Ghi ở cuối giấy 受理証明書. Có thể viết bằng chữ Latinh.',
        zh: '见受理证明书的下方。',
        ne: '受理証明書 को पुछारमा लेखिएको हुन्छ। रोमन अक्षरमा लेखे हुन्छ।',
      },
    },
    {
      key: `${event}JapanDate`,
      type: 'date',
      dateRule: 'notFuture',
      isVisible: isInJapan,
      label: {
        ja: '届出年月日（日本）',
        en: 'Date registered in Japan',
        vi: 'Ngày đăng ký tại Nhật',
        zh: '在日本的登记日期',
        ne: 'जापानमा दर्ता भएको मिति',
      },
    },
    {
      key: `${event}ForeignOffice`,
      type: 'text',
      isVisible: isAbroad,
      label: {
        ja: '本国等届出先',
        en: 'Registry abroad, or embassy',
        vi: 'Cơ quan đăng ký ở nước ngoài hoặc đại sứ quán',
        zh: '本国等的登记机关',
        ne: 'विदेशको दर्ता कार्यालय वा दूतावास',
      },
      hint: {
        ja: '証明書に記載されている機関を、ローマ字または漢字で入力します。',
        en: 'The office named on the certificate, in Roman letters or kanji.',
        vi: 'Cơ quan ghi trên giấy chứng nhận, viết bằng chữ Latinh hoặc chữ Hán.',
        zh: '证书上的登记机关，用拉丁字母或汉字填写。',
        ne: 'प्रमाणपत्रमा लेखिएको कार्यालय, रोमन अक्षर वा कान्जीमा।',
      },
    },
    {
      key: `${event}ForeignDate`,
      type: 'date',
      dateRule: 'notFuture',
      isVisible: isAbroad,
      label: {
        ja: '届出年月日（本国等）',
        en: 'Date registered there',
        vi: 'Ngày đăng ký tại đó',
        zh: '在本国等的登记日期',
        ne: 'त्यहाँ दर्ता भएको मिति',
      },
    },
  ];
  return event === 'marriage' ? fields.map(shareWithSpouse) : fields;
}
