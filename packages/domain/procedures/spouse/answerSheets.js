import { COE_SIGNATURE } from '../../documents/templates/coeDocuments.js';
import { getPrintedValue } from '../../fields/formatValue.js';
import { MEMBER_FIELDS } from '../../members/memberFields.js';
import { getPrintedName } from '../../members/memberNames.js';
import { COMMON_LABELS } from '../../text/commonLabels.js';
import { GUARANTEE_LETTER_NAME } from '../sharedTexts.js';
import { COURTSHIP_SECTION } from './questionnaire/courtshipSection.js';
import { DEPORTATION_SECTION } from './questionnaire/deportationSection.js';
import { COUPLE_FAMILY_SECTIONS } from './questionnaire/familySections.js';
import { INTRODUCER_SECTION } from './questionnaire/introducerSection.js';
import { LANGUAGES_SECTION } from './questionnaire/languagesSection.js';
import { SPOUSE_HOME_SECTION } from './questionnaire/spouseHomeSection.js';
import { VISITS_SECTION } from './questionnaire/visitsSection.js';
import { WEDDING_SECTION } from './questionnaire/weddingSection.js';

/** @typedef {import('../../documents/types.js').DocumentTemplate} DocumentTemplate */

export const SPOUSE_PAGE_URL = 'https://www.moj.go.jp/isa/applications/status/spouseorchildofjapanese01.html';

function summarizeApplicant(resolvedCase) {
  const createRow = (key) => ({ label: MEMBER_FIELDS[key].label, text: getPrintedValue(resolvedCase, key) });
  return {
    title: COMMON_LABELS.applicant,
    rows: [
      createRow('nationality'),
      { label: COMMON_LABELS.name, text: getPrintedName(resolvedCase.applicant) },
      createRow('sex'),
    ],
  };
}

const ANSWER_SHEET = {
  kind: 'answerSheet',
  preparedBy: 'app',
  sampleImage: 'application-form',
  getSummary: summarizeApplicant,
  hint: {
    ja: 'Sorottaが回答を日本語の一覧にします。入管庁の様式に書き写してください。',
    en: 'Sorotta lists your answers in Japanese. Copy them onto the agency’s form.',
    vi: 'Sorotta liệt kê câu trả lời bằng tiếng Nhật. Hãy chép sang mẫu của Cục.',
    zh: 'Sorotta 会用日文列出回答，请抄写到入管厅的表格上。',
    ne: 'Sorotta ले उत्तरहरू जापानीमा सूचीबद्ध गर्छ। तिनलाई आधिकारिक फारममा सार्नुहोस्।',
  },
};

/** The questions that only the spouse questionnaire asks, in its item order. */
export const QUESTIONNAIRE_SECTIONS = [
  SPOUSE_HOME_SECTION,
  COURTSHIP_SECTION,
  INTRODUCER_SECTION,
  LANGUAGES_SECTION,
  WEDDING_SECTION,
  VISITS_SECTION,
  DEPORTATION_SECTION,
  ...COUPLE_FAMILY_SECTIONS,
];

/** @type {DocumentTemplate} */
export const SPOUSE_QUESTIONNAIRE = {
  ...ANSWER_SHEET,
  code: 'spouse-questionnaire',
  owner: 'sponsor',
  name: {
    ja: '質問書',
    en: 'Questionnaire about the marriage',
    vi: 'Bản câu hỏi về hôn nhân',
    zh: '质问书（婚姻情况）',
    ne: 'विवाहसम्बन्धी प्रश्नावली',
  },
  officialFormUrl: SPOUSE_PAGE_URL,
  sectionKeys: ['supporter', 'supporterContact', 'supporterWork', ...QUESTIONNAIRE_SECTIONS.map(({ key }) => key)],
  signatures: [
    {
      ja: '配偶者が、公式の質問書の最後に署名し、日付を書きます。',
      en: 'The spouse signs and dates the end of the official questionnaire.',
      vi: 'Vợ/chồng ký và ghi ngày ở cuối bản câu hỏi chính thức.',
      zh: '配偶在正式质问书末尾签名并写日期。',
      ne: 'जीवनसाथीले आधिकारिक प्रश्नावलीको अन्त्यमा हस्ताक्षर गरी मिति लेख्नुहुन्छ।',
    },
  ],
};

export const GUARANTOR_SIGNATURE = {
  ja: '身元保証人が、身元保証書に氏名と日付を手書きします。',
  en: 'The guarantor writes their name and the date on the letter of guarantee by hand.',
  vi: 'Người bảo đảm nhân thân tự tay viết họ tên và ngày vào giấy bảo lãnh.',
  zh: '担保人在保证书上亲笔写姓名和日期。',
  ne: 'जमानीकर्ताले जमानी पत्रमा आफ्नो नाम र मिति हातैले लेख्नुहुन्छ।',
};

/** @type {DocumentTemplate} */
export const GENERAL_GUARANTEE_LETTER = {
  ...ANSWER_SHEET,
  code: 'guarantee-letter',
  owner: 'sponsor',
  sampleImage: 'signed-declaration',
  name: GUARANTEE_LETTER_NAME,
  officialFormUrl: 'https://www.moj.go.jp/isa/content/001373949.pdf',
  sectionKeys: ['guarantor'],
  signatures: [GUARANTOR_SIGNATURE],
};

/**
 * The T sheets of a certificate of eligibility, in the order of the online workbook's 区分T.
 *
 * @type {DocumentTemplate}
 */
export const COE_SHEET_T_ANSWERS = {
  ...ANSWER_SHEET,
  code: 'application-sheet-t',
  owner: 'applicant',
  name: {
    ja: '申請人等作成用2・3（T）',
    en: 'Application, parts 2 and 3 (T)',
    vi: 'Đơn, phần 2 và 3 (T)',
    zh: '申请表第2、3页（T）',
    ne: 'आवेदन, भाग 2 र 3 (T)',
  },
  officialFormUrl: 'https://www.moj.go.jp/isa/content/930004054.pdf',
  sectionKeys: ['basis', 'applicantWork', 'funding', 'supporter', 'supporterWork', 'guarantor', 'supporterContact'],
  signatures: [COE_SIGNATURE],
};
