import { hasValue } from '../../cases/conditions.js';
import { getAge } from '../../dates/calendarDates.js';
import { CRIMINAL_RECORD_FIELDS, ENTRY_DATE_FIELD } from '../../fields/sections/applicantSections.js';
import {
  ADDRESS_ON_CARD_FIELD,
  ARREARS_FIELD,
  CHECK_QUESTION,
  createSituationSection,
} from '../../fields/sections/situationSection.js';
import { inferKinship } from '../../members/kinship.js';
import { livesInJapan } from '../../members/memberTraits.js';
import { isGuidelineRevised } from './conditions.js';

/** @typedef {import('../../fields/types.js').Field} Field */

const MIN_SCHOOL_AGE = 6;
const MAX_SCHOOL_AGE = 15;

function hasSchoolAgeChild({ applicant, family, filingDate }) {
  return family
    .filter((member) => member.birthDate && livesInJapan(member) && inferKinship(applicant, member) === 'child')
    .map(({ birthDate }) => getAge(birthDate, filingDate))
    .some((age) => age >= MIN_SCHOOL_AGE && age <= MAX_SCHOOL_AGE);
}

/** Only the revised guideline has the condition, so the answer is optional until it applies. */
const REVISED_GUIDELINE_QUESTION = {
  ...CHECK_QUESTION,
  isRequired: ({ filingDate }) => isGuidelineRevised(filingDate),
};

/** @type {Field[]} */
export const RESIDENCE_START_FIELDS = [
  {
    key: 'isResidentSinceBirth',
    type: 'toggle',
    isPrinted: false,
    label: {
      ja: '生まれてからずっと日本に住んでいる',
      en: 'I have lived in Japan since birth',
      vi: 'Tôi sống ở Nhật từ khi sinh ra',
      zh: '出生以来一直住在日本',
      ne: 'म जन्मदेखि जापानमा बसेको छु',
    },
  },
  {
    ...ENTRY_DATE_FIELD,
    isRequired: true,
    isVisible: hasValue('isResidentSinceBirth', 'no'),
    hint: {
      ja: '今の在留が始まった入国の日です。再入国許可での旅行は中断になりません。',
      en: 'The arrival that began your present stay. A trip with re-entry permission does not restart it.',
      vi: 'Ngày nhập cảnh bắt đầu đợt lưu trú này. Ra nước ngoài có phép tái nhập cảnh thì không bị tính lại từ đầu.',
      zh: '本次在留开始时的入境日。持再入国许可的出行不重新起算。',
      ne: 'अहिलेको बसाइ सुरु भएको आगमन। पुनःप्रवेश अनुमतिसहितको यात्राले बसाइ टुटेको मानिँदैन।',
    },
  },
];

/** @type {Field} */
export const QUALIFYING_STATUS_DATE_FIELD = {
  key: 'qualifyingStatusDate',
  type: 'date',
  dateRule: 'notFuture',
  notBeforeKey: 'entryDate',
  isPrinted: false,
  label: {
    ja: '就労資格・居住資格になった日',
    en: 'Day your work or residence status began',
    vi: 'Ngày bắt đầu có tư cách lao động hoặc cư trú',
    zh: '取得工作或居住类资格的日期',
    ne: 'काम वा बसोबासको योग्यता सुरु भएको दिन',
  },
  hint: {
    ja: '技人国や日本人の配偶者等などです。留学・技能実習・特定技能1号の期間は数えません。2027年4月1日以降の申請では、育成就労・企業内転勤・一部の特定活動も数えません。',
    en: 'Such as Engineer, or Spouse of a Japanese national. Time as a student, intern or Specified Skilled Worker (i) does not count. For applications from 1 April 2027, time on Employment for Skill Development, Intra-company Transferee and some Designated Activities does not count either.',
    vi: 'Ví dụ Kỹ sư, Vợ/chồng người Nhật. Không tính thời gian du học, thực tập, kỹ năng đặc định số 1. Với hồ sơ nộp từ 1/4/2027, cũng không tính diện lao động đào tạo (育成就労), chuyển công tác nội bộ và một số hoạt động đặc định.',
    zh: '如技人国、日本人配偶等。留学、技能实习、特定技能1号的期间不计入。2027年4月1日起申请的，育成就劳、企业内调动和部分特定活动也不计入。',
    ne: 'जस्तै इन्जिनियर वा जापानीको जीवनसाथी। विद्यार्थी, प्रशिक्षार्थी र निर्दिष्ट सीप 1 को समय गनिँदैन। 2027 अप्रिल 1 देखि दिइने आवेदनमा सीप विकास रोजगारी, कम्पनीभित्रको सरुवा र केही तोकिएका गतिविधि पनि गनिँदैनन्।',
  },
};

