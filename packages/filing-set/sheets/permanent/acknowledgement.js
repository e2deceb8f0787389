import { ACKNOWLEDGEMENT_RUBY_CAPTIONS } from './acknowledgementRuby.js';

const HEADING_CAPTIONS = [
  { text: '了', x: 89, y: 36.9, size: 18 },
  { text: '解', x: 101.8, y: 36.9, size: 18 },
  { text: '書', x: 114.6, y: 36.9, size: 18 },
  { text: '法', x: 30, y: 56.1 },
  { text: '務', x: 40, y: 56.1 },
  { text: '大', x: 50, y: 56.1 },
  { text: '臣', x: 60, y: 56.1 },
  { text: '殿', x: 74.9, y: 56.1 },
];

const BODY_CAPTIONS = [
  { text: '私は，', x: 35, y: 75.1 },
  { text: '永住許可申請に際し，', x: 49.8, y: 75.1, right: 97.6 },
  { text: '審査結果を受領するまでの間に以下', x: 99.7, y: 75.1, right: 180 },
  { text: 'の点について変更が生じた場合には，', x: 30, y: 82.2, right: 112.7 },
  { text: '速やかに申請先の出入国在留', x: 113.9, y: 82.2, right: 179.6 },
  { text: '管理局に連絡する必要があることを了解しました。', x: 30, y: 89.4, right: 142.6 },
  { text: '○', x: 30, y: 102.5 },
  { text: '就労状況に変更があった場合', x: 40, y: 102.5, right: 106.1 },
  { text: '例：', x: 40, y: 109.6 },
  { text: '・', x: 51.2, y: 109.6 },
  { text: '所属機関を退職したり転職した場合', x: 55, y: 109.6, right: 135.2 },
  { text: '○', x: 30, y: 123.9 },
  { text: '家族状況に変更があった場合', x: 40, y: 123.9, right: 105.3 },
  { text: '例：', x: 40, y: 131 },
  { text: '・', x: 51.2, y: 131 },
  { text: '配偶者と離婚した場合', x: 55, y: 131, right: 104.8 },
  { text: '・', x: 51.2, y: 138.2 },
  { text: '同居していた家族と別居することになった場合', x: 55, y: 138.2, right: 159.6 },
  { text: '・', x: 51.2, y: 145.3 },
  { text: '新たに誰かと同居することになった場合', x: 55, y: 145.3, right: 144.7 },
  { text: '○', x: 30, y: 158.4 },
  { text: '税金，', x: 40, y: 158.4 },
  { text: '年金保険料及び医療保険料の納付状況について，', x: 54.1, y: 158.4, right: 163.4 },
  { text: '申請時', x: 165.1, y: 158.4 },
  { text: '点から変更が生じた場合', x: 35.7, y: 165.5, right: 91 },
  { text: '（滞納した場合等）', x: 93.5, y: 165.5, right: 133.3 },
  { text: '○', x: 30, y: 179.8 },
  { text: '生活保護等の公的扶助を受けることとなった場合', x: 40, y: 179.8, right: 149.6 },
  { text: '○', x: 30, y: 192.9 },
  { text: '刑罰法令違反により刑が確定した場合', x: 40, y: 192.9, right: 124.8 },
  { text: '注：', x: 35.1, y: 205.9 },
  { text: '事情の変更について連絡しないまま永住許可を受けたことが', x: 45.5, y: 205.9, right: 180 },
  { text: '判明した場合，', x: 43.2, y: 213.1, right: 76.6 },
  { text: '当該永住許可が取り消されることがありま', x: 79.3, y: 213.1, right: 180 },
  { text: 'す。', x: 43.2, y: 220.2 },
];

const SIGNATURE_CAPTIONS = [
  { text: '年', x: 125, y: 230 },
  { text: '月', x: 144.9, y: 230 },
  { text: '日', x: 164.9, y: 230 },
  { text: '申請者署名：', x: 78.8, y: 239.2, right: 106.2 },
  { text: '以下地方出入国在留管理局担当者記入欄', x: 33.9, y: 259.1, right: 100.6, size: 10.6 },
  { text: '申請番号：', x: 33.9, y: 273.4, right: 53.3, size: 11 },
];

/**
 * The applicant writes the date and signature by hand, so the sheet has no answers.
 *
 * @type {import('../types.js').Sheet}
 */
export const PERMANENT_ACKNOWLEDGEMENT = {
  id: 'permanent-acknowledgement',
  title: '了解書',
  blank: { id: 'isa-pr-acknowledgement', pageNumber: 1 },
  captionStyles: { ja: { typeface: 'mincho', size: 14 }, en: { typeface: 'mincho', size: 10 } },
  items: [
    {
      type: 'static',
      captions: [...HEADING_CAPTIONS, ...BODY_CAPTIONS, ...SIGNATURE_CAPTIONS, ...ACKNOWLEDGEMENT_RUBY_CAPTIONS],
      rules: [
        { left: 105, right: 169.9, y: 230.8 },
        { left: 105.2, right: 170, y: 247.1 },
        { left: 33.9, right: 179.6, y: 259.8, isDashed: true },
        { left: 33.9, right: 107.6, y: 274.1 },
      ],
    },
  ],
};
