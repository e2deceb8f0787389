import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { BLANK_CASE, COMPLETE_CASE, TEST_MEMBERS } from '../../test/fixtures.js';
import { renderScreen } from '../../test/renderScreen.js';

const renderCase = (caseRecord) =>
  renderScreen('Case', { params: { caseId: caseRecord.id }, members: TEST_MEMBERS, cases: [caseRecord] });

test.each([
  { caseRecord: BLANK_CASE, headline: /\d+ answers to go/, routeName: 'Form' },
  {
    caseRecord: { ...COMPLETE_CASE, documents: COMPLETE_CASE.documents.slice(1) },
    headline: '1 paper to go',
    routeName: 'DocumentDetail',
  },
  { caseRecord: COMPLETE_CASE, headline: 'It is all here', routeName: 'Review' },
])('the next action under $headline opens $routeName', async ({ caseRecord, headline, routeName }) => {
  const { getCurrentRoute } = await renderCase(caseRecord);
  expect(screen.getByText(headline)).toBeOnTheScreen();

  fireEvent.press(screen.getByTestId('next-action'));

  expect(getCurrentRoute()).toMatchObject({ name: routeName, params: { caseId: caseRecord.id } });
});

test('cancels a draft after confirmation', async () => {
  const { services } = await renderCase(BLANK_CASE);

  fireEvent.press(screen.getByText('Cancel this case'));
  await fireEventAsync.press(screen.getByTestId('confirm-button'));

  expect(services.accountStore.getState().cases[0].state).toBe('cancelled');
});

test('says so when the open case is deleted', async () => {
  const { services } = await renderCase(BLANK_CASE);

  act(() => services.actions.deleteCase(BLANK_CASE.id));

  expect(screen.getByText('This case no longer exists')).toBeOnTheScreen();
});
