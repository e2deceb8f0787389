import { compareReadFields, listNameSplits } from './photoReads.js';

test.each([
  ['new', { cardNumber: 'AB12345678CD' }, {}],
  ['different', { cardNumber: 'AB12345678CD' }, { cardNumber: 'AB12345670CD' }],
  ['same', { fullName: 'DANG THI HONG' }, { familyName: 'Đặng', givenName: 'Thị Hồng' }],
  ['same', { address: '東京都新宿区百人町1丁目2番3号' }, { address: '東京都新宿区百人町1-2-3' }],
])('gives status %s to %j beside %j', (status, fields, member) => {
  expect(compareReadFields(fields, member)).toMatchObject([{ status }]);
});

test('an address for a member without one leaves the typed postal code alone', () => {
  const [row] = compareReadFields(
    { address: '東京都新宿区百人町1-2-3', postalCode: '1690073' },
    { postalCode: '1600023' },
  );

  expect(row.values).toEqual({ address: '東京都新宿区百人町1-2-3' });
});

test('does not guess where a family name ends', () => {
  expect(compareReadFields({ fullName: 'DELA CRUZ MARIA' }, {})).toMatchObject([{ key: 'fullName', values: null }]);
  expect(listNameSplits('DELA CRUZ MARIA')).toContainEqual({ familyName: 'DELA CRUZ', givenName: 'MARIA' });
});
