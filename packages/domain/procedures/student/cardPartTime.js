import { hasValue } from '../../cases/conditions.js';
import { PART_TIME_RULES } from '../../check/rules/partTimeRules.js';
import { BASIC_RULES } from '../../check/ruleSets.js';
import { PASSPORT, RESIDENCE_CARD } from '../../documents/templates/identityDocuments.js';
import { PART_TIME_APPLICANT_FIELDS, PART_TIME_APPLICATION } from '../../documents/templates/partTimeApplication.js';
import { createIdentitySection } from '../../fields/sections/applicantSections.js';
import { FILING_SECTION } from '../../fields/sections/filingSection.js';
import { PART_TIME_PERMISSION_SECTION } from '../../fields/sections/partTimeSections.js';
import { REPRESENTATIVE_SECTION } from '../../fields/sections/representativeSection.js';
import { CARD_TERMS } from '../card/sharedParts.js';
import { COUNTER_STEP, PRINT_STEP } from '../filingTerms.js';
import { SCHOOL_NAME_FIELD } from './schoolSections.js';

// The school's name reaches the answer sheet through `currentActivity`.
const PERMISSION_SECTION = {
  ...PART_TIME_PERMISSION_SECTION,
  isVisible: undefined,
  fields: [
    { ...SCHOOL_NAME_FIELD, isPrinted: false, isVisible: hasValue('status', 'student') },
    ...PART_TIME_PERMISSION_SECTION.fields,
  ],
};

/** @type {import('../types.js').Procedure} */
export const CARD_PART_TIME = {
  ...CARD_TERMS,
  code: 'card-part-time',
  title: {
    ja: 'アルバイトの許可',
    en: 'Part-time work permission',
    vi: 'Giấy phép làm thêm',
    zh: '打工许可',
    ne: 'पार्ट-टाइम कामको अनुमति',
  },
  officialName: '資格外活動許可申請',
  summary: {
    ja: 'アルバイトをしたい留学生・家族滞在・就職活動中の方',
    en: 'For students, dependents and job hunters who want to work part-time',
    vi: 'Dành cho du học sinh, diện gia đình và người đang tìm việc muốn làm thêm',
    zh: '适用于想打工的留学生、家族滞在及求职者',
    ne: 'पार्ट-टाइम काम गर्न चाहने विद्यार्थी, डिपेन्डेन्ट र जागिर खोज्नेका लागि',
  },
  sourceUrl: PART_TIME_APPLICATION.officialFormUrl,
  sourceCheckedAt: '2026-10-26',
  applicantStatuses: ['student', 'dependent', 'designatedActivities'],
  getFilingPeriod: () => ({}),
  filingWindow: {
    ja: '働き始める前に許可を受けられるよう申請します。',
    en: 'File in time to have the permission before you start work.',
    vi: 'Nộp sớm để có giấy phép trước khi bắt đầu làm.',
    zh: '请提前申请，以便在开始工作前取得许可。',
    ne: 'काम सुरु गर्नुअघि नै अनुमति पाउने गरी आवेदन दिनुहोस्।',
  },
  processingTime: {
    ja: '2週間〜2か月',
    en: '2 weeks to 2 months',
    vi: '2 tuần đến 2 tháng',
    zh: '2周至2个月',
    ne: '2 हप्तादेखि 2 महिना',
  },
  filingSteps: [
    {
      ja: '公式の様式を入手し、記入内容一覧を書き写します。',
      en: 'Download the official form, and copy your answer sheet onto it.',
      vi: 'Tải mẫu đơn chính thức rồi chép bảng câu trả lời vào.',
      zh: '下载官方表格，将“填写内容一览”抄到表格上。',
      ne: 'आधिकारिक फारम डाउनलोड गरी उत्तर पानाबाट सार्नुहोस्।',
    },
    PRINT_STEP,
    COUNTER_STEP,
  ],
  notes: [
    {
      ja: '上限は、すべての仕事を合わせて、どの7日間でも28時間です。留学生は長期休業中、1日8時間まで働けます。',
      en: 'The limit is 28 hours in any 7 days, all jobs together. Students may work up to 8 hours a day in their school’s long holidays.',
      vi: 'Tối đa 28 giờ trong 7 ngày bất kỳ, cộng tất cả các nơi làm. Du học sinh được làm tối đa 8 giờ mỗi ngày trong kỳ nghỉ dài của trường.',
      zh: '所有工作合计，任意7天内不超过28小时。留学生在学校长假期间每天最多可工作8小时。',
      ne: 'सबै काम जोडेर कुनै पनि 7 दिनमा बढीमा 28 घण्टा। विद्यार्थीले स्कुलको लामो बिदामा दिनको 8 घण्टासम्म काम गर्न पाउँछन्।',
    },
    {
      ja: 'この許可では、風俗営業の店やパチンコ店・ゲームセンターなどで働けません。',
      en: 'This permission does not let you work in adult entertainment, pachinko parlours or game centres.',
      vi: 'Giấy phép này không cho phép làm tại cơ sở giải trí người lớn, tiệm pachinko hay khu trò chơi điện tử.',
      zh: '凭此许可不能在风俗场所、弹珠店（柏青哥）、游戏厅等处工作。',
      ne: 'यो अनुमतिले वयस्क मनोरञ्जन वा पाचिन्को, गेम सेन्टरमा काम गर्न मिल्दैन।',
    },
  ],
  sections: [
    { ...createIdentitySection(), fields: PART_TIME_APPLICANT_FIELDS },
    PERMISSION_SECTION,
    REPRESENTATIVE_SECTION,
    FILING_SECTION,
  ],
  documents: [
    { ...PART_TIME_APPLICATION, sectionKeys: ['identity', 'partTimePermission', 'representative'] },
    PASSPORT,
    RESIDENCE_CARD,
  ],
  rules: [...BASIC_RULES, ...PART_TIME_RULES],
};
