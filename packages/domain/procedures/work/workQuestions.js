import { CONTACT_SECTION, createIdentitySection, RESIDENCE_SECTION } from '../../fields/sections/applicantSections.js';
import { COMPANY_SECTION, EMPLOYER_SECTION } from '../../fields/sections/employerSections.js';
import { RELATIVES_SECTION } from '../../fields/sections/relativesSection.js';
import { createRequestSection } from '../../fields/sections/requestSection.js';
import {
  ADDRESS_ON_CARD_FIELD,
  ARREARS_FIELD,
  CHECK_QUESTION,
  createBasisField,
  createOrganizationChangeFields,
} from '../../fields/sections/situationSection.js';

/** @type {import('../../fields/types.js').Option[]} */
export const WORK_RENEWAL_REASONS = [
  {
    value: 'continueWork',
    label: {
      ja: '現在の勤務先で引き続き就労するため',
      en: 'To keep working for my present employer',
      vi: 'Để tiếp tục làm việc tại công ty hiện tại',
      zh: '为继续在现单位工作',
      ne: 'अहिलेकै कम्पनीमा काम जारी राख्न',
    },
  },
  {
    value: 'newEmployer',
    label: {
      ja: '転職先で引き続き就労するため',
      en: 'To keep working after changing jobs',
      vi: 'Để tiếp tục làm việc sau khi chuyển việc',
      zh: '为换工作后继续工作',
      ne: 'काम बदलेपछि पनि काम जारी राख्न',
    },
  },
];

export const EMPLOYMENT_CONTINUES_FIELD = createBasisField({
  ja: 'この勤務先で今後も働きますか',
  en: 'Will you keep working for this employer?',
  vi: 'Bạn sẽ tiếp tục làm việc tại công ty này chứ?',
  zh: '今后是否继续在该单位工作？',
  ne: 'यही कम्पनीमा काम जारी राख्नुहुन्छ?',
});

/** @type {import('../../fields/types.js').Field[]} */
export const WORK_RENEWAL_QUESTIONS = [
  ADDRESS_ON_CARD_FIELD,
  ARREARS_FIELD,
  EMPLOYMENT_CONTINUES_FIELD,
  ...createOrganizationChangeFields({
    ja: '前回の許可の後に転職しましたか',
    en: 'Have you changed employer since your last permission?',
    vi: 'Bạn có chuyển việc sau lần cấp phép trước không?',
    zh: '上次获批后是否换过工作单位？',
    ne: 'पछिल्लो अनुमतिपछि कम्पनी बदल्नुभएको हो?',
  }),
];

/** @type {import('../../fields/types.js').Field} */
export const DUTIES_RELATED_FIELD = {
  ...CHECK_QUESTION,
  key: 'areDutiesRelated',
  label: {
    ja: '仕事は、学んだことや経歴を生かす専門的な内容ですか',
    en: 'Is your work specialised, and linked to your studies or career?',
    vi: 'Công việc có tính chuyên môn và liên quan đến ngành học hoặc kinh nghiệm không?',
    zh: '工作是否具有专业性，并与所学或经历相关？',
    ne: 'तपाईंको काम पढाइ वा अनुभवसँग सम्बन्धित विशेषज्ञ काम हो?',
  },
};

/** @type {import('../../fields/types.js').Field} */
export const LANGUAGE_WORK_FIELD = {
  ...CHECK_QUESTION,
  key: 'hasLanguageWork',
  label: {
    ja: '通訳や接客など、主に語学力を使う対人業務に新たに就きますか',
    en: 'Are you moving into work that is mainly dealing with people through language skills, such as interpreting or serving customers?',
    vi: 'Bạn có mới chuyển sang công việc chủ yếu dùng ngoại ngữ để giao tiếp, như phiên dịch hay tiếp khách không?',
    zh: '是否新从事主要运用语言能力与人打交道的工作（如口译、接待顾客）？',
    ne: 'दोभाषे वा ग्राहक सेवाजस्तो, मुख्यतः मानिससँग भाषा प्रयोग गर्ने नयाँ काम सुरु गर्दै हुनुहुन्छ?',
  },
};

/**
 * The sections of a renewal on form N that come before the job.
 *
 * @type {import('../../fields/types.js').Section[]}
 */
export const WORK_RENEWAL_OPENING_SECTIONS = [
  createIdentitySection(),
  CONTACT_SECTION,
  RESIDENCE_SECTION,
  createRequestSection({ group: 'renewal', periodMonthCounts: [60, 36, 12, 3], reasonOptions: WORK_RENEWAL_REASONS }),
  RELATIVES_SECTION,
  EMPLOYER_SECTION,
  COMPANY_SECTION,
];
