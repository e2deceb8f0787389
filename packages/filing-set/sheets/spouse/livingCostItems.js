const AMOUNT = { type: 'textLine', align: 'right' };

const SOURCE_ITEMS = [
  {
    type: 'static',
    ja: { text: '20 滞在費支弁方法', x: 20.1, y: 172.9, right: 41 },
    en: { text: 'Method of support to pay for expenses while in Japan', x: 46.4, y: 172.8, right: 84.8 },
  },
  {
    type: 'checkBoxes',
    fieldKey: 'fundingSources',
    ja: { text: '(1)支弁方法及び月平均支弁額', x: 24.5, y: 175.4, right: 56.1 },
    en: { text: 'Method of support and an amount of support per month (average)', x: 59.6, y: 175.3, right: 106.6 },
    choices: [
      {
        value: 'self',
        ja: { text: '□ 本人負担', x: 29.5, y: 180.5, right: 42.9 },
        en: { text: 'Self', x: 33.2, y: 182.9 },
      },
      {
        value: 'overseasSupporter',
        ja: { text: '□ 在外経費支弁者負担', x: 108.8, y: 180.5, right: 134.2 },
        en: { text: 'Supporter living abroad', x: 112.4, y: 182.9, right: 129.2 },
      },
      {
        value: 'localSupporter',
        ja: { text: '□ 在日経費支弁者負担', x: 29.5, y: 188.1, right: 55 },
        en: { text: 'Supporter in Japan', x: 33.2, y: 190.5, right: 46.9 },
      },
      {
        value: 'guarantor',
        ja: { text: '□ 身元保証人', x: 108.8, y: 188.1, right: 124.6 },
        en: { text: 'Guarantor', x: 112.4, y: 190.5 },
      },
      {
        value: 'other',
        ja: { text: '□ その他', x: 29.5, y: 195.7, right: 40.2 },
        en: { text: 'Others', x: 33.2, y: 198.2 },
      },
    ],
  },
  {
    ...AMOUNT,
    fieldKey: 'selfMonthlyAmount',
    ja: { text: '円', x: 99.3, y: 180.5 },
    en: { text: 'Yen', x: 99.2, y: 182.9 },
    line: { left: 63.6, right: 98.8, y: 183.5 },
  },
  {
    ...AMOUNT,
    fieldKey: 'overseasSupporterMonthlyAmount',
    ja: { text: '円', x: 178.6, y: 180.5 },
    en: { text: 'Yen', x: 178.5, y: 182.9 },
    line: { left: 142.8, right: 178.1, y: 183.5 },
  },
  {
    ...AMOUNT,
    fieldKey: 'localSupporterMonthlyAmount',
    ja: { text: '円', x: 99.9, y: 188.1 },
    en: { text: 'Yen', x: 99.2, y: 190.5 },
    line: { left: 63.6, right: 98.8, y: 191.1 },
  },
  {
    ...AMOUNT,
    fieldKey: 'guarantorMonthlyAmount',
    ja: { text: '円', x: 178.6, y: 188.1 },
    en: { text: 'Yen', x: 178.5, y: 190.5 },
    line: { left: 142.8, right: 178.1, y: 191.1 },
  },
  {
    ...AMOUNT,
    fieldKey: 'otherMonthlyAmount',
    ja: { text: '円', x: 99.3, y: 195.7 },
    en: { text: 'Yen', x: 99.2, y: 198.2 },
    line: { left: 63.6, right: 98.8, y: 198.7 },
  },
];

