import { PROCEDURE_CODES } from '@sorotta/domain/procedures/index.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_MEMBERS } from '../../test/fixtures.js';
import { renderScreen } from '../../test/renderScreen.js';

const procedureCode = 'renewal-engineer';

test.each(PROCEDURE_CODES)('the guide of %s renders without a member, with its source date', async (code) => {
  await renderScreen('Guide', { params: { procedureCode: code } });

  expect(screen.getByTestId('disclaimer')).toHaveTextContent(/Source checked .*20\d\d/);
});

test('lists the commonly needed conditional documents, but not the slot for other documents', async () => {
  await renderScreen('Guide', { params: { procedureCode } });

  expect(screen.getByTestId('guide-document-tax-certificates')).toHaveTextContent(/category 3 or 4/);
  expect(screen.queryByTestId('guide-document-other-documents')).toBeNull();
});

test('links an answer sheet to its official form', async () => {
  const { services } = await renderScreen('Guide', { params: { procedureCode: 'card-reissue' } });
  const openUrl = jest.spyOn(services.platform.links, 'openUrl');

  fireEvent.press(screen.getByTestId('guide-document-application-form'));
  fireEvent.press(screen.getByRole('link', { name: 'Get the official form' }));

  expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('nyuukokukanri10_00010'));
});

test('asks for an unknown postal code, names the district office, and saves the code', async () => {
  const members = [{ ...TEST_MEMBERS[0], postalCode: '' }];
  const { services } = await renderScreen('Guide', { params: { procedureCode, memberId: 'an' }, members });

  fireEvent.changeText(screen.getByLabelText('Postal code'), '231-0023');

  expect(screen.getByTestId('filing-venue')).toHaveTextContent(/Tokyo Regional Bureau.*Yokohama District Office/);
  expect(services.accountStore.getState().members[0].postalCode).toBe('2310023');
});

test('Start asks for the member, then creates and opens the case', async () => {
  const { services, getCurrentRoute } = await renderScreen('Guide', {
    params: { procedureCode },
    members: TEST_MEMBERS,
  });

  fireEvent.press(screen.getByText('Start'));
  fireEvent.press(screen.getByText('Nguyễn Văn An'));

  const [caseRecord] = services.accountStore.getState().cases;
  expect(caseRecord).toMatchObject({ procedureCode, memberId: 'an', state: 'draft' });
  expect(getCurrentRoute()).toMatchObject({ name: 'Case', params: { caseId: caseRecord.id } });
});
