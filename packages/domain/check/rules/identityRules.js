import { isClosed } from '../../cases/caseStates.js';
import { collectCaseFacts } from '../../cases/knownFacts.js';
import { getDisplayValue } from '../../fields/formatValue.js';
import { normalizeValue } from '../../fields/normalizeValue.js';
import { getFullName } from '../../members/memberNames.js';
import { canonicalizeAddress, isSameAddress } from '../../text/compareAddresses.js';
import { createLocalizedText } from '../../text/localizedText.js';
import { isSameSpelling } from '../../text/romanize.js';
import { createAnswerRule, listAnswers } from '../ruleFactories.js';
import { COMMON_DEFECTS_URL, COMMON_REFUSALS_URL } from '../sources.js';

/** @typedef {import('../types.js').Rule} Rule */

const CORRECT_EITHER_REMEDY = {
  ja: '見比べて、違っているほうを直してください。',
  en: 'Compare the two and correct the wrong one.',
  vi: 'Hãy so sánh và sửa chỗ sai.',
  zh: '请对照两处，改正有误的一处。',
  ne: 'दुवै तुलना गरेर गलत भएको सच्याउनुहोस्।',
};

function listPostalAddressPairs({ fields, values }) {
  return [...fields.values()]
    .filter(({ field, value }) => field.addressKey && value)
    .map(({ fieldKey, field, keyPrefix, value }) => ({
      fieldKey,
      postalCode: value,
      address: values[keyPrefix + field.addressKey],
    }))
    .filter(({ address }) => address);
}

/** Compares the municipality only: people omit the district (郡), and town names have many spellings. */
function namesCity(address, city) {
  return canonicalizeAddress(address).includes(canonicalizeAddress(city.replace(/^.+郡(?=.+[町村]$)/, '')));
}

function checkPostalAddress(resolvedCase, { findAddresses }) {
  return listPostalAddressPairs(resolvedCase).flatMap(({ fieldKey, postalCode, address }) => {
    const areas = findAddresses(postalCode);
    if (areas.length === 0) return [{ severity: 'warning', code: 'postal_code_unknown', fieldKey }];
    if (areas.some(({ city }) => namesCity(address, city))) return [];
    const parameters = { city: areas[0].prefecture + areas[0].city };
    return [{ severity: 'warning', code: 'postal_address_mismatch', fieldKey, parameters }];
  });
}

/** @type {Rule} */
export const POSTAL_ADDRESS_RULE = {
  code: 'postal_address',
  source: 'Japan Post’s postal code table',
  check: checkPostalAddress,
  requiredLookup: 'findAddresses',
  hasInput: (resolvedCase) => listPostalAddressPairs(resolvedCase).length > 0,
  title: {
    ja: '郵便番号と住所は一致',
    en: 'Postal codes match their addresses',
    vi: 'Mã bưu điện khớp với địa chỉ',
    zh: '邮编与地址一致',
    ne: 'हुलाक कोड र ठेगाना मिल्छ',
  },
  messages: {
    postal_code_unknown: {
      title: {
        ja: 'この郵便番号は見つかりません',
        en: 'This postal code was not found',
        vi: 'Không tìm thấy mã bưu điện này',
        zh: '找不到该邮政编码',
        ne: 'यो हुलाक कोड भेटिएन',
      },
      reason: {
        ja: '入力ミスか、新しい番号の可能性があります。',
        en: 'It may be mistyped, or newer than the app’s table.',
        vi: 'Có thể bạn nhập sai hoặc đây là mã mới.',
        zh: '可能输错了，也可能是新邮编。',
        ne: 'गलत टाइप भएको वा नयाँ कोड हुन सक्छ।',
      },
      remedy: {
        ja: '届いた郵便物などで確認してください。',
        en: 'Check it against a letter sent to that address.',
        vi: 'Hãy đối chiếu với thư gửi đến địa chỉ đó.',
        zh: '请对照寄到该地址的邮件核实。',
        ne: 'त्यो ठेगानामा आएको चिठीमा हेर्नुहोस्।',
      },
    },
    postal_address_mismatch: {
      title: {
        ja: '郵便番号と住所が合いません',
        en: 'The postal code and address disagree',
        vi: 'Mã bưu điện và địa chỉ không khớp',
        zh: '邮编与地址不符',
        ne: 'हुलाक कोड र ठेगाना मिलेन',
      },
      reason: {
        ja: 'この郵便番号は{city}のものです。',
        en: 'This postal code belongs to {city}.',
        vi: 'Mã này thuộc {city}.',
        zh: '该邮编属于{city}。',
        ne: 'यो हुलाक कोड {city} को हो।',
      },
      remedy: CORRECT_EITHER_REMEDY,
    },
  },
};

