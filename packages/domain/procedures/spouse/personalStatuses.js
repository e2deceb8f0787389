import { OTHER_OPTION } from '../../fields/options/education.js';
import { isJapanese } from '../../members/memberTraits.js';
import { interpolateText } from '../../text/localizedText.js';

/** @typedef {import('../../cases/types.js').Condition} Condition */

const RELATIVE_LABELS = {
  japanese: { ja: '日本人', en: 'a Japanese national', vi: 'người Nhật', zh: '日本人', ne: 'जापानी नागरिक' },
  permanent: {
    ja: '永住者・特別永住者',
    en: 'a permanent resident',
    vi: 'người vĩnh trú',
    zh: '永住者或特别永住者',
    ne: 'स्थायी बासिन्दा',
  },
  japaneseSpouse: {
    ja: '日本人の配偶者',
    en: 'a Japanese national’s spouse',
    vi: 'vợ/chồng của người Nhật',
    zh: '日本人配偶',
    ne: 'जापानी नागरिकको जीवनसाथी',
  },
  permanentSpouse: {
    ja: '永住者の配偶者',
    en: 'a permanent resident’s spouse',
    vi: 'vợ/chồng của người vĩnh trú',
    zh: '永住者配偶',
    ne: 'स्थायी बासिन्दाको जीवनसाथी',
  },
  nisei: {
    ja: '日系2世',
    en: 'a second-generation Nikkei',
    vi: 'người gốc Nhật đời 2',
    zh: '第二代日裔',
    ne: 'दोस्रो पुस्ताको निक्केइ',
  },
  sansei: {
    ja: '日系3世',
    en: 'a third-generation Nikkei',
    vi: 'người gốc Nhật đời 3',
    zh: '第三代日裔',
    ne: 'तेस्रो पुस्ताको निक्केइ',
  },
  niseiSpouse: {
    ja: '日系2世の配偶者',
    en: 'a second-generation Nikkei’s spouse',
    vi: 'vợ/chồng của người gốc Nhật đời 2',
    zh: '第二代日裔配偶',
    ne: 'दोस्रो पुस्ताको निक्केइको जीवनसाथी',
  },
  sanseiSpouse: {
    ja: '日系3世の配偶者',
    en: 'a third-generation Nikkei’s spouse',
    vi: 'vợ/chồng của người gốc Nhật đời 3',
    zh: '第三代日裔配偶',
    ne: 'तेस्रो पुस्ताको निक्केइको जीवनसाथी',
  },
  longTerm: {
    ja: 'その他の定住者',
    en: 'another long-term resident',
    vi: 'người định trú khác',
    zh: '其他定住者',
    ne: 'अन्य दीर्घकालीन बासिन्दा',
  },
};

const RELATIONSHIPS = {
  spouse: {
    event: 'marriage',
    label: {
      ja: '{relative}の配偶者',
      en: 'Spouse of {relative}',
      vi: 'Vợ/chồng của {relative}',
      zh: '{relative}的配偶',
      ne: '{relative}को जीवनसाथी',
    },
  },
  child: {
    event: 'birth',
    label: {
      ja: '{relative}の実子',
      en: 'Biological child of {relative}',
      vi: 'Con ruột của {relative}',
      zh: '{relative}的亲生子女',
      ne: '{relative}को आफ्नै सन्तान',
    },
  },
  grandchild: {
    event: 'birth',
    label: {
      ja: '{relative}の実子の実子（日系3世）',
      en: 'Grandchild of {relative} (third generation)',
      vi: 'Cháu ruột của {relative} (đời 3)',
      zh: '{relative}的孙辈（第三代日裔）',
      ne: '{relative}को नाति/नातिनी (तेस्रो पुस्ता)',
    },
  },
  minorChild: {
    event: 'birth',
    label: {
      ja: '{relative}の未成年で未婚の実子',
      en: 'Unmarried minor child of {relative}',
      vi: 'Con ruột chưa thành niên, chưa kết hôn của {relative}',
      zh: '{relative}的未成年未婚亲生子女',
      ne: '{relative}को अविवाहित नाबालक सन्तान',
    },
  },
  specialAdoptee: {
    event: 'adoption',
    label: {
      ja: '{relative}の特別養子',
      en: 'Specially adopted child of {relative}',
      vi: 'Con nuôi đặc biệt của {relative}',
      zh: '{relative}的特别养子女',
      ne: '{relative}को विशेष धर्मसन्तान',
    },
  },
  youngAdoptee: {
    event: 'adoption',
    label: {
      ja: '{relative}の6歳未満の養子',
      en: 'Adopted child under 6 of {relative}',
      vi: 'Con nuôi dưới 6 tuổi của {relative}',
      zh: '{relative}的未满6岁养子女',
      ne: '{relative}को 6 वर्षमुनिको धर्मसन्तान',
    },
  },
};

