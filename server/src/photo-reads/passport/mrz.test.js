import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseDataLine, parseNameLine } from './mrz.js';

const TODAY = '2027-01-08';
const DATA_LINE = 'PA04821936NPL9603149F3308279<<<<<<<<<<<<<<02';
const DATA_FIELDS = {
  passportNumber: 'PA0482193',
  nationality: 'NPL',
  birthDate: '1996-03-14',
  sex: 'female',
  passportExpiry: '2033-08-27',
};

test('parses a data line', () => {
  assert.deepEqual(parseDataLine(DATA_LINE, TODAY), DATA_FIELDS);
});

test('omits only the field whose check digit fails', () => {
  assert.deepEqual(parseDataLine(DATA_LINE.replace('482', '432'), TODAY), {
    ...DATA_FIELDS,
    passportNumber: undefined,
  });
  assert.deepEqual(parseDataLine(DATA_LINE.replace('0827', '0821'), TODAY), {
    ...DATA_FIELDS,
    passportExpiry: undefined,
  });
});

test('restores zeros that were read as letters', () => {
  assert.deepEqual(parseDataLine(DATA_LINE.replaceAll('0', 'O'), TODAY), DATA_FIELDS);
});

test('omits a number that lost a character', () => {
  assert.equal(parseDataLine(DATA_LINE.slice(1), TODAY).passportNumber, undefined);
});

test('maps the one-letter code of Germany', () => {
  assert.equal(parseDataLine(DATA_LINE.replace('NPL', 'D<<'), TODAY).nationality, 'DEU');
});

test('invents no given name for a one-word name', () => {
  assert.deepEqual(parseNameLine('P<IDNSUKARNO'.padEnd(44, '<')), { fullName: 'SUKARNO', familyName: 'SUKARNO' });
});

test('ignores misread trailing fillers', () => {
  assert.equal(parseNameLine('P<VNMLE<<VAN<AN<<<<<<K<<<KK<').fullName, 'LE VAN AN');
});

test('omits a name that the issuer may have truncated', () => {
  assert.equal(parseNameLine('P<LKAWARNAKULASURIYA<PATABENDIGE<<NUWAN<CHAM'), undefined);
});

test('omits a name whose line is cut off after the family name', () => {
  assert.equal(parseNameLine('P<VNMNGUYEN<<'), undefined);
});
