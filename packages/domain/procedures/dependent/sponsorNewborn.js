import { createCaseRule } from '../../check/createCaseRule.js';
import { createApplicationForm } from '../../documents/templates/applicationForm.js';
import { FACE_PHOTO, PASSPORT } from '../../documents/templates/identityDocuments.js';
import { CERTIFICATE_MAX_AGE_MONTHS, RESIDENT_RECORD } from '../../documents/templates/municipalDocuments.js';
import { SUPPORTER_DOCUMENTS } from '../../documents/templates/sponsorDocuments.js';
import { getRows } from '../../fields/rows.js';
import { FILING_SECTION } from '../../fields/sections/filingSection.js';
import { RELATIVES_SECTION } from '../../fields/sections/relativesSection.js';
import { REPRESENTATIVE_SECTION } from '../../fields/sections/representativeSection.js';
import { SUPPORTER_CHOICE_SECTION, SUPPORTER_CONTACT_SECTION } from '../../fields/sections/supporterSections.js';
import { isJapanese } from '../../members/memberTraits.js';
import { NO_FEE } from '../fees.js';
import { createEventDeadline, PRINT_STEP } from '../filingTerms.js';
import { DEPENDENT_CONTACT_SECTION } from './dependentSections.js';
import { DEPENDENT_TERMS } from './dependentTerms.js';
import {
  NEWBORN_IDENTITY_SECTION,
  NEWBORN_REQUEST_SECTION,
  NEWBORN_SUPPORTER_SECTION,
  PARENTS_SECTION,
} from './newbornSections.js';
import { DEPENDENT_RULES } from './rules.js';

const FILING_DAY_COUNT = 30;

const PARENT_SIGNATURE = {
  ja: '父または母が署名し、日付を書きます。',
  en: 'A parent signs and dates it by hand.',
  vi: 'Cha hoặc mẹ ký tay và ghi ngày.',
  zh: '由父亲或母亲亲笔签名并写日期。',
  ne: 'बुबा वा आमाले हातैले हस्ताक्षर गरी मिति लेख्नुपर्छ।',
};

const QUESTIONNAIRE_SIGNATURE = {
  ja: '父または母が署名し、日付と出生子との関係（父・母）を書きます。',
  en: 'A parent signs and dates it by hand, and writes 父 (father) or 母 (mother) below the signature.',
  vi: 'Cha hoặc mẹ ký tay, ghi ngày và viết 父 (cha) hoặc 母 (mẹ) dưới chữ ký.',
  zh: '由父亲或母亲亲笔签名并写日期，在签名下方写“父”或“母”。',
  ne: 'बुबा वा आमाले हातैले हस्ताक्षर गरी मिति लेख्नुपर्छ, अनि हस्ताक्षरमुनि 父 (बुबा) वा 母 (आमा) लेख्नुपर्छ।',
};

const JAPANESE_PARENT_RULE = createCaseRule({
  code: 'newborn_may_be_japanese',
  source: 'Usual practice; no official page confirms it',
  fieldKey: 'nationality',
  severity: 'warning',
  isTriggered: (resolvedCase) => getRows(resolvedCase, 'parents').some(({ member }) => isJapanese(member)),
  title: {
    ja: '父母に日本国籍の方はいません',
    en: 'Neither parent is Japanese',
    vi: 'Cha mẹ đều không có quốc tịch Nhật',
    zh: '父母均非日本国籍',
    ne: 'आमाबुबा कोही पनि जापानी हुनुहुन्न',
  },
  message: {
    title: {
      ja: 'お子さんは日本国籍の可能性があります',
      en: 'The child may be Japanese',
      vi: 'Bé có thể có quốc tịch Nhật',
      zh: '孩子可能具有日本国籍',
      ne: 'बच्चा जापानी नागरिक हुन सक्छ',
    },
    reason: {
      ja: '父または母が日本人の場合、通常は在留資格が不要です。',
      en: 'A child with a Japanese parent usually needs no status of residence.',
      vi: 'Trẻ có cha hoặc mẹ là người Nhật thường không cần tư cách lưu trú.',
      zh: '父母一方是日本人时，通常不需要在留资格。',
      ne: 'आमा वा बुबा जापानी भए प्रायः बसोबास योग्यता चाहिँदैन।',
    },
    remedy: {
      ja: '30日の期限までに、市区町村または入管に確認してください。',
      en: 'Ask your city office or the immigration bureau before the 30 days end.',
      vi: 'Hãy hỏi tòa thị chính hoặc Cục Xuất nhập cảnh trước khi hết 30 ngày.',
      zh: '请在30天期限内向市区町村或入管局确认。',
      ne: '30 दिन नसकिँदै नगर कार्यालय वा अध्यागमन कार्यालयमा सोध्नुहोस्।',
    },
  },
});

