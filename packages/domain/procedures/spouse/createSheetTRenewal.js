import { createApplicationForm, RENEWAL_FORM_NAME } from '../../documents/templates/applicationForm.js';
import { FACE_PHOTO, PASSPORT, RESIDENCE_CARD } from '../../documents/templates/identityDocuments.js';
import { CONTACT_SECTION, createIdentitySection, RESIDENCE_SECTION } from '../../fields/sections/applicantSections.js';
import { FILING_SECTION } from '../../fields/sections/filingSection.js';
import { RELATIVES_SECTION } from '../../fields/sections/relativesSection.js';
import { REPRESENTATIVE_SECTION } from '../../fields/sections/representativeSection.js';
import { createRequestSection } from '../../fields/sections/requestSection.js';
import {
  ADDRESS_ON_CARD_FIELD,
  ARREARS_FIELD,
  createBasisField,
  createSituationSection,
} from '../../fields/sections/situationSection.js';
import { SUPPORTER_SECTION } from '../../fields/sections/supporterSections.js';
import { RENEWAL_TERMS } from '../filingTerms.js';
import { GUARANTOR_SECTION } from './guarantorSection.js';
import {
  APPLICANT_WORK_SECTION,
  createSponsorSections,
  isSupported,
  SPOUSE_OR_SUPPORTER_TITLE,
  UNPRINTED_ADDRESS_FIELDS,
} from './householdSections.js';
import { NO_TAX_PROOF_FIELD } from './incomeDocuments.js';
import { POLICE_CERTIFICATE_FILED_FIELD } from './longTermDocuments.js';
import { isApplyingAsSpouse } from './personalStatuses.js';
import { SHEET_T_RULES } from './rules.js';
import { createRenewalBasisSection, LIVING_COSTS_SECTION } from './sheetTSections.js';
import { COPY_ANSWERS_STEP, SHEET_T_IDS, SHEET_T_PERIOD_MONTH_COUNTS } from './sheetTTerms.js';

/** @typedef {import('../types.js').Procedure} Procedure */

const SPONSOR_SECTIONS = createSponsorSections({
  title: SPOUSE_OR_SUPPORTER_TITLE,
  isSpouse: isApplyingAsSpouse,
  isVisible: (context) => isApplyingAsSpouse(context) || isSupported(context),
  isWorkVisible: isSupported,
  fields: [...SUPPORTER_SECTION.fields, ...UNPRINTED_ADDRESS_FIELDS],
});

const REQUEST_SECTION = createRequestSection({
  group: 'renewal',
  periodMonthCounts: SHEET_T_PERIOD_MONTH_COUNTS,
  reasonOptions: [
    {
      value: 'continueLife',
      label: {
        ja: '引き続き日本で生活するため',
        en: 'To keep living in Japan',
        vi: 'Để tiếp tục sống tại Nhật',
        zh: '为继续在日本生活',
        ne: 'जापानमा बसिरहन',
      },
    },
    {
      value: 'continueMarriedLife',
      label: {
        ja: '引き続き配偶者と日本で生活するため',
        en: 'To keep living in Japan with my spouse',
        vi: 'Để tiếp tục sống cùng vợ/chồng tại Nhật',
        zh: '为继续与配偶在日本生活',
        ne: 'जीवनसाथीसँग जापानमा बसिरहन',
      },
    },
    {
      value: 'continueFamilyLife',
      label: {
        ja: '引き続き家族と日本で生活するため',
        en: 'To keep living in Japan with my family',
        vi: 'Để tiếp tục sống cùng gia đình tại Nhật',
        zh: '为继续与家人在日本生活',
        ne: 'परिवारसँग जापानमा बसिरहन',
      },
    },
  ],
});

const SITUATION_SECTION = createSituationSection([
  ADDRESS_ON_CARD_FIELD,
  ARREARS_FIELD,
  {
    ...createBasisField({
      ja: '婚姻は続いていますか',
      en: 'Does the marriage continue?',
      vi: 'Hôn nhân vẫn đang tiếp tục chứ?',
      zh: '婚姻是否仍在持续？',
      ne: 'विवाह कायम छ?',
    }),
    isVisible: isApplyingAsSpouse,
  },
  POLICE_CERTIFICATE_FILED_FIELD,
  NO_TAX_PROOF_FIELD,
]);

export const CHILD_LIST_NOTE = {
  ja: '書類の一覧は配偶者の場合のものです。子として在留している方は、入管庁のページでも確認してください。',
  en: 'The list of papers is for a spouse. If you hold this status as a child, check the agency’s page too.',
  vi: 'Danh sách giấy tờ dành cho vợ/chồng. Nếu bạn lưu trú theo diện con, hãy xem thêm trang của Cục.',
  zh: '材料清单针对配偶。以子女身份在留者请另行查看入管厅网页。',
  ne: 'कागजातको सूची जीवनसाथीका लागि हो। सन्तानका रूपमा बसेको भए आधिकारिक पेज पनि हेर्नुहोस्।',
};

/**
 * Builds the renewal of one of the three statuses that use sheet T.
 *
 * @param {Pick<Procedure, 'code' | 'title' | 'officialName' | 'summary' | 'sourceUrl' | 'sourceCheckedAt' | 'hasSponsor'
 *   | 'notes' | 'documents'> & { status: string }} definition `documents` follow the form, photo, passport and card.
 * @returns {Procedure}
 */
export function createSheetTRenewal({ status, notes, documents, ...definition }) {
  return {
    ...RENEWAL_TERMS,
    ...definition,
    applicantStatuses: [status],
    onlineApplication: { workbook: 'extension', sheetLetter: 'T' },
    filingSteps: [COPY_ANSWERS_STEP, ...RENEWAL_TERMS.filingSteps],
    notes: [...notes, ...RENEWAL_TERMS.notes],
    sections: [
      createIdentitySection(),
      CONTACT_SECTION,
      RESIDENCE_SECTION,
      REQUEST_SECTION,
      createRenewalBasisSection(status),
      APPLICANT_WORK_SECTION,
      ...SPONSOR_SECTIONS,
      LIVING_COSTS_SECTION,
      GUARANTOR_SECTION,
      RELATIVES_SECTION,
      REPRESENTATIVE_SECTION,
      SITUATION_SECTION,
      FILING_SECTION,
    ],
    documents: [
      createApplicationForm({ name: RENEWAL_FORM_NAME, sheetIds: ['extension-applicant-1', ...SHEET_T_IDS] }),
      FACE_PHOTO,
      PASSPORT,
      RESIDENCE_CARD,
      ...documents,
    ],
    rules: SHEET_T_RULES,
  };
}
