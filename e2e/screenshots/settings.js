import { enableAppLock } from '../support/previewPlatform.js';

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
  {
    name: 'devices',
    async prepare(device, { server }) {
      await server.signIn(device.account.email, { deviceName: 'Pixel 9' });
      await device.navigate('Devices');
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
];
