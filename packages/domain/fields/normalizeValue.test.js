import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { normalizeValue } from './normalizeValue.js';
import { NATIONALITY_OPTIONS } from './options/nationalities.js';

const CONTEXT = { today: '2027-01-08', person: { birthDate: '1994-05-12' } };
const BIRTH_DATE = { type: 'date', dateRule: 'notFuture' };
const ENTRY_DATE = { type: 'date', dateRule: 'pastEntry' };

const ACCEPTED_INPUTS = [
  {
    field: { type: 'postalCode' },
    expected: '1600023',
    inputs: [
      '１６０－００２３',
      '160ー0023',
      '160−0023',
      '〒160 0023',
      '१६०००२३',
      '\u200b160-0023 ',
      '160ｰ0023',
      '160一0023',
    ],
  },
  {
    field: { type: 'phone' },
    expected: '09012345678',
    inputs: ['+81 90-1234-5678', '+81 (0)90 1234 5678', '０９０ー１２３４ー５６７８', '090.1234.5678', '819012345678'],
  },
  {
    field: { type: 'phone' },
    expected: '0312345678',
    inputs: ['03(1234)5678', '+81-3-1234-5678', 'TEL：03-1234-5678', '03・1234・5678'],
  },
  { field: { type: 'cardNumber' }, expected: 'AB12345678CD', inputs: ['ab 12345678 cd', 'ＡＢ１２３４５６７８ＣＤ'] },
  {
    field: { type: 'yen' },
    expected: '250000',
    inputs: ['250,000', '250.000', '25万円', '¥250,000', '￥２５０，０００', '2,50,000', '250 000', '25 man', '२५००००'],
  },
  { field: { type: 'yen' }, expected: '255000', inputs: ['25.5万', '25万5000円', '25万5千円', '25,5 man'] },
  {
    field: { type: 'yen' },
    expected: '3650000',
    inputs: ['¥3,650,000-', '3、650、000', '3,65 triệu', '36.5 lakh', '३६ लाख ५० हजार'],
  },
  { field: { type: 'yen' }, expected: '120000000', inputs: ['1億2,000万円', '1.2亿', '1億2千万', '120百万円'] },
  { field: { type: 'integer' }, expected: '42', inputs: ['４２', '42名', '042', '42 người', '४२ जना', '42 hours'] },
  { field: { type: 'integer' }, expected: '60', inputs: ['60日間', '60 days', '60 ngày', '60天', '६० दिन'] },
  {
    field: { type: 'corporateNumber' },
    expected: '1180301018771',
    inputs: ['1180301018771', '1-1803-0101-8771', 'T1180301018771'],
  },
  { field: { type: 'digits', digitCount: 11 }, expected: '13011234567', inputs: ['1301-123456-7'] },
  {
    field: { type: 'date' },
    expected: '2027-01-08',
    inputs: [
      '2027-1-8',
      '2027/01/08',
      '20270108',
      '２０２７年１月８日',
      '令和9年1月8日',
      'R9.1.8',
      '8 Jan 2027',
      'January 8th, 2027',
      '08JAN2027',
      '2027年1月8号',
      '2027/1/8（金）',
      'ngày 8 tháng 1 năm 2027',
      '८ जनवरी २०२७',
    ],
  },
  { field: { type: 'date' }, expected: '2019-05-01', inputs: ['令和元年5月1日'] },
  { field: BIRTH_DATE, expected: '1990-03-15', inputs: ['15/03/1990', '03/15/1990', '平成2年3月15日'] },
  { field: BIRTH_DATE, expected: '2024-02-29', inputs: ['2024-02-29'] },
  { field: ENTRY_DATE, expected: '2027-01-07', inputs: ['2027-01-07'] },
  {
    field: { type: 'yearMonth' },
    expected: '2020-04',
    inputs: ['2020-4', '04/2020', '202004', '令和2年4月', '2020-04-01', 'tháng 4/2020', 'अप्रिल 2020'],
  },
  {
    field: { type: 'email' },
    expected: 'an@example.com',
    inputs: [' An@Example.com ', 'an @example. com', 'ａｎ＠ｅｘａｍｐｌｅ。ｃｏｍ'],
  },
  {
    field: { type: 'address' },
    expected: '東京都新宿区百人町1-2-3',
    inputs: [
      '東京都新宿区百人町１ー２ー３',
      '〒169-0073 東京都新宿区百人町1−2−3',
      '日本、〒169-0073 東京都新宿区百人町1-2-3',
    ],
  },
  {
    field: { type: 'romanName' },
    expected: 'Đặng Thị Hồng',
    inputs: ['Đặng Thị Hồng'.normalize('NFD'), ' Đặng　Thị  Hồng'],
  },
  { field: { type: 'romanName' }, expected: "O'BRIEN", inputs: ["O'BRIEN", 'O´BRIEN'] },
  { field: { type: 'romanName' }, expected: 'AL-AMIN', inputs: ['AL–AMIN', 'ＡＬーＡＭＩＮ'] },
  { field: { type: 'katakana' }, expected: 'リー・ウェイ', inputs: ['リ-·ウェイ'] },
  { field: { type: 'longText' }, expected: '年収400万円', inputs: ['年収४००万円'] },
  { field: { type: 'katakana' }, expected: 'グエン', inputs: ['ぐえん', 'ｸﾞｴﾝ'] },
  { field: { type: 'text' }, expected: '髙﨑 𠮷田', inputs: ['髙﨑\n𠮷田'] },
  { field: { type: 'longText' }, expected: '設計（主担当）\n保守', inputs: ['設計（主担当）\r\n保守\r\n'] },
  { field: { type: 'choice', options: NATIONALITY_OPTIONS }, expected: 'VNM', inputs: ['VNM', 'ベトナム', 'Viet Nam'] },
];

