import { addDays } from '../dates/calendarDates.js';
import { getDistanceKm } from '../postal/geometry.js';
import { createLocalizedText, formatText, interpolateText } from '../text/localizedText.js';
import { ACTIVITIES, getActivityKind, TRANSPORT_NAMES } from './activities.js';
import { findAirport } from './airports.js';
import { findDestination } from './destinations/index.js';
import { MAX_NEAR_TRIP_KM } from './transport.js';

const GAP_TITLE = {
  ja: '予定なし',
  en: 'Nothing planned yet',
  vi: 'Chưa có kế hoạch',
  zh: '尚未安排',
  ne: 'अझै योजना छैन',
};
const NEARBY_HOTEL = {
  ja: '{area}のホテル（予定）',
  en: 'A hotel near {name}',
  vi: 'Khách sạn gần {name}',
  zh: '{name}附近的酒店',
  ne: '{name} नजिकको होटल',
};
const FERRY_CABIN = { ja: '船中泊', en: 'On the ferry', vi: 'Ngủ trên phà', zh: '船上过夜', ne: 'पानीजहाजमै बास' };
const TRANSPORT_VIA_AIRPORT = {
  ja: '{airport}発着の{transport}',
  en: '{transport}, via {airport}',
  vi: '{transport}, qua {airport}',
  zh: '{transport}，经{airport}',
  ne: '{transport}, {airport} हुँदै',
};
const OUTBOUND_ACTIVITIES = ['toAirport', 'departure'];

function findDayAirport(plan, day) {
  if (getActivityKind(day) !== 'transfer' || day.activity === 'voyage') {
    return null;
  }
  return findAirport(OUTBOUND_ACTIVITIES.includes(day.activity) ? plan.departureAirport : plan.arrivalAirport);
}

function getTransportText({ transport, viaAirport }) {
  const airport = findAirport(viaAirport);
  const transportName = TRANSPORT_NAMES[transport] ?? null;
  return transportName && airport
    ? interpolateText(TRANSPORT_VIA_AIRPORT, { transport: transportName, airport: airport.name })
    : transportName;
}

function getLodging(day, { destination, airport }) {
  if (day.lodging) {
    return createLocalizedText(() => day.lodging);
  }
  if (!day.overnight) {
    return null;
  }
  if (destination) {
    return interpolateText(NEARBY_HOTEL, { area: `${destination.city}内`, name: destination.name });
  }
  if (airport) {
    return interpolateText(NEARBY_HOTEL, { area: `${airport.name.ja}周辺`, name: airport.name });
  }
  return day.activity === 'voyage' ? FERRY_CABIN : null;
}

function getDayDistanceKm(day, endpoint, origin) {
  if (day.distanceKm !== undefined) {
    return day.distanceKm;
  }
  if (origin && endpoint) {
    return Math.round(getDistanceKm(origin, endpoint) * 10) / 10;
  }
  return origin && getActivityKind(day) === 'local' ? 0 : null;
}

function formatTrip(day, previousDay, { name, prefecture, city }) {
  if (previousDay?.overnight) {
    return `${name.ja}（${city}）を観光${day.overnight ? '' : '後、招へい人宅へ戻る'}`;
  }
  return day.overnight ? `${prefecture}${city}へ移動、${name.ja}を観光` : `${name.ja}（${city}）を観光`;
}

function formatActivity(day, previousDay, { destination, parameters }) {
  if (destination) {
    return formatTrip(day, previousDay, destination);
  }
  const previousDestination = findDestination(previousDay?.destinationId);
  if (day.activity === 'return' && previousDestination) {
    return `${previousDestination.city}から招へい人宅へ戻る`;
  }
  const { title, printedText = title.ja } = ACTIVITIES[day.activity];
  const text = formatText({ ja: printedText }, 'ja', parameters);
  return day.activity === 'arrival' && !day.overnight ? `${text}、招へい人宅へ移動` : text;
}

function describeDay(plan, index, origin) {
  const [previousDay, day] = [plan.days[index - 1], plan.days[index]];
  const destination = findDestination(day.destinationId) ?? null;
  const airport = findDayAirport(plan, day);
  const endpoint = day.activity === 'return' ? findDestination(previousDay?.destinationId) : (destination ?? airport);
  const distanceKm = getDayDistanceKm(day, endpoint, origin);
  const range = distanceKm > MAX_NEAR_TRIP_KM ? 'far' : 'near';
  const transportText = getTransportText(day);
  const parameters = { airport: airport?.name, destination: destination?.name, details: day.details };
  const printedParts = [
    day.activity && formatActivity(day, previousDay, { destination, parameters }),
    transportText && `${transportText.ja}を利用`,
    day.activity !== 'custom' && day.details,
  ];

  return {
    index,
    date: addDays(plan.arrivalDate, index),
    activity: day.activity,
    title: interpolateText(ACTIVITIES[day.activity]?.title ?? GAP_TITLE, parameters),
    transport: transportText ? day.transport : undefined,
    transportText,
    printedActivity: printedParts.filter(Boolean).join('。'),
    destination,
    airport,
    distanceKm,
    range: getActivityKind(day) === 'trip' && distanceKm !== null ? range : null,
    overnight: Boolean(day.overnight),
    lodging: getLodging(day, { destination, airport }),
    contact: day.contact,
  };
}

/**
 * Adds dates, text and distances to the days of `plan`. Only the distances depend on `origin`.
 *
 * @param {import('./types.js').Plan} plan
 * @param {import('./types.js').Origin | null} origin
 * @returns {import('./types.js').DescribedDay[]}
 */
export function describePlan(plan, origin) {
  return plan.days.map((_, index) => describeDay(plan, index, origin));
}

function isSameEntry(first, second) {
  return (
    first.printedActivity === second.printedActivity &&
    first.contact === second.contact &&
    first.overnight === second.overnight &&
    first.lodging?.ja === second.lodging?.ja
  );
}

/**
 * Groups consecutive days that print alike.
 *
 * @param {import('./types.js').DescribedDay[]} days
 * @returns {import('./types.js').DescribedDay[][]}
 */
export function groupDays(days) {
  const groups = [];
  for (const day of days) {
    const group = groups.at(-1);
    if (group && isSameEntry(group[0], day)) {
      group.push(day);
    } else {
      groups.push([day]);
    }
  }
  return groups;
}
