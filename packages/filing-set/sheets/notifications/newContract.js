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

/** @type {import('../types.js').Sheet} */
export const NOTIFICATION_NEW_CONTRACT = {
  id: 'notification-new-contract',
  title: '契約機関に関する届出（参考様式1の5）',
  blank: { id: 'isa-notification-new-contract', pageNumber: 1 },
  captionStyles: { ja: { typeface: 'mincho', size: 10 }, en: { typeface: 'narrow', size: 9 } },
  items: [
    {
      type: 'static',
      ja: { text: '参考様式１の５（新たな契約の締結）', x: 14.2, y: 13.6, right: 66.8 },
      en: { text: '(Contracting organization: new conclusion)', x: 14.1, y: 17.9, right: 69.5, size: 10 },
    },
    ...TITLE_ITEMS,
    ...APPLICANT_HEADING_ITEMS,
    ...NAME_ITEMS,
    ...BIRTH_ITEMS,
    ...ADDRESS_ITEMS,
    ...CARD_NUMBER_ITEMS,
    ...STATUS_ITEMS,
    {
      type: 'static',
      ja: { text: '② 届出の事由（新たな契約機関との契約の締結）', x: 14.3, y: 102.3, right: 103.2, size: 12 },
      en: {
        text: 'Item of notification （Conclusion of a contract with a new organization）',
        x: 20.2,
        y: 106.8,
        right: 100.9,
      },
    },
    {
      type: 'date',
      fieldKey: 'newContractDate',
      ja: { text: '新たな契約を締結した年月日', x: 24.9, y: 115.3, right: 68.3 },
      en: { text: 'Date of conclusion', x: 24.8, y: 119.4, right: 47 },
      line: { left: 72.7, right: 142.6, y: 120.2 },
      captions: [
        { text: 'Year', x: 94.8, y: 119.4 },
        { text: 'Month', x: 116.3, y: 119.4 },
        { text: 'Day', x: 137.8, y: 119.4 },
      ],
      units: { yearX: 94.8, monthX: 116.4, dayX: 137.9, y: 115.3 },
    },
    ...ORGANIZATION_ITEMS,
    ...ORGANIZATION_PHONE_ITEMS,
    {
      type: 'textBox',
      fieldKey: 'duties',
      ja: { text: '新たな機関における活動の内容', x: 25, y: 168.5, right: 77.2, size: 11 },
      en: { text: 'Details of activities at the new organization', x: 24.8, y: 172.7, right: 73.9 },
      rules: [
        { left: 24.3, right: 196.4, y: 181.4 },
        { left: 24.3, right: 196.4, y: 188.6 },
      ],
      ruledLineCount: 2,
      box: { left: 24.3, top: 174.2, right: 196.4, bottom: 188.6 },
    },
    ...SIGNATURE_ITEMS,
    ...PHONE_HEADING_ITEMS,
    ...PHONE_ITEMS,
    { type: 'static', rules: [{ left: 10.1, right: 199.6, y: 233.7 }] },
    ...SUBMITTER_HEADING_ITEMS,
    ...SUBMITTER_NAME_ITEMS,
    ...SUBMITTER_CONTACT_ITEMS,
    ...NOTIFICATION_DATE_ITEMS,
  ],
};
