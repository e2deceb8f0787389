import { cancelCase } from '../support/caseChanges.js';

const scenarioName = 'renewal-engineer';

const openCase = ({ navigate, account }) => navigate('Case', { caseId: account.caseId });

async function openCancelledCase(device) {
  await cancelCase(device);
  await openCase(device);
}

function createDialogScene(actionName, openScreen) {
  return {
    name: `confirm-${actionName}`,
    account: { scenarioName },
    async prepare(device) {
      await openScreen(device);
      await device.page.getByRole('button', { name: device.t(`case:${actionName}.action`) }).click();
    },
  };
}

export const scenes = [
  {
    name: 'new',
    account: { scenarioName, changeCase: (record) => ({ ...record, answers: {}, documents: [] }) },
    prepare: openCase,
  },
  {
    name: 'missing-documents',
    account: { scenarioName, changeCase: (record) => ({ ...record, documents: record.documents.slice(0, 3) }) },
    prepare: openCase,
  },
  { name: 'complete', account: { scenarioName }, prepare: openCase },
  {
    name: 'offline',
    account: { scenarioName: 'family-visit' },
    async prepare(device) {
      await openCase(device);
      await device.setOffline(true);
    },
  },
  {
    name: 'filed',
    account: { scenarioName },
    async prepare(device) {
      await openCase(device);
      await device.page.getByTestId('mark-filed').click();
      await device.page.getByTestId('submit-sheet').click();
      await device.page.getByTestId('mark-decided').waitFor();
    },
  },
  createDialogScene('cancel', openCase),
  { name: 'cancelled', account: { scenarioName }, prepare: openCancelledCase },
  createDialogScene('delete', openCancelledCase),
  { name: 'deleted', prepare: ({ navigate }) => navigate('Case', { caseId: 'deleted' }) },
];
