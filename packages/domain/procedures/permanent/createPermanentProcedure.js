import { hasValue } from '../../cases/conditions.js';
import { RESIDENCE_APPLICATION_RULES } from '../../check/ruleSets.js';
import { FACE_PHOTO, PASSPORT, RESIDENCE_CARD } from '../../documents/templates/identityDocuments.js';
import { RESIDENT_RECORD } from '../../documents/templates/municipalDocuments.js';
import { CONTACT_SECTION, HOME_ADDRESS_FIELDS, RESIDENCE_SECTION } from '../../fields/sections/applicantSections.js';
import { CHANGE_IDENTITY_SECTION } from '../../fields/sections/changeSections.js';
import { FILING_SECTION } from '../../fields/sections/filingSection.js';
import { omitFields } from '../../fields/sections/omitFields.js';
import { overrideFields } from '../../fields/sections/overrideFields.js';
import { MARRIAGE_DATE_FIELD } from '../../fields/sections/registrationFields.js';
import { RELATIVES_SECTION } from '../../fields/sections/relativesSection.js';
import { REPRESENTATIVE_SECTION } from '../../fields/sections/representativeSection.js';
import { SPONSOR_KINSHIP_FIELD, SUPPORTER_CHOICE_SECTION } from '../../fields/sections/supporterSections.js';
import { MEMBER_FIELDS } from '../../members/memberFields.js';
import { COMMON_LABELS } from '../../text/commonLabels.js';
import { GUARANTOR_SECTION } from '../spouse/guarantorSection.js';
import {
  APPLICANT_WORK_SECTION,
  createSponsorSections,
  IS_SUPPORTED_FIELD,
  isSupported,
} from '../spouse/householdSections.js';
import { createOccupationDocuments } from '../spouse/incomeDocuments.js';
import {
  B1_JAPANESE_FIELD,
  PERMANENT_SITUATION_SECTION,
  RECORD_FIELDS,
  RESIDENCE_START_FIELDS,
} from './conditionFields.js';
import { COMMON_CONDITIONS, JAPANESE_CONDITION } from './conditions.js';
import { HISTORY_SECTION, PERMANENT_REQUEST_SECTION, RELATIVES_LIST_SECTION } from './formSections.js';
import { createPaymentDocuments, HOUSEHOLD_PAYMENT_DOCUMENTS } from './paymentDocuments.js';
import { DECLARATION_DOCUMENTS, OCCUPATION_STATEMENT, PERMANENT_FORM } from './permanentDocuments.js';
import { PERMANENT_TERMS } from './permanentTerms.js';
import { createConditionRule, PERMANENT_RULES } from './rules.js';

/** @typedef {import('../types.js').Procedure} Procedure */

/**
 * What sets one route apart. Its other properties are copied to the procedure.
 *
 * @typedef {object} PermanentRoute
 * @property {import('../../fields/types.js').Field[]} conditionFields The route's own screener questions.
 * @property {import('./conditions.js').PublishedCondition[]} conditions Those beside COMMON_CONDITIONS.
 * @property {import('../../text/localizedText.js').LocalizedText} paymentPeriodText The years of payments examined.
 * @property {(context: import('../../cases/types.js').CaseContext) => number} getTaxYearCount
 * @property {boolean} [hasSponsor] The spouse's documents are always needed. Otherwise only a supporter's are.
 * @property {Procedure['sections']} [sections]
 * @property {Procedure['documents']} documents
 * @property {Procedure['rules']} [rules]
 */

// The table of relatives prints these, so the sponsor's own section only feeds the check.
const SPOUSE_FIELDS = [
  MEMBER_FIELDS.sex,
  SPONSOR_KINSHIP_FIELD,
  MEMBER_FIELDS.nationality,
  MEMBER_FIELDS.nameKanji,
  MEMBER_FIELDS.status,
  ...HOME_ADDRESS_FIELDS,
  MEMBER_FIELDS.phone,
].map((field) => ({ ...field, isPrinted: false }));
const SPOUSE_SECTIONS = createSponsorSections({ title: COMMON_LABELS.spouse, isSpouse: true, fields: SPOUSE_FIELDS });
const SUPPORTER_SECTIONS = createSponsorSections({
  title: SUPPORTER_CHOICE_SECTION.title,
  isVisible: isSupported,
  isWorkVisible: isSupported,
  fields: [SPONSOR_KINSHIP_FIELD],
});
const RELATIVES_IN_JAPAN_SECTION = overrideFields(RELATIVES_SECTION, { hasRelativesInJapan: { isPrinted: false } });
const LIVELIHOOD_SECTION = {
  ...APPLICANT_WORK_SECTION,
  fields: [IS_SUPPORTED_FIELD, ...APPLICANT_WORK_SECTION.fields],
};
const HISTORY_WITH_MARRIAGE_SECTION = {
  ...HISTORY_SECTION,
  fields: [...HISTORY_SECTION.fields, { ...MARRIAGE_DATE_FIELD, isVisible: hasValue('maritalStatus', 'married') }],
};

