import { screen, userEvent } from '@testing-library/react-native';
import { ApiError } from '../../services/api/ApiError.js';
import { createTestServices } from '../../test/createTestServices.js';
import { COMPLETE_CASE, TEST_MEMBERS } from '../../test/fixtures.js';
import { renderScreen } from '../../test/renderScreen.js';

const MEMBER = { ...TEST_MEMBERS[0], passportNumber: 'C1111111', passportExpiry: '' };
const READ_FIELDS = { passportNumber: 'C2222222', passportExpiry: '2033-05-01' };

async function renderRead(postPhoto = async () => ({ data: { documentType: 'passport', fields: READ_FIELDS } })) {
  const services = await createTestServices({ members: [MEMBER], cases: [COMPLETE_CASE] });
  jest.spyOn(services.actions, 'readDocumentBytes').mockResolvedValue(new Uint8Array(1));
  jest.spyOn(services.api, 'post').mockImplementation(postPhoto);
  await renderScreen('PhotoRead', { services, params: { caseId: COMPLETE_CASE.id, docCode: 'passport' } });
  return () => services.caseViews.getResolvedCase(COMPLETE_CASE.id).input;
}

test('fills and flags an empty field, and keeps a typed value that differs', async () => {
  const getCaseInput = await renderRead();

  await userEvent.press(await screen.findByTestId('confirm-read'));

  expect(getCaseInput().applicant).toMatchObject({
    passportNumber: 'C1111111',
    passportExpiry: '2033-05-01',
    fieldSources: { passportExpiry: 'photoRead' },
  });
});

test('replaces a typed value once the user ticks it', async () => {
  const getCaseInput = await renderRead();

  await userEvent.press(await screen.findByRole('checkbox', { name: /C2222222/ }));
  await userEvent.press(screen.getByTestId('confirm-read'));

  expect(getCaseInput().applicant.passportNumber).toBe('C2222222');
});

test('stores what was read with the file, for the check', async () => {
  const getCaseInput = await renderRead();

  await userEvent.press(await screen.findByTestId('confirm-read'));

  expect(getCaseInput().documents.find(({ docCode }) => docCode === 'passport').readFields).toEqual(READ_FIELDS);
});

test.each([
  ['network_unavailable', 'Reading needs a connection'],
  ['quota_exceeded', 'No reads left this month'],
  ['nothing_read', 'Nothing could be read'],
])('offers typing after %s', async (code, expectedTitle) => {
  await renderRead(() => Promise.reject(new ApiError({ code, message: code })));

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Type it in' })).toBeEnabled();
});
