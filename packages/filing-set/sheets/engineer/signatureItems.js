import { selectLandlinePhone, selectMobilePhone } from '../answerTexts.js';

export const REPRESENTATIVE_ITEMS = [
  {
    type: 'static',
    ja: { text: '22 代理人（法定代理人による申請の場合に記入）', x: 19.2, y: 200.7, right: 92.4 },
    en: { text: 'Legal representative (in case of legal representative)', x: 96.9, y: 200.7, right: 163, size: 9.8 },
  },
  {
    type: 'textLine',
    fieldKey: 'representativeName',
    ja: { text: '(1)氏 名', x: 23.8, y: 204.5, right: 36.9 },
    en: { text: 'Name', x: 28.2, y: 207.9 },
    line: { left: 36.9, right: 96.4, y: 208.5 },
  },
  {
    type: 'textLine',
    fieldKey: 'representativeKinship',
    ja: { text: '(2)本人との関係', x: 101.5, y: 204.5, right: 125 },
    en: { text: 'Relationship with the applicant', x: 106, y: 207.9, right: 137.5 },
    line: { left: 142, right: 183.6, y: 208.5 },
  },
  {
    type: 'textLine',
    fieldKey: 'representativeAddress',
    ja: { text: '(3)住 所', x: 23.8, y: 211.5, right: 36.9 },
    en: { text: 'Address', x: 28.2, y: 214.8 },
    line: { left: 41.4, right: 183.6, y: 215.5 },
  },
  {
    type: 'textLine',
    ...selectLandlinePhone('representativePhone'),
    ja: { text: '電話番号', x: 28.4, y: 218.5, right: 42.2 },
    en: { text: 'Telephone No.', x: 28.2, y: 221.9, right: 43.7 },
    line: { left: 46, right: 96.4, y: 222.4 },
  },
  {
    type: 'textLine',
    ...selectMobilePhone('representativePhone'),
    ja: { text: '携帯電話番号', x: 106.1, y: 218.5, right: 126.9 },
    en: { text: 'Cellular Phone No.', x: 106, y: 221.9, right: 125.6 },
    line: { left: 128.3, right: 183.6, y: 222.4 },
  },
];

// The signature and its date must be handwritten. The last English sentence is cut off on the official page too.
export const SIGNATURE_ITEMS = [
  {
    type: 'static',
    ja: { text: '以上の記載内容は事実と相違ありません。', x: 23.8, y: 227.5, right: 90.8, size: 10.7, isBold: true },
    en: {
      text: 'I hereby declare that the statement given above is true and correct.',
      x: 110.5,
      y: 227.1,
      right: 179.7,
    },
  },
  {
    type: 'date',
    ja: {
      text: '申請人（法定代理人）の署名／申請書作成年月日',
      x: 23.8,
      y: 231.5,
      right: 103.7,
      size: 10.7,
      isBold: true,
    },
    en: {
      text: 'Signature of the applicant (representative) / Date of filling in this form',
      x: 110.5,
      y: 231.1,
      right: 181.3,
    },
    units: { yearX: 142.7, monthX: 161.4, dayX: 179.7, y: 235.1, englishY: 238.3 },
    rules: [
      { left: 23.2, right: 183.6, y: 239.1 },
      { left: 23.2, right: 183.6, y: 239.7 },
    ],
  },
  {
    type: 'static',
    ja: { text: '注意', x: 19.2, y: 242.4, right: 25.5, size: 8.9, isBold: true },
    en: { text: 'Attention', x: 28.3, y: 242.4, size: 8.9 },
    captions: [
      {
        text: '申請書作成後申請までに記載内容に変更が生じた場合，申請人（法定代理人）が変更箇所を訂正し，署名すること。',
        x: 19.2,
        y: 246.1,
        right: 172.1,
        size: 8.9,
        isBold: true,
      },
      {
        text: '申請書作成年月日は申請人（法定代理人）が自署すること。',
        x: 19.1,
        y: 250.1,
        right: 93.8,
        size: 8.4,
        isBold: true,
      },
      {
        text: 'In cases where descriptions have changed after filling in this application form up until submission of this application, the applicant (representative)',
        x: 19.1,
        y: 253.5,
        right: 184.4,
        size: 8.9,
      },
      {
        text: 'must correct the part concerned and sign their name.The date of preparation of the application form must be written by the applicant (legal',
        x: 19.1,
        y: 257.5,
        right: 176.5,
        size: 8.9,
      },
    ],
  },
];

// An agent who files the application fills these in.
export const AGENT_ITEMS = [
  {
    type: 'static',
    ja: { text: '※ 取次者', x: 19.2, y: 261.3, right: 35.4 },
    en: { text: 'Agent or other authorized person', x: 24.3, y: 264.7, right: 58.4 },
    rules: [{ left: 18.6, right: 188.2, y: 258.1, isDashed: true }],
  },
  {
    type: 'textLine',
    ja: { text: '(1)氏 名', x: 23.8, y: 268.4, right: 36.9 },
    en: { text: 'Name', x: 28.2, y: 271.6 },
    line: { left: 36.9, right: 78.1, y: 272.2 },
  },
  {
    type: 'textLine',
    ja: { text: '(2)住 所', x: 83.2, y: 268.4, right: 96.3 },
    en: { text: 'Address', x: 87.7, y: 271.6 },
    line: { left: 100.9, right: 183.6, y: 272.2 },
  },
  {
    type: 'textLine',
    ja: { text: '(3)所属機関等（親族等については，本人との関係）', x: 23.8, y: 276.2, right: 97.4 },
    en: {
      text: 'Organization to which the agent belongs(in case of a relative, relationship with the applicant)',
      x: 28.2,
      y: 279.7,
      right: 123.4,
    },
    line: { left: 27.7, right: 123.8, y: 286.4 },
  },
  {
    type: 'textLine',
    ja: { text: '電話番号', x: 124.4, y: 276.2, right: 138.3 },
    en: { text: 'Telephone No.', x: 124.2, y: 279.7, right: 139.7 },
    line: { left: 137.5, right: 183.6, y: 286.4 },
  },
];
