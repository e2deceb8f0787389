import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_MEMBERS } from '../../test/fixtures.js';
import { renderScreen } from '../../test/renderScreen.js';

function renderResults(answers) {
  const params = { procedureCode: 'permanent-work', memberId: 'an', answers };
  return renderScreen('ScreenerResults', { params, members: TEST_MEMBERS });
}

test('shows when the years in Japan will be reached', async () => {
  await renderResults({ entryDate: '2020-03-25' });

  expect(screen.getByTestId('condition-residence_years')).toHaveTextContent(/Not met.*You meet this on .*2030/);
});

test('lists a condition that the revision changes under both dates', async () => {
  await renderResults({});

  expect(screen.getByTestId('screener-results-screen')).toHaveTextContent(
    /If you file today.*Present period of stay.*From 1 April 2027.*Present period of stay/,
  );
});

test('starts the case when every question was skipped', async () => {
  const { getCurrentRoute } = await renderResults({});

  fireEvent.press(screen.getByText('Start with these answers'));

  expect(getCurrentRoute().name).toBe('Case');
});
