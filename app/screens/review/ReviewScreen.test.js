import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createExportServices } from '../../test/createExportServices.js';
import { COMPLETE_CASE } from '../../test/fixtures.js';
import { renderScreen } from '../../test/renderScreen.js';

async function renderReview(caseChanges = {}) {
  const caseRecord = {
    ...COMPLETE_CASE,
    ...caseChanges,
    answers: { ...COMPLETE_CASE.answers, ...caseChanges.answers },
  };
  const services = await createExportServices({ cases: [caseRecord] });
  const result = await renderScreen('Review', { params: { caseId: caseRecord.id }, services });
  await screen.findByTestId('thumbnail-0', {}, { timeout: 100_000 });
  // The photos on the pages resolve their URIs after the pages appear.
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  return { ...result, getCaseState: () => services.accountStore.getState().cases[0].state };
}

test('a check with no errors makes a draft ready, even with a warning', async () => {
  const { getCaseState } = await renderReview({ answers: { hasArrears: 'yes' } });

  expect(screen.getByText(/Only the immigration authority decides/)).toBeOnTheScreen();
  expect(getCaseState()).toBe('ready');
});

test('lists errors before warnings and keeps the case a draft', async () => {
  const { getCaseState } = await renderReview({ answers: { hasArrears: 'yes', employerName: '' } });

  expect(screen.getAllByTestId(/^finding-/).map((row) => row.props.testID)).toEqual([
    'finding-employerName',
    'finding-hasArrears',
  ]);
  expect(getCaseState()).toBe('draft');
});

test('a finding opens its field', async () => {
  const { getCurrentRoute } = await renderReview({ answers: { employerName: '' } });

  fireEvent.press(screen.getByTestId('finding-employerName'));

  expect(getCurrentRoute()).toMatchObject({ name: 'Form', params: { fieldKey: 'employerName' } });
});

test('counts several blank answers per section', async () => {
  await renderReview({ answers: { employerName: '', employerPhone: '', salary: '' } });

  expect(screen.getByText('3 questions are not answered')).toBeOnTheScreen();
  expect(screen.getByTestId('finding-employerName')).toHaveTextContent('Employer2');
});

test('shares a set with errors only after a confirmation', async () => {
  const { services } = await renderReview({ documents: [] });
  const { sharedFiles } = services.platform.calls;

  fireEvent.press(screen.getByText('Download ZIP'));
  const confirmButton = await screen.findByText('Download anyway');
  expect(sharedFiles).toHaveLength(0);
  fireEvent.press(confirmButton);

  await waitFor(() => expect(sharedFiles.map((file) => file.fileName)).toEqual(['Engineer renewal Nguyễn Văn An.zip']));
});

test('says so when a file is not on the device and cannot be fetched', async () => {
  await renderReview();

  fireEvent.press(screen.getByText('Download ZIP'));

  expect(await screen.findByText(/not on this device yet/)).toBeOnTheScreen();
});
