export const REPRESENTATIVE_LINES = {
  name: {
    ja: { text: '(1)氏 名', x: 25.1, y: 158.9, right: 38.6 },
    en: { text: 'Name', x: 29.7, y: 162.6 },
    line: { left: 43.3, right: 95, y: 163.8 },
  },
  kinship: {
    ja: { text: '(2)本人との関係', x: 100.3, y: 158.9, right: 124.4 },
    en: { text: 'Relationship with the applicant', x: 104.9, y: 162.6, right: 137.1 },
    line: { left: 137.3, right: 179.6, y: 163.8 },
  },
  address: {
    ja: { text: '(3)住 所', x: 25.1, y: 168, right: 38.6 },
    en: { text: 'Address', x: 29.7, y: 171.9 },
    line: { left: 43.3, right: 179.6, y: 173 },
  },
  landline: {
    ja: { text: '電話番号', x: 29.8, y: 177.2, right: 44.1 },
    en: { text: 'Telephone No.', x: 29.7, y: 180.9, right: 45.3 },
    line: { left: 48, right: 95, y: 182.1 },
  },
  mobile: {
    ja: { text: '携帯電話番号', x: 105, y: 177.2, right: 126.4 },
    en: { text: 'Cellular Phone No.', x: 104.9, y: 180.9, right: 125 },
    line: { left: 127.9, right: 179.6, y: 182.1 },
  },
};

export const DECLARATION_ITEM = {
  type: 'static',
  ja: {
    text: '以 上 の 記 載 内 容 は 事 実 と 相 違 あ り ま せ ん 。',
    x: 25.2,
    y: 189.4,
    right: 108.5,
    size: 11,
    isBold: true,
  },
  en: { text: 'I hereby declare that the statement given above is true and correct.', x: 114.3, y: 189, right: 185 },
};

export const SIGNATURE_DATE_ITEM = {
  type: 'date',
  ja: { text: '申請人（法定代理人）の署名／申請書作成年月日', x: 25.2, y: 194, right: 107.7, size: 11, isBold: true },
  en: {
    text: 'Signature of the applicant (legal representative) / Date of filling in this form',
    x: 114.3,
    y: 193.5,
    right: 187.4,
    size: 7.7,
  },
  units: { yearX: 142.6, monthX: 161.4, dayX: 180.2, y: 201.8, englishY: 205.4 },
  rules: [
    { left: 24.5, right: 184.3, y: 206.1 },
    { left: 24.5, right: 184.3, y: 206.8 },
  ],
};

export const ATTENTION_ITEM = {
  type: 'static',
  ja: { text: '注意', x: 25.1, y: 213.6, right: 31.7, size: 9.2, isBold: true },
  en: { text: 'Attention', x: 39.1, y: 213.4 },
  captions: [
    {
      text: '申請書作成後申請までに記載内容に変更が生じた場合，申請人（法定代理人）が変更箇所を訂正し，署名すること。',
      x: 25.1,
      y: 218.2,
      right: 182,
      size: 9.1,
      isBold: true,
    },
    {
      text: '申請書作成年月日は申請人（法定代理人）が自署すること。',
      x: 25.1,
      y: 223.1,
      right: 107.2,
      size: 9.2,
      isBold: true,
    },
    {
      text: 'In cases where descriptions have changed after filling in this application form up until submission of this application, the applicant (legal',
      x: 27.1,
      y: 227.5,
      right: 170.2,
    },
    { text: 'representative) must correct the part concerned and sign their name.', x: 27.1, y: 231.5, right: 99.5 },
    {
      text: 'The date of preparation of the application form must be written by the applicant (legal representative).',
      x: 25,
      y: 235.3,
      right: 131.9,
    },
  ],
};

// An agent who files the application fills these in.
export const AGENT_ITEMS = [
  {
    type: 'static',
    ja: { text: '※ 取次者', x: 20.4, y: 240.2, right: 37 },
    en: { text: 'Agent or other authorized person', x: 43.8, y: 240, right: 78.6 },
    rules: [
      { left: 20, right: 188.8, y: 236.2, isDashed: true },
      { left: 20, right: 189.1, y: 269.4 },
    ],
  },
  {
    type: 'textLine',
    ja: { text: '(1)氏 名', x: 25.1, y: 245.2, right: 38.6 },
    en: { text: 'Name', x: 29.7, y: 249.1 },
    line: { left: 38.6, right: 95, y: 250.2 },
  },
  {
    type: 'textLine',
    ja: { text: '(2)住 所', x: 95.6, y: 245.2, right: 109.1 },
    en: { text: 'Address', x: 100.2, y: 249.1 },
    line: { left: 113.8, right: 184.3, y: 250.2 },
  },
  {
    type: 'textLine',
    ja: { text: '電話番号', x: 133.2, y: 254.4, right: 147.4 },
    en: { text: 'Telephone No.', x: 133.1, y: 258.3, right: 148.7 },
    line: { left: 137.3, right: 184.3, y: 268.1 },
  },
];

export const AGENT_ORGANIZATION_ITEM = {
  type: 'textLine',
  ja: { text: '(3)所属機関等（親族等については，本人との関係）', x: 25.1, y: 254.4, right: 100.6 },
  en: {
    text: 'Organization to which the agent belongs (in case of a relative, relationship with the applicant)',
    x: 29.7,
    y: 258,
    right: 119.4,
    size: 7.6,
  },
  line: { left: 29.2, right: 123.2, y: 268.1 },
};
