import { AGENCY_ATTACHMENT, AGENCY_HINT } from '../../documents/templates/dispatchDocuments.js';
import {
  CATEGORY_PROOF,
  FOR_CATEGORY_3_OR_4,
  REPRESENTATIVE_DECLARATION,
  RETURNED_EMPLOYER_SHEETS,
} from '../../documents/templates/employerDocuments.js';
import { FACE_PHOTO, PASSPORT, RESIDENCE_CARD } from '../../documents/templates/identityDocuments.js';
import { TAX_CERTIFICATES } from '../../documents/templates/municipalDocuments.js';
import { CAREER_SECTION, EDUCATION_FIELDS, WORK_HISTORY_GROUP } from '../../fields/sections/careerSection.js';
import { DISPATCH_SECTION } from '../../fields/sections/employerSections.js';
import { FILING_SECTION } from '../../fields/sections/filingSection.js';
import { createJobSection } from '../../fields/sections/jobSection.js';
import { REPRESENTATIVE_SECTION } from '../../fields/sections/representativeSection.js';
import { createSituationSection } from '../../fields/sections/situationSection.js';
import { RENEWAL_TERMS } from '../filingTerms.js';
import { RENEWAL_FORM_N } from './formN.js';
import { FORM_N_RULES } from './formNRules.js';
import { SKILLED_LABOR_JOB_TYPE_OPTIONS } from './jobTypeOptions.js';
import { NEW_EMPLOYER_DOCUMENTS, RENEWAL_CONTRACT } from './renewalDocuments.js';
import { WORK_RENEWAL_OPENING_SECTIONS, WORK_RENEWAL_QUESTIONS } from './workQuestions.js';

const HOST_WORK_PROOF = {
  ...AGENCY_ATTACHMENT,
  code: 'host-work-proof',
  sampleImage: 'contract',
  name: {
    ja: '派遣先での活動内容を明らかにする資料',
    en: 'Papers on your work at the host',
    vi: 'Giấy tờ về công việc tại nơi được phái cử đến',
    zh: '说明在派遣接收单位工作内容的材料',
    ne: 'खटाइएको कम्पनीमा गर्ने कामका कागजात',
  },
  hint: AGENCY_HINT,
};

/** @type {import('../types.js').Procedure} */
export const RENEWAL_SKILLED_LABOR = {
  ...RENEWAL_TERMS,
  code: 'renewal-skilled-labor',
  title: {
    ja: '技能の更新',
    en: 'Skilled labor renewal',
    vi: 'Gia hạn tư cách Kỹ năng',
    zh: '技能签证更新',
    ne: 'दक्ष कामदार (कुक) नवीकरण',
  },
  officialName: '技能',
  summary: {
    ja: '外国料理の調理師などの仕事を続ける方',
    en: 'For cooks and other skilled workers who keep working',
    vi: 'Dành cho đầu bếp và thợ lành nghề tiếp tục làm việc',
    zh: '适用于继续工作的厨师等技能人员',
    ne: 'काम जारी राख्ने कुक र अन्य दक्ष कामदारका लागि',
  },
  sourceUrl: 'https://www.moj.go.jp/isa/applications/status/skilledlabor01.html',
  sourceCheckedAt: '2026-10-12',
  applicantStatuses: ['skilledLabor'],
  onlineApplication: { workbook: 'extension', sheetLetter: 'N' },
  sections: [
    ...WORK_RENEWAL_OPENING_SECTIONS,
    createJobSection({ mainOptions: SKILLED_LABOR_JOB_TYPE_OPTIONS }),
    DISPATCH_SECTION,
    { ...CAREER_SECTION, fields: [...EDUCATION_FIELDS, WORK_HISTORY_GROUP] },
    REPRESENTATIVE_SECTION,
    createSituationSection(WORK_RENEWAL_QUESTIONS),
    FILING_SECTION,
  ],
  documents: [
    RENEWAL_FORM_N,
    FACE_PHOTO,
    PASSPORT,
    RESIDENCE_CARD,
    { ...TAX_CERTIFICATES, ...FOR_CATEGORY_3_OR_4 },
    RETURNED_EMPLOYER_SHEETS,
    CATEGORY_PROOF,
    HOST_WORK_PROOF,
    { ...REPRESENTATIVE_DECLARATION, isUnconfirmed: true },
    RENEWAL_CONTRACT,
    ...NEW_EMPLOYER_DOCUMENTS,
  ],
  rules: FORM_N_RULES,
};
