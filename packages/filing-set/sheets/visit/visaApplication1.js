import { selectDayFirstDate, selectEnglishChoices } from './englishSources.js';
import { indentAnswers } from './indentAnswers.js';
import { LODGING_ADDRESS, LODGING_NAME, LODGING_PHONE } from './lodgingSources.js';

function getStayLengthText(answers) {
  const dayCount = answers.getValue('stayDayCount');
  return dayCount && `${dayCount} ${dayCount === '1' ? 'DAY' : 'DAYS'}`;
}

function getPreviousStaysText(answers) {
  return answers.getValue('hasVisitedJapan') === 'no' ? 'NONE' : answers.getText('previousStays');
}

const HEADER_ITEMS = [
  {
    type: 'static',
    captions: [
      { text: 'VISA APPLICATION FORM TO ENTER JAPAN', x: 59.8, y: 17.5, right: 147.6, size: 14 },
      { text: 'Official use only', x: 93.1, y: 49.7, right: 111.7, size: 8 },
    ],
    frames: [{ left: 78.4, top: 39.1, right: 128.6, bottom: 57.7 }],
  },
  {
    type: 'photo',
    box: { left: 148, top: 25.7, right: 183, bottom: 70.7 },
    photoSize: { width: 35, height: 45 },
    captions: [
      { text: '(Paste photo here)', x: 154.7, y: 38.3, right: 176.3, size: 8 },
      { text: '45mm ×35mm', x: 157.1, y: 45.4, right: 174.5, size: 8 },
      { text: 'or 2in x 1.4in', x: 158, y: 52.4, right: 173, size: 8 },
    ],
  },
];

const IDENTITY_ITEMS = [
  {
    type: 'textLine',
    fieldKey: 'familyName',
    en: { text: 'Surname (as shown in passport)', x: 23, y: 76.9, right: 74.4 },
    line: { left: 74.3, right: 194.1, y: 78.2 },
  },
  {
    type: 'textLine',
    fieldKey: 'givenName',
    en: { text: 'Given and middle names (as shown in passport)', x: 23, y: 84.2, right: 100 },
    line: { left: 99.9, right: 194.1, y: 85.1 },
  },
  {
    type: 'textLine',
    fieldKey: 'otherNames',
    en: { text: 'Other names (including any other names you are or have been known by)', x: 33, y: 90.8, right: 151.6 },
    line: { left: 32.9, right: 194.1, y: 96.4 },
    height: 4.6,
  },
  {
    type: 'textLine',
    ...selectDayFirstDate('birthDate'),
    en: { text: 'Date of birth', x: 23, y: 102.4, right: 43.4 },
    captions: [{ text: '(Day)/(Month)/(Year)', x: 45.8, y: 105.3, right: 70.3, size: 8 }],
    line: { left: 43.3, right: 71.1, y: 103.4 },
  },
  {
    type: 'textLine',
    fieldKey: 'birthplace',
    en: { text: 'Place of birth', x: 72.3, y: 102.5, right: 93.5 },
    captions: [
      { text: '(City)', x: 103.5, y: 105.8, right: 109.7, size: 8 },
      { text: '(State or Province)', x: 124.6, y: 105.8, right: 146.2, size: 8 },
      { text: '(Country)', x: 161.1, y: 105.8, right: 172.2, size: 8 },
    ],
    line: { left: 93.4, right: 193.8, y: 103.5 },
  },
  {
    type: 'checkBoxes',
    fieldKey: 'sex',
    en: { text: 'Sex:', x: 23, y: 109.3, right: 29.4 },
    choices: [
      {
        value: 'male',
        en: { text: 'Male', x: 30.3, y: 109.3, right: 38.2 },
        box: { left: 40.2, top: 106.4, right: 43.7, bottom: 109.9 },
      },
      {
        value: 'female',
        en: { text: 'Female', x: 46.7, y: 109.3, right: 58.5 },
        box: { left: 60.5, top: 106.4, right: 64, bottom: 109.9 },
      },
    ],
  },
  {
    type: 'checkBoxes',
    fieldKey: 'civilStatus',
    en: { text: 'Marital status:', x: 80.6, y: 109.5, right: 103.1 },
    choices: [
      {
        value: 'single',
        en: { text: 'Single', x: 103.8, y: 109.4, right: 114.7, size: 12 },
        box: { left: 116.7, top: 106.5, right: 120.2, bottom: 110.1 },
      },
      {
        value: 'married',
        en: { text: 'Married', x: 122.9, y: 109.5, right: 135.5 },
        box: { left: 137.5, top: 106.5, right: 141, bottom: 110.1 },
      },
      {
        value: 'widowed',
        en: { text: 'Widowed', x: 144, y: 109.5, right: 159.5 },
        box: { left: 161.5, top: 106.5, right: 165.1, bottom: 110.1 },
      },
      {
        value: 'divorced',
        en: { text: 'Divorced', x: 168.1, y: 109.5, right: 182.7 },
        box: { left: 184.7, top: 106.5, right: 188.2, bottom: 110.1 },
      },
    ],
  },
  {
    type: 'textLine',
    ...selectEnglishChoices('nationality'),
    en: { text: 'Nationality or citizenship', x: 23, y: 116.4, right: 63.1 },
    line: { left: 64.9, right: 194.1, y: 117.4 },
  },
  {
    type: 'textLine',
    fieldKey: 'otherNationalities',
    en: { text: 'Former and/or other nationalities or citizenships', x: 33, y: 123.5, right: 110.8 },
    line: { left: 112.9, right: 194.1, y: 124.4 },
  },
  {
    type: 'textLine',
    fieldKey: 'homeCountryIdNumber',
    en: { text: 'ID No. issued to you by your government', x: 23, y: 130.5, right: 89.1 },
    line: { left: 89, right: 194.1, y: 131.4 },
  },
];

