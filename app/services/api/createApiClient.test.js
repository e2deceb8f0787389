import axios from 'axios';
import { createApiClient } from './createApiClient.js';

const RESPONSE_DELAY_MILLISECONDS = 40_000;

const api = createApiClient({ apiUrl: 'http://api.invalid', getToken: () => null });

function respondSlowly({ signal }) {
  return new Promise((resolve, reject) => {
    setTimeout(() => resolve({ status: 200 }), RESPONSE_DELAY_MILLISECONDS);
    signal.addEventListener('abort', () => reject(new axios.CanceledError()));
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  { timeout: 60_000, expectedResult: { status: 200 } },
  { timeout: 30_000, expectedResult: { code: 'timeout', message: 'no activity for 30000 ms' } },
])('a request with timeout $timeout waits that long for a silent server', async ({ timeout, expectedResult }) => {
  jest.spyOn(axios, 'getAdapter').mockReturnValue(respondSlowly);

  const resultPromise = api.post('/photo-reads', {}, { timeout }).catch((error) => error);
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MILLISECONDS);

  expect(await resultPromise).toMatchObject(expectedResult);
});

test("disables XMLHttpRequest's own timeout with 0, since the native layer requires a number", async () => {
  const adapter = jest.fn(async () => ({ status: 200 }));
  jest.spyOn(axios, 'getAdapter').mockReturnValue(adapter);

  await api.get('/account');

  expect(adapter).toHaveBeenCalledWith(expect.objectContaining({ timeout: 0 }));
});
