import { MAX_MESSAGE_LENGTH } from '@sorotta/domain/limits.js';
import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { COMPLETE_CASE, TEST_MEMBERS } from '../../test/fixtures.js';
import { renderOnlineScreen, TEST_OFFICES } from '../../test/renderOnlineScreen.js';

// VirtualizedList updates itself on a timer, which could otherwise fire outside act().
jest.useFakeTimers();

const THREAD = {
  id: 'thread-1',
  kind: 'office',
  office: TEST_OFFICES[0],
  consentAt: '2027-01-08T02:00:00Z',
  freeLeft: 3,
  lockReason: null,
  allowsPhotos: false,
  sharedCaseIds: [],
  unreadCount: 0,
};

function renderMessages(threadProperties, messages, serviceOptions) {
  const thread = { ...threadProperties, lastMessage: messages.at(-1) };
  return renderOnlineScreen('Thread', {
    ...serviceOptions,
    params: { threadId: thread.id },
    bodiesByUrl: {
      '/threads': { threads: [thread], nextOffset: null },
      '/threads/thread-1': thread,
      '/threads/thread-1/messages': { messages },
    },
  });
}

function renderThread(properties, messageProperties) {
  const lastMessage = messageProperties && {
    id: 'message-1',
    sequence: 1,
    sentAt: THREAD.consentAt,
    text: 'Text',
    ...messageProperties,
  };
  return renderMessages({ ...THREAD, ...properties }, lastMessage ? [lastMessage] : []);
}

function renderAnswer(details) {
  return renderThread(
    { kind: 'ai', office: null },
    { sender: 'ai', kind: 'answer', details: { followUpQuestions: [], ...details } },
  );
}

test('disables the input with a notice when the socket drops, and keeps the draft', async () => {
  const { socket } = await renderThread();
  fireEvent.changeText(screen.getByTestId('message-input'), 'Hello');

  await act(async () => socket.disconnect());

  expect(screen.getByTestId('reconnecting-notice')).toBeOnTheScreen();
  expect(screen.getByTestId('send-message')).toBeDisabled();
  expect(screen.getByTestId('message-input')).toHaveDisplayValue('Hello');
});

test('names the limit of a message that is too long', async () => {
  await renderThread();

  await fireEventAsync.changeText(screen.getByTestId('message-input'), 'a'.repeat(MAX_MESSAGE_LENGTH + 1));

  expect(screen.getByText(/up to 4000 characters/)).toBeOnTheScreen();
  expect(screen.getByTestId('send-message')).toBeDisabled();
});

test('says why a message was refused, and returns its text to the input', async () => {
  const { socket } = await renderThread();
  socket.emitWithAck.mockResolvedValue({ error: { code: 'awaiting_quote' } });
  fireEvent.changeText(screen.getByTestId('message-input'), 'One more question');
  await fireEventAsync.press(screen.getByTestId('send-message'));
  expect(screen.getByText('Not sent · Awaiting quote')).toBeOnTheScreen();

  await fireEventAsync.press(screen.getByRole('button', { name: 'Edit' }));

  expect(screen.getByTestId('message-input')).toHaveDisplayValue('One more question');
});

test('offers no photo before a quote is accepted', async () => {
  await renderThread();

  await fireEventAsync.press(screen.getByTestId('thread-menu'));

  expect(screen.getByText('Available after you accept a quote')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Send a photo/ })).toBeNull();
});

test('shows a free account what the advisor offers, and leads to the plan', async () => {
  const { getCurrentRoute } = await renderThread({
    kind: 'advisor',
    office: null,
    freeLeft: null,
    lockReason: 'plan_required',
  });
  expect(screen.getByText('One plan covers the whole family')).toBeOnTheScreen();

  await fireEventAsync.press(screen.getByTestId('lock-notice'));

  expect(getCurrentRoute()).toMatchObject({ name: 'Tabs', params: { screen: 'Plan' } });
});

test("opens an answer's source", async () => {
  const sourceUrl = 'https://example.com/source';
  const { services } = await renderAnswer({ sourceUrl });
  const openUrl = jest.spyOn(services.platform.links, 'openUrl');

  await fireEventAsync.press(screen.getByRole('link', { name: 'Source' }));

  expect(openUrl).toHaveBeenCalledWith(sourceUrl);
});

test('sends a follow-up question with one press', async () => {
  const { socket } = await renderAnswer({ followUpQuestions: ['What is the fee?'] });

  await fireEventAsync.press(screen.getByTestId('suggested-question'));

  expect(socket.emitWithAck).toHaveBeenCalledWith(
    'message:send',
    expect.objectContaining({ text: 'What is the fee?' }),
  );
});

test('leads from a declined question to the offices', async () => {
  const { getCurrentRoute } = await renderAnswer({ screenLink: { route: 'Messages' } });

  await fireEventAsync.press(screen.getByRole('button', { name: 'Request a lawyer' }));

  expect(getCurrentRoute().name).toBe('Offices');
});

test("separates the source's date from the answer", async () => {
  await renderThread(
    { kind: 'ai', office: null },
    {
      sender: 'ai',
      kind: 'answer',
      text: 'It is free.\n\nSource checked: May 2026',
      details: { sourceUrl: 'https://example.com/source', followUpQuestions: [] },
    },
  );

  expect(screen.getByText('It is free.')).toBeOnTheScreen();
  expect(screen.getByText('Source checked: May 2026')).toBeOnTheScreen();
});

test('does not re-render the message list on a keystroke', async () => {
  await renderThread({}, { sender: 'office', kind: 'text' });
  const expectedProps = screen.getByTestId('message-list').props;

  await fireEventAsync.changeText(screen.getByTestId('message-input'), 'Hello');

  expect(screen.getByTestId('message-list').props === expectedProps).toBe(true);
});

describe('a document request', () => {
  const details = { caseId: COMPLETE_CASE.id, procedureCode: COMPLETE_CASE.procedureCode };
  const request = { sender: 'office', kind: 'documentRequest', details: { ...details, docCode: 'passport' } };
  const createSubmission = (caseId, docCode = 'passport') => ({
    sender: 'user',
    kind: 'submission',
    details: { ...details, caseId, submissionKind: 'addition', fileCount: 1, addedDocCodes: [docCode] },
  });

  function renderHistory(history) {
    const messages = history.map((message, index) => ({
      id: `message-${index + 1}`,
      sequence: index + 1,
      sentAt: THREAD.consentAt,
      text: '',
      ...message,
    }));
    return renderMessages(THREAD, messages, {
      members: TEST_MEMBERS,
      cases: [{ ...COMPLETE_CASE, state: 'sent', officeId: THREAD.office.id }],
    });
  }

  test('is answered by a later submission of that document', async () => {
    await renderHistory([request, createSubmission(COMPLETE_CASE.id)]);

    expect(screen.getByText('Answered')).toBeOnTheScreen();
    expect(screen.queryByTestId('add-requested-document')).toBeNull();
  });

  test.each([
    ['an earlier submission', [createSubmission(COMPLETE_CASE.id), request]],
    ['a submission of another case', [request, createSubmission('case-2')]],
    ['a submission of another document', [request, createSubmission(COMPLETE_CASE.id, 'residence-card')]],
  ])('keeps its button despite %s', async (description, history) => {
    await renderHistory(history);

    expect(screen.getByTestId('add-requested-document')).toBeEnabled();
  });
});
