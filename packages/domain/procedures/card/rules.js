import { createAnswerRule } from '../../check/ruleFactories.js';
import { APPLICATION_FORM_SOURCE, ENFORCEMENT_REGULATION_URL } from '../../check/sources.js';
import { getFullName } from '../../members/memberNames.js';
import { canonicalizeAddress } from '../../text/compareAddresses.js';

/** By the key of a previous value: whether that value equals the present one. */
const UNCHANGED_PREDICATES = {
  previousAddress: (value, { address }) =>
    Boolean(address) && canonicalizeAddress(value) === canonicalizeAddress(address),
  previousFullName: (value, values) => value.toUpperCase() === getFullName(values).toUpperCase(),
  previousBirthDate: (value, { birthDate }) => value === birthDate,
  previousSex: (value, { sex }) => value === sex,
  previousNationality: (value, { nationality }) => value === nationality,
  previousEmployerName: (value, { employerName }) => value === employerName,
};

function listPreviousValueKeys({ values }) {
  return Object.keys(UNCHANGED_PREDICATES).filter((fieldKey) => fieldKey in values);
}

function checkChangedValues(resolvedCase) {
  const { values } = resolvedCase;
  return listPreviousValueKeys(resolvedCase)
    .filter((fieldKey) => UNCHANGED_PREDICATES[fieldKey](values[fieldKey], values))
    .map((fieldKey) => ({ severity: 'warning', code: 'reported_value_unchanged', fieldKey }));
}

/** @type {import('../../check/types.js').Rule} */
export const CHANGED_VALUES_RULE = {
  code: 'changed_values',
  source: APPLICATION_FORM_SOURCE,
  check: checkChangedValues,
  hasInput: (resolvedCase) => listPreviousValueKeys(resolvedCase).length > 0,
  title: {
    ja: '変更前と変更後の内容が異なる',
    en: 'The old and new details differ',
    vi: 'Thông tin cũ và mới khác nhau',
    zh: '变更前后的内容不同',
    ne: 'पुरानो र नयाँ विवरण फरक छन्',
  },
  messages: {
    reported_value_unchanged: {
      title: {
        ja: '変更後と同じ内容です：{name}',
        en: 'Same as the new one: {name}',
        vi: 'Trùng với thông tin mới: {name}',
        zh: '与变更后相同：{name}',
        ne: 'नयाँसँग उस्तै छ: {name}',
      },
      reason: {
        ja: '自動入力された内容が古いままかもしれません。',
        en: 'A pre-filled answer may be out of date.',
        vi: 'Câu trả lời điền sẵn có thể đã cũ.',
        zh: '自动填入的内容可能已过时。',
        ne: 'पहिले नै भरिएको उत्तर पुरानो हुन सक्छ।',
      },
      remedy: {
        ja: '変更前と変更後の両方を確認してください。',
        en: 'Check both the old and the new answer.',
        vi: 'Hãy kiểm tra cả thông tin cũ và mới.',
        zh: '请核对变更前和变更后的内容。',
        ne: 'पुरानो र नयाँ दुवै उत्तर जाँच्नुहोस्।',
      },
    },
  },
};

export const NEW_EMPLOYER_PERMISSION_RULE = createAnswerRule({
  code: 'new_employer_not_permitted',
  source: ENFORCEMENT_REGULATION_URL,
  key: 'isNewEmployerPermitted',
  triggerValue: 'no',
  severity: 'warning',
  title: {
    ja: '新しい勤務先での許可を受けている',
    en: 'The status covers the new employer',
    vi: 'Tư cách lưu trú áp dụng cho nơi làm việc mới',
    zh: '已获准在新单位工作',
    ne: 'बसोबास योग्यताले नयाँ रोजगारदातालाई समेट्छ',
  },
  message: {
    title: {
      ja: 'この届出だけでは転職できません',
      en: 'This notice alone does not let you change employer',
      vi: 'Chỉ thông báo này chưa đủ để chuyển việc',
      zh: '仅凭本申报不能更换工作单位',
      ne: 'यो सूचनाले मात्र रोजगारदाता बदल्न मिल्दैन',
    },
    reason: {
      ja: '特定技能と高度専門職1号では、指定された勤務先でしか働けません。',
      en: 'Your status is tied to one named employer.',
      vi: 'Tư cách của bạn gắn với nơi làm việc được chỉ định.',
      zh: '您的在留资格指定了工作单位。',
      ne: 'तपाईंको योग्यता तोकिएको रोजगारदातासँग जोडिएको छ।',
    },
    remedy: {
      ja: 'その勤務先で働く前に、在留資格の変更許可を受けてください。すでに働いている場合は、行政書士か弁護士に相談してください。',
      en: 'Get a change of status before you work there. If you have already started, talk to a scrivener or lawyer.',
      vi: 'Phải được cấp phép đổi tư cách rồi mới làm ở nơi mới. Nếu đã bắt đầu làm, hãy hỏi chuyên viên hành chính hoặc luật sư.',
      zh: '请先获得在留资格变更许可，再到该单位工作。如已开始工作，请咨询行政书士或律师。',
      ne: 'त्यहाँ काम गर्नुअघि योग्यता परिवर्तन गराउनुहोस्। सुरु गरिसक्नुभएको भए ग्योसेइसोसी वा वकिलसँग सल्लाह लिनुहोस्।',
    },
    suggestsProfessional: true,
  },
});
