import { COMMON_LABELS } from '../../text/commonLabels.js';

/** @type {import('../types.js').Option[]} */
export const KINSHIP_OPTIONS = [
  { value: 'husband', label: COMMON_LABELS.husband },
  { value: 'wife', label: COMMON_LABELS.wife },
  { value: 'child', label: COMMON_LABELS.child },
  { value: 'father', label: COMMON_LABELS.father },
  { value: 'mother', label: COMMON_LABELS.mother },
  { value: 'olderBrother', label: { ja: '兄', en: 'Older brother', vi: 'Anh trai', zh: '哥哥', ne: 'दाइ' } },
  { value: 'olderSister', label: { ja: '姉', en: 'Older sister', vi: 'Chị gái', zh: '姐姐', ne: 'दिदी' } },
  { value: 'youngerBrother', label: { ja: '弟', en: 'Younger brother', vi: 'Em trai', zh: '弟弟', ne: 'भाइ' } },
  { value: 'youngerSister', label: { ja: '妹', en: 'Younger sister', vi: 'Em gái', zh: '妹妹', ne: 'बहिनी' } },
  {
    value: 'fatherInLaw',
    label: { ja: '義父', en: 'Father-in-law', vi: 'Bố vợ/bố chồng', zh: '岳父／公公', ne: 'ससुरा' },
  },
  {
    value: 'motherInLaw',
    label: { ja: '義母', en: 'Mother-in-law', vi: 'Mẹ vợ/mẹ chồng', zh: '岳母／婆婆', ne: 'सासू' },
  },
  {
    value: 'childInLaw',
    label: { ja: '子の配偶者', en: 'Child’s spouse', vi: 'Con dâu/con rể', zh: '儿媳／女婿', ne: 'ज्वाइँ/बुहारी' },
  },
  {
    value: 'siblingInLaw',
    label: {
      ja: '義兄弟姉妹',
      en: 'Brother- or sister-in-law',
      vi: 'Anh chị em bên vợ/chồng',
      zh: '配偶的兄弟姐妹',
      ne: 'पति/पत्नीका दाजुभाइ वा दिदीबहिनी',
    },
  },
  { value: 'grandfather', label: { ja: '祖父', en: 'Grandfather', vi: 'Ông', zh: '祖父／外祖父', ne: 'हजुरबुबा' } },
  { value: 'grandmother', label: { ja: '祖母', en: 'Grandmother', vi: 'Bà', zh: '祖母／外祖母', ne: 'हजुरआमा' } },
  { value: 'grandchild', label: { ja: '孫', en: 'Grandchild', vi: 'Cháu nội/ngoại', zh: '孙子女', ne: 'नाति/नातिनी' } },
  { value: 'uncle', label: { ja: 'おじ', en: 'Uncle', vi: 'Chú, bác, cậu', zh: '叔伯／舅舅', ne: 'काका/मामा' } },
  { value: 'aunt', label: { ja: 'おば', en: 'Aunt', vi: 'Cô, dì', zh: '姑姑／姨', ne: 'फुपू/सानीआमा' } },
  {
    value: 'nephew',
    label: { ja: '甥', en: 'Nephew', vi: 'Cháu trai (con anh chị em)', zh: '侄子／外甥', ne: 'भतिज/भान्जा' },
  },
  {
    value: 'niece',
    label: { ja: '姪', en: 'Niece', vi: 'Cháu gái (con anh chị em)', zh: '侄女／外甥女', ne: 'भतिजी/भान्जी' },
  },
  {
    value: 'cousin',
    label: { ja: 'いとこ', en: 'Cousin', vi: 'Anh chị em họ', zh: '堂／表兄弟姐妹', ne: 'काका, मामा वा फुपूका सन्तान' },
  },
  {
    value: 'otherRelative',
    label: COMMON_LABELS.otherRelative,
  },
  {
    value: 'cohabitant',
    label: {
      ja: '同居者',
      en: 'Housemate, not related',
      vi: 'Người ở cùng (không phải họ hàng)',
      zh: '同住者（非亲属）',
      ne: 'सँगै बस्ने (नाता नभएको)',
    },
  },
];

/**
 * For a question in a member's own row, where the member's sex is known.
 *
 * @type {import('../types.js').Option[]}
 */
export const MEMBER_KINSHIP_OPTIONS = KINSHIP_OPTIONS.map((option) =>
  option.value === 'siblingInLaw' ? { ...option, printedTextBySex: { male: '義兄弟', female: '義姉妹' } } : option,
);
