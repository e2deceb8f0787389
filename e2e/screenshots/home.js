import { TEST_MEMBERS } from '../support/fixtures.js';

const openHome = (device) => device.navigate('Tabs', { screen: 'Home' });

export const scenes = [
  { name: 'new-account', prepare: openHome },
  {
    name: 'in-progress',
    account: {
      scenarioName: 'renewal-engineer',
      changeCase: (record) => ({ ...record, documents: record.documents.slice(0, 3) }),
    },
    prepare: openHome,
  },
  {
    name: 'offline',
    account: { members: TEST_MEMBERS },
    async prepare(device) {
      await openHome(device);
      await device.setOffline(true);
    },
  },
  { name: 'procedures', prepare: (device) => device.navigate('ProcedurePicker', { group: 'renewal' }) },
  {
    name: 'member-procedures',
    account: { members: TEST_MEMBERS },
    prepare: ({ navigate, account }) => navigate('ProcedurePicker', { memberId: account.members[0].id }),
  },
  {
    name: 'member-picker',
    account: { members: TEST_MEMBERS },
    async prepare({ page, navigate }) {
      await navigate('ProcedurePicker', { group: 'renewal' });
      await page.getByTestId('procedure-picker-screen').getByTestId('procedure-renewal-engineer').click();
    },
  },
];
