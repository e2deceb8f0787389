import { readPlan, serializePlan } from '@sorotta/domain/itinerary/planAnswers.js';
import { createPlan } from '@sorotta/domain/itinerary/planner/createPlan.js';
import { SHINJUKU } from '@sorotta/domain/itinerary/test/origins.js';
import { act, fireEventAsync, screen, userEvent, within } from '@testing-library/react-native';
import { renderScreen } from '../../test/renderScreen.js';

const HOST = {
  id: 'an',
  relation: 'self',
  familyName: 'Nguyen',
  birthDate: '1994-05-12',
  nationality: 'VNM',
  status: 'engineer',
  postalCode: SHINJUKU.postalCode,
};
const PLAN_ANSWERS = serializePlan(createPlan({ arrivalDate: '2027-04-03', dayCount: 8 }, SHINJUKU));
const REST_DATE = '2027-04-04';

async function renderItinerary({ answers = PLAN_ANSWERS, host = HOST, state = 'draft', date } = {}) {
  const { services } = await renderScreen('Itinerary', {
    params: { caseId: 'visit', date },
    members: [host],
    cases: [{ id: 'visit', procedureCode: 'family-visit', memberId: host.id, state, answers }],
  });
  await screen.findByTestId('itinerary-screen', { includeHiddenElements: true });
  const getAnswers = () => services.caseViews.getResolvedCase('visit').input.answers;
  return { services, getAnswers, getPlan: () => readPlan(getAnswers()) };
}

const pressControl = (role, name) => userEvent.press(screen.getByRole(role, { name }));
const typeText = (label, text) => fireEventAsync.changeText(screen.getByLabelText(label), text);
const openDay = (date) => fireEventAsync.press(screen.getByTestId(`day-${date}`));

async function saveCustomDay(date, details) {
  await openDay(date);
  await pressControl('radio', 'My own');
  await typeText('Details', details);
  await pressControl('button', 'Save');
}

test('opens the sheet of the day that a finding names', async () => {
  await renderItinerary({ date: REST_DATE });

  expect(await screen.findByText('Day 2 of 8')).toBeOnTheScreen();
});

test('creates a plan from the dates on the visa form', async () => {
  await renderItinerary({ answers: { plannedEntryDate: '2027-04-03', stayDayCount: '5' } });

  await pressControl('button', 'Make a plan');

  expect(screen.getByTestId('day-2027-04-07')).toHaveTextContent(/Fly home from Haneda Airport/);
});

test('refuses a stay of 91 days and names the limit', async () => {
  const { getPlan } = await renderItinerary({ answers: { plannedEntryDate: '2027-04-03', stayDayCount: '91' } });

  await pressControl('button', 'Make a plan');

  expect(screen.getByText('Enter from 1 to 90 days.')).toBeOnTheScreen();
  expect(getPlan()).toBeNull();
});

test('confirms the draft', async () => {
  const { getPlan } = await renderItinerary();

  await pressControl('button', 'Use this plan');

  expect(getPlan().isConfirmed).toBe(true);
});

test('undoes an edit', async () => {
  await renderItinerary();
  await saveCustomDay(REST_DATE, 'Graduation');
  expect(screen.getByTestId(`day-${REST_DATE}`)).toHaveTextContent(/Graduation/);

  await pressControl('button', 'Undo');

  expect(screen.getByTestId(`day-${REST_DATE}`)).toHaveTextContent(/Rest at home/);
});

test('refuses text that the schedule cannot print', async () => {
  const { getPlan } = await renderItinerary();

  await saveCustomDay(REST_DATE, 'मन्दिर');

  expect(screen.getByText(/Use Roman letters or Japanese/)).toBeOnTheScreen();
  expect(getPlan().days[1].activity).toBe('rest');
});

test('asks before it discards typed text', async () => {
  await renderItinerary();
  await openDay(REST_DATE);
  await typeText('Details', 'Birthday');

  await pressControl('button', 'Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('takes a typed distance when the postal code is not in the table', async () => {
  await renderItinerary({ host: { ...HOST, postalCode: '0000000' } });
  expect(screen.queryByText(/about \d+ km/)).toBeNull();

  await openDay('2027-04-03');
  await typeText('Distance from home (km)', '２５');
  await pressControl('button', 'Save');

  expect(screen.getByText('about 25 km')).toBeOnTheScreen();
});

test('recomputes distances after a change of address, and keeps edits when it suggests again', async () => {
  const { services } = await renderItinerary();
  await saveCustomDay(REST_DATE, 'Graduation');

  await act(async () => services.actions.saveMember({ id: HOST.id, postalCode: '5300001' }));
  expect(within(screen.getByTestId('day-2027-04-03')).getByText('about 400 km')).toBeOnTheScreen();
  await pressControl('button', /Update the suggestions/);

  expect(screen.getByTestId('day-2027-04-03')).toHaveTextContent(/Kansai Airport/);
  expect(screen.getByTestId(`day-${REST_DATE}`)).toHaveTextContent(/Graduation/);
});

test('asks before a shorter stay removes an edited day', async () => {
  await renderItinerary();
  await saveCustomDay('2027-04-09', 'Graduation');

  await pressControl('button', 'Dates and pace');
  await typeText('Number of days', '4');
  await pressControl('button', 'Update the plan');

  expect(await screen.findByText(/1 day that you edited will be removed/)).toBeOnTheScreen();
});

test.each([
  { choice: 'This plan', expectedDayCount: 8 },
  { choice: 'The visa form', expectedDayCount: 10 },
])('settles a disagreement with the visa form in favour of "$choice"', async ({ choice, expectedDayCount }) => {
  const { getAnswers, getPlan } = await renderItinerary({ answers: { ...PLAN_ANSWERS, stayDayCount: '10' } });

  await pressControl('button', choice);

  expect([getPlan().dayCount, Number(getAnswers().stayDayCount)]).toEqual([expectedDayCount, expectedDayCount]);
});

test('offers no edit for a cancelled case', async () => {
  await renderItinerary({ state: 'cancelled' });

  expect(screen.queryByRole('button', { name: /Rest at home|Use this plan|Dates and pace/ })).toBeNull();
});
