import { MAX_CASE_BYTES } from '@sorotta/domain/limits.js';
import { screen, userEvent } from '@testing-library/react-native';
import { createTestServices, TEST_ACCOUNT } from '../../test/createTestServices.js';
import { BLANK_CASE, COMPLETE_CASE, TEST_MEMBERS } from '../../test/fixtures.js';
import { renderScreen } from '../../test/renderScreen.js';

const FRONT = {
  ...COMPLETE_CASE.documents.find(({ docCode }) => docCode === 'residence-card'),
  id: 'front',
  fileId: 'front',
  position: 0,
};
const BACK = { ...FRONT, id: 'back', fileId: 'back', position: 1 };
const CARD_CASE = { ...BLANK_CASE, documents: [FRONT, BACK] };
const LONG_CASE = {
  ...BLANK_CASE,
  documents: Array.from({ length: 13 }, (_, position) => ({ ...FRONT, id: `page-${position}`, position })),
};
const EARLIER_CASE = { ...CARD_CASE, id: 'earlier-case' };

async function renderDetail(params, cases, options) {
  const services = await createTestServices({ members: TEST_MEMBERS, cases, ...options });
  // The fixtures have no stored bytes, so their thumbnails stay in the loading state.
  jest.spyOn(services.actions, 'getDocumentUri').mockReturnValue(new Promise(() => {}));
  return renderScreen('DocumentDetail', { params, services });
}

async function renderCardSlot(cases, options) {
  const params = { caseId: BLANK_CASE.id, docCode: 'residence-card' };
  const { services } = await renderDetail(params, cases, options);
  return () =>
    services.caseViews
      .getResolvedCase(params.caseId)
      .documentSlots.find(({ docCode }) => docCode === params.docCode)
      .files.map(({ fileId }) => fileId);
}

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

test('moves a page up', async () => {
  const getFileIds = await renderCardSlot([CARD_CASE]);

  await pressButton('Move up: Back of the card');

  expect(getFileIds()).toEqual(['back', 'front']);
});

test('lists the last page of a long document at once, and the middle on request', async () => {
  await renderCardSlot([LONG_CASE]);
  expect(screen.getByText('Page 13')).toBeOnTheScreen();
  expect(screen.queryByText('Page 7')).toBeNull();

  await pressButton('Show all 13 files');

  expect(screen.getByText('Page 7')).toBeOnTheScreen();
});

test('expands a long document when a page moves into its hidden middle', async () => {
  await renderCardSlot([LONG_CASE]);

  await pressButton('Move down: Page 4');

  expect(screen.getByText('Page 5')).toBeOnTheScreen();
});

test('deletes a page only after a confirmation', async () => {
  const getFileIds = await renderCardSlot([CARD_CASE]);

  await pressButton('Back of the card');
  await pressButton('Delete');
  expect(getFileIds()).toEqual(['front', 'back']);
  await pressButton('Delete');

  expect(getFileIds()).toEqual(['front']);
});

test('reuses both sides of a card from another case', async () => {
  const getFileIds = await renderCardSlot([EARLIER_CASE, BLANK_CASE]);

  await userEvent.press(screen.getByText('Use'));

  expect(getFileIds()).toEqual(['front', 'back']);
});

test('names the case limit and adds neither side when only one fits', async () => {
  const byteCount = Math.floor((MAX_CASE_BYTES - FRONT.byteCount) / 3);
  const largeFiles = ['a', 'b', 'c'].map((id) => ({ ...FRONT, id, fileId: id, docCode: 'passport', byteCount }));
  const getFileIds = await renderCardSlot([EARLIER_CASE, { ...BLANK_CASE, documents: largeFiles }]);

  await userEvent.press(screen.getByText('Use'));

  expect(screen.getByText(/at most 60 MB/)).toBeOnTheScreen();
  expect(getFileIds()).toEqual([]);
});

