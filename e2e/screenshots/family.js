import { TEST_MEMBERS } from '../support/fixtures.js';

const [engineer, spouse, child] = TEST_MEMBERS;
const mother = {
  relation: 'other',
  kinship: 'mother',
  familyName: 'Phạm',
  givenName: 'Thị Hồng Nhung',
  birthDate: '1962-03-15',
  nationality: 'VNM',
  livesAbroad: 'yes',
};
const account = {
  members: [{ ...engineer, cardExpiry: '2029-08-01' }, spouse, { ...child, cardExpiry: '2026-12-30' }, mother],
};

const openFamily = (device) => device.navigate('Tabs', { screen: 'Family' });
const openMember = (device) => device.navigate('MemberEdit', { memberId: device.account.members[1].id });

export const scenes = [
  { name: 'empty', prepare: openFamily },
  { name: 'list', account, prepare: openFamily },
  { name: 'edit', account, prepare: openMember },
  {
    name: 'errors',
    async prepare({ page, t, navigate }) {
      await navigate('MemberEdit');
      await page.getByRole('button', { name: t('common:save'), exact: true }).click();
    },
  },
  {
    name: 'nationality',
    async prepare({ page, navigate }) {
      await navigate('MemberEdit');
      await page.getByTestId('field-nationality').getByRole('button').click();
    },
  },
  {
    name: 'delete',
    account,
    async prepare(device) {
      await openMember(device);
      await device.page.getByRole('button', { name: device.t('family:delete.action') }).click();
    },
  },
];
