import { createContactItems, selectChoiceOrOther, selectContact, selectRegistration } from './familySources.js';
import {
  AGENT_ITEMS,
  AGENT_ORGANIZATION_ITEM,
  ATTENTION_ITEM,
  DECLARATION_ITEM,
  REPRESENTATIVE_LINES,
  SIGNATURE_DATE_ITEM,
} from './sheetRClosingItems.js';

export const APPLICANT_HEADER_ITEM = {
  type: 'static',
  captions: [
    {
      text: '申請人等作成用 ２ Ｒ （「家族滞在」・「特定活動（研究活動等家族），',
      x: 20.4,
      y: 13.7,
      right: 124.5,
      typeface: 'gothic',
    },
    { text: '（EPA家族），（本邦大卒者家族）', x: 124.5, y: 13.7, right: 168.5, size: 9.2, typeface: 'gothic' },
    { text: '」）', x: 168.5, y: 13.7, right: 172.1 },
    { text: 'For applicant, part 2 R', x: 20.3, y: 17.9, right: 44 },
    {
      text: 'whose status is Designated Activities (Researcher or IT engineer / Nurse and Certified Careworker under EPA / Graduate from a university in Japan)"）',
      x: 20.3,
      y: 21.7,
      right: 148.5,
      size: 6.6,
    },
  ],
  frames: [{ left: 19.8, top: 23, right: 189, bottom: 279.9 }],
};

export const REGISTRATION_ITEMS = [
  {
    type: 'textLine',
    ...selectRegistration('JapanOffice'),
    ja: { text: '(1)日本国届出先', x: 25.1, y: 35.9, right: 50.5 },
    en: { text: 'Japanese authorities', x: 29.7, y: 39.8, right: 51.7 },
    line: { left: 57.4, right: 132.6, y: 40.7 },
  },
  {
    type: 'date',
    ...selectRegistration('JapanDate'),
    ja: { text: '届出年月日', x: 29.8, y: 44.9, right: 47.6 },
    en: { text: 'Date of registration', x: 29.7, y: 48.8, right: 49.9 },
    line: { left: 57.4, right: 118.5, y: 49.8 },
    units: { yearX: 79.3, monthX: 98.1, dayX: 114.5, y: 44.7, englishY: 48.6 },
  },
  {
    type: 'textLine',
    ...selectRegistration('ForeignOffice'),
    ja: { text: '(2)本国等届出先', x: 25.1, y: 54.1, right: 50.5 },
    en: { text: 'Foreign authorities', x: 29.7, y: 57.9, right: 49.5 },
    line: { left: 57.4, right: 132.6, y: 58.8 },
  },
  {
    type: 'date',
    ...selectRegistration('ForeignDate'),
    ja: { text: '届出年月日', x: 29.8, y: 63, right: 47.6 },
    en: { text: 'Date of registration', x: 29.7, y: 66.9, right: 49.9 },
    line: { left: 57.4, right: 118.5, y: 68 },
    units: { yearX: 79.3, monthX: 98.1, dayX: 114.5, y: 62.9, englishY: 66.8 },
  },
];

export const SUPPORT_METHOD_ITEMS = [
  {
    type: 'checkBoxes',
    fieldKey: 'supportMethods',
    ja: { text: '18 滞在費支弁方法', x: 20.4, y: 72, right: 51.3 },
    en: { text: 'Method of support', x: 25, y: 75.8, right: 44.2 },
    choices: [
      {
        value: 'relatives',
        ja: { text: '□ 親族負担', x: 25.1, y: 80.1, right: 44.1 },
        en: { text: 'Relatives', x: 29.7, y: 83.9 },
      },
      {
        value: 'remittance',
        ja: { text: '□ 外国からの送金', x: 72.1, y: 80.1, right: 100.5 },
        en: { text: 'Remittances from abroad', x: 76.7, y: 83.9, right: 103.5 },
      },
      {
        value: 'guarantor',
        ja: { text: '□ 身元保証人負担', x: 128.5, y: 80.1, right: 158.1 },
        en: { text: 'Guarantor', x: 133.1, y: 83.9 },
      },
      {
        value: 'other',
        ja: { text: '□ その他 （', x: 25.1, y: 88.9, right: 42.9 },
        en: { text: 'Others', x: 29.7, y: 92.8 },
      },
    ],
  },
  {
    type: 'textBox',
    fieldKey: 'supportMethodOther',
    captions: [{ text: '）', x: 170.8, y: 88.9 }],
    box: { left: 43, top: 85, right: 170.5, bottom: 90.4 },
  },
];

