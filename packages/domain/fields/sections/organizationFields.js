import { hasScopeValue } from '../../cases/conditions.js';
import { INDUSTRY_OPTIONS } from '../options/industries.js';

const COMPANY_PROFILE_HINT = {
  ja: '会社のウェブサイトの「会社概要」を見るか、人事担当者に確認してください。',
  en: 'See 会社概要 on the company’s website, or ask its HR staff.',
  vi: 'Xem mục 会社概要 trên trang web công ty hoặc hỏi phòng nhân sự.',
  zh: '可查看公司网站的“会社概要”或询问人事。',
  ne: 'कम्पनीको वेबसाइटमा 会社概要 हेर्नुहोस् वा HR लाई सोध्नुहोस्।',
};

/**
 * Builds the fields that forms ask about a company. With the prefix 'employer', `name` has the key `employerName`.
 *
 * @param {string} prefix
 * @returns {Record<string, import('../types.js').Field>}
 */
export function createOrganizationFields(prefix) {
  const isForProfit = ({ scopeValues }) => scopeValues[`${prefix}IsNonprofit`] !== 'yes';
  return {
    name: {
      key: `${prefix}Name`,
      type: 'text',
      label: { ja: '名称', en: 'Company name', vi: 'Tên công ty', zh: '单位名称', ne: 'कम्पनीको नाम' },
      hint: {
        ja: '契約書や給与明細にある正式な名称です。',
        en: 'The full name on your contract or pay slip. You can paste it from the company’s website.',
        vi: 'Tên đầy đủ trên hợp đồng hoặc bảng lương. Có thể dán từ trang web công ty.',
        zh: '合同或工资单上的正式名称。',
        ne: 'सम्झौता वा तलब स्लिपमा भएको पूरा नाम। कम्पनीको वेबसाइटबाट कपी गर्न सकिन्छ।',
      },
    },
    branch: {
      key: `${prefix}Branch`,
      type: 'text',
      isRequired: false,
      label: { ja: '支店・事業所名', en: 'Branch or site', vi: 'Chi nhánh', zh: '分店或事业所名称', ne: 'शाखा' },
    },
    postalCode: {
      key: `${prefix}PostalCode`,
      type: 'postalCode',
      addressKey: `${prefix}Address`,
      isRequired: false,
      isPrinted: false,
      example: '100-0005',
      label: {
        ja: '所在地の郵便番号',
        en: 'Workplace postal code',
        vi: 'Mã bưu điện nơi làm việc',
        zh: '单位邮政编码',
        ne: 'कार्यस्थलको हुलाक कोड',
      },
    },
    address: {
      key: `${prefix}Address`,
      type: 'address',
      label: {
        ja: '所在地',
        en: 'Workplace address',
        vi: 'Địa chỉ nơi làm việc',
        zh: '单位地址',
        ne: 'कार्यस्थलको ठेगाना',
      },
      hint: {
        ja: '主に働く場所の所在地です。',
        en: 'The main place of work.',
        vi: 'Nơi làm việc chính.',
        zh: '主要工作地点的地址。',
        ne: 'मुख्य रूपमा काम गर्ने ठाउँ।',
      },
    },
    phone: {
      key: `${prefix}Phone`,
      type: 'phone',
      example: '03-1234-5678',
      label: {
        ja: '勤務先の電話番号',
        en: 'Workplace phone number',
        vi: 'Điện thoại nơi làm việc',
        zh: '单位电话',
        ne: 'कार्यस्थलको फोन नम्बर',
      },
    },
    isUnincorporated: {
      key: `${prefix}IsUnincorporated`,
      type: 'toggle',
      isPrinted: false,
      label: {
        ja: '法人番号がない（個人事業など）',
        en: 'It has no corporate number, as with a sole trader',
        vi: 'Không có mã số pháp nhân (ví dụ hộ kinh doanh)',
        zh: '没有法人编号（个体经营等）',
        ne: 'कर्पोरेट नम्बर छैन (जस्तै व्यक्तिगत व्यवसाय)',
      },
    },
    corporateNumber: {
      key: `${prefix}CorporateNumber`,
      type: 'corporateNumber',
      label: { ja: '法人番号', en: 'Corporate number', vi: 'Mã số pháp nhân', zh: '法人编号', ne: 'कर्पोरेट नम्बर' },
      hint: {
        ja: '13桁の番号です。国税庁の法人番号公表サイトで社名から調べられます。',
        en: '13 digits. Search for the company at houjin-bangou.nta.go.jp.',
        vi: '13 chữ số. Tra theo tên công ty tại houjin-bangou.nta.go.jp.',
        zh: '13位数字。可在 houjin-bangou.nta.go.jp 按公司名称查询。',
        ne: '13 अङ्क। houjin-bangou.nta.go.jp मा कम्पनीको नाम खोज्नुहोस्।',
      },
      isVisible: hasScopeValue(`${prefix}IsUnincorporated`, 'no'),
    },
    insuranceNumber: {
      key: `${prefix}InsuranceNumber`,
      type: 'digits',
      digitCount: 11,
      isRequired: false,
      example: '1301-123456-7',
      label: {
        ja: '雇用保険適用事業所番号',
        en: 'Employment insurance office number',
        vi: 'Mã cơ sở bảo hiểm việc làm',
        zh: '雇用保险适用事业所编号',
        ne: 'रोजगार बीमा कार्यालय नम्बर',
      },
      hint: {
        ja: '11桁です。人事担当者に確認してください。該当しない事業所は空欄にします。',
        en: '11 digits. Ask the HR staff. Leave it blank if the workplace has none.',
        vi: '11 chữ số. Hãy hỏi phòng nhân sự. Để trống nếu không có.',
        zh: '11位数字，请询问人事。没有的请留空。',
        ne: '11 अङ्क। HR लाई सोध्नुहोस्। नभए खाली छोड्नुहोस्।',
      },
    },
    industry: {
      key: `${prefix}Industry`,
      type: 'choice',
      options: INDUSTRY_OPTIONS,
      label: { ja: '主たる業種', en: 'Main industry', vi: 'Ngành chính', zh: '主要行业', ne: 'मुख्य उद्योग' },
    },
    otherIndustries: {
      key: `${prefix}OtherIndustries`,
      type: 'multiChoice',
      options: INDUSTRY_OPTIONS,
      isRequired: false,
      label: { ja: '他の業種', en: 'Other industries', vi: 'Ngành khác', zh: '其他行业', ne: 'अन्य उद्योग' },
    },
    isNonprofit: {
      key: `${prefix}IsNonprofit`,
      type: 'toggle',
      isPrinted: false,
      label: {
        ja: '公的機関・非営利法人である',
        en: 'It is a public or non-profit body',
        vi: 'Là cơ quan công hoặc tổ chức phi lợi nhuận',
        zh: '属于公共机构或非营利法人',
        ne: 'सरकारी वा गैरनाफामूलक संस्था हो',
      },
    },
    capital: {
      key: `${prefix}Capital`,
      type: 'yen',
      hint: COMPANY_PROFILE_HINT,
      isVisible: isForProfit,
      isRequired: hasScopeValue(`${prefix}IsUnincorporated`, 'no'),
      label: { ja: '資本金', en: 'Capital', vi: 'Vốn điều lệ', zh: '注册资本', ne: 'पुँजी' },
    },
    annualSales: {
      key: `${prefix}AnnualSales`,
      type: 'yen',
      hint: COMPANY_PROFILE_HINT,
      isVisible: isForProfit,
      label: {
        ja: '年間売上高（直近年度）',
        en: 'Sales in the latest year',
        vi: 'Doanh thu năm gần nhất',
        zh: '年销售额（最近年度）',
        ne: 'पछिल्लो वर्षको बिक्री',
      },
    },
    employeeCount: {
      key: `${prefix}EmployeeCount`,
      type: 'integer',
      maxValue: 9_999_999,
      hint: COMPANY_PROFILE_HINT,
      label: { ja: '従業員数', en: 'Number of employees', vi: 'Số nhân viên', zh: '员工人数', ne: 'कर्मचारी सङ्ख्या' },
    },
    foreignEmployeeCount: {
      key: `${prefix}ForeignEmployeeCount`,
      type: 'integer',
      maxValue: 9_999_999,
      label: {
        ja: '外国人職員数',
        en: 'Foreign employees among them',
        vi: 'Số nhân viên nước ngoài',
        zh: '其中外国员工人数',
        ne: 'तीमध्ये विदेशी कर्मचारी',
      },
    },
    internCount: {
      key: `${prefix}InternCount`,
      type: 'integer',
      maxValue: 9_999_999,
      label: {
        ja: 'このうち技能実習生',
        en: 'Technical interns among those',
        vi: 'Trong đó số thực tập sinh',
        zh: '其中技能实习生人数',
        ne: 'तीमध्ये प्राविधिक प्रशिक्षार्थी',
      },
    },
  };
}

export const EMPLOYER_FIELDS = createOrganizationFields('employer');
