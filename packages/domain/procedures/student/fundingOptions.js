import { OTHER_OPTION } from '../../fields/options/education.js';
import { SPONSOR_KINSHIP_FIELD } from '../../fields/sections/supporterSections.js';

/** @typedef {import('../../fields/types.js').Option} Option */

const LINEAL_AND_MARITAL_KINSHIPS = [
  'husband',
  'wife',
  'father',
  'mother',
  'grandfather',
  'grandmother',
  'adoptiveFather',
  'adoptiveMother',
];

/** @type {Option[]} */
export const FUNDING_SOURCE_OPTIONS = [
  {
    value: 'self',
    label: {
      ja: '本人負担',
      en: 'Myself, including part-time pay',
      vi: 'Tự chi trả, gồm tiền làm thêm',
      zh: '本人承担（含打工收入）',
      ne: 'आफैँ, पार्ट-टाइम तलबसहित',
    },
  },
  {
    value: 'overseasSupporter',
    label: {
      ja: '在外経費支弁者負担',
      en: 'A supporter abroad',
      vi: 'Người chu cấp ở nước ngoài',
      zh: '国外的经费支付人',
      ne: 'विदेशमा रहेका खर्च बेहोर्ने व्यक्ति',
    },
  },
  {
    value: 'localSupporter',
    label: {
      ja: '在日経費支弁者負担',
      en: 'A supporter in Japan',
      vi: 'Người chu cấp ở Nhật',
      zh: '在日经费支付人',
      ne: 'जापानमा रहेका खर्च बेहोर्ने व्यक्ति',
    },
  },
  { value: 'scholarship', label: { ja: '奨学金', en: 'A scholarship', vi: 'Học bổng', zh: '奖学金', ne: 'छात्रवृत्ति' } },
  OTHER_OPTION,
];

/** @type {Option[]} */
export const TRANSFER_METHOD_OPTIONS = [
  {
    value: 'remitted',
    label: {
      ja: '外国からの送金',
      en: 'Sent from abroad',
      vi: 'Chuyển từ nước ngoài',
      zh: '从国外汇款',
      ne: 'विदेशबाट पठाइएको',
    },
  },
  {
    value: 'carried',
    label: {
      ja: '外国からの携行',
      en: 'Carried in as cash',
      vi: 'Mang tiền mặt sang',
      zh: '从国外携带现金',
      ne: 'नगद बोकेर ल्याइएको',
    },
  },
  OTHER_OPTION,
];

/** @type {Option[]} */
export const SUPPORTER_KINSHIP_OPTIONS = [
  ...SPONSOR_KINSHIP_FIELD.options.filter(({ value }) => LINEAL_AND_MARITAL_KINSHIPS.includes(value)),
  {
    value: 'sibling',
    label: { ja: '兄弟姉妹', en: 'Brother or sister', vi: 'Anh chị em', zh: '兄弟姐妹', ne: 'दाजुभाइ वा दिदीबहिनी' },
  },
  {
    value: 'parentSibling',
    label: {
      ja: '叔父（伯父）・叔母（伯母）',
      en: 'Uncle or aunt',
      vi: 'Cô, dì, chú, bác',
      zh: '叔伯、姑姨、舅',
      ne: 'काका, मामा, फुपू वा सानिमा',
    },
  },
  {
    value: 'school',
    label: { ja: '受入教育機関', en: 'My school', vi: 'Trường đang học', zh: '就读学校', ne: 'मेरो स्कुल' },
  },
  {
    value: 'friend',
    label: {
      ja: '友人・知人',
      en: 'Friend or acquaintance',
      vi: 'Bạn bè, người quen',
      zh: '朋友、熟人',
      ne: 'साथी वा चिनजान',
    },
  },
  {
    value: 'friendRelative',
    label: {
      ja: '友人・知人の親族',
      en: 'A friend’s relative',
      vi: 'Người thân của bạn bè',
      zh: '朋友的亲属',
      ne: 'साथीको नातेदार',
    },
  },
  {
    value: 'businessContact',
    label: {
      ja: '取引関係者・現地企業等職員',
      en: 'Business contact or local company’s staff',
      vi: 'Đối tác, nhân viên công ty bản địa',
      zh: '业务关系人、当地企业职员',
      ne: 'व्यावसायिक सम्पर्क वा स्थानीय कम्पनीका कर्मचारी',
    },
  },
  {
    value: 'businessContactRelative',
    label: {
      ja: '取引関係者・現地企業等職員の親族',
      en: 'A business contact’s relative',
      vi: 'Người thân của đối tác',
      zh: '业务关系人的亲属',
      ne: 'व्यावसायिक सम्पर्कको नातेदार',
    },
  },
  OTHER_OPTION,
];

/** @type {Option[]} */
export const SCHOLARSHIP_PROVIDER_OPTIONS = [
  {
    value: 'foreignGovernment',
    label: { ja: '外国政府', en: 'Foreign government', vi: 'Chính phủ nước ngoài', zh: '外国政府', ne: 'विदेशी सरकार' },
  },
  {
    value: 'japaneseGovernment',
    label: { ja: '日本国政府', en: 'Japanese government', vi: 'Chính phủ Nhật', zh: '日本政府', ne: 'जापान सरकार' },
  },
  {
    value: 'localGovernment',
    label: {
      ja: '地方公共団体',
      en: 'Local government',
      vi: 'Chính quyền địa phương',
      zh: '地方政府',
      ne: 'स्थानीय सरकार',
    },
  },
  {
    value: 'foundation',
    label: {
      ja: '公益社団法人又は公益財団法人',
      en: 'Public-interest association or foundation',
      vi: 'Hiệp hội, quỹ công ích',
      zh: '公益社团或公益财团',
      ne: 'सार्वजनिक हितको संघ वा प्रतिष्ठान',
    },
  },
  OTHER_OPTION,
];
