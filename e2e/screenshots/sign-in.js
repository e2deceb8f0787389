import { enterCode, requestCode } from '../support/signIn.js';

function createSignOutScene(name, errorCode) {
  return {
    name,
    prepare: ({ page }) =>
      page.evaluate((code) => globalThis.sorotta.services.auth.handleUnauthorized({ code }), errorCode),
  };
}

export const scenes = [
  { name: 'start', account: null },
  { name: 'offline', account: null, prepare: (device) => device.setOffline(true) },
  createSignOutScene('expired', 'session_expired'),
  createSignOutScene('revoked', 'session_revoked'),
  createSignOutScene('account-deleted', 'account_deleted'),
  {
    name: 'invalid-phone',
    account: null,
    async prepare({ page, t }) {
      await page.getByRole('radio', { name: t('sign-in:channels.phone') }).click();
      await page.getByRole('textbox').fill('090-1234');
      await page.getByRole('button', { name: t('sign-in:sendCode') }).click();
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'code-resent',
    account: null,
    async prepare(device) {
      await requestCode(device, `mai.${device.language}@example.com`);
      await device.page.getByRole('button', { name: device.t('sign-in:code.resend') }).click();
      await device.page.getByTestId('toast').waitFor();
    },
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
