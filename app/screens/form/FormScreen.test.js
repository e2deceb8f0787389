import { act, fireEvent, fireEventAsync, screen, within } from '@testing-library/react-native';
import { Text } from '../../components/Text.js';
import { BLANK_CASE, COMPLETE_CASE, TEST_MEMBERS } from '../../test/fixtures.js';
import { renderScreen } from '../../test/renderScreen.js';

// Every part of the screen has text, so the calls to Text show which parts re-render.
jest.mock('../../components/Text.js', () => {
  const actualModule = jest.requireActual('../../components/Text.js');
  return { ...actualModule, Text: jest.fn(actualModule.Text) };
});

const caseId = BLANK_CASE.id;

async function renderForm(fieldKey, caseRecord = BLANK_CASE) {
  const view = await renderScreen('Form', { params: { caseId, fieldKey }, members: TEST_MEMBERS, cases: [caseRecord] });
  return { ...view, getCase: () => view.services.caseViews.getResolvedCase(caseId) };
}

const getInput = (label) => screen.getByLabelText(label);
const getFieldQueries = (fieldKey) => within(screen.getByTestId(`field-${fieldKey}`));

test('opens the preview at the application form', async () => {
  const { getCurrentRoute } = await renderForm();

  fireEvent.press(screen.getByRole('button', { name: 'Preview' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'Preview', params: { caseId, entryId: 'application-form' } });
});

test('summarises a relative’s known values until Edit is pressed', async () => {
  await renderForm('relatives');
  expect(screen.getByText('EF23456789GH')).toBeOnTheScreen();
  expect(screen.queryByTestId('field-relatives.mai.cardNumber')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Edit Trần Thị Mai' }));

  expect(screen.getByTestId('field-relatives.mai.cardNumber')).toBeOnTheScreen();
});

test('gives a relative’s known value an input when opened at that field', async () => {
  await renderForm('relatives.mai.cardNumber');

  expect(getInput('Residence card number')).toHaveDisplayValue('EF23456789GH');
});

test('asks for the card number of a relative whose status is not known', async () => {
  const [applicant, spouse] = TEST_MEMBERS;

  await renderScreen('Form', {
    params: { caseId, fieldKey: 'relatives' },
    members: [applicant, { ...spouse, status: '', cardNumber: '' }],
    cases: [BLANK_CASE],
  });

  expect(screen.getByTestId('field-relatives.mai.cardNumber')).toBeOnTheScreen();
});

describe('a long list of relatives', () => {
  const siblings = ['Bình', 'Châu', 'Dũng'].map((givenName, index) => ({
    ...TEST_MEMBERS[1],
    id: `sibling${index}`,
    relation: 'other',
    kinship: 'youngerSister',
    givenName,
    ...(index > 0 && { cardNumber: '' }),
  }));
  const renderRelatives = (fieldKey) =>
    renderScreen('Form', {
      params: { caseId, fieldKey },
      members: [...TEST_MEMBERS, ...siblings],
      cases: [BLANK_CASE],
    });
  const getExpandedRow = () => getFieldQueries('relatives').getByRole('button', { expanded: true });

  test('expands only the first row with an error', async () => {
    await renderRelatives('relatives');

    expect(getExpandedRow()).toHaveTextContent('Trần Châu');
  });

  test('expands only the row of the requested field', async () => {
    await renderRelatives('relatives.mai.cardNumber');

    expect(getExpandedRow()).toHaveTextContent('Trần Thị Mai');
  });

  test('counts the findings of a collapsed row, which expands on a press', async () => {
    await renderRelatives('relatives');

    fireEvent.press(screen.getByText('1 to check'));

    expect(screen.getByTestId('field-relatives.sibling2.cardNumber')).toBeOnTheScreen();
  });
});

test('selects the sponsor who is added from the form', async () => {
  const [sponsor, applicant] = TEST_MEMBERS;
  const { services, goBack } = await renderScreen('Form', {
    params: { caseId, fieldKey: 'sponsorMemberId' },
    members: [applicant],
    cases: [{ id: caseId, procedureCode: 'renewal-dependent', memberId: applicant.id }],
  });

  fireEvent.press(screen.getByTestId('add-sponsor'));
  await act(async () => services.actions.saveMember({ ...sponsor, id: undefined }));
  act(goBack);

  expect(screen.getByRole('radio', { name: 'Nguyễn Văn An' })).toBeChecked();
});

describe('a person added from the Spouse section', () => {
  const [holder, spouse] = TEST_MEMBERS;

  async function openMemberForm(applicant) {
    const view = await renderScreen('Form', {
      params: { caseId, fieldKey: 'sponsorMemberId' },
      members: [applicant],
      cases: [{ id: caseId, procedureCode: 'permanent-spouse', memberId: applicant.id }],
    });
    await fireEventAsync.press(screen.getByTestId('add-sponsor'));
    return view;
  }

  test.each([
    { applicant: holder, expectedRelation: 'spouse' },
    { applicant: spouse, expectedRelation: 'self' },
  ])(
    'starts as $expectedRelation when the applicant is $applicant.relation',
    async ({ applicant, expectedRelation }) => {
      const { getCurrentRoute } = await openMemberForm(applicant);

      expect(getCurrentRoute()).toMatchObject({
        name: 'MemberEdit',
        params: { initialValues: { relation: expectedRelation } },
      });
    },
  );
});

describe('the Legal representative section', () => {
  const getHeader = () => screen.getByTestId('section-representative');

  function leavePreviousSection() {
    const headers = screen.getAllByTestId(/^section-/);
    fireEvent.press(headers[headers.indexOf(getHeader()) - 1]);
    fireEvent.press(screen.getByRole('button', { name: 'Next section' }));
  }

  test('is skipped by Next section for an adult', async () => {
    await renderForm();

    leavePreviousSection();

    expect(screen.getByTestId('section-situation')).toBeExpanded();
  });

  test('opens on a press for an adult', async () => {
    await renderForm();

    fireEvent.press(getHeader());

    expect(getHeader()).toBeExpanded();
  });

  test.each([
    ['a minor', { birthDate: '2010-01-01' }, {}],
    ['an adult who has a representative', {}, { hasLegalRepresentative: 'yes' }],
  ])('is a stop of Next section for %s', async (description, properties, answers) => {
    const members = [{ ...TEST_MEMBERS[0], ...properties }];
    await renderScreen('Form', { params: { caseId }, members, cases: [{ ...BLANK_CASE, answers }] });

    leavePreviousSection();

    expect(getHeader()).toBeExpanded();
  });
});

test('opens at the first incomplete section, and moves on with Next section', async () => {
  await renderForm();
  expect(screen.getByRole('button', { expanded: true })).toHaveTextContent(/Request/);

  fireEvent.press(screen.getByRole('button', { name: 'Next section' }));

  expect(screen.getByRole('button', { expanded: true })).toHaveTextContent(/Family in Japan/);
});

test('goes back in one tap when opened at a field', async () => {
  const { getCurrentRoute } = await renderForm('employerName');
  expect(getInput('Company name')).toHaveProp('autoFocus', true);

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(getCurrentRoute().name).toBe('Tabs');
});

test('a keystroke re-renders only its own field', async () => {
  await renderForm('employerName');
  fireEvent.changeText(getInput('Company name'), 'A');
  Text.mockClear();

  fireEvent.changeText(getInput('Company name'), 'AB');

  const renderedTexts = new Set(Text.mock.calls.map(([props]) => props.children));
  expect([...renderedTexts]).toEqual(['Company name', expect.stringContaining('The full name on your contract')]);
});

test('a keystroke that changes the count re-renders only its field and its section header', async () => {
  await renderForm('employerName');
  fireEvent.changeText(getInput('Branch or site'), 'A');
  Text.mockClear();

  fireEvent.changeText(getInput('Company name'), 'A');

  const renderedTexts = new Set(Text.mock.calls.map(([props]) => props.children));
  expect([...renderedTexts]).toEqual([
    'Employer',
    'Direct hire or dispatched',
    expect.stringMatching(/^1\/\d+$/),
    'Company name',
    expect.stringContaining('The full name on your contract'),
  ]);
});

test('saves text as typed, and normalises it on blur', async () => {
  const { getCase } = await renderForm('phone');

  fireEvent.changeText(getInput('Phone number'), '+81 80-1111-2222');
  expect(getInput('Phone number')).toHaveDisplayValue('+81 80-1111-2222');
  expect(getCase().fields.get('phone').rawValue).toBe('+81 80-1111-2222');

  fireEvent(getInput('Phone number'), 'blur');
  expect(getInput('Phone number')).toHaveDisplayValue('080-1111-2222');
  expect(getCase().fields.get('phone').rawValue).toBe('08011112222');
});

test('a stored change updates an idle input but not one that is being typed in', async () => {
  const { services } = await renderForm('employerName');
  fireEvent.changeText(getInput('Company name'), 'しんじゅく');

  act(() => services.actions.setAnswers(caseId, { employerName: '別の会社', employerBranch: '大阪支店' }));

  expect(getInput('Company name')).toHaveDisplayValue('しんじゅく');
  expect(getInput('Branch or site')).toHaveDisplayValue('大阪支店');
});

test.each([
  { fieldKey: 'email', label: 'E-mail', text: 'an@', expectedError: /name@example.com/ },
  { fieldKey: 'address', label: 'Address in Japan', text: '東京都新宿区百人町', expectedError: /house number/ },
  { fieldKey: 'employerCorporateNumber', label: /Corporate number/, text: '2180301018771', expectedError: /digit/ },
  { fieldKey: 'employerName', label: 'Company name', text: 'कम्पनी', expectedError: /Roman letters or Japanese/ },
])('shows the error of $fieldKey after blur, not while typing', async ({ fieldKey, label, text, expectedError }) => {
  await renderForm(fieldKey, COMPLETE_CASE);

  fireEvent.changeText(getInput(label), text);
  expect(screen.queryByRole('alert')).toBeNull();

  fireEvent(getInput(label), 'blur');
  expect(getFieldQueries(fieldKey).getByRole('alert')).toHaveTextContent(expectedError);
});

test('keeps an oversized paste in the input with an error, and leaves the stored answer', async () => {
  const { getCase } = await renderForm('employerName', COMPLETE_CASE);

  fireEvent.changeText(getInput('Company name'), 'a'.repeat(10_001));
  fireEvent(getInput('Company name'), 'blur');

  expect(screen.getByRole('alert')).toHaveTextContent(/at most \d+ characters/);
  expect(getCase().values.employerName).toBe(COMPLETE_CASE.answers.employerName);
});

test('a postal code fills in a blank address', async () => {
  await renderForm('employerPostalCode');

  fireEvent.changeText(getInput('Workplace postal code'), '160-0023');

  expect(await getFieldQueries('employerAddress').findByDisplayValue('東京都新宿区西新宿')).toBeOnTheScreen();
});

test('a postal code replaces a written address only on request', async () => {
  await renderForm('postalCode');

  fireEvent.changeText(getInput('Postal code'), '5300001');
  const matchButton = await screen.findByRole('button', { name: 'Use 大阪府大阪市北区梅田' });
  expect(getInput('Address in Japan')).toHaveDisplayValue(TEST_MEMBERS[0].address);

  fireEvent.press(matchButton);
  expect(getInput('Address in Japan')).toHaveDisplayValue('大阪府大阪市北区梅田');
});

test('flags a value read from a photo until the user edits it', async () => {
  await renderForm('employerName', { ...COMPLETE_CASE, answerSources: { employerName: 'photoRead' } });
  expect(screen.getByText(/Read from your photo/)).toBeOnTheScreen();

  fireEvent.changeText(getInput('Company name'), '株式会社みなと');

  expect(screen.queryByText(/Read from your photo/)).toBeNull();
});

test('choosing Dispatched adds the dispatch section', async () => {
  await renderForm('employmentType');
  expect(screen.queryByTestId('section-dispatch')).toBeNull();

  fireEvent.press(screen.getByRole('radio', { name: 'Dispatched' }));

  expect(screen.getByTestId('section-dispatch')).toBeOnTheScreen();
});

test('a new row keeps its input mounted when its first value is stored and cleared', async () => {
  const { getCase } = await renderForm('workHistory');
  fireEvent.press(screen.getByRole('button', { name: 'Add an entry' }));
  const [yearInput] = getFieldQueries('workHistory').getAllByLabelText(/Year/);

  fireEvent.changeText(yearInput, '2');
  expect(getCase().groups.get('workHistory').rows).toHaveLength(1);
  fireEvent.changeText(yearInput, '');

  expect(yearInput).toBeOnTheScreen();
});

test('removes a row after confirmation', async () => {
  const { getCase } = await renderForm('workHistory', COMPLETE_CASE);
  const listRowIds = () =>
    getCase()
      .groups.get('workHistory')
      .rows.map(({ id }) => id);
  const expectedRowIds = listRowIds().slice(1);

  fireEvent.press(screen.getByRole('button', { name: 'Remove entry 1' }));
  await fireEventAsync.press(screen.getByRole('button', { name: 'Delete' }));

  expect(listRowIds()).toEqual(expectedRowIds);
});

test('a cancelled case is read-only', async () => {
  await renderForm('employerName', { ...COMPLETE_CASE, state: 'cancelled' });

  expect(screen.getByText('This case can no longer be changed.')).toBeOnTheScreen();
  expect(getInput('Company name')).toHaveProp('readOnly', true);
  expect(screen.getByRole('radio', { name: 'Dispatched' })).toBeDisabled();
});
