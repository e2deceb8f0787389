import { transformItems } from '../transformItems.js';
import {
  ADDRESS_ITEMS,
  APPLICANT_HEADING_ITEMS,
  BIRTH_ITEMS,
  CARD_NUMBER_ITEMS,
  NAME_ITEMS,
  STATUS_ITEMS,
  TITLE_ITEMS,
} from './applicantItems.js';
import {
  NOTIFICATION_DATE_ITEMS,
  PHONE_HEADING_ITEMS,
  PHONE_ITEMS,
  SIGNATURE_ITEMS,
  SUBMITTER_CONTACT_ITEMS,
  SUBMITTER_HEADING_ITEMS,
  SUBMITTER_NAME_ITEMS,
} from './closingItems.js';
import { ORGANIZATION_ITEMS, ORGANIZATION_PHONE_ITEMS } from './organizationItems.js';

// Form 1-7 is printed narrower than form 1-5, from which the shared rows were measured.
const SCALE_X = 0.969;

function positionItems(items, offsets) {
  return transformItems(items, { scaleX: SCALE_X, ...offsets });
}

const TERMINATION_ITEMS = [
  {
    type: 'static',
    ja: { text: 'Ａ 契約機関との契約の終了', x: 19.1, y: 105.7, right: 68.7, size: 11.6 },
    en: { text: 'Termination of the contract with the organization', x: 71.1, y: 105.4, right: 130.9, size: 9.7 },
  },
  {
    type: 'date',
    fieldKey: 'previousContractEndDate',
    ja: { text: '契約終了年月日', x: 24.3, y: 112.2, right: 48.3 },
    en: { text: 'Date of termination', x: 24.2, y: 116.1, right: 45.5 },
    line: { left: 54.9, right: 122.6, y: 116.8 },
    captions: [
      { text: 'Year', x: 76.3, y: 116.1 },
      { text: 'Month', x: 97.1, y: 116.1 },
      { text: 'Day', x: 117.9, y: 116.1 },
    ],
    units: { yearX: 76.3, monthX: 97.2, dayX: 118, y: 112.2 },
  },
  {
    type: 'textLine',
    fieldKey: 'previousEmployerCorporateNumber',
    ja: { text: '法人番号(13桁)', x: 128.4, y: 112.2, right: 151.1 },
    en: { text: 'Corporate number', x: 128.3, y: 116, right: 148.8 },
    line: { left: 153.8, right: 190.3, y: 116.8 },
  },
  {
    type: 'textBox',
    fieldKey: 'previousEmployerName',
    label: '契約が終了した機関の名称',
    ja: { text: '契約が終了した機関の名称', x: 24.3, y: 121.9, right: 64 },
    en: { text: 'Name of the organization', x: 24.2, y: 125.8, right: 52.4 },
    rules: [{ left: 54.9, right: 190.3, y: 126.6 }],
    verticalAlign: 'bottom',
    box: { left: 70.5, top: 119, right: 190.3, bottom: 126.3 },
  },
  {
    type: 'textBox',
    fieldKey: 'previousEmployerPostalCode',
    captions: [{ text: '〒', x: 71.1, y: 130.8, size: 8.8 }],
    box: { left: 74.4, top: 128.3, right: 98, bottom: 132.3 },
  },
  {
    type: 'textBox',
    fieldKey: 'previousEmployerPhone',
    captions: [
      { text: '(電話 tel.', x: 152.5, y: 130.8, right: 162.6, size: 7.8 },
      { text: ')', x: 191.7, y: 130.8, size: 7.8 },
      { text: '※', x: 192.6, y: 130.8, size: 5.8 },
    ],
    box: { left: 162.9, top: 128.3, right: 191.5, bottom: 132.3 },
  },
  {
    type: 'textBox',
    fieldKey: 'previousEmployerAddress',
    label: '契約が終了した機関の所在地',
    ja: { text: '契約が終了した機関の所在地', x: 24.3, y: 131.6, right: 67.4 },
    en: { text: 'Address of the organization', x: 24.2, y: 135.5, right: 54.9 },
    rules: [{ left: 60.1, right: 190.3, y: 136.3 }],
    box: { left: 70.5, top: 132.3, right: 190.3, bottom: 136.1 },
  },
];

