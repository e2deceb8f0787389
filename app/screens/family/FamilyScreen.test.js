import { MAX_MEMBER_COUNT } from '@sorotta/domain/limits.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_MEMBERS } from '../../test/fixtures.js';
import { renderScreen } from '../../test/renderScreen.js';

const FULL_FAMILY = Array.from({ length: MAX_MEMBER_COUNT }, (_, index) => ({
  ...TEST_MEMBERS[2],
  id: `child-${index}`,
}));

test('a card shows the name, relation, status and card expiry', async () => {
  await renderScreen('Family', { members: TEST_MEMBERS });

  expect(screen.getAllByTestId('member-card')[1]).toHaveTextContent(/Trần Thị Mai.*Spouse · Dependent.*14 March 2027/);
});

test('a card opens the procedure picker for its member', async () => {
  const { getCurrentRoute } = await renderScreen('Family', { members: TEST_MEMBERS });

  fireEvent.press(screen.getByText('Trần Thị Mai'));

  expect(getCurrentRoute()).toMatchObject({ name: 'ProcedurePicker', params: { memberId: 'mai' } });
});

test('a full family mounts only the cards near the viewport', async () => {
  await renderScreen('Family', { members: FULL_FAMILY });

  expect(screen.getAllByTestId('member-card').length).toBeLessThan(MAX_MEMBER_COUNT);
});

test('a full family disables Add a person and states the limit', async () => {
  await renderScreen('Family', { members: FULL_FAMILY });

  expect(screen.getByRole('button', { name: 'Add a person' })).toBeDisabled();
  expect(screen.getByText('An account holds at most 30 people.')).toBeOnTheScreen();
});
