import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { addDays, getWeekday } from '@sorotta/domain/dates/calendarDates.js';
import { describePlan } from '@sorotta/domain/itinerary/describePlan.js';
import { findOrigin } from '@sorotta/domain/itinerary/origin.js';
import { readPlan, serializePlan } from '@sorotta/domain/itinerary/planAnswers.js';
import { createPlan } from '@sorotta/domain/itinerary/planner/createPlan.js';
import { getSeaTransport } from '@sorotta/domain/itinerary/transport.js';
import fc from 'fast-check';

import { loadPostalTable } from '../scripts/support/loadPostalTable.js';

const { findAddresses, listMunicipalities, listTowns } = await loadPostalTable();

const townsByMunicipality = listMunicipalities()
  .map(({ municipalityCode }) => listTowns(municipalityCode))
  .filter((towns) => towns.length > 0);

// Drawing the municipality first gives small islands and villages the same weight as cities.
const visitArbitrary = fc.record({
  postalCode: fc
    .tuple(fc.constantFrom(...townsByMunicipality), fc.nat())
    .map(([towns, index]) => towns[index % towns.length].postalCode),
  arrivalDate: fc.integer({ min: 0, max: 730 }).map((offset) => addDays('2027-01-01', offset)),
  dayCount: fc.integer({ min: 1, max: 90 }),
  pace: fc.constantFrom('relaxed', 'standard', 'active'),
  isSponsorWorking: fc.boolean(),
});

function planVisit({ postalCode, arrivalDate = '2027-05-01', dayCount = 90, ...settings }) {
  const origin = findOrigin(postalCode, findAddresses);
  const plan = createPlan({ arrivalDate, dayCount, ...settings }, origin);
  const days = describePlan(plan, origin);
  const trips = days.filter((day) => day.destination);
  return { origin, plan, days, trips, dayTrips: trips.filter((day) => !day.overnight) };
}

function testProperty(name, assertProperty) {
  test(name, () => {
    fc.assert(
      fc.property(visitArbitrary, (input) => assertProperty(planVisit(input), input)),
      { seed: 2027, numRuns: 400 },
    );
  });
}

describe('a plan for any home, date, length and pace', () => {
  testProperty('has one described day for each date', ({ days }, { arrivalDate, dayCount }) => {
    const expectedDates = Array.from({ length: dayCount }, (_, index) => addDays(arrivalDate, index));

    assert.deepEqual(
      days.filter((day) => day.printedActivity).map((day) => day.date),
      expectedDates,
    );
  });

  testProperty('starts and ends at an airport', ({ days }) => {
    assert.match(days[0].printedActivity, /空港に到着/);
    assert.match(days.at(-1).printedActivity, /帰国/);
    assert.equal(days.at(-1).overnight, false);
  });

  testProperty('has a rest day before the first trip', ({ days, trips }) => {
    assert.ok(trips.length === 0 || days.slice(0, trips[0].index).some((day) => day.activity === 'rest'));
  });

  testProperty('repeats no destination', ({ trips }) => {
    assert.equal(new Set(trips.map((day) => day.destination.id)).size, trips.length);
  });

  testProperty('keeps day trips within 120 km', ({ dayTrips }) => {
    assert.ok(dayTrips.every((day) => day.distanceKm <= 120));
  });

  testProperty('needs no flight for a day trip', ({ origin, dayTrips }) => {
    assert.ok(dayTrips.every((day) => [undefined, 'ferry'].includes(getSeaTransport(origin, day.destination))));
  });

  testProperty('puts far trips on weekends when the sponsor works', ({ trips }, { isSponsorWorking }) => {
    const farWeekdays = trips.filter((day) => day.range === 'far').map((day) => getWeekday(day.date));

    assert.ok(!isSponsorWorking || farWeekdays.every((weekday) => weekday === 0 || weekday === 6));
  });

  testProperty('ends each overnight trip with a return day', ({ days, trips }) => {
    const nextDays = trips.filter((day) => day.overnight).map((day) => days[day.index + 1]);

    assert.ok(nextDays.every((day) => day.activity === 'return' || (day.destination && day.overnight)));
  });

  testProperty('names a lodging for every night away', ({ days }) => {
    assert.ok(days.every((day) => day.overnight === Boolean(day.lodging)));
  });

  testProperty('visits destinations in their season', ({ trips }) => {
    for (const { date, destination } of trips) {
      const month = Number(date.slice(5, 7));
      assert.ok(month >= destination.firstMonth && month <= destination.lastMonth);
    }
  });

  testProperty('is the same for the same input', ({ plan }, input) => {
    assert.deepEqual(planVisit(input).plan, plan);
  });

  testProperty('survives storage as answers', ({ plan }) => {
    assert.deepEqual(readPlan(serializePlan(plan)), plan);
  });
});

test('every municipality on the main islands gets at least three trips in a month', () => {
  const failingCities = townsByMunicipality
    .map(([{ postalCode }]) => planVisit({ postalCode, dayCount: 30 }))
    .filter(({ origin, trips }) => ['mainland', 'hokkaido', 'okinawa'].includes(origin.landmassId) && trips.length < 3)
    .map(({ origin }) => origin.city);

  assert.deepEqual(failingCities, []);
});

