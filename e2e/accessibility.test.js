import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findAccessibilityViolations, findTextProblems } from './support/pageInspection.js';
import { setFontScale, waitForLayout } from './support/pageLayout.js';
import { setUpBrowserTests } from './support/setUpBrowserTests.js';

// Each test ID names an element that is present once the screen has its data.
const TEST_IDS_BY_TAB = {
  Home: 'group-renewal',
  Family: 'family-screen',
  Messages: 'thread-row-ai',
  Plan: 'plan-tier',
  Settings: 'settings-screen',
};
const TEST_IDS_BY_CASE_ROUTE = {
  Guide: 'guide-screen',
  Case: 'case-screen',
  Form: 'form-screen',
  Documents: 'documents-screen',
  Itinerary: 'day-2027-02-20',
  Review: 'thumbnail-0',
  Send: 'send-set',
};

const harness = await setUpBrowserTests();

/** Returns a `{ routeName, problem }` for each result of `findProblems(page)` on each main screen. */
async function inspectMainScreens({ fontScale = 1, ...deviceOptions }, findProblems) {
  const procedureCode = 'family-visit';
  const account = await harness.createAccount({ scenarioName: procedureCode });
  const { page, navigate } = await harness.openDevice({ account, ...deviceOptions });
  await setFontScale(page, fontScale);
  const problems = [];
  for (const [routeName, testId] of Object.entries({ ...TEST_IDS_BY_TAB, ...TEST_IDS_BY_CASE_ROUTE })) {
    await (routeName in TEST_IDS_BY_TAB
      ? navigate('Tabs', { screen: routeName })
      : navigate(routeName, { caseId: account.caseId, procedureCode }));
    await page.getByTestId(testId).waitFor();
    await waitForLayout(page);
    problems.push(...(await findProblems(page)).map((problem) => ({ routeName, problem })));
  }
  return problems;
}

test('the main screens have no WCAG 2.2 AA violation', async () => {
  assert.deepEqual(await inspectMainScreens({}, findAccessibilityViolations), []);
});

test('the main screens clip no Vietnamese text at 360 pt and 200% text size', async () => {
  const findClippedText = async (page) => (await findTextProblems(page)).filter(({ type }) => type === 'clipped');

  assert.deepEqual(await inspectMainScreens({ language: 'vi', size: 360, fontScale: 2 }, findClippedText), []);
});

test('Home stacks its tiles at 200% text size', async () => {
  const { page, navigate } = await harness.openDevice({ account: await harness.createAccount() });
  await navigate('Tabs', { screen: 'Home' });

  await setFontScale(page, 2);
  await waitForLayout(page);

  const renewalBox = await page.getByTestId('group-renewal').boundingBox();
  const changeBox = await page.getByTestId('group-change').boundingBox();
  assert.equal(changeBox.x, renewalBox.x);
});

test('findTextProblems reports each type of problem, and ignores text that scrolls', async () => {
  const { page } = await harness.openDevice();
  const fixturePage = await page.context().newPage();
  await fixturePage.setContent(`
    <style>p { width: 50px; line-height: 20px; }</style>
    <p>review:export.download</p>
    <p style="overflow: hidden; white-space: nowrap">Cut at the right edge</p>
    <p style="overflow: hidden; height: 20px">Cut at the end</p>
    <p style="overflow-wrap: break-word">Immigration</p>
    <p style="overflow: hidden; white-space: nowrap; text-overflow: ellipsis">A shortened line</p>
    <p style="overflow: auto; white-space: nowrap">A line that scrolls</p>`);

  const types = (await findTextProblems(fixturePage)).map(({ type }) => type);

  assert.deepEqual(types, ['raw-key', 'clipped', 'clipped', 'split-word', 'ellipsis']);
});

test('findTextProblems reports English on a Vietnamese page', async () => {
  const { page } = await harness.openDevice();
  const fixturePage = await page.context().newPage();
  await fixturePage.setContent('<p>Add your passport</p><p>Chụp thẻ theo hướng dẫn</p>');

  assert.deepEqual(await findTextProblems(fixturePage, 'vi'), [{ type: 'english', text: 'Add your passport' }]);
});
