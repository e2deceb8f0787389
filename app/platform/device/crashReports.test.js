import Bugsnag from '@bugsnag/expo';
import { createCrashReports } from './crashReports.js';

const CARD_NUMBER = 'AB12345678CD';
const mockSendEvent = jest.fn();

// Only the transport is replaced, so the report is the one that the real notifier builds.
jest.mock('@bugsnag/delivery-expo', () => () => ({ sendEvent: mockSendEvent, sendSession() {} }));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock.js'));

function captureReport(crashReports, error) {
  return new Promise((resolve) => {
    mockSendEvent.mockImplementationOnce((payload) => resolve(JSON.stringify(payload)));
    crashReports.reportError(error);
  });
}

test('does not start Bugsnag without a key', () => {
  const startSpy = jest.spyOn(Bugsnag, 'start');

  createCrashReports({}).reportError(new Error('failure'));

  expect(startSpy).not.toHaveBeenCalled();
});

describe('with a key', () => {
  let crashReports;

  beforeAll(() => {
    ['debug', 'log', 'warn'].forEach((methodName) => jest.spyOn(console, methodName).mockImplementation(() => {}));
    crashReports = createCrashReports({ apiKey: '0'.repeat(32) });
    crashReports.setAccountId('account-1');
  });

  test('reports the account id, the error class and the stack', async () => {
    const [event] = JSON.parse(await captureReport(crashReports, new RangeError('failure'))).events;

    expect(event.user).toEqual({ id: 'account-1' });
    expect(event.exceptions[0].errorClass).toBe('RangeError');
    expect(event.exceptions[0].stacktrace[0].file).toContain('crashReports.test.js');
  });

  test.each([
    ['a message', () => new Error(`cardNumber ${CARD_NUMBER} is invalid`)],
    ['a message of several lines', () => new Error(`reason is invalid:\n at ${CARD_NUMBER}\n at ${CARD_NUMBER} 9:30`)],
    ['a cause', () => new Error('failure', { cause: new Error(CARD_NUMBER) })],
    ['a cause that is plain data', () => new Error('failure', { cause: { cardNumber: CARD_NUMBER } })],
    ['a thrown object', () => ({ answers: { cardNumber: CARD_NUMBER } })],
  ])('holds no answer from %s', async (description, createError) => {
    expect(await captureReport(crashReports, createError())).not.toContain(CARD_NUMBER);
  });

  test('holds no answer from the console or a breadcrumb', async () => {
    console.log(CARD_NUMBER);
    Bugsnag.leaveBreadcrumb(CARD_NUMBER);

    expect(await captureReport(crashReports, new Error('failure'))).not.toContain(CARD_NUMBER);
  });
});
