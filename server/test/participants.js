import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createEmail } from '../dev/createTestLogins.js';
import { upsertOffice } from '../src/offices/queries.js';
import { insertStaff } from '../src/staff/queries.js';
import { connectSocket } from './connectSocket.js';
import { uploadFile } from './files.js';

async function addChat(server, client) {
  const socket = await connectSocket(server.url, client.token);
  return {
    ...client,
    socket,
    sendMessage: (threadId, text, properties) => socket.emit('message:send', { threadId, text, ...properties }),
    listMessages: async (threadId) => (await client.get(`/threads/${threadId}/messages`)).body.messages,
    listThreads: async () => (await client.get('/threads')).body.threads,
  };
}

async function createStaff(server, officeId) {
  const email = createEmail();
  await insertStaff(server.services.database, { name: 'Sato', email, language: 'ja', officeId });
  return addChat(server, await server.signInStaff(email));
}

/** Creates an office and returns its one staff member, signed in and connected. */
export async function createOffice(server) {
  const office = { name: `Office ${randomUUID()}`, licenseType: 'scrivener', priceFromJpy: 30_000, languages: ['ja'] };
  return createStaff(server, (await upsertOffice(server.services.database, office)).id);
}

export function createAdvisor(server) {
  return createStaff(server);
}

/** Returns a signed-in, connected device of a new account, or of the account of `email`. */
export async function createUser(server, email) {
  const user = await addChat(server, await server.signIn(email));
  const deviceId = randomUUID();

  async function synchronize(...mutations) {
    const { body } = await user.post('/sync', {
      deviceId,
      cursor: 0,
      mutations: mutations.map((mutation) => ({ mutationId: randomUUID(), ...mutation })),
    });
    body.results.forEach(({ status, code }) => assert.equal(status, 'applied', `status ${status}, code ${code}`));
    return body;
  }

  return {
    ...user,
    synchronize,
    findThread: async (kind) => (await user.listThreads()).find((thread) => thread.kind === kind),
    grantConsent: async ({ officeId }) => (await user.put(`/offices/${officeId}/consent`)).body,
    withdrawConsent: async ({ officeId }) => (await user.delete(`/offices/${officeId}/consent`)).body,
    async setAnswer(caseId, key, value) {
      const { revision: baseRevision } = await synchronize();
      await synchronize({
        type: 'setValue',
        entity: 'answer',
        entityId: caseId,
        key,
        value,
        source: 'typed',
        baseRevision,
      });
    },
    async addPhoto(caseId, docCode) {
      const document = { id: randomUUID(), docCode, fileId: await uploadFile(user), position: 100, fileName: 'a.jpg' };
      await synchronize({ type: 'addDocument', caseId, document });
      return document;
    },
    async submitCase(caseId, { officeId }, properties) {
      const { revision: expectedRevision } = await synchronize();
      return user.post(`/cases/${caseId}/submissions`, {
        id: randomUUID(),
        kind: 'set',
        officeId,
        expectedRevision,
        ...properties,
      });
    },
  };
}

/** Creates a user with a complete draft, and an office that the user has consented to. */
export async function createConsentedCase(server, scenarioOptions) {
  const [user, office] = await Promise.all([createUser(server), createOffice(server)]);
  const { caseRecord } = await server.seedScenario(user.accountId, scenarioOptions);
  const { id: threadId } = await user.grantConsent(office);
  return { user, office, threadId, caseId: caseRecord.id, documents: caseRecord.documents };
}

export async function createSentCase(server, scenarioOptions) {
  const fixture = await createConsentedCase(server, scenarioOptions);
  const { status, body } = await fixture.user.submitCase(fixture.caseId, fixture.office);
  assert.equal(status, 200, JSON.stringify(body));
  return fixture;
}

/** Posts a quote and returns its message id. */
export async function postQuote(office, threadId, quoteJpy = 50_000) {
  const { body } = await office.post(`/threads/${threadId}/quotes`, { messageId: randomUUID(), quoteJpy });
  return body.message.id;
}

/** Creates a sent case whose thread has an accepted quote and a photo. */
export async function createEngagedCase(server) {
  const fixture = await createSentCase(server);
  const { user, office, threadId } = fixture;
  const quoteId = await postQuote(office, threadId);
  await user.socket.emit('quote:accept', { threadId, messageId: quoteId });
  const { message } = await user.sendMessage(threadId, 'My card', { photoKey: await uploadFile(user) });
  return { ...fixture, quoteId, photoKey: message.photoKey };
}
