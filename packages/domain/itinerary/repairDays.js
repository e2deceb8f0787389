import { getActivityKind } from './activities.js';
import { findDestination } from './destinations/index.js';
import { getSeaTransport } from './transport.js';

function repairActivity(day, previousDay) {
  const kind = getActivityKind(day);
  if (!previousDay?.overnight) {
    return kind === 'return' || day.activity === 'toHome' ? { activity: 'home' } : day;
  }
  if (kind === 'local' && !day.overnight) {
    return { ...day, activity: 'return' };
  }
  return kind === 'trip' && !day.overnight && !day.isEdited ? { activity: 'return' } : day;
}

function repairTransport(day, previousDay, origin) {
  if (getActivityKind(day) === 'transfer') {
    return day;
  }
  const start = previousDay?.overnight ? findDestination(previousDay.destinationId) : origin;
  const end = day.activity === 'return' ? origin : findDestination(day.destinationId);
  const { transport: previousTransport, ...properties } = day;
  const transport = start && end && getSeaTransport(start, end);
  return transport ? { ...properties, transport } : properties;
}

/**
 * Makes each day start where the previous night was spent: a return day follows a night away, and only then, and a
 * day that crosses the sea names its ferry or flight.
 *
 * @param {import('./types.js').PlanDay[]} days
 * @param {import('./types.js').Origin | null} origin
 * @returns {import('./types.js').PlanDay[]}
 */
export function repairDays(days, origin) {
  return days.map((day, index) => repairTransport(repairActivity(day, days[index - 1]), days[index - 1], origin));
}
