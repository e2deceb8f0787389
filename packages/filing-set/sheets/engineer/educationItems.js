import { hasAnswer } from '../answerTexts.js';

export const EDUCATION_ITEMS = [
  {
    type: 'checkBoxes',
    fieldKey: 'educationLocation',
    ja: {
      text: '18 最終学歴（介護業務従事者の場合は本邦の介護福祉士養成施設について記入）',
      x: 19.2,
      y: 48.9,
      right: 141.9,
    },
    captions: [{ text: '(1)', x: 23.8, y: 52.8, right: 27.6, size: 9.8 }],
    choices: [
      {
        value: 'japan',
        ja: { text: '□ 本邦', x: 28.4, y: 52.8, right: 39.9 },
        en: { text: 'Japan', x: 32.8, y: 56.4 },
      },
      {
        value: 'abroad',
        ja: { text: '□ 外国', x: 46.7, y: 52.8, right: 58.2 },
        en: { text: 'foreign country', x: 51.1, y: 56.4, right: 66.5 },
      },
    ],
  },
  {
    type: 'checkBoxes',
    fieldKey: 'educationLevel',
    captions: [{ text: '(2)', x: 23.8, y: 60.5, right: 27.6, size: 9.8 }],
    choices: [
      {
        value: 'doctor',
        ja: { text: '□ 大学院 （博士）', x: 28.4, y: 60.5, right: 54.8 },
        en: { text: 'Doctor', x: 32.8, y: 64.1 },
      },
      {
        value: 'master',
        ja: { text: '□ 大学院 （修士）', x: 60.4, y: 60.5, right: 86.8 },
        en: { text: 'Master', x: 64.8, y: 64.1 },
      },
      {
        value: 'bachelor',
        ja: { text: '□ 大学', x: 92.4, y: 60.5, right: 103.9 },
        en: { text: 'Bachelor', x: 96.8, y: 64.1 },
      },
      {
        value: 'juniorCollege',
        ja: { text: '□ 短期大学', x: 115.2, y: 60.5, right: 133.7 },
        en: { text: 'Junior college', x: 119.7, y: 64.1, right: 134.1 },
      },
      {
        value: 'vocational',
        ja: { text: '□ 専門学校', x: 142.7, y: 60.5, right: 161.3 },
        en: { text: 'College of technology', x: 147.3, y: 64.1, right: 169.8 },
      },
      {
        value: 'highSchool',
        ja: { text: '□ 高等学校', x: 28.4, y: 68.1, right: 46.8 },
        en: { text: 'Senior high school', x: 32.8, y: 71.3, right: 52 },
      },
      {
        value: 'juniorHighSchool',
        ja: { text: '□ 中学校', x: 60.4, y: 68.1, right: 75.4 },
        en: { text: 'Junior high school', x: 64.8, y: 71.3, right: 83.6 },
      },
      {
        value: 'other',
        ja: { text: '□ その他（', x: 92.4, y: 68.1, right: 108.7 },
        en: { text: 'Others', x: 96.8, y: 71.3 },
      },
    ],
  },
  {
    type: 'textBox',
    fieldKey: 'educationLevelOther',
    box: { left: 108.7, top: 64.7, right: 153.2, bottom: 69 },
    captions: [{ text: '）', x: 153.2, y: 68.1 }],
  },
  {
    type: 'textLine',
    fieldKey: 'lastSchoolName',
    ja: { text: '(3)学校名', x: 23.8, y: 75.1, right: 38.1 },
    en: { text: 'Name of school', x: 28.2, y: 78.3, right: 44.5 },
    line: { left: 46, right: 96.4, y: 79 },
  },
  {
    type: 'date',
    fieldKey: 'graduationDate',
    ja: { text: '(4)卒業年月日', x: 96.9, y: 75.1, right: 118.2 },
    en: { text: 'Date of graduation', x: 101.3, y: 78.2, right: 118.1, size: 7.1 },
    line: { left: 119.2, right: 169.9, y: 79 },
    units: { yearX: 131.3, monthX: 149.9, dayX: 165.9, y: 74.9, englishY: 78 },
  },
];

