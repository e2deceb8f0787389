import { createContactItems, selectChoiceOrOther, selectContact } from '../family/familySources.js';
import { createOpenChoiceItems } from '../spouse/createOpenChoiceItems.js';
import { MAIN_EARNER_ITEMS, RELATIVES_IN_JAPAN_ITEMS } from './householdItems.js';

const HEADER_ITEM = {
  type: 'static',
  captions: [
    { text: 'その２ （永住）', x: 26.8, y: 22.1, right: 49.4, typeface: 'gothic' },
    { text: '日本国政府法務省', x: 143.3, y: 22.1, right: 167, size: 8.4 },
    { text: 'Part 2 (Permanent Residence)', x: 26.7, y: 25.6, right: 59.7 },
    { text: 'Ministry of Justice,Government of Japan', x: 143.3, y: 25.6, right: 182.2 },
  ],
  frames: [{ left: 26.2, top: 26.4, right: 186, bottom: 290 }],
};

const GUARANTOR_ITEMS = [
  {
    type: 'static',
    ja: { text: '19 在日身元保証人', x: 26.8, y: 131.7, right: 55 },
    en: { text: 'Guarantor in Japan', x: 56.9, y: 131.5, right: 75.6 },
  },
  ...createContactItems(selectContact('guarantor'), {
    name: {
      ja: { text: '(1)氏 名', x: 31.1, y: 135.4, right: 43.4 },
      en: { text: 'Name', x: 35.3, y: 138.7 },
      line: { left: 47.8, right: 108.3, y: 139.4 },
    },
    address: {
      ja: { text: '(3)住 所', x: 31.1, y: 143.2, right: 43.4 },
      en: { text: 'Address', x: 35.3, y: 146.5 },
      line: { left: 47.8, right: 181.7, y: 147.3 },
    },
    landline: {
      ja: { text: '電話番号', x: 35.4, y: 151, right: 48.4 },
      en: { text: 'Telephone No.', x: 35.3, y: 154.3, right: 49.7 },
      line: { left: 52.1, right: 103.9, y: 155.1 },
    },
    mobile: {
      ja: { text: '携帯電話番号', x: 113.1, y: 151, right: 132.7 },
      en: { text: 'Cellular Phone No.', x: 113.1, y: 154.4, right: 131.3 },
      line: { left: 134.1, right: 181.7, y: 155.1 },
    },
  }),
  {
    type: 'textLine',
    fieldKey: 'guarantorNationality',
    ja: { text: '(2)国 籍・地 域', x: 113.1, y: 135.4, right: 135.7 },
    en: { text: 'Nationality/Region', x: 117.4, y: 138.7, right: 135 },
    line: { left: 138.5, right: 181.7, y: 139.4 },
  },
  {
    type: 'textLine',
    fieldKey: 'guarantorOccupation',
    ja: { text: '(4)職 業', x: 31.1, y: 158.9, right: 43.4 },
    en: { text: 'Occupation', x: 35.3, y: 162.2 },
    line: { left: 52.1, right: 103.9, y: 162.9 },
  },
  {
    type: 'static',
    ja: { text: '(5)申請人との関係', x: 31.1, y: 166.7, right: 56.4 },
    en: { text: 'Relationship with the applicant', x: 61.2, y: 166.5, right: 90.7 },
  },
  ...createOpenChoiceItems(selectChoiceOrOther('guarantorKinship'), {
    choices: [
      {
        value: 'husband',
        ja: { text: '□ 夫', x: 39.8, y: 170.3, right: 47.3 },
        en: { text: 'Husband', x: 43.9, y: 173.6 },
      },
      { value: 'wife', ja: { text: '□ 妻', x: 61.4, y: 170.3, right: 68.9 }, en: { text: 'Wife', x: 65.5, y: 173.6 } },
      {
        value: 'father',
        ja: { text: '□ 父', x: 87.3, y: 170.3, right: 94.8 },
        en: { text: 'Father', x: 91.5, y: 173.6 },
      },
      {
        value: 'mother',
        ja: { text: '□ 母', x: 108.9, y: 170.3, right: 116.4 },
        en: { text: 'Mother', x: 113.1, y: 173.6 },
      },
      {
        value: 'child',
        ja: { text: '□ 子', x: 134.8, y: 170.3, right: 142.3 },
        en: { text: 'Child', x: 139, y: 173.6 },
      },
      {
        value: 'grandfather',
        ja: { text: '□ 祖父', x: 39.8, y: 177.4, right: 50.6 },
        en: { text: 'Grandfather', x: 43.9, y: 180.7 },
      },
      {
        value: 'grandmother',
        ja: { text: '□ 祖母', x: 61.4, y: 177.4, right: 72.2 },
        en: { text: 'Grandmother', x: 65.5, y: 180.7 },
      },
      {
        value: 'grandchild',
        ja: { text: '□ 孫', x: 87.3, y: 177.4, right: 94.8 },
        en: { text: 'Grandchild', x: 91.5, y: 180.7 },
      },
      {
        value: 'adoptiveFather',
        ja: { text: '□ 養父', x: 108.9, y: 177.4, right: 119.7 },
        en: { text: 'Foster father', x: 113.1, y: 180.7, right: 125.4 },
      },
      {
        value: 'adoptiveMother',
        ja: { text: '□ 養母', x: 134.8, y: 177.4, right: 145.6 },
        en: { text: 'Foster mother', x: 139, y: 180.7, right: 152.6 },
      },
      {
        value: 'adoptedChild',
        ja: { text: '□ 養子', x: 39.8, y: 184.5, right: 50.6 },
        en: { text: 'Adopted child', x: 43.9, y: 187.8, right: 57.2 },
      },
      {
        value: 'stepchild',
        ja: { text: '□ 配偶者の子', x: 61.4, y: 184.5, right: 81.8 },
        en: { text: 'Child of spouse', x: 65.5, y: 187.8, right: 80.6 },
      },
      {
        value: 'employer',
        ja: { text: '□ 雇用主', x: 87.3, y: 184.5, right: 101.3 },
        en: { text: 'Employer', x: 91.5, y: 187.8 },
      },
      {
        value: 'custodian',
        ja: { text: '□ 身元引受人', x: 108.9, y: 184.5, right: 129.4 },
        en: { text: 'Guarantor', x: 113.1, y: 187.8 },
      },
      {
        value: 'other',
        ja: { text: '□ その他（', x: 134.8, y: 184.5, right: 150 },
        en: { text: 'Others', x: 139, y: 187.8 },
        captions: [{ text: '）', x: 179.4, y: 184.5 }],
      },
    ],
    otherBox: { left: 150.2, top: 181.2, right: 179.4, bottom: 185.6 },
  }),
];

