import { RELATIVES_TABLE } from '../engineer/relativesItems.js';
import { transformItems } from '../transformItems.js';

/** Maps item 16 and the footnotes of the extension form onto the change form. */
export const LOWER_HALF_TRANSFORM = { scaleX: 0.9688, offsetX: 4.6, scaleY: 0.9708, offsetY: 8.4 };

const TRANSFORMED_TABLE = transformItems(RELATIVES_TABLE, LOWER_HALF_TRANSFORM);

export const CHANGE_RELATIVES_ITEMS = [
  {
    type: 'circledChoice',
    fieldKey: 'hasRelativesInJapan',
    ja: {
      text: '16 在日親族（父・母・配偶者・子・兄弟姉妹・祖父母・叔(伯)父・叔(伯)母など）及び同居者',
      x: 19.9,
      y: 190.9,
      right: 148.7,
    },
    en: {
      text: 'Family in Japan (father, mother, spouse, children, siblings, grandparents, uncle, aunt and others) and anyone you currently reside with',
      x: 26.2,
      y: 194.5,
      right: 164.5,
    },
    captions: [
      {
        text: '有 （「有」の場合は，以下の欄に在日親族及び同居者を記入してください。）',
        x: 29.4,
        y: 199.3,
        right: 138,
      },
      { text: '・ 無', x: 140.3, y: 199.3, right: 147.8 },
      {
        text: 'Yes (If yes, please fill in your family members in Japan and anyone you currently reside with in the following columns.)',
        x: 29.3,
        y: 202.8,
        right: 150.6,
      },
      { text: '/ No', x: 154.4, y: 202.8, right: 161.3 },
    ],
    choices: [
      { value: 'yes', x: 31.1, y: 198.1 },
      { value: 'no', x: 146, y: 198.1 },
    ],
  },
  {
    ...TRANSFORMED_TABLE,
    columns: TRANSFORMED_TABLE.columns.map((column) =>
      column.fieldKey === 'cardNumber' ? { ...column, left: 157, right: 190.5 } : column,
    ),
    pointer: { right: 189.8, y: 264.2 },
    captions: [
      { text: '続 柄', x: 22.3, y: 208.1, right: 30.6, size: 8.9 },
      { text: 'Relationship', x: 20, y: 214.5, right: 32.8 },
      { text: '氏 名', x: 49.9, y: 208.1, right: 58.2, size: 8.9 },
      { text: 'Name', x: 50.9, y: 214.5 },
      { text: '生年月日', x: 77.5, y: 208.1, right: 90, size: 8.9 },
      { text: 'Date of birth', x: 77.4, y: 214.5, right: 90.1 },
      { text: '国 籍・地 域', x: 93.5, y: 207.7, right: 106.1, size: 6.1 },
      { text: 'Nationality/Region', x: 93.6, y: 214.2, right: 106, size: 5.3 },
      { text: '同居の有無', x: 108, y: 209.8, right: 123.5, size: 8.9 },
      { text: 'Residing with', x: 109.6, y: 212.9, right: 121.7, size: 7.1 },
      { text: 'applicant or not', x: 108.7, y: 216.1, right: 122.7, size: 7.1 },
      { text: '勤務先名称・通学先名称', x: 126.1, y: 208, right: 155.9, size: 8 },
      { text: 'Place of employment/ school', x: 128, y: 214.4, right: 154, size: 7.1 },
      { text: '在 留 カ ー ド 番 号', x: 157.5, y: 206.2, right: 190, size: 7.1 },
      { text: '特別永住者証明書番号', x: 161.4, y: 209.6, right: 186.4, size: 7.1 },
      { text: 'Residence card number', x: 163, y: 212.8, right: 184.7, size: 7.1 },
      { text: 'Special Permanent Resident Certificate number', x: 157.8, y: 215.9, right: 190, size: 5.3 },
    ],
    rules: [
      { left: 19.4, right: 190.6, y: 203.7 },
      { left: 19.4, right: 190.6, y: 216.9 },
      { left: 19.4, right: 190.3, y: 224.1, isDashed: true },
      { left: 19.4, right: 190.3, y: 231.3, isDashed: true },
      { left: 19.4, right: 190.3, y: 238.5, isDashed: true },
      { left: 19.4, right: 190.3, y: 245.7, isDashed: true },
      { left: 19.4, right: 190.3, y: 252.9, isDashed: true },
      { left: 19.4, right: 190.6, y: 260.1 },
      { x: 33.3, top: 203.9, bottom: 260.3 },
      { x: 74.5, top: 203.9, bottom: 260.3 },
      { x: 92.8, top: 203.9, bottom: 260.3 },
      { x: 106.5, top: 203.9, bottom: 260.3 },
      { x: 124.8, top: 203.9, bottom: 260.3 },
      { x: 157, top: 203.9, bottom: 260.3 },
    ],
  },
  {
    type: 'static',
    captions: [
      { text: '※', x: 25.2, y: 262.5, size: 7.1 },
      {
        text: '3について，有効な旅券を所持する場合は，旅券の身分事項ページのとおりに記載してください。',
        x: 29.2,
        y: 262.4,
        right: 123.7,
        size: 6.7,
      },
      {
        text: 'Regarding item 3, if you possess your valid passport, please fill in your name as shown in the passport.',
        x: 29.2,
        y: 265.3,
        right: 118.7,
        size: 6.7,
      },
      {
        text: '16については，記載欄が不足する場合は別紙に記入して添付すること。なお,「研修」，「技能実習」に係る申請の場合は，「在日親族」のみ記載してください。',
        x: 29.2,
        y: 268.2,
        right: 182,
        size: 6.7,
      },
      {
        text: 'Regarding item 16, if there is not enough space in the given columns to write in all of your family in Japan, fill in and attach a separate sheet.',
        x: 29.2,
        y: 271.1,
        right: 151.2,
        size: 6.7,
      },
      {
        text: 'In addition, take note that you are only required to fill in your family members in Japan for applications pertaining to “Trainee” or “Technical Intern Training”.',
        x: 29.2,
        y: 274.2,
        right: 163.6,
        size: 6.7,
      },
    ],
  },
];
