import { createContactItems, selectContact, SPONSOR_CONTACT } from './familySources.js';
import { createRelativeColumns } from './relativeColumns.js';

const COHABITATION_COLUMN = {
  ja: { text: 'はい・いいえ', x: 109, y: 153.4, right: 120.1, size: 6 },
  en: { text: 'Yes / No', x: 110.9, y: 156.3, right: 118.1 },
  choices: [
    { value: 'yes', x: 111, y: 152.7, width: 5.4, height: 3.2 },
    { value: 'no', x: 117.1, y: 152.7, width: 7.2, height: 3.2 },
  ],
};

export const ACQUISITION_FAMILY_ITEMS = [
  {
    type: 'table',
    fieldKey: 'relatives',
    isPrinted: (answers) => answers.getValue('hasRelativesInJapan') === 'yes',
    ja: {
      text: '15 在日親族（父・母・配偶者・子・兄弟姉妹・祖父母・叔(伯)父・叔(伯)母など）及び同居者',
      x: 28.4,
      y: 137.8,
      right: 132.2,
    },
    en: {
      text: 'Family in Japan (father, mother, spouse, children, siblings, grandparents, uncle, aunt and others) and anyone you currently reside with',
      x: 32.9,
      y: 140.7,
      right: 144.8,
    },
    top: 151.3,
    rowHeight: 5.52,
    rowCount: 4,
    pointer: { right: 177.5, y: 141 },
    columns: createRelativeColumns([27.9, 40, 76.2, 92.2, 108.3, 120.4, 149.9, 178.1], COHABITATION_COLUMN),
    captions: [
      { text: '在留カード番号', x: 156.7, y: 143.2, right: 171.7, size: 6.5 },
      { text: '続 柄', x: 30.4, y: 144.7, right: 37.8 },
      { text: '氏 名', x: 54.5, y: 144.7, right: 61.9 },
      { text: '生年月日', x: 78.8, y: 144.7, right: 90 },
      { text: '国 籍・地 域', x: 93, y: 144.6, right: 107.9, size: 7.2 },
      { text: '同 居', x: 110.8, y: 144.7, right: 118.2 },
      { text: '勤務先・通学先', x: 126.2, y: 144.7, right: 144.4 },
      { text: '特別永住者証明書番号', x: 152.7, y: 145.6, right: 175.6, size: 6.5 },
      { text: 'Residing with', x: 110, y: 148.2, right: 118.8, size: 5 },
      { text: 'Residence card number', x: 155.8, y: 148, right: 172.6, size: 5.4 },
      { text: 'Relationship', x: 28.9, y: 149.4, right: 39.3 },
      { text: 'Name', x: 55.7, y: 149.4 },
      { text: 'Date of birth', x: 79.2, y: 149.4, right: 89.5 },
      { text: 'Nationality / Region', x: 92.9, y: 149.4, right: 108, size: 6 },
      { text: 'Place of employment/school', x: 123.5, y: 149.4, right: 147.1 },
      { text: 'applicant or not', x: 109.4, y: 150.5, right: 119.4, size: 5 },
      { text: 'Special Permanent Resident Certificate number', x: 150.7, y: 150.4, right: 177.7, size: 4.4 },
    ],
    rules: [
      { left: 28, right: 178.2, y: 141.4 },
      { left: 28, right: 178.2, y: 151.3 },
      { left: 28, right: 178.2, y: 156.8 },
      { left: 28, right: 178.2, y: 162.3 },
      { left: 28, right: 178.2, y: 167.9 },
      { left: 28, right: 178.2, y: 173.4 },
      { x: 40, top: 141.5, bottom: 173.5 },
      { x: 76.2, top: 141.5, bottom: 173.5 },
      { x: 92.2, top: 141.5, bottom: 173.5 },
      { x: 108.3, top: 141.5, bottom: 173.5 },
      { x: 120.4, top: 141.5, bottom: 173.5 },
      { x: 149.9, top: 141.5, bottom: 173.5 },
    ],
  },
  {
    type: 'static',
    ja: { text: '16 在日身元保証人又は連絡先', x: 28.4, y: 175.8, right: 66.5 },
    en: { text: 'Guarantor in Japan', x: 68.6, y: 175.8, right: 84.7 },
  },
  ...createContactItems(SPONSOR_CONTACT, {
    name: {
      ja: { text: '(1)氏 名', x: 32.5, y: 179, right: 43 },
      en: { text: 'Name', x: 36.4, y: 181.9 },
      line: { left: 48, right: 104.4, y: 182.6 },
    },
    kinship: {
      ja: { text: '(2)本人との関係', x: 108.9, y: 179, right: 127.8 },
      en: { text: 'Relationship with the applicant', x: 112.8, y: 181.9, right: 138.3 },
      line: { left: 141.9, right: 174.1, y: 182.6 },
    },
    address: {
      ja: { text: '(3)住 所', x: 32.5, y: 185.2, right: 43 },
      en: { text: 'Address', x: 36.4, y: 188.1 },
      line: { left: 48, right: 174.1, y: 188.8 },
    },
    landline: {
      ja: { text: '電話番号', x: 36.5, y: 191.9, right: 47.7 },
      en: { text: 'Telephone No.', x: 36.4, y: 194.7, right: 48.8 },
      line: { left: 52, right: 100.3, y: 195.3 },
    },
    mobile: {
      ja: { text: '携帯電話番号', x: 104.9, y: 191.9, right: 121.6 },
      en: { text: 'Cellular phone No.', x: 104.8, y: 194.7, right: 120.5 },
      line: { left: 124.4, right: 174.1, y: 195.3 },
    },
  }),
  {
    type: 'static',
    ja: { text: '17 代理人（法定代理人による申請の場合に記入）', x: 28.4, y: 198.2, right: 87.4 },
    en: { text: 'Legal representative (in case of legal representative)', x: 88.7, y: 198.1, right: 132.7 },
  },
  ...createContactItems(selectContact('representative'), {
    name: {
      ja: { text: '(1)氏 名', x: 32.5, y: 201.3, right: 43 },
      en: { text: 'Name', x: 36.4, y: 204.2 },
      line: { left: 48, right: 104.4, y: 204.8 },
    },
    kinship: {
      ja: { text: '(2)本人との関係', x: 108.9, y: 201.3, right: 127.8 },
      en: { text: 'Relationship with the applicant', x: 112.8, y: 204.2, right: 138.3 },
      line: { left: 141.9, right: 174.1, y: 204.8 },
    },
    address: {
      ja: { text: '(3)住 所', x: 32.5, y: 207.3, right: 43 },
      en: { text: 'Address', x: 36.4, y: 210.2 },
      line: { left: 48, right: 174.1, y: 210.8 },
    },
    landline: {
      ja: { text: '電話番号', x: 36.5, y: 213.9, right: 47.7 },
      en: { text: 'Telephone No.', x: 36.4, y: 216.7, right: 48.8 },
      line: { left: 52, right: 100.3, y: 217.3 },
    },
    mobile: {
      ja: { text: '携帯電話番号', x: 104.9, y: 213.9, right: 121.6 },
      en: { text: 'Cellular phone No.', x: 104.8, y: 216.7, right: 120.5 },
      line: { left: 124.4, right: 174.1, y: 217.3 },
    },
  }),
];

