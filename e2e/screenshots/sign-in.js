import { enterCode, requestCode } from '../support/signIn.js';

export const scenes = [
  { name: 'start', account: null },
  { name: 'offline', account: null, prepare: (device) => device.setOffline(true) },
  {
    name: 'expired',
    prepare: ({ page }) => page.evaluate(() => globalThis.sorotta.services.auth.handleUnauthorized({})),
  },
  {
    name: 'wrong-code',
    account: null,
    async prepare(device, { server }) {
      const email = `an.${device.language}@example.com`;
      await requestCode(device, email);
      await enterCode(device, (await server.readCode(email)) === '123456' ? '654321' : '123456');
      await device.page.getByRole('alert').waitFor();
    },
  },
];
