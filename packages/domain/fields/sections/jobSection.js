import { hasValue } from '../../cases/conditions.js';
import { COMMON_LABELS } from '../../text/commonLabels.js';
import { getSelectedOptions, localizeAmount } from '../formatValue.js';
import { OTHER_OPTION } from '../options/education.js';
import { UNLISTED_JOB_TYPE } from '../options/jobTypes.js';
import { PERIOD_OPTIONS } from '../options/periods.js';
import { isApplicantFillingEmployerSheets } from './employerSections.js';

const CONTRACT_FIELDS = [
  {
    key: 'contractType',
    type: 'choice',
    label: { ja: '契約の形態', en: 'Type of contract', vi: 'Loại hợp đồng', zh: '合同形式', ne: 'सम्झौताको प्रकार' },
    options: [
      { value: 'employment', label: { ja: '雇用', en: 'Employment', vi: 'Lao động', zh: '雇用', ne: 'रोजगारी' } },
      {
        value: 'entrustment',
        label: { ja: '委任', en: 'Entrustment', vi: 'Ủy nhiệm', zh: '委任', ne: 'जिम्मेवारी सुम्पिएको' },
      },
      { value: 'service', label: { ja: '請負', en: 'Service contract', vi: 'Khoán việc', zh: '承包', ne: 'ठेक्का' } },
      OTHER_OPTION,
    ],
  },
  {
    key: 'contractTypeOther',
    type: 'text',
    isVisible: hasValue('contractType', 'other'),
    label: {
      ja: '契約の形態（その他）',
      en: 'Name of the contract type',
      vi: 'Tên loại hợp đồng',
      zh: '合同形式名称',
      ne: 'सम्झौताको प्रकारको नाम',
    },
  },
  {
    key: 'workTerm',
    type: 'choice',
    label: {
      ja: '就労予定期間',
      en: 'Term of the contract',
      vi: 'Thời hạn hợp đồng',
      zh: '合同期限',
      ne: 'सम्झौताको अवधि',
    },
    options: [
      {
        value: 'indefinite',
        label: COMMON_LABELS.indefiniteTerm,
      },
      {
        value: 'fixed',
        label: { ja: '定めあり', en: 'Fixed term', vi: 'Có thời hạn', zh: '有固定期限', ne: 'अवधि तोकिएको' },
      },
    ],
  },
  {
    key: 'workTermMonths',
    type: 'choice',
    options: PERIOD_OPTIONS,
    isVisible: hasValue('workTerm', 'fixed'),
    label: { ja: '期間', en: 'Length of the term', vi: 'Hợp đồng kéo dài bao lâu?', zh: '期限长度', ne: 'कति अवधि' },
  },
  {
    key: 'employmentStartTiming',
    type: 'choice',
    label: {
      ja: '雇用開始の時期',
      en: 'When does the job start?',
      vi: 'Khi nào bắt đầu làm việc?',
      zh: '何时开始工作？',
      ne: 'काम कहिले सुरु हुन्छ?',
    },
    isCaseSpecific: true,
    options: [
      {
        value: 'date',
        label: {
          ja: '入社済み、または日付が決まっている',
          en: 'It has started, or the date is set',
          vi: 'Đã vào làm hoặc đã có ngày',
          zh: '已入职或日期已定',
          ne: 'सुरु भइसक्यो वा मिति तय छ',
        },
      },
      {
        value: 'onApproval',
        label: {
          ja: '今次申請の許可を受け次第',
          en: 'As soon as this application is approved',
          vi: 'Ngay khi đơn này được duyệt',
          zh: '本次申请获批后',
          ne: 'यो आवेदन स्वीकृत हुनासाथ',
        },
      },
      {
        value: 'afterGraduation',
        label: {
          ja: '卒業後、今次申請の許可を受け次第',
          en: 'After graduation and approval',
          vi: 'Sau khi tốt nghiệp và được duyệt',
          zh: '毕业且获批后',
          ne: 'पढाइ सकिएर स्वीकृति पाएपछि',
        },
      },
      OTHER_OPTION,
    ],
    getSuggestedValue: ({ procedure }) => (procedure.group === 'renewal' ? 'date' : undefined),
  },
  {
    key: 'employmentStartDate',
    type: 'date',
    isVisible: hasValue('employmentStartTiming', 'date'),
    label: {
      ja: '雇用開始（入社）年月日',
      en: 'First day at this company',
      vi: 'Ngày vào công ty',
      zh: '入职日期',
      ne: 'यो कम्पनीमा कामको पहिलो दिन',
    },
  },
  {
    key: 'employmentStartOther',
    type: 'text',
    isCaseSpecific: true,
    isVisible: hasValue('employmentStartTiming', 'other'),
    label: {
      ja: '雇用開始の時期（その他）',
      en: 'When it starts',
      vi: 'Thời điểm bắt đầu',
      zh: '开始时间',
      ne: 'सुरु हुने समय',
    },
  },
];