const PASSPORT_ITEMS = [
  {
    type: 'checkBoxes',
    fieldKey: 'passportType',
    en: { text: 'Passport type:', x: 23, y: 137.5, right: 45.8 },
    choices: [
      {
        value: 'diplomatic',
        en: { text: 'Diplomatic', x: 46.3, y: 137.7, right: 64.1 },
        box: { left: 65.8, top: 134.9, right: 69.3, bottom: 138.4 },
      },
      {
        value: 'official',
        en: { text: 'Official', x: 73, y: 137.8, right: 84.3 },
        box: { left: 86.1, top: 134.9, right: 89.6, bottom: 138.4 },
      },
      {
        value: 'ordinary',
        en: { text: 'Ordinary', x: 93, y: 137.9, right: 107.2 },
        box: { left: 109.5, top: 134.9, right: 113, bottom: 138.4 },
      },
      {
        value: 'other',
        en: { text: 'Other', x: 117.4, y: 137.9, right: 126.7 },
        box: { left: 128.8, top: 134.9, right: 132.4, bottom: 138.4 },
      },
    ],
  },
  {
    type: 'textLine',
    fieldKey: 'passportNumber',
    en: { text: 'Passport No.', x: 137.3, y: 137.8, right: 157.5 },
    line: { left: 157.4, right: 192.4, y: 138.7 },
  },
  {
    type: 'textLine',
    fieldKey: 'passportIssuePlace',
    en: { text: 'Place of issue', x: 23, y: 144.2, right: 44.5 },
    line: { left: 44.4, right: 140.2, y: 145.2 },
  },
  {
    type: 'textLine',
    ...selectDayFirstDate('passportIssueDate'),
    en: { text: 'Date of issue', x: 145.5, y: 144.2, right: 166.1 },
    captions: [{ text: '(Day)/(Month)/(Year)', x: 168.9, y: 147.6, right: 193.3, size: 8 }],
    line: { left: 166, right: 194.1, y: 145.2 },
  },
  {
    type: 'textLine',
    fieldKey: 'passportAuthority',
    en: { text: 'Issuing authority', x: 23, y: 151.2, right: 50 },
    line: { left: 50, right: 140.2, y: 152.2 },
  },
  {
    type: 'textLine',
    ...selectDayFirstDate('passportExpiry'),
    en: { text: 'Date of expiry', x: 145.5, y: 151.2, right: 168 },
    captions: [{ text: '(Day)/(Month)/(Year)', x: 168.9, y: 154.4, right: 193.3, size: 8 }],
    line: { left: 168.4, right: 194.1, y: 152.1 },
  },
];

