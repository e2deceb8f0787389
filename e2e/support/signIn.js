/** Requests a code on the Sign-in screen. */
export async function requestCode({ page, t }, email) {
  await page.getByRole('textbox', { name: t('sign-in:recipient.email') }).fill(email);
  await page.getByRole('button', { name: t('sign-in:sendCode') }).click();
}

export function enterCode({ page, t }, code) {
  return page.getByRole('textbox', { name: t('sign-in:code.label') }).fill(code);
}

/** Signs in through the screens, with the code that the server mailed. */
export async function signIn(device, server, email) {
  await requestCode(device, email);
  await enterCode(device, await server.readCode(email));
  await device.page.getByRole('tablist').waitFor();
}
