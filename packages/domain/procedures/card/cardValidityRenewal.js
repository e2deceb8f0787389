import { APPLICANT_STATUS_RULE } from '../../check/rules/standingRules.js';
import { BASIC_RULES } from '../../check/ruleSets.js';
import { addDays, addMonths, getAge } from '../../dates/calendarDates.js';
import { PASSPORT, RESIDENCE_CARD } from '../../documents/templates/identityDocuments.js';
import { FILING_SECTION } from '../../fields/sections/filingSection.js';
import { REPRESENTATIVE_SECTION } from '../../fields/sections/representativeSection.js';
import { MEMBER_FIELDS } from '../../members/memberFields.js';
import { COUNTER_STEP } from '../filingTerms.js';
import {
  CARD_SECTION,
  CARD_TERMS,
  COPY_ANSWERS_STEP,
  createAnswerSheet,
  HOLDER_CONTACT_SECTION,
  HOLDER_SECTION,
  NEW_CARD_PHOTO,
  NEW_CARD_STEP,
  SAME_DAY_PROCESSING_TIME,
} from './sharedParts.js';

const SOURCE_URL = 'https://www.moj.go.jp/isa/applications/procedures/nyuukokukanri10_00011.html';
const WINDOW_MONTHS = 3;
const CHILD_CARD_WINDOW_MONTHS = 6;
const CHILD_CARD_AGE_LIMIT = 16;

/** A child's card ends on the 16th birthday or on the day before it, depending on its issue date. */
function hasChildCard({ birthDate, cardExpiry }) {
  return (
    Boolean(birthDate && cardExpiry) &&
    getAge(birthDate, addDays(cardExpiry, -1)) < CHILD_CARD_AGE_LIMIT &&
    getAge(birthDate, addDays(cardExpiry, 1)) >= CHILD_CARD_AGE_LIMIT
  );
}

function getValidityRenewalPeriod({ applicant }) {
  const deadline = applicant.cardExpiry;
  const monthCount = hasChildCard(applicant) ? CHILD_CARD_WINDOW_MONTHS : WINDOW_MONTHS;
  return { opensOn: deadline && addMonths(deadline, -monthCount), deadline };
}

/** A child of any status uses this procedure when the card ends before the stay does. */
function checkHolderStatus(resolvedCase) {
  const { applicant } = resolvedCase;
  return hasChildCard(applicant) && applicant.cardExpiry < applicant.stayExpiry
    ? []
    : APPLICANT_STATUS_RULE.check(resolvedCase);
}

const FORM_SECTIONS = [
  HOLDER_SECTION,
  HOLDER_CONTACT_SECTION,
  { ...CARD_SECTION, fields: [...CARD_SECTION.fields, MEMBER_FIELDS.cardExpiry] },
  REPRESENTATIVE_SECTION,
];

/** @type {import('../types.js').Procedure} */
export const CARD_VALIDITY_RENEWAL = {
  ...CARD_TERMS,
  code: 'card-validity-renewal',
  title: {
    ja: '在留カードの有効期間の更新',
    en: 'Card validity renewal',
    vi: 'Gia hạn hiệu lực thẻ cư trú',
    zh: '在留卡有效期更新',
    ne: 'कार्डको वैधता नवीकरण',
  },
  officialName: '在留カードの有効期間の更新申請',
  summary: {
    ja: '永住者、高度専門職2号の方、16歳でカードの期限が来る方',
    en: 'For permanent residents, Highly Skilled Professional (ii), and cards that end at age 16',
    vi: 'Dành cho người vĩnh trú, chuyên gia trình độ cao số 2 và thẻ hết hạn lúc 16 tuổi',
    zh: '适用于永住者、高度专门职2号及在留卡于16岁到期者',
    ne: 'स्थायी बासिन्दा, उच्च दक्ष पेसाकर्मी 2, र उमेर 16 पुग्दा कार्डको म्याद सकिनेका लागि',
  },
  sourceUrl: SOURCE_URL,
  sourceCheckedAt: '2026-11-08',
  applicantStatuses: ['permanentResident', 'highlySkilled2'],
  getFilingPeriod: getValidityRenewalPeriod,
  filingWindow: {
    ja: 'カードの有効期限の3か月前から期限まで。16歳で期限が来るカードは6か月前から。',
    en: 'From 3 months before the card expires until that day. For a card that ends at age 16, from 6 months before.',
    vi: 'Trong 3 tháng trước khi thẻ hết hạn, đến hết ngày hết hạn. Thẻ hết hạn lúc 16 tuổi: từ 6 tháng trước ngày đó.',
    zh: '在留卡到期前3个月起至到期日。16岁到期的卡可提前6个月办理。',
    ne: 'कार्डको म्याद सकिनु 3 महिनाअघिदेखि सोही दिनसम्म। 16 वर्षको उमेरमा सकिने कार्ड भए 6 महिनाअघिदेखि।',
  },
  processingTime: SAME_DAY_PROCESSING_TIME,
  filingSteps: [COPY_ANSWERS_STEP, COUNTER_STEP, NEW_CARD_STEP],
  notes: [
    {
      ja: '更新されるのはカードだけで、在留期間は延びません。',
      en: 'This renews only the card. It does not extend a period of stay.',
      vi: 'Thủ tục này chỉ gia hạn thẻ, không kéo dài thời hạn lưu trú.',
      zh: '本手续只更新卡片，不延长在留期间。',
      ne: 'यसले कार्ड मात्र नवीकरण गर्छ, बसाइ अवधि बढाउँदैन।',
    },
  ],
  sections: [...FORM_SECTIONS, FILING_SECTION],
  documents: [
    createAnswerSheet({
      name: {
        ja: '在留カード有効期間更新申請書の記入内容',
        en: 'Answers for the card renewal form',
        vi: 'Nội dung điền đơn gia hạn thẻ',
        zh: '在留卡有效期更新申请书填写内容',
        ne: 'कार्ड नवीकरण फारमका उत्तर',
      },
      officialFormUrl: SOURCE_URL,
      sections: FORM_SECTIONS,
    }),
    NEW_CARD_PHOTO,
    PASSPORT,
    RESIDENCE_CARD,
  ],
  rules: BASIC_RULES.map((rule) => (rule === APPLICANT_STATUS_RULE ? { ...rule, check: checkHolderStatus } : rule)),
};
