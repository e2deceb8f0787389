import { hasValue } from '../cases/conditions.js';

const CAUSE_LABEL = { ja: '理由', en: 'Main reason', vi: 'Lý do chính', zh: '主要原因', ne: 'मुख्य कारण' };

/**
 * Topics about income and public duties that an examiner would ask about.
 *
 * @type {import('./types.js').LetterTopic[]}
 */
export const EXPLANATION_TOPICS = [
  {
    key: 'mentionsIncomeChange',
    isVisible: ({ values }) => Boolean(values.salary || values.annualIncome),
    label: {
      ja: '収入が課税証明書と違う理由',
      en: 'Why my income differs from my tax papers',
      vi: 'Lý do thu nhập khác với giấy thuế',
      zh: '收入与课税证明不同的原因',
      ne: 'कर कागजातमा भन्दा आम्दानी फरक हुनुको कारण',
    },
    fields: [
      {
        key: 'incomeChangeCause',
        type: 'choice',
        label: CAUSE_LABEL,
        options: [
          {
            value: 'partYear',
            label: {
              ja: 'その年の途中から働き始めたため',
              en: 'I started work partway through that year',
              vi: 'tôi bắt đầu đi làm giữa năm đó',
              zh: '我在该年中途才开始工作',
              ne: 'मैले त्यो वर्षको बीचमा काम सुरु गरेँ',
            },
          },
          {
            value: 'jobChange',
            label: {
              ja: '転職により給与が変わったため',
              en: 'my pay changed with a new job',
              vi: 'lương thay đổi do chuyển việc',
              zh: '换工作后工资有变',
              ne: 'काम बदलेपछि तलब फेरियो',
            },
          },
          {
            value: 'raise',
            label: {
              ja: 'その後に昇給したため',
              en: 'my pay has risen since',
              vi: 'sau đó tôi được tăng lương',
              zh: '之后加了薪',
              ne: 'त्यसपछि तलब बढ्यो',
            },
          },
          {
            value: 'parentalLeave',
            label: {
              ja: '産前産後休業又は育児休業を取得したため',
              en: 'I took maternity or parental leave',
              vi: 'tôi nghỉ thai sản hoặc nghỉ chăm con',
              zh: '我休了产假或育儿假',
              ne: 'मैले सुत्केरी वा बाल हेरचाह बिदा लिएँ',
            },
          },
          {
            value: 'sickLeave',
            label: {
              ja: '病気又はけがで休職したため',
              en: 'I was on leave for illness or injury',
              vi: 'tôi nghỉ do ốm hoặc bị thương',
              zh: '我因伤病休假',
              ne: 'म बिरामी वा चोटका कारण बिदामा थिएँ',
            },
          },
        ],
      },
    ],
    sentences: [
      {
        ja: '課税証明書に記載された収入が現在の収入と異なるのは、{incomeChangeCause}です。',
        en: 'The income on my tax certificate differs from my present income because {incomeChangeCause}.',
        vi: 'Thu nhập trên giấy thuế khác với hiện tại vì {incomeChangeCause}.',
        zh: '课税证明上的收入与目前收入不同，是因为{incomeChangeCause}。',
        ne: 'कर प्रमाणपत्रको आम्दानी हालको भन्दा फरक छ, किनकि {incomeChangeCause}।',
      },
    ],
  },
  {
    key: 'mentionsPayments',
    isVisible: hasValue('hasArrears', 'no'),
    label: {
      ja: '税金・年金・保険料を納めている',
      en: 'My tax, pension and insurance are paid',
      vi: 'Tôi đã đóng đủ thuế, nenkin và bảo hiểm',
      zh: '我已缴清税款、年金和保险费',
      ne: 'मैले कर, पेन्सन र बीमा तिरेको छु',
    },
    sentences: [
      {
        ja: '税金、年金及び健康保険料に未納はございません。',
        en: 'I owe no tax, pension or health insurance.',
        vi: 'Tôi không nợ thuế, bảo hiểm lương hưu hay bảo hiểm y tế.',
        zh: '我没有欠缴税款、年金及健康保险费。',
        ne: 'मेरो कर, पेन्सन वा स्वास्थ्य बीमा तिर्न बाँकी छैन।',
      },
    ],
  },
  {
    key: 'mentionsArrears',
    isVisible: hasValue('hasArrears', 'yes'),
    label: {
      ja: '未納分をどう納めるか',
      en: 'How I will pay what is overdue',
      vi: 'Cách tôi sẽ nộp khoản còn nợ',
      zh: '我将如何补缴',
      ne: 'बाँकी रकम कसरी तिर्छु',
    },
    fields: [
      {
        key: 'arrearsPlan',
        type: 'choice',
        label: { ja: '納め方', en: 'Your plan', vi: 'Kế hoạch của bạn', zh: '您的计划', ne: 'तपाईंको योजना' },
        options: [
          {
            value: 'inFull',
            label: {
              ja: '一括して納付する予定です',
              en: 'I plan to pay it in one sum',
              vi: 'tôi dự định nộp một lần',
              zh: '我计划一次缴清',
              ne: 'म एकमुष्ट तिर्ने योजनामा छु',
            },
          },
          {
            value: 'instalments',
            label: {
              ja: '窓口に相談の上、分割して納付しております',
              en: 'I am paying in instalments agreed with the office',
              vi: 'tôi đang trả dần theo thỏa thuận với cơ quan',
              zh: '经与窗口协商，我正在分期缴纳',
              ne: 'म कार्यालयसँग सल्लाह गरी किस्तामा तिर्दै छु',
            },
          },
          {
            value: 'consulting',
            label: {
              ja: '納付方法を窓口に相談しております',
              en: 'I am discussing how to pay with the office',
              vi: 'tôi đang trao đổi cách nộp với cơ quan',
              zh: '我正在与窗口协商缴纳方式',
              ne: 'म तिर्ने तरिकाबारे कार्यालयसँग सल्लाह गर्दै छु',
            },
          },
        ],
      },
      {
        key: 'arrearsSettlementMonth',
        type: 'yearMonth',
        isRequired: false,
        label: {
          ja: '完納の予定',
          en: 'When it will be paid off',
          vi: 'Thời điểm nộp xong',
          zh: '预计缴清时间',
          ne: 'तिरिसक्ने समय',
        },
      },
    ],
    sentences: [
      {
        ja: '税金又は保険料に未納があり、これについては{arrearsPlan}。',
        en: 'Some tax or insurance is unpaid, and {arrearsPlan}.',
        vi: 'Tôi còn nợ thuế hoặc bảo hiểm, và {arrearsPlan}.',
        zh: '我有欠缴的税款或保险费，对此{arrearsPlan}。',
        ne: 'केही कर वा बीमा तिर्न बाँकी छ र {arrearsPlan}।',
      },
      {
        ja: '{arrearsSettlementMonth}までに完納する予定です。',
        en: 'I expect to have paid it all by {arrearsSettlementMonth}.',
        vi: 'Tôi dự kiến nộp xong chậm nhất vào {arrearsSettlementMonth}.',
        zh: '预计最迟于{arrearsSettlementMonth}缴清。',
        ne: '{arrearsSettlementMonth} सम्ममा सबै तिरिसक्ने योजना छ।',
      },
    ],
  },
  {
    key: 'mentionsPenalty',
    isVisible: ({ values }) => Boolean(values.criminalRecordDetails),
    label: {
      ja: '処分についての反省',
      en: 'My apology for the penalty',
      vi: 'Lời hối lỗi về việc bị xử phạt',
      zh: '对所受处分的反省',
      ne: 'सजायबारे मेरो पश्चात्ताप',
    },
    sentences: [
      {
        ja: '私は、過去に処分を受けたことがあります（{criminalRecordDetails}）。',
        en: 'I have received a penalty in the past ({criminalRecordDetails}).',
        vi: 'Tôi từng bị xử phạt ({criminalRecordDetails}).',
        zh: '我曾受过处分（{criminalRecordDetails}）。',
        ne: 'मैले विगतमा सजाय पाएको छु ({criminalRecordDetails})।',
      },
      {
        ja: '深く反省しており、二度と繰り返さないことをお約束いたします。',
        en: 'I deeply regret it and promise not to repeat it.',
        vi: 'Tôi vô cùng hối hận và hứa không tái phạm.',
        zh: '我已深刻反省，保证不再重犯。',
        ne: 'मलाई गहिरो पछुतो छ र फेरि नदोहोर्‍याउने वाचा गर्छु।',
      },
    ],
  },
  {
    key: 'mentionsDelay',
    isVisible: ({ procedure, values }) =>
      Boolean(procedure.isCardProcedure) ||
      procedure.group === 'sponsor' ||
      values.isOrganizationChangeReported === 'no' ||
      values.isAddressOnCard === 'no',
    label: {
      ja: '手続きが遅れた理由',
      en: 'Why a report or filing is late',
      vi: 'Lý do khai báo hoặc nộp trễ',
      zh: '手续延误的原因',
      ne: 'सूचना वा आवेदन ढिलो हुनुको कारण',
    },
    fields: [
      {
        key: 'delayCause',
        type: 'choice',
        label: CAUSE_LABEL,
        options: [
          {
            value: 'unaware',
            label: {
              ja: '期限があることを認識していなかったため',
              en: 'I did not know about the deadline',
              vi: 'tôi không biết có thời hạn',
              zh: '我不知道有期限',
              ne: 'मलाई म्यादबारे थाहा थिएन',
            },
          },
          {
            value: 'forgot',
            label: {
              ja: '手続を失念していたため',
              en: 'I forgot',
              vi: 'tôi đã quên',
              zh: '我忘记了办理',
              ne: 'मैले बिर्सेँ',
            },
          },
          {
            value: 'illness',
            label: {
              ja: '病気又はけがのため',
              en: 'I was ill or injured',
              vi: 'tôi bị ốm hoặc bị thương',
              zh: '我生病或受伤',
              ne: 'म बिरामी वा घाइते थिएँ',
            },
          },
          {
            value: 'abroad',
            label: {
              ja: '日本を離れていたため',
              en: 'I was outside Japan',
              vi: 'tôi không ở Nhật',
              zh: '我当时不在日本',
              ne: 'म जापानबाहिर थिएँ',
            },
          },
          {
            value: 'waiting',
            label: {
              ja: '必要な書類の発行を待っていたため',
              en: 'I was waiting for a paper to be issued',
              vi: 'tôi phải chờ cấp giấy tờ',
              zh: '我在等待所需材料签发',
              ne: 'म आवश्यक कागजात पर्खिरहेको थिएँ',
            },
          },
        ],
      },
    ],
    sentences: [
      {
        ja: '{delayCause}、必要な手続が遅れてしまいました。',
        en: 'A required procedure is late because {delayCause}.',
        vi: 'Thủ tục cần thiết bị trễ vì {delayCause}.',
        zh: '由于{delayCause}，必要的手续有所延误。',
        ne: 'आवश्यक प्रक्रिया ढिलो भयो, किनकि {delayCause}।',
      },
      {
        ja: '誠に申し訳ございません。今後は期限を守ってまいります。',
        en: 'I sincerely apologise and will meet deadlines from now on.',
        vi: 'Tôi thành thật xin lỗi và sẽ tuân thủ thời hạn từ nay.',
        zh: '对此深表歉意，今后一定遵守期限。',
        ne: 'म क्षमाप्रार्थी छु र अबदेखि म्याद पालना गर्नेछु।',
      },
    ],
  },
];
