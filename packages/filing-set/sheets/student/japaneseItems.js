import { hasAnswer } from '../answerTexts.js';

const isVocational = hasAnswer('schoolType', 'vocational');
const isHighSchool = hasAnswer('schoolType', 'highSchool');

/** Items 20 and 21 ask about the same classes. The kind of school decides which of the two is filled in. */
export const JAPANESE_ITEMS = [
  {
    type: 'checkBoxes',
    fieldKey: 'japaneseProofs',
    ja: { text: '20 日本語能力', x: 27.7, y: 94.7, right: 50.8 },
    en: {
      text: 'Japanese language ability (Fill in the followings when you study at advanced vocational school or vocational school (except Japanese language))',
      x: 32.2,
      y: 98,
      right: 174.4,
      size: 7.7,
    },
    captions: [
      {
        text: '（専修学校又は各種学校において日本語教育以外の教育を受ける場合に記入）',
        x: 51.8,
        y: 94.7,
        right: 155.9,
        size: 8.9,
      },
    ],
    choices: [
      {
        value: 'test',
        ja: { text: '□ 試験による証明', x: 32.4, y: 102.3, right: 59.5 },
        en: { text: 'Proof based on a Japanese Language Test', x: 64.2, y: 102, right: 109.1 },
      },
      {
        value: 'classes',
        ja: { text: '□ 日本語教育を受けた教育機関及び期間', x: 32.4, y: 117.8, right: 94.7 },
        en: {
          text: 'Organization and period to have received Japanese language education',
          x: 96.2,
          y: 117.5,
          right: 170.8,
        },
      },
      {
        value: 'other',
        ja: { text: '□ その他', x: 32.4, y: 137.9, right: 46.8 },
        en: { text: 'Others', x: 36.7, y: 141.5 },
      },
    ],
  },
  {
    type: 'textLine',
    fieldKey: 'japaneseExamName',
    ja: { text: '（１）試験名', x: 32.3, y: 106.1, right: 48.3 },
    en: { text: 'Name of the test', x: 50.4, y: 105.9, right: 67.6 },
    line: { left: 45.4, right: 109.4, y: 114.5 },
  },
  {
    type: 'textLine',
    fieldKey: 'japaneseExamResult',
    ja: { text: '（２）級又は点数', x: 114.6, y: 106.1, right: 137.4 },
    en: { text: 'Attained level or score', x: 141.9, y: 105.9, right: 164.9 },
    line: { left: 123.1, right: 178, y: 114.5 },
  },
  {
    type: 'textLine',
    fieldKey: 'japaneseSchoolName',
    isPrinted: isVocational,
    ja: { text: '機関名', x: 36.9, y: 121.7, right: 47.3 },
    en: { text: 'Organization', x: 36.7, y: 125.3, right: 50 },
    line: { left: 54.5, right: 118.6, y: 126.3 },
  },
  {
    type: 'date',
    fieldKey: 'japaneseStartMonth',
    isPrinted: isVocational,
    ja: { text: '期間：', x: 36.9, y: 130.1, right: 45.5 },
    en: { text: 'Period from', x: 36.7, y: 133.7, right: 50.5 },
    line: { left: 54.5, right: 100.3, y: 134.6 },
    units: { yearX: 75.8, monthX: 94.1, y: 130.1, englishY: 133.7 },
  },
  {
    type: 'date',
    fieldKey: 'japaneseEndMonth',
    isPrinted: isVocational,
    ja: { text: 'から', x: 102, y: 130.1, right: 107.9 },
    en: { text: 'to', x: 104, y: 133.6 },
    captions: [{ text: 'まで', x: 155.7, y: 130.1, right: 161.9 }],
    line: { left: 109.4, right: 155.1, y: 134.6 },
    units: { yearX: 130.7, monthX: 149, y: 130.1, englishY: 133.7 },
  },
  {
    type: 'textLine',
    fieldKey: 'japaneseProofDetails',
    line: { left: 49.9, right: 178, y: 142.4 },
    rules: [{ left: 49.9, right: 178, y: 150.1 }],
  },
  {
    type: 'static',
    ja: { text: '21 日本語学習歴 （高等学校において教育を受ける場合に記入）', x: 27.7, y: 154, right: 122.4 },
    en: {
      text: 'Japanese education history (Fill in the following when you study in high school)',
      x: 32.2,
      y: 157.6,
      right: 113.6,
    },
    captions: [
      { text: '日本語教育又は日本語による教育を受けた教育機関及び期間', x: 32.3, y: 161.8, right: 123.1 },
      {
        text: 'Organization and period to have received Japanese language education / received education by Japanese language',
        x: 32.2,
        y: 165.4,
        right: 152.6,
      },
    ],
  },
  {
    type: 'textLine',
    fieldKey: 'japaneseSchoolName',
    isPrinted: isHighSchool,
    ja: { text: '機関名', x: 36.9, y: 169.3, right: 47.3 },
    en: { text: 'Organization', x: 36.7, y: 172.9, right: 50 },
    line: { left: 54.5, right: 118.6, y: 173.8 },
  },
  {
    type: 'date',
    fieldKey: 'japaneseStartMonth',
    isPrinted: isHighSchool,
    ja: { text: '期間：', x: 36.9, y: 177.5, right: 45.5 },
    en: { text: 'Period from', x: 36.7, y: 181.1, right: 50.5 },
    line: { left: 54.5, right: 100.3, y: 182 },
    units: { yearX: 75.8, monthX: 94.1, y: 177.5, englishY: 181.1 },
  },
  {
    type: 'date',
    fieldKey: 'japaneseEndMonth',
    isPrinted: isHighSchool,
    ja: { text: 'から', x: 102, y: 177.5, right: 107.9 },
    en: { text: 'to', x: 104, y: 180.9 },
    captions: [{ text: 'まで', x: 155.7, y: 177.5, right: 161.9 }],
    line: { left: 109.4, right: 155.1, y: 182 },
    units: { yearX: 130.7, monthX: 149, y: 177.5, englishY: 181.1 },
  },
];
