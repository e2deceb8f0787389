import { createTestServices } from '../../test/createTestServices.js';

async function startWithLock() {
  const services = await createTestServices();
  await services.appLock.setEnabled(true);
  return services;
}

test.each([
  [30, false],
  [61, true],
  [-3600, true],
])('after %i seconds in the background, isLocked is %s', async (elapsedSeconds, isLocked) => {
  const { appLock, platform, clock } = await startWithLock();
  platform.appState.setState('background');
  const returnTime = new Date(clock.now().getTime() + elapsedSeconds * 1000);
  jest.spyOn(clock, 'now').mockReturnValue(returnTime);

  platform.appState.setState('active');

  expect(appLock.store.getState().isLocked).toBe(isLocked);
});

test('opens when the device no longer has a screen lock', async () => {
  const { platform } = await startWithLock();
  Object.assign(platform.biometrics, { isAvailable: async () => false, authenticate: async () => false });
  const { appLock } = await createTestServices({ platform });
  expect(appLock.store.getState().isLocked).toBe(true);

  await appLock.unlock();

  expect(appLock.store.getState().isLocked).toBe(false);
});

test('stays enabled after an expired session, a restart and a new sign-in', async () => {
  const { auth: expiredAuth, platform } = await startWithLock();
  const token = expiredAuth.getToken();
  await expiredAuth.handleUnauthorized({ code: 'session_expired' });
  const { api, auth, appLock } = await createTestServices({ platform, isSignedIn: false });
  jest.spyOn(api, 'post').mockResolvedValueOnce({ data: { token } });

  await auth.verifyCode({ channel: 'email', recipient: 'an@example.com', code: '123456' });

  expect(appLock.store.getState()).toEqual({ isEnabled: true, isLocked: false });
});
