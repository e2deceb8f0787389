// The visa form's place of stay must agree with the schedule of stay.
import { describePlan } from '@sorotta/domain/itinerary/describePlan.js';
import { readPlan } from '@sorotta/domain/itinerary/planAnswers.js';

import { OF_INVITER, PASSPORT_NAME } from './personSources.js';

/** Returns the distinct lodgings of a plan that has no night at the inviter's home, and otherwise null. */
function findExternalLodgings({ resolvedCase }) {
  const plan = readPlan(resolvedCase.input.answers);
  const nights = plan && describePlan(plan, null).slice(0, -1);
  if (!nights || nights.some((day) => !day.overnight && !day.lodging)) {
    return null;
  }
  return [...new Set(nights.flatMap((day) => day.lodging?.en ?? []))];
}

export const LODGING_NAME = {
  ...PASSPORT_NAME,
  ...OF_INVITER,
  getText: (answers) => (findExternalLodgings(answers) ? 'SEE SCHEDULE OF STAY' : PASSPORT_NAME.getText(answers)),
};

export const LODGING_PHONE = {
  fieldKey: 'phone',
  ...OF_INVITER,
  isPrinted: (answers) => !findExternalLodgings(answers),
};

export const LODGING_ADDRESS = {
  fieldKey: 'address',
  ...OF_INVITER,
  label: '宿泊予定先',
  getText: (answers) => findExternalLodgings(answers)?.join(' / ') ?? answers.getText('address'),
};