describe('the journey from the airport', () => {
  for (const { home, postalCode, expectedActivities } of [
    { home: 'Shinjuku', postalCode: '1600023', expectedActivities: [/^羽田空港に到着、招へい人宅へ移動$/] },
    { home: 'Hamamatsu', postalCode: '4300928', expectedActivities: [/^中部国際空港に到着、招へい人宅へ移動$/] },
    { home: 'Wakkanai', postalCode: '0970022', expectedActivities: [/^新千歳空港.*稚内空港発着の国内線/] },
    { home: 'rural Kochi', postalCode: '7860004', expectedActivities: [/^羽田空港.*高知空港発着の国内線/] },
    { home: 'Naha', postalCode: '9000015', expectedActivities: [/^那覇空港に到着、招へい人宅へ移動$/] },
    { home: 'Ishigaki', postalCode: '9070004', expectedActivities: [/^那覇空港.*新石垣空港発着の国内線/] },
    { home: 'Kakeroma', postalCode: '8942322', expectedActivities: [/奄美空港発着の国内線と船/] },
    { home: 'Sado', postalCode: '9520001', expectedActivities: [/^羽田空港に到着$/, /招へい人宅へ移動。船/] },
    {
      home: 'Ogasawara',
      postalCode: '1002101',
      expectedActivities: [/^羽田空港に到着$/, /定期船/, /招へい人宅へ移動/],
    },
    {
      home: 'Tokara, whose ferry leaves from another city than the gateway',
      postalCode: '8915101',
      expectedActivities: [/^福岡空港に到着$/, /定期船.*鹿児島空港発着の国内線を利用$/, /^招へい人宅へ移動。船を利用$/],
    },
  ]) {
    test(`suits ${home}`, () => {
      const { days } = planVisit({ postalCode });

      expectedActivities.forEach((pattern, index) => assert.match(days[index].printedActivity, pattern));
    });
  }

  test('is left out when the stay is too short to reach the home', () => {
    const { days } = planVisit({ postalCode: '1002101', dayCount: 3 });

    assert.deepEqual(
      days.map((day) => day.activity),
      ['arrival', 'airportStay', 'departure'],
    );
  });

  test('is left out when two domestic flights would leave no whole day at the home', () => {
    const { days } = planVisit({ postalCode: '0870028', dayCount: 2 });

    assert.deepEqual(
      days.map((day) => day.printedActivity),
      ['新千歳空港に到着', '新千歳空港から帰国'],
    );
  });
});

test('the only whole day of a stay is spent with the family', () => {
  assert.equal(planVisit({ postalCode: '5308201', dayCount: 3 }).days[1].activity, 'home');
});

test('visitors do not leave a remote island just after reaching it', () => {
  const { trips } = planVisit({ postalCode: '1000101', arrivalDate: '2027-03-03', dayCount: 14 });

  assert.deepEqual(
    trips.filter((day) => day.overnight),
    [],
  );
});

test('visitors make no overnight trip from Rebun in winter', () => {
  const { trips } = planVisit({ postalCode: '0971201', arrivalDate: '2027-01-15', dayCount: 21 });

  assert.deepEqual(
    trips.filter((day) => day.overnight),
    [],
  );
});

test('day trips from Kushiro are shorter in winter than in summer', () => {
  function getLongestDayTripKm(arrivalDate) {
    const { dayTrips } = planVisit({ postalCode: '0850015', arrivalDate, dayCount: 30 });
    return Math.max(...dayTrips.map((day) => day.distanceKm));
  }

  assert.ok(getLongestDayTripKm('2027-01-15') <= 65);
  assert.ok(getLongestDayTripKm('2027-07-16') > 65);
});

test('a return day names the city that it starts from', () => {
  const { days } = planVisit({ postalCode: '4718571', arrivalDate: '2027-04-27', dayCount: 14 });

  assert.equal(days.find((day) => day.activity === 'return').printedActivity, '京都市から招へい人宅へ戻る');
});

describe('no day trip crosses', () => {
  for (const { barrier, postalCode, farSide } of [
    { barrier: 'the Tsugaru Strait from Oma', postalCode: '0394601', farSide: /北海道/ },
    { barrier: 'Ise Bay from Tahara', postalCode: '4413421', farSide: /伊勢市|鳥羽市|志摩市/ },
    { barrier: 'the Bungo Channel from Ikata', postalCode: '7960301', farSide: /大分県|山口県/ },
    { barrier: 'the Kii Channel from Tokushima', postalCode: '7700001', farSide: /和歌山県/ },
    { barrier: 'the Hida range from Omachi', postalCode: '3980001', farSide: /富山市|高岡市/ },
    { barrier: 'the sea from Uku, an island of Sasebo', postalCode: '8574901', farSide: /./ },
  ]) {
    test(barrier, () => {
      const { dayTrips } = planVisit({ postalCode, pace: 'active', isSponsorWorking: false });

      const cities = dayTrips.map(({ destination }) => destination.prefecture + destination.city);
      assert.deepEqual(
        cities.filter((city) => farSide.test(city)),
        [],
      );
    });
  }
});

test('a postal code that is not in the table leaves every distance blank', () => {
  const { days } = planVisit({ postalCode: '0000000', dayCount: 14 });

  assert.deepEqual(
    days.map((day) => day.distanceKm),
    Array(14).fill(null),
  );
});

test('rejects a stay of more than 90 days', () => {
  assert.throws(() => planVisit({ postalCode: '1600023', dayCount: 91 }), /dayCount 91/);
});
