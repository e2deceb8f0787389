import { RESIDENCE_APPLICATION_RULES } from '../../check/ruleSets.js';
import { CONTACT_SECTION, RESIDENCE_SECTION } from '../../fields/sections/applicantSections.js';
import { CHANGE_IDENTITY_SECTION, createChangeRequestSection } from '../../fields/sections/changeSections.js';
import { FILING_SECTION } from '../../fields/sections/filingSection.js';
import { RELATIVES_SECTION } from '../../fields/sections/relativesSection.js';
import { REPRESENTATIVE_SECTION } from '../../fields/sections/representativeSection.js';
import {
  ADDRESS_ON_CARD_FIELD,
  ARREARS_FIELD,
  createSituationSection,
} from '../../fields/sections/situationSection.js';
import { CHANGE_TERMS } from '../filingTerms.js';
import { JOB_HUNTING_DOCUMENTS } from './jobHuntingDocuments.js';
import { GRADUATION_SECTION, PURPOSE_SECTION } from './jobHuntingSections.js';

const REASON_OPTIONS = [
  {
    value: 'jobHunting',
    label: {
      ja: '卒業後も日本で就職活動を継続するため',
      en: 'To keep looking for work in Japan after graduating',
      vi: 'Để tiếp tục tìm việc tại Nhật sau khi tốt nghiệp',
      zh: '毕业后继续在日本求职',
      ne: 'पढाइ सकेपछि जापानमै जागिर खोजिरहन',
    },
  },
];

/** @type {import('../types.js').Procedure} */
export const CHANGE_JOB_HUNTING = {
  ...CHANGE_TERMS,
  code: 'change-job-hunting',
  title: {
    ja: '就職活動のための変更',
    en: 'Change to job hunting',
    vi: 'Đổi sang diện tìm việc',
    zh: '变更为求职签证',
    ne: 'जागिर खोजीका लागि परिवर्तन',
  },
  officialName: '特定活動（継続就職活動）',
  summary: {
    ja: '大学や専門学校を卒業した後も就職活動を続ける方',
    en: 'For graduates of a university or vocational college who are still looking for work',
    vi: 'Dành cho người tốt nghiệp đại học, trường chuyên môn còn đang tìm việc',
    zh: '适用于大学或专门学校毕业后继续求职的人',
    ne: 'विश्वविद्यालय वा सेन्मोन सकेर जागिर खोजिरहेकाहरूका लागि',
  },
  sourceUrl: 'https://www.moj.go.jp/isa/applications/resources/nyukan_nyukan84.html',
  sourceCheckedAt: '2026-11-10',
  applicantStatuses: ['student'],
  onlineApplication: { workbook: 'change', sheetLetter: 'U' },
  filingSteps: [
    {
      ja: '公式の様式Uをダウンロードし、記入内容一覧の答えを2〜4枚目に書き写します。',
      en: 'Download the official form U, and copy your answer sheet onto its sheets 2 to 4.',
      vi: 'Tải mẫu U chính thức và chép bảng câu trả lời sang trang 2–4.',
      zh: '下载官方U表，把填写内容一览抄写到第2至4页。',
      ne: 'आधिकारिक फारम U डाउनलोड गरी उत्तर पानाका कुरा पाना 2 देखि 4 मा सार्नुहोस्।',
    },
    ...CHANGE_TERMS.filingSteps,
  ],
  notes: [
    {
      ja: '在留期間は6か月で、1回だけ更新できます。アルバイトには、あらためて資格外活動許可が必要です。',
      en: 'The period is 6 months, renewable once. Part-time work needs its own permission.',
      vi: 'Thời hạn 6 tháng, gia hạn được một lần. Muốn làm thêm phải xin phép riêng.',
      zh: '在留期间为6个月，可更新一次。打工须另行取得资格外活动许可。',
      ne: 'अवधि 6 महिना हो, एक पटक मात्र नवीकरण हुन्छ। पार्ट-टाइम कामका लागि छुट्टै अनुमति चाहिन्छ।',
    },
    {
      ja: '項目番号は2026年10月時点の様式Uの写しによります。最新の様式では違うことがあります。',
      en: 'Item numbers follow a copy of form U from October 2026. The current form may differ.',
      vi: 'Số mục theo bản mẫu U tháng 10/2026. Mẫu hiện hành có thể khác.',
      zh: '项目编号依据2026年10月的U表副本，最新表格可能不同。',
      ne: 'बुँदा नम्बर अक्टोबर 2026 को फारम U अनुसार हो। हालको फारम फरक हुन सक्छ।',
    },
    ...CHANGE_TERMS.notes,
  ],
  sections: [
    CHANGE_IDENTITY_SECTION,
    CONTACT_SECTION,
    RESIDENCE_SECTION,
    createChangeRequestSection({
      statuses: ['designatedActivities'],
      periodMonthCounts: [6],
      reasonOptions: REASON_OPTIONS,
    }),
    RELATIVES_SECTION,
    GRADUATION_SECTION,
    PURPOSE_SECTION,
    REPRESENTATIVE_SECTION,
    createSituationSection([ADDRESS_ON_CARD_FIELD, ARREARS_FIELD]),
    FILING_SECTION,
  ],
  documents: JOB_HUNTING_DOCUMENTS,
  rules: RESIDENCE_APPLICATION_RULES,
};
