import { getFullNameText, selectOptionCodes } from '../answerTexts.js';
import { DUTIES_ITEM, JOB_TYPE_ITEMS, JOB_TYPE_NOTE_ITEMS } from './jobTypeItems.js';
import { EMPLOYMENT_TERM_ITEMS, PAY_AND_POSITION_ITEMS } from './employmentItems.js';

const EMPLOYER_1_HEADER_ITEMS = [
  {
    type: 'static',
    captions: [
      {
        text: '所属機関等作成用１ Ｎ （「高度専門職（１号イ・ロ）」・「高度専門職（２号）」 （変更申請の場合のみ）・「研究」・「技術・人文知識・国際業務」・「介護」・「技能」・',
        x: 14.2,
        y: 6.4,
        right: 168.1,
        size: 6.6,
        typeface: 'gothic',
      },
      {
        text: '「特定活動（研究活動等）,（本邦大学卒業者）」）',
        x: 14.2,
        y: 9.3,
        right: 60.2,
        size: 6.6,
        typeface: 'gothic',
      },
      {
        text: 'For organization, part 1 N ("Highly Skilled Professional(i)(a/b)" / "Highly Skilled Professional(ii)"（only in cases of change of status） /',
        x: 14.2,
        y: 12.2,
        right: 126.5,
      },
      {
        text: '"Researcher" / "Engineer / Specialist in Humanities / International Services" / "Nursing Care" / "Skilled Labor"/',
        x: 14.2,
        y: 14.9,
        right: 108.8,
      },
      {
        text: '"Designated Activities(Researcher or IT engineer of a designated organization), (Graduate from a university in Japan)")',
        x: 14.2,
        y: 17.6,
        right: 115.2,
      },
    ],
  },
  {
    type: 'static',
    ja: { text: '在留期間更新・在留資格変更用', x: 156, y: 14.9, right: 184, size: 5.9, typeface: 'gothic' },
    en: { text: 'For extension or change of status', x: 156, y: 17.7, right: 184.5 },
  },
  { type: 'static', frames: [{ left: 13.8, top: 18.3, right: 197.5, bottom: 286.5 }] },
];

const CONTRACT_ITEMS = [
  {
    type: 'textLine',
    fieldKey: 'familyName',
    getText: getFullNameText,
    label: '氏名',
    ja: { text: '1 契約又は招へいしている外国人の氏名', x: 14.3, y: 21.6, right: 64.6 },
    en: {
      text: 'Name and residence card of foreign national being offered a contract or invitation',
      x: 19.4,
      y: 24.5,
      right: 79.6,
      size: 5.9,
    },
    captions: [
      { text: '氏 名', x: 19.6, y: 27.9, right: 26.2 },
      { text: 'Name', x: 19.5, y: 30.8 },
    ],
    line: { left: 34.8, right: 97.8, y: 31.5 },
    height: 6.2,
  },
  {
    type: 'checkBoxes',
    fieldKey: 'contractType',
    ja: { text: '2 契約の形態', x: 14.3, y: 34.8, right: 31.9 },
    en: { text: 'Type of contract', x: 35.2, y: 34.5, right: 47.3, size: 5.9 },
    choices: [
      {
        value: 'employment',
        ja: { text: '□ 雇用', x: 20.4, y: 38.7, right: 32.5 },
        en: { text: 'Employment', x: 24.7, y: 41.6 },
      },
      {
        value: 'entrustment',
        ja: { text: '□ 委任', x: 46.6, y: 38.7, right: 56.8 },
        en: { text: 'Entrustment', x: 51, y: 41.6 },
      },
      {
        value: 'service',
        ja: { text: '□ 請負', x: 72.9, y: 38.7, right: 83.1 },
        en: { text: 'Service contract', x: 77.2, y: 41.6, right: 91 },
      },
      {
        value: 'other',
        ja: { text: '□ その他（', x: 99.1, y: 38.7, right: 113.3 },
        en: { text: 'Others', x: 103.5, y: 41.6 },
      },
    ],
  },
  {
    type: 'textBox',
    fieldKey: 'contractTypeOther',
    box: { left: 113.3, top: 35, right: 150.8, bottom: 40.6 },
    captions: [{ text: ')', x: 150.8, y: 38.7, size: 8.2 }],
  },
];

