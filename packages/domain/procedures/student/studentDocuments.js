import { hasValue } from '../../cases/conditions.js';
import { CERTIFICATE_MAX_AGE_MONTHS } from '../../documents/templates/municipalDocuments.js';
import { COMMON_LABELS } from '../../text/commonLabels.js';
import { hasScholarship } from './fundingSection.js';
import { hasChangedSchool } from './schoolSections.js';

const ATTACHMENT = { kind: 'attachment', owner: 'applicant' };

const SCHOOL_CERTIFICATE = {
  ...ATTACHMENT,
  preparedBy: 'school',
  sampleImage: 'school-certificate',
  maxAgeMonths: CERTIFICATE_MAX_AGE_MONTHS,
  isWaivable: true,
  hint: {
    ja: '学校の事務窓口で発行してもらいます。',
    en: 'From your school’s office.',
    vi: 'Xin tại văn phòng trường.',
    zh: '向学校办公室申请。',
    ne: 'स्कुलको कार्यालयबाट लिनुहोस्।',
  },
};

/** @type {import('../../documents/types.js').DocumentTemplate[]} */
export const STUDENT_DOCUMENTS = [
  {
    ...ATTACHMENT,
    code: 'school-sheets',
    preparedBy: 'school',
    sampleImage: 'application-form',
    name: {
      ja: '申請書（所属機関等作成用）',
      en: 'The school’s sheets of the form',
      vi: 'Phần đơn do trường điền',
      zh: '申请书（学校填写页）',
      ne: 'फारमका स्कुलले भर्ने पाना',
    },
    hint: {
      ja: '学校が作成します。早めに留学生担当に依頼してください。',
      en: 'Your school fills these in. Ask its international office early.',
      vi: 'Trường sẽ điền. Hãy nhờ phòng du học sinh sớm.',
      zh: '由学校填写，请尽早向留学生办公室申请。',
      ne: 'यी स्कुलले भर्छ। अन्तर्राष्ट्रिय विद्यार्थी शाखामा चाँडै माग्नुहोस्।',
    },
  },
  {
    ...ATTACHMENT,
    code: 'student-confirmations',
    preparedBy: 'applicant',
    sampleImage: 'signed-declaration',
    name: {
      ja: '提出書類一覧表・各種確認書',
      en: 'List of papers and confirmation sheet',
      vi: 'Bảng kê giấy tờ và bản xác nhận',
      zh: '提交材料一览表及各项确认书',
      ne: 'कागजातको सूची र पुष्टि पत्र',
    },
    hint: {
      ja: '学校の種類ごとに様式があります。学校で受け取り、記入します。',
      en: 'Ask your school for the version that applies to it, and fill it in.',
      vi: 'Xin trường mẫu phù hợp rồi điền vào.',
      zh: '请向学校领取适用的表格并填写。',
      ne: 'स्कुलसँग मिल्ने फारम मागेर भर्नुहोस्।',
    },
  },
  {
    ...SCHOOL_CERTIFICATE,
    code: 'enrollment-certificate',
    name: {
      ja: '在学証明書',
      en: 'Certificate of enrolment',
      vi: 'Giấy xác nhận đang học',
      zh: '在学证明',
      ne: 'अध्ययनरत रहेको प्रमाणपत्र',
    },
  },
  {
    ...SCHOOL_CERTIFICATE,
    code: 'transcript',
    name: COMMON_LABELS.transcript,
  },
  {
    ...SCHOOL_CERTIFICATE,
    code: 'attendance-certificate',
    isUnconfirmed: true,
    isVisible: hasValue('schoolType', 'languageSchool', 'vocational', 'highSchool', 'compulsory'),
    name: {
      ja: '出席証明書',
      en: 'Attendance certificate',
      vi: 'Giấy chứng nhận chuyên cần',
      zh: '出勤证明',
      ne: 'हाजिरी प्रमाणपत्र',
    },
    conditionText: {
      ja: '大学以外の学校の場合',
      en: 'At a school other than a university',
      vi: 'Nếu không phải trường đại học',
      zh: '大学以外的学校',
      ne: 'विश्वविद्यालयबाहेकका स्कुलमा',
    },
  },
  {
    ...SCHOOL_CERTIFICATE,
    code: 'previous-school-certificates',
    isVisible: hasChangedSchool,
    name: {
      ja: '前の学校の出席・成績・卒業証明書',
      en: 'Attendance, grade and graduation certificates of earlier schools',
      vi: 'Giấy chuyên cần, bảng điểm, tốt nghiệp của trường cũ',
      zh: '原学校的出勤、成绩、毕业证明',
      ne: 'अघिल्लो स्कुलको हाजिरी, अङ्क र उत्तीर्ण प्रमाणपत्र',
    },
    hint: {
      ja: '前回の申請以降に在籍したすべての学校から取得します。',
      en: 'From each school you attended since your last application.',
      vi: 'Xin từ mọi trường đã học kể từ lần nộp trước.',
      zh: '向上次申请后就读过的每所学校申请。',
      ne: 'पछिल्लो आवेदनपछि पढेका सबै स्कुलबाट लिनुहोस्।',
    },
    conditionText: {
      ja: '進学・転学した場合',
      en: 'If you changed school',
      vi: 'Nếu chuyển trường hoặc học lên',
      zh: '升学或转学时',
      ne: 'स्कुल फेरेमा',
    },
  },
  {
    ...SCHOOL_CERTIFICATE,
    code: 'research-certificate',
    isVisible: hasValue('schoolType', 'nonDegree'),
    name: {
      ja: '研究内容又は聴講科目・時間数の証明書',
      en: 'Certificate of your research topic, or of courses and hours',
      vi: 'Giấy xác nhận đề tài hoặc môn học và số giờ',
      zh: '研究内容或旁听科目及课时证明',
      ne: 'अनुसन्धान विषय वा कक्षा र घण्टाको प्रमाणपत्र',
    },
    conditionText: {
      ja: '研究生・聴講生の場合',
      en: 'For a research or auditing student',
      vi: 'Đối với nghiên cứu sinh dự bị, dự thính',
      zh: '研究生（预科）、旁听生',
      ne: 'अनुसन्धान वा श्रोता विद्यार्थीका लागि',
    },
  },
  {
    ...ATTACHMENT,
    code: 'funding-proof',
    preparedBy: 'applicant',
    sampleImage: 'bank-statement',
    isRequired: false,
    translationType: 'other',
    name: {
      ja: '滞在費支弁に関する資料',
      en: 'Funding statement and proof',
      vi: 'Bản khai và chứng từ tài chính',
      zh: '经费支付申报及证明',
      ne: 'खर्चको विवरण र प्रमाण',
    },
    hint: {
      ja: '申告書と、1年分の通帳・給与明細・送金記録などです。必要かどうかは学校に確認してください。',
      en: 'The statement, with a year of bankbook pages, pay slips or remittance slips. Ask your school whether you need it.',
      vi: 'Bản khai kèm chứng từ của 1 năm: sổ ngân hàng, phiếu lương hoặc giấy chuyển tiền. Hỏi trường xem bạn có cần không.',
      zh: '申报书及一年的存折、工资单或汇款记录。是否需要请向学校确认。',
      ne: 'विवरणसँगै एक वर्षको बैंक पासबुक, तलब वा रेमिट्यान्सको रसिद। चाहिन्छ कि चाहिँदैन, स्कुलमा सोध्नुहोस्।',
    },
  },
  {
    ...SCHOOL_CERTIFICATE,
    code: 'scholarship-certificate',
    isUnconfirmed: true,
    isVisible: hasScholarship,
    name: {
      ja: '奨学金受給証明書',
      en: 'Scholarship certificate',
      vi: 'Giấy chứng nhận học bổng',
      zh: '奖学金证明',
      ne: 'छात्रवृत्ति प्रमाणपत्र',
    },
    conditionText: {
      ja: '奨学金を受けている場合',
      en: 'If you have a scholarship',
      vi: 'Nếu có học bổng',
      zh: '领取奖学金时',
      ne: 'छात्रवृत्ति पाएमा',
    },
  },
];
