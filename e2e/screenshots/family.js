import { MAX_MEMBER_COUNT } from '@sorotta/domain/limits.js';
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

async function openNationalityPicker({ page, navigate }) {
  await navigate('MemberEdit');
  await page.getByTestId('field-nationality').getByRole('button').click();
}

async function requestDeletion(device) {
  await openFamily(device);
  await openMember(device);
  await device.page.getByRole('button', { name: device.t('family:delete.action') }).click();
}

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
  { name: 'nationality', prepare: openNationalityPicker },
  {
    name: 'no-search-results',
    async prepare(device) {
      await openNationalityPicker(device);
      await device.page.getByRole('textbox', { name: device.t('common:search') }).fill('Hanoi');
    },
  },
  { name: 'delete', account, prepare: requestDeletion },
  {
    name: 'deleted',
    account,
    async prepare(device) {
      await requestDeletion(device);
      await device.page.getByTestId('confirm-button').click();
    },
  },
  {
    name: 'discard',
    async prepare({ page, t, navigate }) {
      await navigate('MemberEdit');
      await page.getByTestId('field-familyName').getByRole('textbox').fill('Lê');
      await page.getByRole('button', { name: t('common:back') }).click();
    },
  },
  {
    name: 'offline',
    account: {
      members: [
        { ...engineer, cardExpiry: '', stayExpiry: '' },
        { ...spouse, familyName: 'Sato', givenName: 'Yui', nationality: 'JPN' },
      ],
    },
    async prepare(device) {
      await openFamily(device);
      await device.setOffline(true);
    },
  },
  {
    name: 'limit',
    account: { members: [engineer, ...Array(MAX_MEMBER_COUNT - 1).fill(child)] },
    prepare: openFamily,
  },
];
