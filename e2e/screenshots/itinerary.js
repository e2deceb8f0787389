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
  { name: 'setup', account: NEW_VISIT, prepare: openItinerary },
  {
    name: 'draft',
    account: NEW_VISIT,
    prepare: (device) => createPlan(device, { postalCode: '1690073', dayCount: 14 }),
  },
  {
    name: 'island',
    account: NEW_VISIT,
    prepare: (device) => createPlan(device, { postalCode: '9070004', dayCount: 90 }),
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
  { name: 'day', account: COMPLETE_VISIT, prepare: (device) => openDay(device, '2027-02-20') },
  {
    name: 'destinations',
    account: COMPLETE_VISIT,
    async prepare(device) {
      await openDay(device, '2027-02-20');
      await device.page.getByTestId('destination-button').click();
    },
  },
  {
    name: 'settings',
    account: COMPLETE_VISIT,
    async prepare(device) {
      await openItinerary(device);
      await device.page.getByRole('button', { name: device.t('itinerary:settings.title') }).click();
    },
  },
];
