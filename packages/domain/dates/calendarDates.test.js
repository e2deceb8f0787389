import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, addMonths, getAge, getTokyoDate, getWeekday } from './calendarDates.js';

test('the Tokyo date changes at 15:00 UTC', () => {
  assert.equal(getTokyoDate(new Date('2027-01-08T14:59:59Z')), '2027-01-08');
  assert.equal(getTokyoDate(new Date('2027-01-08T15:00:00Z')), '2027-01-09');
});

test('adding months stops at the end of a shorter month', () => {
  assert.equal(addMonths('2026-11-30', 3), '2027-02-28');
  assert.equal(addMonths('2028-05-31', -3), '2028-02-29');
});

test('someone born on a leap day is a year older from 1 March', () => {
  assert.equal(getAge('2024-02-29', '2025-02-28'), 0);
  assert.equal(getAge('2024-02-29', '2025-03-01'), 1);
});

for (const timeZone of ['Asia/Kathmandu', 'America/Los_Angeles']) {
  test(`no date moves on a device in ${timeZone}`, () => {
    process.env.TZ = timeZone;

    assert.equal(addDays('2027-03-13', 2), '2027-03-15');
    assert.equal(getWeekday('2027-01-08'), 5);
  });
}
