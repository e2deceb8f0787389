import { hasValue } from '../../cases/conditions.js';
import { collectKnownFacts } from '../../cases/knownFacts.js';
import { createOrganizationFields, EMPLOYER_FIELDS } from '../../fields/sections/organizationFields.js';
import { listNewJobTypeOptions, suggestNewDuties } from './newJobTypeOptions.js';

/** @typedef {import('../../fields/types.js').Section} Section */

const ORGANIZATION_PROPERTIES = ['name', 'postalCode', 'address', 'phone', 'isUnincorporated', 'corporateNumber'];
const PREVIOUS_EMPLOYER_FIELDS = createOrganizationFields('previousEmployer');

const collectMemberFacts = (cases, { id }) => collectKnownFacts(cases, [id]).get(id);

/** Lists the other cases up to the first one that names the new employer. */
function listPreviousJobCases({ input: { answers, otherCases = [] }, applicant }) {
  const newJobIndex = otherCases.findIndex(
    (otherCase) =>
      answers.employerName && collectMemberFacts([otherCase], applicant).employerName === answers.employerName,
  );
  return newJobIndex === -1 ? otherCases : otherCases.slice(0, newJobIndex);
}

/** An earlier notice of leaving may have named the previous employer. It also deletes that job's facts, so they are read without it. */
function suggestPreviousEmployer(property, context) {
  const cases = listPreviousJobCases(context);
  const facts = collectMemberFacts(cases, context.applicant);
  const reportedValue = facts.jobChangeType === 'left' ? facts[PREVIOUS_EMPLOYER_FIELDS[property].key] : undefined;
  const employmentCases = cases.filter(({ answers }) => answers.jobChangeType !== 'left');
  return reportedValue ?? collectMemberFacts(employmentCases, context.applicant)[EMPLOYER_FIELDS[property].key];
}

/** @type {Section} */
export const JOB_CHANGE_SECTION = {
  key: 'jobChange',
  icon: 'arrow-left-right',
  title: {
    ja: '届出の事由',
    en: 'What is reported',
    vi: 'Nội dung thông báo',
    zh: '申报事由',
    ne: 'के जनाउँदै हुनुहुन्छ',
  },
  summary: {
    ja: '退職、就職、またはその両方',
    en: 'Left a job, started one, or both',
    vi: 'Nghỉ việc, vào làm hoặc cả hai',
    zh: '离职、入职或两者',
    ne: 'काम छोडेको, सुरु गरेको वा दुवै',
  },
  fields: [
    {
      key: 'jobChangeType',
      type: 'choice',
      isCaseSpecific: true,
      isPrinted: false,
      label: {
        ja: '何がありましたか',
        en: 'What happened?',
        vi: 'Bạn có thay đổi gì?',
        zh: '发生了什么变动？',
        ne: 'के भयो?',
      },
      hint: {
        ja: 'まだ届け出ていないことだけを選びます。',
        en: 'Choose only what you have not reported yet.',
        vi: 'Chỉ chọn việc bạn chưa thông báo.',
        zh: '只选择尚未申报的事项。',
        ne: 'अझै नजनाएको कुरा मात्र छान्नुहोस्।',
      },
      options: [
        {
          value: 'left',
          label: { ja: '退職した', en: 'I left a job', vi: 'Tôi đã nghỉ việc', zh: '我离职了', ne: 'मैले काम छोडेँ' },
        },
        {
          value: 'started',
          label: {
            ja: '就職した',
            en: 'I started a new job',
            vi: 'Tôi đã vào làm nơi mới',
            zh: '我入职了新单位',
            ne: 'मैले नयाँ काम सुरु गरेँ',
          },
        },
        {
          value: 'both',
          label: {
            ja: '退職して就職した',
            en: 'I left a job and started a new one',
            vi: 'Tôi đã nghỉ việc và vào làm nơi mới',
            zh: '我离职并入职了新单位',
            ne: 'मैले काम छोडेर नयाँ सुरु गरेँ',
          },
        },
      ],
    },
  ],
};

