import { selectDatePart, selectLandlinePhone, selectMobilePhone } from '../answerTexts.js';
import { transformItems } from '../transformItems.js';
import { DECLARATION_ITEMS } from './declarationItems.js';
import { createSheetVariants } from './sheetVVariants.js';

const SECOND_BLOCK_OFFSET = 95.35;

const HEADER_ITEM = {
  type: 'static',
  captions: [
    { text: '申請人等作成用 ３', x: 7.2, y: 18.9, right: 32.5 },
    { text: 'V', x: 41.7, y: 18.9, size: 8.7 },
    { text: '（「特定技能（１号）」・「特定技能（２号）」）', x: 46.8, y: 18.9, right: 117.4 },
    {
      text: 'For applicant, part 3 V ("Specified Skilled Worker ( i ) "・"Specified Skilled Worker ( ⅱ ) ")',
      x: 7.2,
      y: 22.4,
      right: 89.2,
    },
  ],
  frames: [{ left: 7, top: 23.1, right: 197.7, bottom: 277.4 }],
};

const WORK_HISTORY_HEADER = {
  type: 'static',
  captions: [
    { text: '入社', x: 15.1, y: 134.8, right: 21.2 },
    { text: '退社', x: 37.5, y: 134.8, right: 43.7 },
    { text: 'Date of joining the company', x: 8.4, y: 137.9, right: 27.9, size: 5.4 },
    { text: 'Date of leaving the company', x: 29.8, y: 137.9, right: 51.3, size: 5.9 },
    { text: '勤務先名称', x: 69.4, y: 138.5, right: 84.7 },
    { text: '年', x: 11, y: 142.2 },
    { text: '月', x: 22.3, y: 142.2 },
    { text: '年', x: 33.5, y: 142.2 },
    { text: '月', x: 44.7, y: 142.2 },
    { text: 'Place of employment', x: 67.5, y: 141.8, right: 86.6 },
    { text: 'Year', x: 10.4, y: 145.5 },
    { text: 'Month', x: 21, y: 145.5 },
    { text: 'Year', x: 32.8, y: 145.5 },
    { text: 'Month', x: 43.4, y: 145.5 },
  ],
  rules: [
    { left: 6.8, right: 51.9, y: 139 },
    { x: 18.2, top: 138.9, bottom: 168.9, isDashed: true },
    { x: 29.4, top: 131.5, bottom: 168.9 },
    { x: 40.6, top: 138.9, bottom: 168.9, isDashed: true },
    { x: 51.8, top: 131.5, bottom: 168.9 },
  ],
};

const WORK_HISTORY_ITEMS = [
  {
    type: 'table',
    fieldKey: 'workHistory',
    ja: { text: '28 職 歴', x: 7.2, y: 131.1, right: 23.4 },
    en: { text: 'Work experience (including those in a foreign country)', x: 80.2, y: 130.7, right: 128.8 },
    top: 146.5,
    rowHeight: 7.43,
    rowCount: 3,
    secondBlockOffset: SECOND_BLOCK_OFFSET,
    pointer: { right: 197, y: 131.3 },
    columns: [
      { ...selectDatePart('startMonth', 'year'), label: '入社年', left: 7, right: 18.2, size: 9 },
      { ...selectDatePart('startMonth', 'month'), label: '入社月', left: 18.2, right: 29.4, size: 9 },
      { ...selectDatePart('endMonth', 'year'), label: '退社年', left: 29.4, right: 40.6, size: 9 },
      { ...selectDatePart('endMonth', 'month'), label: '退社月', left: 40.6, right: 51.8, size: 9 },
      { fieldKey: 'companyName', left: 51.8, right: 102.3, size: 9, align: 'left' },
    ],
    captions: [{ text: '（外国におけるものを含む）', x: 29.7, y: 131.1, right: 69.6 }],
    rules: [
      { left: 6.8, right: 197.8, y: 131.6 },
      { left: 6.8, right: 197.8, y: 146.5 },
      { left: 6.8, right: 197.8, y: 153.9, isDashed: true },
      { left: 6.8, right: 197.8, y: 161.3, isDashed: true },
      { left: 6.8, right: 197.8, y: 168.8 },
      { x: 102.3, top: 131.5, bottom: 168.9 },
    ],
  },
  WORK_HISTORY_HEADER,
  transformItems(WORK_HISTORY_HEADER, { offsetX: SECOND_BLOCK_OFFSET }),
];

const REPRESENTATIVE_ITEMS = [
  {
    type: 'static',
    ja: { text: '29 代理人（法定代理人による申請の場合に記入）', x: 7.2, y: 172.8, right: 76.5 },
    en: { text: 'Legal representative (in case of legal representative)', x: 102.6, y: 172.3, right: 149.9 },
  },
  {
    type: 'textLine',
    fieldKey: 'representativeName',
    ja: { text: '(1)氏 名', x: 12.8, y: 177.3, right: 26.4 },
    en: { text: 'Name', x: 18.4, y: 180.4 },
    line: { left: 29.4, right: 96.7, y: 181.6 },
  },
  {
    type: 'textLine',
    fieldKey: 'representativeKinship',
    ja: { text: '(2)本人との関係', x: 102.6, y: 177.3, right: 125.3 },
    en: { text: 'Relationship with the applicant', x: 108.2, y: 180.4, right: 135.7 },
    line: { left: 147.2, right: 192, y: 181.6 },
  },
  {
    type: 'textLine',
    fieldKey: 'representativeAddress',
    ja: { text: '(3)住 所', x: 12.8, y: 185.6, right: 26.4 },
    en: { text: 'Address', x: 20, y: 188.8 },
    line: { left: 29.4, right: 192, y: 189.8 },
  },
  {
    type: 'textLine',
    ...selectLandlinePhone('representativePhone'),
    ja: { text: '電話番号', x: 18.4, y: 193.9, right: 30.7 },
    en: { text: 'Telephone No.', x: 18.4, y: 197, right: 31.8 },
    line: { left: 40.6, right: 96.7, y: 198.1 },
  },
  {
    type: 'textLine',
    ...selectMobilePhone('representativePhone'),
    ja: { text: '携帯電話番号', x: 108.2, y: 193.9, right: 126.6 },
    en: { text: 'Cellular Phone No.', x: 108.2, y: 197, right: 125.3 },
    line: { left: 136, right: 192, y: 198.1 },
  },
];

