import { randomUUID } from 'node:crypto';
import { PROCEDURES } from '@sorotta/domain/procedures/index.js';
import { findOrCreateAccount } from '../../src/account/identities.js';
import { getAccount } from '../../src/account/queries.js';
import { seedRecords } from '../seedRecords.js';
import { seedScenario } from './seedScenario.js';

export const DEMO_FAMILY_EMAIL = 'demo@sorotta.test';

// The spouse's case has a few answers and no documents. The family and the complete case pre-fill much of the rest.
function createHalfDoneCase(completeCase, spouse) {
  const procedure =
    PROCEDURES.find(
      ({ group, applicantStatuses }) => group === 'renewal' && applicantStatuses?.includes(spouse.status),
    ) ?? PROCEDURES.find(({ code }) => code === completeCase.procedureCode);
  return {
    id: randomUUID(),
    procedureCode: procedure.code,
    memberId: spouse.id,
    sponsorMemberId: procedure.hasSponsor ? completeCase.memberId : null,
    answers: { maritalStatus: 'married', entryDate: '2022-04-10', hasCriminalRecord: 'no' },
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
  const { members, caseRecord } = await seedScenario(services, { accountId, scenarioName: 'renewal-engineer' });
  const spouse = members.find(({ relation }) => relation === 'spouse');
  await seedRecords(services, { accountId, cases: [createHalfDoneCase(caseRecord, spouse)] });
}
