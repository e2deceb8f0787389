import { transformItems } from '../transformItems.js';
import { getExamName } from './sheetVTexts.js';

const LANGUAGE_BLOCK_OFFSET = 65.55;
const EXAM_LOCATION_TEXTS = { japan: '日本国内', abroad: '日本国外' };

function getExamLocation(answers) {
  const country = answers.getValue('examCountry');
  return country && (country === 'JPN' ? 'japan' : 'abroad');
}

const EXAM_TABLE = {
  type: 'table',
  top: 55.5,
  rowHeight: 11.85,
  rowCount: 2,
  pointer: { right: 94.6, y: 79.2 },
  captions: [
    { text: '合格した試験名', x: 34, y: 54.8, right: 57 },
    { text: 'Name of passed exam', x: 67.1, y: 54.3, right: 89.5 },
    { text: '受験地', x: 105.9, y: 54.8, right: 115.8 },
    { text: 'Exam location', x: 119.1, y: 54.8, right: 133 },
  ],
  columns: [
    {
      type: 'textLine',
      fieldKey: 'exam',
      getText: getExamName,
      line: { left: 39.2, right: 94.6, y: 63.3 },
      height: 7.4,
      size: 9,
    },
    {
      type: 'checkBoxes',
      label: '国内・国外',
      getValue: getExamLocation,
      getText: (answers) => EXAM_LOCATION_TEXTS[getExamLocation(answers)],
      choices: [
        {
          value: 'japan',
          ja: { text: '□', x: 112.4, y: 58.5 },
          captions: [
            { text: '日本国内', x: 117, y: 58.8, right: 130.1 },
            { text: 'Japan', x: 130.2, y: 58.8, size: 6.8 },
          ],
        },
        {
          value: 'abroad',
          ja: { text: '□', x: 112.4, y: 62.4 },
          captions: [
            { text: '日本国外（国名：', x: 117, y: 62.8, right: 143.3 },
            { text: '）', x: 187.6, y: 62.8 },
            { text: 'Foreign country', x: 117, y: 66.2, right: 132.5 },
            { text: 'Country name', x: 138, y: 66.2, right: 152 },
          ],
        },
      ],
    },
    {
      type: 'textLine',
      fieldKey: 'examCountry',
      isPrinted: (answers) => getExamLocation(answers) === 'abroad',
      line: { left: 148.7, right: 187.3, y: 63.3 },
    },
  ],
};

/** Items 18 and 19 share this block. A test or another method also ticks the box that heads both. */
function createEvaluationItems(prefix) {
  const fieldKey = `${prefix}Proof`;
  const getValue = (answers) => ({ exam: 'evaluation,exam', other: 'evaluation,other' })[answers.getValue(fieldKey)];
  return [
    {
      type: 'checkBoxes',
      fieldKey,
      getValue,
      choices: [
        {
          value: 'evaluation',
          ja: { text: '□', x: 11.9, y: 45.6 },
          captions: [
            { text: '分野別運用方針に定める評価方法による証明', x: 17.4, y: 45.9, right: 83.4 },
            {
              text: 'Proof based on the evaluation method specified in the field-specific operational policy',
              x: 109.3,
              y: 45.3,
              right: 183.5,
              size: 6.8,
            },
          ],
        },
        {
          value: 'exam',
          ja: { text: '□', x: 22.9, y: 50.4 },
          captions: [{ text: '試験による証明', x: 28.4, y: 50.8, right: 51.5 }],
        },
        {
          value: 'other',
          ja: { text: '□', x: 22.9, y: 83.1 },
          captions: [
            { text: 'その他の評価方法による証明', x: 28.4, y: 83.5, right: 71.3 },
            { text: 'Proof based on some other evaluation method', x: 28.4, y: 86.9, right: 68.9, size: 6.8 },
          ],
        },
      ],
    },
    { ...EXAM_TABLE, fieldKey: `${prefix}Exams` },
    { type: 'textLine', fieldKey: `${fieldKey}Other`, line: { left: 83.3, right: 192.8, y: 88 } },
  ];
}

export const SKILL_PROOF_ITEMS = [
  {
    type: 'static',
    ja: { text: '18 技能水準', x: 6.4, y: 41, right: 24.8 },
    en: { text: 'Skill level', x: 34, y: 40.5, right: 43.3 },
    captions: [{ text: 'Proof based on the passing of an exam', x: 61.6, y: 50.3, right: 100.5 }],
  },
  ...createEvaluationItems('skill'),
  {
    type: 'checkBoxes',
    fieldKey: 'skillProof',
    choices: [
      {
        value: 'internship',
        ja: { text: '□', x: 11.9, y: 95.1 },
        captions: [
          { text: '技能実習2号を良好に修了', x: 17.4, y: 95.4, right: 55.8 },
          { text: 'Successfully completed Technical Intern Training (ii)', x: 72.6, y: 95, right: 124.3 },
        ],
      },
    ],
  },
];

export const LANGUAGE_PROOF_ITEMS = [
  {
    type: 'static',
    ja: { text: '19 日本語能力（「特定技能1号」での在留を希望する場合に記入）', x: 6.4, y: 102.7, right: 106.1 },
    en: { text: 'Japanese language ability', x: 11.9, y: 107, right: 37.7 },
    captions: [
      {
        text: '(Fill in this section if you wish to reside in Japan with the status of residence of "Specified Skilled Worker (i)")',
        x: 45,
        y: 107,
        right: 152.3,
      },
      { text: 'Proof based on a Japanese language test', x: 61.6, y: 115.9, right: 102.9 },
    ],
  },
  ...transformItems(createEvaluationItems('language'), { offsetY: LANGUAGE_BLOCK_OFFSET }),
  {
    type: 'checkBoxes',
    fieldKey: 'languageProof',
    choices: [
      {
        value: 'internship',
        ja: { text: '□', x: 11.9, y: 157.5 },
        captions: [
          { text: '技能実習2号を良好に修了', x: 17.4, y: 157.9, right: 55.8 },
          { text: 'Successfully completed Technical Intern Training (ii)', x: 72.6, y: 157.4, right: 124.3 },
        ],
      },
    ],
  },
];
