const account = { scenarioName: 'renewal-engineer' };
const blankAccount = { ...account, changeCase: (record) => ({ ...record, answers: {} }) };

const openForm = (device, fieldKey) => device.navigate('Form', { caseId: device.account.caseId, fieldKey });

function createSectionScene(sectionKey, sceneAccount) {
  return {
    name: sectionKey,
    account: sceneAccount,
    async prepare(device) {
      await openForm(device);
      await device.page.getByTestId(`section-${sectionKey}`).click();
    },
  };
}

export const scenes = [
  { name: 'new', account: blankAccount, prepare: (device) => openForm(device) },
  { name: 'complete', account, prepare: (device) => openForm(device) },
  {
    name: 'inline-error',
    account,
    async prepare(device) {
      await openForm(device, 'postalCode');
      await device.page.getByTestId('field-postalCode').getByRole('textbox').fill('12345');
      await device.page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'occupation',
    account,
    async prepare(device) {
      await openForm(device, 'occupation');
      await device.page.getByTestId('field-occupation').getByRole('button').click();
    },
  },
  createSectionScene('employer', blankAccount),
  createSectionScene('relatives', blankAccount),
  createSectionScene('career', account),
];
