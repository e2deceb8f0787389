import { io } from 'socket.io-client';
import { createOffice } from '../../server/test/participants.js';
import { waitUntil } from '../../server/test/waitUntil.js';
import { setUpSyncTests } from './setUpSyncTests.js';

export function setUpChatTests() {
  const { server, createDevice } = setUpSyncTests();

  /** A device in the foreground, connected to the chat. */
  async function createChatDevice(email) {
    const sockets = [];
    function createSocket(url, options) {
      sockets.push(io(url, options));
      return sockets.at(-1);
    }
    const device = await createDevice(email, { createSocket });
    const getChatState = () => device.services.chat.store.getState();
    Object.assign(device, {
      getChatState,
      getSocket: () => sockets.at(-1),
      listTexts: (threadId) => getChatState().histories[threadId].map(({ text }) => text),
      async enterForeground() {
        device.platform.appState.setState('active');
        await waitUntil(() => getChatState().connectionStatus === 'connected');
        await Promise.all([device.services.chat.refreshThreads(), device.synchronize()]);
      },
    });
    await device.enterForeground();
    return device;
  }

  /** A device with a loaded thread to an office that it has consented to. */
  async function createOfficeChat() {
    const [device, office] = await Promise.all([createChatDevice(), createOffice(server)]);
    const { chat } = device.services;
    const { id: threadId } = await chat.grantConsent(office.officeId);
    await chat.loadThread(threadId);
    return { device, chat, office, threadId };
  }

  return { server, createChatDevice, createOfficeChat };
}