// The applicant signs and dates by hand, and an agent who files fills in the rest.
const HANDWRITTEN_ITEMS = [
  {
    type: 'static',
    ja: { text: '以上の記載内容は事実と相違ありません。', x: 12.8, y: 208.8, right: 76.3, size: 9.5 },
    en: {
      text: 'I hereby declare that the statement given above is true and correct.',
      x: 108.2,
      y: 208.2,
      right: 168.5,
    },
  },
  {
    type: 'static',
    ja: { text: '申請人（法定代理人）の署名／申請書作成年月日', x: 12.8, y: 212.5, right: 86.4, size: 9.5 },
    en: {
      text: 'Signature of the applicant (legal representative) / Date of filling in this form',
      x: 108.2,
      y: 211.8,
      right: 174.9,
    },
    captions: [
      { text: '年', x: 145.7, y: 219.7 },
      { text: '月', x: 168.1, y: 219.7 },
      { text: '日', x: 186.7, y: 219.7 },
      { text: 'Year', x: 145, y: 223 },
      { text: 'Month', x: 166.8, y: 223 },
      { text: 'Day', x: 187.4, y: 223 },
    ],
    rules: [
      { left: 12.6, right: 192, y: 223.7 },
      { left: 12.6, right: 192, y: 224.1 },
    ],
  },
  {
    type: 'static',
    captions: [
      { text: '注', x: 7.2, y: 230.5, size: 7.9 },
      { text: '意', x: 20.7, y: 230.5, size: 7.9 },
      {
        text: '申請書作成後申請までに記載内容に変更が生じた場合，申請人（法定代理人）が変更箇所を訂正し，署名すること。',
        x: 24.1,
        y: 230.5,
        right: 169.1,
        size: 7.9,
      },
      { text: '申請書作成年月日は申請人（法定代理人）が自署すること。', x: 24.1, y: 234.2, right: 99.4, size: 7.9 },
      { text: 'Attention', x: 7.2, y: 237.6 },
      {
        text: 'In cases where descriptions have changed after filling in this application form up until submission of this application, the applicant (legal representative) must correct the part',
        x: 24.1,
        y: 238.1,
        right: 180.7,
      },
      { text: 'concerned and sign their name.', x: 24.1, y: 240.9, right: 52.9 },
      {
        text: 'The date of preparation of the application form must be written by the applicant (legal representative).',
        x: 24.1,
        y: 245,
        right: 115.2,
      },
    ],
  },
  {
    type: 'static',
    ja: { text: '※ 取次者', x: 7.2, y: 250.1, right: 22.6 },
    en: { text: 'Agent or other authorized person', x: 35.3, y: 249.6, right: 65 },
    rules: [{ left: 6.8, right: 197.8, y: 246, isDashed: true }],
  },
  {
    type: 'textLine',
    ja: { text: '(1)氏 名', x: 12.8, y: 253.8, right: 26.4 },
    en: { text: 'Name', x: 18.4, y: 256.9 },
    line: { left: 29.4, right: 74.3, y: 258 },
  },
  {
    type: 'textLine',
    ja: { text: '(2)住 所', x: 80.2, y: 253.8, right: 93.7 },
    en: { text: 'Address', x: 85.8, y: 257 },
    line: { left: 102.3, right: 192, y: 258 },
  },
  {
    type: 'textLine',
    ja: { text: '(3)所属機関等（親族等については，本人との関係）', x: 12.8, y: 262, right: 84.7 },
    en: {
      text: 'Organization to which the agent belongs (in case of a relative, relationship with the applicant)',
      x: 18.4,
      y: 265.3,
      right: 102,
    },
    line: { left: 18.2, right: 124.7, y: 273.6 },
  },
  {
    type: 'textLine',
    ja: { text: '電話番号', x: 136.2, y: 262, right: 148.5 },
    en: { text: 'Telephone No.', x: 141.9, y: 265.3, right: 155.2 },
    line: { left: 130.3, right: 192, y: 273.6 },
  },
];

export const V_APPLICANT_3_SHEETS = createSheetVariants({
  sheetNumber: 3,
  blankPageNumber: 4,
  captionStyles: { ja: { typeface: 'gothic', size: 8.7 }, en: { typeface: 'narrow', size: 7.1 } },
  purposeHeading: {
    ja: { text: '在留資格変更用', x: 153.1, y: 18.8, right: 172.6, size: 7.9 },
    en: { text: 'For change of status', x: 153.1, y: 22.2, right: 171.6 },
  },
  items: [HEADER_ITEM, ...DECLARATION_ITEMS, ...WORK_HISTORY_ITEMS, ...REPRESENTATIVE_ITEMS, ...HANDWRITTEN_ITEMS],
});
