import { createContactItems, selectContact } from '../family/familySources.js';
import { SHEET_T_SUPPORTER_ITEMS } from './supporterItems.js';

const HEADER_ITEM = {
  type: 'static',
  captions: [
    { text: '申請人等作成用 ３', x: 15.5, y: 13.6, right: 43.5, typeface: 'gothic' },
    {
      text: 'Ｔ （「日本人の配偶者等」・「永住者の配偶者等」・「定住者」）',
      x: 50.5,
      y: 13.6,
      right: 139.5,
      typeface: 'gothic',
    },
    { text: '在留期間更新・在留資格変更用', x: 144.6, y: 13.5, right: 187.5, size: 9 },
    { text: 'For applicant, part 3 T', x: 15.3, y: 17.5, right: 39.2 },
    {
      text: '（"Spouse or Child of Japanese National" / "Spouse or Child of Permanent Resident" / "Long Term Resident")',
      x: 39.8,
      y: 17.5,
      right: 140,
      size: 7.2,
    },
    { text: 'For extension or change of status', x: 149.1, y: 17.4, right: 184.4 },
  ],
  frames: [{ left: 14.8, top: 18.4, right: 190.2, bottom: 278.7 }],
  rules: [{ left: 15, right: 190.3, y: 251.3 }],
};

const GUARANTOR_ITEMS = [
  {
    type: 'static',
    ja: { text: '22 在日身元保証人又は連絡先', x: 15.5, y: 113.7, right: 63.4 },
    en: { text: 'Guarantor or contact in Japan', x: 66.1, y: 113.4, right: 97.5 },
  },
  {
    type: 'textLine',
    fieldKey: 'guarantorOccupation',
    ja: { text: '(2)職 業', x: 103.1, y: 117.6, right: 116.4 },
    en: { text: 'Occupation', x: 103, y: 121.1 },
    line: { left: 116.3, right: 185.6, y: 121.9 },
  },
  ...createContactItems(selectContact('guarantor'), {
    name: {
      ja: { text: '(1)氏 名', x: 20.1, y: 117.6, right: 33.3 },
      en: { text: 'Name', x: 24.6, y: 121.1 },
      line: { left: 37.9, right: 97.9, y: 121.9 },
    },
    address: {
      ja: { text: '(3)住 所', x: 20.1, y: 125.7, right: 33.3 },
      en: { text: 'Address', x: 24.6, y: 129.4 },
      line: { left: 42.5, right: 185.6, y: 130.3 },
    },
    landline: {
      ja: { text: '電話番号', x: 24.7, y: 134, right: 38.7 },
      en: { text: 'Telephone No.', x: 24.6, y: 137.5, right: 40 },
      line: { left: 47.1, right: 97.9, y: 138.2 },
    },
    mobile: {
      ja: { text: '携帯電話番号', x: 107.7, y: 134, right: 128.8 },
      en: { text: 'Cellular Phone No.', x: 107.6, y: 137.5, right: 127.4 },
      line: { left: 130.2, right: 185.6, y: 138.2 },
    },
  }),
];

const REPRESENTATIVE_ITEMS = [
  {
    type: 'static',
    ja: { text: '23 代理人（法定代理人による申請の場合に記入）', x: 15.5, y: 142.1, right: 89.6 },
    en: { text: 'Legal representative (in case of legal representative)', x: 93.8, y: 141.8, right: 149 },
  },
  ...createContactItems(selectContact('representative'), {
    name: {
      ja: { text: '(1)氏 名', x: 20.1, y: 146, right: 33.3 },
      en: { text: 'Name', x: 24.6, y: 149.5 },
      line: { left: 33.3, right: 97.9, y: 150.1 },
    },
    kinship: {
      ja: { text: '(2)本人との関係', x: 103.1, y: 146, right: 126.9 },
      en: { text: 'Relationship with the appllicant', x: 107.6, y: 149.5, right: 140 },
      line: { left: 144, right: 185.6, y: 150.1 },
    },
    address: {
      ja: { text: '(3)住 所', x: 20.1, y: 154, right: 33.3 },
      en: { text: 'Address', x: 24.6, y: 157.5 },
      line: { left: 42.5, right: 185.6, y: 158.2 },
    },
    landline: {
      ja: { text: '電話番号', x: 24.7, y: 162.1, right: 38.7 },
      en: { text: 'Telephone No.', x: 24.6, y: 165.8, right: 40 },
      line: { left: 47.1, right: 97.9, y: 166.3 },
    },
    mobile: {
      ja: { text: '携帯電話番号', x: 107.7, y: 162.1, right: 128.8 },
      en: { text: 'Cellular Phone No.', x: 107.6, y: 165.8, right: 127.4 },
      line: { left: 130.2, right: 185.6, y: 166.3 },
    },
  }),
];