const ORGANIZATION_ITEMS = [
  {
    type: 'static',
    ja: { text: '3 所属機関等勤務先', x: 14.3, y: 45.6, right: 40.7 },
    en: {
      text: 'The contracting organization such as the organization of affiliation',
      x: 45.7,
      y: 45.3,
      right: 94.5,
      size: 5.9,
    },
    captions: [
      {
        text: '※(1)，(3)，(4)，(6)及び(9)については，主に勤務させる場所について記載すること。',
        x: 19.5,
        y: 50,
        right: 90.7,
        size: 5.9,
      },
      {
        text: 'For sub-items (1),(3),(4),(6) and (9),fill in the information of principal place of employment where foreign national is to work.',
        x: 20.9,
        y: 52.5,
        right: 111.9,
        size: 5.9,
      },
      {
        text: '※国・地方公共団体，独立行政法人，公益財団・社団法人その他非営利法人の場合は(7)及び(8)の記載は不要。',
        x: 19.5,
        y: 55.1,
        right: 116.9,
        size: 5.9,
      },
      {
        text: 'In cases of a national or local government, incorporated administrative agency, public interest incorporated association or foundation or some other nonprofit corporation, you are not required to fill in sub-items (7) and (8).',
        x: 20.9,
        y: 57.6,
        right: 183.9,
        size: 5.9,
      },
    ],
  },
  {
    type: 'textLine',
    fieldKey: 'employerName',
    ja: { text: '(1)名称', x: 19.6, y: 63.6, right: 28.5 },
    en: { text: 'Name', x: 24.7, y: 66.5 },
    line: { left: 34.8, right: 92.5, y: 70.4 },
    height: 9,
  },
  {
    type: 'digitBoxes',
    fieldKey: 'employerCorporateNumber',
    ja: { text: '(2)法人番号（13桁）', x: 98.3, y: 63.6, right: 121.7 },
    en: { text: 'Corporation no. (combination of 13 numbers and letters)', x: 124.4, y: 63.2, right: 166.1, size: 5.9 },
    box: { left: 103, top: 64.2, right: 171.3, bottom: 70.4 },
    cellCount: 13,
  },
  {
    type: 'textLine',
    fieldKey: 'employerBranch',
    ja: { text: '(3)支店・事業所名', x: 19.6, y: 73.7, right: 41.5 },
    en: { text: 'Name of branch', x: 24.7, y: 76.6, right: 38.4 },
    line: { left: 50.5, right: 113.5, y: 77.3 },
  },
  {
    type: 'digitBoxes',
    fieldKey: 'employerInsuranceNumber',
    ja: { text: '(4)雇用保険適用事業所番号（11桁） ※非該当事業所は記入省略', x: 19.6, y: 80.6, right: 94.5 },
    en: {
      text: 'Employment insurance application office number (11 digits) *If not applicable, it should be omitted.',
      x: 24.7,
      y: 83.4,
      right: 108.2,
    },
    box: { left: 24.3, top: 84.1, right: 92.5, bottom: 90 },
    cellCount: 13,
    separatorIndexes: [4, 11],
  },
  {
    type: 'static',
    ja: { text: '(5)業種', x: 19.6, y: 93.3, right: 28.5 },
    en: { text: 'Business type', x: 30, y: 93.1, right: 42 },
  },
  {
    type: 'textBox',
    ...selectOptionCodes('employerIndustry'),
    captions: [
      { text: '○主たる業種を別紙「業種一覧」から選択して番号を記入（１つのみ）', x: 24.8, y: 96.5, right: 106.5 },
      {
        text: 'Select the main business type from the attached sheet "a list of business type "',
        x: 24.6,
        y: 99.1,
        right: 77.7,
        size: 5.2,
      },
      { text: 'and write the corresponding number (select only one)', x: 24.6, y: 103, right: 60.5, size: 5.2 },
    ],
    box: { left: 155.5, top: 93.9, right: 166, bottom: 100.1 },
    hasBorder: true,
    align: 'center',
  },
  {
    type: 'textBox',
    ...selectOptionCodes('employerOtherIndustries'),
    ja: {
      text: '○他に業種があれば別紙「業種一覧」から選択して番号を記入（複数選択可）',
      x: 24.8,
      y: 106.6,
      right: 117,
    },
    en: {
      text: 'If there are another other business types, select from the attached sheet "a list of business type " and write the corresponding number (multiple answers possible)',
      x: 25.5,
      y: 109.2,
      right: 134.4,
      size: 5.2,
    },
    box: { left: 150.3, top: 100.8, right: 166, bottom: 107.1 },
    hasBorder: true,
    align: 'center',
  },
  {
    type: 'textLine',
    fieldKey: 'employerAddress',
    ja: { text: '(6)所在地', x: 19.6, y: 113.5, right: 31.4 },
    en: { text: 'Address', x: 24.7, y: 116.4 },
    line: { left: 40, right: 118.8, y: 117.1 },
  },
  {
    type: 'textLine',
    fieldKey: 'employerPhone',
    ja: { text: '電話番号', x: 124.5, y: 113.5, right: 136.1 },
    en: { text: 'Telephone No.', x: 124.5, y: 116.4, right: 137 },
    line: { left: 145, right: 192.3, y: 117.1 },
  },
  {
    type: 'textLine',
    fieldKey: 'employerCapital',
    ja: { text: '(7)資本金', x: 19.6, y: 120.4, right: 31.4 },
    en: { text: 'Capital', x: 24.7, y: 123.4 },
    captions: [
      { text: '円', x: 87.8, y: 120.4 },
      { text: 'Yen', x: 87.7, y: 123.4 },
    ],
    line: { left: 40, right: 87.3, y: 124.1 },
    align: 'right',
  },
  {
    type: 'textLine',
    fieldKey: 'employerAnnualSales',
    ja: { text: '(8)年間売上高（直近年度）', x: 103.5, y: 120.4, right: 135.6 },
    en: { text: 'Annual sales (latest year)', x: 108.7, y: 123.4, right: 130.4 },
    captions: [
      { text: '円', x: 187.5, y: 120.4 },
      { text: 'Yen', x: 187.5, y: 123.4 },
    ],
    line: { left: 150.2, right: 187, y: 124.1 },
    align: 'right',
  },
  {
    type: 'textLine',
    fieldKey: 'employerEmployeeCount',
    ja: { text: '(9)従業員数', x: 19.6, y: 127.4, right: 34.3 },
    en: { text: 'Number of employees', x: 24.7, y: 130.3, right: 43.5 },
    captions: [{ text: '名', x: 93.9, y: 127.4 }],
    line: { left: 55.8, right: 92.5, y: 131 },
    align: 'right',
  },
  {
    type: 'textLine',
    fieldKey: 'employerForeignEmployeeCount',
    ja: { text: '外国人職員数', x: 24.8, y: 133.6, right: 42.1 },
    en: { text: 'Number of foreign employees', x: 24.7, y: 136.6, right: 49.9 },
    captions: [{ text: '名', x: 103.5, y: 133.6 }],
    line: { left: 71.5, right: 103, y: 137.3 },
    height: 6,
    align: 'right',
  },
  {
    type: 'textLine',
    fieldKey: 'employerInternCount',
    ja: { text: '（このうち技能実習生）', x: 114, y: 133.6, right: 140.6 },
    en: { text: 'Of which number, technical intern trainees', x: 114, y: 136.6, right: 149.8 },
    captions: [{ text: '名', x: 187.5, y: 136.8 }],
    line: { left: 166, right: 187, y: 137.3 },
    align: 'right',
  },
];

/** @type {import('../types.js').Sheet} */
export const EXTENSION_N_EMPLOYER_1 = {
  id: 'extension-n-employer-1',
  title: '所属機関等作成用1',
  blank: { id: 'isa-extension-n-engineer', pageNumber: 4 },
  captionStyles: { ja: { typeface: 'mincho', size: 8.2 }, en: { typeface: 'narrow', size: 6.6 } },
  answerSize: 9,
  items: [
    ...EMPLOYER_1_HEADER_ITEMS,
    ...CONTRACT_ITEMS,
    ...ORGANIZATION_ITEMS,
    ...EMPLOYMENT_TERM_ITEMS,
    ...PAY_AND_POSITION_ITEMS,
    ...JOB_TYPE_ITEMS,
    ...JOB_TYPE_NOTE_ITEMS,
    DUTIES_ITEM,
  ],
};
