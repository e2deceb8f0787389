import { hasValue, includesValue } from '../../cases/conditions.js';
import { BASIC_RULES } from '../../check/ruleSets.js';
import { PASSPORT } from '../../documents/templates/identityDocuments.js';
import { OTHER_OPTION } from '../../fields/options/education.js';
import { FILING_SECTION } from '../../fields/sections/filingSection.js';
import { REPRESENTATIVE_SECTION } from '../../fields/sections/representativeSection.js';
import { MEMBER_FIELDS } from '../../members/memberFields.js';
import { COMMON_LABELS } from '../../text/commonLabels.js';
import { USUALLY_NO_FEE } from '../fees.js';
import { COUNTER_STEP, createEventDeadline, NOTICE_DAY_COUNT } from '../filingTerms.js';
import { CHANGED_VALUES_RULE } from './rules.js';
import {
  CARD_SECTION,
  CARD_TERMS,
  COPY_ANSWERS_STEP,
  createAnswerSheet,
  HOLDER_CONTACT_SECTION,
  HOLDER_SECTION,
  NEW_CARD_PHOTO,
  NEW_CARD_STEP,
  OUTDATED_RESIDENCE_CARD,
} from './sharedParts.js';

const SOURCE_URL = 'https://www.moj.go.jp/isa/applications/procedures/nyuukokukanri10_00009.html';

const NEW_DETAILS_SECTION = {
  ...HOLDER_SECTION,
  title: {
    ja: '本人について（変更後）',
    en: 'Details after the change',
    vi: 'Thông tin sau khi thay đổi',
    zh: '变更后的本人信息',
    ne: 'परिवर्तनपछिको विवरण',
  },
};

/** @type {import('../../fields/types.js').Section} */
const CHANGE_SECTION = {
  key: 'detailsChange',
  icon: 'pencil',
  title: { ja: '変更の内容', en: 'What changed', vi: 'Nội dung thay đổi', zh: '变更内容', ne: 'के परिवर्तन भयो' },
  summary: {
    ja: '変更日、理由、変更前の内容',
    en: 'Date, reason, old details',
    vi: 'Ngày, lý do, thông tin cũ',
    zh: '日期、原因、原信息',
    ne: 'मिति, कारण, पुरानो विवरण',
  },
  fields: [
    {
      key: 'changedDetails',
      type: 'multiChoice',
      label: {
        ja: '変更が生じた事項',
        en: 'Which details changed?',
        vi: 'Thông tin nào đã thay đổi?',
        zh: '哪些事项发生了变更？',
        ne: 'कुन विवरण परिवर्तन भयो?',
      },
      options: [
        { value: 'name', label: COMMON_LABELS.name },
        ...['birthDate', 'sex', 'nationality'].map((key) => ({ value: key, label: MEMBER_FIELDS[key].label })),
      ],
    },
    {
      key: 'previousFullName',
      type: 'text',
      isVisible: includesValue('changedDetails', 'name'),
      label: {
        ja: '変更前の氏名',
        en: 'Old name, as on your card',
        vi: 'Họ tên cũ ghi trên thẻ',
        zh: '卡上的原姓名',
        ne: 'कार्डमा भएको पुरानो नाम',
      },
    },
    {
      key: 'previousBirthDate',
      type: 'date',
      dateRule: 'notFuture',
      isVisible: includesValue('changedDetails', 'birthDate'),
      label: {
        ja: '変更前の生年月日',
        en: 'Old date of birth, as on your card',
        vi: 'Ngày sinh cũ ghi trên thẻ',
        zh: '卡上的原出生日期',
        ne: 'कार्डमा भएको पुरानो जन्म मिति',
      },
    },
    {
      key: 'previousSex',
      type: 'choice',
      options: MEMBER_FIELDS.sex.options,
      isVisible: includesValue('changedDetails', 'sex'),
      label: {
        ja: '変更前の性別',
        en: 'Sex shown on your card',
        vi: 'Giới tính ghi trên thẻ',
        zh: '卡上的原性别',
        ne: 'कार्डमा लेखिएको लिङ्ग',
      },
    },
    {
      key: 'previousNationality',
      type: 'choice',
      options: MEMBER_FIELDS.nationality.options,
      isVisible: includesValue('changedDetails', 'nationality'),
      label: {
        ja: '変更前の国籍・地域',
        en: 'Old nationality, as on your card',
        vi: 'Quốc tịch cũ ghi trên thẻ',
        zh: '卡上的原国籍・地区',
        ne: 'कार्डमा भएको पुरानो राष्ट्रियता',
      },
    },
    {
      key: 'detailsChangeDate',
      type: 'date',
      dateRule: 'notFuture',
      label: {
        ja: '変更が生じた年月日',
        en: 'Date of the change',
        vi: 'Ngày thay đổi',
        zh: '变更日期',
        ne: 'परिवर्तन भएको मिति',
      },
    },
    {
      key: 'detailsChangeCause',
      type: 'choice',
      label: COMMON_LABELS.changeReason,
      options: [
        { value: 'marriage', label: { ja: '婚姻', en: 'Marriage', vi: 'Kết hôn', zh: '结婚', ne: 'विवाह' } },
        { value: 'divorce', label: COMMON_LABELS.divorce },
        {
          value: 'correction',
          label: {
            ja: '本国の登録の訂正',
            en: 'Correction of my home country’s records',
            vi: 'Đính chính hộ tịch ở nước mình',
            zh: '本国登记更正',
            ne: 'आफ्नो देशको अभिलेख सच्याइएको',
          },
        },
        {
          value: 'newNationality',
          label: {
            ja: '外国国籍の取得',
            en: 'A new nationality, other than Japanese',
            vi: 'Có quốc tịch mới (không phải Nhật Bản)',
            zh: '取得日本以外的新国籍',
            ne: 'जापानीबाहेकको नयाँ नागरिकता',
          },
        },
        OTHER_OPTION,
      ],
    },
    {
      key: 'detailsChangeCauseText',
      type: 'text',
      isVisible: hasValue('detailsChangeCause', 'other'),
      label: { ja: 'その他の理由', en: 'Your reason', vi: 'Lý do của bạn', zh: '具体原因', ne: 'तपाईंको कारण' },
    },
  ].map((field) => ({ ...field, isCaseSpecific: true })),
};