// The signature, its date and the agent's lines are written by hand.
const CLOSING_ITEMS = [
  {
    type: 'static',
    ja: {
      text: '以 上 の 記 載 内 容 は 事 実 と 相 違 あ り ま せ ん 。',
      x: 20.1,
      y: 173.5,
      right: 101.8,
      size: 10.8,
      isBold: true,
    },
    en: {
      text: 'I hereby declare that the statement given above is true and correct.',
      x: 112.2,
      y: 173.1,
      right: 182.8,
    },
  },
  {
    type: 'date',
    ja: {
      text: '申請人（法定代理人）の署名／申請書作成年月日',
      x: 20.1,
      y: 178,
      right: 100.8,
      size: 10.8,
      isBold: true,
    },
    en: {
      text: 'Signature of the applicant (legal representative) / Date of filling in this form',
      x: 112.2,
      y: 177.6,
      right: 187.2,
      size: 7.9,
    },
    units: { yearX: 140, monthX: 158.5, dayX: 177, y: 185.6, englishY: 189.2 },
    rules: [
      { left: 24, right: 185.6, y: 189.9 },
      { left: 24, right: 185.6, y: 190.5 },
    ],
  },
  {
    type: 'static',
    captions: [
      { text: '注意', x: 24.6, y: 197.1, right: 31, size: 9, isBold: true },
      { text: 'Attention', x: 33.8, y: 197 },
      {
        text: '申請書作成後申請までに記載内容に変更が生じた場合，申請人（法定代理人）が変更箇所を訂正し，署名すること。',
        x: 24.6,
        y: 201.3,
        right: 179.6,
        size: 9,
        isBold: true,
      },
      {
        text: '申請書作成年月日は申請人（法定代理人）が自署すること。',
        x: 24.6,
        y: 205.8,
        right: 104.6,
        size: 9,
        isBold: true,
      },
      {
        text: 'In cases where descriptions have changed after filling in this application form up until submission of this application, the applicant (legal representative)',
        x: 24.6,
        y: 210,
        right: 183.1,
      },
      { text: 'must correct the part concerned and sign their name.', x: 24.6, y: 214.3, right: 80.2 },
      {
        text: 'The date of preparation of the application form must be written by the applicant (legal representative).',
        x: 24.6,
        y: 218.3,
        right: 130.9,
      },
    ],
  },
  {
    type: 'static',
    captions: [
      { text: '※ 取次者', x: 15.5, y: 223.1, right: 31.8 },
      { text: 'Agent or other authorized person', x: 38.4, y: 222.8, right: 73.1 },
      { text: '(1)氏 名', x: 20.1, y: 227.8, right: 33.3 },
      { text: '(2)住 所', x: 93.9, y: 227.8, right: 107.1 },
      { text: 'Name', x: 24.6, y: 231.6 },
      { text: 'Address', x: 98.4, y: 231.6 },
      { text: '(3)所属機関等（親族等については，本人との関係）', x: 20.1, y: 236.5, right: 94.6 },
      { text: '電話番号', x: 126.2, y: 236.5, right: 140.3 },
      {
        text: 'Organization to which the agent belongs (in case of a relative, relationship with the applicant)',
        x: 24.6,
        y: 240.1,
        right: 114.2,
        size: 7.6,
      },
      { text: 'Telephone No.', x: 126.1, y: 240.3, right: 141.5 },
    ],
    rules: [
      { left: 15, right: 190, y: 219.1, isDashed: true },
      { left: 33.3, right: 88.7, y: 232.6 },
      { left: 111.7, right: 185.6, y: 232.6 },
      { left: 28.7, right: 116.4, y: 250 },
      { left: 134.8, right: 185.6, y: 250 },
    ],
  },
];

/** @type {import('../types.js').Sheet} */
export const SHEET_T_APPLICANT_3 = {
  id: 'extension-t-applicant-3',
  title: '申請人等作成用3',
  blank: { id: 'isa-extension-t-spouse', pageNumber: 4 },
  captionStyles: { ja: { typeface: 'mincho', size: 10 }, en: { typeface: 'narrow', size: 8.2 } },
  items: [HEADER_ITEM, ...SHEET_T_SUPPORTER_ITEMS, ...GUARANTOR_ITEMS, ...REPRESENTATIVE_ITEMS, ...CLOSING_ITEMS],
};
