import { hasValue } from '../../cases/conditions.js';
import { MEMBER_FIELDS } from '../../members/memberFields.js';
import { isSameAddress } from '../../text/compareAddresses.js';
import { createPeriodOptions } from '../options/periods.js';
import { BIRTHPLACE_FIELD, createIdentitySection, CRIMINAL_RECORD_FIELDS } from './applicantSections.js';
import { createDesiredStatusField } from './changeSections.js';
import { COE_TRAVEL_FIELDS } from './coeTravelFields.js';
import { overrideFields } from './overrideFields.js';
import { RELATIVES_SECTION } from './relativesSection.js';

/** @typedef {import('../types.js').Section} Section */

const PASSPORT_FIELDS = [MEMBER_FIELDS.passportNumber, MEMBER_FIELDS.passportExpiry];
const IDENTITY_SECTION = createIdentitySection([BIRTHPLACE_FIELD]);
const DECLARATION = { type: 'yesNo', isCaseSpecific: true };
const COUNT = { type: 'integer', maxValue: 999, isCaseSpecific: true };
const PAST_DATE = { type: 'date', dateRule: 'notFuture', isCaseSpecific: true };

const hasPastEntries = hasValue('hasPastEntries', 'yes');
const hasPastCoeApplications = hasValue('hasPastCoeApplications', 'yes');
const hasDeportation = hasValue('hasDeportation', 'yes');

/**
 * The identity of an applicant for whom the sponsor files, and who may have no passport yet.
 *
 * @type {Section}
 */
export const SPONSORED_IDENTITY_SECTION = {
  ...IDENTITY_SECTION,
  title: {
    ja: '申請人について',
    en: 'About the applicant',
    vi: 'Thông tin người được bảo lãnh',
    zh: '申请人信息',
    ne: 'आवेदकबारे',
  },
  fields: [
    ...IDENTITY_SECTION.fields.filter((field) => !PASSPORT_FIELDS.includes(field)),
    {
      key: 'isPassportPending',
      type: 'toggle',
      isCaseSpecific: true,
      label: {
        ja: '旅券はまだ取得していない',
        en: 'No passport yet',
        vi: 'Chưa có hộ chiếu',
        zh: '尚未取得护照',
        ne: 'राहदानी अझै बनेको छैन',
      },
    },
    ...PASSPORT_FIELDS.map((field) => ({ ...field, isVisible: hasValue('isPassportPending', 'no') })),
  ],
};

/** @type {Section} */
export const COE_IDENTITY_SECTION = {
  ...SPONSORED_IDENTITY_SECTION,
  fields: [...SPONSORED_IDENTITY_SECTION.fields, MEMBER_FIELDS.homeCountryAddress],
};

/**
 * Builds the section for items 11 to 16 of the certificate of eligibility's first sheet.
 *
 * @param {object} request
 * @param {string[]} request.statuses The statuses that the procedure can ask for.
 * @param {import('../types.js').Field['getSuggestedValue']} [request.getSuggestedStatus]
 * @param {number[]} request.periodMonthCounts
 * @returns {Section}
 */
export function createEntryPlanSection({ statuses, getSuggestedStatus, periodMonthCounts }) {
  return {
    key: 'entryPlan',
    icon: 'plane',
    title: { ja: '来日の予定', en: 'Coming to Japan', vi: 'Kế hoạch sang Nhật', zh: '来日计划', ne: 'जापान आउने योजना' },
    summary: {
      ja: '期間・入国日・査証',
      en: 'Length of stay, date, visa',
      vi: 'Thời gian ở, ngày sang, visa',
      zh: '期间、日期、签证',
      ne: 'अवधि, मिति, भिसा',
    },
    fields: [
      createDesiredStatusField(statuses, getSuggestedStatus),
      {
        key: 'desiredPeriod',
        type: 'choice',
        isCaseSpecific: true,
        options: createPeriodOptions(periodMonthCounts),
        label: {
          ja: '滞在予定期間',
          en: 'Planned length of stay',
          vi: 'Thời gian dự định ở Nhật',
          zh: '预定停留期间',
          ne: 'बस्ने अनुमानित अवधि',
        },
      },
      ...COE_TRAVEL_FIELDS,
    ],
  };
}

