import assert from 'node:assert/strict';
import { test } from 'node:test';
import { translateTerms, translateTitle } from './translateTerms.js';

const EXAMPLES = [
  ['an abbreviated office', 'VNM', 'UBND phường Hải Châu, Đà Nẵng', 'ダナン市Hải Châu坊人民委員会'],
  [
    'divisions without commas',
    'VNM',
    'Ủy ban nhân dân xã Hoằng Lộc huyện Hoằng Hóa tỉnh Thanh Hóa',
    'Thanh Hóa省Hoằng Hóa郡Hoằng Lộc村人民委員会',
  ],
  ['capitals', 'VNM', 'UỶ BAN NHÂN DÂN THỊ XÃ CỬA LÒ, NGHỆ AN', 'NGHỆ AN、CỬA LÒ町人民委員会'],
  ['abbreviated divisions', 'VNM', 'UBND P.5, Q. 3, TP.HCM', 'ホーチミン市3区5坊人民委員会'],
  ['text without accents', 'VNM', 'Uy ban nhan dan xa Nam Cat, tinh Nghe An', 'Nghe An省Nam Cat村人民委員会'],
  ['an unaccented name that starts like a division', 'VNM', 'Quan Hoa, Ha Noi', 'ハノイ市Quan Hoa'],
  ['a street that is named like a division', 'VNM', '25 Xã Đàn, Hà Nội, Việt Nam', 'ベトナムハノイ市25 Xã Đàn'],
  ['an embassy', 'VNM', 'Đại sứ quán nước Cộng hòa xã hội chủ nghĩa Việt Nam tại Nhật Bản', '在日ベトナム大使館'],
  ['text with no known term', 'VNM', 'Nam Đàn, Nghệ An', 'Nam Đàn, Nghệ An'],
  ['text that is already Japanese', 'VNM', 'ダナン市, ハイチャウ坊人民委員会', 'ダナン市, ハイチャウ坊人民委員会'],
  ['a Chinese registry', 'CHN', '安吉县民政局婚姻登记处', '安吉県民政局婚姻登記処'],
  ['a Nepali ward office', 'NPL', 'Pokhara Metropolitan City, Ward No. 5 Office', 'Pokhara市、第5区役所'],
  ['a Nepali address', 'NPL', 'Rupa Rural Municipality Ward No. 3, Kaski District', 'Rupa村、第3区、Kaski郡'],
  ['a Philippine address', 'PHL', 'Brgy. Lahug, Cebu City, Province of Cebu', 'Lahugバランガイ、Cebu市、Cebu州'],
  ['a country with no layout', 'standard', 'Mexico City', 'Mexico City'],
];

for (const [description, countryCode, text, expectedText] of EXAMPLES) {
  test(`handles ${description}`, () => {
    assert.equal(translateTerms(text, countryCode), expectedText);
  });
}

test('translates a signer’s title and keeps the name', () => {
  assert.equal(translateTitle('Phó Chủ tịch Lê Văn Nam'), '副委員長 Lê Văn Nam');
});
