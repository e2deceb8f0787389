import { pressButton } from '../support/capture.js';
import { cancelCase } from '../support/caseChanges.js';

const COMPLETE_VISIT = { scenarioName: 'family-visit' };
const NEW_VISIT = { ...COMPLETE_VISIT, changeCase: (record) => ({ ...record, answers: {} }) };

function changeAnswers(answers) {
  return { ...COMPLETE_VISIT, changeCase: (record) => ({ ...record, answers: { ...record.answers, ...answers } }) };
}

async function openItinerary({ page, navigate, account }) {
  await navigate('Itinerary', { caseId: account.caseId });
  await page.getByTestId('itinerary-screen').waitFor();
}

async function createPlan(device, { postalCode, dayCount }) {
  const { page, t } = device;
  await openItinerary(device);
  await page.getByTestId('field-sponsor.postalCode').getByRole('textbox').fill(postalCode);
  await page.getByTestId('field-arrivalDate').getByRole('textbox').first().fill('2027-04-03');
  await page.getByTestId('field-dayCount').getByRole('textbox').fill(String(dayCount));
  await page.getByRole('button', { name: t('itinerary:setup.submit') }).click();
  await page.getByTestId('day-2027-04-03').waitFor();
}

async function openDay(device, date) {
  await openItinerary(device);
  await device.page.getByTestId(`day-${date}`).click();
}

async function openSettings(device) {
  await openItinerary(device);
  await pressButton(device, 'itinerary:settings.title');
}

async function openCancelledVisit(device) {
  await cancelCase(device);
  await openItinerary(device);
}

/** The screen joins a load of the postal table that ends only when the page calls `rejectPostalTable`. */
async function openWithPendingPostalTable({ page, navigate, account }) {
  await page.evaluate(() => {
    const { queryClient } = globalThis.sorotta.services;
    const { promise, reject } = Promise.withResolvers();
    globalThis.rejectPostalTable = reject;
    queryClient.removeQueries({ queryKey: ['postalTable'] });
    queryClient.prefetchQuery({ queryKey: ['postalTable'], queryFn: () => promise, retry: false });
  });
  await navigate('Itinerary', { caseId: account.caseId });
}

export const scenes = [
  {
    name: 'guide',
    account: COMPLETE_VISIT,
    prepare: ({ navigate, account }) => navigate('Guide', { procedureCode: 'family-visit', caseId: account.caseId }),
  },
  {
    name: 'visitors',
    account: COMPLETE_VISIT,
    prepare: ({ navigate, account }) => navigate('Form', { caseId: account.caseId, fieldKey: 'visitorIds' }),
  },
  {
    name: 'invitation',
    account: COMPLETE_VISIT,
    prepare: ({ navigate, account }) => navigate('Form', { caseId: account.caseId, fieldKey: 'invitationPurposes' }),
  },
  {
    name: 'documents',
    account: COMPLETE_VISIT,
    prepare: ({ navigate, account }) => navigate('Documents', { caseId: account.caseId }),
  },
  { name: 'loading', account: COMPLETE_VISIT, prepare: openWithPendingPostalTable },
  {
    name: 'load-failed',
    account: COMPLETE_VISIT,
    async prepare(device) {
      await openWithPendingPostalTable(device);
      await device.page.getByRole('progressbar', { name: device.t('common:loading') }).waitFor();
      await device.page.evaluate(() => globalThis.rejectPostalTable(new Error('load failed')));
    },
  },
  { name: 'setup', account: NEW_VISIT, prepare: openItinerary },
  {
    name: 'setup-errors',
    account: NEW_VISIT,
    async prepare(device) {
      await openItinerary(device);
      await device.page.getByTestId('field-dayCount').getByRole('textbox').fill('120');
      await pressButton(device, 'itinerary:setup.submit');
    },
  },
  {
    name: 'draft',
    account: NEW_VISIT,
    prepare: (device) => createPlan(device, { postalCode: '1690073', dayCount: 14 }),
  },
  {
    name: 'island',
    account: NEW_VISIT,
    async prepare(device) {
      await createPlan(device, { postalCode: '9070004', dayCount: 90 });
      await device.page.getByTestId('day-2027-07-01').waitFor();
    },
  },
  {
    name: 'unknown-home',
    account: NEW_VISIT,
    prepare: (device) => createPlan(device, { postalCode: '0000000', dayCount: 14 }),
  },
  { name: 'confirmed', account: COMPLETE_VISIT, prepare: openItinerary },
  {
    name: 'form-mismatch',
    account: changeAnswers({ stayDayCount: '45', 'itinerary.day2.activity': '' }),
    prepare: openItinerary,
  },
  {
    name: 'moved',
    account: COMPLETE_VISIT,
    async prepare(device) {
      const host = { id: device.account.members[1].id, postalCode: '5300001' };
      await device.page.evaluate((member) => globalThis.sorotta.services.actions.saveMember(member), host);
      await openItinerary(device);
    },
  },
  { name: 'blank-day', account: changeAnswers({ 'itinerary.day2.activity': '' }), prepare: openItinerary },
  { name: 'read-only', account: COMPLETE_VISIT, prepare: openCancelledVisit },
  { name: 'no-plan', account: NEW_VISIT, prepare: openCancelledVisit },
  { name: 'day-at-home', account: COMPLETE_VISIT, prepare: (device) => openDay(device, '2027-02-08') },
  {
    name: 'swap',
    account: COMPLETE_VISIT,
    async prepare(device) {
      await openDay(device, '2027-02-10');
      await pressButton(device, 'itinerary:day.swap');
    },
  },
  { name: 'day', account: COMPLETE_VISIT, prepare: (device) => openDay(device, '2027-02-20') },
  {
    name: 'destinations',
    account: COMPLETE_VISIT,
    async prepare(device) {
      await openDay(device, '2027-02-20');
      await device.page.getByTestId('destination-button').click();
    },
  },
  { name: 'settings', account: COMPLETE_VISIT, prepare: openSettings },
  {
    name: 'lost-days',
    account: COMPLETE_VISIT,
    async prepare(device) {
      await openSettings(device);
      await device.page.getByTestId('field-dayCount').getByRole('textbox').fill('5');
      await pressButton(device, 'itinerary:settings.submit');
      await device.page.getByTestId('confirm-button').waitFor();
    },
  },
];
