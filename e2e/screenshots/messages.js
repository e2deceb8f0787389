import { randomUUID } from 'node:crypto';
import { drawPhoto } from '../../test/support/drawPhoto.js';
import { answerFileChooser } from '../support/capture.js';
import { COMPLETE_CASE, consentToOffice, createConversation, openThread, sendText } from '../support/offices.js';
import { abortRequests, stallRequests } from '../support/requestFaults.js';
import { SAMPLE_CONVERSATIONS } from '../support/sampleConversations.js';

const openList = ({ navigate }) => navigate('Tabs', { screen: 'Messages' });

/** Opens Messages as on a device that has stored no thread. */
async function openUncachedList(device, injectFault) {
  await injectFault(device, '**/threads?*');
  await device.page.evaluate(() => {
    globalThis.sorotta.services.chat.stop();
    globalThis.sorotta.services.chat.start();
  });
  await openList(device);
}

async function openUnknownThread(device, injectFault) {
  await injectFault?.(device, '**/threads/*');
  await device.navigate('Thread', { threadId: randomUUID() });
}

async function openUnloadedHistory(device, harness, injectFault) {
  await createConversation(harness, device);
  await injectFault(device, '**/threads/*/messages*');
  await openThread(device, 'office');
}

async function openOffices(device, injectFault) {
  await injectFault?.(device, '**/offices');
  await device.navigate('Offices');
}

async function openConversation(device, harness) {
  const fixture = await createConversation(harness, device);
  await openThread(device, 'office');
  await device.page.getByTestId('add-requested-document').waitFor();
  return fixture;
}

async function openMenu(device) {
  await openThread(device, 'ai');
  await device.page.getByTestId('thread-menu').click();
}

async function askQuestions(device, questionCount) {
  await openThread(device, 'ai');
  for (let index = 0; index < questionCount; index += 1) {
    await sendText(device, device.t('messages:ai.starters.lostCard'));
  }
}

async function sendPhoto(device) {
  const { page, t } = device;
  await preparations['photo-destination'](device);
  await page.getByTestId('photo-thread-only').click();
  const openLibrary = () => page.getByRole('button', { name: t('capture:chooseFromLibrary') }).click();
  await answerFileChooser(page, { 'page.jpg': await drawPhoto() }, openLibrary);
  await page.getByTestId('accept-photo').click();
}

