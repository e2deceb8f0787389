import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { describePlan, groupDays } from './describePlan.js';
import { countEditedDays, listSwapIndexes, regeneratePlan, swapDays, updateDay } from './editPlan.js';
import { getPlanChanges, readPlan, serializePlan } from './planAnswers.js';
import { createPlan } from './planner/createPlan.js';
import { OSAKA, SHINJUKU } from './test/origins.js';

const PLAN = createPlan({ arrivalDate: '2027-04-03', dayCount: 30 }, SHINJUKU);
const TOUR_INDEX = PLAN.days.findIndex((day) => day.overnight);
const CEREMONY = { activity: 'custom', destinationId: undefined, details: '孫の入学式に出席' };

function editDay(index, changes, plan = PLAN) {
  return updateDay(plan, { index, changes }, SHINJUKU);
}

function findCeremony(plan) {
  return describePlan(plan, null).find((day) => day.printedActivity === CEREMONY.details);
}

describe('updateDay', () => {
  test('turns a confirmed plan back into a draft', () => {
    assert.equal(editDay(3, CEREMONY, { ...PLAN, isConfirmed: true }).isConfirmed, false);
  });

  test('adds a return day after a new overnight', () => {
    const plan = editDay(3, { activity: 'trip', destinationId: '草津温泉', overnight: true });

    assert.equal(plan.days[4].activity, 'return');
  });

  test('removes the return day of an overnight that is switched off', () => {
    const plan = editDay(3, { activity: 'trip', destinationId: '草津温泉', overnight: true });

    assert.equal(editDay(3, { overnight: false }, plan).days[4].activity, 'home');
  });

  test('names the flights to and from a destination across the sea', () => {
    const plan = editDay(3, { activity: 'trip', destinationId: '首里城', overnight: true });

    assert.deepEqual([plan.days[3].transport, plan.days[4].transport], ['flight', 'flight']);
  });

  test('withdraws the suggestion of a destination that the user chooses for another day', () => {
    const { destinationId } = PLAN.days.findLast((day) => day.destinationId);

    const plan = editDay(2, { activity: 'trip', destinationId });

    assert.equal(plan.days.filter((day) => day.destinationId === destinationId).length, 1);
  });

  test('carries a hotel over to the second night in the same city', () => {
    assert.equal(editDay(TOUR_INDEX, { lodging: '京都ホテル' }).days[TOUR_INDEX + 1].lodging, '京都ホテル');
  });

  test('carries a hotel over to a second night in another ward of Tokyo', () => {
    const days = [...PLAN.days];
    days[TOUR_INDEX] = { activity: 'trip', destinationId: '浅草寺', overnight: true };
    days[TOUR_INDEX + 1] = { activity: 'trip', destinationId: '明治神宮', overnight: true };

    const plan = updateDay({ ...PLAN, days }, { index: TOUR_INDEX, changes: { lodging: '浅草ホテル' } }, OSAKA);

    assert.equal(plan.days[TOUR_INDEX + 1].lodging, '浅草ホテル');
  });

  test('prints details after the activity', () => {
    const [arrival] = describePlan(editDay(0, { details: 'VN384便' }), SHINJUKU);

    assert.equal(arrival.printedActivity, '羽田空港に到着、招へい人宅へ移動。VN384便');
  });
});

describe('swapDays', () => {
  test('exchanges two days', () => {
    const plan = swapDays(editDay(3, CEREMONY), { index: 3, otherIndex: 1 });

    assert.deepEqual([plan.days[1].activity, plan.days[3].activity], ['custom', 'rest']);
  });

  test('moves an overnight trip whole, with its return day', () => {
    const plan = swapDays(PLAN, { index: TOUR_INDEX, otherIndex: 2 });

    assert.deepEqual(
      plan.days.slice(2, 5).map((day) => day.destinationId ?? day.activity),
      ['清水寺', '金閣寺', 'return'],
    );
  });

  test('offers neither the flights nor the middle of an overnight trip', () => {
    const indexes = listSwapIndexes(PLAN, 2);

    assert.deepEqual(
      [0, TOUR_INDEX + 1, 29].filter((index) => indexes.includes(index)),
      [],
    );
  });
});

