import { getRows } from '@sorotta/domain/fields/rows.js';

import { selectChoiceOrOther } from '../family/familySources.js';

const AMOUNT_LINE = { type: 'textLine', align: 'right' };

/** The next sheet ticks every supporter's relationship in one list, so several supporters each name their own. */
function getPayerNameText(answers) {
  const kinship = selectChoiceOrOther('payerKinship').getText(answers);
  const hasSeveralPayers = getRows(answers.resolvedCase, 'payers').length > 1;
  return answers.getText('payerName') + (hasSeveralPayers && kinship ? `（${kinship}）` : '');
}

export const FUNDING_ITEMS = [
  {
    type: 'checkBoxes',
    fieldKey: 'fundingSources',
    ja: {
      text: '22 滞在費の支弁方法等（生活費、学費及び家賃等全てについて記入すること。）※複数選択可',
      x: 27.7,
      y: 185.9,
      right: 166.2,
    },
    en: {
      text: 'Method of support to pay for expenses while in Japan(fill in with regard to living expenses, tuition and rent) * multiple answers possible',
      x: 32.2,
      y: 189.9,
      right: 170.3,
    },
    captions: [
      { text: '(1)支弁方法及び月平均支弁額', x: 32.3, y: 194.2, right: 77.8 },
      { text: 'Method of support and an amount of support per month (average)', x: 82.5, y: 194, right: 150.4 },
    ],
    choices: [
      {
        value: 'self',
        ja: { text: '□ 本人負担', x: 32.4, y: 198.2, right: 50.7 },
        en: { text: 'Self', x: 36.7, y: 201.8 },
      },
      {
        value: 'overseasSupporter',
        ja: { text: '□ 在外経費支弁者負担', x: 110.1, y: 198.2, right: 145.8 },
        en: { text: 'Supporter living abroad', x: 114.5, y: 201.8, right: 138.6 },
      },
      {
        value: 'localSupporter',
        ja: { text: '□ 在日経費支弁者負担', x: 32.4, y: 206.6, right: 68.1 },
        en: { text: 'Supporter in Japan', x: 36.7, y: 210.2, right: 56.5 },
      },
      {
        value: 'scholarship',
        ja: { text: '□ 奨学金', x: 123.8, y: 206.6, right: 138.7 },
        en: { text: 'Scholarship', x: 128.2, y: 210.2 },
      },
      {
        value: 'other',
        ja: { text: '□ その他', x: 32.4, y: 215.1, right: 46.8 },
        en: { text: 'Others', x: 36.7, y: 218.8 },
      },
    ],
  },
  {
    ...AMOUNT_LINE,
    fieldKey: 'selfMonthlyAmount',
    ja: { text: '円', x: 91.7, y: 198.2 },
    en: { text: 'Yen', x: 91.6, y: 201.8 },
    line: { left: 54.5, right: 91.1, y: 202.7 },
  },
  {
    ...AMOUNT_LINE,
    fieldKey: 'overseasSupporterMonthlyAmount',
    ja: { text: '円', x: 174, y: 198.2 },
    en: { text: 'Yen', x: 173.9, y: 201.8 },
    line: { left: 146, right: 173.4, y: 202.7 },
  },
  {
    ...AMOUNT_LINE,
    fieldKey: 'localSupporterMonthlyAmount',
    ja: { text: '円', x: 105.5, y: 206.6 },
    en: { text: 'Yen', x: 105.3, y: 210.2 },
    line: { left: 68.2, right: 104.8, y: 211.1 },
  },
  {
    ...AMOUNT_LINE,
    fieldKey: 'scholarshipMonthlyAmount',
    ja: { text: '円', x: 174, y: 206.6 },
    en: { text: 'Yen', x: 173.9, y: 210.2 },
    line: { left: 146, right: 173.4, y: 211.1 },
  },
  {
    ...AMOUNT_LINE,
    fieldKey: 'otherMonthlyAmount',
    ja: { text: '円', x: 87.2, y: 215.1 },
    en: { text: 'Yen', x: 87, y: 218.8 },
    line: { left: 49.9, right: 86.6, y: 219.7 },
  },
  {
    type: 'checkBoxes',
    fieldKey: 'transferMethods',
    ja: { text: '(2)送金・携行等の別', x: 32.3, y: 223.6, right: 62 },
    en: { text: 'Remittances from abroad or carrying cash', x: 64.2, y: 223.3, right: 107.5 },
    choices: [
      {
        value: 'carried',
        ja: { text: '□ 外国からの携行', x: 32.4, y: 227.5, right: 60 },
        en: { text: 'Carrying from abroad', x: 36.7, y: 231.1, right: 58.8 },
      },
      {
        value: 'remitted',
        ja: { text: '□ 外国からの送金', x: 110.1, y: 227.5, right: 137.7 },
        en: { text: 'Remittances from abroad', x: 114.5, y: 231.1, right: 140.7 },
      },
      {
        value: 'other',
        ja: { text: '□ その他', x: 128.4, y: 235.9, right: 142.9 },
        en: { text: 'Others', x: 132.7, y: 239.4 },
      },
    ],
  },
  {
    ...AMOUNT_LINE,
    fieldKey: 'carriedTransferAmount',
    ja: { text: '円', x: 101, y: 227.5 },
    en: { text: 'Yen', x: 100.7, y: 231.1 },
    line: { left: 63.7, right: 100.3, y: 232 },
  },
  {
    ...AMOUNT_LINE,
    fieldKey: 'remittedTransferAmount',
    ja: { text: '円', x: 174, y: 227.5 },
    en: { text: 'Yen', x: 173.9, y: 231.1 },
    line: { left: 146, right: 173.4, y: 232 },
  },
  {
    ...AMOUNT_LINE,
    fieldKey: 'otherTransferAmount',
    ja: { text: '円', x: 174, y: 235.9 },
    en: { text: 'Yen', x: 173.9, y: 239.4 },
    line: { left: 146, right: 173.4, y: 240.2 },
  },
  {
    type: 'textLine',
    fieldKey: 'cashCarrierName',
    ja: { text: '（携行者', x: 32.2, y: 235.9, right: 43.2, size: 8.9 },
    en: { text: 'Name of the individual', x: 33.2, y: 239.3, right: 53.4, size: 7.1 },
    captions: [{ text: 'carrying cash', x: 33.2, y: 242.6, right: 45.4, size: 7.1 }],
    line: { left: 54.5, right: 82, y: 240.2 },
  },
  {
    type: 'textLine',
    fieldKey: 'cashCarriedDate',
    ja: { text: '携行時期', x: 87.1, y: 235.9, right: 99.6, size: 8.9 },
    en: { text: 'Date and time of', x: 87, y: 239.3, right: 101.9, size: 7.1 },
    captions: [
      { text: '）', x: 125.5, y: 235.9, size: 8.9 },
      { text: 'carrying cash', x: 87, y: 242.6, right: 99.1, size: 7.1 },
    ],
    line: { left: 104.8, right: 123.1, y: 240.2 },
  },
  {
    type: 'table',
    fieldKey: 'payers',
    ja: {
      text: '(3)経費支弁者（複数人いる場合は全てについて記載すること。）※任意様式の別紙可',
      x: 32.3,
      y: 247.2,
      right: 155.1,
    },
    en: {
      text: 'Supporter(If there is more than one, give information on all of the supporters )*another paper may be attached, which does not have to use a prescribed format.',
      x: 36.7,
      y: 250.7,
      right: 177,
      size: 7,
    },
    top: 252,
    rowHeight: 32,
    rowCount: 1,
    pointer: { right: 178, y: 283.5 },
    columns: [
      {
        type: 'textLine',
        fieldKey: 'payerName',
        getText: getPayerNameText,
        ja: { text: '①氏 名', x: 36.9, y: 255.1, right: 49.6 },
        en: { text: 'Name', x: 41.3, y: 258.7 },
        line: { left: 49.9, right: 127.7, y: 259.6 },
      },
      {
        type: 'textLine',
        fieldKey: 'payerAddress',
        ja: { text: '②住 所', x: 36.9, y: 263.5, right: 49.6 },
        en: { text: 'Address', x: 41.3, y: 267.1 },
        line: { left: 49.9, right: 127.7, y: 268 },
      },
      {
        type: 'textLine',
        fieldKey: 'payerPhone',
        ja: { text: '電話番号', x: 128.3, y: 263.5, right: 142.2 },
        en: { text: 'Telephone No.', x: 128.2, y: 267.1, right: 143.6 },
        line: { left: 146, right: 178, y: 268 },
      },
      {
        type: 'textLine',
        fieldKey: 'payerOccupation',
        ja: { text: '③職業 （勤務先の名称）', x: 36.9, y: 271.8, right: 72.5 },
        en: { text: 'Occupation (place of employment)', x: 41.3, y: 275.3, right: 76.8 },
        line: { left: 77.4, right: 123.1, y: 276.2 },
      },
      {
        type: 'textLine',
        fieldKey: 'payerWorkPhone',
        ja: { text: '電話番号', x: 128.3, y: 271.8, right: 142.2 },
        en: { text: 'Telephone No.', x: 128.2, y: 275.3, right: 143.6 },
        line: { left: 146, right: 178, y: 276.2 },
      },
      {
        ...AMOUNT_LINE,
        fieldKey: 'payerIncome',
        ja: { text: '④年 収', x: 36.9, y: 279.4, right: 49.6 },
        en: { text: 'Annual income', x: 41.3, y: 283, right: 56.8 },
        captions: [
          { text: '円', x: 82.6, y: 279.4 },
          { text: 'Yen', x: 82.5, y: 283 },
        ],
        line: { left: 59.1, right: 82, y: 283.9 },
      },
    ],
  },
];
