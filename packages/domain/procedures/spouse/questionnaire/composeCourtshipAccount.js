import { composeSentences } from '../../../letters/letterFacts.js';

/** A sentence is left out unless every answer that it names is given. */
const ACCOUNT_SENTENCES = [
  {
    ja: '私たちは、{meetingOccasion}知り合いました。',
    en: 'We got to know each other {meetingOccasion}.',
    vi: 'Chúng tôi quen nhau {meetingOccasion}.',
    zh: '我们{meetingOccasion}相识。',
    ne: 'हाम्रो चिनजान {meetingOccasion} भयो।',
  },
  {
    ja: '{firstMeetingDate}に、{firstMeetingPlace}で初めて会いました。',
    en: 'We first met in person on {firstMeetingDate}, at {firstMeetingPlace}.',
    vi: 'Chúng tôi gặp mặt lần đầu vào {firstMeetingDate} tại {firstMeetingPlace}.',
    zh: '{firstMeetingDate}，我们在{firstMeetingPlace}初次见面。',
    ne: 'हामी पहिलो पटक {firstMeetingDate} मा {firstMeetingPlace} मा भेट्यौं।',
  },
  {
    ja: '{datingStartMonth}に交際を始めました。',
    en: 'We started dating in {datingStartMonth}.',
    vi: 'Chúng tôi bắt đầu hẹn hò từ {datingStartMonth}.',
    zh: '{datingStartMonth}开始交往。',
    ne: 'हाम्रो प्रेम सम्बन्ध {datingStartMonth} मा सुरु भयो।',
  },
  {
    ja: '結婚までの間、{contactFrequency}、{contactMethods}で連絡を取り合いました。',
    en: 'Until we married, we kept in touch {contactFrequency} by {contactMethods}.',
    vi: 'Trước khi cưới, chúng tôi liên lạc {contactFrequency} bằng {contactMethods}.',
    zh: '婚前，我们{contactFrequency}通过{contactMethods}联系。',
    ne: 'विवाहअघि हामी {contactFrequency} {contactMethods} बाट सम्पर्कमा रह्यौं।',
  },
  {
    ja: '直接会う機会は{meetingFrequency}ありました。',
    en: 'We saw each other in person {meetingFrequency}.',
    vi: 'Chúng tôi gặp trực tiếp {meetingFrequency}.',
    zh: '我们见面的频率为{meetingFrequency}。',
    ne: 'हामी {meetingFrequency} प्रत्यक्ष भेट्थ्यौं।',
  },
  {
    ja: '{husbandFamilyMeetingMonth}に、夫の家族に二人で挨拶をしました。',
    en: 'In {husbandFamilyMeetingMonth} we met the husband’s family together.',
    vi: 'Vào {husbandFamilyMeetingMonth}, chúng tôi ra mắt gia đình chồng.',
    zh: '{husbandFamilyMeetingMonth}，我们一起拜见了男方家人。',
    ne: '{husbandFamilyMeetingMonth} मा हामीले सँगै श्रीमान्‌को परिवारलाई भेट्यौं।',
  },
  {
    ja: '{wifeFamilyMeetingMonth}に、妻の家族に二人で挨拶をしました。',
    en: 'In {wifeFamilyMeetingMonth} we met the wife’s family together.',
    vi: 'Vào {wifeFamilyMeetingMonth}, chúng tôi ra mắt gia đình vợ.',
    zh: '{wifeFamilyMeetingMonth}，我们一起拜见了女方家人。',
    ne: '{wifeFamilyMeetingMonth} मा हामीले सँगै श्रीमतीको परिवारलाई भेट्यौं।',
  },
  {
    ja: '{proposalMonth}に、{proposer}から結婚の申出がありました。',
    en: 'In {proposalMonth}, {proposer} proposed marriage.',
    vi: 'Vào {proposalMonth}, {proposer} ngỏ lời kết hôn.',
    zh: '{proposalMonth}，由{proposer}提出结婚。',
    ne: '{proposalMonth} मा {proposer}बाट विवाहको प्रस्ताव आयो।',
  },
  {
    ja: '結婚を決めた理由は、{marriageMotives}です。',
    en: 'We decided to marry because of {marriageMotives}.',
    vi: 'Chúng tôi quyết định kết hôn vì {marriageMotives}.',
    zh: '决定结婚的原因是{marriageMotives}。',
    ne: 'हामीले विवाह गर्ने निर्णय गर्नुको कारण {marriageMotives} हो।',
  },
];

const REGISTRATION_SENTENCES = [
  {
    ja: '日本では、{marriageJapanDate}に婚姻を届け出ました。',
    en: 'In Japan, we registered our marriage on {marriageJapanDate}.',
    vi: 'Tại Nhật, chúng tôi đăng ký kết hôn vào {marriageJapanDate}.',
    zh: '在日本，我们于{marriageJapanDate}登记结婚。',
    ne: 'जापानमा हामीले {marriageJapanDate} मा विवाह दर्ता गर्‍यौं।',
  },
  {
    ja: '本国では、{marriageForeignDate}に婚姻を届け出ました。',
    en: 'With the home country, we registered our marriage on {marriageForeignDate}.',
    vi: 'Tại nước nhà, chúng tôi đăng ký kết hôn vào {marriageForeignDate}.',
    zh: '在本国，我们于{marriageForeignDate}登记结婚。',
    ne: 'आफ्नो देशमा हामीले {marriageForeignDate} मा विवाह दर्ता गर्‍यौं।',
  },
];

/**
 * Words the answers about how a couple met and married as one paragraph.
 *
 * @param {import('../../../cases/types.js').ResolvedCase} context
 * @returns {import('../../../text/localizedText.js').LocalizedText}
 */
export function composeCourtshipAccount(context) {
  const { marriageJapanDate, marriageForeignDate } = context.values;
  const registrationSentences =
    marriageForeignDate < marriageJapanDate ? [...REGISTRATION_SENTENCES].reverse() : REGISTRATION_SENTENCES;
  return composeSentences([...ACCOUNT_SENTENCES, ...registrationSentences], context);
}
