import { hasScopeValue, hasValue } from '../../cases/conditions.js';
import { getAge } from '../../dates/calendarDates.js';
import { COMMON_LABELS } from '../../text/commonLabels.js';
import { localizeAmount } from '../formatValue.js';
import { PART_TIME_INDUSTRY_OPTIONS, PART_TIME_WORK_OPTIONS, PAY_PERIOD_OPTIONS } from '../options/partTimeWork.js';
import { PERIOD_OPTIONS } from '../options/periods.js';
import { getRows } from '../rows.js';
import { createOrganizationFields } from './organizationFields.js';
import { CHECK_QUESTION } from './situationSection.js';

/** @typedef {import('../types.js').Section} Section */

const MIN_PLAUSIBLE_WORKING_AGE = 13;

function suggestNoJobForChild({ applicant: { birthDate }, filingDate }) {
  return birthDate && getAge(birthDate, filingDate) < MIN_PLAUSIBLE_WORKING_AGE ? 'no' : undefined;
}

const HOURS_PER_WEEK = 168;
const WORKPLACE_FIELDS = createOrganizationFields('workplace');

const WORK_TYPE_FIELDS = [
  {
    key: 'workType',
    type: 'choice',
    options: PART_TIME_WORK_OPTIONS,
    label: { ja: '職務の内容', en: 'Type of work', vi: 'Loại công việc', zh: '工作内容', ne: 'कामको प्रकार' },
  },
  {
    key: 'workTypeOther',
    type: 'text',
    isVisible: hasScopeValue('workType', 'other'),
    label: {
      ja: '職務の内容（その他）',
      en: 'Describe the work',
      vi: 'Mô tả công việc',
      zh: '具体工作内容',
      ne: 'कामको विवरण',
    },
  },
];

const HOURS_AND_PAY_FIELDS = [
  {
    key: 'weeklyHours',
    type: 'integer',
    maxValue: HOURS_PER_WEEK,
    label: {
      ja: '週間稼働時間',
      en: 'Hours a week',
      vi: 'Số giờ mỗi tuần',
      zh: '每周工作小时数',
      ne: 'हप्तामा कति घण्टा',
    },
  },
  {
    key: 'payPeriod',
    type: 'choice',
    options: PAY_PERIOD_OPTIONS,
    label: { ja: '報酬の単位', en: 'Pay is stated per', vi: 'Lương tính theo', zh: '报酬计算单位', ne: 'तलबको आधार' },
  },
  {
    key: 'pay',
    type: 'yen',
    example: localizeAmount(80_000),
    label: { ja: '報酬', en: 'Pay before tax', vi: 'Lương trước thuế', zh: '税前报酬', ne: 'कर कट्नुअघिको तलब' },
  },
];

export const isPartTimePermissionRequested = hasValue('isPartTimePermissionRequested', 'yes');

/** @type {import('../types.js').Field} */
const PART_TIME_PERMISSION_TOGGLE = {
  ...CHECK_QUESTION,
  key: 'isPartTimePermissionRequested',
  type: 'toggle',
  label: {
    ja: '資格外活動許可も申請する',
    en: 'Also apply for part-time work permission',
    vi: 'Xin kèm giấy phép làm thêm',
    zh: '同时申请资格外活动许可',
    ne: 'पार्ट-टाइम कामको अनुमति पनि माग्ने',
  },
  hint: {
    ja: '無料です。許可されると週28時間まで働けます。',
    en: 'It is free, and allows up to 28 hours a week.',
    vi: 'Miễn phí, cho phép làm tối đa 28 giờ mỗi tuần.',
    zh: '免费，获准后每周最多可工作28小时。',
    ne: 'निःशुल्क हो, हप्तामा 28 घण्टासम्म काम गर्न पाइन्छ।',
  },
};

