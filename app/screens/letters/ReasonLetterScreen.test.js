import { screen, userEvent } from '@testing-library/react-native';
import { COMPLETE_CASE, TEST_MEMBERS } from '../../test/fixtures.js';
import { renderScreen } from '../../test/renderScreen.js';

const PLEDGE = '日本の法令を守り、誠実に生活してまいります。';

function renderLetter(answers) {
  const cases = [{ ...COMPLETE_CASE, answers: { ...COMPLETE_CASE.answers, ...answers } }];
  return renderScreen('ReasonLetter', { params: { caseId: COMPLETE_CASE.id }, members: TEST_MEMBERS, cases });
}

test('a chosen topic shows its Japanese and its meaning', async () => {
  await renderLetter();

  await userEvent.press(screen.getByRole('switch', { name: /My promise to obey the law/ }));

  expect(screen.getByText(PLEDGE)).toBeOnTheScreen();
  expect(screen.getByText('I will obey the laws of Japan and live honestly.')).toBeOnTheScreen();
});

test('editing starts from the composed Japanese', async () => {
  await renderLetter({ mentionsPledge: 'yes' });

  await userEvent.press(screen.getByRole('button', { name: 'Edit the Japanese' }));

  expect(screen.getByDisplayValue(PLEDGE)).toBeOnTheScreen();
});

test('undoing an edit restores the composed Japanese after a confirmation', async () => {
  await renderLetter({ mentionsPledge: 'yes', mentionsPledgeText: '法律を守ります。' });

  await userEvent.press(screen.getByRole('button', { name: 'Undo my edit' }));
  await userEvent.press(await screen.findByTestId('confirm-button'));

  expect(await screen.findByText(PLEDGE)).toBeOnTheScreen();
});
