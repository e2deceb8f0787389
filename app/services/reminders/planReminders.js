import { addDays } from '@sorotta/domain/dates/calendarDates.js';
import dayjs from 'dayjs';

export const REMINDER_DAY_COUNTS = [90, 30, 7];

const REMINDER_HOUR = 9;
const LATE_ENTRY_DELAY_MINUTES = 10;
// iOS keeps only this many pending notifications, and rejects a trigger that is past when it is scheduled.
const MAX_REMINDER_COUNT = 64;

/**
 * @typedef {{ member: import('@sorotta/domain/cases/types.js').Member, cardExpiry: string }} Card
 * @typedef {Card & { id: string, dayCount: number, date: string, fireAt: Date }} Reminder
 * @typedef {Record<string, { date: string, fireAt: string }>} FireTimes By reminder id, as last scheduled.
 */

function getFireTime(date, now, scheduledTime) {
  const regularTime = dayjs(date).hour(REMINDER_HOUR);
  if (!regularTime.isSame(now, 'day')) {
    return regularTime;
  }
  // Today's reminder keeps its time, so that it fires once however often it is planned.
  if (scheduledTime?.date === date) {
    return dayjs(scheduledTime.fireAt);
  }
  if (regularTime.isAfter(now)) {
    return regularTime;
  }
  const delayedTime = now.add(LATE_ENTRY_DELAY_MINUTES, 'minute');
  return delayedTime.isSame(now, 'day') ? delayedTime : now.endOf('day');
}

/**
 * Lists the reminders that are still to fire, soonest first, in the device's time zone.
 *
 * @param {{ cards: Card[], now: Date, fireTimes: FireTimes }} input
 * @returns {Reminder[]}
 */
export function planReminders({ cards, now, fireTimes }) {
  return cards
    .flatMap((card) =>
      REMINDER_DAY_COUNTS.map((dayCount) => {
        const id = `${card.member.id}:d${dayCount}`;
        const date = addDays(card.cardExpiry, -dayCount);
        return { ...card, id, dayCount, date, fireAt: getFireTime(date, dayjs(now), fireTimes[id]).toDate() };
      }),
    )
    .filter(({ fireAt }) => fireAt > now)
    .sort((left, right) => left.fireAt - right.fireAt)
    .slice(0, MAX_REMINDER_COUNT);
}