/** @type {import('../../documents/types.js').DocumentTemplate} */
const CHANGE_PROOF = {
  code: 'details-change-proof',
  kind: 'attachment',
  owner: 'applicant',
  preparedBy: 'homeCountry',
  sampleImage: 'marriage-certificate',
  translationType: 'other',
  isWaivable: true,
  name: {
    ja: '変更を生じたことを証する資料',
    en: 'Proof of the change',
    vi: 'Giấy tờ chứng minh thay đổi',
    zh: '变更证明材料',
    ne: 'परिवर्तनको प्रमाण',
  },
  hint: {
    ja: '結婚証明書など、変更の内容が分かる公的な書類です。',
    en: 'An official paper that shows the change, such as a marriage certificate.',
    vi: 'Giấy tờ chính thức thể hiện thay đổi, ví dụ giấy chứng nhận kết hôn.',
    zh: '能显示变更内容的官方材料，如结婚证。',
    ne: 'परिवर्तन देखाउने आधिकारिक कागजात, जस्तै विवाह दर्ता प्रमाणपत्र।',
  },
};

const FORM_SECTIONS = [
  NEW_DETAILS_SECTION,
  HOLDER_CONTACT_SECTION,
  CARD_SECTION,
  CHANGE_SECTION,
  REPRESENTATIVE_SECTION,
];

/** @type {import('../types.js').Procedure} */
export const CARD_DETAILS_CHANGE = {
  ...CARD_TERMS,
  code: 'card-details-change',
  title: {
    ja: '氏名・国籍などの変更',
    en: 'Change of name or other details',
    vi: 'Đổi họ tên hoặc thông tin trên thẻ',
    zh: '姓名、国籍等变更',
    ne: 'नाम वा अन्य विवरण परिवर्तन',
  },
  officialName: '住居地以外の記載事項の変更届出',
  summary: {
    ja: '氏名、生年月日、性別、国籍・地域が変わった方',
    en: 'If your name, date of birth, sex or nationality has changed',
    vi: 'Khi họ tên, ngày sinh, giới tính hoặc quốc tịch thay đổi',
    zh: '适用于姓名、出生日期、性别或国籍发生变更者',
    ne: 'नाम, जन्म मिति, लिङ्ग वा राष्ट्रियता परिवर्तन भएमा',
  },
  sourceUrl: SOURCE_URL,
  sourceCheckedAt: '2026-05-12',
  feeSchedule: USUALLY_NO_FEE,
  getFilingPeriod: createEventDeadline('detailsChangeDate', NOTICE_DAY_COUNT),
  filingWindow: {
    ja: '変更から14日以内。',
    en: 'Within 14 days of the change.',
    vi: 'Trong 14 ngày kể từ khi thay đổi.',
    zh: '变更之日起14天内。',
    ne: 'परिवर्तन भएको 14 दिनभित्र।',
  },
  filingSteps: [COPY_ANSWERS_STEP, COUNTER_STEP, NEW_CARD_STEP],
  sections: [...FORM_SECTIONS, FILING_SECTION],
  documents: [
    createAnswerSheet({
      name: {
        ja: '在留カード記載事項変更届出書の記入内容',
        en: 'Answers for the change of details form',
        vi: 'Nội dung điền đơn đổi thông tin thẻ',
        zh: '在留卡记载事项变更申报书填写内容',
        ne: 'विवरण परिवर्तन फारमका उत्तर',
      },
      officialFormUrl: SOURCE_URL,
      sections: FORM_SECTIONS,
    }),
    NEW_CARD_PHOTO,
    PASSPORT,
    OUTDATED_RESIDENCE_CARD,
    CHANGE_PROOF,
  ],
  rules: [...BASIC_RULES, CHANGED_VALUES_RULE],
};
