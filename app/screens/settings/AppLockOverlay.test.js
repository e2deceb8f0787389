import { createTestServices } from '../../test/createTestServices.js';
import { renderScreen } from '../../test/renderScreen.js';
import { AppLockOverlay } from './AppLockOverlay.js';

test("opens the system prompt once, with Cancel in the app's language", async () => {
  const services = await createTestServices({ language: 'ja' });
  const authenticate = jest.spyOn(services.platform.biometrics, 'authenticate').mockResolvedValue(false);
  services.appLock.store.setState({ isEnabled: true, isLocked: true });

  await renderScreen(<AppLockOverlay />, { services });

  expect(authenticate.mock.calls).toEqual([[{ promptMessage: expect.any(String), cancelLabel: 'キャンセル' }]]);
});
