import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { test } from 'node:test';

const SCRIPT_PATH = path.join(import.meta.dirname, '../scripts/plan-itinerary.js');

function runCommand(...commandArguments) {
  return spawnSync(process.execPath, [SCRIPT_PATH, ...commandArguments], { encoding: 'utf8' });
}

test('prints the origin and one entry per day, from arguments as people type them', () => {
  const { origin, days } = JSON.parse(runCommand('〒１６０－００２３', '令和9年4月3日', '14').stdout);

  assert.deepEqual([origin.city, days.length, days[0].date], ['新宿区', 14, '2027-04-03']);
});

test('prints a null origin for an unassigned postal code', () => {
  assert.equal(JSON.parse(runCommand('0000000', '2027-04-03', '3').stdout).origin, null);
});

for (const { commandArguments, expectedMessage } of [
  { commandArguments: ['12345', '2027-04-03', '14'], expectedMessage: /postal_code "12345"/ },
  { commandArguments: ['1600023', '2027-02-30', '14'], expectedMessage: /arrival_date "2027-02-30"/ },
  { commandArguments: ['1600023', '2027-04-03', '91'], expectedMessage: /day_count 91 .* 90/ },
]) {
  test(`refuses ${commandArguments.join(' ')}`, () => {
    const { status, stderr } = runCommand(...commandArguments);

    assert.equal(status, 2);
    assert.match(stderr, expectedMessage);
  });
}