const REPRESENTATIVE_ITEMS = [
  {
    type: 'static',
    ja: { text: '20 代理人（法定代理人による申請の場合に記入）', x: 26.8, y: 191.5, right: 95.5 },
    en: { text: 'Legal representative (in case of legal representative)', x: 95.8, y: 191.3, right: 146.6 },
  },
  ...createContactItems(selectContact('representative'), {
    name: {
      ja: { text: '(1)氏 名', x: 31.1, y: 195.9, right: 43.4 },
      en: { text: 'Name', x: 35.3, y: 199.3 },
      line: { left: 47.8, right: 103.9, y: 200 },
    },
    kinship: {
      ja: { text: '(2)本人との関係', x: 108.8, y: 195.9, right: 130.8 },
      en: { text: 'Relationship with the applicant', x: 113.1, y: 199.3, right: 142.5 },
      line: { left: 142.8, right: 181.7, y: 200 },
    },
    address: {
      ja: { text: '(3)住 所', x: 31.1, y: 203, right: 43.4 },
      en: { text: 'Address', x: 35.3, y: 206.3 },
      line: { left: 47.8, right: 181.7, y: 207.1 },
    },
    landline: {
      ja: { text: '電話番号', x: 35.4, y: 210.8, right: 48.4 },
      en: { text: 'Telephone No.', x: 35.3, y: 214.2, right: 49.7 },
      line: { left: 52.1, right: 108.3, y: 214.9 },
    },
    mobile: {
      ja: { text: '携帯電話番号', x: 113.1, y: 210.8, right: 132.7 },
      en: { text: 'Cellular Phone No.', x: 113.1, y: 214.2, right: 131.3 },
      line: { left: 134.1, right: 181.7, y: 214.9 },
    },
  }),
];

