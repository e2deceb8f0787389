import { NATIONALITY_OPTIONS } from '../fields/options/nationalities.js';
import { KINSHIP_OPTIONS } from '../fields/options/kinships.js';
import { MEMBER_FIELDS } from '../members/memberFields.js';
import { COMMON_LABELS } from '../text/commonLabels.js';
import { translateTitle } from './translateTerms.js';

export const TYPE_IN_JAPANESE_HINT = {
  ja: '日本語に訳して入力します。入力したとおりに印字されます。',
  en: 'Enter it in Japanese. It is printed as you type it.',
  vi: 'Hãy nhập bằng tiếng Nhật. Nội dung được in đúng như bạn nhập.',
  zh: '请译成日文填写，将按原样打印。',
  ne: 'जापानीमा लेख्नुहोस्। लेखेकै रूपमा छापिन्छ।',
};

/** The people whom a certificate names. */
export const CERTIFICATE_ROLES = {
  husband: COMMON_LABELS.husband,
  wife: COMMON_LABELS.wife,
  child: COMMON_LABELS.child,
  father: COMMON_LABELS.father,
  mother: COMMON_LABELS.mother,
  subject: { ja: '本人', en: 'Certificate holder', vi: 'Người được xác nhận', zh: '申请人', ne: 'प्रमाणपत्र धारक' },
  relative: { ja: '関係者', en: 'Relative', vi: 'Người thân', zh: '关系人', ne: 'नातेदार' },
  secondRelative: {
    ja: '関係者2',
    en: 'Second relative',
    vi: 'Người thân thứ hai',
    zh: '第二位关系人',
    ne: 'दोस्रो नातेदार',
  },
};

/**
 * What certificates state, by item key. An item is text unless it has a `type`.
 *
 * @type {Record<string, Partial<import('../fields/types.js').Field>>}
 */
