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

const TERMINATION_ITEMS = [
  {
    type: 'static',
    ja: { text: '② 届出の事由（契約の終了）', x: 14.3, y: 115.5, right: 67.4, size: 12 },
    en: {
      text: 'Item of notification （Termination of the contract with the organization）',
      x: 20.9,
      y: 120,
      right: 101.3,
    },
  },
  {
    type: 'date',
    fieldKey: 'previousContractEndDate',
    ja: { text: '契約が終了した年月日', x: 24.9, y: 131.4, right: 58.8 },
    en: { text: 'Date of termination', x: 24.8, y: 135.4, right: 46.8 },
    line: { left: 61.9, right: 131.9, y: 136.2 },
    captions: [
      { text: 'Year', x: 84, y: 135.4 },
      { text: 'Month', x: 105.5, y: 135.4 },
      { text: 'Day', x: 127, y: 135.4 },
    ],
    units: { yearX: 84.1, monthX: 105.6, dayX: 127.1, y: 131.4 },
  },
  {
    type: 'textLine',
    fieldKey: 'previousEmployerCorporateNumber',
    ja: { text: '法人番号（13桁）', x: 137.9, y: 131, right: 162.5 },
    en: { text: 'Corporate number', x: 137.8, y: 135.2, right: 158.8 },
    line: { left: 164.1, right: 196.4, y: 136.2 },
  },
  {
    type: 'textLine',
    fieldKey: 'previousEmployerName',
    label: '契約が終了した機関の名称',
    ja: { text: '契約が終了した機関の名称', x: 24.9, y: 146.7, right: 65.7 },
    en: { text: 'Name of the organization', x: 24.8, y: 150.7, right: 53.8 },
    line: { left: 61.9, right: 196.4, y: 153 },
    height: 5.8,
  },
  {
    type: 'textBox',
    fieldKey: 'previousEmployerPostalCode',
    captions: [{ text: '〒', x: 73.3, y: 163.3, size: 9 }],
    box: { left: 76.7, top: 160.1, right: 100, bottom: 164.1 },
  },
  {
    type: 'textBox',
    fieldKey: 'previousEmployerPhone',
    captions: [
      { text: '(電話 tel.', x: 154.7, y: 163.8, right: 165.2, size: 8 },
      { text: ')', x: 195.2, y: 163.8, size: 8 },
      { text: '※', x: 196, y: 163.8, size: 6 },
    ],
    box: { left: 165.5, top: 160.1, right: 195, bottom: 164.1 },
  },
  {
    type: 'textLine',
    fieldKey: 'previousEmployerAddress',
    label: '契約が終了した機関の所在地',
    ja: { text: '契約が終了した機関の所在地', x: 24.9, y: 164.4, right: 69.2 },
    en: { text: 'Address of the organization', x: 24.8, y: 168.3, right: 55.6 },
    line: { left: 67.3, right: 196.4, y: 172.1 },
  },
];

/** @type {import('../types.js').Sheet} */
export const NOTIFICATION_CONTRACT_ENDED = {
  id: 'notification-contract-ended',
  title: '契約機関に関する届出（参考様式1の4）',
  blank: { id: 'isa-notification-contract-ended', pageNumber: 1 },
  captionStyles: { ja: { typeface: 'mincho', size: 10 }, en: { typeface: 'narrow', size: 9 } },
  items: [
    {
      type: 'static',
      ja: { text: '参考様式１の４（契約の終了）', x: 14.2, y: 13.6, right: 56.9 },
      en: { text: '(Contracting organization: termination)', x: 14.1, y: 17.9, right: 63.3, size: 10 },
    },
    ...TITLE_ITEMS,
    ...APPLICANT_HEADING_ITEMS,
    ...NAME_ITEMS,
    ...transformItems(BIRTH_ITEMS, { offsetY: 2.6 }),
    ...transformItems(ADDRESS_ITEMS, { offsetY: 4.3 }),
    ...transformItems(CARD_NUMBER_ITEMS, { offsetY: 7.6 }),
    ...transformItems(STATUS_ITEMS, { offsetY: 9.4 }),
    ...TERMINATION_ITEMS,
    ...transformItems(SIGNATURE_ITEMS, { offsetY: -12.9 }),
    ...transformItems(PHONE_HEADING_ITEMS, { offsetY: -11.3 }),
    ...transformItems(PHONE_ITEMS, { offsetY: -12.5 }),
    { type: 'static', rules: [{ left: 10.1, right: 199.6, y: 223.9 }] },
    ...transformItems(SUBMITTER_HEADING_ITEMS, { offsetY: -7.6 }),
    ...transformItems(SUBMITTER_NAME_ITEMS, { offsetY: -6.9 }),
    ...transformItems(SUBMITTER_CONTACT_ITEMS, { offsetY: -6.2 }),
    ...transformItems(NOTIFICATION_DATE_ITEMS, { offsetY: -2.8 }),
  ],
};
