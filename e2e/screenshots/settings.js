import { enableAppLock, setNotificationPermission } from '../support/previewPlatform.js';
import { enterCode, requestCode } from '../support/signIn.js';

const ROUTE_NAMES_BY_SCENE = {
  identities: 'Identities',
  'add-identity': 'AddIdentity',
  export: 'DataExport',
  'delete-account': 'DeleteAccount',
  disclaimer: 'Disclaimer',
  privacy: 'Privacy',
  credits: 'Credits',
};

const openSettings = (device) => device.navigate('Tabs', { screen: 'Settings' });

async function openDevices(device, { server }) {
  await server.signIn(device.account.email, { deviceName: 'Pixel 9' });
  await device.navigate('Devices');
}

async function addIdentity(device, { server }) {
  const email = `an.${device.account.accountId.slice(0, 4)}@example.com`;
  await device.navigate('Identities');
  await device.page.getByTestId('add-identity-button').click();
  await requestCode(device, email);
  await enterCode(device, await server.readCode(email));
  await device.page.getByTestId('toast').waitFor();
  return email;
}

async function startExport({ page, t, navigate }) {
  await navigate('DataExport');
  await page.getByRole('button', { name: t('settings:export.action') }).click();
}

export const scenes = [
  { name: 'overview', prepare: openSettings },
  ...Object.entries(ROUTE_NAMES_BY_SCENE).map(([name, routeName]) => ({
    name,
    prepare: (device) => device.navigate(routeName),
  })),
  {
    name: 'language',
    async prepare(device) {
      await openSettings(device);
      await device.page.getByTestId('language-row').click();
    },
  },
  { name: 'devices', prepare: openDevices },
  {
    name: 'device-sign-out',
    async prepare(device, harness) {
      await openDevices(device, harness);
      await device.page.getByTestId('session-row').getByRole('button').click();
    },
  },
  { name: 'identity-added', prepare: addIdentity },
  {
    name: 'remove-identity',
    async prepare(device, harness) {
      const recipient = await addIdentity(device, harness);
      await device.page.getByRole('button', { name: device.t('settings:identities.remove', { recipient }) }).click();
    },
  },
  {
    name: 'identity-code',
    prepare: (device) => device.navigate('IdentityCode', { channel: 'phone', recipient: '+819012345678' }),
  },
  {
    name: 'devices-loading',
    async prepare(device) {
      await device.page.route('**/sessions', () => {});
      await device.navigate('Devices');
    },
  },
  {
    name: 'devices-error',
    async prepare(device) {
      await device.page.route('**/sessions', (route) => route.abort());
      await device.navigate('Devices');
    },
  },
  {
    name: 'export-offline',
    async prepare(device) {
      await device.navigate('DataExport');
      await device.setOffline(true);
    },
  },
  {
    name: 'export-progress',
    account: { scenarioName: 'renewal-engineer' },
    async prepare(device) {
      await device.page.route('**/files/*', () => {});
      await startExport(device);
      await device.page.getByTestId('data-export-screen').getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'export-done',
    async prepare(device) {
      await startExport(device);
      await device.page.getByText(device.t('settings:export.done')).waitFor();
    },
  },
  {
    name: 'export-error',
    async prepare(device) {
      await device.page.route('**/account/export', (route) => route.abort());
      await startExport(device);
    },
  },
  {
    name: 'confirm-deletion',
    async prepare({ page, t, navigate }) {
      await navigate('DeleteAccount');
      await page.getByRole('button', { name: t('settings:deletion.action') }).click();
    },
  },
  {
    name: 'sign-out',
    async prepare(device) {
      await openSettings(device);
      await device.page.getByTestId('sign-out-row').click();
    },
  },
  {
    name: 'sign-out-unsent',
    async prepare(device) {
      await openSettings(device);
      await device.setOffline(true);
      await device.page.evaluate(() =>
        globalThis.sorotta.services.actions.saveMember({ relation: 'self', familyName: 'Lê' }),
      );
      await device.page.getByTestId('sign-out-row').click();
    },
  },
  {
    name: 'locked',
    async prepare(device) {
      await enableAppLock(device);
      await device.page.reload();
      await device.page.getByTestId('app-lock').waitFor();
    },
  },
  {
    name: 'lock-unavailable',
    isIsolated: true,
    async prepare(device) {
      await device.page.evaluate(() => {
        globalThis.sorotta.services.platform.biometrics.isAvailable = async () => false;
      });
      await setNotificationPermission(device, 'denied');
      await openSettings(device);
    },
  },
  {
    name: 'crash',
    isIsolated: true,
    async prepare({ page, t, navigate, errors }) {
      // A null session throws during render. React logs that error, which would fail the run.
      await page.route('**/sessions', async (route) =>
        route.fulfill({ response: await route.fetch(), json: { sessions: [null] } }),
      );
      await navigate('Devices');
      await page.getByRole('heading', { name: t('sync:crash.title') }).waitFor();
      errors.length = 0;
    },
  },
];
