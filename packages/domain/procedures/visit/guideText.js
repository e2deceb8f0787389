/** Source: https://www.mofa.go.jp/j_info/visit/visa/procedure/pagewe_000001_00391.html, checked 2026-10-05. */
export const VISA_FEES = [
  {
    effectiveFrom: '2026-07-01',
    bands: [{ counterYen: 15_000 }],
    note: {
      ja: '一次有効ビザ1人あたりのおおよその額で、現地通貨で納めます。免除や代理機関の手数料は国によって違います。',
      en: 'The approximate fee for one single-entry visa, paid in local currency. Exemptions and agency charges vary by country.',
      vi: 'Mức phí ước tính cho một thị thực một lần, trả bằng tiền địa phương. Việc miễn phí và phí đại lý tùy từng nước.',
      zh: '每份单次签证的大致金额，以当地货币缴纳。减免和代办费因国家而异。',
      ne: 'एक पटक प्रवेशको एउटा भिसाको अनुमानित शुल्क, स्थानीय मुद्रामा तिरिन्छ। छुट र एजेन्सी शुल्क देशअनुसार फरक हुन्छ।',
    },
  },
];

export const FILING_STEPS = [
  {
    ja: '招へい人が日本で証明書を集め、一式をA4で印刷して、署名が必要な書類に日付と署名を手書きします。',
    en: 'In Japan, the host collects the certificates, prints the set on A4, and dates and signs the letters by hand.',
    vi: 'Tại Nhật, người mời xin các giấy chứng nhận, in hồ sơ khổ A4, rồi ghi ngày và ký tay.',
    zh: '邀请人在日本备齐证明，用A4纸打印整套材料，并在需签名的文件上手写日期和签名。',
    ne: 'जापानमा बोलाउने व्यक्तिले प्रमाणपत्र जुटाएर सेट A4 मा छाप्नुपर्छ, अनि हातैले मिति लेखी हस्ताक्षर गर्नुपर्छ।',
  },
  {
    ja: '一式を海外の家族に送ります。入管には提出しません。日本側の書類は写しでも出せますが、原本を求められることがあります。',
    en: 'Send the whole set to the visitors. Nothing goes to the immigration bureau. Copies of the papers from Japan are accepted, but the embassy may ask for originals.',
    vi: 'Gửi cả bộ hồ sơ cho người thân ở nước ngoài, không nộp cho Cục Xuất nhập cảnh. Giấy tờ phía Nhật có thể dùng bản sao, nhưng có thể bị yêu cầu bản gốc.',
    zh: '把整套材料寄给国外的家人，不用交给入管局。日方材料可用复印件，但使领馆可能要求原件。',
    ne: 'पूरै सेट पाहुनालाई पठाउनुहोस्। अध्यागमन कार्यालयमा केही बुझाउनु पर्दैन। जापानका कागजको प्रतिलिपि चल्छ, तर दूतावासले सक्कल माग्न सक्छ।',
  },
  {
    ja: '来日する人がそれぞれ査証申請書に署名し、旅券と親族関係の証明を加えます。',
    en: 'Each visitor signs their own visa application and adds their passport and the proof of kinship.',
    vi: 'Mỗi người sang thăm tự ký đơn của mình, kèm hộ chiếu và giấy tờ chứng minh quan hệ.',
    zh: '每位来访者在自己的申请表上签名，并附上护照和亲属关系证明。',
    ne: 'हरेक पाहुनाले आफ्नो भिसा फारममा हस्ताक्षर गरी राहदानी र नाता प्रमाण थप्नुपर्छ।',
  },
  {
    ja: '居住地を管轄する日本の大使館・総領事館、またはその指定する機関に、来日する人が提出します。旅券以外の書類は返却されません。',
    en: 'The visitors file at the Japanese embassy or consulate for their home, or at the agency it names. Only the passport is returned.',
    vi: 'Người sang thăm nộp tại đại sứ quán, lãnh sự quán Nhật phụ trách nơi cư trú hoặc đại lý được chỉ định. Chỉ hộ chiếu được trả lại.',
    zh: '来访者向管辖居住地的日本使领馆或其指定机构提交。除护照外，材料不予退还。',
    ne: 'पाहुनाले आफ्नो क्षेत्र हेर्ने जापानी दूतावास, महावाणिज्य दूतावास वा तिनले तोकेको एजेन्सीमा बुझाउनुपर्छ। राहदानी मात्र फिर्ता हुन्छ।',
  },
];