export const UNIVERSITY_MAJOR_ITEMS = [
  {
    type: 'checkBoxes',
    fieldKey: 'universityMajor',
    ja: { text: '19 専攻・専門分野', x: 19.2, y: 82.2, right: 47.5 },
    en: { text: 'Major field of study', x: 51.1, y: 82.1, right: 72.7, size: 8.9 },
    captions: [
      { text: '（18で大学院（博士）～短期大学の場合）', x: 23.7, y: 85.8, right: 76.7, size: 8.9 },
      {
        text: '(Check one of the followings when the answer to the question 18 is from doctor to junior college)',
        x: 78.5,
        y: 85.6,
        right: 177.8,
      },
    ],
    choices: [
      { value: 'law', ja: { text: '□ 法学', x: 23.9, y: 89.5, right: 35.3 }, en: { text: 'Law', x: 28.2, y: 92.8 } },
      {
        value: 'economics',
        ja: { text: '□ 経済学', x: 46.7, y: 89.5, right: 61.6 },
        en: { text: 'Economics', x: 51.1, y: 92.8 },
      },
      {
        value: 'politics',
        ja: { text: '□ 政治学', x: 74.2, y: 89.5, right: 89.1 },
        en: { text: 'Politics', x: 78.5, y: 92.8 },
      },
      {
        value: 'commerce',
        ja: { text: '□ 商学', x: 97, y: 89.5, right: 108.5 },
        en: { text: 'Commercial science', x: 101.4, y: 92.8, right: 122.3 },
      },
      {
        value: 'businessAdministration',
        ja: { text: '□ 経営学', x: 119.9, y: 89.5, right: 134.8 },
        en: { text: 'Business administration', x: 124.2, y: 92.8, right: 148.8 },
      },
      {
        value: 'literature',
        ja: { text: '□ 文学', x: 152.3, y: 89.5, right: 163.7 },
        en: { text: 'Literature', x: 156.7, y: 92.8 },
      },
      {
        value: 'linguistics',
        ja: { text: '□ 語学', x: 23.9, y: 96.7, right: 35.3 },
        en: { text: 'Linguistics', x: 28.2, y: 100 },
      },
      {
        value: 'sociology',
        ja: { text: '□ 社会学', x: 46.7, y: 96.7, right: 61.6 },
        en: { text: 'Sociology', x: 51.1, y: 100 },
      },
      {
        value: 'history',
        ja: { text: '□ 歴史学', x: 74.2, y: 96.7, right: 89.1 },
        en: { text: 'History', x: 78.5, y: 100 },
      },
      {
        value: 'psychology',
        ja: { text: '□ 心理学', x: 97, y: 96.7, right: 111.9 },
        en: { text: 'Psychology', x: 101.4, y: 100 },
      },
      {
        value: 'education',
        ja: { text: '□ 教育学', x: 119.9, y: 96.7, right: 134.8 },
        en: { text: 'Education', x: 124.2, y: 100 },
      },
      {
        value: 'art',
        ja: { text: '□ 芸術学', x: 142.8, y: 96.7, right: 157.9 },
        en: { text: 'Science of art', x: 147.3, y: 100, right: 161.6 },
      },
      {
        value: 'otherHumanities',
        ja: { text: '□ その他人文・社会科学 （', x: 23.9, y: 103.9, right: 63.7 },
        en: { text: 'Others(cultural / social science)', x: 28.2, y: 107.2, right: 60.6 },
      },
      {
        value: 'science',
        ja: { text: '□ 理学', x: 97, y: 103.9, right: 108.5 },
        en: { text: 'Science', x: 101.4, y: 107.2 },
      },
      {
        value: 'chemistry',
        ja: { text: '□ 化学', x: 119.9, y: 103.9, right: 131.3 },
        en: { text: 'Chemistry', x: 124.2, y: 107.2 },
      },
      {
        value: 'engineering',
        ja: { text: '□ 工学', x: 142.8, y: 103.9, right: 154.4 },
        en: { text: 'Engineering', x: 147.3, y: 107.2 },
      },
      {
        value: 'agriculture',
        ja: { text: '□ 農学', x: 23.9, y: 111.1, right: 35.3 },
        en: { text: 'Agriculture', x: 28.2, y: 114.4 },
      },
      {
        value: 'fisheries',
        ja: { text: '□ 水産学', x: 46.7, y: 111.1, right: 61.6 },
        en: { text: 'Fisheries', x: 51.1, y: 114.4 },
      },
      {
        value: 'pharmacy',
        ja: { text: '□ 薬学', x: 74.2, y: 111.1, right: 85.6 },
        en: { text: 'Pharmacy', x: 78.5, y: 114.4 },
      },
      {
        value: 'medicine',
        ja: { text: '□ 医学', x: 97, y: 111.1, right: 108.5 },
        en: { text: 'Medicine', x: 101.4, y: 114.4 },
      },
      {
        value: 'dentistry',
        ja: { text: '□ 歯学', x: 119.9, y: 111.1, right: 131.3 },
        en: { text: 'Dentistry', x: 124.2, y: 114.4 },
      },
      {
        value: 'otherScience',
        ja: { text: '□ その他自然科学 （', x: 23.9, y: 118.3, right: 55 },
        en: { text: 'Others(natural science)', x: 28.2, y: 121.6, right: 52.4 },
      },
      {
        value: 'sportsScience',
        ja: { text: '□ 体育学', x: 83.3, y: 118.3, right: 98.2 },
        en: { text: 'Sports science', x: 87.7, y: 121.6, right: 102.9 },
      },
      {
        value: 'nursingCare',
        ja: { text: '□ 介護福祉', x: 101.6, y: 118.3, right: 120 },
        en: { text: 'Nursing care and welfare', x: 105.9, y: 121.5, right: 128.6, size: 7.1 },
      },
      {
        value: 'other',
        ja: { text: '□ その他 （', x: 124.5, y: 118.3, right: 141.7 },
        en: { text: 'Others', x: 128.8, y: 121.6 },
      },
    ],
  },
  {
    type: 'textBox',
    fieldKey: 'majorOther',
    isPrinted: hasAnswer('universityMajor', 'otherHumanities'),
    box: { left: 63.7, top: 100.5, right: 87.8, bottom: 104.8 },
    captions: [{ text: '）', x: 87.8, y: 103.9 }],
  },
  {
    type: 'textBox',
    fieldKey: 'majorOther',
    isPrinted: hasAnswer('universityMajor', 'otherScience'),
    box: { left: 55, top: 114.9, right: 75.6, bottom: 119.2 },
    captions: [{ text: '）', x: 75.6, y: 118.3 }],
  },
  {
    type: 'textBox',
    fieldKey: 'majorOther',
    isPrinted: hasAnswer('universityMajor', 'other'),
    box: { left: 141.7, top: 114.9, right: 179.7, bottom: 119.2 },
    captions: [{ text: '）', x: 179.7, y: 118.3 }],
  },
];

