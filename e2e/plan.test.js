import assert from 'node:assert/strict';
import { test } from 'node:test';
import { purchasePlan } from './support/previewPlatform.js';
import { setUpBrowserTests } from './support/setUpBrowserTests.js';

const harness = await setUpBrowserTests();

async function openPlan() {
  const account = await harness.createAccount();
  const device = await harness.openDevice({ account });
  await device.navigate('Tabs', { screen: 'Plan' });
  return { ...device, fetchTier: async () => (await account.get('/account')).body.tier };
}

for (const { choice, outcome, tier } of [
  { choice: 'pay', outcome: 'purchased', tier: 'vip' },
  { choice: 'refuse', outcome: 'refused', tier: 'free' },
  { choice: 'cancel', outcome: 'cancelled', tier: 'free' },
]) {
  test(`a ${outcome} plan shows its message and leaves the tier ${tier}`, async () => {
    const { page, t, fetchTier } = await openPlan();

    await purchasePlan({ page, t }, choice);

    await page.getByText(t(`plan:outcome.${outcome}`)).waitFor();
    assert.equal(await page.getByTestId('plan-tier').innerText(), t(`plan:tier.${tier}`));
    assert.equal(await fetchTier(), tier);
  });
}

test('restores an earlier purchase', async () => {
  const { page, t, account, fetchTier } = await openPlan();
  await account.post('/dev/billing/purchase');
  await harness.server.grantPlan(account.accountId, null);

  await page.getByRole('button', { name: t('plan:restore') }).click();

  await page.getByText(t('plan:outcome.restored')).waitFor();
  assert.equal(await fetchTier(), 'vip');
});

test('disables purchase offline, with a notice', async () => {
  const { page, t, setOffline } = await openPlan();

  await setOffline(true);

  await page.getByText(t('plan:offline')).waitFor();
  assert.ok(await page.getByRole('button', { name: t('plan:purchase') }).isDisabled());
});
