import { hasValue, matchAll } from '../../cases/conditions.js';
import { createOrganizationFields, EMPLOYER_FIELDS } from './organizationFields.js';

/** @typedef {import('../types.js').Section} Section */

const HOST_FIELDS = createOrganizationFields('host');

export const isDispatchedWorker = hasValue('employmentType', 'dispatched');
export const isEmployerFilling = hasValue('isEmployerFilling', 'yes');
export const isApplicantFillingEmployerSheets = hasValue('isEmployerFilling', 'no');

/** @type {Section} */
export const EMPLOYER_SECTION = {
  key: 'employer',
  icon: 'building',
  title: { ja: '勤務先', en: 'Employer', vi: 'Nơi làm việc', zh: '工作单位', ne: 'रोजगारदाता' },
  summary: {
    ja: '直接雇用か派遣か',
    en: 'Direct hire or dispatched',
    vi: 'Tuyển trực tiếp hay phái cử',
    zh: '直接雇用或派遣',
    ne: 'सिधा नियुक्ति वा डिस्प्याच',
  },
  fields: [
    {
      key: 'employmentType',
      type: 'choice',
      isPrinted: false,
      label: {
        ja: '雇用形態',
        en: 'How are you employed?',
        vi: 'Hình thức tuyển dụng',
        zh: '雇用形式',
        ne: 'रोजगारीको प्रकार',
      },
      hint: {
        ja: '派遣の場合、勤務先は給与を払う派遣会社です。',
        en: 'If you are dispatched, your employer is the agency that pays you.',
        vi: 'Nếu là phái cử, nơi làm việc là công ty phái cử trả lương cho bạn.',
        zh: '派遣的情况下，工作单位是给您发工资的派遣公司。',
        ne: 'डिस्प्याच भए तलब दिने एजेन्सी नै तपाईंको रोजगारदाता हो।',
      },
      options: [
        {
          value: 'direct',
          label: { ja: '直接雇用', en: 'Direct hire', vi: 'Tuyển trực tiếp', zh: '直接雇用', ne: 'सिधा नियुक्ति' },
        },
        {
          value: 'dispatched',
          label: { ja: '派遣', en: 'Dispatched', vi: 'Phái cử', zh: '派遣', ne: 'डिस्प्याच (हाकेन)' },
        },
      ],
    },
    EMPLOYER_FIELDS.name,
    EMPLOYER_FIELDS.branch,
    EMPLOYER_FIELDS.postalCode,
    EMPLOYER_FIELDS.address,
    EMPLOYER_FIELDS.phone,
    {
      key: 'employerCategory',
      type: 'choice',
      isPrinted: false,
      label: {
        ja: '所属機関のカテゴリー',
        en: 'Employer’s category',
        vi: 'Nhóm của công ty',
        zh: '单位类别',
        ne: 'रोजगारदाताको वर्ग',
      },
      hint: {
        ja: '必要な書類がこれで決まります。人事担当者に確認してください。',
        en: 'This decides which papers you need. Your HR staff will know.',
        vi: 'Mục này quyết định giấy tờ cần nộp. Hãy hỏi phòng nhân sự.',
        zh: '所需材料由此决定，请询问人事。',
        ne: 'यसले चाहिने कागजात तय गर्छ। HR लाई सोध्नुहोस्।',
      },
      options: [
        {
          value: '1',
          label: {
            ja: 'カテゴリー1：上場企業・公的機関など',
            en: '1: Listed company or public body',
            vi: '1: Công ty niêm yết, cơ quan công',
            zh: '1：上市公司、公共机构等',
            ne: '1: सूचीकृत कम्पनी वा सरकारी निकाय',
          },
        },
        {
          value: '2',
          label: {
            ja: 'カテゴリー2：源泉徴収税額1,000万円以上、またはオンライン利用承認済み',
            en: '2: Withheld ¥10 million or more in payroll tax, or approved for online filing',
            vi: '2: Thuế lương đã khấu trừ đạt 10 triệu yên, hoặc được duyệt nộp online',
            zh: '2：代扣工资税1,000万日元以上，或已获准在线申请',
            ne: '2: तलब कर 1 करोड येन वा बढी कटाउने, वा अनलाइन आवेदनको स्वीकृति पाएको',
          },
        },
        {
          value: '3',
          label: {
            ja: 'カテゴリー3：法定調書合計表を提出したその他の機関',
            en: '3: Any other employer that filed last year’s withholding summary',
            vi: '3: Công ty khác đã nộp bảng tổng hợp khấu trừ thuế năm trước',
            zh: '3：已提交上年度法定调书合计表的其他单位',
            ne: '3: गत वर्षको कर कट्टी सारांश बुझाएको अन्य कम्पनी',
          },
        },
        {
          value: '4',
          label: {
            ja: 'カテゴリー4：新設の会社など、上記以外',
            en: '4: None of these, such as a new company',
            vi: '4: Không thuộc các nhóm trên, ví dụ công ty mới',
            zh: '4：以上都不是，如新成立的公司',
            ne: '4: माथिका कुनै होइन, जस्तै नयाँ कम्पनी',
          },
        },
      ],
    },
    {
      key: 'isEmployerFilling',
      type: 'toggle',
      isPrinted: false,
      isCaseSpecific: true,
      label: {
        ja: '所属機関作成用は勤務先が記入する',
        en: 'My employer fills this in',
        vi: 'Công ty sẽ điền phần của họ',
        zh: '由单位填写单位部分',
        ne: 'मेरो रोजगारदाताले भर्नुहुन्छ',
      },
      hint: {
        ja: '会社と仕事の質問を省き、勤務先に渡す用紙と依頼書を作ります。',
        en: 'Skips the company and job questions. You get their sheets and a request in Japanese to hand over.',
        vi: 'Bỏ qua câu hỏi về công ty và công việc. Bạn sẽ nhận mẫu đơn và thư đề nghị bằng tiếng Nhật để đưa cho công ty.',
        zh: '跳过公司和工作的问题，并生成交给单位的表格和日文请求函。',
        ne: 'कम्पनी र कामका प्रश्न हट्छन्। कम्पनीलाई दिने फारम र जापानी अनुरोध पत्र तयार हुन्छ।',
      },
    },
  ],
};

