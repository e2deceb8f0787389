import { ENGINEER_JOB_TYPE_OPTIONS } from '../../fields/options/jobTypes.js';
import { HIGHLY_SKILLED_JOB_TYPE_OPTIONS, SKILLED_LABOR_JOB_TYPE_OPTIONS } from '../work/jobTypeOptions.js';

const UNLISTED_OPTION = ENGINEER_JOB_TYPE_OPTIONS.at(-1);

const GENERAL_OPTIONS = [
  { value: 'care', label: { ja: '介護', en: 'Care work', vi: 'Điều dưỡng', zh: '护理', ne: 'हेरचाह' } },
  {
    value: 'foodManufacturing',
    label: {
      ja: '飲食料品の製造',
      en: 'Food manufacturing',
      vi: 'Chế biến thực phẩm',
      zh: '食品饮料制造',
      ne: 'खाद्य उत्पादन',
    },
  },
  {
    value: 'foodService',
    label: { ja: '飲食物の調理・接客', en: 'Restaurant work', vi: 'Nhà hàng', zh: '餐饮', ne: 'रेस्टुरेन्टको काम' },
  },
  {
    value: 'manufacturing',
    label: {
      ja: '工業製品の製造',
      en: 'Factory work',
      vi: 'Sản xuất công nghiệp',
      zh: '工业制造',
      ne: 'कारखानाको काम',
    },
  },
  { value: 'construction', label: { ja: '建設', en: 'Construction', vi: 'Xây dựng', zh: '建筑', ne: 'निर्माण' } },
  { value: 'agriculture', label: { ja: '農業', en: 'Farming', vi: 'Nông nghiệp', zh: '农业', ne: 'कृषि' } },
  {
    value: 'accommodation',
    label: { ja: '宿泊サービス', en: 'Hotel work', vi: 'Khách sạn', zh: '住宿服务', ne: 'होटलको काम' },
  },
  {
    value: 'cleaning',
    label: { ja: 'ビルクリーニング', en: 'Building cleaning', vi: 'Vệ sinh tòa nhà', zh: '楼宇清洁', ne: 'भवन सरसफाइ' },
  },
  { value: 'entertainment', label: { ja: '興行', en: 'Entertainment', vi: 'Biểu diễn', zh: '演出', ne: 'मनोरञ्जन' } },
  UNLISTED_OPTION,
];

const OPTIONS_BY_STATUS = {
  engineer: ENGINEER_JOB_TYPE_OPTIONS,
  skilledLabor: SKILLED_LABOR_JOB_TYPE_OPTIONS,
  researcher: HIGHLY_SKILLED_JOB_TYPE_OPTIONS,
  highlySkilled1a: HIGHLY_SKILLED_JOB_TYPE_OPTIONS,
  highlySkilled1b: HIGHLY_SKILLED_JOB_TYPE_OPTIONS,
  highlySkilled2: HIGHLY_SKILLED_JOB_TYPE_OPTIONS,
};

/**
 * @param {import('../../cases/types.js').CaseContext} context
 * @returns {import('../../fields/types.js').Option[]} The job types that suit the applicant's status.
 */
export function listNewJobTypeOptions({ applicant }) {
  return OPTIONS_BY_STATUS[applicant.status] ?? GENERAL_OPTIONS;
}

/**
 * @param {import('../../cases/types.js').CaseContext} context
 * @returns {string | undefined} The Japanese name of the chosen job type, unless it is unlisted.
 */
export function suggestNewDuties(context) {
  const { newJobType } = context.values;
  if (newJobType === UNLISTED_OPTION.value) return undefined;
  return listNewJobTypeOptions(context).find(({ value }) => value === newJobType)?.label.ja;
}
