import { selectOptionCodes } from '../answerTexts.js';

export const JOB_TYPE_ITEMS = [
  {
    type: 'static',
    ja: { text: '9 職種', x: 14.3, y: 189.5, right: 26.2 },
    en: { text: 'Occupation', x: 20, y: 192.4 },
  },
  {
    type: 'textBox',
    ...selectOptionCodes('jobType'),
    ja: { text: '○主たる職種を別紙「職種一覧」から選択して番号を記入（１つのみ）', x: 40.6, y: 189.5, right: 122.2 },
    en: {
      text: 'Select the main type of work from the attached sheet "a list of occupation ", and fill in the number (select only one)',
      x: 40.5,
      y: 192.2,
      right: 138,
    },
    box: { left: 171.3, top: 186.9, right: 181.8, bottom: 193.1 },
    hasBorder: true,
    align: 'center',
  },
  {
    type: 'textBox',
    ...selectOptionCodes('otherJobTypes'),
    captions: [
      {
        text: '○「技術・人文知識・国際業務」「高度専門職」又は「特定活動」での在留を希望',
        x: 40.5,
        y: 196.3,
        right: 126.4,
        size: 7.4,
      },
      {
        text: 'する場合で，他に職種があれば別紙「職種一覧」から選択して番号を記入（複数選択可）',
        x: 41.3,
        y: 199.5,
        right: 136.9,
        size: 7.4,
      },
      {
        text: 'If the applicant wishes to reside in Japan with the status of residence of "Engineer / Specialist in Humanities / International Services", "Highly Skilled Professional" or "Designated Activities", and will also engage',
        x: 40.4,
        y: 202.5,
        right: 197,
        size: 5.9,
      },
      {
        text: 'in other occupation, select from the attached sheet "a list of occupation " and write the corresponding number (multiple answers possible)',
        x: 40.4,
        y: 205.2,
        right: 142.6,
        size: 5.9,
      },
    ],
    box: { left: 166, top: 193.8, right: 181.8, bottom: 200.1 },
    hasBorder: true,
    align: 'center',
  },
];

export const JOB_TYPE_NOTE_ITEMS = [
  {
    type: 'static',
    ja: { text: '(注意）', x: 19.5, y: 208.7, right: 26, size: 6.6 },
    en: { text: 'Attention', x: 30, y: 208.7 },
  },
  {
    type: 'static',
    ja: {
      text: '・「研究」での在留を希望する場合は，別紙「職種一覧」の3,42～44,999から選択してください。',
      x: 19.5,
      y: 211.9,
      right: 109.6,
      size: 6.6,
    },
    en: {
      text: 'Those who wish to reside in Japan with "Researcher" should select from 3, 42 to 44 and 999 on the attached "a list of occupation.',
      x: 19.4,
      y: 214.7,
      right: 106.8,
      size: 5.2,
    },
  },
  {
    type: 'static',
    ja: {
      text: '・「技術・人文知識・国際業務」での在留を希望する場合は，別紙「職種一覧」の2～18,24～31,51～54,999から選択してください。',
      x: 19.5,
      y: 218.1,
      right: 143.1,
      size: 6.6,
    },
    en: {
      text: 'Those who wish to reside in Japan with "Engineer / Specialist in Humanities / International Services" should select from 2 to 18, from 24 to 31, from 51 to 54 and 999 on the attached "a list of occupation ".',
      x: 19.4,
      y: 221,
      right: 156.7,
      size: 5.2,
    },
  },
  {
    type: 'static',
    ja: {
      text: '・「技能」での在留を希望する場合は，別紙「職種一覧」の32～40,999から選択してください。',
      x: 19.5,
      y: 224.4,
      right: 107.7,
      size: 6.6,
    },
    en: {
      text: 'Those who wish to reside in Japan with "Skilled Labor" should select from 32 to 40 and 999 on the attached "a list of occupation ".',
      x: 19.4,
      y: 227.2,
      right: 107,
      size: 5.2,
    },
  },
  {
    type: 'static',
    ja: {
      text: '・「介護」での在留を希望する場合は，別紙「職種一覧」の「41 介護福祉士」を選択してください。',
      x: 19.5,
      y: 230.7,
      right: 111.4,
      size: 6.6,
    },
    en: {
      text: 'Those who wish to reside in Japan with "Nursing Care" should select from "41.Certified care worker" on the attached "a list of occupation ".',
      x: 19.4,
      y: 233.6,
      right: 113.3,
      size: 5.2,
    },
  },
  {
    type: 'static',
    captions: [
      {
        text: '・「特定活動」（特定研究等活動（告示36号）及び特定情報処理活動（告示37号））での在留を希望する場合は，別紙「職種一覧」',
        x: 19.5,
        y: 237.1,
        right: 142.4,
        size: 6.6,
      },
      { text: 'の12,42～44,999から選択してください。', x: 19.5, y: 239.7, right: 57.8, size: 6.6 },
      {
        text: 'Those who wish to reside in Japan with "Designated Activities" (Designated Academic Research Activities (Public Notice No. 36) or Designated Information Processing Activities (Public Notice No. 37) should select from 12, 42 to 44 and 999 on the',
        x: 19.4,
        y: 243.3,
        right: 184.7,
        size: 5.2,
      },
      { text: 'attached "a list of occupation ".', x: 19.4, y: 245.7, right: 40.6, size: 5.2 },
    ],
  },
  {
    type: 'static',
    ja: {
      text: '・「特定活動」（本邦大学卒業者・告示46号）」での在留を希望する場合は，別紙「職種一覧」の2,4～18,24～31,51～54,999から選択してください。',
      x: 19.5,
      y: 249.3,
      right: 159,
      size: 6.6,
    },
    en: {
      text: 'Those who wish to reside in Japan with"Designated Activities"(Graduated from a univirsity) should select from 2,4 to 18,from 24 to 31, from 51 to 54 and 999 on the attached "a list of occupation ".',
      x: 19.4,
      y: 252.3,
      right: 151.1,
      size: 5.2,
    },
  },
  {
    type: 'static',
    captions: [
      {
        text: '・「高度専門職」での在留を希望する場合は，別紙「職種一覧」の2～18,24～44,999から主たる職務内容として選択した上で，併せて関連する事業を自',
        x: 19.5,
        y: 255.9,
        right: 164,
        size: 6.6,
      },
      {
        text: 'ら経営する活動を行う場合，他の職種として「1 経営」を選択してください。',
        x: 19.5,
        y: 258.5,
        right: 90.9,
        size: 6.6,
      },
      {
        text: 'Those who wish to reside in Japan as "Highly Skilled Professional" should select from 2 to 18, from 24 to 44 and 999 on the attached "a list of occupation" as the main contents of their duties and concurrently select "1',
        x: 19.8,
        y: 262,
        right: 165.5,
        size: 5.2,
      },
      {
        text: 'Business Management" as another occupation if they carry out activities to operate a related business themselves.',
        x: 19.4,
        y: 264.4,
        right: 96.4,
        size: 5.2,
      },
    ],
  },
];

export const DUTIES_ITEM = {
  type: 'textBox',
  fieldKey: 'duties',
  ja: { text: '10 活動内容詳細', x: 14.3, y: 269, right: 36.8 },
  en: { text: 'Details of activities', x: 38.6, y: 269, right: 54.6 },
  box: { left: 19.1, top: 269.5, right: 187.1, bottom: 283.7 },
  hasBorder: true,
  ruledLineCount: 2,
  rules: [{ left: 19.1, right: 187.1, y: 276.6, isDashed: true }],
};