const SUPPORTED_CONDITION_TEXT = {
  ja: '家族の扶養を受けている場合',
  en: 'If a family member supports you',
  vi: 'Nếu bạn được người nhà chu cấp',
  zh: '由家人扶养时',
  ne: 'परिवारको सदस्यले पालेको भए',
};

function createConditionsSection({ conditionFields, conditions, paymentPeriodText }) {
  const section = {
    key: 'conditions',
    icon: 'scale',
    title: { ja: '永住の条件', en: 'Conditions', vi: 'Điều kiện', zh: '永住条件', ne: 'सर्तहरू' },
    summary: {
      ja: '在留年数・納付・処分歴',
      en: 'Years in Japan, payments and any penalties',
      vi: 'Số năm ở Nhật, việc đóng thuế phí, tiền án',
      zh: '在日年数、缴纳情况、处分记录',
      ne: 'जापानमा बसेको वर्ष, भुक्तानी र सजाय',
    },
    fields: [
      ...RESIDENCE_START_FIELDS,
      ...conditionFields,
      ...RECORD_FIELDS,
      ...(conditions.includes(JAPANESE_CONDITION) ? [B1_JAPANESE_FIELD] : []),
    ],
  };
  return overrideFields(section, { hasLatePayments: { hint: paymentPeriodText } });
}

/** Only the spouse route's list was read in full. The self-check sheet confirms the others' tax and insurance rows. */
function listCommonDocuments({ hasSponsor, getTaxYearCount }) {
  const markUnconfirmed = (template) => ({ ...template, isUnconfirmed: !hasSponsor });
  const listOccupationDocuments = (owner) =>
    createOccupationDocuments({ owner, unemployedProof: OCCUPATION_STATEMENT }).map(markUnconfirmed);
  const sponsorCondition = hasSponsor ? {} : { isVisible: isSupported, conditionText: SUPPORTED_CONDITION_TEXT };
  return [
    markUnconfirmed(RESIDENT_RECORD),
    ...listOccupationDocuments('applicant'),
    ...createPaymentDocuments('applicant', getTaxYearCount),
    ...HOUSEHOLD_PAYMENT_DOCUMENTS,
    ...listOccupationDocuments('sponsor'),
    ...createPaymentDocuments('sponsor', getTaxYearCount).map((template) => ({ ...template, ...sponsorCondition })),
  ];
}

/**
 * @param {PermanentRoute & Partial<Procedure>} route
 * @returns {Procedure}
 */
export function createPermanentProcedure({
  conditionFields,
  conditions: routeConditions,
  paymentPeriodText,
  getTaxYearCount,
  sections = [],
  documents,
  rules = [],
  ...definition
}) {
  const { hasSponsor } = definition;
  const conditions = [...routeConditions, ...COMMON_CONDITIONS];
  const conditionsSection = createConditionsSection({ conditionFields, conditions, paymentPeriodText });
  const conditionKeys = conditionsSection.fields.map(({ key }) => key).filter((key) => key !== 'criminalRecordDetails');
  return {
    ...PERMANENT_TERMS,
    ...definition,
    notes: [paymentPeriodText, ...PERMANENT_TERMS.notes],
    screener: { fieldKeys: ['periodOfStay', ...conditionKeys], conditions },
    sections: [
      CHANGE_IDENTITY_SECTION,
      CONTACT_SECTION,
      omitFields(RESIDENCE_SECTION, ['entryDate']),
      conditionsSection,
      PERMANENT_REQUEST_SECTION,
      conditionFields.includes(MARRIAGE_DATE_FIELD) ? HISTORY_SECTION : HISTORY_WITH_MARRIAGE_SECTION,
      LIVELIHOOD_SECTION,
      ...(hasSponsor ? SPOUSE_SECTIONS : SUPPORTER_SECTIONS),
      ...sections,
      RELATIVES_IN_JAPAN_SECTION,
      RELATIVES_LIST_SECTION,
      GUARANTOR_SECTION,
      REPRESENTATIVE_SECTION,
      PERMANENT_SITUATION_SECTION,
      FILING_SECTION,
    ],
    documents: [
      PERMANENT_FORM,
      FACE_PHOTO,
      PASSPORT,
      RESIDENCE_CARD,
      ...listCommonDocuments({ hasSponsor, getTaxYearCount }),
      ...documents,
      ...DECLARATION_DOCUMENTS,
    ],
    rules: [
      ...rules,
      ...conditions.filter(({ fieldKey }) => fieldKey).map(createConditionRule),
      ...PERMANENT_RULES,
      ...RESIDENCE_APPLICATION_RULES,
    ],
  };
}
