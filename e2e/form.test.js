import assert from 'node:assert/strict';
import { test } from 'node:test';
import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { loadScenario } from '../test/support/scenarios.js';
import { fillField } from './support/forms.js';
import { setUpBrowserTests } from './support/setUpBrowserTests.js';

const harness = await setUpBrowserTests();
const scenarioName = 'renewal-engineer';

async function openForm(changeCase) {
  const account = await harness.createAccount({ scenarioName, changeCase });
  const device = await harness.openDevice({ account });
  await device.navigate('Case', { caseId: account.caseId });
  await device.page.getByTestId('case-row-Form').click();
  return device;
}

async function enterPostalCode(page, postalCode) {
  await page.getByRole('button', { name: 'Address and contact' }).click();
  await page.getByRole('textbox', { name: 'Postal code' }).fill(postalCode);
  await page.keyboard.press('Enter');
}

test('acceptance check 3: postal code 12345 gives an inline error, and the basic check lists it', async () => {
  const { page } = await openForm();

  await enterPostalCode(page, '12345');

  assert.match(await page.getByTestId('field-postalCode').getByRole('alert').innerText(), /7 digits/);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByTestId('case-row-Review').click();
  await page.getByRole('heading', { name: '1 to fix' }).waitFor();
  assert.match(
    await page.getByTestId('review-screen').getByRole('button', { name: 'Postal code' }).innerText(),
    /7 digits/,
  );
});

test('acceptance check 4: a valid postal code shows its regional bureau in the guide', async () => {
  const { page } = await openForm();

  await enterPostalCode(page, '５３０－０００１');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Read the guide' }).click();

  const venue = page.getByTestId('guide-screen').getByTestId('filing-venue');
  assert.match(await venue.innerText(), /Osaka Regional Bureau\s+大阪出入国在留管理局/);
  assert.equal(await venue.getByRole('textbox').or(venue.getByRole('radio')).count(), 0);
});

test('the form opens with the requested field focused and in view', async () => {
  const account = await harness.createAccount({ scenarioName });
  const { page, navigate } = await harness.openDevice({ account });

  await navigate('Form', { caseId: account.caseId, fieldKey: 'employerCorporateNumber' });

  const { y } = await page.getByTestId('field-employerCorporateNumber').locator('input:focus').boundingBox();
  assert.ok(y > 0 && y < page.viewportSize().height);
});

test('answering every section in turn completes the case', async () => {
  const resolvedCase = resolveCase((await loadScenario(scenarioName)).caseInput);
  const sections = resolvedCase.sections.filter(({ section }) => !section.screen && !section.isSkipped?.(resolvedCase));
  const keepNestedAnswers = (record) => ({
    ...record,
    answers: Object.fromEntries(Object.entries(record.answers).filter(([fieldKey]) => fieldKey.includes('.'))),
  });
  const device = await openForm(keepNestedAnswers);
  const { page } = device;
  await page.getByRole('button', { name: 'Personal details', expanded: false }).click();

  for (const { items } of sections) {
    for (const item of items.filter(({ source, rawValue }) => source === 'typed' && rawValue)) {
      await fillField(device, item, item.value);
    }
    await page.getByRole('button', { name: /^(Next section|Done)$/ }).click();
  }

  assert.equal(await page.getByRole('progressbar', { name: 'Progress' }).innerText(), '100%');
});
