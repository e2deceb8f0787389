import { CASE_WITHOUT_PASSPORT, COMPLETE_CASE, postMilestones, sendSet } from '../support/offices.js';

const openSend = ({ navigate, account }) => navigate('Send', { caseId: account.caseId });
const openCase = ({ navigate, account }) => navigate('Case', { caseId: account.caseId });

async function startSending(device, handleSubmission) {
  await device.page.route('**/submissions', handleSubmission);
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
  sending: (device) => startSending(device, () => {}),
  interrupted: (device) => startSending(device, (route) => route.abort()),
  async sent(device, harness) {
    await sendSet(harness, device.account);
    await openSend(device);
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
