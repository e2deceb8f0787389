import { hasValue } from '../../../cases/conditions.js';
import { showFieldsWhen } from '../../../fields/sections/showFieldsWhen.js';
import { MEMBER_FIELDS } from '../../../members/memberFields.js';
import { COMMON_LABELS } from '../../../text/commonLabels.js';
import { END_DATE_COLUMN, FAMILY_CHOICE, START_DATE_COLUMN } from './sharedFields.js';
import { SPOUSE_HOME_SECTION } from './spouseHomeSection.js';

function createEarlierMarriageFields({ questionKey, groupKey, questionLabel, groupLabel }) {
  return [
    { key: questionKey, type: 'yesNo', isCaseSpecific: true, label: questionLabel },
    {
      key: groupKey,
      type: 'rows',
      isRequired: true,
      isVisible: hasValue(questionKey, 'yes'),
      label: groupLabel,
      columns: [
        START_DATE_COLUMN,
        END_DATE_COLUMN,
        {
          key: 'endCause',
          type: 'choice',
          label: { ja: '解消の理由', en: 'How it ended', vi: 'Lý do chấm dứt', zh: '结束原因', ne: 'कसरी अन्त्य भयो' },
          options: [
            { value: 'divorce', label: COMMON_LABELS.divorce },
            { value: 'death', label: { ja: '死別', en: 'Death', vi: 'Qua đời', zh: '丧偶', ne: 'मृत्यु' } },
          ],
        },
      ],
    },
  ];
}

/**
 * Items 4 to 6 of the spouse questionnaire.
 *
 * @type {import('../../../fields/types.js').Section}
 */
export const WEDDING_SECTION = {
  key: 'wedding',
  icon: 'sparkles',
  title: {
    ja: '証人・結婚式・結婚歴',
    en: 'Wedding and earlier marriages',
    vi: 'Đám cưới và hôn nhân trước',
    zh: '证人、婚礼与婚史',
    ne: 'विवाह समारोह र पहिलेका विवाह',
  },
  summary: SPOUSE_HOME_SECTION.summary,
  fields: [
    {
      key: 'witnesses',
      type: 'rows',
      isVisible: hasValue('marriageRegisteredIn', 'japan', 'both'),
      label: {
        ja: '婚姻届の証人',
        en: 'Witnesses to the marriage',
        vi: 'Người làm chứng kết hôn',
        zh: '结婚登记的证人',
        ne: 'विवाहका साक्षी',
      },
      hint: {
        ja: '日本の方式で結婚した場合、婚姻届に署名した2人です。',
        en: 'If you married in Japan: the two who signed your marriage report.',
        vi: 'Nếu kết hôn tại Nhật: hai người đã ký vào đơn đăng ký.',
        zh: '在日本结婚时，在结婚申报书上签名的两人。',
        ne: 'जापानमा विवाह गरेको भए: विवाह दर्ता फारममा हस्ताक्षर गर्ने दुई जना।',
      },
      columns: [
        { key: 'witnessName', type: 'text', label: COMMON_LABELS.name },
        { ...MEMBER_FIELDS.sex, key: 'witnessSex' },
        { key: 'witnessAddress', type: 'text', label: COMMON_LABELS.address },
        { key: 'witnessPhone', type: 'internationalPhone', isRequired: false, label: MEMBER_FIELDS.phone.label },
      ],
    },
    {
      key: 'hadWedding',
      type: 'yesNo',
      label: {
        ja: '結婚式（披露宴）の有無',
        en: 'Did you hold a wedding or reception?',
        vi: 'Hai bạn có tổ chức đám cưới không?',
        zh: '是否举办了婚礼或婚宴？',
        ne: 'विवाह समारोह वा भोज गर्नुभयो?',
      },
    },
    ...showFieldsWhen(hasValue('hadWedding', 'yes'), [
      {
        type: 'date',
        dateRule: 'notFuture',
        key: 'weddingDate',
        label: { ja: '結婚式の年月日', en: 'Day of the wedding', vi: 'Ngày cưới', zh: '婚礼日期', ne: 'समारोहको दिन' },
      },
      {
        key: 'weddingPlace',
        type: 'text',
        label: {
          ja: '結婚式の場所',
          en: 'Place of the wedding',
          vi: 'Nơi tổ chức',
          zh: '婚礼地点',
          ne: 'समारोहको ठाउँ',
        },
      },
      {
        ...FAMILY_CHOICE,
        key: 'applicantWeddingGuests',
        label: {
          ja: '申請人側の出席者',
          en: 'Applicant’s relatives who came',
          vi: 'Người thân của người nộp đơn đã dự',
          zh: '申请人一方的出席者',
          ne: 'आवेदकतर्फ आएका नातेदार',
        },
      },
      {
        ...FAMILY_CHOICE,
        key: 'spouseWeddingGuests',
        label: {
          ja: '配偶者側の出席者',
          en: 'Spouse’s relatives who came',
          vi: 'Người thân của vợ/chồng đã dự',
          zh: '配偶一方的出席者',
          ne: 'जीवनसाथीतर्फ आएका नातेदार',
        },
      },
      {
        key: 'weddingGuestCount',
        type: 'integer',
        maxValue: 9999,
        label: {
          ja: '双方の出席者の合計',
          en: 'Number of guests in all',
          vi: 'Tổng số khách',
          zh: '双方出席总人数',
          ne: 'जम्मा पाहुना सङ्ख्या',
        },
      },
    ]),
    ...createEarlierMarriageFields({
      questionKey: 'wasMarriedBefore',
      groupKey: 'earlierMarriages',
      questionLabel: {
        ja: '申請人の再婚の有無',
        en: 'Was the applicant married before?',
        vi: 'Người nộp đơn đã từng kết hôn chưa?',
        zh: '申请人是否再婚？',
        ne: 'आवेदकको पहिले विवाह भएको थियो?',
      },
      groupLabel: {
        ja: '申請人の前婚',
        en: 'Applicant’s earlier marriages',
        vi: 'Hôn nhân trước của người nộp đơn',
        zh: '申请人以前的婚姻',
        ne: 'आवेदकका पहिलेका विवाह',
      },
    }),
    ...createEarlierMarriageFields({
      questionKey: 'wasSpouseMarriedBefore',
      groupKey: 'spouseEarlierMarriages',
      questionLabel: {
        ja: '配偶者の再婚の有無',
        en: 'Was the spouse married before?',
        vi: 'Vợ/chồng đã từng kết hôn chưa?',
        zh: '配偶是否再婚？',
        ne: 'जीवनसाथीको पहिले विवाह भएको थियो?',
      },
      groupLabel: {
        ja: '配偶者の前婚',
        en: 'Spouse’s earlier marriages',
        vi: 'Hôn nhân trước của vợ/chồng',
        zh: '配偶以前的婚姻',
        ne: 'जीवनसाथीका पहिलेका विवाह',
      },
    }),
  ],
};
