// These two sheets are known only from images. They keep the images' wording and item order, and take their positions
// from the same items of the renewal's sheets R.
import { getFullNameText } from '../answerTexts.js';
import { renumberItems, transformItems } from '../transformItems.js';
import { createContactItems, SPONSOR_CONTACT } from './familySources.js';
import {
  APPLICANT_HEADER_ITEM,
  EXTENSION_R_APPLICANT_2,
  REGISTRATION_ITEMS,
  SUPPORT_METHOD_ITEMS,
} from './sheetRApplicant2.js';
import {
  AGENT_ITEMS,
  AGENT_ORGANIZATION_ITEM,
  ATTENTION_ITEM,
  DECLARATION_ITEM,
  REPRESENTATIVE_LINES,
  SIGNATURE_DATE_ITEM,
} from './sheetRClosingItems.js';
import {
  EXTENSION_R_SUPPORTER_1,
  SUPPORTER_DATE_ITEM,
  SUPPORTER_HEADER_ITEM,
  SUPPORTER_ITEMS,
} from './sheetRSupporter1.js';

const NOTE_STYLE = { size: 9.2, isBold: true };

const PURPOSE_ITEM = {
  type: 'static',
  ja: { text: '在留資格認定証明書用', x: 153.5, y: 17.9, size: 9.2 },
  en: { text: 'For certificate of eligibility', x: 156, y: 21.7 },
};

const CLOSING_ITEMS = [
  ...createContactItems(SPONSOR_CONTACT, REPRESENTATIVE_LINES),
  DECLARATION_ITEM,
  {
    ...SIGNATURE_DATE_ITEM,
    ja: { ...SIGNATURE_DATE_ITEM.ja, text: '申請人（代理人）の署名／申請書作成年月日', right: 100 },
    en: {
      text: 'Signature of the applicant (representative) / Date of filling in this form',
      x: 114.3,
      y: 194,
      right: 184,
    },
  },
  {
    ...ATTENTION_ITEM,
    captions: [
      {
        text: '申請書作成後申請までに記載内容に変更が生じた場合，申請人（代理人）が変更箇所を訂正し，署名すること。',
        x: 25.1,
        y: 218.2,
        right: 176,
        ...NOTE_STYLE,
      },
      { text: '申請書作成年月日は申請人（代理人）が自署すること。', x: 25.1, y: 223.1, right: 101, ...NOTE_STYLE },
      {
        text: 'In cases where descriptions have changed after filling in this application form up until submission of this application, the applicant',
        x: 25,
        y: 227.5,
      },
      { text: '(representative) must correct the part concerned and sign their name.', x: 25, y: 231.5 },
      {
        text: 'The date of preparation of the application form must be written by the applicant (representative).',
        x: 25,
        y: 235.3,
      },
    ],
  },
  ...AGENT_ITEMS,
  {
    ...AGENT_ORGANIZATION_ITEM,
    ja: { text: '(3)所属機関等', x: 25.1, y: 254.4 },
    en: { text: 'Organization to which the agent belongs', x: 29.7, y: 258 },
  },
];

/** @type {import('../types.js').Sheet} */
export const COE_R_APPLICANT_2 = {
  id: 'coe-r-applicant-2',
  title: '申請人等作成用2',
  captionStyles: EXTENSION_R_APPLICANT_2.captionStyles,
  items: [
    APPLICANT_HEADER_ITEM,
    {
      ...PURPOSE_ITEM,
      captions: [
        { text: '("Dependent" / "Dependent who intends to live with their supporter', x: 44.7, y: 17.9, size: 7.3 },
      ],
    },
    {
      type: 'static',
      ja: {
        text: '22 配偶者については婚姻，子については出生又は縁組の届出先及び届出年月日',
        x: 20.4,
        y: 27.6,
        right: 144.2,
      },
      en: {
        text: 'Authorities where marriage, birth or adoption was registered and date of registration',
        x: 25,
        y: 31.5,
      },
    },
    ...REGISTRATION_ITEMS,
    ...renumberItems(SUPPORT_METHOD_ITEMS, 5),
    {
      type: 'static',
      ja: { text: '24 申請人，法定代理人，法第７条の２第２項に規定する代理人', x: 20.4, y: 97.9, right: 117 },
      en: {
        text: 'Applicant, legal representative or the authorized representative, prescribed in Paragraph 2 of Article 7-2.',
        x: 25,
        y: 101.7,
      },
    },
    ...transformItems(CLOSING_ITEMS, { offsetY: -52.5 }),
  ],
};

const JOINT_ENTRY_CAPTIONS = [
  {
    text: '（扶養者と申請人が同時に入国予定の場合，扶養者の通学先，勤務先又は所属機関名，代表者氏名の記名）',
    x: 22,
    y: 206.7,
    right: 185,
    ...NOTE_STYLE,
  },
  {
    text: 'In cases where the applicant is to enter Japan with a supporter or guarantor, fill in the name of the place of study, work or the organization to which',
    x: 24.3,
    y: 211,
  },
  { text: 'the supporter or guarantor belongs and the name of the representative of such place.', x: 24.3, y: 214.8 },
];

const CORRECTION_CAPTIONS = [
  {
    text: '申請書作成後申請までに記載内容に変更が生じた場合，扶養者が変更箇所を訂正し，署名すること。',
    x: 24.4,
    y: 236.2,
    right: 165,
    ...NOTE_STYLE,
  },
  {
    text: '（扶養者と申請人が同時に入国予定の場合，扶養者の所属機関等が変更箇所を訂正すること。）',
    x: 24.4,
    y: 240.6,
    right: 158,
    ...NOTE_STYLE,
  },
  {
    text: 'In cases where descriptions have changed after filling in this application form up until submission of this application, the supporter or guarantor must',
    x: 24.3,
    y: 244.6,
  },
  { text: 'correct the part concerned on the correction.', x: 24.3, y: 248.3 },
  {
    text: '(In cases where the applicant is to enter Japan with a supporter or guarantor, the organization to which the supporter or guarantor belongs must',
    x: 24.3,
    y: 252,
  },
  { text: 'correct the part concerned on the correction.)', x: 24.3, y: 255.7 },
];

/** @type {import('../types.js').Sheet} */
export const COE_R_SUPPORTER_1 = {
  id: 'coe-r-supporter-1',
  title: '扶養者等作成用1',
  captionStyles: EXTENSION_R_SUPPORTER_1.captionStyles,
  items: [
    SUPPORTER_HEADER_ITEM,
    {
      ...PURPOSE_ITEM,
      captions: [
        {
          text: 'For supporter, part 1 R ("Dependent" / "Dependent who intends to live with their supporter',
          x: 19.5,
          y: 17.8,
          size: 7.8,
        },
      ],
    },
    {
      type: 'textLine',
      fieldKey: 'familyName',
      getText: getFullNameText,
      ja: { text: '1 扶養される家族（申請人）の氏名', x: 19.6, y: 28.2 },
      en: { text: 'Name of the family member to be supported (applicant)', x: 24.3, y: 32.3 },
      line: { left: 91.4, right: 183.1, y: 33.4 },
    },
    ...transformItems(SUPPORTER_ITEMS, { offsetY: -18.6 }),
    { type: 'static', captions: JOINT_ENTRY_CAPTIONS },
    transformItems(SUPPORTER_DATE_ITEM, { offsetY: -10 }),
    { type: 'static', captions: CORRECTION_CAPTIONS },
  ],
};