const PART_TIME_ITEMS = [
  {
    type: 'circledChoice',
    fieldKey: 'hasPartTimeJob',
    ja: { text: '19 資格外活動の有無', x: 20.4, y: 97.9, right: 54.7 },
    en: {
      text: 'Are you engaging in activities other than those permitted under the status of residence previously granted?',
      x: 25,
      y: 101.7,
      right: 137.3,
    },
    captions: [
      { text: '有 ・ 無', x: 153, y: 97.8, right: 164 },
      { text: 'Yes / No', x: 154, y: 101.6, right: 163.2 },
      {
        text: '有の場合は，(1)から(4)までの各欄を記入（複数ある場合は全て記入すること）※任意様式の別紙可',
        x: 25.1,
        y: 106,
        right: 170.4,
      },
      { text: 'Fill in (1) to (4) when your answer is "Yes".', x: 25, y: 109.9, right: 70.1 },
      {
        text: '(Give the information for all of the companies if the applicant works for multiple companies)*another paper',
        x: 72,
        y: 109.9,
        right: 183.6,
      },
      { text: 'may be attached, which does not have to use a prescribed format.', x: 72, y: 113.6, right: 141.6 },
    ],
    choices: [
      { value: 'yes', x: 154.8, y: 96.5 },
      { value: 'no', x: 162.2, y: 96.5 },
    ],
  },
  {
    type: 'table',
    fieldKey: 'partTimeJobs',
    top: 114.5,
    rowHeight: 35.5,
    rowCount: 1,
    pointer: { right: 184.3, y: 140.5 },
    columns: [
      {
        type: 'textLine',
        ...selectChoiceOrOther('workType'),
        ja: { text: '(1)内 容', x: 25.1, y: 118.2, right: 38.6 },
        en: { text: 'Type of work', x: 29.7, y: 122, right: 43.4 },
        line: { left: 48, right: 184.3, y: 122.9 },
      },
      {
        type: 'textLine',
        fieldKey: 'workplaceName',
        ja: { text: '(2)名称', x: 25.1, y: 127.1, right: 36.2 },
        en: { text: 'Name', x: 29.7, y: 130.9 },
        line: { left: 38.6, right: 90.3, y: 131.9 },
      },
      {
        type: 'textLine',
        fieldKey: 'workplaceBranch',
        ja: { text: '支店・事業所名', x: 95.6, y: 126.9, right: 117.6, size: 9.6 },
        en: { text: 'Name of branch', x: 95.5, y: 130.9, right: 112.5 },
        line: { left: 118.5, right: 184.3, y: 131.9 },
      },
      {
        type: 'textLine',
        fieldKey: 'workplacePhone',
        ja: { text: '電話番号', x: 29.8, y: 136.1, right: 44.1 },
        en: { text: 'Telephone No.', x: 29.7, y: 139.9, right: 45.3 },
        line: { left: 52.7, right: 104.4, y: 140.9 },
      },
      {
        type: 'textLine',
        fieldKey: 'weeklyHours',
        align: 'right',
        ja: { text: '(3)週間稼働時間', x: 25.1, y: 145.1, right: 50.5 },
        en: { text: 'Work time per week', x: 29.7, y: 148.9, right: 50.8 },
        captions: [
          { text: '時間', x: 72.1, y: 145.1, right: 79.2 },
          { text: 'Hour(s)', x: 72, y: 148.9 },
        ],
        line: { left: 52.7, right: 71.5, y: 149.8 },
      },
      {
        type: 'textLine',
        fieldKey: 'pay',
        align: 'right',
        ja: { text: '(4)報 酬', x: 86.2, y: 145.1, right: 99.7 },
        en: { text: 'Salary', x: 90.8, y: 148.9 },
        captions: [
          { text: '円 （', x: 128.5, y: 145.1, right: 136 },
          { text: 'Yen', x: 128.4, y: 148.9 },
        ],
        line: { left: 99.7, right: 127.9, y: 149.8 },
      },
      {
        type: 'checkBoxes',
        fieldKey: 'payPeriod',
        choices: [
          {
            value: 'monthly',
            ja: { text: '□ 月額', x: 137.9, y: 145.1, right: 149.7 },
            en: { text: 'Monthly', x: 142.5, y: 148.9 },
          },
          {
            value: 'daily',
            ja: { text: '□ 日額 ）', x: 152, y: 145.1, right: 166.7 },
            en: { text: 'Daily', x: 156.6, y: 148.9 },
          },
        ],
      },
    ],
  },
];

/**
 * The change form's page is identical, so a change uses this sheet too.
 *
 * @type {import('../types.js').Sheet}
 */
export const EXTENSION_R_APPLICANT_2 = {
  id: 'extension-r-applicant-2',
  title: '申請人等作成用2',
  blank: { id: 'isa-extension-r-dependent', pageNumber: 3 },
  captionStyles: { ja: { typeface: 'mincho', size: 10.1 }, en: { typeface: 'narrow', size: 8.3 } },
  items: [
    APPLICANT_HEADER_ITEM,
    {
      type: 'static',
      ja: { text: '在留期間更新・在留資格変更用', x: 151.9, y: 17.8, right: 191.4, size: 8.3 },
      en: { text: 'For extension or change of status', x: 153.2, y: 22, right: 188.6 },
      captions: [
        { text: '（"Dependent" / "Dependent who lives with their supporter', x: 44.7, y: 17.9, right: 98.9, size: 7.3 },
      ],
    },
    {
      type: 'static',
      ja: {
        text: '17 配偶者については婚姻，子については出生又は縁組の届出先及び届出年月日',
        x: 20.4,
        y: 27.6,
        right: 144.2,
      },
      en: {
        text: 'For a spouse, the place and date of notification of marriage, and for a child, the place and date of notification of birth or adoption.',
        x: 25,
        y: 31.5,
        right: 160.6,
      },
    },
    ...REGISTRATION_ITEMS,
    ...SUPPORT_METHOD_ITEMS,
    ...PART_TIME_ITEMS,
    {
      type: 'static',
      ja: { text: '20 代理人（法定代理人による申請の場合に記入）', x: 20.4, y: 154.1, right: 95.5 },
      en: { text: 'Legal representative (in case of legal representative)', x: 100.2, y: 153.8, right: 155.7 },
    },
    ...createContactItems(selectContact('representative'), REPRESENTATIVE_LINES),
    DECLARATION_ITEM,
    SIGNATURE_DATE_ITEM,
    ATTENTION_ITEM,
    ...AGENT_ITEMS,
    AGENT_ORGANIZATION_ITEM,
  ],
};