export const GUIDE_NOTES = [
  {
    ja: '対象は配偶者と3親等内の血族・姻族です。滞在は90日までで、報酬を受ける活動はできません。',
    en: 'It is for a spouse, or kin by blood or marriage within the third degree. They may stay up to 90 days and may not do paid work.',
    vi: 'Dành cho vợ/chồng hoặc họ hàng (kể cả bên vợ/chồng) trong phạm vi ba bậc. Được ở tối đa 90 ngày và không được làm việc có thù lao.',
    zh: '适用于配偶及三亲等以内的血亲、姻亲。最多停留90天，不得从事有报酬的活动。',
    ne: 'यो पति/पत्नी वा रगत वा विवाहको नाताले तीन तहसम्मका नातेदारका लागि हो। बढीमा 90 दिन बस्न पाइन्छ र तलबी काम गर्न पाइँदैन।',
  },
  {
    ja: '身元保証人は、招へい人と別の人でも構いません。その場合は、その人が身元保証書に署名し、収入の証明を用意します。',
    en: 'The guarantor can be someone other than the host. That person then signs the letter of guarantee and proves their own income.',
    vi: 'Người bảo đảm nhân thân có thể không phải là người mời. Khi đó, người này ký giấy bảo lãnh nhân thân và chứng minh thu nhập của mình.',
    zh: '担保人可以不是邀请人。此时由担保人在身份保证书上签名，并提供本人的收入证明。',
    ne: 'बोलाउने व्यक्तिबाहेक अरू पनि जमानीकर्ता बन्न सक्नुहुन्छ। त्यसो भए उहाँले नै जमानी पत्रमा हस्ताक्षर गरी आफ्नो आयको प्रमाण दिनुपर्छ।',
  },
  {
    ja: 'ベトナム：親族関係の書類は原本を見せて写しを提出します。日本側の書類は写しで足ります。',
    en: 'Vietnam: show the original kinship papers and hand in copies. Copies of the papers from Japan are accepted.',
    vi: 'Việt Nam: xuất trình bản gốc giấy tờ chứng minh quan hệ và nộp bản sao. Giấy tờ phía Nhật được dùng bản sao.',
    zh: '越南：亲属关系材料须出示原件并提交复印件。日方材料可用复印件。',
    ne: 'भियतनाम: नाता प्रमाणको सक्कल देखाएर प्रतिलिपि बुझाइन्छ। जापानका कागजको प्रतिलिपि चल्छ।',
  },
  {
    ja: '中国：公館が指定する代理機関を通して申請します。戸口簿の写しと、招へい人の在職証明書か在学証明書も必要です。証明書は発行から3か月以内です。',
    en: 'China: apply through an agency that the embassy or consulate names. Add a copy of the household register and the host’s job or school certificate. Certificates must be at most 3 months old.',
    vi: 'Trung Quốc: nộp qua đại lý được chỉ định. Cần thêm bản sao sổ hộ khẩu và giấy xác nhận công tác hoặc đang học của người mời. Giấy tờ phải được cấp trong vòng 3 tháng.',
    zh: '中国：须通过使领馆指定的代办机构申请。另需户口簿复印件及邀请人的在职或在学证明。证明须在签发后3个月内。',
    ne: 'चीन: नियोगले तोकेको एजेन्सीमार्फत आवेदन दिइन्छ। हुकोउको प्रतिलिपि र बोलाउने व्यक्तिको रोजगारी वा अध्ययन प्रमाणपत्र पनि चाहिन्छ। प्रमाणपत्र 3 महिनाभित्रको हुनुपर्छ।',
  },
  {
    ja: 'ネパール：大使館ではなく、予約をしてVFS Globalに提出します。日本側の書類は3か月以内のもので、以前の案内では原本が必要です。写真は正方形との情報があるため、予約時に寸法を確認してください。',
    en: 'Nepal: file at VFS Global by appointment, not at the embassy. Papers from Japan must be at most 3 months old, and an older notice asks for originals. The photo is reported to be square, so ask for its size when booking.',
    vi: 'Nepal: đặt lịch và nộp tại VFS Global, không nộp ở đại sứ quán. Giấy tờ phía Nhật phải được cấp trong vòng 3 tháng, thông báo cũ yêu cầu bản gốc. Có thông tin ảnh phải vuông, hãy hỏi cỡ ảnh khi đặt lịch.',
    zh: '尼泊尔：预约后交到VFS Global，而非大使馆。日方材料须为3个月内开具，较早的通知要求原件。据称照片须为正方形，请在预约时确认尺寸。',
    ne: 'नेपाल: दूतावासमा होइन, अपोइन्टमेन्ट लिएर VFS Global मा बुझाइन्छ। जापानका कागज 3 महिनाभित्रका हुनुपर्छ र पुरानो सूचनाले सक्कल माग्छ। फोटो वर्गाकार चाहिने भनिएकाले अपोइन्टमेन्ट लिँदा नाप सोध्नुहोस्।',
  },
  {
    ja: 'フィリピン：PSAの出生・婚姻証明書は1年以内、その他は3か月以内のものです。A4でホチキス留めをせず、署名は手書きにします。日本側の書類は写しで足ります。',
    en: 'The Philippines: PSA birth and marriage certificates must be at most a year old, and other papers 3 months. Use A4 with no staples, and sign by hand. Copies of the papers from Japan are accepted.',
    vi: 'Philippines: giấy khai sinh và kết hôn của PSA phải được cấp trong vòng 1 năm, giấy tờ khác 3 tháng. Dùng khổ A4, ký tay và không bấm ghim. Giấy tờ phía Nhật được dùng bản sao.',
    zh: '菲律宾：PSA出生及结婚证明须为1年内签发，其他材料须为3个月内开具。用A4纸，不要装订，须手写签名。日方材料可用复印件。',
    ne: 'फिलिपिन्स: PSA को जन्म र विवाह प्रमाणपत्र एक वर्षभित्रको र अरू कागज 3 महिनाभित्रका हुनुपर्छ। स्टेपल नगरी A4 मा दिनुहोस् र हातैले हस्ताक्षर गर्नुहोस्। जापानका कागजको प्रतिलिपि चल्छ।',
  },
  {
    ja: 'ビザの発給を拒否されると、6か月間は再申請できません。',
    en: 'After a refusal, they must wait 6 months before applying again.',
    vi: 'Nếu bị từ chối, phải chờ 6 tháng mới được nộp lại.',
    zh: '被拒签后，须等6个月才能再次申请。',
    ne: 'अस्वीकृत भएमा फेरि आवेदन दिन 6 महिना पर्खनुपर्छ।',
  },
];