/** @type {Section} */
export const COMPANY_SECTION = {
  key: 'company',
  icon: 'landmark',
  isVisible: isApplicantFillingEmployerSheets,
  title: { ja: '会社の情報', en: 'About the company', vi: 'Thông tin công ty', zh: '公司信息', ne: 'कम्पनीको विवरण' },
  summary: {
    ja: '法人番号・業種・規模',
    en: 'Number, industry, size',
    vi: 'Mã số, ngành, quy mô',
    zh: '法人编号、行业、规模',
    ne: 'कर्पोरेट नम्बर, उद्योग, आकार',
  },
  fields: [
    EMPLOYER_FIELDS.isUnincorporated,
    EMPLOYER_FIELDS.corporateNumber,
    EMPLOYER_FIELDS.insuranceNumber,
    EMPLOYER_FIELDS.industry,
    EMPLOYER_FIELDS.otherIndustries,
    EMPLOYER_FIELDS.isNonprofit,
    EMPLOYER_FIELDS.capital,
    EMPLOYER_FIELDS.annualSales,
    EMPLOYER_FIELDS.employeeCount,
    EMPLOYER_FIELDS.foreignEmployeeCount,
    EMPLOYER_FIELDS.internCount,
    {
      key: 'employerRepresentative',
      type: 'text',
      isRequired: false,
      example: '代表取締役 山田 太郎',
      label: {
        ja: '代表者氏名',
        en: 'Title and name of the company’s head',
        vi: 'Chức danh và tên người đại diện công ty',
        zh: '公司代表的职务和姓名',
        ne: 'कम्पनी प्रमुखको पद र नाम',
      },
      hint: {
        ja: '会社の記名欄に印字します。提出前に必ず会社に内容を確認してもらってください。',
        en: 'Printed under the employer’s declaration. Have the company confirm its sheets before you file.',
        vi: 'In ở phần cam kết của công ty. Hãy nhờ công ty xác nhận nội dung trước khi nộp.',
        zh: '将印在单位的记名栏。提交前请务必让单位确认内容。',
        ne: 'रोजगारदाताको घोषणामुनि छापिन्छ। बुझाउनुअघि कम्पनीलाई विवरण जाँच्न लगाउनुहोस्।',
      },
    },
  ],
};

/** @type {Section} */
export const DISPATCH_SECTION = {
  key: 'dispatch',
  icon: 'map-pin',
  isVisible: matchAll(isDispatchedWorker, isApplicantFillingEmployerSheets),
  title: { ja: '派遣先', en: 'Dispatch host', vi: 'Nơi được phái cử đến', zh: '派遣接收单位', ne: 'खटाइएको कम्पनी' },
  summary: {
    ja: '実際に働く会社',
    en: 'The company where you work each day',
    vi: 'Công ty nơi bạn làm việc hằng ngày',
    zh: '您实际上班的公司',
    ne: 'तपाईं दिनहुँ काम गर्ने कम्पनी',
  },
  fields: [
    {
      ...HOST_FIELDS.name,
      hint: {
        ja: '実際に働く会社です。派遣の契約書に書かれています。',
        en: 'The company where you actually work, as named in the dispatch contract.',
        vi: 'Công ty nơi bạn thực sự làm việc, ghi trong hợp đồng phái cử.',
        zh: '您实际工作的公司，见派遣合同。',
        ne: 'तपाईंले वास्तवमा काम गर्ने कम्पनी। डिस्प्याच सम्झौतामा लेखिएको हुन्छ।',
      },
    },
    HOST_FIELDS.branch,
    HOST_FIELDS.postalCode,
    HOST_FIELDS.address,
    HOST_FIELDS.phone,
    HOST_FIELDS.isUnincorporated,
    HOST_FIELDS.corporateNumber,
    HOST_FIELDS.insuranceNumber,
    HOST_FIELDS.industry,
    HOST_FIELDS.otherIndustries,
    HOST_FIELDS.isNonprofit,
    HOST_FIELDS.capital,
    HOST_FIELDS.annualSales,
    {
      key: 'dispatchStartDate',
      type: 'date',
      label: {
        ja: '派遣予定期間の開始日',
        en: 'First day of the dispatch',
        vi: 'Ngày bắt đầu phái cử',
        zh: '派遣开始日',
        ne: 'डिस्प्याच सुरु हुने दिन',
      },
    },
    {
      key: 'dispatchEndDate',
      type: 'date',
      notBeforeKey: 'dispatchStartDate',
      label: {
        ja: '派遣予定期間の終了日',
        en: 'Last day of the dispatch',
        vi: 'Ngày kết thúc phái cử',
        zh: '派遣结束日',
        ne: 'डिस्प्याच सकिने दिन',
      },
    },
  ],
};