/** @type {Section} */
export const PREVIOUS_JOB_SECTION = {
  key: 'previousJob',
  icon: 'history',
  title: {
    ja: '前の勤務先',
    en: 'Previous employer',
    vi: 'Nơi làm việc cũ',
    zh: '原工作单位',
    ne: 'अघिल्लो रोजगारदाता',
  },
  summary: {
    ja: '名称、所在地、法人番号',
    en: 'Name, address, corporate number',
    vi: 'Tên, địa chỉ, mã số pháp nhân',
    zh: '名称、地址、法人编号',
    ne: 'नाम, ठेगाना, कर्पोरेट नं.',
  },
  fields: [
    {
      key: 'previousContractEndDate',
      type: 'date',
      dateRule: 'notFuture',
      isCaseSpecific: true,
      isVisible: hasValue('jobChangeType', 'left', 'both'),
      label: {
        ja: '契約が終了した年月日',
        en: 'Day your contract ended',
        vi: 'Ngày hợp đồng kết thúc',
        zh: '合同终止日期',
        ne: 'सम्झौता सकिएको दिन',
      },
      hint: {
        ja: '退職証明書や離職票にある退職日です。',
        en: 'The leaving date on your 退職証明書 or 離職票, the papers from your old employer.',
        vi: 'Ngày nghỉ việc trên giấy 退職証明書 hoặc 離職票 do công ty cũ cấp.',
        zh: '离职证明（退職証明書）或离职票上的离职日期。',
        ne: 'पुरानो कम्पनीले दिएको 退職証明書 वा 離職票 मा लेखिएको काम छोडेको मिति।',
      },
    },
    ...ORGANIZATION_PROPERTIES.map((property) => ({
      ...PREVIOUS_EMPLOYER_FIELDS[property],
      isCaseSpecific: true,
      getSuggestedValue: (context) => suggestPreviousEmployer(property, context),
    })),
  ],
};

/**
 * Every field is case-specific, because what earlier cases know under these keys describes the previous job.
 *
 * @type {Section}
 */
export const NEW_JOB_SECTION = {
  key: 'newJob',
  icon: 'building',
  title: {
    ja: '新しい勤務先',
    en: 'New employer',
    vi: 'Nơi làm việc mới',
    zh: '新工作单位',
    ne: 'नयाँ रोजगारदाता',
  },
  summary: {
    ja: '契約日、会社、仕事の内容',
    en: 'Date, company, your work',
    vi: 'Ngày, công ty, công việc',
    zh: '日期、公司、工作内容',
    ne: 'मिति, कम्पनी, काम',
  },
  isVisible: hasValue('jobChangeType', 'started', 'both'),
  fields: [
    {
      key: 'newContractDate',
      type: 'date',
      dateRule: 'notFuture',
      label: {
        ja: '新たな契約を締結した年月日',
        en: 'Date of your new contract',
        vi: 'Ngày hợp đồng mới',
        zh: '新合同订立日期',
        ne: 'नयाँ सम्झौताको मिति',
      },
      hint: {
        ja: '雇用契約書で確認します。署名日と入社日が違うときは、どちらを書くか入管に確認してください。',
        en: 'See your contract. If the day you signed differs from your first day of work, ask the bureau which date to give.',
        vi: 'Xem hợp đồng. Nếu ngày ký khác ngày vào làm, hãy hỏi Cục nên ghi ngày nào.',
        zh: '请查看合同。签字日与入职日不同时，请向入管局确认填哪一天。',
        ne: 'सम्झौता हेर्नुहोस्। हस्ताक्षर गरेको र काम सुरु गरेको दिन फरक भए कुन लेख्ने भनी अध्यागमनमा सोध्नुहोस्।',
      },
    },
    ...ORGANIZATION_PROPERTIES.map((property) => EMPLOYER_FIELDS[property]),
    {
      key: 'newJobType',
      type: 'choice',
      getOptions: listNewJobTypeOptions,
      isVisible: ({ values }) => 'status' in values,
      isPrinted: false,
      label: { ja: '仕事の種類', en: 'Kind of work', vi: 'Loại công việc', zh: '工作类型', ne: 'कामको प्रकार' },
    },
    {
      key: 'duties',
      type: 'longText',
      getSuggestedValue: suggestNewDuties,
      label: {
        ja: '新たな機関における活動の内容',
        en: 'Your work at the new employer',
        vi: 'Công việc tại nơi làm mới',
        zh: '在新单位的工作内容',
        ne: 'नयाँ ठाउँमा गर्ने काम',
      },
      hint: {
        ja: '契約書の「従事すべき業務の内容」を書き写すこともできます。',
        en: 'You can also copy the line 従事すべき業務の内容 from your contract.',
        vi: 'Bạn cũng có thể chép dòng 従事すべき業務の内容 trong hợp đồng.',
        zh: '也可以抄写合同中的“従事すべき業務の内容”。',
        ne: 'सम्झौताको 従事すべき業務の内容 हरफ सार्न पनि सकिन्छ।',
      },
    },
    {
      key: 'isNewEmployerPermitted',
      type: 'yesNo',
      isPrinted: false,
      isVisible: hasValue('status', 'specifiedSkilled1', 'specifiedSkilled2', 'highlySkilled1a', 'highlySkilled1b'),
      label: {
        ja: 'この勤務先について在留資格の変更許可を受けましたか',
        en: 'Has immigration granted a change of status for this employer?',
        vi: 'Bạn đã được cấp phép đổi tư cách cho nơi làm việc này chưa?',
        zh: '是否已就该单位获得在留资格变更许可？',
        ne: 'यो रोजगारदाताका लागि योग्यता परिवर्तनको अनुमति पाउनुभयो?',
      },
    },
  ].map((field) => ({ ...field, isCaseSpecific: true })),
};
