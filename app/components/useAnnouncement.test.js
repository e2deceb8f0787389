import { AccessibilityInfo } from 'react-native';
import { renderScreen } from '../test/renderScreen.js';
import { Banner, InlineError } from './index.js';

test.each([
  ['an inline error is announced', <InlineError key="error" message="Enter 7 digits." />, ['Enter 7 digits.']],
  [
    'an error banner is announced',
    <Banner key="error" tone="error" title="Failed" message="Retry." />,
    ['Failed\nRetry.'],
  ],
  ['a plain banner is not announced', <Banner key="info" title="Tip" />, []],
])('%s', async (description, element, expectedTexts) => {
  AccessibilityInfo.announceForAccessibility.mockClear();

  await renderScreen(element);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual(expectedTexts);
});