describe('regeneratePlan', () => {
  test('keeps an edit and recomputes its distance after a change of address', () => {
    const editedPlan = editDay(3, { activity: 'trip', destinationId: '姫路城' });

    const day = describePlan(regeneratePlan(editedPlan, {}, OSAKA), OSAKA)[3];

    assert.deepEqual([day.destination.id, Math.round(day.distanceKm)], ['姫路城', 75]);
  });

  test('suggests day trips near the new address', () => {
    const days = describePlan(regeneratePlan(PLAN, {}, OSAKA), OSAKA);

    assert.ok(days.filter((day) => day.destination && !day.overnight).every((day) => day.distanceKm <= 120));
  });

  test('keeps a typed distance', () => {
    const plan = regeneratePlan(editDay(3, { ...CEREMONY, distanceKm: 12 }), {}, OSAKA);

    assert.equal(findCeremony(plan).distanceKm, 12);
  });

  test('keeps an edit on its date when the arrival moves by two days', () => {
    const plan = regeneratePlan(editDay(5, CEREMONY), { arrivalDate: '2027-04-01' }, SHINJUKU);

    assert.equal(findCeremony(plan).date, '2027-04-08');
  });

  test('keeps an edit on its day number when the visit moves to another season', () => {
    const plan = regeneratePlan(editDay(5, CEREMONY), { arrivalDate: '2027-10-02' }, SHINJUKU);

    assert.equal(findCeremony(plan).date, '2027-10-07');
  });

  test('moves the details of the departure to the new last day', () => {
    const plan = regeneratePlan(editDay(29, { details: 'VN385便' }), { dayCount: 45 }, SHINJUKU);

    assert.deepEqual(plan.days[44], { activity: 'departure', details: 'VN385便', isEdited: true });
  });

  test('keeps both nights of a trip when one is edited', () => {
    const plan = regeneratePlan(editDay(TOUR_INDEX + 1, { lodging: '京都ホテル' }), { pace: 'active' }, SHINJUKU);

    assert.equal(plan.days[TOUR_INDEX].destinationId, '清水寺');
  });

  test('drops an edit that a shorter stay has no room for', () => {
    assert.equal(countEditedDays(regeneratePlan(editDay(25, CEREMONY), { dayCount: 10 }, SHINJUKU)), 0);
  });
});

describe('storage', () => {
  test('an edit writes only the keys of its day', () => {
    const changes = getPlanChanges(serializePlan(PLAN), editDay(1, { contact: '090-0000-1111' }));

    assert.deepEqual(changes, { 'itinerary.day2.contact': '090-0000-1111', 'itinerary.day2.isEdited': 'yes' });
  });

  test('a shorter stay clears the keys of the days that it loses', () => {
    const changes = getPlanChanges(serializePlan(PLAN), regeneratePlan(PLAN, { dayCount: 10 }, SHINJUKU));

    assert.equal(changes['itinerary.day30.activity'], '');
  });

  test('a trip to an unknown destination reads as a gap', () => {
    const answers = { ...serializePlan(PLAN), 'itinerary.day2.activity': 'trip', 'itinerary.day2.destinationId': '?' };

    assert.deepEqual(readPlan(answers).days[1], {});
  });

  test('answers with an impossible date or length hold no plan', () => {
    assert.equal(readPlan({ ...serializePlan(PLAN), 'itinerary.arrivalDate': '2027-02-30' }), null);
    assert.equal(readPlan({ ...serializePlan(PLAN), 'itinerary.dayCount': '1000000000' }), null);
  });
});

test('any sequence of edits keeps the flights, the return days and the stored form intact', () => {
  const selectInnerIndex = (plan, seed) => 1 + (seed % (plan.dayCount - 2));
  const changesArbitrary = fc.constantFrom(
    CEREMONY,
    { activity: 'trip', destinationId: '首里城', overnight: true },
    { activity: 'trip', destinationId: '浅草寺', overnight: false },
    { activity: 'home', destinationId: undefined, overnight: false },
  );
  const operationArbitrary = fc.oneof(
    fc.tuple(fc.nat(), changesArbitrary).map(
      ([seed, changes]) =>
        (plan) =>
          editDay(selectInnerIndex(plan, seed), changes, plan),
    ),
    fc.nat().map((seed) => (plan) => {
      const index = selectInnerIndex(plan, seed);
      const indexes = listSwapIndexes(plan, index);
      return indexes.length > 0 ? swapDays(plan, { index, otherIndex: indexes[seed % indexes.length] }) : plan;
    }),
    fc
      .record({
        dayCount: fc.integer({ min: 3, max: 90 }),
        arrivalDate: fc.constantFrom('2027-04-01', '2027-04-09', '2027-12-20'),
      })
      .map((changes) => (plan) => regeneratePlan(plan, changes, SHINJUKU)),
  );

  const property = fc.property(fc.array(operationArbitrary, { minLength: 3 }), (operations) => {
    const plan = operations.reduce((currentPlan, applyOperation) => applyOperation(currentPlan), PLAN);

    assert.deepEqual([plan.days[0].activity, plan.days.at(-1).activity], ['arrival', 'departure']);
    assert.ok(plan.days.every((day, index) => day.activity !== 'return' || plan.days[index - 1].overnight));
    assert.ok(plan.days.every((day, index) => day.activity !== 'home' || !plan.days[index - 1].overnight));
    assert.deepEqual(readPlan(serializePlan(plan)), plan);
  });
  fc.assert(property, { seed: 2027, numRuns: 300 });
});

test('groupDays joins a run of like days and splits it at a different contact', () => {
  const days = [{ activity: 'home' }, { activity: 'home' }, { activity: 'home', contact: '090-0000-1111' }];

  const groups = groupDays(describePlan({ ...PLAN, days }, null));

  assert.deepEqual(
    groups.map((group) => group.length),
    [2, 1],
  );
});
