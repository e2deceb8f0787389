const scenarioName = 'renewal-engineer';

const openCase = ({ navigate, account }) => navigate('Case', { caseId: account.caseId });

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
    name: 'cancelled',
    account: { scenarioName },
    async prepare(device) {
      await openCase(device);
      await device.page.getByRole('button', { name: device.t('case:cancel.action') }).click();
      await device.page.getByTestId('confirm-button').click();
      await openCase(device);
    },
  },
  { name: 'deleted', prepare: ({ navigate }) => navigate('Case', { caseId: 'deleted' }) },
];