// The signature, its date and the agent's lines are written by hand.
const CLOSING_ITEMS = [
  {
    type: 'static',
    ja: {
      text: '以 上 の 記 載 内 容 は 事 実 と 相 違 あ り ま せ ん 。',
      x: 31.1,
      y: 224.9,
      right: 107.6,
      size: 10.1,
      isBold: true,
    },
    en: {
      text: 'I hereby declare that the statement given above is true and correct.',
      x: 108.7,
      y: 224.7,
      right: 173.5,
    },
  },
  {
    type: 'date',
    ja: {
      text: '申請人（法定代理人）の署名／申請書作成年月日',
      x: 31.1,
      y: 228.6,
      right: 106.5,
      size: 10.1,
      isBold: true,
    },
    en: {
      text: 'Signature of the applicant (legal representative) / Date of filling in this form',
      x: 108.7,
      y: 228.3,
      right: 180.6,
    },
    units: { yearX: 139, monthX: 158.6, dayX: 177.9, y: 235.8, englishY: 239.3 },
    rules: [
      { left: 30.5, right: 181.7, y: 240 },
      { left: 30.5, right: 181.7, y: 240.5 },
    ],
  },
  {
    type: 'static',
    captions: [
      { text: '注 意', x: 31, y: 246.7, right: 39, size: 8.4, isBold: true },
      {
        text: '申請書作成後申請までに記載内容に変更が生じた場合，申請人（法定代理人）が変更箇所を訂正し，署名すること。',
        x: 44,
        y: 246.5,
        right: 184.7,
        size: 8.2,
        isBold: true,
      },
      {
        text: '申請書作成年月日は申請人（法定代理人）が自署すること。',
        x: 44,
        y: 250.4,
        right: 115.6,
        size: 8,
        isBold: true,
      },
      { text: 'Attention', x: 31, y: 253.9, size: 6.6 },
      {
        text: 'In cases where descriptions have changed after filling in this application form up until submission of this application, the applicant (legal representative)',
        x: 43.9,
        y: 254,
        right: 182.9,
        size: 7.2,
      },
      { text: 'must correct the part concerned and sign their name.', x: 43.9, y: 258, right: 95.2 },
      {
        text: 'The date of preparation of the application form must be written by the applicant (legal representative).',
        x: 43.9,
        y: 262.4,
        right: 141.6,
      },
    ],
  },
  {
    type: 'static',
    captions: [
      { text: '※ 取次者', x: 26.8, y: 267, right: 42 },
      { text: 'Agent or other authorized person', x: 43.9, y: 266.8, right: 75.9 },
      { text: '(1)氏 名', x: 31.1, y: 270.8, right: 43.4 },
      { text: '(2)住 所', x: 91.5, y: 270.8, right: 103.8 },
      { text: 'Name', x: 35.3, y: 274.1 },
      { text: 'Address', x: 95.8, y: 274.1 },
      { text: '(3)所属機関等（親族等については，本人との関係）', x: 31.1, y: 278.6, right: 100.1 },
      { text: '電話番号', x: 130.4, y: 278.6, right: 143.5 },
      {
        text: 'Organization to which the agent belongs (in case of a relative, relationship with the applicant)',
        x: 35.3,
        y: 282,
        right: 124.8,
      },
      { text: 'Telephone No.', x: 130.3, y: 282, right: 144.7 },
    ],
    rules: [
      { left: 26.3, right: 185.8, y: 263.9, isDashed: true },
      { left: 43.4, right: 91, y: 274.8 },
      { left: 108.2, right: 181.7, y: 274.8 },
      { left: 34.8, right: 129.9, y: 289.2 },
      { left: 142.8, right: 181.7, y: 289.2 },
    ],
  },
];

/** @type {import('../types.js').Sheet} */
export const PERMANENT_APPLICANT_2 = {
  id: 'permanent-applicant-2',
  title: 'その2',
  blank: { id: 'isa-permanent-residence', pageNumber: 2 },
  captionStyles: { ja: { typeface: 'mincho', size: 9.2 }, en: { typeface: 'narrow', size: 7.6 } },
  items: [
    HEADER_ITEM,
    ...MAIN_EARNER_ITEMS,
    ...RELATIVES_IN_JAPAN_ITEMS,
    ...GUARANTOR_ITEMS,
    ...REPRESENTATIVE_ITEMS,
    ...CLOSING_ITEMS,
  ],
};
