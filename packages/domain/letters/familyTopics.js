import { getRows } from '../fields/rows.js';

function livesApartFromSpouse(context) {
  return getRows(context, 'relatives').some(
    ({ values }) => ['husband', 'wife'].includes(values.kinshipToApplicant) && values.livesWithApplicant === 'no',
  );
}

/**
 * Topics about the applicant's family and household.
 *
 * @type {import('./types.js').LetterTopic[]}
 */
export const FAMILY_TOPICS = [
  {
    key: 'mentionsSponsor',
    isVisible: ({ values }) => Boolean(values['sponsor.familyName']),
    label: {
      ja: '日本にいる家族と暮らしたい',
      en: 'I want to live with my family in Japan',
      vi: 'Tôi muốn sống cùng gia đình tại Nhật',
      zh: '我希望与在日家人共同生活',
      ne: 'म जापानमा परिवारसँग बस्न चाहन्छु',
    },
    sentences: [
      {
        ja: '私の{sponsorKinship}である{sponsorName}は、日本に居住しております。',
        en: '{sponsorName} ({sponsorKinship}) lives in Japan.',
        vi: '{sponsorName} ({sponsorKinship}) đang sống tại Nhật.',
        zh: '我的{sponsorKinship}{sponsorName}居住在日本。',
        ne: '{sponsorName} ({sponsorKinship}) जापानमा बस्नुहुन्छ।',
      },
      {
        ja: '同人は、{sponsorEmployerName}に勤務しております。',
        en: 'They work for {sponsorEmployerName}.',
        vi: 'Người này làm việc tại {sponsorEmployerName}.',
        zh: '其在{sponsorEmployerName}工作。',
        ne: 'उहाँ {sponsorEmployerName} मा काम गर्नुहुन्छ।',
      },
      {
        ja: '同人の年収は{sponsorAnnualIncome}円です。',
        en: 'Their yearly income is ¥{sponsorAnnualIncome}.',
        vi: 'Thu nhập năm của người này là {sponsorAnnualIncome} yên.',
        zh: '其年收入为{sponsorAnnualIncome}日元。',
        ne: 'उहाँको वार्षिक आम्दानी {sponsorAnnualIncome} येन हो।',
      },
      {
        ja: '家族として、日本で共に生活することを希望しております。',
        en: 'We wish to live together in Japan as a family.',
        vi: 'Chúng tôi mong được sống cùng nhau tại Nhật.',
        zh: '我们希望作为一家人在日本共同生活。',
        ne: 'हामी परिवारका रूपमा जापानमा सँगै बस्न चाहन्छौँ।',
      },
    ],
  },
  {
    key: 'mentionsHousehold',
    isVisible: (context) => getRows(context, 'relatives').some((row) => row.values.livesWithApplicant === 'yes'),
    label: {
      ja: '同居している家族',
      en: 'Who I live with',
      vi: 'Những người sống cùng tôi',
      zh: '与我同住的人',
      ne: 'मसँग बस्ने मानिस',
    },
    sentences: [
      {
        ja: '現在、{household}と同居しております。',
        en: 'I live with {household}.',
        vi: 'Tôi đang sống cùng {household}.',
        zh: '我目前与{household}同住。',
        ne: 'म {household} सँग बस्छु।',
      },
    ],
  },
  {
    key: 'mentionsLivingApart',
    isVisible: livesApartFromSpouse,
    label: {
      ja: '配偶者と別居している理由',
      en: 'Why my spouse and I live apart',
      vi: 'Lý do vợ chồng tôi sống riêng',
      zh: '与配偶分居的原因',
      ne: 'पति/पत्नी छुट्टै बस्नुको कारण',
    },
    fields: [
      {
        key: 'livingApartCause',
        type: 'choice',
        label: { ja: '別居の理由', en: 'Main reason', vi: 'Lý do chính', zh: '主要原因', ne: 'मुख्य कारण' },
        options: [
          { value: 'work', label: { ja: '仕事の都合', en: 'work', vi: 'công việc', zh: '工作', ne: 'काम' } },
          { value: 'studies', label: { ja: '通学の都合', en: 'studies', vi: 'việc học', zh: '上学', ne: 'पढाइ' } },
          {
            value: 'care',
            label: {
              ja: '親族の介護',
              en: 'caring for a relative',
              vi: 'chăm sóc người thân',
              zh: '照顾亲属',
              ne: 'नातेदारको हेरचाह',
            },
          },
          {
            value: 'childbirth',
            label: {
              ja: '出産及び育児',
              en: 'childbirth and child care',
              vi: 'sinh con và nuôi con',
              zh: '生育和育儿',
              ne: 'सुत्केरी र बच्चाको हेरचाह',
            },
          },
          {
            value: 'treatment',
            label: { ja: '病気の治療', en: 'medical treatment', vi: 'chữa bệnh', zh: '治病', ne: 'उपचार' },
          },
        ],
      },
      {
        key: 'reunionMonth',
        type: 'yearMonth',
        isRequired: false,
        label: {
          ja: '同居する予定の時期',
          en: 'When you plan to live together',
          vi: 'Thời điểm dự định sống chung',
          zh: '计划同住的时间',
          ne: 'सँगै बस्ने योजना गरेको समय',
        },
      },
    ],
    sentences: [
      {
        ja: '現在、{livingApartCause}のため、配偶者とは別の住所で生活しております。',
        en: 'My spouse and I live at different addresses because of {livingApartCause}.',
        vi: 'Vợ chồng tôi hiện sống ở hai nơi vì {livingApartCause}.',
        zh: '因{livingApartCause}，我目前与配偶分住两处。',
        ne: '{livingApartCause} का कारण हामी पति/पत्नी फरक ठेगानामा बस्छौँ।',
      },
      {
        ja: '{reunionMonth}頃から同居する予定です。',
        en: 'We plan to live together from about {reunionMonth}.',
        vi: 'Chúng tôi dự định sống chung từ khoảng {reunionMonth}.',
        zh: '计划从{reunionMonth}前后开始同住。',
        ne: 'हामी करिब {reunionMonth} देखि सँगै बस्ने योजनामा छौँ।',
      },
    ],
  },
];
