/**
 * The five groups of Home, in display order.
 *
 * @type {{ code: string, title: import('../text/localizedText.js').LocalizedText, officialName: string }[]}
 */
export const PROCEDURE_GROUPS = [
  {
    code: 'renewal',
    officialName: '在留期間更新',
    title: { ja: '在留期間更新', en: 'Renewal', vi: 'Gia hạn', zh: '更新', ne: 'नवीकरण' },
  },
  {
    code: 'change',
    officialName: '在留資格変更',
    title: { ja: '在留資格変更', en: 'Change of status', vi: 'Đổi tư cách', zh: '变更资格', ne: 'योग्यता परिवर्तन' },
  },
  {
    code: 'sponsor',
    officialName: '家族の呼び寄せ',
    title: {
      ja: '家族の呼び寄せ',
      en: 'Family sponsorship',
      vi: 'Bảo lãnh gia đình',
      zh: '接家人来日',
      ne: 'परिवार बोलाउने',
    },
  },
  {
    code: 'visit',
    officialName: '親族訪問',
    title: { ja: '親族訪問', en: 'Family visit', vi: 'Thăm thân', zh: '探亲', ne: 'पारिवारिक भ्रमण' },
  },
  {
    code: 'permanent',
    officialName: '永住許可',
    title: { ja: '永住許可', en: 'Permanent residence', vi: 'Vĩnh trú', zh: '永住', ne: 'स्थायी बसोबास' },
  },
];
