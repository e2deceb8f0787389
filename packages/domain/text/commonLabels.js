/**
 * The labels that several procedures use, so that each is translated once.
 *
 * @type {Record<string, import('./localizedText.js').LocalizedText>}
 */
export const COMMON_LABELS = {
  applicant: { ja: '申請人', en: 'Applicant', vi: 'Người nộp đơn', zh: '申请人', ne: 'आवेदक' },
  spouse: { ja: '配偶者', en: 'Spouse', vi: 'Vợ/chồng', zh: '配偶', ne: 'पति/पत्नी' },
  husband: { ja: '夫', en: 'Husband', vi: 'Chồng', zh: '丈夫', ne: 'पति' },
  wife: { ja: '妻', en: 'Wife', vi: 'Vợ', zh: '妻子', ne: 'पत्नी' },
  child: { ja: '子', en: 'Child', vi: 'Con', zh: '子女', ne: 'सन्तान' },
  father: { ja: '父', en: 'Father', vi: 'Bố', zh: '父亲', ne: 'बुबा' },
  mother: { ja: '母', en: 'Mother', vi: 'Mẹ', zh: '母亲', ne: 'आमा' },
  otherRelative: { ja: '親族', en: 'Other relative', vi: 'Họ hàng khác', zh: '其他亲属', ne: 'अन्य नातेदार' },
  friend: { ja: '友人', en: 'Friend', vi: 'Bạn bè', zh: '朋友', ne: 'साथी' },
  relationshipToApplicant: {
    ja: '本人との関係',
    en: 'Relationship to the applicant',
    vi: 'Quan hệ với người nộp đơn',
    zh: '与本人的关系',
    ne: 'आवेदकसँगको नाता',
  },
  name: { ja: '氏名', en: 'Name', vi: 'Họ tên', zh: '姓名', ne: 'नाम' },
  age: { ja: '年齢', en: 'Age', vi: 'Tuổi', zh: '年龄', ne: 'उमेर' },
  address: { ja: '住所', en: 'Address', vi: 'Địa chỉ', zh: '地址', ne: 'ठेगाना' },
  phone: { ja: '電話番号', en: 'Phone number', vi: 'Số điện thoại', zh: '电话号码', ne: 'फोन नम्बर' },
  marriageDate: { ja: '婚姻年月日', en: 'Date of marriage', vi: 'Ngày kết hôn', zh: '结婚日期', ne: 'विवाह मिति' },
  divorce: { ja: '離婚', en: 'Divorce', vi: 'Ly hôn', zh: '离婚', ne: 'सम्बन्धविच्छेद' },
  highSchool: { ja: '高等学校', en: 'High school', vi: 'Trung học phổ thông', zh: '高中', ne: 'उच्च माध्यमिक' },
  perMonth: { ja: '月額', en: 'Month', vi: 'Tháng', zh: '月', ne: 'महिना' },
  indefiniteTerm: { ja: '定めなし', en: 'No end date', vi: 'Không thời hạn', zh: '无固定期限', ne: 'अवधि नतोकिएको' },
  changeReason: {
    ja: '変更の理由',
    en: 'Reason for the change',
    vi: 'Lý do thay đổi',
    zh: '变更理由',
    ne: 'परिवर्तनको कारण',
  },
  forQuestionnaire: {
    ja: '質問書に記載します',
    en: 'For the questionnaire',
    vi: 'Để điền bản câu hỏi',
    zh: '用于填写质问书',
    ne: 'प्रश्नावलीका लागि',
  },
  resume: { ja: '履歴書', en: 'Résumé', vi: 'Sơ yếu lý lịch', zh: '简历', ne: 'बायोडाटा' },
  transcript: { ja: '成績証明書', en: 'Transcript', vi: 'Bảng điểm', zh: '成绩证明', ne: 'लब्धाङ्क पत्र' },
  familyRegister: {
    ja: '戸籍謄本',
    en: 'Japanese family register',
    vi: 'Bản sao hộ tịch Nhật',
    zh: '日本户籍誊本',
    ne: 'जापानी परिवार दर्ता (कोसेकी)',
  },
  healthCoverProof: {
    ja: '医療保険の資格情報又は資格確認書の写し',
    en: 'Proof of health cover',
    vi: 'Giấy tờ chứng minh bảo hiểm y tế',
    zh: '医疗保险资格证明',
    ne: 'स्वास्थ्य बीमाको प्रमाण',
  },
  neither: { ja: '該当なし', en: 'Neither', vi: 'Không có', zh: '均不符合', ne: 'दुवै होइन' },
  other: { ja: 'その他', en: 'Other', vi: 'Khác', zh: '其他', ne: 'अन्य' },
};
