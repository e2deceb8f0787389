const INVALID_TITLE = {
  ja: '「{name}」を確認してください',
  en: 'Check “{name}”',
  vi: 'Kiểm tra lại “{name}”',
  zh: '请核对“{name}”',
  ne: '“{name}” जाँच्नुहोस्',
};
const INVALID_REASON = {
  ja: '正しくない値は印字されず、その欄は空のままになります。',
  en: 'An invalid answer is not printed, so its box would be empty.',
  vi: 'Câu trả lời không hợp lệ sẽ không được in, nên ô đó sẽ trống.',
  zh: '无效的内容不会打印，该栏会留空。',
  ne: 'नमिलेको उत्तर छापिँदैन, त्यसैले त्यो कोठा खाली रहन्छ।',
};

const REMEDIES = {
  text_too_long: {
    ja: '{maxLength}文字以内で入力してください。',
    en: 'Use at most {maxLength} characters.',
    vi: 'Nhập tối đa {maxLength} ký tự.',
    zh: '请控制在{maxLength}个字符以内。',
    ne: 'बढीमा {maxLength} अक्षर लेख्नुहोस्।',
  },
  character_unprintable: {
    ja: '印字できない文字があります。ローマ字か日本語で入力してください。',
    en: 'Some characters cannot be printed. Use Roman letters or Japanese.',
    vi: 'Có ký tự không in được. Hãy dùng chữ Latinh hoặc tiếng Nhật.',
    zh: '含有无法打印的字符，请使用拉丁字母或日文。',
    ne: 'केही अक्षर छाप्न मिल्दैन। रोमन (अङ्ग्रेजी) अक्षर वा जापानीमा लेख्नुहोस्।',
  },
  name_not_roman: {
    ja: '旅券のとおり、ローマ字で入力してください。',
    en: 'Use Roman letters, as in the passport.',
    vi: 'Hãy dùng chữ Latinh như trong hộ chiếu.',
    zh: '请按护照用拼音字母填写。',
    ne: 'राहदानीमा जस्तै रोमन (अङ्ग्रेजी) अक्षरमा लेख्नुहोस्।',
  },
  katakana_invalid: {
    ja: 'カタカナで入力してください。',
    en: 'Use katakana only.',
    vi: 'Chỉ dùng chữ katakana.',
    zh: '请只用片假名填写。',
    ne: 'काताकाना मात्र प्रयोग गर्नुहोस्।',
  },
  address_without_municipality: {
    ja: '市区町村名を含めて日本語で入力してください。郵便番号を入力すると自動で入ります。',
    en: 'Include the city or ward, in Japanese. The postal code fills it in for you.',
    vi: 'Hãy ghi cả tên thành phố hoặc quận bằng tiếng Nhật. Nhập mã bưu điện để tự điền.',
    zh: '请用日文填写，并写明市区町村。输入邮编可自动填入。',
    ne: 'सहर वा वडाको नाम जापानीमा हुनुपर्छ। हुलाक कोड लेखे आफैँ भरिन्छ।',
  },
  address_without_number: {
    ja: '番地（例：1-2-3）を追加してください。',
    en: 'Add the block and house number, like 1-2-3.',
    vi: 'Hãy thêm số nhà, ví dụ 1-2-3.',
    zh: '请补充门牌号，例如1-2-3。',
    ne: 'ब्लक र घर नम्बर थप्नुहोस्, जस्तै 1-2-3।',
  },
  email_invalid: {
    ja: 'name@example.com の形で入力してください。',
    en: 'Enter an address like name@example.com.',
    vi: 'Hãy nhập theo dạng name@example.com.',
    zh: '请按 name@example.com 的格式填写。',
    ne: 'name@example.com जस्तो ठेगाना लेख्नुहोस्।',
  },
  date_incomplete: {
    ja: 'すべての欄を数字で入力してください。年は西暦4桁です（例：2026）。',
    en: 'Fill in every box with digits. The year has 4 digits, like 2026.',
    vi: 'Hãy điền đủ các ô bằng chữ số. Năm gồm 4 chữ số, ví dụ 2026.',
    zh: '请用数字填完每一栏。年份为4位公历年，例如2026。',
    ne: 'सबै कोठा अङ्कमा भर्नुहोस्। साल ईस्वी संवत्‌मा 4 अङ्कको हुन्छ, जस्तै 2026।',
  },
  date_invalid: {
    ja: 'この日付はありません。西暦の年・月・日を確認してください。',
    en: 'This date does not exist. Check the year, month and day.',
    vi: 'Ngày này không tồn tại. Hãy kiểm tra năm, tháng, ngày.',
    zh: '该日期不存在，请核对年、月、日。',
    ne: 'यो मिति हुँदैन। साल, महिना र दिन जाँच्नुहोस्।',
  },
  date_ambiguous: {
    ja: '月と日を区別できません。年・月・日の順に入力してください。',
    en: 'The day and month could be read either way. Enter year, month, day.',
    vi: 'Không phân biệt được ngày và tháng. Hãy nhập theo thứ tự năm, tháng, ngày.',
    zh: '无法区分月和日，请按年、月、日的顺序填写。',
    ne: 'दिन र महिना छुट्टिएन। साल, महिना, दिनको क्रममा लेख्नुहोस्।',
  },
  date_bikram_sambat: {
    ja: 'ビクラム暦の日付のようです。旅券にある西暦で入力してください。',
    en: 'This looks like a Bikram Sambat date. Enter the Western (AD) date, as in the passport.',
    vi: 'Có vẻ đây là lịch Bikram Sambat. Hãy nhập ngày dương lịch như trong hộ chiếu.',
    zh: '这似乎是尼泊尔历（Bikram Sambat）日期，请填写护照上的公历日期。',
    ne: 'यो विक्रम संवत्‌को मिति जस्तो छ। राहदानीमा जस्तै ईस्वी संवत् (AD) मा लेख्नुहोस्।',
  },
  date_not_past: {
    ja: '過去の日付を入力してください。',
    en: 'Enter a date in the past.',
    vi: 'Hãy nhập một ngày trong quá khứ.',
    zh: '请填写过去的日期。',
    ne: 'बितिसकेको मिति लेख्नुहोस्।',
  },
  date_not_future: {
    ja: '明日以降の日付を入力してください。',
    en: 'Enter a date after today.',
    vi: 'Hãy nhập một ngày sau hôm nay.',
    zh: '请填写今天之后的日期。',
    ne: 'आजपछिको मिति लेख्नुहोस्।',
  },
  date_before_birth: {
    ja: '生年月日より後の日付を入力してください。',
    en: 'Enter a date after the date of birth.',
    vi: 'Hãy nhập một ngày sau ngày sinh.',
    zh: '请填写出生日期之后的日期。',
    ne: 'जन्म मितिपछिको मिति लेख्नुहोस्।',
  },
  choice_invalid: {
    ja: '一覧から選び直してください。',
    en: 'Choose again from the list.',
    vi: 'Hãy chọn lại trong danh sách.',
    zh: '请从列表中重新选择。',
    ne: 'सूचीबाट फेरि छान्नुहोस्।',
  },
  number_invalid: {
    ja: '整数を数字で入力してください。',
    en: 'Enter a whole number in digits.',
    vi: 'Hãy nhập số nguyên bằng chữ số.',
    zh: '请用数字填写整数。',
    ne: 'पूर्ण सङ्ख्या अङ्कमा लेख्नुहोस्।',
  },
  number_too_large: {
    ja: '数が大きすぎます。桁を確認してください。',
    en: 'This number is too large. Check its digits.',
    vi: 'Số này quá lớn. Hãy kiểm tra lại.',
    zh: '数字过大，请核对位数。',
    ne: 'सङ्ख्या धेरै ठूलो भयो। अङ्क जाँच्नुहोस्।',
  },
  digits_invalid: {
    ja: '数字だけで入力してください。',
    en: 'Use digits only.',
    vi: 'Chỉ dùng chữ số.',
    zh: '请只填写数字。',
    ne: 'अङ्क मात्र लेख्नुहोस्।',
  },
  digit_count_invalid: {
    ja: '{digitCount}桁の数字を入力してください。',
    en: 'Enter {digitCount} digits.',
    vi: 'Hãy nhập {digitCount} chữ số.',
    zh: '请填写{digitCount}位数字。',
    ne: '{digitCount} अङ्क लेख्नुहोस्।',
  },
  postal_code_invalid: {
    ja: '7桁の数字を入力してください（例：169-0073）。',
    en: 'Enter 7 digits, like 169-0073.',
    vi: 'Hãy nhập 7 chữ số, ví dụ 169-0073.',
    zh: '请填写7位数字，例如169-0073。',
    ne: '7 अङ्क लेख्नुहोस्, जस्तै 169-0073।',
  },
  phone_invalid: {
    ja: '日本の電話番号を入力してください（例：090-1234-5678）。',
    en: 'Enter a Japanese number, like 090-1234-5678.',
    vi: 'Hãy nhập số điện thoại Nhật, ví dụ 090-1234-5678.',
    zh: '请填写日本的电话号码，例如090-1234-5678。',
    ne: 'जापानको नम्बर लेख्नुहोस्, जस्तै 090-1234-5678।',
  },
  international_phone_invalid: {
    ja: '国番号から入力してください（例：+84 91 234 5678）。',
    en: 'Enter the number with its country code, like +84 91 234 5678.',
    vi: 'Hãy nhập kèm mã quốc gia, ví dụ +84 91 234 5678.',
    zh: '请连同国家代码填写，例如+86 138 1234 5678。',
    ne: 'देशको कोडसहित लेख्नुहोस्, जस्तै +977 984 1234567।',
  },
  corporate_number_length: {
    ja: '13桁の法人番号を入力してください。',
    en: 'Enter all 13 digits of the corporate number.',
    vi: 'Hãy nhập đúng 13 chữ số của mã số pháp nhân.',
    zh: '请填写13位数字的法人编号。',
    ne: '13 अङ्कको कर्पोरेट नम्बर लेख्नुहोस्।',
  },
  corporate_number_check_digit: {
    ja: 'どこかの数字が違います。1桁ずつ見比べてください。',
    en: 'One of the digits is mistyped. Check them one by one.',
    vi: 'Có chữ số bị nhập sai. Hãy dò lại từng số.',
    zh: '有数字输错了，请逐位核对。',
    ne: 'कुनै अङ्क गलत टाइप भएको छ। एक-एक गरी जाँच्नुहोस्।',
  },
  card_number_invalid: {
    ja: '英字2文字、数字8桁、英字2文字です（例：AB12345678CD）。',
    en: 'Enter 2 letters, 8 digits and 2 letters, like AB12345678CD.',
    vi: 'Gồm 2 chữ cái, 8 chữ số, 2 chữ cái, ví dụ AB12345678CD.',
    zh: '应为2个字母、8位数字、2个字母，例如AB12345678CD。',
    ne: '2 अक्षर, 8 अङ्क र 2 अक्षर लेख्नुहोस्, जस्तै AB12345678CD।',
  },
  passport_number_invalid: {
    ja: '英数字5〜12文字で入力してください。',
    en: 'Enter 5 to 12 letters and digits.',
    vi: 'Hãy nhập 5 đến 12 chữ cái và chữ số.',
    zh: '请填写5至12位字母和数字。',
    ne: '5 देखि 12 वटा अक्षर र अङ्क लेख्नुहोस्।',
  },
};

/**
 * The message for each `errorCode` that normalizeValue returns.
 *
 * @type {Record<string, import('./types.js').FindingMessage>}
 */
export const VALIDATION_MESSAGES = Object.fromEntries(
  Object.entries(REMEDIES).map(([errorCode, remedy]) => [
    errorCode,
    { title: INVALID_TITLE, reason: INVALID_REASON, remedy },
  ]),
);
