import { hasAnswer } from '../../check/ruleFactories.js';
import { getInviter, getVisitorPrefix, listVisitors } from './participants.js';
import { VISA_FORM_SOURCE } from './sources.js';

const ANCESTOR_KINSHIPS = ['father', 'mother', 'fatherInLaw', 'motherInLaw', 'grandfather', 'grandmother'];

function checkAncestorAges(resolvedCase) {
  const inviterBirthDate = getInviter(resolvedCase)?.birthDate;
  return listVisitors(resolvedCase)
    .filter(({ birthDate }) => birthDate > inviterBirthDate)
    .map(getVisitorPrefix)
    .filter((keyPrefix) => ANCESTOR_KINSHIPS.includes(resolvedCase.values[`${keyPrefix}kinshipToInviter`]))
    .map((keyPrefix) => ({ severity: 'warning', code: 'ancestor_younger', fieldKey: `${keyPrefix}birthDate` }));
}

/**
 * A Bikram Sambat birth year such as 2015 (AD 1958) is also a valid past AD year, so date validation accepts it.
 *
 * @type {import('../../check/types.js').Rule}
 */
export const ANCESTOR_AGE_RULE = {
  code: 'ancestor_age',
  source: VISA_FORM_SOURCE,
  check: checkAncestorAges,
  hasInput: hasAnswer('kinshipToInviter'),
  title: {
    ja: '生年月日と続柄が合っている',
    en: 'Birth dates agree with the relationships',
    vi: 'Ngày sinh phù hợp với quan hệ',
    zh: '出生日期与亲属关系相符',
    ne: 'जन्म मिति नातासँग मिल्छ',
  },
  messages: {
    ancestor_younger: {
      title: {
        ja: '親または祖父母が招へい人より年下です',
        en: 'A parent or grandparent is younger than the host',
        vi: 'Cha mẹ hoặc ông bà ít tuổi hơn người mời',
        zh: '父母或祖父母比邀请人年轻',
        ne: 'आमाबुबा वा हजुरबुबा/आमा बोलाउने व्यक्तिभन्दा कान्छो देखिनुभयो',
      },
      reason: {
        ja: 'ビクラム暦など、西暦以外の年かもしれません。',
        en: 'The year may be from another calendar, such as Bikram Sambat.',
        vi: 'Năm sinh có thể bị nhập nhầm hoặc theo lịch khác.',
        zh: '年份可能输错了，或不是公历。',
        ne: 'साल विक्रम संवत्‌मा लेखिएको हुन सक्छ।',
      },
      remedy: {
        ja: '旅券にある西暦の生年月日を入力してください。',
        en: 'Enter the Western (AD) date of birth, as in the passport.',
        vi: 'Hãy nhập ngày sinh dương lịch như trong hộ chiếu.',
        zh: '请填写护照上的公历出生日期。',
        ne: 'राहदानीमा जस्तै ईस्वी संवत् (AD) मा जन्म मिति लेख्नुहोस्।',
      },
    },
  },
};
