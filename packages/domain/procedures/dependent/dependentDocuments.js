import { APPLICANT_SIGNATURE, createApplicationForm } from '../../documents/templates/applicationForm.js';
import { FACE_PHOTO, PASSPORT, RESIDENCE_CARD } from '../../documents/templates/identityDocuments.js';
import { createIssuerQuestions } from '../../documents/templates/issuerQuestions.js';
import { ADDED_PART_TIME_APPLICATION } from '../../documents/templates/partTimeApplication.js';
import { SUPPORTER_DOCUMENTS } from '../../documents/templates/sponsorDocuments.js';
import { isRelatedBy } from '../../fields/sections/supporterSections.js';
import { COMMON_LABELS } from '../../text/commonLabels.js';

/** @typedef {import('../../documents/types.js').DocumentTemplate} DocumentTemplate */

const KINSHIP_PROOF = {
  kind: 'attachment',
  owner: 'applicant',
  preparedBy: 'homeCountry',
  isWaivable: true,
  hint: {
    ja: '届出先の機関が発行したものです。日本で発行されたものは3か月以内のものに限ります。',
    en: 'From the office where it was registered. One issued in Japan must be at most 3 months old.',
    vi: 'Do nơi đăng ký cấp. Giấy của Nhật phải được cấp trong vòng 3 tháng.',
    zh: '由登记机关出具。日本的证明须为3个月内开具。',
    ne: 'दर्ता भएको कार्यालयबाट लिनुहोस्। जापानमा जारी भएको भए 3 महिनाभित्रको हुनुपर्छ।',
  },
};

/** @type {DocumentTemplate[]} */
export const KINSHIP_DOCUMENTS = [
  {
    ...KINSHIP_PROOF,
    code: 'marriage-certificate',
    sampleImage: 'marriage-certificate',
    translationType: 'marriage',
    isVisible: isRelatedBy('marriage'),
    questions: createIssuerQuestions('marriage'),
    name: {
      ja: '婚姻を証する文書',
      en: 'Proof of marriage',
      vi: 'Giấy tờ chứng minh kết hôn',
      zh: '婚姻关系证明',
      ne: 'विवाहको प्रमाण',
    },
    conditionText: {
      ja: '配偶者の場合',
      en: 'For a spouse',
      vi: 'Đối với vợ/chồng',
      zh: '配偶申请时',
      ne: 'जीवनसाथीका लागि',
    },
    alternatives: [
      {
        ja: '結婚証明書の写し',
        en: 'Copy of the marriage certificate',
        vi: 'Bản sao giấy chứng nhận kết hôn',
        zh: '结婚证复印件',
        ne: 'विवाह दर्ता प्रमाणपत्रको प्रतिलिपि',
      },
      {
        ja: '婚姻届受理証明書',
        en: 'Japanese city office’s certificate of the marriage report',
        vi: 'Giấy thụ lý đăng ký kết hôn tại Nhật',
        zh: '日本的结婚登记受理证明',
        ne: 'जापानी नगर कार्यालयको विवाह दर्ता स्वीकृति पत्र',
      },
      COMMON_LABELS.familyRegister,
    ],
  },
  {
    ...KINSHIP_PROOF,
    code: 'birth-certificate',
    sampleImage: 'birth-certificate',
    translationType: 'birth',
    isVisible: isRelatedBy('birth'),
    questions: createIssuerQuestions('birth'),
    name: {
      ja: '親子関係を証する文書',
      en: 'Proof of parentage',
      vi: 'Giấy tờ chứng minh quan hệ cha mẹ và con',
      zh: '亲子关系证明',
      ne: 'आमाबुबा र सन्तानको नाता प्रमाण',
    },
    conditionText: { ja: '子の場合', en: 'For a child', vi: 'Đối với con', zh: '子女申请时', ne: 'छोराछोरीका लागि' },
    alternatives: [
      {
        ja: '出生証明書の写し',
        en: 'Copy of the birth certificate',
        vi: 'Bản sao giấy khai sinh',
        zh: '出生证明复印件',
        ne: 'जन्म दर्ता प्रमाणपत्रको प्रतिलिपि',
      },
      COMMON_LABELS.familyRegister,
      {
        ja: '出生届受理証明書など、これらに準ずる文書',
        en: 'An equivalent, such as a Japanese city office’s certificate of the birth report',
        vi: 'Giấy tương đương, như giấy thụ lý khai sinh tại Nhật',
        zh: '同等材料，如日本的出生登记受理证明',
        ne: 'सो सरहको कागजात, जस्तै जापानी नगर कार्यालयको जन्म दर्ता स्वीकृति पत्र',
      },
    ],
  },
  {
    ...KINSHIP_PROOF,
    code: 'adoption-certificate',
    sampleImage: 'family-register',
    translationType: 'kinship',
    isVisible: isRelatedBy('adoption'),
    questions: createIssuerQuestions('adoption'),
    name: {
      ja: '養子縁組を証する文書',
      en: 'Proof of adoption',
      vi: 'Giấy tờ chứng minh nhận con nuôi',
      zh: '收养关系证明',
      ne: 'धर्मसन्तानको प्रमाण',
    },
    conditionText: {
      ja: '養子の場合',
      en: 'For an adopted child',
      vi: 'Đối với con nuôi',
      zh: '养子女申请时',
      ne: 'धर्मसन्तानका लागि',
    },
  },
];

export const SUPPORTER_SIGNATURE = {
  ja: '扶養者が、「扶養者等作成用」の用紙に署名と日付を手書きします。',
  en: 'The sponsor signs and dates their own sheet (扶養者等作成用) by hand.',
  vi: 'Người bảo lãnh ký tay và ghi ngày vào tờ dành cho người bảo lãnh (扶養者等作成用).',
  zh: '由扶养人在扶养人用页亲笔签名并写日期。',
  ne: 'प्रायोजकले आफ्नो पानामा हातैले हस्ताक्षर गरी मिति लेख्नुपर्छ।',
};

/**
 * Lists the documents of a renewal or a change. The agency's two checklists differ only in the form's first sheet.
 *
 * @param {import('../../text/localizedText.js').LocalizedText} formName
 * @param {string} firstSheetId
 * @returns {DocumentTemplate[]}
 */
export function listResidentDependentDocuments(formName, firstSheetId) {
  return [
    createApplicationForm({
      name: formName,
      sheetIds: [firstSheetId, 'extension-r-applicant-2', 'extension-r-supporter-1'],
      signatures: [APPLICANT_SIGNATURE, SUPPORTER_SIGNATURE],
    }),
    ADDED_PART_TIME_APPLICATION,
    FACE_PHOTO,
    PASSPORT,
    RESIDENCE_CARD,
    ...KINSHIP_DOCUMENTS,
    ...SUPPORTER_DOCUMENTS,
  ];
}