/** @type {Field} */
export const POINTS_ROUTE_FIELD = {
  ...CHECK_QUESTION,
  key: 'pointsRoute',
  type: 'choice',
  label: {
    ja: 'どちらの条件で申請しますか',
    en: 'Which route do you apply under?',
    vi: 'Bạn nộp theo điều kiện nào?',
    zh: '按哪项条件申请？',
    ne: 'कुन आधारमा आवेदन दिनुहुन्छ?',
  },
  options: [
    {
      value: '70',
      label: {
        ja: '70点以上で3年',
        en: '70 points for 3 years',
        vi: '70 điểm trong 3 năm',
        zh: '70分满3年',
        ne: '3 वर्षदेखि 70 अङ्क',
      },
    },
    {
      value: '80',
      label: {
        ja: '80点以上で1年',
        en: '80 points for 1 year',
        vi: '80 điểm trong 1 năm',
        zh: '80分满1年',
        ne: '1 वर्षदेखि 80 अङ्क',
      },
    },
  ],
};

/** @type {Field} */
export const B1_JAPANESE_FIELD = {
  ...REVISED_GUIDELINE_QUESTION,
  key: 'hasB1Japanese',
  label: {
    ja: '日本語はB1相当以上ですか',
    en: 'Is your Japanese at level B1 or above?',
    vi: 'Tiếng Nhật của bạn đạt B1 trở lên không?',
    zh: '日语是否达到B1以上？',
    ne: 'तपाईंको जापानी B1 वा माथिको छ?',
  },
  hint: {
    ja: 'B1は、仕事や生活の身近な話題でやり取りできる水準です。',
    en: 'At B1 you can handle familiar matters at work and in daily life.',
    vi: 'B1 là mức trao đổi được các việc quen thuộc trong công việc và đời sống.',
    zh: 'B1是能就工作和生活中熟悉的话题进行交流的水平。',
    ne: 'B1 मा काम र दैनिक जीवनका परिचित कुरा गर्न सकिन्छ।',
  },
};

/** @type {Field[]} */
export const RECORD_FIELDS = [
  ARREARS_FIELD,
  {
    ...CHECK_QUESTION,
    key: 'hasLatePayments',
    label: {
      ja: '税金・年金・保険料を期限後に納めたことがありますか',
      en: 'Have you paid tax, pension or health insurance late?',
      vi: 'Bạn đã từng đóng muộn thuế, bảo hiểm lương hưu (nenkin) hay bảo hiểm y tế chưa?',
      zh: '是否逾期缴纳过税金、年金或保险费？',
      ne: 'कर, पेन्सन वा स्वास्थ्य बीमा ढिलो तिर्नुभएको छ?',
    },
  },
  ...CRIMINAL_RECORD_FIELDS,
  {
    ...CHECK_QUESTION,
    key: 'hasFineOrPrisonTerm',
    isVisible: hasValue('hasCriminalRecord', 'yes'),
    label: {
      ja: 'その処分は罰金刑または拘禁刑ですか',
      en: 'Was it a criminal fine or a prison term?',
      vi: 'Đó có phải phạt tiền hình sự hoặc phạt tù không?',
      zh: '该处分是罚金刑或监禁刑吗？',
      ne: 'त्यो फौजदारी जरिवाना वा कैद थियो?',
    },
  },
  {
    ...CHECK_QUESTION,
    key: 'hasLongAbsence',
    label: {
      ja: '長期間、日本を離れたことがありますか',
      en: 'Have you been away from Japan for a long time?',
      vi: 'Bạn đã từng rời Nhật trong thời gian dài chưa?',
      zh: '是否曾长期离开日本？',
      ne: 'लामो समय जापानबाहिर बस्नुभएको छ?',
    },
    hint: {
      ja: '過去10年間に、1回で6か月以上、または合計2年6か月以上です。',
      en: 'In the last 10 years: one trip of 6 months or more, or 2.5 years or more in all.',
      vi: 'Trong 10 năm qua: một chuyến từ 6 tháng, hoặc tổng cộng từ 2,5 năm trở lên.',
      zh: '过去10年内单次6个月以上，或累计2年半以上。',
      ne: 'पछिल्लो 10 वर्षमा: एकै पटक कम्तीमा 6 महिना, वा जम्मा कम्तीमा साढे 2 वर्ष।',
    },
  },
  {
    ...REVISED_GUIDELINE_QUESTION,
    key: 'areChildrenInSchool',
    isVisible: hasSchoolAgeChild,
    label: {
      ja: '学齢の子は全員通学していますか',
      en: 'Do all your school-age children attend school?',
      vi: 'Các con trong độ tuổi đi học đều đến trường chứ?',
      zh: '学龄子女都在上学吗？',
      ne: 'विद्यालय उमेरका सबै छोराछोरी विद्यालय जान्छन्?',
    },
  },
];

