import { describePlan } from '../../itinerary/describePlan.js';
import { findOrigin } from '../../itinerary/origin.js';
import { PLAN_CONFIRMED_KEY, readPlan } from '../../itinerary/planAnswers.js';
import { isBeyondDayTrip, MAX_DAY_TRIP_KM } from '../../itinerary/transport.js';
import { getDisplayValue } from '../../fields/formatValue.js';
import { createLocalizedText } from '../../text/localizedText.js';
import { findUnprintableCharacters } from '../../text/printableCharacters.js';
import { getInviterValue } from './participants.js';
import { DAY_MESSAGES, PLAN_MESSAGES, PLAN_MISMATCH_MESSAGE } from './planMessages.js';
import { DOCUMENT_LIST_URL, VISA_FORM_SOURCE } from './sources.js';
import { PLAN_PROPERTY_BY_FIELD_KEY } from './visitSections.js';

/** @typedef {import('../../check/types.js').Rule} Rule */

const hasPlan = ({ input }) => readPlan(input.answers) !== null;

function createFinding(severity, code, parameters) {
  return { severity, code, fieldKey: PLAN_CONFIRMED_KEY, parameters };
}

function checkPlanState(resolvedCase) {
  const plan = readPlan(resolvedCase.input.answers);
  if (!plan) {
    return [createFinding('error', 'itinerary_missing')];
  }
  const postalCode = getInviterValue(resolvedCase, 'postalCode');
  const hasMoved = postalCode && plan.postalCode && postalCode !== plan.postalCode;
  return [
    !plan.isConfirmed && createFinding('error', 'itinerary_unconfirmed'),
    hasMoved && createFinding('warning', 'itinerary_address_changed'),
  ].filter(Boolean);
}

function checkDay(day, { days }) {
  const { date } = day;
  const { details, lodging, contact } = days[day.index];
  const isDayTrip = ['trip', 'custom'].includes(day.activity) && !day.overnight && !days[day.index - 1]?.overnight;
  const exceedsMaxDistance = isDayTrip && isBeyondDayTrip(day);
  const characters = findUnprintableCharacters([details, lodging, contact].join('')).slice(0, 5).join(' ');
  const isHotelUnnamed = day.lodging && !lodging && day.activity !== 'voyage';
  return [
    !day.activity && createFinding('error', 'itinerary_gap', { date }),
    day.overnight && !day.lodging && createFinding('error', 'lodging_missing', { date }),
    characters && createFinding('error', 'itinerary_unprintable', { date, characters }),
    exceedsMaxDistance && createFinding('warning', 'day_trip_too_far', { date, maxKm: MAX_DAY_TRIP_KM }),
    isHotelUnnamed && createFinding('warning', 'hotel_unnamed', { date }),
  ].filter(Boolean);
}

// Without the postal table, only typed distances are checked. They raise no error, so the server agrees with the app.
function checkDays(resolvedCase, { findAddresses } = {}) {
  const plan = readPlan(resolvedCase.input.answers);
  const origin = findAddresses ? findOrigin(getInviterValue(resolvedCase, 'postalCode'), findAddresses) : null;
  return plan ? describePlan(plan, origin).flatMap((day) => checkDay(day, plan)) : [];
}

function checkVisaFormAgreement({ input, fields }) {
  const plan = readPlan(input.answers);
  return Object.entries(plan ? PLAN_PROPERTY_BY_FIELD_KEY : {}).flatMap(([fieldKey, property]) => {
    const field = fields.get(fieldKey);
    const value = String(plan[property]);
    if (field.value === undefined || field.value === value) {
      return [];
    }
    const planValue = createLocalizedText((language) => getDisplayValue({ ...field, value }, language));
    return [{ severity: 'error', code: 'itinerary_mismatch', fieldKey, parameters: { planValue } }];
  });
}

/** @type {Rule} */
export const PLAN_STATE_RULE = {
  code: 'itinerary_state',
  source: DOCUMENT_LIST_URL,
  check: checkPlanState,
  messages: PLAN_MESSAGES,
  title: {
    ja: '滞在予定を確定している',
    en: 'The visit plan is confirmed',
    vi: 'Lịch trình đã được xác nhận',
    zh: '停留计划已确认',
    ne: 'भ्रमण योजना पक्का गरिएको छ',
  },
};

/** @type {Rule} */
export const PLAN_DAYS_RULE = {
  code: 'itinerary_days',
  source: DOCUMENT_LIST_URL,
  check: checkDays,
  hasInput: hasPlan,
  messages: DAY_MESSAGES,
  title: {
    ja: '毎日の予定と宿泊先がそろっている',
    en: 'Every day has a workable plan and a place to stay',
    vi: 'Ngày nào cũng có kế hoạch hợp lý và nơi ở',
    zh: '每天都有可行的安排和住宿',
    ne: 'हरेक दिनको योजना र बास मिलेको छ',
  },
};

/** @type {Rule} */
export const PLAN_AGREEMENT_RULE = {
  code: 'itinerary_agreement',
  source: VISA_FORM_SOURCE,
  check: checkVisaFormAgreement,
  hasInput: hasPlan,
  messages: { itinerary_mismatch: PLAN_MISMATCH_MESSAGE },
  title: {
    ja: '日程と空港が査証申請書と一致している',
    en: 'Dates and airport agree with the visa form',
    vi: 'Ngày và sân bay khớp với đơn xin thị thực',
    zh: '日期和机场与签证申请表一致',
    ne: 'मिति र विमानस्थल भिसा फारमसँग मिल्छन्',
  },
};
