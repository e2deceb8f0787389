import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { decodeJwt } from 'jose';
import { createEmail } from '../dev/createTestLogins.js';
import { connectSocket } from '../test/connectSocket.js';
import { createAdvisor, createEngagedCase, createOffice, createUser } from '../test/participants.js';
import { setUpTestServer } from '../test/setUpTestServer.js';
import { linkIdentity } from './account/identities.js';
import { createApp } from './createApp.js';
import { CHAT_EVENTS } from './messages/events.js';

const ROUTES = createApp({})
  .openAPIRegistry.definitions.filter(({ type }) => type === 'route')
  .map(({ route }) => ({ ...route, access: route['x-access'] }));
const PRIVATE_ROUTES = ROUTES.filter(({ access }) => access !== 'public');
// The ids of these operations name a public resource, or one in the caller's own namespace.
const UNOWNED_OPERATION_IDS = ['getBlank', 'grantConsent', 'uploadFile'];
const OWNED_ROUTES = PRIVATE_ROUTES.filter(
  ({ path, operationId }) => path.includes('{') && !UNOWNED_OPERATION_IDS.includes(operationId),
);
const LIST_ROUTES = PRIVATE_ROUTES.filter(({ method, path }) => method === 'get' && !path.includes('{'));

const server = setUpTestServer();

async function createOwnedResources() {
  const fixture = await createEngagedCase(server);
  const { user, office, caseId, documents } = fixture;
  await linkIdentity(server.services.database, user.accountId, { channel: 'email', recipient: createEmail() });
  await user.addPhoto(caseId, 'passport');
  return {
    ...fixture,
    officeId: office.officeId,
    fileId: documents[0].fileId,
    sessionId: decodeJwt((await server.signIn(user.email)).token).sid,
    identityId: (await user.get('/account')).body.identities[1].id,
    revision: (await user.synchronize()).revision,
  };
}

function callRoute(client, { method, path, operationId }, resources) {
  const { officeId, revision } = resources;
  const validBodies = {
    createSubmission: { id: randomUUID(), kind: 'addition', officeId, expectedRevision: revision },
    postQuote: { messageId: randomUUID(), quoteJpy: 1000 },
    recordMilestone: { state: 'received' },
    requestDocument: { messageId: randomUUID(), text: 'Tax certificate' },
  };
  return client[method](
    path.replace(/\{(\w+)\}/g, (_, name) => resources[name]),
    validBodies[operationId],
  );
}

function emitEvent(client, { name }, { threadId, quoteId }) {
  return client.socket.emit(name, { threadId, messageId: quoteId, text: 'Hello' });
}

async function assertAccessDenied(unauthorizedClient, resources) {
  for (const route of OWNED_ROUTES) {
    const { body } = await callRoute(unauthorizedClient, route, resources);
    assert.match(String(body.error?.code), /^(forbidden|not_found)$/, route.operationId);
  }
  for (const event of CHAT_EVENTS) {
    const { error } = await emitEvent(unauthorizedClient, event, resources);
    assert.match(String(error?.code), /^(forbidden|not_found)$/, event.name);
  }
  const { user, caseId, threadId, fileId, sessionId } = resources;
  for (const route of LIST_ROUTES) {
    const { body } = await callRoute(unauthorizedClient, route, resources);
    assert.doesNotMatch(
      JSON.stringify(body),
      new RegExp([user.email, caseId, threadId, fileId, sessionId].join('|')),
      route.operationId,
    );
  }
}

test('only the probes and sign-in are public', () => {
  const publicPaths = ROUTES.filter(({ access }) => access === 'public').map(({ path }) => path);

  assert.deepEqual(
    publicPaths.filter((path) => !path.startsWith('/auth/')),
    ['/health', '/ready'],
  );
});

test('the requests of these tests succeed for the rightful caller, and match the contract', async () => {
  const resources = await createOwnedResources();
  const isDeletion = ({ method }) => method === 'delete';

  for (const event of CHAT_EVENTS) {
    assert.equal((await emitEvent(resources.user, event, resources)).error, undefined, event.name);
  }
  for (const route of [...LIST_ROUTES, ...OWNED_ROUTES].sort(
    (first, second) => isDeletion(first) - isDeletion(second),
  )) {
    const caller = ['staff', 'office'].includes(route.access) ? resources.office : resources.user;
    const { status, body } = await callRoute(caller, route, resources);
    assert.ok(status === 200 || status === 204, `${route.operationId} returned status ${status}`);
    const schema = route.responses[status].content?.['application/json']?.schema;
    assert.deepEqual(schema?.parse(body) ?? body, body, route.operationId);
  }
});

test('a signed-out client is refused on every route, and gets no socket', async () => {
  const resources = await createOwnedResources();

  for (const route of PRIVATE_ROUTES) {
    assert.equal((await callRoute(server.anonymous, route, resources)).status, 401, route.operationId);
  }
  await assert.rejects(connectSocket(server.url), { code: 'unauthenticated' });
});

test('an open socket is refused on every event once its session is gone', async () => {
  const resources = await createOwnedResources();
  await server.services.database.query('DELETE FROM sessions WHERE account_id = $1', [resources.user.accountId]);

  const results = await Promise.all(
    CHAT_EVENTS.map((event) => emitEvent(resources.user, event, resources).catch(() => ({ error: 'closed' }))),
  );

  assert.ok(results.every(({ error }) => error));
});

test('staff are refused on every account route, and an account on every staff route', async () => {
  const resources = await createOwnedResources();

  for (const route of PRIVATE_ROUTES.filter(({ access }) => access !== 'session')) {
    const caller = route.access === 'account' ? resources.office : resources.user;
    assert.equal((await callRoute(caller, route, resources)).status, 403, route.operationId);
  }
  assert.equal((await emitEvent(resources.office, { name: 'quote:accept' }, resources)).error.code, 'forbidden');
});

test('another account is refused on every route and event', async () => {
  await assertAccessDenied(await createUser(server), await createOwnedResources());
});

test('another office is refused on every route and event, even with messaging consent', async () => {
  const [resources, otherOffice] = [await createOwnedResources(), await createOffice(server)];
  await resources.user.grantConsent(otherOffice);

  await assertAccessDenied(otherOffice, resources);
});

test('an advisor is refused on every route and event of a case that is not shared', async () => {
  const resources = await createOwnedResources();
  await server.grantPlan(resources.user.accountId);
  await resources.user.sendMessage((await resources.user.findThread('advisor')).id, 'Hello');

  await assertAccessDenied(await createAdvisor(server), resources);
});

test('the office itself is refused on every route and event after a withdrawal', async () => {
  const resources = await createOwnedResources();
  await resources.user.withdrawConsent(resources.office);

  await assertAccessDenied(resources.office, resources);
});

test("no unauthorized client's socket receives an event", async () => {
  const unauthorizedClients = await Promise.all([createUser(server), createOffice(server), createAdvisor(server)]);

  const resources = await createOwnedResources();

  for (const unauthorizedClient of unauthorizedClients) {
    // The acknowledgement arrives after any event that was sent to this socket before it.
    await emitEvent(unauthorizedClient, { name: 'thread:join' }, resources);
    assert.deepEqual(unauthorizedClient.socket.events, []);
  }
});
