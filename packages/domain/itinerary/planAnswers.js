// A plan is stored among the case's answers, one key per property, so that it syncs and merges like any other answer.
import { isCalendarDate } from './isCalendarDate.js';
import { MAX_VISIT_DAY_COUNT } from '../limits.js';
import { ACTIVITIES } from './activities.js';
import { findAirport } from './airports.js';
import { findDestination } from './destinations/index.js';
import { PACES } from './planner/paces.js';

export const PLAN_KEY_PREFIX = 'itinerary.';
/** The one field of the itinerary section. Findings about the plan name it. */
export const PLAN_CONFIRMED_KEY = 'itineraryConfirmed';

const SETTING_PROPERTIES = [
  'arrivalDate',
  'dayCount',
  'pace',
  'isSponsorWorking',
  'arrivalAirport',
  'departureAirport',
  'postalCode',
];

const parseFlag = (value) => value === 'yes';
const parseDistance = (value) => (Number(value) >= 0 ? Number(value) : undefined);

const DAY_PROPERTY_PARSERS = Object.entries({
  activity: String,
  destinationId: String,
  transport: String,
  viaAirport: String,
  overnight: parseFlag,
  details: String,
  distanceKm: parseDistance,
  lodging: String,
  contact: String,
  isEdited: parseFlag,
});

// A day's id is its day number, which no edit changes: a swap exchanges the contents of two days.
function getDayKeyPrefix(index) {
  return `${PLAN_KEY_PREFIX}day${index + 1}.`;
}

function formatValue(value) {
  if (typeof value === 'boolean') {
    return value ? 'yes' : '';
  }
  return String(value ?? '');
}

// Edits from two devices can merge into properties that do not belong together. Such a day reads as a gap.
function readDay(answers, index) {
  const keyPrefix = getDayKeyPrefix(index);
  const storedDay = {};
  for (const [property, parseValue] of DAY_PROPERTY_PARSERS) {
    const value = answers[keyPrefix + property];
    if (value) {
      storedDay[property] = parseValue(value);
    }
  }
  const { activity, destinationId, ...properties } = storedDay;
  if (activity === 'trip') {
    return findDestination(destinationId) ? storedDay : properties;
  }
  const isComplete = activity === 'custom' ? Boolean(properties.details) : Object.hasOwn(ACTIVITIES, activity);
  return isComplete ? { activity, ...properties } : properties;
}

/**
 * @param {Record<string, string>} answers
 * @returns {import('./types.js').Plan | null} Null when `answers` hold no usable plan.
 */
export function readPlan(answers) {
  const settings = Object.fromEntries(
    SETTING_PROPERTIES.map((property) => [property, answers[PLAN_KEY_PREFIX + property] || undefined]),
  );
  const dayCount = Number(settings.dayCount);
  const hasDates =
    isCalendarDate(settings.arrivalDate) &&
    Number.isInteger(dayCount) &&
    dayCount >= 1 &&
    dayCount <= MAX_VISIT_DAY_COUNT;
  if (!hasDates || !findAirport(settings.arrivalAirport) || !findAirport(settings.departureAirport)) {
    return null;
  }
  return {
    ...settings,
    dayCount,
    pace: Object.hasOwn(PACES, settings.pace) ? settings.pace : 'standard',
    isSponsorWorking: parseFlag(settings.isSponsorWorking),
    isConfirmed: parseFlag(answers[PLAN_CONFIRMED_KEY]),
    days: Array.from({ length: dayCount }, (_, index) => readDay(answers, index)),
  };
}

/**
 * @param {import('./types.js').Plan} plan
 * @returns {Record<string, string>} The non-empty answers that store `plan`.
 */
export function serializePlan(plan) {
  const entries = [
    ...SETTING_PROPERTIES.map((property) => [PLAN_KEY_PREFIX + property, plan[property]]),
    ...plan.days.flatMap((day, index) =>
      Object.entries(day).map(([property, value]) => [getDayKeyPrefix(index) + property, value]),
    ),
    [PLAN_CONFIRMED_KEY, plan.isConfirmed],
  ];
  return Object.fromEntries(entries.map(([key, value]) => [key, formatValue(value)]).filter(([, value]) => value));
}

/**
 * @param {Record<string, string>} answers
 * @param {import('./types.js').Plan} plan
 * @returns {Record<string, string>} The writes that replace the plan in `answers` with `plan`. '' clears a key.
 */
export function getPlanChanges(answers, plan) {
  const clearedEntries = Object.keys(answers)
    .filter((key) => key.startsWith(PLAN_KEY_PREFIX) || key === PLAN_CONFIRMED_KEY)
    .map((key) => [key, '']);
  const nextAnswers = { ...Object.fromEntries(clearedEntries), ...serializePlan(plan) };
  return Object.fromEntries(Object.entries(nextAnswers).filter(([key, value]) => value !== (answers[key] ?? '')));
}
