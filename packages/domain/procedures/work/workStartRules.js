import { joinDate, splitDate } from '../../dates/calendarDates.js';

/** @typedef {import('../../check/types.js').Rule} Rule */

const STUDENT_CHANGE_PAGE_URL = 'https://www.moj.go.jp/isa/10_00240.html';
const NON_WORKING_STATUSES = ['student', 'dependent'];
const MARCH = 3;
const APRIL = 4;

function isTakingUpWork({ values }) {
  return NON_WORKING_STATUSES.includes(values.status) && values.employmentStartDate !== undefined;
}

function checkWorkStart(resolvedCase) {
  const startsBeforeGrant =
    isTakingUpWork(resolvedCase) && resolvedCase.values.employmentStartDate <= resolvedCase.filingDate;
  return startsBeforeGrant
    ? [{ severity: 'warning', code: 'work_starts_before_grant', fieldKey: 'employmentStartDate' }]
    : [];
}

/** @type {Rule} */
export const WORK_START_RULE = {
  code: 'work_start',
  source: STUDENT_CHANGE_PAGE_URL,
  check: checkWorkStart,
  hasInput: isTakingUpWork,
  title: {
    ja: '入社日は申請より後',
    en: 'The job starts after the filing date',
    vi: 'Ngày vào làm sau ngày nộp đơn',
    zh: '入职日期在申请之后',
    ne: 'काम आवेदनपछि सुरु हुन्छ',
  },
  messages: {
    work_starts_before_grant: {
      title: {
        ja: '入社日が許可より前になっています',
        en: 'The job starts before the change can be granted',
        vi: 'Ngày vào làm sớm hơn ngày có thể được cấp phép',
        zh: '入职日期早于可能获准的日期',
        ne: 'काम अनुमति आउनुअघि नै सुरु हुने देखिन्छ',
      },
      reason: {
        ja: '変更が許可されるまで、この仕事を始めることはできません。',
        en: 'You cannot take up this job until the change is granted.',
        vi: 'Không được bắt đầu công việc này trước khi được cấp phép.',
        zh: '变更获准前不能开始这份工作。',
        ne: 'परिवर्तन स्वीकृत नभएसम्म यो काम थाल्न पाइँदैन।',
      },
      remedy: {
        ja: '入社日を勤務先に確認してください。すでに働いている場合は、専門家に相談してください。',
        en: 'Check the date with your employer. If you have already started, talk to a professional.',
        vi: 'Hãy xác nhận ngày với công ty. Nếu đã đi làm, hãy hỏi chuyên gia.',
        zh: '请与工作单位确认日期。如已开始工作，请咨询专业人士。',
        ne: 'रोजगारदातासँग मिति जाँच्नुहोस्। काम थालिसकेको भए विशेषज्ञसँग कुरा गर्नुहोस्।',
      },
      suggestsProfessional: true,
    },
  },
};

/** With no first day of work given, a graduation in March implies a start in April. */
function findAprilStart({ values }) {
  const [fieldKey, expectedMonth] = values.employmentStartDate
    ? ['employmentStartDate', APRIL]
    : ['graduationDate', MARCH];
  if (values.status !== 'student' || !values[fieldKey]) return null;
  const { year, month } = splitDate(values[fieldKey]);
  return month === expectedMonth ? { fieldKey, year } : null;
}

function checkAprilStart(resolvedCase) {
  const aprilStart = findAprilStart(resolvedCase);
  if (!aprilStart) return [];
  const { fieldKey, year } = aprilStart;
  const { filingDate } = resolvedCase;
  const isLate =
    filingDate > joinDate({ year, month: 1, day: 31 }) && filingDate <= joinDate({ year, month: APRIL, day: 30 });
  return isLate ? [{ severity: 'warning', code: 'april_start_filed_late', fieldKey }] : [];
}

/** @type {Rule} */
export const APRIL_START_RULE = {
  code: 'april_start',
  source: STUDENT_CHANGE_PAGE_URL,
  check: checkAprilStart,
  hasInput: (resolvedCase) => findAprilStart(resolvedCase) !== null,
  title: {
    ja: '4月入社の申請時期に遅れていない',
    en: 'It is not too late for an April start',
    vi: 'Không nộp trễ cho kỳ vào làm tháng 4',
    zh: '未错过4月入职的申请时期',
    ne: 'अप्रिलमा काम थाल्न आवेदन ढिलो भएको छैन',
  },
  messages: {
    april_start_filed_late: {
      title: {
        ja: '4月の入社に間に合わないおそれがあります',
        en: 'The decision may come after your April start',
        vi: 'Kết quả có thể đến sau ngày vào làm tháng 4',
        zh: '结果可能赶不上4月入职',
        ne: 'निर्णय अप्रिलमा काम थाल्ने मितिपछि आउन सक्छ',
      },
      reason: {
        ja: '入管庁は、12月1日から1月31日までの申請を求めています。',
        en: 'The agency asks students to file between 1 December and 31 January.',
        vi: 'Cục đề nghị du học sinh nộp từ 1/12 đến 31/1.',
        zh: '入管厅要求在12月1日至1月31日之间申请。',
        ne: 'अध्यागमनले डिसेम्बर 1 देखि जनवरी 31 भित्र आवेदन दिन भनेको छ।',
      },
      remedy: {
        ja: 'できるだけ早く提出し、勤務先にも伝えてください。',
        en: 'File as soon as you can, and tell your employer.',
        vi: 'Hãy nộp sớm nhất có thể và báo cho công ty.',
        zh: '请尽快提交，并告知工作单位。',
        ne: 'सकेसम्म छिटो बुझाउनुहोस् र रोजगारदातालाई जानकारी दिनुहोस्।',
      },
    },
  },
};
