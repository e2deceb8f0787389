import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_MEMBERS } from '../../test/fixtures.js';
import { renderScreen } from '../../test/renderScreen.js';

test('a card shows the name, relation, status and card expiry', async () => {
  await renderScreen('Family', { members: TEST_MEMBERS });

  expect(screen.getAllByTestId('member-card')[1]).toHaveTextContent(/Trần Thị Mai.*Spouse · Dependent.*14 March 2027/);
});

test('a card opens the procedure picker for its member', async () => {
  const { getCurrentRoute } = await renderScreen('Family', { members: TEST_MEMBERS });

  fireEvent.press(screen.getByText('Trần Thị Mai'));

  expect(getCurrentRoute()).toMatchObject({ name: 'ProcedurePicker', params: { memberId: 'mai' } });
});
