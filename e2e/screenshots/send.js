import { CASE_WITHOUT_PASSPORT, COMPLETE_CASE, postMilestones, sendSet } from '../support/offices.js';
import { abortRequests, stallRequests } from '../support/requestFaults.js';

const openSend = ({ navigate, account }) => navigate('Send', { caseId: account.caseId });
const openCase = ({ navigate, account }) => navigate('Case', { caseId: account.caseId });

const refuseRequests = ({ page }, urlPattern) =>
  page.route(urlPattern, (route) => route.fulfill({ status: 422, json: { error: { code: 'check_failed' } } }));

async function openWithoutOffices(device, injectFault) {
  await injectFault(device, '**/offices');
  await openSend(device);
}

async function startSending(device, injectFault) {
  await injectFault(device, '**/submissions');
  await openSend(device);
  await device.page.getByTestId('send-consent').click();
  await device.page.getByTestId('send-set').click();
}

async function openAdvancedCase(device, harness, ...milestones) {
  await postMilestones(await sendSet(harness, device.account), { state: 'received' }, ...milestones);
  await openCase(device);
}

const preparations = {
  ready: openSend,
  async offices(device) {
    await openSend(device);
    await device.page.getByTestId('change-office').click();
  },
  async offline(device) {
    await openSend(device);
    await device.page.getByTestId('send-set').waitFor();
    await device.setOffline(true);
  },
  'offices-loading': (device) => openWithoutOffices(device, stallRequests),
  'offices-error': (device) => openWithoutOffices(device, abortRequests),
  async consented(device) {
    await openSend(device);
    await device.page.getByTestId('send-consent').click();
  },
  sending: (device) => startSending(device, stallRequests),
  interrupted: (device) => startSending(device, abortRequests),
  refused: (device) => startSending(device, refuseRequests),
  async sent(device, harness) {
    await sendSet(harness, device.account);
    await openSend(device);
  },
  async 'slot-picker'(device, harness) {
    await preparations.sent(device, harness);
    await device.page.getByTestId('add-files').click();
  },
  async changes(device, harness) {
    const { user, caseId } = await sendSet(harness, device.account);
    await user.addPhoto(caseId, 'passport');
    await user.setAnswer(caseId, 'salary', '320000');
    await openSend(device);
  },
  received: openAdvancedCase,
  async locked(device, harness) {
    await openAdvancedCase(device, harness, { state: 'filed' });
    await openSend(device);
  },
  async 'locked-form'(device, harness) {
    await openAdvancedCase(device, harness, { state: 'filed' });
    await device.navigate('Form', { caseId: device.account.caseId, fieldKey: 'postalCode' });
  },
  granted: (device, harness) =>
    openAdvancedCase(device, harness, { state: 'filed' }, { state: 'decided', outcome: 'granted' }),
  denied: (device, harness) =>
    openAdvancedCase(device, harness, { state: 'filed' }, { state: 'decided', outcome: 'denied' }),
  async 'new-card'(device, harness) {
    await preparations.granted(device, harness);
    await device.page.getByTestId('new-card-prompt').click();
  },
  async 'mark-filed'(device) {
    await openCase(device);
    await device.page.getByTestId('mark-filed').click();
  },
  async 'mark-decided'(device) {
    await preparations['mark-filed'](device);
    await device.page.getByTestId('submit-sheet').click();
    await device.page.getByTestId('mark-decided').click();
  },
};

export const scenes = [
  { name: 'missing', account: CASE_WITHOUT_PASSPORT, prepare: openSend },
  ...Object.entries(preparations).map(([name, prepare]) => ({ name, account: COMPLETE_CASE, prepare })),
];
