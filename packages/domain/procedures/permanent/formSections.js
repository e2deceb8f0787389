import { hasValue } from '../../cases/conditions.js';
import { NATIONALITY_OPTIONS } from '../../fields/options/nationalities.js';
import { WORK_HISTORY_GROUP } from '../../fields/sections/careerSection.js';
import { omitFields } from '../../fields/sections/omitFields.js';
import { overrideFields } from '../../fields/sections/overrideFields.js';
import { createRequestSection } from '../../fields/sections/requestSection.js';
import { showFieldsWhen } from '../../fields/sections/showFieldsWhen.js';
import { SCHOOL_HISTORY_GROUP } from '../../letters/resume.js';
import { MEMBER_FIELDS } from '../../members/memberFields.js';
import { createRelativeGroups, isPersonAbroad, PARENT_AND_SIBLING_KINSHIPS } from '../spouse/relativeGroups.js';

/** @typedef {import('../../fields/types.js').Section} Section */

const PAST_DATE = { type: 'date', dateRule: 'notFuture' };

const REASON_OPTIONS = [
  {
    value: 'settled',
    label: {
      ja: '生活の基盤が日本にあり、今後も日本で暮らし続けるため',
      en: 'My life is based in Japan and I will stay',
      vi: 'Cuộc sống của tôi ở Nhật và tôi sẽ tiếp tục ở lại',
      zh: '生活基础在日本，今后也将继续在日本生活',
      ne: 'मेरो जीवन जापानमा छ र म यहीँ बस्नेछु',
    },
  },
  {
    value: 'family',
    label: {
      ja: '家族とともに、将来にわたり日本で安定して生活するため',
      en: 'To give my family a stable future in Japan',
      vi: 'Để cùng gia đình sống ổn định lâu dài tại Nhật',
      zh: '为与家人在日本长期稳定地生活',
      ne: 'परिवारसँग जापानमा स्थिर भविष्य बनाउन',
    },
  },
  {
    value: 'career',
    label: {
      ja: '今後も長く日本で働き、生活していくため',
      en: 'To work and live in Japan for the long term',
      vi: 'Để làm việc và sống lâu dài tại Nhật',
      zh: '为今后长期在日本工作和生活',
      ne: 'लामो समय जापानमा काम गरी बस्न',
    },
  },
];

const REASON_SECTION = overrideFields(
  omitFields(createRequestSection({ group: 'change', periodMonthCounts: [], reasonOptions: REASON_OPTIONS }), [
    'desiredPeriod',
    'hasCriminalRecord',
    'criminalRecordDetails',
  ]),
  {
    reason: {
      label: {
        ja: '永住許可を申請する理由',
        en: 'Why you apply for permanent residence',
        vi: 'Lý do xin vĩnh trú',
        zh: '申请永住的理由',
        ne: 'स्थायी बसोबास माग्नुको कारण',
      },
    },
  },
);

/**
 * Items 14 and 15.
 *
 * @type {Section}
 */
export const PERMANENT_REQUEST_SECTION = {
  ...REASON_SECTION,
  summary: {
    ja: '理由と過去の氏名など',
    en: 'Your reason, and any earlier name',
    vi: 'Lý do và tên trước đây',
    zh: '理由及曾用姓名等',
    ne: 'कारण र पहिलेको नाम',
  },
  fields: [
    ...REASON_SECTION.fields,
    {
      key: 'hasFormerIdentity',
      type: 'yesNo',
      isCaseSpecific: true,
      label: {
        ja: '今と異なる国籍・氏名・生年月日による出入国の有無',
        en: 'Have you entered or left Japan under another nationality, name or birth date?',
        vi: 'Bạn đã từng xuất nhập cảnh Nhật với quốc tịch, họ tên hoặc ngày sinh khác chưa?',
        zh: '是否曾以不同的国籍、姓名或出生日期出入日本？',
        ne: 'फरक राष्ट्रियता, नाम वा जन्म मितिमा जापान आउजाउ गर्नुभएको छ?',
      },
      hint: {
        ja: '結婚前の氏名も含みます。',
        en: 'A name from before marriage counts.',
        vi: 'Tính cả tên trước khi kết hôn.',
        zh: '包括婚前姓名。',
        ne: 'विवाहअघिको नाम पनि गनिन्छ।',
      },
    },
    ...showFieldsWhen(hasValue('hasFormerIdentity', 'yes'), [
      {
        key: 'formerNationality',
        type: 'choice',
        options: NATIONALITY_OPTIONS,
        label: {
          ja: 'その時の国籍・地域',
          en: 'Nationality then',
          vi: 'Quốc tịch lúc đó',
          zh: '当时的国籍',
          ne: 'त्यतिबेलाको राष्ट्रियता',
        },
      },
      {
        key: 'formerFullName',
        type: 'romanName',
        label: { ja: 'その時の氏名', en: 'Name then', vi: 'Họ tên lúc đó', zh: '当时的姓名', ne: 'त्यतिबेलाको नाम' },
      },
      {
        ...PAST_DATE,
        key: 'formerBirthDate',
        label: {
          ja: 'その時の生年月日',
          en: 'Date of birth then',
          vi: 'Ngày sinh lúc đó',
          zh: '当时的出生日期',
          ne: 'त्यतिबेलाको जन्म मिति',
        },
      },
      {
        ...PAST_DATE,
        key: 'formerEntryDate',
        label: {
          ja: '直近の入国年月日',
          en: 'Last entry with those details',
          vi: 'Lần nhập cảnh gần nhất với thông tin đó',
          zh: '以该身份最近一次入境日',
          ne: 'त्यो विवरणमा पछिल्लो प्रवेश',
        },
      },
      {
        ...PAST_DATE,
        key: 'formerDepartureDate',
        isRequired: false,
        label: {
          ja: '直近の出国年月日',
          en: 'Last departure with those details',
          vi: 'Lần xuất cảnh gần nhất với thông tin đó',
          zh: '以该身份最近一次出境日',
          ne: 'त्यो विवरणमा पछिल्लो प्रस्थान',
        },
      },
    ]),
  ],
};

