import { hasScopeValue } from '../../cases/conditions.js';

const hasDeclaration = hasScopeValue('hasVisaDeclaration', 'yes');

/** The six "Have you ever" questions of the visa form, in its order. */
const DECLARATION_OPTIONS = [
  {
    value: 'conviction',
    label: {
      ja: '有罪判決を受けた',
      en: 'Convicted of a crime or offence',
      vi: 'Bị kết án về một tội hoặc vi phạm',
      zh: '曾被判有罪',
      ne: 'कुनै अपराधमा दोषी ठहरिएको',
    },
  },
  {
    value: 'imprisonment',
    label: {
      ja: '1年以上の拘禁刑の判決を受けた',
      en: 'Sentenced to a year or more in prison',
      vi: 'Bị tuyên án tù từ 1 năm trở lên',
      zh: '曾被判1年以上徒刑',
      ne: 'एक वर्ष वा बढी कैद सजाय पाएको',
    },
  },
  {
    value: 'deportation',
    label: {
      ja: '退去強制を受けた',
      en: 'Deported or removed from a country',
      vi: 'Bị trục xuất khỏi một nước',
      zh: '曾被驱逐出境',
      ne: 'कुनै देशबाट निष्कासित भएको',
    },
  },
  {
    value: 'drugOffense',
    label: {
      ja: '薬物犯罪で刑に処せられた',
      en: 'Sentenced for a drug offence',
      vi: 'Bị kết án về ma túy',
      zh: '曾因毒品犯罪被判刑',
      ne: 'लागूऔषध अपराधमा सजाय पाएको',
    },
  },
  {
    value: 'prostitution',
    label: {
      ja: '売春に関係する業務に従事した',
      en: 'Took part in prostitution or work connected to it',
      vi: 'Tham gia mại dâm hoặc việc liên quan',
      zh: '曾从事卖淫或相关活动',
      ne: 'वेश्यावृत्ति वा सोसम्बन्धी काममा संलग्न भएको',
    },
  },
  {
    value: 'trafficking',
    label: {
      ja: '人身取引を行った、または助けた',
      en: 'Committed or aided trafficking in persons',
      vi: 'Thực hiện hoặc tiếp tay buôn người',
      zh: '曾实施或协助贩卖人口',
      ne: 'मानव बेचबिखन गरेको वा सघाएको',
    },
  },
];

/** @type {import('../../fields/types.js').Field[]} */
export const VISITOR_HISTORY_FIELDS = [
  {
    key: 'hasVisitedJapan',
    type: 'yesNo',
    isCaseSpecific: true,
    label: {
      ja: '過去の来日歴',
      en: 'Been to Japan before?',
      vi: 'Đã từng đến Nhật chưa?',
      zh: '以前来过日本吗？',
      ne: 'पहिले जापान आउनुभएको हो?',
    },
  },
  {
    key: 'previousStays',
    type: 'text',
    example: '03/04/2024 - 02/05/2024, 30 days',
    isCaseSpecific: true,
    isVisible: hasScopeValue('hasVisitedJapan', 'yes'),
    label: {
      ja: '過去の滞在期間',
      en: 'Dates and length of each stay',
      vi: 'Ngày và thời gian mỗi lần lưu trú',
      zh: '每次停留的日期和天数',
      ne: 'हरेक बसाइको मिति र अवधि',
    },
  },
  {
    key: 'hasVisaDeclaration',
    type: 'yesNo',
    isCaseSpecific: true,
    label: {
      ja: '犯罪歴・退去強制歴などの有無',
      en: 'Any conviction, deportation or similar history?',
      vi: 'Có tiền án, từng bị trục xuất hoặc tương tự không?',
      zh: '有犯罪、被驱逐出境等经历吗？',
      ne: 'सजाय, निष्कासन वा यस्तै कुनै घटना भएको हो?',
    },
    hint: {
      ja: 'どの国でも、有罪判決（執行猶予を含む）、退去強制、薬物犯罪、売春、人身取引のいずれかに当たる場合は「はい」です。',
      en: 'Answer Yes for any of these, in any country: a conviction (even a suspended sentence), deportation, a drug offence, prostitution or trafficking in persons.',
      vi: 'Chọn Có nếu ở bất kỳ nước nào từng: bị kết án (kể cả án treo), bị trục xuất, phạm tội ma túy, liên quan mại dâm hoặc buôn người.',
      zh: '在任何国家有以下任一情况请选“是”：被判有罪（含缓刑）、被驱逐出境、毒品犯罪、卖淫或贩卖人口。',
      ne: 'कुनै पनि देशमा सजाय (स्थगित सजायसमेत), निष्कासन, लागूऔषध अपराध, वेश्यावृत्ति वा मानव बेचबिखनमध्ये कुनै भए “हो” छान्नुहोस्।',
    },
  },
  {
    key: 'visaDeclarations',
    type: 'multiChoice',
    options: DECLARATION_OPTIONS,
    isVisible: hasDeclaration,
    label: {
      ja: '該当する事項',
      en: 'Choose all that apply',
      vi: 'Chọn tất cả mục phù hợp',
      zh: '请选择所有符合的项目',
      ne: 'लागू हुने सबै छान्नुहोस्',
    },
  },
  {
    key: 'visaDeclarationDetails',
    type: 'longText',
    isVisible: hasDeclaration,
    label: {
      ja: '具体的な内容',
      en: 'What happened, where and when',
      vi: 'Sự việc, nơi và thời gian xảy ra',
      zh: '具体情况、地点和时间',
      ne: 'के, कहाँ र कहिले भएको थियो',
    },
  },
];
