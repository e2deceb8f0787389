import { DEPORTATION_RULE } from '../../check/rules/coeRules.js';
import { CHANGE_FORM_NAME, createApplicationForm } from '../../documents/templates/applicationForm.js';
import { FACE_PHOTO, PASSPORT, RESIDENCE_CARD } from '../../documents/templates/identityDocuments.js';
import { CONTACT_SECTION, RESIDENCE_SECTION } from '../../fields/sections/applicantSections.js';
import { CHANGE_IDENTITY_SECTION, createChangeRequestSection } from '../../fields/sections/changeSections.js';
import { FILING_SECTION } from '../../fields/sections/filingSection.js';
import { RELATIVES_SECTION } from '../../fields/sections/relativesSection.js';
import { REPRESENTATIVE_SECTION } from '../../fields/sections/representativeSection.js';
import {
  ADDRESS_ON_CARD_FIELD,
  ARREARS_FIELD,
  createSituationSection,
} from '../../fields/sections/situationSection.js';
import { SUPPORTER_CONTACT_SECTION } from '../../fields/sections/supporterSections.js';
import { CHANGE_TERMS } from '../filingTerms.js';
import { QUESTIONNAIRE_SECTIONS } from './answerSheets.js';
import { GUARANTOR_SECTION } from './guarantorSection.js';
import { APPLICANT_WORK_SECTION } from './householdSections.js';
import { NO_TAX_PROOF_FIELD } from './incomeDocuments.js';
import { RELATIVES_LIST_RULE } from './relativesListRule.js';
import { SHEET_T_RULES } from './rules.js';
import { LIVING_COSTS_SECTION, MARRIAGE_BASIS_SECTION } from './sheetTSections.js';
import {
  COPY_ANSWERS_STEP,
  NEW_SPOUSE_SECTIONS,
  PERMANENT_RESIDENT_LIST_NOTE,
  SHEET_T_IDS,
  SPOUSE_REQUEST,
  SPOUSE_SOURCE,
} from './sheetTTerms.js';
import { NEW_SPOUSE_DOCUMENTS } from './spouseDocuments.js';

const REASON_OPTIONS = [
  {
    value: 'married',
    label: {
      ja: '婚姻し、配偶者と日本で生活するため',
      en: 'I married and will live in Japan with my spouse',
      vi: 'Đã kết hôn và sẽ sống cùng vợ/chồng tại Nhật',
      zh: '因结婚，与配偶在日本生活',
      ne: 'विवाह गरी जीवनसाथीसँग जापानमा बस्न',
    },
  },
];

const SPOUSE_CONTACT_SECTION = {
  ...SUPPORTER_CONTACT_SECTION,
  title: {
    ja: '配偶者の連絡先',
    en: 'Spouse: contact',
    vi: 'Vợ/chồng: liên lạc',
    zh: '配偶的联系方式',
    ne: 'पति/पत्नी: सम्पर्क',
  },
};

/** @type {import('../types.js').Procedure} */
export const CHANGE_SPOUSE = {
  ...CHANGE_TERMS,
  ...SPOUSE_SOURCE,
  code: 'change-spouse',
  title: {
    ja: '配偶者への変更',
    en: 'Change to spouse',
    vi: 'Đổi sang diện vợ/chồng',
    zh: '变更为配偶',
    ne: 'जीवनसाथी योग्यतामा परिवर्तन',
  },
  officialName: '日本人・永住者の配偶者等',
  summary: {
    ja: '日本人または永住者と結婚した方',
    en: 'After marrying a Japanese national or a permanent resident',
    vi: 'Sau khi kết hôn với người Nhật hoặc người vĩnh trú',
    zh: '与日本人或永住者结婚后',
    ne: 'जापानी नागरिक वा स्थायी बासिन्दासँग विवाह गरेपछि',
  },
  hasSponsor: true,
  onlineApplication: { workbook: 'change', sheetLetter: 'T' },
  filingSteps: [COPY_ANSWERS_STEP, ...CHANGE_TERMS.filingSteps],
  notes: [PERMANENT_RESIDENT_LIST_NOTE, ...CHANGE_TERMS.notes],
  sections: [
    CHANGE_IDENTITY_SECTION,
    CONTACT_SECTION,
    RESIDENCE_SECTION,
    createChangeRequestSection({ ...SPOUSE_REQUEST, reasonOptions: REASON_OPTIONS }),
    MARRIAGE_BASIS_SECTION,
    APPLICANT_WORK_SECTION,
    ...NEW_SPOUSE_SECTIONS,
    SPOUSE_CONTACT_SECTION,
    LIVING_COSTS_SECTION,
    RELATIVES_SECTION,
    ...QUESTIONNAIRE_SECTIONS,
    GUARANTOR_SECTION,
    REPRESENTATIVE_SECTION,
    createSituationSection([ADDRESS_ON_CARD_FIELD, ARREARS_FIELD, NO_TAX_PROOF_FIELD]),
    FILING_SECTION,
  ],
  documents: [
    createApplicationForm({ name: CHANGE_FORM_NAME, sheetIds: ['change-applicant-1', ...SHEET_T_IDS] }),
    FACE_PHOTO,
    PASSPORT,
    RESIDENCE_CARD,
    ...NEW_SPOUSE_DOCUMENTS,
  ],
  rules: [...SHEET_T_RULES, DEPORTATION_RULE, RELATIVES_LIST_RULE],
};
