import { buildCaseInput } from '@sorotta/domain/cases/buildCaseInput.js';
import { freezeCase } from '@sorotta/domain/cases/freezeCase.js';
import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { COMPLETE_CASE, TEST_MEMBERS } from '../../test/fixtures.js';
import { renderOnlineScreen, TEST_OFFICES } from '../../test/renderOnlineScreen.js';

async function renderSend(caseRecord) {
  const result = await renderOnlineScreen('Send', {
    params: { caseId: caseRecord.id },
    members: TEST_MEMBERS,
    cases: [caseRecord],
    bodiesByUrl: { '/offices': { offices: TEST_OFFICES } },
  });
  await screen.findByTestId('send-set');
  return result;
}

test("enables Send to the app's own office once consent is given", async () => {
  await renderSend(COMPLETE_CASE);
  expect(screen.getByTestId('send-set')).toBeDisabled();

  await fireEventAsync.press(screen.getByTestId('send-consent'));

  expect(screen.getByRole('button', { name: 'Send to Sorotta Office' })).toBeEnabled();
});

test('asks for consent again after another office is chosen', async () => {
  await renderSend(COMPLETE_CASE);
  await fireEventAsync.press(screen.getByTestId('send-consent'));

  await fireEventAsync.press(screen.getByTestId('change-office'));
  await fireEventAsync.press(screen.getByTestId('office-card-lawyer'));

  expect(screen.getByRole('checkbox', { name: /Minato Law Office/ })).not.toBeChecked();
  expect(screen.getByTestId('send-set')).toBeDisabled();
});

test('opens a missing document', async () => {
  const documents = COMPLETE_CASE.documents.filter(({ docCode }) => docCode !== 'passport');
  const { getCurrentRoute } = await renderSend({ ...COMPLETE_CASE, documents });

  await fireEventAsync.press(screen.getByTestId('missing-passport'));

  expect(getCurrentRoute()).toMatchObject({ name: 'DocumentDetail', params: { docCode: 'passport' } });
});

test('names the relative whose answer changed after the set was sent', async () => {
  const [applicant, spouse, child] = TEST_MEMBERS;
  const sentInput = buildCaseInput({
    caseRecord: COMPLETE_CASE,
    members: TEST_MEMBERS,
    cases: [],
    today: '2027-01-08',
    language: 'en',
  });
  const snapshot = freezeCase(resolveCase(sentInput));

  await renderOnlineScreen('Send', {
    params: { caseId: COMPLETE_CASE.id },
    members: [applicant, { ...spouse, cardNumber: 'XY11112222ZZ' }, child],
    cases: [{ ...COMPLETE_CASE, state: 'sent', officeId: TEST_OFFICES[0].id, snapshot }],
    bodiesByUrl: { '/offices': { offices: TEST_OFFICES } },
  });

  expect(screen.getByTestId('changed-relatives.mai.cardNumber')).toHaveTextContent(/Family in Japan · Trần Thị Mai/);
});