const VISIT_ITEMS = [
  {
    type: 'textLine',
    en: { text: 'Certificate of Eligibility No.', x: 23, y: 158.2, right: 65.6 },
    line: { left: 65.5, right: 93.1, y: 159.2 },
  },
  {
    type: 'textLine',
    getText: () => 'VISITING RELATIVES',
    en: { text: 'Purpose of visit to Japan/Status of residence', x: 23, y: 164.8, right: 94.2 },
    line: { left: 94.1, right: 194.1, y: 165.8 },
  },
  {
    type: 'textLine',
    fieldKey: 'stayDayCount',
    isCaseScoped: true,
    getText: getStayLengthText,
    en: { text: 'Intended length of stay in Japan', x: 23.2, y: 172.4, right: 75.1 },
    line: { left: 75, right: 107.5, y: 173.4 },
  },
  {
    type: 'textLine',
    ...selectDayFirstDate('plannedEntryDate'),
    isCaseScoped: true,
    en: { text: 'Date of arrival in Japan', x: 108.5, y: 172.2, right: 145.3 },
    line: { left: 145.2, right: 193.9, y: 173.2 },
  },
  {
    type: 'textLine',
    fieldKey: 'entryAirport',
    isCaseScoped: true,
    en: { text: 'Port of entry into Japan', x: 23, y: 179.2, right: 60.8 },
    line: { left: 60.7, right: 102.8, y: 180.2 },
  },
  {
    type: 'textLine',
    fieldKey: 'airline',
    isCaseScoped: true,
    en: { text: 'Name of ship or airline', x: 108.3, y: 179.2, right: 144.7 },
    line: { left: 144.6, right: 194.1, y: 180.2 },
  },
  {
    type: 'static',
    en: {
      text: 'Names and addresses of hotels or persons with whom applicant intends to stay',
      x: 23,
      y: 186.2,
      right: 150.5,
    },
  },
  {
    type: 'textLine',
    ...LODGING_NAME,
    en: { text: 'Name', x: 33, y: 193.5, right: 42.6 },
    line: { left: 42.5, right: 143.1, y: 194.5 },
  },
  {
    type: 'textLine',
    ...LODGING_PHONE,
    en: { text: 'Tel.', x: 148, y: 193.5, right: 153.6 },
    line: { left: 153.5, right: 194.1, y: 194.5 },
  },
  {
    type: 'textLine',
    ...LODGING_ADDRESS,
    en: { text: 'Address', x: 33, y: 204.8, right: 46 },
    line: { left: 45.9, right: 194.1, y: 205.7 },
    height: 10,
  },
  {
    type: 'textLine',
    fieldKey: 'hasVisitedJapan',
    getText: getPreviousStaysText,
    en: { text: 'Dates and duration of previous stays in Japan', x: 23, y: 211.7, right: 96 },
    line: { left: 96, right: 194.1, y: 212.7 },
  },
];

const CONTACT_ITEMS = [
  {
    type: 'static',
    en: {
      text: 'Your current residential address (if you have more than one address, please list them all)',
      x: 23,
      y: 218.7,
      right: 164.6,
    },
  },
  {
    type: 'textLine',
    fieldKey: 'homeCountryAddress',
    en: { text: 'Address', x: 33, y: 229.8, right: 46 },
    line: { left: 45.9, right: 194.1, y: 230.7 },
    height: 10,
  },
  {
    type: 'textLine',
    en: { text: 'Tel.', x: 33.8, y: 236.8, right: 39.4 },
    line: { left: 39.3, right: 74.1, y: 237.7 },
  },
  {
    type: 'textLine',
    fieldKey: 'overseasPhone',
    en: { text: 'Mobile No.', x: 76.1, y: 236.7, right: 93.6 },
    line: { left: 93.5, right: 127.4, y: 237.7 },
  },
  {
    type: 'textLine',
    fieldKey: 'email',
    en: { text: 'E-Mail', x: 33.9, y: 243.2, right: 43.8 },
    line: { left: 43.7, right: 194.2, y: 244.2 },
  },
  {
    type: 'textLine',
    ...selectEnglishChoices('occupation'),
    en: { text: 'Current profession or occupation and position', x: 23, y: 250.2, right: 97.5 },
    line: { left: 97.4, right: 194.1, y: 251.2 },
  },
  { type: 'static', en: { text: 'Name and address of employer', x: 23, y: 257.3, right: 73.4 } },
  {
    type: 'textLine',
    fieldKey: 'employerName',
    en: { text: 'Name', x: 33, y: 265.1, right: 42.6 },
    line: { left: 42.5, right: 143.1, y: 266.1 },
  },
  {
    type: 'textLine',
    fieldKey: 'overseasEmployerPhone',
    en: { text: 'Tel.', x: 148, y: 265.1, right: 153.6 },
    line: { left: 153.5, right: 194.1, y: 266.1 },
  },
  {
    type: 'textLine',
    fieldKey: 'overseasEmployerAddress',
    en: { text: 'Address', x: 33, y: 276.4, right: 46 },
    line: { left: 45.9, right: 194.1, y: 277.3 },
    height: 10,
  },
];

/** @type {import('../types.js').Sheet} */
export const VISA_APPLICATION_1 = {
  id: 'visa-application-1',
  title: '査証申請書 1',
  blank: { id: 'mofa-visa-application-form', pageNumber: 1 },
  captionStyles: { ja: { typeface: 'mincho', size: 10 }, en: { typeface: 'gothic', size: 11 } },
  answerSize: 9.5,
  items: indentAnswers([...HEADER_ITEMS, ...IDENTITY_ITEMS, ...PASSPORT_ITEMS, ...VISIT_ITEMS, ...CONTACT_ITEMS]),
};