const TRANSFER_ITEMS = [
  {
    type: 'checkBoxes',
    fieldKey: 'transferMethods',
    ja: { text: '(2)送金・携行等の別', x: 24.5, y: 203.4, right: 45.1 },
    en: { text: 'Remittances from abroad or carrying cash', x: 50.8, y: 203.2, right: 81 },
    choices: [
      {
        value: 'carried',
        ja: { text: '□ 外国からの携行', x: 29.5, y: 208.4, right: 49.4 },
        en: { text: 'Carrying from abroad', x: 33.2, y: 210.9, right: 48.5 },
      },
      {
        value: 'remitted',
        ja: { text: '□ 外国からの送金', x: 108.8, y: 208.4, right: 128.6 },
        en: { text: 'Remittances from abroad', x: 112.4, y: 210.9, right: 130.7 },
      },
      {
        value: 'other',
        ja: { text: '□ その他', x: 126.4, y: 216.1, right: 137.1 },
        en: { text: 'Others', x: 130, y: 218.5 },
      },
    ],
  },
  {
    ...AMOUNT,
    fieldKey: 'carriedTransferAmount',
    ja: { text: '円', x: 99.9, y: 208.4 },
    en: { text: 'Yen', x: 99.2, y: 210.9 },
    line: { left: 63.6, right: 98.8, y: 211.4 },
  },
  {
    ...AMOUNT,
    fieldKey: 'remittedTransferAmount',
    ja: { text: '円', x: 178.6, y: 208.4 },
    en: { text: 'Yen', x: 178.5, y: 210.9 },
    line: { left: 142.8, right: 178.1, y: 211.4 },
  },
  {
    type: 'textLine',
    fieldKey: 'cashCarrierName',
    ja: { text: '（携行者', x: 33.2, y: 216, right: 40.9, size: 6.2 },
    en: { text: 'Name of the individual', x: 33.9, y: 218.4, right: 48, size: 4.9 },
    line: { left: 54.8, right: 81.2, y: 219 },
    captions: [{ text: 'carrying cash', x: 33.9, y: 220.9, right: 42.4, size: 4.9 }],
  },
  {
    type: 'textLine',
    fieldKey: 'cashCarriedDate',
    getText: (answers) => answers.getValue('cashCarriedDate')?.replaceAll('-', '/'),
    size: 8,
    ja: { text: '携行時期', x: 86.1, y: 216, right: 94.9, size: 6.2 },
    en: { text: 'Date and time of', x: 86, y: 218.4, right: 96.4, size: 4.9 },
    line: { left: 103.2, right: 120.9, y: 219 },
    captions: [
      { text: 'carrying cash', x: 86, y: 220.9, right: 94.5, size: 4.9 },
      { text: '）', x: 123.7, y: 216, size: 6.2 },
    ],
  },
  {
    ...AMOUNT,
    fieldKey: 'otherTransferAmount',
    ja: { text: '円', x: 178.6, y: 216.1 },
    en: { text: 'Yen', x: 178.5, y: 218.5 },
    line: { left: 142.8, right: 178.1, y: 219 },
  },
];

const PAYERS_TABLE = {
  type: 'table',
  fieldKey: 'payers',
  ja: { text: '(3)経費支弁者（後記21と異なる場合に記入）', x: 24.5, y: 226.3, right: 69 },
  en: {
    text: 'Supporter (Fill in the following in cases where different person other than that given in 21 below.)',
    x: 69.8,
    y: 226.3,
    right: 139.2,
  },
  top: 228,
  rowHeight: 30,
  rowCount: 1,
  pointer: { right: 182.5, y: 258 },
  columns: [
    {
      type: 'textLine',
      fieldKey: 'payerName',
      ja: { text: '①氏 名', x: 28.9, y: 231.3, right: 37.7 },
      en: { text: 'Name', x: 33.2, y: 233.7 },
      line: { left: 46, right: 120.9, y: 234.3 },
    },
    {
      type: 'textLine',
      fieldKey: 'payerAddress',
      ja: { text: '②住 所', x: 28.9, y: 238.9, right: 37.7 },
      en: { text: 'Address', x: 33.2, y: 241.3 },
      line: { left: 46, right: 120.9, y: 241.9 },
    },
    {
      type: 'textLine',
      fieldKey: 'payerPhone',
      ja: { text: '電話番号', x: 125.7, y: 238.9, right: 135.4 },
      en: { text: 'Telephone No.', x: 125.6, y: 241.3, right: 136.3 },
      line: { left: 142.8, right: 182.5, y: 241.9 },
    },
    {
      type: 'textLine',
      fieldKey: 'payerOccupation',
      ja: { text: '③職業 （勤務先の名称）', x: 28.9, y: 246.5, right: 53.6 },
      en: { text: 'Place of employment', x: 33.2, y: 249, right: 48.3 },
      line: { left: 68, right: 120.9, y: 249.5 },
    },
    {
      type: 'textLine',
      fieldKey: 'payerWorkPhone',
      ja: { text: '電話番号', x: 125.7, y: 246.5, right: 135.4 },
      en: { text: 'Telephone No.', x: 125.6, y: 249, right: 136.3 },
      line: { left: 142.8, right: 182.5, y: 249.5 },
    },
    {
      ...AMOUNT,
      fieldKey: 'payerIncome',
      ja: { text: '④年 収', x: 28.9, y: 254.4, right: 37.7 },
      en: { text: 'Annual income', x: 33.2, y: 256.9, right: 43.9 },
      line: { left: 50.4, right: 76.8, y: 257.5 },
      captions: [
        { text: '円', x: 77.9, y: 254.4 },
        { text: 'Yen', x: 77.2, y: 256.9 },
      ],
    },
  ],
};

export const LIVING_COST_ITEMS = [...SOURCE_ITEMS, ...TRANSFER_ITEMS, PAYERS_TABLE];
