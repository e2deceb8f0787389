import { createContactItems, selectContact } from '../family/familySources.js';

/** Items 25 and 26 of sheet P, then the handwritten signature and agent's items. */
export const CLOSING_ITEMS = [
  {
    type: 'static',
    ja: {
      text: '25 本邦における申請人の監護人（通学先が中学校又は小学校の場合に記入）',
      x: 31.3,
      y: 150.2,
      right: 140.5,
    },
    en: {
      text: 'Actual guardian in Japan(Fill in the following if the applicant is to study at a junior high school or elementary school)',
      x: 37.4,
      y: 153.7,
      right: 150.8,
    },
  },
  ...createContactItems(selectContact('custodian'), {
    name: {
      ja: { text: '(1)氏 名', x: 35.6, y: 158.3, right: 48.1 },
      en: { text: 'Name', x: 39.9, y: 161.8 },
      line: { left: 52.5, right: 100.5, y: 162.7 },
    },
    kinship: {
      ja: { text: '(2)本人との関係', x: 105.4, y: 158.3, right: 127.7 },
      en: { text: 'Relationship with the applicant', x: 109.7, y: 161.8, right: 139.7 },
      line: { left: 144, right: 174.6, y: 162.7 },
    },
    address: {
      ja: { text: '(3)住 所', x: 35.6, y: 166.4, right: 48.1 },
      en: { text: 'Address', x: 39.9, y: 169.9 },
      line: { left: 52.5, right: 174.6, y: 170.8 },
    },
    landline: {
      ja: { text: '電話番号', x: 40, y: 174.6, right: 53.2 },
      en: { text: 'Telephone No.', x: 39.9, y: 178.1, right: 54.4 },
      line: { left: 56.8, right: 100.5, y: 179 },
    },
    mobile: {
      ja: { text: '携帯電話番号', x: 109.8, y: 174.6, right: 129.6 },
      en: { text: 'Cellular Phone No.', x: 109.7, y: 178.1, right: 128.3 },
      line: { left: 131, right: 174.6, y: 179 },
    },
  }),
  {
    type: 'static',
    ja: { text: '26 代理人（法定代理人による申請の場合に記入）', x: 31.3, y: 182.7, right: 100.9 },
    en: { text: 'Legal representative (in case of legal representative)', x: 105.3, y: 182.5, right: 157 },
  },
  ...createContactItems(selectContact('representative'), {
    name: {
      ja: { text: '(1)氏 名', x: 35.6, y: 186.7, right: 48.1 },
      en: { text: 'Name', x: 39.9, y: 190.2 },
      line: { left: 52.5, right: 100.5, y: 191.1 },
    },
    kinship: {
      ja: { text: '(2)本人との関係', x: 105.4, y: 186.7, right: 127.7 },
      en: { text: 'Relationship with the applicant', x: 109.7, y: 190.2, right: 139.7 },
      line: { left: 144, right: 174.6, y: 191.1 },
    },
    address: {
      ja: { text: '(3)住 所', x: 35.6, y: 194.8, right: 48.1 },
      en: { text: 'Address', x: 39.9, y: 198.3 },
      line: { left: 52.5, right: 174.6, y: 199.2 },
    },
    landline: {
      ja: { text: '電話番号', x: 40, y: 203, right: 53.2 },
      en: { text: 'Telephone No.', x: 39.9, y: 206.5, right: 54.4 },
      line: { left: 56.8, right: 100.5, y: 207.4 },
    },
    mobile: {
      ja: { text: '携帯電話番号', x: 109.8, y: 203, right: 129.6 },
      en: { text: 'Cellular Phone No.', x: 109.7, y: 206.5, right: 128.3 },
      line: { left: 131, right: 174.6, y: 207.4 },
    },
  }),
  {
    type: 'static',
    ja: { text: '以上の記載内容は事実と相違ありません。', x: 35.7, y: 217.9, right: 108.7, size: 10.2, isBold: true },
    en: {
      text: 'I hereby declare that the statement given above is true and correct.',
      x: 109.7,
      y: 217.5,
      right: 175.6,
    },
  },
  {
    type: 'date',
    ja: {
      text: '申請人（法定代理人）の署名／申請書作成年月日',
      x: 35.7,
      y: 222.3,
      right: 108.4,
      size: 9.7,
      isBold: true,
    },
    en: {
      text: 'Signature of the applicant (legal representative) / Date of filling in this form',
      x: 109.6,
      y: 221.9,
      right: 176.5,
      size: 7.1,
    },
    units: { yearX: 135.9, monthX: 153.4, dayX: 170.8, y: 231, englishY: 234.9 },
    rules: [
      { left: 35, right: 174.6, y: 235.9 },
      { left: 35, right: 174.6, y: 236.4 },
    ],
  },
  {
    type: 'static',
    ja: { text: '注 意', x: 33.3, y: 242.6, right: 41.3, size: 8.5, isBold: true },
    en: { text: 'Attention', x: 32.9, y: 250.1 },
    captions: [
      {
        text: '申請書作成後申請までに記載内容に変更が生じた場合，申請人（法定代理人）が変更箇所を訂正し，署名すること。',
        x: 44.3,
        y: 242.5,
        right: 177,
        size: 7.7,
        isBold: true,
      },
      {
        text: '申請書作成年月日は申請人（法定代理人）が自署すること。',
        x: 44.3,
        y: 246.5,
        right: 116.9,
        size: 8.2,
        isBold: true,
      },
      {
        text: 'In cases where descriptions have changed after filling in this application form up until submission of this application, the applicant',
        x: 44.3,
        y: 250.1,
        right: 171.7,
      },
      {
        text: '(legal representative) must correct the part concerned and sign their name.',
        x: 44.3,
        y: 253.6,
        right: 117.7,
      },
      {
        text: 'The date of preparation of the application form must be written by the applicant (legal representative).',
        x: 44.3,
        y: 257.3,
        right: 143.9,
      },
    ],
  },
  {
    type: 'static',
    ja: { text: '※ 取次者', x: 31.3, y: 262, right: 46.7 },
    en: { text: 'Agent or other authorized person', x: 53, y: 261.7, right: 85.4 },
    rules: [{ left: 30.8, right: 178.8, y: 258.3, isDashed: true }],
  },
  {
    type: 'textLine',
    ja: { text: '(1)氏 名', x: 35.6, y: 266.5, right: 48.1 },
    en: { text: 'Name', x: 39.9, y: 270.2 },
    line: { left: 48.1, right: 91.8, y: 271.2 },
  },
  {
    type: 'textLine',
    ja: { text: '(2)住 所', x: 92.3, y: 266.5, right: 104.8 },
    en: { text: 'Address', x: 96.6, y: 270.2 },
    line: { left: 109.2, right: 174.6, y: 271.2 },
  },
  {
    type: 'textLine',
    ja: { text: '(3)所属機関等（親族等については，本人との関係）', x: 35.6, y: 275, right: 105.7 },
    en: {
      text: 'Organization to which the agent belongs (in case of a relative, relationship with the applicant)',
      x: 39.9,
      y: 278.5,
      right: 125.3,
      size: 7.2,
    },
    line: { left: 39.4, right: 126.6, y: 288.1 },
  },
  {
    type: 'textLine',
    ja: { text: '電話番号', x: 131.6, y: 275, right: 144.8 },
    en: { text: 'Telephone No.', x: 131.5, y: 278.7, right: 146 },
    line: { left: 135.3, right: 174.6, y: 288.1 },
  },
];
