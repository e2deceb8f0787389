import { randomUUID } from 'node:crypto';
import { seedRecords } from '../../server/dev/seedRecords.js';
import { TEST_MEMBERS } from '../support/fixtures.js';

const [engineer, spouse, child] = TEST_MEMBERS;

const openHome = (device) => device.navigate('Tabs', { screen: 'Home' });

function createMemberPickerScene(name, { members, group = 'renewal', procedureCode = 'renewal-engineer' }) {
  return {
    name,
    account: { members },
    async prepare({ page, navigate }) {
      await navigate('ProcedurePicker', { group });
      await page.getByTestId('procedure-picker-screen').getByTestId(`procedure-${procedureCode}`).click();
    },
  };
}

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
    name: 'no-suitable-procedure',
    account: { members: [{ ...spouse, nationality: 'JPN', livesAbroad: 'yes' }] },
    prepare: ({ navigate, account }) => navigate('ProcedurePicker', { memberId: account.members[0].id }),
  },
  createMemberPickerScene('member-picker', { members: TEST_MEMBERS }),
  createMemberPickerScene('member-picker-empty', { members: [] }),
  createMemberPickerScene('member-picker-visit', {
    members: [engineer, { ...spouse, livesAbroad: 'yes' }],
    group: 'visit',
    procedureCode: 'family-visit',
  }),
  {
    name: 'many-cases',
    account: { members: [{ ...engineer, cardExpiry: '2027-01-08' }, spouse, { ...child, cardExpiry: '2026-12-30' }] },
    async prepare(device, { server }) {
      const [engineerId, spouseId, childId] = device.account.members.map(({ id }) => id);
      const cases = [
        { procedureCode: 'card-address-notice', memberId: engineerId, filedOn: '2027-01-08' },
        { procedureCode: 'renewal-dependent', memberId: spouseId, filedOn: '2027-01-08' },
        { procedureCode: 'renewal-dependent', memberId: childId, filedOn: '2027-01-08' },
        { procedureCode: 'card-part-time', memberId: spouseId },
        { procedureCode: 'permanent-work', memberId: engineerId },
        { procedureCode: 'card-job-change', memberId: engineerId },
      ].map((caseRecord) => ({ ...caseRecord, id: randomUUID() }));
      await seedRecords(server.services, { accountId: device.account.accountId, cases });
      await openHome(device);
    },
  },
];
