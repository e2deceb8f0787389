import { formatDate } from '../../dates/formatDate.js';
import { getPrintedValue } from '../../fields/formatValue.js';
import {
  EDUCATION_LEVEL_FIELD,
  GRADUATION_DATE_FIELD,
  LAST_SCHOOL_NAME_FIELD,
} from '../../fields/sections/careerSection.js';

const HIGHER_EDUCATION_LEVELS = ['doctor', 'master', 'bachelor', 'juniorCollege', 'vocational', 'other'];

/** Words the answers as the Japanese text of item 22, for a user who cannot write it. */
function suggestPurpose(context) {
  const { lastSchoolName, graduationDate, livingCostSources } = context.values;
  if (!lastSchoolName || !graduationDate || !livingCostSources) return undefined;
  const graduation = graduationDate > context.filingDate ? '卒業する見込みであり' : '卒業し';
  return (
    `${formatDate(graduationDate, 'ja')}に${lastSchoolName}を${graduation}、引き続き日本で就職活動を行う。` +
    `滞在費は、${getPrintedValue(context, 'livingCostSources')}により支弁する。`
  );
}

/** @type {import('../../fields/types.js').Section} */
export const GRADUATION_SECTION = {
  key: 'graduation',
  icon: 'graduation-cap',
  title: {
    ja: '学校と生活費',
    en: 'School and living costs',
    vi: 'Trường học và sinh hoạt phí',
    zh: '学校与生活费',
    ne: 'विद्यालय र जीवनयापन खर्च',
  },
  summary: {
    ja: '卒業する学校と滞在費',
    en: 'Where you graduate, and who pays',
    vi: 'Nơi tốt nghiệp và người chi trả',
    zh: '毕业学校和费用来源',
    ne: 'कहाँबाट उत्तीर्ण, र खर्च कसले बेहोर्छ',
  },
  fields: [
    {
      ...EDUCATION_LEVEL_FIELD,
      isPrinted: false,
      options: EDUCATION_LEVEL_FIELD.options.filter(({ value }) => HIGHER_EDUCATION_LEVELS.includes(value)),
    },
    { ...LAST_SCHOOL_NAME_FIELD, isPrinted: false },
    { ...GRADUATION_DATE_FIELD, isPrinted: false },
    {
      key: 'livingCostSources',
      type: 'multiChoice',
      isPrinted: false,
      isCaseSpecific: true,
      label: {
        ja: '滞在費の支弁方法',
        en: 'How will you pay your living costs?',
        vi: 'Bạn chi trả sinh hoạt phí bằng cách nào?',
        zh: '如何支付生活费？',
        ne: 'जीवनयापन खर्च कसरी बेहोर्नुहुन्छ?',
      },
      options: [
        {
          value: 'savings',
          label: {
            ja: '本人の預貯金',
            en: 'My own savings',
            vi: 'Tiền tiết kiệm của tôi',
            zh: '本人存款',
            ne: 'आफ्नै बचत',
          },
        },
        {
          value: 'remittance',
          label: {
            ja: '本国の親族からの送金',
            en: 'Money sent by family at home',
            vi: 'Tiền gia đình ở quê gửi sang',
            zh: '本国亲属汇款',
            ne: 'घरबाट परिवारले पठाउने रकम',
          },
        },
        {
          value: 'supporterInJapan',
          label: {
            ja: '在日経費支弁者の負担',
            en: 'A supporter in Japan',
            vi: 'Người hỗ trợ tại Nhật',
            zh: '在日资助人负担',
            ne: 'जापानमा रहेका सहयोगी',
          },
        },
      ],
    },
  ],
};

/**
 * For the activity ⑪, sheet U asks only for items 17, 22 and 27. Item 27 is the legal representative.
 *
 * @type {import('../../fields/types.js').Section}
 */
export const PURPOSE_SECTION = {
  key: 'purpose',
  icon: 'briefcase',
  title: {
    ja: '活動内容と在留目的',
    en: 'Purpose of the stay',
    vi: 'Mục đích lưu trú',
    zh: '活动内容与在留目的',
    ne: 'बसाइको उद्देश्य',
  },
  summary: {
    ja: '申請書Uに書き写す内容',
    en: 'What you copy onto sheet U',
    vi: 'Nội dung chép sang mẫu U',
    zh: '需抄写到U表的内容',
    ne: 'फारम U मा सार्ने कुरा',
  },
  fields: [
    {
      key: 'activityType',
      type: 'choice',
      isCaseSpecific: true,
      label: {
        ja: '活動内容（項目17）',
        en: 'Type of activity (item 17)',
        vi: 'Nội dung hoạt động (mục 17)',
        zh: '活动内容（第17项）',
        ne: 'गतिविधिको प्रकार (नं. 17)',
      },
      options: [
        {
          value: 'jobHunting',
          printedText: '⑪ その他（継続就職活動）',
          label: {
            ja: '継続就職活動',
            en: 'Continued job hunting',
            vi: 'Tiếp tục tìm việc',
            zh: '继续求职',
            ne: 'जागिर खोजी जारी',
          },
        },
      ],
      getSuggestedValue: () => 'jobHunting',
    },
    {
      key: 'purposeOfStay',
      type: 'longText',
      isCaseSpecific: true,
      label: {
        ja: '具体的な在留目的（項目22）',
        en: 'Purpose in detail (item 22)',
        vi: 'Mục đích cụ thể (mục 22)',
        zh: '具体在留目的（第22项）',
        ne: 'विस्तृत उद्देश्य (नं. 22)',
      },
      hint: {
        ja: '回答から作った文です。卒業の時期、就職活動の継続、滞在費の支弁方法を述べています。',
        en: 'Written in Japanese from your answers: when you graduate, that you keep looking for work, and how you pay your living costs.',
        vi: 'Viết bằng tiếng Nhật từ câu trả lời của bạn: ngày tốt nghiệp, việc tiếp tục tìm việc và cách chi trả.',
        zh: '根据回答生成的日语：毕业时间、继续求职以及费用来源。',
        ne: 'तपाईंका उत्तरबाट जापानीमा लेखिएको: कहिले उत्तीर्ण, जागिर खोजी जारी, र खर्चको स्रोत।',
      },
      getSuggestedValue: suggestPurpose,
    },
  ],
};
