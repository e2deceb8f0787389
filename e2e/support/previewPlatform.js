// These drive the stand-ins of dev/stand-ins/.

export function listScheduledNotifications(page) {
  return page.evaluate(() => Object.values(JSON.parse(localStorage.getItem('preview.notifications')) ?? {}));
}

export function tapNotification(page, { data }) {
  return page.evaluate((detail) => window.dispatchEvent(new CustomEvent('preview.notificationTap', { detail })), data);
}

export async function setNotificationPermission({ page, synchronize }, permission) {
  await synchronize();
  await page.evaluate((value) => localStorage.setItem('preview.notificationPermission', value), permission);
  await page.evaluate(() => globalThis.sorotta.services.reminders.refresh());
}

/** Presses the purchase button and answers the fake store with 'pay', 'refuse' or 'cancel'. */
export async function purchasePlan({ page, t }, choice) {
  page.once('dialog', (dialog) => dialog.accept(choice));
  await page.getByRole('button', { name: t('plan:purchase') }).click();
}

export async function enableAppLock({ page, navigate }) {
  await navigate('Tabs', { screen: 'Settings' });
  page.once('dialog', (dialog) => dialog.accept());
  await page.getByTestId('app-lock-switch').click();
  await page.getByRole('switch', { checked: true }).waitFor();
}
