import { randomUUID } from 'node:crypto';
import { getTokyoDate } from '@sorotta/domain/dates/calendarDates.js';
import { insertMessage } from '../src/messages/queries.js';
import { createAccountViewer } from '../src/threads/access.js';
import { insertDefaultThreads, listThreads } from '../src/threads/queries.js';
import { seedScenario } from './demo/seedScenario.js';
import { seedRecords } from './seedRecords.js';

/** The account sizes that the benchmarks compare, as values of `scale`. */
export const ACCOUNT_SCALES = { usual: 1, tenfold: 10 };

const FILED_CASE_COUNT = 2;
const MESSAGE_COUNT = 40;

function convertToRelative(member) {
  return { ...member, relation: 'other', kinship: member.sex === 'male' ? 'youngerBrother' : 'youngerSister' };
}

async function seedFamily(services, { accountId, changeMember }) {
  const scenario = await seedScenario(services, { accountId, changeMember });
  const cases = Array.from({ length: FILED_CASE_COUNT }, () => ({
    ...scenario.caseRecord,
    id: randomUUID(),
    documents: scenario.caseRecord.documents.map((document) => ({ ...document, id: randomUUID() })),
    filedOn: getTokyoDate(services.clock.now()),
  }));
  await seedRecords(services, { accountId, cases });
  return scenario;
}

async function seedAdvisorMessages({ database, clock }, accountId, messageCount) {
  await insertDefaultThreads(database, accountId, clock.now());
  const threads = await listThreads(database, createAccountViewer(accountId));
  const thread = threads.find(({ kind }) => kind === 'advisor');
  for (let index = 0; index < messageCount; index += 1) {
    const sender = index % 2 === 0 ? 'user' : 'advisor';
    await insertMessage(database, thread, { sender, text: `Message ${index + 1}`, sentAt: clock.now() });
  }
}

/**
 * Fills an empty account with `scale` times the usual contents: 3 members, 1 complete draft, 2 filed cases and 40
 * messages.
 *
 * @param {import('../src/createServices.js').Services} services
 * @param {{ accountId: string, scale: number }} options
 * @returns {ReturnType<typeof seedScenario>} The account holder's family and draft.
 */
export async function seedScaledAccount(services, { accountId, scale }) {
  const scenario = await seedFamily(services, { accountId });
  for (let index = 1; index < scale; index += 1) {
    await seedFamily(services, { accountId, changeMember: convertToRelative });
  }
  await seedAdvisorMessages(services, accountId, scale * MESSAGE_COUNT);
  return scenario;
}
