import { createApplicationForm, RENEWAL_FORM_NAME } from '../../documents/templates/applicationForm.js';
import { FACE_PHOTO, PASSPORT, RESIDENCE_CARD } from '../../documents/templates/identityDocuments.js';
import { CONTACT_SECTION, createIdentitySection, RESIDENCE_SECTION } from '../../fields/sections/applicantSections.js';
import { FILING_SECTION } from '../../fields/sections/filingSection.js';
import { RELATIVES_SECTION } from '../../fields/sections/relativesSection.js';
import { createRequestSection } from '../../fields/sections/requestSection.js';
import { createSituationSection } from '../../fields/sections/situationSection.js';
import { RENEWAL_TERMS } from '../filingTerms.js';
import { EMPLOYMENT_CONTINUES_FIELD, WORK_RENEWAL_REASONS } from '../work/workQuestions.js';
import { SPECIFIED_SKILLED_STATUSES } from './grades.js';
import { OBLIGATION_DOCUMENTS } from './obligationDocuments.js';
import { RENEWAL_ORGANIZATION_DOCUMENTS } from './organizationDocuments.js';
import { SPECIFIED_SKILLED_RULES } from './rules.js';
import { addGrade1Periods, PERIOD_MONTH_COUNTS, SHEET_V_SECTIONS, SITUATION_QUESTIONS } from './sharedSections.js';
import { extendTerms, RENEWAL_LIST_URL } from './sharedTerms.js';

const REQUEST_SECTION = createRequestSection({
  group: 'renewal',
  periodMonthCounts: PERIOD_MONTH_COUNTS,
  reasonOptions: WORK_RENEWAL_REASONS.filter(({ value }) => value === 'continueWork'),
});

/** @type {import('../types.js').Procedure} */
export const RENEWAL_SPECIFIED_SKILLED = {
  ...extendTerms(RENEWAL_TERMS),
  code: 'renewal-specified-skilled',
  title: {
    ja: '特定技能の更新',
    en: 'Specified skilled worker renewal',
    vi: 'Gia hạn Kỹ năng đặc định',
    zh: '特定技能更新',
    ne: 'निर्दिष्ट सीप (SSW) नवीकरण',
  },
  officialName: '特定技能',
  summary: {
    ja: '特定技能1号・2号で同じ勤務先での仕事を続ける方',
    en: 'For grades (i) and (ii), staying with the same employer',
    vi: 'Dành cho lao động kỹ năng đặc định số 1, số 2 tiếp tục làm cùng công ty',
    zh: '适用于在同一单位继续工作的1号、2号人员',
    ne: 'उही रोजगारदाताकहाँ काम जारी राख्ने निर्दिष्ट सीप 1 र 2 का कामदारका लागि',
  },
  sourceUrl: RENEWAL_LIST_URL,
  sourceCheckedAt: '2026-10',
  applicantStatuses: SPECIFIED_SKILLED_STATUSES,
  onlineApplication: { workbook: 'extension', sheetLetter: 'V' },
  sections: [
    createIdentitySection(),
    CONTACT_SECTION,
    RESIDENCE_SECTION,
    addGrade1Periods(REQUEST_SECTION),
    RELATIVES_SECTION,
    ...SHEET_V_SECTIONS,
    createSituationSection([EMPLOYMENT_CONTINUES_FIELD, ...SITUATION_QUESTIONS]),
    FILING_SECTION,
  ],
  documents: [
    createApplicationForm({
      name: RENEWAL_FORM_NAME,
      sheetIds: ['extension-applicant-1', 'extension-v-applicant-2', 'extension-v-applicant-3'],
    }),
    FACE_PHOTO,
    PASSPORT,
    RESIDENCE_CARD,
    ...OBLIGATION_DOCUMENTS,
    ...RENEWAL_ORGANIZATION_DOCUMENTS,
  ],
  rules: SPECIFIED_SKILLED_RULES,
};