const DOCUMENTS = [
  createApplicationForm({
    name: {
      ja: '在留資格取得許可申請書',
      en: 'Application to acquire a status',
      vi: 'Đơn xin cấp tư cách lưu trú',
      zh: '在留资格取得许可申请书',
      ne: 'बसोबास योग्यता प्राप्ति आवेदन फारम',
    },
    sheetIds: ['acquisition-applicant'],
    signatures: [PARENT_SIGNATURE],
  }),
  {
    ...createApplicationForm({
      name: {
        ja: '質問書',
        en: 'Questionnaire about the parents',
        vi: 'Bản câu hỏi về cha mẹ',
        zh: '质问书（父母情况）',
        ne: 'आमाबुबाबारे प्रश्नावली',
      },
      sheetIds: ['acquisition-questionnaire'],
      signatures: [QUESTIONNAIRE_SIGNATURE],
    }),
    code: 'newborn-questionnaire',
  },
  { ...FACE_PHOTO, isVisible: (context) => Boolean(context.applicant.birthDate) && FACE_PHOTO.isVisible(context) },
  {
    ...PASSPORT,
    isWaivable: true,
    hint: {
      ja: 'まだない場合も、待たずに申請します。「この書類は入手できない」をオンにすると、理由を説明する書面が付きます。',
      en: 'If there is none yet, do not wait. Turn on “I cannot get this”, and a written explanation goes in instead.',
      vi: 'Nếu chưa có, đừng chờ. Hãy bật “Tôi không thể lấy giấy tờ này” để nộp thư giải trình thay thế.',
      zh: '还没有护照也不要等。开启“我无法取得这份材料”，即可附上书面说明。',
      ne: 'अझै नबनेको भए नपर्खनुहोस्। “म यो कागजात पाउन सक्दिनँ” अन गर्नुहोस्, सट्टामा स्पष्टीकरण पत्र जान्छ।',
    },
  },
  {
    code: 'birth-report-certificate',
    kind: 'attachment',
    owner: 'applicant',
    preparedBy: 'municipality',
    sampleImage: 'birth-certificate',
    maxAgeMonths: CERTIFICATE_MAX_AGE_MONTHS,
    name: {
      ja: '出生したことを証する書類',
      en: 'Proof of the birth',
      vi: 'Giấy tờ chứng nhận khai sinh',
      zh: '出生证明材料',
      ne: 'जन्म भएको प्रमाण',
    },
    hint: {
      ja: '通常は、出生届を出した市区町村の出生届受理証明書です。親子関係の証明も兼ねるため、父母の氏名があるものを用意します。',
      en: 'Usually the 出生届受理証明書 from the city office that took the birth report. It must name the parents, since it also proves kinship.',
      vi: 'Thường là giấy 出生届受理証明書 của nơi nhận khai sinh. Cần có tên cha mẹ để chứng minh quan hệ.',
      zh: '通常为受理出生登记的市区町村出具的受理证明（出生届受理証明書）。须载明父母姓名，以证明亲子关系。',
      ne: 'प्रायः जन्म दर्ता गरेको नगर कार्यालयको 出生届受理証明書। नाता पनि प्रमाणित गर्न आमाबुबाको नाम हुनुपर्छ।',
    },
  },
  ...SUPPORTER_DOCUMENTS,
  {
    ...RESIDENT_RECORD,
    owner: 'sponsor',
    isRequired: false,
    hint: {
      ja: '提出すると、後で住居地を届け出る必要がなくなります。世帯全員分で、マイナンバーなしのものを用意します。',
      en: 'It spares you an address report later. Ask for the whole household, without My Number.',
      vi: 'Nộp giấy này thì sau không phải khai báo địa chỉ. Xin bản cả hộ, không ghi My Number.',
      zh: '提交后可免去之后的住址申报。请开具全体家庭成员、不含个人编号的版本。',
      ne: 'यो बुझाएमा पछि छुट्टै ठेगाना जनाउनु पर्दैन। माई नम्बर नभएको, पूरा परिवारको माग्नुहोस्।',
    },
  },
];

