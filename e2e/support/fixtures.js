import { readFileSync } from 'node:fs';

const scenario = JSON.parse(
  readFileSync(new URL('../../test/scenarios/renewal-engineer.json', import.meta.url), 'utf8'),
);

/** Noon in Tokyo on the day for which the scenarios are written. */
export const TEST_INSTANT = `${scenario.today}T03:00:00Z`;

/** An engineer, his spouse and their child. */
export const TEST_MEMBERS = [scenario.applicant, ...scenario.relatives];
