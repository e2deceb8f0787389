import { COE_RULES } from '../../check/rules/coeRules.js';
import { createApplicationForm } from '../../documents/templates/applicationForm.js';
import {
  COE_FORM_NAME,
  COE_SIGNATURE,
  PASSPORT_COPY,
  RETURN_ENVELOPE,
  TB_CERTIFICATE,
} from '../../documents/templates/coeDocuments.js';
import { FACE_PHOTO } from '../../documents/templates/identityDocuments.js';
import { SUPPORTER_DOCUMENTS } from '../../documents/templates/sponsorDocuments.js';
import {
  COE_IDENTITY_SECTION,
  COE_RELATIVES_SECTION,
  createEntryPlanSection,
  ENTRY_HISTORY_SECTION,
} from '../../fields/sections/coeSections.js';
import { FILING_SECTION } from '../../fields/sections/filingSection.js';
import { ARREARS_FIELD, createSituationSection } from '../../fields/sections/situationSection.js';
import { SUPPORTER_CONTACT_SECTION } from '../../fields/sections/supporterSections.js';
import { COE_TERMS } from '../coeTerms.js';
import { KINSHIP_DOCUMENTS, SUPPORTER_SIGNATURE } from './dependentDocuments.js';
import { SHEET_R_SECTIONS } from './dependentSections.js';
import { DEPENDENT_PERIOD_MONTH_COUNTS, DEPENDENT_TERMS, ELIGIBLE_RELATIVES_NOTE } from './dependentTerms.js';
import { DEPENDENT_RULES } from './rules.js';

const SPONSOR_SITUATION_SECTION = {
  ...createSituationSection([ARREARS_FIELD]),
  person: 'sponsor',
  title: {
    ja: '扶養者の状況',
    en: 'The sponsor’s situation',
    vi: 'Tình hình của người bảo lãnh',
    zh: '扶养人的情况',
    ne: 'प्रायोजकको अवस्था',
  },
};

/** @type {import('../types.js').Procedure} */
export const SPONSOR_DEPENDENT = {
  ...COE_TERMS,
  ...DEPENDENT_TERMS,
  code: 'sponsor-dependent',
  title: {
    ja: '配偶者・子の呼び寄せ',
    en: 'Bring a spouse or child',
    vi: 'Bảo lãnh vợ/chồng, con sang Nhật',
    zh: '接配偶或子女来日',
    ne: 'जीवनसाथी वा छोराछोरी बोलाउने',
  },
  officialName: '在留資格認定証明書（家族滞在）',
  summary: {
    ja: '就労・留学中の方が、海外の家族を呼び寄せる場合',
    en: 'For a worker or student whose family is still abroad',
    vi: 'Dành cho người đi làm, du học sinh có gia đình còn ở nước ngoài',
    zh: '适用于家人仍在国外的工作者或留学生',
    ne: 'परिवार विदेशमै भएका कामदार वा विद्यार्थीका लागि',
  },
  onlineApplication: { workbook: 'coe', sheetLetter: 'R' },
  notes: [
    ELIGIBLE_RELATIVES_NOTE,
    {
      ja: '2枚目と3枚目は、2026年11月時点の様式Rの写しをもとに作成しています。最新の様式と異なる場合があります。',
      en: 'Sheets 2 and 3 are typeset from a copy of form R from November 2026. The current form may differ.',
      vi: 'Tờ 2 và 3 được dựng theo bản mẫu R tháng 11/2026. Mẫu hiện hành có thể khác.',
      zh: '第2、3页依据2026年11月的R表副本排版，可能与最新表格不同。',
      ne: 'दोस्रो र तेस्रो पाना नोभेम्बर 2026 को फारम R को प्रतिबाट बनाइएका हुन्। हालको फारम फरक हुन सक्छ।',
    },
  ],
  sections: [
    COE_IDENTITY_SECTION,
    createEntryPlanSection({ statuses: ['dependent'], periodMonthCounts: DEPENDENT_PERIOD_MONTH_COUNTS }),
    ENTRY_HISTORY_SECTION,
    ...SHEET_R_SECTIONS,
    SUPPORTER_CONTACT_SECTION,
    COE_RELATIVES_SECTION,
    SPONSOR_SITUATION_SECTION,
    FILING_SECTION,
  ],
  documents: [
    createApplicationForm({
      name: COE_FORM_NAME,
      sheetIds: ['coe-applicant-1', 'coe-r-applicant-2', 'coe-r-supporter-1'],
      signatures: [COE_SIGNATURE, SUPPORTER_SIGNATURE],
    }),
    // The exemption for infants concerns the residence card. This checklist asks for a photo at any age.
    { ...FACE_PHOTO, isVisible: undefined, conditionText: undefined },
    PASSPORT_COPY,
    ...KINSHIP_DOCUMENTS,
    TB_CERTIFICATE,
    ...SUPPORTER_DOCUMENTS,
    RETURN_ENVELOPE,
  ],
  rules: [...DEPENDENT_RULES, ...COE_RULES],
};
