import assert from 'node:assert/strict';
import { test } from 'node:test';
import { postQuote } from '../../server/test/participants.js';
import { waitUntil } from '../../server/test/waitUntil.js';
import { setUpChatTests } from '../support/setUpChatTests.js';

const { server, createChatDevice, createOfficeChat } = setUpChatTests();

const waitForEmptyOutbox = (device) => waitUntil(() => device.getChatState().outbox.length === 0);

async function sendNumberedMessages(office, threadId, messageCount) {
  const texts = Array.from({ length: messageCount }, (_, index) => `Message ${index}`);
  for (const text of texts) {
    // Stays under the server's limit of messages per minute.
    server.clock.advance(2000);
    await office.sendMessage(threadId, text);
  }
  return texts;
}

test('delivers messages sent without waiting in their order', async () => {
  const { device, chat, office, threadId } = await createOfficeChat();

  ['A', 'B', 'C'].forEach((text) => chat.sendMessage(threadId, { text }));
  await waitForEmptyOutbox(device);

  assert.deepEqual(device.listTexts(threadId), ['A', 'B', 'C']);
  assert.deepEqual(device.getChatState().histories[threadId], await office.listMessages(threadId));
});

test('stores and charges the third free message once when its acknowledgement is lost', async (context) => {
  const { device, chat, office, threadId } = await createOfficeChat();
  await chat.sendMessage(threadId, { text: 'A' });
  await chat.sendMessage(threadId, { text: 'B' });
  const socket = device.getSocket();
  const emitWithAck = socket.emitWithAck.bind(socket);
  const { mock } = context.mock.method(socket, 'emitWithAck');
  mock.mockImplementationOnce(async (eventName, payload) => {
    await emitWithAck(eventName, payload);
    socket.io.engine.close();
    await waitUntil(() => socket.disconnected);
    throw new Error('socket has been disconnected');
  });

  await chat.sendMessage(threadId, { text: 'C' });
  await waitForEmptyOutbox(device);

  assert.equal(mock.callCount(), 2);
  assert.equal((await office.listMessages(threadId)).length, 3);
  assert.deepEqual(device.listTexts(threadId), ['A', 'B', 'C']);
});

test('keeps the refused message when two devices send the last free one at once', async () => {
  const { device, chat, threadId } = await createOfficeChat();
  const devices = [device, await createChatDevice(device.user.email)];
  await chat.sendMessage(threadId, { text: 'A' });
  await chat.sendMessage(threadId, { text: 'B' });

  await Promise.all(devices.map(({ services }) => services.chat.sendMessage(threadId, { text: 'C' })));

  const errorCodes = devices.flatMap(({ getChatState }) => getChatState().outbox).map(({ errorCode }) => errorCode);
  assert.deepEqual(errorCodes, ['awaiting_quote']);
});

test('sends a refused message again after the quote is accepted', async () => {
  const { device, chat, office, threadId } = await createOfficeChat();
  for (const text of ['A', 'B', 'C', 'D']) await chat.sendMessage(threadId, { text });

  await chat.acceptQuote(threadId, await postQuote(office, threadId));
  await chat.retryMessages(threadId);

  assert.equal((await office.listMessages(threadId)).at(-1).text, 'D');
  assert.deepEqual(device.getChatState().outbox, []);
});

test('fetches more than a page of missed messages after reconnecting', async () => {
  const { device, chat, office, threadId } = await createOfficeChat();
  await chat.sendMessage(threadId, { text: 'First' });
  device.platform.appState.setState('background');
  const missedTexts = await sendNumberedMessages(office, threadId, 105);

  device.platform.appState.setState('active');
  await waitUntil(() => device.listTexts(threadId).length > missedTexts.length);

  assert.deepEqual(device.listTexts(threadId), ['First', ...missedTexts]);
});

test('loads the messages before the latest page on request', async () => {
  const { device, office, threadId } = await createOfficeChat();
  const texts = await sendNumberedMessages(office, threadId, 105);
  const secondDevice = await createChatDevice(device.user.email);
  await secondDevice.services.chat.loadThread(threadId);

  await secondDevice.services.chat.loadOlderMessages(threadId);

  assert.deepEqual(secondDevice.listTexts(threadId), texts);
});

test('fills a gap when an event never arrives', async () => {
  const { device, office, threadId } = await createOfficeChat();
  device.getSocket().off('quote:new');
  await postQuote(office, threadId);

  await office.sendMessage(threadId, 'After the quote');
  await waitUntil(() => device.listTexts(threadId).length > 0);

  assert.deepEqual(
    device.getChatState().histories[threadId].map(({ kind }) => kind),
    ['quote', 'text'],
  );
});

test('reconnects after the server closes the socket', async () => {
  const device = await createChatDevice();
  const statuses = new Set();
  device.services.chat.store.subscribe(({ connectionStatus }, previousState) => {
    if (connectionStatus !== previousState.connectionStatus) statuses.add(connectionStatus);
  });

  server.services.realtime.io.sockets.sockets.get(device.getSocket().id).disconnect(true);
  await waitUntil(() => statuses.size === 2);

  assert.deepEqual([...statuses], ['reconnecting', 'connected']);
});

test('keeps a draft and sends an unacknowledged message after a restart', async () => {
  const { device, chat, office, threadId } = await createOfficeChat();
  device.platform.appState.setState('background');
  await chat.sendMessage(threadId, { text: 'Queued' });
  chat.store.setDraft(threadId, 'Unfinished');

  await device.restart();
  await device.enterForeground();
  await waitForEmptyOutbox(device);

  assert.deepEqual(
    (await office.listMessages(threadId)).map(({ text }) => text),
    ['Queued'],
  );
  assert.equal(device.getChatState().drafts[threadId], 'Unfinished');
});

test('clears the unread count on every device when one reads the thread', async () => {
  const { device, chat, office, threadId } = await createOfficeChat();
  const secondDevice = await createChatDevice(device.user.email);
  await office.sendMessage(threadId, 'Hello');
  await waitUntil(() => secondDevice.getChatState().threads[threadId].unreadCount === 1);

  await chat.markThreadRead(threadId);

  assert.ok(await waitUntil(() => secondDevice.getChatState().threads[threadId].unreadCount === 0));
});

test("pulls another device's edit without being asked", async () => {
  const device = await createChatDevice();
  const secondDevice = await createChatDevice(device.user.email);

  const memberId = secondDevice.actions.saveMember({ relation: 'self', familyName: 'Sukarno' });
  await secondDevice.synchronize();

  assert.equal((await waitUntil(() => device.getState().members[0])).id, memberId);
});

test('signs out and removes the stored messages when its session is revoked', async () => {
  const { device, chat, threadId } = await createOfficeChat();
  await chat.sendMessage(threadId, { text: 'Confidential' });
  const secondSession = await server.signIn(device.user.email);
  const { sessions } = (await secondSession.get('/sessions')).body;

  await secondSession.delete(`/sessions/${sessions.find(({ isCurrent }) => !isCurrent).id}`);
  await waitUntil(() => device.services.auth.store.getState().signOutReason === 'revoked');

  assert.deepEqual(device.getChatState().threads, {});
  assert.doesNotMatch([...device.disk.items.values()].join(), /Confidential/);
});
