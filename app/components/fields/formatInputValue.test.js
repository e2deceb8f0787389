import { formatInputValue } from './formatInputValue.js';

test.each([
  ['en', '4,920,000'],
  ['vi', '4.920.000'],
])('groups an amount as %s does', (language, expected) => {
  expect(formatInputValue({ type: 'yen' }, '4920000', language)).toBe(expected);
});
