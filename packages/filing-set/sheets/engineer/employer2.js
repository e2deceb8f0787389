import { joinAnswers, selectOptionCodes } from '../answerTexts.js';

const EMPLOYER_2_HEADER_ITEMS = [
  {
    type: 'static',
    captions: [
      {
        text: '所属機関等作成用 ２ Ｎ （「高度専門職（１号イ・ロ）」・「高度専門職（２号）」 （変更申請の場合のみ）・「研究」・「技術・人文知識・国際業務」・',
        x: 12.4,
        y: 11.2,
        right: 197.7,
        size: 8.9,
        typeface: 'gothic',
      },
      {
        text: '「介護」・「技能」・「特定活動（研究活動等）,（本邦大学卒業者）」）',
        x: 19.2,
        y: 15.2,
        right: 102.8,
        size: 8.9,
        typeface: 'gothic',
      },
      {
        text: 'For organization, part 2 N("Highly Skilled Professional(i)(a/b)" / "Highly Skilled Professional(ii)"（only in cases of change of status） /',
        x: 19.1,
        y: 19,
        right: 168.3,
      },
      {
        text: '"Researcher" / "Engineer / Specialist in Humanities / International Services" / "Nursing Care" / "Skilled Labor"/',
        x: 19.1,
        y: 22.7,
        right: 145.7,
      },
      {
        text: '"Designated Activities(Researcher or IT engineer of a designated organization), (Graduate from a university in Japan)")',
        x: 19.1,
        y: 26.3,
        right: 154.4,
      },
    ],
  },
  {
    type: 'static',
    ja: { text: '在留期間更新・在留資格変更用', x: 156.3, y: 22.6, right: 194, size: 7.9, typeface: 'gothic' },
    en: { text: 'For extension or change of status', x: 156.3, y: 26.5, right: 194.5 },
  },
  { type: 'static', frames: [{ left: 11.9, top: 27.2, right: 197.8, bottom: 287.7 }] },
];

const DISPATCH_ITEMS = [
  {
    type: 'static',
    ja: { text: '11 派遣先等 （人材派遣の場合又は勤務地が3と異なる場合に記入）', x: 12.5, y: 31.6, right: 123 },
    en: {
      text: 'Dispatch site (Fill in the following if your answer to question 3-(4) is "Dispatch of personnel" or if the place of employment differs from that given in 3)',
      x: 19.1,
      y: 35.6,
      right: 187.6,
    },
  },
  {
    type: 'textLine',
    fieldKey: 'hostName',
    ja: { text: '(1)名称', x: 19.3, y: 39.9, right: 31.3 },
    en: { text: 'Name', x: 24.2, y: 44.6 },
    line: { left: 33.8, right: 89.7, y: 49.5 },
    height: 9,
  },
  {
    type: 'digitBoxes',
    fieldKey: 'hostCorporateNumber',
    ja: { text: '(2)法人番号（13桁）', x: 95.5, y: 39.9, right: 126.8 },
    en: { text: 'Corporation no. (combination of 13 numbers and letters)', x: 135.9, y: 39.3, right: 190.3, size: 7.6 },
    box: { left: 99.9, top: 41.5, right: 167.3, bottom: 49.5 },
    cellCount: 13,
  },
  {
    type: 'textLine',
    fieldKey: 'hostBranch',
    ja: { text: '(3)支店・事業所名', x: 19.3, y: 56.9, right: 48.6 },
    en: { text: 'Name of branch', x: 24.2, y: 60.8, right: 42.6 },
    line: { left: 49.1, right: 94.8, y: 61.7 },
  },
  {
    type: 'digitBoxes',
    fieldKey: 'hostInsuranceNumber',
    ja: { text: '(４)雇用保険適用事業所番号（11桁）※非該当事業所は記入省略', x: 19.3, y: 69.2, right: 124.2 },
    en: {
      text: 'Employment insurance application office number (11 digits) *If not applicable, it should be omitted.',
      x: 24.2,
      y: 72.7,
      right: 136,
    },
    box: { left: 23.7, top: 74.4, right: 89.7, bottom: 81.9 },
    cellCount: 13,
    separatorIndexes: [4, 11],
  },
  {
    type: 'static',
    ja: { text: '(5)業種', x: 19.3, y: 89, right: 31.3 },
    en: { text: 'Business type', x: 36.4, y: 88.8, right: 52.4 },
  },
  {
    type: 'textBox',
    ...selectOptionCodes('hostIndustry'),
    ja: { text: '○ 主たる業種を別紙「業種一覧」から選択して番号を記入（１つのみ）', x: 24.4, y: 92.8, right: 134.9 },
    en: {
      text: 'Select the main business type from the attached sheet "a list of business type " and write the corresponding number (select only one)',
      x: 29.3,
      y: 96.1,
      right: 160,
      size: 7.7,
    },
    box: { left: 172.4, top: 89.5, right: 182.6, bottom: 97 },
    hasBorder: true,
    align: 'center',
  },
  {
    type: 'textBox',
    ...selectOptionCodes('hostOtherIndustries'),
    ja: {
      text: '○ 他に業種があれば別紙「業種一覧」から選択して番号を記入（複数選択可）',
      x: 24.4,
      y: 101.4,
      right: 148.9,
    },
    en: {
      text: 'If there are other business types, select from the attached sheet "a list of business type " and write the corresponding number (multiple answers possible)',
      x: 29.2,
      y: 105.3,
      right: 159.5,
      size: 6.6,
    },
    box: { left: 167.3, top: 97.9, right: 182.6, bottom: 106.4 },
    hasBorder: true,
    align: 'center',
  },
  {
    type: 'textLine',
    fieldKey: 'hostAddress',
    ja: { text: '(6)所在地', x: 19.3, y: 114.1, right: 35.1 },
    en: { text: 'Address', x: 24.2, y: 117.9 },
    line: { left: 44, right: 182.6, y: 118.9 },
  },
  {
    type: 'textLine',
    fieldKey: 'hostPhone',
    ja: { text: '電話番号', x: 24.3, y: 122.4, right: 39.8 },
    en: { text: 'Telephone No.', x: 24.2, y: 126.3, right: 41.1 },
    line: { left: 44, right: 99.9, y: 127.3 },
  },
  {
    type: 'textLine',
    fieldKey: 'hostCapital',
    ja: { text: '(7)資本金', x: 19.3, y: 135, right: 35.1 },
    en: { text: 'Capital', x: 24.2, y: 138.9 },
    captions: [
      { text: '円', x: 85.3, y: 135 },
      { text: 'Yen', x: 85.2, y: 139, size: 10 },
    ],
    line: { left: 38.9, right: 84.7, y: 139.8 },
    align: 'right',
  },
  {
    type: 'textLine',
    fieldKey: 'hostAnnualSales',
    ja: { text: '(8)年間売上高（直近年度）', x: 19.3, y: 147.5, right: 62.1 },
    en: { text: 'Annual sales (latest year)', x: 24.2, y: 151.5, right: 53.2 },
    captions: [
      { text: '円', x: 95.5, y: 147.5 },
      { text: 'Yen', x: 95.4, y: 151.6, size: 10 },
    ],
    line: { left: 64.3, right: 94.8, y: 152.4 },
    align: 'right',
  },
  {
    type: 'textLine',
    fieldKey: 'dispatchStartDate',
    getText: joinAnswers(['dispatchStartDate', 'dispatchEndDate'], '～\n'),
    label: '派遣予定期間',
    ja: { text: '(9)派遣予定期間', x: 19.3, y: 160, right: 46.7 },
    en: { text: 'Period of dispatch', x: 24.2, y: 163.9, right: 44.8 },
    line: { left: 49.1, right: 94.8, y: 164.8 },
    height: 8.6,
  },
];