const NEW_CONTRACT_ITEMS = [
  {
    type: 'static',
    ja: { text: 'Ｂ 新たな契約機関との契約の締結', x: 19.1, y: 142.1, right: 79.8, size: 11.6 },
    en: { text: 'Conclusion of a contract with a new organization', x: 81.5, y: 141.8, right: 141.6, size: 9.7 },
  },
  {
    type: 'date',
    fieldKey: 'newContractDate',
    ja: { text: '契 約 年 月 日', x: 24.3, y: 148.8, right: 45.6 },
    en: { text: 'Date of conclusion', x: 24.2, y: 152.7, right: 45.7 },
    line: { left: 49.7, right: 117.4, y: 153.5 },
    captions: [
      { text: 'Year', x: 71.1, y: 152.7 },
      { text: 'Month', x: 91.9, y: 152.7 },
      { text: 'Day', x: 112.7, y: 152.7 },
    ],
    units: { yearX: 71.1, monthX: 92, dayX: 112.8, y: 148.8 },
  },
  ...positionItems(ORGANIZATION_ITEMS, { scaleY: 0.958, offsetY: 37.4 }),
  ...positionItems(ORGANIZATION_PHONE_ITEMS, { scaleY: 0.958, offsetX: 2.8, offsetY: 37.4 }),
  {
    type: 'static',
    captions: [
      { text: '★', x: 72.5, y: 158, size: 7.8 },
      { text: '★', x: 72.5, y: 167.2, size: 7.8 },
      { text: '★', x: 72.5, y: 177, size: 7.8 },
    ],
  },
  {
    type: 'textLine',
    fieldKey: 'duties',
    ja: { text: '新たな機関における活動の内容', x: 24.3, y: 197.1, right: 74.8, size: 10.7 },
    en: { text: 'Details of activities at the new organization', x: 81.5, y: 196.8, right: 134.4, size: 9.7 },
    line: { left: 34, right: 190.3, y: 206.9 },
    height: 8.6,
  },
];

/** @type {import('../types.js').Sheet} */
export const NOTIFICATION_JOB_CHANGE = {
  id: 'notification-job-change',
  title: '契約機関に関する届出（参考様式1の7）',
  blank: { id: 'isa-notification-job-change', pageNumber: 1 },
  captionStyles: { ja: { typeface: 'mincho', size: 9.7 }, en: { typeface: 'narrow', size: 8.8 } },
  items: [
    {
      type: 'static',
      ja: { text: '参考様式1の７（複数届出：「契約終了」と「新たな契約締結」）', x: 13.8, y: 13.6, right: 99.9 },
      en: { text: '(Contracting organization: termination ・ new conclusion)', x: 13.8, y: 17.9, right: 84, size: 9.7 },
    },
    ...positionItems(TITLE_ITEMS, { offsetY: 0.5 }),
    ...positionItems(APPLICANT_HEADING_ITEMS, { offsetY: -1.7 }),
    ...positionItems(NAME_ITEMS, { offsetY: -5 }),
    ...positionItems(BIRTH_ITEMS, { offsetY: -5.3 }),
    ...positionItems(ADDRESS_ITEMS, { offsetY: -6.1 }),
    ...positionItems(CARD_NUMBER_ITEMS, { offsetY: -6.4 }),
    ...positionItems(STATUS_ITEMS, { offsetY: -8 }),
    {
      type: 'static',
      ja: { text: '② 届出の事由', x: 13.9, y: 88.3, right: 41.1, size: 11.6 },
      en: { text: 'Item of notification', x: 43.1, y: 88.3, right: 65.8, size: 9.7 },
    },
    {
      type: 'static',
      ja: {
        text: '「契約機関との契約の終了」及び「新たな契約機関との契約の締結」',
        x: 46.8,
        y: 94.2,
        right: 163.1,
        size: 11.6,
        typeface: 'gothic',
      },
      en: {
        text: 'Termination of the contract with the organization and conclusion of a contract with a new organization',
        x: 42.2,
        y: 98.7,
        right: 167.7,
        size: 9.7,
      },
    },
    ...TERMINATION_ITEMS,
    ...NEW_CONTRACT_ITEMS,
    ...positionItems(SIGNATURE_ITEMS, { offsetY: 13.8 }),
    ...positionItems(PHONE_HEADING_ITEMS, { offsetY: 9.3 }),
    ...positionItems(PHONE_ITEMS, { offsetX: 5.2, offsetY: 8.5 }),
    { type: 'static', rules: [{ left: 13.2, right: 196.5, y: 242.6 }] },
    ...positionItems(SUBMITTER_HEADING_ITEMS, { offsetY: 6.8 }),
    ...positionItems(SUBMITTER_NAME_ITEMS, { offsetX: 5.2, offsetY: 3.9 }),
    ...positionItems(SUBMITTER_CONTACT_ITEMS, { offsetX: 5.2, offsetY: 0.9 }),
    ...positionItems(NOTIFICATION_DATE_ITEMS, { offsetY: -1 }),
  ],
};
