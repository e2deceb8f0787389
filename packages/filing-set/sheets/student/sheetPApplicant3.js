import { getRows } from '@sorotta/domain/fields/rows.js';

import { joinAnswers } from '../answerTexts.js';
import { selectChoiceOrOther } from '../family/familySources.js';
import { CLOSING_ITEMS } from './closingItems.js';

function listPayerValues(answers, key) {
  return getRows(answers.resolvedCase, 'payers')
    .map(({ keyPrefix }) => answers.getValue(keyPrefix + key))
    .filter(Boolean);
}

const PAYER_ITEMS = [
  {
    type: 'checkBoxes',
    fieldKey: 'payers',
    getValue: (answers) => listPayerValues(answers, 'payerKinship').join(','),
    ja: { text: '(4)申請人との関係', x: 35.6, y: 16.5, right: 61.3 },
    en: {
      text: 'Relationship with the applicant (Check one of the followings when your answer to the question 22(1) is supporter living abroad or Japan)',
      x: 39.9,
      y: 20.2,
      right: 173.5,
    },
    captions: [
      {
        text: '（上記(1)で在外経費支弁者負担又は在日経費支弁者負担を選択した場合に記入）',
        x: 62.2,
        y: 16.5,
        right: 155.8,
        size: 7.7,
      },
    ],
    choices: [
      {
        value: 'husband',
        ja: { text: '□ 夫', x: 40.1, y: 25, right: 47.7 },
        en: { text: 'Husband', x: 44.3, y: 28.5 },
      },
      { value: 'wife', ja: { text: '□ 妻', x: 53.2, y: 25, right: 60.7 }, en: { text: 'Wife', x: 57.3, y: 28.5 } },
      { value: 'father', ja: { text: '□ 父', x: 66.2, y: 25, right: 73.8 }, en: { text: 'Father', x: 70.4, y: 28.5 } },
      { value: 'mother', ja: { text: '□ 母', x: 79.3, y: 25, right: 86.9 }, en: { text: 'Mother', x: 83.5, y: 28.5 } },
      {
        value: 'grandfather',
        ja: { text: '□ 祖父', x: 92.4, y: 25, right: 103.3 },
        en: { text: 'Grandfather', x: 96.6, y: 28.5 },
      },
      {
        value: 'grandmother',
        ja: { text: '□ 祖母', x: 109.8, y: 25, right: 120.7 },
        en: { text: 'Grandmother', x: 114, y: 28.5 },
      },
      {
        value: 'adoptiveFather',
        ja: { text: '□ 養父', x: 127.3, y: 25, right: 138.2 },
        en: { text: 'Foster father', x: 131.5, y: 28.5, right: 144.1 },
      },
      {
        value: 'adoptiveMother',
        ja: { text: '□ 養母', x: 144.7, y: 25, right: 155.6 },
        en: { text: 'Foster mother', x: 148.9, y: 28.5, right: 162.7 },
      },
      {
        value: 'sibling',
        ja: { text: '□ 兄弟姉妹', x: 40.1, y: 33.2, right: 57.6 },
        en: { text: 'Brother / Sister', x: 44.3, y: 36.7, right: 59.1 },
      },
      {
        value: 'parentSibling',
        ja: { text: '□ 叔父 （伯父）・叔母（伯母）', x: 66.2, y: 33.2, right: 106.2 },
        en: { text: 'Uncle / Aunt', x: 70.4, y: 36.7, right: 82.6 },
      },
      {
        value: 'school',
        ja: { text: '□ 受入教育機関', x: 109.8, y: 33.2, right: 133.9 },
        en: { text: 'Educational institute', x: 114, y: 36.7, right: 134 },
      },
      {
        value: 'friend',
        ja: { text: '□ 友人・知人', x: 144.7, y: 33.2, right: 163.9 },
        en: { text: 'Friend / Acquaintance', x: 148.9, y: 36.7, right: 170.5 },
      },
      {
        value: 'friendRelative',
        ja: { text: '□ 友人・知人の親族', x: 40.1, y: 41.4, right: 68.9 },
        en: { text: 'Relative of friend / acquaintance', x: 44.3, y: 44.9, right: 76.1 },
      },
      {
        value: 'businessContact',
        ja: { text: '□ 取引関係者・現地企業等職員', x: 75, y: 41.4, right: 120.5 },
        en: { text: 'Business connection / Personnel of local enterprise', x: 79.1, y: 44.9, right: 129.5 },
      },
      {
        value: 'businessContactRelative',
        ja: { text: '□ 取引関係者・現地企業等職員の親族', x: 40.1, y: 49.5, right: 95.4 },
        en: { text: 'Relative of business connection / personnel of local enterprise', x: 44.3, y: 53.3, right: 105.3 },
      },
      {
        value: 'other',
        ja: { text: '□ その他 （', x: 109.8, y: 49.5, right: 126.3 },
        en: { text: 'Others', x: 114, y: 53.3 },
      },
    ],
  },
  {
    type: 'textBox',
    fieldKey: 'payers',
    getText: (answers) => listPayerValues(answers, 'payerKinshipOther').join('、'),
    captions: [{ text: '）', x: 153.4, y: 49.5 }],
    box: { left: 126.4, top: 45.7, right: 153.3, bottom: 51 },
  },
  {
    type: 'checkBoxes',
    fieldKey: 'scholarshipProviders',
    ja: {
      text: '(5)奨学金支給機関 （上記(1)で奨学金を選択した場合に記入）※複数選択可',
      x: 35.6,
      y: 58.1,
      right: 141.2,
    },
    en: {
      text: 'Organization which provide scholarship (Check one of the following when the answer to the question 22(1) is scholarship)* multiple answers possible',
      x: 39.9,
      y: 61.6,
      right: 176.6,
      size: 7.2,
    },
    choices: [
      {
        value: 'foreignGovernment',
        ja: { text: '□ 外国政府', x: 40.1, y: 66.6, right: 57.6 },
        en: { text: 'Foreign government', x: 44.3, y: 70.4, right: 64.1 },
      },
      {
        value: 'japaneseGovernment',
        ja: { text: '□ 日本国政府', x: 66.2, y: 66.6, right: 87 },
        en: { text: 'Japanese government', x: 70.4, y: 70.4, right: 92.3 },
      },
      {
        value: 'localGovernment',
        ja: { text: '□ 地方公共団体', x: 96.8, y: 66.6, right: 120.8 },
        en: { text: 'Local government', x: 101, y: 70.4, right: 118.5 },
      },
      {
        value: 'foundation',
        ja: { text: '□', x: 40.1, y: 75.2 },
        en: { text: 'Public interest incorporated association /', x: 44.3, y: 78.4, right: 84.1 },
        captions: [
          { text: '公益社団法人又は公益財団法人 （', x: 44.4, y: 75, right: 90.7, size: 8.9 },
          { text: 'Public interest incorporated foundation', x: 44.3, y: 81.8, right: 82.2 },
        ],
      },
      {
        value: 'other',
        ja: { text: '□ その他 （', x: 127.3, y: 75.2, right: 143.7 },
        en: { text: 'Others', x: 131.5, y: 78.9 },
      },
    ],
  },
  {
    type: 'textBox',
    fieldKey: 'scholarshipFoundationName',
    captions: [{ text: '）', x: 122.8, y: 75.2 }],
    box: { left: 90.8, top: 71.3, right: 122.7, bottom: 76.7 },
  },
  {
    type: 'textBox',
    fieldKey: 'scholarshipProviderOther',
    captions: [{ text: '）', x: 170.8, y: 75.2 }],
    box: { left: 143.8, top: 71.3, right: 170.7, bottom: 76.7 },
  },
];