test('says when photo reads return once the quota is used', async () => {
  const photoRead = { ...TEST_ACCOUNT.quotas.photoRead, usedCount: 10, remainingCount: 0 };

  await renderCardSlot([CARD_CASE], { isOnline: true, account: { quotas: { ...TEST_ACCOUNT.quotas, photoRead } } });

  expect(screen.getByTestId('read-photo')).toBeDisabled();
  expect(screen.getByText('More photo reads on 1 February 2027')).toBeOnTheScreen();
});

test('offers no way to add a file to a cancelled case', async () => {
  await renderCardSlot([{ ...CARD_CASE, state: 'cancelled' }]);

  expect(screen.queryByTestId('open-camera')).toBeNull();
});

test('"I cannot get this" leads to the explanation letter', async () => {
  const params = { caseId: COMPLETE_CASE.id, docCode: 'tax-certificates' };
  const cases = [{ ...COMPLETE_CASE, documents: [] }];
  const { getCurrentRoute } = await renderScreen('DocumentDetail', { params, members: TEST_MEMBERS, cases });

  await userEvent.press(screen.getByRole('switch', { name: /I cannot get this/ }));
  await pressButton('See the explanation letter');

  expect(getCurrentRoute()).toMatchObject({ name: 'Preview', params: { entryId: 'explanation:tax-certificates' } });
});

test('leads from a finished document to the next open one', async () => {
  const params = { caseId: COMPLETE_CASE.id, docCode: 'passport' };
  const documents = COMPLETE_CASE.documents.filter(({ docCode }) => docCode !== 'tax-certificates');
  const { getCurrentRoute } = await renderDetail(params, [{ ...COMPLETE_CASE, documents }]);

  await pressButton('Next: Resident tax certificates');

  expect(getCurrentRoute()).toMatchObject({ name: 'DocumentDetail', params: { docCode: 'tax-certificates' } });
});

test.each([
  ['a new translation at its top', {}, undefined],
  [
    'a started translation at its first open question',
    { 'documents.marriage-certificate.certificateRegistrationPlace': 'UBND Quận 1' },
    'documents.marriage-certificate.certificateRegistrationDate',
  ],
])('opens %s', async (description, answers, expectedFieldKey) => {
  const docCode = 'marriage-certificate';
  const caseRecord = {
    id: 'dependent-case',
    procedureCode: 'renewal-dependent',
    memberId: 'mai',
    sponsorMemberId: 'an',
    answers: { [`documents.${docCode}.translationMethod`]: 'inApp', ...answers },
    documents: [{ ...FRONT, docCode }],
  };
  const { getCurrentRoute } = await renderDetail({ caseId: caseRecord.id, docCode }, [caseRecord]);

  await pressButton('Continue');

  expect(getCurrentRoute()).toMatchObject({ name: 'Translation', params: { fieldKey: expectedFieldKey } });
});

test('says that the original of a dated certificate is handed in', async () => {
  await renderDetail({ caseId: COMPLETE_CASE.id, docCode: 'tax-certificates' }, [COMPLETE_CASE]);

  expect(screen.getByText('Hand in the original when you file')).toBeOnTheScreen();
});

describe('the question about blacked-out numbers', () => {
  const docCode = 'pension-record';
  const queryQuestion = () => screen.queryByTestId(`field-documents.${docCode}.areNumbersBlackedOut`);

  function renderPensionRecord(mimes) {
    const documents = mimes.map((mime, position) => ({ ...FRONT, id: `page-${position}`, docCode, mime, position }));
    const caseRecord = { ...BLANK_CASE, procedureCode: 'permanent-spouse', documents };
    return renderDetail({ caseId: caseRecord.id, docCode }, [caseRecord]);
  }

  test('is not repeated for a PDF, which was confirmed at import', async () => {
    await renderPensionRecord(['application/pdf']);

    expect(screen.getByTestId('finish-document')).toBeOnTheScreen();
    expect(queryQuestion()).toBeNull();
  });

  test('is asked when the slot also holds a photo', async () => {
    await renderPensionRecord(['application/pdf', 'image/jpeg']);

    expect(queryQuestion()).toBeOnTheScreen();
  });
});