const HISTORY_HINT = {
  ja: '申請書には、今回の入国後のものだけが載ります。',
  en: 'The form shows only what happened since you came to Japan.',
  vi: 'Đơn chỉ ghi phần từ khi bạn đến Nhật.',
  zh: '申请表只列出本次入境后的经历。',
  ne: 'फारममा जापान आएपछिको मात्र देखिन्छ।',
};

/**
 * Item 16, without the date of marriage.
 *
 * @type {Section}
 */
export const HISTORY_SECTION = {
  key: 'history',
  icon: 'graduation-cap',
  title: {
    ja: '経歴',
    en: 'History in Japan',
    vi: 'Quá trình ở Nhật',
    zh: '在日经历',
    ne: 'जापानमा पढाइ र काम',
  },
  summary: {
    ja: '入国後の学歴・職歴',
    en: 'Schools and jobs since you arrived',
    vi: 'Trường học và công việc từ khi đến',
    zh: '入境后的学历和工作经历',
    ne: 'आएपछिका विद्यालय र जागिर',
  },
  fields: [
    { ...SCHOOL_HISTORY_GROUP, hint: HISTORY_HINT },
    { ...WORK_HISTORY_GROUP, hint: HISTORY_HINT },
  ],
};

/** @type {Section} */
export const RELATIVES_LIST_SECTION = {
  key: 'relativesList',
  icon: 'globe',
  title: {
    ja: '親族一覧表',
    en: 'List of relatives',
    vi: 'Danh sách người thân',
    zh: '亲属一览表',
    ne: 'नातेदारको सूची',
  },
  summary: {
    ja: '海外を含む配偶者・子・親・兄弟姉妹',
    en: 'Spouse, children, parents and siblings, abroad too',
    vi: 'Vợ/chồng, con, cha mẹ, anh chị em, kể cả ở nước ngoài',
    zh: '配偶、子女、父母、兄弟姐妹（含海外）',
    ne: 'जीवनसाथी, सन्तान, आमाबुबा र दाजुभाइ-दिदीबहिनी, विदेशका पनि',
  },
  fields: createRelativeGroups({
    role: 'applicant',
    kinships: ['husband', 'wife', 'child', ...PARENT_AND_SIBLING_KINSHIPS],
    // Family always holds a member's name, birth date and nationality.
    memberColumns: [{ ...MEMBER_FIELDS.nameKanji, isVisible: isPersonAbroad }],
    rowColumns: [
      {
        ...MEMBER_FIELDS.nationality,
        key: 'relativeNationality',
        getSuggestedValue: ({ applicant }) => applicant.nationality,
      },
      {
        key: 'isRelativeInJapan',
        type: 'yesNo',
        label: {
          ja: '日本に住んでいますか',
          en: 'Lives in Japan?',
          vi: 'Có sống ở Nhật không?',
          zh: '是否住在日本？',
          ne: 'जापानमा बस्नुहुन्छ?',
        },
      },
    ],
  }),
};
