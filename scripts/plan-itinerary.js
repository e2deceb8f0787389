// Prints the plan that the app would suggest, as JSON.
import { getTokyoDate } from '@sorotta/domain/dates/calendarDates.js';
import { normalizeValue } from '@sorotta/domain/fields/normalizeValue.js';
import { describePlan } from '@sorotta/domain/itinerary/describePlan.js';
import { findOrigin } from '@sorotta/domain/itinerary/origin.js';
import { createPlan } from '@sorotta/domain/itinerary/planner/createPlan.js';
import { MAX_VISIT_DAY_COUNT } from '@sorotta/domain/limits.js';

import { loadPostalTable } from './support/loadPostalTable.js';

const USAGE = 'Usage: npm run plan-itinerary -- <postal_code> <arrival_date> <day_count>';

function exitWithError(message) {
  console.error(message);
  process.exit(2);
}

function parseArgument(name, type, rawValue) {
  const { value, errorCode = 'empty' } = normalizeValue({ type }, rawValue, { today: getTokyoDate(new Date()) });
  return value ?? exitWithError(`${name} "${rawValue}" is invalid: ${errorCode}\n${USAGE}`);
}

function formatLocation(location) {
  if (!location) {
    return null;
  }
  const { code, name, prefecture, city, latitude, longitude } = location;
  return { code, name: name.ja, romanName: name.en, prefecture, city, latitude, longitude };
}

function formatDay(day) {
  return {
    date: day.date,
    kind: day.range ?? day.activity,
    activity: day.printedActivity,
    destination: formatLocation(day.destination),
    airport: formatLocation(day.airport),
    distanceKm: day.distanceKm,
    overnight: day.overnight,
    lodging: day.lodging?.ja ?? null,
  };
}

const commandArguments = process.argv.slice(2);
if (commandArguments.length !== 3) {
  exitWithError(USAGE);
}
const postalCode = parseArgument('postal_code', 'postalCode', commandArguments[0]);
const arrivalDate = parseArgument('arrival_date', 'date', commandArguments[1]);
const dayCount = Number(parseArgument('day_count', 'integer', commandArguments[2]));
if (dayCount < 1 || dayCount > MAX_VISIT_DAY_COUNT) {
  exitWithError(`day_count ${dayCount} is outside the range 1 to ${MAX_VISIT_DAY_COUNT}`);
}

const origin = findOrigin(postalCode, (await loadPostalTable()).findAddresses);
const days = describePlan(createPlan({ arrivalDate, dayCount }, origin), origin).map(formatDay);
console.log(JSON.stringify({ origin, days }, null, 2));
