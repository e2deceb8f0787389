import { hasValue } from '../cases/conditions.js';

/**
 * Topics about the applicant's arrival, studies and work.
 *
 * @type {import('./types.js').LetterTopic[]}
 */
export const CAREER_TOPICS = [
  {
    key: 'mentionsArrival',
    isVisible: ({ values }) => Boolean(values.entryDate),
    label: {
      ja: '来日した時期',
      en: 'When I came to Japan',
      vi: 'Thời điểm tôi sang Nhật',
      zh: '我何时来到日本',
      ne: 'म जापान आएको समय',
    },
    sentences: [
      {
        ja: '私は、{entryDate}に来日いたしました。',
        en: 'I came to Japan on {entryDate}.',
        vi: 'Tôi sang Nhật ngày {entryDate}.',
        zh: '我于{entryDate}来到日本。',
        ne: 'म {entryDate} मा जापान आएँ।',
      },
      {
        ja: '在留資格は「{status}」です。',
        en: 'My present status is {status}.',
        vi: 'Tư cách lưu trú hiện tại của tôi là {status}.',
        zh: '目前的在留资格为“{status}”。',
        ne: 'मेरो हालको बसोबास योग्यता {status} हो।',
      },
    ],
  },
  {
    key: 'mentionsEducation',
    isVisible: ({ values }) => Boolean(values.lastSchoolName && values.graduationDate),
    label: { ja: '学歴', en: 'My education', vi: 'Học vấn của tôi', zh: '我的学历', ne: 'मेरो पढाइ' },
    sentences: [
      {
        ja: '{pastGraduationDate}に{lastSchoolName}を卒業いたしました。',
        en: 'I graduated from {lastSchoolName} on {pastGraduationDate}.',
        vi: 'Tôi tốt nghiệp {lastSchoolName} ngày {pastGraduationDate}.',
        zh: '我于{pastGraduationDate}毕业于{lastSchoolName}。',
        ne: 'मैले {pastGraduationDate} मा {lastSchoolName} बाट पढाइ पूरा गरेँ।',
      },
      {
        ja: '{futureGraduationDate}に{lastSchoolName}を卒業する見込みです。',
        en: 'I expect to graduate from {lastSchoolName} on {futureGraduationDate}.',
        vi: 'Tôi dự kiến tốt nghiệp {lastSchoolName} ngày {futureGraduationDate}.',
        zh: '我预计于{futureGraduationDate}从{lastSchoolName}毕业。',
        ne: 'म {futureGraduationDate} मा {lastSchoolName} बाट पढाइ पूरा गर्दै छु।',
      },
      {
        ja: '専攻は{major}です。',
        en: 'My field of study is {major}.',
        vi: 'Chuyên ngành của tôi là {major}.',
        zh: '所学专业为{major}。',
        ne: 'मेरो अध्ययनको विषय {major} हो।',
      },
    ],
  },
  {
    key: 'mentionsStudies',
    isVisible: ({ procedure, values }) => procedure.group === 'renewal' && Boolean(values.schoolName),
    label: {
      ja: '学業を続けたい',
      en: 'I want to continue my studies',
      vi: 'Tôi muốn tiếp tục học',
      zh: '我希望继续学业',
      ne: 'म पढाइ जारी राख्न चाहन्छु',
    },
    sentences: [
      {
        ja: '現在、{schoolName}に在学しており、引き続き学業に励みたいと考えております。',
        en: 'I am enrolled at {schoolName} and wish to continue my studies.',
        vi: 'Tôi đang học tại {schoolName} và muốn tiếp tục việc học.',
        zh: '我目前就读于{schoolName}，希望继续完成学业。',
        ne: 'म {schoolName} मा पढ्दै छु र पढाइ जारी राख्न चाहन्छु।',
      },
    ],
  },
  {
    key: 'mentionsJobChange',
    isVisible: ({ values }) =>
      Boolean(values.organizationChangeDate && values.employerName) && values.status !== 'student',
    label: {
      ja: '転職した理由',
      en: 'Why I changed jobs',
      vi: 'Lý do tôi chuyển việc',
      zh: '我换工作的原因',
      ne: 'मैले काम बदलेको कारण',
    },
    fields: [
      {
        key: 'jobChangeCause',
        type: 'choice',
        label: { ja: '転職の理由', en: 'Main reason', vi: 'Lý do chính', zh: '主要原因', ne: 'मुख्य कारण' },
        options: [
          {
            value: 'expertise',
            label: {
              ja: '自身の専門性をより生かすため',
              en: 'to make better use of my skills',
              vi: 'để phát huy chuyên môn tốt hơn',
              zh: '为了更好地发挥专长',
              ne: 'आफ्नो सीप अझ राम्ररी प्रयोग गर्न',
            },
          },
          {
            value: 'contractEnded',
            label: {
              ja: '前の勤務先との契約期間が満了したため',
              en: 'because my previous contract ended',
              vi: 'vì hợp đồng trước đã hết hạn',
              zh: '因与原单位的合同到期',
              ne: 'अघिल्लो सम्झौता सकिएकाले',
            },
          },
          {
            value: 'employerCircumstances',
            label: {
              ja: '前の勤務先を会社の都合で退職したため',
              en: 'because my previous employer ended my job for its own reasons',
              vi: 'vì phải nghỉ việc do phía công ty cũ',
              zh: '因原单位方面的原因离职',
              ne: 'अघिल्लो कम्पनीकै कारणले काम छुटेकाले',
            },
          },
          {
            value: 'conditions',
            label: {
              ja: 'より良い労働条件で働くため',
              en: 'to work under better conditions',
              vi: 'để có điều kiện làm việc tốt hơn',
              zh: '为了更好的劳动条件',
              ne: 'अझ राम्रो सेवासुविधामा काम गर्न',
            },
          },
          {
            value: 'family',
            label: {
              ja: '家庭の事情のため',
              en: 'for family reasons',
              vi: 'vì hoàn cảnh gia đình',
              zh: '因家庭原因',
              ne: 'पारिवारिक कारणले',
            },
          },
        ],
      },
    ],
    sentences: [
      {
        ja: '{jobChangeCause}、{organizationChangeDate}に転職いたしました。',
        en: 'I changed jobs on {organizationChangeDate}, {jobChangeCause}.',
        vi: 'Tôi đã chuyển việc ngày {organizationChangeDate} {jobChangeCause}.',
        zh: '{jobChangeCause}，我于{organizationChangeDate}更换了工作。',
        ne: '{jobChangeCause} मैले {organizationChangeDate} मा काम बदलेँ।',
      },
    ],
  },
  {
    key: 'mentionsWork',
    isVisible: ({ values }) => Boolean(values.employerName),
    label: { ja: '仕事の内容', en: 'My work', vi: 'Công việc của tôi', zh: '我的工作', ne: 'मेरो काम' },
    sentences: [
      {
        ja: '現在は、{presentEmployerName}に勤務しております。',
        en: 'I work for {presentEmployerName}.',
        vi: 'Hiện tôi làm việc tại {presentEmployerName}.',
        zh: '我目前在{presentEmployerName}工作。',
        ne: 'म हाल {presentEmployerName} मा काम गर्छु।',
      },
      {
        ja: '許可をいただいた後は、{futureEmployerName}に勤務いたします。',
        en: 'Once permission is granted, I will work for {futureEmployerName}.',
        vi: 'Sau khi được cấp phép, tôi sẽ làm việc tại {futureEmployerName}.',
        zh: '获得许可后，我将在{futureEmployerName}工作。',
        ne: 'अनुमति पाएपछि म {futureEmployerName} मा काम गर्नेछु।',
      },
      {
        ja: '派遣先は{hostName}です。',
        en: 'The company I am dispatched to is {hostName}.',
        vi: 'Nơi tôi được phái cử đến là {hostName}.',
        zh: '派遣接收单位是{hostName}。',
        ne: 'म खटिने कम्पनी {hostName} हो।',
      },
      {
        ja: '担当する業務は{listedJobType}です。',
        en: 'My work is: {listedJobType}.',
        vi: 'Công việc tôi phụ trách là {listedJobType}.',
        zh: '负责的业务是{listedJobType}。',
        ne: 'मेरो काम {listedJobType} हो।',
      },
      {
        ja: '給与は月額{monthlySalary}円です。',
        en: 'My pay is ¥{monthlySalary} a month.',
        vi: 'Lương của tôi là {monthlySalary} yên một tháng.',
        zh: '月薪为{monthlySalary}日元。',
        ne: 'मेरो मासिक तलब {monthlySalary} येन हो।',
      },
      {
        ja: '給与は年額{annualSalary}円です。',
        en: 'My pay is ¥{annualSalary} a year.',
        vi: 'Lương của tôi là {annualSalary} yên một năm.',
        zh: '年薪为{annualSalary}日元。',
        ne: 'मेरो वार्षिक तलब {annualSalary} येन हो।',
      },
      {
        ja: '年収は{annualIncome}円です。',
        en: 'My yearly income is ¥{annualIncome}.',
        vi: 'Thu nhập năm của tôi là {annualIncome} yên.',
        zh: '年收入为{annualIncome}日元。',
        ne: 'मेरो वार्षिक आम्दानी {annualIncome} येन हो।',
      },
    ],
  },
  {
    key: 'mentionsRelevance',
    isVisible: hasValue('areDutiesRelated', 'yes'),
    label: {
      ja: '仕事と学歴・職歴の関係',
      en: 'How my work uses my background',
      vi: 'Công việc gắn với học vấn, kinh nghiệm của tôi',
      zh: '工作与我的背景的关系',
      ne: 'काम र मेरो पृष्ठभूमिको सम्बन्ध',
    },
    fields: [
      {
        key: 'relevantBackground',
        type: 'choice',
        label: {
          ja: '仕事に生かすもの',
          en: 'What the work draws on',
          vi: 'Công việc dựa trên',
          zh: '工作中运用的是',
          ne: 'काममा प्रयोग हुने कुरा',
        },
        options: [
          {
            value: 'studies',
            label: {
              ja: '学校で学んだ専門知識',
              en: 'the knowledge from my studies',
              vi: 'kiến thức chuyên môn đã học ở trường',
              zh: '在学校所学的专业知识',
              ne: 'पढाइबाट पाएको ज्ञान',
            },
          },
          {
            value: 'career',
            label: {
              ja: 'これまでの実務経験',
              en: 'my work experience',
              vi: 'kinh nghiệm làm việc của tôi',
              zh: '以往的实务经验',
              ne: 'मेरो कामको अनुभव',
            },
          },
          {
            value: 'both',
            label: {
              ja: '学校で学んだ専門知識とこれまでの実務経験',
              en: 'both my studies and my work experience',
              vi: 'cả kiến thức đã học và kinh nghiệm làm việc',
              zh: '所学的专业知识和实务经验',
              ne: 'पढाइको ज्ञान र कामको अनुभव दुवै',
            },
          },
          {
            value: 'language',
            label: {
              ja: '母語と母国の文化についての知識',
              en: 'my native language and culture',
              vi: 'tiếng mẹ đẻ và hiểu biết văn hóa quê hương',
              zh: '母语及对本国文化的了解',
              ne: 'मातृभाषा र आफ्नो संस्कृतिको ज्ञान',
            },
          },
        ],
      },
    ],
    sentences: [
      {
        ja: '私の業務は、{relevantBackground}を生かすものです。',
        en: 'My work draws on {relevantBackground}.',
        vi: 'Công việc của tôi vận dụng {relevantBackground}.',
        zh: '我的工作运用了{relevantBackground}。',
        ne: 'मेरो काममा {relevantBackground} प्रयोग हुन्छ।',
      },
    ],
  },
];