/** @type {Section} */
export const ENTRY_HISTORY_SECTION = {
  key: 'entryHistory',
  icon: 'list-checks',
  title: {
    ja: '申請人の経歴',
    en: 'The applicant’s history',
    vi: 'Lý lịch của người được bảo lãnh',
    zh: '申请人的经历',
    ne: 'आवेदकको विगत',
  },
  summary: {
    ja: '出入国歴・申請歴・処分歴',
    en: 'Past visits, applications, penalties',
    vi: 'Các lần sang Nhật, nộp hồ sơ, bị xử phạt',
    zh: '出入境、申请及处分记录',
    ne: 'पहिलेका भ्रमण, आवेदन, सजाय',
  },
  fields: [
    {
      ...DECLARATION,
      key: 'hasPastEntries',
      label: {
        ja: '過去の出入国歴',
        en: 'Have they been to Japan before?',
        vi: 'Đã từng đến Nhật chưa?',
        zh: '以前是否来过日本？',
        ne: 'पहिले जापान आउनुभएको छ?',
      },
    },
    {
      ...COUNT,
      key: 'pastEntryCount',
      isVisible: hasPastEntries,
      label: { ja: '出入国の回数', en: 'Number of visits', vi: 'Số lần đến Nhật', zh: '来日次数', ne: 'आएको पटक' },
      hint: {
        ja: '旅券の上陸許可の証印を数えます。',
        en: 'Count the landing stickers in their passports.',
        vi: 'Đếm số tem nhập cảnh trong hộ chiếu.',
        zh: '请数一数护照上“上陸許可”贴纸的张数。',
        ne: 'राहदानीमा टाँसिएका प्रवेश स्टिकर गन्नुहोस्।',
      },
    },
    {
      ...PAST_DATE,
      key: 'lastEntryDate',
      dateRule: 'pastEntry',
      isVisible: hasPastEntries,
      label: {
        ja: '直近の入国日',
        en: 'Latest entry',
        vi: 'Ngày nhập cảnh gần nhất',
        zh: '最近一次入境日期',
        ne: 'पछिल्लो पटक आएको मिति',
      },
    },
    {
      ...PAST_DATE,
      key: 'lastDepartureDate',
      notBeforeKey: 'lastEntryDate',
      isVisible: hasPastEntries,
      label: {
        ja: '直近の出国日',
        en: 'Latest departure',
        vi: 'Ngày xuất cảnh gần nhất',
        zh: '最近一次出境日期',
        ne: 'पछिल्लो पटक फर्केको मिति',
      },
    },
    {
      ...DECLARATION,
      key: 'hasPastCoeApplications',
      label: {
        ja: '過去の在留資格認定証明書交付申請歴',
        en: 'Have they applied for a certificate of eligibility before?',
        vi: 'Đã từng xin giấy chứng nhận tư cách lưu trú (COE) chưa?',
        zh: '以前是否申请过在留资格认定证明书？',
        ne: 'पहिले योग्यता प्रमाणपत्र (COE) का लागि आवेदन दिनुभएको छ?',
      },
      hint: {
        ja: '学校や会社が代わりに申請したものも含みます。',
        en: 'Count those that a school or company filed for them.',
        vi: 'Tính cả những lần do trường hoặc công ty nộp thay.',
        zh: '包括学校或公司代为申请的。',
        ne: 'स्कुल वा कम्पनीले दिएको आवेदन पनि गन्नुहोस्।',
      },
    },
    {
      ...COUNT,
      key: 'pastCoeApplicationCount',
      isVisible: hasPastCoeApplications,
      label: {
        ja: '申請の回数',
        en: 'Number of applications',
        vi: 'Số lần đã xin',
        zh: '申请次数',
        ne: 'आवेदन दिएको पटक',
      },
    },
    {
      ...COUNT,
      key: 'coeRefusalCount',
      isVisible: hasPastCoeApplications,
      label: {
        ja: 'うち不交付となった回数',
        en: 'How many were refused?',
        vi: 'Số lần bị từ chối',
        zh: '其中未获批的次数',
        ne: 'तीमध्ये अस्वीकृत भएको पटक',
      },
    },
    ...overrideFields(
      { fields: CRIMINAL_RECORD_FIELDS },
      {
        hasCriminalRecord: {
          label: {
            ja: '犯罪を理由とする処分を受けたことの有無',
            en: 'Have they ever been penalised for an offence?',
            vi: 'Đã từng bị xử phạt vì phạm pháp chưa?',
            zh: '是否曾因犯罪受过处分？',
            ne: 'उहाँले कुनै कसुरमा सजाय पाउनुभएको छ?',
          },
        },
      },
    ).fields,
    {
      ...DECLARATION,
      key: 'hasDeportation',
      label: {
        ja: '退去強制又は出国命令による出国の有無',
        en: 'Have they been deported or ordered to leave Japan?',
        vi: 'Đã từng bị trục xuất hoặc nhận lệnh xuất cảnh khỏi Nhật chưa?',
        zh: '是否曾被日本强制遣返或命令出境？',
        ne: 'जापानबाट निष्कासन वा देश छोड्ने आदेश भएको छ?',
      },
    },
    {
      ...COUNT,
      key: 'deportationCount',
      isVisible: hasDeportation,
      label: { ja: '退去強制・出国命令の回数', en: 'Number of times', vi: 'Số lần', zh: '次数', ne: 'कति पटक' },
    },
    {
      ...PAST_DATE,
      key: 'lastDeportationDate',
      isVisible: hasDeportation,
      label: {
        ja: '直近の送還歴',
        en: 'Date of the latest one',
        vi: 'Ngày của lần gần nhất',
        zh: '最近一次遣返日期',
        ne: 'पछिल्लो पटकको मिति',
      },
    },
  ],
};

function suggestPlannedCohabitation({ sponsor, person }) {
  if (!sponsor?.address || !person.address) return undefined;
  return isSameAddress(sponsor.address, person.address) ? 'yes' : 'no';
}

export const COE_RELATIVES_SECTION = overrideFields(RELATIVES_SECTION, {
  hasRelativesInJapan: {
    label: {
      ja: '在日親族及び同居者の有無',
      en: 'Do they have relatives in Japan, or anyone they will live with?',
      vi: 'Có người thân ở Nhật hoặc người sẽ sống cùng không?',
      zh: '是否有在日亲属或将同住的人？',
      ne: 'जापानमा उहाँका नातेदार वा सँगै बस्ने कोही हुनुहुन्छ?',
    },
  },
  livesWithApplicant: {
    label: {
      ja: '同居予定の有無',
      en: 'Will live with the applicant',
      vi: 'Sẽ sống cùng',
      zh: '是否预定同住',
      ne: 'आवेदकसँगै बस्ने',
    },
    getSuggestedValue: suggestPlannedCohabitation,
  },
});
