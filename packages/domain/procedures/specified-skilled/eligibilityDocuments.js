import { hasValue } from '../../cases/conditions.js';
import { hasInternshipProof } from './skillsSection.js';

/** @typedef {import('../../documents/types.js').DocumentTemplate} DocumentTemplate */

const APPLICANT_ATTACHMENT = { kind: 'attachment', owner: 'applicant', preparedBy: 'applicant' };

const PASS_CERTIFICATE = {
  ...APPLICANT_ATTACHMENT,
  sampleImage: 'test-certificate',
  hint: {
    ja: '写しを提出します。必要な試験は分野ごとに違います。',
    en: 'A copy. The test that you need depends on your industry.',
    vi: 'Nộp bản sao. Kỳ thi cần có tùy theo ngành.',
    zh: '提交复印件。所需考试因行业而异。',
    ne: 'प्रतिलिपि बुझाउनुहोस्। चाहिने परीक्षा क्षेत्रअनुसार फरक हुन्छ।',
  },
  conditionText: {
    ja: '試験で証明する場合',
    en: 'If you prove it with a test',
    vi: 'Nếu chứng minh bằng kỳ thi',
    zh: '以考试证明时',
    ne: 'परीक्षाबाट प्रमाणित गर्ने भएमा',
  },
};

/** @type {DocumentTemplate} */
export const HEALTH_CHECK = {
  ...APPLICANT_ATTACHMENT,
  code: 'health-check',
  preparedBy: 'clinic',
  sampleImage: 'medical-certificate',
  translationType: 'other',
  name: {
    ja: '健康診断個人票・受診者の申告書',
    en: 'Health check record and your declaration',
    vi: 'Phiếu khám sức khỏe và bản tự khai',
    zh: '体检个人表及受检者申报书',
    ne: 'स्वास्थ्य परीक्षण विवरण र स्वघोषणा',
  },
  hint: {
    ja: '参考様式第1-3号を医療機関に記入してもらい、申告書は本人が書きます。',
    en: 'A clinic fills in model form 1-3. You fill in the declaration.',
    vi: 'Cơ sở y tế điền mẫu 1-3. Bạn tự điền bản khai.',
    zh: '由医疗机构填写参考样式第1-3号，申报书由本人填写。',
    ne: 'नमुना फारम 1-3 अस्पतालले भर्छ। घोषणा तपाईं आफैँ भर्नुहोस्।',
  },
};

/**
 * Number 20 of a change, and the applicant's part of the industry's table 3.
 *
 * @type {DocumentTemplate[]}
 */
export const ELIGIBILITY_DOCUMENTS = [
  {
    ...APPLICANT_ATTACHMENT,
    code: 'bilateral-procedure-proof',
    preparedBy: 'homeCountry',
    sampleImage: 'letter',
    translationType: 'other',
    isWaivable: true,
    name: {
      ja: '二国間取決めの手続に係る書類',
      en: 'Paper from your country’s own procedure',
      vi: 'Giấy tờ theo thỏa thuận song phương',
      zh: '双边协定规定手续的材料',
      ne: 'आफ्नो देशको प्रक्रियाको कागजात',
    },
    hint: {
      ja: '取り方は、本国の大使館か勤務先に確認してください。',
      en: 'Ask your embassy or employer how to get it.',
      vi: 'Hỏi đại sứ quán hoặc công ty về cách xin.',
      zh: '办理方法请询问本国大使馆或工作单位。',
      ne: 'कसरी लिने भनेर दूतावास वा रोजगारदातालाई सोध्नुहोस्।',
    },
    isVisible: hasValue('nationality', 'KHM', 'THA', 'VNM'),
    conditionText: {
      ja: 'カンボジア・タイ・ベトナム国籍の場合',
      en: 'For nationals of Cambodia, Thailand and Vietnam',
      vi: 'Với công dân Campuchia, Thái Lan, Việt Nam',
      zh: '柬埔寨、泰国、越南国籍者',
      ne: 'कम्बोडिया, थाइल्यान्ड र भियतनामका नागरिकका लागि',
    },
  },
  {
    ...PASS_CERTIFICATE,
    code: 'skill-exam-certificate',
    isVisible: hasValue('skillProof', 'exam'),
    name: {
      ja: '技能試験の合格証明書',
      en: 'Skills test certificate',
      vi: 'Chứng chỉ đỗ kỳ thi kỹ năng',
      zh: '技能考试合格证',
      ne: 'सीप परीक्षाको प्रमाणपत्र',
    },
  },
  {
    ...PASS_CERTIFICATE,
    code: 'language-exam-certificate',
    isVisible: hasValue('languageProof', 'exam'),
    name: {
      ja: '日本語試験の合格証明書',
      en: 'Japanese test certificate',
      vi: 'Chứng chỉ tiếng Nhật',
      zh: '日语考试合格证',
      ne: 'जापानी भाषा परीक्षाको प्रमाणपत्र',
    },
  },
  {
    ...PASS_CERTIFICATE,
    code: 'internship-completion-proof',
    isVisible: hasInternshipProof,
    isWaivable: true,
    name: {
      ja: '技能実習2号を良好に修了したことの証明',
      en: 'Proof that you completed intern training (ii)',
      vi: 'Chứng minh hoàn thành thực tập kỹ năng số 2',
      zh: '顺利完成技能实习2号的证明',
      ne: 'प्राविधिक प्रशिक्षण 2 पूरा गरेको प्रमाण',
    },
    hint: {
      ja: '実技試験の合格証か、実習状況に関する書面です。',
      en: 'Your practical test certificate, or the written report on your training.',
      vi: 'Chứng chỉ thi thực hành hoặc văn bản đánh giá thực tập.',
      zh: '实操考试合格证，或实习情况的书面材料。',
      ne: 'प्रयोगात्मक परीक्षाको प्रमाणपत्र वा प्रशिक्षणको लिखित प्रतिवेदन।',
    },
    conditionText: {
      ja: '技能実習の修了で証明する場合',
      en: 'If you rely on your intern training',
      vi: 'Nếu chứng minh bằng quá trình thực tập',
      zh: '以完成技能实习证明时',
      ne: 'प्रशिक्षणबाट प्रमाणित गर्ने भएमा',
    },
  },
];
