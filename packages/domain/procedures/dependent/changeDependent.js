import { PART_TIME_RULES } from '../../check/rules/partTimeRules.js';
import { CHANGE_FORM_NAME } from '../../documents/templates/applicationForm.js';
import { STATUS_OPTIONS, UNLIMITED_STAY_STATUSES } from '../../fields/options/statuses.js';
import { RESIDENCE_SECTION } from '../../fields/sections/applicantSections.js';
import { CHANGE_IDENTITY_SECTION, createChangeRequestSection } from '../../fields/sections/changeSections.js';
import { FILING_SECTION } from '../../fields/sections/filingSection.js';
import { PART_TIME_PERMISSION_SECTION, PART_TIME_WORK_SECTION } from '../../fields/sections/partTimeSections.js';
import { RELATIVES_SECTION } from '../../fields/sections/relativesSection.js';
import { REPRESENTATIVE_SECTION } from '../../fields/sections/representativeSection.js';
import {
  ADDRESS_ON_CARD_FIELD,
  ARREARS_FIELD,
  createSituationSection,
} from '../../fields/sections/situationSection.js';
import { CHANGE_TERMS } from '../filingTerms.js';
import { listResidentDependentDocuments } from './dependentDocuments.js';
import { DEPENDENT_CONTACT_SECTION, SHEET_R_SECTIONS } from './dependentSections.js';
import { DEPENDENT_PERIOD_MONTH_COUNTS, DEPENDENT_TERMS, ELIGIBLE_RELATIVES_NOTE } from './dependentTerms.js';
import { DEPENDENT_RULES } from './rules.js';

const EXCLUDED_STATUSES = ['dependent', 'temporaryVisitor', ...UNLIMITED_STAY_STATUSES];

const REASON_OPTIONS = [
  {
    value: 'joinFamily',
    label: {
      ja: '扶養を受け、家族と日本で生活するため',
      en: 'To live in Japan with the family who will support me',
      vi: 'Để sống tại Nhật cùng gia đình sẽ chu cấp cho tôi',
      zh: '为受扶养并与家人在日本生活',
      ne: 'मलाई पाल्ने परिवारसँग जापानमा बस्न',
    },
  },
  {
    value: 'married',
    label: {
      ja: '婚姻し、配偶者の扶養を受けるため',
      en: 'I married, and my spouse will support me',
      vi: 'Tôi đã kết hôn và sẽ được vợ/chồng chu cấp',
      zh: '已结婚，将由配偶扶养',
      ne: 'विवाह भयो, अब जीवनसाथीले पाल्नुहुन्छ',
    },
  },
  {
    value: 'graduated',
    label: {
      ja: '学校を卒業し、家族の扶養を受けるため',
      en: 'After graduating, my family will support me',
      vi: 'Sau khi tốt nghiệp, tôi sẽ được gia đình chu cấp',
      zh: '毕业后将由家人扶养',
      ne: 'पढाइ सकेपछि परिवारले पाल्नुहुन्छ',
    },
  },
  {
    value: 'leftJob',
    label: {
      ja: '退職し、家族の扶養を受けるため',
      en: 'After leaving my job, my family will support me',
      vi: 'Sau khi nghỉ việc, tôi sẽ được gia đình chu cấp',
      zh: '离职后将由家人扶养',
      ne: 'जागिर छोडेपछि परिवारले पाल्नुहुन्छ',
    },
  },
];

/** @type {import('../types.js').Procedure} */
export const CHANGE_DEPENDENT = {
  ...CHANGE_TERMS,
  ...DEPENDENT_TERMS,
  code: 'change-dependent',
  title: {
    ja: '家族滞在への変更',
    en: 'Change to dependent',
    vi: 'Đổi sang visa gia đình',
    zh: '变更为家族滞在',
    ne: 'डिपेन्डेन्ट भिसामा परिवर्तन',
  },
  summary: {
    ja: '就労・留学中の配偶者や親の扶養に入る方',
    en: 'For someone whose working or studying spouse or parent will now support them',
    vi: 'Dành cho người sẽ được vợ/chồng hoặc cha mẹ đang đi làm, du học chu cấp',
    zh: '适用于今后由工作或留学的配偶、父母扶养的人',
    ne: 'काम वा पढाइ गर्ने जीवनसाथी वा आमाबुबामा अब आश्रित हुनेका लागि',
  },
  applicantStatuses: STATUS_OPTIONS.map(({ value }) => value).filter((status) => !EXCLUDED_STATUSES.includes(status)),
  onlineApplication: { workbook: 'change', sheetLetter: 'R' },
  notes: [ELIGIBLE_RELATIVES_NOTE, ...CHANGE_TERMS.notes],
  sections: [
    CHANGE_IDENTITY_SECTION,
    DEPENDENT_CONTACT_SECTION,
    RESIDENCE_SECTION,
    createChangeRequestSection({
      statuses: ['dependent'],
      periodMonthCounts: DEPENDENT_PERIOD_MONTH_COUNTS,
      reasonOptions: REASON_OPTIONS,
    }),
    ...SHEET_R_SECTIONS,
    RELATIVES_SECTION,
    PART_TIME_WORK_SECTION,
    PART_TIME_PERMISSION_SECTION,
    REPRESENTATIVE_SECTION,
    createSituationSection([ADDRESS_ON_CARD_FIELD, ARREARS_FIELD]),
    FILING_SECTION,
  ],
  documents: listResidentDependentDocuments(CHANGE_FORM_NAME, 'change-applicant-1'),
  rules: [...DEPENDENT_RULES, ...PART_TIME_RULES],
};
