// Prints the main thread's CPU time for each step of a tour of the app, on a usual and on a tenfold account.
// Chromium runs without its JIT, as the phone's engine does.
// Usage: npm run bench-screens
import { setTimeout } from 'node:timers/promises';
import { ACCOUNT_SCALES, seedScaledAccount } from '../server/dev/seedScaledAccount.js';
import { downloadFile } from './support/downloads.js';
import { enterCode, requestCode } from './support/signIn.js';
import { startHarness } from './support/startHarness.js';
import { withWebBuild } from './support/webBuild.js';

const TOUR_COUNT = 3;
const IDLE_INTERVAL_MS = 250;
const MAX_IDLE_CPU_MS = 3;

function openRoute({ page }, routeName, params) {
  return page.evaluate((route) => globalThis.sorotta.navigationRef.navigate(...route), [routeName, params]);
}

const openTab = (screen) => (device) => openRoute(device, 'Tabs', { screen });
const openCaseRoute = (routeName, params) => (device) =>
  openRoute(device, routeName, { caseId: device.account.caseId, ...params });
const pressElement = (testId) => (device) => device.page.getByTestId(testId).last().dispatchEvent('click');
const typeCharacter = ({ page }) => page.keyboard.type('a');

// Each step starts where the previous one ended. `prepare` is not timed.
const STEPS = [
  {
    name: 'Sign in, sync and show Home',
    prepare: (device) => requestCode(device, device.account.email),
    run: async (device, { server }) => enterCode(device, await server.readCode(device.account.email)),
  },
  { name: 'Open Family', run: openTab('Family') },
  { name: 'Edit a member', run: (device) => openRoute(device, 'MemberEdit', { memberId: device.account.memberId }) },
  { name: 'Open a guide', run: openCaseRoute('Guide', { procedureCode: 'renewal-engineer' }) },
  { name: 'Open a case', run: openCaseRoute('Case') },
  { name: 'Open the form', run: openCaseRoute('Form', { fieldKey: 'employerName' }) },
  {
    name: 'Type in the form',
    prepare: ({ page }) => page.getByTestId('field-employerName').locator('input, textarea').focus(),
    run: typeCharacter,
  },
  { name: 'Open the relatives section', run: pressElement('section-relatives') },
  { name: 'Open Documents', run: openCaseRoute('Documents') },
  { name: 'Open Review', run: openCaseRoute('Review') },
  {
    name: 'Download the ZIP',
    run: ({ page, t }) => downloadFile(page.getByTestId('review-screen').getByText(t('review:export.download'))),
  },
  { name: 'Preview a sheet', run: openCaseRoute('Preview', { itemIndex: 1 }) },
  { name: 'Open Send', run: openCaseRoute('Send') },
  {
    name: 'Open Messages',
    prepare: ({ page }) => page.evaluate(() => globalThis.sorotta.navigationRef.dispatch({ type: 'POP_TO_TOP' })),
    run: openTab('Messages'),
  },
  { name: 'Open a thread', run: pressElement('thread-row-advisor') },
  { name: 'Type a message', prepare: ({ page }) => page.getByTestId('message-input').focus(), run: typeCharacter },
  { name: 'Send a message', run: pressElement('send-message') },
];

async function createAccount({ server }, scale) {
  const session = await server.signIn();
  const { members, caseRecord } = await seedScaledAccount(server.services, { accountId: session.accountId, scale });
  await server.grantPlan(session.accountId);
  return { ...session, memberId: members[0].id, caseId: caseRecord.id };
}

/** Returns a function that waits until the device is idle, and resolves to its total CPU time in milliseconds. */
async function createCpuTimer({ page, waitForRequests }) {
  const session = await page.context().newCDPSession(page);
  await session.send('Performance.enable', { timeDomain: 'threadTicks' });

  return async function readIdleCpuTime(previousTime = -Infinity) {
    await Promise.all([setTimeout(IDLE_INTERVAL_MS), waitForRequests()]);
    const { metrics } = await session.send('Performance.getMetrics');
    const time = metrics.find(({ name }) => name === 'TaskDuration').value * 1000;
    return time - previousTime < MAX_IDLE_CPU_MS ? previousTime : readIdleCpuTime(time);
  };
}

/** Returns the milliseconds of each step by name. The device is new, so each screen is timed on its first use. */
async function measureTour(harness, scale) {
  const device = { ...(await harness.openDevice()), account: await createAccount(harness, scale) };
  const readIdleCpuTime = await createCpuTimer(device);
  const durations = {};
  for (const { name, prepare, run } of STEPS) {
    await prepare?.(device);
    const startTime = await readIdleCpuTime();
    await run(device, harness);
    durations[name] = (await readIdleCpuTime()) - startTime;
  }
  await harness.closeDevices();
  return durations;
}

await withWebBuild(async (buildDirectory) => {
  const harness = await startHarness({ buildDirectory, browserArguments: ['--js-flags=--jitless'] });
  const table = {};
  try {
    for (const [sizeName, scale] of Object.entries(ACCOUNT_SCALES)) {
      const tours = [];
      while (tours.length < TOUR_COUNT) {
        tours.push(await measureTour(harness, scale));
      }
      for (const name of Object.keys(tours[0])) {
        const durations = tours.map((tour) => Math.round(tour[name])).sort((first, second) => first - second);
        table[name] = { ...table[name], [`${sizeName} (median ms)`]: durations[Math.floor(TOUR_COUNT / 2)] };
      }
    }
  } finally {
    await harness.stop();
  }
  console.table(table);
});