const PERIOD_HINT = {
  ja: '提出書類の対象となる期間について、配偶者・扶養者の分も含めて答えます。',
  en: 'Answer for the years that your papers cover, and for your spouse or supporter too.',
  vi: 'Trả lời cho các năm cần nộp giấy tờ, tính cả vợ/chồng hoặc người chu cấp.',
  zh: '请按材料所涵盖的期间作答，配偶或扶养人的情况也包括在内。',
  ne: 'कागजातले समेट्ने वर्षबारे, जीवनसाथी वा पालनकर्ताको समेत उत्तर दिनुहोस्।',
};

/** The questions that choose documents or feed the check, and that the screener leaves out. */
export const PERMANENT_SITUATION_SECTION = createSituationSection([
  ADDRESS_ON_CARD_FIELD,
  {
    ...CHECK_QUESTION,
    key: 'hasPaidResidentTaxDirectly',
    hint: PERIOD_HINT,
    label: {
      ja: '住民税が給与から天引きされていない期間がありますか',
      en: 'Was resident tax ever paid directly, not out of pay?',
      vi: 'Có thời gian nào tự nộp thuế cư trú thay vì trừ vào lương không?',
      zh: '是否有住民税未从工资中代扣的期间？',
      ne: 'निवासी कर तलबबाट नकाटी आफैँ तिरेको समय छ?',
    },
  },
  {
    ...CHECK_QUESTION,
    key: 'hadNationalPension',
    hint: PERIOD_HINT,
    label: {
      ja: '国民年金の保険料を自分で納めた期間がありますか',
      en: 'Were National Pension premiums ever paid directly?',
      vi: 'Có thời gian nào tự đóng bảo hiểm lương hưu quốc dân không?',
      zh: '是否有自行缴纳国民年金的期间？',
      ne: 'राष्ट्रिय पेन्सन आफैँ तिरेको समय छ?',
    },
  },
  {
    ...CHECK_QUESTION,
    key: 'hadNationalHealthInsurance',
    hint: PERIOD_HINT,
    label: {
      ja: '国民健康保険に加入していた期間がありますか',
      en: 'Was anyone on National Health Insurance?',
      vi: 'Có thời gian nào tham gia bảo hiểm y tế quốc dân không?',
      zh: '是否有加入国民健康保险的期间？',
      ne: 'राष्ट्रिय स्वास्थ्य बीमामा रहेको समय छ?',
    },
  },
  {
    ...CHECK_QUESTION,
    key: 'hasFrequentAbsences',
    isVisible: hasValue('hasLongAbsence', 'no'),
    label: {
      ja: '1回で90日以上、または1年に150日以上出国したことがありますか',
      en: 'Have you been away for at least 90 days at once, or 150 days in one year?',
      vi: 'Bạn đã từng rời Nhật từ 90 ngày liền, hoặc từ 150 ngày trong một năm chưa?',
      zh: '是否曾单次出境90天以上，或一年内150天以上？',
      ne: 'एकै पटक कम्तीमा 90 दिन वा एक वर्षमा कम्तीमा 150 दिन जापानबाहिर बस्नुभएको छ?',
    },
  },
  {
    ...CHECK_QUESTION,
    key: 'hasUnprovenTaxDependants',
    label: {
      ja: '税の扶養親族に、扶養の事実を示せない人がいますか',
      en: 'Do you claim a tax dependant whose support you cannot prove?',
      vi: 'Bạn có khai người phụ thuộc để giảm thuế mà không chứng minh được việc chu cấp không?',
      zh: '申报的税务扶养亲属中，是否有无法证明扶养事实的人？',
      ne: 'पालनपोषणको प्रमाण दिन नसक्ने कसैलाई करमा आश्रित देखाउनुभएको छ?',
    },
    hint: {
      ja: '人数は課税証明書の「扶養」欄にあります。海外の親族なら、送金の記録などが扶養の証明になります。',
      en: 'The tax certificate counts them under 扶養. For relatives abroad, remittance records are such proof.',
      vi: 'Số người ghi ở mục 扶養 trên giấy thuế. Với người thân ở nước ngoài, bằng chứng là giấy chuyển tiền.',
      zh: '人数见课税证明书的“扶養”栏。海外亲属可用汇款记录证明。',
      ne: 'सङ्ख्या करको प्रमाणपत्रको 扶養 मा हुन्छ। विदेशका नातेदारका लागि रकम पठाएको रेकर्ड प्रमाण हो।',
    },
  },
]);