const preparations = {
  async 'list-new'(device) {
    await openList(device);
    await device.page.getByTestId('thread-row-ai').waitFor();
  },
  async list(device, harness) {
    await createConversation(harness, device);
    await openList(device);
    await device.page.getByTestId('thread-row-office').waitFor();
  },
  'list-loading': (device) => openUncachedList(device, stallRequests),
  async 'list-error'(device) {
    await openUncachedList(device, abortRequests);
    await device.page.getByRole('button', { name: device.t('common:retry') }).waitFor();
  },
  async 'list-offline'(device, harness) {
    await preparations.list(device, harness);
    await device.setOffline(true);
  },
  async 'list-offline-uncached'(device) {
    await openUncachedList(device, abortRequests);
    await device.setOffline(true);
  },
  'thread-loading': (device) => openUnknownThread(device, stallRequests),
  'thread-error': (device) => openUnknownThread(device, abortRequests),
  'thread-unavailable': (device) => openUnknownThread(device),
  'history-loading': (device, harness) => openUnloadedHistory(device, harness, stallRequests),
  'history-error': (device, harness) => openUnloadedHistory(device, harness, abortRequests),
  'assistant-empty': (device) => openThread(device, 'ai'),
  'assistant-answer': (device) => askQuestions(device, 1),
  'assistant-quota': (device) => askQuestions(device, 5),
  async 'too-long'(device) {
    await openThread(device, 'ai');
    const { questions } = SAMPLE_CONVERSATIONS[device.language];
    await device.page.getByTestId('message-input').fill(`${questions.join(' ')} `.repeat(150));
  },
  'advisor-free': (device) => openThread(device, 'advisor'),
  async 'advisor-paid'(device, { server }) {
    await server.grantPlan(device.account.accountId, '2028-01-07');
    await device.navigate('Tabs', { screen: 'Plan' });
    await openThread(device, 'advisor');
  },
  async offline(device) {
    await askQuestions(device, 1);
    await device.setOffline(true);
  },
  async reconnecting(device) {
    await device.page.routeWebSocket(/socket\.io/, (socket) => socket.close());
    await device.page.reload();
    await openThread(device, 'ai');
    await device.page.getByTestId('reconnecting-notice').waitFor();
  },
  menu: openMenu,
  async 'menu-restricted'(device, harness) {
    await preparations['office-empty'](device, harness);
    await device.page.getByTestId('thread-menu').click();
  },
  async register(device) {
    await openMenu(device);
    await device.page.getByTestId('menu-register').click();
  },
  async 'register-procedure'(device) {
    await preparations.register(device);
    await device.page.getByRole('button', { name: device.t('messages:register.newCase') }).click();
  },
  async 'photo-destination'(device) {
    await openMenu(device);
    await device.page.getByTestId('menu-photo').click();
  },
  async photo(device) {
    await sendPhoto(device);
    await device.page.getByTestId('message-photo').waitFor();
  },
  async 'photo-viewer'(device) {
    await sendPhoto(device);
    await device.page.getByTestId('message-photo').click();
  },
  async 'photo-error'(device) {
    await abortRequests(device, '**/threads/*/photos/*');
    await sendPhoto(device);
    await device.page.getByRole('button', { name: device.t('messages:photo.reload') }).waitFor();
  },
  async offices(device) {
    await openOffices(device);
    await device.page.getByTestId('office-card-lawyer').waitFor();
  },
  'offices-loading': (device) => openOffices(device, stallRequests),
  'offices-error': (device) => openOffices(device, abortRequests),
  async 'offices-empty'(device) {
    await device.page.route('**/offices', (route) => route.fulfill({ json: { offices: [] } }));
    await openOffices(device);
  },
  async 'offices-offline'(device) {
    await openOffices(device, abortRequests);
    await device.setOffline(true);
  },
  async consent(device) {
    await openOffices(device);
    await device.page.getByTestId('office-card-lawyer').click();
  },
  async 'consent-error'(device) {
    await abortRequests(device, '**/consent');
    await preparations.consent(device);
    await device.page.getByTestId('grant-consent').click();
  },
  async 'office-empty'(device, harness) {
    await consentToOffice(harness, device.account);
    await openThread(device, 'office');
  },
  async 'awaiting-quote'(device, harness) {
    const { threadId } = await consentToOffice(harness, device.account);
    const { questions, followUp } = SAMPLE_CONVERSATIONS[device.language];
    await openThread(device, 'office');
    for (const text of questions) {
      await sendText(device, text);
    }
    // As when another device takes the last free message first.
    await device.page.evaluate(
      ([id, text]) => globalThis.sorotta.services.chat.sendMessage(id, { text }),
      [threadId, followUp],
    );
  },
  quote: openConversation,
  async 'quote-confirmation'(device, harness) {
    await openConversation(device, harness);
    await device.page.getByTestId('accept-quote').click();
  },
  async 'request-answered'(device, harness) {
    const { user, caseId, officeId } = await openConversation(device, harness);
    await user.addPhoto(caseId, 'residence-card');
    await user.submitCase(caseId, { officeId }, { kind: 'addition' });
    await device.page.getByText(device.t('messages:requestAnswered')).waitFor();
  },
  async 'quote-accepted'(device, harness) {
    const { user, threadId, quoteId } = await openConversation(device, harness);
    await user.socket.emit('quote:accept', { threadId, messageId: quoteId });
    await device.page.getByTestId('message-quoteAccepted').waitFor();
    await device.page.getByTestId('message-input').fill(SAMPLE_CONVERSATIONS[device.language].followUp);
  },
  async 'office-details'(device, harness) {
    await openConversation(device, harness);
    await device.page.getByTestId('office-details').click();
  },
  async 'withdrawal-confirmation'(device, harness) {
    await preparations['office-details'](device, harness);
    await device.page.getByTestId('withdraw-consent').click();
  },
  async withdrawn(device, harness) {
    const fixture = await createConversation(harness, device);
    await fixture.user.withdrawConsent(fixture);
    await openThread(device, 'office');
  },
};

export const scenes = Object.entries(preparations).map(([name, prepare]) => ({
  name,
  account: COMPLETE_CASE,
  // Playwright cannot remove a WebSocket route.
  isIsolated: name === 'reconnecting',
  prepare,
}));