export const CERTIFICATE_ITEMS = {
  heading: {
    label: {
      ja: '国名・標語',
      en: 'Country and motto',
      vi: 'Quốc hiệu, tiêu ngữ',
      zh: '国名及标语',
      ne: 'देशको नाम र आदर्श वाक्य',
    },
  },
  number: { label: { ja: '番号', en: 'Number', vi: 'Số', zh: '编号', ne: 'नम्बर' } },
  issuer: {
    label: { ja: '発行機関', en: 'Issuing office', vi: 'Cơ quan cấp', zh: '签发机关', ne: 'जारी गर्ने कार्यालय' },
  },
  issueDate: {
    type: 'date',
    dateRule: 'notFuture',
    label: { ja: '発行年月日', en: 'Date of issue', vi: 'Ngày cấp', zh: '签发日期', ne: 'जारी मिति' },
  },
  registrationPlace: {
    label: { ja: '登録地', en: 'Place of registration', vi: 'Nơi đăng ký', zh: '登记地', ne: 'दर्ता गरेको ठाउँ' },
  },
  registrationDate: {
    type: 'date',
    dateRule: 'notFuture',
    label: { ja: '登録年月日', en: 'Date of registration', vi: 'Ngày đăng ký', zh: '登记日期', ne: 'दर्ता मिति' },
  },
  marriageDate: {
    type: 'date',
    dateRule: 'notFuture',
    label: COMMON_LABELS.marriageDate,
  },
  marriagePlace: {
    label: { ja: '婚姻の場所', en: 'Place of marriage', vi: 'Nơi kết hôn', zh: '结婚地点', ne: 'विवाह भएको ठाउँ' },
  },
  marriageKind: {
    hint: TYPE_IN_JAPANESE_HINT,
    label: { ja: '婚姻の種類', en: 'Kind of marriage', vi: 'Hình thức kết hôn', zh: '婚姻种类', ne: 'विवाहको किसिम' },
  },
  licenceNumber: {
    label: {
      ja: '婚姻許可証番号',
      en: 'Marriage licence number',
      vi: 'Số giấy phép kết hôn',
      zh: '结婚许可证编号',
      ne: 'विवाह अनुमतिपत्र नम्बर',
    },
  },
  officiant: {
    label: { ja: '挙式執行者', en: 'Officiant', vi: 'Người chủ hôn', zh: '主婚人', ne: 'विवाह गराउने अधिकारी' },
  },
  witnesses: { label: { ja: '証人', en: 'Witnesses', vi: 'Người làm chứng', zh: '证人', ne: 'साक्षी' } },
  holder: { label: { ja: '所持者', en: 'Holder', vi: 'Người giữ giấy', zh: '持证人', ne: 'धारक' } },
  informant: { label: { ja: '届出人', en: 'Informant', vi: 'Người đi khai', zh: '申报人', ne: 'सूचक' } },
  hospital: { label: { ja: '医療機関', en: 'Hospital', vi: 'Cơ sở y tế', zh: '医疗机构', ne: 'अस्पताल' } },
  statement: {
    hint: TYPE_IN_JAPANESE_HINT,
    type: 'longText',
    label: { ja: '証明事項', en: 'Certified statement', vi: 'Nội dung xác nhận', zh: '证明事项', ne: 'प्रमाणित व्यहोरा' },
  },
  signer: {
    getPrintedText: translateTitle,
    label: {
      ja: '署名者（役職・氏名）',
      en: 'Signer’s title and name',
      vi: 'Chức vụ, họ tên người ký',
      zh: '签署人职务及姓名',
      ne: 'हस्ताक्षर गर्नेको पद र नाम',
    },
  },
  seal: {
    type: 'yesNo',
    label: { ja: '公印', en: 'Has an official seal', vi: 'Có đóng dấu', zh: '有公章', ne: 'कार्यालयको छाप भएको' },
  },
  annotations: {
    hint: TYPE_IN_JAPANESE_HINT,
    type: 'longText',
    label: { ja: '注記', en: 'Notes on the certificate', vi: 'Ghi chú', zh: '备注', ne: 'कैफियत' },
  },
  name: { label: { ja: '氏名', en: 'name', vi: 'họ tên', zh: '姓名', ne: 'नाम' } },
  sex: {
    type: 'choice',
    options: MEMBER_FIELDS.sex.options,
    label: { ja: '性別', en: 'sex', vi: 'giới tính', zh: '性别', ne: 'लिङ्ग' },
  },
  birthDate: {
    type: 'date',
    dateRule: 'notFuture',
    label: { ja: '生年月日', en: 'date of birth', vi: 'ngày sinh', zh: '出生日期', ne: 'जन्म मिति' },
  },
  birthYear: {
    type: 'digits',
    digitCount: 4,
    label: { ja: '生年', en: 'year of birth', vi: 'năm sinh', zh: '出生年份', ne: 'जन्म वर्ष' },
  },
  age: { type: 'integer', maxValue: 120, label: { ja: '年齢', en: 'age', vi: 'tuổi', zh: '年龄', ne: 'उमेर' } },
  birthplace: { label: { ja: '出生地', en: 'place of birth', vi: 'nơi sinh', zh: '出生地', ne: 'जन्मस्थान' } },
  birthWeight: {
    label: { ja: '出生時の体重', en: 'weight at birth', vi: 'cân nặng khi sinh', zh: '出生体重', ne: 'जन्मँदाको तौल' },
  },
  nationality: {
    type: 'choice',
    options: NATIONALITY_OPTIONS,
    label: { ja: '国籍', en: 'nationality', vi: 'quốc tịch', zh: '国籍', ne: 'राष्ट्रियता' },
  },
  ethnicity: { label: { ja: '民族', en: 'ethnic group', vi: 'dân tộc', zh: '民族', ne: 'जातजाति' } },
  religion: { label: { ja: '宗教', en: 'religion', vi: 'tôn giáo', zh: '宗教', ne: 'धर्म' } },
  origin: { label: { ja: '原籍', en: 'place of origin', vi: 'quê quán', zh: '籍贯', ne: 'पुर्ख्यौली ठाउँ' } },
  residence: { label: { ja: '住所', en: 'address', vi: 'nơi cư trú', zh: '住址', ne: 'ठेगाना' } },
  identityNumber: {
    label: { ja: '身分証明書番号', en: 'ID number', vi: 'số giấy tờ tùy thân', zh: '身份证件号', ne: 'परिचयपत्र नम्बर' },
  },
  fatherName: { label: { ja: '父の氏名', en: 'father’s name', vi: 'họ tên bố', zh: '父亲姓名', ne: 'बुबाको नाम' } },
  motherName: { label: { ja: '母の氏名', en: 'mother’s name', vi: 'họ tên mẹ', zh: '母亲姓名', ne: 'आमाको नाम' } },
  grandfatherName: {
    label: { ja: '祖父の氏名', en: 'grandfather’s name', vi: 'họ tên ông', zh: '祖父姓名', ne: 'हजुरबुबाको नाम' },
  },
  kinship: {
    type: 'choice',
    options: KINSHIP_OPTIONS,
    label: { ja: '続柄', en: 'relationship to the holder', vi: 'quan hệ', zh: '与申请人的关系', ne: 'नाता' },
  },
};