// The signature, its date and the agent's items are handwritten.
export const ACQUISITION_CLOSING_ITEMS = [
  {
    type: 'static',
    ja: {
      text: '以 上 の 記 載 内 容 は 事 実 と 相 違 あ り ま せ ん 。',
      x: 32.5,
      y: 226,
      right: 99.7,
      size: 8.6,
      isBold: true,
    },
    en: {
      text: 'I hereby declare that the statement given above is true and correct.',
      x: 104.8,
      y: 225.8,
      right: 160.7,
    },
  },
  {
    type: 'date',
    ja: {
      text: '申請人（法定代理人）の署名／申請書作成年月日',
      x: 32.5,
      y: 229.6,
      right: 99.7,
      size: 8.6,
      isBold: true,
    },
    en: {
      text: 'Signature of the applicant (legal representative) / Date of filling in this form',
      x: 104.8,
      y: 229.3,
      right: 167.1,
    },
    units: { yearX: 133.9, monthX: 150.5, dayX: 166.8, y: 236.8, englishY: 240.1 },
    rules: [
      { left: 31.9, right: 174.1, y: 240.7 },
      { left: 31.9, right: 174.1, y: 241.2 },
    ],
  },
  {
    type: 'static',
    captions: [
      { text: '注 意', x: 32.4, y: 246.2, right: 39.3, size: 7.2, isBold: true },
      {
        text: '申請書作成後申請までに記載内容に変更が生じた場合，申請人（法定代理人）が変更箇所を訂正し，署名すること。',
        x: 44.5,
        y: 246.2,
        right: 168.9,
        size: 7.2,
        isBold: true,
      },
      {
        text: '申請書作成年月日は申請人（法定代理人）が自署すること。',
        x: 44.5,
        y: 249.4,
        right: 114.2,
        size: 7.2,
        isBold: true,
      },
      { text: 'Attention', x: 32.3, y: 252.1, size: 6.1 },
      {
        text: 'In cases where descriptions have changed after filling in this application form up until submission of this application, the applicant (legal representative)',
        x: 44.4,
        y: 252.2,
        right: 170.6,
      },
      { text: 'must correct the part concerned and sign their name.', x: 44.4, y: 255.3, right: 88.7 },
      {
        text: 'The date of preparation of the application form must be written by the applicant (legal representative).',
        x: 44.4,
        y: 258.2,
        right: 128.9,
      },
    ],
  },
  {
    type: 'static',
    ja: { text: '※ 取次者', x: 28.4, y: 261.4, right: 41.5 },
    en: { text: 'Agent or other authorized person', x: 44.4, y: 261.2, right: 72.1 },
    rules: [{ left: 28.3, right: 178, y: 258.8, isDashed: true }],
  },
  {
    type: 'textLine',
    ja: { text: '(1)氏 名', x: 32.5, y: 265, right: 43 },
    en: { text: 'Name', x: 36.4, y: 267.8 },
    line: { left: 44, right: 88.3, y: 268.4 },
  },
  {
    type: 'textLine',
    ja: { text: '(2)住所', x: 88.8, y: 265, right: 97.5 },
    en: { text: 'Address', x: 92.7, y: 267.8 },
    line: { left: 104.3, right: 174.1, y: 268.4 },
  },
  {
    type: 'textLine',
    ja: { text: '(3)所属機関等（親族等については，本人との関係）', x: 32.5, y: 271.5, right: 91.7 },
    en: {
      text: 'Organization to which the agent belongs (in case of a relative, relationship with the applicant)',
      x: 36.4,
      y: 274.2,
      right: 113.8,
    },
    line: { left: 35.9, right: 116.4, y: 281.1 },
  },
  {
    type: 'textLine',
    ja: { text: '電話番号', x: 120.9, y: 271.5, right: 132.1 },
    en: { text: 'Telephone No.', x: 120.9, y: 274.3, right: 133.3 },
    line: { left: 128.4, right: 174.1, y: 281.1 },
  },
  {
    type: 'static',
    ja: {
      text: '※ 3について，有効な旅券を所持する場合は，旅券の身分事項ページのとおりに記載してください。',
      x: 33.1,
      y: 283.8,
      right: 117.4,
      size: 5.8,
    },
    en: {
      text: 'Regarding item 3, if you possess your valid passport, please fill in your name as shown in the passport.',
      x: 36.4,
      y: 286.6,
      right: 112.9,
      size: 5.8,
    },
    rules: [{ left: 28, right: 178.2, y: 281.8 }],
  },
];
