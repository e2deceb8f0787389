import { ENGINEER_PAGE_URL } from '../../check/sources.js';
import { DISPATCH_CONTRACT_DOCUMENTS, DISPATCH_RECORD_DOCUMENTS } from '../../documents/templates/dispatchDocuments.js';
import {
  CATEGORY_PROOF,
  COMPANY_REGISTRY,
  FOR_CATEGORY_3_OR_4,
  isCategory3Or4,
  LANGUAGE_PROOF,
  REPRESENTATIVE_DECLARATION,
  RETURNED_EMPLOYER_SHEETS,
} from '../../documents/templates/employerDocuments.js';
import { FACE_PHOTO, PASSPORT, RESIDENCE_CARD } from '../../documents/templates/identityDocuments.js';
import { TAX_CERTIFICATES } from '../../documents/templates/municipalDocuments.js';
import { ENGINEER_JOB_TYPE_OPTIONS } from '../../fields/options/jobTypes.js';
import { CAREER_SECTION } from '../../fields/sections/careerSection.js';
import { DISPATCH_SECTION } from '../../fields/sections/employerSections.js';
import { FILING_SECTION } from '../../fields/sections/filingSection.js';
import { createJobSection } from '../../fields/sections/jobSection.js';
import { REPRESENTATIVE_SECTION } from '../../fields/sections/representativeSection.js';
import { createSituationSection } from '../../fields/sections/situationSection.js';
import { RENEWAL_TERMS } from '../filingTerms.js';
import { RENEWAL_FORM_N } from './formN.js';
import { FORM_N_RULES } from './formNRules.js';
import { AFTER_JOB_CHANGE, NEW_EMPLOYER_DOCUMENTS, RENEWAL_CONTRACT } from './renewalDocuments.js';
import {
  DUTIES_RELATED_FIELD,
  LANGUAGE_WORK_FIELD,
  WORK_RENEWAL_OPENING_SECTIONS,
  WORK_RENEWAL_QUESTIONS,
} from './workQuestions.js';

/** @type {import('../types.js').Procedure} */
export const RENEWAL_ENGINEER = {
  ...RENEWAL_TERMS,
  code: 'renewal-engineer',
  title: {
    ja: '技術・人文知識・国際業務の更新',
    en: 'Engineer renewal',
    vi: 'Gia hạn visa kỹ sư',
    zh: '技术・人文知识・国际业务更新',
    ne: 'इन्जिनियर भिसा नवीकरण',
  },
  officialName: '技術・人文知識・国際業務',
  summary: {
    ja: '技術者、通訳、事務・営業などの仕事を続ける方',
    en: 'For engineers, interpreters and office professionals who keep working',
    vi: 'Dành cho kỹ sư, phiên dịch, nhân viên văn phòng tiếp tục làm việc',
    zh: '适用于继续工作的工程师、翻译、文职及销售人员',
    ne: 'काम जारी राख्ने इन्जिनियर, दोभाषे र कार्यालय कर्मचारीका लागि',
  },
  sourceUrl: ENGINEER_PAGE_URL,
  sourceCheckedAt: '2026-10-18',
  applicantStatuses: ['engineer'],
  onlineApplication: { workbook: 'extension', sheetLetter: 'N' },
  sections: [
    ...WORK_RENEWAL_OPENING_SECTIONS,
    createJobSection({ mainOptions: ENGINEER_JOB_TYPE_OPTIONS, otherOptions: ENGINEER_JOB_TYPE_OPTIONS }),
    DISPATCH_SECTION,
    CAREER_SECTION,
    REPRESENTATIVE_SECTION,
    createSituationSection([
      ...WORK_RENEWAL_QUESTIONS,
      DUTIES_RELATED_FIELD,
      { ...LANGUAGE_WORK_FIELD, isVisible: isCategory3Or4 },
    ]),
    FILING_SECTION,
  ],
  documents: [
    RENEWAL_FORM_N,
    FACE_PHOTO,
    PASSPORT,
    RESIDENCE_CARD,
    { ...TAX_CERTIFICATES, ...FOR_CATEGORY_3_OR_4 },
    LANGUAGE_PROOF,
    RETURNED_EMPLOYER_SHEETS,
    CATEGORY_PROOF,
    ...DISPATCH_CONTRACT_DOCUMENTS,
    ...DISPATCH_RECORD_DOCUMENTS,
    REPRESENTATIVE_DECLARATION,
    RENEWAL_CONTRACT,
    { ...COMPANY_REGISTRY, ...AFTER_JOB_CHANGE },
    ...NEW_EMPLOYER_DOCUMENTS,
  ],
  rules: FORM_N_RULES,
};
