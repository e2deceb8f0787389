import { screen } from '@testing-library/react-native';
import { renderScreen } from '../test/renderScreen.js';
import { Input } from './index.js';

test("the button above an iPhone's number pad is in the app's language", async () => {
  await renderScreen(<Input aria-label="Mã bưu điện" inputMode="numeric" enterKeyHint="done" />, { language: 'vi' });

  expect(screen.getByLabelText('Mã bưu điện')).toHaveProp('inputAccessoryViewButtonLabel', 'Xong');
});