function createOption(value) {
  const [relative, relationship] = value.split('-');
  return { value, label: interpolateText(RELATIONSHIPS[relationship].label, { relative: RELATIVE_LABELS[relative] }) };
}

/** The choices of item 17 of sheet T, by the status that they lead to. A value is `<relative>-<relationship>`. */
export const PERSONAL_STATUS_OPTIONS = {
  spouseOfJapanese: ['japanese-spouse', 'japanese-child', 'japanese-specialAdoptee'].map(createOption),
  spouseOfPermanentResident: ['permanent-spouse', 'permanent-child'].map(createOption),
  longTermResident: [
    ...[
      'japanese-grandchild',
      'nisei-spouse',
      'sansei-spouse',
      'longTerm-spouse',
      'japanese-minorChild',
      'permanent-minorChild',
      'japaneseSpouse-minorChild',
      'permanentSpouse-minorChild',
      'nisei-minorChild',
      'sansei-minorChild',
      'niseiSpouse-minorChild',
      'sanseiSpouse-minorChild',
      'longTerm-minorChild',
      'japanese-youngAdoptee',
      'permanent-youngAdoptee',
      'sansei-youngAdoptee',
      'niseiSpouse-youngAdoptee',
      'sanseiSpouse-youngAdoptee',
      'longTerm-youngAdoptee',
    ].map(createOption),
    {
      ...OTHER_OPTION,
      hint: {
        ja: '離婚・死別後の定住など',
        en: 'Such as after a divorce or a spouse’s death',
        vi: 'Ví dụ sau ly hôn hoặc vợ/chồng qua đời',
        zh: '如离婚或丧偶后的定住',
        ne: 'जस्तै सम्बन्धविच्छेद वा जीवनसाथीको मृत्युपछि',
      },
    },
  ],
};

export const SPOUSE_STATUSES = ['spouseOfJapanese', 'spouseOfPermanentResident'];

/**
 * @param {string} status One of SPOUSE_STATUSES.
 * @returns {import('../../fields/types.js').Option} The choice of item 17 for a spouse who holds or asks for `status`.
 */
export function getSpouseOption(status) {
  return PERSONAL_STATUS_OPTIONS[status].find(({ value }) => value.endsWith('-spouse'));
}

/**
 * @param {Pick<import('../../cases/types.js').CaseContext, 'values'>} context
 * @returns {'marriage' | 'birth' | 'adoption' | undefined} The event on which the answer to `personalStatus` rests.
 */
export function getQualifyingEvent({ values }) {
  return RELATIONSHIPS[values.personalStatus?.split('-')[1]]?.event;
}

/**
 * @param {'marriage' | 'birth' | 'adoption'} event
 * @returns {Condition}
 */
export function isQualifiedBy(event) {
  return (context) => getQualifyingEvent(context) === event;
}

export const isApplyingAsSpouse = isQualifiedBy('marriage');

/**
 * @param {import('../../cases/types.js').Member | null} member
 * @returns {'spouseOfJapanese' | 'spouseOfPermanentResident' | undefined} The status open to the spouse of `member`.
 */
export function getSpouseStatus(member) {
  if (isJapanese(member)) return 'spouseOfJapanese';
  return ['permanentResident', 'specialPermanentResident'].includes(member?.status)
    ? 'spouseOfPermanentResident'
    : undefined;
}