/** @type {Section} */
export const PART_TIME_WORK_SECTION = {
  key: 'partTimeWork',
  icon: 'clock',
  title: { ja: 'アルバイト', en: 'Part-time work', vi: 'Việc làm thêm', zh: '打工', ne: 'पार्ट-टाइम काम' },
  summary: {
    ja: '現在の仕事・資格外活動許可',
    en: 'Present jobs and permission',
    vi: 'Việc hiện tại và giấy phép',
    zh: '目前的工作和许可',
    ne: 'अहिलेको काम र अनुमति',
  },
  fields: [
    {
      key: 'hasPartTimeJob',
      type: 'yesNo',
      isCaseSpecific: true,
      getSuggestedValue: suggestNoJobForChild,
      label: {
        ja: '資格外活動の有無',
        en: 'Do you work part-time now?',
        vi: 'Hiện bạn có làm thêm không?',
        zh: '目前是否在打工？',
        ne: 'अहिले पार्ट-टाइम काम गर्नुहुन्छ?',
      },
    },
    {
      key: 'partTimeJobs',
      type: 'rows',
      isRequired: true,
      isVisible: hasValue('hasPartTimeJob', 'yes'),
      label: { ja: '資格外活動', en: 'Part-time jobs', vi: 'Các việc làm thêm', zh: '打工情况', ne: 'पार्ट-टाइम कामहरू' },
      hint: {
        ja: '複数ある場合はすべて入力します。',
        en: 'List every job.',
        vi: 'Hãy ghi tất cả các việc.',
        zh: '有多份工作时请全部填写。',
        ne: 'सबै काम लेख्नुहोस्।',
      },
      columns: [
        WORKPLACE_FIELDS.name,
        WORKPLACE_FIELDS.branch,
        WORKPLACE_FIELDS.phone,
        ...WORK_TYPE_FIELDS,
        ...HOURS_AND_PAY_FIELDS,
      ],
    },
    {
      ...CHECK_QUESTION,
      key: 'hasPartTimePermission',
      isVisible: hasValue('hasPartTimeJob', 'yes'),
      label: {
        ja: '現在、資格外活動許可を受けていますか',
        en: 'Do you hold part-time permission now?',
        vi: 'Hiện bạn có giấy phép làm thêm không?',
        zh: '目前是否持有资格外活动许可？',
        ne: 'अहिले पार्ट-टाइम कामको अनुमति छ?',
      },
      hint: {
        ja: '在留カード裏面の下部に「許可」の記載があるか確認してください。',
        en: 'Look for 許可 at the bottom of the back of your card.',
        vi: 'Xem chữ 許可 ở phía dưới mặt sau thẻ cư trú.',
        zh: '见在留卡背面下方的“許可”字样。',
        ne: 'कार्डको पछाडि तलतिर 許可 लेखिएको छ कि हेर्नुहोस्।',
      },
    },
    PART_TIME_PERMISSION_TOGGLE,
  ],
};

const getStatus = ({ values }) => values.desiredStatus ?? values.status;
const isJobDecided = hasValue('plannedJob', 'decided');

/** Words the applicant's main activity in Japanese, for a user who cannot write it. */
function suggestCurrentActivity(context) {
  const { schoolName, weeklyLessonHours } = context.values;
  if (getStatus(context) === 'dependent') return '扶養を受ける家族としての日常的な活動';
  return schoolName && weeklyLessonHours ? `${schoolName}に在学（週間授業時間 ${weeklyLessonHours}時間）` : undefined;
}

/** Makes `field` a question about the planned job, suggested from the first present job. */
function createPlannedJobField(field) {
  return {
    isVisible: isJobDecided,
    ...field,
    isCaseSpecific: true,
    getSuggestedValue: (context) => getRows(context, 'partTimeJobs')[0]?.values[field.key],
  };
}

/**
 * Items 11 to 13 of the application for part-time permission, in the form's order.
 *
 * @type {Section}
 */
