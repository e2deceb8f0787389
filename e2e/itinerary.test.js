import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SETTING_FIELDS } from '@sorotta/domain/itinerary/planFields.js';
import { readZip } from '../test/support/exports.js';
import { loadScenario } from '../test/support/scenarios.js';
import { downloadFile, readPageTexts } from './support/downloads.js';
import { fillField } from './support/forms.js';
import { setUpBrowserTests } from './support/setUpBrowserTests.js';

const harness = await setUpBrowserTests();
const { caseInput } = await loadScenario('family-visit');

async function openItinerary(account) {
  const device = await harness.openDevice({ account });
  await device.navigate('Itinerary', { caseId: account.caseId });
  return device;
}

async function saveDay(page) {
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

test('a resident invites two parents for 60 days, edits a day, and finds it in the downloaded schedule', async () => {
  const account = await harness.createAccount({
    members: [caseInput.sponsor, caseInput.applicant, ...caseInput.relatives],
  });
  const device = await harness.openDevice({ account });
  const { page } = device;
  await device.navigate('Tabs', { screen: 'Home' });
  await page.getByTestId('group-visit').click();
  await page.getByTestId('procedure-family-visit').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Nguyễn Văn An' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await page.getByTestId('case-row-Itinerary').click();
  await fillField(device, { fieldKey: 'arrivalDate', field: SETTING_FIELDS.arrivalDate }, '2027-04-03');
  await page.getByRole('radio', { name: '60' }).click();
  await page.getByRole('button', { name: 'Make a plan' }).click();
  await page.getByTestId('day-2027-04-05').click();
  await page.getByRole('radio', { name: 'Tue 6' }).click();
  await page.getByRole('radio', { name: 'My own' }).click();
  await page.getByRole('textbox', { name: 'Details' }).fill('孫の入学式に出席');
  await saveDay(page);
  await page.getByRole('button', { name: 'Use this plan' }).click();

  await page.getByTestId('case-row-Review').click();
  await page.getByRole('button', { name: 'Download ZIP' }).click();
  const files = await readZip((await downloadFile(page.getByRole('button', { name: 'Download anyway' }))).bytes);

  const fileNames = [...files.keys()];
  const scheduleText = (
    await readPageTexts(files.get(fileNames.find((name) => name.includes('Schedule of stay'))))
  ).join('');
  assert.equal(fileNames.filter((name) => name.includes('Visa application')).length, 2);
  assert.match(scheduleText, /2027年4月6日.火.孫の入学式に出席/);
  assert.match(scheduleText, /2027年6月1日.火.羽田空港から帰国/);
});

test('a distant destination found by search becomes an overnight trip, also on a second device', async () => {
  const account = await harness.createAccount({ scenarioName: 'family-visit' });
  const { page, synchronize } = await openItinerary(account);

  await page.getByTestId('day-2027-02-10').click();
  await page.getByTestId('destination-button').click();
  await page.getByRole('textbox', { name: 'Search' }).fill('kusatsu');
  await page.getByRole('radio', { name: 'Kusatsu Hot Springs' }).click();
  await saveDay(page);
  await synchronize();

  const secondDevice = await openItinerary(account);
  assert.match(await secondDevice.page.getByTestId('day-2027-02-10').innerText(), /Kusatsu.*Overnight/s);
  assert.match(await secondDevice.page.getByTestId('day-2027-02-11').innerText(), /Travel back home/);
});

test('two days trade dates', async () => {
  const { page } = await openItinerary(await harness.createAccount({ scenarioName: 'family-visit' }));

  await page.getByTestId('day-2027-02-10').click();
  await page.getByRole('button', { name: 'Swap days' }).click();
  await page.getByRole('radio', { name: 'Sun 7 February' }).click();

  assert.match(await page.getByTestId('day-2027-02-07').innerText(), /Meiji Shrine/);
  assert.match(await page.getByTestId('day-2027-02-10').innerText(), /Rest at home/);
});
