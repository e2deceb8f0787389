import { drawPhoto } from '../../test/support/drawPhoto.js';
import { answerFileChooser } from '../support/capture.js';
import { COMPLETE_CASE, consentToOffice, createConversation, openThread, sendText } from '../support/offices.js';

async function openConversation(device, harness) {
  await createConversation(harness, device.account);
  await openThread(device, 'office');
  await device.page.getByTestId('add-requested-document').waitFor();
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

const preparations = {
  async 'list-new'({ page, navigate }) {
    await navigate('Tabs', { screen: 'Messages' });
    await page.getByTestId('thread-row-ai').waitFor();
  },
  async list({ page, account, navigate }, harness) {
    await createConversation(harness, account);
    await navigate('Tabs', { screen: 'Messages' });
    await page.getByTestId('thread-row-office').waitFor();
  },
  'assistant-empty': (device) => openThread(device, 'ai'),
  'assistant-answer': (device) => askQuestions(device, 1),
  'assistant-quota': (device) => askQuestions(device, 5),
  'advisor-free': (device) => openThread(device, 'advisor'),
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
  async register(device) {
    await openMenu(device);
    await device.page.getByTestId('menu-register').click();
  },
  async 'photo-destination'(device) {
    await openMenu(device);
    await device.page.getByTestId('menu-photo').click();
  },
  async photo(device) {
    const { page, t } = device;
    await preparations['photo-destination'](device);
    await page.getByTestId('photo-thread-only').click();
    const openLibrary = () => page.getByRole('button', { name: t('capture:chooseFromLibrary') }).click();
    await answerFileChooser(page, { 'page.jpg': await drawPhoto() }, openLibrary);
    await page.getByTestId('accept-photo').click();
    await page.getByTestId('message-photo').waitFor();
  },
  async offices({ page, navigate }) {
    await navigate('Offices');
    await page.getByTestId('office-card-lawyer').waitFor();
  },
  async 'offices-error'({ page, navigate }) {
    await page.route('**/offices', (route) => route.abort());
    await navigate('Offices');
  },
  async 'advisor-paid'(device, { server }) {
    await server.grantPlan(device.account.accountId, '2028-01-07');
    await device.navigate('Tabs', { screen: 'Plan' });
    await openThread(device, 'advisor');
  },
  async consent({ page, navigate }) {
    await navigate('Offices');
    await page.getByTestId('office-card-lawyer').click();
  },
  async 'office-empty'(device, harness) {
    await consentToOffice(harness, device.account);
    await openThread(device, 'office');
  },
  async 'awaiting-quote'(device, harness) {
    const { threadId } = await consentToOffice(harness, device.account);
    await openThread(device, 'office');
    for (const text of ['Hello.', 'My card expires in March.', 'What would a renewal cost?']) {
      await sendText(device, text);
    }
    // As when another device takes the last free message first.
    await device.page.evaluate(
      (id) => globalThis.sorotta.services.chat.sendMessage(id, { text: 'And for my wife?' }),
      threadId,
    );
  },
  quote: openConversation,
  async 'office-details'(device, harness) {
    await openConversation(device, harness);
    await device.page.getByTestId('office-details').click();
  },
  async withdrawn(device, harness) {
    const fixture = await createConversation(harness, device.account);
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