export const PASSPORT_NAME_RULE = createAnswerRule({
  code: 'name_differs_from_passport',
  source: COMMON_DEFECTS_URL,
  key: 'isNameIdentical',
  triggerValue: 'no',
  severity: 'error',
  title: {
    ja: '氏名は旅券と同じ',
    en: 'The name matches the passport',
    vi: 'Họ tên khớp với hộ chiếu',
    zh: '姓名与护照一致',
    ne: 'नाम राहदानीसँग मिल्छ',
  },
  message: {
    title: {
      ja: '氏名が旅券と違います',
      en: 'The name differs from the passport',
      vi: 'Họ tên khác với hộ chiếu',
      zh: '姓名与护照不同',
      ne: 'नाम राहदानीभन्दा फरक छ',
    },
    reason: {
      ja: '申請書には、旅券のとおりに氏名を書きます。',
      en: 'The form must give the name exactly as the passport does.',
      vi: 'Đơn phải ghi họ tên đúng như hộ chiếu.',
      zh: '申请表须按护照填写姓名。',
      ne: 'फारममा नाम राहदानीमा जस्तै हुनुपर्छ।',
    },
    remedy: {
      ja: '氏名を直してから、もう一度答えてください。',
      en: 'Correct the name, then answer this question again.',
      vi: 'Hãy sửa họ tên rồi trả lời lại.',
      zh: '请改正姓名后重新回答。',
      ne: 'नाम सच्याएर फेरि उत्तर दिनुहोस्।',
    },
  },
});

/** Returns `otherRawValue` worded for display when it is valid and differs from the field's answer, else null. */
function describeDifference(resolvedField, otherRawValue, resolvedCase) {
  const { field, options } = resolvedField;
  const { value } = normalizeValue(field, String(otherRawValue ?? ''), resolvedCase, options);
  const isSame = field.type === 'address' ? isSameAddress : isSameSpelling;
  if (value === undefined || isSame(value, resolvedField.value)) return null;
  return createLocalizedText((language) => getDisplayValue({ ...resolvedField, value }, language));
}

function listReadDifferences({ memberId }, { fullName, familyName, givenName, ...otherFields }, resolvedCase) {
  const findAnswer = (key) => listAnswers(resolvedCase, key).find((field) => field.memberId === memberId);
  const differences = Object.entries(otherFields).map(([key, readValue]) => {
    const answer = findAnswer(key);
    return { fieldKey: answer?.fieldKey, otherValue: answer && describeDifference(answer, readValue, resolvedCase) };
  });

  // A card does not mark where the family name ends, so names are compared whole.
  const readName = fullName ?? getFullName({ familyName, givenName });
  const typedName = getFullName({
    familyName: findAnswer('familyName')?.value,
    givenName: findAnswer('givenName')?.value,
  });
  if (!isSameSpelling(readName, typedName))
    differences.push({ fieldKey: findAnswer('familyName')?.fieldKey, otherValue: readName });
  return differences.filter(({ fieldKey, otherValue }) => fieldKey && otherValue);
}

const hasReadFields = (file) => Boolean(file.readFields);

function checkPhotoReads(resolvedCase) {
  return (
    resolvedCase.documentSlots
      .filter(({ files }) => files.some(hasReadFields))
      // A later page overrides an earlier one, as the address on the back of a card does.
      .flatMap((slot) =>
        listReadDifferences(slot, Object.assign({}, ...slot.files.map((file) => file.readFields)), resolvedCase),
      )
      .map(({ fieldKey, otherValue }) => ({
        severity: 'warning',
        code: 'photo_read_mismatch',
        fieldKey,
        parameters: { otherValue },
      }))
  );
}

