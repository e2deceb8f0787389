import { randomUUID } from 'node:crypto';
import { getTokyoDate } from '@sorotta/domain/dates/calendarDates.js';
import { findOrCreateAccount } from '../../src/account/identities.js';
import { getAccount } from '../../src/account/queries.js';
import { seedRecords } from '../seedRecords.js';
import { readScenario, seedScenario } from './seedScenario.js';

export const DEMO_FAMILY_EMAIL = 'demo@sorotta.test';

// The family and the complete case pre-fill the sponsor's details. The part-time job and the documents are left to do.
const ANSWERED_FIELD_KEYS = /^(desiredPeriod|hasCriminalRecord|marriage\w+|sponsor\.(isWorking|annualIncome))$/;

async function createSpouseCase(services, [sponsor, ...relatives]) {
  const { procedureCode, answers } = await readScenario('renewal-dependent', getTokyoDate(services.clock.now()));
  return {
    id: randomUUID(),
    procedureCode,
    memberId: relatives.find(({ relation }) => relation === 'spouse').id,
    sponsorMemberId: sponsor.id,
    answers: Object.fromEntries(Object.entries(answers).filter(([fieldKey]) => ANSWERED_FIELD_KEYS.test(fieldKey))),
  };
}

/**
 * Creates a fictional family with one complete case and one half-done case, unless the account has data.
 *
 * @param {import('../../src/createServices.js').Services} services
 * @param {string} [email]
 * @returns {Promise<void>}
 */
export async function seedDemoFamily(services, email = DEMO_FAMILY_EMAIL) {
  const { accountId } = await findOrCreateAccount(services, { channel: 'email', recipient: email, language: 'en' });
  if ((await getAccount(services.database, accountId)).revision > 0) {
    return;
  }
  const { members } = await seedScenario(services, { accountId, scenarioName: 'renewal-engineer' });
  await seedRecords(services, { accountId, cases: [await createSpouseCase(services, members)] });
}
