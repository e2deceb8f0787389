import { COE_RULES } from '../../check/rules/coeRules.js';
import { createApplicationForm } from '../../documents/templates/applicationForm.js';
import {
  COE_FORM_NAME,
  PASSPORT_COPY,
  RETURN_ENVELOPE,
  TB_CERTIFICATE,
} from '../../documents/templates/coeDocuments.js';
import { FACE_PHOTO } from '../../documents/templates/identityDocuments.js';
import {
  COE_IDENTITY_SECTION,
  COE_RELATIVES_SECTION,
  createEntryPlanSection,
  ENTRY_HISTORY_SECTION,
} from '../../fields/sections/coeSections.js';
import { FILING_SECTION } from '../../fields/sections/filingSection.js';
import { omitFields } from '../../fields/sections/omitFields.js';
import { ARREARS_FIELD, createSituationSection } from '../../fields/sections/situationSection.js';
import { SUPPORTER_CONTACT_SECTION } from '../../fields/sections/supporterSections.js';
import { COE_TERMS } from '../coeTerms.js';
import { COE_SHEET_T_ANSWERS, QUESTIONNAIRE_SECTIONS } from './answerSheets.js';
import { GUARANTOR_SECTION } from './guarantorSection.js';
import { APPLICANT_WORK_SECTION } from './householdSections.js';
import { NO_TAX_PROOF_FIELD } from './incomeDocuments.js';
import { DEPORTATION_KEYS } from './questionnaire/deportationSection.js';
import { RELATIVES_LIST_RULE } from './relativesListRule.js';
import { SHEET_T_RULES } from './rules.js';
import { LIVING_COSTS_SECTION, MARRIAGE_BASIS_SECTION } from './sheetTSections.js';
import {
  COPY_ANSWERS_STEP,
  NEW_SPOUSE_SECTIONS,
  PERMANENT_RESIDENT_LIST_NOTE,
  SPOUSE_REQUEST,
  SPOUSE_SOURCE,
} from './sheetTTerms.js';
import { NEW_SPOUSE_DOCUMENTS } from './spouseDocuments.js';

const REPRESENTATIVE_CONTACT_SECTION = {
  ...SUPPORTER_CONTACT_SECTION,
  title: {
    ja: '配偶者（代理人）の連絡先',
    en: 'Spouse: contact in Japan',
    vi: 'Vợ/chồng: liên lạc tại Nhật',
    zh: '配偶（代理人）的联系方式',
    ne: 'पति/पत्नी: जापानमा सम्पर्क',
  },
};

/** @type {import('../types.js').Procedure} */
export const SPONSOR_SPOUSE = {
  ...COE_TERMS,
  ...SPOUSE_SOURCE,
  code: 'sponsor-spouse',
  title: {
    ja: '日本人・永住者の配偶者の呼び寄せ',
    en: 'Bring the spouse of a Japanese national or permanent resident',
    vi: 'Bảo lãnh vợ/chồng của người Nhật hoặc người vĩnh trú',
    zh: '接日本人或永住者的配偶来日',
    ne: 'जापानी वा स्थायी बासिन्दाको जीवनसाथी बोलाउने',
  },
  officialName: '在留資格認定証明書（日本人・永住者の配偶者等）',
  summary: {
    ja: '海外にいる夫・妻と日本で暮らす場合',
    en: 'For a husband or wife who is still abroad',
    vi: 'Dành cho vợ/chồng còn ở nước ngoài',
    zh: '丈夫或妻子仍在海外时',
    ne: 'विदेशमै रहेका जीवनसाथीका लागि',
  },
  onlineApplication: { workbook: 'coe', sheetLetter: 'T' },
  filingSteps: [COPY_ANSWERS_STEP, ...COE_TERMS.filingSteps],
  notes: [PERMANENT_RESIDENT_LIST_NOTE],
  sections: [
    COE_IDENTITY_SECTION,
    createEntryPlanSection(SPOUSE_REQUEST),
    omitFields(ENTRY_HISTORY_SECTION, DEPORTATION_KEYS),
    MARRIAGE_BASIS_SECTION,
    APPLICANT_WORK_SECTION,
    ...NEW_SPOUSE_SECTIONS,
    REPRESENTATIVE_CONTACT_SECTION,
    LIVING_COSTS_SECTION,
    COE_RELATIVES_SECTION,
    ...QUESTIONNAIRE_SECTIONS,
    GUARANTOR_SECTION,
    createSituationSection([
      {
        ...ARREARS_FIELD,
        hint: {
          ja: '日本に住む配偶者について答えます。',
          en: 'Answer for the spouse who lives in Japan.',
          vi: 'Trả lời về người vợ/chồng đang sống ở Nhật.',
          zh: '请就住在日本的配偶作答。',
          ne: 'जापानमा बस्ने जीवनसाथीबारे उत्तर दिनुहोस्।',
        },
      },
      NO_TAX_PROOF_FIELD,
    ]),
    FILING_SECTION,
  ],
  documents: [
    createApplicationForm({ name: COE_FORM_NAME, sheetIds: ['coe-applicant-1'], signatures: [] }),
    COE_SHEET_T_ANSWERS,
    FACE_PHOTO,
    PASSPORT_COPY,
    TB_CERTIFICATE,
    ...NEW_SPOUSE_DOCUMENTS,
    RETURN_ENVELOPE,
  ],
  rules: [...SHEET_T_RULES, ...COE_RULES, RELATIVES_LIST_RULE],
};