/** @type {Rule} */
export const PHOTO_READ_RULE = {
  code: 'photo_reads',
  source: COMMON_REFUSALS_URL,
  check: checkPhotoReads,
  hasInput: ({ documents }) => documents.some(hasReadFields),
  title: {
    ja: '入力内容は撮影した書類と一致',
    en: 'Answers match what was read from the photos',
    vi: 'Câu trả lời khớp với nội dung đọc từ ảnh',
    zh: '填写内容与照片识别结果一致',
    ne: 'उत्तरहरू फोटोबाट पढिएकोसँग मिल्छन्',
  },
  messages: {
    photo_read_mismatch: {
      title: {
        ja: '写真の内容と違います：{name}',
        en: 'Differs from your photo: {name}',
        vi: 'Khác với ảnh chụp: {name}',
        zh: '与照片不一致：{name}',
        ne: 'फोटोभन्दा फरक: {name}',
      },
      reason: {
        ja: '写真からは「{otherValue}」と読み取りました。',
        en: 'The photo was read as “{otherValue}”.',
        vi: 'Ảnh được đọc là “{otherValue}”.',
        zh: '照片识别结果为“{otherValue}”。',
        ne: 'फोटोमा “{otherValue}” पढियो।',
      },
      remedy: {
        ja: '原本を見て確認してください。',
        en: 'Check your answer against the original.',
        vi: 'Hãy đối chiếu với bản gốc.',
        zh: '请对照原件核实。',
        ne: 'सक्कल हेरेर उत्तर जाँच्नुहोस्।',
      },
    },
  },
};

const listOpenCases = ({ otherCases }) => otherCases.filter(({ state }) => !isClosed(state));

function checkOtherCases(resolvedCase) {
  const memberIds = [...resolvedCase.storedMembers.keys()];
  const factsPerCase = listOpenCases(resolvedCase).map((otherCase) => collectCaseFacts(otherCase, memberIds));
  return [...resolvedCase.fields.values()]
    .filter(
      ({ binding, field, value, docCode }) => binding.entity === 'answer' && value && !field.isCaseSpecific && !docCode,
    )
    .flatMap((answer) => {
      const otherRawValues = new Set(factsPerCase.map((facts) => facts.get(answer.memberId)?.[answer.factKey]));
      const otherValue = [...otherRawValues]
        .filter((otherRawValue) => otherRawValue && otherRawValue !== answer.rawValue)
        .map((otherRawValue) => describeDifference(answer, otherRawValue, resolvedCase))
        .find(Boolean);
      return otherValue
        ? [{ severity: 'warning', code: 'other_case_mismatch', fieldKey: answer.fieldKey, parameters: { otherValue } }]
        : [];
    });
}

/** @type {Rule} */
export const OTHER_CASES_RULE = {
  code: 'other_cases',
  source: COMMON_REFUSALS_URL,
  check: checkOtherCases,
  hasInput: (resolvedCase) => listOpenCases(resolvedCase).length > 0,
  title: {
    ja: '家族の他の案件と一致',
    en: 'Answers agree with the family’s other cases',
    vi: 'Khớp với các hồ sơ khác của gia đình',
    zh: '与家人的其他申请一致',
    ne: 'परिवारका अरू आवेदनसँग मिल्छ',
  },
  messages: {
    other_case_mismatch: {
      title: {
        ja: '他の案件と違います：{name}',
        en: 'Differs from another case: {name}',
        vi: 'Khác với hồ sơ khác: {name}',
        zh: '与其他申请不一致：{name}',
        ne: 'अर्को आवेदनभन्दा फरक: {name}',
      },
      reason: {
        ja: '同じ人について、ほかの手続きでは「{otherValue}」となっています。',
        en: 'Another open case says “{otherValue}” for the same person.',
        vi: 'Một hồ sơ khác ghi “{otherValue}” cho cùng người này.',
        zh: '另一项申请中同一人填写的是“{otherValue}”。',
        ne: 'अर्को आवेदनमा यही व्यक्तिबारे “{otherValue}” लेखिएको छ।',
      },
      remedy: CORRECT_EITHER_REMEDY,
    },
  },
};