export const VOCATIONAL_MAJOR_ITEMS = [
  {
    type: 'checkBoxes',
    fieldKey: 'vocationalMajor',
    ja: { text: '（18で専門学校の場合）', x: 23.7, y: 125.4, right: 54.7, size: 8.9 },
    choices: [
      {
        value: 'engineering',
        ja: { text: '□ 工業', x: 23.9, y: 129.1, right: 35.3 },
        en: { text: 'Engineering', x: 28.2, y: 132.4 },
      },
      {
        value: 'agriculture',
        ja: { text: '□ 農業', x: 46.7, y: 129.1, right: 58.2 },
        en: { text: 'Agriculture', x: 51.1, y: 132.4 },
      },
      {
        value: 'medical',
        ja: { text: '□ 医療・衛生', x: 74.2, y: 129.1, right: 94.3 },
        en: { text: 'Medical services / Hygienics', x: 78.5, y: 132.4, right: 107.7 },
      },
      {
        value: 'education',
        ja: { text: '□ 教育・社会福祉', x: 110.7, y: 129.1, right: 137.8 },
        en: { text: 'Education / Social welfare', x: 115.1, y: 132.4, right: 141.9 },
      },
      {
        value: 'law',
        ja: { text: '□ 法律', x: 152.3, y: 129.1, right: 163.7 },
        en: { text: 'Law', x: 156.7, y: 132.4 },
      },
      {
        value: 'commerce',
        ja: { text: '□ 商業実務', x: 23.9, y: 136.3, right: 42.2 },
        en: { text: 'Practical commercial business', x: 28.2, y: 139.5, right: 55.7, size: 7.1 },
      },
      {
        value: 'fashion',
        ja: { text: '□ 服飾・家政', x: 55.9, y: 136.3, right: 76 },
        en: { text: 'Dress design / Home economics', x: 60.2, y: 139.6, right: 93.8 },
      },
      {
        value: 'culture',
        ja: { text: '□ 文化・教養', x: 92.5, y: 136.3, right: 112.6 },
        en: { text: 'Culture / Education', x: 96.8, y: 139.6, right: 116.7 },
      },
      {
        value: 'nursingCare',
        ja: { text: '□ 介護福祉', x: 115.3, y: 136.3, right: 133.7 },
        en: { text: 'Nursing care and welfare', x: 119.6, y: 139.5, right: 142.4, size: 7.1 },
      },
      {
        value: 'other',
        ja: { text: '□ その他', x: 142.8, y: 136.3, right: 156.4 },
        en: { text: 'Others', x: 147.3, y: 139.6 },
      },
    ],
  },
  {
    type: 'textBox',
    fieldKey: 'majorOther',
    isPrinted: hasAnswer('vocationalMajor', 'other'),
    box: { left: 163.1, top: 132.9, right: 184.2, bottom: 137.2 },
    captions: [
      { text: '（', x: 161.4, y: 136.3 },
      { text: '）', x: 184.2, y: 136.3 },
    ],
  },
];
