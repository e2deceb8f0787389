import { hasValue } from '../../../cases/conditions.js';
import { showFieldsWhen } from '../../../fields/sections/showFieldsWhen.js';
import { MEMBER_FIELDS } from '../../../members/memberFields.js';
import { COMMON_LABELS } from '../../../text/commonLabels.js';

const INTRODUCED_OCCASIONS = ['friend', 'relative', 'agency'];

const ACQUAINTANCE_OPTIONS = [
  { value: 'friend', label: COMMON_LABELS.friend },
  {
    value: 'colleague',
    label: {
      ja: '職場の同僚・上司',
      en: 'Colleague or manager',
      vi: 'Đồng nghiệp hoặc cấp trên',
      zh: '同事或上司',
      ne: 'सहकर्मी वा हाकिम',
    },
  },
  { value: 'relative', label: { ja: '親族', en: 'Relative', vi: 'Người thân', zh: '亲属', ne: 'नातेदार' } },
  {
    value: 'agency',
    label: {
      ja: '利用した結婚相談所',
      en: 'Marriage agency',
      vi: 'Công ty môi giới hôn nhân',
      zh: '婚介所',
      ne: 'विवाह एजेन्सी',
    },
  },
  {
    value: 'none',
    label: {
      ja: '紹介まで面識なし',
      en: 'Had not met before',
      vi: 'Trước đó chưa quen',
      zh: '此前不认识',
      ne: 'पहिले चिनजान थिएन',
    },
  },
];

/**
 * Item 2 (2). An agency has no nationality, sex or birth date, so those are optional.
 *
 * @type {import('../../../fields/types.js').Section}
 */
export const INTRODUCER_SECTION = {
  key: 'introducer',
  icon: 'user-plus',
  title: { ja: '紹介者', en: 'Introducer', vi: 'Người giới thiệu', zh: '介绍人', ne: 'चिनाउने व्यक्ति' },
  summary: {
    ja: '人または結婚相談所',
    en: 'A person or an agency',
    vi: 'Cá nhân hoặc công ty môi giới',
    zh: '个人或婚介所',
    ne: 'व्यक्ति वा एजेन्सी',
  },
  fields: [
    {
      key: 'hasIntroducer',
      type: 'yesNo',
      label: {
        ja: '紹介者の有無',
        en: 'Did someone introduce you?',
        vi: 'Có ai giới thiệu hai bạn không?',
        zh: '是否有介绍人？',
        ne: 'कसैले चिनाइदिएको हो?',
      },
      getSuggestedValue: ({ values }) => (INTRODUCED_OCCASIONS.includes(values.meetingOccasion) ? 'yes' : undefined),
    },
    ...showFieldsWhen(hasValue('hasIntroducer', 'yes'), [
      {
        key: 'introducerName',
        type: 'text',
        label: {
          ja: '氏名（会社名）',
          en: 'Name of the person or agency',
          vi: 'Tên người hoặc công ty',
          zh: '姓名或公司名',
          ne: 'व्यक्ति वा एजेन्सीको नाम',
        },
      },
      { ...MEMBER_FIELDS.nationality, key: 'introducerNationality', isRequired: false },
      { ...MEMBER_FIELDS.sex, key: 'introducerSex', isRequired: false },
      { ...MEMBER_FIELDS.birthDate, key: 'introducerBirthDate', isRequired: false },
      { key: 'introducerAddress', type: 'text', label: COMMON_LABELS.address },
      { key: 'introducerPhone', type: 'internationalPhone', label: MEMBER_FIELDS.phone.label },
      { ...MEMBER_FIELDS.cardNumber, key: 'introducerCardNumber', isRequired: false },
      {
        key: 'introductionDate',
        type: 'date',
        dateRule: 'notFuture',
        label: {
          ja: '紹介された年月日',
          en: 'Day of the introduction',
          vi: 'Ngày được giới thiệu',
          zh: '介绍日期',
          ne: 'चिनाइएको दिन',
        },
      },
      {
        key: 'introductionPlace',
        type: 'text',
        label: {
          ja: '紹介された場所',
          en: 'Place of the introduction',
          vi: 'Nơi được giới thiệu',
          zh: '介绍地点',
          ne: 'चिनाइएको ठाउँ',
        },
      },
      {
        key: 'introductionMethods',
        type: 'multiChoice',
        label: {
          ja: '紹介の方法',
          en: 'How you were introduced',
          vi: 'Cách giới thiệu',
          zh: '介绍方式',
          ne: 'चिनाइएको तरिका',
        },
        options: [
          { value: 'inPerson', label: { ja: '対面', en: 'In person', vi: 'Gặp trực tiếp', zh: '当面', ne: 'प्रत्यक्ष' } },
          { value: 'photo', label: { ja: '写真', en: 'By photo', vi: 'Qua ảnh', zh: '照片', ne: 'फोटोबाट' } },
          { value: 'phone', label: { ja: '電話', en: 'By phone', vi: 'Qua điện thoại', zh: '电话', ne: 'फोनबाट' } },
          {
            value: 'message',
            label: {
              ja: 'Eメール・メッセージ',
              en: 'By e-mail or message',
              vi: 'Qua email hoặc tin nhắn',
              zh: '邮件或信息',
              ne: 'इमेल वा सन्देशबाट',
            },
          },
        ],
      },
      {
        key: 'introducerRelationToApplicant',
        type: 'choice',
        options: ACQUAINTANCE_OPTIONS,
        label: {
          ja: '紹介者と申請人との関係',
          en: 'What they are to the applicant',
          vi: 'Quan hệ với người nộp đơn',
          zh: '介绍人与申请人的关系',
          ne: 'आवेदकसँगको सम्बन्ध',
        },
      },
      {
        key: 'introducerRelationToSpouse',
        type: 'choice',
        options: ACQUAINTANCE_OPTIONS,
        label: {
          ja: '紹介者と配偶者との関係',
          en: 'What they are to the spouse',
          vi: 'Quan hệ với vợ/chồng',
          zh: '介绍人与配偶的关系',
          ne: 'जीवनसाथीसँगको सम्बन्ध',
        },
      },
    ]),
  ],
};