// The form accepts the representative's name in print (記名). The employer adds the date.
const EMPLOYER_DECLARATION_ITEMS = [
  {
    type: 'static',
    ja: { text: '以上の記載内容は事実と相違ありません。', x: 19.3, y: 172.6, right: 93.8, size: 11.9, isBold: true },
    en: {
      text: 'I hereby declare that the statement given above is true and correct.',
      x: 100.4,
      y: 172.3,
      right: 176.9,
    },
  },
  {
    type: 'textBox',
    fieldKey: 'employerRepresentative',
    getText: joinAnswers(['employerName', 'employerRepresentative'], '　'),
    isPrinted: (answers) => Boolean(answers.getValue('employerRepresentative')),
    ja: {
      text: '所属機関等契約先の名称，代表者氏名の記名／申請書作成年月日',
      x: 19.3,
      y: 176.8,
      right: 140.2,
      size: 11.9,
      isBold: true,
    },
    en: {
      text: 'Name of the contracting organization and its representative of the organization ／ Date of filling in this form',
      x: 19.1,
      y: 180.6,
      right: 144.6,
    },
    box: { left: 19, top: 183, right: 135, bottom: 193.3 },
    verticalAlign: 'bottom',
  },
  {
    type: 'date',
    units: { yearX: 148.9, monthX: 170.6, dayX: 188.3, y: 189.2, englishY: 193 },
    rules: [
      { left: 18.6, right: 192.7, y: 193.8 },
      { left: 18.6, right: 192.7, y: 194.5 },
    ],
  },
  {
    type: 'static',
    ja: { text: '注意', x: 19.2, y: 197.5, right: 26.3, size: 10, isBold: true },
    en: { text: 'Attention', x: 34.4, y: 197.4 },
    captions: [
      {
        text: '申請書作成後申請までに記載内容に変更が生じた場合，所属機関等が変更箇所を訂正すること。',
        x: 19.2,
        y: 201.7,
        right: 164,
        size: 10,
        isBold: true,
      },
      {
        text: 'In cases where descriptions have changed after filling in this application form up until submission of this application, the organization must',
        x: 19.1,
        y: 205.8,
        right: 176.4,
      },
      { text: 'correct the changed part.', x: 19.1, y: 210, right: 47.8 },
    ],
  },
  {
    type: 'static',
    ja: {
      text: '※ 所属機関等作成用2の申請書は，11に該当しない場合でも，提出してください。',
      x: 19.1,
      y: 214,
      right: 115.2,
      size: 7.9,
    },
    en: {
      text: 'Note : Please submit this sheet, even if you are not required to fill in item 11.',
      x: 19.1,
      y: 218,
      right: 96.2,
      size: 7.9,
    },
    rules: [{ left: 12, right: 198, y: 210.9 }],
  },
];

/** @type {import('../types.js').Sheet} */
export const EXTENSION_N_EMPLOYER_2 = {
  id: 'extension-n-employer-2',
  title: '所属機関等作成用2',
  blank: { id: 'isa-extension-n-engineer', pageNumber: 5 },
  captionStyles: { ja: { typeface: 'mincho', size: 10.9 }, en: { typeface: 'narrow', size: 8.9 } },
  items: [...EMPLOYER_2_HEADER_ITEMS, ...DISPATCH_ITEMS, ...EMPLOYER_DECLARATION_ITEMS],
};
