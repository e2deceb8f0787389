import { hasSeparateGuarantor } from '@sorotta/domain/procedures/visit/participants.js';

import { transformItems } from '../transformItems.js';
import { getInverseKinshipText, selectDayFirstDate, selectEnglishChoices } from './englishSources.js';
import { indentAnswers } from './indentAnswers.js';
import { getGuarantorKinshipKey, OF_GUARANTOR, OF_INVITER, PASSPORT_NAME } from './personSources.js';
import { DECLARATION_ITEMS, SIGNATURE_ITEMS } from './visaDeclarationItems.js';

const INVITER_OFFSET_Y = 51.1;

const IDENTITY_ITEMS = [
  {
    type: 'textLine',
    ...PASSPORT_NAME,
    en: { text: 'Name', x: 33, y: 34.7, right: 42.6 },
    line: { left: 42.5, right: 143.1, y: 35.7 },
  },
  {
    type: 'textLine',
    fieldKey: 'phone',
    en: { text: 'Tel.', x: 148, y: 34.7, right: 153.6 },
    line: { left: 153.5, right: 194.1, y: 35.7 },
  },
  {
    type: 'textLine',
    fieldKey: 'address',
    en: { text: 'Address', x: 33, y: 45.7, right: 46 },
    line: { left: 45.9, right: 194.1, y: 46.6 },
    height: 10,
  },
  {
    type: 'textLine',
    ...selectDayFirstDate('birthDate'),
    en: { text: 'Date of birth', x: 33, y: 52.3, right: 53.4 },
    captions: [{ text: '(Day)/(Month)/(Year)', x: 55.8, y: 55.6, right: 80.3, size: 8 }],
    line: { left: 53.3, right: 81.1, y: 53.3 },
  },
  {
    type: 'checkBoxes',
    fieldKey: 'sex',
    en: { text: 'Sex:', x: 97.8, y: 52.4, right: 104.3 },
    choices: [
      {
        value: 'male',
        en: { text: 'Male', x: 105.4, y: 52.4, right: 113.3 },
        box: { left: 115.3, top: 49.5, right: 118.8, bottom: 53 },
      },
      {
        value: 'female',
        en: { text: 'Female', x: 121.8, y: 52.4, right: 133.6 },
        box: { left: 135.6, top: 49.5, right: 139.1, bottom: 53 },
      },
    ],
  },
];

const RELATIONSHIP_ITEM = {
  type: 'textLine',
  en: { text: 'Relationship to applicant', x: 33, y: 59, right: 73.3 },
  line: { left: 73.2, right: 194.1, y: 60 },
  height: 4,
  size: 8.5,
};

const STATUS_ITEMS = [
  {
    type: 'textLine',
    ...selectEnglishChoices('occupation'),
    en: { text: 'Profession or occupation and position', x: 33, y: 65.7, right: 94.3 },
    line: { left: 94.2, right: 194.1, y: 66.6 },
  },
  {
    type: 'textLine',
    ...selectEnglishChoices('nationality', 'status'),
    en: { text: 'Nationality and immigration status', x: 33, y: 72.4, right: 89.1 },
    line: { left: 89, right: 194.1, y: 73.3 },
  },
];

/** Builds the block about the inviter or the guarantor. Only its relationship is read from the visitor's answers. */
function createResidentItems({ getKeyPrefix }, getKinshipKey) {
  const scopeToResident = (item) => ({ ...item, getKeyPrefix });
  function getRelationship(visitor) {
    const resident = visitor.createScopedReader(getKeyPrefix(visitor.resolvedCase));
    return getInverseKinshipText(visitor.getValue(getKinshipKey(visitor)), resident.getValue('sex'));
  }
  return [
    ...IDENTITY_ITEMS.map(scopeToResident),
    { ...RELATIONSHIP_ITEM, fieldKey: 'kinshipToInviter', getText: getRelationship },
    ...STATUS_ITEMS.map(scopeToResident),
  ];
}

const isInviterSeparate = ({ resolvedCase }) => hasSeparateGuarantor(resolvedCase);

// When the visitors pay, the inviter is the reference.
const GUARANTOR_ITEMS = createResidentItems(OF_GUARANTOR, getGuarantorKinshipKey);

const [INVITER_NAME_ITEM, ...INVITER_DETAIL_ITEMS] = transformItems(
  createResidentItems(OF_INVITER, () => 'kinshipToInviter'),
  { offsetY: INVITER_OFFSET_Y },
);

// The form asks for "same as above" when the inviter is the guarantor or reference.
const INVITER_ITEMS = [
  {
    ...INVITER_NAME_ITEM,
    getText: (inviter) => (isInviterSeparate(inviter) ? PASSPORT_NAME.getText(inviter) : 'SAME AS ABOVE'),
  },
  ...INVITER_DETAIL_ITEMS.map((item) => ({ ...item, isPrinted: isInviterSeparate })),
];

/** @type {import('../types.js').Sheet} */
export const VISA_APPLICATION_2 = {
  id: 'visa-application-2',
  title: '査証申請書 2',
  blank: { id: 'mofa-visa-application-form', pageNumber: 2 },
  captionStyles: { ja: { typeface: 'mincho', size: 7 }, en: { typeface: 'gothic', size: 11 } },
  answerSize: 9.5,
  items: indentAnswers([
    {
      type: 'textLine',
      en: {
        text: "(Note)Partner's profession/occupation (or that of parents, if applicant is a minor):",
        x: 23,
        y: 16.6,
        right: 152.6,
      },
      line: { left: 22.9, right: 194.1, y: 22.3 },
    },
    {
      type: 'static',
      captions: [
        { text: 'Guarantor or reference in Japan', x: 23, y: 28, right: 74.1 },
        {
          text: '(Please provide details of the guarantor or the person to be visited in Japan)',
          x: 74.1,
          y: 28,
          right: 162.8,
          size: 8,
        },
      ],
    },
    ...GUARANTOR_ITEMS,
    {
      type: 'static',
      captions: [
        { text: 'Inviter in Japan', x: 25.3, y: 79, right: 49.9 },
        {
          text: "(Please write 'same as above' if the inviting person and the guarantor are the same)",
          x: 49.9,
          y: 79,
          right: 147,
          size: 8,
        },
      ],
    },
    ...INVITER_ITEMS,
    {
      type: 'textLine',
      en: { text: '(Note)Remarks/Special circumstances, if any', x: 25.3, y: 130.2, right: 96.2 },
      line: { left: 96.1, right: 193.7, y: 131.2 },
    },
    ...DECLARATION_ITEMS,
    ...SIGNATURE_ITEMS,
  ]),
};
