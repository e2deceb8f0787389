import assert from 'node:assert/strict';
import { test } from 'node:test';
import { drawCard2012, drawCardBack, simulatePhoto } from '../server/test/photo-reads/drawDocuments.js';
import { answerFileChooser, pressButton } from './support/capture.js';
import { setUpBrowserTests } from './support/setUpBrowserTests.js';

const NEW_ADDRESS = '東京都新宿区百人町1丁目2番3号';

const harness = await setUpBrowserTests();

async function addLibraryPhoto(device, drawing) {
  const photo = await simulatePhoto(await drawing);
  await answerFileChooser(device.page, { 'card.jpg': photo }, () => pressButton(device, 'capture:chooseFromLibrary'));
  await device.page.getByTestId('accept-photo').click();
}

test('scanning a card fills the member form, with the newer address from its back, and the next case has both sides', async () => {
  const device = await harness.openDevice({ account: await harness.createAccount(), permissions: [] });
  const { page, t } = device;
  const getFieldValue = (key) => page.getByTestId(`field-${key}`).getByRole('textbox').inputValue();
  await device.navigate('ScanMember');

  await addLibraryPhoto(device, drawCard2012({ cardNumber: 'AB12345678CD' }));
  await addLibraryPhoto(device, drawCardBack([NEW_ADDRESS]));
  await page.getByRole('radio', { name: t('common:yes'), exact: true }).click();
  await page.getByText(t('capture:read.remaining', { remainingCount: 8, limit: 10 })).waitFor();
  await page.getByTestId('confirm-read').click();

  assert.equal(await getFieldValue('cardNumber'), 'AB12345678CD');
  assert.equal(await getFieldValue('address'), NEW_ADDRESS);
  assert.match(await getFieldValue('postalCode'), /^169-?0073$/);

  await pressButton(device, 'common:save');
  await page.getByTestId('member-card').waitFor();
  const caseId = await page.evaluate(() => {
    const { accountStore, actions } = globalThis.sorotta.services;
    return actions.startCase({ procedureCode: 'renewal-engineer', memberId: accountStore.getState().members[0].id });
  });
  await device.navigate('DocumentDetail', { caseId, docCode: 'residence-card' });
  await page.getByTestId('document-detail-screen').getByText(t('capture:pages.cardBack'), { exact: true }).waitFor();
});