const PART_TIME_ITEMS = [
  {
    type: 'circledChoice',
    fieldKey: 'hasPartTimeJob',
    ja: { text: '23 資格外活動の有無', x: 31.3, y: 86.3, right: 63 },
    en: {
      text: 'Are you engaging in activities other than those permitted under the status of residence previously granted?',
      x: 35.5,
      y: 89.8,
      right: 140.2,
    },
    captions: [
      { text: '有 ・ 無', x: 154.3, y: 86.1, right: 164.5 },
      { text: 'Yes / No', x: 155.2, y: 89.6, right: 163.7 },
      {
        text: '有の場合は，(1)から(4)までの各欄を記入（複数ある場合は全て記入すること）※任意様式の別紙可',
        x: 35.6,
        y: 93.8,
        right: 170.6,
      },
      { text: 'Fill in (1) to (4) when your answer is "Yes".', x: 35.5, y: 97.4, right: 77.4 },
      {
        text: '(Give the information for all of the companies if the applicant works for multiple',
        x: 79.1,
        y: 97.4,
        right: 156.4,
      },
      {
        text: 'companies)*another paper may be attached, which does not have to use a prescribed format.',
        x: 79.1,
        y: 100.8,
        right: 170.8,
      },
    ],
    choices: [
      { value: 'yes', x: 155.9, y: 85 },
      { value: 'no', x: 162.8, y: 85 },
    ],
  },
  {
    type: 'table',
    fieldKey: 'partTimeJobs',
    top: 101.5,
    rowHeight: 24.5,
    rowCount: 1,
    pointer: { right: 174.6, y: 130.6 },
    columns: [
      {
        type: 'textLine',
        ...selectChoiceOrOther('workType'),
        ja: { text: '(1)内 容', x: 35.6, y: 105, right: 48.1 },
        en: { text: 'Type of work', x: 39.9, y: 108.5, right: 52.6 },
        line: { left: 61.2, right: 174.6, y: 109.4 },
      },
      {
        type: 'textLine',
        fieldKey: 'workplaceName',
        getText: joinAnswers(['workplaceName', 'workplaceBranch']),
        ja: { text: '(2)勤務先名称', x: 35.6, y: 113.2, right: 55.8 },
        en: { text: 'Place of employment', x: 39.9, y: 116.7, right: 60.7 },
        line: { left: 61.2, right: 113.6, y: 117.6 },
      },
      {
        type: 'textLine',
        fieldKey: 'workplacePhone',
        ja: { text: '電話番号', x: 118.5, y: 113.2, right: 131.7 },
        en: { text: 'Telephone No.', x: 118.4, y: 116.7, right: 132.9 },
        line: { left: 135.3, right: 174.6, y: 117.6 },
      },
      {
        type: 'textLine',
        fieldKey: 'weeklyHours',
        align: 'right',
        ja: { text: '(3)週間稼働時間', x: 35.6, y: 121.6, right: 59.1 },
        en: { text: 'Work time per week', x: 39.9, y: 125.1, right: 59.6 },
        captions: [
          { text: '時間', x: 79.2, y: 121.6, right: 85.8 },
          { text: 'Hour(s)', x: 79.1, y: 125.1 },
        ],
        line: { left: 61.2, right: 78.7, y: 126 },
      },
      {
        type: 'textLine',
        fieldKey: 'pay',
        align: 'right',
        ja: { text: '(4)報 酬', x: 92.3, y: 121.6, right: 104.8 },
        en: { text: 'Salary', x: 96.6, y: 125.1 },
        captions: [
          { text: '円 （', x: 131.6, y: 121.6, right: 138.5 },
          { text: 'Yen', x: 131.5, y: 125.1 },
        ],
        line: { left: 104.8, right: 131, y: 126 },
      },
      {
        type: 'checkBoxes',
        fieldKey: 'payPeriod',
        choices: [
          {
            value: 'monthly',
            ja: { text: '□ 月額', x: 140.4, y: 121.6, right: 151.2 },
            en: { text: 'Monthly', x: 144.6, y: 125.1 },
          },
          {
            value: 'daily',
            ja: { text: '□ 日額 ）', x: 153.4, y: 121.6, right: 168.2 },
            en: { text: 'Daily', x: 157.6, y: 125.1 },
          },
        ],
      },
    ],
  },
];

