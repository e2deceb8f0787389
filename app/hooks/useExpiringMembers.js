import { countDaysBetween } from '@sorotta/domain/dates/calendarDates.js';
import { findRenewalProcedure } from '@sorotta/domain/procedures/index.js';
import { getRenewalRoute } from '../services/reminders/getRenewalRoute.js';
import { listCards } from '../services/reminders/listCards.js';
import { REMINDER_DAY_COUNTS } from '../services/reminders/planReminders.js';
import { useSelection } from './useSelection.js';
import { useServices } from './useServices.js';
import { useToday } from './useToday.js';

/**
 * Lists the members whose first reminder is due, soonest expiry first. `dayCount` is negative for an expired card.
 *
 * @returns {{ member: import('@sorotta/domain/cases/types.js').Member, dayCount: number, procedureCode: string | null,
 *   route: ReturnType<typeof getRenewalRoute> }[]}
 */
export function useExpiringMembers() {
  const { accountStore } = useServices();
  const today = useToday();
  return useSelection(accountStore.subscribe, accountStore.getState, ({ members, cases }) =>
    listCards(members, today)
      .map(({ member, cardExpiry }) => ({
        member,
        dayCount: countDaysBetween(today, cardExpiry),
        procedureCode: findRenewalProcedure(member.status)?.code ?? null,
        route: getRenewalRoute(member, cases),
      }))
      .filter(({ dayCount }) => dayCount <= Math.max(...REMINDER_DAY_COUNTS))
      .sort((left, right) => left.dayCount - right.dayCount),
  );
}