/** @type {import('../types.js').Procedure} */
export const SPONSOR_NEWBORN = {
  ...DEPENDENT_TERMS,
  code: 'sponsor-newborn',
  group: 'sponsor',
  title: {
    ja: '赤ちゃんの在留資格',
    en: 'Status for a newborn',
    vi: 'Tư cách lưu trú cho trẻ mới sinh',
    zh: '新生儿的在留资格',
    ne: 'नवजात शिशुको बसोबास योग्यता',
  },
  officialName: '在留資格取得許可申請',
  summary: {
    ja: '日本で生まれ、60日を超えて滞在する子',
    en: 'For a baby born in Japan who will stay more than 60 days',
    vi: 'Dành cho trẻ sinh tại Nhật và sẽ ở quá 60 ngày',
    zh: '适用于在日本出生并将停留超过60天的婴儿',
    ne: 'जापानमा जन्मेर 60 दिनभन्दा बढी बस्ने शिशुका लागि',
  },
  sourceCheckedAt: '2026-10-18',
  venue: 'applicantBureau',
  feeSchedule: NO_FEE,
  // The applicant has no status yet.
  applicantStatuses: [],
  filingWindow: {
    ja: '出生から30日以内に申請します。',
    en: 'File within 30 days of the birth.',
    vi: 'Nộp trong vòng 30 ngày kể từ ngày sinh.',
    zh: '请在出生后30天内申请。',
    ne: 'जन्मेको 30 दिनभित्र आवेदन दिनुहोस्।',
  },
  getFilingPeriod: createEventDeadline('birthDate', FILING_DAY_COUNT),
  filingSteps: [
    {
      ja: '市区町村に出生届を出し、その証明書を受け取ります。',
      en: 'Report the birth at your city office, and get its certificate.',
      vi: 'Khai sinh tại tòa thị chính và xin giấy chứng nhận.',
      zh: '到市区町村办理出生登记，并领取证明。',
      ne: 'नगर कार्यालयमा जन्म दर्ता गरी प्रमाणपत्र लिनुहोस्।',
    },
    PRINT_STEP,
    {
      ja: '父または母が、お子さんの住所地を管轄する入管に提出します。',
      en: 'A parent hands the set in at the immigration bureau for the child’s address.',
      vi: 'Cha hoặc mẹ nộp hồ sơ tại Cục Xuất nhập cảnh phụ trách nơi ở của bé.',
      zh: '由父母到孩子住址所属的入管局递交。',
      ne: 'बुबा वा आमाले बच्चाको ठेगाना हेर्ने अध्यागमन कार्यालयमा बुझाउनुहोस्।',
    },
  ],
  notes: [
    {
      ja: '旅券がまだなくても、理由を書いた書面を添えて申請できます。',
      en: 'You can file before the baby has a passport, with a written explanation.',
      vi: 'Có thể nộp khi bé chưa có hộ chiếu, kèm thư giải trình.',
      zh: '尚无护照时，附上书面说明即可申请。',
      ne: 'राहदानी नबन्दै पनि स्पष्टीकरण पत्रसहित आवेदन दिन मिल्छ।',
    },
    {
      ja: 'この書類一覧は家族滞在の場合です。ほかの在留資格は入管に確認してください。',
      en: 'These papers are for Dependent status. For another status, ask the bureau for its list.',
      vi: 'Danh sách này dành cho diện gia đình. Với tư cách khác, hãy hỏi Cục Xuất nhập cảnh.',
      zh: '此清单适用于家族滞在，其他在留资格请向入管局确认。',
      ne: 'यी कागजात डिपेन्डेन्टका लागि हुन्। अरू योग्यताका लागि अध्यागमन कार्यालयमा सोध्नुहोस्।',
    },
  ],
  sections: [
    NEWBORN_IDENTITY_SECTION,
    DEPENDENT_CONTACT_SECTION,
    SUPPORTER_CHOICE_SECTION,
    NEWBORN_SUPPORTER_SECTION,
    SUPPORTER_CONTACT_SECTION,
    NEWBORN_REQUEST_SECTION,
    PARENTS_SECTION,
    RELATIVES_SECTION,
    REPRESENTATIVE_SECTION,
    FILING_SECTION,
  ],
  documents: DOCUMENTS,
  rules: [JAPANESE_PARENT_RULE, ...DEPENDENT_RULES],
};
