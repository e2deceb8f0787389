import { PART_TIME_RULES } from '../../check/rules/partTimeRules.js';
import { RENEWAL_FORM_NAME } from '../../documents/templates/applicationForm.js';
import { createIdentitySection, RESIDENCE_SECTION } from '../../fields/sections/applicantSections.js';
import { FILING_SECTION } from '../../fields/sections/filingSection.js';
import { PART_TIME_PERMISSION_SECTION, PART_TIME_WORK_SECTION } from '../../fields/sections/partTimeSections.js';
import { RELATIVES_SECTION } from '../../fields/sections/relativesSection.js';
import { REPRESENTATIVE_SECTION } from '../../fields/sections/representativeSection.js';
import { createRequestSection } from '../../fields/sections/requestSection.js';
import {
  ADDRESS_ON_CARD_FIELD,
  ARREARS_FIELD,
  createBasisField,
  createSituationSection,
} from '../../fields/sections/situationSection.js';
import { RENEWAL_TERMS } from '../filingTerms.js';
import { listResidentDependentDocuments } from './dependentDocuments.js';
import { DEPENDENT_CONTACT_SECTION, SHEET_R_SECTIONS } from './dependentSections.js';
import { DEPENDENT_PERIOD_MONTH_COUNTS, DEPENDENT_TERMS } from './dependentTerms.js';
import { DEPENDENT_RULES } from './rules.js';

const REASON_OPTIONS = [
  {
    value: 'continueFamilyLife',
    label: {
      ja: '引き続き扶養を受け、家族と日本で生活するため',
      en: 'To keep living in Japan with the family who supports me',
      vi: 'Để tiếp tục sống tại Nhật cùng gia đình chu cấp cho tôi',
      zh: '为继续受扶养并与家人在日本生活',
      ne: 'मलाई पाल्ने परिवारसँग जापानमा बसिरहन',
    },
  },
];

/** @type {import('../types.js').Procedure} */
export const RENEWAL_DEPENDENT = {
  ...RENEWAL_TERMS,
  ...DEPENDENT_TERMS,
  code: 'renewal-dependent',
  title: {
    ja: '家族滞在の更新',
    en: 'Dependent renewal',
    vi: 'Gia hạn visa gia đình',
    zh: '家族滞在更新',
    ne: 'डिपेन्डेन्ट भिसा नवीकरण',
  },
  summary: {
    ja: '就労・留学中の方に扶養されている配偶者と子',
    en: 'For the spouse or child of a worker or student',
    vi: 'Dành cho vợ/chồng, con của người đi làm hoặc du học sinh',
    zh: '适用于工作者或留学生的配偶和子女',
    ne: 'कामदार वा विद्यार्थीका जीवनसाथी र छोराछोरीका लागि',
  },
  applicantStatuses: ['dependent'],
  onlineApplication: { workbook: 'extension', sheetLetter: 'R' },
  sections: [
    createIdentitySection(),
    DEPENDENT_CONTACT_SECTION,
    RESIDENCE_SECTION,
    createRequestSection({
      group: 'renewal',
      periodMonthCounts: DEPENDENT_PERIOD_MONTH_COUNTS,
      reasonOptions: REASON_OPTIONS,
    }),
    ...SHEET_R_SECTIONS,
    RELATIVES_SECTION,
    PART_TIME_WORK_SECTION,
    PART_TIME_PERMISSION_SECTION,
    REPRESENTATIVE_SECTION,
    createSituationSection([
      ADDRESS_ON_CARD_FIELD,
      ARREARS_FIELD,
      createBasisField({
        ja: '今後も配偶者または子として扶養を受けますか',
        en: 'Will the sponsor keep supporting you as their spouse or child?',
        vi: 'Bạn có tiếp tục được chu cấp với tư cách vợ/chồng hoặc con không?',
        zh: '今后是否继续作为配偶或子女受扶养？',
        ne: 'प्रायोजकले जीवनसाथी वा सन्तानका रूपमा तपाईंलाई अब पनि पाल्नुहुनेछ?',
      }),
    ]),
    FILING_SECTION,
  ],
  documents: listResidentDependentDocuments(RENEWAL_FORM_NAME, 'extension-applicant-1'),
  rules: [...DEPENDENT_RULES, ...PART_TIME_RULES],
};