export const PART_TIME_PERMISSION_SECTION = {
  key: 'partTimePermission',
  icon: 'briefcase',
  isVisible: isPartTimePermissionRequested,
  title: {
    ja: '活動の内容と勤務先',
    en: 'Part-time permission',
    vi: 'Giấy phép làm thêm',
    zh: '资格外活动许可',
    ne: 'पार्ट-टाइम कामको अनुमति',
  },
  summary: {
    ja: '資格外活動許可の申請内容',
    en: 'What you do now, and the job',
    vi: 'Hoạt động hiện tại và việc làm thêm',
    zh: '目前的活动和打工内容',
    ne: 'अहिलेको गतिविधि र काम',
  },
  fields: [
    {
      ...CHECK_QUESTION,
      key: 'weeklyLessonHours',
      type: 'integer',
      maxValue: HOURS_PER_WEEK,
      isVisible: (context) => getStatus(context) === 'student',
      label: {
        ja: '週間授業時間',
        en: 'Hours of classes a week',
        vi: 'Số giờ học mỗi tuần',
        zh: '每周上课小时数',
        ne: 'हप्तामा कक्षा कति घण्टा',
      },
    },
    {
      key: 'currentActivity',
      type: 'text',
      isCaseSpecific: true,
      getSuggestedValue: suggestCurrentActivity,
      label: {
        ja: '現在の在留活動の内容',
        en: 'What you do in Japan now',
        vi: 'Hoạt động hiện tại ở Nhật',
        zh: '目前的在留活动内容',
        ne: 'अहिले जापानमा के गर्नुहुन्छ',
      },
      hint: {
        ja: '留学・家族滞在の方は自動で入ります。就職活動中の方は「継続就職活動」と入力します。',
        en: 'Filled in for students and dependents. If you are job hunting, write 継続就職活動 or “Job hunting”.',
        vi: 'Tự điền cho du học sinh và diện gia đình. Nếu đang tìm việc, ghi 継続就職活動 hoặc “Job hunting”.',
        zh: '留学和家族滞在会自动填写。正在求职的请填“継続就職活動”。',
        ne: 'विद्यार्थी र डिपेन्डेन्टका लागि आफैँ भरिन्छ। जागिर खोज्दै भए 継続就職活動 वा “Job hunting” लेख्नुहोस्।',
      },
    },
    {
      key: 'plannedJob',
      type: 'choice',
      isCaseSpecific: true,
      label: {
        ja: '他に従事しようとする活動',
        en: 'Have you found the job?',
        vi: 'Bạn đã có chỗ làm chưa?',
        zh: '工作是否已确定？',
        ne: 'काम पाइसक्नुभयो?',
      },
      options: [
        { value: 'decided', label: { ja: '勤務先が決まっている', en: 'Yes', vi: 'Đã có', zh: '已确定', ne: 'पाइसकेँ' } },
        { value: 'undecided', label: { ja: '未定', en: 'Not yet', vi: 'Chưa có', zh: '未定', ne: 'अझै छैन' } },
      ],
      getSuggestedValue: ({ values }) => (values.hasPartTimeJob === 'yes' ? 'decided' : undefined),
    },
    ...[
      ...WORK_TYPE_FIELDS,
      {
        key: 'plannedContractTerm',
        type: 'choice',
        label: {
          ja: '雇用契約期間',
          en: 'Term of the contract',
          vi: 'Thời hạn hợp đồng',
          zh: '合同期限',
          ne: 'सम्झौताको अवधि',
        },
        options: [
          {
            value: 'indefinite',
            label: COMMON_LABELS.indefiniteTerm,
          },
          ...PERIOD_OPTIONS,
        ],
      },
      ...HOURS_AND_PAY_FIELDS,
      WORKPLACE_FIELDS.name,
      WORKPLACE_FIELDS.postalCode,
      WORKPLACE_FIELDS.address,
      WORKPLACE_FIELDS.phone,
      { ...WORKPLACE_FIELDS.industry, options: PART_TIME_INDUSTRY_OPTIONS },
    ].map(createPlannedJobField),
  ],
};