const PLAN_ITEMS = [
  {
    type: 'checkBoxes',
    fieldKey: 'planAfterGraduation',
    ja: { text: '24 卒業後の予定', x: 31.3, y: 130, right: 56.4 },
    en: { text: 'Plan after graduation', x: 57.3, y: 129.7, right: 78 },
    choices: [
      {
        value: 'returnHome',
        ja: { text: '□ 帰 国', x: 35.7, y: 134.4, right: 48.8 },
        en: { text: 'Return to home country', x: 39.9, y: 137.9, right: 60.6, size: 6.8 },
      },
      {
        value: 'study',
        ja: { text: '□ 日本での進学', x: 83.7, y: 134.4, right: 107.4 },
        en: { text: 'Enter a school of higher education in Japan', x: 87.8, y: 137.9, right: 125.8, size: 6.8 },
      },
      {
        value: 'work',
        ja: { text: '□ 日本での就職', x: 35.7, y: 142.6, right: 59.4 },
        en: { text: 'Find work in Japan', x: 39.9, y: 146, right: 56.5, size: 6.8 },
      },
      {
        value: 'other',
        ja: { text: '□ その他 （', x: 83.7, y: 142.6, right: 100.1 },
        en: { text: 'Others', x: 87.9, y: 146.1 },
      },
    ],
  },
  {
    type: 'textBox',
    fieldKey: 'planAfterGraduationOther',
    captions: [{ text: '）', x: 170.8, y: 142.6 }],
    box: { left: 100.2, top: 138.7, right: 170.7, bottom: 144.1 },
  },
];

/** @type {import('../types.js').Sheet} */
export const EXTENSION_P_APPLICANT_3 = {
  id: 'extension-p-applicant-3',
  title: '申請人等作成用3',
  blank: { id: 'isa-extension-p-student', pageNumber: 4 },
  captionStyles: { ja: { typeface: 'mincho', size: 9.4 }, en: { typeface: 'narrow', size: 7.7 } },
  items: [
    {
      type: 'static',
      ja: { text: '申請人等作成用 ３ Ｐ （「留学」）', x: 31.3, y: 7.7, right: 79.8, typeface: 'gothic' },
      en: { text: 'For applicant, part 3 P ("Student")', x: 31.2, y: 11.3, right: 65.1 },
      frames: [{ left: 30.7, top: 12, right: 179, bottom: 289.4 }],
    },
    {
      type: 'static',
      ja: { text: '在留期間更新・在留資格変更用', x: 131.5, y: 7.6, right: 172.1, size: 8.5 },
      en: { text: 'For extension or change of status', x: 135.8, y: 11.3, right: 168.8 },
    },
    ...PAYER_ITEMS,
    ...PART_TIME_ITEMS,
    ...PLAN_ITEMS,
    ...CLOSING_ITEMS,
  ],
};