const REJECTED_INPUTS = [
  { field: { type: 'postalCode' }, errorCode: 'postal_code_invalid', inputs: ['12345', '16000234', '160-OO23'] },
  { field: { type: 'phone' }, errorCode: 'phone_invalid', inputs: ['090-1234-567', '+84 91 234 5678'] },
  { field: { type: 'corporateNumber' }, errorCode: 'corporate_number_check_digit', inputs: ['2180301018771'] },
  { field: { type: 'corporateNumber' }, errorCode: 'corporate_number_length', inputs: ['180301018771'] },
  { field: { type: 'cardNumber' }, errorCode: 'card_number_invalid', inputs: ['AB1234567CD'] },
  { field: { type: 'yen' }, errorCode: 'number_invalid', inputs: ['250.5', '25万5', '1.234億', '-100', '円', 'abc'] },
  { field: { type: 'integer', maxValue: 70 }, errorCode: 'number_too_large', inputs: ['71'] },
  { field: BIRTH_DATE, errorCode: 'date_bikram_sambat', inputs: ['2052-03-32', '2052-03-15', '२०५२-०३-१५'] },
  { field: { type: 'date' }, errorCode: 'date_bikram_sambat', inputs: ['2088-01-15'] },
  {
    field: { type: 'date' },
    errorCode: 'date_invalid',
    inputs: ['2027-02-30', '2027-02-29', '2027-13-01'],
  },
  {
    field: { type: 'date' },
    errorCode: 'date_incomplete',
    inputs: ['2027-01-', '94-05-12', '8-12-21', '令和0年1月1日', 'soon'],
  },
  { field: { type: 'date' }, errorCode: 'date_ambiguous', inputs: ['01/02/2024'] },
  { field: ENTRY_DATE, errorCode: 'date_not_past', inputs: ['2027-01-08', '2027-06-01'] },
  { field: ENTRY_DATE, errorCode: 'date_before_birth', inputs: ['1994-05-12'] },
  { field: { type: 'date', dateRule: 'future' }, errorCode: 'date_not_future', inputs: ['2027-01-08'] },
  { field: { type: 'email' }, errorCode: 'email_invalid', inputs: ['an@example', 'an example.com', 'an@@example.com'] },
  {
    field: { type: 'address' },
    errorCode: 'address_without_number',
    inputs: ['東京都新宿区百人町', '東京都千代田区一番町'],
  },
  { field: { type: 'address' }, errorCode: 'address_without_municipality', inputs: ['1-2-3 Hyakunincho'] },
  { field: { type: 'romanName' }, errorCode: 'name_not_roman', inputs: ['张伟', 'राम', 'AN 😀'] },
  { field: { type: 'text' }, errorCode: 'character_unprintable', inputs: ['काठमाडौं', 'Hanoi 😀'] },
  { field: { type: 'katakana' }, errorCode: 'katakana_invalid', inputs: ['NGUYEN'] },
  { field: { type: 'choice', options: NATIONALITY_OPTIONS }, errorCode: 'choice_invalid', inputs: ['Atlantis'] },
  { field: { type: 'digits' }, errorCode: 'digits_invalid', inputs: ['12a'] },
  { field: { type: 'digits', digitCount: 11 }, errorCode: 'digit_count_invalid', inputs: ['1301-123456'] },
  { field: { type: 'internationalPhone' }, errorCode: 'international_phone_invalid', inputs: ['+84 12'] },
  { field: { type: 'passportNumber' }, errorCode: 'passport_number_invalid', inputs: ['C12', 'C1234567#'] },
  { field: { type: 'text' }, errorCode: 'text_too_long', inputs: ['a'.repeat(601)] },
];

describe('normalizeValue', () => {
  for (const { field, expected, inputs } of ACCEPTED_INPUTS) {
    test(`reads each spelling of the ${field.type} ${JSON.stringify(expected)}`, () => {
      for (const input of inputs) assert.deepEqual(normalizeValue(field, input, CONTEXT), { value: expected }, input);
    });
  }

  for (const { field, errorCode, inputs } of REJECTED_INPUTS) {
    test(`reports ${errorCode} for the ${field.type} ${inputs[0].slice(0, 20)}`, () => {
      for (const input of inputs) assert.deepEqual(normalizeValue(field, input, CONTEXT), { errorCode }, input);
    });
  }

  test('treats whitespace as unanswered', () => {
    assert.deepEqual(normalizeValue({ type: 'postalCode' }, ' 　', CONTEXT), {});
  });
});
