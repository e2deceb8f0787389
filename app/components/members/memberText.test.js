import { getShortName } from './memberText.js';

test.each([
  [{ givenName: 'Văn An', nationality: 'VNM' }, 'An'],
  [{ givenName: 'THI HONG NHUNG', nationality: 'VNM' }, 'Hong Nhung'],
  [{ givenName: 'Văn', nationality: 'VNM' }, 'Văn'],
  [{ givenName: 'Van Lian', nationality: 'MMR' }, 'Van Lian'],
  [{ familyName: 'SUKARNO', nationality: 'IDN' }, 'Sukarno'],
])('addresses %j as %s', (member, expected) => {
  expect(getShortName(member)).toBe(expected);
});
