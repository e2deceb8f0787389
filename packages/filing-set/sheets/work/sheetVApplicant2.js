import { LANGUAGE_PROOF_ITEMS, SKILL_PROOF_ITEMS } from './proofItems.js';
import { getInternshipNames } from './sheetVTexts.js';
import { createSheetVariants } from './sheetVVariants.js';

const HEADER_ITEM = {
  type: 'static',
  captions: [
    { text: '申請人等作成用 ２', x: 6.4, y: 9.5, right: 33.5 },
    { text: 'V', x: 43.4, y: 9.5, size: 9.3 },
    { text: '（「特定技能（１号）」・「特定技能（２号）」）', x: 49, y: 9.5, right: 124.8 },
    {
      text: 'For applicant, part 2 V ("Specified Skilled Worker ( i ) "・"Specified Skilled Worker ( ⅱ ) ")',
      x: 6.4,
      y: 13.2,
      right: 95.3,
    },
  ],
  frames: [{ left: 6.1, top: 14, right: 198.3, bottom: 286.7 }],
};

const EMPLOYER_ITEMS = [
  {
    type: 'static',
    ja: { text: '17 特定技能所属機関', x: 6.4, y: 17.6, right: 38 },
    en: { text: 'Organization of affiliation of the specified skilled worker', x: 50.5, y: 17.9, right: 105 },
  },
  {
    type: 'textLine',
    fieldKey: 'employerName',
    ja: { text: '(1)氏名又は名称', x: 11.9, y: 23.2, right: 36.3 },
    en: { text: 'Name of person or organization', x: 17.4, y: 26.7, right: 45, size: 6.8 },
    line: { left: 61.2, right: 148.7, y: 27.8 },
  },
  {
    type: 'textLine',
    fieldKey: 'employerAddress',
    ja: { text: '(2)住所（所在地）', x: 11.9, y: 32.1, right: 39.6 },
    en: { text: 'Address', x: 17.4, y: 35.6, size: 6.8 },
    line: { left: 44.7, right: 111.1, y: 36.7 },
  },
  {
    type: 'textLine',
    fieldKey: 'employerPhone',
    ja: { text: '電話番号', x: 122.5, y: 32.1, right: 135.6 },
    en: { text: 'Telephone No.', x: 122.5, y: 35.6, right: 135.4, size: 6.8 },
    line: { left: 148.7, right: 192.8, y: 36.7 },
  },
];

const INTERNSHIP_TABLE = {
  type: 'table',
  fieldKey: 'internships',
  ja: {
    text: '20 良好に修了した技能実習2号（上記18，19において技能実習2号を良好に修了を選択した場合に記入）',
    x: 6.4,
    y: 165.1,
    right: 162.7,
  },
  en: {
    text: 'Technical Intern Training (ii) that was successfully completed (Fill in this section if you selected "Successfully completed Technical Intern Training (ii) in 18 and 19 above)',
    x: 11.9,
    y: 169.4,
    right: 179.3,
  },
  top: 170.5,
  rowHeight: 46.6,
  rowCount: 2,
  pointer: { right: 192, y: 257.7 },
  captions: [
    { text: '(1)職種・作業（技能実習法施行規則別表第2の職種・作業を記入）', x: 11.9, y: 173.9, right: 111 },
    { text: '（複数ある場合には(2)に記入）', x: 11.9, y: 215.6, right: 59.4 },
    { text: '(Fill in (2) if you have several forms of proof)', x: 67.1, y: 215.1, right: 110.9 },
    { text: '(2)職種・作業（技能実習法施行規則別表第2の職種・作業を記入）', x: 11.9, y: 220.4, right: 111 },
  ],
  columns: [
    {
      type: 'static',
      captions: [{ text: 'Occupation / Operations', x: 17.4, y: 177.4, right: 41.5 }],
    },
    {
      type: 'textLine',
      fieldKey: 'trade',
      label: '職種',
      getText: (answers) => getInternshipNames(answers).occupation,
      ja: { text: '職種', x: 17.4, y: 185.8, right: 24 },
      en: { text: 'Occupation', x: 17.4, y: 189.4 },
      line: { left: 33.7, right: 83.3, y: 190.4 },
    },
    {
      type: 'textLine',
      fieldKey: 'trade',
      label: '作業',
      getText: (answers) => getInternshipNames(answers).operation,
      ja: { text: '作業', x: 94.9, y: 185.8, right: 101.5 },
      en: { text: 'Operations', x: 94.9, y: 189.4 },
      line: { left: 111.1, right: 187.3, y: 190.4 },
    },
    {
      type: 'checkBoxes',
      fieldKey: 'completionProof',
      ja: { text: '良好に修了したことの証明', x: 17.4, y: 194.7, right: 57 },
      en: { text: 'Proof of successful completion', x: 67.1, y: 194.2, right: 97.5 },
      choices: [
        {
          value: 'practicalTest',
          ja: { text: '□', x: 22.9, y: 199.3 },
          captions: [
            {
              text: '3級の技能検定又はこれに相当する技能実習評価試験の実技試験の合格による証明',
              x: 28.4,
              y: 199.6,
              right: 149.3,
            },
            {
              text: 'Proof based on passing Grade 3 of the National Trade Skills Test or the practical test of an equivalent technical intern training evaluation exam',
              x: 28.4,
              y: 203,
              right: 152.7,
              size: 6.8,
            },
          ],
        },
        {
          value: 'trainingReport',
          ja: { text: '□', x: 22.9, y: 207.3 },
          captions: [
            { text: '実習状況に関する書面による証明', x: 28.4, y: 207.6, right: 77.9 },
            {
              text: 'Proof based on a document relating to the status of the technical intern training',
              x: 28.4,
              y: 211.1,
              right: 106.6,
            },
          ],
        },
      ],
    },
  ],
};

