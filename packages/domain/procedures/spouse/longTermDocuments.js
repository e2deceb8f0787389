import { hasValue, matchAll } from '../../cases/conditions.js';
import { RESIDENT_RECORD } from '../../documents/templates/municipalDocuments.js';
import { CHECK_QUESTION } from '../../fields/sections/situationSection.js';
import { GENERAL_GUARANTEE_LETTER } from './answerSheets.js';
import { isSelfSupporting } from './householdSections.js';
import {
  APPLICANT_ATTACHMENT,
  BANKBOOK_HINT,
  BANKBOOK_NAME,
  createOccupationDocuments,
  LIVING_COST_DOCUMENTS,
} from './incomeDocuments.js';
import { CONTINUING_MARRIAGE_PROOF, SPOUSE_FAMILY_REGISTER } from './spouseDocuments.js';

const NIKKEI_SPOUSE_STATUSES = ['nisei-spouse', 'sansei-spouse'];
const isNikkeiSpouse = hasValue('personalStatus', ...NIKKEI_SPOUSE_STATUSES);
const BANKBOOK = { code: 'bankbook', sampleImage: 'bank-statement', name: BANKBOOK_NAME, hint: BANKBOOK_HINT };

/** @type {import('../../fields/types.js').Field} */
export const POLICE_CERTIFICATE_FILED_FIELD = {
  ...CHECK_QUESTION,
  key: 'hasFiledPoliceCertificate',
  isVisible: hasValue(
    'personalStatus',
    'sansei-spouse',
    'nisei-minorChild',
    'sansei-minorChild',
    'sanseiSpouse-minorChild',
  ),
  label: {
    ja: '本国の犯罪経歴証明書を入管に出したことがありますか',
    en: 'Have you ever given immigration a police certificate from your country?',
    vi: 'Bạn đã từng nộp lý lịch tư pháp của nước mình cho Cục Xuất nhập cảnh chưa?',
    zh: '是否向入管局提交过本国的无犯罪记录证明？',
    ne: 'आफ्नो देशको प्रहरी प्रतिवेदन अध्यागमनमा कहिल्यै बुझाउनुभएको छ?',
  },
};

/**
 * Source: https://www.moj.go.jp/isa/content/001426582.pdf and its sister lists, checked 2026-10-24.
 *
 * @type {import('../../documents/types.js').DocumentTemplate[]}
 */
export const LONG_TERM_DOCUMENTS = [
  RESIDENT_RECORD,
  ...LIVING_COST_DOCUMENTS,
  ...createOccupationDocuments({ owner: 'applicant', unemployedProof: BANKBOOK, isVisible: isSelfSupporting }),
  ...createOccupationDocuments({ owner: 'sponsor', unemployedProof: BANKBOOK }),
  GENERAL_GUARANTEE_LETTER,
  {
    ...CONTINUING_MARRIAGE_PROOF,
    isVisible: isNikkeiSpouse,
    conditionText: {
      ja: '日系2世・3世の配偶者の場合',
      en: 'For the spouse of a second- or third-generation Nikkei',
      vi: 'Với vợ/chồng của người gốc Nhật đời 2, 3',
      zh: '第二、三代日裔的配偶',
      ne: 'दोस्रो वा तेस्रो पुस्ताको निक्केइको जीवनसाथीका लागि',
    },
  },
  {
    ...SPOUSE_FAMILY_REGISTER,
    hint: {
      ja: '日本人である親族が市区町村の役所で取ります。',
      en: 'The Japanese relative gets it at the city office.',
      vi: 'Người thân là người Nhật xin tại tòa thị chính.',
      zh: '由日本籍亲属在市区町村窗口领取。',
      ne: 'जापानी नातेदारले नगर कार्यालयबाट लिनुहुन्छ।',
    },
    isVisible: hasValue('personalStatus', 'japaneseSpouse-minorChild', 'japanese-youngAdoptee'),
    conditionText: {
      ja: '日本人の配偶者の子、または日本人の養子の場合',
      en: 'For a Japanese national’s stepchild or adopted child',
      vi: 'Với con riêng của vợ/chồng hoặc con nuôi của người Nhật',
      zh: '日本人的继子女或养子女',
      ne: 'जापानी नागरिकको सौतेनी सन्तान वा धर्मसन्तानका लागि',
    },
  },
  {
    ...APPLICANT_ATTACHMENT,
    code: 'police-certificate',
    preparedBy: 'homeCountry',
    sampleImage: 'signed-declaration',
    translationType: 'other',
    name: {
      ja: '犯罪経歴証明書',
      en: 'Police certificate',
      vi: 'Phiếu lý lịch tư pháp',
      zh: '无犯罪记录证明',
      ne: 'प्रहरी प्रतिवेदन',
    },
    hint: {
      ja: '本国の権限のある機関が発行したものです。',
      en: 'Issued by the authorities of your country.',
      vi: 'Do cơ quan có thẩm quyền của nước bạn cấp.',
      zh: '由本国有权机关签发。',
      ne: 'आफ्नो देशको आधिकारिक निकायले दिएको।',
    },
    isVisible: hasValue('hasFiledPoliceCertificate', 'no'),
    conditionText: {
      ja: '日系3世の配偶者や日系の子で、未提出の場合',
      en: 'For a Nikkei child or a third-generation Nikkei’s spouse who has never filed one',
      vi: 'Với trẻ gốc Nhật hoặc vợ/chồng của người gốc Nhật đời 3 chưa từng nộp',
      zh: '日裔子女或第三代日裔的配偶且从未提交时',
      ne: 'कहिल्यै नबुझाएका निक्केइ सन्तान वा तेस्रो पुस्ताको निक्केइको जीवनसाथीका लागि',
    },
  },
  {
    ...APPLICANT_ATTACHMENT,
    code: 'japanese-ability-proof',
    sampleImage: 'test-certificate',
    name: {
      ja: '日本語能力を証明する資料',
      en: 'Proof of Japanese ability',
      vi: 'Giấy tờ chứng minh năng lực tiếng Nhật',
      zh: '日语能力证明',
      ne: 'जापानी भाषा क्षमताको प्रमाण',
    },
    hint: {
      ja: '認められる試験や学歴は、入管庁のページで確認してください。',
      en: 'The agency’s page lists the tests and schooling that count.',
      vi: 'Trang của Cục nêu các kỳ thi và quá trình học được công nhận.',
      zh: '认可的考试和学历请查看入管厅网页。',
      ne: 'मान्य परीक्षा र पढाइ आधिकारिक पेजमा हेर्नुहोस्।',
    },
    isVisible: matchAll(isNikkeiSpouse, hasValue('desiredPeriod', '60')),
    conditionText: {
      ja: '日系人の配偶者が5年を希望する場合',
      en: 'If a Nikkei’s spouse asks for 5 years',
      vi: 'Nếu vợ/chồng của người gốc Nhật xin 5 năm',
      zh: '日裔的配偶申请5年时',
      ne: 'निक्केइको जीवनसाथीले 5 वर्ष मागेमा',
    },
  },
];
