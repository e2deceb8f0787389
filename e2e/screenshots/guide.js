import { TEST_MEMBERS } from '../support/fixtures.js';

const procedureCode = 'renewal-engineer';
const account = { scenarioName: procedureCode };

const openGuide = (device) => device.navigate('Guide', { procedureCode, caseId: device.account.caseId });

function createPressScene(name, testId) {
  return {
    name,
    account,
    async prepare(device) {
      await openGuide(device);
      await device.page.getByTestId(testId).click();
    },
  };
}

export const scenes = [
  { name: 'with-case', account, prepare: openGuide },
  { name: 'without-case', prepare: openGuide },
  createPressScene('sample', 'guide-document-tax-certificates'),
  createPressScene('fee', 'guide-fee'),
  createPressScene('conditional-documents', 'conditional-documents'),
  {
    name: 'invalid-postal-code',
    async prepare({ navigate, page }) {
      await navigate('Guide', { procedureCode: 'card-part-time' });
      const input = page.getByTestId('filing-venue').getByRole('textbox');
      await input.fill('12345');
      await input.blur();
    },
  },
  {
    name: 'member-picker',
    account: { members: TEST_MEMBERS },
    async prepare(device) {
      await openGuide(device);
      await device.page.getByRole('button', { name: device.t('guide:start'), exact: true }).click();
    },
  },
];