const TOTAL_STAY_ITEMS = [
  {
    type: 'static',
    ja: {
      text: '21 申請時における特定技能1号での通算在留期間（過去の在留歴を含む。「特定技能1号」での在留を希',
      x: 6.4,
      y: 262.2,
      right: 160.9,
    },
    en: {
      text: 'Cumulative period of stay with "Specified Skilled Worker (i)" at the time of submitting this application (including past residence history; fill in this section if you wish to reside in Japan with the status of residence',
      x: 11.9,
      y: 270.2,
      right: 191.7,
      size: 6.8,
    },
    captions: [
      { text: '望する場合に記入）', x: 11.9, y: 266.2, right: 41.4 },
      { text: 'of "Specified Skilled Worker (i)")', x: 11.9, y: 273, right: 39.6, size: 6.8 },
    ],
    rules: [{ left: 17.1, right: 61.2, y: 282.7 }],
  },
  {
    type: 'textBox',
    fieldKey: 'totalStayYears',
    ja: { text: '年', x: 34, y: 278.2 },
    en: { text: 'Year', x: 34.3, y: 281.6, size: 6.8 },
    align: 'center',
    box: { left: 17.1, top: 275.5, right: 33.5, bottom: 282.4 },
  },
  {
    type: 'textBox',
    fieldKey: 'totalStayMonths',
    ja: { text: '月', x: 56, y: 278.2 },
    en: { text: 'Month', x: 56, y: 281.6, size: 6.8 },
    align: 'center',
    box: { left: 39, top: 275.5, right: 55.5, bottom: 282.4 },
  },
];

const TRADE_NOTE_START =
  '(Fill in the occupation /operations under Appended Table II of the Ordinance for Enforcement of the Act on Proper Technical Intern Training';

/** The note in each row of INTERNSHIP_TABLE, whose first line ends one word later on the renewal form. */
function createTradeNoteItem(firstLine, secondLine) {
  const style = { x: 45, size: 6.8, typeface: 'gothic' };
  const captions = [0, INTERNSHIP_TABLE.rowHeight].flatMap((offsetY) => [
    { ...style, ...firstLine, y: 177.9 + offsetY },
    { ...style, ...secondLine, y: 180.6 + offsetY },
  ]);
  return { type: 'static', captions };
}

export const V_APPLICANT_2_SHEETS = createSheetVariants({
  sheetNumber: 2,
  blankPageNumber: 3,
  captionStyles: { ja: { typeface: 'gothic', size: 9.3 }, en: { typeface: 'narrow', size: 7.7 } },
  purposeHeading: {
    ja: { text: '在留資格変更用', x: 154.5, y: 9.3, right: 175.5, size: 8.5 },
    en: { text: 'For change of status', x: 154.5, y: 13, right: 174.9 },
  },
  items: [
    HEADER_ITEM,
    ...EMPLOYER_ITEMS,
    ...SKILL_PROOF_ITEMS,
    ...LANGUAGE_PROOF_ITEMS,
    INTERNSHIP_TABLE,
    ...TOTAL_STAY_ITEMS,
  ],
  changeItems: [
    createTradeNoteItem(
      { text: TRADE_NOTE_START, right: 191.1 },
      { text: 'and Protection of Technical Intern Trainees)', right: 92 },
    ),
  ],
  renewalItems: [
    createTradeNoteItem(
      { text: `${TRADE_NOTE_START} and`, right: 186 },
      { text: 'Protection of Technical Intern Trainees)', right: 83.9 },
    ),
  ],
});