const PAY_FIELDS = [
  {
    key: 'salaryPeriod',
    type: 'choice',
    label: { ja: '給与の単位', en: 'Pay is stated per', vi: 'Lương tính theo', zh: '工资计算单位', ne: 'तलबको आधार' },
    options: [
      { value: 'monthly', label: COMMON_LABELS.perMonth },
      { value: 'annual', label: { ja: '年額', en: 'Year', vi: 'Năm', zh: '年', ne: 'वर्ष' } },
    ],
  },
  {
    key: 'salary',
    type: 'yen',
    example: localizeAmount(250_000),
    label: {
      ja: '給与・報酬（税引き前）',
      en: 'Pay before tax',
      vi: 'Lương trước thuế',
      zh: '税前工资',
      ne: 'कर कट्नुअघिको तलब',
    },
    hint: {
      ja: '通勤・住宅・扶養などの手当は除きます。契約書で確認できます。',
      en: 'From your contract. Leave out commuting, housing and family allowances.',
      vi: 'Theo hợp đồng. Không tính trợ cấp đi lại, nhà ở, gia đình.',
      zh: '见合同。不含通勤、住房、扶养等补贴。',
      ne: 'सम्झौताअनुसार। यातायात, आवास र परिवार भत्ता नजोड्नुहोस्।',
    },
  },
];

const POSITION_FIELDS = [
  {
    key: 'experienceYears',
    type: 'integer',
    maxValue: 70,
    isCaseSpecific: true,
    label: {
      ja: '実務経験年数',
      en: 'Years of experience in this work',
      vi: 'Số năm trong nghề',
      zh: '实务经验年数',
      ne: 'यो काममा अनुभव (वर्ष)',
    },
  },
  {
    key: 'hasJobTitle',
    type: 'yesNo',
    label: {
      ja: '職務上の地位（役職）の有無',
      en: 'Do you have a title, such as team leader?',
      vi: 'Bạn có chức vụ (ví dụ trưởng nhóm) không?',
      zh: '是否有职务（如主任）？',
      ne: 'तपाईंको टिम लिडर जस्तो कुनै पद छ?',
    },
  },
  {
    key: 'jobTitle',
    type: 'text',
    isVisible: hasValue('hasJobTitle', 'yes'),
    label: { ja: '役職名', en: 'Title', vi: 'Chức vụ', zh: '职务名称', ne: 'पद' },
  },
];

/** Words the chosen job types as a Japanese sentence, for a user who cannot write one. */
function suggestDuties({ fields }) {
  const names = [fields.get('jobType'), fields.get('otherJobTypes')]
    .filter(Boolean)
    .flatMap(getSelectedOptions)
    .filter((option) => option.value !== UNLISTED_JOB_TYPE)
    .map((option) => option.label.ja);
  return names.length > 0 ? `${names.join('、')}に関する業務に従事する。` : undefined;
}

/**
 * Builds the section for the job items of the employer's sheet N.
 *
 * @param {object} jobTypes
 * @param {import('../types.js').Option[]} jobTypes.mainOptions The job types that the status allows.
 * @param {import('../types.js').Option[]} [jobTypes.otherOptions] Absent when the status states only one job type.
 * @returns {import('../types.js').Section}
 */
export function createJobSection({ mainOptions, otherOptions }) {
  const otherJobTypesField = {
    key: 'otherJobTypes',
    type: 'multiChoice',
    options: otherOptions,
    isRequired: false,
    label: { ja: '他の職種', en: 'Other job types', vi: 'Loại công việc khác', zh: '其他职种', ne: 'अन्य कामका प्रकार' },
  };
  return {
    key: 'job',
    icon: 'briefcase',
    isVisible: isApplicantFillingEmployerSheets,
    title: { ja: '仕事の内容', en: 'Job', vi: 'Công việc', zh: '工作内容', ne: 'कामको विवरण' },
    summary: {
      ja: '契約・給与・職務',
      en: 'Contract, pay, duties',
      vi: 'Hợp đồng, lương, nhiệm vụ',
      zh: '合同、工资、职责',
      ne: 'सम्झौता, तलब, जिम्मेवारी',
    },
    fields: [
      ...CONTRACT_FIELDS,
      ...PAY_FIELDS,
      ...POSITION_FIELDS,
      {
        key: 'jobType',
        type: 'choice',
        options: mainOptions,
        label: {
          ja: '主たる職種',
          en: 'Main job type',
          vi: 'Loại công việc chính',
          zh: '主要职种',
          ne: 'मुख्य कामको प्रकार',
        },
      },
      ...(otherOptions ? [otherJobTypesField] : []),
      {
        key: 'duties',
        type: 'longText',
        label: {
          ja: '活動内容詳細',
          en: 'Details of your work',
          vi: 'Chi tiết công việc',
          zh: '工作内容详情',
          ne: 'कामको विस्तृत विवरण',
        },
        hint: {
          ja: '労働条件通知書の「従事すべき業務の内容」を書き写すと、より具体的になります。',
          en: 'For more detail, copy the line 従事すべき業務の内容 from your contract.',
          vi: 'Để cụ thể hơn, hãy chép mục 従事すべき業務の内容 trong hợp đồng.',
          zh: '可抄写合同中“従事すべき業務の内容”一栏，使内容更具体。',
          ne: 'थप विवरणका लागि सम्झौताको 従事すべき業務の内容 भाग सार्नुहोस्।',
        },
        getSuggestedValue: suggestDuties,
      },
    ],
  };
}
